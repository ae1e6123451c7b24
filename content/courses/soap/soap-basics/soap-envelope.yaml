id: soap-envelope
title: The hotel that cannot find tea
topic: XML and the envelope
minutes: 10
brief:
  time: "22:15"
  sender: product-manager
  message: Wonderful news, the Owl Hotel now buys from us automatically! Their system speaks something called SOAP. Searching for “tea” works, but “tea & honey” gives an error. I promised them that you would know why.
steps:
  - id: soap-envelope.xml
    kind: text
    title: Data with labels
    body: |
      [XML](term:xml) is text in which every value has a label.

      ```xml
      <Product id="104">
        <Name>Camp lantern</Name>
        <Stock>25</Stock>
      </Product>
      ```

      `<Name>` is an opening **tag**, and `</Name>` closes it. The two tags and everything between them make an **element**. Elements nest: `Name` is a child of `Product`.

      A value inside an opening tag, such as `id="104"`, is an **attribute**.

      Banks, airlines and warehouses have exchanged XML for decades, and many of those systems still need testers.
  - id: soap-envelope.envelope
    kind: text
    title: Every message has an envelope
    body: |
      [SOAP](term:soap) is a set of rules for sending XML between programs. Each message is an [envelope](term:envelope). It may start with a `Header`, for extras such as a password, and must have a `Body`.

      ```xml run
      <soap:Envelope xmlns:soap=
       "http://schemas.xmlsoap.org/soap/envelope/">
       <soap:Body>
        <GetProduct xmlns="urn:moonbasket:shop">
         <Id>104</Id>
        </GetProduct>
       </soap:Body>
      </soap:Envelope>
      ```

      The answer is an envelope too. This course shows only the part that matters:

      ```xml
      <m:Product id="104">
        <m:Name>Camp lantern</m:Name>
        <m:PriceCents>2499</m:PriceCents>
      </m:Product>
      ```

      For now, copy the `xmlns` parts as they are, and read `m:Name` as `Name`.
  - id: soap-envelope.client
    kind: image
    title: One address for everything
    body: |
      SOAP usually travels by [HTTP](term:http), as a `POST`. Every Moonbasket request goes to the same address, `/soap`.

      The element inside `Body` says what to do. So “the request to `/soap` failed” tells a developer very little. Attach the whole envelope that you sent, and the one that came back.

      Here an API client, a tool for sending requests by hand, asks for product 112. The answer is inside `GetProductResponse`.
    image:
      file: soap-envelope/client.webp
      alt: An API client has sent a GetProduct envelope for product 112. In the response envelope, the line with the name Cast-iron teapot is marked.
  - id: soap-envelope.writing-rules
    kind: text
    title: XML forgives nothing
    body: |
      XML that follows the writing rules is [well-formed](term:well-formed). Anything else is refused whole.

      - One element surrounds all the others.
      - Every element closes, inner ones first.
      - Capital and small letters differ.
      - Attribute values have quotes.

      Two characters have a special meaning, so text needs [escaping](term:escaping):

      | To say | Write |
      | --- | --- |
      | `<` | `&lt;` |
      | `&` | `&amp;` |

      The receiver turns them back. Try both characters in every text field, because real names contain them.
  - id: soap-envelope.parts
    kind: task
    task:
      type: match
      prompt: Match each piece of this XML with what it is.
      evidence: |
        ```xml
        <Order id="6210">
          <Status>paid</Status>
        </Order>
        ```
      pairs:
        - id: id
          left: "`id`"
          right: An attribute
          explanation: It is inside an opening tag.
        - id: status
          left: "`Status`"
          right: A child element
          explanation: It is nested in Order.
        - id: paid
          left: "`paid`"
          right: An element's text
          explanation: It stands between two tags.
        - id: order
          left: "`Order`"
          right: The outermost element
          explanation: It surrounds everything else.
      hints:
        - Find what surrounds the rest.
        - One name has no tags of its own.
        - One piece is a value and not a name.
      explanation: Data can be in an element's text or in an attribute.
  - id: soap-envelope.broken
    kind: task
    task:
      type: multi
      prompt: Which two are not well-formed?
      options:
        - id: id-104
          text: "`<Id>104</id>`"
          correct: true
          explanation: The closing tag has a small i, so it is another name.
        - id: product-id
          text: "`<Product id=104></Product>`"
          correct: true
          explanation: The attribute's value needs quotes.
        - id: stock-5
          text: "`<Stock>-5</Stock>`"
          explanation: The value is suspicious, but the XML is readable.
        - id: name-name
          text: "`<Name></Name>`"
          explanation: An element may be empty.
      hints:
        - Judge the writing and not the meaning.
        - Compare each pair of tags letter by letter.
        - Check the attribute.
      explanation: Well-formed means readable. It does not mean that the values are right.
  - id: soap-envelope.nesting
    kind: task
    task:
      type: order
      prompt: Put these lines in order to make a message with a header.
      items:
        - id: soap-envelope
          text: "`<soap:Envelope …>`"
          explanation: The envelope opens first.
        - id: soap-header
          text: "`<soap:Header>…</soap:Header>`"
          explanation: A header comes before the body.
        - id: soap-body
          text: "`<soap:Body>`"
          explanation: The body opens after the header has closed.
        - id: getorder-getorder
          text: "`<GetOrder>…</GetOrder>`"
          explanation: The request goes inside the body.
        - id: soap-body-2
          text: "`</soap:Body>`"
          explanation: The inner element closes first.
        - id: soap-envelope-2
          text: "`</soap:Envelope>`"
          explanation: The envelope closes last.
      hints:
        - One element surrounds everything.
        - Extras come before the main content.
        - What opens last closes first.
      explanation: Header and Body stand side by side inside the Envelope.
  - id: soap-envelope.cause
    kind: task
    task:
      type: single
      prompt: The hotel's request contains this line, and the shop answers `invalid_xml`. What is wrong?
      evidence: |
        ```xml
        <Text>tea & honey</Text>
        ```
      options:
        - id: hotel-did
          text: The hotel did not escape a character that XML reserves
          correct: true
          explanation: A bare ampersand makes the whole message unreadable.
        - id: shop-has
          text: The shop has no product with that name
          explanation: That would be an empty result, from a readable request.
        - id: hotel-did-not
          text: The hotel did not put quotes around the text
          explanation: Only attribute values need quotes.
        - id: shop-cannot
          text: The shop cannot accept spaces inside an element
          explanation: Spaces are ordinary text.
      hints:
        - The shop could not even read the request.
        - The single word tea works.
        - Which character is more than text in XML?
      explanation: The shop is right to refuse it. The defect is in the program that wrote the XML.
  - id: soap-envelope.repair
    kind: task
    task:
      type: gap
      prompt: Repair the hotel's line, so that the shop reads “tea & honey”.
      text: <Text>tea {{escape}} honey</Text>
      is_code: true
      gaps:
        - id: escape
          accepted:
            - "&amp;"
            - "&#38;"
            - "&#x26;"
          explanation: The shop reads this as one ampersand.
          mistakes:
            - answers:
                - "&amp"
              explanation: The semicolon at the end is required.
            - answers:
                - and
              explanation: That is readable, but it changes the customer's words.
            - answers:
                - "&lt;"
              explanation: That stands for the less-than sign.
      hints:
        - Keep the customer's character, in a safe form.
        - The form is short for “ampersand”.
        - It begins with the character itself and ends with a semicolon.
      explanation: Escaping changes how the text is written, and keeps what it says.
resolution:
  time: "22:41"
  title: One small character
  body: The hotel pasted search words straight into its XML. Their developer switches to a library that escapes them. You can now read a SOAP message, and spot one that no program can read.
cards:
  - id: soap-envelope.card-parts
    front: What does a SOAP envelope hold?
    back: An optional Header, then a required Body.
  - id: soap-envelope.card-attribute
    front: Where is an XML attribute written?
    back: Inside an opening tag, with its value in quotes.
  - id: soap-envelope.card-well-formed
    front: What does well-formed mean?
    back: The XML follows the writing rules and can be read.
  - id: soap-envelope.card-escape
    front: Which two characters must be escaped in XML text?
    back: < and &.
  - id: soap-envelope.card-where
    front: Which part of a SOAP request holds what you are asking for?
    back: The element inside Body.
questions:
  - id: soap-envelope.question-overlap
    prompt: Why is `<Order><Id>7</Order></Id>` refused?
    options:
      - id: outer-element
        text: The outer element closes before the inner one
        correct: true
        explanation: Id has to close first.
      - id: number-not
        text: The number is not written inside quotation marks
        explanation: Element text needs none.
      - id: elements-share
        text: The elements share one line
        explanation: Line breaks are optional.
      - id: order-has
        text: The order has no attribute
        explanation: Attributes are optional in XML.
  - id: soap-envelope.question-read
    prompt: A response has `<Name>Salt &amp; smoke</Name>`. What should the screen show?
    options:
      - id: salt-smoke
        text: Salt & smoke
        correct: true
        explanation: The reader turns the escape back.
      - id: salt-amp
        text: Salt &amp; smoke
        explanation: That shows the escaped form.
      - id: salt-smoke-2
        text: Salt and smoke
        explanation: XML does not replace words.
      - id: salt-smoke-3
        text: Salt smoke
        explanation: The character must not be lost.
  - id: soap-envelope.question-no-header
    prompt: A SOAP message has a Body and no Header. Does SOAP allow that?
    options:
      - id: yes-header
        text: Yes, the Header is optional
        correct: true
        explanation: A service may still ask for one.
      - id: yes-but
        text: Yes, but only in a response
        explanation: Requests may leave it out too.
      - id: no-needs
        text: No, it needs an empty Header
        explanation: It can be absent.
      - id: no-body
        text: No, the Body belongs in the Header
        explanation: They stand side by side.
  - id: soap-envelope.question-same-address
    prompt: Two SOAP requests go to one address and do different things. Where do you look for the difference?
    options:
      - id: at-element
        text: At the element inside each request's Body
        correct: true
        explanation: It names what is being asked for.
      - id: at-http
        text: At the HTTP method of each request
        explanation: Both are normally POST.
      - id: at-closing
        text: At the closing Envelope tag
        explanation: It is the same in both.
      - id: at-indentation
        text: At the indentation
        explanation: That does not choose an action.
  - id: soap-envelope.question-name
    prompt: Which customer name best tests a program that writes XML?
    options:
      - id: fox-daughters
        text: Fox & Daughters
        correct: true
        explanation: The ampersand has to be escaped.
      - id: fox-daughters-2
        text: Fox and Daughters
        explanation: It has only ordinary characters.
      - id: fox
        text: FOX
        explanation: Capitals in text are harmless.
      - id: fox-2000
        text: Fox 2000
        explanation: Digits need no special handling.

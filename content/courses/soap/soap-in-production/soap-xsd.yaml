id: soap-xsd
title: The delivery that does not exist
topic: XSD validation
minutes: 11
scenario: soap-api
brief:
  time: 02:20
  sender: warehouse
  message: Hotel orders name a delivery. Standard or express. I have two carts, one for each. Tonight I got “overnight”. There is no such cart. I was told that could not get in.
steps:
  - id: soap-xsd.validate
    kind: image
    title: Readable is not enough
    body: |
      An [XSD](term:xsd), or XML schema, holds the rules for a message's elements and values. You find it in the WSDL's `types` section. XML that follows it is **valid**.

      The free tool `xmllint` checks a file against a schema. This request is well-formed, but its `Id` is not a number. Give the tool the element from inside the Body, since the shop's schema does not describe the envelope.

      Validate responses too. A service can break its own contract, and every type has an exact form. An `xs:dateTime` is written like `2026-09-30T23:15:00`. A fraction of a second and a time zone may follow.
    image:
      file: soap-xsd/validate.webp
      alt: A terminal runs xmllint with the shop's schema on a request whose Id is the word lantern. The marked error says that lantern is not a valid xs:int.
  - id: soap-xsd.facets
    kind: text
    title: Every rule is a test
    body: |
      A [facet](term:facet) narrows a type. Moonbasket has these:

      | Element | Facet |
      | --- | --- |
      | `Quantity` | `minInclusive` 1, `maxInclusive` 10 |
      | `Delivery` | `enumeration` of `standard` and `express` |
      | `Reference` | A `pattern` that must match `[A-Z]{2}-[0-9]{4}` |

      An inclusive limit allows its own value, and an exclusive one does not.

      In the pattern, `[A-Z]{2}` means two capital letters, and `[0-9]{4}` four digits. It must match the whole value. Test just inside and just outside each rule:

      ```xml run
      <soap:Envelope xmlns:soap=
       "http://schemas.xmlsoap.org/soap/envelope/">
       <soap:Body>
        <PlaceOrder xmlns="urn:moonbasket:shop">
         <Item>
          <ProductId>109</ProductId>
          <Quantity>11</Quantity>
         </Item>
        </PlaceOrder>
       </soap:Body>
      </soap:Envelope>
      ```

      ```xml
      <m:Code>schema_violation</m:Code>
      ```
  - id: soap-xsd.sequence
    kind: text
    title: How many, and in what order
    body: |
      `xs:sequence` means that children must come in the listed order. `minOccurs` and `maxOccurs` say how often, and both are 1 unless stated. This is `PlaceOrder`:

      | Child | At least | At most |
      | --- | --- | --- |
      | `Item` | 1 | 40 |
      | `Delivery` | 0 | 1 |
      | `Coupon` | 0 | 1 |
      | `Reference` | 0 | 1 |

      Try leaving one out, repeating one and swapping two. Break **one** rule in each request. A service may stop at the first problem, and you would learn nothing about the second.
  - id: soap-xsd.nothing
    kind: text
    title: Three kinds of nothing
    body: |
      | Form | Allowed when |
      | --- | --- |
      | Left out | `minOccurs="0"` |
      | Empty, as `<Note/>` | The type accepts empty text; numbers do not |
      | Marked `xsi:nil="true"` | The element is [nillable](term:nillable) |

      Product 135 has no reviews, so its rating is nil. That is different from a rating of zero.

      ```xml run
      <soap:Envelope xmlns:soap=
       "http://schemas.xmlsoap.org/soap/envelope/">
       <soap:Body>
        <GetProduct xmlns="urn:moonbasket:shop">
         <Id>135</Id>
        </GetProduct>
       </soap:Body>
      </soap:Envelope>
      ```

      ```xml
      <m:Rating xsi:nil="true"/>
      ```
  - id: soap-xsd.edges
    kind: task
    task:
      type: multi
      prompt: A schema gives `Nights` the type `xs:int`, with `minInclusive` 1 and `maxExclusive` 15. Which two values are valid?
      options:
        - id: value-1
          text: "1"
          correct: true
          explanation: An inclusive limit allows the limit itself.
        - id: value-14
          text: "14"
          correct: true
          explanation: This is the last whole number below 15.
        - id: value-15
          text: "15"
          explanation: An exclusive limit leaves the limit out.
        - id: value-0
          text: "0"
          explanation: That is below the minimum.
      hints:
        - The two facets end in different words.
        - One includes its own number.
        - The other stops just before it.
      explanation: The range is 1 to 14. Read the facet's name before you choose boundary values.
  - id: soap-xsd.children
    kind: task
    task:
      type: order
      prompt: Put these children in the order that makes the request valid.
      evidence: |
        ```xml
        <xs:sequence>
         <xs:element name="Room" type="xs:int"/>
         <xs:element name="Guest"
           type="xs:string"/>
         <xs:element name="Pet"
           type="xs:string" minOccurs="0"/>
         <xs:element name="Arrival"
           type="xs:date"/>
         <xs:element name="Note"
           type="xs:string" minOccurs="0"/>
        </xs:sequence>
        ```
      items:
        - id: room-12
          text: "`<Room>12</Room>`"
          explanation: It is first in the sequence.
        - id: guest-ada
          text: "`<Guest>Ada</Guest>`"
          explanation: It follows Room.
        - id: arrival-2026
          text: "`<Arrival>2026-10-03</Arrival>`"
          explanation: Pet may be skipped, so this is next.
        - id: note-late
          text: "`<Note>Late</Note>`"
          explanation: An optional element still has a fixed position.
      hints:
        - The schema's order is the rule.
        - One optional child is absent.
        - The others keep their positions.
      explanation: Optional means that it may be absent. It may not move.
  - id: soap-xsd.run-valid
    kind: task
    task:
      type: typed
      prompt: "This request fits the schema. Run it: what is the text of `m:Code`?"
      evidence: |
        ```xml setup
        <soap:Envelope xmlns:soap=
         "http://schemas.xmlsoap.org/soap/envelope/">
         <soap:Body>
          <PlaceOrder xmlns="urn:moonbasket:shop">
           <Item>
            <ProductId>107</ProductId>
            <Quantity>10</Quantity>
           </Item>
          </PlaceOrder>
         </soap:Body>
        </soap:Envelope>
        ```
      accepted:
        - insufficient_stock
        - insufficient stock
      mistakes:
        - answers:
            - schema_violation
          explanation: Ten is inside the schema's range. Another rule refuses it.
      hints:
        - The answer is a fault.
        - Look inside detail.
        - Copy the code, and not the sentence.
      explanation: The schema allows 10, but the shop has only 3. To test the schema's upper edge, choose a product with enough stock.
  - id: soap-xsd.layers
    kind: task
    task:
      type: match
      prompt: Match each `Quantity` in an order for plentiful tea with the result.
      pairs:
        - id: quantity-2
          left: "`<Quantity>2</quantity>`"
          right: Not well-formed
          explanation: The tags do not match.
        - id: quantity
          left: "`<Quantity/>`"
          right: Not a number
          explanation: Empty text is not an integer.
        - id: quantity-0
          left: "`<Quantity>0</Quantity>`"
          right: Breaks a facet
          explanation: It is a number, below the minimum.
        - id: quantity-10
          left: "`<Quantity>10</Quantity>`"
          right: Valid
          explanation: The maximum is inclusive.
      hints:
        - First ask whether it can be read.
        - Then check the type.
        - Check the range last.
      explanation: Reading, type and range are separate checks, and each can fail by itself.
  - id: soap-xsd.cause
    kind: task
    task:
      type: single
      prompt: "`Delivery` has an enumeration of `standard` and `express`. You send these orders to tonight's build, changing one value each time; what do you report?"
      evidence: |
        | Value | Result |
        | --- | --- |
        | Delivery `express` | Accepted |
        | Delivery `EXPRESS` | Accepted |
        | Delivery `overnight` | Accepted |
        | Quantity 11 | `schema_violation` |
      options:
        - id: service-does
          text: The service does not enforce the list
          correct: true
          explanation: Two values that are not on it got in.
        - id: service-does-not
          text: The service does not validate anything at all
          explanation: It refused the quantity.
        - id: enumeration-suggests
          text: An enumeration only gives examples of good values
          explanation: It lists every allowed value, letter for letter.
        - id: service-only
          text: The service only ignores letter case
          explanation: It also accepted a different word.
      hints:
        - Which deliveries should have been refused?
        - Each differs from the allowed values in another way.
        - What does the last row rule out?
      explanation: A rule in the contract protects nobody until the service enforces it.
resolution:
  time: 02:54
  title: The rule is back
  body: Tomas had switched off the check of Delivery for an experiment and forgotten it. He restores it, and Rosa's two carts are enough again. You can now turn a schema into tests, one rule at a time.
cards:
  - id: soap-xsd.card-valid
    front: How does valid differ from well-formed?
    back: Valid XML also follows its schema.
  - id: soap-xsd.card-sequence
    front: What does xs:sequence require?
    back: Children in the listed order.
  - id: soap-xsd.card-occurs
    front: How often must an element appear if the schema does not say?
    back: Exactly once.
  - id: soap-xsd.card-nil
    front: What does xsi:nil="true" say?
    back: The element is present and has no value.
  - id: soap-xsd.card-one
    front: How many rules should one invalid request break?
    back: One, so that the refusal has one cause.
questions:
  - id: soap-xsd.question-pattern
    prompt: Which value fits the pattern `[A-Z]{3}-[0-9]{2}`?
    options:
      - id: tea-07
        text: "`TEA-07`"
        correct: true
        explanation: It has three capitals and two digits.
      - id: tea-007
        text: "`TEA-007`"
        explanation: The whole value must match, and it has a digit too many.
      - id: tea-07-2
        text: "`Tea-07`"
        explanation: Two letters are small.
      - id: te-07
        text: "`TE-07`"
        explanation: One letter is missing.
  - id: soap-xsd.question-empty
    prompt: An optional `xs:int` is sent as `<Floor/>`. Is that valid?
    options:
      - id: no-empty
        text: No, empty text is not a number
        correct: true
        explanation: Leave the element out instead.
      - id: yes-since
        text: Yes, since the element is optional
        explanation: Optional allows absence only.
      - id: yes-read
        text: Yes, it is read as zero
        explanation: The schema gives it no such value.
      - id: no-tag
        text: No, that tag is not well-formed
        explanation: It is a correct empty element.
  - id: soap-xsd.question-date
    prompt: A hotel's request has an `xs:dateTime` of `1 Oct 2026, 2 am`. What is the verdict?
    options:
      - id: invalid-needs
        text: "Invalid: it needs a form like `2026-10-01T02:00:00`"
        correct: true
        explanation: The year comes first, and a T stands before the time.
      - id: valid-since
        text: Valid, since a person can read the date and the time
        explanation: Programs follow the type.
      - id: valid-if
        text: Valid, if both sides use English
        explanation: The type does not vary by country.
      - id: invalid-comma
        text: "Invalid: the comma must be escaped"
        explanation: A comma is ordinary text.
  - id: soap-xsd.question-many
    prompt: An element has `maxOccurs="5"`. Which counts test that edge?
    options:
      - id: value-5
        text: 5 and 6
        correct: true
        explanation: They are the last allowed and the first refused.
      - id: value-4
        text: 4 and 5
        explanation: Both are allowed.
      - id: value-6
        text: 6 and 7
        explanation: Both are refused.
      - id: value-1
        text: 1 and 50
        explanation: Neither is at that edge.
  - id: soap-xsd.question-total
    prompt: A response passes schema validation. What may still be wrong?
    options:
      - id: amount-given
        text: The amount given as its total
        correct: true
        explanation: Any number of the right type passes.
      - id: order-its
        text: The order of its sequence
        explanation: Validation checks that.
      - id: missing-required
        text: A missing required child
        explanation: Validation checks that too.
      - id: tag-never
        text: A tag that never closes
        explanation: Then it could not be read.

id: soap-wsdl
title: The operation that never existed
topic: WSDL
minutes: 10
brief:
  time: "23:00"
  sender: support
  message: The hotel writes, “We ask for our order exactly as Dele's email says, and your system has never heard of it.” Dele wrote the email from memory. Is there something more official?
steps:
  - id: soap-wsdl.contract
    kind: text
    title: The service describes itself
    body: |
      A SOAP service usually publishes a [WSDL](term:wsdl), said “wiz-dul”. It is the [contract](term:contract): what you may send, and what comes back. Often you get it by adding `?wsdl` to the address.

      Each action on offer is an [operation](term:operation). The file is long, so read it with a question in mind:

      | Question | Section |
      | --- | --- |
      | Where do I send it? | `service` |
      | How does it travel? | `binding` |
      | Which operations exist? | `portType` |
      | Which element goes in the Body? | `message` |
      | What is inside that element? | `types` |
  - id: soap-wsdl.actions
    kind: image
    title: Six things that you can ask
    body: |
      The [binding](term:binding) gives each operation a `soapAction`. A SOAP 1.1 client copies it into the HTTP header [SOAPAction](term:soapaction), in quotes.

      Here, `$SOAP` holds the service's address. `curl` downloads the WSDL, and `grep` picks out those lines. They are a first checklist: six operations, each needing tests.

      Moonbasket refuses a request whose header names one operation and whose Body holds another. It also accepts an empty value, `""`, but many services do not. Check this header whenever you copy a request and edit it.
    image:
      file: soap-wsdl/operations.webp
      alt: A terminal downloads Moonbasket's WSDL with curl and lists six soapAction values. The one for PayOrder is marked.
  - id: soap-wsdl.types
    kind: text
    title: From contract to request
    body: |
      In `types`, the search operation has these children:

      ```xml
      <xs:element name="Text"
        type="xs:string" minOccurs="0"/>
      <xs:element name="CategoryId"
        type="xs:int" minOccurs="0"/>
      ```

      `xs:string` is text and `xs:int` is a whole number. `minOccurs="0"` makes an element optional. Without that, it is required. So this request is enough:

      ```xml run
      <soap:Envelope xmlns:soap=
       "http://schemas.xmlsoap.org/soap/envelope/">
       <soap:Body>
        <SearchProducts
          xmlns="urn:moonbasket:shop">
         <Text>teapot</Text>
        </SearchProducts>
       </soap:Body>
      </soap:Envelope>
      ```

      ```xml
      <m:Product id="112">
        <m:Name>Cast-iron teapot</m:Name>
      </m:Product>
      ```
  - id: soap-wsdl.limits
    kind: text
    title: What the contract leaves out
    body: |
      Tools can read a WSDL and write sample requests, or a whole client program. Such a client keeps the contract as it was on that day. If the service later renames an element, that client breaks.

      So save the WSDL for each release, and compare it with the last one.

      | The WSDL says | It does not say |
      | --- | --- |
      | `CancelOrder` takes an `Id` | Shipped orders cannot be cancelled |
      | `TotalCents` is a number | How the total is calculated |

      For the right column, you still need the [requirements](term:requirement).
  - id: soap-wsdl.sections
    kind: task
    task:
      type: match
      prompt: Match each problem with the WSDL section to read.
      pairs:
        - id: you-need
          left: You need the address to call
          right: "`service`"
          explanation: It holds each port's address.
        - id: you-need-soapaction
          left: You need the SOAPAction value
          right: "`binding`"
          explanation: It describes how each operation travels.
        - id: you-need-know
          left: You need to know whether Card is optional
          right: "`types`"
          explanation: It describes each element's children.
        - id: you-need-each
          left: You need each operation's input and output message
          right: "`portType`"
          explanation: It lists the operations and their messages.
      hints:
        - One section says where, and one says how.
        - Details of data are in one place.
        - The remaining one is the list of what is on offer.
      explanation: Go straight to the section that answers your question.
  - id: soap-wsdl.required
    kind: task
    task:
      type: multi
      prompt: Which two children must every `PlaceBooking` request have?
      evidence: |
        This is from the hotel's own WSDL.

        ```xml
        <xs:element name="Guest"
          type="xs:string"/>
        <xs:element name="Note"
          type="xs:string" minOccurs="0"/>
        <xs:element name="Nights"
          type="xs:int" minOccurs="1"/>
        <xs:element name="Floor"
          type="xs:int" minOccurs="0"/>
        ```
      options:
        - id: guest
          text: "`Guest`"
          correct: true
          explanation: With no minOccurs, the minimum is one.
        - id: nights
          text: "`Nights`"
          correct: true
          explanation: Its minimum is stated as one.
        - id: note
          text: "`Note`"
          explanation: It may appear zero times.
        - id: floor
          text: "`Floor`"
          explanation: Being a number does not make it required.
      hints:
        - The type does not decide this.
        - Read each minimum.
        - What applies when none is written?
      explanation: In a plain list like this, an element is required unless its minOccurs is 0.
  - id: soap-wsdl.message
    kind: task
    task:
      type: typed
      prompt: Which element goes in the Body of a request for this operation, in the usual `document` style? Leave out the `h:`.
      evidence: |
        ```xml
        <operation name="Reserve">
          <input message="h:ReserveIn"/>
          <output message="h:ReserveOut"/>
        </operation>

        <message name="ReserveOut">
          <part name="body" element="h:Receipt"/>
        </message>
        <message name="ReserveIn">
          <part name="body" element="h:Stay"/>
        </message>
        ```
      accepted:
        - Stay
        - h:Stay
        - <Stay>
      mistakes:
        - answers:
            - Receipt
            - h:Receipt
          explanation: That belongs to the output, which is the response.
        - answers:
            - ReserveIn
            - Reserve
          explanation: That name only leads you to the element.
      hints:
        - A request is the operation's input.
        - Find the message with that name.
        - Read which element its part names.
      explanation: The input is the message ReserveIn, and its part is the element Stay. The names need not be alike. A binding with the style `rpc` would wrap it in an element named after the operation.
  - id: soap-wsdl.beyond
    kind: task
    task:
      type: single
      prompt: Which of these tests needs information from outside the WSDL's types?
      options:
        - id: delivery-free
          text: Delivery is free from $75.00
          correct: true
          explanation: That is a business rule.
        - id: search-may
          text: A search may leave out `Text`
          explanation: minOccurs says so.
        - id: categoryid-refuses
          text: "`CategoryId` refuses letters"
          explanation: Its type says so.
        - id: getorder-needs
          text: "`GetOrder` needs an `Id`"
          explanation: The types say that it is required.
      hints:
        - The types describe the shape of messages.
        - Three of these concern shape.
        - Which is a decision about money?
      explanation: A response can fit the contract perfectly and still have the wrong total.
  - id: soap-wsdl.cause
    kind: task
    task:
      type: gap
      prompt: Dele's email says to send `FindOrder` with an `OrderNumber`. Correct it from this part of the WSDL.
      evidence: |
        ```xml
        <xs:element name="GetOrder">
         <xs:complexType>
          <xs:sequence>
           <xs:element name="Id" type="xs:int"/>
          </xs:sequence>
         </xs:complexType>
        </xs:element>
        ```
      text: Put {{request}} in the Body, with the order's number in a child called {{child}}.
      gaps:
        - id: request
          accepted:
            - GetOrder
            - <GetOrder>
          explanation: This is the outer element's name.
          mistakes:
            - answers:
                - FindOrder
              explanation: That name exists only in the email.
        - id: child
          accepted:
            - Id
            - <Id>
          explanation: This is its only child.
          mistakes:
            - answers:
                - int
                - xs:int
              explanation: That is the child's type.
      hints:
        - Look at the name attributes.
        - The outer definition is the request.
        - The inner one is its child.
      explanation: The service knows only the names in its contract, spelled exactly.
resolution:
  time: "23:29"
  title: Send the contract
  body: The hotel had built its request from an email. Priya sends the WSDL's address, and their next request works. Dele deletes his template. You can now find a service's operations and write a request for one.
cards:
  - id: soap-wsdl.card-wsdl
    front: What does a WSDL describe?
    back: A service's operations, messages and addresses.
  - id: soap-wsdl.card-find
    front: Where can you often find a WSDL?
    back: At the service's address with ?wsdl added.
  - id: soap-wsdl.card-optional
    front: What does minOccurs="0" mean?
    back: The element may be left out.
  - id: soap-wsdl.card-action
    front: Where does a SOAPAction value come from?
    back: The operation's soapAction in the WSDL's binding.
  - id: soap-wsdl.card-limit
    front: What does a WSDL usually leave out?
    back: Business rules, such as how a total is calculated.
questions:
  - id: soap-wsdl.question-copied
    prompt: You edit a working `GetOrder` request into `CancelOrder`, and get “wrong action”. What did you forget?
    options:
      - id: soapaction-header
        text: The SOAPAction header
        correct: true
        explanation: It still names the old operation.
      - id: http-method
        text: The HTTP method DELETE
        explanation: SOAP still uses POST.
      - id: new-address
        text: A new address for cancelling
        explanation: The operations share one.
      - id: newer-envelope
        text: A newer envelope
        explanation: The envelope is the same.
  - id: soap-wsdl.question-address
    prompt: A test service's WSDL gives the production address in `service`. What is the risk?
    options:
      - id: imported-test
        text: Imported test requests go to production
        correct: true
        explanation: Tools take the address from the WSDL.
      - id: operations-disappear
        text: The operations disappear from the imported list
        explanation: They are listed elsewhere.
      - id: optional-elements
        text: Optional elements become required
        explanation: The types do not change.
      - id: xml-becomes
        text: The XML becomes unreadable
        explanation: An address is only a value.
  - id: soap-wsdl.question-renamed
    prompt: A release renames a request element in both service and WSDL. What happens to clients generated last year?
    options:
      - id: they-keep
        text: They keep sending the old name
        correct: true
        explanation: They were built from the old contract.
      - id: they-learn
        text: They learn the name on their next call
        explanation: They do not normally reread the WSDL.
      - id: they-send
        text: They send both names
        explanation: They know only one.
      - id: they-leave
        text: They leave out the Body
        explanation: They send what they always did.
  - id: soap-wsdl.question-sample
    prompt: A tool's sample request has `<Id>?</Id>`, and `Id` is an `xs:int`. What do you do first?
    options:
      - id: replace-mark
        text: Replace the mark with a real ID
        correct: true
        explanation: The tool knows the shape, and you supply the data.
      - id: report-wsdl
        text: Report that the WSDL is broken
        explanation: The mark is the tool's blank.
      - id: delete-element
        text: Delete the element, to get a default
        explanation: It is required.
      - id: put-quotes
        text: Put quotes around the mark
        explanation: It would still not be a number.
  - id: soap-wsdl.question-disagree
    prompt: The WSDL marks `Coupon` optional, but every order without one is refused for lacking it. What do you report?
    options:
      - id: service-its
        text: The service and its contract disagree
        correct: true
        explanation: One of them has to change.
      - id: client-should
        text: The client should guess a coupon
        explanation: It is following the contract.
      - id: nothing-since
        text: Nothing, since the service is always right
        explanation: Clients rely on the contract.
      - id: request-not
        text: The request is not well-formed
        explanation: A missing child does not break XML's rules.

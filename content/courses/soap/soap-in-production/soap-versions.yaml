id: soap-versions
title: Half an upgrade
topic: 1.1 against 1.2
minutes: 10
scenario: soap-api
brief:
  time: 04:10
  sender: product-manager
  message: The hotel has upgraded to SOAP 1.2! They say that it took just one line. Also, none of their requests work now. We do support 1.2, don't we? I may have said so.
steps:
  - id: soap-versions.signs
    kind: text
    title: Two versions, side by side
    body: |
      SOAP 1.1 and 1.2 are both in use. The envelope's namespace says which one a message is:

      ```text
      1.1
      http://schemas.xmlsoap.org/soap/envelope/
      1.2
      http://www.w3.org/2003/05/soap-envelope
      ```

      The HTTP header `Content-Type` must agree. Its value is a [media type](term:media-type).

      | Version | Media type |
      | --- | --- |
      | 1.1 | `text/xml` |
      | 1.2 | `application/soap+xml` |

      In 1.1 the action goes in the `SOAPAction` header. In 1.2 it is an optional `action` in `Content-Type`.

      The line `<?xml version="1.0"?>` is XML's own version, and says nothing about SOAP.
  - id: soap-versions.same
    kind: text
    title: The same question in 1.2
    body: |
      A WSDL has one binding for each version that the service supports. Moonbasket has both. The request inside the Body stays the same:

      ```http run
      POST /soap
      Content-Type: application/soap+xml

      <soap:Envelope xmlns:soap=
       "http://www.w3.org/2003/05/soap-envelope">
       <soap:Body>
        <GetProduct xmlns="urn:moonbasket:shop">
         <Id>104</Id>
        </GetProduct>
       </soap:Body>
      </soap:Envelope>
      ```

      ```http
      HTTP/1.1 200 OK

      <m:PriceCents>2499</m:PriceCents>
      ```

      The response should use the request's version, and hold the same business data in both.
  - id: soap-versions.faults
    kind: image
    title: Faults changed the most
    body: |
      This saved response is the SOAP 1.2 fault for product 999, which does not exist.

      | SOAP 1.1 | SOAP 1.2 |
      | --- | --- |
      | `Client`, status 500 | `Sender`, status **400** |
      | `Server`, status 500 | `Receiver`, status 500 |
      | `faultcode` | `Code`, with a `Value` |
      | `faultstring` | `Reason`, with a `Text` |
      | `detail` | `Detail` |

      `VersionMismatch` and `MustUnderstand` keep their names, and status 500.

      A client can handle every success after an upgrade and still fail on its first fault.
    image:
      file: soap-versions/sender.webp
      alt: A terminal shows parts of a saved SOAP 1.2 response. The status is 400 Bad Request, and the marked Code element has the value soap:Sender.
  - id: soap-versions.plan
    kind: text
    title: Test where they differ
    body: |
      Working with other people's systems is [interoperability](term:interoperability). You do not need every test twice for it. The prices and rules are shared, so test them deeply in one version.

      Then, in **each** version, try:

      - a success for each operation
      - a fault caused by the caller
      - a fault caused by the service
      - an unknown mandatory header

      Finally, mix the versions on purpose, with one's envelope and the other's media type. Expect a clear refusal. Some services send a fault, and others HTTP 415, Unsupported Media Type.
  - id: soap-versions.identify
    kind: task
    task:
      type: multi
      prompt: Which two show that a message is SOAP 1.2?
      options:
        - id: its-media
          text: Its media type is `application/soap+xml`
          correct: true
          explanation: Version 1.1 uses text/xml.
        - id: its-envelopes
          text: Its envelope's namespace contains `2003/05`
          correct: true
          explanation: That is the 1.2 namespace.
        - id: its-envelopes-prefix
          text: Its envelope's prefix is `soap12`
          explanation: A prefix can stand for anything.
        - id: its-first
          text: Its first line has `version="1.0"`
          explanation: That is the version of XML.
      hints:
        - One sign is in HTTP, and one is in the XML.
        - A writer may choose any nickname.
        - XML has a version of its own.
      explanation: Trust the namespace and the media type.
  - id: soap-versions.run-status
    kind: task
    task:
      type: typed
      prompt: With any mission switched off, run this SOAP 1.2 request for another customer's order. What is the HTTP status code?
      evidence: |
        ```xml setup
        <soap:Envelope xmlns:soap=
         "http://www.w3.org/2003/05/soap-envelope">
         <soap:Body>
          <GetOrder xmlns="urn:moonbasket:shop">
           <Id>5001</Id>
          </GetOrder>
         </soap:Body>
        </soap:Envelope>
        ```
      accepted:
        - "400"
        - 400 Bad Request
      mistakes:
        - answers:
            - "403"
          explanation: A REST API might say that. Here the status follows the fault code.
        - answers:
            - "500"
          explanation: That is what SOAP 1.1 would send.
      hints:
        - The answer is a fault.
        - See which side its code blames.
        - Read the number above the envelope.
      explanation: It is a Sender fault, so the status is 400. The specific reason, order_forbidden, is in Detail.
  - id: soap-versions.translate
    kind: task
    task:
      type: gap
      prompt: A 1.1 test for a database outage expects `Server` in `faultcode`, with status 500. Rewrite it for 1.2.
      text: Expect the code {{code}}, with the HTTP status {{status}}.
      gaps:
        - id: code
          accepted:
            - Receiver
            - soap:Receiver
          explanation: This is the new name for the service's own failure.
          mistakes:
            - answers:
                - Sender
                - soap:Sender
              explanation: That blames the caller.
            - answers:
                - Server
                - soap:Server
              explanation: That name belongs to 1.1.
        - id: status
          accepted:
            - "500"
          explanation: The service's failures keep this status.
          mistakes:
            - answers:
                - "400"
              explanation: Only Sender faults moved to 400.
      hints:
        - Whose failure is an outage?
        - The new names describe who sends and who gets the request.
        - Only one kind of fault changed its status.
      explanation: The code's name changes, and the status stays.
  - id: soap-versions.symptoms
    kind: task
    task:
      type: match
      prompt: Match each symptom after an upgrade to 1.2 with the old habit behind it.
      pairs:
        - id: error-messages
          left: Error messages are blank
          right: It looks for `faultstring`
          explanation: The text is now in Reason.
        - id: faults-for
          left: Faults for bad input are never opened
          right: It reads faults only after status 500
          explanation: Those now come with 400.
        - id: every-faults
          left: Every fault's kind is “unknown”
          right: It compares with `Client` and `Server`
          explanation: Both were renamed.
      hints:
        - Each symptom concerns another part of a fault.
        - One is about text for people.
        - One affects only the caller's mistakes.
      explanation: Successful calls would reveal none of these.
  - id: soap-versions.cause
    kind: task
    task:
      type: single
      prompt: The hotel sends this and gets `VersionMismatch`. What finishes its upgrade to 1.2?
      evidence: |
        ```http
        POST /soap
        Content-Type: text/xml
        SOAPAction: "urn:GetProduct"

        <soap:Envelope xmlns:soap=
         "http://www.w3.org/2003/05/soap-envelope">
         <soap:Body>
          <GetProduct xmlns="urn:moonbasket:shop">
           <Id>104</Id>
          </GetProduct>
         </soap:Body>
        </soap:Envelope>
        ```
      options:
        - id: change-media
          text: Change the media type to `application/soap+xml`
          correct: true
          explanation: Then the HTTP header agrees with the envelope.
        - id: change-envelopes
          text: Change the envelope's prefix from `soap` to `soap12`
          explanation: The prefix has no effect.
        - id: put-old
          text: Put the old namespace back on the envelope
          explanation: That works, but it is 1.1 again.
        - id: remove-soapaction
          text: Remove the SOAPAction header, and nothing else
          explanation: The media type would still announce 1.1.
      hints:
        - Work out the envelope's version.
        - Now work out the version of the HTTP headers.
        - Which half is still old?
      explanation: The one changed line was the namespace. The HTTP side still announced 1.1.
resolution:
  time: 04:37
  title: The other line
  body: The hotel changes its Content-Type, and orders return. You ask them to try a sold-out lamp too, and they find their blank error message before a guest does. You can now recognize and test both versions.
cards:
  - id: soap-versions.card-version
    front: What in the XML gives a message's SOAP version?
    back: The envelope's namespace.
  - id: soap-versions.card-media
    front: What are the media types of SOAP 1.1 and 1.2?
    back: text/xml and application/soap+xml.
  - id: soap-versions.card-names
    front: What did Client and Server become in SOAP 1.2?
    back: Sender and Receiver.
  - id: soap-versions.card-status
    front: Which SOAP 1.2 fault comes with HTTP 400?
    back: Sender.
  - id: soap-versions.card-action
    front: Where does the action go in SOAP 1.2?
    back: In an optional action parameter of Content-Type.
questions:
  - id: soap-versions.question-mixed
    prompt: A SOAP 1.2 service has lost its database. It answers with a `Receiver` fault and HTTP 400. What is wrong?
    options:
      - id: status-should
        text: The status should be 500
        correct: true
        explanation: Only Sender faults come with 400.
      - id: code-sender
        text: The code should be `Sender`
        explanation: The caller did nothing wrong.
      - id: code-server
        text: The code should be `Server`
        explanation: That name belongs to 1.1.
      - id: nothing-as
        text: Nothing, as all 1.2 faults use 400
        explanation: The status depends on the fault's code.
  - id: soap-versions.question-supports
    prompt: How do you find out which SOAP versions a service offers?
    options:
      - id: read-bindings
        text: Read the bindings listed in its WSDL
        correct: true
        explanation: Each names a version.
      - id: read-its
        text: Read its XML declaration
        explanation: That is XML's version.
      - id: read-prefix
        text: Read the prefix in a response
        explanation: Prefixes are arbitrary.
      - id: read-v1
        text: Read the `v1` in its address
        explanation: That is the product's own numbering.
  - id: soap-versions.question-price
    prompt: One product costs 2499 through 1.1 and 2599 through 1.2, at the same moment. What is that?
    options:
      - id: defect
        text: A defect
        correct: true
        explanation: The version should not change business data.
      - id: normal-rounding
        text: Normal rounding
        explanation: Neither version rounds values.
      - id: version-mismatch
        text: A version mismatch fault
        explanation: Both calls succeeded.
      - id: effect-media
        text: An effect of the media type
        explanation: That only labels the format.
  - id: soap-versions.question-no-action
    prompt: A 1.2 request has no `SOAPAction` header. Is that correct?
    options:
      - id: yes-header
        text: Yes, that header belongs to 1.1
        correct: true
        explanation: Version 1.2 has an optional parameter instead.
      - id: yes-but
        text: Yes, but only for operations that read
        explanation: It is so for all operations.
      - id: no-both
        text: No, both versions require it
        explanation: Only 1.1 does.
      - id: no-has
        text: No, it has to move into the Body
        explanation: It never goes there.
  - id: soap-versions.question-upgrade
    prompt: After a move to 1.2, all successful calls pass. What do you test next?
    options:
      - id: faults-both
        text: Faults of both kinds
        correct: true
        explanation: Their names, shape and status changed.
      - id: every-price
        text: Every price once more
        explanation: Prices are shared between versions.
      - id: longer-product
        text: Longer product names
        explanation: Text did not change.
      - id: other-indentation
        text: Other indentation
        explanation: It has no effect.

id: soap-faults
title: Four hundred alarms for one lamp
topic: Faults
minutes: 10
scenario: soap-api
brief:
  time: 01:30
  sender: developer
  message: My phone says that the SOAP service has returned status 500 four hundred times in an hour. Everything I try works. Is it broken or not?
steps:
  - id: soap-faults.fault
    kind: image
    title: A refusal in an envelope
    body: |
      When a service cannot do what you asked, the Body holds a [fault](term:fault) instead of a result. This one answers a request for product 999.

      In SOAP 1.1, the version used so far, every fault travels with the HTTP [status code](term:status-code) **500**. On most websites that number means that the server broke. Here it only means “open the envelope”.

      So a 500 is not yet a defect. A fault that arrives with 200 is a defect, because clients may take it for success.
    image:
      file: soap-faults/not-found.webp
      alt: An API client shows a SOAP fault for an unknown product. The status 500 Internal Server Error and the faultcode soap:Client are marked.
  - id: soap-faults.parts
    kind: text
    title: Three parts, three readers
    body: |
      Order 5768 has been delivered, so it cannot be cancelled.

      ```xml run
      <soap:Envelope xmlns:soap=
       "http://schemas.xmlsoap.org/soap/envelope/">
       <soap:Body>
        <CancelOrder xmlns="urn:moonbasket:shop">
         <Id>5768</Id>
        </CancelOrder>
       </soap:Body>
      </soap:Envelope>
      ```

      ```xml
      <soap:Fault>
       <faultcode>soap:Client</faultcode>
       <faultstring>You can't cancel an
        order that is delivered.</faultstring>
       <detail>
        <m:Error>
         <m:Code>invalid_transition</m:Code>
        </m:Error>
       </detail>
      </soap:Fault>
      ```

      The [fault code](term:fault-code) is for any SOAP program. `faultstring` is for people, and its wording may change. `detail` is for programs that know this service. Base your checks on the two codes.
  - id: soap-faults.blame
    kind: text
    title: Whose problem is it?
    body: |
      | Fault code | Meaning |
      | --- | --- |
      | `Client` | The request cannot be accepted as it is |
      | `Server` | The service, or something behind it, failed |
      | `VersionMismatch` | The envelope's namespace is wrong |
      | `MustUnderstand` | A required header is unknown |

      After `Server`, the same request may work later. After the other three, do not send it again unchanged.

      The code steers other people's programs. A wrong `Server` makes them repeat a hopeless request. A wrong `Client` makes them give up on a good one.

      Before repeating an order or a payment, check whether the first try took effect.
  - id: soap-faults.checks
    kind: text
    title: Test the refusal too
    body: |
      For each way that a request can fail, check four things:

      1. The HTTP status fits the SOAP version.
      2. Both codes name the real cause.
      3. The text helps, and reveals no passwords, file paths or [stack traces](term:stack-trace).
      4. Nothing changed. A refused order must not use up stock.

      Also make sure that the answer is a fault at all. An HTML error page has no envelope. It often comes from a gateway in front of the service, and clients need to survive it too.
  - id: soap-faults.run-card
    kind: task
    task:
      type: typed
      prompt: Reset your sandbox and run both requests. What is the `faultcode` of the second response?
      evidence: |
        ```xml setup
        <soap:Envelope xmlns:soap=
         "http://schemas.xmlsoap.org/soap/envelope/">
         <soap:Body>
          <PlaceOrder xmlns="urn:moonbasket:shop">
           <Item>
            <ProductId>104</ProductId>
            <Quantity>1</Quantity>
           </Item>
          </PlaceOrder>
         </soap:Body>
        </soap:Envelope>
        ```

        ```xml setup
        <soap:Envelope xmlns:soap=
         "http://schemas.xmlsoap.org/soap/envelope/">
         <soap:Body>
          <PayOrder xmlns="urn:moonbasket:shop">
           <Id>6001</Id>
           <Card>0119</Card>
          </PayOrder>
         </soap:Body>
        </soap:Envelope>
        ```
      accepted:
        - soap:Server
        - Server
      mistakes:
        - answers:
            - soap:Client
            - Client
          explanation: Check that the first request created order 6001.
        - answers:
            - bank_unavailable
          explanation: That is the code in detail. Read the faultcode.
        - answers:
            - "500"
          explanation: That is the HTTP status.
      hints:
        - The second request is refused.
        - Find the Fault element.
        - Read its first child.
      explanation: This test card imitates a bank that does not answer. The request was fine, so the fault is on the service's side.
  - id: soap-faults.outcomes
    kind: task
    task:
      type: match
      prompt: Match each situation with the answer that you expect in SOAP 1.1.
      pairs:
        - id: request-leaves
          left: A request leaves out a required element
          right: A `Client` fault
          explanation: The sender has to change it.
        - id: services-database
          left: The service's database is down
          right: A `Server` fault
          explanation: The same request may work later.
        - id: envelopes-namespace
          left: The envelope's namespace is misspelled
          right: A `VersionMismatch` fault
          explanation: The service does not recognize that envelope.
        - id: valid-search
          left: A valid search finds nothing
          right: A normal, empty result
          explanation: The search worked.
      hints:
        - One of these is not a failure.
        - Ask who could fix each of the others.
        - The envelope has a code of its own.
      explanation: The code should point to whoever can fix the problem.
  - id: soap-faults.defects
    kind: task
    task:
      type: multi
      prompt: You send an ID that does not exist. Which two things in this SOAP 1.1 response are defects?
      evidence: |
        ```http
        HTTP/1.1 200 OK

        <soap:Fault>
         <faultcode>soap:Client</faultcode>
         <faultstring>No row. Database login:
          shop / owl123</faultstring>
        </soap:Fault>
        ```

        The envelope and `detail` are left out here.
      options:
        - id: http-status
          text: The HTTP status is 200
          correct: true
          explanation: A SOAP 1.1 fault has to come with 500.
        - id: text-reveals
          text: The text reveals a login
          correct: true
          explanation: Callers must never see that.
        - id: fault-code
          text: The fault code is Client
          explanation: The caller supplied the wrong ID.
        - id: status-not
          text: The status is not 404
          explanation: SOAP 1.1 does not use 404 for faults.
      hints:
        - Check the status against the version.
        - Read the text as a stranger would.
        - Who chose the ID?
      explanation: The blame is right, but the status hides the failure and the text leaks a secret.
  - id: soap-faults.no-effect
    kind: task
    task:
      type: order
      prompt: An order has one available product and one that is sold out. Put the steps in order to check that its refusal changes nothing.
      items:
        - id: read-available
          text: Read the available product's stock
          explanation: You need a value from before.
        - id: send-order
          text: Send the order, and get its fault
          explanation: This is the action under test.
        - id: read-same
          text: Read the same product's stock again
          explanation: This shows what the refusal left behind.
        - id: compare-two
          text: Compare the two numbers
          explanation: They should be equal.
      hints:
        - A change needs a before and an after.
        - The action goes between them.
        - Judge last.
      explanation: A correct fault can hide a half-finished order.
  - id: soap-faults.cause
    kind: task
    task:
      type: single
      prompt: You group the hour's four hundred responses. What do you tell Tomas?
      evidence: |
        | Count | Fault code | Detail |
        | --- | --- | --- |
        | 400 | `Client` | `insufficient_stock` |
        | 0 | `Server` | |

        All are the hotel's same order for product 108, which is sold out.
      options:
        - id: shop-right
          text: The shop is right, and the hotel should stop repeating
          correct: true
          explanation: A Client fault says not to resend the request unchanged.
        - id: shop-crashing
          text: The shop is crashing, since each response has status 500
          explanation: Every SOAP 1.1 fault has that status.
        - id: shop-should
          text: The shop should send these faults with 200
          explanation: That would break the protocol.
        - id: shop-should-call
          text: The shop should call these Server faults
          explanation: That invites even more retries.
      hints:
        - Read the codes before the status.
        - Is the refusal true?
        - What should a caller do after this kind of fault?
      explanation: The hotel's program and Tomas's alarm both read the status and ignored the envelope.
resolution:
  time: 01:58
  title: A false alarm
  body: The hotel retried every 500, and the alarm counted each one. Both now read the fault code. Tomas goes back to sleep. You can tell a correct refusal from a broken service.
cards:
  - id: soap-faults.card-status
    front: Which HTTP status carries a SOAP 1.1 fault?
    back: 500, whoever caused it.
  - id: soap-faults.card-client
    front: What does a Client fault tell the caller?
    back: Do not send the same request again unchanged.
  - id: soap-faults.card-server
    front: What does a Server fault mean?
    back: The service failed, and the request may work later.
  - id: soap-faults.card-string
    front: Who is faultstring for?
    back: People. Programs should use the codes.
  - id: soap-faults.card-effect
    front: What do you check after a refused change?
    back: That the data stayed as it was.
questions:
  - id: soap-faults.question-first
    prompt: A SOAP 1.1 call returns status 500. What do you do first?
    options:
      - id: read-body
        text: Read the body of the response
        correct: true
        explanation: It may be a correct refusal.
      - id: report-server
        text: Report a server crash
        explanation: The status alone does not show one.
      - id: repeat-until
        text: Repeat it until it works
        explanation: A wrong request never will.
      - id: ask-for
        text: Ask for a restart
        explanation: Nothing may be broken.
  - id: soap-faults.question-wording
    prompt: A test fails because “Not found” became “We can't find that”. What should it check instead?
    options:
      - id: fault-code
        text: The fault code and the detail's code
        correct: true
        explanation: They are meant for programs.
      - id: first-word
        text: The first word of the new sentence
        explanation: That may change too.
      - id: only-status
        text: Only that the status is 500
        explanation: Every fault would pass.
      - id: length-faults
        text: The length of the fault's text
        explanation: That says nothing about the cause.
  - id: soap-faults.question-letters
    prompt: Letters in a number field give a `Server` fault. What is wrong?
    options:
      - id: blames-wrong
        text: It blames the wrong side
        correct: true
        explanation: The request is at fault.
      - id: should-be
        text: It should be a normal result
        explanation: The input is invalid.
      - id: should-be-versionmismatch
        text: It should be `VersionMismatch`
        explanation: The envelope is fine.
      - id: should-have
        text: It should have no code
        explanation: A code is required.
  - id: soap-faults.question-html
    prompt: A call returns 502 and an HTML page. What is it?
    options:
      - id: http-error
        text: An HTTP error that is not a SOAP fault
        correct: true
        explanation: There is no envelope.
      - id: client-fault
        text: A `Client` fault in another format
        explanation: Faults are always XML.
      - id: server-fault
        text: A `Server` fault without detail
        explanation: It has no Fault element.
      - id: result-with
        text: A result with no elements
        explanation: The call failed.
  - id: soap-faults.question-where
    prompt: Where in a response is the Fault element?
    options:
      - id: inside-body
        text: Inside the Body
        correct: true
        explanation: It takes the result's place.
      - id: inside-header
        text: Inside the Header
        explanation: That holds extras.
      - id: after-envelope
        text: After the Envelope
        explanation: Nothing stands outside it.
      - id: in-status
        text: In the status line
        explanation: That holds only HTTP's status.

id: soap-security
title: The header that nobody read
topic: Headers and security
minutes: 11
scenario: soap-api
brief:
  time: 03:15
  sender: support
  message: The hotel says, “We marked that order as a rehearsal, in a header. Your system had to obey it or refuse.” Rosa has packed ten real blankets. Are they right?
steps:
  - id: soap-security.token
    kind: text
    title: A password in the envelope
    body: |
      Each child of the SOAP `Header` is a [header block](term:header-block). It is part of the XML, unlike an HTTP header. [WS-Security](term:ws-security) defines a block for saying who you are:

      ```xml run no-token
      <soap:Envelope xmlns:soap=
       "http://schemas.xmlsoap.org/soap/envelope/">
       <soap:Header>
        <Security xmlns="http://docs.oasis-open.org/wss/2004/01/oasis-200401-wss-wssecurity-secext-1.0.xsd">
         <UsernameToken>
          <Username>robin</Username>
          <Password>$TOKEN</Password>
         </UsernameToken>
        </Security>
       </soap:Header>
       <soap:Body>
        <GetOrder xmlns="urn:moonbasket:shop">
         <Id>5908</Id>
        </GetOrder>
       </soap:Body>
      </soap:Envelope>
      ```

      ```xml
      <m:Status>delivered</m:Status>
      ```

      `$TOKEN` stands for your sandbox [token](term:token). Moonbasket also accepts it in the HTTP `Authorization` header. To test a missing password, remove **both**.
  - id: soap-security.protect
    kind: text
    title: What protects what
    body: |
      That password is plain text. [HTTPS](term:https) hides it on the way, but not in a log that saves whole envelopes. Some services add more:

      | Protection | Your test |
      | --- | --- |
      | A signature over the Body | Change one digit after signing |
      | An expiry time | Send the message too late |
      | A nonce, a value used only once | Send the same message twice |

      Each should be refused. Moonbasket uses none of these three.

      Knowing the caller is only half of the job. Also check [authorization](term:authorization): one test account must not read or cancel another's orders.
  - id: soap-security.mandatory
    kind: text
    title: Obey it or refuse it
    body: |
      A service may skip a header block that it does not know. If that would be dangerous, the sender adds [mustUnderstand](term:mustunderstand).

      ```xml run
      <soap:Envelope xmlns:soap=
       "http://schemas.xmlsoap.org/soap/envelope/">
       <soap:Header>
        <Currency xmlns="urn:owlhotel:rooms"
         soap:mustUnderstand="1">EUR</Currency>
       </soap:Header>
       <soap:Body>
        <GetProduct xmlns="urn:moonbasket:shop">
         <Id>104</Id>
        </GetProduct>
       </soap:Body>
      </soap:Envelope>
      ```

      ```xml
      <faultcode>soap:MustUnderstand</faultcode>
      ```

      The shop does not know `Currency`, so it must refuse the whole message and leave the Body undone. The attribute counts only in the envelope's namespace.
  - id: soap-security.doctype
    kind: text
    title: XML that gives orders
    body: |
      Ordinary XML may start with a [DOCTYPE](term:doctype). It can define shortcuts that grow into enormous text, or tell a careless reader to include a file from the server.

      SOAP forbids it. You do not need a harmful message to test that. Put an empty one before a valid envelope:

      ```xml
      <!DOCTYPE Envelope>
      ```

      The service should refuse it with a fault. Run security tests only on systems that you have permission to test, such as your sandbox.
  - id: soap-security.run-doctype
    kind: task
    task:
      type: typed
      prompt: Run this harmless request. What is the text of `m:Code`?
      evidence: |
        ```xml setup
        <!DOCTYPE Envelope>
        <soap:Envelope xmlns:soap=
         "http://schemas.xmlsoap.org/soap/envelope/">
         <soap:Body>
          <GetProduct xmlns="urn:moonbasket:shop">
           <Id>104</Id>
          </GetProduct>
         </soap:Body>
        </soap:Envelope>
        ```
      accepted:
        - dtd_forbidden
        - dtd forbidden
      mistakes:
        - answers:
            - soap:Client
            - Client
          explanation: That is the faultcode. Look inside detail.
      hints:
        - Keep the first line when you send it.
        - The answer is a fault.
        - Look inside detail.
      explanation: The shop stops at the declaration. DTD is the name for the definitions that a DOCTYPE can carry.
  - id: soap-security.threats
    kind: task
    task:
      type: match
      prompt: Match each risk with what guards against it.
      pairs:
        - id: someone-reads
          left: Someone reads a message on the network
          right: HTTPS
          explanation: It encrypts the connection.
        - id: system-in
          left: A system in between changes the amount
          right: A signature
          explanation: The changed text no longer fits it.
        - id: copied-message
          left: A copied message is sent again at once
          right: A nonce
          explanation: The service has already seen that value.
        - id: customer-asks
          left: A customer asks for a stranger's order
          right: An ownership check
          explanation: The caller is genuine, but the order is not theirs.
      hints:
        - Hiding and detecting a change are different jobs.
        - An exact copy has a correct signature.
        - One risk comes from a properly signed-in user.
      explanation: No single protection covers all four.
  - id: soap-security.skipped
    kind: task
    task:
      type: multi
      prompt: The shop does not know the block `Trace`. In which two cases may it skip the block and run the Body?
      options:
        - id: block-has
          text: The block has no attributes
          correct: true
          explanation: A block is optional unless marked.
        - id: has-soap
          text: It has `soap:mustUnderstand="0"`
          correct: true
          explanation: Zero says that it is optional.
        - id: has-soap-mustunderstand
          text: It has `soap:mustUnderstand="1"`
          explanation: That demands a fault.
        - id: has-env
          text: It has `env:mustUnderstand="1"`, and `env` is the envelope's namespace
          explanation: Another prefix for that namespace means the same.
      hints:
        - What applies when nothing is said?
        - Read the values.
        - The letters of a prefix do not matter.
      explanation: Only a block that is marked as mandatory forces a refusal.
  - id: soap-security.false-alarm
    kind: task
    task:
      type: single
      prompt: You delete the Security block, and Moonbasket still returns your order. What do you check before reporting it?
      options:
        - id: whether-your
          text: Whether your tool sent an Authorization header
          correct: true
          explanation: The token may have traveled outside the envelope.
        - id: whether-body
          text: Whether the Body had a mustUnderstand attribute on it
          explanation: That attribute belongs on header blocks.
        - id: whether-order
          text: Whether the order was already delivered
          explanation: Its state does not make it public.
        - id: whether-connection
          text: Whether the connection used HTTPS
          explanation: Encryption does not say who you are.
      hints:
        - There are two kinds of header.
        - Moonbasket has two ways to identify you.
        - You removed only one.
      explanation: Look at the request as it was really sent. Tools often add saved credentials.
  - id: soap-security.cause
    kind: task
    task:
      type: single
      prompt: The shop has no rehearsal feature, and it created an order from this message. Who is right?
      evidence: |
        The prefix `soap` stands for the envelope's namespace.

        ```xml
        <soap:Header>
          <Rehearsal xmlns="urn:owlhotel:rooms"
            mustUnderstand="1"/>
        </soap:Header>
        ```
      options:
        - id: shop-unmarked
          text: "The shop: that attribute is not SOAP's own"
          correct: true
          explanation: With no prefix, it is outside the envelope's namespace.
        - id: shop-may
          text: "The shop: it may skip any block that it does not know"
          explanation: Only optional blocks may be skipped.
        - id: hotel-was
          text: "The hotel: it was owed a fault and no order"
          explanation: That needs soap:mustUnderstand, with its prefix.
        - id: hotel-was-owed
          text: "The hotel: it was owed a successful rehearsal"
          explanation: The shop need not have that feature.
      hints:
        - Read the block's attribute closely.
        - An attribute does not take its element's namespace.
        - In which namespace does this attribute count?
      explanation: The hotel meant to make the block mandatory, but left out the prefix. So it was optional, and the shop could skip it.
resolution:
  time: 03:49
  title: Refused, as requested
  body: The hotel had left the prefix off its attribute. With it, the next rehearsal gets a MustUnderstand fault and creates no order. Rosa unpacks ten blankets. You can test who is calling, and what a header demands.
cards:
  - id: soap-security.card-headers
    front: How does a SOAP header differ from an HTTP header?
    back: It is inside the XML envelope.
  - id: soap-security.card-must
    front: What must happen to a message with an unknown mandatory header block?
    back: A MustUnderstand fault, and the Body is not carried out.
  - id: soap-security.card-token
    front: What does a UsernameToken carry?
    back: A user name and, usually, a password.
  - id: soap-security.card-signature
    front: How do you test a message's signature?
    back: Change the signed part and expect a refusal.
  - id: soap-security.card-doctype
    front: May a SOAP message have a DOCTYPE?
    back: No. It should be refused.
questions:
  - id: soap-security.question-log
    prompt: A service uses HTTPS, and logs whole envelopes with plain passwords. Who can read those passwords?
    options:
      - id: anyone-who
        text: Anyone who can read the log
        correct: true
        explanation: HTTPS protects only the journey.
      - id: nobody-because
        text: Nobody, because of HTTPS
        explanation: The message is decrypted on arrival.
      - id: only-original
        text: Only the original sender
        explanation: The log has a copy.
      - id: anyone-on
        text: Anyone on the same Wi-Fi
        explanation: That part is encrypted.
  - id: soap-security.question-after
    prompt: You get a `MustUnderstand` fault for a `CancelOrder`. What else do you check?
    options:
      - id: order-was
        text: That the order was not cancelled
        correct: true
        explanation: The Body must not have run.
      - id: order-was-cancelled
        text: That the order was cancelled anyway
        explanation: That would be a defect.
      - id: header-was
        text: That the header was added to the WSDL
        explanation: A request does not change the contract.
      - id: your-password
        text: That your password was reset
        explanation: The fault is not about it.
  - id: soap-security.question-signed
    prompt: A message's Body is signed but not encrypted. What does that give you?
    options:
      - id: changes-can
        text: Changes to it can be detected
        correct: true
        explanation: The signature fits only the original.
      - id: its-contents
        text: Its contents cannot be read
        explanation: That needs encryption.
      - id: cannot-be
        text: It cannot be sent twice
        explanation: A copy has a good signature too.
      - id: its-values
        text: Its values fit the schema
        explanation: That needs validation.
  - id: soap-security.question-other
    prompt: With account A's correct password, you cancel account B's order. Which check is missing?
    options:
      - id: who-owns
        text: Who owns the order
        correct: true
        explanation: The service must check permission for each order.
      - id: whether-password
        text: Whether the password is right
        explanation: It was right.
      - id: whether-xml
        text: Whether the XML is valid
        explanation: Valid XML can ask for too much.
      - id: whether-header
        text: Whether a header is mandatory
        explanation: No header was skipped.
  - id: soap-security.question-doctype
    prompt: What is a safe first test that a service refuses DOCTYPEs?
    options:
      - id: empty-one
        text: An empty one, on the test system
        correct: true
        explanation: It shows the refusal and harms nothing.
      - id: one-reads
        text: One that reads a file, on production
        explanation: That is harmful and needs permission.
      - id: one-grows
        text: One that grows to many gigabytes
        explanation: That can take the service down.
      - id: valid-request
        text: A valid request without one
        explanation: That does not test the rule.

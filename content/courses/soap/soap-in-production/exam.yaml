- id: soap-xsd.exam-case
  lesson: soap-xsd
  prompt: An enumeration allows `standard` and `express`. What should `Express` get?
  options:
    - id: validation-fault
      text: A validation fault
      correct: true
      explanation: The values must match exactly.
    - id: express-delivery
      text: Express delivery
      explanation: Capital letters make it another value.
    - id: standard-delivery
      text: Standard delivery
      explanation: An invalid value is not a default.
    - id: xml-reading
      text: An XML reading error
      explanation: It is well-formed.
- id: soap-xsd.exam-two-errors
  lesson: soap-xsd
  prompt: A request has a bad quantity and a bad reference. The fault mentions the quantity. What do you know about the reference check?
  options:
    - id: nothing-yet
      text: Nothing yet
      correct: true
      explanation: The service may have stopped at the first problem.
    - id: works
      text: It works
      explanation: The quantity explains the refusal.
    - id: missing
      text: It is missing
      explanation: It may never have been reached.
    - id: runs-first
      text: It runs first
      explanation: The fault gives no sign of that.
- id: soap-xsd.exam-nil
  lesson: soap-xsd
  prompt: A required element has `nillable="true"`. May it be left out?
  options:
    - id: no-must
      text: No, it must be there, even if nil
      correct: true
      explanation: Nillable concerns its value.
    - id: yes-nillable
      text: Yes, nillable means the same as optional
      explanation: Optional is minOccurs="0".
    - id: yes-but
      text: Yes, but only in responses
      explanation: The rule is the same both ways.
    - id: no-always
      text: No, and it always needs a value
      explanation: It may be marked nil.
- id: soap-xsd.exam-zero
  lesson: soap-xsd
  prompt: A nil rating appears in an app as “0 stars”. What is the defect?
  options:
    - id: no-value
      text: No value was turned into a bad rating
      correct: true
      explanation: Unrated and zero mean different things.
    - id: service-should
      text: The service should have sent an empty number
      explanation: That would be invalid.
    - id: rating-should
      text: The rating should be rounded up
      explanation: There is no number to round.
    - id: response-not
      text: The response is not well-formed
      explanation: Nil is ordinary XML.
- id: soap-xsd.exam-tool
  lesson: soap-xsd
  prompt: Your client refuses to send an invalid value. How do you test the service's own validation?
  options:
    - id: send-xml
      text: Send the XML with a tool that does not check it
      correct: true
      explanation: The request has to reach the service.
    - id: count-clients
      text: Count the client's own refusal as a pass for the service
      explanation: The service saw nothing.
    - id: send-valid
      text: Send a valid value instead
      explanation: That tests acceptance.
    - id: read-rule
      text: Read the rule in the WSDL
      explanation: A written rule may not be enforced.
- id: soap-xsd.exam-extra
  lesson: soap-xsd
  prompt: A response gains an element that is not in a partner's saved schema. The partner validates strictly. What do you expect?
  options:
    - id: partner-rejects
      text: The partner rejects the whole response
      correct: true
      explanation: The schema does not allow that element.
    - id: partner-skips
      text: The partner skips the element
      explanation: A strict validator does not.
    - id: partners-schema
      text: The partner's schema updates itself
      explanation: It is a saved copy.
    - id: element-becomes
      text: The element becomes an attribute
      explanation: Nothing converts it.
- id: soap-security.exam-no-prefix
  lesson: soap-security
  prompt: A block has `mustUnderstand="1"` with no prefix, and the service skips the block. Why?
  options:
    - id: not-soaps
      text: That is not SOAP's own attribute
      correct: true
      explanation: It is not in the envelope's namespace.
    - id: value-should
      text: The value should have been `yes`
      explanation: 1 is the right value.
    - id: only-responses
      text: Only responses may use it
      explanation: Requests may too.
    - id: services-may
      text: Services may always ignore it
      explanation: The real attribute is binding.
- id: soap-security.exam-nonce
  lesson: soap-security
  prompt: A saved request with a nonce works once, then is refused. What is the likely reason?
  options:
    - id: service-detects
      text: The service detects the reused value
      correct: true
      explanation: That is the nonce's purpose.
    - id: namespace-has
      text: The namespace has expired
      explanation: Namespaces do not expire.
    - id: password-works
      text: The password works only once
      explanation: The nonce is the single-use part.
    - id: xml-no
      text: The XML is no longer well-formed
      explanation: It has not changed.
- id: soap-security.exam-clock
  lesson: soap-security
  prompt: Fresh messages from one laptop are refused as expired. Other laptops work. What do you check?
  options:
    - id: laptops-clock
      text: That laptop's clock
      correct: true
      explanation: It writes the times in the message.
    - id: services-schema
      text: The service's schema
      explanation: It is the same for everyone.
    - id: laptops-prefixes
      text: That laptop's prefixes
      explanation: They do not affect time.
    - id: services-address
      text: The service's address
      explanation: The messages reach it.
- id: soap-security.exam-cases
  lesson: soap-security
  prompt: Which set best tests a service's password check?
  options:
    - id: right-wrong
      text: Right, wrong, empty and missing
      correct: true
      explanation: Each can take a different path.
    - id: right-one
      text: The right one, on four separate days
      explanation: It never tests a refusal.
    - id: four-different
      text: Four different wrong ones
      explanation: They all test the same thing.
    - id: right-with
      text: Right, with four prefixes
      explanation: That tests namespaces.
- id: soap-security.exam-reveal
  lesson: soap-security
  prompt: One fault says “No such user”, and another says “Wrong password for this user”. What is the risk?
  options:
    - id: strangers-can
      text: Strangers can learn which user names exist
      correct: true
      explanation: The two answers can be told apart.
    - id: strangers-can-read
      text: Strangers can read the right password
      explanation: Neither fault contains it.
    - id: clients-cannot
      text: Clients cannot read the faults
      explanation: Both are readable.
    - id: real-users
      text: Real users are signed out
      explanation: No session is affected.
- id: soap-security.exam-tamper
  lesson: soap-security
  prompt: You change the quantity in a signed Body, and the order is accepted. What does that show?
  options:
    - id: signature-not
      text: The signature is not being verified
      correct: true
      explanation: A changed Body should fail the check.
    - id: signature-updated
      text: The signature updated itself
      explanation: That needs the sender's key.
    - id: connection-not
      text: The connection is not encrypted
      explanation: That is a separate protection.
    - id: quantity-optional
      text: The quantity is optional
      explanation: Signed content is protected either way.
- id: soap-versions.exam-alarm
  lesson: soap-versions
  prompt: An alarm counts status 500. Callers move to 1.2 and make the same mistakes as before. What happens to the count?
  options:
    - id: falls
      text: It falls
      correct: true
      explanation: Their faults now come with 400.
    - id: rises
      text: It rises
      explanation: No new faults use 500.
    - id: stays-same
      text: It stays the same
      explanation: Sender faults have another status.
    - id: always-becomes
      text: It always becomes zero
      explanation: Receiver faults still count.
- id: soap-versions.exam-must
  lesson: soap-versions
  prompt: Which HTTP status carries a `MustUnderstand` fault in SOAP 1.2?
  options:
    - id: value-500
      text: "500"
      correct: true
      explanation: Only Sender faults use 400.
    - id: value-400
      text: "400"
      explanation: That is for the code Sender.
    - id: value-200
      text: "200"
      explanation: A fault is not a success.
    - id: value-415
      text: "415"
      explanation: That refuses a media type.
- id: soap-versions.exam-unsupported
  lesson: soap-versions
  prompt: A service that knows only 1.1 answers your 1.2 request with HTTP 415. What did it refuse?
  options:
    - id: media-type
      text: The media type of the request
      correct: true
      explanation: It does not accept application/soap+xml.
    - id: password-in
      text: The password in the header
      explanation: It did not get that far.
    - id: operations-name
      text: The operation's name
      explanation: It did not read the Body.
    - id: size-envelope
      text: The size of the envelope
      explanation: Size has another status.
- id: soap-versions.exam-text
  lesson: soap-versions
  prompt: Where is the sentence for people in a SOAP 1.2 fault?
  options:
    - id: in-reason
      text: In `Reason`, inside `Text`
      correct: true
      explanation: It replaces faultstring.
    - id: in-code
      text: In `Code`, inside `Value`
      explanation: That is the kind of fault.
    - id: in-faultstring
      text: In `faultstring`
      explanation: That is version 1.1.
    - id: in-action
      text: In the `action` parameter
      explanation: That describes a request.
- id: soap-versions.exam-keep
  lesson: soap-versions
  prompt: A service adds 1.2, while some partners stay on 1.1. What must the release's tests include?
  options:
    - id: successes-faults
      text: Successes and faults in both versions
      correct: true
      explanation: The old callers must keep working.
    - id: only-1
      text: Only 1.2, since it includes the older version
      explanation: They are separate formats.
    - id: only-1-1
      text: Only 1.1, since it has users
      explanation: The new version would be untested.
    - id: only-requests
      text: Only requests that mix the two
      explanation: Those test refusals alone.
- id: soap-xpath.exam-zero
  lesson: soap-xpath
  prompt: What does `//m:Line[0]` select in an order with three lines?
  options:
    - id: nothing
      text: Nothing
      correct: true
      explanation: Positions start at 1.
    - id: first-line
      text: The first line
      explanation: That is position 1.
    - id: last-line
      text: The last line
      explanation: That is position 3.
    - id: all-three
      text: All three lines
      explanation: The predicate matches none.
- id: soap-xpath.exam-any
  lesson: soap-xpath
  prompt: In XPath 1.0, `//m:Status = 'paid'` is true when any selected node matches. What does it give for one paid and one cancelled order?
  options:
    - id: true-so
      text: True, so it cannot prove that all are paid
      correct: true
      explanation: Count the ones that differ instead.
    - id: false-because
      text: False, because one of the orders is not paid
      explanation: One match is enough.
    - id: error-because
      text: An error, because there are two nodes
      explanation: Several nodes are allowed.
    - id: true-but
      text: True, but only if the paid one is first
      explanation: Position does not matter.
- id: soap-xpath.exam-double
  lesson: soap-xpath
  prompt: "`sum(//m:TotalCents)` is about twice an order's total. Lines and the order each have that element. Why?"
  options:
    - id: adds-lines
      text: It adds the lines and the order's total
      correct: true
      explanation: The path matches at every depth.
    - id: customer-was
      text: The customer was charged two times
      explanation: The path explains the number.
    - id: each-element
      text: Each element has two tags
      explanation: An element is one node.
    - id: prefix-declared
      text: The prefix is declared twice
      explanation: Declarations add no elements.
- id: soap-xpath.exam-local
  lesson: soap-xpath
  prompt: A check ignores namespaces and matches only local names. Which defect will it miss?
  options:
    - id: response-in
      text: A response in the wrong namespace
      correct: true
      explanation: Real clients may fail while the check passes.
    - id: misspelled-element
      text: A misspelled element name
      explanation: The local name would differ.
    - id: wrong-value
      text: A wrong value in the element
      explanation: It still reads the value.
    - id: missing-element
      text: A missing element
      explanation: It would find nothing.
- id: soap-xpath.exam-trust
  lesson: soap-xpath
  prompt: You have written a new XPath check, and it passes. What gives you the most reason to trust it?
  options:
    - id: fails-when
      text: It fails when you put a wrong value in the response
      correct: true
      explanation: That shows that it looks at the value.
    - id: passes-ten
      text: It passes ten more times on that response
      explanation: An empty path does that too.
    - id: tool-shows
      text: The tool shows no error
      explanation: A wrong path can be legal.
    - id: runs-very
      text: It runs very quickly
      explanation: Speed says nothing about what it finds.
- id: soap-xpath.exam-count
  lesson: soap-xpath
  prompt: Products have stocks of 0, 4 and 0. What is `count(//m:Product[m:Stock=0])`?
  options:
    - id: value-2
      text: "2"
      correct: true
      explanation: Two products meet the condition.
    - id: value-0
      text: "0"
      explanation: That is their stock, and not their number.
    - id: value-3
      text: "3"
      explanation: The predicate leaves one out.
    - id: value-4
      text: "4"
      explanation: That is the sum of the stocks.

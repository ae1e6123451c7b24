- id: soap-envelope.exam-double
  lesson: soap-envelope
  prompt: A label prints “Bed &amp; Breakfast”. The XML holds `Bed &amp;amp; Breakfast`. What happened?
  options:
    - id: text-was
      text: The text was escaped twice
      correct: true
      explanation: Reading undoes only one of them.
    - id: text-was-never
      text: The text was never escaped
      explanation: Then the XML would be unreadable.
    - id: printer-added
      text: The printer added the letters
      explanation: They are already in the XML.
    - id: element-was
      text: The element was not closed
      explanation: That would stop the whole message.
- id: soap-envelope.exam-two-roots
  lesson: soap-envelope
  prompt: A file holds `<A>1</A><B>2</B>` and nothing else. Why is it not well-formed?
  options:
    - id: no-single
      text: No single element surrounds the rest
      correct: true
      explanation: A document has exactly one outermost element.
    - id: element-names
      text: Element names need at least two letters each
      explanation: One letter is enough.
    - id: numbers-must
      text: Numbers must be attributes
      explanation: Text may be a number.
    - id: two-names
      text: The two names differ
      explanation: Neighbors may have any names.
- id: soap-envelope.exam-wrong-price
  lesson: soap-envelope
  prompt: A well-formed response gives a lantern's price as −1. What does being well-formed tell you about the price?
  options:
    - id: nothing
      text: Nothing
      correct: true
      explanation: It concerns only how the XML is written.
    - id: allowed
      text: It is allowed
      explanation: The shop's rules decide that.
    - id: matches-database
      text: It matches the database
      explanation: The XML rules cannot know that.
    - id: was-escaped
      text: It was escaped
      explanation: A minus sign needs no escape.
- id: soap-envelope.exam-cut
  lesson: soap-envelope
  prompt: A response is cut off halfway through its Body. What should the receiving program do?
  options:
    - id: reject-as
      text: Reject it as unreadable
      correct: true
      explanation: Its elements never close.
    - id: use-half
      text: Use the half that arrived
      explanation: Important data may be missing.
    - id: add-closing
      text: Add the closing tags itself
      explanation: That would invent a complete message.
    - id: treat-as
      text: Treat it as an empty result
      explanation: That hides a failure.
- id: soap-envelope.exam-less-than
  lesson: soap-envelope
  prompt: How do you write the note “age < 12” as XML text?
  options:
    - id: age-lt
      text: "`age &lt; 12`"
      correct: true
      explanation: That is the escape for the sign.
    - id: age-12
      text: "`age \"<\" 12`"
      explanation: Quotes do not protect it.
    - id: age-12-2
      text: "`age \\< 12`"
      explanation: XML does not use backslashes.
    - id: age-amp
      text: "`age &amp; 12`"
      explanation: That is an ampersand.
- id: soap-envelope.exam-evidence
  lesson: soap-envelope
  prompt: What belongs in a report about a failed SOAP call?
  options:
    - id: both-envelopes
      text: Both envelopes, with any secrets removed
      correct: true
      explanation: They show what was asked and answered.
    - id: address-since
      text: The address, since it names the action
      explanation: Many actions share one address.
    - id: word-post
      text: The word POST and the time
      explanation: That does not show the request.
    - id: responses-first
      text: The response's first tag
      explanation: It is Envelope every time.
- id: soap-wsdl.exam-count
  lesson: soap-wsdl
  prompt: A `portType` lists 4 operations, and two bindings offer all of them. How many different business actions are there?
  options:
    - id: value-4
      text: "4"
      correct: true
      explanation: The bindings are two ways to reach the same ones.
    - id: value-2
      text: "2"
      explanation: That counts the bindings.
    - id: value-6
      text: "6"
      explanation: Bindings are not operations.
    - id: value-8
      text: "8"
      explanation: That counts each action twice.
- id: soap-wsdl.exam-breaking
  lesson: soap-wsdl
  prompt: Which change to a request's contract breaks existing clients?
  options:
    - id: new-required
      text: A new required element
      correct: true
      explanation: They do not send it.
    - id: new-optional
      text: A new optional element at the end
      explanation: They may leave it out.
    - id: required-element
      text: A required element becoming optional
      explanation: They may still send it.
    - id: clearer-description
      text: A clearer description
      explanation: That changes no message.
- id: soap-wsdl.exam-loads
  lesson: soap-wsdl
  prompt: The WSDL downloads successfully. What does that prove?
  options:
    - id: description-can
      text: The description can be reached
      correct: true
      explanation: The operations still need calling.
    - id: every-listed
      text: Every listed operation works
      explanation: None has been called.
    - id: your-password
      text: Your password is accepted
      explanation: A WSDL is often public.
    - id: database-available
      text: The database is available
      explanation: The file may not need it.
- id: soap-wsdl.exam-where
  lesson: soap-wsdl
  prompt: In SOAP 1.1 over HTTP, where does `SOAPAction` go?
  options:
    - id: among-http
      text: Among the HTTP headers
      correct: true
      explanation: It is outside the XML.
    - id: inside-envelopes
      text: Inside the envelope's Header
      explanation: That is a different kind of header.
    - id: inside-envelopes-body
      text: Inside the envelope's Body
      explanation: The Body holds the request.
    - id: at-end
      text: At the end of the address
      explanation: The address stays the same.
- id: soap-wsdl.exam-smallest
  lesson: soap-wsdl
  prompt: A request has one required child and three optional ones. Which test shows that those three are really optional?
  options:
    - id: send-only
      text: Send only the required child
      correct: true
      explanation: It must succeed without the others.
    - id: send-all
      text: Send all four of the children
      explanation: Nothing is left out.
    - id: send-only-three
      text: Send only the three optional children
      explanation: That tests the required one.
    - id: send-empty
      text: Send an empty Body
      explanation: That names no operation.
- id: soap-wsdl.exam-compare
  lesson: soap-wsdl
  prompt: What is the quickest way to find unannounced contract changes in a release?
  options:
    - id: compare-its
      text: Compare its WSDL with the saved one
      correct: true
      explanation: Every changed line stands out.
    - id: reread-releases
      text: Reread the release's announcement
      explanation: Unannounced changes are not in it.
    - id: call-most
      text: Call the most popular operation
      explanation: The change may be elsewhere.
    - id: check-address
      text: Check that the address is the same
      explanation: Messages can change behind it.
- id: soap-namespaces.exam-same-prefix
  lesson: soap-namespaces
  prompt: Two messages both use `m:Total`. In one, `m` is `urn:shop`, and in the other, `urn:bank`. Are they the same element?
  options:
    - id: no-namespaces
      text: No, the namespaces differ
      correct: true
      explanation: Equal prefixes prove nothing.
    - id: yes-prefixes
      text: Yes, the prefixes are equal
      explanation: A prefix is only a stand-in.
    - id: yes-local
      text: Yes, the local names are equal
      explanation: That is only half of the name.
    - id: only-if
      text: Only if the values are equal
      explanation: Values are not part of a name.
- id: soap-namespaces.exam-not-found
  lesson: soap-namespaces
  prompt: A namespace's address gives 404 in a browser. What does that mean for the service?
  options:
    - id: nothing-by
      text: Nothing by itself
      correct: true
      explanation: A namespace need not be a page.
    - id: its-messages
      text: Its messages cannot be read
      explanation: Readers do not fetch it.
    - id: its-wsdl
      text: Its WSDL has been deleted
      explanation: That has its own address.
    - id: its-prefix
      text: Its prefix has expired
      explanation: Prefixes do not expire.
- id: soap-namespaces.exam-attribute
  lesson: soap-namespaces
  prompt: In `<Product xmlns="urn:shop" id="7"/>`, what is the namespace of `id`?
  options:
    - id: has-none
      text: It has none
      correct: true
      explanation: A default does not apply to attributes.
    - id: urn-shop
      text: "`urn:shop`"
      explanation: That covers the element only.
    - id: envelopes
      text: The envelope's
      explanation: It has no such prefix.
    - id: product
      text: "`Product`"
      explanation: That is the element's local name.
- id: soap-namespaces.exam-robust
  lesson: soap-namespaces
  prompt: Which test shows that a service handles prefixes properly?
  options:
    - id: rename-prefix
      text: Rename a prefix everywhere, and expect the same result
      correct: true
      explanation: The meaning has not changed.
    - id: change-namespace
      text: Change the namespace, and expect the same result
      explanation: That changes the meaning.
    - id: delete-declaration
      text: Delete the declaration, and expect the same result
      explanation: The XML becomes unreadable.
    - id: rename-prefix-everywhere
      text: Rename a prefix everywhere, and expect it to be refused
      explanation: A refusal would be the defect.
- id: soap-namespaces.exam-sibling
  lesson: soap-namespaces
  prompt: "`xmlns:p` is declared on the Header only. Can an element in the Body use `p`?"
  options:
    - id: no-body
      text: No, the Body is outside the Header
      correct: true
      explanation: A declaration reaches only inward.
    - id: yes-since
      text: Yes, since it comes later in the message
      explanation: Order does not extend its reach.
    - id: yes-since-both
      text: Yes, since both are in the Envelope
      explanation: It would have to be declared there.
    - id: only-for
      text: Only for its attributes
      explanation: They need a declaration too.
- id: soap-namespaces.exam-target
  lesson: soap-namespaces
  prompt: Where does a contract state the namespace of the elements that it defines?
  options:
    - id: in-targetnamespace
      text: In `targetNamespace`
      correct: true
      explanation: That is the label for its definitions.
    - id: in-soapaction
      text: In `soapAction`
      explanation: That identifies a request's intent.
    - id: in-minoccurs
      text: In `minOccurs`
      explanation: That counts appearances.
    - id: in-addresss
      text: In the address's `location`
      explanation: That is where requests go.
- id: soap-faults.exam-weak
  lesson: soap-faults
  prompt: A test for “unknown product” checks only for status 500. When would it pass wrongly?
  options:
    - id: when-tests
      text: When the test's password has expired
      correct: true
      explanation: That fault has the same status.
    - id: when-product
      text: When the product is returned by mistake
      explanation: That gives 200, and the test fails.
    - id: when-fault
      text: When the fault is sent with 200
      explanation: The test would fail.
    - id: when-no
      text: When no response arrives
      explanation: There would be no status.
- id: soap-faults.exam-outage
  lesson: soap-faults
  prompt: During a short database outage, valid orders get `Client` faults. What is the likely harm?
  options:
    - id: callers-give
      text: Callers give up on orders that were fine
      correct: true
      explanation: They are told that their request is wrong.
    - id: callers-repeat
      text: Callers repeat the orders forever
      explanation: That follows a wrong Server fault.
    - id: callers-see
      text: Callers see the orders as accepted
      explanation: They still get a fault.
    - id: callers-change
      text: Callers change SOAP version
      explanation: That has another code.
- id: soap-faults.exam-partial
  lesson: soap-faults
  prompt: An order is refused for its second item, but the first item's stock falls. What do you report?
  options:
    - id: refused-request
      text: A refused request changed data
      correct: true
      explanation: The order was half carried out.
    - id: fault-came
      text: The fault came too early
      explanation: Its timing is not the problem.
    - id: first-item
      text: The first item needed its own fault
      explanation: That item was fine.
    - id: nothing-since
      text: Nothing, since a fault was sent
      explanation: The stock is now wrong.
- id: soap-faults.exam-reason
  lesson: soap-faults
  prompt: "Two `Client` faults need different screens: sold out, and card declined. What should the program read?"
  options:
    - id: services-own
      text: The service's own code in `detail`
      correct: true
      explanation: It names the specific cause.
    - id: status-code
      text: The status code of the HTTP response
      explanation: It is the same for both.
    - id: faultcode
      text: The `faultcode`
      explanation: It is Client for both.
    - id: envelopes-namespace
      text: The envelope's namespace
      explanation: It gives the SOAP version.
- id: soap-faults.exam-payment
  lesson: soap-faults
  prompt: A payment gets a `Server` fault about a timeout. What should happen before it is sent again?
  options:
    - id: check-whether
      text: Check whether it was charged
      correct: true
      explanation: The bank may have acted before the timeout.
    - id: change-amount
      text: Change the amount slightly
      explanation: That makes a different payment.
    - id: remove-envelopes
      text: Remove the envelope's Header
      explanation: That does not make a repeat safe.
    - id: nothing-since
      text: Nothing, since a fault undoes it
      explanation: SOAP promises no such thing.

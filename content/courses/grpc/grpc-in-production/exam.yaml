- id: grpc-metadata.exam-case
  lesson: grpc-metadata
  prompt: A test sends `X-Request-ID`, and the server's log shows `x-request-id`. What is the result?
  options:
    - id: no-defect
      text: No defect
      correct: true
      explanation: Metadata names ignore capitals.
    - id: server-damaged
      text: The server damaged the name
      explanation: The two are the same name.
    - id: value-was
      text: The value was lost
      explanation: Only the name's display differs.
    - id: proto-file
      text: The proto file is out of date
      explanation: Metadata is not defined there.
- id: grpc-metadata.exam-details
  lesson: grpc-metadata
  prompt: Two refusals both have `FAILED_PRECONDITION`. Where can a server tell a program which rule failed?
  options:
    - id: in-trailers
      text: In the trailers
      correct: true
      explanation: They travel with the status.
    - id: in-response
      text: In the response message
      explanation: A failed unary call has none.
    - id: in-clients
      text: In the client's metadata
      explanation: The client sends that.
    - id: in-http
      text: In the HTTP status
      explanation: It is normally 200.
- id: grpc-metadata.exam-cut
  lesson: grpc-metadata
  prompt: You send the request ID `night-test-41`, and the server repeats `night-te`. Why does it matter?
  options:
    - id: different-calls
      text: Different calls can no longer be told apart
      correct: true
      explanation: The part that differs is lost.
    - id: token-now
      text: The token is now invalid
      explanation: That is separate metadata.
    - id: message-cut
      text: The message is cut short too
      explanation: Nothing shows that.
    - id: does-not
      text: It does not, as the status is OK
      explanation: The ID exists to find one call.
- id: grpc-metadata.exam-effect
  lesson: grpc-metadata
  prompt: Cancelling a stranger's test order gives `PERMISSION_DENIED`. What completes the test?
  options:
    - id: reading-order
      text: Reading the order as its owner
      correct: true
      explanation: It must be unchanged.
    - id: sending-same
      text: Sending the same call again
      explanation: That repeats the status.
    - id: checking-spelling
      text: Checking the spelling of the message
      explanation: That does not show the effect.
    - id: cancelling-without
      text: Cancelling it without any token
      explanation: That is another test.
- id: grpc-metadata.exam-claimed
  lesson: grpc-metadata
  prompt: 'A server believes the metadata `x-role: admin` from any caller. What is wrong?'
  options:
    - id: callers-can
      text: Callers can write any metadata that they like
      correct: true
      explanation: A role must come from something verified.
    - id: name-should
      text: The name should start with `grpc-`
      explanation: That prefix is reserved.
    - id: role-should
      text: The role should be in the message
      explanation: Callers write that too.
    - id: value-should
      text: The value should be in capitals
      explanation: Spelling is not the problem.
- id: grpc-metadata.exam-altered
  lesson: grpc-metadata
  prompt: You change one character of a good token. Which code do you expect?
  options:
    - id: unauthenticated
      text: '`UNAUTHENTICATED`'
      correct: true
      explanation: It no longer proves anything.
    - id: permission-denied
      text: '`PERMISSION_DENIED`'
      explanation: That needs a known caller.
    - id: internal
      text: '`INTERNAL`'
      explanation: A bad token is an ordinary case.
    - id: not-found
      text: '`NOT_FOUND`'
      explanation: The caller is checked first.
- id: grpc-deadlines.exam-remaining
  lesson: grpc-deadlines
  prompt: A call has 1,000 ms. After 700 ms, the server calls another. How long should that one get, at most?
  options:
    - id: value-300
      text: 300 ms
      correct: true
      explanation: That is what remains.
    - id: value-700
      text: 700 ms
      explanation: That is what was used.
    - id: value-1
      text: 1,000 ms
      explanation: The caller will be gone before then.
    - id: value-1-700
      text: 1,700 ms
      explanation: Time used is subtracted.
- id: grpc-deadlines.exam-double
  lesson: grpc-deadlines
  prompt: An app repeats a payment after each missed deadline. What do you test for?
  options:
    - id: customer-being
      text: The customer being charged more than once
      correct: true
      explanation: The first attempt may have worked.
    - id: first-payment
      text: The first payment being undone
      explanation: Nothing undoes it automatically.
    - id: token-being
      text: The token being used up
      explanation: Tokens can be reused.
    - id: field-numbers
      text: The field numbers changing
      explanation: They are fixed.
- id: grpc-deadlines.exam-waste
  lesson: grpc-deadlines
  prompt: A server keeps building a report for minutes after its caller cancelled. What is the defect?
  options:
    - id: its-code
      text: Its code does not stop on cancellation
      correct: true
      explanation: gRPC tells it, but cannot stop its work.
    - id: client-cancelled
      text: The client cancelled without permission
      explanation: A client may cancel at any time.
    - id: report-was
      text: The report was not undone
      explanation: Cancelling undoes nothing.
    - id: clients-deadline
      text: The client's deadline was too long
      explanation: The call was already over.
- id: grpc-deadlines.exam-phones
  lesson: grpc-deadlines
  prompt: A 200 ms deadline works in the office, and often fails on phones. What is likely?
  options:
    - id: network-time
      text: Network time counts toward the deadline
      correct: true
      explanation: Mobile networks add delay.
    - id: phones-send
      text: Phones send different field numbers
      explanation: They use the same definitions.
    - id: deadlines-count
      text: Deadlines count only the server's own work
      explanation: They cover the whole call.
    - id: phones-cannot
      text: Phones cannot set deadlines
      explanation: Any client can.
- id: grpc-deadlines.exam-raise
  lesson: grpc-deadlines
  prompt: A method slows from 0.3 to 8 seconds. Someone raises the deadline to 30, and the errors stop. What remains?
  options:
    - id: customers-still
      text: Customers still wait 8 seconds
      correct: true
      explanation: The slowness is only hidden.
    - id: customers-now
      text: Customers now always wait 30 seconds
      explanation: A call ends when its answer arrives.
    - id: every-call
      text: Every call now runs twice
      explanation: Nothing repeats it.
    - id: nothing-as
      text: Nothing, as the status is OK
      explanation: Speed is a requirement too.
- id: grpc-deadlines.exam-who
  lesson: grpc-deadlines
  prompt: Who sets the deadline of a gRPC call?
  options:
    - id: client-that
      text: The client that makes it
      correct: true
      explanation: It says how long it will wait.
    - id: proto-file
      text: The proto file
      explanation: That defines methods and messages.
    - id: server-in
      text: The server, in its trailers
      explanation: Those arrive at the end.
    - id: requests-first
      text: The request's first field
      explanation: It travels outside the message.
- id: grpc-streams.exam-order
  lesson: grpc-streams
  prompt: In one stream, you receive “shipped” before “paid”. Where do you look?
  options:
    - id: at-order
      text: At the order in which the server sent them
      correct: true
      explanation: gRPC keeps that order.
    - id: at-network
      text: At the network, which swaps messages
      explanation: Not within one stream.
    - id: at-deadline
      text: At the deadline
      explanation: It does not reorder.
    - id: at-sizes
      text: At the sizes of the two messages
      explanation: Small ones do not overtake.
- id: grpc-streams.exam-pairs
  lesson: grpc-streams
  prompt: In a bidirectional call, you send three messages. How many must come back?
  options:
    - id: as-many
      text: As many as the method's own rules say
      correct: true
      explanation: The two streams are independent.
    - id: exactly-three
      text: Exactly three
      explanation: gRPC does not pair them.
    - id: exactly-one
      text: Exactly one
      explanation: That is client streaming.
    - id: three-and
      text: Three, and a status after each of them
      explanation: There is one status.
- id: grpc-streams.exam-middle
  lesson: grpc-streams
  prompt: The third of five streamed items is refused, and the call ends. What do you check next?
  options:
    - id: what-was
      text: What was saved of the first two
      correct: true
      explanation: gRPC does not undo them.
    - id: separate-status
      text: The separate status of the fourth
      explanation: There is only one status.
    - id: that-fifth
      text: That the fifth was answered
      explanation: The call had ended.
    - id: that-reflection
      text: That reflection still works
      explanation: It is unrelated.
- id: grpc-streams.exam-source
  lesson: grpc-streams
  prompt: A stream sends 39 products and ends with OK. How do you learn whether that is all?
  options:
    - id: compare-with
      text: Compare with an independent count
      correct: true
      explanation: The stream cannot show what it left out.
    - id: trust-ok
      text: Trust the OK
      explanation: It only says that the server finished.
    - id: run-same
      text: Run the same call again
      explanation: The same defect would repeat.
    - id: check-that
      text: Check that the 39 are in the right order
      explanation: Order does not show completeness.
- id: grpc-streams.exam-restart
  lesson: grpc-streams
  prompt: A broken stream is restarted from the beginning. What should you look for on the screen?
  options:
    - id: items-that
      text: Items that are shown twice
      correct: true
      explanation: The early ones arrive again.
    - id: items-with
      text: Items with new field numbers
      explanation: Definitions do not change.
    - id: two-statuses
      text: Two statuses for the new call
      explanation: Each call has one.
    - id: messages-arriving
      text: Messages arriving backward
      explanation: Order is kept.
- id: grpc-streams.exam-repeated
  lesson: grpc-streams
  prompt: How does `returns (stream Product)` differ from one message with `repeated Product`?
  options:
    - id: products-can
      text: Products can be used as they arrive
      correct: true
      explanation: Each is a message of its own.
    - id: cannot-fail
      text: It cannot fail after it starts
      explanation: It can fail halfway.
    - id: cannot-be
      text: It cannot be empty
      explanation: It can.
    - id: each-product
      text: Each product comes with its own status
      explanation: The call has one.
- id: grpc-compatibility.exam-required
  lesson: grpc-compatibility
  prompt: A server starts refusing requests without the new field `country`. What happens to old clients?
  options:
    - id: their-calls
      text: Their calls are refused
      correct: true
      explanation: They cannot send a field that they do not know.
    - id: they-send
      text: They send their own country
      explanation: They have no such field.
    - id: grpc-fills
      text: gRPC fills in a suitable value
      explanation: It reads as empty text.
    - id: nothing-as
      text: Nothing, as adding fields is always safe
      explanation: The new rule breaks them.
- id: grpc-compatibility.exam-moved
  lesson: grpc-compatibility
  prompt: '`bool is_paid` moves from number 3 to 8, and nothing takes 3. What does an old client read for a paid order?'
  options:
    - id: 'false'
      text: 'False'
      correct: true
      explanation: Field 3 never arrives.
    - id: 'true'
      text: 'True'
      explanation: That is in field 8, which it skips.
    - id: error-status
      text: An error status
      explanation: The message is readable.
    - id: number-8
      text: The number 8
      explanation: That is not a value.
- id: grpc-compatibility.exam-method
  lesson: grpc-compatibility
  prompt: A method is renamed on the server. What do old clients get?
  options:
    - id: unimplemented
      text: '`UNIMPLEMENTED`'
      correct: true
      explanation: The name that they call is gone.
    - id: ok-as
      text: '`OK`, as names do not travel'
      explanation: Method names do.
    - id: invalid-argument
      text: '`INVALID_ARGUMENT`'
      explanation: The message is never examined.
    - id: answer-full
      text: An answer full of defaults
      explanation: No method runs.
- id: grpc-compatibility.exam-lines
  lesson: grpc-compatibility
  prompt: Two field lines swap places in the file, and keep their numbers. What changes for old clients?
  options:
    - id: nothing
      text: Nothing
      correct: true
      explanation: Only the numbers identify fields.
    - id: two-values
      text: The two values swap
      explanation: That needs swapped numbers.
    - id: both-read
      text: Both read as defaults
      explanation: Both still arrive.
    - id: their-calls
      text: Their calls are refused
      explanation: The messages mean the same.
- id: grpc-compatibility.exam-hidden
  lesson: grpc-compatibility
  prompt: Why can a test that uses reflection miss a renumbered field?
  options:
    - id: gets-servers
      text: It gets the server's new numbers too
      correct: true
      explanation: Both sides then agree.
    - id: reads-only
      text: It reads only method names
      explanation: It reads messages as well.
    - id: skips-fields
      text: It skips the fields that have changed
      explanation: It knows nothing about the past.
    - id: always-uses
      text: It always uses the oldest file
      explanation: It uses the current one.

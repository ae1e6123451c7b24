- id: grpc-proto.exam-methods
  lesson: grpc-proto
  prompt: A service has four `rpc` lines, and its file has nine messages. How many methods can you call?
  options:
    - id: four
      text: Four
      correct: true
      explanation: Each `rpc` line is one method.
    - id: nine
      text: Nine
      explanation: Messages are data, not actions.
    - id: thirteen
      text: Thirteen
      explanation: Messages cannot be called.
    - id: one
      text: One
      explanation: The service groups several methods.
- id: grpc-proto.exam-nested
  lesson: grpc-proto
  prompt: '`Order` has the field `Address address = 4`. What does it hold?'
  options:
    - id: another-message
      text: Another message, with fields of its own
      correct: true
      explanation: Address is a message type.
    - id: four-lines
      text: Four lines of text
      explanation: The 4 is the field number.
    - id: list-addresses
      text: A list of addresses
      explanation: It has no `repeated`.
    - id: name-method
      text: The name of a method to call
      explanation: Fields hold data.
- id: grpc-proto.exam-capture
  lesson: grpc-proto
  prompt: A captured gRPC message looks like unreadable bytes. What does a tool need to show the field names?
  options:
    - id: messages-definition
      text: The message's definition
      correct: true
      explanation: It maps numbers to names.
    - id: larger-capture
      text: A larger capture
      explanation: More messages still hold no names.
    - id: customers-password
      text: The customer's password
      explanation: The format is not a secret code.
    - id: copy-servers
      text: A copy of the server's database
      explanation: Names come from the proto file.
- id: grpc-proto.exam-comment
  lesson: grpc-proto
  prompt: A comment says “1 to 5” above `int32 rating = 2`. What enforces that range?
  options:
    - id: only-code
      text: Only code that someone wrote for it
      correct: true
      explanation: So it needs a test.
    - id: comment-when
      text: The comment, when the file is built
      explanation: Comments enforce nothing.
    - id: type-field
      text: The type of the field
      explanation: It allows billions of values.
    - id: number-field
      text: The number of the field
      explanation: That only identifies it.
- id: grpc-proto.exam-enum
  lesson: grpc-proto
  prompt: A delivery is standard or express, and more choices may come. Which type lists the choices by name?
  options:
    - id: enum
      text: An `enum`
      correct: true
      explanation: It is a set of named choices.
    - id: string
      text: A `string`
      explanation: It takes any text.
    - id: bool
      text: A `bool`
      explanation: It has no room for a third.
    - id: repeated-bool
      text: A `repeated bool`
      explanation: That is a list of yes-or-no values.
- id: grpc-proto.exam-shared
  lesson: grpc-proto
  prompt: Two different messages each have a field numbered 1. Is that a mistake?
  options:
    - id: no-numbers
      text: No, numbers belong to their own message
      correct: true
      explanation: Each message has its own numbering.
    - id: yes-numbers
      text: Yes, numbers must be unique in the whole file
      explanation: Only within one message.
    - id: yes-unless
      text: Yes, unless the names match
      explanation: The two are unrelated.
    - id: no-since
      text: No, since numbers are never sent
      explanation: They are exactly what is sent.
- id: grpc-unary.exam-list
  lesson: grpc-unary
  prompt: You get a new server's address, and reflection is on. Which grpcurl word shows its services?
  options:
    - id: list
      text: '`list`'
      correct: true
      explanation: It names the services.
    - id: d
      text: '`-d`'
      explanation: That carries a message.
    - id: h
      text: '`-H`'
      explanation: That adds information to a call.
    - id: plaintext
      text: '`-plaintext`'
      explanation: That turns encryption off.
- id: grpc-unary.exam-refused
  lesson: grpc-unary
  prompt: A call ends with “connection refused”. What do you check first?
  options:
    - id: address-and
      text: The address, and whether the server is running
      correct: true
      explanation: Nothing accepted the connection.
    - id: spelling-requests
      text: The spelling of the request's fields
      explanation: That gives another error.
    - id: whether-product
      text: Whether the product exists
      explanation: The shop was never asked.
    - id: values-in
      text: The values in the answer
      explanation: There is no answer.
- id: grpc-unary.exam-plaintext
  lesson: grpc-unary
  prompt: What does `-plaintext` change?
  options:
    - id: connection-not
      text: The connection is not encrypted
      correct: true
      explanation: So it suits only test servers.
    - id: message-travels
      text: The message travels as JSON
      explanation: It still travels as protobuf.
    - id: answer-printed
      text: The answer is printed without braces
      explanation: The display is the same.
    - id: server-skips
      text: The server skips its checks
      explanation: A client cannot ask for that.
- id: grpc-unary.exam-many
  lesson: grpc-unary
  prompt: A unary answer holds a repeated field with 20 items. How many response messages came?
  options:
    - id: one
      text: One
      correct: true
      explanation: The list is inside a single message.
    - id: twenty
      text: Twenty
      explanation: Items are not separate responses.
    - id: twenty-one
      text: Twenty-one
      explanation: There is still just one.
    - id: depends-on
      text: It depends on their size
      explanation: Unary always means one.
- id: grpc-unary.exam-rule
  lesson: grpc-unary
  prompt: You want to test that the server refuses a bad `int32 quantity`. Which value do you send?
  options:
    - id: value-4
      text: '`-4`'
      correct: true
      explanation: It fits the type, so it reaches the server.
    - id: four
      text: '`"four"`'
      explanation: The tool cannot convert it.
    - id: value-4-5
      text: '`4.5`'
      explanation: It is not a whole number.
    - id: value-4-2
      text: '`4`'
      explanation: It is a normal quantity.
- id: grpc-unary.exam-old-file
  lesson: grpc-unary
  prompt: Your tool uses last year's proto file, and does not know a method added this week. What do you do?
  options:
    - id: get-current
      text: Get the current file, or use reflection
      correct: true
      explanation: The tool's definitions are out of date.
    - id: report-method
      text: Report the method as missing from the server
      explanation: The server was not asked.
    - id: call-method
      text: Call the method by its field number
      explanation: Methods have no field numbers.
    - id: add-plaintext
      text: Add `-plaintext` to the command
      explanation: That is about encryption.
- id: grpc-status-codes.exam-state
  lesson: grpc-status-codes
  prompt: Refunding an unpaid order is refused, but the same call works after payment. Which code fits the refusal?
  options:
    - id: failed-precondition
      text: '`FAILED_PRECONDITION`'
      correct: true
      explanation: The state had to change first.
    - id: invalid-argument
      text: '`INVALID_ARGUMENT`'
      explanation: The same arguments later worked.
    - id: unimplemented
      text: '`UNIMPLEMENTED`'
      explanation: The method exists.
    - id: not-found
      text: '`NOT_FOUND`'
      explanation: The order exists.
- id: grpc-status-codes.exam-pointless
  lesson: grpc-status-codes
  prompt: A client retries `INVALID_ARGUMENT` ten times. What is wrong with that?
  options:
    - id: same-request
      text: The same request will always fail
      correct: true
      explanation: It needs correcting.
    - id: ten-attempts
      text: Ten attempts are too few
      explanation: No number would help.
    - id: should-wait
      text: It should wait longer between the attempts
      explanation: Time does not fix the request.
    - id: server-should
      text: The server should answer OK
      explanation: The request is invalid.
- id: grpc-status-codes.exam-emoji
  lesson: grpc-status-codes
  prompt: A name with an emoji gives `UNKNOWN` and a programming error. What do you report?
  options:
    - id: server-does
      text: The server does not handle that input
      correct: true
      explanation: It should accept it or refuse it clearly.
    - id: nothing-as
      text: Nothing, as the call was refused
      explanation: It broke, which is not a refusal.
    - id: name-unknown
      text: The name is unknown to the shop
      explanation: The code is not about the name.
    - id: network-lost
      text: The network lost the call
      explanation: The server's code answered.
- id: grpc-status-codes.exam-quota
  lesson: grpc-status-codes
  prompt: A client passes its allowance of calls per minute. Which code fits?
  options:
    - id: resource-exhausted
      text: '`RESOURCE_EXHAUSTED`'
      correct: true
      explanation: A limit was reached.
    - id: invalid-argument
      text: '`INVALID_ARGUMENT`'
      explanation: The messages are fine.
    - id: already-exists
      text: '`ALREADY_EXISTS`'
      explanation: Nothing is being duplicated.
    - id: internal
      text: '`INTERNAL`'
      explanation: The server works as designed.
- id: grpc-status-codes.exam-message
  lesson: grpc-status-codes
  prompt: An app decides what to do by searching the status message for “sold out”. What is the risk?
  options:
    - id: rewording-message
      text: Rewording the message breaks the app
      correct: true
      explanation: Messages are written for people.
    - id: messages-arrive
      text: Messages arrive only with OK
      explanation: They come with failures.
    - id: search-changes
      text: The search changes the code
      explanation: Reading changes nothing.
    - id: server-will
      text: The server will retry the call too often
      explanation: Clients retry, not servers.
- id: grpc-status-codes.exam-repeat
  lesson: grpc-status-codes
  prompt: A call that sends a gift card ends with `UNAVAILABLE`. What must you know before allowing retries?
  options:
    - id: whether-repeating
      text: Whether repeating it can send two
      correct: true
      explanation: The first attempt may have had an effect.
    - id: whether-status
      text: Whether the status message is polite
      explanation: That does not affect safety.
    - id: whether-http
      text: Whether the HTTP status was 200
      explanation: That does not show the effect.
    - id: whether-server
      text: Whether the server has reflection
      explanation: That only describes methods.
- id: grpc-defaults.exam-weak
  lesson: grpc-defaults
  prompt: A test sends `false` to a setting that is already false, and reads false. Why is it weak?
  options:
    - id: passes-even
      text: It passes even if the update is ignored
      correct: true
      explanation: Nothing had to change.
    - id: false-can
      text: False can never be read back
      explanation: It reads as the default.
    - id: bool-needs
      text: A bool needs three different values
      explanation: It has two.
    - id: server-must
      text: The server must refuse such an update
      explanation: Repeating a value is normally fine.
- id: grpc-defaults.exam-empty
  lesson: grpc-defaults
  prompt: What happens when you send `{}` to a proto3 method that needs an ID?
  options:
    - id: arrives-and
      text: It arrives, and the server must check it
      correct: true
      explanation: No field is required by the format.
    - id: tool-refuses
      text: The tool refuses to send it
      explanation: It is a valid message.
    - id: grpc-refuses
      text: gRPC refuses it for the server
      explanation: gRPC does not know the rule.
    - id: id-from
      text: The ID from the previous call is used again
      explanation: Calls share no values.
- id: grpc-defaults.exam-clear
  lesson: grpc-defaults
  prompt: '`optional string note` is part of a partial update, and empty text removes a note. Which request removes it?'
  options:
    - id: note
      text: '`{"note": ""}`'
      correct: true
      explanation: The field is set, and empty.
    - id: symbol
      text: '`{}`'
      explanation: That keeps the note.
    - id: note-none
      text: '`{"note": "none"}`'
      explanation: That saves the word.
    - id: note-false
      text: '`{"note": "false"}`'
      explanation: That is text too.
- id: grpc-defaults.exam-forgot
  lesson: grpc-defaults
  prompt: A server forgets to fill a plain `bool is_paid`. What does the client read?
  options:
    - id: 'false'
      text: 'False'
      correct: true
      explanation: It looks like a real “no”.
    - id: 'true'
      text: 'True'
      explanation: The default is false.
    - id: 'null'
      text: 'Null'
      explanation: A plain bool has no null.
    - id: error-status
      text: An error status
      explanation: Nothing detects the omission.
- id: grpc-defaults.exam-display
  lesson: grpc-defaults
  prompt: 'One tool prints `"stock": 0`, and another prints no stock for the same answer. Why?'
  options:
    - id: they-display
      text: They display default values differently
      correct: true
      explanation: The message is the same.
    - id: one-them
      text: One of them lost part of the message
      explanation: A plain zero is never sent.
    - id: stock-changed
      text: The stock changed in between
      explanation: It is the same answer.
    - id: one-them-read
      text: One of them read another field
      explanation: Both mean a stock of 0.

- id: rpc
  term: RPC
  definition: Remote procedure call. One program asks another to perform a named action.
  lesson: grpc-proto
  clue: One program calling an action in another, for short
- id: grpc
  term: gRPC
  definition: A system for calls between programs, with methods and messages defined in a proto file.
  lesson: grpc-proto
  clue: A call system whose contract is a proto file
- id: proto-file
  term: proto file
  definition: A text file that defines a gRPC service's methods and messages.
  lesson: grpc-proto
- id: repeated-field
  term: repeated field
  definition: A protobuf field that holds a list of values.
  lesson: grpc-proto
- id: field-number
  term: field number
  definition: The number that identifies a field in a protobuf message. It travels in place of the name.
  lesson: grpc-proto
- id: protobuf
  term: protobuf
  definition: Protocol Buffers, a compact format for messages that programs exchange.
  lesson: grpc-proto
  clue: The compact format of gRPC messages
- id: unary-call
  term: unary call
  definition: A gRPC call with one request message and one response message.
  lesson: grpc-unary
- id: grpcurl
  term: grpcurl
  definition: A terminal tool that makes gRPC calls and shows their messages as JSON.
  lesson: grpc-unary
  clue: A terminal tool for calling gRPC methods
- id: serialization
  term: serialization
  definition: Turning a message into bytes that can be sent or stored.
  lesson: grpc-unary
- id: reflection
  term: reflection
  definition: A gRPC server's optional ability to describe its own services and messages to a tool.
  lesson: grpc-unary
- id: grpc-status
  term: gRPC status
  definition: 'The result that ends every gRPC call: a code such as OK or NOT_FOUND, and an optional message.'
  lesson: grpc-status-codes
- id: retry-policy
  term: retry policy
  definition: A client's rules for which failures it tries again, how often and after what wait.
  lesson: grpc-status-codes
- id: transient-failure
  term: transient failure
  definition: A failure that passes by itself, so that the same call may work a little later.
  lesson: grpc-status-codes
- id: default-value
  term: default value
  definition: The value that a protobuf field has when none arrives, such as 0, false or empty text.
  lesson: grpc-defaults
- id: field-presence
  term: field presence
  definition: The ability to tell whether a protobuf field was set, even to its default value.
  lesson: grpc-defaults
- id: partial-update
  term: partial update
  definition: A request that changes some fields of an item and keeps the others.
  lesson: grpc-defaults

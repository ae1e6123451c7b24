- id: metadata
  term: metadata
  definition: Names and values that travel with a gRPC call, outside its messages, such as a token.
  lesson: grpc-metadata
  clue: Names and values sent beside a gRPC message
- id: interceptor
  term: interceptor
  definition: Code that runs around many gRPC calls, for shared work such as checking tokens.
  lesson: grpc-metadata
- id: tls
  term: TLS
  definition: Transport Layer Security. It encrypts a connection and proves which server is at the other end.
  lesson: grpc-metadata
  clue: It encrypts a connection, in three letters
- id: trailers
  term: trailers
  definition: Metadata that a gRPC server sends at the end of a call, with the status.
  lesson: grpc-metadata
  clue: Metadata that arrives last in a gRPC call
- id: deadline
  term: deadline
  definition: The moment after which a gRPC client stops waiting for a call to finish.
  lesson: grpc-deadlines
  clue: The moment when a client stops waiting
- id: cancellation
  term: cancellation
  definition: Ending a call early because its result is no longer wanted. It undoes nothing.
  lesson: grpc-deadlines
- id: deadline-propagation
  term: deadline propagation
  definition: Passing the time that remains on one call to the further calls that it causes.
  lesson: grpc-deadlines
- id: stream
  term: stream
  definition: A series of messages sent in one direction within a single call.
  lesson: grpc-streams
  clue: A series of messages within one call
- id: server-streaming
  term: server streaming
  definition: A gRPC call with one request and any number of responses.
  lesson: grpc-streams
- id: client-streaming
  term: client streaming
  definition: A gRPC call with any number of requests and one response.
  lesson: grpc-streams
- id: bidirectional-streaming
  term: bidirectional streaming
  definition: A gRPC call in which both sides may send any number of messages, independently.
  lesson: grpc-streams
- id: half-close
  term: half-close
  definition: A client's signal that it will send no more messages, while it still waits for the server's.
  lesson: grpc-streams
- id: version-skew
  term: version skew
  definition: A client and a server running different versions of their shared definitions.
  lesson: grpc-compatibility
- id: wire-format
  term: wire format
  definition: The bytes in which a message really travels, as opposed to how a tool displays it.
  lesson: grpc-compatibility
- id: unknown-field
  term: unknown field
  definition: A field in a protobuf message whose number the reader's definitions do not have.
  lesson: grpc-compatibility
- id: reserved-field
  term: reserved field
  definition: A field number or name that a proto file forbids using again, usually after a deletion.
  lesson: grpc-compatibility

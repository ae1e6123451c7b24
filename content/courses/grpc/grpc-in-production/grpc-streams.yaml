id: grpc-streams
title: The shelf list that stopped early
topic: Streams
minutes: 12
scenario: grpc-api
brief:
  time: "01:55"
  sender: warehouse
  message: 'Counting stock with the scanner. It lists a category, I count the shelf. Lanterns: eight kinds on the shelf, five on the list. Blankets: also short. No error. Small shelves are fine.'
steps:
  - id: grpc-streams.kinds
    kind: text
    title: More than one message
    body: |
      A [stream](term:stream) is a series of messages within one call. In a proto file, the word `stream` marks the side that may send many.

      ```protobuf
      rpc ListProducts(ListProductsRequest)
          returns (stream Product);
      rpc FillBasket(stream Item)
          returns (Basket);
      rpc CheckStock(stream Item)
          returns (stream StockAnswer);
      ```

      The first is [server streaming](term:server-streaming), and the second is [client streaming](term:client-streaming). The third, with both, is [bidirectional streaming](term:bidirectional-streaming).

      In each direction, messages arrive in the order in which they were sent. However many there are, the call has one status, at the end.
  - id: grpc-streams.server
    kind: image
    title: Count what arrives
    body: |
      One request has brought three messages. The last part of the command, `jq`, only shortens each to one line.

      `OK` says that the server finished. It does not say that the server sent everything. Compare the count with another source, and look closely at the first and last messages.

      Try a request with no matches, one match and many. No messages and `OK` is a correct empty result.

      Some streams, such as our `WatchEvents`, never finish by themselves. They run until you cancel or the deadline passes.
    image:
      file: grpc-streams/list.webp
      alt: A terminal shows grpcurl calling ListProducts with the search lantern. Three messages, for products 101, 102 and 104, are marked.
  - id: grpc-streams.client
    kind: text
    title: Many in, one out
    body: |
      In the sandbox, a blank line separates the messages that you send.

      ```grpc run
      FillBasket

      {"product_id": 105, "quantity": 2}

      {"product_id": 113, "quantity": 1}
      ```

      ```json
      {"subtotal_cents": 3300}
      ```

      After its last message, the client says that it has no more. This is a [half-close](term:half-close): it stops sending, but still listens. Our server then answers: two $9.00 candles and a $15.00 mug.

      Test the same product twice, and a bad message in the middle. Ask the team whether the good messages should then be kept. gRPC does not decide that.
  - id: grpc-streams.failure
    kind: text
    title: A stream can fail halfway
    body: |
      Here the server answers each item as it arrives. The second product does not exist.

      ```grpc run
      CheckStock

      {"product_id": 105, "quantity": 1}

      {"product_id": 999, "quantity": 1}

      {"product_id": 113, "quantity": 1}
      ```

      ```grpc
      NOT_FOUND

      {"product_id": 105, "available": true}
      ```

      One good answer arrived, and then the error ended the whole call. The third item got no answer.

      So receiving messages does not prove success. A client must read the final status, and must not show half a list as if it were complete.
  - id: grpc-streams.kinds-task
    kind: task
    task:
      type: match
      prompt: Which kind of call is each method?
      pairs:
        - id: rpc-id
          left: '`rpc A(Id) returns (Parcel)`'
          right: Unary
          explanation: Neither side streams.
        - id: rpc-b
          left: '`rpc B(Id) returns (stream Place)`'
          right: Server streaming
          explanation: The word is on the answer's side.
        - id: rpc-c
          left: '`rpc C(stream Scan) returns (Total)`'
          right: Client streaming
          explanation: The word is on the request's side.
        - id: rpc-d
          left: '`rpc D(stream Line) returns (stream Line)`'
          right: Bidirectional
          explanation: Both sides stream.
      hints:
        - Find the word `stream`.
        - The client sends what is in the first parentheses.
        - The server sends what follows `returns`.
      explanation: The side marked `stream` may send any number of messages.
  - id: grpc-streams.run-count
    kind: task
    task:
      type: typed
      prompt: Run this in the sandbox, with any mission switched off. How many messages arrive?
      evidence: |
        ```grpc setup
        ListProducts

        {"category_id": 3}
        ```
      accepted:
        - "7"
        - seven
        - 7 messages
      mistakes:
        - answers:
            - "6"
            - six
          explanation: Count again. If it is still six, check whether a mission is on.
        - answers:
            - "1"
            - one
          explanation: There is one call, but each product is a message.
      hints:
        - Each product is its own message.
        - Wait for the final status.
        - Count the different IDs.
      explanation: Products 116 to 122 arrive as seven messages, followed by `OK`.
  - id: grpc-streams.repeat
    kind: task
    task:
      type: gap
      prompt: '`FillBasket` should add every message to an empty basket. You send 2 mugs, then 3 mugs, at 1500 cents each.'
      text: You expect a quantity of {{quantity}}, in {{answers}} response message(s).
      is_code: false
      gaps:
        - id: quantity
          accepted:
            - "5"
            - five
          explanation: Both messages count.
          mistakes:
            - answers:
                - "3"
                - three
              explanation: That would mean that the second replaced the first.
        - id: answers
          accepted:
            - "1"
            - one
            - a single
          explanation: Only the client's side streams.
          mistakes:
            - answers:
                - "2"
                - two
              explanation: This method answers once, after the half-close.
      hints:
        - The method adds, and does not replace.
        - Which side of this method streams?
        - The server waits until the client has finished.
      explanation: Many messages go in, and a single total comes out.
  - id: grpc-streams.broken
    kind: task
    task:
      type: single
      prompt: A stream sends 12 of 40 products and ends with `UNAVAILABLE`. What should the scanner do?
      options:
        - id: say-that
          text: Say that the list is incomplete, and offer to reload
          correct: true
          explanation: The status shows that it was cut short.
        - id: show-12
          text: Show the 12 as the whole category
          explanation: Rosa would miss 28 products.
        - id: keep-waiting
          text: Keep waiting for the other 28
          explanation: The status ended the call.
        - id: start-again
          text: Start again, and add all of the new messages to the 12
          explanation: The first 12 would appear twice.
      hints:
        - What does a final status do to a call?
        - Does the scanner know that something is missing?
        - A new call starts from the beginning.
      explanation: Partial data is useful only when it is labeled as partial.
  - id: grpc-streams.diagnose
    kind: task
    task:
      type: multi
      prompt: You call the warehouse's server directly, without the scanner. Which two conclusions do the results support?
      evidence: |
        | In the database | Received | Status |
        | --- | --- | --- |
        | 101 to 108 | 101 to 105 | OK |
        | 116 to 122 | 116 to 120 | OK |
        | 109 to 111 | 109 to 111 | OK |
      options:
        - id: stream-stops
          text: The stream stops after five messages
          correct: true
          explanation: Both longer lists end there, and the short one is complete.
        - id: fault-on
          text: The fault is on the server's side
          correct: true
          explanation: It happens without the scanner.
        - id: three-lost
          text: Every list loses its last three products
          explanation: The second loses two, and the third loses none.
        - id: deadline-cuts
          text: The deadline cuts the stream short
          explanation: Then the status would not be OK.
      hints:
        - Count what arrived in each row.
        - Which program did you leave out of the test?
        - Read the status column.
      explanation: The server sends no more than five products, and reports success.
resolution:
  time: "02:29"
  title: Only the first five
  body: The server read the products in groups of five, and sent only the first group. Tomas fixes it, and you check lists of none, one and many. Rosa's shelves match. You can now test a stream by its count, its order and its ending.
cards:
  - id: grpc-streams.card-server
    front: What does `returns (stream Product)` mean?
    back: The server may send many Product messages in one call.
  - id: grpc-streams.card-status
    front: How many statuses does a streaming call have?
    back: One, at the end.
  - id: grpc-streams.card-order
    front: Can messages in one stream overtake each other?
    back: No. They arrive in the order sent.
  - id: grpc-streams.card-half
    front: What is a half-close?
    back: The client says that it has finished sending, and keeps listening.
  - id: grpc-streams.card-sizes
    front: Which three sizes of stream do you always test?
    back: No messages, one and many.
questions:
  - id: grpc-streams.question-empty
    prompt: A streaming search has no matches. What is the normal result?
    options:
      - id: no-messages
        text: No messages, then OK
        correct: true
        explanation: An empty stream is a success.
      - id: one-empty
        text: One empty message, then OK
        explanation: That would be a product with default values.
      - id: no-messages-and
        text: No messages and no status
        explanation: A finished call has a status.
      - id: no-messages-then
        text: No messages, then INTERNAL
        explanation: Nothing broke.
  - id: grpc-streams.question-hang
    prompt: A client streams its items, but the single answer never comes. What may it have forgotten?
    options:
      - id: signal-that
        text: To signal that it has finished sending
        correct: true
        explanation: The server is waiting for more.
      - id: send-status
        text: To send a status after each item
        explanation: Only the server sends a status.
      - id: number-its
        text: To number its messages
        explanation: Order is kept for it.
      - id: open-new
        text: To open a new call for every single item
        explanation: One call carries them all.
  - id: grpc-streams.question-upload
    prompt: A scanner sends 500 scans and needs one total. Which kind of call fits?
    options:
      - id: client-streaming
        text: Client streaming
        correct: true
        explanation: Many go in, and one comes out.
      - id: server-streaming
        text: Server streaming
        explanation: That has one request.
      - id: unary-call
        text: A unary call for each scan
        explanation: That gives 500 answers.
      - id: reflection
        text: Reflection
        explanation: That describes a service.
  - id: grpc-streams.question-first
    prompt: A test passes as soon as a stream's first message arrives. What can it miss?
    options:
      - id: error-or
        text: An error or a gap later in the stream
        correct: true
        explanation: The status comes last.
      - id: server-that
        text: A server that is switched off
        explanation: Then nothing arrives.
      - id: token-that
        text: A token that is refused at the start
        explanation: Then no message arrives.
      - id: misspelled-method
        text: A misspelled method
        explanation: That fails at once.
  - id: grpc-streams.question-watch
    prompt: You watch an endless event stream with a 5-second deadline. Events arrive, and then `DEADLINE_EXCEEDED`. What does that mean?
    options:
      - id: your-time
        text: Your time ran out, as planned
        correct: true
        explanation: The deadline covers the whole call.
      - id: one-event
        text: One event took over 5 seconds
        explanation: It is not measured for each message.
      - id: events-were
        text: The events were not real
        explanation: They were delivered normally.
      - id: server-has
        text: The server has crashed
        explanation: The client ended the call.

id: grpc-unary
title: The call that never left the laptop
topic: A unary call
minutes: 10
brief:
  time: "23:10"
  sender: product-manager
  message: Good news, I tried the gRPC service myself, to check a price! Bad news, it gave me an error, so I have told everyone that it is down. Tomas says that his logs show no GetProduct call from me at all. Which of us is right?
steps:
  - id: grpc-unary.unary
    kind: text
    title: One question, one answer
    body: |
      The simplest call sends one message and gets one back. It is a [unary call](term:unary-call). In our sandbox, you write the method and then the message.

      ```grpc run
      GetOrder

      {"id": 5908}
      ```

      ```grpc
      OK

      {
        "id": 5908,
        "status": "DELIVERED",
        "total_cents": 3300
      }
      ```

      The first line of the result is the call's status. `OK` means that the server reports success. It does not mean that the values are right, so compare those with what you expected.
  - id: grpc-unary.grpcurl
    kind: image
    title: The same call from a terminal
    body: |
      A browser's address bar cannot make a gRPC call. Testers often use [grpcurl](term:grpcurl), typed into a [terminal](term:terminal).

      | Part | Meaning |
      | --- | --- |
      | `-plaintext` | No encryption |
      | `-H "$AUTH"` | Proof of who you are |
      | `-d` | The message, as JSON |
      | `$GRPC` | The server's address |

      `$AUTH` and `$GRPC` are saved values, and `\` continues a line. Last comes the method's full name: the package `moonbasket.v1`, the service `Shop`, and `GetProduct`.

      Use `-plaintext` only for a test server that has no encryption.
    image:
      file: grpc-unary/get-product.webp
      alt: A terminal shows grpcurl calling GetProduct. The line with the request, id 105, is marked, and the answer describes the Beeswax candle.
  - id: grpc-unary.reflection
    kind: text
    title: How the tool knows the fields
    body: |
      You type JSON, but the server expects protobuf. Converting it is [serialization](term:serialization), and for that the tool needs the proto file's definitions.

      With [reflection](term:reflection), it asks the server for them. You can ask too: `list` names the services, and `describe` prints a definition.

      ```text
      $ grpcurl -plaintext $GRPC list
      grpc.reflection.v1alpha.ServerReflection
      moonbasket.v1.Shop
      ```

      Reflection is off until a developer adds it, and many live servers leave it off. Their methods still work. Give grpcurl the file instead, with `-proto moonbasket.proto`. It may then print `price_cents` as `priceCents`. Both name the same field.
  - id: grpc-unary.where
    kind: text
    title: Where did it stop?
    body: |
      A call can fail in three places.

      | Place | Typical sign |
      | --- | --- |
      | In your tool | It cannot read your JSON |
      | On the way | It cannot connect |
      | At the server | A status and the shop's message |

      Here the ID was `"x"`, which cannot become a number:

      ```text
      error getting request data:
      strconv.ParseInt: parsing "x":
      invalid syntax
      ```

      The tool could not build the message, so the shop never received it. This tells you nothing about the shop's own checks. To test those, send a value of the right type that breaks a rule.
  - id: grpc-unary.journey
    kind: task
    task:
      type: order
      prompt: Put the life of a grpcurl call in order.
      items:
        - id: tool-learns
          text: The tool learns the message's definition
          explanation: It cannot convert anything without it.
        - id: your-json
          text: Your JSON becomes protobuf
          explanation: The message is built before it is sent.
        - id: server-runs
          text: The server runs the method
          explanation: It needs the message first.
        - id: answer-printed
          text: The answer is printed as JSON
          explanation: The tool converts it back for you.
      hints:
        - The server never sees JSON.
        - Converting needs field numbers.
        - Printing comes last.
      explanation: The tool translates in both directions, using the definitions.
  - id: grpc-unary.command
    kind: task
    task:
      type: gap
      prompt: Complete the command, to read order 5773 with the method `GetOrder`.
      text: |
        grpcurl -plaintext -H "$AUTH" \
          {{option}} '{"id": 5773}' $GRPC \
          moonbasket.v1.{{service}}/GetOrder
      is_code: true
      gaps:
        - id: option
          accepted:
            - -d
          explanation: This option carries the message.
          mistakes:
            - answers:
                - -H
              explanation: That one carries the proof of who you are.
            - answers:
                - d
              explanation: An option starts with a dash.
        - id: service
          accepted:
            - Shop
          explanation: The service stands between the package and the method.
          mistakes:
            - answers:
                - Order
              explanation: That is the message that comes back.
      hints:
        - One gap introduces the data.
        - A full name is package, service and method.
        - Our server has one service of its own.
      explanation: '`-d` gives the message, and the full name says where it goes.'
  - id: grpc-unary.places
    kind: task
    task:
      type: match
      prompt: Where did each attempt stop?
      pairs:
        - id: your-json
          left: Your JSON lacks a closing brace
          right: In the tool
          explanation: It cannot build a message from that.
        - id: connection-refused
          left: The connection is refused
          right: On the way
          explanation: Nothing accepted the call at that address.
        - id: we-cant
          left: “We can't find that product.”
          right: At the server
          explanation: Only the shop knows its products.
      hints:
        - Who could know each fact?
        - One needs the shop's data.
        - One can be seen without any network.
      explanation: The place of a failure tells you who should look at it.
  - id: grpc-unary.values
    kind: task
    task:
      type: single
      prompt: 'A subtotal of $80.00 should get free standard delivery. Your call gets `OK` and `"fee_cents": 500`; what is the result of the test?'
      options:
        - id: fails-because
          text: It fails, because the fee is wrong
          correct: true
          explanation: The call worked, and the answer broke the rule.
        - id: passes-because
          text: It passes, because the status is OK
          explanation: A status does not check values.
        - id: blocked-because
          text: It is blocked, because the tool failed
          explanation: The tool delivered an answer.
        - id: passes-because-500
          text: It passes, because 500 fits an `int32`
          explanation: Fitting the type is not enough.
      hints:
        - What did you expect?
        - The fee is in cents.
        - Status and values are separate checks.
      explanation: The server charged $5.00 for a free delivery, and reported success.
  - id: grpc-unary.repair
    kind: task
    task:
      type: typed
      prompt: 'Dele sent `{"product_id": 104}`, and got this error. Which field name should he use?'
      evidence: |
        ```text
        error getting request data:
        message type
        moonbasket.v1.GetProductRequest has
        no known field named product_id
        ```

        ```protobuf
        message Item {
          int32 product_id = 1;
        }
        message GetProductRequest {
          int32 id = 1;
        }
        ```
      is_code: true
      accepted:
        - id
        - '"id"'
      mistakes:
        - answers:
            - productId
            - product_id
          explanation: That field belongs to `Item`.
        - answers:
            - "1"
          explanation: That is the field number. JSON uses the name.
      hints:
        - The error names a message.
        - Find that message's definition.
        - It has only one field.
      explanation: '`GetProductRequest` has only `id`. The tool stopped before sending his message, so the service was never shown to be down.'
resolution:
  time: "23:31"
  title: It was up all along
  body: Dele had borrowed a field name from another message, and grpcurl refused to build his request. With `id`, he gets his price and sends a correction. You can now make a call and tell where it failed.
cards:
  - id: grpc-unary.card-unary
    front: What is a unary call?
    back: One request message and one response message.
  - id: grpc-unary.card-data
    front: Which grpcurl option carries the message?
    back: '`-d`, followed by JSON.'
  - id: grpc-unary.card-reflection
    front: What does reflection let a tool do?
    back: Ask the server for its services and message definitions.
  - id: grpc-unary.card-no-reflection
    front: How do you call a server that has reflection off?
    back: Give the tool the proto file.
  - id: grpc-unary.card-ok
    front: Does the status OK prove that the answer is right?
    back: No. You still compare its values.
questions:
  - id: grpc-unary.question-off
    prompt: grpcurl says that a server does not support reflection. What do you do?
    options:
      - id: give-proto
        text: Give it the proto file
        correct: true
        explanation: It needs the definitions from somewhere.
      - id: report-that
        text: Report that the service is down
        explanation: The methods may work well.
      - id: send-same
        text: Send the same JSON again
        explanation: It still cannot be converted.
      - id: open-address
        text: Open the address in a browser
        explanation: That cannot make the call.
  - id: grpc-unary.question-name
    prompt: In `depot.v2.Labels/Print`, which part is the service?
    options:
      - id: labels
        text: '`Labels`'
        correct: true
        explanation: It comes just before the slash.
      - id: print
        text: '`Print`'
        explanation: That is the method.
      - id: depot-v2
        text: '`depot.v2`'
        explanation: That is the package.
      - id: v2
        text: '`v2`'
        explanation: That is part of the package.
  - id: grpc-unary.question-wrong-type
    prompt: Your tool refuses to send “many” as an `int32`. What have you learned about the server's checks?
    options:
      - id: nothing-as
        text: Nothing, as the message never reached it
        correct: true
        explanation: The tool stopped first.
      - id: refuses-text
        text: It refuses text correctly
        explanation: It saw no text.
      - id: crashes-on
        text: It crashes on text
        explanation: It was not involved.
      - id: treats-text
        text: It treats text as zero
        explanation: No value was sent.
  - id: grpc-unary.question-json
    prompt: grpcurl prints JSON. What did our server send?
    options:
      - id: protobuf-which
        text: Protobuf, which the tool converted
        correct: true
        explanation: JSON is only the display.
      - id: same-json
        text: The same JSON, letter for letter
        explanation: The server sends compact bytes.
      - id: web-page
        text: A web page with JSON inside
        explanation: There is no page.
      - id: proto-file
        text: The proto file with values added to it
        explanation: Definitions are not part of an answer.
  - id: grpc-unary.question-report
    prompt: What lets a developer repeat your failing call?
    options:
      - id: server-method
        text: The server, the method and the message
        correct: true
        explanation: Together they define the call.
      - id: method-and
        text: The method and the status
        explanation: The input is missing.
      - id: answer-and
        text: The answer and the time of night
        explanation: They do not say what was sent.
      - id: whole-proto
        text: The whole proto file and your own password
        explanation: Never share that, and the input is still missing.

id: grpc-proto
title: The label that said 2499 dollars
topic: Reading a .proto
minutes: 9
brief:
  time: "22:15"
  sender: warehouse
  message: New label printer. It asks the shop for a product and prints a shelf label. The Camp lantern is now $2499. Nice lantern, but no. Tomas sent me a file ending in .proto and said it explains everything.
steps:
  - id: grpc-proto.calls
    kind: text
    title: Programs calling programs
    body: |
      Behind a shop's screens, programs ask each other for things. The one that asks is the [client](term:client), and the one that answers is the [server](term:server).

      In a remote procedure call, or [RPC](term:rpc), the client names an action and the server performs it. [gRPC](term:grpc) is a widely used way to do that. Here is a call to the action `GetProduct`, and part of its answer.

      ```grpc run
      GetProduct

      {"id": 105}
      ```

      ```json
      {
        "id": 105,
        "name": "Beeswax candle",
        "stock": 80
      }
      ```

      There is often no screen to test. You make the calls yourself.
  - id: grpc-proto.service
    kind: text
    title: The list of what you can call
    body: |
      Both sides are built from one [proto file](term:proto-file). It is their agreement, and your first source of expected results.

      ```protobuf
      service Shop {
        // Reads one of your orders.
        rpc GetOrder(GetOrderRequest)
            returns (Order);
      }
      ```

      A **service** is a group of actions. Each `rpc` line is one action, called a **method**.

      Read this one as: “Send `GetOrder` a `GetOrderRequest`, and you get an `Order` back.” Those two are **messages**: named bundles of data. Text after `//` is a comment for people.
  - id: grpc-proto.fields
    kind: image
    title: A message is a list of fields
    body: |
      This tool, grpcurl, has printed one of our messages. Each marked line is a **field**, with a type, a name and a number.

      | Type | Holds |
      | --- | --- |
      | `int32` | A whole number |
      | `double` | A number with decimals |
      | `string` | Text |
      | `bool` | `true` or `false` |

      A field's type can also be another message. With `repeated` in front, it is a [repeated field](term:repeated-field): a list of any length, even empty. An `enum` is a fixed set of named choices, such as `STANDARD` and `EXPRESS`.
    image:
      file: grpc-proto/describe.webp
      alt: A terminal shows grpcurl describing the message StockAnswer. Its fields product_id, available and stock are marked.
  - id: grpc-proto.numbers
    kind: text
    title: The number is not a value
    body: |
      `int32 stock = 3` does not mean that three are in stock. The 3 is a [field number](term:field-number).

      Messages travel in a compact format called Protocol Buffers, or [protobuf](term:protobuf). It sends each field's number and value, and leaves out the name.

      | In the proto file | What travels |
      | --- | --- |
      | `product_id = 1` | Field 1 is 105 |
      | `stock = 3` | Field 3 is 80 |

      The receiver looks up the numbers in its own copy of the file. Tools do the same, and show you readable text, called [JSON](term:json).
  - id: grpc-proto.silent
    kind: text
    title: What the types do not say
    body: |
      Types say what fits in a message. They do not say what makes sense.

      ```protobuf
      message Item {
        int32 product_id = 1;
        int32 quantity = 2;
      }
      ```

      An `int32` can hold 0, -5 or two billion. The shop allows 1 to 10, and only the server's code knows that.

      Types do not give units either. Is a weight in grams or in pounds? Read the name and the comment, and ask when neither says. Every such gap is a test idea.
  - id: grpc-proto.parts
    kind: task
    task:
      type: match
      prompt: What is each part of this line?
      evidence: |
        ```protobuf
        rpc QuoteDelivery(QuoteDeliveryRequest)
            returns (DeliveryQuote);
        ```
      pairs:
        - id: quotedelivery
          left: '`QuoteDelivery`'
          right: The method
          explanation: Its name follows `rpc`.
        - id: quotedeliveryrequest
          left: '`QuoteDeliveryRequest`'
          right: The message that you send
          explanation: It is in the first parentheses.
        - id: deliveryquote
          left: '`DeliveryQuote`'
          right: The message that you get
          explanation: It follows `returns`.
      hints:
        - Read the line as a sentence.
        - The action comes first.
        - One keyword separates the question from the answer.
      explanation: A method takes one type of message and returns another.
  - id: grpc-proto.number
    kind: task
    task:
      type: single
      prompt: What does this line tell you?
      evidence: |
        ```protobuf
        int32 discount_cents = 5;
        ```
      options:
        - id: discount-travels
          text: The discount travels as field number 5
          correct: true
          explanation: The number identifies the field.
        - id: discount-always
          text: The discount is always 5 cents
          explanation: A proto file holds no order's values.
        - id: discount-5
          text: The discount is 5 cents unless it is changed
          explanation: It is not a starting value.
        - id: discount-has
          text: The discount has up to 5 digits
          explanation: The type sets the size.
      hints:
        - The line has a type, a name and one more part.
        - The file describes every order, not one.
        - What is sent in place of the name?
      explanation: After the equals sign comes the field's identity, never its value.
  - id: grpc-proto.declare
    kind: task
    task:
      type: gap
      prompt: A gift has a list of notes, each a piece of text, and a yes-or-no choice of wrapping. Complete the message.
      text: |
        message Gift {
          {{list}} string notes = 1;
          {{type}} is_wrapped = 2;
        }
      is_code: true
      gaps:
        - id: list
          accepted:
            - repeated
          explanation: This word makes a field a list.
          mistakes:
            - answers:
                - list
                - array
              explanation: That is the idea, but proto files use another word.
        - id: type
          accepted:
            - bool
          explanation: It holds true or false.
          mistakes:
            - answers:
                - boolean
              explanation: Proto files use the short spelling.
      hints:
        - One gap needs a keyword, and one needs a type.
        - The keyword says that a field can occur many times.
        - The type has only two possible values.
      explanation: '`repeated` makes a list, and `bool` holds yes or no.'
  - id: grpc-proto.fits
    kind: task
    task:
      type: multi
      prompt: The field is `int32 quantity = 2`, and the shop allows 1 to 10. Which two values fit the type, but should be refused by the server?
      options:
        - id: value-1
          text: '`-1`'
          correct: true
          explanation: An `int32` can be negative.
        - id: value-11
          text: '`11`'
          correct: true
          explanation: It is a whole number, just past the rule.
        - id: value-2
          text: '`2.5`'
          explanation: It does not fit a whole-number type.
        - id: value-10
          text: '`10`'
          explanation: It fits both the type and the rule.
      hints:
        - Two conditions must both hold.
        - First keep only whole numbers.
        - Then keep those outside the rule.
      explanation: The values between the type and the rule are the ones that test the server.
  - id: grpc-proto.label
    kind: task
    task:
      type: typed
      prompt: The printer puts a dollar sign before one field's value, and prints $2499. What is the field number of the field that it reads?
      evidence: |
        ```protobuf
        message Product {
          int32 id = 1;
          // In dollars.
          double price = 4;
          int32 stock = 5;
          int32 price_cents = 7;
        }
        ```

        ```grpc run
        GetProduct

        {"id": 104}
        ```

        ```json
        {
          "id": 104,
          "price": 24.99,
          "stock": 25,
          "price_cents": 2499
        }
        ```
      accepted:
        - "7"
        - seven
        - field 7
      mistakes:
        - answers:
            - "4"
          explanation: That field holds 24.99, which would print correctly.
        - answers:
            - "2499"
          explanation: That is the value. The field number is in the proto file.
        - answers:
            - price_cents
          explanation: That is the right field. Now give its number.
      hints:
        - Find the printed value in the answer.
        - Note the name beside it.
        - Look up that name in the message above.
      explanation: The printer reads field 7, `price_cents`, and treats cents as dollars.
resolution:
  time: "22:38"
  title: Right number, wrong unit
  body: The server kept its agreement. The printer read cents and printed dollars. Tomas makes it divide by 100, and Rosa reprints the shelf. You can now read a proto file and see what it leaves unsaid.
cards:
  - id: grpc-proto.card-proto
    front: What does a proto file describe?
    back: A service's methods, and the messages that they take and return.
  - id: grpc-proto.card-number
    front: In `string name = 2`, what is the 2?
    back: The field number, which travels in place of the name.
  - id: grpc-proto.card-repeated
    front: What does `repeated` mean?
    back: The field is a list, which may be empty.
  - id: grpc-proto.card-protobuf
    front: What is protobuf?
    back: The compact format in which gRPC messages usually travel.
  - id: grpc-proto.card-rules
    front: Does `int32` stop a quantity of -5?
    back: No. Only the server's own rules can.
questions:
  - id: grpc-proto.question-send
    prompt: A method is `rpc Track(Parcel) returns (Route)`. Where do you find the fields to send?
    options:
      - id: in-message
        text: In `message Parcel`
        correct: true
        explanation: It is the request's type.
      - id: in-message-route
        text: In `message Route`
        explanation: That is the answer.
      - id: in-message-track
        text: In `message Track`
        explanation: Track is the method.
      - id: in-name
        text: In the name of the service
        explanation: A service only groups methods.
  - id: grpc-proto.question-list
    prompt: A message has `repeated Item items = 3`. How many items can it hold?
    options:
      - id: any-number
        text: Any number, including none
        correct: true
        explanation: A repeated field is a list.
      - id: exactly-three
        text: Exactly three
        explanation: The 3 is the field number.
      - id: up-three
        text: Up to three
        explanation: The number is not a limit.
      - id: at-least
        text: At least one, and up to three
        explanation: The list may be empty, or longer.
  - id: grpc-proto.question-travel
    prompt: What identifies a field inside a traveling protobuf message?
    options:
      - id: its-number
        text: Its number
        correct: true
        explanation: The name is left out.
      - id: its-name
        text: Its name
        explanation: Tools add that from the proto file.
      - id: its-comment
        text: Its comment
        explanation: Comments are only for people.
      - id: its-line
        text: Its line in the file
        explanation: Lines can be moved freely.
  - id: grpc-proto.question-unit
    prompt: A new field is `int32 weight = 9`, with no comment. What must you ask?
    options:
      - id: which-unit
        text: Which unit the weight is measured in
        correct: true
        explanation: Neither the type nor the name says.
      - id: whether-can
        text: Whether it can hold decimals
        explanation: An `int32` cannot.
      - id: why-every
        text: Why every weight is 9
        explanation: That is the field number.
      - id: whether-list
        text: Whether it is a list
        explanation: It has no `repeated`.
  - id: grpc-proto.question-type
    prompt: Which type suits an average rating such as 4.3?
    options:
      - id: double
        text: '`double`'
        correct: true
        explanation: It holds decimals.
      - id: int32
        text: '`int32`'
        explanation: It holds only whole numbers.
      - id: bool
        text: '`bool`'
        explanation: It holds true or false.
      - id: repeated-int32
        text: '`repeated int32`'
        explanation: That is a list of whole numbers.

id: grpc-defaults
title: The newsletter that would not stop
topic: Defaults and field presence
minutes: 11
scenario: grpc-api
brief:
  time: "01:45"
  sender: support
  message: “I have switched off your newsletter three times. It says Saved, and then it is on again.” Switching it on works for everyone. Changing an email address works too. Only leaving is impossible, and people are getting angry.
steps:
  - id: grpc-defaults.defaults
    kind: text
    title: Every field has a fallback
    body: |
      When a field does not arrive, the receiver reads its [default value](term:default-value).

      | Type | Default |
      | --- | --- |
      | Numbers | `0` |
      | `string` | Empty text |
      | `bool` | `false` |
      | `enum` | Its value numbered 0 |
      | `repeated` | An empty list |

      Our file uses proto3, a version of the language with no required fields. An empty request can always be sent, so try it on every method.

      ```grpc run
      GetProduct

      {}
      ```

      ```grpc
      INVALID_ARGUMENT: id is required.
      ```

      The server read an ID of 0, and its own code refused that.
  - id: grpc-defaults.hidden
    kind: image
    title: Zero is not sent
    body: |
      To save space, a plain field that holds its default is left out of the message. Tools usually leave it out of the JSON too.

      Product 108 is sold out, so its answer normally shows no `stock` line. Nothing was lost: an absent stock reads as 0. With `-emit-defaults`, grpcurl prints the value, as marked here.

      Before you report a missing field, ask whether its expected value is the default. If you expected 25 and the line is absent, that is a real defect: the server said 0.
    image:
      file: grpc-defaults/emit-defaults.webp
      alt: A terminal shows grpcurl reading product 108 with the option emit-defaults. The line with a stock of 0 is marked.
  - id: grpc-defaults.presence
    kind: text
    title: Zero, or not mentioned?
    body: |
      With a plain field, the receiver cannot tell “set to 0” from “not set”. The word `optional` adds [field presence](term:field-presence): a value that was set is sent, even when it is the default.

      ```protobuf
      // Changes only the fields that you set.
      message UpdateProfileRequest {
        optional string name = 1;
        optional string phone = 2;
        optional bool is_member = 3;
      }
      ```

      That matters in a [partial update](term:partial-update), which changes only some fields. No `phone` means “keep it”, and an empty `phone` means “remove it”.

      Test each field three ways: left out, set to its default, and set to something else.
  - id: grpc-defaults.enums
    kind: text
    title: The choice that nobody made
    body: |
      An enum that is not set reads as its value 0. So careful teams make that value mean “unspecified”.

      ```protobuf
      enum DeliveryMethod {
        // Treated as STANDARD.
        DELIVERY_METHOD_UNSPECIFIED = 0;
        STANDARD = 1;
        EXPRESS = 2;
      }
      ```

      ```grpc run
      QuoteDelivery

      {"subtotal_cents": 2000}
      ```

      ```json
      {"carrier": "Owl Post", "fee_cents": 500}
      ```

      This request names no method, and gets the standard price, as the comment promises. If `EXPRESS` were 0, every forgetful client would order express delivery.
  - id: grpc-defaults.read
    kind: task
    task:
      type: match
      prompt: These fields are absent from an answer. What does each absence mean?
      pairs:
        - id: int32-discount
          left: '`int32 discount_cents`'
          right: Zero
          explanation: A plain number reads as 0.
        - id: bool-member
          left: '`bool is_member`'
          right: 'False'
          explanation: A plain bool reads as false.
        - id: repeated-item
          left: '`repeated Item items`'
          right: An empty list
          explanation: A list with nothing in it is not sent.
        - id: optional-double
          left: '`optional double rating`'
          right: Not set
          explanation: With presence, even a 0 would have been sent.
      hints:
        - Look at each type.
        - Three fall back to a default.
        - One keyword makes absence mean something of its own.
      explanation: A plain field's absence is a value. An optional field's absence means that none was set.
  - id: grpc-defaults.run-stock
    kind: task
    task:
      type: typed
      prompt: Run this in the sandbox. Which field of `StockAnswer` is left out of the answer?
      evidence: |
        ```protobuf
        message StockAnswer {
          int32 product_id = 1;
          bool available = 2;
          int32 stock = 3;
        }
        ```

        ```grpc setup
        CheckStock

        {"product_id": 134, "quantity": 3}
        ```
      is_code: true
      accepted:
        - available
        - '"available"'
        - bool available
      mistakes:
        - answers:
            - stock
          explanation: The product is not sold out. There are just too few.
        - answers:
            - quantity
          explanation: That belongs to the request.
      hints:
        - Compare the answer with the definition.
        - Two of the three fields are printed.
        - The other one holds its default.
      explanation: Only two are in stock, so `available` is false and is not sent.
  - id: grpc-defaults.absent
    kind: task
    task:
      type: single
      prompt: Express delivery always costs $12.00. An express quote has a carrier and no `fee_cents`, a plain `int32`; what do you report?
      options:
        - id: fee-0
          text: The fee is 0, and should be 1200
          correct: true
          explanation: An absent plain number is zero.
        - id: nothing-as
          text: Nothing, as defaults are left out
          explanation: The expected value is not the default.
        - id: tool-has
          text: The tool has hidden a fee of 1200
          explanation: It hides only defaults.
        - id: fee-null
          text: The fee is null, and should be 0
          explanation: A plain number is never null.
      hints:
        - What will a client read?
        - Compare that with the rule.
        - Absence is fine only when you expected the default.
      explanation: The server is offering express delivery for nothing.
  - id: grpc-defaults.plan
    kind: task
    task:
      type: order
      prompt: You want to test leaving the newsletter, on a new account that has not joined it. Put the steps in order.
      items:
        - id: update-setting
          text: Update `wants_newsletter` to true
          explanation: Starting from false would prove nothing.
        - id: read-settings
          text: Read the mail settings, to confirm that you joined
          explanation: Check the starting state before the real test.
        - id: update-setting-false
          text: Update `wants_newsletter` to false
          explanation: This is the change under test.
        - id: read-settings-see
          text: Read the mail settings, to see whether you left
          explanation: A separate read shows what was saved.
      hints:
        - You cannot leave what you have not joined.
        - Follow each change with a look.
        - The default value is sent second.
      explanation: To test setting a default, start from another value.
  - id: grpc-defaults.diagnose
    kind: task
    task:
      type: multi
      prompt: '`wants_newsletter` is an `optional bool`, and each update returns OK. Which two statements do your results support?'
      evidence: |
        | Before | You send | After |
        | --- | --- | --- |
        | false | true | true |
        | true | Left out | true |
        | true | false | true |
      options:
        - id: server-treats
          text: The server treats false as if it were left out
          correct: true
          explanation: The last two rows end alike, and should not.
        - id: leaving-field
          text: Leaving the field out works correctly
          correct: true
          explanation: The value was kept.
        - id: false-cannot
          text: False cannot be sent in this field
          explanation: With `optional`, it is sent.
        - id: server-ignores
          text: The server ignores the field entirely
          explanation: The first row changed it.
      hints:
        - Write the expected result for each row.
        - Only one row is wrong.
        - Remember what `optional` adds.
      explanation: The request said false. The server's code asked “is it true?” instead of “is it set?”.
resolution:
  time: "02:16"
  title: False is an answer
  body: The mail service changed the setting only when the value was true. Tomas makes it check whether the field is set, and Priya stops the customer's newsletter. You can now test zero, false and empty as real values.
cards:
  - id: grpc-defaults.card-number
    front: What does an absent plain `int32` read as?
    back: Zero.
  - id: grpc-defaults.card-emit
    front: What does `-emit-defaults` do in grpcurl?
    back: It prints fields that hold their default values.
  - id: grpc-defaults.card-optional
    front: What does `optional` let a receiver tell apart?
    back: A field set to its default, and one that was not set.
  - id: grpc-defaults.card-three
    front: Which three ways do you test a field in a partial update?
    back: Left out, set to its default, and set to another value.
  - id: grpc-defaults.card-enum
    front: What does an enum read as when it is not set?
    back: Its value numbered 0.
questions:
  - id: grpc-defaults.question-free
    prompt: Delivery should be free. The answer has no `delivery_cents`, a plain `int32`. What is the result?
    options:
      - id: pass
        text: A pass
        correct: true
        explanation: Absent means 0, as expected.
      - id: failure-as
        text: A failure, as the field is missing
        explanation: Defaults are not sent.
      - id: failure-as-fee
        text: A failure, as the fee is null
        explanation: Plain numbers are never null.
      - id: unknown-until
        text: Unknown, until it is sent
        explanation: Its value is known.
  - id: grpc-defaults.question-same
    prompt: 'For a plain `int32 quantity`, how does the server see `{}` and `{"quantity": 0}`?'
    options:
      - id: as-exactly
        text: As exactly the same message
        correct: true
        explanation: The zero is not sent.
      - id: as-null
        text: As null and as zero
        explanation: There is no null here.
      - id: as-error
        text: As an error and as zero
        explanation: Both can be sent.
      - id: as-one
        text: As one and as zero
        explanation: The default is 0.
  - id: grpc-defaults.question-wipe
    prompt: You update only your name, and your phone number disappears. What is the likely cause?
    options:
      - id: absent-phone
        text: An absent phone was saved as empty text
        correct: true
        explanation: The server took the default for a new value.
      - id: name-was
        text: The name was too long
        explanation: That would be refused.
      - id: phone-has
        text: The phone has no field number
        explanation: Every field has one.
      - id: tool-hid
        text: The tool hid a number that is still saved
        explanation: It hides only defaults.
  - id: grpc-defaults.question-role
    prompt: An enum has `ADMIN = 0` and `CUSTOMER = 1`. What is the danger?
    options:
      - id: role-that
        text: A role that is not set reads as ADMIN
        correct: true
        explanation: Zero is the default.
      - id: admin-can
        text: ADMIN can never be read
        explanation: It is read whenever nothing arrives.
      - id: customer-becomes
        text: CUSTOMER becomes the default
        explanation: The default is 0.
      - id: message-with
        text: A message with no role cannot be sent
        explanation: No field is required.
  - id: grpc-defaults.question-temperature
    prompt: A sensor must report both “0 degrees” and “no reading”. Which field allows that?
    options:
      - id: optional-int32
        text: '`optional int32 degrees`'
        correct: true
        explanation: Presence separates the two.
      - id: int32-degrees
        text: '`int32 degrees`'
        explanation: Both would read as 0.
      - id: double-degrees
        text: '`double degrees`'
        explanation: It has the same problem.
      - id: int32-degrees-with
        text: '`int32 degrees`, with a comment'
        explanation: Comments do not travel.

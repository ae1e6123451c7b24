id: grpc-compatibility
title: The scanner that counted 2,499 lanterns
topic: Compatible changes
minutes: 12
scenario: grpc-api
brief:
  time: "03:20"
  sender: test-lead
  message: Tomas has tidied the proto file, and every test passes with the new client. But on the test server, one of Rosa's old scanners says that we have 2,499 Camp lanterns. We have 25. What did his tests not try?
steps:
  - id: grpc-compatibility.versions
    kind: text
    title: Two copies of the agreement
    body: |
      A client's code is generated from the proto file on the day that it is built. The server moves on, and old clients stay in use. This is [version skew](term:version-skew).

      | Client | Server | Happens when |
      | --- | --- | --- |
      | Old | New | Devices update late |
      | New | Old | A server is rolled back |
      | New | New | Everyone has updated |

      Automatic tests usually rebuild both sides, and so cover only the last row.

      To act as an old client, give grpcurl the old file with `-proto`. Reflection would fetch the new definitions and hide the problem.
  - id: grpc-compatibility.adding
    kind: text
    title: Adding is usually safe
    body: |
      The [wire format](term:wire-format), the bytes that really travel, holds numbers and values. A reader skips a number that it does not know: an [unknown field](term:unknown-field). A field that it expects and does not get reads as the default.

      ```grpc run
      GetProduct

      {"id": 105}
      ```

      ```json
      {"id": 105, "stock": 80, "rating": 3.5}
      ```

      A client built before `rating` existed still reads the ID and the stock.

      Two additions need care. A server that insists on a new request field refuses old clients. And a new enum value reaches old clients as a number with no name.
  - id: grpc-compatibility.numbers
    kind: text
    title: The number is the field
    body: |
      | Change | For an old protobuf client |
      | --- | --- |
      | Rename a field | No difference |
      | Move its line | No difference |
      | Change its number | Reads the default |
      | Reuse its number | May read another value |
      | Rename a method | `UNIMPLEMENTED` |

      The worst of these give no error. The status is `OK`, and the values are wrong.

      Renaming a field does break anything that uses its name, such as your saved JSON requests. Changing a field's type or its unit is risky too. The safe way is a new field with a new number.
  - id: grpc-compatibility.retire
    kind: image
    title: Retiring a field
    body: |
      The marked field is **deprecated**: due to go, but still in use. The mark only warns developers. The server must keep filling the field, or old clients will read a price of 0.

      When no supported client reads it, the field can be deleted. Its number is then [reserved](term:reserved-field), like 3 near the bottom. The tools that build from the file refuse to let anyone use it again.

      A gap in the numbers is therefore healthy. Closing it is not tidying.
    image:
      file: grpc-compatibility/describe.webp
      alt: A terminal shows grpcurl describing Product. The field price, with deprecated set to true, is marked. The last lines reserve the number 3 and the name sku.
  - id: grpc-compatibility.safe
    kind: task
    task:
      type: multi
      prompt: Old clients exchange protobuf with the server. Which two changes leave them working?
      options:
        - id: adding-string
          text: Adding `string color = 9` to a response
          correct: true
          explanation: They skip the unused number.
        - id: renaming-stock
          text: Renaming `stock` to `on_hand`, with the same number
          correct: true
          explanation: Names do not travel.
        - id: changing-name
          text: Changing `name` from number 2 to 10
          explanation: They would read an empty name.
        - id: renaming-getproduct
          text: Renaming `GetProduct` to `ReadProduct`
          explanation: They would call a method that is gone.
      hints:
        - What identifies a field as it travels?
        - A method is found by its name.
        - Keep the changes that leave existing numbers and methods alone.
      explanation: Field numbers and method names are what old clients depend on.
  - id: grpc-compatibility.run-price
    kind: task
    task:
      type: typed
      prompt: Old label printers still read the deprecated `price`. Run this in the sandbox, with any mission switched off, and type what they get.
      evidence: |
        ```grpc setup
        GetProduct

        {"id": 128}
        ```
      accepted:
        - "13.75"
        - $13.75
      mistakes:
        - answers:
            - "1375"
          explanation: That is `price_cents`, the newer field.
        - answers:
            - "0"
          explanation: An absent price would read as 0. Check whether a mission is on.
      hints:
        - The answer has two fields about money.
        - You want the older one.
        - It is in dollars.
      explanation: '`price` is 13.75 and `price_cents` is 1375. Both must stay correct while both have readers.'
  - id: grpc-compatibility.retire-task
    kind: task
    task:
      type: order
      prompt: Put the safe replacement of a field in order.
      items:
        - id: add-new
          text: Add the new field, and fill both
          explanation: Nobody can move until it exists.
        - id: update-clients
          text: Update the clients to read the new one
          explanation: The old field keeps the rest working.
        - id: confirm-that
          text: Confirm that no supported client reads the old one
          explanation: Some devices update late.
        - id: delete-old
          text: Delete the old field and reserve its number
          explanation: This step cannot come while it has readers.
      hints:
        - For a while, both fields exist.
        - Releasing an update does not mean that everyone has it.
        - Deleting comes last.
      explanation: Add, move, confirm, and then delete and reserve.
  - id: grpc-compatibility.decode
    kind: task
    task:
      type: gap
      prompt: The server uses the new file, and sends a stock of 25 and a price of 2499 cents. What does an old scanner read?
      evidence: |
        ```diff
         message Product {
        -  int32 stock = 5;
        -  int32 price_cents = 7;
        +  int32 price_cents = 5;
        +  int32 stock = 6;
         }
        ```
      text: It reads a stock of {{stock}} and a price of {{price}} cents.
      is_code: false
      gaps:
        - id: stock
          accepted:
            - "2499"
          explanation: Field 5 now carries the price, and the scanner calls it stock.
          mistakes:
            - answers:
                - "25"
              explanation: That travels as field 6, and the scanner looks in 5.
        - id: price
          accepted:
            - "0"
            - zero
          explanation: Nothing arrives as field 7, so it reads the default.
          mistakes:
            - answers:
                - "25"
              explanation: That is in field 6, not 7.
            - answers:
                - "2499"
              explanation: The scanner looks for the price in field 7.
      hints:
        - The lines with a minus are the scanner's copy.
        - Write down which numbers the server sends.
        - A number that does not arrive reads as the default.
      explanation: The scanner trusts the numbers, so it takes the price for the stock and finds no price.
  - id: grpc-compatibility.prevent
    kind: task
    task:
      type: single
      prompt: Tomas restores the numbers. Which test would catch the next change of this kind?
      options:
        - id: call-new
          text: Call the new server with the released proto file, and compare values
          correct: true
          explanation: That is what an old client does.
        - id: call-new-server
          text: Call the new server through reflection, and compare every value
          explanation: Both sides would use the new numbers.
        - id: call-new-server-with
          text: Call the new server with the released proto file, and check only for OK
          explanation: The wrong stock came with OK.
        - id: rebuild-client
          text: Rebuild the client from the new proto file, and run all of its tests
          explanation: Those already passed.
      hints:
        - Which pair of versions failed?
        - Did the scanner get an error?
        - You need both the right definitions and the right check.
      explanation: Keep the old agreement in the test, and look at the values.
resolution:
  time: "03:58"
  title: Leave the gaps
  body: Tomas had renumbered the fields to close a gap. He restores them, and adds a test with the released file. Rosa's scanner says 25. You can now test a gRPC service, including against its own past.
cards:
  - id: grpc-compatibility.card-unknown
    front: What does an old client do with a new field?
    back: It skips the number that it does not know.
  - id: grpc-compatibility.card-renumber
    front: Why must a field's number never change?
    back: Old clients find the field by that number.
  - id: grpc-compatibility.card-reserved
    front: What does `reserved 3` prevent?
    back: Using the number 3 for another field.
  - id: grpc-compatibility.card-old
    front: How do you make grpcurl act as an old client?
    back: Give it the old proto file with `-proto`.
  - id: grpc-compatibility.card-deprecated
    front: What does an old client read if a deprecated price is no longer filled?
    back: Zero, with no error.
questions:
  - id: grpc-compatibility.question-rollback
    prompt: A new client sends `gift_note = 4` to an old server that has no field 4. What happens?
    options:
      - id: call-runs
        text: The call runs, and the note is ignored
        correct: true
        explanation: Unknown fields are skipped.
      - id: call-fails
        text: The call fails as an invalid argument
        explanation: The format does not refuse it.
      - id: note-goes
        text: The note goes into field 3
        explanation: Numbers do not shift.
      - id: server-learns
        text: The server learns the new field
        explanation: Its code is already built.
  - id: grpc-compatibility.question-gap
    prompt: A message uses the numbers 1, 2 and 4, and has `reserved 3`. Which number suits a new field?
    options:
      - id: value-5
        text: "5"
        correct: true
        explanation: It has never been used.
      - id: value-3
        text: "3"
        explanation: It is reserved.
      - id: value-4
        text: 4, moving the old one to 5
        explanation: That changes an existing number.
      - id: value-0
        text: "0"
        explanation: Field numbers start at 1.
  - id: grpc-compatibility.question-enum
    prompt: The server adds the order status `ON_HOLD`. What do you test on an old app?
    options:
      - id: how-shows
        text: How it shows a status that it has no name for
        correct: true
        explanation: It receives an unfamiliar number.
      - id: that-shows
        text: That it shows the words “On hold”
        explanation: It does not know them.
      - id: that-grpc
        text: That gRPC refuses the message
        explanation: The message is still readable.
      - id: that-downloads
        text: That it downloads the new file
        explanation: Its code is fixed when built.
  - id: grpc-compatibility.question-unit
    prompt: '`int32 weight = 6` changes from grams to kilograms. What do old clients do?'
    options:
      - id: read-new
        text: Read the new numbers as grams
        correct: true
        explanation: Nothing in the message gives the unit.
      - id: convert-numbers
        text: Convert the numbers
        explanation: They do not know about the change.
      - id: skip-field
        text: Skip the field as unknown
        explanation: Its number is the same.
      - id: fail-with
        text: Fail with a status about the wrong unit
        explanation: No check can see it.
  - id: grpc-compatibility.question-rename
    prompt: A field is renamed, and keeps its number and type. What can break?
    options:
      - id: saved-json
        text: Saved JSON requests that use the old name
        correct: true
        explanation: JSON identifies fields by name.
      - id: installed-clients
        text: Installed clients that send protobuf
        explanation: They send the number.
      - id: order-stream
        text: The order of a stream
        explanation: That is unrelated.
      - id: fields-default
        text: The field's default value
        explanation: It depends on the type.

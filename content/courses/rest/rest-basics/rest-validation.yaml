id: rest-validation
title: The order for minus two lanterns
topic: Bodies and validation
minutes: 10
brief:
  time: "02:20"
  sender: warehouse
  message: Packing list says minus two lanterns. Minus. Do I go to the customer's house and collect them? Tomas says the app won't go below one. Well, something did.
steps:
  - id: rest-validation.request-body
    kind: text
    title: Requests carry data too
    body: |
      To add something to a basket, a [client](term:client) must say what and how many. That goes in the [body](term:body) of the [request](term:request), often called the [payload](term:payload).

      ```http run
      POST /v1/basket/items
      Content-Type: application/json

      {
        "product_id": 104,
        "quantity": 2
      }
      ```

      ```http
      HTTP/1.1 201 Created
      Location: /v1/basket/items/104
      ```

      The `Content-Type` [header](term:header) tells the [server](term:server) to read the body as [JSON](term:json).

      JSON is strict. Names need double quotes. Commas go between [fields](term:field), never after the last one. One wrong mark makes the whole body unreadable.
  - id: rest-validation.types
    kind: text
    title: Every value has a type
    body: |
      A value's **type** is the kind of data it is. In JSON you can see it from how the value is written.

      | Written | Type |
      | --- | --- |
      | `"Camp lantern"` | [String](term:string), or text |
      | `2` or `2.5` | Number |
      | `true` or `false` | [Boolean](term:boolean) |
      | `null` | [Null](term:null), or no value |

      Square brackets hold a list, and curly braces hold a group of fields.

      Anything in quotes is a string, so `"2"` is text and `2` is a number. A whole number is an [integer](term:integer). Moonbasket uses integers for money by counting cents, so $24.99 is `"price_cents": 2499`.
  - id: rest-validation.server-checks
    kind: text
    title: The server must check for itself
    body: |
      Checking incoming data against the rules is [validation](term:validation). These are the rules for a basket item. Both fields are required.

      | Field | Type | Rule |
      | --- | --- | --- |
      | `product_id` | Integer | A real product |
      | `quantity` | Integer | 1 to 10 |

      The app's minus button stops at 1. That helps customers, but does not protect the shop. An old app or any other program can send a request without that button.

      So testers send requests straight to each [endpoint](term:endpoint) of the [API](term:api). Start with a body that works, then break **one rule at a time**. Leave a field out, change its type, or step just outside its limits.
  - id: rest-validation.refusal
    kind: text
    title: What a good refusal looks like
    body: |
      Moonbasket answers `400` when it cannot read the JSON. When it can read it but a value breaks a rule, the [status code](term:status-code) is `422 Unprocessable Content`. Some APIs use `400` for both, so check your team's rules.

      Here is a quantity of 11 and the body of its `422`, shortened.

      ```http run
      POST /v1/basket/items
      Content-Type: application/json

      {"product_id": 104, "quantity": 11}
      ```

      ```json
      {
        "code": "invalid_quantity",
        "details": [{
          "field": "quantity",
          "message":
            "You can buy 1 to 10 of each product."
        }]
      }
      ```

      It names the field and the rule. A refusal must also **save nothing**, so read the basket afterward to be sure.
  - id: rest-validation.wrong-type
    kind: image
    title: Check why it was refused
    body: |
      Here an API client sends a quantity that looks fine, but is in quotes. The marked line gives the reason for the `422`.

      Always read that reason. If you had also misspelled `product_id`, you would get a `422` whether or not the server checks the quantity's type. Your test would pass without testing anything.

      A refusal counts only when it names the rule that you meant to break.
    image:
      file: rest-validation/wrong-type.webp
      alt: An API client has sent the quantity 2 in quotes. The response is 422, and its marked message says that the quantity must be an integer.
  - id: rest-validation.match-types
    kind: task
    task:
      type: match
      prompt: These values come from different requests. What is the type of each?
      pairs:
        - id: quoted-word
          left: '`"false"`'
          right: String
          explanation: The quotes make it text, whatever the word inside them means.
        - id: bare-word
          left: "`false`"
          right: Boolean
          explanation: Without quotes, this is one of the two yes-or-no values. It is a real answer, not a missing one.
        - id: zero
          left: "`0`"
          right: Number
          explanation: Zero is an amount like any other. It does not mean that the value is missing.
        - id: no-value
          left: "`null`"
          right: No value
          explanation: This marker says that there is no value. It differs from zero and from false.
      hints:
        - Look at how each value is written before you think about its meaning.
        - Two values look almost the same. What does one have around it?
        - “None in stock” and “stock unknown” are different facts, and need different values.
      explanation: People read all four as a kind of “no”. To a server they are four types, and each may be handled differently.
  - id: rest-validation.predict-codes
    kind: task
    task:
      type: gap
      prompt: Which three-digit status code should Moonbasket give for each body?
      evidence: |
        Body A

        ```text
        {"product_id": 104, "quantity": 2.5}
        ```

        Body B

        ```text
        {"product_id": 104, "quantity": 3,}
        ```
      text: Body A should get {{body-a}}. Body B should get {{body-b}}.
      gaps:
        - id: body-a
          accepted: ["422", "422 Unprocessable Content", "422 Unprocessable Entity"]
          mistakes:
            - answers: ["400"]
              explanation: 2.5 is a proper JSON number, so the server can read this body. The trouble comes after reading.
            - answers: ["200", "201"]
              explanation: 2.5 is between 1 and 10, but check its type. Nobody can pack half a lantern.
          explanation: The JSON is readable, but the quantity is not an integer.
        - id: body-b
          accepted: ["400", "400 Bad Request"]
          mistakes:
            - answers: ["422"]
              explanation: The server never gets as far as the values. Look at the punctuation.
            - answers: ["200", "201"]
              explanation: The values are fine, but look at what follows the last one.
          explanation: A comma after the last field is not allowed, so the body cannot be read as JSON.
      hints:
        - The server first reads the body, and only then checks the values.
        - Go through each body one mark at a time.
        - One body breaks a rule of JSON. The other breaks a rule of the shop.
      explanation: The two codes tell a developer where to look, at how the body is written or at what it says.
  - id: rest-validation.one-rule
    kind: task
    task:
      type: single
      prompt: You want to prove that the server refuses a body with no quantity field. Which body do you send?
      options:
        - id: only-quantity-missing
          text: '`{"product_id": 104}`'
          correct: true
          explanation: Everything else is right, so a refusal can have only one reason.
        - id: two-faults
          text: '`{"product_id": "abc"}`'
          explanation: This breaks two rules. The server might refuse the ID and never notice the missing quantity.
        - id: null-quantity
          text: '`{"product_id": 104, "quantity": null}`'
          explanation: The field is present and holds null. That is worth trying, but it is a different check.
        - id: unreadable
          text: "`{product_id: 104}`"
          explanation: The name has no quotes, so the body is refused as unreadable before any field is checked.
      hints:
        - If the server refuses, could you be sure of the reason?
        - A field that holds no value is still a field.
        - Find the body that would work if you added just the quantity.
      explanation: Break one rule and keep everything else correct. Then the response is evidence about that rule.
  - id: rest-validation.run-review
    kind: task
    task:
      type: typed
      prompt: Run this review in the sandbox and read the refusal. How many characters does the shortest allowed comment have?
      evidence: |
        ```http setup
        POST /v1/products/133/reviews
        Content-Type: application/json

        {"rating": 5, "comment": "Warm."}
        ```
      accepted: ["10", "ten", "10 characters"]
      mistakes:
        - answers: ["500"]
          explanation: That is the longest allowed comment.
        - answers: ["422"]
          explanation: That is the status code. The rule is in the body.
        - answers: ["5", "five"]
          explanation: This comment has five characters, and it is refused.
      hints:
        - Send the request as it is.
        - Find `details` in the response's body.
        - The message gives two limits. You want the lower one.
      explanation: The refusal names `comment` and its rule of 10 to 500 characters. That also gives you the next lengths to try, 9 and 10.
  - id: rest-validation.lower-limit
    kind: task
    task:
      type: typed
      prompt: A quantity of 11 is refused, so the upper limit is checked. Which integer is just outside the lower limit?
      evidence: The quantity must be an integer from **1 to 10**.
      accepted: ["0", "zero"]
      mistakes:
        - answers: ["1", "one"]
          explanation: That is the smallest quantity allowed, so it is just inside the limit.
        - answers: ["-1", "-2"]
          explanation: That is outside, but not the nearest. A server that refuses only negative numbers would pass your check.
        - answers: ["0.5", "0.9", "0.99"]
          explanation: That is not an integer, so it breaks two rules at once.
      hints:
        - Find the smallest quantity that is allowed.
        - How far is 11 from the upper limit?
        - Take one whole step down from the smallest allowed quantity.
      explanation: Zero is the nearest integer that should be refused. It finds a limit that is missing, and also one that is wrong by a single step.
  - id: rest-validation.find-gap
    kind: task
    task:
      type: single
      prompt: You test the two endpoints that set a quantity. Which report explains Rosa's packing list?
      evidence: |
        `POST` adds an item. `PATCH` changes one that is already in the basket.

        | Quantity | POST | PATCH |
        | --- | --- | --- |
        | `2` | 201 | 200 |
        | `11` | 422 | 422 |
        | `"two"` | 422 | 422 |
        | `0` | 422 | 200 |
        | `-2` | 422 | 200 |

        After the last `PATCH`, a `GET` shows a quantity of -2.
      options:
        - id: patch-lower-limit
          text: PATCH does not check the lower limit
          correct: true
          explanation: PATCH accepts 0 and -2, which POST refuses. Its other checks work.
        - id: patch-nothing
          text: PATCH does not check the quantity at all
          explanation: It refuses 11 and the string, so some checks are there. This report claims more than you saw.
        - id: both-negative
          text: Both endpoints accept negative numbers
          explanation: POST answered 422 for -2. Each endpoint needs its own evidence.
        - id: patch-status
          text: PATCH refuses -2 but sends the wrong status
          explanation: The GET shows that -2 was saved, so it was not refused.
      hints:
        - Mark each row that should be refused.
        - 200 and 201 are both successes. Where does one endpoint accept what the other refuses?
        - What do the wrongly accepted values have in common?
      explanation: The same rule must be checked at every endpoint that can set the field. Here, one of two endpoints had only part of it.
  - id: rest-validation.confirm-repair
    kind: task
    task:
      type: multi
      prompt: Tomas has added the missing check. Your basket holds 2 lanterns. Which three results together show that his repair works?
      options:
        - id: refuses
          text: PATCH with 0 or -2 answers 422 and names the field
          correct: true
          explanation: The requests that were wrongly accepted now get a clear refusal.
        - id: saves-nothing
          text: After those requests, GET still shows 2 lanterns
          correct: true
          explanation: A server can refuse and save anyway. Only a read rules that out.
        - id: accepts-limit
          text: PATCH with 1 answers 200, and GET then shows 1
          correct: true
          explanation: The new check must still let the smallest allowed quantity through.
        - id: app-button
          text: The app's minus button will not go lower than 1
          explanation: That was already true while the bug existed. It tests the app and not the server.
        - id: post-refuses
          text: POST with 0 or -2 answers 422 and names the field
          explanation: POST always refused these. It says nothing about the endpoint that Tomas changed.
      hints:
        - Which results involve the part that Tomas changed?
        - A refusal is a status code and also a promise about the data.
        - A new check can be too strict as well as too weak.
      explanation: Check that bad values are refused, that a refusal saves nothing, and that the nearest good value still works.
resolution:
  time: "02:51"
  title: No more negative lanterns
  body: An old version of the app let its minus button go below 1, and the PATCH endpoint trusted it. Now both endpoints use the same check, and Priya is asking the customer what he meant to order. You can now build a JSON body, break one rule at a time, and confirm that the server refuses it and saves nothing.
cards:
  - id: rest-validation.card-content-type
    front: What does a request's Content-Type header tell the server?
    back: The format of the body, such as `application/json`.
  - id: rest-validation.card-quotes
    front: 'In JSON, how does `"5"` differ from `5`?'
    back: With quotes it is a string. Without them it is a number.
  - id: rest-validation.card-400-422
    front: In an API that uses both, how does 400 differ from 422?
    back: 400 is for a body that cannot be read. 422 is for a readable body whose values break a rule.
  - id: rest-validation.card-server
    front: Why must the server validate data that the app has already checked?
    back: Any program can send a request, without going through the app's checks.
  - id: rest-validation.card-one-rule
    front: Why break only one rule in each test request?
    back: So that a refusal can have only one reason.
questions:
  - id: rest-validation.question-valid-json
    prompt: Which review body is correctly written JSON?
    options:
      - id: valid
        text: '`{"rating": 5, "text": "Warm"}`'
        correct: true
        explanation: The names and the string have double quotes, and one comma separates the fields.
      - id: single-quotes
        text: '`{"rating": 5, "text": ''Warm''}`'
        explanation: A JSON string needs double quotes. Single quotes are not allowed.
      - id: last-comma
        text: '`{"rating": 5, "text": "Warm",}`'
        explanation: No comma may follow the last field.
      - id: bare-string
        text: '`{"rating": 5, "text": Warm}`'
        explanation: Text needs quotes. The only bare words in JSON are true, false and null.
  - id: rest-validation.question-cents
    prompt: Express delivery costs $12.00. How should Moonbasket's API write that in a field that counts cents?
    options:
      - id: integer-cents
        text: "`1200`"
        correct: true
        explanation: Twelve dollars are 1,200 cents, written as an integer.
      - id: dollars
        text: "`12`"
        explanation: The type is right, but this means 12 cents.
      - id: decimal
        text: "`12.00`"
        explanation: This is the price in dollars. In a field that counts cents, it is a hundred times too small.
      - id: string-cents
        text: '`"1200"`'
        explanation: The digits are right, but the quotes make it a string.
  - id: rest-validation.question-saved-anyway
    prompt: A rating must be 1 to 5. You send 6 and get 422. Then you find your review on the product's page with 6 stars. What is the bug?
    options:
      - id: saved
        text: The server saved the data that it had refused
        correct: true
        explanation: The 422 is right, but a refusal must leave nothing behind.
      - id: status
        text: The server should have answered with 201
        explanation: That would match what happened, but a rating of 6 should never be saved.
      - id: unreadable
        text: The server should have answered with 400
        explanation: The body was readable, and another refusal code would not stop the saving.
      - id: display
        text: The page should have shown 5 stars instead
        explanation: That would hide the bad data and leave it in the shop.
  - id: rest-validation.question-app-limit
    prompt: The app's review box stops at 500 characters. How do you learn whether the server has that limit too?
    options:
      - id: direct-over
        text: Send 501 characters straight to the API
        correct: true
        explanation: This goes around the app and steps just outside the limit.
      - id: app-over
        text: Try to type 501 characters into the app
        explanation: The app stops you, so the server never sees the long text.
      - id: direct-at
        text: Send 500 characters straight to the API
        explanation: This should be accepted whether or not the server has a limit.
      - id: read-existing
        text: Check that no saved review is longer than 500
        explanation: The app alone could explain that. Nobody may have tried a longer one yet.
  - id: rest-validation.question-crash
    prompt: You send null as a quantity, and the server answers 500. What should you do?
    options:
      - id: report
        text: Report it, because it should answer 422
        correct: true
        explanation: A readable body with a bad value deserves a clear refusal. A 500 shows that the server did not handle it.
      - id: refused-anyway
        text: Accept it, because the value was refused
        explanation: The server failed instead of refusing, and the client cannot tell what to correct.
      - id: app-never
        text: Ignore it, because the app never sends null
        explanation: Other clients can, and so can the next version of the app.
      - id: treat-as-zero
        text: Report it, because null should be saved as 0
        explanation: Null is not zero, and zero is not an allowed quantity either.

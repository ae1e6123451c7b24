id: api-requests
title: Testing an app that has no screens
topic: Requests and JSON in an API client
minutes: 10
brief:
  time: "22:30"
  sender: developer
  message: The phone app's screens are two weeks late. Its basket already works, though, on the server. I'd like to hear about any problems tonight, and not the night before the sale. No buttons to press. You'll have to talk to it directly.
steps:
  - id: api-requests.client
    kind: image
    title: Skip the screen
    body: |
      An [API](term:api) is the set of requests that a program accepts from other programs, and the answers it promises. The shop's website and phone app both depend on the shop's API.

      An **API client** lets you write a [request](term:request) yourself. This one is Scalar. Postman and Bruno are others, with the same main parts.

      Choose `GET`, which means “read”, enter a URL and press the send button. The [response](term:response) appears below.

      An action with a path, such as `GET /v1/products/104`, is called an [endpoint](term:endpoint). From here on, we leave out the host.
    image:
      file: api-requests/get.webp
      alt: An API client has sent GET to /v1/products/104. The status 200 OK is marked, and the body below describes the Camp lantern.
  - id: api-requests.json
    kind: text
    title: Read JSON
    body: |
      Most APIs write their data in [JSON](term:json). Here is part of an answer about your account.

      ```http run
      GET /v1/me
      ```

      ```json
      {
        "id": 1,
        "name": "Robin Ellis",
        "zip_code": "97205",
        "is_member": false
      }
      ```

      Curly braces hold an **object**, a group of fields. Each [field](term:field) has a name, a colon and a value. Values come in types.

      | Type | Is | Example |
      | --- | --- | --- |
      | [String](term:string) | Text, in quotes | `"97205"` |
      | Number | A number, without quotes | `2.5` |
      | [Boolean](term:boolean) | Yes or no | `false` |

      A whole number is an [integer](term:integer). You will also see `null`, which means “no value”.

      Types matter. To a program, `"2"` is text and `2` is a number.
  - id: api-requests.arrays
    kind: text
    title: Lists, and things inside things
    body: |
      Square brackets hold an [array](term:array), which is a list. This order, shortened, has an array of items, and each item is an object.

      ```http run
      GET /v1/orders/5908
      ```

      ```json
      {
        "id": 5908,
        "items": [
          {
            "product_id": 114,
            "quantity": 1
          }
        ],
        "total_cents": 3300
      }
      ```

      Programmers count positions **from 0**. They call the first item's quantity `items[0].quantity`. Use that form in your reports.

      Moonbasket counts money in cents, so this total is $33.00. An empty array is written `[]`.
  - id: api-requests.send
    kind: image
    title: Send data, then judge the answer
    body: |
      `POST` sends data. You type it in the request's [body](term:body), where it is often called the [payload](term:payload). The client adds the [header](term:header) `Content-Type: application/json` to name its format.

      JSON is strict. Names and strings need straight double quotes. Commas go between fields, and never after the last one.

      Work out your [expected result](term:expected-result) before you send. Two teas at $6.50 should cost 1,300 cents. Then check three things:

      1. Is the [status code](term:status-code) right?
      2. Are all the fields there, with the right types?
      3. Are the values right?
    image:
      file: api-requests/post.webp
      alt: An API client has posted product 109 with quantity 2. The response has status 201 Created, and its total_cents field, 1300, is marked.
  - id: api-requests.types
    kind: task
    task:
      type: match
      prompt: These fields come from the app's new basket. What type is each value?
      pairs:
        - id: boolean
          left: '`"gift": true`'
          right: Boolean
          explanation: It is `true` or `false`, with no quotes.
        - id: string
          left: '`"apartment": "12"`'
          right: String
          explanation: Quotes make it text, even when it holds only digits.
        - id: integer
          left: '`"item_count": 12`'
          right: Integer
          explanation: It is a whole number, with no quotes.
        - id: array
          left: '`"coupons": []`'
          right: Array
          explanation: Square brackets make a list, even an empty one.
      hints:
        - Look only at what follows the colon.
        - Two values have the same digits. How are they written differently?
        - Brackets hold a list.
      explanation: The way a value is written gives its type.
  - id: api-requests.read-path
    kind: task
    task:
      type: typed
      prompt: What is the value of `items[1].quantity` in this basket?
      evidence: |
        ```json
        {"items": [
          {"product_id": 105, "quantity": 4},
          {"product_id": 113, "quantity": 6},
          {"product_id": 133, "quantity": 2}
        ]}
        ```
      accepted: ["6", six]
      mistakes:
        - answers: ["4", four]
          explanation: That is `items[0].quantity`. Counting starts at 0.
        - answers: ["113"]
          explanation: That is the right item, but its other field.
      hints:
        - First find the item, and then the field.
        - Where does counting start?
        - Position 0 is the top item.
      explanation: Position 1 is the second item, and its quantity is 6.
  - id: api-requests.valid-json
    kind: task
    task:
      type: single
      prompt: You want three mugs, product 113. Which payload is correct JSON, with both values as integers?
      options:
        - id: product-id
          text: '`{"product_id": 113, "quantity": 3}`'
          correct: true
          explanation: The names are in double quotes, and the numbers are not.
        - id: product-id-113
          text: '`{"product_id": 113, "quantity": 3,}`'
          explanation: A comma after the last field makes it unreadable.
        - id: product-id-113-quantity
          text: "`{product_id: 113, quantity: 3}`"
          explanation: Names need double quotes.
        - id: product-id-113-quantity-3
          text: '`{"product_id": 113, "quantity": "3"}`'
          explanation: This is correct JSON, but the quantity is a string.
      hints:
        - Check the names first.
        - Then count the commas.
        - Quotes around a value change its type.
      explanation: One mark can make a payload unreadable, or change what it means.
  - id: api-requests.expected
    kind: task
    task:
      type: gap
      prompt: A mug costs $15.00, and delivery is $5.00 below $75.00. Before you read your basket of three mugs, write the values that you expect.
      text: |-
        "subtotal_cents": {{subtotal}},
        "total_cents": {{total}}
      is_code: true
      gaps:
        - id: subtotal
          accepted: ["4500"]
          explanation: Three mugs at 1,500 cents each.
          mistakes:
            - answers: ["45", "45.00", $45.00, $45]
              explanation: That is in dollars, and the field counts cents.
            - answers: ["1500"]
              explanation: That is one mug.
        - id: total
          accepted: ["5000"]
          explanation: The subtotal plus 500 cents for delivery.
          mistakes:
            - answers: ["50", "50.00", $50.00, $50]
              explanation: That is in dollars, and the field counts cents.
            - answers: ["4505"]
              explanation: Delivery is five dollars, which is 500 cents.
      hints:
        - Turn both prices into cents first.
        - The subtotal covers only the mugs.
        - Does this basket pay for delivery?
      explanation: With the numbers written down first, a wrong answer cannot just look reasonable.
  - id: api-requests.judge
    kind: task
    task:
      type: multi
      prompt: Tonight's build answers with status 200 and this body. All amounts should be integers, in cents. Which two fields are wrong?
      evidence: |
        Three mugs at $15.00, with no coupon and $5.00 delivery.

        ```json
        {
          "subtotal_cents": 4500,
          "discount_cents": "0",
          "delivery_cents": 500,
          "total_cents": 4505
        }
        ```
      options:
        - id: discount-cents
          text: "`discount_cents`"
          correct: true
          explanation: The amount is right, but the quotes make it a string.
        - id: total-cents
          text: "`total_cents`"
          correct: true
          explanation: 4,500 plus 500 is 5,000.
        - id: subtotal-cents
          text: "`subtotal_cents`"
          explanation: It is an integer, and three times 1,500.
        - id: delivery-cents
          text: "`delivery_cents`"
          explanation: Five dollars is 500 cents.
      hints:
        - Status 200 says nothing about the values.
        - Check each field's type.
        - Then do the addition yourself.
      explanation: One field has the wrong type and another the wrong value. A response can succeed and still be wrong.
resolution:
  time: "23:05"
  title: Two defects, and no screens
  body: The total added delivery in dollars to a subtotal in cents, and an empty discount was sent as text. Tomas fixes both, two weeks before any screen could show them. You can now send a request and judge its answer.
cards:
  - id: api-requests.card-client
    front: What does an API client let you do?
    back: Write and send a request yourself, and read the whole response.
  - id: api-requests.card-string
    front: How do `"5"` and `5` differ in JSON?
    back: The first is a string, and the second is a number.
  - id: api-requests.card-brackets
    front: What do curly braces and square brackets hold in JSON?
    back: Curly braces hold an object's fields. Square brackets hold an array.
  - id: api-requests.card-position
    front: Which item is `items[0]`?
    back: The first, because positions are counted from 0.
  - id: api-requests.card-checks
    front: Which three things do you check in an API's response?
    back: The status code, the fields and their types, and the values.
questions:
  - id: api-requests.question-why
    prompt: Why test an API before the app's screens exist?
    options:
      - id: defects-rules
        text: Defects in the rules are found earlier
        correct: true
        explanation: The rules and the data are already there to test.
      - id: screens-will
        text: The screens will then need no testing
        explanation: Screens can still send or show the wrong thing.
      - id: api-cannot
        text: An API cannot be tested once it has screens
        explanation: It can be tested at any time.
      - id: shows-whether
        text: It shows whether the app is easy to use
        explanation: Usability needs the screens.
  - id: api-requests.question-zip
    prompt: Why is a ZIP code such as 02134 sent as a string?
    options:
      - id: number-would
        text: A number would lose its leading zero
        correct: true
        explanation: It is a label made of digits, and not an amount.
      - id: json-numbers
        text: JSON numbers cannot have five digits
        explanation: They can be much longer.
      - id: strings-reach
        text: Strings reach the server sooner
        explanation: The type makes no useful difference to speed.
      - id: every-json
        text: Every JSON value must be in quotes
        explanation: Numbers and booleans have none.
  - id: api-requests.question-empty
    prompt: 'A search answers 200 with `{"items": []}`. What does that mean?'
    options:
      - id: search-worked
        text: The search worked and found nothing
        correct: true
        explanation: The list is there, and it is empty.
      - id: search-failed
        text: The search failed on the server
        explanation: That would be a 5xx.
      - id: response-not
        text: The response is not correct JSON
        explanation: An empty array is allowed.
      - id: search-found
        text: The search found one item with no name
        explanation: That would put an object inside the brackets.
  - id: api-requests.question-quotes
    prompt: You copy a payload from a chat message, and the API cannot read it. It looks right. What do you check first?
    options:
      - id: whether-quotes
        text: Whether its quotes became curly
        correct: true
        explanation: JSON accepts only straight double quotes.
      - id: whether-fields
        text: Whether the fields are in alphabetical order
        explanation: The order of fields does not matter.
      - id: whether-each
        text: Whether each field is on its own line
        explanation: Line breaks between fields are optional.
      - id: whether-there
        text: Whether there is a space after each colon
        explanation: Those spaces are optional.
  - id: api-requests.question-boolean
    prompt: A field must be a boolean. Which value is one?
    options:
      - id: "false"
        text: "`false`"
        correct: true
        explanation: A boolean is `true` or `false`, in small letters and without quotes.
      - id: false-2
        text: '`"false"`'
        explanation: The quotes make it a string.
      - id: value-0
        text: "`0`"
        explanation: That is a number.
      - id: "null"
        text: "`null`"
        explanation: That means no value.

id: graphql-errors
title: All green, and nothing in the basket
topic: Errors inside a 200
minutes: 10
brief:
  time: "22:35"
  sender: developer
  message: Priya has nine customers who saw “Added!” and then found no honey in the basket. Can't be the API. My dashboard counts failed requests, and it shows 200 OK for every one tonight.
steps:
  - id: graphql-errors.inside
    kind: image
    title: A failure in a successful response
    body: |
      Every web response has a [status code](term:status-code), and `200` means OK. In GraphQL, that says only that the server handled the request. This answer came with a `200`, yet the product does not exist.

      Each field is filled by a piece of server code called a [resolver](term:resolver). When one fails, its field becomes null, and an entry is added to `errors`. This is a [field error](term:field-error).

      When nothing fails, `errors` is absent. So a test of success checks that there are no errors, and that the data is right.
    image:
      file: graphql-errors/not-found.webp
      alt: GraphiQL asks for product 999. In the answer, the null product and the code PRODUCT_NOT_FOUND are marked.
  - id: graphql-errors.partial
    kind: text
    title: Half an answer
    body: |
      The other fields carry on, so an answer can hold both data and errors. That is a [partial response](term:partial-response).

      ```graphql run
      {
        me { firstName }
        order(id: 9999) { status }
      }
      ```

      ```json
      {
        "data": {
          "me": { "firstName": "Robin" },
          "order": null
        },
        "errors": [{
          "path": ["order"],
          "extensions": {
            "code": "ORDER_NOT_FOUND"
          }
        }]
      }
      ```

      `path` leads to the failed field. It uses aliases, and counts list items from 0. A good app shows the parts that worked, and says which part did not.
  - id: graphql-errors.request
    kind: text
    title: Refused before it runs
    body: |
      A [request error](term:request-error) stops everything: broken syntax, an unknown field or a bad variable. No resolver runs, so there is no `data` key at all.

      ```graphql run
      { me { firstName }
      ```

      ```http
      HTTP/1.1 400 Bad Request

      {
        "errors": [{
          "extensions": {
            "code": "GRAPHQL_PARSE_FAILED"
          }
        }]
      }
      ```

      A closing brace is missing here. Our shop sends `400` for request errors, but other servers may send `422`, or even `200`. The missing `data` key is the sign to trust.
  - id: graphql-errors.quality
    kind: text
    title: Test the error itself
    body: |
      An error has two readers.

      | Part | Reader | Check |
      | --- | --- | --- |
      | `message` | A person | Clear and safe |
      | `extensions.code` | A program | Stable and specific |

      GraphQL requires the message. The code is a common custom, and each API chooses its own. Base your checks on the code, since someone may reword the message tomorrow.

      A message must not show how the server is built. Database commands, file paths and machine names help an attacker and confuse a customer. Report them even when the request deserved to fail.
  - id: graphql-errors.kinds
    kind: task
    task:
      type: match
      prompt: What does each answer tell you?
      pairs:
        - id: data-and
          left: '`data`, and no `errors`'
          right: No field failed
          explanation: The key `errors` appears only when something went wrong.
        - id: errors-and
          left: '`errors`, and no `data`'
          right: Nothing ran
          explanation: The request was refused as a whole.
        - id: errors-and-data
          left: '`errors`, and `data` with some values'
          right: Some fields failed
          explanation: This is a partial response.
      hints:
        - Ignore the status code.
        - When does a server leave out `data`?
        - Both keys together mean a mixed result.
      explanation: The two top keys tell you how far the request got.
  - id: graphql-errors.path
    kind: task
    task:
      type: typed
      prompt: The query asked for products 101, 102, 103 and 104, in that order. Which product's rating failed?
      evidence: |
        ```json
        {"path": ["products", "nodes", 2, "rating"]}
        ```
      accepted:
        - "103"
        - product 103
      mistakes:
        - answers:
            - "102"
            - product 102
          explanation: Positions start at 0, so 2 is the third item.
        - answers:
            - "2"
          explanation: That is the position. Give the product's number.
      hints:
        - Follow the path from left to right.
        - The number is a position in the list.
        - The first position is 0.
      explanation: Positions 0, 1 and 2 hold products 101, 102 and 103.
  - id: graphql-errors.leak
    kind: task
    task:
      type: multi
      prompt: A request for a missing order gets this error. Which two things do you report?
      evidence: |
        ```json
        {
          "message": "SELECT failed on orders-db-2",
          "path": ["order"],
          "extensions": {"code": "INTERNAL"}
        }
        ```
      options:
        - id: message-names
          text: The message names a database machine
          correct: true
          explanation: That detail belongs in private logs.
        - id: code-does
          text: The code does not say that the order is missing
          correct: true
          explanation: The app cannot tell this from a broken server.
        - id: path-names
          text: The path names the field that failed
          explanation: That is its purpose.
        - id: error-arrived
          text: The error arrived with a status of 200
          explanation: That is normal for a field error.
      hints:
        - Think of the error's two readers.
        - What would a stranger learn?
        - Could the app choose the right words to show?
      explanation: An error should be specific about the problem and silent about the machinery.
  - id: graphql-errors.run-code
    kind: task
    task:
      type: typed
      prompt: The customers each asked for two jars of honey. Run their request in the sandbox, and type the error's `code`.
      evidence: |
        ```graphql setup
        mutation {
          addToBasket(
            productId: 115, quantity: 2
          ) { totalCents }
        }
        ```
      is_code: true
      accepted:
        - INSUFFICIENT_STOCK
        - '"INSUFFICIENT_STOCK"'
        - insufficient stock
      mistakes:
        - answers:
            - "200"
            - 200 OK
            - OK
          explanation: That is the HTTP status. Look inside the body.
        - answers:
            - 'null'
          explanation: That is the field's value. The reason is in `errors`.
      hints:
        - Look past the status.
        - Open the first entry of `errors`.
        - The value is inside `extensions`.
      explanation: The status is 200, the field is null, and the code is `INSUFFICIENT_STOCK`.
  - id: graphql-errors.fix
    kind: task
    task:
      type: single
      prompt: The app says “Added!” whenever the status is 200. When should it say so?
      options:
        - id: when-addtobasket
          text: When `addToBasket` has a result and no error
          correct: true
          explanation: That shows that this change worked.
        - id: when-body
          text: When the body has a `data` key
          explanation: A failed field is also inside `data`, as null.
        - id: when-status
          text: When the status is anything below 400
          explanation: The failed requests pass that test too.
        - id: when-body-has
          text: When the body has no error with the code INTERNAL
          explanation: A refusal for stock has another code.
      hints:
        - Try each rule on the honey request.
        - That answer had a 200 and a `data` key.
        - Look at the field that did the work.
      explanation: Success belongs to a field, not to the response around it.
resolution:
  time: "23:04"
  title: Green was the wrong question
  body: The server refused the honey correctly, inside a 200. The app and the dashboard both read only the status. Now both read `errors`. You can find a failure that the status code hides.
cards:
  - id: graphql-errors.card-status
    front: Does a 200 mean that a GraphQL request worked?
    back: No. The body may hold `errors`.
  - id: graphql-errors.card-resolver
    front: What is a resolver?
    back: The server code that fills one field.
  - id: graphql-errors.card-partial
    front: What is a partial response?
    back: An answer with both data and errors.
  - id: graphql-errors.card-request
    front: How do you recognize a request error?
    back: The answer has `errors` and no `data` key.
  - id: graphql-errors.card-path
    front: What does an error's `path` show?
    back: Which field failed, with list positions counted from 0.
questions:
  - id: graphql-errors.question-check
    prompt: An automatic GraphQL test checks only for status 200. What can it miss?
    options:
      - id: resolver-that
        text: A resolver that fails for one field
        correct: true
        explanation: A field error usually comes inside a 200.
      - id: server-that
        text: A server that is switched off
        explanation: Then no 200 arrives.
      - id: address-that
        text: An address that gives 404
        explanation: That is not a 200.
      - id: gateway-that
        text: A gateway that gives 502
        explanation: The status check catches it.
  - id: graphql-errors.question-screen
    prompt: A product loads, but its optional recommendations fail. What should the page do?
    options:
      - id: show-product
        text: Show the product, with a note about the rest
        correct: true
        explanation: The useful data arrived.
      - id: show-error
        text: Show an error in place of the page
        explanation: That throws away good data.
      - id: say-that
        text: Say that there are no recommendations for it
        explanation: Failed is different from empty.
      - id: wait-for
        text: Wait for the missing field
        explanation: The answer is already complete.
  - id: graphql-errors.question-stable
    prompt: Which part of an error suits an automatic check best?
    options:
      - id: its-code
        text: Its code
        correct: true
        explanation: It is meant for programs.
      - id: its-message
        text: Its message
        explanation: Wording changes.
      - id: its-line
        text: Its line number
        explanation: That moves when the query is formatted.
      - id: its-length
        text: Its length
        explanation: That says nothing about the cause.
  - id: graphql-errors.question-ran
    prompt: A mutation's answer has `errors` and no `data` key. What did it change?
    options:
      - id: nothing-as
        text: Nothing, as it was refused before it ran
        correct: true
        explanation: This is a request error.
      - id: only-its
        text: Only its first field
        explanation: No resolver started.
      - id: everything-but
        text: Everything but the failed field
        explanation: That would give a partial response.
      - id: everything-without
        text: Everything, without reporting it
        explanation: It was refused beforehand.
  - id: graphql-errors.question-alias
    prompt: 'In `{ gift: product(id: 999) { name } }`, the product is not found. What is the error''s path?'
    options:
      - id: gift
        text: '`["gift"]`'
        correct: true
        explanation: A path uses the names in the answer.
      - id: product
        text: '`["product"]`'
        explanation: The alias replaces that name.
      - id: gift-name
        text: '`["gift", "name"]`'
        explanation: The name was never reached.
      - id: value-999
        text: '`[999]`'
        explanation: Arguments are not part of a path.

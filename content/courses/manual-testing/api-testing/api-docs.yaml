id: api-docs
title: Forty requests, every night
topic: API docs, collections and environments
minutes: 10
brief:
  time: 04:10
  sender: developer
  message: You've typed the same forty requests three nights running. Save them and press one button. I started a set for you, and it's green every time. Mind you, the app team says that reviews are broken on staging. One of us is wrong.
steps:
  - id: api-docs.docs
    kind: image
    title: The API's written promise
    body: |
      An API's documentation is its [contract](term:contract): what you may send, and what you will get back. Many teams write it in a format called [OpenAPI](term:openapi), which tools turn into pages like this. People also call these pages “Swagger”, after one such tool.

      Read it as a list of tests. “Integer” means that you also try text. The marked rule gives you 0, 1, 50 and 51. Where a field is “required”, try leaving it out.

      If the API and its contract disagree, report it. One of them has to change, because other teams build on what is written.
    image:
      file: api-docs/reference.webp
      alt: The documentation of the List Products endpoint gives the type of each value that it accepts. The rule for page_size, 1 to 50, is marked.
  - id: api-docs.collection
    kind: text
    title: Save it once, run it anywhere
    body: |
      A [collection](term:collection) is a set of saved requests that an API client can run in order.

      A [variable](term:variable) is a name that stands for a value. Most clients write it in double braces.

      ```text
      GET {{base_url}}/v1/orders/{{order_id}}
      ```

      The client keeps one set of values for each [environment](term:environment), so the same collection works on all of them.

      | Variable | Comes from |
      | --- | --- |
      | `base_url` | The selected environment |
      | `token` | Your own private values |
      | `order_id` | An earlier response |

      Look at which environment is selected before every run. A test order in production is a real order.
  - id: api-docs.assertion
    kind: text
    title: Let the client do the comparing
    body: |
      An [assertion](term:assertion) is an [expected result](term:expected-result) that the tool checks for you.

      ```http run
      GET /v1/products/104
      ```

      ```json
      {"id": 104, "price_cents": 2499}
      ```

      | Assertion | Catches |
      | --- | --- |
      | Status is 200 | A refusal or a server failure |
      | `id` is 104 | The wrong product |
      | `price_cents` is an integer | A missing price, or a wrong type |

      Green means only that the assertions you wrote were true. Do not assert values that change by themselves, such as the stock of a shared product.

      Test each new assertion: expect something wrong on purpose, and see it turn red.
  - id: api-docs.mock
    kind: text
    title: A server that pretends
    body: |
      A [mock](term:mock) server gives prepared answers, often taken from the contract's examples. Like a [stub](term:stub), it stands in for something real.

      | A mock can show | It cannot show |
      | --- | --- |
      | How the app handles a 500 | Whether the real rules work |
      | Screens, before the API exists | Whether data is saved |

      The app team uses one to work while the real API is being built.

      A mock always agrees with whoever prepared it. A pass against a mock tells you nothing about the real server.
  - id: api-docs.from-docs
    kind: task
    task:
      type: multi
      prompt: The contract says this about a review's rating. Which three payloads should be refused?
      evidence: |
        | Field | Type | Rule |
        | --- | --- | --- |
        | `rating` | Integer, required | 1 to 5 |

        Each payload also has a valid comment.
      options:
        - id: one-rating
          text: One with a rating of `6`
          correct: true
          explanation: It is just above the limit.
        - id: one-rating-4
          text: One with a rating of `4.5`
          correct: true
          explanation: It is in the range, but is not an integer.
        - id: one-no
          text: One with no rating
          correct: true
          explanation: The field is required.
        - id: one-rating-1
          text: One with a rating of `1`
          explanation: The lowest value is allowed.
        - id: one-rating-5
          text: One with a rating of `5`
          explanation: The highest value is allowed.
      hints:
        - The row makes three separate promises.
        - One is about type, one about presence and one about size.
        - Are the ends of the range inside it?
      explanation: Each word of a contract gives you a test.
  - id: api-docs.expand
    kind: task
    task:
      type: typed
      prompt: With these values, which path does the client really request? Start with a slash.
      evidence: |
        ```text
        /v1/reviews/{{review_id}}
        ```

        | Variable | Value |
        | --- | --- |
        | `product_id` | 135 |
        | `review_id` | 251 |
      is_code: true
      accepted: [/v1/reviews/251, v1/reviews/251]
      mistakes:
        - answers: [/v1/reviews/135]
          explanation: That is the other variable's value.
        - answers: ["/v1/reviews/{{251}}", "/v1/reviews/{251}"]
          explanation: The braces are replaced along with the name.
      hints:
        - Find the name between the braces.
        - Look it up in the table.
        - The value replaces the name and its braces.
      explanation: The client fills in each variable just before it sends the request.
  - id: api-docs.chain
    kind: task
    task:
      type: order
      prompt: The collection must run every night, though a customer may review a product only once. Put its steps in order.
      items:
        - id: post-review
          text: POST a review
          explanation: The collection makes its own data.
        - id: save-responses
          text: Save the response's ID as `review_id`
          explanation: The ID is different on every run.
        - id: get-review
          text: GET that review and check its rating
          explanation: This needs the saved ID.
        - id: delete-review
          text: DELETE that review
          explanation: Without this, tomorrow's POST would be refused.
      hints:
        - Which steps need an ID?
        - Where does that ID come from?
        - Leave the shop as you found it.
      explanation: A collection that creates and removes its own data can be repeated.
  - id: api-docs.always-green
    kind: task
    task:
      type: single
      prompt: You open Tomas's collection, which is always green. Why has it missed the trouble on staging?
      evidence: |
        | Setting | Value |
        | --- | --- |
        | Environment | Staging |
        | `base_url` | `https://mock.moonbasket.example` |
        | Assertion | Status is 201 |
      options:
        - id: talking-mock
          text: It is talking to the mock
          correct: true
          explanation: The environment has the right name, but holds the mock's address.
        - id: wrong-environment
          text: The wrong environment is selected
          explanation: Staging is selected. One of its values is wrong.
        - id: new-review
          text: A new review should get status 200
          explanation: 201 is right for something created.
        - id: collections-can
          text: Collections can run only GET requests
          explanation: They can run any request.
      hints:
        - An environment's name is only a label.
        - Which value decides where requests go?
        - Read the host.
      explanation: The collection had never sent a request to staging.
  - id: api-docs.stronger
    kind: task
    task:
      type: single
      prompt: You correct that. Staging answers 201 to your five-star review, so the run is still green. Which new assertion catches the defect?
      evidence: |
        ```json
        {
          "id": 318,
          "rating": 0,
          "comment": "Soft, steady rain."
        }
        ```
      options:
        - id: rating-equals
          text: "`rating` equals the rating that was sent"
          correct: true
          explanation: You sent 5 and got 0.
        - id: rating-present
          text: "`rating` is present and is an integer"
          explanation: Zero is an integer, so this passes.
        - id: id-equals
          text: "`id` equals 318"
          explanation: That passes now, and fails tomorrow for no good reason.
        - id: status-not
          text: The status is not 500
          explanation: That is weaker than the assertion that you have.
      hints:
        - Compare the response with what you sent.
        - Try each assertion on this body.
        - You need one that is false now, and true after a fix.
      explanation: An assertion is useful only if a wrong answer makes it fail.
resolution:
  time: 04:50
  title: The first honest red
  body: Staging was saving every rating as 0, and the collection had been testing a mock. Tomas fixes the rating, and your forty requests now take twelve seconds. You can turn a contract into checks that run every night.
cards:
  - id: api-docs.card-openapi
    front: What is OpenAPI?
    back: A standard format for describing an API's requests and responses.
  - id: api-docs.card-collection
    front: What is a collection in an API client?
    back: A set of saved requests that can be run in order.
  - id: api-docs.card-variable
    front: Why keep the server's address in a variable?
    back: So that the same requests can run on any environment.
  - id: api-docs.card-assertion
    front: How do you check that a new assertion works?
    back: Expect something wrong on purpose, and see it fail.
  - id: api-docs.card-mock
    front: What does a pass against a mock say about the real server?
    back: Nothing. The mock only gives prepared answers.
questions:
  - id: api-docs.question-disagree
    prompt: The documentation calls a field optional, but the API refuses requests without it. What do you do?
    options:
      - id: report-difference
        text: Report the difference, quoting both
        correct: true
        explanation: The team decides which of the two to change.
      - id: always-send
        text: Always send the field, and say nothing
        explanation: Other teams will trust the documentation and fail.
      - id: assume-api
        text: Assume that the API is right, as it is the code
        explanation: The code may be the mistake.
      - id: correct-documentation
        text: Correct the documentation without asking
        explanation: You may be recording a defect as the rule.
  - id: api-docs.question-second-run
    prompt: A collection passes once. On the second run, “create user” fails with 409. What is the likely cause?
    options:
      - id: first-run
        text: The first run left its user behind
        correct: true
        explanation: The same user cannot be created twice.
      - id: token-expired
        text: The token has expired
        explanation: That would be a 401.
      - id: base-url
        text: The base URL is misspelled
        explanation: The first run would have failed too.
      - id: json-unreadable
        text: The JSON is unreadable
        explanation: That would be a 400, on both runs.
  - id: api-docs.question-share
    prompt: You are about to share a collection with another team. What do you take out?
    options:
      - id: tokens-passwords
        text: Your tokens and passwords
        correct: true
        explanation: They should supply their own, through variables.
      - id: assertions-each
        text: The assertions on each request
        explanation: Those are what make it a test.
      - id: requests-expect
        text: The requests that expect a refusal
        explanation: Those are valuable tests too.
      - id: names-variables
        text: The names of the variables
        explanation: The requests need them, and they are not secret.
  - id: api-docs.question-mock-use
    prompt: For which test is a mock server the right tool?
    options:
      - id: seeing-what
        text: Seeing what the app shows when the API answers 503
        correct: true
        explanation: A mock can give that answer whenever you like.
      - id: checking-discount
        text: Checking that a discount is calculated correctly
        explanation: A mock calculates nothing.
      - id: checking-new
        text: Checking that a new address is really saved
        explanation: A prepared answer proves no saving.
      - id: measuring-how
        text: Measuring how fast the real API is
        explanation: You would be measuring the mock.
  - id: api-docs.question-stable
    prompt: Which assertion on a newly created order will stay useful every night?
    options:
      - id: total-equals
        text: Its total equals its items plus delivery
        correct: true
        explanation: This rule holds on every run, and a defect would break it.
      - id: id-equals
        text: Its ID equals the ID from the very first run
        explanation: Each order gets a new ID.
      - id: creation-time
        text: Its creation time equals 04:10
        explanation: The time changes on every run.
      - id: body-not
        text: Its body is not empty
        explanation: An error message would pass too.

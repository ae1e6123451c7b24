id: rest-contracts
title: The tidy-up that broke last year's app
topic: Contracts and versions
minutes: 11
brief:
  time: 04:40
  sender: developer
  message: Small tidy-up of the products API, going out at six. The new app works with it, and I updated the tests, so they're all green. Maren says to ask you about “the people who never update”. It's four tiny changes. Can't break anything.
steps:
  - id: rest-contracts.contract
    kind: text
    title: Clients depend on the shape
    body: |
      An API's [contract](term:contract) says what each request and response holds. Moonbasket's is an [OpenAPI](term:openapi) file, at `/openapi.json`. It promises these fields of a product, among others.

      | Field | Type | Required |
      | --- | --- | --- |
      | `name` | String | Yes |
      | `price_cents` | Integer | Yes |
      | `stock` | Integer | Yes |

      ```http run
      GET /v1/products/104
      ```

      ```json
      {
        "name": "Camp lantern",
        "price_cents": 2499,
        "stock": 25
      }
      ```

      A [contract test](term:contract-test) compares real responses with that promise: names, types and required fields. Tools can do this for you. It checks the shape only, so a wrong price of the right type still passes.
  - id: rest-contracts.breaking
    kind: text
    title: Old clients stay
    body: |
      You can update a server tonight, but an app may stay on a phone for years. A change is [backward compatible](term:backward-compatible) if existing clients keep working. Otherwise it is a **breaking change**.

      | Change | Old clients |
      | --- | --- |
      | Add a response field | Should ignore it |
      | Add an optional request field | Keep working |
      | Remove or rename a field | Break |
      | Change a type or a meaning | Break |
      | Require something new, or allow less | Break |

      A new value in a fixed list, such as a new order status, is a risk too. An old app may have no screen for it.
  - id: rest-contracts.versions
    kind: text
    title: A new shape gets a new version
    body: |
      [API versioning](term:api-versioning) lets the old and new shapes live side by side. Moonbasket puts the version in the path. Other APIs use a header.

      ```http run
      GET /v2/products/104
      ```

      ```json
      {
        "name": "Camp lantern",
        "price": {
          "amount_cents": 2499,
          "currency": "USD"
        },
        "availability": "in_stock"
      }
      ```

      Version 2 has no `price_cents` or `stock`, and that is fine, because old apps still call version 1.

      When a version arrives, test three things. The new one keeps its contract. The old one has not changed. And both tell the same facts about the same product.
  - id: rest-contracts.sunset
    kind: image
    title: Say goodbye in advance
    body: |
      An endpoint is **deprecated** when it still works, but clients should move away from it. Its [sunset](term:sunset) is the time after which it may stop answering.

      `/v1/cart` is the old name of `/v1/basket`. It announces both facts in headers. The `Deprecation` value is a date too, written as seconds since 1970.

      Until the sunset, a deprecated endpoint must work as before, so keep testing it. Before it is removed, ask who still calls it. A date in a header does not update anyone's phone.
    image:
      file: rest-contracts/deprecated.webp
      alt: An API client shows the response headers of GET /v1/cart. The status is 200, and the deprecation and sunset headers are marked. The sunset is on 31 December 2030.
  - id: rest-contracts.check-shape
    kind: task
    task:
      type: multi
      prompt: The contract requires an integer `id`, a string `name` and an integer `stock`, and allows other fields. Which two things break it here?
      evidence: |
        ```json
        {
          "id": "112",
          "stock": 0,
          "color": "black"
        }
        ```
      options:
        - id: id-quotes
          text: "`id` is in quotes"
          correct: true
          explanation: That makes it a string.
        - id: name-missing
          text: "`name` is missing"
          correct: true
          explanation: It is required.
        - id: stock-zero
          text: "`stock` is zero"
          explanation: Zero is an integer.
        - id: color-not
          text: "`color` is not listed"
          explanation: This contract allows extra fields.
      hints:
        - Go through the contract, one field at a time.
        - Is each one present?
        - Does each have its promised type?
      explanation: Start from the contract. If you read only the response, you will not notice what is absent.
  - id: rest-contracts.run-version
    kind: task
    task:
      type: typed
      prompt: Version 1 says that the headlamp has a `stock` of 3. Run this in a fresh sandbox, and type the `availability` that version 2 gives.
      evidence: |
        ```http setup
        GET /v2/products/107
        ```
      is_code: true
      accepted: [low_stock, '"low_stock"', low stock]
      mistakes:
        - answers: [in_stock, in stock]
          explanation: That is the lantern's value. Version 2 has another for this product.
        - answers: ["3"]
          explanation: Version 2 gives a word in place of the number.
      hints:
        - Send the request as it is.
        - Look after the price.
        - The value is two words joined by an underscore.
      explanation: It is `low_stock`. One example never shows every value, so read the contract's full list and test each.
  - id: rest-contracts.review-changes
    kind: task
    task:
      type: match
      prompt: Here are Tomas's four changes to version 1. What does each do to last year's app?
      pairs:
        - id: nothing-if
          left: Add `weight_grams` to each product
          right: Nothing, if it ignores unknown fields
          explanation: The fields that it reads are still there.
        - id: products-no
          left: Rename `name` to `title`
          right: Products have no names
          explanation: To an old client, a rename is a removal.
        - id: prices-look
          left: Keep `price_cents`, but send whole dollars in it, such as 25
          right: Prices look 100 times too small
          explanation: The app still reads the number as cents.
        - id: requests-refused
          left: Require a new `country` parameter
          right: Its requests are refused
          explanation: It does not know that it must send one.
      hints:
        - The old app sends and reads exactly what it always did.
        - Which change affects what it sends?
        - One change keeps the name and type, but not the meaning.
      explanation: Three of the four are breaking changes, and a check of shape alone would miss the price.
  - id: rest-contracts.why-green
    kind: task
    task:
      type: single
      prompt: Tomas's tests are all green. Which test would have shown the danger?
      options:
        - id: old-unchanged
          text: The old, unchanged tests, run against the new server
          correct: true
          explanation: They expect what last year's app expects.
        - id: updated-tests
          text: The updated tests, run against the new server once more
          explanation: They were changed to agree with it.
        - id: old-tests
          text: The old tests, run against the old server
          explanation: That includes none of his changes.
        - id: new-app
          text: The new app, tried on more phones
          explanation: It already knows the new shape.
      hints:
        - Who is at risk?
        - Which tests behave as that client does?
        - Which server will it meet at six o'clock?
      explanation: When a test has to be edited to pass, ask whether a client would have to be edited too.
  - id: rest-contracts.migrate
    kind: task
    task:
      type: order
      prompt: Tomas still wants his changes. Put a safe plan in order.
      items:
        - id: publish-new
          text: Publish the new shape as a new version
          explanation: Clients need somewhere to go.
        - id: release-app
          text: Release an app that uses it, and announce the old version's sunset
          explanation: The app can use the new version only once it exists.
        - id: watch-calls
          text: Watch the calls to the old version fall
          explanation: This shows who has not moved.
        - id: remove-old
          text: Remove the old version
          explanation: This comes after the date, when the remaining callers are known.
      hints:
        - Nothing should break at any step.
        - Add before you take away.
        - What evidence do you want before the last step?
      explanation: Add, announce, measure, and only then remove.
resolution:
  time: 05:20
  title: Nobody noticed a thing
  body: One customer in five still uses last year's app. Tomas ships only the new weight field, and saves the rest for the next version. You can now check an API against its contract, and spot a breaking change before it ships.
cards:
  - id: rest-contracts.card-contract-test
    front: What does a contract test check?
    back: That real messages have the promised names, types and required fields.
  - id: rest-contracts.card-compatible
    front: When is a change backward compatible?
    back: When existing clients keep working without being changed.
  - id: rest-contracts.card-rename
    front: Why is renaming a response field a breaking change?
    back: Old clients still look for the old name.
  - id: rest-contracts.card-deprecated
    front: Should a deprecated endpoint still work?
    back: Yes, as before, until its sunset.
  - id: rest-contracts.card-old-tests
    front: How do you test that a new server supports old clients?
    back: Run the old tests, or the old app, against it unchanged.
questions:
  - id: rest-contracts.question-safe-change
    prompt: Which change to an existing API is the least likely to break its clients?
    options:
      - id: new-optional
        text: A new optional filter
        correct: true
        explanation: Clients that do not send it get what they got before.
      - id: lower-maximum
        text: A lower maximum page size
        explanation: Requests that used to work are refused.
      - id: id-changes
        text: An ID that changes from integer to string
        explanation: Clients expect the old type.
      - id: clearer-name
        text: A clearer name for an error's `code`
        explanation: Clients compare that exact word.
  - id: rest-contracts.question-new-status
    prompt: An API adds the order status `delayed`. What do you test in the old app?
    options:
      - id: how-shows
        text: How it shows a delayed order
        correct: true
        explanation: It was built for a fixed list of values.
      - id: nothing-since
        text: Nothing, since additions are always safe
        explanation: A new value arrives in a field that the app does read.
      - id: whether-can
        text: Whether it can still sign in
        explanation: The change does not touch signing in.
      - id: whether-updates
        text: Whether it updates itself first
        explanation: Many people never update.
  - id: rest-contracts.question-shape-only
    prompt: A response passes its contract test, but the total is $10 too high. How is that possible?
    options:
      - id: test-checks
        text: The test checks types, and not calculations
        correct: true
        explanation: A wrong integer is still an integer.
      - id: contract-test
        text: The contract test must have been skipped
        explanation: It can run and pass on a wrong value.
      - id: total-must
        text: The total must have been sent as a string
        explanation: That would have failed the test.
      - id: endpoint-must
        text: The endpoint must be deprecated
        explanation: That does not change its answers.
  - id: rest-contracts.question-early
    prompt: An endpoint's sunset is next June. Today it answers 404 for everyone. What is that?
    options:
      - id: defect-should
        text: A defect, as it should work until June
        correct: true
        explanation: Clients were promised that time to move.
      - id: correct-been
        text: Correct, as it has been deprecated
        explanation: Deprecated endpoints still work.
      - id: correct-if
        text: Correct, if a newer version exists
        explanation: Old clients do not call the newer one.
      - id: defect-should-answer
        text: A defect, as it should answer 500
        explanation: It should answer normally.
  - id: rest-contracts.question-both-versions
    prompt: Version 2 has just been added. Why test version 1 again?
    options:
      - id: they-may
        text: They may share code that was changed
        correct: true
        explanation: Work on the new version can alter the old one by accident.
      - id: version-1
        text: Version 1 should now return the new shape
        explanation: Its shape must stay the same.
      - id: version-1-should
        text: Version 1 should now refuse all requests
        explanation: It stays until its sunset.
      - id: tests-must
        text: Its tests must be updated to match version 2
        explanation: They should pass unchanged.

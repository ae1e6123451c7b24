id: graphql-authorization
title: The postcard from a stranger
topic: Field authorization
minutes: 11
scenario: graphql-api
brief:
  time: "02:10"
  sender: support
  message: “A stranger sent a postcard to my home, about my wish list. How did he get my address?” Shared wish lists are new, and their page shows only first names. Maren says that you may investigate on the test shop. Please be quick.
steps:
  - id: graphql-authorization.caller
    kind: text
    title: Who asks, and what they may see
    body: |
      A request carries a secret [token](term:token) that says who is calling. The sandbox adds yours: you are Robin. Checking it is [authentication](term:authentication). Deciding what Robin may see is [authorization](term:authorization).

      ```graphql run
      { order(id: 5001) { totalCents } }
      ```

      ```json
      {
        "data": { "order": null },
        "errors": [{
          "extensions": {
            "code": "ORDER_FORBIDDEN"
          }
        }]
      }
      ```

      That order is someone else's. Refusing a whole item is [object-level authorization](term:object-level-authorization).

      Run such tests only with permission, on test accounts. Report a leak privately, without copying real people's details.
  - id: graphql-authorization.fields
    kind: text
    title: A public thing can have private fields
    body: |
      Anyone may see a product, but only staff may see what the shop pays for it. That needs [field-level authorization](term:field-level-authorization).

      ```graphql run
      {
        product(id: 105) { name costCents }
      }
      ```

      ```json
      {
        "data": {
          "product": {
            "name": "Beeswax candle",
            "costCents": null
          }
        },
        "errors": [{
          "path": ["product", "costCents"]
        }]
      }
      ```

      The app never selects this field, but that protects nothing: callers write their own queries. Turning off introspection does not protect it either, since names can be guessed. Only a check on the server does.
  - id: graphql-authorization.paths
    kind: text
    title: Many roads to one customer
    body: |
      Types link to each other, so one type can be reached by several paths.

      | Path | Whose details |
      | --- | --- |
      | `me` | Your own |
      | `product` → `reviews` → `author` | Anyone's |

      Both end at the type `Customer`, with the same fields. A developer who thinks only of `me` sees no reason to guard them.

      Search the schema for every field that returns a sensitive type. Include mutations, since their answers can be followed too. Then try each private field along each path.
  - id: graphql-authorization.one-by-one
    kind: text
    title: Ask for one secret at a time
    body: |
      `email` is non-null, so refusing it makes the whole author null.

      ```graphql run
      {
        product(id: 104) {
          reviews(first: 1) {
            author { firstName email }
          }
        }
      }
      ```

      ```json
      {
        "data": {
          "product": {
            "reviews": [{ "author": null }]
          }
        }
      }
      ```

      That null hides every other field of the author, guarded or not. So test private fields in separate requests.

      Use an account that has a value in the field. Otherwise a null might mean only that there was nothing to leak.
  - id: graphql-authorization.rules
    kind: task
    task:
      type: match
      prompt: You are a signed-in customer. Which check should decide each request?
      pairs:
        - id: any-query
          left: Any query, with an expired token
          right: Authentication
          explanation: The server cannot trust who is calling.
        - id: strangers-order
          left: A stranger's order
          right: Object-level authorization
          explanation: The whole item is closed to you.
        - id: cost-public
          left: The cost of a public product
          right: Field-level authorization
          explanation: The item is open, and one part is closed.
      hints:
        - First ask whether the caller is known.
        - Then ask how much is private.
        - An item can be closed entirely, or in part.
      explanation: The server checks the caller, then the item, then the field.
  - id: graphql-authorization.run-phone
    kind: task
    task:
      type: typed
      prompt: With any mission switched off, ask the sandbox for a reviewer's phone number. What is the error's `code`?
      evidence: |
        ```graphql setup
        {
          product(id: 104) {
            reviews(first: 1) {
              author { firstName phone }
            }
          }
        }
        ```
      is_code: true
      accepted:
        - FIELD_FORBIDDEN
        - '"FIELD_FORBIDDEN"'
        - field forbidden
      mistakes:
        - answers:
            - ORDER_FORBIDDEN
          explanation: That one refuses a whole order. Run this query to see its own.
        - answers:
            - 'null'
          explanation: That is the phone's value. The reason is in `errors`.
      hints:
        - The first name arrives, and the number does not.
        - Look below `data`.
        - Open `extensions` in the error.
      explanation: The code `FIELD_FORBIDDEN` shows that the null is a refusal, and not just a missing number.
  - id: graphql-authorization.masked
    kind: task
    task:
      type: single
      prompt: 'Tomas selects `email`, `phone` and `street` together for a stranger, and gets `"author": null`. The one error names `email`, which is non-null; what has he proved?'
      options:
        - id: only-that
          text: Only that the email is guarded
          correct: true
          explanation: Its null removed the author, with whatever else was there.
        - id: that-all
          text: That all three fields are guarded
          explanation: The other two are hidden, not tested.
        - id: that-review
          text: That the review has no author
          explanation: The error shows a refusal.
        - id: that-whole
          text: That the whole author is private
          explanation: The first name is public.
      hints:
        - Which field does the error name?
        - What does a failed non-null field do to its parent?
        - Could he see a leaked street in that answer?
      explanation: One refusal can hide a leak beside it.
  - id: graphql-authorization.leak
    kind: task
    task:
      type: typed
      prompt: You ask for each field separately, as one test customer reading the `owner` of another's shared wish list. Only `firstName` is public; which field leaks?
      evidence: |
        | Field | Value | Error |
        | --- | --- | --- |
        | `firstName` | Ana | None |
        | `email` | Owner is null | Forbidden |
        | `phone` | null | Forbidden |
        | `street` | 4 Test Road | None |
      is_code: true
      accepted:
        - street
        - the street
        - owner.street
      mistakes:
        - answers:
            - firstName
            - first name
          explanation: That one is meant to be public.
        - answers:
            - phone
            - email
          explanation: That one was refused.
      hints:
        - Find the rows with no error.
        - Two values arrived.
        - One of those is allowed.
      explanation: '`street` has no check, and a shared wish list offers a path to its owner.'
  - id: graphql-authorization.retest
    kind: task
    task:
      type: multi
      prompt: Tomas guards the field. Which two results together show that the fix is right?
      options:
        - id: strangers-street
          text: A stranger's street is null, with a refusal
          correct: true
          explanation: The leak is closed on the path that leaked.
        - id: me-street
          text: '`me { street }` still gives your own'
          correct: true
          explanation: The owner has not been locked out.
        - id: list-page
          text: The wish list page shows no addresses
          explanation: It never did.
        - id: introspection-no
          text: Introspection no longer lists the field
          explanation: A hidden field can still be asked for.
      hints:
        - Which evidence comes from asking for the field itself?
        - A rule has two sides.
        - You need one refusal and one success.
      explanation: Test an access rule as the stranger and as the owner.
resolution:
  time: "02:47"
  title: The unguarded street
  body: Wish lists opened a new path to a customer. Email and phone had checks on it, and the street had none. Tomas closes it, and Maren starts the process for telling affected customers. You can now test every private field along every path.
cards:
  - id: graphql-authorization.card-field
    front: What is field-level authorization?
    back: A check of whether this caller may read this one field.
  - id: graphql-authorization.card-screen
    front: Is a field safe because the app never selects it?
    back: No. Callers can write their own queries.
  - id: graphql-authorization.card-paths
    front: Why test several paths to one type?
    back: A check on one path may be missing on another.
  - id: graphql-authorization.card-separate
    front: Why request private fields one at a time?
    back: One non-null refusal can hide a leak beside it.
  - id: graphql-authorization.card-owner
    front: Whom do you test an access rule as?
    back: Both the owner and a stranger.
questions:
  - id: graphql-authorization.question-hidden
    prompt: A team turns off introspection to protect a `salary` field. What is the result?
    options:
      - id: anyone-who
        text: Anyone who guesses the name can still ask
        correct: true
        explanation: Hiding the schema adds no check.
      - id: field-can
        text: The field can no longer be selected by anyone
        explanation: Ordinary queries still work.
      - id: only-staff
        text: Only staff can select the field
        explanation: No role is being checked.
      - id: field-always
        text: The field is always null
        explanation: Its resolver is unchanged.
  - id: graphql-authorization.question-empty
    prompt: A stranger's `phone` is null, with no error. That account has no phone number. What next?
    options:
      - id: add-number
        text: Add a number to the account and ask again
        correct: true
        explanation: Only then can a leak show.
      - id: pass-test
        text: Pass the test
        explanation: There was nothing to leak.
      - id: report-leak
        text: Report a leak of the number
        explanation: No value was seen.
      - id: ask-again
        text: Ask again without a token
        explanation: That tests authentication.
  - id: graphql-authorization.question-new-path
    prompt: A new field `Gift.sender` returns a `Customer`. What needs an access test?
    options:
      - id: private-customer
        text: Private customer fields, through the gift
        correct: true
        explanation: It is a new path to them.
      - id: nothing-if
        text: Nothing, if `me` was tested
        explanation: That is a different path.
      - id: only-senders
        text: Only the sender's first name
        explanation: That is the public part.
      - id: only-fields
        text: Only the fields that the gift screen shows
        explanation: Callers can select others.
  - id: graphql-authorization.question-both
    prompt: An answer has a FORBIDDEN error for `email`, and the address is also in `data`. What is the verdict?
    options:
      - id: leaks
        text: It leaks
        correct: true
        explanation: The value reached the caller.
      - id: passes-as
        text: It passes, as there is an error
        explanation: An error does not take the value back.
      - id: passes-if
        text: It passes, if the app hides it
        explanation: The caller can read the answer.
      - id: request-error
        text: It is a request error
        explanation: Those have no data.
  - id: graphql-authorization.question-account
    prompt: Which token shows whether customers can read a staff-only field?
    options:
      - id: ordinary-customers
        text: An ordinary customer's
        correct: true
        explanation: That is the caller who must be refused.
      - id: administrators
        text: An administrator's
        explanation: That caller is allowed.
      - id: expired-staff
        text: An expired staff token
        explanation: It fails before the field is checked.
      - id: token-with
        text: A token with a typing mistake
        explanation: That tests authentication.

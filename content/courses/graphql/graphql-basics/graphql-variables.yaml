id: graphql-variables
title: The search that choked on a quote
topic: Variables and fragments
minutes: 11
brief:
  time: "00:15"
  sender: support
  message: A customer searched for `8" lantern` and got “Something went wrong”. She says, “I only wanted an eight-inch one.” A search for `lantern` works. I can't see what is so terrible about inches.
steps:
  - id: graphql-variables.variables
    kind: image
    title: Keep values out of the query
    body: |
      An app sends the same query for every product. Only the ID changes, so it travels separately, as a **variable**.

      `query Stock($id: ID!)` declares the variable and its type. `product(id: $id)` uses it. The value goes in the Variables panel, as JSON, without the `$`.

      `Stock` is the [operation name](term:operation-name). You choose it, and it helps people to find this request in logs.

      To repeat an app's request, copy both the query and its variables. In our sandbox, the values follow a `# Variables` line.
    image:
      file: graphql-variables/variables.webp
      alt: GraphiQL runs a query named Stock. The Variables panel, with the id 107, is marked, and the answer names the Red-light headlamp.
  - id: graphql-variables.text
    kind: text
    title: A variable stays a value
    body: |
      Some apps build a query by joining pieces of text. Then the customer's typing becomes part of the query, and a character such as `"` or `\` can change its meaning. A variable cannot do that.

      ```graphql run
      query Find($text: String) {
        products(search: $text) {
          totalCount
        }
      }
      # Variables
      {"text": "tea) {"}
      ```

      ```json
      {"data": {"products": {"totalCount": 0}}}
      ```

      Nothing matches, and nothing breaks.

      Variables are checked against their types. Test each one with a wrong type, with null and left out. For a required variable, all three are refused before the query runs.
  - id: graphql-variables.aliases
    kind: text
    title: The same field, twice
    body: |
      An answer cannot hold two values under one name. To ask for a field twice with different arguments, give each an **alias**: a name of your own, followed by a colon.

      ```graphql run
      {
        mug: product(id: 113) { stock }
        pot: product(id: 112) { stock }
      }
      ```

      ```json
      {
        "data": {
          "mug": { "stock": 52 },
          "pot": { "stock": 9 }
        }
      }
      ```

      This puts several test cases into one request. It also explains a name in an answer that you cannot find in the schema.
  - id: graphql-variables.fragments
    kind: text
    title: Reuse fields, or switch them off
    body: |
      A [fragment](term:fragment) is a named set of fields for one type. Three dots insert it. When a fragment changes, test every screen that uses it.

      ```graphql run
      query Tile($full: Boolean!) {
        product(id: 105) { ...Card }
      }
      fragment Card on Product {
        name
        stock @include(if: $full)
      }
      # Variables
      {"full": false}
      ```

      ```json
      {
        "data": {
          "product": {"name": "Beeswax candle"}
        }
      }
      ```

      `@include` is a [directive](term:directive), an instruction attached to a field. When its condition is false, the field is absent from the answer. `@skip` does the opposite. Test both values.
  - id: graphql-variables.signs
    kind: task
    task:
      type: match
      prompt: What does each piece of a query do?
      pairs:
        - id: code
          left: '`$code`'
          right: Takes a value sent separately
          explanation: A dollar sign marks a variable.
        - id: totals
          left: '`...Totals`'
          right: Inserts a named set of fields
          explanation: Three dots insert a fragment.
        - id: old-order
          left: '`old: order(id: 5768)`'
          right: Renames a field in the answer
          explanation: The word before the colon is an alias.
        - id: skip-if
          left: '`@skip(if: true)`'
          right: Leaves a field out
          explanation: An at sign marks a directive.
      hints:
        - Each has its own punctuation.
        - Start with the dollar sign and the dots.
        - A colon before a field changes only what it is called.
      explanation: Variables carry values, fragments share fields, aliases rename and directives switch.
  - id: graphql-variables.declare
    kind: task
    task:
      type: gap
      prompt: Complete the query and its variables, to read order 5773.
      text: |
        query One($number: ID!) {
          order(id: {{use}}) { status }
        }
        # Variables
        {"{{key}}": "5773"}
      is_code: true
      gaps:
        - id: use
          accepted:
            - $number
          explanation: Inside the query, a variable has its dollar sign.
          mistakes:
            - answers:
                - number
                - $id
              explanation: Use the declared name, with its dollar sign.
            - answers:
                - "5773"
              explanation: That ignores the variable, and an unused variable is an error.
        - id: key
          accepted:
            - number
          explanation: The JSON uses the declared name, without the dollar sign.
          mistakes:
            - answers:
                - $number
              explanation: The dollar sign belongs only in the query.
            - answers:
                - id
              explanation: That is the argument's name, not the variable's.
      hints:
        - The first line declares a name.
        - Both gaps refer to that name.
        - Only one of the two places takes the sign in front.
      explanation: The declaration, the use and the JSON must agree on one name.
  - id: graphql-variables.run-aliases
    kind: task
    task:
      type: typed
      prompt: Run this in the sandbox. What is the stock of the product called `second` in the answer?
      evidence: |
        ```graphql setup
        query Compare($a: ID!, $b: ID!) {
          first: product(id: $b) { ...Shelf }
          second: product(id: $a) { ...Shelf }
        }
        fragment Shelf on Product { stock }
        # Variables
        {"a": "124", "b": "128"}
        ```
      accepted:
        - "66"
      mistakes:
        - answers:
            - "29"
          explanation: That one is under `first`.
        - answers:
            - "124"
            - "128"
          explanation: That is an ID. Read the stock in the answer.
      hints:
        - Send the query with its variables.
        - The answer uses the aliases as names.
        - Read the number inside the second alias.
      explanation: '`second` uses `$a`, which is product 124, with 66 in stock.'
  - id: graphql-variables.cause
    kind: task
    task:
      type: single
      prompt: This is the app's request for the failed search. Why does it fail?
      evidence: |
        ```graphql
        {
          products(search: "8" lantern") {
            totalCount
          }
        }
        ```
      options:
        - id: her-quote
          text: Her quote ends the text too early
          correct: true
          explanation: The server reads `"8"`, and then words that make no sense.
        - id: no-product
          text: No product matches what she typed
          explanation: That would give a count of 0.
        - id: search-cannot
          text: A search cannot start with a digit
          explanation: Text may hold any digits.
        - id: query-has
          text: The query has no operation name
          explanation: A single query does not need one.
      hints:
        - Count the quotation marks.
        - Read it as the server would, from left to right.
        - Where does the search value stop?
      explanation: The app pasted her typing into the query, where it changed the query's structure.
  - id: graphql-variables.retest
    kind: task
    task:
      type: multi
      prompt: Tomas changes the search. Which two results show that the cause is gone?
      options:
        - id: typed-text
          text: The typed text now travels in the variables
          correct: true
          explanation: It can no longer change the query.
        - id: value-8
          text: '`8" lantern` and `a\b` get normal answers'
          correct: true
          explanation: Both special characters are now plain text.
        - id: lantern-still
          text: '`lantern` still finds three products'
          explanation: Good to know, but it also passed before the fix.
        - id: search-box
          text: The search box now deletes quotation marks
          explanation: That hides one symptom and changes her words.
      hints:
        - Which results would have been different before?
        - One is about the request, and one is about behavior.
        - Removing one character leaves the joining of text in place.
      explanation: Check how the value is sent, and try the characters that used to break it.
resolution:
  time: "00:44"
  title: Eight inches of trouble
  body: The app joined the customer's words into its query. Tomas moves them into a variable. Priya suggests the Camp lantern. You can now read and repeat the queries that real apps send.
cards:
  - id: graphql-variables.card-variable
    front: Why send a customer's text as a variable?
    back: It stays a value, and cannot change the query.
  - id: graphql-variables.card-copy
    front: What do you copy to repeat an app's GraphQL request?
    back: The query and its variables.
  - id: graphql-variables.card-alias
    front: When do you need an alias?
    back: To ask for one field twice with different arguments.
  - id: graphql-variables.card-fragment
    front: What does `...Card` do?
    back: It inserts the fields of the fragment named Card.
  - id: graphql-variables.card-include
    front: 'What does `@include(if: false)` do to a field?'
    back: The field is absent from the answer.
questions:
  - id: graphql-variables.question-missing
    prompt: 'A query declares `$id: ID!`, and is sent with no variables. What happens?'
    options:
      - id: refused-before
        text: It is refused before it runs
        correct: true
        explanation: A required variable has no value.
      - id: runs-with
        text: It runs with an ID of zero
        explanation: GraphQL invents no value.
      - id: runs-with-last
        text: It runs with the last ID that was used
        explanation: Requests do not remember variables.
      - id: returns-every
        text: It returns every item
        explanation: It does not run.
  - id: graphql-variables.question-unknown-name
    prompt: An answer has a key `cheapest`, which is not in the schema. What is the likely reason?
    options:
      - id: query-uses
        text: The query uses an alias
        correct: true
        explanation: An alias becomes the key in the answer.
      - id: server-added
        text: The server added a hidden field
        explanation: It sends only what is selected.
      - id: fragment-has
        text: A fragment has that name
        explanation: Fragment names never appear in answers.
      - id: variable-has
        text: A variable has that name
        explanation: Variables are inputs.
  - id: graphql-variables.question-shared
    prompt: A field is removed from a fragment that four screens use. What do you test?
    options:
      - id: all-four
        text: All four screens
        correct: true
        explanation: Each of their queries lost the field.
      - id: screen-named
        text: The screen named in the ticket
        explanation: The other three changed too.
      - id: servers-schema
        text: The server's schema
        explanation: The schema did not change.
      - id: only-screens
        text: Only screens that use variables
        explanation: Variables are unrelated.
  - id: graphql-variables.question-skip
    prompt: 'What does the answer hold for `stock @skip(if: true)`?'
    options:
      - id: no-stock
        text: No `stock` key at all
        correct: true
        explanation: A skipped field is not selected.
      - id: stock-null
        text: '`"stock": null`'
        explanation: Null is for a selected field.
      - id: stock-0
        text: '`"stock": 0`'
        explanation: That would be a real count.
      - id: stock-as
        text: The stock, as usual
        explanation: That happens when the condition is false.
  - id: graphql-variables.question-reproduce
    prompt: A developer cannot reproduce your failure from the query that you pasted. It contains `$code`. What do you add?
    options:
      - id: variables-that
        text: The variables that were sent with the query
        correct: true
        explanation: They hold the value that caused it.
      - id: new-operation
        text: A new operation name
        explanation: The name does not change the result.
      - id: alias-for
        text: An alias for each of the fields
        explanation: Aliases only rename.
      - id: whole-schema
        text: The whole schema of the server
        explanation: The developer has it already.

id: graphql-limits
title: One query, and the whole shop waited
topic: Depth, cost and deprecation
minutes: 12
scenario: graphql-api
brief:
  time: "03:40"
  sender: test-lead
  message: A partner's app sent one query last night, and the shop was slow for a minute. Tomas says that we have limits for that. He also wants to delete an old price field before morning. What would you check before believing either is safe?
steps:
  - id: graphql-limits.depth
    kind: text
    title: Queries can go in circles
    body: |
      A product has a category, which has products, which each have a category. A short query can follow that circle and ask for millions of values.

      So servers limit [query depth](term:query-depth): the number of fields on the longest path. Our limit is 6.

      ```graphql run
      { product(id: 104) {
        category { products {
          category { products {
            category { name }
      } } } } } }
      ```

      ```json
      {
        "errors": [{
          "extensions": {
            "code": "QUERY_TOO_DEEP"
          }
        }]
      }
      ```

      Counting `name`, this has 7. Test exactly at the limit and one past it, on a test server.
  - id: graphql-limits.cost
    kind: image
    title: Shallow can still be huge
    body: |
      [Query cost](term:query-cost) estimates the work before doing it. Each API has its own formula. In ours, a field costs 1, and `first` multiplies everything inside it. The limit is 1,000.

      Work from the inside. Here `reviews` costs 1 + 20 × 1 = 21. With `nodes`, that is 22. Then `products` costs 1 + 50 × 22 = 1,101.

      A cheap query can be slow too. In the [N+1 problem](term:n-plus-1-problem), the server reads a list, and then visits the database once more for each item.
    image:
      file: graphql-limits/too-costly.webp
      alt: GraphiQL asks for 20 reviews of each of 50 products. The message that the query costs 1101, with a limit of 1000, is marked.
  - id: graphql-limits.disguises
    kind: text
    title: The same work, written differently
    body: |
      A limit must measure what will run, however it is written.

      | Written with | Must count as |
      | --- | --- |
      | A fragment | Its fields, in place |
      | Ten aliases | Ten fields |
      | `first: $size` | The variable's value |

      Take a query that is refused, and rewrite it each way. It should be refused every time.

      Limiting requests per minute does not replace this, because one request can hold all the work. Check the other side too: the app's own largest query must still pass.
  - id: graphql-limits.deprecation
    kind: text
    title: Retiring a field
    body: |
      A GraphQL API usually has no version numbers. It adds a new field, and marks the old one as [deprecated](term:deprecated): still working, but due to go.

      ```graphql
      price: Float!
        @deprecated(reason: "Use priceCents.")
      ```

      ```graphql run
      {
        product(id: 104) { price priceCents }
      }
      ```

      ```json
      {
        "data": {
          "product": {
            "price": 24.99,
            "priceCents": 2499
          }
        }
      }
      ```

      Keep testing that both agree. Once the field is removed, any query that names it is refused entirely. Old apps stay on phones for months, so check the logs for who still asks.
  - id: graphql-limits.run-cost
    kind: task
    task:
      type: typed
      prompt: Run this in the sandbox. What `cost` does the answer report under `extensions`?
      evidence: |
        ```graphql setup
        {
          products(first: 8) {
            nodes {
              name
              reviews { rating comment }
            }
          }
        }
        ```
      accepted:
        - "105"
      mistakes:
        - answers:
            - "41"
          explanation: '`reviews` has a default `first` of 5, which multiplies too.'
        - answers:
            - "6"
          explanation: That counts the fields without multiplying.
      hints:
        - Send it unchanged.
        - Scroll past all of the data.
        - The number is at the very end of the answer.
      explanation: '`reviews` defaults to 5, so it costs 11. With `name` and `nodes` that is 13, and 1 + 8 × 13 is 105.'
  - id: graphql-limits.edges
    kind: task
    task:
      type: gap
      prompt: Another API allows a depth of up to 10. Which two depths test that edge?
      text: Depth {{accepted}} must be accepted, and depth {{refused}} must be refused.
      is_code: false
      gaps:
        - id: accepted
          accepted:
            - "10"
            - ten
          explanation: The limit itself is allowed.
          mistakes:
            - answers:
                - "9"
              explanation: That would miss a server that refuses the limit itself.
        - id: refused
          accepted:
            - "11"
            - eleven
          explanation: It is the first depth past the limit.
          mistakes:
            - answers:
                - "10"
              explanation: “Up to” includes the limit.
      hints:
        - Take one value from each side.
        - Keep them as close as possible.
        - “Up to” includes the number named.
      explanation: The last allowed and first refused values show exactly where the limit is.
  - id: graphql-limits.evade
    kind: task
    task:
      type: single
      prompt: The cost limit is 1,000, and this query costs 1,101 with a page size of 50. What do your three results show?
      evidence: |
        | Page size | Written as | Result |
        | --- | --- | --- |
        | 10 | `first: 10` | Runs |
        | 50 | `first: 50` | Refused |
        | 50 | `first: $size` | Runs |
      options:
        - id: variable-ignored
          text: The variable's value is not counted
          correct: true
          explanation: The same work passes when it is written another way.
        - id: limit-set
          text: The limit is set a little too high
          explanation: With a plain number, that size is refused.
        - id: variables-make
          text: Variables make a query cheaper to run
          explanation: The server does the same work.
        - id: limit-works
          text: The limit works as it should
          explanation: A query that costs 1,101 ran.
      hints:
        - The first two rows are correct.
        - What differs between the last two?
        - Would the server do less work for the third?
      explanation: The partner's query sent its page size in a variable, and got past the limit.
  - id: graphql-limits.breaking
    kind: task
    task:
      type: multi
      prompt: Which two schema changes can break an app that is already installed?
      options:
        - id: removing-price
          text: Removing `price`
          correct: true
          explanation: A query that names it is refused entirely.
        - id: adding-required
          text: Adding a required argument with no default
          correct: true
          explanation: Old queries do not send it.
        - id: adding-color
          text: Adding a `color` field
          explanation: Old queries do not select it.
        - id: marking-stock
          text: Marking `stock` as deprecated
          explanation: The field still works.
      hints:
        - The installed app keeps sending the same query.
        - Would that query still be valid?
        - Look for something taken away, or newly demanded.
      explanation: A change breaks clients when a valid query stops being valid.
  - id: graphql-limits.retire
    kind: task
    task:
      type: order
      prompt: Logs show that old apps still select `price`. Put a safe retirement in order.
      items:
        - id: offer-pricecents
          text: Offer `priceCents` on the server
          explanation: Apps need somewhere to move to.
        - id: release-app
          text: Release an app that uses the new field
          explanation: It can only select a field that exists.
        - id: wait-until
          text: Wait until supported apps stop asking for `price`
          explanation: Customers update slowly.
        - id: remove-price
          text: Remove `price` from the schema
          explanation: Only now does nobody depend on it.
      hints:
        - The replacement must exist before anyone uses it.
        - A release is not the same as everyone updating.
        - Deleting comes last.
      explanation: Add, move, measure and only then remove.
resolution:
  time: "04:20"
  title: Limits that count everything
  body: The cost check never read the variables. Tomas fixes it, and leaves `price` alone until the old apps are gone. “Good,” says Maren. You can now test a GraphQL API, from its first query to its limits.
cards:
  - id: graphql-limits.card-depth
    front: What is query depth?
    back: The number of fields on the longest path through a query.
  - id: graphql-limits.card-cost
    front: Why limit cost as well as depth?
    back: A shallow query can still ask for huge lists.
  - id: graphql-limits.card-disguise
    front: Which three features can hide work from a weak limit?
    back: Fragments, aliases and variables.
  - id: graphql-limits.card-n-plus-one
    front: What is the N+1 problem?
    back: One database read for a list, and another for each item.
  - id: graphql-limits.card-deprecated
    front: Does a deprecated field still work?
    back: Yes, until it is removed.
questions:
  - id: graphql-limits.question-count
    prompt: Counting every field on the longest path, how deep is `{ basket { items { product { name stock } } } }`?
    options:
      - id: value-4
        text: "4"
        correct: true
        explanation: Basket, items, product and name.
      - id: value-5
        text: "5"
        explanation: Name and stock are on the same level.
      - id: value-3
        text: "3"
        explanation: The last field counts too.
      - id: value-2
        text: "2"
        explanation: That counts only the innermost fields.
  - id: graphql-limits.question-wide
    prompt: A query repeats one expensive field under 200 aliases, two levels deep. Which limit should stop it?
    options:
      - id: limit-on
        text: A limit on cost
        correct: true
        explanation: It adds up all the fields.
      - id: limit-on-depth
        text: A limit on depth
        explanation: The query is shallow.
      - id: limit-on-requests
        text: A limit on requests per minute
        explanation: It is one request.
      - id: limit-on-each
        text: A limit on each page's size
        explanation: Each page can be small.
  - id: graphql-limits.question-reads
    prompt: A list of 10 items causes 11 database reads, and a list of 50 causes 51. What is this?
    options:
      - id: n-1
        text: The N+1 problem
        correct: true
        explanation: There is one read for the list and one per item.
      - id: null-propagation
        text: Null propagation
        explanation: No field failed.
      - id: depth-limit
        text: A depth limit at work
        explanation: That refuses a query.
      - id: cursor-that
        text: A cursor that repeats items
        explanation: The lists have the right length.
  - id: graphql-limits.question-removed
    prompt: An old app selects `name` and a field that has been removed. What does it get?
    options:
      - id: error-and
        text: An error and no data
        correct: true
        explanation: The query fails validation.
      - id: name-and
        text: The name, and null for the other
        explanation: Nothing runs.
      - id: name-alone
        text: The name alone
        explanation: Unknown fields are not skipped.
      - id: replacement-field
        text: The replacement field
        explanation: The server does not substitute.
  - id: graphql-limits.question-wrong
    prompt: A deprecated `weight` gives 5 kilograms, while the new `weightGrams` correctly gives 500. What do you do?
    options:
      - id: report-as
        text: Report it, as old apps show that weight
        correct: true
        explanation: Deprecated fields must stay correct.
      - id: ignore-as
        text: Ignore it, as the field is deprecated
        explanation: Customers still see it.
      - id: ask-for
        text: Ask for the field to be removed tonight
        explanation: That breaks those apps entirely.
      - id: report-new-field
        text: Report `weightGrams` as too exact
        explanation: The new field is the correct one.

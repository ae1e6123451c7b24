id: graphql-api
title: Everything answers 200
order: 12
difficulty: medium
topic: GraphQL
protocol: graphql
mission:
  time: "00:25"
  sender: product-manager
  message: Great news, the GraphQL dashboard shows nothing but 200s, so I told our partners they can start tomorrow! Maren says that proves very little. Could you read what is actually inside those responses?
requirements:
  - id: graphql-api.privacy
    title: Private fields
    text: A customer's `email`, `phone` and `street` can be read only by that customer, whichever way a query reaches them.
  - id: graphql-api.staff
    title: Staff fields
    text: A product's `costCents` is for staff. A customer gets null and an error.
  - id: graphql-api.cursor
    title: Cursors
    text: Passing a page's `endCursor` as `after` gives the products that follow it. No product is repeated or skipped.
  - id: graphql-api.next-page
    title: The last page
    text: "`hasNextPage` is true only while more products remain. The shop has 40."
    boundaries:
      - { value: "39", expected: hasNextPage is true }
      - { value: "40", expected: hasNextPage is false }
  - id: graphql-api.rating
    title: Ratings
    text: A product's `rating` is from 1 to 5, or null if it has no reviews.
  - id: graphql-api.deprecated
    title: Deprecated fields
    text: A deprecated field stays correct until it is removed. `price` is `priceCents` in dollars.
  - id: graphql-api.mutations
    title: Mutations
    text: A mutation returns the data as it is after the change.
  - id: graphql-api.errors
    title: Error messages
    text: An error's message is written for customers. It never shows the server's inner details.
  - id: graphql-api.depth
    title: Depth
    text: A query whose fields nest more than 6 deep is refused, however it is written.
    boundaries:
      - { value: "6", expected: Answered }
      - { value: "7", expected: Refused }
defects:
  - id: graphql-private-fields-readable
    requirement: graphql-api.privacy
    kind: authorization
    hints:
      - The field me is not the only way to reach a Customer. Look through the schema.
      - Reviews have authors. Ask for more than a first name.
    severity: critical
    severity_reason: Anyone can collect the email and home address of every customer who wrote a review.
    report:
      title: A review's author exposes another customer's email and address
      steps:
        - Query product 104 with its reviews.
        - In each review, ask for the author's email and street.
      expected: The fields are refused with FIELD_FORBIDDEN.
      actual: The response holds other customers' emails and streets, with no error.
    after_incomplete_fix: An author's email and phone are refused, but their street can still be read.
    signature:
      subject: author, email, street, address, private, personal
      condition: author, review, another, other
      wrong: expose, leak, readable, visible, see, read, hold, return, show, accepted
      correct: field_forbidden, refused, null, hidden
  - id: graphql-cost-readable
    requirement: graphql-api.staff
    kind: authorization
    hints:
      - The schema lists fields that the app never asks for.
      - Ask for every field of a product, and read each field's description.
    severity: high
    severity_reason: Competitors can see what the shop pays for everything that it sells.
    report:
      title: A customer can read a product's costCents
      steps:
        - Use a customer's token.
        - Query product 104 with the field costCents.
      expected: costCents is null, with a FIELD_FORBIDDEN error.
      actual: costCents is 1374, with no error.
    signature:
      subject: costcents, cost, wholesale
      wrong: 1374, expose, leak, readable, visible, see, read, return, show, accepted
      correct: field_forbidden, refused, null, hidden
  - id: graphql-cursor-repeats-product
    requirement: graphql-api.cursor
    kind: sorting-and-paging
    hints:
      - Paging bugs live where one page meets the next.
      - Fetch two small pages and compare the end of the first with the start of the second.
    severity: medium
    severity_reason: Every page repeats a product, although none is lost.
    report:
      title: The next page starts with the previous page's last product
      steps:
        - Query products with first 2, asking for the IDs and endCursor.
        - Query products with first 2 and after set to that cursor.
      expected: The second page holds 103 and 104.
      actual: The second page holds 102 and 103.
    signature:
      subject: cursor, page, pagination, endcursor
      wrong: duplicate, again, overlap, both pages, same product, previous last, 102 103, hold 102, start 102
      correct: 103 104, hold 103, start 103, once
  - id: graphql-last-page-has-next
    requirement: graphql-api.next-page
    kind: boundary
    hints:
      - How does a client know when to stop asking?
      - Fetch all the products at once and read pageInfo.
    severity: medium
    severity_reason: A client that scrolls until hasNextPage is false never stops loading.
    report:
      title: hasNextPage is true on the last page
      steps:
        - Query products with first 40, asking for totalCount and hasNextPage.
        - Compare the number of products with totalCount.
      expected: All 40 are returned, and hasNextPage is false.
      actual: All 40 are returned, and hasNextPage is true.
    signature:
      subject: hasnextpage, has next page
      condition: last, final, end, all, 40
      wrong: true
      correct: false
      unless: first page
  - id: graphql-missing-rating-is-zero
    requirement: graphql-api.rating
    kind: calculation
    hints:
      - No value and a value of zero are different things.
      - List every product's rating, and look at those without reviews.
    severity: medium
    severity_reason: New products look like the worst in the shop, which puts customers off.
    report:
      title: A product without reviews has a rating of 0 instead of null
      steps:
        - Query product 135 with its reviews and rating.
        - Note that the list of reviews is empty.
      expected: rating is null.
      actual: rating is 0.
    signature:
      subject: rating
      condition: not review, unreviewed, unrated, empty
      wrong: 0, 0.0
      correct: null
  - id: graphql-price-loses-cents
    requirement: graphql-api.deprecated
    kind: contract
    hints:
      - Old apps still use the fields that new ones have left behind.
      - Ask for both price fields of a product that does not cost whole dollars.
    severity: high
    severity_reason: Old apps show a lower price than the customer is charged.
    report:
      title: The deprecated price field drops the cents
      steps:
        - Query product 104 with price and priceCents.
        - Compare the two values.
      expected: price is 24.99 and priceCents is 2499.
      actual: price is 24 and priceCents is 2499.
    signature:
      subject: price
      wrong: 24, drop, lose, cut, truncate, round, whole, integer, not cents, not decimal
      correct: 24.99, with cents
  - id: graphql-mutation-returns-old-basket
    requirement: graphql-api.mutations
    kind: state
    hints:
      - Compare what each mutation returns with a query sent right after it.
      - Change the quantity of something in your basket.
    severity: high
    severity_reason: The app shows the old quantity and total, so customers pay an amount that they did not see.
    report:
      title: setQuantity returns the basket from before the change
      steps:
        - Send addToBasket for product 104 with quantity 1.
        - Send setQuantity for product 104 with quantity 3, asking for subtotalCents.
        - Query the basket's subtotalCents.
      expected: Both the mutation and the query return 7497.
      actual: The mutation returns 2499, and the query returns 7497.
    signature:
      subject: setquantity, mutation
      wrong: old, stale, outdated, previous, mutation 2499, not update, not change
      correct: 7497, new, updated
  - id: graphql-error-shows-sql
    requirement: graphql-api.errors
    kind: error-handling
    hints:
      - Cause several different errors and read every message.
      - Ask for an order that does not exist.
    severity: high
    severity_reason: It gives an attacker the names of a table, a database server and its user.
    report:
      title: The error for a missing order shows SQL and database details
      steps:
        - Query order 9999 with its id.
        - Read the message in errors.
      expected: The message only says that the order can't be found.
      actual: The message shows a SELECT statement, the server orders-db-2 and the user shop_admin.
    signature:
      subject: error, message
      wrong: sql, select, database, db, shop_admin, internal, stack
      correct: plain, only says
  - id: graphql-fragment-evades-depth-limit
    requirement: graphql-api.depth
    kind: validation
    hints:
      - The same query can be written in more than one way.
      - Write a query that is refused as too deep, then move its inner part into a fragment.
    severity: high
    severity_reason: Anyone can get around a limit that protects the server from heavy queries.
    report:
      title: A fragment gets a query past the depth limit
      steps:
        - Query product 104, nesting reviews, product, reviews, product, category and name. It is refused.
        - Move the inner reviews field into a named fragment on Product, and send it again.
      expected: The query is still 7 deep, and is refused with QUERY_TOO_DEEP.
      actual: The query is answered with data.
    signature:
      subject: depth, deep, query_too_deep
      condition: fragment
      wrong: accepted, bypass, evade, past, around, answer, data, ignore, not count
      correct: query_too_deep, refused

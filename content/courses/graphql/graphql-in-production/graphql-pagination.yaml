id: graphql-pagination
title: The candle that fell between the pages
topic: Nulls and pagination
minutes: 11
scenario: graphql-api
brief:
  time: "00:50"
  sender: product-manager
  message: The endless product list is live, and it is wonderfully quick! Perhaps too quick. I scrolled to the end and never saw the Beeswax candle. And why does the new Moon phase calendar arrive in 0 days? We do not even have a delivery date for it.
steps:
  - id: graphql-pagination.nulls
    kind: text
    title: Three kinds of nothing
    body: |
      Before you judge a list or a number, find out what its emptiness means.

      | You get | It means |
      | --- | --- |
      | `null`, no error | There is no value |
      | `null`, with an error | It could not be given |
      | `[]` or `0` | A real, known value |

      ```graphql run
      {
        product(id: 135) {
          rating
          reviews { id }
        }
      }
      ```

      ```json
      {
        "data": {
          "product": {
            "rating": null,
            "reviews": []
          }
        }
      }
      ```

      Nobody has reviewed this product. The list is empty, and an average does not exist.
  - id: graphql-pagination.bubbling
    kind: text
    title: A null can climb
    body: |
      A field marked `!` may not be null. If it fails, its parent becomes null instead. If the parent is also marked `!`, the null climbs again. This is [null propagation](term:null-propagation).

      ```graphql run
      {
        product(id: 104) {
          name
          reviews(first: 0) { id }
        }
      }
      ```

      ```json
      {
        "data": { "product": null },
        "errors": [{
          "path": ["product", "reviews"]
        }]
      }
      ```

      Zero is not an allowed page size, and `reviews` is non-null. So the whole product is lost, name included. The `path` still points to where it began.
  - id: graphql-pagination.cursors
    kind: image
    title: A page and a bookmark
    body: |
      Long lists come in pages. A common design is the [connection](term:connection): the items are in `nodes`, and `pageInfo` says how to continue. Some queries use `edges`, which wraps each [node](term:node) with its own bookmark.

      That bookmark is a [cursor](term:cursor). `first` sets the page size, `endCursor` marks the page's last item, and `hasNextPage` says whether more follow.

      Copy a cursor exactly, and never calculate one. It belongs to one search and one sort order. When either changes, start again without it.
    image:
      file: graphql-pagination/page.webp
      alt: GraphiQL asks for the first product and its pageInfo. The endCursor MTAx is marked in the answer.
  - id: graphql-pagination.seams
    kind: text
    title: Test where pages meet
    body: |
      Pass the cursor as `after`. The next page must start just after that item.

      ```graphql run
      {
        products(first: 2, after: "MTAx") {
          nodes { id }
        }
      }
      ```

      ```json
      {
        "data": {
          "products": {
            "nodes": [
              { "id": "102" },
              { "id": "103" }
            ]
          }
        }
      }
      ```

      Walk to the end with a small page size. Every ID should appear once, and their number should equal `totalCount`.

      Also try a last page that is exactly full. Its `hasNextPage` must be false. Finish with no matches, and with an invented cursor.
  - id: graphql-pagination.climb
    kind: task
    task:
      type: single
      prompt: The resolver of `name` fails. Which value in the answer becomes null?
      evidence: |
        ```graphql
        type Query { product: Product }
        type Product { category: Category! }
        type Category { name: String! }
        ```
      options:
        - id: product
          text: '`product`'
          correct: true
          explanation: It is the nearest field that may be null.
        - id: name-alone
          text: '`name` alone'
          explanation: Its `!` forbids that.
        - id: category
          text: '`category`'
          explanation: It is non-null too, so the null climbs on.
        - id: whole-data
          text: The whole of `data`
          explanation: The climb stops at the first nullable field.
      hints:
        - Start at the failed field.
        - Move up while the type ends in `!`.
        - Stop at the first type without it.
      explanation: The null passes two non-null fields and stops at `product`.
  - id: graphql-pagination.run-page
    kind: task
    task:
      type: typed
      prompt: With any mission switched off, run this, and then run it again with its `endCursor` as `after`. What is the ID of the first product on that second page?
      evidence: |
        ```graphql setup
        {
          products(first: 3, sort: PRICE_ASC) {
            nodes { id }
            pageInfo { endCursor }
          }
        }
        ```
      accepted:
        - "115"
        - '"115"'
        - product 115
      mistakes:
        - answers:
            - "129"
          explanation: That starts the first page. Add `after` and run it again.
        - answers:
            - "110"
          explanation: That ends the first page. The second starts after it.
        - answers:
            - "104"
            - "111"
          explanation: Keep the sort by price in the second request.
      hints:
        - Copy the cursor from the first answer.
        - 'Add `after: "…"` beside `first`, with the cursor in the quotes.'
        - Keep the same sort, and read the first node.
      explanation: The three cheapest are 129, 109 and 110. The next is 115, the honey.
  - id: graphql-pagination.last
    kind: task
    task:
      type: gap
      prompt: A list has 40 products, and you ask for 10 at a time. Complete the expected result.
      text: The last page is number {{page}}, and its hasNextPage is {{flag}}.
      is_code: false
      gaps:
        - id: page
          accepted:
            - "4"
            - four
          explanation: Four pages of 10 hold all 40.
          mistakes:
            - answers:
                - "5"
              explanation: A fifth page would be empty.
        - id: flag
          accepted:
            - 'false'
          explanation: The page is full, but nothing follows it.
          mistakes:
            - answers:
                - 'true'
              explanation: A full page does not mean that more follow.
      hints:
        - Divide the total by the page size.
        - Is anything left over?
        - The flag is about what follows, not about how full the page is.
      explanation: An exactly full last page is where this flag most often goes wrong.
  - id: graphql-pagination.seam
    kind: task
    task:
      type: single
      prompt: You walk Dele's list four at a time, passing each `endCursor` as `after`. It should hold every ID from 101 to 140; what is the defect?
      evidence: |
        | Page | IDs |
        | --- | --- |
        | 1 | 101 to 104 |
        | 2 | 106 to 109 |
        | 3 | 111 to 114 |
      options:
        - id: page-starts
          text: Each next page starts one item late
          correct: true
          explanation: It should start right after the cursor.
        - id: candle-deleted
          text: The candle, 105, was deleted by mistake
          explanation: Product 110 is missing too, and always at a join.
        - id: server-ignores
          text: The server ignores the cursor
          explanation: Then every page would start at 101.
        - id: pages-hold
          text: The pages hold one item too few
          explanation: Each holds four, as asked.
      hints:
        - Compare the end of one page with the start of the next.
        - Does it happen once, or at every join?
        - Think about what “after” should mean.
      explanation: One product is lost at every join, so the server is off by one.
  - id: graphql-pagination.zero
    kind: task
    task:
      type: multi
      prompt: 'The calendar has no delivery date yet, and `deliveryDays` may be null. The server sends `"deliveryDays": 0`; which two statements belong in your report?'
      options:
        - id: value-should
          text: The value should be null
          correct: true
          explanation: No number of days exists yet.
        - id: zero-promises
          text: Zero promises delivery today
          correct: true
          explanation: That is the harm to customers.
        - id: answer-should
          text: The answer should include an error
          explanation: Having no date yet is not a failure.
        - id: field-absent
          text: The field should be left out
          explanation: A selected field always appears in the answer.
      hints:
        - Did anything fail?
        - How would a customer read that number?
        - Give the expected value and the effect on customers.
      explanation: Null says “no value”. Zero states a fact that nobody knows.
resolution:
  time: "01:24"
  title: One too late
  body: The server skipped one product after each cursor, and turned a missing date into zero days. Tomas fixes both, and you count 40 different products. You can now walk a paged list and explain each null in it.
cards:
  - id: graphql-pagination.card-null
    front: How do you tell a failed field from one with no value?
    back: Look for an error whose path leads to it or through it.
  - id: graphql-pagination.card-climb
    front: What happens when a non-null field fails?
    back: The nearest nullable parent becomes null.
  - id: graphql-pagination.card-cursor
    front: What is a cursor?
    back: A bookmark for one position in a list.
  - id: graphql-pagination.card-next
    front: How do you ask for the next page?
    back: Pass the last page's `endCursor` as `after`.
  - id: graphql-pagination.card-walk
    front: What should a walk through all pages show?
    back: Every item exactly once.
questions:
  - id: graphql-pagination.question-tracking
    prompt: '`trackingNumber` is null, and the answer has no errors. What does that mean?'
    options:
      - id: order-has
        text: The order has no tracking number yet
        correct: true
        explanation: Null without an error is a plain lack of value.
      - id: resolver-failed
        text: The resolver failed
        explanation: That adds an error.
      - id: query-did
        text: The query did not select it
        explanation: Then the key would be absent.
      - id: caller-not
        text: The caller is not allowed to see it
        explanation: Our shop reports that as an error.
  - id: graphql-pagination.question-sort
    prompt: A customer changes the sort order on page 3. What should the app send?
    options:
      - id: new-sort
        text: The new sort, with no cursor
        correct: true
        explanation: The old position belongs to another order.
      - id: new-sort-with
        text: The new sort, with the last cursor
        explanation: That would skip items or fail.
      - id: old-sort
        text: The old sort, with no cursor
        explanation: That ignores her choice.
      - id: new-sort-with-after
        text: 'The new sort, with `after: "3"`'
        explanation: A cursor is not a page number.
  - id: graphql-pagination.question-size
    prompt: A list has 12 items. Which page size tests an exactly full last page?
    options:
      - id: value-4
        text: "4"
        correct: true
        explanation: Three pages of 4 end exactly.
      - id: value-5
        text: "5"
        explanation: The last page has 2.
      - id: value-10
        text: "10"
        explanation: The last page has 2 of 10.
      - id: value-50
        text: "50"
        explanation: The only page is far from full.
  - id: graphql-pagination.question-origin
    prompt: '`order` is null, and the error''s path is `["order", "items", 0, "product"]`. Where did the failure begin?'
    options:
      - id: at-first
        text: At the first item's product
        correct: true
        explanation: The path points to the origin.
      - id: at-lookup
        text: At the lookup of the order
        explanation: The order was found, and lost later.
      - id: at-every
        text: At every item of the order
        explanation: Only position 0 is named.
      - id: in-syntax
        text: In the syntax of the query
        explanation: Then nothing would have run.
  - id: graphql-pagination.question-count
    prompt: You collect 40 rows from all pages, and `totalCount` is 40. What else must you check?
    options:
      - id: that-no
        text: That no ID appears twice
        correct: true
        explanation: A repeat can hide a missing item.
      - id: that-cursors
        text: That the cursors rise by one
        explanation: Their form is the server's business.
      - id: that-last
        text: That the last page is full
        explanation: It need not be.
      - id: that-each
        text: That each page has the same cursor
        explanation: They should differ.

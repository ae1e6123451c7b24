id: graphql-queries
title: The lantern with no price
topic: Queries
minutes: 9
brief:
  time: "22:20"
  sender: support
  message: “Is the Camp lantern free, or is it a secret?” The new app shows its name and nothing where the price should be. The website shows $24.99. Tomas says that both use the same server. Who lost the price?
steps:
  - id: graphql-queries.ask
    kind: image
    title: Ask for exactly what you need
    body: |
      An app gets its data by sending a [request](term:request) to a [server](term:server). With [GraphQL](term:graphql), the request lists the pieces of data that the app wants. Each piece is a **field**, and a request that only reads is a **query**.

      This is [GraphiQL](term:graphiql), a tool for sending queries. The query is above, and the play button sends it. The answer is below, in [JSON](term:json): names and values inside braces.

      The query asks for two fields of product 105. The server knows much more about that candle, but it sends only those two, under `data`.
    image:
      file: graphql-queries/product.webp
      alt: GraphiQL with a query for the name and stock of product 105. In the answer, the stock of 80 is marked.
  - id: graphql-queries.shape
    kind: text
    title: The answer has the query's shape
    body: |
      Braces hold a [selection set](term:selection-set): the fields that you want from one thing. Parentheses hold **arguments**, such as which product you mean.

      ```graphql run
      {
        product(id: 109) {
          name
          category { name }
        }
      }
      ```

      ```json
      {
        "data": {
          "product": {
            "name": "Chamomile tea",
            "category": { "name": "Tea" }
          }
        }
      }
      ```

      A name is a single value, so it takes no braces. A category has fields of its own, so it needs braces that name the ones you want. There is no way to say “everything”.
  - id: graphql-queries.one-address
    kind: text
    title: One address for everything
    body: |
      Every query goes to the same address, usually ending in `/graphql`. The query usually travels as text inside the request's [body](term:body).

      ```http run
      POST /graphql

      {"query": "{ me { firstName } }"}
      ```

      ```json
      {
        "data": {
          "me": { "firstName": "Robin" }
        }
      }
      ```

      So a list of an app's requests shows the same line again and again. To learn what one of them asked for, open its body. Put that query in your bug report, since the address alone tells a developer nothing.
  - id: graphql-queries.whose
    kind: text
    title: Who lost the value?
    body: |
      When a screen lacks a value, read the query first, and then the answer.

      | In the query | In the answer | Look at |
      | --- | --- | --- |
      | Absent | Absent | The app's query |
      | Present | Wrong | The server |
      | Present | Right | The app's display |

      The first row is special to GraphQL: a field that nobody asked for is never sent, and that is no error.

      The opposite mistake is [over-fetching](term:over-fetching): asking for fields that the screen never uses. Nothing looks broken, but the customer waits for data that she will not see.
  - id: graphql-queries.parts
    kind: task
    task:
      type: match
      prompt: What is each part of this query?
      evidence: |
        ```graphql
        { order(id: 5908) { status } }
        ```
      pairs:
        - id: order
          left: '`order`'
          right: A field with fields inside
          explanation: An order is not a single value, so braces follow it.
        - id: id-5908
          left: '`id: 5908`'
          right: An argument
          explanation: It is in parentheses, and says which order.
        - id: status
          left: '`{ status }`'
          right: A selection set
          explanation: These braces list what you want from the order.
      hints:
        - Look at the kind of brackets around each part.
        - One part says which thing, and one says what you want from it.
        - Parentheses narrow down the field just before them.
      explanation: The field names a thing, its argument picks one, and its selection set picks the details.
  - id: graphql-queries.write
    kind: task
    task:
      type: gap
      prompt: Complete the query, so that it gives this answer for product 113.
      evidence: |
        ```json
        {"data": {"product": {"stock": 52}}}
        ```
      text: |
        {
          product(id: {{id}}) {
            {{field}}
          }
        }
      is_code: true
      gaps:
        - id: id
          accepted:
            - "113"
            - '"113"'
          explanation: The argument says which product.
          mistakes:
            - answers:
                - "52"
              explanation: That is the value that comes back. The argument picks the product.
        - id: field
          accepted:
            - stock
          explanation: The answer repeats the name of the field that you asked for.
          mistakes:
            - answers:
                - "52"
                - 'stock: 52'
              explanation: A query names the field. The server supplies its value.
      hints:
        - An answer mirrors its query.
        - One gap picks the product, and the other names a field.
        - Remove the values from the answer, and see which name is left inside.
      explanation: A query looks like its answer with the values taken out.
  - id: graphql-queries.refused
    kind: task
    task:
      type: single
      prompt: The server refuses this query. What is wrong with it?
      evidence: |
        ```graphql
        { product(id: 110) { name category } }
        ```
      options:
        - id: category-needs
          text: '`category` needs fields of its own'
          correct: true
          explanation: A category is not a single value. `category { name }` works.
        - id: two-fields
          text: The two fields need a comma between them
          explanation: Commas are optional in GraphQL. A space is enough.
        - id: name-needs
          text: '`name` needs braces after it'
          explanation: A name is a single value, so braces would be an error.
        - id: query-must
          text: The query must also select `id`
          explanation: You may select any fields that you like.
      hints:
        - The argument is fine.
        - Which of the two fields is a single value?
        - Think about what the server would send for the second one.
      explanation: A field with fields of its own needs a selection set.
  - id: graphql-queries.unused
    kind: task
    task:
      type: multi
      prompt: A list screen shows only each product's name and rating. Which fields of its query are over-fetched?
      evidence: |
        ```graphql
        {
          products {
            nodes {
              name
              description
              rating
              reviews { comment }
            }
          }
        }
        ```

        `nodes` holds the products of the list.
      options:
        - id: description
          text: '`description`'
          correct: true
          explanation: It is downloaded for every product and never shown.
        - id: reviews
          text: '`reviews`'
          correct: true
          explanation: The screen shows the rating, which is a separate field.
        - id: rating
          text: '`rating`'
          explanation: The screen shows it.
        - id: name
          text: '`name`'
          explanation: Without it, the list would have no titles.
      hints:
        - Compare the query with the screen.
        - Cross out each field that the customer sees.
        - Two are left.
      explanation: Unused fields cost time and mobile data on every visit.
  - id: graphql-queries.find
    kind: task
    task:
      type: single
      prompt: You capture the app's request for the lantern's page. What do you report?
      evidence: |
        ```graphql run
        { product(id: 104) { name stock } }
        ```

        ```json
        {
          "data": {
            "product": {
              "name": "Camp lantern",
              "stock": 25
            }
          }
        }
        ```
      options:
        - id: app-never
          text: The app never asks the server for the price
          correct: true
          explanation: The server sent both fields that the query selected.
        - id: server-leaves
          text: The server leaves the price out by mistake
          explanation: It must leave out whatever the query does not select.
        - id: app-gets
          text: The app gets the price but hides it
          explanation: There is no price in the answer.
        - id: lantern-has
          text: The lantern has no price in the database
          explanation: The website shows $24.99 from the same server.
      hints:
        - Read the query before the answer.
        - Does the answer match the query?
        - A server sends only what is selected.
      explanation: The field is absent from both query and answer, so the fix belongs in the app's query.
resolution:
  time: "22:41"
  title: Nobody asked
  body: Tomas had removed `priceCents` while shortening the app's query. He puts it back, and $24.99 appears. You can now read a query, predict its answer and tell which side lost a value.
cards:
  - id: graphql-queries.card-fields
    front: Which fields does a GraphQL server send?
    back: Only those that the query selects.
  - id: graphql-queries.card-selection
    front: What is a selection set?
    back: 'The fields inside a pair of braces: what you want from one thing.'
  - id: graphql-queries.card-argument
    front: 'What does `(id: 104)` do in a query?'
    back: It is an argument, which tells the field which item you mean.
  - id: graphql-queries.card-address
    front: How do you tell two requests to `/graphql` apart?
    back: Read the query in each body.
  - id: graphql-queries.card-over
    front: What is over-fetching?
    back: Asking for data that the screen does not use.
questions:
  - id: graphql-queries.question-shape
    prompt: Where is the name in the answer to `{ me { firstName } }`?
    options:
      - id: in-data
        text: In `data`, then `me`
        correct: true
        explanation: The answer repeats the query's nesting under `data`.
      - id: directly-inside
        text: Directly inside `data`
        explanation: The level `me` is kept.
      - id: in-query
        text: In `query`, then `me`
        explanation: '`query` belongs to the request.'
      - id: in-me
        text: In `me`, then `data`
        explanation: '`data` is the outer level.'
  - id: graphql-queries.question-display
    prompt: A query selects `stock`, and the answer holds the correct 12. The screen says 0. Where do you look?
    options:
      - id: at-how
        text: At how the app shows the value that it received
        correct: true
        explanation: The right value reached the app.
      - id: at-fields
        text: At the fields in the app's query
        explanation: The query did ask for it.
      - id: at-how-server
        text: At how the server counts its stock
        explanation: The server's number is correct.
      - id: at-address
        text: At the address of the request
        explanation: The request arrived and was answered.
  - id: graphql-queries.question-report
    prompt: What identifies a failing GraphQL request best in a bug report?
    options:
      - id: query-from
        text: The query from the request's body
        correct: true
        explanation: It says what was asked.
      - id: address-that
        text: The address that it was sent to
        explanation: All queries share it.
      - id: method-which
        text: The method, which was POST
        explanation: Nearly all of them use POST.
      - id: size-answer
        text: The size of the answer in bytes
        explanation: Size does not say what was asked.
  - id: graphql-queries.question-everything
    prompt: How do you get all the fields of a product?
    options:
      - id: name-each
        text: Name each one
        correct: true
        explanation: GraphQL has no shortcut for all fields.
      - id: write-in
        text: Write `*` in the braces
        explanation: GraphQL has no such sign.
      - id: leave-braces
        text: Leave the braces empty
        explanation: Empty braces select nothing, and many servers refuse them.
      - id: leave-braces-out
        text: Leave the braces out
        explanation: The server refuses that for a thing with fields.
  - id: graphql-queries.question-two-screens
    prompt: Two screens get different fields for the same product from one GraphQL server. What is the likely reason?
    options:
      - id: each-screen
        text: Each screen sends a query with its own fields
        correct: true
        explanation: Each screen chooses its own fields.
      - id: server-drops
        text: The server drops fields when busy
        explanation: Load does not change which fields are selected.
      - id: they-use
        text: They use different addresses
        explanation: One address serves both.
      - id: one-has
        text: One has old data
        explanation: That would change values, not the list of fields.

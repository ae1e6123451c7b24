id: graphql-schema
title: The page that broke for new products
topic: Schema and introspection
minutes: 10
brief:
  time: "23:05"
  sender: product-manager
  message: 'Good news, the Rain sound machine is on sale! Less good: its page in the app goes blank. Every older product opens. Tomas says that the server sends exactly what it promised. What did it promise?'
steps:
  - id: graphql-schema.types
    kind: text
    title: The server publishes its promises
    body: |
      A GraphQL [schema](term:schema) lists every field that you may ask for, with its **type**: the kind of value that it holds. Here is part of ours.

      ```graphql
      type Product {
        id: ID!
        name: String!
        stock: Int!
        category: Category!
      }
      ```

      A [scalar](term:scalar) is a single value. Five are built in.

      | Scalar | Holds |
      | --- | --- |
      | `String` | Text |
      | `Int` | A whole number |
      | `Float` | A number with decimals |
      | `Boolean` | `true` or `false` |
      | `ID` | An identifier, sent as text |

      `Category` is an object type, with fields of its own.
  - id: graphql-schema.marks
    kind: text
    title: Two marks change the promise
    body: |
      [Null](term:null) means “no value”. Any field may be null unless its type ends in `!`, which makes it [non-null](term:non-null). Square brackets mean a list.

      | Type | Promise |
      | --- | --- |
      | `String` | Text, or null |
      | `String!` | Always text |
      | `[Review!]!` | Always a list, with no nulls in it |

      A non-null list can still be empty, and non-null text can still be `""`.

      Read these marks as test ideas. For each field without `!`, find data that makes it null, and look at the screen. For each list, find an empty one.
  - id: graphql-schema.checked
    kind: text
    title: Queries are checked against it
    body: |
      Before running a query, the server compares it with the schema. One unknown field stops the whole query.

      ```graphql run
      { product(id: 104) { name title } }
      ```

      ```json
      {
        "errors": [{
          "extensions": {
            "code": "GRAPHQL_VALIDATION_FAILED"
          }
        }]
      }
      ```

      Names are case-sensitive. An argument marked `!` is required, unless it has a default after `=`. An [enum](term:enum) allows only the values that it lists, written without quotes inside a query, as in `sort: PRICE_ASC`.

      These checks know types, not the shop's rules. A quantity of 500 is a perfectly good `Int`.
  - id: graphql-schema.introspection
    kind: image
    title: Ask the server about itself
    body: |
      You can query the schema too. This is [introspection](term:introspection), and its fields start with two underscores. `__type` describes one type, and `__schema` lists them all.

      GraphiQL uses it to build its documentation panel and to suggest fields as you type. It shows what this server offers today, even when the written documents are old.

      Some teams turn introspection off on the live server. Ordinary queries still work there, so ask for the schema file or use the test server.
    image:
      file: graphql-schema/introspection.webp
      alt: GraphiQL asks for the fields of the type PageInfo. The line with __type is marked, and the answer lists hasNextPage and endCursor.
  - id: graphql-schema.read
    kind: task
    task:
      type: match
      prompt: Match each type with the value that fits it.
      pairs:
        - id: int
          left: '`Int!`'
          right: '`12`'
          explanation: A whole number, never null.
        - id: boolean
          left: '`Boolean!`'
          right: '`false`'
          explanation: False is a real value, not a missing one.
        - id: string
          left: '`[String!]!`'
          right: '`[]`'
          explanation: A non-null list may be empty.
        - id: float
          left: '`Float`'
          right: '`null`'
          explanation: This is the only type here without `!`.
      hints:
        - Start with the type that has square brackets.
        - Only one type allows a missing value.
        - Look at the last character of each type.
      explanation: The name gives the kind of value, brackets make a list, and `!` forbids null.
  - id: graphql-schema.refused
    kind: task
    task:
      type: multi
      prompt: Which two requests does this schema refuse before they run?
      evidence: |
        ```graphql
        type Query {
          order(id: ID!): Order
        }
        type Order {
          totalCents: Int!
        }
        ```
      options:
        - id: order-totalcents
          text: '`{ order { totalCents } }`'
          correct: true
          explanation: The required `id` is missing.
        - id: order-id
          text: '`{ order(id: 5908) { totalcents } }`'
          correct: true
          explanation: The field has a capital C.
        - id: order-id-999999
          text: '`{ order(id: 999999) { totalCents } }`'
          explanation: The schema cannot know which orders exist. This one runs.
        - id: order-id-5908
          text: '`{ order(id: "5908") { totalCents } }`'
          explanation: An ID may be written as text or as a whole number.
      hints:
        - The check knows names and types, and no data.
        - Is every required argument there?
        - Compare the field names letter by letter.
      explanation: A missing argument and an unknown field break the schema. An unknown order does not.
  - id: graphql-schema.promise
    kind: task
    task:
      type: gap
      prompt: Every order must have a list of items, and no item may be null. The type of one item is `Item`; complete the field.
      text: 'items: {{type}}'
      is_code: true
      gaps:
        - id: type
          accepted:
            - '[Item!]!'
            - '[ Item! ]!'
            - '[Item!] !'
            - '[Item !] !'
            - '[ Item ! ] !'
          explanation: One mark covers each item, and one covers the list.
          mistakes:
            - answers:
                - '[Item]!'
              explanation: The list is always there, but an item could be null.
            - answers:
                - '[Item!]'
              explanation: The items are safe, but the list itself could be null.
            - answers:
                - Item!
              explanation: That is one item, not a list.
      hints:
        - Begin with the marks for a list.
        - There are two promises to make.
        - One mark goes inside the brackets, and one after them.
      explanation: The inner `!` is about each item, and the outer one is about the list.
  - id: graphql-schema.nullable
    kind: task
    task:
      type: typed
      prompt: The blank page uses these four fields. Which one may the server send as null?
      evidence: |
        ```graphql
        type Product {
          name: String!
          priceCents: Int!
          rating: Float
          reviews: [Review!]!
        }
        ```
      is_code: true
      accepted:
        - rating
        - 'rating: Float'
      mistakes:
        - answers:
            - reviews
          explanation: That list can be empty, but never null.
        - answers:
            - Float
          explanation: That is the type. Give the field's name.
      hints:
        - Look at the end of each line.
        - Empty is different from null.
        - Which line lacks the mark that the others have?
      explanation: '`rating` has no `!`. A product with no reviews has no average.'
  - id: graphql-schema.verdict
    kind: task
    task:
      type: single
      prompt: 'The schema says `rating: Float`, and the page goes blank on this answer. What needs fixing?'
      evidence: |
        ```graphql run
        { product(id: 135) { name rating } }
        ```

        ```json
        {
          "data": {
            "product": {
              "name": "Rain sound machine",
              "rating": null
            }
          }
        }
        ```
      options:
        - id: app-which
          text: The app, which must handle null
          correct: true
          explanation: The schema allows null here, so the app has to expect it.
        - id: server-which
          text: The server, which must send 0 instead
          explanation: Zero stars would say that customers hate it.
        - id: schema-which
          text: The schema, which must say `Float!`
          explanation: An unrated product could not keep that promise.
        - id: data-which
          text: The data, which needs a first review
          explanation: The next new product would fail in the same way.
      hints:
        - Did the server break its promise?
        - What would be true to say about a product that nobody has rated?
        - Choose the fix that also works for the next new product.
      explanation: The answer fits the schema. The reader of the answer assumed more than was promised.
resolution:
  time: "23:32"
  title: No rating yet
  body: The app tried to round a rating that was null. Older products all had reviews, so nobody noticed. It now says “No reviews yet”. You can read a schema and turn its marks into tests.
cards:
  - id: graphql-schema.card-bang
    front: What does `!` after a type mean?
    back: The value is never null.
  - id: graphql-schema.card-empty
    front: Can a field of type `[Review!]!` be empty?
    back: Yes. It cannot be null, but `[]` is allowed.
  - id: graphql-schema.card-scalars
    front: Which five scalars are built into GraphQL?
    back: String, Int, Float, Boolean and ID.
  - id: graphql-schema.card-introspection
    front: What is introspection?
    back: Querying a server for its own schema.
  - id: graphql-schema.card-unknown
    front: What happens to a query with one unknown field?
    back: The whole query is refused before it runs.
questions:
  - id: graphql-schema.question-data
    prompt: 'An order has `trackingNumber: String`. Which test does that type suggest?'
    options:
      - id: open-order
        text: Open an order that has no number yet
        correct: true
        explanation: Without `!`, the field may be null.
      - id: open-order-with
        text: Open an order with two numbers
        explanation: It is not a list.
      - id: check-that
        text: Check that the number has only digits in it
        explanation: A String can hold any text.
      - id: check-that-every
        text: Check that every order has a number
        explanation: The type does not promise that.
  - id: graphql-schema.question-rule
    prompt: 'An argument is `quantity: Int!`. Which value does the type itself refuse?'
    options:
      - id: value-2
        text: '`2.5`'
        correct: true
        explanation: It is not a whole number.
      - id: value-3
        text: '`-3`'
        explanation: Negative whole numbers are Ints.
      - id: value-0
        text: '`0`'
        explanation: Zero is a value, and is not null.
      - id: value-5000
        text: '`5000`'
        explanation: Only a shop rule can refuse it.
  - id: graphql-schema.question-off
    prompt: Introspection is turned off on a server. What stops working?
    options:
      - id: documentation-that
        text: The documentation that tools build automatically
        correct: true
        explanation: It is built from introspection.
      - id: every-query
        text: Every query that has an argument
        explanation: Ordinary queries do not need it.
      - id: checking-queries
        text: The checking of queries against the schema
        explanation: The server still has its schema.
      - id: queries-typed
        text: Queries typed by hand
        explanation: They work if the names are right.
  - id: graphql-schema.question-id
    prompt: 'A field is `id: ID!`, and the answer has `"id": "104"`. Is that right?'
    options:
      - id: yes-id
        text: Yes, an ID is sent as text
        correct: true
        explanation: That holds even when it has only digits.
      - id: no-must
        text: No, it must be a number
        explanation: That would be an Int.
      - id: no-forbids
        text: No, the `!` forbids quotes
        explanation: It forbids only null.
      - id: yes-since
        text: Yes, since every value is sent as text
        explanation: Numbers and Booleans have no quotes.
  - id: graphql-schema.question-enum
    prompt: '`sort` is an enum of `NAME` and `PRICE_ASC`. Which argument is valid inside a query?'
    options:
      - id: sort-name
        text: '`sort: NAME`'
        correct: true
        explanation: It is a listed value, without quotes.
      - id: sort-name-2
        text: '`sort: "NAME"`'
        explanation: Quotes make it a String.
      - id: sort-name-3
        text: '`sort: name`'
        explanation: Enum values are case-sensitive.
      - id: sort-1
        text: '`sort: 1`'
        explanation: GraphQL enums are chosen by name.

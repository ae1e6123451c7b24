- id: graphql-queries.exam-new-field
  lesson: graphql-queries
  prompt: The server adds a `color` field to products. What does an unchanged app now receive?
  options:
    - id: same-fields
      text: The same fields that it received before
      correct: true
      explanation: Its query does not select the new one.
    - id: its-fields
      text: Its fields, and `color` too
      explanation: Nothing is sent unasked.
    - id: error-about
      text: An error about `color`
      explanation: Leaving a field out is allowed.
    - id: its-fields-and
      text: Its fields, and an empty `color`
      explanation: An unselected field does not appear at all.
- id: graphql-queries.exam-leaf
  lesson: graphql-queries
  prompt: '`name` is a single piece of text. Which query is written correctly?'
  options:
    - id: product-id
      text: '`{ product(id: 7) { name } }`'
      correct: true
      explanation: The argument is in parentheses, and the field in braces.
    - id: product-id-7
      text: '`{ product { id: 7 } (name) }`'
      explanation: The two kinds of brackets are swapped.
    - id: product-id-7-name
      text: '`{ product(id: 7) { name {} } }`'
      explanation: A single value takes no braces.
    - id: product-id-7-name-2
      text: '`{ product(id: 7, name) }`'
      explanation: A wanted field is not an argument.
- id: graphql-queries.exam-server
  lesson: graphql-queries
  prompt: A query selects `priceCents`. The agreed price is $9.00, the answer says 9000, and the screen says $90.00. Which side is wrong?
  options:
    - id: server-which
      text: The server, which sent a wrong value
      correct: true
      explanation: $9.00 is 900 cents.
    - id: app-which
      text: The app, which showed a wrong value
      explanation: 9000 cents is $90.00, so it showed what it got.
    - id: query-which
      text: The query, which lacks a field
      explanation: The price was selected.
    - id: neither-since
      text: Neither, since screen and answer agree
      explanation: Both disagree with the agreed price.
- id: graphql-queries.exam-slow
  lesson: graphql-queries
  prompt: A screen shows only a customer's name, but its query also selects all her orders. What is the effect?
  options:
    - id: loads-more
      text: It loads more slowly than it needs to
      correct: true
      explanation: The orders are found and sent for nothing.
    - id: server-refuses
      text: The server refuses the unused fields
      explanation: It cannot know what the screen uses.
    - id: server-skips
      text: The server skips the orders
      explanation: It sends whatever is selected.
    - id: orders-are
      text: The orders are changed by being selected
      explanation: A query only reads.
- id: graphql-queries.exam-count
  lesson: graphql-queries
  prompt: 'How many values are inside `product` in a successful answer to `{ product(id: 3) { name stock } }`?'
  options:
    - id: two-name
      text: 'Two: the name and the stock'
      correct: true
      explanation: Those are the selected fields.
    - id: three-counting
      text: Three, counting the ID
      explanation: An argument is not returned unless you also select it.
    - id: one-first
      text: One, the first in the list
      explanation: Every selected field is returned.
    - id: as-many
      text: As many as the product has stored
      explanation: Unselected fields stay on the server.
- id: graphql-queries.exam-nested
  lesson: graphql-queries
  prompt: You need a product's name and its category's name. What is the smallest number of GraphQL requests, if `category` is a field of a product?
  options:
    - id: one-with
      text: One, with a selection inside a selection
      correct: true
      explanation: A query can follow links between things.
    - id: two-one
      text: Two, one for each of the names
      explanation: One query can select both.
    - id: two-as
      text: Two, as each thing has its own address
      explanation: They share one address.
    - id: three-counting
      text: Three, counting one to connect
      explanation: No opening request is needed.
- id: graphql-schema.exam-list
  lesson: graphql-schema
  prompt: Which value breaks the type `[String!]`?
  options:
    - id: tea-null
      text: '`["tea", null]`'
      correct: true
      explanation: The inner `!` forbids a null item.
    - id: 'null'
      text: '`null`'
      explanation: The list itself has no `!`.
    - id: symbol
      text: '`[]`'
      explanation: A list may be empty.
    - id: tea-tea
      text: '`["tea", "tea", ""]`'
      explanation: Repeats and empty text are allowed.
- id: graphql-schema.exam-default
  lesson: graphql-schema
  prompt: 'A field is `reviews(first: Int! = 5)`. What happens if a query leaves `first` out?'
  options:
    - id: server-uses
      text: The server uses 5
      correct: true
      explanation: That is the default.
    - id: query-refused
      text: The query is refused
      explanation: A default makes the argument optional.
    - id: all-reviews
      text: All reviews come back
      explanation: The default still limits them.
    - id: server-uses-null
      text: The server uses null
      explanation: It is non-null, and has a default.
- id: graphql-schema.exam-typo
  lesson: graphql-schema
  prompt: A query selects nine valid fields and one misspelled one. What comes back?
  options:
    - id: error-and
      text: An error, and none of the fields
      correct: true
      explanation: The query is checked as a whole before it runs.
    - id: nine-values
      text: Nine values, and null for the tenth
      explanation: Nothing runs.
    - id: nine-values-with
      text: Nine values, with the tenth left out
      explanation: Unknown fields are not ignored.
    - id: ten-values
      text: Ten values, with the spelling corrected
      explanation: A server may suggest a name, but never uses it.
- id: graphql-schema.exam-truth
  lesson: graphql-schema
  prompt: A wiki and an introspection result disagree about a field's name. Which name works on that server now?
  options:
    - id: one-that
      text: The one that introspection reports
      correct: true
      explanation: It comes from the running server.
    - id: one-from
      text: The one from the wiki
      explanation: A page can be out of date.
    - id: both-as
      text: Both, as GraphQL keeps old names
      explanation: Nothing is kept automatically.
    - id: neither-until
      text: Neither, until the two agree
      explanation: The server does not read the wiki.
- id: graphql-schema.exam-blank
  lesson: graphql-schema
  prompt: 'A product has `name: String!`, and the answer is `""`. What can you say?'
  options:
    - id: fits-schema
      text: It fits the schema, but may still be a defect
      correct: true
      explanation: The type allows it, and a shop needs names.
    - id: breaks-schema
      text: It breaks the schema, since it is null
      explanation: Empty text is not null.
    - id: fits-schema-so
      text: It fits the schema, so it is correct
      explanation: Types do not hold every rule.
    - id: breaks-schema-since
      text: It breaks the schema, since it has no letters in it
      explanation: String has no minimum length.
- id: graphql-schema.exam-object
  lesson: graphql-schema
  prompt: Which of these fields needs braces after it in a query?
  options:
    - id: author-customer
      text: '`author: Customer`'
      correct: true
      explanation: Customer is an object type, with fields to choose.
    - id: tags-string
      text: '`tags: [String!]!`'
      explanation: A list of scalars takes no selection.
    - id: createdat-string
      text: '`createdAt: String!`'
      explanation: It is a scalar.
    - id: id-id
      text: '`id: ID!`'
      explanation: ID is a scalar too.
- id: graphql-variables.exam-type
  lesson: graphql-variables
  prompt: 'A query declares `$count: Int!`. Which variables are valid?'
  options:
    - id: count-3
      text: '`{"count": 3}`'
      correct: true
      explanation: The name and the type both fit.
    - id: count-3-2
      text: '`{"$count": 3}`'
      explanation: The key has no dollar sign.
    - id: count-three
      text: '`{"count": "three"}`'
      explanation: Text is not an Int.
    - id: count-null
      text: '`{"count": null}`'
      explanation: The variable is non-null.
- id: graphql-variables.exam-conflict
  lesson: graphql-variables
  prompt: 'A query selects `product(id: 1)` and `product(id: 2)` side by side, and is refused. What fixes it?'
  options:
    - id: giving-them
      text: Giving them different aliases
      correct: true
      explanation: Each then has its own key in the answer.
    - id: putting-comma
      text: Putting a comma between them
      explanation: Commas change nothing.
    - id: moving-both
      text: Moving both IDs into two variables
      explanation: The keys would still clash.
    - id: naming-operation
      text: Naming the operation
      explanation: That does not rename its fields.
- id: graphql-variables.exam-joined
  lesson: graphql-variables
  prompt: A gift note fails with a GraphQL syntax error only when it contains `"`. What do you suspect?
  options:
    - id: app-pastes
      text: The app pastes the note into the query
      correct: true
      explanation: The quote then ends the text early.
    - id: string-type
      text: The String type forbids quotes
      explanation: A String can hold them.
    - id: note-sent
      text: The note is sent as a variable
      explanation: That would prevent this failure.
    - id: note-longer
      text: The note is longer than the server allows
      explanation: The trigger is a character, not a length.
- id: graphql-variables.exam-directive
  lesson: graphql-variables
  prompt: 'A query has `reviews @include(if: $wide)`. Which values of `$wide` cover both shapes of the answer?'
  options:
    - id: true-and
      text: '`true` and `false`'
      correct: true
      explanation: One includes the field, and one leaves it out.
    - id: true-and-null
      text: '`true` and `null`'
      explanation: Null is not a valid condition.
    - id: value-1
      text: '`1` and `0`'
      explanation: A Boolean takes no numbers.
    - id: true-and-false
      text: '`"true"` and `"false"`'
      explanation: With quotes, they are text.
- id: graphql-variables.exam-name
  lesson: graphql-variables
  prompt: You rename `query Stock` to `query Shelf`, and change nothing else. What changes?
  options:
    - id: its-label
      text: Its label in logs
      correct: true
      explanation: The name identifies the request.
    - id: keys-in
      text: The keys in the answer
      explanation: They come from fields and aliases.
    - id: servers-schema
      text: The server's schema
      explanation: A query cannot change it.
    - id: fields-that
      text: The fields that you may select
      explanation: The schema decides those.
- id: graphql-variables.exam-fragment
  lesson: graphql-variables
  prompt: Where can `fragment Card on Product` be inserted?
  options:
    - id: wherever-fields
      text: Wherever the fields of a product are selected
      correct: true
      explanation: Its fields belong to that type.
    - id: inside-selection
      text: Inside the selection of any type
      explanation: An order has different fields.
    - id: in-json
      text: In the JSON of the variables
      explanation: That holds only values.
    - id: in-fields
      text: In a field's arguments
      explanation: A fragment holds fields, not values.
- id: graphql-mutations.exam-partial
  lesson: graphql-mutations
  prompt: A mutation has two top fields. The first succeeds and the second fails. What does GraphQL itself do with the first change?
  options:
    - id: leaves-in
      text: It leaves it in place
      correct: true
      explanation: There is no automatic undo.
    - id: undoes
      text: It undoes it
      explanation: One request is not one transaction.
    - id: runs-once
      text: It runs it once more
      explanation: Nothing is repeated.
    - id: holds-until
      text: It holds it until you retry
      explanation: It has already been made.
- id: graphql-mutations.exam-refusal
  lesson: graphql-mutations
  prompt: A mutation refuses a quantity of 11. What completes the test?
  options:
    - id: query-showing
      text: A query showing an unchanged basket
      correct: true
      explanation: A refusal must also save nothing.
    - id: same-mutation
      text: The same mutation with more fields selected
      explanation: Selection does not change the rule.
    - id: look-at
      text: A look at the type of `quantity`
      explanation: The type does not hold the limit.
    - id: second-try
      text: A second try with 12
      explanation: That does not show what was saved.
- id: graphql-mutations.exam-read
  lesson: graphql-mutations
  prompt: A query for an order's details also marks the order as paid. What is wrong?
  options:
    - id: query-should
      text: A query should only read, and not change data
      correct: true
      explanation: Tools and apps repeat queries freely.
    - id: query-should-select
      text: The query should select `status` first
      explanation: Field order is not the problem.
    - id: query-needs
      text: The query needs an input type
      explanation: That only groups arguments.
    - id: nothing-as
      text: Nothing, as GraphQL allowed it
      explanation: GraphQL cannot see what server code does.
- id: graphql-mutations.exam-input
  lesson: graphql-mutations
  prompt: '`ReviewInput` has `rating: Int!` and `comment: String!`. What happens if you leave out the comment?'
  options:
    - id: request-refused
      text: The request is refused before it runs
      correct: true
      explanation: A required input field is missing.
    - id: review-saved
      text: The review is saved with empty text
      explanation: No default is declared.
    - id: only-rating
      text: Only the rating is saved
      explanation: The mutation never starts.
    - id: review-saved-with
      text: The review is saved with a null comment
      explanation: The `!` forbids that.
- id: graphql-mutations.exam-stale
  lesson: graphql-mutations
  prompt: A screen shows the old total after each change, and the right one after a reload. What do you inspect first?
  options:
    - id: mutations-answer
      text: The mutation's answer
      correct: true
      explanation: The screen is probably redrawn from it.
    - id: query-used
      text: The query used by the reload
      explanation: That one gives the right total.
    - id: prices-in
      text: The prices in the database
      explanation: The reload shows that they are right.
    - id: operations-name
      text: The operation's name
      explanation: It has no effect on values.

- id: graphql-errors.exam-kind
  lesson: graphql-errors
  prompt: Which of these can give a field error, and not a request error?
  options:
    - id: well-formed
      text: A well-formed ID that matches none of the orders
      correct: true
      explanation: Only the resolver can find that out.
    - id: field-that
      text: A field that is not in the schema
      explanation: Validation stops it.
    - id: missing-closing
      text: A missing closing brace
      explanation: Parsing stops it.
    - id: required-variable
      text: A required variable that is left out
      explanation: It is refused before running.
- id: graphql-errors.exam-monitor
  lesson: graphql-errors
  prompt: A dashboard counts only HTTP statuses of 500 and above. What should a GraphQL team add?
  options:
    - id: count-errors
      text: A count of errors in bodies, by code
      correct: true
      explanation: Failures inside a 200 then show.
    - id: count-all
      text: A count of all statuses of 400 and above
      explanation: Field errors still pass as 200.
    - id: count-requests
      text: A count of requests for each address
      explanation: There is only one address.
    - id: count-null
      text: A count of null values
      explanation: Many nulls are correct.
- id: graphql-errors.exam-success
  lesson: graphql-errors
  prompt: Every field of a query succeeds. What does the answer hold for `errors`?
  options:
    - id: key-absent
      text: The key is absent
      correct: true
      explanation: The specification requires that.
    - id: empty-list
      text: An empty list
      explanation: If present, the list must have an entry.
    - id: one-entry
      text: One entry that says OK
      explanation: Entries describe only failures.
    - id: value-false
      text: The value `false`
      explanation: It is never a Boolean.
- id: graphql-errors.exam-unsafe
  lesson: graphql-errors
  prompt: Which error message needs a security report?
  options:
    - id: failed-at
      text: “Failed at /srv/shop/db.py, line 88”
      correct: true
      explanation: It reveals the server's files.
    - id: we-cant
      text: “We can't find an order with that number”
      explanation: It reveals nothing internal.
    - id: you-can
      text: “You can buy 1 to 10 of each product”
      explanation: That is a public rule.
    - id: your-card
      text: “Your card was declined”
      explanation: The customer needs to know.
- id: graphql-errors.exam-index
  lesson: graphql-errors
  prompt: An error's path is `["orders", 1, "trackingNumber"]`. What failed?
  options:
    - id: field-second
      text: A field of the second order
      correct: true
      explanation: Positions start at 0.
    - id: field-first
      text: A field of the first order
      explanation: That would be position 0.
    - id: field-order
      text: A field of the order with ID 1
      explanation: The number is a position.
    - id: one-field
      text: One field in every order
      explanation: Each failure has its own path.
- id: graphql-errors.exam-negative
  lesson: graphql-errors
  prompt: You test that an expired coupon is refused. Which expected result is the most useful?
  options:
    - id: error-has
      text: The error has the code for expiry
      correct: true
      explanation: It fails for the right reason.
    - id: answer-has
      text: The answer has at least one error
      explanation: A typo in your query would pass.
    - id: status-something
      text: The status is something other than 200
      explanation: A correct refusal can be a 200.
    - id: answer-has-no
      text: The answer has no `data` key
      explanation: That would mean it never ran.
- id: graphql-pagination.exam-list
  lesson: graphql-pagination
  prompt: One item of a `[Review]!` list fails and becomes null. What happens to the others?
  options:
    - id: they-stay
      text: They stay in the list
      correct: true
      explanation: Items of this list may be null.
    - id: they-are
      text: They are lost with the list
      explanation: That needs an inner `!`.
    - id: they-move
      text: They move up to fill the gap
      explanation: The null keeps its position.
    - id: they-each
      text: They each get an error
      explanation: Only the failed one does.
- id: graphql-pagination.exam-skip
  lesson: graphql-pagination
  prompt: IDs run from 1 to 9 with no gaps. Page 1 has 1 to 3, and page 2 has 5 to 7. What do you report?
  options:
    - id: item-lost
      text: An item is lost between pages
      correct: true
      explanation: Item 4 appears on neither.
    - id: item-repeated
      text: An item is repeated between pages
      explanation: No ID appears twice.
    - id: second-page
      text: The second page is too short
      explanation: It has three items.
    - id: cursor-being
      text: The cursor is being ignored
      explanation: The second page did move on.
- id: graphql-pagination.exam-empty
  lesson: graphql-pagination
  prompt: A search matches nothing. Which answer is right?
  options:
    - id: empty-nodes
      text: Empty `nodes`, and no next page
      correct: true
      explanation: No matches is a normal result.
    - id: null-nodes
      text: Null `nodes`, with an error
      explanation: Nothing failed.
    - id: empty-nodes-and
      text: Empty `nodes`, and a next page
      explanation: The app would keep asking.
    - id: one-node
      text: One node whose fields are all null
      explanation: That invents an item.
- id: graphql-pagination.exam-risk
  lesson: graphql-pagination
  prompt: A field that often fails is changed from `String` to `String!`. What is the new risk?
  options:
    - id: its-failure
      text: Its failure now makes its parent null too
      correct: true
      explanation: The null must climb.
    - id: its-failure-no
      text: Its failure is no longer reported
      explanation: The error is still listed.
    - id: returns-empty
      text: It returns empty text on failure
      explanation: GraphQL substitutes nothing.
    - id: must-be
      text: It must be selected in every query
      explanation: The mark is about its value.
- id: graphql-pagination.exam-stop
  lesson: graphql-pagination
  prompt: When should an app stop asking for pages?
  options:
    - id: when-hasnextpage
      text: When `hasNextPage` in the answer is false
      correct: true
      explanation: That is the flag's purpose.
    - id: when-page
      text: When a page is completely full
      explanation: More may follow.
    - id: when-cursor
      text: When the cursor looks like the last ID
      explanation: Apps must not interpret cursors.
    - id: when-node
      text: When a node has a null field
      explanation: That says nothing about the list.
- id: graphql-pagination.exam-zero
  lesson: graphql-pagination
  prompt: The stock service fails, so `stock` is null with an error. The app shows “Sold out”. What is wrong?
  options:
    - id: treats-unknown
      text: It treats an unknown number as zero
      correct: true
      explanation: The shelf may be full.
    - id: treats-zero
      text: It treats zero as unknown
      explanation: No zero was sent.
    - id: ignores-next
      text: It ignores the next page
      explanation: Stock is not a list.
    - id: nothing-as
      text: Nothing, as null means none left
      explanation: None left is 0.
- id: graphql-authorization.exam-mutation
  lesson: graphql-authorization
  prompt: '`order(id)` refuses a stranger. Which request could still expose that order?'
  options:
    - id: cancelorder-with
      text: '`cancelOrder` with its ID'
      correct: true
      explanation: A mutation needs its own check.
    - id: same-query
      text: The same query with an alias
      explanation: The same resolver runs.
    - id: same-query-with
      text: The same query with a variable
      explanation: The same check applies.
    - id: same-query-with-another
      text: The same query with another operation name
      explanation: A name changes nothing.
- id: graphql-authorization.exam-status
  lesson: graphql-authorization
  prompt: A customer asks for a staff-only field and gets status 200. What decides whether it leaked?
  options:
    - id: whether-fields
      text: Whether the field's value is in the body
      correct: true
      explanation: A refusal can come inside a 200.
    - id: value-200
      text: The 200, which means allowed
      explanation: It says only that the request was handled.
    - id: whether-app
      text: Whether the app has a screen for it
      explanation: Queries need no screen.
    - id: whether-schema
      text: Whether the schema lists the field
      explanation: Listed fields can be guarded.
- id: graphql-authorization.exam-level
  lesson: graphql-authorization
  prompt: You can read any customer's invoice by changing its ID. Which check is missing?
  options:
    - id: object-level
      text: Object-level authorization
      correct: true
      explanation: Nobody asks who owns the invoice.
    - id: validation-ids
      text: Validation of the ID's type
      explanation: The IDs are well formed.
    - id: authentication-your
      text: Authentication of your token
      explanation: You are signed in as yourself.
    - id: propagation-null
      text: Propagation of null values
      explanation: That follows a failure, and none happened.
- id: graphql-authorization.exam-real
  lesson: graphql-authorization
  prompt: On an approved test, you unexpectedly see a real customer's address. What do you do?
  options:
    - id: stop-and
      text: Stop, and report the query privately
      correct: true
      explanation: The query is enough to reproduce it.
    - id: collect-more
      text: Collect more addresses as evidence
      explanation: That increases the harm.
    - id: post-answer
      text: Post the answer in the company chat
      explanation: That spreads private data.
    - id: write-customer
      text: Write to the customer yourself
      explanation: The company has a process for that.
- id: graphql-authorization.exam-over
  lesson: graphql-authorization
  prompt: After a privacy fix, customers cannot see their own email. Which test was skipped?
  options:
    - id: reading-field
      text: Reading the field as its owner
      correct: true
      explanation: A rule must also let the right person in.
    - id: reading-field-as
      text: Reading the field as a stranger
      explanation: That refusal works.
    - id: reading-field-without
      text: Reading the field without a token
      explanation: That would be refused anyway.
    - id: reading-field-through
      text: Reading the field through an alias
      explanation: Aliases do not change access.
- id: graphql-limits.exam-formula
  lesson: graphql-limits
  prompt: 'A field costs 1, and `first` multiplies the fields inside it. What does `reviews(first: 10) { id rating comment }` cost?'
  options:
    - id: value-31
      text: "31"
      correct: true
      explanation: It is 1 + 10 × 3.
    - id: value-30
      text: "30"
      explanation: The field `reviews` costs 1 too.
    - id: value-13
      text: "13"
      explanation: '`first` multiplies. It does not add.'
    - id: value-4
      text: "4"
      explanation: That ignores the page size.
- id: graphql-limits.exam-variable
  lesson: graphql-limits
  prompt: 'A query is too costly with `first: 50`, but runs with `first: $n` and a value of 50. What is wrong?'
  options:
    - id: cost-check
      text: The cost check ignores the values of variables
      correct: true
      explanation: The same work got a lower price.
    - id: literal-50
      text: The literal 50 has the wrong type
      explanation: It is a valid Int.
    - id: nothing-as
      text: Nothing, as variables are faster
      explanation: The work is the same.
    - id: depth-counted
      text: The depth is counted twice
      explanation: Depth did not change.
- id: graphql-limits.exam-lower
  lesson: graphql-limits
  prompt: The team lowers the cost limit. Which test protects customers?
  options:
    - id: run-apps
      text: Run the app's largest real queries
      correct: true
      explanation: They may now be refused.
    - id: run-query
      text: Run a query far above the old limit
      explanation: It was refused already.
    - id: run-smallest
      text: Run the smallest valid query
      explanation: It passes under almost any limit.
    - id: run-query-with
      text: Run a query with broken syntax
      explanation: It never reaches the limit.
- id: graphql-limits.exam-evidence
  lesson: graphql-limits
  prompt: What is the best evidence that a deprecated field can be removed?
  options:
    - id: logs-show
      text: Logs show that no supported client selects it
      correct: true
      explanation: That measures real use.
    - id: newest-app
      text: The newest app no longer selects it
      explanation: Older apps may.
    - id: has-been
      text: It has been deprecated for a whole month
      explanation: Time alone proves nothing.
    - id: graphiql-no
      text: GraphiQL no longer suggests it as you type a query
      explanation: Tools hide deprecated fields that are still used.
- id: graphql-limits.exam-nullable
  lesson: graphql-limits
  prompt: 'A field changes from `name: String!` to `name: String`. Why test the installed apps?'
  options:
    - id: they-may
      text: They may not expect null in that field
      correct: true
      explanation: The old schema promised a value.
    - id: their-queries
      text: Their queries are now refused
      explanation: The field still exists.
    - id: they-must
      text: They must send a new argument
      explanation: No argument was added.
    - id: field-now
      text: The field now costs more
      explanation: Its cost is unchanged.
- id: graphql-limits.exam-load
  lesson: graphql-limits
  prompt: You want to see whether the server refuses a very expensive query. Where do you send it?
  options:
    - id: test-server
      text: To a test server, with the team's agreement
      correct: true
      explanation: If the limit fails, no customer suffers.
    - id: live-shop
      text: To the live shop, late at night
      explanation: A failed limit would hurt real customers.
    - id: live-shop-but
      text: To the live shop, but only once
      explanation: One query can be enough to slow it.
    - id: another-companys
      text: To another company's public API
      explanation: You have no permission, and it is not your server.

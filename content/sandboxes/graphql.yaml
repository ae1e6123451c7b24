id: graphql
examples:
  - title: Read a product
    request: |
      {
        product(id: 104) {
          name
          priceCents
          stock
        }
      }
  - title: Use a variable
    request: |
      query Search($text: String) {
        products(search: $text) {
          nodes { id name }
        }
      }
      # Variables
      {"text": "moon"}
  - title: Page through products
    request: |
      {
        products(first: 3) {
          nodes { id name }
          pageInfo { hasNextPage endCursor }
        }
      }
  - title: Ask about the schema
    request: |
      {
        __type(name: "Review") {
          fields { name description }
        }
      }
  - title: Add to the basket
    request: |
      mutation {
        addToBasket(productId: 104) {
          items { quantity }
          totalCents
        }
      }
  - title: Order the basket
    request: |
      mutation {
        placeOrder { id status totalCents }
      }
challenges:
  - id: graphql.nested-fields
    title: Two things in one trip
    prompt: In one `product` query, get the `name` of product 125 and the `name` of its category.
    hint: "`category` has fields of its own, so it needs its own braces."
    goal:
      response: >-
        {"data": {"product": {"name": "Beginner's telescope", "category": {"name": "Stargazing"}}}}
    solution: ["{ product(id: 125) { name category { name } } }"]
    counterexample: ["{ product(id: 125) { name } }"]
  - id: graphql.introspection
    title: Ask the API about itself
    prompt: Use `__type` to list the `name` of every value of `OrderStatus`.
    hint: An enum has `enumValues` where other types have `fields`.
    goal: { response: '{"data": {"__type": {"enumValues": [{"name": "RETURNED"}]}}}' }
    solution: ['{ __type(name: "OrderStatus") { enumValues { name } } }']
    counterexample: ['{ __type(name: "OrderStatus") { fields { name } } }']
  - id: graphql.variable
    title: Keep the value outside
    prompt: Get the `name` of product 112, passing its ID as a variable.
    hint: Declare `$id` with the type `ID!`, and give its value in the variables.
    goal: { features: [variable], response: '{"data": {"product": {"name": "Cast-iron teapot"}}}' }
    solution:
      - |
        query ($id: ID!) {
          product(id: $id) { name }
        }
        # Variables
        {"id": 112}
    counterexample: ["{ product(id: 112) { name } }"]
  - id: graphql.fragment
    title: Write it once
    prompt: Send a query that succeeds with both an alias and a named fragment.
    hint: Ask for two products. Give each a name of your own, and spread one fragment in both.
    goal: { status: "200", features: [alias, fragment_spread] }
    solution:
      - |
        {
          a: product(id: 104) { ...Tag }
          b: product(id: 105) { ...Tag }
        }
        fragment Tag on Product { name }
    counterexample:
      - |
        {
          a: product(id: 104) { name }
          b: product(id: 105) { name }
        }
  - id: graphql.cancel-order
    title: A change of mind
    prompt: Place an order, cancel it, and have the cancellation return its `status`.
    hint: You need two mutations. The first gives you the ID for the second.
    goal: { response: '{"data": {"cancelOrder": {"status": "CANCELLED"}}}' }
    solution:
      - "mutation { placeOrder(items: [{productId: 104, quantity: 1}]) { id } }"
      - "mutation { cancelOrder(id: 6001) { status } }"
    counterexample: ["mutation { cancelOrder(id: 5908) { status } }"]
  - id: graphql.partial-error
    title: Half an answer
    prompt: Get one **200** that holds both your own details from `me` and an error.
    hint: Beside `me`, ask for something that does not exist.
    goal: { status: "200", response: '{"data": {"me": {}}, "errors": [{}]}' }
    solution: ["{ me { firstName } product(id: 999) { name } }"]
    counterexample: ["{ me { firstName age } }"]
  - id: graphql.null-rating
    title: No stars yet
    prompt: Use `product` to read a `rating` that is null.
    hint: List every product's ID and rating first, to find one without reviews.
    goal: { response: '{"data": {"product": {"rating": null}}}' }
    solution: ["{ product(id: 135) { rating } }"]
    counterexample: ["{ product(id: 999) { rating } }"]
  - id: graphql.last-page
    title: The end of the list
    prompt: Follow a cursor to the last page of `products`, and show that `hasNextPage` is false.
    hint: Ask for `endCursor`, and pass it as `after`. Big pages get you there sooner.
    goal:
      features: ["argument:after"]
      response: '{"data": {"products": {"pageInfo": {"hasNextPage": false}}}}'
    solution:
      - "{ products(first: 30) { pageInfo { endCursor } } }"
      - '{ products(first: 30, after: "MTMw") { pageInfo { hasNextPage } } }'
    counterexample: ["{ products(first: 50) { pageInfo { hasNextPage } } }"]
  - id: graphql.forbidden-field
    title: A locked field
    prompt: Get an error with the code `FIELD_FORBIDDEN`.
    hint: The schema's descriptions say who may read a field.
    goal: { response: '{"errors": [{"extensions": {"code": "FIELD_FORBIDDEN"}}]}' }
    solution: ["{ product(id: 104) { costCents } }"]
    counterexample: ["{ me { email } }"]
  - id: graphql.too-deep
    title: Round and round
    prompt: Get a query refused with `QUERY_TOO_DEEP`.
    hint: A product has reviews, and each review has a product. The limit is 6 levels.
    goal: { response: '{"errors": [{"extensions": {"code": "QUERY_TOO_DEEP"}}]}' }
    solution:
      - |
        { product(id: 104) {
          reviews { product {
            reviews { product {
              reviews { id }
            } }
          } }
        } }
    counterexample: ["{ product(id: 104) { reviews { product { reviews { product { id } } } } } }"]

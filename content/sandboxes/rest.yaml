id: rest
examples:
  - title: Read a product
    request: GET /v1/products/104
  - title: Search, sort and page
    request: GET /v1/products?search=lantern&sort=price_asc&page_size=2
  - title: Add to the basket
    request: |
      POST /v1/basket/items
      Content-Type: application/json

      {
        "product_id": 104,
        "quantity": 2
      }
  - title: Change a quantity
    request: |
      PATCH /v1/basket/items/104
      Content-Type: application/json

      {"quantity": 3}
  - title: Read the basket
    request: GET /v1/basket
  - title: Place an order
    request: |
      POST /v1/orders
      Content-Type: application/json
      Idempotency-Key: night-1

      {"items": [
        {"product_id": 104, "quantity": 1}
      ]}
  - title: Pay for an order
    request: |
      POST /v1/orders/6001/payments
      Content-Type: application/json

      {"card": "4242"}
  - title: Remove from the basket
    request: DELETE /v1/basket/items/104
challenges:
  - id: rest.find-sold-out
    title: An empty shelf
    prompt: Read one product that is sold out, at its own path.
    hint: List the products first, and look for a `stock` of 0.
    goal: { operation: get_product, response: '{"stock": 0}' }
    solution: [GET /v1/products/108]
    counterexample: [GET /v1/products/104]
  - id: rest.most-expensive
    title: The top of the range
    prompt: Get a page that holds only the most expensive product.
    hint: You need two parameters. One sorts, and the other sets the size of a page.
    goal: { operation: list_products, response: '{"page_size": 1, "items": [{"id": 125}]}' }
    solution: ["GET /v1/products?sort=price_desc&page_size=1"]
    counterexample: ["GET /v1/products?sort=price_desc"]
  - id: rest.wrong-method
    title: Right path, wrong action
    prompt: Make the API answer **405**.
    hint: Choose a path that exists, and a method that it does not offer.
    goal: { status: "405" }
    solution: [DELETE /v1/products]
    counterexample: [DELETE /v1/lanterns]
  - id: rest.unreadable-json
    title: One comma too many
    prompt: Make the API answer **400** with a body that it cannot read.
    hint: A wrong value is still readable. Break the JSON itself.
    goal: { status: "400", response: '{"code": "invalid_json"}' }
    solution:
      - |
        POST /v1/basket/items

        {"product_id": 104, "quantity": 1,}
    counterexample:
      - |
        POST /v1/basket/items

        {"product_id": 104, "quantity": 0}
  - id: rest.two-broken-rules
    title: Two complaints at once
    prompt: Get one **422** whose `details` name both `product_id` and `quantity`.
    hint: Both fields of a basket item are required.
    goal:
      status: "422"
      response: '{"details": [{"field": "product_id"}, {"field": "quantity"}]}'
    solution:
      - |
        POST /v1/basket/items

        {}
    counterexample:
      - |
        POST /v1/basket/items

        {"product_id": 104}
  - id: rest.conflict
    title: A valid request, refused
    prompt: Make the API answer **409**.
    hint: Follow every rule for the fields, but ask for more than the shelf holds.
    goal: { status: "409" }
    solution:
      - |
        POST /v1/basket/items

        {"product_id": 115, "quantity": 2}
    counterexample:
      - |
        POST /v1/basket/items

        {"product_id": 115, "quantity": 11}
  - id: rest.forbidden-order
    title: Not your parcel
    prompt: Show that you cannot read another customer's order.
    hint: The order has to exist. The shop's orders are numbered from 5001.
    goal: { operation: get_order, status: "403" }
    solution: [GET /v1/orders/5001]
    counterexample: [GET /v1/orders/1]
  - id: rest.safe-retry
    title: Twice sent, once ordered
    prompt: Send the same order twice, and get the same order back both times.
    hint: Give both requests the same `Idempotency-Key` header.
    goal: { status: "201", features: [idempotent-replayed], response: '{"status": "placed"}' }
    solution:
      - |
        POST /v1/orders
        Idempotency-Key: retry-1

        {"items": [{"product_id": 105, "quantity": 1}]}
      - |
        POST /v1/orders
        Idempotency-Key: retry-1

        {"items": [{"product_id": 105, "quantity": 1}]}
    counterexample:
      - |
        POST /v1/orders
        Idempotency-Key: retry-1

        {"items": [{"product_id": 105, "quantity": 1}]}
      - |
        POST /v1/orders
        Idempotency-Key: retry-2

        {"items": [{"product_id": 105, "quantity": 1}]}
  - id: rest.not-modified
    title: Nothing new
    prompt: Make the API answer **304**.
    hint: Read something, then read it again with its `ETag`, quotes included, in `If-None-Match`.
    goal: { status: "304" }
    solution:
      - GET /v1/categories
      - |
        GET /v1/categories
        If-None-Match: "4c927dea"
    counterexample: [GET /v1/categories, GET /v1/categories]
  - id: rest.lost-update
    title: Too late to edit
    prompt: Make the API answer **412**.
    hint: Change the basket with an `If-Match` header that is not its current `ETag`.
    goal: { status: "412" }
    solution:
      - |
        PATCH /v1/basket
        If-Match: "outdated"

        {"delivery_method": "express"}
    counterexample:
      - |
        PATCH /v1/basket

        {"delivery_method": "express"}

id: grpc
examples:
  - title: Read a product
    request: |
      GetProduct

      {"id": 104}
  - title: Stream products
    request: |
      ListProducts

      {"search": "lantern"}
  - title: Stream items to the basket
    request: |
      FillBasket

      {"product_id": 104, "quantity": 1}

      {"product_id": 105, "quantity": 3}
  - title: Place an order
    request: |
      PlaceOrder

      {"items": [
        {"product_id": 104, "quantity": 1}
      ]}
  - title: Set a deadline
    request: |
      QuoteDelivery
      deadline: 5000ms

      {"method": "STANDARD"}
  - title: Stream both ways
    request: |
      CheckStock

      {"product_id": 104, "quantity": 5}

      {"product_id": 107, "quantity": 5}
challenges:
  - id: grpc.read-order
    title: A first call
    prompt: Read your order 5908.
    hint: Find the method in the list, then look at the fields of its request.
    goal: { operation: GetOrder, response: '[{"id": 5908}]' }
    solution:
      - |
        GetOrder

        {"id": 5908}
    counterexample:
      - |
        GetProduct

        {"id": 5908}
  - id: grpc.not-found
    title: Nothing there
    prompt: End a call with `NOT_FOUND`.
    hint: The ID must be set, but must not belong to anything.
    goal: { status: NOT_FOUND }
    solution:
      - |
        GetProduct

        {"id": 999}
    counterexample:
      - |
        GetProduct

        {"id": 0}
  - id: grpc.permission-denied
    title: Known, but not allowed
    prompt: End a call with `PERMISSION_DENIED`.
    hint: Keep your token. Order 5001 belongs to someone else.
    goal: { status: PERMISSION_DENIED }
    solution:
      - |
        GetOrder

        {"id": 5001}
    counterexample:
      - |
        GetOrder
        authorization: Bearer wrong

        {"id": 5001}
  - id: grpc.failed-precondition
    title: Too late to cancel
    prompt: Make `CancelOrder` end with `FAILED_PRECONDITION`.
    hint: Your order 5908 was delivered weeks ago.
    goal: { operation: CancelOrder, status: FAILED_PRECONDITION }
    solution:
      - |
        CancelOrder

        {"id": 5908}
    counterexample:
      - |
        CancelOrder

        {"id": 9999}
  - id: grpc.hidden-zero
    title: The field that is not there
    prompt: Use `GetProduct` on the lamp whose response has no `stock` field.
    hint: A number that is 0 is left out. `ListProducts` shows every product.
    goal: { operation: GetProduct, response: '[{"id": 108}]' }
    solution:
      - |
        GetProduct

        {"id": 108}
    counterexample:
      - |
        GetProduct

        {"id": 107}
  - id: grpc.partial-update
    title: Change one thing
    prompt: Become a member while your name stays Robin Ellis.
    hint: Set just one field of `UpdateProfile`.
    goal: { operation: UpdateProfile, response: '[{"name": "Robin Ellis", "is_member": true}]' }
    solution:
      - |
        UpdateProfile

        {"is_member": true}
    counterexample:
      - |
        UpdateProfile

        {"name": "", "is_member": true}
  - id: grpc.request-id
    title: Label your call
    prompt: Make a successful call that carries an `x-request-id`.
    hint: It goes in the metadata, not in the message.
    goal: { status: OK, features: [request_id] }
    solution:
      - |
        GetProfile
        x-request-id: night-1
    counterexample: [GetProfile]
  - id: grpc.deadline
    title: Out of time
    prompt: Make `QuoteDelivery` end with `DEADLINE_EXCEEDED`.
    hint: See how long the call takes, then allow it a little less.
    goal: { operation: QuoteDelivery, status: DEADLINE_EXCEEDED }
    solution:
      - |
        QuoteDelivery
        deadline: 400ms
    counterexample:
      - |
        QuoteDelivery
        deadline: 5000ms
  - id: grpc.client-stream
    title: Many in, one out
    prompt: Use `FillBasket` to reach a subtotal of exactly $34.99.
    hint: Start with an empty basket. A Camp lantern and something for your feet will do it.
    goal: { operation: FillBasket, response: '[{"subtotal_cents": 3499}]' }
    solution:
      - |
        FillBasket

        {"product_id": 104, "quantity": 1}

        {"product_id": 133, "quantity": 1}
    counterexample:
      - |
        FillBasket

        {"product_id": 104, "quantity": 1}
  - id: grpc.unavailable
    title: Worth another try
    prompt: Make `PayOrder` end with `UNAVAILABLE`.
    hint: Place an order first. One of the test cards has a bank that never answers.
    goal: { operation: PayOrder, status: UNAVAILABLE, response: '{"code": "bank_unavailable"}' }
    solution:
      - |
        PlaceOrder

        {"items": [{"product_id": 105, "quantity": 1}]}
      - |
        PayOrder

        {"id": 6001, "card": "0119"}
    counterexample:
      - |
        PlaceOrder

        {"items": [{"product_id": 105, "quantity": 1}]}
      - |
        PayOrder

        {"id": 6001, "card": "0002"}

id: websocket
examples:
  - title: Check the connection
    request: '{"type": "ping"}'
  - title: Follow your orders
    request: '{"type": "subscribe", "channel": "orders"}'
  - title: Follow the stock
    request: '{"type": "subscribe", "channel": "stock"}'
  - title: Place an order
    request: |
      {"type": "place_order", "items": [
        {"product_id": 104, "quantity": 1}
      ]}
  - title: Pay for an order
    request: |
      {"type": "update_order",
       "order_id": 6001, "action": "pay"}
  - title: Stop following
    request: '{"type": "unsubscribe", "channel": "orders"}'
challenges:
  - id: websocket.numbered-ping
    title: Is anyone there?
    prompt: Get a `pong` whose `id` is the number 42.
    hint: A reply repeats the `id` of your message.
    goal: { response: '[{"type": "pong", "id": 42}]' }
    solution: ['{"type": "ping", "id": 42}']
    counterexample: ['{"type": "ping"}']
  - id: websocket.unreadable-message
    title: Still connected
    prompt: Get an `invalid_json` error, and notice that the connection stays open.
    hint: Leave out a quote or a brace.
    goal: { response: '[{"code": "invalid_json"}]' }
    solution: ['{"type": "ping"']
    counterexample: ['{"type": "pong"}']
  - id: websocket.unknown-channel
    title: No such channel
    prompt: Have a `subscribe` message refused for its channel.
    hint: The shop has only two channels. Invent a third.
    goal:
      response: >-
        [{"message": "channel: Input should be 'orders' or 'stock'."}]
    solution: ['{"type": "subscribe", "channel": "weather"}']
    counterexample: ['{"type": "subscribe", "channel": "stock"}']
  - id: websocket.first-event
    title: News without asking
    prompt: Receive a live `order.updated` event for a new order.
    hint: The server tells only those who subscribed before it happened.
    goal: { operation: event, response: '[{"type": "order.updated", "status": "placed"}]' }
    solution:
      - |
        {"type": "subscribe", "channel": "orders"}

        {"type": "place_order", "items": [{"product_id": 104, "quantity": 1}]}
    counterexample:
      - |
        {"type": "place_order", "items": [{"product_id": 104, "quantity": 1}]}

        {"type": "subscribe", "channel": "orders"}
  - id: websocket.one-product
    title: Just one shelf
    prompt: Subscribe to the stock of a single product.
    hint: "`subscribe` has an optional field for this."
    goal: { operation: subscribe, status: subscribed, features: [product_id] }
    solution: ['{"type": "subscribe", "channel": "stock", "product_id": 104}']
    counterexample: ['{"type": "subscribe", "channel": "stock"}']
  - id: websocket.sold-out
    title: The last jar
    prompt: Receive a live event that says a product's stock is now 0.
    hint: The shop has one jar of Wildflower honey, product 115.
    goal: { operation: event, response: '[{"type": "stock.updated", "stock": 0}]' }
    solution:
      - |
        {"type": "subscribe", "channel": "stock"}

        {"type": "place_order", "items": [{"product_id": 115, "quantity": 1}]}
    counterexample:
      - |
        {"type": "subscribe", "channel": "orders"}

        {"type": "place_order", "items": [{"product_id": 115, "quantity": 1}]}
  - id: websocket.shipped-event
    title: On its way
    prompt: Receive a live event for an order that has shipped.
    hint: An order cannot skip a step. It is paid and packed first.
    goal: { operation: event, response: '[{"status": "shipped"}]' }
    solution:
      - |
        {"type": "subscribe", "channel": "orders"}

        {"type": "place_order", "items": [{"product_id": 104, "quantity": 1}]}

        {"type": "update_order", "order_id": 6001, "action": "pay"}

        {"type": "update_order", "order_id": 6001, "action": "pack"}

        {"type": "update_order", "order_id": 6001, "action": "ship"}
    counterexample:
      - |
        {"type": "subscribe", "channel": "orders"}

        {"type": "place_order", "items": [{"product_id": 104, "quantity": 1}]}

        {"type": "update_order", "order_id": 6001, "action": "ship"}
  - id: websocket.forbidden-order
    title: Connected is not permitted
    prompt: Show that an open connection cannot read another customer's order.
    hint: Order 5001 is not yours.
    goal: { operation: get_order, response: '[{"code": "order_forbidden"}]' }
    solution: ['{"type": "get_order", "order_id": 5001}']
    counterexample: ['{"type": "get_order", "order_id": 5908}']
  - id: websocket.restart
    title: Back in a moment
    prompt: Make the server close the connection with code **1012**.
    hint: One of the messages makes the server act as if it were being updated.
    goal: { operation: close, status: "1012" }
    solution: ['{"type": "restart"}']
    counterexample: ['{"type": "close"}']
  - id: websocket.catch-up
    title: What did I miss?
    prompt: Have the server replay an event that happened before you subscribed.
    hint: Cause an event first. Then subscribe with `after` set to a lower sequence.
    goal: { operation: subscribe, response: '[{"type": "subscribed"}, {}]' }
    solution:
      - |
        {"type": "place_order", "items": [{"product_id": 104, "quantity": 1}]}

        {"type": "subscribe", "channel": "orders", "after": 0}
    counterexample: ['{"type": "subscribe", "channel": "orders", "after": 0}']

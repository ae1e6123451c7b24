id: websocket-api
title: The live tracker
order: 14
difficulty: hard
topic: WebSocket
protocol: websocket
mission:
  time: "03:05"
  sender: support
  message: One customer says, "It told me twice that my order was placed, and then it went backward." Another never heard that hers was cancelled. I believe them both. Can you listen to what the live updates really say?
requirements:
  - id: websocket-api.once
    title: Each event once
    text: A connection gets each event once. Subscribing to a channel again replaces the earlier subscription.
  - id: websocket-api.unsubscribe
    title: Unsubscribing
    text: After `unsubscribe`, that channel's events stop. Other channels carry on.
  - id: websocket-api.filter
    title: One product's stock
    text: A `stock` subscription with a `product_id` gets events for that product only.
  - id: websocket-api.orders
    title: Order events
    text: The `orders` channel sends `order.updated` for every change of an order's status.
  - id: websocket-api.replay
    title: Catching up
    text: Subscribing with `after` sends only the events with a higher `sequence` than that number.
  - id: websocket-api.sequence
    title: The order of events
    text: Events arrive with rising `sequence` numbers, whether live or replayed.
  - id: websocket-api.reply-id
    title: Matching replies
    text: When a message has an `id`, its reply has the same `id`.
  - id: websocket-api.restart
    title: Restarts
    text: A restarting server closes with **1012**, which tells clients to reconnect. **1000** tells them not to. The `restart` message lets you try it.
defects:
  - id: websocket-second-subscription-duplicates
    requirement: websocket-api.once
    kind: state
    hints:
      - An app subscribes each time that its screen opens.
      - Subscribe to one channel twice, then cause an event.
    severity: medium
    severity_reason: Customers get repeated notices and may think that they ordered twice.
    report:
      title: Subscribing twice delivers every event twice
      steps:
        - Send subscribe for the orders channel, twice.
        - Send place_order with one Camp lantern (104).
      expected: One order.updated arrives.
      actual: Two order.updated messages arrive, with the same sequence.
    signature:
      subject: subscribe, subscription
      condition: again, second, 2 times
      wrong: duplicate, 2 order, 2 events, 2 messages, 2 copies
      correct: once, 1 order, 1 event, 1 message
  - id: websocket-unsubscribe-ignored
    requirement: websocket-api.unsubscribe
    kind: state
    hints:
      - A confirmation is only a claim. Check that it is true.
      - Leave a channel, then cause an event on it.
    severity: medium
    severity_reason: The app keeps using data and battery, and shows updates that the customer turned off.
    report:
      title: Events keep arriving after unsubscribe
      steps:
        - Send subscribe for the orders channel.
        - Send unsubscribe for it, and wait for unsubscribed.
        - Send place_order with one Camp lantern (104).
      expected: No order.updated arrives.
      actual: An order.updated arrives for the new order.
    after_incomplete_fix: The channel's events now stop, but so do the events of the connection's other channel.
    signature:
      subject: unsubscribe
      wrong: arrive, keep, still, continue, receive, ignore, not accepted
      correct: stop
  - id: websocket-product-filter-ignored
    requirement: websocket-api.filter
    kind: validation
    hints:
      - Test a filter with something that it should keep out.
      - Watch one product's stock and order a different product.
    severity: medium
    severity_reason: A product's page can show another product's stock as its own.
    report:
      title: A stock subscription for one product gets every product's events
      steps:
        - Send subscribe for the stock channel with product_id 115.
        - Send place_order with one Camp lantern (104).
      expected: No stock.updated arrives.
      actual: A stock.updated arrives for product 104.
    signature:
      subject: stock
      condition: filter, product_id, 1 product, other product, another product, different product
      wrong: arrive, receive, every product, all products, other products, ignore
      correct: only
  - id: websocket-cancellation-not-sent
    requirement: websocket-api.orders
    kind: state
    hints:
      - A missing message shows no error. List the events that you expect before you look.
      - Not every order ends with a delivery.
    severity: high
    severity_reason: The tracker keeps showing a cancelled order as if it were on its way.
    report:
      title: Cancelling an order sends no order.updated
      steps:
        - Send subscribe for the orders channel.
        - Send place_order with one Camp lantern (104).
        - Send update_order for order 6001 with the action cancel.
      expected: An order.updated arrives with the status cancelled.
      actual: The reply shows the order as cancelled, but no event arrives.
    signature:
      subject: event, order updated, notification
      condition: cancel, cancellation
      wrong: not event, not order, not notification, nothing, missing
      correct: arrive, receive, send, sent
  - id: websocket-replay-repeats-event
    requirement: websocket-api.replay
    kind: boundary
    hints:
      - A client that reconnects tells the server the last event that it saw.
      - Subscribe with after set to the exact sequence of an event.
    severity: medium
    severity_reason: Every reconnection repeats a notice that the customer has already seen.
    report:
      title: A replay includes the event whose sequence equals after
      steps:
        - Send place_order with one Camp lantern (104). Its order event has sequence 1.
        - Send subscribe for the orders channel with after 1.
      expected: No event is replayed.
      actual: The event with sequence 1 arrives again.
    signature:
      subject: replay, after
      condition: equal, same, already, sequence, after 1
      wrong: again, duplicate, include, inclusive
      correct: not event, only later, only newer
  - id: websocket-replay-reversed
    requirement: websocket-api.sequence
    kind: sorting-and-paging
    hints:
      - One missed event can't be in the wrong order. Miss several.
      - Place and pay for an order before you subscribe with after.
    severity: high
    severity_reason: After reconnecting, the tracker ends on the oldest status and stays wrong.
    report:
      title: Missed events are replayed newest first
      steps:
        - Send place_order with one Camp lantern (104).
        - Send update_order for order 6001 with the action pay.
        - Send subscribe for the orders channel with after 0.
      expected: The event for placed arrives, then the one for paid.
      actual: The event for paid arrives, then the one for placed.
    signature:
      subject: replay, missed events
      wrong: newest first, latest first, reverse, backwards, descending, wrong order, paid first
      correct: oldest first, ascending, placed first, in order
  - id: websocket-pong-loses-id
    requirement: websocket-api.reply-id
    kind: contract
    hints:
      - The rule covers every type of message, even the simplest.
      - Check that the connection is alive, and number your check.
    severity: medium
    severity_reason: A client that waits for its own pong decides that a healthy connection is dead, and reconnects.
    report:
      title: A pong does not repeat the ping's id
      steps:
        - Send ping with id 7.
        - Read the reply.
      expected: The pong has id 7.
      actual: The pong has id null.
    signature:
      subject: pong
      wrong: null, missing, empty, not id, not repeat, not echo
      correct: same id, id 7, repeat, echo
  - id: websocket-restart-closes-normally
    requirement: websocket-api.restart
    kind: error-handling
    hints:
      - The way a connection ends is a message too.
      - Make the server restart and read the close code.
    severity: high
    severity_reason: After every release, no open tracker reconnects, and all of them stop updating.
    report:
      title: A restart closes the connection with 1000 instead of 1012
      steps:
        - Connect and wait for welcome.
        - Send restart.
      expected: The connection closes with code 1012.
      actual: The connection closes with code 1000.
    signature:
      subject: restart
      wrong: 1000, normal
      correct: 1012

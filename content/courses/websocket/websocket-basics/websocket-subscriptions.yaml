id: websocket-subscriptions
title: The lantern with the tea's stock
topic: Subscriptions
minutes: 10
scenario: websocket-api
brief:
  time: 00:10
  sender: warehouse
  message: The lantern page just said 119 in stock. I have 25. Then it said 24. Then 118. I have not moved.
steps:
  - id: websocket-subscriptions.subscribe
    kind: text
    title: Say what you want to hear
    body: |
      An open socket does not bring all the shop's news. The client makes a [subscription](term:subscription) to a [channel](term:channel), a named stream of news. Moonbasket has `orders` and `stock`.

      ```websocket run
      {"type": "subscribe",
       "channel": "orders"}

      {"type": "place_order", "items": [
        {"product_id": 104, "quantity": 1}]}
      ```

      ```websocket
      {"type": "subscribed",
       "channel": "orders"}

      {"type": "order"}

      {"type": "order.updated",
       "order_id": 6001, "status": "placed"}
      ```

      The first two are replies. The third is an **event**: news for whoever subscribed. Channels are the shop's own design, so each product's documentation gives its rules.
  - id: websocket-subscriptions.wscat
    kind: image
    title: Talk without a page
    body: |
      [wscat](term:wscat) lets you be the client. In a terminal, `wscat -c` and an address opens a connection. Here `$WS` holds the address, and `-H "$AUTH"` adds the header that signs you in.

      Lines that you type start with `>`, and received lines with `<`.

      Wait for `subscribed` before you cause a change. Otherwise, a missing event may only mean that you were not listening yet.
    image:
      file: websocket-subscriptions/wscat.webp
      alt: A terminal running wscat. After a subscribe message for the stock channel, the marked reply says subscribed.
  - id: websocket-subscriptions.filter
    kind: text
    title: Test what must not arrive
    body: |
      A `product_id` narrows the stock channel to one product. To test that filter, change one product that matches and one that does not.

      ```websocket run
      {"type": "subscribe",
       "channel": "stock", "product_id": 112}

      {"type": "place_order", "items": [
        {"product_id": 105, "quantity": 1},
        {"product_id": 112, "quantity": 2}]}
      ```

      ```websocket
      {"type": "stock.updated",
       "product_id": 112, "stock": 7}
      ```

      No event comes for 105. That silence means something because the event for 112 shows that the connection works.
  - id: websocket-subscriptions.rules
    kind: text
    title: The life of a subscription
    body: |
      | You send | Moonbasket's rule |
      | --- | --- |
      | `subscribe` | Events start from now |
      | The same channel again | It replaces the earlier subscription |
      | `unsubscribe` | That channel stops; others continue |
      | An unknown channel | An `error`; the socket stays open |

      Subscriptions belong to one connection, and end with it.

      Each row is a test. Pages subscribe when a screen opens and should unsubscribe when it closes, so also move between screens several times and count the events.
  - id: websocket-subscriptions.run-stock
    kind: task
    task:
      type: typed
      prompt: With any mission switched off, reset your sandbox and run this. What `stock` does the event report?
      evidence: |
        ```websocket setup
        {"type": "subscribe",
         "channel": "stock", "product_id": 113}

        {"type": "place_order", "items": [
          {"product_id": 110, "quantity": 2},
          {"product_id": 113, "quantity": 3}]}
        ```
      accepted:
        - "49"
      mistakes:
        - answers:
            - "3"
          explanation: That is the quantity ordered. The event says what is left.
        - answers:
            - "62"
          explanation: That is product 110, which this filter leaves out.
      hints:
        - Look past the replies.
        - Find the message of type stock.updated.
        - Read its last field.
      explanation: There were 52 mugs, and 3 were ordered. The tea's change is filtered out.
  - id: websocket-subscriptions.predict
    kind: task
    task:
      type: match
      prompt: "Each is a new Moonbasket connection. An order for product 104 is then placed: match what each one hears."
      pairs:
        - id: subscribed-orders
          left: Subscribed to `orders`
          right: Only `order.updated`
          explanation: It did not ask for stock.
        - id: subscribed-stock
          left: Subscribed to `stock` for 104
          right: Only `stock.updated`
          explanation: The product matches its filter.
        - id: subscribed-stock-for
          left: Subscribed to `stock` for 109
          right: No event
          explanation: The filter leaves out 104.
        - id: subscribed-both
          left: Subscribed to both channels, unfiltered
          right: Two events
          explanation: One comes from each channel.
      hints:
        - An order changes two things.
        - Check the channel first.
        - Then check the filter.
      explanation: An event must match both the channel and its filter.
  - id: websocket-subscriptions.stop-test
    kind: task
    task:
      type: order
      prompt: Put this test of `unsubscribe` in order. It must first prove that events were arriving.
      items:
        - id: subscribe-wait
          text: Subscribe, and wait for the reply
          explanation: Listening starts here.
        - id: change-stock
          text: Change the stock, and see an event
          explanation: This proves that the subscription worked.
        - id: unsubscribe-wait
          text: Unsubscribe, and wait for the reply
          explanation: Now the server has agreed to stop.
        - id: change-stock-see
          text: Change the stock, and see no event
          explanation: This silence is the result.
      hints:
        - Silence alone proves little.
        - Show that it works before you stop it.
        - End with the change that must stay unheard.
      explanation: The same change gives an event before, and none after. Only the unsubscribe differs.
  - id: websocket-subscriptions.replace
    kind: task
    task:
      type: gap
      prompt: On a correct Moonbasket server, you subscribe to `stock` for 104, then to `stock` for 109. Someone orders both products.
      text: The number of stock events that you get is {{count}}, and the last is for product {{product}}.
      gaps:
        - id: count
          accepted:
            - "1"
            - one
          explanation: Only one subscription is left.
          mistakes:
            - answers:
                - "2"
                - two
              explanation: The second subscription does not add to the first.
        - id: product
          accepted:
            - "109"
          explanation: The newer filter applies.
          mistakes:
            - answers:
                - "104"
              explanation: That subscription was replaced.
      hints:
        - Both subscriptions name the same channel.
        - What does a second one do to the first?
        - Apply only the filter that remains.
      explanation: Subscribing to a channel again replaces its filter.
  - id: websocket-subscriptions.cause
    kind: task
    task:
      type: multi
      prompt: You record the page of the lantern, product 104, which shows each number in turn. Which two faults does this show?
      evidence: |
        | Direction | Message | `product_id` |
        | --- | --- | --- |
        | Sent | `subscribe` to `stock` | Left out |
        | Received | `subscribed` | |
        | Received | `stock` is 24 | 104 |
        | Received | `stock` is 118 | 109 |
      options:
        - id: page-subscribes
          text: The page subscribes without a filter
          correct: true
          explanation: It asked for the stock of every product.
        - id: page-shows
          text: The page shows a number without checking its product
          correct: true
          explanation: It put the tea's stock beside the lantern.
        - id: server-sends
          text: The server sends an event that nobody asked for
          explanation: The subscription named no product, so both events belong.
        - id: server-sends-each
          text: The server sends each of its stock events two times over
          explanation: The two events are for different products.
      hints:
        - Compare what was asked with what came.
        - Did the server do anything that it was not asked to do?
        - What should the page have done with the last event?
      explanation: The page asked for every product, and then trusted every event. The server did nothing wrong.
resolution:
  time: 00:42
  title: That was the tea
  body: The page forgot its filter. Tomas adds it, and the page now checks the product of each event too. Rosa's lanterns stay at 24. You can test what a subscription must send, and what it must not.
cards:
  - id: websocket-subscriptions.card-subscription
    front: What is a subscription?
    back: A request to be sent a kind of news until you say stop.
  - id: websocket-subscriptions.card-event
    front: How does an event differ from a reply?
    back: A reply answers your message. An event goes to whoever subscribed.
  - id: websocket-subscriptions.card-filter
    front: Which two changes test a filter?
    back: One that matches it and one that does not.
  - id: websocket-subscriptions.card-wait
    front: When is it safe to cause the change in a subscription test?
    back: After the server confirms the subscription.
  - id: websocket-subscriptions.card-wscat
    front: What do > and < mean in wscat?
    back: Sent and received.
questions:
  - id: websocket-subscriptions.question-quiet
    prompt: You connect to Moonbasket and get `welcome`. An order ships, but no event comes. What do you check first?
    options:
      - id: whether-you
        text: Whether you subscribed
        correct: true
        explanation: A connection alone brings no events.
      - id: whether-handshake
        text: Whether the handshake passed
        explanation: The welcome shows that it did.
      - id: whether-order
        text: Whether the order has a coupon
        explanation: Coupons do not affect events.
      - id: whether-you-polled
        text: Whether you polled often enough
        explanation: Events need no polling.
  - id: websocket-subscriptions.question-grows
    prompt: After three visits to one screen, each event arrives three times. What is the likely cause?
    options:
      - id: each-visit
        text: Each visit adds a subscription
        correct: true
        explanation: The old ones were never removed or replaced.
      - id: each-event
        text: Each event is split into three frames
        explanation: Frames are joined into one message.
      - id: filter-too
        text: The filter is too narrow
        explanation: That would give fewer events.
      - id: network-slow
        text: The network is slow
        explanation: Slowness makes no copies.
  - id: websocket-subscriptions.question-other-channel
    prompt: You follow `orders` and `stock`, then unsubscribe from `stock`. What should happen?
    options:
      - id: order-events
        text: Order events continue
        correct: true
        explanation: Only the named channel stops.
      - id: connection-closes
        text: The connection closes
        explanation: Unsubscribing leaves it open.
      - id: both-channels
        text: Both channels go quiet
        explanation: That removes too much.
      - id: stock-events
        text: Stock events come without numbers
        explanation: They should not come at all.
  - id: websocket-subscriptions.question-weak
    prompt: A filter test changes only the chosen product and sees its event. Which defect would it miss?
    options:
      - id: filter-lets
        text: The filter lets everything through
        correct: true
        explanation: No other product changed, so nothing could leak.
      - id: filter-lets-nothing
        text: The filter lets nothing through
        explanation: The event would be missing.
      - id: subscription-always
        text: The subscription is always refused
        explanation: No event would come.
      - id: chosen-products
        text: The chosen product's event is never sent
        explanation: The test waits for exactly that.
  - id: websocket-subscriptions.question-why-wscat
    prompt: Why repeat a page's failing subscription in wscat?
    options:
      - id: see-servers
        text: To see the server's behavior without the page
        correct: true
        explanation: If it fails there too, the page's code is not needed for the failure.
      - id: get-events
        text: To get events that the server hides from browsers
        explanation: It gets the same messages.
      - id: skip-handshake
        text: To skip the handshake
        explanation: wscat makes one too.
      - id: check-pages
        text: To check the page's layout
        explanation: wscat draws no page.

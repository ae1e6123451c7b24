id: websocket-clients
title: Two screens, one jar of honey
topic: Several clients at once
minutes: 11
scenario: websocket-api
brief:
  time: 05:00
  sender: test-lead
  message: Live stock passed every test on one screen. Since we added a second server, some customers see honey that is already sold. How many screens did our tests use? And how many do you need?
steps:
  - id: websocket-clients.broadcast
    kind: text
    title: One acts, the others watch
    body: |
      A reply goes to the connection that asked. An event is [broadcast](term:broadcast) to every connection that subscribed and may see it. With one screen, you cannot tell these apart.

      | Client | Role in the test | Expects |
      | --- | --- | --- |
      | A | Pays for an order | The reply |
      | B | Same customer, subscribed | The event |
      | C | Another customer, subscribed | Nothing |

      Two tabs share their sign-in, so use another browser profile for C. Then close A, and check that B still gets news.
  - id: websocket-clients.race
    kind: text
    title: Both want the last one
    body: |
      There is one jar of honey, product 115. Here are two orders for it:

      ```websocket run
      {"type": "place_order", "id": "a",
       "items": [
        {"product_id": 115, "quantity": 1}]}

      {"type": "place_order", "id": "b",
       "items": [
        {"product_id": 115, "quantity": 1}]}
      ```

      ```websocket
      {"type": "order", "id": "a"}

      {"type": "error", "id": "b",
       "code": "insufficient_stock"}
      ```

      These ran in turn. From two connections at once, both might pass the stock check before either takes the jar: a [race condition](term:race-condition). Repeat that test many times. Either client may win, but exactly one must.
  - id: websocket-clients.servers
    kind: text
    title: Many servers, slow clients
    body: |
      A large shop runs several servers, and each socket is attached to one. The servers have to pass events to each other. A test system with a single server cannot show whether they do.

      Clients also differ in speed. If a phone reads 10 events a second while 30 are sent, 20 more are waiting every second.

      The server needs [backpressure](term:backpressure), a way to limit that queue. It might send only the newest value, or disconnect the slow client. Test that one slow client does not delay the others.
  - id: websocket-clients.run-cancel
    kind: task
    task:
      type: typed
      prompt: Reset your sandbox and run this. What `stock` would every watcher of product 107 see in the last event?
      evidence: |
        ```websocket setup
        {"type": "subscribe",
         "channel": "stock", "product_id": 107}

        {"type": "place_order", "items": [
          {"product_id": 107, "quantity": 2}]}

        {"type": "place_order", "items": [
          {"product_id": 107, "quantity": 1}]}

        {"type": "update_order",
         "order_id": 6001, "action": "cancel"}
        ```
      accepted:
        - "2"
        - two
      mistakes:
        - answers:
            - "0"
            - zero
          explanation: That is before the cancellation.
        - answers:
            - "3"
            - three
          explanation: Only the first order was cancelled.
      hints:
        - Three stock events arrive.
        - A cancellation returns goods to the shelf.
        - Read the final one.
      explanation: The stock goes from 3 to 1 to 0, and the cancellation returns 2. Every subscriber must end on that value.
  - id: websocket-clients.audience
    kind: task
    task:
      type: match
      prompt: Robin pays for an order over her phone's socket. Match each connection with what it should get.
      pairs:
        - id: her-phone
          left: Her phone, subscribed to `orders`
          right: The reply and the event
          explanation: It asked, and it also listens.
        - id: her-laptop
          left: Her laptop, subscribed to `orders`
          right: Only the event
          explanation: It listens, but did not ask.
        - id: strangers-phone
          left: A stranger's phone, subscribed to `orders`
          right: Nothing about it
          explanation: The order is private.
      hints:
        - Who sent the request?
        - Who subscribed?
        - Who may see this order?
      explanation: Replies follow the connection. Events follow subscriptions and permission.
  - id: websocket-clients.race-results
    kind: task
    task:
      type: multi
      prompt: Two customers order the last jar at the same moment, on four separate tries. Which two results are defects?
      options:
        - id: both-get
          text: Both get an order, and the stock is −1
          correct: true
          explanation: The jar was sold twice.
        - id: both-are
          text: Both are refused, and the stock is 0
          correct: true
          explanation: The jar left the stock, though nobody bought it.
        - id: first-customer
          text: The first customer gets it, and the stock is 0
          explanation: One jar, one order.
        - id: second-customer
          text: The second customer gets it, and the stock is 0
          explanation: Either may win.
      hints:
        - It does not matter who wins.
        - Count the orders.
        - Orders and remaining stock must add up to one.
      explanation: When timing varies, check the rule that must always hold.
  - id: websocket-clients.queue
    kind: task
    task:
      type: gap
      prompt: A server sends 50 events a second, and a slow client reads 20. Its queue starts empty, and it is disconnected at 600 waiting events.
      text: The queue grows by {{growth}} events a second, and reaches the limit after {{seconds}} seconds.
      gaps:
        - id: growth
          accepted:
            - "30"
            - thirty
          explanation: 50 arrive and 20 leave.
          mistakes:
            - answers:
                - "50"
              explanation: The client does read some.
        - id: seconds
          accepted:
            - "20"
            - twenty
          explanation: 600 divided by 30 is 20.
          mistakes:
            - answers:
                - "12"
              explanation: That assumes that the client reads nothing.
      hints:
        - Compare what enters with what leaves.
        - The difference stays in the queue.
        - Divide the limit by that difference.
      explanation: A five-second test would never reach this limit.
  - id: websocket-clients.cause
    kind: task
    task:
      type: single
      prompt: All watchers are subscribed to the honey's stock. What pattern do you report?
      evidence: |
        | Buyer's server | Watcher's server | Event |
        | --- | --- | --- |
        | 1 | 1 | Arrives |
        | 1 | 2 | Missing |
        | 2 | 2 | Arrives |
        | 2 | 1 | Missing |
      options:
        - id: events-stay
          text: Events stay on the server where they began
          correct: true
          explanation: They arrive only when both clients share a server.
        - id: server-2
          text: Server 2 does not send any events to its watchers
          explanation: It does in the third row.
        - id: only-buyers
          text: Only the buyer's own connection gets events
          explanation: Watchers get them in two rows.
        - id: about-half
          text: About half of the events are lost at random
          explanation: The servers predict every result.
      hints:
        - Does either server always fail?
        - Compare the two rows that work.
        - What do the failing rows share?
      explanation: Each server tells only its own clients. That looked random until you recorded where each was connected.
resolution:
  time: 05:47
  title: Everyone hears it
  body: The two servers never shared their events. Tomas connects them, and the honey sells out on every screen together. Maren adds your table to the release checks. You can now test a live feature from handshake to crowd.
cards:
  - id: websocket-clients.card-broadcast
    front: Who should get a broadcast event?
    back: Every connection that subscribed and may see it.
  - id: websocket-clients.card-three
    front: Which three clients test a private broadcast?
    back: One that acts, one that should hear, and one that must not.
  - id: websocket-clients.card-race
    front: What is a race condition?
    back: A defect that depends on the timing of overlapping actions.
  - id: websocket-clients.card-servers
    front: What can a test with one server not show?
    back: Whether events reach clients on other servers.
  - id: websocket-clients.card-backpressure
    front: What is backpressure for?
    back: Keeping a slow receiver's queue from growing without limit.
questions:
  - id: websocket-clients.question-tabs
    prompt: Why are two ordinary tabs a poor way to test two different customers?
    options:
      - id: they-share
        text: They share one sign-in
        correct: true
        explanation: Use separate browser profiles.
      - id: only-one
        text: Only one tab can open a socket
        explanation: Each can open its own.
      - id: they-get
        text: They get events in opposite orders
        explanation: Tabs do not reverse events.
      - id: they-cannot
        text: They cannot show the same page
        explanation: They can.
  - id: websocket-clients.question-newest
    prompt: A customer opens a second device, and the first stops getting events though it stays connected. What is the likely cause?
    options:
      - id: server-remembers
        text: The server remembers one socket for each customer
        correct: true
        explanation: The new one replaced the old in its list.
      - id: first-devices
        text: The first device's handshake was refused by the server
        explanation: It was getting events before.
      - id: customers-token
        text: The customer's token has expired
        explanation: The second device would be affected too.
      - id: websocket-allows
        text: WebSocket allows one device
        explanation: It has no such rule.
  - id: websocket-clients.question-once
    prompt: A test of two simultaneous orders passes once. What does that show about races?
    options:
      - id: little-as
        text: Little, as the timing varies
        correct: true
        explanation: Repeat it many times.
      - id: server-has
        text: That the server has no race
        explanation: The requests may not have overlapped.
      - id: first-client
        text: That the first client always wins
        explanation: One try shows no rule.
      - id: stock-check
        text: That the stock check can be removed
        explanation: The check is what protects the stock.
  - id: websocket-clients.question-slow
    prompt: One slow phone makes updates late for everyone. What is the server probably doing?
    options:
      - id: waiting-for
        text: Waiting for it before sending to the rest
        correct: true
        explanation: One receiver holds up the broadcast.
      - id: dropping-as
        text: Dropping it as soon as its queue becomes full
        explanation: That would protect the others.
      - id: sending-only
        text: Sending it only the newest value
        explanation: That would reduce the work.
      - id: keeping-separate
        text: Keeping a separate queue for it
        explanation: That would isolate the delay.
  - id: websocket-clients.question-button
    prompt: A page disables Buy when a stock event says 0. Why must the server still check the stock?
    options:
      - id: order-can
        text: An order can be sent just before the event arrives
        correct: true
        explanation: Every screen is slightly behind.
      - id: disabled-button
        text: A disabled button keeps on sending new orders
        explanation: It sends none.
      - id: stock-events
        text: Stock events cannot carry a zero
        explanation: They can.
      - id: event-closes
        text: The event closes the connection
        explanation: It stays open.

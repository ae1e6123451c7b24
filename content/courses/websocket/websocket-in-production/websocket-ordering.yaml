id: websocket-ordering
title: The parcel that went backward
topic: Order and duplicates
minutes: 11
scenario: websocket-api
brief:
  time: 02:05
  sender: support
  message: “It said Shipped. Then it said Packed. Did you take my parcel off the van?” We did not. Rosa checked. Why would the tracker go backward?
steps:
  - id: websocket-ordering.promise
    kind: text
    title: What the connection promises
    body: |
      On one connection, messages arrive in the order in which they were sent. The network does not shuffle or copy them.

      That promise starts only when the server sends. Behind the socket, several programs may prepare events, and a slow one can hand over old news late.

      | Event | Happened | Sent |
      | --- | --- | --- |
      | Placed | 02:00:01 | 02:00:04 |
      | Paid | 02:00:02 | 02:00:03 |

      The socket faithfully delivers Paid and then Placed. So the last message to arrive is not always the latest news.
  - id: websocket-ordering.numbers
    kind: text
    title: Number the events
    body: |
      Moonbasket gives each event a [sequence number](term:sequence-number) when it happens.

      ```websocket run
      {"type": "subscribe",
       "channel": "orders"}

      {"type": "place_order", "items": [
        {"product_id": 104, "quantity": 1}]}

      {"type": "update_order",
       "order_id": 6001, "action": "pay"}
      ```

      ```websocket
      {"sequence": 1, "status": "placed"}

      {"sequence": 3, "status": "paid"}
      ```

      Where is 2? It was the lantern's stock event. All of Moonbasket's channels share one counter, so one channel has gaps. Before you report a lost event, find out what the numbers count.
  - id: websocket-ordering.copies
    kind: text
    title: The same news twice
    body: |
      A sender that is unsure whether an event arrived may send it again. That is [at-least-once delivery](term:at-least-once-delivery). The client needs [deduplication](term:deduplication): it recognizes the number and ignores the copy.

      | Event says | Applied twice |
      | --- | --- |
      | Stock is 20 | Still 20 |
      | ==Stock fell by 2== | Falls by 4 |

      Moonbasket's events carry the whole new value. So its page can use one rule for each order or product: apply an event only if its number is **higher** than the last one applied.

      Check sounds and notifications too. A copy can leave the screen right and still ring twice.
  - id: websocket-ordering.run-sequence
    kind: task
    task:
      type: typed
      prompt: Reset your sandbox and run this. What is the `sequence` of the event with the status `paid`?
      evidence: |
        ```websocket setup
        {"type": "subscribe",
         "channel": "orders"}

        {"type": "place_order", "items": [
          {"product_id": 101, "quantity": 2},
          {"product_id": 105, "quantity": 4},
          {"product_id": 109, "quantity": 1}]}

        {"type": "update_order",
         "order_id": 6001, "action": "pay"}
        ```
      accepted:
        - "5"
        - five
      mistakes:
        - answers:
            - "2"
            - two
          explanation: It is your second event, but stock events use numbers too.
      hints:
        - Skip the replies of type order.
        - Find the second order.updated.
        - Expect a gap after the first.
      explanation: Placing is 1, the three products' stock events are 2 to 4, and paying is 5.
  - id: websocket-ordering.apply
    kind: task
    task:
      type: gap
      prompt: A page follows the higher-number rule and has applied nothing yet. These events arrive for one product, from top to bottom.
      evidence: |
        | Sequence | Stock |
        | --- | --- |
        | 11 | 9 |
        | 14 | 6 |
        | 14 | 6 |
        | 12 | 8 |
      text: The page ends with a stock of {{stock}}. The number of events that it ignores is {{ignored}}.
      gaps:
        - id: stock
          accepted:
            - "6"
            - six
          explanation: Event 14 is the newest.
          mistakes:
            - answers:
                - "8"
                - eight
              explanation: That arrived last, but happened earlier.
        - id: ignored
          accepted:
            - "2"
            - two
          explanation: It ignores the copy of 14, and the late 12.
          mistakes:
            - answers:
                - "1"
                - one
              explanation: An equal number is not higher, and neither is a lower one.
      hints:
        - Keep the highest number so far in mind.
        - Compare each row with it.
        - Equal is not higher.
      explanation: The page applies 11 and 14. One rule handles both the copy and the late event.
  - id: websocket-ordering.patterns
    kind: task
    task:
      type: match
      prompt: You listen to all channels, unfiltered, so every number should come once and in order. Match each list with its problem.
      pairs:
        - id: value-21
          left: 21, 22, 22, 23
          right: A duplicate
          explanation: One number comes twice.
        - id: value-21-23
          left: 21, 23, 22, 24
          right: A late event
          explanation: All are there, but two changed places.
        - id: value-21-22
          left: 21, 22, 24, 25
          right: A missing event
          explanation: 23 never comes.
        - id: value-21-22-23
          left: 21, 22, 23, 24
          right: No problem
          explanation: Each number follows the one before.
      hints:
        - Look for a repeated number.
        - Then look for a step down.
        - Check whether a skipped number comes later.
      explanation: A gap proves a loss only when you should be getting every number.
  - id: websocket-ordering.harmful
    kind: task
    task:
      type: multi
      prompt: A client has no deduplication. Which two events do harm when they arrive twice in a row?
      options:
        - id: add-50
          text: Add 50 points to the balance
          correct: true
          explanation: The balance gains 100.
        - id: append-this
          text: Append this line to the chat
          correct: true
          explanation: The line appears twice.
        - id: set-orders
          text: Set the order's status to paid
          explanation: It is paid either way.
        - id: set-stock
          text: Set the stock of 104 to 12
          explanation: It is 12 either way.
      hints:
        - Apply each event once, and note the result.
        - Now apply it again.
        - Which results changed?
      explanation: Setting a value can be repeated. Adding something cannot.
  - id: websocket-ordering.cause
    kind: task
    task:
      type: single
      prompt: The customer's page received these on one connection, from top to bottom, and ended on Packed. What fixes the page?
      evidence: |
        | Sequence | Status |
        | --- | --- |
        | 40 | paid |
        | 47 | shipped |
        | 44 | packed |
      options:
        - id: ignore-number
          text: Ignore a number below the last one applied
          correct: true
          explanation: Event 44 is older than 47.
        - id: ignore-any
          text: Ignore any number that it has seen before
          explanation: 44 comes only once, so it would be applied.
        - id: wait-until
          text: Wait until every missing number has arrived
          explanation: Other channels use those numbers. It would wait forever.
        - id: reconnect-whenever
          text: Reconnect whenever it sees a gap
          explanation: Gaps are normal on one channel.
      hints:
        - Which event happened last?
        - Is any event a copy?
        - Try each rule on the third row.
      explanation: The server sent old news late, and the page took it for the newest. Both deserve a report.
resolution:
  time: 02:38
  title: Forward only
  body: A slow worker sent Packed after Shipped. Tomas sends events in sequence now, and the page ignores older numbers. You can tell a late event from a copy, and a normal gap from a loss.
cards:
  - id: websocket-ordering.card-order
    front: What order does one WebSocket connection keep?
    back: The order of sending, which may differ from the order of happening.
  - id: websocket-ordering.card-sequence
    front: What does a sequence number show?
    back: Where an event belongs in the order of events.
  - id: websocket-ordering.card-gap
    front: When is a gap in sequence numbers normal?
    back: When the counter is shared with events that you do not receive.
  - id: websocket-ordering.card-least
    front: What must a client expect from at-least-once delivery?
    back: Duplicates.
  - id: websocket-ordering.card-safe
    front: "Which is safe to apply twice: “stock is 5” or “stock fell by 1”?"
    back: “Stock is 5”.
questions:
  - id: websocket-ordering.question-sent
    prompt: A server sends A and then B on one connection. Both arrive. In which order?
    options:
      - id: then-b
        text: A, then B
        correct: true
        explanation: One connection keeps the order.
      - id: smaller-one
        text: The smaller one first
        explanation: Size does not let a message overtake.
      - id: b-then
        text: B, then A
        explanation: The newest does not go first.
      - id: either-order
        text: Either order
        explanation: That can happen across connections only.
  - id: websocket-ordering.question-twice
    prompt: A page shows 30 in stock. “Stock fell by 3” arrives twice by mistake, and both are applied. What does it show?
    options:
      - id: value-24
        text: "24"
        correct: true
        explanation: It subtracts 3 twice.
      - id: value-27
        text: "27"
        explanation: That needs deduplication.
      - id: value-30
        text: "30"
        explanation: The copies do not cancel out.
      - id: value-33
        text: "33"
        explanation: Both events subtract.
  - id: websocket-ordering.question-same-text
    prompt: Two chat events both say “Yes”, with sequence numbers 8 and 9. What should the page do?
    options:
      - id: show-both
        text: Show both
        correct: true
        explanation: They are different events.
      - id: show-only
        text: Show only 8
        explanation: Equal text does not make a copy.
      - id: show-only-9
        text: Show only 9
        explanation: A chat keeps earlier lines.
      - id: report-gap
        text: Report a gap
        explanation: The numbers are consecutive.
  - id: websocket-ordering.question-clock
    prompt: Why is the time of arrival a poor way to find the newest status?
    options:
      - id: old-event
        text: An old event can be sent late
        correct: true
        explanation: It then has the latest arrival time.
      - id: browsers-hide
        text: Browsers hide when messages arrive
        explanation: DevTools shows that time.
      - id: all-messages
        text: All messages arrive in the same second
        explanation: They can be far apart.
      - id: only-binary
        text: Only binary messages have a time
        explanation: The kind makes no difference.
  - id: websocket-ordering.question-gap-report
    prompt: On Moonbasket's `orders` channel you see 6 and then 9. How do you check whether anything was lost?
    options:
      - id: repeat-while
        text: Repeat while also listening to all stock
        correct: true
        explanation: The other numbers should appear there.
      - id: report-7
        text: Report 7 and 8 as lost straight away
        explanation: The counter is shared.
      - id: reload-compare
        text: Reload and compare the page's colors
        explanation: That does not account for events.
      - id: subscribe-same
        text: Subscribe to the same channel twice
        explanation: That only replaces the subscription.

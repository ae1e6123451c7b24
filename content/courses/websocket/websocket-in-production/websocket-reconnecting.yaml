id: websocket-reconnecting
title: What happened in the tunnel
topic: Reconnecting
minutes: 11
scenario: websocket-api
brief:
  time: 04:02
  sender: product-manager
  message: Great news, the tracker reconnects by itself now, and I have told everyone! One tiny thing. My train went through a tunnel, the green Live dot came back, and my order still says Paid. The email says it shipped.
steps:
  - id: websocket-reconnecting.again
    kind: text
    title: A new connection knows nothing
    body: |
      A browser's WebSocket does not reconnect by itself. The app must open a new one, sign in and subscribe again.

      | The old one ended with | A good app |
      | --- | --- |
      | 1006, lost; 1012, restart | Waits, then reconnects |
      | 4401, no valid token | Gets a new token first |
      | 1000, after sign-out | Stays closed |

      After a restart, thousands of clients may return together: a [thundering herd](term:thundering-herd). So each should wait longer after every failure, such as 1, 2 and 4 seconds, up to a limit. It should also add a little random time.
  - id: websocket-reconnecting.resume
    kind: text
    title: Ask for what you missed
    body: |
      Events that happen during the break are not delivered. The client keeps a [resume point](term:resume-point), the last sequence number that it handled, and sends it as `after`. Here the order changes while nobody is subscribed:

      ```websocket setup
      {"type": "place_order", "items": [
        {"product_id": 104, "quantity": 1}]}

      {"type": "update_order",
       "order_id": 6001, "action": "pay"}
      ```

      A client that had handled event 1 returns:

      ```websocket run
      {"type": "subscribe",
       "channel": "orders", "after": 1}
      ```

      ```websocket
      {"type": "subscribed", "sequence": 3}

      {"sequence": 3, "status": "paid"}
      ```

      Only higher numbers are replayed.
  - id: websocket-reconnecting.snapshot
    kind: image
    title: When the history runs out
    body: |
      In this wscat session, `after: 0` replays the stored order events from the start. But Moonbasket keeps only its last 100 events. After a long break, some are gone.

      Then the client needs a [snapshot](term:snapshot): the whole current state, such as the reply to `get_order`. It should subscribe first and fetch second, so that no change falls between the two.

      Test a short break and a long one. Always change something **during** the break, or there is nothing to miss.
    image:
      file: websocket-reconnecting/replay.webp
      alt: A terminal running wscat. A subscription with after set to 0 gets the reply subscribed, and then a marked stored event for order 6001.
  - id: websocket-reconnecting.run-replay
    kind: task
    task:
      type: typed
      prompt: With any mission switched off, reset your sandbox and run this. What is the `status` of the first event that is replayed?
      evidence: |
        ```websocket setup
        {"type": "place_order", "items": [
          {"product_id": 105, "quantity": 1},
          {"product_id": 109, "quantity": 1}]}

        {"type": "update_order",
         "order_id": 6001, "action": "pay"}

        {"type": "update_order",
         "order_id": 6001, "action": "pack"}

        {"type": "update_order",
         "order_id": 6001, "action": "ship"}

        {"type": "subscribe",
         "channel": "orders", "after": 4}
        ```
      accepted:
        - packed
        - '"packed"'
      mistakes:
        - answers:
            - paid
          explanation: That is event 4 itself, which the client already has.
        - answers:
            - shipped
          explanation: That is replayed too, but second.
      hints:
        - Find the reply of type subscribed.
        - The replay follows it.
        - Read the event with the lowest number.
      explanation: Paying was event 4, so the replay holds 5, packed, and 6, shipped.
  - id: websocket-reconnecting.recover
    kind: task
    task:
      type: order
      prompt: A page has lost its Moonbasket connection. Put its recovery in order.
      items:
        - id: wait-short
          text: Wait a short, partly random time
          explanation: This spreads out the returning clients.
        - id: make-new
          text: Make a new handshake
          explanation: The old connection cannot be reopened.
        - id: send-token
          text: Send the token
          explanation: It has to be the first message.
        - id: subscribe-with
          text: Subscribe with the resume point
          explanation: Only a signed-in client can subscribe.
        - id: apply-replayed
          text: Apply the replayed events
          explanation: They follow the subscription.
      hints:
        - Do not rush at a struggling server.
        - The new connection does not know you.
        - Events come only when you ask.
      explanation: Recovery repeats the whole start, and adds the missed events.
  - id: websocket-reconnecting.history
    kind: task
    task:
      type: gap
      prompt: A server keeps its last 100 events, and the newest is 350. Your resume point is 230, and you follow every event.
      text: The oldest stored event is {{oldest}}. The number of missed events that cannot be replayed is {{lost}}.
      gaps:
        - id: oldest
          accepted:
            - "251"
          explanation: 251 to 350 is 100 events.
          mistakes:
            - answers:
                - "250"
              explanation: Counting both ends, that would be 101 events.
        - id: lost
          accepted:
            - "20"
            - twenty
          explanation: They are 231 to 250.
          mistakes:
            - answers:
                - "120"
              explanation: You missed 120, but 100 are still stored.
      hints:
        - Count back from the newest, including it.
        - You already have the event at your resume point.
        - Subtract what is stored from what you missed.
      explanation: Twenty events are gone, so only a snapshot can make this client right.
  - id: websocket-reconnecting.bad-retries
    kind: task
    task:
      type: multi
      prompt: Which two behaviors should you report?
      options:
        - id: retries-50
          text: It retries 50 times a second while the server is down
          correct: true
          explanation: That drains the battery and floods the server.
        - id: keeps-retrying
          text: It keeps retrying with a token that was refused
          correct: true
          explanation: The same token will be refused again.
        - id: waits-2
          text: It waits 2.3 seconds on one phone and 2.8 on another
          explanation: The difference is deliberate.
        - id: stays-disconnected
          text: It stays disconnected after the customer signs out
          explanation: That ending was intended.
      hints:
        - Ask whether the retry can succeed.
        - Think of ten thousand phones doing it.
        - Some randomness is useful.
      explanation: A client should retry slowly, and only when something can have changed.
  - id: websocket-reconnecting.cause
    kind: task
    task:
      type: single
      prompt: You repeat Dele's journey. Why does the page stay on Paid?
      evidence: |
        | Time | What happens |
        | --- | --- |
        | 04:20 | Event 61, paid, arrives |
        | 04:21 | Connection lost |
        | 04:22 | Events 62 and 63: packed, shipped |
        | 04:23 | Connects and signs in |
        | 04:23 | Sends `subscribe`, `orders`, `after: 63` |
      options:
        - id: resumes-from
          text: It resumes from a number that it never handled
          correct: true
          explanation: It should ask for everything after 61.
        - id: forgets-subscribe
          text: It forgets to subscribe on the new connection
          explanation: The last row is a subscription.
        - id: events-are
          text: The events are too old to be stored
          explanation: Only two have happened since.
        - id: server-replays
          text: The server replays in the wrong order
          explanation: Nothing is above 63, so nothing is replayed.
      hints:
        - Which event did the page last receive?
        - Read its request closely.
        - Which events does that request ask for?
      explanation: By claiming to have 63, the page skips the two events that it missed.
resolution:
  time: 04:40
  title: Live, and up to date
  body: The page asked the server for its newest number and resumed from there. It now uses the last one that it handled. Dele plans another tunnel. You can test what a client misses, and how it catches up.
cards:
  - id: websocket-reconnecting.card-automatic
    front: Does a browser's WebSocket reconnect by itself?
    back: No. The app has to open a new connection.
  - id: websocket-reconnecting.card-restore
    front: What must an app repeat after reconnecting?
    back: Signing in and subscribing.
  - id: websocket-reconnecting.card-resume
    front: What is a resume point?
    back: The number of the last event that the client handled.
  - id: websocket-reconnecting.card-snapshot
    front: What does a client need when missed events are no longer stored?
    back: A snapshot of the current state.
  - id: websocket-reconnecting.card-herd
    front: Why add random time before reconnecting?
    back: So that clients do not all return at once.
questions:
  - id: websocket-reconnecting.question-no-events
    prompt: After reconnecting, heartbeats arrive but new events never do. What did the app probably forget?
    options:
      - id: subscribe-again
        text: To subscribe again
        correct: true
        explanation: Subscriptions ended with the old connection.
      - id: finish-handshake
        text: To finish the handshake
        explanation: Heartbeats show that it did.
      - id: wait-before
        text: To wait before connecting
        explanation: That would not stop events.
      - id: answer-old
        text: To answer the old close frame
        explanation: The new connection is separate.
  - id: websocket-reconnecting.question-boundary
    prompt: "You subscribe with `after: 18`, and the replay starts with event 18. What is wrong?"
    options:
      - id: repeats-event
        text: It repeats an event that you have
        correct: true
        explanation: Only higher numbers belong in it.
      - id: skips-event
        text: It skips an event that you need
        explanation: Nothing is skipped.
      - id: should-start
        text: It should start with event 17
        explanation: That is older still.
      - id: should-start-with
        text: It should start with event 1
        explanation: You asked to continue.
  - id: websocket-reconnecting.question-weak
    prompt: A tester disconnects, reconnects and sees the right status. Nothing changed meanwhile. What is untested?
    options:
      - id: catching-up
        text: Catching up on missed events
        correct: true
        explanation: There were none to miss.
      - id: opening-second
        text: Opening a second connection
        explanation: That did happen.
      - id: keeping-status
        text: Keeping the status on screen
        explanation: It was still there.
      - id: starting-reconnection
        text: Starting the reconnection
        explanation: It reconnected.
  - id: websocket-reconnecting.question-herd
    prompt: A server restarts, is flooded exactly 5 seconds later, and fails again. What should clients change?
    options:
      - id: use-growing
        text: Use growing, partly random waits
        correct: true
        explanation: Their returns spread out.
      - id: all-wait
        text: All wait exactly 10 seconds instead
        explanation: The flood only comes later.
      - id: reconnect-with
        text: Reconnect with no wait
        explanation: The flood comes sooner.
      - id: open-two
        text: Open two connections each
        explanation: The flood doubles.
  - id: websocket-reconnecting.question-offline
    prompt: What should a tracker show while it is reconnecting?
    options:
      - id: last-status
        text: The last status, marked as possibly out of date
        correct: true
        explanation: The customer keeps the information and knows its limit.
      - id: last-status-with
        text: The last status, with the usual Live dot
        explanation: That claims something untrue.
      - id: next-status
        text: The next status that it expects
        explanation: That is a guess.
      - id: empty-page
        text: An empty page until it is back
        explanation: That discards useful information.

- id: websocket-ordering.exam-equal
  lesson: websocket-ordering
  prompt: A client applies an event if its number is higher than or equal to the last. What gets through wrongly?
  options:
    - id: second-copy
      text: A second copy of the latest event
      correct: true
      explanation: Its number is equal.
    - id: event-from
      text: An event from much earlier
      explanation: Its number is lower.
    - id: event-after
      text: The event after a gap
      explanation: That one should get through.
    - id: very-first
      text: The very first event
      explanation: That one should get through too.
- id: websocket-ordering.exam-text-sort
  lesson: websocket-ordering
  prompt: A page works until event 9, then ignores event 10. What is the likely defect?
  options:
    - id: compares-numbers
      text: It compares the numbers as text
      correct: true
      explanation: As text, “10” comes before “9”.
    - id: compares-them
      text: It compares them with the clock
      explanation: That would not start exactly at 10.
    - id: has-no
      text: It has no deduplication
      explanation: Then it would ignore nothing.
    - id: receives-ten
      text: It receives ten frames at once
      explanation: Frames do not affect numbers.
- id: websocket-ordering.exam-per-order
  lesson: websocket-ordering
  prompt: Event 31 for order A arrives before event 30 for order B. The page ignores 30, so B stays old. What should it remember?
  options:
    - id: last-number
      text: The last number for each order
      correct: true
      explanation: News about A does not replace news about B.
    - id: last-number-for
      text: The last number for the whole shop
      explanation: That is what lost the update.
    - id: arrival-time
      text: The arrival time of event 31
      explanation: That says nothing about B.
    - id: first-number
      text: The first number of the night
      explanation: That cannot recognize later copies.
- id: websocket-ordering.exam-rings
  lesson: websocket-ordering
  prompt: A repeated event leaves the status correct, but shows a second notification. What is the verdict?
  options:
    - id: defect-copy
      text: "A defect: the copy had an effect"
      correct: true
      explanation: Deduplication must cover every effect.
    - id: correct-status
      text: "Correct: the status is all that counts"
      explanation: The customer sees the notification too.
    - id: correct-two
      text: "Correct: two messages need two alerts"
      explanation: They describe one event.
    - id: defect-in
      text: A defect in the handshake
      explanation: The connection worked.
- id: websocket-ordering.exam-provoke
  lesson: websocket-ordering
  prompt: Events never arrive late on your quiet test server. How do you test the page's handling of that?
  options:
    - id: have-mock
      text: Have a test tool send event 2 before 1
      correct: true
      explanation: You control the order of sending.
    - id: slow-whole
      text: Slow the whole connection in DevTools
      explanation: One connection still keeps its order.
    - id: reload-page
      text: Reload the page between events
      explanation: That starts again with fresh data.
    - id: send-larger
      text: Send larger messages
      explanation: Size does not change the order.
- id: websocket-ordering.exam-promise
  lesson: websocket-ordering
  prompt: A service promises at-least-once delivery. Which observation breaks that promise?
  options:
    - id: event-never
      text: An event never arrives
      correct: true
      explanation: Every event must come.
    - id: event-arrives
      text: An event arrives twice
      explanation: Copies are allowed.
    - id: event-arrives-three
      text: An event arrives three times
      explanation: There is no upper limit.
    - id: event-arrives-just
      text: An event arrives just once
      explanation: Once is enough.
- id: websocket-heartbeats.exam-abnormal
  lesson: websocket-heartbeats
  prompt: A report says, “The server sent close code 1006.” What is more accurate?
  options:
    - id: client-got
      text: The client got no close frame
      correct: true
      explanation: It reports that code by itself.
    - id: server-finished
      text: The server finished normally
      explanation: That would be 1000.
    - id: client-sent
      text: The client sent it to the server
      explanation: Neither side may send it.
    - id: server-refused
      text: The server refused the handshake with it
      explanation: Handshakes use HTTP statuses.
- id: websocket-heartbeats.exam-size
  lesson: websocket-heartbeats
  prompt: The limit is 65,536 bytes in a message. Which pair tests its edge?
  options:
    - id: value-65
      text: 65,536 accepted; 65,537 closes with 1009
      correct: true
      explanation: These are the last allowed size and the first refused.
    - id: value-65-535
      text: 65,535 accepted; 65,536 closes with 1009
      explanation: The limit itself is allowed.
    - id: value-65-536
      text: 65,536 accepted; 65,537 closes with 1000
      explanation: That code hides the reason.
    - id: value-100
      text: 100 accepted; 1,000,000 closes with 1009
      explanation: Both are far from the edge.
- id: websocket-heartbeats.exam-too-eager
  lesson: websocket-heartbeats
  prompt: Heartbeats come every 15 seconds, and a page gives up after exactly 15 silent seconds. What do you expect?
  options:
    - id: false-alarms
      text: False alarms when a heartbeat is a little late
      correct: true
      explanation: The timer leaves no room for a late heartbeat.
    - id: dead-connections
      text: Dead connections that go unnoticed
      explanation: It notices them very quickly.
    - id: twice-as
      text: Twice as many heartbeats
      explanation: The server's interval stays the same.
    - id: events-arrive
      text: Events that arrive out of order
      explanation: The timer does not affect order.
- id: websocket-heartbeats.exam-proves
  lesson: websocket-heartbeats
  prompt: Heartbeats arrive on time, but order events have stopped. What do the heartbeats prove?
  options:
    - id: connection-still
      text: The connection still delivers
      correct: true
      explanation: The subscription or the event source may be broken.
    - id: no-order
      text: No order has changed lately
      explanation: They know nothing about orders.
    - id: subscription-still
      text: The subscription is still active
      explanation: They come without one.
    - id: whole-server
      text: The whole server is healthy
      explanation: Other parts can fail.
- id: websocket-heartbeats.exam-pong-frame
  lesson: websocket-heartbeats
  prompt: A server sends a ping control frame to a browser. What normally happens?
  options:
    - id: browser-answers
      text: The browser answers with a pong frame
      correct: true
      explanation: It does so without the page's code.
    - id: page-shows
      text: The page shows it as a text message
      explanation: Control frames do not reach the page.
    - id: browser-starts
      text: The browser starts another handshake
      explanation: The connection simply continues.
    - id: page-has
      text: The page has to subscribe to it
      explanation: Control frames need no subscription.
- id: websocket-reconnecting.exam-cap
  lesson: websocket-reconnecting
  prompt: Waits start at 1 second and double, up to a limit of 10. What is the fifth wait, without random time?
  options:
    - id: value-10
      text: 10 seconds
      correct: true
      explanation: After 1, 2, 4 and 8, the limit applies.
    - id: value-16
      text: 16 seconds
      explanation: That ignores the limit.
    - id: value-8
      text: 8 seconds
      explanation: That is the fourth.
    - id: value-5
      text: 5 seconds
      explanation: That adds instead of doubling.
- id: websocket-reconnecting.exam-between
  lesson: websocket-reconnecting
  prompt: An app fetches a snapshot, then subscribes a second later without a resume point. What can go wrong?
  options:
    - id: change-during
      text: A change during that second is missed
      correct: true
      explanation: It is in neither the snapshot nor the events.
    - id: every-later
      text: Every later event arrives twice
      explanation: There is only one subscription.
    - id: snapshot-closes
      text: The snapshot closes the connection
      explanation: Fetching does not close it.
    - id: whole-history
      text: The whole history is replayed
      explanation: No replay was requested.
- id: websocket-reconnecting.exam-unsure
  lesson: websocket-reconnecting
  prompt: An app sends `place_order`, and the connection drops before any reply. What does it know?
  options:
    - id: order-may
      text: The order may or may not exist
      correct: true
      explanation: Either the request or the reply was lost.
    - id: order-was
      text: The order was certainly not created
      explanation: The request may have arrived.
    - id: order-exists
      text: The order exists, since it was sent
      explanation: Sending does not prove arrival.
    - id: server-will
      text: The server will undo the order
      explanation: A disconnect undoes nothing.
- id: websocket-reconnecting.exam-long
  lesson: websocket-reconnecting
  prompt: A tracker recovers from a one-minute break, but is wrong after a night offline. What is the likely cause?
  options:
    - id: relies-on
      text: It relies on history that has run out
      correct: true
      explanation: It needs a snapshot after long breaks.
    - id: never-subscribes
      text: It never subscribes after a break
      explanation: Then short breaks would fail too.
    - id: never-notices
      text: It never notices a lost connection
      explanation: It noticed the short one.
    - id: adds-random
      text: It adds random time to its waits
      explanation: That costs only seconds.
- id: websocket-reconnecting.exam-leak
  lesson: websocket-reconnecting
  prompt: After five breaks, DevTools shows five open sockets, each getting events. What is the defect?
  options:
    - id: app-leaves
      text: The app leaves extra connections open
      correct: true
      explanation: It should keep just one.
    - id: server-splits
      text: The server splits events into five frames
      explanation: Frames do not create sockets.
    - id: resume-point
      text: The resume point is five too low
      explanation: That would repeat events on one socket.
    - id: heartbeat-too
      text: The heartbeat is too frequent
      explanation: Heartbeats open no connections.
- id: websocket-reconnecting.exam-refused
  lesson: websocket-reconnecting
  prompt: A connection closes because its token has expired. What should the app do next?
  options:
    - id: get-new
      text: Get a new token, then connect
      correct: true
      explanation: The cause has to change first.
    - id: retry-old
      text: Retry the old token more slowly
      explanation: It stays expired.
    - id: subscribe-on
      text: Subscribe on the closed socket
      explanation: A closed socket carries nothing.
    - id: connect-with
      text: Connect with a lower resume point
      explanation: That does not sign it in.
- id: websocket-clients.exam-reply-leak
  lesson: websocket-clients
  prompt: A asks for an order's details, and B, another customer, also gets the reply. What happened?
  options:
    - id: private-reply
      text: A private reply was broadcast
      correct: true
      explanation: It belongs to the asking connection only.
    - id: bs-resume
      text: B's resume point was too low
      explanation: Replays hold events that B may see.
    - id: as-message
      text: A's message was split into frames
      explanation: Frames stay on their connection.
    - id: bs-heartbeat
      text: B's heartbeat came too early
      explanation: Heartbeats carry no orders.
- id: websocket-clients.exam-skip
  lesson: websocket-clients
  prompt: A client cannot keep up. For which data is it safe to send only the newest value?
  options:
    - id: current-stock
      text: The current stock of a product
      correct: true
      explanation: The newest number replaces the others.
    - id: lines-support
      text: The lines of a support chat
      explanation: Each line matters.
    - id: list-payments
      text: A list of payments received
      explanation: Skipped payments would be missing.
    - id: changes-such
      text: Changes such as “add 2”
      explanation: The total needs every change.
- id: websocket-clients.exam-invariant
  lesson: websocket-clients
  prompt: Five clients each order one of 3 remaining lamps at once, with valid details. Which result must hold?
  options:
    - id: three-orders
      text: Three orders, two refusals, stock 0
      correct: true
      explanation: The winners may vary, but the totals may not.
    - id: five-orders
      text: Five orders, no refusals, stock 0
      explanation: Two lamps do not exist.
    - id: one-order
      text: One order, four refusals, stock 2
      explanation: Customers were refused available lamps.
    - id: three-orders-two
      text: Three orders, two refusals, stock 1
      explanation: One sale was not subtracted.
- id: websocket-clients.exam-unsubscribe
  lesson: websocket-clients
  prompt: A customer unsubscribes on her phone, and events stop on her laptop too. What rule is broken?
  options:
    - id: subscriptions-belong
      text: Subscriptions belong to a connection
      correct: true
      explanation: The laptop's should be untouched.
    - id: events-carry
      text: Events carry rising sequence numbers
      explanation: No event came out of order.
    - id: replies-repeat
      text: Replies repeat the request's ID
      explanation: No reply was mismatched.
    - id: tokens-are
      text: Tokens are checked on connecting
      explanation: Both were signed in.
- id: websocket-clients.exam-load
  lesson: websocket-clients
  prompt: Which load test is closest to 5,000 customers watching a sale?
  options:
    - id: hold-5
      text: Hold 5,000 subscribed sockets and change the stock
      correct: true
      explanation: It measures broadcast to many open connections.
    - id: open-close
      text: Open and close a single socket 5,000 times in a row
      explanation: Only one is open at a time.
    - id: send-5
      text: Send 5,000 pings on one socket
      explanation: That has one listener.
    - id: load-home
      text: Load the home page 5,000 times
      explanation: That holds no subscriptions.
- id: websocket-clients.exam-late-joiner
  lesson: websocket-clients
  prompt: A second screen subscribes after the stock changed, and shows no number until the next sale. What is it missing?
  options:
    - id: first-fetch
      text: A first fetch of the current stock
      correct: true
      explanation: A subscription brings only later changes.
    - id: copy-first
      text: A copy of the first screen's connection
      explanation: Each screen has its own.
    - id: faster-heartbeat
      text: A faster heartbeat
      explanation: Heartbeats carry no stock.
    - id: limit-on
      text: A limit on its queue
      explanation: Nothing is waiting for it.

- id: websocket-handshake.exam-offered
  lesson: websocket-handshake
  prompt: A client offers the subprotocols `shop.v1` and `shop.v2`. Which answer is the server forbidden to give?
  options:
    - id: server-chooses
      text: The server chooses `shop.v3`
      correct: true
      explanation: It may choose only from the offer.
    - id: server-chooses-shop
      text: The server chooses `shop.v1`
      explanation: It need not choose the newest.
    - id: server-chooses-shop-v2
      text: The server chooses `shop.v2`
      explanation: That one was offered.
    - id: server-chooses-neither
      text: The server chooses neither one
      explanation: It may leave the header out, though a browser then gives up.
- id: websocket-handshake.exam-handshakes
  lesson: websocket-handshake
  prompt: A page connects once, then receives 40 updates without a break. How many handshakes took place?
  options:
    - id: value-1
      text: "1"
      correct: true
      explanation: All updates use the same connection.
    - id: value-40
      text: "40"
      explanation: Updates need no new request.
    - id: value-41
      text: "41"
      explanation: Only the opening is a handshake.
    - id: value-80
      text: "80"
      explanation: Updates are not request and response pairs.
- id: websocket-handshake.exam-key-report
  lesson: websocket-handshake
  prompt: A report says, “The password changes on every connection”, and quotes `Sec-WebSocket-Key`. What do you reply?
  options:
    - id: random-value
      text: That is a random value, and should be new each time
      correct: true
      explanation: It checks the handshake and identifies nobody.
    - id: session-which
      text: That is the session, which expires too quickly
      explanation: The key has nothing to do with a session.
    - id: encryption-key
      text: That is the encryption key, so use wss
      explanation: It encrypts nothing.
    - id: defect-in
      text: That is a defect in the browser
      explanation: The browser is required to choose a new one.
- id: websocket-handshake.exam-reload
  lesson: websocket-handshake
  prompt: Which test shows that an order page updates live?
  options:
    - id: change-order
      text: Change the order elsewhere and only watch
      correct: true
      explanation: The page has to get the news by itself.
    - id: change-order-elsewhere
      text: Change the order elsewhere, then reload the page
      explanation: A reload fetches the status without the socket.
    - id: open-page
      text: Open the page and read the status
      explanation: That checks the first load.
    - id: check-address
      text: Check that the address has wss
      explanation: That shows encryption only.
- id: websocket-handshake.exam-html
  lesson: websocket-handshake
  prompt: A handshake gets `200 OK` and a page of HTML. What happened?
  options:
    - id: was-handled
      text: It was handled as an ordinary request
      correct: true
      explanation: Whoever answered did not upgrade.
    - id: socket-opened
      text: The socket opened and sent its first message
      explanation: The socket opens with 101.
    - id: socket-opened-without
      text: The socket opened without encryption
      explanation: The status does not show encryption.
    - id: server-chose
      text: The server chose HTML as a subprotocol
      explanation: That choice is a header in a 101.
- id: websocket-handshake.exam-starts
  lesson: websocket-handshake
  prompt: A server has news for a browser that has no connection to it. Who can open the WebSocket?
  options:
    - id: only-browser
      text: Only the browser
      correct: true
      explanation: The client sends the handshake.
    - id: only-server
      text: Only the server
      explanation: A server accepts connections and does not start them.
    - id: whichever-has
      text: Whichever has news
      explanation: That holds for messages, once it is open.
    - id: gateway-between
      text: A gateway between them
      explanation: It only passes the client's request on.
- id: websocket-frames.exam-rows
  lesson: websocket-frames
  prompt: One socket carries 25 messages. How many rows does it take in the Network panel's request list?
  options:
    - id: value-1
      text: "1"
      correct: true
      explanation: Its messages are inside that row.
    - id: value-2
      text: "2"
      explanation: Both directions share a row.
    - id: value-25
      text: "25"
      explanation: Messages are not requests.
    - id: value-26
      text: "26"
      explanation: The handshake's row holds them all.
- id: websocket-frames.exam-no-send
  lesson: websocket-frames
  prompt: You press Send in a chat. The socket is open, but no new message or request is recorded. Which part failed first?
  options:
    - id: page
      text: The page
      correct: true
      explanation: It sent nothing.
    - id: server
      text: The server
      explanation: It has received nothing to handle.
    - id: database
      text: The database
      explanation: Nothing reached it.
    - id: gateway
      text: The gateway
      explanation: DevTools would still list a sent message.
- id: websocket-frames.exam-same-id
  lesson: websocket-frames
  prompt: "A client gives every request `\"id\": 1`. When does that cause trouble?"
  options:
    - id: when-several
      text: When several requests await replies
      correct: true
      explanation: The replies cannot be told apart by ID.
    - id: when-first
      text: When the first request is sent
      explanation: One request can still be paired.
    - id: when-handshake
      text: When the handshake is being checked
      explanation: The ID is not in the handshake.
    - id: when-message
      text: When a message is split into frames
      explanation: The browser joins frames without it.
- id: websocket-frames.exam-green
  lesson: websocket-frames
  prompt: A socket's row shows 101, but every request on it gets an `error` message. How can both be true?
  options:
    - id: status-describes
      text: The status describes only the opening
      correct: true
      explanation: Later results are inside messages.
    - id: status-changes
      text: The status changes after a reload
      explanation: A new handshake gets 101 again.
    - id: errors-belong
      text: The errors belong to another connection
      explanation: They are listed under this one.
    - id: status-counts
      text: The status counts the errors
      explanation: 101 means Switching Protocols.
- id: websocket-frames.exam-renamed
  lesson: websocket-frames
  prompt: The agreed field is `order_id`. The server sends `orderId`, and the page ignores the message. What do you report?
  options:
    - id: server-breaks
      text: The server breaks the agreed format
      correct: true
      explanation: Field names are part of the agreement.
    - id: page-should
      text: The page should guess similar field names
      explanation: It follows the agreement.
    - id: network-changed
      text: The network changed the name
      explanation: Networks do not rename fields.
    - id: nothing-since
      text: Nothing, since the message arrived
      explanation: Arriving is not enough.
- id: websocket-frames.exam-json-ping
  lesson: websocket-frames
  prompt: "A page sends the text `{\"type\": \"ping\"}`. What has to answer it?"
  options:
    - id: applications-code
      text: The application's code on the server
      correct: true
      explanation: To the protocol, it is just text.
    - id: browser-with
      text: The browser, with a pong frame
      explanation: Browsers answer ping frames that they receive.
    - id: gateway-with
      text: The gateway, with status 101
      explanation: That belongs to the handshake.
    - id: devtools-while
      text: DevTools, while it is open
      explanation: DevTools only watches.
- id: websocket-subscriptions.exam-early
  lesson: websocket-subscriptions
  prompt: A test changes the stock at the same moment as it subscribes, and sometimes gets no event. What should change?
  options:
    - id: wait-for
      text: Wait for the confirmation first
      correct: true
      explanation: Then the subscription exists before the change.
    - id: subscribe-twice
      text: Subscribe twice, to be certain
      explanation: Both may still be too late.
    - id: wait-longer
      text: Wait longer for the event at the end
      explanation: An event from before the subscription will not come.
    - id: remove-product
      text: Remove the product filter
      explanation: The timing stays the same.
- id: websocket-subscriptions.exam-typo
  lesson: websocket-subscriptions
  prompt: A client subscribes to `stocks`, which does not exist. Which response helps most?
  options:
    - id: error-names
      text: An error that names the unknown channel
      correct: true
      explanation: The client learns why no news will come.
    - id: confirmation-then
      text: A confirmation, and then silence
      explanation: That hides the mistake.
    - id: events-every
      text: The events of every other channel
      explanation: It asked for none of those.
    - id: http-404
      text: An HTTP 404 on the open socket
      explanation: Messages have no HTTP status.
- id: websocket-subscriptions.exam-standard
  lesson: websocket-subscriptions
  prompt: Where do you find the right way to subscribe on a new product's WebSocket?
  options:
    - id: in-products
      text: In that product's API documentation
      correct: true
      explanation: Each application defines its own messages.
    - id: in-websocket
      text: In the WebSocket standard's channel list
      explanation: The standard has no channels.
    - id: in-handshakes
      text: In the handshake's accept value
      explanation: That only checks the handshake.
    - id: in-browsers
      text: In the browser's settings
      explanation: Browsers know nothing of subscriptions.
- id: websocket-subscriptions.exam-silence
  lesson: websocket-subscriptions
  prompt: After `unsubscribe`, you cause a change and hear nothing. What rules out a dead connection?
  options:
    - id: ping-still
      text: A ping that still gets its reply
      correct: true
      explanation: Messages still pass both ways.
    - id: value-101
      text: The 101 from when it opened
      explanation: That describes the past.
    - id: second-change
      text: A second change that is also silent
      explanation: A dead connection is silent too.
    - id: welcome-from
      text: The welcome from the start
      explanation: It may have died since.
- id: websocket-subscriptions.exam-confirmed
  lesson: websocket-subscriptions
  prompt: The server replies `unsubscribed`. A change made a minute later still sends you an event on that channel. What is wrong?
  options:
    - id: server-confirmed
      text: The server confirmed, but kept the subscription
      correct: true
      explanation: The reply and the behavior disagree.
    - id: event-was
      text: The event was already on its way
      explanation: The change came a minute later.
    - id: client-forgot
      text: The client forgot to disconnect
      explanation: Unsubscribing should be enough.
    - id: client-did
      text: The client did not send a filter
      explanation: No filter is needed to stop.
- id: websocket-auth.exam-expire
  lesson: websocket-auth
  prompt: Tokens last 15 minutes, and access must end with them. Which test checks that on a socket?
  options:
    - id: stay-connected
      text: Stay connected for 16 minutes, then ask for data
      correct: true
      explanation: The connection outlives its token.
    - id: reconnect-with
      text: Reconnect with a new token every 14 minutes, and ask
      explanation: No token ever expires.
    - id: connect-with
      text: Connect with a made-up token
      explanation: That tests the opening only.
    - id: ask-for
      text: Ask for data after one minute
      explanation: The token is still valid.
- id: websocket-auth.exam-change
  lesson: websocket-auth
  prompt: Reading another test account's order is refused. What is the most useful next test?
  options:
    - id: try-cancel
      text: Try to cancel that same order
      correct: true
      explanation: Each kind of message needs its own check.
    - id: read-same
      text: Read the same order again
      explanation: That repeats the same check.
    - id: read-in
      text: Read it in another browser
      explanation: The server's rule is the same.
    - id: read-your
      text: Read your own order twice
      explanation: That crosses no boundary.
- id: websocket-auth.exam-origin-only
  lesson: websocket-auth
  prompt: A server gives private data to any client with the right `Origin`, and asks for nothing else. What is wrong?
  options:
    - id: tool-can
      text: A tool can send any origin
      correct: true
      explanation: The header is not proof of identity.
    - id: browsers-never
      text: Browsers never send an origin
      explanation: They send it in each handshake.
    - id: origin-expires
      text: An origin expires too quickly
      explanation: It does not expire.
    - id: origin-reveals
      text: The origin reveals the password
      explanation: It holds only a site's address.
- id: websocket-auth.exam-report
  lesson: websocket-auth
  prompt: Your report includes a copied `auth` message. What do you do before sharing it?
  options:
    - id: replace-token
      text: Replace the token with a label
      correct: true
      explanation: A working token lets readers act as that user.
    - id: remove-messages
      text: Remove the message's type
      explanation: The type is no secret.
    - id: turn-into
      text: Turn it into a screenshot
      explanation: The token stays readable.
    - id: close-socket
      text: Close the socket that sent it
      explanation: The token can open another.
- id: websocket-auth.exam-switch
  lesson: websocket-auth
  prompt: Ana signs out and Ben signs in on one tablet. Ben's screen gets Ana's events. What is the likely cause?
  options:
    - id: app-still
      text: The app is still using Ana's connection
      correct: true
      explanation: Its subscriptions are still hers.
    - id: ben-typed
      text: Ben typed the wrong password
      explanation: Then he would not be signed in.
    - id: bens-subscription
      text: Ben's subscription was refused
      explanation: That would bring no events.
    - id: tablets-connection
      text: The tablet's connection is slow
      explanation: That does not explain whose events they are.
- id: websocket-auth.exam-status
  lesson: websocket-auth
  prompt: A wrong token is sent in a message, after the 101. Why can't the server answer with HTTP 401?
  options:
    - id: http-exchange
      text: The HTTP exchange is already over
      correct: true
      explanation: It must use a message or close the socket.
    - id: status-only
      text: That status is only for wrong passwords
      explanation: It covers bad tokens too.
    - id: token-must
      text: The token must expire first
      explanation: Expiry is not involved.
    - id: value-101
      text: The 101 has approved the token
      explanation: The token had not been sent yet.

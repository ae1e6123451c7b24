id: websocket-handshake
title: The tracker that never moves
topic: The handshake
minutes: 9
brief:
  time: "22:20"
  sender: support
  message: A customer writes, “Your live tracker has said Paid for an hour. I reloaded and it says Shipped. What is live about that?” It worked yesterday. Can you see whether her page is even connected?
steps:
  - id: websocket-handshake.push
    kind: text
    title: Asking, or being told
    body: |
      In ordinary [HTTP](term:http), the [client](term:client), such as a browser, asks and the [server](term:server) answers. To follow an order, a page must keep asking. That is [polling](term:polling).

      A [WebSocket](term:websocket) is a connection that stays open. Either side can send a message at any time, so the server reports a change as it happens.

      | For one quiet minute | Requests | Delay of news |
      | --- | --- | --- |
      | Polling every 10 seconds | 6 | Up to 10 seconds |
      | WebSocket | 1, to connect | Almost none |

      A broken connection can be hard to notice. The page shows its last news and looks healthy.
  - id: websocket-handshake.upgrade
    kind: image
    title: It starts as a request
    body: |
      A connection opens with a [handshake](term:handshake). The client sends a `GET` with two [headers](term:header), or labeled lines: `Upgrade: websocket` and `Connection: Upgrade`.

      The server agrees with the status **101 Switching Protocols**. From then on, the connection carries WebSocket messages.

      With HTTP/1.1, any other status means that no socket opened. That includes `200 OK`: something answered as if this were an ordinary page.

      You can see the status in [DevTools](term:devtools), the browser's inspection panel. Press F12, choose **Network**, reload, and select the request.
    image:
      file: websocket-handshake/headers.webp
      alt: The Headers tab of Chromium's DevTools for a WebSocket request. The status 101 Switching Protocols is marked.
  - id: websocket-handshake.address
    kind: text
    title: Addresses and agreements
    body: |
      An address that starts with `wss://` is encrypted, like `https://`. One with `ws://` is not, and browsers block it on an `https://` site.

      | Request header | Purpose |
      | --- | --- |
      | `Sec-WebSocket-Version` | The protocol's version, 13 |
      | `Sec-WebSocket-Key` | A random value |
      | `Sec-WebSocket-Protocol` | Message rules on offer |

      The server turns the key into `Sec-WebSocket-Accept`, to prove that it understood the handshake. The key is not a password.

      A named set of message rules is a [subprotocol](term:subprotocol). The server may choose one that was offered, or none. A browser that made an offer gives up if none is chosen. Moonbasket's subprotocol is `moonbasket.v1`.
  - id: websocket-handshake.first
    kind: text
    title: Prove that it talks
    body: |
      A 101 shows that the server agreed. The browser can still reject its answer. Next, check that messages pass. A signed-in client sends this:

      ```websocket run
      {"type": "ping"}
      ```

      Two messages arrive:

      ```websocket
      {"type": "welcome",
       "heartbeat_seconds": 15}

      {"type": "pong"}
      ```

      The `pong` answers you. Nobody asked for the `welcome`: the server spoke first.

      These messages are [JSON](term:json), names and values inside braces. That is Moonbasket's choice. WebSocket itself does not say what a message contains.
  - id: websocket-handshake.suitable
    kind: task
    task:
      type: multi
      prompt: Which two features gain the most from a WebSocket?
      options:
        - id: chat-with
          text: A chat with the support team
          correct: true
          explanation: Either side may write at any moment.
        - id: couriers-position
          text: A courier's position on a map
          correct: true
          explanation: It changes often, without the customer doing anything.
        - id: download-last
          text: A download of last month's receipt
          explanation: One request and one answer are enough.
        - id: page-with
          text: The page with the return rules
          explanation: It rarely changes while someone reads it.
      hints:
        - Think about who knows first that there is news.
        - Which screens change while you only watch?
        - Leave out anything that needs just one answer.
      explanation: An open connection is useful when the server has frequent news that the client cannot predict.
  - id: websocket-handshake.polling-count
    kind: task
    task:
      type: typed
      prompt: 200 open trackers each poll every 5 seconds. How many requests does the server get in one minute?
      accepted:
        - "2400"
        - 2400 requests
        - 2 400
      mistakes:
        - answers:
            - "1000"
          explanation: That multiplies by the interval. First count the requests of one page.
        - answers:
            - "12"
          explanation: That is one tracker. There are 200.
      hints:
        - Start with one tracker.
        - How many times do 5 seconds fit in a minute?
        - Multiply that by the number of trackers.
      explanation: Each tracker asks 12 times, and 200 × 12 is 2,400, even when no order changes.
  - id: websocket-handshake.opening
    kind: task
    task:
      type: order
      prompt: Put the start of a live tracker's connection in order.
      items:
        - id: browser-sends
          text: The browser sends a GET that asks to upgrade
          explanation: The client always begins.
        - id: server-answers
          text: The server answers with status 101
          explanation: This answers the request.
        - id: browser-checks
          text: The browser checks the answer's accept value
          explanation: It can check only an answer that it has received.
        - id: page-sends
          text: The page sends its first message
          explanation: Messages are allowed once the handshake has passed.
      hints:
        - A server cannot call a browser.
        - An answer has to arrive before it is checked.
        - Messages need an open connection.
      explanation: The handshake is one request and one checked answer. Messages come afterward.
  - id: websocket-handshake.headers
    kind: task
    task:
      type: match
      prompt: Match each line of a handshake with what it tells you.
      pairs:
        - id: upgrade-websocket
          left: "`Upgrade: websocket`"
          right: The client wants to change protocol
          explanation: It asks to leave ordinary HTTP.
        - id: sec-websocket
          left: "`Sec-WebSocket-Accept`"
          right: The server understood this handshake
          explanation: It is calculated from the client's random key.
        - id: sec-websocket-protocol
          left: "`Sec-WebSocket-Protocol`"
          right: Which message rules will apply
          explanation: It names the subprotocol.
        - id: wss
          left: "`wss://`"
          right: The traffic is encrypted
          explanation: The extra s means the same as in https.
      hints:
        - Start with the address.
        - One line is calculated from the key.
        - A subprotocol is about the content of messages.
      explanation: Each line has one job, and none of these says who the customer is.
  - id: websocket-handshake.cause
    kind: task
    task:
      type: single
      prompt: You record the tracker's handshake on two routes. Where should Tomas look first?
      evidence: |
        The gateway is a server that passes customers' requests on to the shop.

        | Route | Upgrade header at the shop | Status |
        | --- | --- | --- |
        | Direct | Present | 101 |
        | Through the gateway | Missing | 200 |
      options:
        - id: at-gateway
          text: At the gateway, which loses a header
          correct: true
          explanation: The same request works when it does not pass through the gateway.
        - id: at-shop
          text: At the shop, which cannot open sockets
          explanation: It opens one on the direct route.
        - id: at-page
          text: At the page, since 200 means it is connected
          explanation: A 200 is an ordinary answer. No socket opened.
        - id: at-customers
          text: At the customer's slow network
          explanation: Slowness does not remove a header.
      hints:
        - Which row opened a socket?
        - What differs between the rows?
        - Find who handles the request in only one of them.
      explanation: Without the upgrade request, the shop sees an ordinary GET, and the tracker never connects.
resolution:
  time: "22:48"
  title: Two missing headers
  body: Today's new gateway did not pass the upgrade headers on. Tomas changes its settings, and the tracker moves again. You can now tell whether a live page is connected at all.
cards:
  - id: websocket-handshake.card-status
    front: Which HTTP/1.1 status accepts a WebSocket handshake?
    back: 101 Switching Protocols.
  - id: websocket-handshake.card-sender
    front: Who may send on an open WebSocket?
    back: Either side, at any time.
  - id: websocket-handshake.card-secure
    front: How does an encrypted WebSocket address start?
    back: With wss://.
  - id: websocket-handshake.card-polling
    front: What is polling?
    back: Asking the server for news on a timer.
  - id: websocket-handshake.card-key
    front: Does Sec-WebSocket-Key identify the user?
    back: No. It is a random value for checking the handshake.
questions:
  - id: websocket-handshake.question-forbidden
    prompt: A handshake is answered with 403. What is the state of the socket?
    options:
      - id: never-opened
        text: It never opened
        correct: true
        explanation: The server refused to switch protocols.
      - id: open-for
        text: It is open for reading only
        explanation: A handshake has no partial success.
      - id: opened-then
        text: It opened and then closed
        explanation: It would have needed a 101 first.
      - id: waiting-for
        text: It is waiting for a password
        explanation: A refusal ends this attempt.
  - id: websocket-handshake.question-mixed
    prompt: A page at `https://moonbasket.example` connects to `ws://api.moonbasket.example`. What do you expect?
    options:
      - id: browser-blocks
        text: The browser blocks the unencrypted connection
        correct: true
        explanation: A secure page may not open an unencrypted socket to that host.
      - id: server-encrypts
        text: The server encrypts it after the 101
        explanation: Encryption is set up before the handshake.
      - id: works-but
        text: It works, but only for text
        explanation: The scheme does not choose the kind of message.
      - id: changes-polling
        text: It changes to polling
        explanation: Only the page's own code could do that.
  - id: websocket-handshake.question-delay
    prompt: A page polls every 30 seconds. An order ships 2 seconds after a poll. About how late is the news?
    options:
      - id: value-28
        text: 28 seconds
        correct: true
        explanation: The page learns at its next poll.
      - id: value-2
        text: 2 seconds
        explanation: That poll has already been answered.
      - id: value-32
        text: 32 seconds
        explanation: The 2 seconds are part of the interval.
      - id: value-60
        text: 60 seconds
        explanation: The very next poll brings it.
  - id: websocket-handshake.question-proves
    prompt: What does a successful handshake prove?
    options:
      - id: connection-opened
        text: A connection opened
        correct: true
        explanation: What travels on it needs its own tests.
      - id: updates-reach
        text: Updates reach the screen
        explanation: The page may still ignore them.
      - id: messages-are
        text: The messages are valid JSON
        explanation: The handshake does not inspect messages.
      - id: connection-will
        text: The connection will stay open
        explanation: It can break at any time.
  - id: websocket-handshake.question-unasked
    prompt: A message arrives although the client has sent none. What does WebSocket say about that?
    options:
      - id: allowed-on
        text: It is allowed on any open connection
        correct: true
        explanation: Both sides may send freely.
      - id: allowed-only
        text: It is allowed only once, as a greeting
        explanation: There is no such limit.
      - id: means-client
        text: It means that the client is polling
        explanation: Polling needs requests from the client.
      - id: must-be
        text: It must be another user's reply
        explanation: Servers can start messages themselves.

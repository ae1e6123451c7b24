id: websocket-frames
title: The news arrived, and nobody showed it
topic: Frames in DevTools
minutes: 10
brief:
  time: "23:05"
  sender: developer
  message: The tracker connects, but one order stays on Packed after it ships. The page team says my server never sent it. I say it did. Settle this for us?
steps:
  - id: websocket-frames.messages
    kind: image
    title: Watch the conversation
    body: |
      In [DevTools](term:devtools), a whole connection is one row of the **Network** panel. New messages add no rows there.

      Open the panel **before** you load the page, or it misses the connection. Choose the **Socket** filter, called **WS** in older versions. Select the connection, then **Messages**.

      An arrow pointing up marks what the browser sent. An arrow pointing down marks what it received. Select a message to read all of it.
    image:
      file: websocket-frames/messages.webp
      alt: The Messages tab of DevTools lists sent and received WebSocket messages with arrows. A sent ping and the received pong are marked.
  - id: websocket-frames.kinds
    kind: text
    title: Messages travel in frames
    body: |
      Data crosses the connection in [frames](term:frame). A small message usually takes one. A large one may be split, and the browser joins it again before the page sees it.

      | Frame | Carries |
      | --- | --- |
      | Text | Characters, such as JSON |
      | Binary | Raw bytes, such as a picture |
      | Ping, pong | A check that the other side is there |
      | Close | The end of the connection |

      The last two rows are [control frames](term:control-frame). The browser handles them itself. Moonbasket's `{"type": "ping"}` only borrows the name: it is an ordinary text message.
  - id: websocket-frames.pairing
    kind: text
    title: Which reply is mine?
    body: |
      WebSocket does not pair questions with answers. Other news may arrive between them. So a client adds a [correlation ID](term:correlation-id), and the server repeats it. Moonbasket calls it `id`.

      ```websocket run
      {"type": "get_order", "id": "a",
       "order_id": 5908}

      {"type": "get_order", "id": "b",
       "order_id": 9999}
      ```

      ```websocket
      {"type": "order", "id": "a",
       "order": {"status": "delivered"}}

      {"type": "error", "id": "b",
       "code": "order_not_found"}
      ```

      Results in this course are shortened. Notice that the error has no HTTP status. It is just another message, and the connection stays open.
  - id: websocket-frames.sides
    kind: text
    title: Find the side that is wrong
    body: |
      The message list stands between the server and the screen. Make one change, then compare all three.

      | In the list | On screen | Look at |
      | --- | --- | --- |
      | The page never asked | Old value | The page |
      | Asked, but no news | Old value | The server or network |
      | A wrong value | Wrong value | The server |
      | The right value | Old value | The page |

      “Right” means what the two teams agreed, down to the spelling of each name. Copy the message and its time into your report.
  - id: websocket-frames.record
    kind: task
    task:
      type: order
      prompt: The tracker is already open, and DevTools is closed. Put the steps in order to read its messages.
      items:
        - id: open-network
          text: Open the Network panel
          explanation: It records only while DevTools is open.
        - id: reload-page
          text: Reload the page
          explanation: This makes a connection that the panel can see.
        - id: select-sockets
          text: Select the socket's row
          explanation: The row exists only after the reload.
        - id: choose-messages
          text: Choose the Messages tab
          explanation: The tab belongs to the selected connection.
      hints:
        - The old connection was not recorded.
        - Start recording before you make a new one.
        - A tab appears after you select something.
      explanation: DevTools has to see the handshake to list a connection.
  - id: websocket-frames.kinds-task
    kind: task
    task:
      type: match
      prompt: Match each thing with the kind of frame that carries it.
      pairs:
        - id: type-ping
          left: "`{\"type\": \"ping\"}`"
          right: Text
          explanation: It is JSON, whatever its type says.
        - id: raw-bytes
          left: The raw bytes of a parcel photo
          right: Binary
          explanation: These bytes are not characters.
        - id: browsers-own
          left: The browser's own answer to a ping frame
          right: Pong
          explanation: The browser sends this control frame by itself.
        - id: notice-connection
          left: Notice that the connection is ending
          right: Close
          explanation: This control frame ends the conversation.
      hints:
        - Two are the application's data.
        - A name inside JSON does not change the frame.
        - The other two manage the connection.
      explanation: Applications send text or binary messages. Control frames look after the connection.
  - id: websocket-frames.unanswered
    kind: task
    task:
      type: typed
      prompt: One request in this list has no reply yet. What is its `id`?
      evidence: |
        | Direction | Type | id |
        | --- | --- | --- |
        | Sent | `get_order` | 7 |
        | Sent | `get_order` | 8 |
        | Sent | `get_order` | 9 |
        | Received | `error` | 9 |
        | Received | `order.updated` | None |
        | Received | `order` | 7 |
      accepted:
        - "8"
        - eight
        - id 8
      mistakes:
        - answers:
            - "9"
            - nine
          explanation: An error is a reply too.
        - answers:
            - "7"
            - seven
          explanation: Its reply is in the last row.
      hints:
        - Do not pair the rows by position.
        - A refusal counts as an answer.
        - Cross out each number that appears twice.
      explanation: Requests 7 and 9 have replies. The update without an ID is news, and answers nobody.
  - id: websocket-frames.survive
    kind: task
    task:
      type: multi
      prompt: "Moonbasket promises to refuse unreadable text and keep the connection. You send `hello`: which two observations confirm that?"
      options:
        - id: message-type
          text: A message of type `error` arrives
          correct: true
          explanation: That is the refusal.
        - id: ping-sent
          text: A `ping` sent next gets its `pong`
          correct: true
          explanation: That shows that the connection survived.
        - id: sockets-row
          text: The socket's row changes to status 400
          explanation: The row keeps the handshake's status.
        - id: new-request
          text: A new request appears in the Network panel
          explanation: A new handshake would suggest that the connection was lost.
      hints:
        - The promise has two parts.
        - HTTP statuses end with the handshake.
        - How can you show that it still talks?
      explanation: After bad input, check both the refusal and the next good message.
  - id: websocket-frames.cause
    kind: task
    task:
      type: single
      prompt: The order ships, and the screen still says Packed. What do you report?
      evidence: |
        The agreed message has `type`, `order_id` and `status`, with statuses in small letters. DevTools shows this, with an arrow pointing down:

        ```json
        {"type": "order.updated",
         "order_id": 6120,
         "status": "shipped"}
        ```

        The page is tracking order 6120.
      options:
        - id: page-received
          text: The page received a correct update and failed to show it
          correct: true
          explanation: The message arrived and follows the agreement.
        - id: server-never
          text: The server never sent an update for this order
          explanation: The down arrow shows that it arrived.
        - id: page-sent
          text: The page sent the update, and the server ignored it
          explanation: A sent message has an up arrow.
        - id: server-spelled
          text: The server spelled the status in the wrong way
          explanation: Small letters are what was agreed.
      hints:
        - Read the arrow first.
        - Compare the message with the agreement.
        - What is left between the message and the screen?
      explanation: A correct received message and an old screen point to the page's code.
resolution:
  time: "23:31"
  title: One message settles it
  body: The page was waiting for “Shipped” with a capital S. The page team fixes it, and Tomas tries not to look pleased. You can now read a live conversation and say which side is wrong.
cards:
  - id: websocket-frames.card-where
    front: Where does DevTools show a socket's traffic?
    back: "In Network: select the connection, then Messages."
  - id: websocket-frames.card-arrow
    front: What does a down arrow beside a message mean?
    back: The browser received it.
  - id: websocket-frames.card-control
    front: What are the three control frames?
    back: Ping, pong and close.
  - id: websocket-frames.card-id
    front: What is a correlation ID for?
    back: Pairing a reply with the message that caused it.
  - id: websocket-frames.card-status
    front: Does each WebSocket message have an HTTP status?
    back: No. Only the handshake has one.
questions:
  - id: websocket-frames.question-missing-row
    prompt: A chat works, but the Network panel that you just opened lists no socket. What is the likely reason?
    options:
      - id: connected-before
        text: It connected before recording began
        correct: true
        explanation: Reload with the panel open.
      - id: encrypted-sockets
        text: Encrypted sockets are hidden from DevTools
        explanation: DevTools shows their messages too.
      - id: socket-listed
        text: A socket is listed only after it closes
        explanation: It is listed from the handshake.
      - id: its-messages
        text: Its messages are too small
        explanation: Size does not matter.
  - id: websocket-frames.question-split
    prompt: A server sends one message in three frames. What does the page receive?
    options:
      - id: one-whole
        text: One whole message
        correct: true
        explanation: The browser joins the frames.
      - id: three-short
        text: Three short messages
        explanation: Frames are not separate messages.
      - id: only-first
        text: Only the first part
        explanation: All parts are delivered together.
      - id: error-about
        text: An error about size
        explanation: Splitting is allowed.
  - id: websocket-frames.question-wrong-value
    prompt: The database says 4 in stock. The received message and the screen both say 40. Where do you look first?
    options:
      - id: server-code
        text: The server code that builds the message
        correct: true
        explanation: The value was already wrong when it arrived.
      - id: pages-drawing
        text: The page's drawing code
        explanation: It drew what it was given.
      - id: handshakes-headers
        text: The handshake's headers
        explanation: They carry no stock.
      - id: browsers-saved
        text: The browser's saved pictures
        explanation: The number came in a message.
  - id: websocket-frames.question-next
    prompt: Why is “the next message is my reply” an unsafe rule?
    options:
      - id: other-news
        text: Other news can arrive in between
        correct: true
        explanation: The server sends whenever it has something.
      - id: replies-use
        text: Replies use a second connection
        explanation: They use the same one.
      - id: replies-always
        text: Replies always come as control frames
        explanation: They are ordinary messages.
      - id: browsers-sort
        text: Browsers sort messages by size
        explanation: Browsers keep the order of arrival.
  - id: websocket-frames.question-evidence
    prompt: What is the best evidence for a report about a missed live update?
    options:
      - id: message-list
        text: The message list, with the time of each
        correct: true
        explanation: It shows what arrived and when.
      - id: handshakes-random
        text: The handshake's random key
        explanation: It says nothing about updates.
      - id: screen-after
        text: The screen after a reload
        explanation: A reload hides the failure.
      - id: number-rows
        text: The number of rows in Network
        explanation: Messages add no rows.

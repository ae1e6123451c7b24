id: websocket-heartbeats
title: Dead after sixty seconds
topic: Heartbeats and close codes
minutes: 10
brief:
  time: 03:00
  sender: warehouse
  message: My packing screen works when we are busy. When it is quiet, it says Disconnected. So it fails only when I am not looking. Explain that.
steps:
  - id: websocket-heartbeats.alive
    kind: image
    title: Quiet, or dead?
    body: |
      When a phone enters a tunnel, nobody says goodbye. One side may go on believing in a connection that is gone: a [half-open connection](term:half-open-connection). It looks just like a night with no news.

      A [heartbeat](term:heartbeat) tells them apart. Moonbasket sends one every 15 seconds. If several fail to come, the page should stop claiming to be live.

      The protocol also has ping and pong control frames for this. A page's code cannot see those, so many products send ordinary messages as well.
    image:
      file: websocket-heartbeats/heartbeats.webp
      alt: The Messages tab of DevTools shows a welcome and then two marked heartbeat messages, received 15 seconds apart.
  - id: websocket-heartbeats.idle
    kind: text
    title: Everyone has a timer
    body: |
      Servers, and the gateways in front of them, end connections that stay silent too long. That limit is an [idle timeout](term:idle-timeout). Heartbeats must come more often than the **shortest** one on the route.

      Moonbasket's server also wants to hear from the client. After about 120 seconds without a message, it closes. A ping prevents that:

      ```websocket run
      {"type": "ping", "id": 1}
      ```

      ```websocket
      {"type": "pong", "id": 1}
      ```

      Busy tests never meet these timers. Leave a connection alone, and note when it ends. The same duration every time points to a timer.
  - id: websocket-heartbeats.codes
    kind: text
    title: The reason for goodbye
    body: |
      To end properly, one side sends a close frame, and the other answers with its own. The frame can carry a [close code](term:close-code).

      | Code | Meaning |
      | --- | --- |
      | 1000 | Finished normally |
      | 1001 | Going away, such as leaving the page |
      | 1003 | A kind of data that it cannot accept |
      | 1009 | Message too big |
      | 1011 | Unexpected server error |
      | 1012 | Service restarting |
      | 4000 to 4999 | Defined by the product |

      **1006** is special. It is never sent. Your own client reports it when the connection ended with no close frame. A browser also reports it after a refused handshake.
  - id: websocket-heartbeats.run-close
    kind: task
    task:
      type: typed
      prompt: With any mission switched off, run this message, which makes the sandbox end your connection. What reason text comes with the close code?
      evidence: |
        ```websocket setup
        {"type": "restart"}
        ```
      accepted:
        - restarting
        - '"restarting"'
        - 1012 restarting
      mistakes:
        - answers:
            - "1012"
          explanation: That is the code. A short text comes with it.
      hints:
        - No JSON reply comes.
        - Read the line about the connection closing.
        - Copy the word beside the number.
      explanation: The code 1012 is for programs, and the reason is for debugging, not for customers. Put both in a report.
  - id: websocket-heartbeats.endings
    kind: task
    task:
      type: match
      prompt: Match each ending with the code that the client should report.
      pairs:
        - id: work-done
          left: The work is done, and the client closes
          right: "1000"
          explanation: This is a normal closure. If the close frames carry no code, a browser reports 1005 instead.
        - id: server-refuses
          left: The server refuses a huge message
          right: "1009"
          explanation: The message is over its size limit.
        - id: text-only
          left: A text-only server refuses binary data
          right: "1003"
          explanation: It cannot accept that kind of data.
        - id: servers-machine
          left: The server's machine loses power
          right: "1006"
          explanation: No close frame could be sent.
      hints:
        - Which ending leaves no time for goodbye?
        - Size and kind have different codes.
        - The round number is the ordinary ending.
      explanation: A specific code tells the client what to do differently.
  - id: websocket-heartbeats.detect
    kind: task
    task:
      type: gap
      prompt: Heartbeats come every 15 seconds. A page shows Offline after 40 seconds without any message, and the network dies 10 seconds after a heartbeat.
      text: Offline appears {{delay}} seconds after the network dies. By then, the number of missed heartbeats is {{missed}}.
      gaps:
        - id: delay
          accepted:
            - "30"
            - thirty
          explanation: Ten of the 40 seconds had already passed.
          mistakes:
            - answers:
                - "40"
              explanation: The timer started at the last heartbeat.
        - id: missed
          accepted:
            - "2"
            - two
          explanation: They were due at 15 and 30 seconds.
          mistakes:
            - answers:
                - "3"
                - three
              explanation: The third is due at 45 seconds, after the warning.
      hints:
        - Call the last heartbeat second 0.
        - Mark the failure and the warning on that line.
        - Count the heartbeats due before the warning.
      explanation: The network dies at 10, heartbeats are missed at 15 and 30, and the warning comes at 40.
  - id: websocket-heartbeats.silent-test
    kind: task
    task:
      type: order
      prompt: Put the steps in order to measure how fast a page notices a silent failure.
      items:
        - id: confirm-heartbeats
          text: Confirm that heartbeats are arriving
          explanation: Begin with a healthy connection.
        - id: make-test
          text: Make a tool drop all traffic silently, and start a timer
          explanation: No close frame gets through.
        - id: stop-timer
          text: Stop the timer when the page shows Offline
          explanation: That is the moment of detection.
        - id: compare-time
          text: Compare the time with the requirement
          explanation: Now you have a number to judge.
      hints:
        - Start from a known good state.
        - Measuring begins with the failure.
        - Judge last.
      explanation: Closing the socket politely would tell the page at once, and leave its timer untested.
  - id: websocket-heartbeats.cause
    kind: task
    task:
      type: single
      prompt: The packing screen uses its own server, which sends a heartbeat every 90 seconds. What do your three tries suggest?
      evidence: |
        | Last message | Connection ends | Code |
        | --- | --- | --- |
        | 03:10:00 | 03:11:00 | 1006 |
        | 03:14:20 | 03:15:20 | 1006 |
        | 03:19:45 | 03:20:45 | 1006 |
      options:
        - id: idle-timeout
          text: An idle timeout is shorter than the heartbeat interval
          correct: true
          explanation: It is cut after 60 quiet seconds, before a heartbeat is due.
        - id: warehouses-wi
          text: The warehouse's Wi-Fi drops out at random moments
          explanation: Random failures would not take exactly a minute each time.
        - id: server-chooses
          text: The server chooses to send 1006 after every message it gets
          explanation: That code is never sent.
        - id: last-message
          text: The last message was too large for the screen
          explanation: That would end it at once, with 1009.
      hints:
        - Work out each duration.
        - Compare it with the heartbeat.
        - What does the code say about a close frame?
      explanation: Something on the route cuts silent connections at 60 seconds. Busy hours hid it.
resolution:
  time: 03:36
  title: A faster pulse
  body: The gateway dropped connections after 60 silent seconds. Tomas sets the heartbeat to 15, like the shop's. Rosa watches an empty screen stay connected. You can now test silence, and read how a connection ended.
cards:
  - id: websocket-heartbeats.card-heartbeat
    front: What is a heartbeat for?
    back: Showing that a quiet connection is still alive.
  - id: websocket-heartbeats.card-half-open
    front: What is a half-open connection?
    back: One side thinks that it is open, but the other is gone.
  - id: websocket-heartbeats.card-abnormal
    front: What does close code 1006 mean?
    back: The connection ended without a close frame.
  - id: websocket-heartbeats.card-private
    front: Who defines close codes 4000 to 4999?
    back: The product itself.
  - id: websocket-heartbeats.card-interval
    front: How often must heartbeats come?
    back: More often than the shortest idle timeout on the route.
questions:
  - id: websocket-heartbeats.question-interval
    prompt: A gateway's idle timeout is 45 seconds, and the server's is 120. Which heartbeat interval is safe?
    options:
      - id: value-20
        text: 20 seconds
        correct: true
        explanation: It is well under both.
      - id: value-45
        text: 45 seconds
        explanation: The slightest delay loses the connection.
      - id: value-60
        text: 60 seconds
        explanation: The gateway cuts it first.
      - id: value-110
        text: 110 seconds
        explanation: That considers only the server.
  - id: websocket-heartbeats.question-private
    prompt: A socket closes with 4010. Where do you find its meaning?
    options:
      - id: in-products
        text: In the product's own API documentation
        correct: true
        explanation: That range is for private use.
      - id: in-list
        text: In the list of HTTP status codes
        explanation: Close codes are a separate system.
      - id: in-websocket
        text: In the WebSocket standard
        explanation: It gives that code no meaning.
      - id: in-browsers
        text: In the browser's help pages
        explanation: The browser only passes it on.
  - id: websocket-heartbeats.question-live-label
    prompt: A page still says Live ten minutes after its network silently failed. What is it missing?
    options:
      - id: timer-for
        text: A timer for missed heartbeats
        correct: true
        explanation: Only the lack of messages reveals this failure.
      - id: handler-for
        text: A handler for the server's close frame
        explanation: No frame can arrive.
      - id: larger-message
        text: A larger message limit
        explanation: Size is not involved.
      - id: second-subscription
        text: A second subscription
        explanation: That would be silent too.
  - id: websocket-heartbeats.question-crash
    prompt: A server hits an unexpected error and closes with 1000. Why does that matter?
    options:
      - id: clients-think
        text: Clients think that all went well
        correct: true
        explanation: They may neither warn nor reconnect.
      - id: clients-must
        text: Clients must delete their token
        explanation: The code says nothing about tokens.
      - id: browsers-refuse
        text: Browsers refuse that code
        explanation: It is a valid code.
      - id: connection-stays
        text: The connection stays open
        explanation: It closes all the same.
  - id: websocket-heartbeats.question-find-idle
    prompt: Which test can find an idle timeout?
    options:
      - id: connect-do
        text: Connect and do nothing for minutes
        correct: true
        explanation: The timer gets a chance to run out.
      - id: send-message
        text: Send a message every second for an hour
        explanation: Each message resets the timer.
      - id: connect-close
        text: Connect and close a hundred times
        explanation: No connection lives long enough.
      - id: send-one
        text: Send one very large message
        explanation: That tests size.

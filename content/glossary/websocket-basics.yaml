- id: polling
  term: polling
  definition: Asking a server for news again and again, on a timer.
  lesson: websocket-handshake
  clue: Asking “anything new?” on a timer
- id: websocket
  term: WebSocket
  definition: A protocol that keeps one connection open, so that client and server can each send a message at any time.
  lesson: websocket-handshake
  clue: A connection that stays open for messages both ways
- id: handshake
  term: handshake
  definition: The opening exchange of a connection. For WebSocket, an HTTP request to upgrade and the server's answer.
  lesson: websocket-handshake
  clue: The opening exchange of a connection
- id: subprotocol
  term: subprotocol
  definition: A named set of message rules that client and server agree on during the WebSocket handshake.
  lesson: websocket-handshake
- id: frame
  term: frame
  definition: The unit in which WebSocket data travels. A message is made of one or more frames.
  lesson: websocket-frames
  clue: The unit in which a socket's data travels
- id: control-frame
  term: control frame
  definition: A ping, pong or close frame. It manages the connection and is not one of the application's messages.
  lesson: websocket-frames
- id: correlation-id
  term: correlation ID
  definition: A value that a client puts in a message and the server repeats in its reply, so that the two can be paired.
  lesson: websocket-frames
- id: subscription
  term: subscription
  definition: A client's standing request to be sent a certain kind of news until it says stop.
  lesson: websocket-subscriptions
- id: channel
  term: channel
  definition: A named stream of events that a client can subscribe to, such as orders or stock.
  lesson: websocket-subscriptions
  clue: A named stream of news to subscribe to
- id: wscat
  term: wscat
  definition: A terminal program that opens a WebSocket, sends what you type and prints what arrives.
  lesson: websocket-subscriptions
  clue: A terminal tool for talking to a socket
- id: origin
  term: origin
  definition: The scheme, host and port of a web page. Browsers name it in the Origin header of a WebSocket handshake.
  lesson: websocket-auth
  clue: The scheme, host and port that a page came from
- id: revocation
  term: revocation
  definition: Ending a token's or session's validity before it would expire, such as at sign-out.
  lesson: websocket-auth

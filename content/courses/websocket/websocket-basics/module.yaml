id: websocket-basics
title: A live connection
order: 1
lessons:
  - websocket-handshake
  - websocket-frames
  - websocket-subscriptions
  - websocket-auth

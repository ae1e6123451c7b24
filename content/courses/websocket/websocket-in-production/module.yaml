id: websocket-in-production
title: When connections misbehave
order: 2
lessons:
  - websocket-ordering
  - websocket-heartbeats
  - websocket-reconnecting
  - websocket-clients

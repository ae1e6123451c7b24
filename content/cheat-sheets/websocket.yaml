id: websocket
title: WebSocket
description: Handshake, close codes, reconnecting
order: 15
icon: radio
color: amber
sections:
  - title: The handshake
    body: The client sends a GET with `Upgrade` set to `websocket`, and the server answers **101 Switching Protocols**. `wss://` is encrypted and `ws://` is not. In DevTools, select the connection in Network and open **Messages**.
  - title: Moonbasket's messages
    body: The protocol only carries messages. Each API decides what they say.
    snippets:
      - label: Subscribe to stock changes
        language: json
        code: |
          {
            "type": "subscribe",
            "channel": "stock",
            "product_id": 104
          }
      - label: Catch up after sequence 0
        language: json
        code: |
          {
            "type": "subscribe",
            "channel": "orders",
            "after": 0
          }
      - label: Check that the server is there
        language: json
        code: |
          {"type": "ping"}
  - title: Close codes
    body: |
      | Code | Means |
      | --- | --- |
      | 1000 | A normal close |
      | 1001 | One side is going away |
      | 1003 | A kind of data that is not accepted |
      | 1006 | Dropped, with no close frame |
      | 1008 | A policy was broken |
      | 1009 | The message is too big |
      | 1011 | The server failed |
      | 1012 | The server is restarting |
      | 4000–4999 | Defined by the application |
  - title: Always try
    body: |
      - No token, and a token that expires while connected
      - Subscribing twice, and unsubscribing
      - A message that is not valid JSON
      - Staying silent for longer than the heartbeat
      - Dropping the network: no event is lost or applied twice
      - Two customers at once: neither sees the other's orders

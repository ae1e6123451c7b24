- id: sequence-number
  term: sequence number
  definition: A rising number on each event that shows the order in which the events happened.
  lesson: websocket-ordering
- id: deduplication
  term: deduplication
  definition: Recognizing an event that was already handled, and ignoring the copy.
  lesson: websocket-ordering
- id: at-least-once-delivery
  term: at-least-once delivery
  definition: A promise that every event arrives, at the price that some may arrive more than once.
  lesson: websocket-ordering
- id: heartbeat
  term: heartbeat
  definition: A small message sent at a regular interval to show that a connection is still alive.
  lesson: websocket-heartbeats
  clue: A regular small message that says “still here”
- id: half-open-connection
  term: half-open connection
  definition: A connection that one side believes is open, although the other side is gone.
  lesson: websocket-heartbeats
- id: idle-timeout
  term: idle timeout
  definition: The time without traffic after which a server or gateway ends a connection.
  lesson: websocket-heartbeats
- id: close-code
  term: close code
  definition: A number that tells why a WebSocket connection ended, such as 1000 for a normal closure.
  lesson: websocket-heartbeats
- id: thundering-herd
  term: thundering herd
  definition: A crowd of clients that all reconnect or retry at the same moment and overload the server.
  lesson: websocket-reconnecting
- id: resume-point
  term: resume point
  definition: The sequence number of the last event that a client handled, from which it asks to continue.
  lesson: websocket-reconnecting
- id: snapshot
  term: snapshot
  definition: The complete current state of something, fetched at one moment.
  lesson: websocket-reconnecting
  clue: The whole current state, taken at one moment
- id: broadcast
  term: broadcast
  definition: Sending one event to every client that is subscribed to it and allowed to see it.
  lesson: websocket-clients
  clue: To send one event to every listener
- id: race-condition
  term: race condition
  definition: A defect in which the result depends on the timing of actions that overlap.
  lesson: websocket-clients
- id: backpressure
  term: backpressure
  definition: Slowing or limiting a sender when the receiver cannot keep up.
  lesson: websocket-clients

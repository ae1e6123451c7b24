id: websocket-auth
title: Signed out, and still listening
topic: Auth
minutes: 11
brief:
  time: 01:15
  sender: support
  message: A customer signed out on the family tablet. Her husband then watched his birthday present go from Packed to Shipped, in another tab. She says, “So much for the surprise.” How did it still know?
steps:
  - id: websocket-auth.token
    kind: text
    title: Who is on this connection?
    body: |
      [Authentication](term:authentication) proves who you are, usually with a secret text called a [token](term:token). A tool can send it in the handshake's `Authorization` header. A web page cannot set that header on a WebSocket, so Moonbasket also takes it as the first message:

      ```websocket run no-token
      {"type": "auth", "token": "$TOKEN"}
      ```

      ```websocket
      {"type": "welcome"}
      ```

      `$TOKEN` stands for your sandbox token. Some products put the token in the address instead. Addresses are often written to logs, so check that a reusable token does not end up there.
  - id: websocket-auth.refused
    kind: image
    title: Two places to say no
    body: |
      Moonbasket refuses a wrong token in the header during the handshake, with HTTP **401**. No socket opens.

      With no header, the socket opens and waits. If the first message is not a valid `auth`, Moonbasket closes it with its own code, **4401**. After 30 seconds of silence, it closes with **4408**.

      So “Connected” does not mean “signed in”. Check that no private data arrives before the token does.
    image:
      file: websocket-auth/refused.webp
      alt: A terminal running wscat twice. A wrong token in the header gets the response 401. Without a header, the socket connects, and a ping is followed by the marked line Disconnected with code 4401.
  - id: websocket-auth.authorization
    kind: text
    title: Check every message
    body: |
      [Authorization](term:authorization) decides what you may see or do. One check at the start is not enough, because each message can name something different. Order 5001 is another customer's:

      ```websocket run
      {"type": "get_order", "order_id": 5001}
      ```

      ```websocket
      {"type": "error",
       "code": "order_forbidden"}
      ```

      Use two test accounts of your own. With one, try to read, change and subscribe to the other's data. Then change the other's order and check that no event reaches the first.
  - id: websocket-auth.lifetime
    kind: text
    title: The socket outlives the sign-in
    body: |
      A connection can stay open for hours. Meanwhile its token may expire, or be withdrawn at sign-out, which is [revocation](term:revocation). Nothing in WebSocket notices that. The server has to check again, or close the connection.

      Some products identify a socket by a [cookie](term:cookie), which the browser can attach even when another site opens the connection. Such a server must check the handshake's `Origin` header. It names the [origin](term:origin), or site, of the page that is connecting.

      Tools can write any origin, so that check never replaces signing in.
  - id: websocket-auth.run-twice
    kind: task
    task:
      type: typed
      prompt: Run this on a connection that is already signed in. What is the error's `code`?
      evidence: |
        ```websocket setup
        {"type": "auth", "token": "someone-else"}
        ```
      accepted:
        - already_authenticated
        - '"already_authenticated"'
        - already authenticated
      mistakes:
        - answers:
            - "4401"
            - "401"
          explanation: Those refuse a connection that has no valid token yet. Connect with your token first.
      hints:
        - Wait for the welcome before you send.
        - The reply has the type error.
        - Copy its code, and not its message.
      explanation: Moonbasket does not let a connection change its owner, so one customer's subscriptions cannot pass to another.
  - id: websocket-auth.refusals
    kind: task
    task:
      type: match
      prompt: Match each attempt with Moonbasket's response.
      pairs:
        - id: made-up
          left: A made-up token in the header
          right: HTTP 401
          explanation: The handshake itself is refused.
        - id: no-header
          left: No header, and `subscribe` first
          right: Close code 4401
          explanation: The socket opened, but the first message was not auth.
        - id: no-header-no
          left: No header, and no message
          right: Close code 4408
          explanation: The server stops waiting.
        - id: signed-in
          left: Signed in, and asks for a stranger's order
          right: An `error` message
          explanation: The user is known, and only this request is refused.
      hints:
        - Ask whether a socket opens at all.
        - One attempt runs out of time.
        - A known user keeps the connection.
      explanation: The form of a refusal depends on how far the connection got.
  - id: websocket-auth.leaks
    kind: task
    task:
      type: multi
      prompt: Which two observations are security defects?
      options:
        - id: order-events
          text: Order events arrive before any token is sent
          correct: true
          explanation: Private data reaches an unknown client.
        - id: gateways-log
          text: The gateway's log shows addresses with working tokens
          correct: true
          explanation: Anyone who reads the log can use them.
        - id: handshake-gets
          text: The handshake gets 101 before the auth message
          explanation: That is how first-message authentication works.
        - id: your-own
          text: Your own DevTools shows your own token being sent
          explanation: Your browser has to know it in order to send it.
      hints:
        - Ask who learns something in each case.
        - An open socket alone reveals nothing.
        - Look for secrets that reach other people.
      explanation: A defect gives data or access to someone who should not have it.
  - id: websocket-auth.sign-out
    kind: task
    task:
      type: order
      prompt: Put the steps in order to test whether signing out stops an existing connection.
      items:
        - id: sign-in
          text: Sign in, and open the tracker in tab A
          explanation: The connection must exist first.
        - id: sign-out
          text: Sign out in tab B, leaving A untouched
          explanation: This revokes the session behind the open socket.
        - id: have-warehouse
          text: Have the warehouse ship the test order
          explanation: The event must happen after the sign-out.
        - id: look-for
          text: Look for that event in tab A's messages
          explanation: It should not be there.
      hints:
        - You need a connection from before.
        - The news must be newer than the sign-out.
        - Observe last.
      explanation: Reloading tab A would make a new connection and hide the defect.
  - id: websocket-auth.cause
    kind: task
    task:
      type: single
      prompt: Signing out should end all access within a minute. What does your test show?
      evidence: |
        | Time | Action | Result |
        | --- | --- | --- |
        | 01:30 | Sign out | Done |
        | 01:33 | New socket, old token | Refused |
        | 01:35 | Ship the order | Old socket gets the event |
      options:
        - id: token-checked
          text: The token is checked only when connecting
          correct: true
          explanation: New connections are refused, while the old one carries on.
        - id: signing-out
          text: Signing out does not revoke the token at all
          explanation: Then the new socket would have opened.
        - id: event-was
          text: The event was sent before the sign-out
          explanation: The order shipped five minutes later.
        - id: page-only
          text: The page only shows a saved copy
          explanation: A new event arrived on the socket.
      hints:
        - Compare the two sockets.
        - They used the same token.
        - When was each one opened?
      explanation: The server must end existing connections too. Hiding the event on the page would leave the leak.
resolution:
  time: 01:52
  title: Signed out means disconnected
  body: The server checked a token once and trusted the socket forever. It now closes a session's sockets at sign-out. Priya sends an apology and some cocoa. You can test access before, during and after a sign-in.
cards:
  - id: websocket-auth.card-header
    front: Why do web pages often send a token as the first message?
    back: They cannot set an Authorization header on a WebSocket.
  - id: websocket-auth.card-address
    front: What is the risk of a token in the address?
    back: Addresses are often saved in logs.
  - id: websocket-auth.card-each
    front: When must a server check permission on a socket?
    back: For every request, and for the events that it sends.
  - id: websocket-auth.card-expiry
    front: Does WebSocket close a connection when its token expires?
    back: No. The application has to do that.
  - id: websocket-auth.card-origin
    front: What does the Origin header name?
    back: The site of the page that opens the connection.
questions:
  - id: websocket-auth.question-open
    prompt: A socket opens without any token. What do you test before reporting a defect?
    options:
      - id: whether-allows
        text: Whether it allows any private data or actions
        correct: true
        explanation: It may just be waiting for an auth message.
      - id: whether-its
        text: Whether its handshake has a random key
        explanation: Every handshake has one.
      - id: whether-opens
        text: Whether it opens faster than with a token
        explanation: Speed does not show access.
      - id: whether-page
        text: Whether the page shows a sign-in button
        explanation: The server is what must refuse.
  - id: websocket-auth.question-stranger
    prompt: Signed in as test customer A, you read test customer B's order over the socket. What failed?
    options:
      - id: authorization
        text: Authorization
        correct: true
        explanation: The server knew you, and allowed too much.
      - id: authentication
        text: Authentication
        explanation: It identified you correctly.
      - id: encryption
        text: Encryption
        explanation: That protects data on the way.
      - id: handshake
        text: The handshake
        explanation: The connection opened properly.
  - id: websocket-auth.question-cookie
    prompt: A socket is identified only by a cookie. Which check stops another site's page from using it?
    options:
      - id: allowed-list
        text: An allowed list for `Origin`
        correct: true
        explanation: The browser reports which site is connecting.
      - id: longer-sec
        text: A longer `Sec-WebSocket-Key`
        explanation: The key identifies nobody.
      - id: address-starts
        text: An address that starts with `wss`
        explanation: The other site can use wss too.
      - id: limit-on
        text: A limit on message size
        explanation: Small messages can leak data.
  - id: websocket-auth.question-hidden
    prompt: The server sends everyone's orders, and the page shows only yours. Is that safe?
    options:
      - id: no-anyone
        text: No, anyone can read the messages
        correct: true
        explanation: DevTools shows all that arrives.
      - id: yes-if
        text: Yes, if the page's filter is tested
        explanation: The data has already left the server.
      - id: yes-if-connection
        text: Yes, if the connection is encrypted
        explanation: The receiver can still read it.
      - id: yes-if-each
        text: Yes, if each customer is signed in
        explanation: Signing in gives no right to others' orders.
  - id: websocket-auth.question-wait-limit
    prompt: Why does a server close sockets that never send a token?
    options:
      - id: each-open
        text: Each open socket uses its resources
        correct: true
        explanation: Unknown clients could fill it up.
      - id: websocket-allows
        text: WebSocket allows only 30 quiet seconds
        explanation: That limit is the product's choice.
      - id: silent-socket
        text: A silent socket becomes signed in
        explanation: Silence proves nothing.
      - id: its-encryption
        text: Its encryption wears out
        explanation: Encryption continues.

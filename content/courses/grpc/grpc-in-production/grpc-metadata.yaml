id: grpc-metadata
title: The sign-in screen that kept coming back
topic: Metadata and auth
minutes: 10
brief:
  time: "22:50"
  sender: support
  message: A customer opened a link to her sister's order, and the app asked her to sign in. She did. It asked again. “I have typed my password six times, and I am sure of it.” Her own orders open fine.
steps:
  - id: grpc-metadata.metadata
    kind: text
    title: Notes that travel beside the message
    body: |
      [Metadata](term:metadata) is information about a call, as pairs of a name and a value. It is not part of the message, so the proto file does not define it. In the sandbox, it goes under the method's name.

      ```grpc run
      GetProduct
      x-request-id: night-7

      {"id": 105}
      ```

      ```grpc
      OK
      x-request-id: night-7
      ```

      Our shop repeats this [request ID](term:request-id) in its answer. Choose a new one for each test, and put it in your report, so that a developer can find that call.

      Metadata names ignore capital letters. Those starting with `grpc-` belong to gRPC itself.
  - id: grpc-metadata.token
    kind: image
    title: Say who you are, every time
    body: |
      The most important metadata is `authorization`. It carries a secret [token](term:token), as `Bearer` and then the token. grpcurl adds metadata with `-H`, and the sandbox adds yours for you.

      Each call is checked alone. Test with no token, an altered one and an expired one.

      Servers often do this in an [interceptor](term:interceptor), code that runs around every call. A method can be left out by mistake, so try them all.

      On a real network, the connection must be encrypted with [TLS](term:tls), or others could read the token. Remove tokens from bug reports too.
    image:
      file: grpc-metadata/no-token.webp
      alt: A terminal shows two grpcurl calls to GetProfile. The first has no token, and its code Unauthenticated is marked. The second returns Robin's profile.
  - id: grpc-metadata.two-codes
    kind: text
    title: Two ways to be refused
    body: |
      | Code | Meaning | The app should |
      | --- | --- | --- |
      | `UNAUTHENTICATED` | Who are you? | Sign in again |
      | `PERMISSION_DENIED` | Not for you | Explain, and stop |

      You are Robin, and this order is someone else's:

      ```grpc run
      GetOrder

      {"id": 5001}
      ```

      ```grpc
      PERMISSION_DENIED
      ```

      Some services answer `NOT_FOUND` instead, to hide that the order exists. gRPC's own guide asks for `PERMISSION_DENIED` here.

      Test with two test accounts, on a server that you are allowed to test. After a refused change, read the item as its owner, to see that nothing happened.
  - id: grpc-metadata.trailers
    kind: text
    title: Before and after the answer
    body: |
      A server can send metadata twice. **Headers** come before its messages. [Trailers](term:trailers) come last, with the status, when the result is known.

      ```grpc run
      PlaceOrder

      {"items": [
        {"product_id": 104, "quantity": 11}
      ]}
      ```

      ```grpc
      INVALID_ARGUMENT
      error-code: invalid_quantity
      error-field: quantity
      ```

      These two trailers are our shop's own design. They let an app put the error beside the right box, and tell apart refusals that share one status.

      grpcurl shows headers and trailers when you add `-v`. That also prints your token.
  - id: grpc-metadata.arrive
    kind: task
    task:
      type: order
      prompt: Put the parts of a successful unary call in the order in which they are sent.
      items:
        - id: clients-metadata
          text: The client's metadata
          explanation: It opens the call.
        - id: request-message
          text: The request message
          explanation: It follows the client's metadata.
        - id: response-message
          text: The response message
          explanation: The server needs the request first.
        - id: status-and
          text: The status and trailers
          explanation: They close the call.
      hints:
        - The client speaks first.
        - Information about a call comes before its content.
        - The result is known only at the end.
      explanation: Metadata opens a call and trailers close it, with the messages in between.
  - id: grpc-metadata.run-trailer
    kind: task
    task:
      type: typed
      prompt: Run this in the sandbox. What is the value of the trailer `error-code`?
      evidence: |
        ```grpc setup
        CancelOrder

        {"id": 5001}
        ```
      is_code: true
      accepted:
        - order_forbidden
        - '"order_forbidden"'
        - order forbidden
        - 'error-code: order_forbidden'
      mistakes:
        - answers:
            - PERMISSION_DENIED
            - PermissionDenied
          explanation: That is the status. The trailer is more specific.
        - answers:
            - invalid_transition
          explanation: That is for your own order in the wrong state. Check the ID.
      hints:
        - The call is refused.
        - Look at the metadata that came back.
        - The value is in small letters, with an underscore.
      explanation: The status is `PERMISSION_DENIED`, and the trailer adds `order_forbidden`.
  - id: grpc-metadata.expect
    kind: task
    task:
      type: match
      prompt: What do you expect from each call to our `GetOrder`?
      pairs:
        - id: your-order
          left: Your order, with an expired token
          right: '`UNAUTHENTICATED`'
          explanation: The token no longer proves who you are.
        - id: strangers-order
          left: A stranger's order, with a good token
          right: '`PERMISSION_DENIED`'
          explanation: You are known, and not allowed.
        - id: your-order-with
          left: Your order, with a good token
          right: '`OK`'
          explanation: The owner must still get in.
        - id: unused-order
          left: An unused order number, with a good token
          right: '`NOT_FOUND`'
          explanation: There is nothing to protect or to show.
      hints:
        - Look at the token first.
        - Then ask whether the order exists.
        - Then ask whose it is.
      explanation: Identity is checked first, and ownership afterward.
  - id: grpc-metadata.report
    kind: task
    task:
      type: multi
      prompt: You are writing up a refused call. Which two things belong in the report?
      options:
        - id: request-id
          text: The request ID
          correct: true
          explanation: It leads to that one call.
        - id: status-and
          text: The status and trailers
          correct: true
          explanation: They are the actual result.
        - id: whole-output
          text: The whole output of `-v`, unedited
          explanation: It contains your token.
        - id: token-so
          text: The token, so that others can repeat it
          explanation: Anyone reading could act as you.
      hints:
        - Many people can read a report.
        - What identifies the call, and what describes its result?
        - Leave out anything that holds a secret.
      explanation: Give enough to find the call, and nothing that grants access.
  - id: grpc-metadata.loop
    kind: task
    task:
      type: single
      prompt: You repeat the customer's steps with one token, in this order. What causes the loop?
      evidence: |
        | Call | Status |
        | --- | --- |
        | Her order | `OK` |
        | Her sister's | `UNAUTHENTICATED` |
        | Her order | `OK` |
      options:
        - id: server-refuses
          text: The server refuses with the wrong code
          correct: true
          explanation: She is known, so signing in again cannot help.
        - id: her-token
          text: Her token expires after one call
          explanation: The third call works.
        - id: app-forgets
          text: The app forgets to send her token
          explanation: You sent it yourself, and got the same result.
        - id: server-should
          text: The server should show her the other order
          explanation: Refusing it is right.
      hints:
        - Is the token good?
        - Should the second call be refused?
        - What does that status tell an app to do?
      explanation: The server says “Who are you?” when it means “Not for you”.
resolution:
  time: "23:19"
  title: The wrong kind of no
  body: A new ownership check answered `UNAUTHENTICATED`, so the app kept asking her to sign in. It now says that the order belongs to another account. You can test who is calling, and read what travels beside a message.
cards:
  - id: grpc-metadata.card-metadata
    front: What is gRPC metadata?
    back: Names and values that travel with a call, outside its messages.
  - id: grpc-metadata.card-unauthenticated
    front: When does UNAUTHENTICATED fit?
    back: When the call has no valid proof of who is calling.
  - id: grpc-metadata.card-denied
    front: When does PERMISSION_DENIED fit?
    back: When a known caller is not allowed to do this.
  - id: grpc-metadata.card-trailers
    front: When do trailers arrive?
    back: At the end of the call, with the status.
  - id: grpc-metadata.card-verbose
    front: What must you remove from `grpcurl -v` output before sharing it?
    back: The token.
questions:
  - id: grpc-metadata.question-where
    prompt: A service expects a bearer token. Where does it go?
    options:
      - id: in-calls
        text: In the call's metadata
        correct: true
        explanation: It is about the call, not part of the message.
      - id: in-field
        text: In field 1 of every message
        explanation: Messages hold the method's own data.
      - id: in-proto
        text: In the proto file
        explanation: That is a shared definition.
      - id: in-trailers
        text: In the trailers
        explanation: Only servers send those.
  - id: grpc-metadata.question-second
    prompt: A call with a token works. The next, on the same connection, has no token. What do you expect?
    options:
      - id: unauthenticated
        text: '`UNAUTHENTICATED`'
        correct: true
        explanation: Each call carries its own token.
      - id: ok-as
        text: '`OK`, as the connection is known'
        explanation: The token belonged to the first call.
      - id: permission-denied
        text: '`PERMISSION_DENIED`'
        explanation: The caller is not known.
      - id: invalid-argument
        text: '`INVALID_ARGUMENT`'
        explanation: The message is fine.
  - id: grpc-metadata.question-staff
    prompt: A signed-in customer calls a method that is only for staff. Which code fits?
    options:
      - id: permission-denied
        text: '`PERMISSION_DENIED`'
        correct: true
        explanation: She is known, and not allowed.
      - id: unauthenticated
        text: '`UNAUTHENTICATED`'
        explanation: Her token is good.
      - id: unavailable
        text: '`UNAVAILABLE`'
        explanation: Waiting will not help.
      - id: failed-precondition
        text: '`FAILED_PRECONDITION`'
        explanation: The problem is who she is.
  - id: grpc-metadata.question-coverage
    prompt: Twelve methods refuse calls without a token. A thirteenth is added. What do you do?
    options:
      - id: call-new
        text: Call the new one without a token too
        correct: true
        explanation: It may have missed the check.
      - id: assume-that
        text: Assume that the interceptor covers it
        explanation: That is what needs testing.
      - id: look-for
        text: Look for the token in its request message
        explanation: Tokens are metadata.
      - id: call-only
        text: Call it only with a good token
        explanation: That cannot show a missing check.
  - id: grpc-metadata.question-plain
    prompt: An app sends tokens over public Wi-Fi without TLS. What is the risk?
    options:
      - id: others-on
        text: Others on the network can copy a token
        correct: true
        explanation: Protobuf and metadata are not encryption.
      - id: none-as
        text: None, as protobuf is unreadable
        explanation: Compact is not secret.
      - id: tokens-expire
        text: Tokens expire sooner
        explanation: Their life is unchanged.
      - id: trailers-arrive
        text: The trailers arrive first
        explanation: The order is unchanged.

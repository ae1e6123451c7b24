id: grpc-status-codes
title: One wrong PIN, tried five times
topic: Status codes
minutes: 11
scenario: grpc-api
brief:
  time: "00:25"
  sender: support
  message: “I mistyped the PIN of my gift card, once. Then you told me that it was locked after five wrong tries.” She is very polite about it, which makes it worse. Why would we try five times?
steps:
  - id: grpc-status-codes.status
    kind: image
    title: Every call ends with a status
    body: |
      A [gRPC status](term:grpc-status) has a code for programs and, often, a message for people. There are 17 codes, and only `OK` means success. A failed unary call gives you no response message.

      These are not the web's status codes. gRPC travels over HTTP, and the HTTP status is normally `200` even when the call fails.

      Tools spell the codes differently. The documentation's `NOT_FOUND` is `NotFound` in grpcurl, and may be the number 5 in a log.
    image:
      file: grpc-status-codes/not-found.webp
      alt: 'A terminal shows grpcurl asking for product 999. The line Code: NotFound is marked.'
  - id: grpc-status-codes.caller
    kind: text
    title: A bad request, or a bad moment?
    body: |
      `INVALID_ARGUMENT` means that the request is wrong whatever the shop's state. Eleven lanterns are never allowed.

      `FAILED_PRECONDITION` means that the request is reasonable, but the current state forbids it.

      ```grpc run
      PlaceOrder

      {"items": [
        {"product_id": 108, "quantity": 1}
      ]}
      ```

      ```grpc
      FAILED_PRECONDITION
      ```

      That lamp is sold out. The same request will work once the shelf is filled. To choose between the two codes, ask: could this exact request succeed after something else changes?
  - id: grpc-status-codes.others
    kind: text
    title: The other codes that you will meet
    body: |
      | Code | Meaning |
      | --- | --- |
      | `ALREADY_EXISTS` | It was created before |
      | `RESOURCE_EXHAUSTED` | A limit was reached |
      | `UNIMPLEMENTED` | No such method here |
      | `UNAVAILABLE` | Down for now |
      | `INTERNAL` | Something broke inside |
      | `UNKNOWN` | An unclassified error |

      A method can be in the proto file before any server has it:

      ```grpc run
      WrapGift

      {"id": 5908}
      ```

      ```grpc
      UNIMPLEMENTED
      ```

      If ordinary bad input gives `UNKNOWN` or `INTERNAL`, report it. The server's code probably met a case that nobody handled.
  - id: grpc-status-codes.retry
    kind: text
    title: The code tells the client what to do
    body: |
      Clients act on the code without asking a person. A [retry policy](term:retry-policy) lists the codes after which they try again, and how often.

      | Code | Sensible reaction |
      | --- | --- |
      | `UNAVAILABLE` | Wait, then retry |
      | `INVALID_ARGUMENT` | Correct the request |
      | `FAILED_PRECONDITION` | Fix the state first |

      Retrying suits a [transient failure](term:transient-failure), one that passes by itself. Even then, the call must be safe to repeat.

      So a wrong code is a real defect, even beside a perfect message. Put the exact code in every expected result.
  - id: grpc-status-codes.choose
    kind: task
    task:
      type: match
      prompt: Which code fits each situation?
      pairs:
        - id: rating-9
          left: A rating of 9, on a scale of 1 to 5
          right: '`INVALID_ARGUMENT`'
          explanation: No state of the shop makes it valid.
        - id: reading-order
          left: Reading an order that never existed
          right: '`NOT_FOUND`'
          explanation: The ID is well formed, and matches nothing.
        - id: shipping-order
          left: Shipping an order that is not paid
          right: '`FAILED_PRECONDITION`'
          explanation: It can work after payment.
        - id: calling-server
          left: Calling a server that is restarting
          right: '`UNAVAILABLE`'
          explanation: That passes by itself.
      hints:
        - Which one passes if you only wait?
        - Which request can never be right?
        - One needs another action first.
      explanation: Each code points to a different next step.
  - id: grpc-status-codes.run-cancel
    kind: task
    task:
      type: typed
      prompt: Order 5768 is yours. Run this in the sandbox, and type the name of the status code.
      evidence: |
        ```grpc setup
        CancelOrder

        {"id": 5768}
        ```
      is_code: true
      accepted:
        - FAILED_PRECONDITION
        - FailedPrecondition
        - failed precondition
      mistakes:
        - answers:
            - OK
          explanation: Run it and see. This order has been delivered.
        - answers:
            - INVALID_ARGUMENT
            - NOT_FOUND
          explanation: The ID is fine, and the order exists.
      hints:
        - Send the call as it is.
        - Read the status, not the sentence beside it.
        - The sentence explains the order's state.
      explanation: The order is delivered, and its state forbids cancelling.
  - id: grpc-status-codes.wrong
    kind: task
    task:
      type: multi
      prompt: Which two results do you report?
      options:
        - id: negative-quantity
          text: A negative quantity gives `INTERNAL`
          correct: true
          explanation: Bad input should be refused as an invalid argument.
        - id: expired-coupon
          text: An expired coupon gives `UNKNOWN`
          correct: true
          explanation: The shop expects that case, so it deserves a code of its own.
        - id: empty-order
          text: An empty order gives `INVALID_ARGUMENT`
          explanation: An order needs items, so that fits.
        - id: flood-calls
          text: A flood of calls gives `RESOURCE_EXHAUSTED`
          explanation: A limit was reached, so that fits.
      hints:
        - All four calls should fail.
        - Judge the code, not the failure.
        - Which codes say only that something went wrong?
      explanation: An expected refusal deserves a specific code.
  - id: grpc-status-codes.attempts
    kind: task
    task:
      type: gap
      prompt: A client retries only after `UNAVAILABLE`, and makes at most five attempts in all. How many calls does it make?
      text: If every answer is UNAVAILABLE, it makes {{transient}}. If the first answer is FAILED_PRECONDITION, it makes {{lasting}}.
      is_code: false
      gaps:
        - id: transient
          accepted:
            - "5"
            - five
          explanation: It continues to its limit.
          mistakes:
            - answers:
                - "6"
                - six
              explanation: The limit includes the first attempt.
        - id: lasting
          accepted:
            - "1"
            - one
          explanation: That code is not retried.
          mistakes:
            - answers:
                - "0"
                - zero
              explanation: The first call still happened.
      hints:
        - The first call counts as an attempt.
        - Check each code against the policy.
        - A code that is not listed ends the attempts.
      explanation: The code alone decides whether the PIN is tried once or five times.
  - id: grpc-status-codes.cause
    kind: task
    task:
      type: single
      prompt: You send a wrong PIN for a test gift card, and get this. What should change?
      evidence: |
        ```text
        UNAVAILABLE:
        That PIN is wrong. Check the card.
        ```
      options:
        - id: code-one
          text: The code, to one that is not retried
          correct: true
          explanation: A wrong PIN does not become right by waiting.
        - id: message-say
          text: The message, to say “do not retry”
          explanation: Retry policies do not read messages.
        - id: client-stop
          text: The client, to stop all of its retries
          explanation: Real outages still deserve them.
        - id: code-ok
          text: The code, to OK with the same message
          explanation: The client would treat the PIN as accepted.
      hints:
        - The message is accurate.
        - Which part does a program read?
        - Is this failure transient?
      explanation: The server called a lasting refusal transient, and the client believed it.
resolution:
  time: "00:58"
  title: One wrong word
  body: The gift card service reported every failure as `UNAVAILABLE`, so the app retried. A wrong PIN now gives `INVALID_ARGUMENT`, once. Priya unlocks the card. You can now judge a status by what it makes the client do.
cards:
  - id: grpc-status-codes.card-success
    front: Which gRPC status code means success?
    back: Only OK.
  - id: grpc-status-codes.card-invalid
    front: When does INVALID_ARGUMENT fit?
    back: When the request is wrong whatever the system's state.
  - id: grpc-status-codes.card-precondition
    front: When does FAILED_PRECONDITION fit?
    back: When the current state forbids a reasonable request.
  - id: grpc-status-codes.card-unavailable
    front: Which code invites a retry after a wait?
    back: UNAVAILABLE.
  - id: grpc-status-codes.card-http
    front: What is the HTTP status of a failed gRPC call, normally?
    back: 200. The gRPC status is separate.
questions:
  - id: grpc-status-codes.question-http
    prompt: A dashboard shows HTTP 200 for every gRPC call. What do you know about failures?
    options:
      - id: very-little
        text: Very little, without the gRPC statuses
        correct: true
        explanation: Failed calls normally have a 200 too.
      - id: there-were
        text: There were none
        explanation: The gRPC status is separate.
      - id: all-them
        text: All of them were retried
        explanation: The dashboard does not show that.
      - id: only-unary
        text: Only unary calls had any
        explanation: The kind of call does not matter.
  - id: grpc-status-codes.question-deployed
    prompt: A new method works on the test server, and gives `UNIMPLEMENTED` on another. What is likely?
    options:
      - id: other-runs
        text: The other runs an older version
        correct: true
        explanation: It does not have the method yet.
      - id: request-has
        text: The request has a bad value
        explanation: That is an invalid argument.
      - id: other-too
        text: The other is too busy for the call
        explanation: That gives another code.
      - id: item-does
        text: The item does not exist
        explanation: That is NOT_FOUND.
  - id: grpc-status-codes.question-duplicate
    prompt: You create a coupon with a code that another coupon already has. Which status fits best?
    options:
      - id: already-exists
        text: '`ALREADY_EXISTS`'
        correct: true
        explanation: The thing was created before.
      - id: unavailable
        text: '`UNAVAILABLE`'
        explanation: Waiting will not help.
      - id: internal
        text: '`INTERNAL`'
        explanation: Nothing broke.
      - id: resource-exhausted
        text: '`RESOURCE_EXHAUSTED`'
        explanation: No limit was reached.
  - id: grpc-status-codes.question-expected
    prompt: Which expected result is best for ordering a quantity of 11, when the limit is 10?
    options:
      - id: invalid-argument
        text: '`INVALID_ARGUMENT`, and no order is created'
        correct: true
        explanation: It names the code and the effect.
      - id: any-status
        text: Any status other than OK
        explanation: A crash would pass.
      - id: message-that
        text: A message that mentions 10
        explanation: The code could still be wrong.
      - id: unavailable-and
        text: '`UNAVAILABLE`, and no order is created'
        explanation: That would invite retries.
  - id: grpc-status-codes.question-spelling
    prompt: The test case expects `NOT_FOUND`, and grpcurl prints `NotFound`. What is the result?
    options:
      - id: pass
        text: A pass
        correct: true
        explanation: It is the same code.
      - id: failure-in
        text: A failure in the server
        explanation: The spelling is the tool's.
      - id: failure-in-proto
        text: A failure in the proto file
        explanation: Codes are not defined there.
      - id: blocked-until
        text: Blocked until the spelling is fixed
        explanation: Nothing needs fixing.

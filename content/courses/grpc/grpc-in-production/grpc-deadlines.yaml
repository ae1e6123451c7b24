id: grpc-deadlines
title: The pickup points that came too late
topic: Deadlines
minutes: 11
scenario: grpc-api
brief:
  time: "00:05"
  sender: product-manager
  message: Nobody in the city has chosen a pickup point since Tuesday! When I ask for the list, checkout thinks for two seconds and says “Try again”. My own village is fine. Tomas says that the server's own code reports no errors. How can it fail without failing?
steps:
  - id: grpc-deadlines.deadline
    kind: image
    title: How long will you wait?
    body: |
      A [deadline](term:deadline) is the moment after which the client no longer wants an answer. It is usually set as a length of time, called a [timeout](term:timeout). When it passes, the call ends with `DEADLINE_EXCEEDED`.

      Our delivery quote takes about half a second. Here grpcurl allows only 0.4, with `-max-time`.

      By default, gRPC sets no deadline. A client that forgets one can wait forever for a stuck server, while the customer watches a spinner. Ask what the deadline is for every call that you test.
    image:
      file: grpc-deadlines/max-time.webp
      alt: A terminal shows grpcurl calling QuoteDelivery with a max-time of 0.4 seconds. The code DeadlineExceeded is marked.
  - id: grpc-deadlines.both-sides
    kind: text
    title: Test on both sides of it
    body: |
      In the sandbox, a `deadline` line sets it, in milliseconds. A second has 1,000.

      ```grpc run
      QuoteDelivery
      deadline: 100ms

      {"subtotal_cents": 2000}
      ```

      ```grpc
      DEADLINE_EXCEEDED
      ```

      ```grpc run
      QuoteDelivery
      deadline: 5000ms

      {"subtotal_cents": 2000}
      ```

      ```json
      {"fee_cents": 500}
      ```

      Times vary between runs, so keep well away from the edge. A short deadline shows how the client handles the failure. A long one shows whether the server is broken or only slow.
  - id: grpc-deadlines.unknown
    kind: text
    title: Giving up does not undo
    body: |
      When the deadline passes, the client stops waiting. The server may already have finished.

      | Time | Client | Server |
      | --- | --- | --- |
      | 0.0 s | Sends an order | |
      | 0.9 s | | Saves it |
      | 1.0 s | Gives up | |

      So `DEADLINE_EXCEEDED` means “I don't know”. Before repeating a change, find out whether it happened.

      A client can also stop by choice, as when a customer leaves the screen. That is [cancellation](term:cancellation), with the status `CANCELLED`. It undoes nothing either. The server is told, and its own code must stop the work.
  - id: grpc-deadlines.chain
    kind: text
    title: One budget for the whole chain
    body: |
      A server often calls another server to do its job. It should pass on the time that is left. This is [deadline propagation](term:deadline-propagation).

      | Step | Uses | Left |
      | --- | --- | --- |
      | The app calls checkout | | 3,000 ms |
      | Checkout reads the basket | 400 ms | 2,600 ms |
      | Checkout calls the bank | | 2,600 ms |

      If checkout gave the bank a fresh ten seconds, the bank could take the money long after the app had shown a failure.

      To test this, ask a developer to slow the last server, and watch when each one stops.
  - id: grpc-deadlines.budget
    kind: task
    task:
      type: gap
      prompt: A call has 2,000 ms. The server spends 300 ms on stock and then 450 ms on prices, before it calls the carrier.
      text: It has used {{used}} ms, and should give the carrier at most {{left}} ms.
      is_code: false
      gaps:
        - id: used
          accepted:
            - "750"
          explanation: The two steps run one after the other.
          mistakes:
            - answers:
                - "450"
              explanation: Count the first step too.
        - id: left
          accepted:
            - "1250"
          explanation: 2,000 minus 750 is 1,250.
          mistakes:
            - answers:
                - "2000"
              explanation: A fresh allowance would outlast the caller.
      hints:
        - Add the steps so far.
        - The caller's clock never stopped.
        - Subtract from the whole allowance.
      explanation: Each call in a chain gets only what remains.
  - id: grpc-deadlines.run-quote
    kind: task
    task:
      type: typed
      prompt: This call runs out of time. Give it a longer deadline in the sandbox, and type the carrier's name from the answer.
      evidence: |
        ```grpc setup
        QuoteDelivery
        deadline: 100ms

        {"method": "EXPRESS"}
        ```
      accepted:
        - Comet Express
        - '"Comet Express"'
      mistakes:
        - answers:
            - Owl Post
          explanation: That is the standard carrier. Keep the method as it is.
        - answers:
            - DEADLINE_EXCEEDED
          explanation: The deadline is still too short.
      hints:
        - Change only the second line.
        - Allow several seconds, such as 5000ms.
        - Read the field `carrier`.
      explanation: With enough time, the same request succeeds. It was slow, not invalid.
  - id: grpc-deadlines.next
    kind: task
    task:
      type: single
      prompt: '`PlaceOrder` ends with `DEADLINE_EXCEEDED`. What should happen next?'
      options:
        - id: check-whether
          text: Check whether the order exists
          correct: true
          explanation: The server may have saved it.
        - id: send-same
          text: Send the same order again at once
          explanation: That could create two.
        - id: tell-customer
          text: Tell the customer that nothing was ordered
          explanation: Nobody knows that yet.
        - id: tell-customer-that
          text: Tell the customer that it was placed
          explanation: Nobody knows that either.
      hints:
        - Who decided that the call was over?
        - What might the server have done by then?
        - Choose the step that is safe in both cases.
      explanation: A missed deadline leaves the result unknown.
  - id: grpc-deadlines.client
    kind: task
    task:
      type: multi
      prompt: You force a quote to miss its deadline. Which two behaviors do you expect from checkout?
      options:
        - id: stops-spinner
          text: It stops the spinner and offers another try
          correct: true
          explanation: A quote changes nothing, so repeating it is safe.
        - id: keeps-basket
          text: It keeps the basket as it was
          correct: true
          explanation: The customer should lose nothing.
        - id: shows-delivery
          text: It shows a delivery fee of $0.00
          explanation: No answer is not an answer of zero.
        - id: asks-customer
          text: It asks the customer to sign in again
          explanation: Her identity was not the problem.
      hints:
        - What does checkout know about the fee?
        - What does the customer need in order to continue?
        - Rule out anything that invents a result or a cause.
      explanation: A timeout should be visible, harmless and easy to recover from.
  - id: grpc-deadlines.cause
    kind: task
    task:
      type: single
      prompt: Checkout allows 2 seconds, and a search for pickup points should take under 1. What do your measurements show?
      evidence: |
        | Search | Deadline | Result |
        | --- | --- | --- |
        | Village | 2 s | OK in 0.4 s |
        | City | 2 s | Exceeded |
        | City | 10 s | OK in 4.0 s |
      options:
        - id: city-searches
          text: City searches work, but take too long
          correct: true
          explanation: They take four times the allowed second.
        - id: city-request
          text: The city request has an invalid field
          explanation: Then more time would not help.
        - id: network-slow
          text: The network is slow for every call
          explanation: The village takes under half a second.
        - id: checkouts-deadline
          text: Checkout's deadline is shorter than agreed for a search
          explanation: Two seconds is twice what a search should need.
      hints:
        - Does the failing search ever succeed?
        - Compare its time with the requirement.
        - Is the other search affected?
      explanation: The server finishes without an error, two seconds after checkout has stopped listening.
resolution:
  time: "00:37"
  title: A good answer, too late
  body: Since Tuesday, the search had asked each pickup point for its opening hours, and the city has hundreds. Tomas stores the hours, and it takes half a second again. You can now tell slow from broken, and test what happens when time runs out.
cards:
  - id: grpc-deadlines.card-default
    front: What deadline does a gRPC call have by default?
    back: None. It can wait forever.
  - id: grpc-deadlines.card-unknown
    front: After DEADLINE_EXCEEDED, did the change happen?
    back: You do not know until you check.
  - id: grpc-deadlines.card-propagation
    front: What is deadline propagation?
    back: Passing the remaining time on to the next call in a chain.
  - id: grpc-deadlines.card-cancel
    front: Does cancelling a call undo its changes?
    back: No. What was done stays done.
  - id: grpc-deadlines.card-slow
    front: How do you tell a slow method from a broken one?
    back: Repeat the call with a much longer deadline.
questions:
  - id: grpc-deadlines.question-spinner
    prompt: A server is stuck, and an app's spinner turns for an hour. What is probably missing?
    options:
      - id: deadline-on
        text: A deadline on the call
        correct: true
        explanation: Without one, the client keeps waiting.
      - id: token-in
        text: A token in the metadata
        explanation: That fails quickly.
      - id: field-in
        text: A field in the request
        explanation: That does not explain endless waiting.
      - id: reflection-on
        text: Reflection on the server
        explanation: Apps do not need it.
  - id: grpc-deadlines.question-flaky
    prompt: A method takes about 500 ms. A test with a 510 ms deadline sometimes fails. Why?
    options:
      - id: normal-variation
        text: Normal variation crosses so small a margin
        correct: true
        explanation: Times differ on every run.
      - id: request-changes
        text: The request changes between runs
        explanation: It is the same test.
      - id: deadlines-must
        text: Deadlines must be whole seconds
        explanation: They can be much finer.
      - id: server-ignores
        text: The server ignores deadlines
        explanation: The client ends the call anyway.
  - id: grpc-deadlines.question-logs
    prompt: The client logs `DEADLINE_EXCEEDED`, and the server logs “order saved”. Which is wrong?
    options:
      - id: neither
        text: Neither
        correct: true
        explanation: The answer did not arrive in time.
      - id: client
        text: The client
        explanation: It really did stop waiting.
      - id: server
        text: The server
        explanation: It really can have saved the order.
      - id: both-them
        text: Both of them
        explanation: The two facts fit together.
  - id: grpc-deadlines.question-leave
    prompt: A customer closes a search screen, and the app ends its call. Which status does the app see?
    options:
      - id: cancelled
        text: '`CANCELLED`'
        correct: true
        explanation: The client stopped by choice.
      - id: deadline-exceeded
        text: '`DEADLINE_EXCEEDED`'
        explanation: Time had not run out.
      - id: unavailable
        text: '`UNAVAILABLE`'
        explanation: The server was reachable.
      - id: ok
        text: '`OK`'
        explanation: The call did not finish.
  - id: grpc-deadlines.question-force
    prompt: How can you make a half-second method miss its deadline, without changing the server?
    options:
      - id: allow-call
        text: Allow the call only 50 milliseconds
        correct: true
        explanation: The client sets the deadline.
      - id: send-invalid
        text: Send an invalid ID
        explanation: That gives a quick refusal.
      - id: leave-deadline
        text: Leave the deadline out
        explanation: Then it waits without limit.
      - id: allow-call-50
        text: Allow the call 50 seconds
        explanation: That is plenty of time.

id: rest-idempotency
title: One tap, two telescopes
topic: Idempotency and retries
minutes: 11
scenario: rest-api
brief:
  time: 01:05
  sender: warehouse
  message: Two orders. Same man, same telescope, eleven seconds apart. He says he tapped once, on a train. Nobody needs two telescopes. Tomas says the app has protection against this. I have two boxes that say otherwise.
steps:
  - id: rest-idempotency.silence
    kind: text
    title: Silence has two meanings
    body: |
      A client waits only so long for a [response](term:response). Giving up is called a **timeout**, and sending the request again is a **retry**.

      | What was lost | On the server | The app sees |
      | --- | --- | --- |
      | The request | No order | Silence |
      | ==The response== | An order | Silence |

      The app cannot tell these apart. If it never retries, it may lose an order. If it retries, it may make two.

      So a timeout does not mean “it failed”. It means “I don't know”. The second row is the one that testers must remember to try.
  - id: rest-idempotency.repeat
    kind: text
    title: Which requests can be repeated?
    body: |
      A request is [idempotent](term:idempotent) if sending it again changes nothing more. HTTP promises that for `GET`, `PUT` and `DELETE`, even though a second `DELETE` may answer 404.

      `POST` makes no such promise. Here is one request, sent twice:

      ```http setup
      POST /v1/basket/items

      {"product_id": 109, "quantity": 2}
      ```

      ```http run
      POST /v1/basket/items

      {"product_id": 109, "quantity": 2}
      ```

      ```json
      {"product_id": 109, "quantity": 4}
      ```

      With `PATCH`, it depends on the change. “Set it to 2” can be repeated, and “add 2” cannot.
  - id: rest-idempotency.key
    kind: image
    title: Give the action a name
    body: |
      An [idempotency key](term:idempotency-key) lets a `POST` be repeated without harm, if the API supports it. The client invents a unique text for one action, and sends it in the `Idempotency-Key` header on every try.

      The server remembers the key. When it comes again, the server does no new work and sends a [replay](term:replay) of its first answer. Moonbasket marks that with the header shown here.

      | Key | Body | Moonbasket |
      | --- | --- | --- |
      | Same | Same | Replays |
      | Same | Different | Refuses with 422 |
      | New | Same | Acts again |

      A replay still says `201`, so count the orders to be sure. Servers forget keys after a while.
    image:
      file: rest-idempotency/replayed.webp
      alt: An API client has sent an order twice with the Idempotency-Key night-1. The second response has status 201 and the marked header idempotent-replayed, set to true.
  - id: rest-idempotency.when
    kind: text
    title: Retry only what can get better
    body: |
      This test card imitates a bank that does not answer.

      ```http setup
      POST /v1/orders

      {"items": [
        {"product_id": 104, "quantity": 1}
      ]}
      ```

      ```http run
      POST /v1/orders/6001/payments

      {"card": "0119"}
      ```

      ```http
      HTTP/1.1 503 Service Unavailable

      {"code": "bank_unavailable"}
      ```

      A `503` or a timeout may pass, so a retry makes sense. A `422` will be the same until the request changes.

      Good clients use [exponential backoff](term:exponential-backoff): they wait 1 second, then 2, then 4, and finally stop. They also add a little random time, called [jitter](term:jitter), so that thousands of phones do not return at the same instant.
  - id: rest-idempotency.safe-repeat
    kind: task
    task:
      type: multi
      prompt: Each of these timed out, and none has a key. Which two can be sent again without doubling their effect?
      options:
        - id: put-v1
          text: "`PUT /v1/basket/coupon` with `NIGHT10`"
          correct: true
          explanation: The basket ends with that one coupon either way.
        - id: delete-v1
          text: "`DELETE /v1/basket/items/104`"
          correct: true
          explanation: The item is gone, whether it takes one request or two.
        - id: post-v1
          text: "`POST /v1/orders` with one lantern"
          explanation: If the first arrived, this makes a second order.
        - id: post-v1-basket
          text: "`POST /v1/basket/items` with one mug"
          explanation: If the first arrived, the basket gets two mugs.
      hints:
        - Suppose that the first try did arrive.
        - What would the second one add?
        - Two of the methods carry a promise.
      explanation: Requests that set or remove something can be repeated. Requests that add something need a key.
  - id: rest-idempotency.run-keys
    kind: task
    task:
      type: typed
      prompt: With any mission switched off, reset your sandbox and run these three requests in order. What `quantity` does the last response show?
      evidence: |
        ```http setup
        POST /v1/basket/items
        Idempotency-Key: candles-a

        {"product_id": 105, "quantity": 3}
        ```

        ```http setup
        POST /v1/basket/items
        Idempotency-Key: candles-b

        {"product_id": 105, "quantity": 3}
        ```

        ```http setup
        POST /v1/basket/items
        Idempotency-Key: candles-a

        {"product_id": 105, "quantity": 3}
        ```
      accepted: ["3", three]
      mistakes:
        - answers: ["6", six]
          explanation: The basket does hold 6. But the last response is a copy of an earlier one.
        - answers: ["9", nine]
          explanation: The third request repeats a key, so it adds nothing.
      hints:
        - Compare the three keys.
        - Look at the last response's headers.
        - Which earlier answer does the server send again?
      explanation: The replay is the first answer, with 3, although the basket now holds 6. A replay shows the past, so use GET for the present.
  - id: rest-idempotency.backoff
    kind: task
    task:
      type: gap
      prompt: An app waits 2 seconds before its first retry, and doubles the wait each time. It stops after four retries. Ignore jitter.
      text: The last wait is {{last}} seconds, and all the waits add up to {{total}} seconds.
      gaps:
        - id: last
          accepted: ["16", sixteen]
          explanation: The waits are 2, 4, 8 and 16.
          mistakes:
            - answers: ["8"]
              explanation: That adds 2 each time, or stops one retry early.
            - answers: ["32"]
              explanation: That would be a fifth retry.
        - id: total
          accepted: ["30", thirty]
          explanation: 2 + 4 + 8 + 16 is 30.
          mistakes:
            - answers: ["20"]
              explanation: That is 2 + 4 + 6 + 8. The wait doubles.
      hints:
        - Write down one wait for each retry.
        - Each is twice the one before.
        - Add all four.
      explanation: The customer may wait half a minute, so also check what the screen shows meanwhile.
  - id: rest-idempotency.lost-response
    kind: task
    task:
      type: order
      prompt: You have a tool that can drop messages between the app and the test shop. Put the steps in order to copy what happened on the train.
      items:
        - id: tap-order
          text: Tap Order, and let the request reach the server
          explanation: The first order has to be created.
        - id: drop-servers
          text: Drop the server's response
          explanation: Now the app does not know that it worked.
        - id: let-apps
          text: Let the app's retry through
          explanation: The retry comes after the timeout.
        - id: count-customers
          text: Count the customer's orders
          explanation: The data shows whether the repeat was safe.
      hints:
        - Which loss is the dangerous one?
        - The app retries only after silence.
        - Check the data last.
      explanation: Cutting the connection before the request leaves would test only the harmless case.
  - id: rest-idempotency.find-cause
    kind: task
    task:
      type: single
      prompt: Your tool records both tries from one tap. Where is the defect?
      evidence: |
        | Try | Idempotency-Key | Server's answer |
        | --- | --- | --- |
        | 1 | `7f3a` | 201, order 6214 |
        | 2 | `c91e` | 201, order 6215 |

        The two bodies are the same.
      options:
        - id: app-makes
          text: The app makes a new key for each try
          correct: true
          explanation: To the server, a new key is a new action.
        - id: server-ignores
          text: The server ignores a key that it has seen
          explanation: It was never sent the same key twice.
        - id: server-should
          text: The server should refuse any repeated body
          explanation: A customer may really order the same thing again.
        - id: app-should
          text: The app should have waited longer to retry
          explanation: The first order would still exist.
      hints:
        - How does the server recognize a repeat?
        - Compare the two rows.
        - Who chooses the value in the middle column?
      explanation: A key belongs to the customer's action, and every retry of that action must carry the same one.
resolution:
  time: 01:45
  title: One key for one tap
  body: The app created its key inside the code that sends, so each retry got a fresh one. Tomas now creates it at the tap. Rosa unpacks a telescope. You can test what happens when an answer never arrives.
cards:
  - id: rest-idempotency.card-timeout
    front: What does a timeout tell a client about its request?
    back: Nothing certain. The server may or may not have acted.
  - id: rest-idempotency.card-methods
    front: Which of GET, POST, PUT, PATCH and DELETE does HTTP define as idempotent?
    back: GET, PUT and DELETE.
  - id: rest-idempotency.card-key
    front: When should a client make a new idempotency key?
    back: For each new action, and never for a retry.
  - id: rest-idempotency.card-replay
    front: What does a server do when a key and its request come again?
    back: It sends its first answer again, and does no new work.
  - id: rest-idempotency.card-backoff
    front: What is exponential backoff?
    back: Multiplying the wait before each further retry, such as 1, 2 and then 4 seconds.
questions:
  - id: rest-idempotency.question-worth-retry
    prompt: Which response is worth retrying automatically, with the same request?
    options:
      - id: value-503-service
        text: 503 Service Unavailable
        correct: true
        explanation: The trouble may be over in a moment.
      - id: value-422-unprocessable
        text: 422 Unprocessable Content
        explanation: The same values will break the same rule.
      - id: value-403-forbidden
        text: 403 Forbidden
        explanation: Waiting does not give permission.
      - id: value-405-method
        text: 405 Method Not Allowed
        explanation: The method will still be wrong.
  - id: rest-idempotency.question-button
    prompt: An app disables its Pay button after one tap. Why does it still need an idempotency key?
    options:
      - id: request-can
        text: The request can be retried without another tap
        correct: true
        explanation: A lost response leads to a repeat that no button controls.
      - id: disabled-button
        text: A disabled button can still send requests when tapped
        explanation: It sends none.
      - id: key-proves
        text: The key proves who the customer is
        explanation: The token does that.
      - id: key-makes
        text: The key makes the payment faster
        explanation: It only makes repeats safe.
  - id: rest-idempotency.question-fixed-key
    prompt: An app uses the customer's ID as the key for all her orders. What goes wrong?
    options:
      - id: her-next
        text: Her next real order is replayed or refused
        correct: true
        explanation: The server takes it for a repeat of the first.
      - id: each-retry
        text: Each retry creates another order
        explanation: Retries share the key, so they are recognized.
      - id: other-customers
        text: Other customers receive her order
        explanation: Their keys are different.
      - id: her-first
        text: Her first order is refused
        explanation: The key is new the first time.
  - id: rest-idempotency.question-jitter
    prompt: Why do clients add jitter to their waits?
    options:
      - id: they-do
        text: So that they do not retry together
        correct: true
        explanation: A crowd arriving together could overload the server again.
      - id: each-retry
        text: So that each retry gets a new key
        explanation: Retries must keep their key.
      - id: value-422-can
        text: So that a 422 can turn into a success
        explanation: Timing does not change a broken rule.
      - id: they-never
        text: So that they never have to stop
        explanation: They still need a limit.
  - id: rest-idempotency.question-two-created
    prompt: You send the same POST twice with one key, and both answers are 201. How do you tell whether the key worked?
    options:
      - id: check-how
        text: Check how many resources exist
        correct: true
        explanation: A replay repeats the status, so only the data can tell.
      - id: failed-second
        text: It failed, as the second should be 409
        explanation: A replay of the first answer is correct.
      - id: worked-statuses
        text: It worked, as the statuses are equal
        explanation: Two separate creations would also give two 201s.
      - id: send-third
        text: Send a third POST with a new key
        explanation: That is a new action, and says nothing about the first two.

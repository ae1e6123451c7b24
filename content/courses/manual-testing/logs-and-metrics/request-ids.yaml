id: request-ids
title: One tap, two charges
topic: Following a request ID
minutes: 10
brief:
  time: 02:20
  sender: developer
  message: Second sale trial. A customer pressed Pay once, saw an error, and was charged twice. My orders code says both payments failed. The payments code says both worked. They can't both be right. You're on call with me tonight, so take a look.
steps:
  - id: request-ids.services
    kind: text
    title: One shop, several programs
    body: |
      Moonbasket's [server](term:server) side is several programs, each with one job. Each is a [service](term:service), and each keeps its own [log](term:log).

      | Service | Job |
      | --- | --- |
      | gateway | Receives requests |
      | orders | Runs the checkout |
      | stock | Counts the goods |
      | payments | Charges the card |

      The [gateway](term:gateway) is the entrance. It passes each [request](term:request) to the right service, which may call others. Answers travel back the same way.

      So one tap on Pay writes lines in four logs, mixed with the lines of hundreds of other customers.
  - id: request-ids.one-id
    kind: text
    title: A number that travels along
    body: |
      The gateway gives each request a [request ID](term:request-id). Every service passes it on and writes it in its log, like a tracking number on a parcel. Some teams say **correlation ID**.

      You can often read it in a [header](term:header) of the [response](term:response), in the browser's Network panel.

      ```http
      HTTP/1.1 500 Internal Server Error
      X-Request-ID: b41c
      ```

      Real IDs are much longer, so copy and paste them. Put the ID in your bug report.

      It names **one request**, and not a customer or an order. Press Pay again, and you get a new ID.
  - id: request-ids.follow
    kind: image
    title: Follow it to the first failure
    body: |
      Search all the logs for one ID, and sort the lines by time. You get a [trace](term:trace), the route of one request.

      This one goes from gateway to orders to stock. There, in the marked line, it fails. The bad news then travels back: orders reports an error, and the gateway sends a 500.

      Three services report trouble, but there is one problem. Start with the **deepest** service that went wrong.

      The digits after the dot are milliseconds (ms), thousandths of a second. From `.100` to `.190`, this request took 90 ms.
    image:
      file: request-ids/one-request.webp
      alt: Six log lines with the ID b41c, from gateway to orders to stock and back. The marked line is the first error. It comes from stock and says no database.
  - id: request-ids.waiting
    kind: text
    title: When a service stops waiting
    body: |
      A caller waits only so long for an answer. That limit is its [timeout](term:timeout). When it runs out, the caller logs an error, and may send the call again. That is a [retry](term:retry).

      ```log
      01:30:00.000 orders ask stock, try 1
      01:30:02.000 orders ERROR timeout
      01:30:02.010 orders ask stock, try 2
      01:30:02.060 orders stock answered
      ```

      A timeout means **“I heard nothing in time.”** It does not mean that the work failed. The other service may still finish it.

      Asking twice how many lanterns are left does no harm. Repeating an action that changes something can, unless the other service recognizes the repeat.
  - id: request-ids.choose-search
    kind: task
    task:
      type: single
      prompt: Priya sends what she knows about the failed tap. Which search finds that tap's lines in every service, and no others?
      evidence: |
        | Detail | Value |
        | --- | --- |
        | Order | 6440 |
        | Time | 02:04 UTC |
        | Status | 504 Gateway Timeout |
        | X-Request-ID | 7f3a |
      options:
        - id: every-line
          text: Every line that holds `7f3a`
          correct: true
          explanation: Each service writes this value, and only for this request.
        - id: every-line-holds
          text: Every line that holds `6440`
          explanation: An order is touched by many requests, and some lines do not name it.
        - id: every-line-written
          text: Every line written at `02:04`
          explanation: That includes all the other customers in that minute.
        - id: every-line-holds-504
          text: Every line that holds `504`
          explanation: That finds other failed requests, and misses this one's normal lines.
      hints:
        - Ask which details other requests could share.
        - A minute, a status and even an order can belong to many requests.
        - One value was created for this request alone.
      explanation: The request ID joins the lines of one request across all the logs.
  - id: request-ids.build-trace
    kind: task
    task:
      type: order
      prompt: These lines with the ID `7f3a` come from different logs, all in the minute 02:04. Put them in time order.
      items:
        - id: 10-000
          text: "`10.000 gateway POST /orders`"
          explanation: The request enters at the gateway, at 10 seconds exactly.
        - id: 10-090
          text: "`10.090 orders pay, try 1`"
          explanation: 90 ms later, orders calls payments.
        - id: 10-100
          text: "`10.100 payments start try 1`"
          explanation: 100 ms is later than 90 ms.
        - id: 13-090
          text: "`13.090 orders ERROR timeout`"
          explanation: Orders stops waiting before payments has finished.
        - id: 14-300
          text: "`14.300 payments try 1 charged`"
          explanation: The charge comes after the timeout, when nobody is waiting for it.
      hints:
        - Trust the timestamps, and not the story that you expect.
        - Compare the seconds first, then the milliseconds.
        - Look closely at which comes first, the error or the charge.
      explanation: Payments kept working after orders had stopped waiting.
  - id: request-ids.measure
    kind: task
    task:
      type: gap
      prompt: Here is the whole trace. Work out two times for the first try, in milliseconds.
      evidence: |
        ```log
        10.000 gateway  POST /orders
        10.090 orders   pay, try 1
        10.100 payments start try 1
        13.090 orders   ERROR timeout
        13.100 orders   pay, try 2
        13.110 payments start try 2
        14.300 payments try 1 charged
        16.100 orders   ERROR timeout
        16.110 gateway  sent 504
        17.310 payments try 2 charged
        ```
      text: Orders waited {{waited}} ms, but payments needed {{needed}} ms.
      gaps:
        - id: waited
          accepted: ["3000", "3 000", "3000 ms", "3000ms"]
          explanation: From 10.090 to 13.090 is 3 seconds.
          mistakes:
            - answers: ["3"]
              explanation: That is in seconds. One second is 1,000 ms.
        - id: needed
          accepted: ["4200", "4 200", "4200 ms", "4200ms"]
          explanation: From 10.100 to 14.300 is 4.2 seconds.
          mistakes:
            - answers: ["4.2"]
              explanation: That is in seconds. Multiply by 1,000.
            - answers: ["4210"]
              explanation: Start from the payments line at 10.100, and not from the orders line.
      hints:
        - Use each service's own lines.
        - Find where try 1 starts and ends for each.
        - Subtract the timestamps, then multiply the seconds by 1,000.
      explanation: Each charge took 1,200 ms longer than orders was willing to wait.
  - id: request-ids.read-facts
    kind: task
    task:
      type: multi
      prompt: Which two statements do these lines of the trace support?
      evidence: |
        ```log
        10.000 gateway  POST /orders
        13.090 orders   ERROR timeout
        13.100 orders   pay, try 2
        14.300 payments try 1 charged
        16.100 orders   ERROR timeout
        16.110 gateway  sent 504
        17.310 payments try 2 charged
        ```
      options:
        - id: shop-itself
          text: The shop itself started the second payment
          correct: true
          explanation: There is one incoming request. The second try comes from orders.
        - id: customer-saw
          text: The customer saw an error after being charged
          correct: true
          explanation: The first charge was at 14.300, and the 504 left at 16.110.
        - id: customer-pressed
          text: The customer pressed Pay a second time
          explanation: That would be a second request at the gateway, with its own ID.
        - id: payments-refused
          text: Payments refused the card on the first try
          explanation: The timeout only says that orders stopped waiting. The card was charged.
      hints:
        - Count the requests that came in at the gateway.
        - See which service begins try 2.
        - Compare the time of the first charge with the time of the 504.
      explanation: Both logs were honest. Orders heard nothing in time, and payments charged the card twice.
  - id: request-ids.choose-retest
    kind: task
    task:
      type: single
      prompt: Tomas changes payments to recognize a repeated charge. Which test on staging confirms the fix?
      evidence: Payments normally answers in under a second. Orders waits 3 seconds for it, and then tries again.
      options:
        - id: slow-payments
          text: Slow payments to 4 seconds, pay once, count the charges
          correct: true
          explanation: This causes the timeout and the retry again, and checks the result that matters.
        - id: leave-payments
          text: Leave payments at normal speed, pay once, count the charges
          explanation: With no timeout there is no retry, so the old build would pass too.
        - id: slow-payments-2
          text: Slow payments to 2 seconds, pay once, count the charges
          explanation: That is inside the 3-second limit, so nothing is repeated.
        - id: slow-payments-4
          text: Slow payments to 4 seconds, pay once, read the screen
          explanation: The screen never showed the double charge.
      hints:
        - A retest must be something that failed on the old build.
        - What had to happen before orders sent the second charge?
        - Cause the retry, then look at what harmed the customer.
      explanation: Recreate the slow answer, and check that exactly one charge exists.
resolution:
  time: 02:51
  title: Both logs were right
  body: Orders stopped waiting and retried, while payments finished both charges. Now a repeat is recognized, and orders checks the outcome before showing an error. Priya refunds the customer. You can follow one request through several services, and measure where its time went.
cards:
  - id: request-ids.card-id
    front: What is a request ID for?
    back: Finding all the log lines of one request, in every service.
  - id: request-ids.card-where
    front: Where can a tester often find a request ID?
    back: In a response header, such as X-Request-ID.
  - id: request-ids.card-deepest
    front: Several services report errors for one request. Where do you start?
    back: With the deepest service that went wrong. The others usually pass its failure on.
  - id: request-ids.card-timeout
    front: Does a timeout mean that the work was not done?
    back: No. The caller stopped waiting, but the work may still finish.
  - id: request-ids.card-retry
    front: When is a retry dangerous?
    back: When the action changes something and the repeat is not recognized.
questions:
  - id: request-ids.question-origin
    prompt: Which service should be examined first?
    evidence: |
      ```log
      .010 gateway c9 POST /orders
      .020 orders  c9 ask delivery price
      .030 prices  c9 ERROR unknown country
      .040 orders  c9 ERROR no price
      .050 gateway c9 sent 500
      ```
    options:
      - id: prices
        text: prices
        correct: true
        explanation: It failed first and deepest. The others passed the failure on.
      - id: orders
        text: orders
        explanation: Its error follows from the one before it.
      - id: gateway
        text: gateway
        explanation: It sent the 500, but only reported what happened behind it.
      - id: stock
        text: stock
        explanation: It does not appear in this trace.
  - id: request-ids.question-two-ids
    prompt: The gateway logs two POST requests for one basket, a second apart, with different request IDs. What does that show?
    options:
      - id: browser-or
        text: The browser or app sent two requests
        correct: true
        explanation: Each incoming request gets its own ID.
      - id: service-behind
        text: A service behind the gateway retried
        explanation: That retry would keep the ID, and would not pass the gateway again.
      - id: two-different
        text: Two different customers were paying
        explanation: An ID names a request. One customer can send many.
      - id: one-request
        text: One request went through two services
        explanation: A request keeps its ID from service to service.
  - id: request-ids.question-duration
    prompt: A request arrives at 04:10:05.800 and is answered at 04:10:07.100. How long did it take?
    options:
      - id: 1-300
        text: 1,300 ms
        correct: true
        explanation: It is 200 ms to the next full second, and 1,100 ms more.
      - id: 2-700
        text: 2,700 ms
        explanation: You subtracted the milliseconds the wrong way around.
      - id: 2-000
        text: 2,000 ms
        explanation: That ignores the milliseconds.
      - id: 130-ms
        text: 130 ms
        explanation: 1.3 seconds is 1,300 ms.
  - id: request-ids.question-unknown
    prompt: Orders asks the mail service to send a receipt, and logs a timeout. What do you know about the receipt?
    options:
      - id: may-or
        text: It may or may not have been sent
        correct: true
        explanation: Only the mail service's own record can tell you.
      - id: not-sent
        text: It was not sent, since the call failed
        explanation: The caller stopped waiting. The work may have finished later.
      - id: sent-only
        text: It was sent, only later than usual
        explanation: The call may never have arrived.
      - id: sent-twice
        text: It was sent twice, because of a retry
        explanation: Nothing says that there was a retry, or that either try worked.
  - id: request-ids.question-safe-repeat
    prompt: No service here recognizes repeats. Which call is still safe to retry?
    options:
      - id: read-price
        text: Read the price of a lantern
        correct: true
        explanation: Reading changes nothing.
      - id: refund-10
        text: Refund $10 to a customer's card
        explanation: A repeat could refund $20.
      - id: take-one
        text: Take one lantern off the stock
        explanation: A repeat could take two.
      - id: email-receipt
        text: Email a receipt
        explanation: A repeat could send two emails.

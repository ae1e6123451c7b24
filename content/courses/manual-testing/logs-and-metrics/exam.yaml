- id: reading-logs.exam-downtime
  lesson: reading-logs
  prompt: For how long was this program stopped?
  evidence: |
    ```log
    05:02:00 WARN  memory low
    05:04:00 ERROR search failed
    05:07:00 FATAL out of memory
    05:11:00 INFO  started
    ```
  options:
    - id: 4-minutes
      text: 4 minutes
      correct: true
      explanation: It stopped at the fatal line, 05:07, and started at 05:11.
    - id: 7-minutes
      text: 7 minutes
      explanation: At 05:04 one search failed, but the program kept running.
    - id: 9-minutes
      text: 9 minutes
      explanation: The work went on after the warning at 05:02.
    - id: 5-minutes
      text: 5 minutes
      explanation: That is the time from the warning to the stop.
- id: reading-logs.exam-zone
  lesson: reading-logs
  prompt: A failure is logged at 23:20Z on Monday. What did the clock show for a customer in Athens (UTC+2)?
  options:
    - id: 01-20
      text: 01:20 on Tuesday
      correct: true
      explanation: Athens is two hours ahead, which passes midnight.
    - id: 21-20
      text: 21:20 on Monday
      explanation: You subtract to go from Athens to UTC. This is the other direction.
    - id: 01-20-monday
      text: 01:20 on Monday
      explanation: Passing midnight also changes the day.
    - id: 23-20
      text: 23:20 on Monday
      explanation: The Z means UTC, and not the customer's time.
- id: request-ids.exam-slow-part
  lesson: request-ids
  prompt: A page is slow. According to its trace, where did most of the time go?
  evidence: |
    ```log
    01.000 gateway request in
    01.020 orders  ask stock
    01.070 orders  stock answered
    01.080 orders  ask prices
    03.580 orders  prices answered
    03.600 gateway sent 200
    ```
  options:
    - id: waiting-prices
      text: Waiting for prices
      correct: true
      explanation: That took 2,500 of the 2,600 ms.
    - id: waiting-stock
      text: Waiting for stock
      explanation: That took 50 ms.
    - id: inside-gateway
      text: Inside the gateway
      explanation: It has the first and last lines, but was waiting for others between them.
    - id: sending-answer
      text: Sending the answer
      explanation: Only 20 ms passed after prices answered.
- id: metrics-and-alerts.exam-position
  lesson: metrics-and-alerts
  prompt: You sort 400 response times, fastest first. Which one is p90?
  options:
    - id: 360th
      text: The 360th
      correct: true
      explanation: 90% of 400 is 360.
    - id: 90th
      text: The 90th
      explanation: That would be right only for a list of 100.
    - id: 40th
      text: The 40th
      explanation: That counts 10% from the fast end.
    - id: 390th
      text: The 390th
      explanation: That leaves out ten requests, instead of ten percent.
- id: metrics-and-alerts.exam-noisy
  lesson: metrics-and-alerts
  prompt: An alert fires most nights for a harmless 20-second spike, and people have begun to ignore it. Which change helps most?
  options:
    - id: require-condition
      text: Require the condition to last a few minutes
      correct: true
      explanation: Short spikes pass quietly, and a lasting problem still calls someone.
    - id: switch-alert
      text: Switch the alert off during the night hours
      explanation: A real incident at night would then go unnoticed.
    - id: send-alert
      text: Send the alert to everyone in the company
      explanation: More people would learn to ignore it.
    - id: lower-threshold
      text: Lower the threshold, so that it fires earlier
      explanation: It would fire even more often.

id: reading-logs
title: Reading logs
description: Name the cause from a few lines
order: 4
icon: document-text
color: amber
lesson: reading-logs
prompt: What do these lines point to?
hint: Find the first line that goes wrong, and compare times and IDs. The last error is often only a result.
choices:
  - { id: expected, text: The system is working as designed, meaning: "A refusal or a warning can be the correct behavior, with nothing to fix." }
  - { id: code, text: An exception in the shop's code, meaning: An exception names an error type and a place in the code. }
  - { id: slow, text: Another service is too slow, meaning: A slow service shows as a long wait that ends in a timeout. }
  - { id: down, text: Another service is not running, meaning: A stopped service refuses the connection at once. }
  - { id: duplicate, text: The same action ran twice, meaning: A repeat shows as two successes for one order or ID. }
  - { id: settings, text: A wrong or missing setting, meaning: "A setting is an address, key or value that was supplied at deploy time." }
  - { id: resources, text: The server has run out of something, meaning: "Disk space, memory and connections all have limits." }
  - { id: order, text: Steps ran in the wrong order, meaning: "Here each step succeeds, but the times show an impossible sequence." }
items:
  - evidence: |
      ```log
      02:10:04 WARN sign-in refused
        reason=wrong_password try=1
      02:10:15 INFO sign-in ok
      ```
    answer: expected
    distractors: [code, settings, duplicate]
    explanation: Someone mistyped a password and then got it right.
  - evidence: |
      ```log
      02:14:30 WARN coupon refused
        code=NIGHT10 subtotal=4999
        minimum=5000
      ```
    answer: expected
    distractors: [code, settings, order]
    explanation: "$49.99 is below the minimum, so the refusal is correct."
  - evidence: |
      ```log
      03:01:10 WARN pay order=6012
        result=declined insufficient_funds
      03:01:10 INFO 402 sent in 310ms
      ```
    answer: expected
    distractors: [down, slow, resources]
    explanation: The bank answered quickly and said no. The shop passed that on.
  - evidence: |
      ```log
      01:20:01 INFO pay key=a7 captured
      01:20:03 INFO pay key=a7 seen before
        returning saved result
      ```
    answer: expected
    distractors: [duplicate, order, slow]
    explanation: The request came twice, but the key stopped a second charge.
  - evidence: |
      ```log
      04:40:12 INFO order=6020 shipped
      04:52:40 WARN cancel order=6020
        refused status=409
      ```
    answer: expected
    distractors: [order, code, duplicate]
    explanation: A shipped order cannot be cancelled, and the shop refused as it should.
  - evidence: |
      ```log
      02:31:07 ERROR GET /products/131
        ZeroDivisionError
        at rating.py:18 reviews=0
      ```
    answer: code
    distractors: [resources, down, expected]
    explanation: The average rating divides by the number of reviews, and this product has none.
  - evidence: |
      ```log
      00:12:44 ERROR POST /orders 500
        TypeError: phone is None
        at labels.py:52
      ```
    answer: code
    distractors: [settings, slow, expected]
    explanation: The label code assumes that every customer has a phone number.
  - evidence: |
      ```log
      05:02:19 INFO db query ok 4ms rows=0
      05:02:19 ERROR IndexError
        at basket.py:77
      ```
    answer: code
    distractors: [down, slow, resources]
    explanation: The database answered well. The code then read a row from an empty result.
  - evidence: |
      ```log
      23:48:03 INFO search text="Zoë"
      23:48:03 ERROR UnicodeEncodeError
        at search.py:31
      ```
    answer: code
    distractors: [expected, down, order]
    explanation: A real name with ë is valid input, and the code cannot handle it.
  - evidence: |
      ```log
      02:00:00 INFO calling payments
      02:00:30 ERROR no reply in 30000ms
      02:00:30 ERROR checkout 504
      ```
    answer: slow
    distractors: [down, code, duplicate]
    explanation: Thirty seconds pass with no answer. The 504 is only the result.
  - evidence: |
      ```log
      01:15:02 INFO stock check 9400ms
      01:15:02 INFO price check 12ms
      01:15:02 WARN page took 9460ms
      ```
    answer: slow
    distractors: [down, code, expected]
    explanation: Nearly all of the page's time went to the stock service.
  - evidence: |
      ```log
      03:30:00 INFO calling mail id=c4
      03:30:05 ERROR gave up id=c4
      03:30:08 WARN late reply id=c4 ok
      ```
    answer: slow
    distractors: [down, duplicate, settings]
    explanation: The mail service did answer, three seconds after the shop stopped waiting.
  - evidence: |
      ```log
      02:44:09 INFO db shut down
      02:44:10 ERROR connect db:5432
        connection refused in 1ms
      ```
    answer: down
    distractors: [slow, resources, code]
    explanation: The database stopped, and the next connection failed at once.
  - evidence: |
      ```log
      04:05:00 INFO stock service exited
      04:05:02 ERROR GET /products 502
      04:05:03 ERROR GET /basket 502
      ```
    answer: down
    distractors: [slow, code, duplicate]
    explanation: Different pages fail right after one service exits.
  - evidence: |
      ```log
      00:58:20 WARN mail health check failed
        running instances: 0 of 2
      00:58:21 ERROR receipt not sent
      ```
    answer: down
    distractors: [slow, order, expected]
    explanation: No copy of the mail service is running, so nothing can send the receipt.
  - evidence: |
      ```log
      02:17:01 INFO order=6031 charged 2499
      02:17:01 INFO order=6031 charged 2499
      02:17:02 INFO order=6031 total 2499
      ```
    answer: duplicate
    distractors: [expected, order, slow]
    explanation: There is no ERROR line, yet the customer paid twice.
  - evidence: |
      ```log
      01:09:10 INFO order=6044 qty=1 placed
      01:09:10 INFO stock 8 -> 7 order=6044
      01:09:11 INFO stock 7 -> 6 order=6044
      ```
    answer: duplicate
    distractors: [expected, order, resources]
    explanation: One lantern was ordered, and two were taken from stock.
  - evidence: |
      ```log
      03:00:00 INFO a: nightly refunds start
      03:00:00 INFO b: nightly refunds start
      03:00:04 INFO a: refunded order=6050
      03:00:04 INFO b: refunded order=6050
      ```
    answer: duplicate
    distractors: [expected, slow, down]
    explanation: Servers a and b both ran the job, so one order got two refunds.
  - evidence: |
      ```log
      22:00:05 INFO deployed build 231
      22:00:06 FATAL cannot start
        PAYMENT_KEY is not set
      ```
    answer: settings
    distractors: [down, resources, slow]
    explanation: The message names the setting that the deploy left out.
  - evidence: |
      ```log
      22:30:00 INFO env=production
      22:30:00 INFO db=staging-db:5432
      22:31:12 WARN order=6061 not found
      ```
    answer: settings
    distractors: [down, expected, duplicate]
    explanation: Production is reading the staging database, where the order does not exist.
  - evidence: |
      ```log
      23:05:40 INFO mail key changed
      23:05:52 ERROR mail replied 401
        invalid key, 40ms
      ```
    answer: settings
    distractors: [down, slow, resources]
    explanation: The mail service is up and fast. It rejects the key that was just entered.
  - evidence: |
      ```log
      04:20:31 WARN disk 99% full
      04:26:02 ERROR cannot save invoice
        no space left on device
      ```
    answer: resources
    distractors: [code, down, slow]
    explanation: The warning six minutes earlier already named the cause.
  - evidence: |
      ```log
      02:50:00 WARN memory 1.9 of 2.0 GB
      02:50:41 FATAL process killed
      02:50:50 INFO starting
      ```
    answer: resources
    distractors: [down, settings, expected]
    explanation: Memory was almost full just before the system killed the process.
  - evidence: |
      ```log
      00:01:10 WARN db pool 20 of 20 busy
      00:01:10 INFO db queries take 3ms
      00:01:15 ERROR no free connection
      ```
    answer: resources
    distractors: [down, slow, duplicate]
    explanation: The database is fast, but every connection to it is taken.
  - evidence: |
      ```log
      03:12:00 INFO order=6070 placed
      03:12:04 INFO order=6070 shipped
      03:12:09 INFO order=6070 paid
      ```
    answer: order
    distractors: [expected, duplicate, slow]
    explanation: An order must be paid and packed before it ships.
  - evidence: |
      ```log
      01:40:02 INFO receipt sent order=6082
        text="Payment received"
      01:40:03 INFO charging order=6082
      ```
    answer: order
    distractors: [expected, duplicate, down]
    explanation: The receipt went out before the card was even tried.

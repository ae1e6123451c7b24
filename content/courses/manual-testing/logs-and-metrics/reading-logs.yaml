id: reading-logs
title: The payment that failed yesterday, or today
topic: Reading a log
minutes: 10
brief:
  time: 03:05
  sender: support
  message: We ran a small trial of the sale, and a customer in New York writes, “I pressed Pay at 21:47 on Wednesday, and it said something went wrong.” It's order 6412. Tomas looked at 21:47 and saw nothing unusual. I believe her. Can you look?
steps:
  - id: reading-logs.record
    kind: text
    title: The shop writes down what it does
    body: |
      You cannot watch a customer's screen from hours ago. But a running program keeps a [log](term:log), a list of things that happened, with one line for each.

      ```log
      01:12:03 INFO  receipt sent order=6401
      ```

      | Part | Tells you |
      | --- | --- |
      | `01:12:03` | When |
      | `INFO` | How serious |
      | `receipt sent` | What happened |
      | `order=6401` | To what |

      The time is the line's [timestamp](term:timestamp). Full logs include the date too. New lines usually go at the bottom.

      A log holds only what developers chose to record. A missing line does not prove that nothing happened.
  - id: reading-logs.levels
    kind: text
    title: Five levels of seriousness
    body: |
      The word in capitals is the [log level](term:log-level). Names vary between teams, but these five are common.

      | Level | Meaning |
      | --- | --- |
      | `DEBUG` | Fine detail for developers |
      | `INFO` | Something normal happened |
      | `WARN` | Odd, but the work went on |
      | `ERROR` | One action failed |
      | `FATAL` | The program must stop |

      After an `ERROR`, the program still serves other customers. After a [fatal](term:fatal) problem, it serves nobody until it starts again.

      A log set to `WARN` keeps that level and the more serious ones. The level is only the developer's opinion: a wrong price can sit in a calm `INFO` line.
  - id: reading-logs.read-upward
    kind: image
    title: Find the failure, then read upward
    body: |
      Here is the log of the program that emails receipts. The line with `$` only asks to display it. The program stopped at 01:14:10.

      The loudest line is often the end of the story. Read the lines **before** it. The marked one warned, a minute earlier, that the disk, where files are stored, was nearly full.

      Then read what came **after**. The program started again at 01:19:45, so for over five minutes it sent no receipts.

      Busy logs always hold some unrelated errors. Before you blame a line, check that its time **and** its details fit your problem.
    image:
      file: reading-logs/mail-log.webp
      alt: A mail log of seven lines. The marked line warns at 01:13:05 that the disk is 97% full. At 01:14:10, a receipt cannot be saved and the program stops. It starts again at 01:19:45.
  - id: reading-logs.clocks
    kind: text
    title: Whose clock is it?
    body: |
      Customers live in many time zones, so most [servers](term:server) write one shared time, [UTC](term:utc). A `Z` after a timestamp means UTC.

      | Place, in winter | Its clock | At 12:00 UTC |
      | --- | --- | --- |
      | Berlin | UTC+1 | 13:00 |
      | Chicago | UTC−6 | 06:00 |

      To get UTC, undo the difference. Subtract one hour from Berlin's time. Add six to Chicago's.

      Watch the date. **20:00 on Monday** in Chicago is **02:00 on Tuesday** in UTC.

      People remember times loosely, so search a few minutes on each side.
  - id: reading-logs.quote
    kind: text
    title: Quote it exactly
    body: |
      A few log lines can save a developer an hour. In a [bug report](term:bug-report), include:

      - which log, and which [environment](term:environment);
      - the date, time and time zone;
      - the failing line and the related lines before it, pasted **as text**, so that others can search for them.

      Remove private details first. A log should never hold passwords or full card numbers. If you see one, that is a separate, serious bug. Report where it is, without copying the secret.
  - id: reading-logs.choose-levels
    kind: task
    task:
      type: match
      prompt: Tomas asks which level each new message should get. Match them.
      pairs:
        - id: order-6409
          left: Order 6409 was paid
          right: INFO
          explanation: This is normal work, and worth recording.
        - id: payment-worked
          left: The payment worked, but took unusually long
          right: WARN
          explanation: Nothing failed, but someone may want to look.
        - id: one-customer
          left: One customer's order could not be saved
          right: ERROR
          explanation: One action failed, and the program can serve the next customer.
        - id: settings-missing
          left: Settings are missing, so the shop cannot run
          right: FATAL
          explanation: The whole program stops.
      hints:
        - First ask whether anything failed.
        - If something failed, can the program continue?
        - Of the two messages where nothing failed, one is unusual.
      explanation: The level rises from normal, to odd, to one failed action, to a stopped program.
  - id: reading-logs.convert-time
    kind: task
    task:
      type: gap
      prompt: The customer paid at 21:47 on Wednesday in New York, which is UTC−5 in winter. Where in the log should you look?
      text: In UTC, it was {{time}} on {{day}}.
      gaps:
        - id: time
          accepted: ["02:47", "2:47", "0247", "02.47", "2.47", "2:47 am", "02:47 am", "2:47am", "02:47am", "2:47 a.m.", "02:47 a.m.", "02:47:00", "02:47Z", "02:47 UTC", "2:47 UTC"]
          explanation: 21:47 plus five hours passes midnight and reaches 02:47.
          mistakes:
            - answers: ["16:47", "4:47 pm"]
              explanation: You subtracted. New York is behind UTC, so add the five hours.
            - answers: ["26:47"]
              explanation: The sum is right, but a new day starts at 24:00.
        - id: day
          accepted: ["Thursday", "Thu", "Thur", "Thurs"]
          explanation: The time passed midnight, so the date moves forward.
          mistakes:
            - answers: ["Wednesday", "Wed"]
              explanation: That is her day. In UTC, midnight had already passed.
      hints:
        - Is New York's clock ahead of UTC, or behind it?
        - It is behind, so UTC shows a later time.
        - Add three hours, see what happens to the day, then add two more.
      explanation: Tomas searched at 21:47 UTC, five hours too early.
  - id: reading-logs.find-line
    kind: task
    task:
      type: single
      prompt: You open the checkout log near that time. Which line records the failure of her order, 6412?
      evidence: |
        ```log
        02:46:51 ERROR 6410 card declined
        02:47:08 INFO  6412 checkout started
        02:47:09 WARN  6412 gift has no price
        02:47:09 ERROR 6411 address too long
        02:47:10 ERROR 6412 cannot add up total
        02:47:31 INFO  6413 paid
        ```
      options:
        - id: line-02
          text: The line at 02:47:10, about the total
          correct: true
          explanation: The time fits, it names her order, and an action failed.
        - id: line-02-46
          text: The line at 02:46:51, about the card
          explanation: It is the first error and it concerns payment, but it belongs to order 6410.
        - id: line-02-47
          text: The line at 02:47:09, about the address
          explanation: It is in the right minute, but it belongs to order 6411.
        - id: line-02-47-09
          text: The line at 02:47:09, about the gift
          explanation: It is her order, but the work went on after this warning. Keep it as a clue.
      hints:
        - Several customers share this log.
        - Ignore every line with another order number.
        - Of her three lines, which level means that an action failed?
      explanation: Match the time, the order and the level. The warning just before the failure may explain it.
  - id: reading-logs.count-orders
    kind: task
    task:
      type: typed
      prompt: You collect the night's lines about gifts and totals. How many different orders failed?
      evidence: |
        ```log
        02:47:09 WARN  6412 gift has no price
        02:47:10 ERROR 6412 cannot add up total
        02:48:02 WARN  6412 gift has no price
        02:48:03 ERROR 6412 cannot add up total
        02:51:40 INFO  6417 no gift, paid
        02:55:14 WARN  6420 gift has no price
        02:55:15 ERROR 6420 cannot add up total
        02:58:30 WARN  6423 gift has no price
        02:58:31 ERROR 6423 cannot add up total
        ```
      accepted: ["3", "three", "3 orders", "three orders"]
      mistakes:
        - answers: ["4", "four"]
          explanation: Either you counted order 6412 twice, or you included 6417, which was paid.
        - answers: ["8", "eight"]
          explanation: That counts lines. Each attempt wrote a warning and an error.
      hints:
        - Lines and orders are different things.
        - Look only at the lines where an action failed.
        - Write down their order numbers, and cross out any repeat.
      explanation: Orders 6412, 6420 and 6423 failed. The first customer tried twice.
  - id: reading-logs.write-report
    kind: task
    task:
      type: multi
      prompt: Every failure follows a warning about a gift with no price. Which three things belong in your report?
      options:
        - id: warning-error
          text: The warning and the error, pasted as text
          correct: true
          explanation: Tomas can search the code for those exact words.
        - id: date-times
          text: The date and the times, marked as UTC
          correct: true
          explanation: Nobody will search the wrong hour again.
        - id: numbers-orders
          text: The numbers of the orders that failed
          correct: true
          explanation: They show how far the problem reaches, and give him examples.
        - id: whole-night
          text: The whole night's log, with nothing marked
          explanation: He would have to repeat your search, and it may hold other customers' details.
        - id: customer-card
          text: The customer's card number, to identify her
          explanation: The order number identifies the purchase. Card numbers never belong in a report.
      hints:
        - Think of what Tomas needs to find the same lines.
        - Leave out what is private, and what makes him search again.
        - He needs to know what, when and to which purchases.
      explanation: Give the exact lines, an exact time and the affected orders.
resolution:
  time: 03:28
  title: Five hours away
  body: The sale's free gift had an empty price instead of zero, so the total could not be added up. Tomas corrects it, and Priya writes to three customers. You can now turn a customer's story into the exact lines of a log.
cards:
  - id: reading-logs.card-parts
    front: What does a typical log line tell you?
    back: When it happened, how serious it was, what happened, and to what.
  - id: reading-logs.card-levels
    front: Name five log levels, from least to most serious.
    back: DEBUG, INFO, WARN, ERROR, FATAL.
  - id: reading-logs.card-fatal
    front: How does FATAL differ from ERROR?
    back: After ERROR, one action has failed. After FATAL, the whole program stops.
  - id: reading-logs.card-utc
    front: What does the Z in 02:10:00Z mean?
    back: The time is in UTC.
  - id: reading-logs.card-before
    front: You have found the failing line. Where do you look for its cause?
    back: In the related lines just before it.
questions:
  - id: reading-logs.question-tokyo
    prompt: A customer in Tokyo (UTC+9) saw a failure at 06:30 on Saturday. When was that in UTC?
    options:
      - id: 21-30
        text: 21:30 on Friday
        correct: true
        explanation: Tokyo is ahead, so subtract nine hours. That goes back past midnight.
      - id: 15-30
        text: 15:30 on Saturday
        explanation: You added nine hours. Tokyo's clock is already ahead.
      - id: 21-30-saturday
        text: 21:30 on Saturday
        explanation: The time is right, but going back past midnight changes the day.
      - id: 06-30
        text: 06:30 on Friday
        explanation: The difference is nine hours, and not a whole day.
  - id: reading-logs.question-setting
    prompt: A log is set to the level WARN. Which lines will it hold?
    options:
      - id: warn-error
        text: WARN, ERROR and FATAL
        correct: true
        explanation: The setting keeps that level and everything more serious.
      - id: debug-info
        text: DEBUG, INFO and WARN
        explanation: The setting hides the less serious lines, and not the more serious ones.
      - id: warn-lines
        text: WARN lines and no others
        explanation: A log that hid failures would be of little use.
      - id: lines-all
        text: Lines of all five levels
        explanation: That is what the setting DEBUG does.
  - id: reading-logs.question-no-errors
    prompt: A customer was charged the wrong price, but the log has no ERROR lines. What can you conclude?
    options:
      - id: program-recorded
        text: The program recorded no failure, but may still be wrong
        correct: true
        explanation: A program can calculate a wrong price without noticing.
      - id: customer-must
        text: The customer must have misread the price on the screen
        explanation: Logs hold only what the program noticed and recorded.
      - id: log-broken
        text: The log is broken, since every bug writes an error line
        explanation: Many bugs write nothing unusual.
      - id: bug-must
        text: The bug must be in the browser and not in the server's code
        explanation: A server can also be wrong silently.
  - id: reading-logs.question-password
    prompt: You see customers' passwords in a log. What do you do?
    options:
      - id: report-where
        text: Report where they are, without copying any
        correct: true
        explanation: The team can stop the leak, and your report does not spread it.
      - id: paste-lines
        text: Paste the lines into the tracker as evidence
        explanation: That shows the passwords to even more people.
      - id: sign-one
        text: Sign in with one to prove that it is real
        explanation: You have no permission to enter a customer's account.
      - id: leave-since
        text: Leave it, since only staff can read logs
        explanation: Staff must not see passwords either, and logs get copied.
  - id: reading-logs.question-cause
    prompt: Which line is the best lead to why order 6430 has no label?
    evidence: |
      ```log
      04:00:01 ERROR 6429 card declined
      04:00:02 WARN  6430 zip code empty
      04:00:03 ERROR 6430 label not made
      04:00:04 WARN  6431 slow reply
      ```
    options:
      - id: zip-code
        text: zip code empty
        correct: true
        explanation: It concerns the same order, and comes just before the failure.
      - id: card-declined
        text: card declined
        explanation: That belongs to another order.
      - id: label-not
        text: label not made
        explanation: That repeats what went wrong, without saying why.
      - id: slow-reply
        text: slow reply
        explanation: That came later, and belongs to another order.

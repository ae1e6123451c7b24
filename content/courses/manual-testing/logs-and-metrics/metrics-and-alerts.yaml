id: metrics-and-alerts
title: Fast on average
topic: Metrics, percentiles and alerts
minutes: 11
brief:
  time: 01:40
  sender: product-manager
  message: Great news from the last sale trial! The average checkout took one second, and our goal is under two. I'd like to announce it. Priya has a few complaints about long waits, but no alarm went off, so those must be slow phones. Right?
steps:
  - id: metrics-and-alerts.numbers
    kind: image
    title: From single events to numbers
    body: |
      A [log](term:log) tells you about one event. A [metric](term:metric) is a number measured again and again, which tells you how the whole shop is doing. A page of such graphs is a [dashboard](term:dashboard).

      This is Prometheus, a tool that stores metrics. It shows the **error rate** of searches during a practice run: failed requests as a share of all requests. Time runs from left to right.

      Find the normal level first, here about 0.4%. Then find when it changed, and ask what happened at that moment.

      Prefer rates to counts. Six failures in 100 requests is 6%. Six in 6,000 is only 0.1%.
    image:
      file: metrics-and-alerts/errors.webp
      alt: A Prometheus graph of search_error_percent from 01:00 to 02:00. The line stays near 0.4, jumps to about 6 in the marked part from 01:30 to 01:45, and falls back.
  - id: metrics-and-alerts.middle
    kind: text
    title: The average describes nobody
    body: |
      [Latency](term:latency) is how long a request takes. Here are five searches, sorted from fastest to slowest.

      | Search | Seconds |
      | --- | --- |
      | 1 | 0.1 |
      | 2 | 0.2 |
      | 3 | 0.2 |
      | 4 | 0.5 |
      | 5 | ==9.0== |

      They add up to 10 seconds, so the average is 2. Yet nobody waited anything like 2 seconds.

      The [median](term:median) is the middle value of the sorted list, here 0.2. It describes a typical request well. But it hides the customer who waited nine seconds.
  - id: metrics-and-alerts.slow-end
    kind: text
    title: Look at the slow end
    body: |
      A [percentile](term:percentile) shows the slow end. The 95th, written **p95**, is the time within which 95% of requests finish. The median is p50.

      To find one by hand:

      1. Sort the times, fastest first.
      2. Take that percentage of the **number** of requests, rounding up.
      3. Read the time at that position.

      | Requests | Percentile | Position |
      | --- | --- | --- |
      | 10 | p90 | 9th |
      | 200 | p95 | 190th |

      Tools often estimate it, so their figures can differ a little.

      The remaining 5% are real people. Among 20,000 requests, up to 1,000 are slower than p95.
  - id: metrics-and-alerts.two-lines
    kind: image
    title: Two lines tell the story
    body: |
      Here is the same hour of searches, in seconds. Prometheus writes p50 as `quantile="0.5"` and p95 as `quantile="0.95"`.

      The lower line, the median, hardly moves. In the marked part, p95 jumps to four seconds. So most searches stayed fast, while some became very slow.

      When only some requests suffer, ask what they share. Split the metric by country, device or kind of request, until one group stands out. Then read that group's logs.
    image:
      file: metrics-and-alerts/latency.webp
      alt: A Prometheus graph of search_seconds with two lines. The median stays flat near 0.2 seconds. The p95 line jumps from 0.6 to about 4 seconds in the marked part, from 01:30 to 01:45.
  - id: metrics-and-alerts.alerts
    kind: text
    title: A rule that wakes someone
    body: |
      Nobody watches graphs all night. An [alert](term:alert) is a rule that calls a person when a metric looks wrong.

      > Error rate above **2%** for **5 minutes**

      It has a metric, a [threshold](term:threshold) and a duration. The condition must hold for the **whole** duration. If the rate dips below the threshold, the count starts again. That keeps one bad second from waking Tomas.

      An alert that fires too often gets ignored. One that watches the wrong metric stays silent while customers suffer.

      An unplanned problem that harms customers and needs action now is an [incident](term:incident), whether or not an alert noticed it.
  - id: metrics-and-alerts.choose-measure
    kind: task
    task:
      type: match
      prompt: The team has four questions about the trial. Match each to what answers it.
      pairs:
        - id: how-long
          left: How long does a typical checkout take?
          right: The median
          explanation: Half of the checkouts finish within this time.
        - id: how-bad
          left: How bad is it for the slowest few?
          right: p95
          explanation: A high percentile shows the slow end.
        - id: what-share
          left: What share of checkouts fail?
          right: The error rate
          explanation: It compares failures with all requests.
        - id: why-did
          left: Why did order 6470 fail?
          right: The log
          explanation: Metrics combine many requests. One request's story is in its log lines.
      hints:
        - One question is about a single event.
        - Two are about time, and one is about failing.
        - Of the two about time, one asks for the middle and one for the end.
      explanation: Metrics show how many and how slow. Logs show what happened to one request.
  - id: metrics-and-alerts.work-out
    kind: task
    task:
      type: gap
      prompt: These 20 checkouts have Dele's average of one second. Find their median and their p95.
      evidence: |
        | Checkouts | Seconds each |
        | --- | --- |
        | 12 | 0.3 |
        | 6 | 0.4 |
        | 1 | 6 |
        | 1 | 8 |
      text: The median is {{median}} seconds, and p95 is {{p95}} seconds.
      gaps:
        - id: median
          accepted: ["0.3", ".3", "0.30", "0.3 s", "0.3s"]
          explanation: The 10th and 11th checkouts are both among the twelve fastest.
          mistakes:
            - answers: ["1", "1.0"]
              explanation: That is the average.
            - answers: ["0.4", "3.2"]
              explanation: Count checkouts, and not the rows of the table. The first row holds twelve.
        - id: p95
          accepted: ["6", "6.0", "six", "6 s", "6s"]
          explanation: 95% of 20 is 19, and the 19th checkout took 6 seconds.
          mistakes:
            - answers: ["8"]
              explanation: That is the slowest, in position 20.
            - answers: ["19"]
              explanation: That is the position. Read the time at that position.
            - answers: ["7.6"]
              explanation: Take 95% of the number of checkouts, and not of the longest time.
      hints:
        - Imagine all 20 times in one sorted list.
        - The median is halfway along it. For p95, work out 95% of 20.
        - The first two rows fill positions 1 to 18.
      explanation: Most customers waited less than half a second, but one in ten waited six seconds or more.
  - id: metrics-and-alerts.split
    kind: task
    task:
      type: single
      prompt: You split the whole trial's checkout times by way of paying and by device. What should you investigate first?
      evidence: |
        | Group | p50 | p95 |
        | --- | --- | --- |
        | Card, phone | 0.3 | 0.5 |
        | Card, laptop | 0.3 | 0.4 |
        | Wallet, phone | 6.2 | 8.0 |
        | Wallet, laptop | 6.1 | 7.9 |
      options:
        - id: wallet-payments
          text: Wallet payments, on any device
          correct: true
          explanation: Both wallet groups are slow, and both card groups are fast.
        - id: phones-any
          text: Phones, with any way of paying
          explanation: Phones are fast when the customer pays by card.
        - id: wallet-payments-phones
          text: Wallet payments, on phones only
          explanation: That row is the worst, but laptops are nearly as slow.
        - id: server-all
          text: The server that all groups share
          explanation: A general slowdown would affect card payments too.
      hints:
        - Separate the fast rows from the slow ones.
        - Compare two rows that differ in only one way.
        - Which change turns a fast row into a slow one?
      explanation: The wait follows the way of paying, so slow phones do not explain it.
  - id: metrics-and-alerts.why-silent
    kind: task
    task:
      type: multi
      prompt: Which two of these alerts would have fired during the trial?
      evidence: |
        For the whole 30 minutes, checkout stayed near these values.

        | Metric | Value |
        | --- | --- |
        | Average | 1 second |
        | Median | 0.3 seconds |
        | p95 | 6 seconds |
        | Error rate | 0.2% |
      options:
        - id: p95-above
          text: p95 above 2 seconds for 5 minutes
          correct: true
          explanation: p95 was three times the threshold, for much longer than five minutes.
        - id: p95-above-5
          text: p95 above 5 seconds for 10 minutes
          correct: true
          explanation: Both the threshold and the duration were passed.
        - id: average-above
          text: Average above 2 seconds for 5 minutes
          explanation: This is the shop's present alert. The many fast checkouts kept it silent.
        - id: p95-above-2
          text: p95 above 2 seconds for 60 minutes
          explanation: The value was high enough, but the trial ended after 30 minutes.
        - id: error-rate
          text: Error rate above 2% for 5 minutes
          explanation: The slow checkouts succeeded, so they are not errors.
      hints:
        - Each rule has three parts to check.
        - Compare its threshold with the right row.
        - Then compare its duration with the length of the trial.
      explanation: An alert fires only when its own metric stays past the threshold for the whole duration.
  - id: metrics-and-alerts.count-affected
    kind: task
    task:
      type: typed
      prompt: Dele expects 12,000 checkouts in the sale. How many would have the long wait?
      evidence: One checkout in ten uses a wallet. In the trial, all of those were slow, and no others were.
      accepted: ["1200", "1 200", "1200 checkouts", "about 1200", "1200 customers"]
      mistakes:
        - answers: ["600"]
          explanation: That is 5%. p95 showed the problem, but the slow group is 10% of checkouts.
        - answers: ["120"]
          explanation: That is one in a hundred.
      hints:
        - Which group of checkouts is slow?
        - You need the size of that group during the sale.
        - Divide the expected checkouts by ten.
      explanation: About 1,200 checkouts would have the long wait. That number helps Dele more than “p95 is high”.
resolution:
  time: 02:15
  title: The announcement can wait
  body: Each wallet payment waited for an old address check to time out. Tomas removes it, p95 falls to half a second, and the alert now watches p95. You can read a graph, work out a percentile, and find the customers whom an average hides.
cards:
  - id: metrics-and-alerts.card-metric
    front: When do you use metrics, and when logs?
    back: Metrics show how many, how slow and since when. Logs show what happened to one request.
  - id: metrics-and-alerts.card-median
    front: What is the median?
    back: The middle value of a sorted list, also called p50.
  - id: metrics-and-alerts.card-p95
    front: What does “p95 is 2 seconds” mean?
    back: 95% of requests finish within 2 seconds.
  - id: metrics-and-alerts.card-rate
    front: How do you work out an error rate?
    back: Divide the failed requests by all requests.
  - id: metrics-and-alerts.card-alert
    front: What are the three parts of a typical alert rule?
    back: A metric, a threshold and a duration.
questions:
  - id: metrics-and-alerts.question-rate
    prompt: On Monday, 20 of 1,000 requests failed. On Friday, 50 of 10,000 failed. How did the error rate change?
    options:
      - id: fell-from
        text: It fell from 2% to 0.5%
        correct: true
        explanation: There were more failures, but ten times as many requests.
      - id: rose-from
        text: It rose from 2% to 5%
        explanation: That divides Friday's failures by Monday's requests.
      - id: rose-from-20
        text: It rose from 20% to 50%
        explanation: Those are counts. Divide each by that day's requests.
      - id: fell-from-20
        text: It fell from 20% to 5%
        explanation: Both figures are ten times too large.
  - id: metrics-and-alerts.question-p99
    prompt: A page's p99 is 3 seconds. What does that say?
    options:
      - id: about-1
        text: About 1 request in 100 takes longer than 3 seconds
        correct: true
        explanation: The other 99 finish within that time.
      - id: about-99
        text: About 99 requests in 100 take longer than 3 seconds
        explanation: It is the other way around.
      - id: slowest-request
        text: The slowest request of all took 3 seconds
        explanation: The slowest 1% can take far longer.
      - id: typical-request
        text: A typical request takes about 3 seconds
        explanation: The median describes the typical request.
  - id: metrics-and-alerts.question-median
    prompt: Five requests take 4, 1, 20, 2 and 3 seconds. What is the median?
    options:
      - id: 3-seconds
        text: 3 seconds
        correct: true
        explanation: Sorted, they are 1, 2, 3, 4 and 20.
      - id: 20-seconds
        text: 20 seconds
        explanation: That is the middle of the list before sorting.
      - id: 6-seconds
        text: 6 seconds
        explanation: That is the average.
      - id: 10-5
        text: 10.5 seconds
        explanation: That is halfway between the fastest and the slowest.
  - id: metrics-and-alerts.question-duration
    prompt: An alert needs an error rate above 2% for 5 minutes. The rate is 9% for 3 minutes, 1% for 2, then 9% for 3. Does it fire?
    options:
      - id: no-since
        text: No, since the dip restarted the count
        correct: true
        explanation: Neither high period lasted five minutes.
      - id: yes-since
        text: Yes, since the high minutes add up to six
        explanation: The minutes must follow each other without a break.
      - id: yes-soon
        text: Yes, as soon as the rate first passes 2%
        explanation: That ignores the duration.
      - id: no-since-rate
        text: No, since the rate never reached 10%
        explanation: The threshold is 2%, and it was passed.
  - id: metrics-and-alerts.question-shape
    prompt: After a release, p50 is unchanged and p95 has tripled. What happened?
    options:
      - id: minority-requests
        text: A minority of requests became much slower
        correct: true
        explanation: The slow end moved, while the middle did not.
      - id: every-request
        text: Every request became three times slower
        explanation: Then the median would have tripled too.
      - id: three-times
        text: Three times as many requests are failing
        explanation: These percentiles measure time, and not failures.
      - id: nothing-any
        text: Nothing that any customer would notice
        explanation: At least one request in twenty now takes that long.

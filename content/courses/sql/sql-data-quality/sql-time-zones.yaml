id: sql-time-zones
title: Tuesday had twelve orders, or fifteen
topic: Dates and time zones
minutes: 11
brief:
  time: "01:45"
  sender: product-manager
  message: My dashboard says we had 12 orders on Tuesday, September 29. Rosa's day sheet in Chicago says 15, and she is very sure. The shop's day is supposed to be Chicago's day. Did we lose three orders?
steps:
  - id: sql-time-zones.midnight
    kind: text
    title: A date alone means its first moment
    body: |
      `created_at` holds a date **and** a time, such as `2026-08-31 17:33:05`. That is later than plain `'2026-08-31'`, which marks the very start of the day.

      ```sql run
      SELECT COUNT(*) AS august
      FROM orders
      WHERE created_at
        BETWEEN '2026-08-01'
            AND '2026-08-31';
      ```

      | august |
      | --- |
      | 163 |

      It looks like all of August, but the orders placed during August 31 are missing. For the same reason, `created_at = '2026-08-31'` does not find that day's orders.

      Write dates as year, month, day. `03/04` is March in one country and April in another.
  - id: sql-time-zones.half-open
    kind: text
    title: From the start, to before the next start
    body: |
      Include the period's first moment, and stop **before** the next period's first moment. This is a [half-open range](term:half-open-range).

      ```sql run
      SELECT COUNT(*) AS august
      FROM orders
      WHERE created_at >= '2026-08-01'
        AND created_at < '2026-09-01';
      ```

      | august |
      | --- |
      | 168 |

      The five missing orders are back. Ranges like this fit together with no gap and no overlap, so each order belongs to exactly one month.

      Ending at `23:59:59` is weaker. Many databases store fractions of a second, and would lose an order placed at `23:59:59.4`.
  - id: sql-time-zones.utc
    kind: image
    title: One moment, two dates
    body: |
      Moonbasket saves every time in UTC, the world's reference time. A place's difference from it is its [UTC offset](term:utc-offset). In summer, Chicago's clocks are 5 hours **behind** UTC.

      The marked order was placed on September 1 in UTC, and on August 31 in Chicago. Both are true. A daily report must say whose day it counts.

      To filter by a local day, convert its two midnights to UTC, and use them as the ends of your range. Write each in full, like `'2026-08-31 22:00:00'`, because SQLite compares times as text.
    image:
      file: sql-time-zones/local-time.webp
      alt: A database client shows two orders in UTC and in Chicago time. The first is on August 31 in both. The marked second one is September 1 at 01:04 in UTC, and August 31 at 20:04 in Chicago.
  - id: sql-time-zones.daylight-saving
    kind: text
    title: The offset changes
    body: |
      Chicago uses [daylight saving time](term:daylight-saving-time). On November 1, 2026, its clocks go back, and it is 6 hours behind UTC until March. That day lasts 25 hours.

      Here the databases differ. The console can shift by a fixed amount, as in `datetime(created_at, '-5 hours')`. PostgreSQL knows each zone's rules by name.

      ```sql
      -- PostgreSQL
      SELECT created_at
        AT TIME ZONE 'UTC'
        AT TIME ZONE 'America/Chicago'
        AS chicago
      FROM orders WHERE id = 5001;
      ```

      | chicago |
      | --- |
      | 2026-01-07 09:27:25 |

      This January order was saved as 15:27 UTC. Code that always subtracts five hours passes every test in summer, and fails in winter.
  - id: sql-time-zones.pick-range
    kind: task
    task:
      type: single
      prompt: Which filter finds exactly the orders of June 2026, in UTC?
      options:
        - id: half-open
          text: "`created_at >= '2026-06-01' AND created_at < '2026-07-01'`"
          correct: true
          explanation: It includes all of June 30 and nothing of July.
        - id: last-day
          text: "`created_at >= '2026-06-01' AND created_at <= '2026-06-30'`"
          explanation: This stops as June 30 begins, and loses that day's orders.
        - id: may-included
          text: "`created_at > '2026-05-31' AND created_at < '2026-07-01'`"
          explanation: Noon on May 31 is later than the start of May 31, so that day gets in.
        - id: or
          text: "`created_at >= '2026-06-01' OR created_at < '2026-07-01'`"
          explanation: Every time in history passes at least one of these.
      hints:
        - Read each plain date as the very start of that day.
        - Try an order placed at noon on June 30.
        - Then try one placed at noon on May 31.
      explanation: Start at the month's first moment, and stop before the next month's.
  - id: sql-time-zones.match-times
    kind: task
    task:
      type: match
      prompt: It is summer, and Chicago is 5 hours behind UTC. What did Chicago's clocks show at each saved time?
      pairs:
        - id: early
          left: July 10, 03:00 UTC
          right: July 9, 22:00
          explanation: Going back five hours crosses midnight into the day before.
        - id: midnight
          left: July 10, 05:00 UTC
          right: July 10, 00:00
          explanation: This is the moment when Chicago's day begins.
        - id: afternoon
          left: July 10, 13:00 UTC
          right: July 10, 08:00
          explanation: In the middle of the day, both places share a date.
        - id: late
          left: July 11, 03:00 UTC
          right: July 10, 22:00
          explanation: UTC has reached the next date while Chicago is still in its evening.
      hints:
        - Behind means that Chicago's clock shows an earlier time.
        - Subtract the hours, and watch for midnight.
        - Two of the times change their date.
      explanation: Times from 00:00 to just before 05:00 UTC belong to Chicago's previous day.
  - id: sql-time-zones.chicago-day
    kind: task
    task:
      type: gap
      prompt: Count the orders of September 29 in Chicago, which was 5 hours behind UTC. Fill in the hour, as two digits, and the operator.
      is_code: true
      text: |
        SELECT COUNT(*) FROM orders
        WHERE created_at >=
        '2026-09-29 {{hour}}:00:00'
        AND created_at {{operator}}
        '2026-09-30 05:00:00';
      gaps:
        - id: hour
          accepted: ["05"]
          mistakes:
            - answers: ["5"]
              explanation: That is the right hour, but SQLite compares times as text, so it needs its leading zero.
            - answers: ["00"]
              explanation: That is midnight in UTC. In Chicago it was still the evening before.
            - answers: ["19"]
              explanation: You subtracted. To get from Chicago's time to UTC, add the hours.
          explanation: Midnight in Chicago was 05:00 in UTC.
        - id: operator
          accepted: ["<"]
          mistakes:
            - answers: ["<="]
              explanation: An order at exactly that moment belongs to the next day, and would be counted twice.
            - answers: [">", ">="]
              explanation: That asks for the orders after the day's end.
          explanation: The range stops before the next day's first moment.
      hints:
        - The saved times are in UTC, so both ends must be too.
        - The range should be exactly 24 hours long.
        - Does the final moment belong to this day or to the next?
      explanation: The count is 15, the same as Rosa's sheet.
  - id: sql-time-zones.count-moved
    kind: task
    task:
      type: typed
      prompt: Run this in the console to see Rosa's 15 orders. How many of them does a report by UTC date put on September 30?
      evidence: |
        ```sql run
        SELECT id, created_at
        FROM orders
        WHERE id BETWEEN 5981 AND 5995
        ORDER BY created_at;
        ```
      accepted: ["4", four, 4 orders, four orders]
      mistakes:
        - answers: ["3", three]
          explanation: That is 15 minus 12. But the UTC day also gains an order from Monday evening, so read the rows.
        - answers: ["11", eleven]
          explanation: Those are the ones on which both reports agree.
      hints:
        - The times in the result are in UTC.
        - Chicago's evening is at the bottom of the list.
        - Count the rows whose date ends in 30.
      explanation: Orders 5992 to 5995 move to Wednesday, and Monday evening's 5980 moves in. So 15 − 4 + 1 gives the dashboard's 12.
  - id: sql-time-zones.retest-times
    kind: task
    task:
      type: multi
      prompt: Tomas says that the dashboard now counts Chicago's days. Which two test orders could expose a mistake?
      evidence: You fear that he always subtracts five hours, or does not convert at all. The times below are Chicago's, which is 5 hours behind UTC in July and 6 in December.
      options:
        - id: summer-night
          text: July 15 at 23:30
          correct: true
          explanation: It is saved as 04:30 on July 16, so it lands on the wrong day if nothing is converted.
        - id: winter-night
          text: December 15 at 23:30
          correct: true
          explanation: It is saved as 05:30 on December 16. Subtracting only five hours leaves it on the wrong day.
        - id: summer-noon
          text: July 15 at 12:00
          explanation: It has the same date in both zones, so even the old dashboard gets it right.
        - id: winter-morning
          text: December 15 at 00:30
          explanation: It is saved as 06:30. With five hours taken off, or none, it stays on December 15.
      hints:
        - Convert each time to UTC by adding the hours.
        - A useful test is one where a mistake changes the date.
        - Try each saved time with no shift, and with a five-hour shift.
      explanation: Late evening is where the dates part. Test it on both sides of the clock change.
resolution:
  time: "02:16"
  title: Nothing was lost
  body: The dashboard cut its days at midnight UTC, which is 19:00 in Chicago in summer. Orders after that hour were counted on the next day. Tomas converts by the zone's name, and your December order lands where it should. You can now write a date filter that loses nothing, and say whose day it counts.
cards:
  - id: sql-time-zones.card-half-open
    front: How do you filter one whole day?
    back: With `>=` its start and `<` the next day's start.
  - id: sql-time-zones.card-between
    front: On a column with times, what does `BETWEEN '2026-03-01' AND '2026-03-31'` miss?
    back: The rows from during March 31.
  - id: sql-time-zones.card-offset
    front: What is a UTC offset?
    back: How far a place's clocks are ahead of UTC or behind it.
  - id: sql-time-zones.card-local-day
    front: Times are saved in UTC. How do you filter by a local day?
    back: Convert its two midnights to UTC, and use them as the ends of the range.
  - id: sql-time-zones.card-fixed-offset
    front: Why is a fixed number of hours a poor way to convert times?
    back: The offset changes with daylight saving time.
questions:
  - id: sql-time-zones.question-saved-later
    prompt: In a zone 2 hours ahead of UTC, you order at 14:00. The row's UTC column says 12:00. What do you report?
    options:
      - id: nothing
        text: Nothing, as it is the same moment
        correct: true
        explanation: A clock two hours ahead shows 14:00 when UTC is 12:00.
      - id: slow
        text: The server's clock is two hours slow
        explanation: The difference is exactly your offset.
      - id: should-be-16
        text: The row should have said 16:00
        explanation: You are ahead of UTC, so UTC is earlier.
      - id: should-be-14
        text: The row should have said 14:00
        explanation: That would put a local time into a UTC column.
  - id: sql-time-zones.question-double-count
    prompt: In PostgreSQL, each daily report uses BETWEEN one midnight and the next. Which order is counted twice?
    options:
      - id: midnight
        text: One placed at 00:00:00
        correct: true
        explanation: BETWEEN includes both ends, so it belongs to two days.
      - id: before
        text: One placed at 23:59:59
        explanation: It is inside one range only.
      - id: after
        text: One placed at 00:00:01
        explanation: It is already past the end of the earlier range.
      - id: noon
        text: One placed at 12:00:00
        explanation: It is far from both ends.
  - id: sql-time-zones.question-evening-complaints
    prompt: Customers in America say that receipts show tomorrow's date, but only for evening orders. What is the likely cause?
    options:
      - id: utc-date
        text: The receipt prints the UTC date unconverted
        correct: true
        explanation: UTC passes midnight while it is still evening in America.
      - id: adds-day
        text: The receipt adds one to every date
        explanation: Morning orders would be wrong too.
      - id: swapped
        text: The day and the month are swapped
        explanation: That does not depend on the hour.
      - id: clock-change
        text: The clocks changed the night before
        explanation: That moves times by an hour. It does not affect every evening.
  - id: sql-time-zones.question-long-day
    prompt: A report takes local midnight and adds 24 hours to find the day's end. What happens on the day when the clocks go back an hour?
    options:
      - id: loses-hour
        text: It misses the orders of the last hour
        correct: true
        explanation: That day has 25 hours.
      - id: gains-hour
        text: It takes an hour of the next day
        explanation: That happens when the clocks go forward and the day has 23 hours.
      - id: skips-day
        text: It misses the whole day
        explanation: The first 24 hours are still counted.
      - id: fine
        text: It is right, as on any day
        explanation: Not every local day is 24 hours long.
  - id: sql-time-zones.question-equals-date
    prompt: "`WHERE shipped_at = '2026-09-28'` finds nothing, although parcels left all day. Why?"
    options:
      - id: has-time
        text: The saved values also hold a time of day
        correct: true
        explanation: A parcel that left at 14:06 does not equal the plain date. Use a range.
      - id: format
        text: The date must be written with the day first
        explanation: Year, month, day is the form that databases expect.
      - id: quotes
        text: A date must be written without any quotes
        explanation: Without quotes, it is a subtraction of three numbers.
      - id: zone
        text: In UTC, all those parcels left on another day
        explanation: An offset moves a few hours' worth of rows, not the whole day's.

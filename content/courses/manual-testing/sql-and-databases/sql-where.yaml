id: sql-where
title: The night no parcel was on its way
topic: WHERE, NULL and ORDER BY
minutes: 10
brief:
  time: "23:45"
  sender: warehouse
  message: The “On its way” screen is empty. No parcels, it says. I watched the van leave. It was full. I need that list, oldest first, so I know which carrier to call.
steps:
  - id: sql-where.filter
    kind: text
    title: Keep only the rows that you need
    body: |
      Each part of a [query](term:query) is a [clause](term:clause). The `WHERE` clause is a [filter](term:filter). It tests every row and keeps those for which its condition is true.

      ```sql run
      SELECT name, stock
      FROM products
      WHERE stock < 2;
      ```

      | name | stock |
      | --- | --- |
      | Mushroom bedside lamp | 0 |
      | Wildflower honey | 1 |
      | Moon globe | 0 |

      The `<` sign is an [operator](term:operator). Others are `=`, `>`, `<=`, `>=` and `<>`, which means “not equal”.

      Pillow mist, with exactly 2, is left out. A filter has a [boundary](term:boundary) like any other rule.
  - id: sql-where.text-and-conditions
    kind: text
    title: Text, and two conditions
    body: |
      Text goes in single quotes, as in `status = 'paid'`. To match part of a text, use `LIKE` with the [wildcard](term:wildcard) `%`, which stands for any characters, or none.

      ```sql run
      SELECT name, price_cents
      FROM products
      WHERE name LIKE '%blanket'
        AND price_cents < 7500;
      ```

      | name | price_cents |
      | --- | --- |
      | Wool blanket | 7499 |
      | Starry picnic blanket | 3500 |

      `AND` keeps a row when both conditions are true. `OR` keeps it when at least one is. If you use both, add parentheses to show what belongs together.
  - id: sql-where.null
    kind: image
    title: When there is no value
    body: |
      The coupon `NIGHT10` has no last day, so its cell holds [NULL](term:null). That is not zero, and not empty text. It means that there is no value.

      SQL treats any comparison with NULL as **unknown**, and a filter keeps only what is **true**. So `=`, `<>`, `<` and `>` all skip that row.

      Two special tests exist: `expires_on IS NULL` finds this coupon, and `expires_on IS NOT NULL` finds the other two.
    image:
      file: sql-where/null-cell.webp
      alt: A database client lists three coupons. The marked row is NIGHT10, whose expires_on cell shows NULL in gray. SPRING5 and STARS20 have dates.
  - id: sql-where.sort
    kind: text
    title: Put the rows in order
    body: |
      A database returns rows in any order that it likes, unless you add `ORDER BY`.

      ```sql run
      SELECT name, price_cents
      FROM products
      WHERE stock > 0
      ORDER BY price_cents DESC
      LIMIT 2;
      ```

      | name | price_cents |
      | --- | --- |
      | Beginner's telescope | 18900 |
      | Down sleeping bag | 14900 |

      `DESC` means descending: largest or latest first. The opposite is [ascending](term:ascending), written `ASC`, and you get it when you write neither.

      The clauses always stand in this order. The database filters, then sorts, and only then cuts the list.
  - id: sql-where.pick-rows
    kind: task
    task:
      type: multi
      prompt: Which two of these orders pass the filter?
      evidence: "`WHERE status = 'paid' AND total_cents >= 5000`"
      options:
        - id: on-boundary
          text: Status paid, total $50.00
          correct: true
          explanation: Both conditions are true. The operator includes 5000 itself.
        - id: above
          text: Status paid, total $98.98
          correct: true
          explanation: The status matches, and 9898 is above the boundary.
        - id: below
          text: Status paid, total $49.99
          explanation: The status matches, but 4999 is one cent short. AND needs both.
        - id: other-status
          text: Status packed, total $75.00
          explanation: This customer has paid, but the filter compares only the text in the column.
      hints:
        - Turn each total into cents.
        - Test the two conditions separately. One false is enough to lose the row.
        - Read the second operator closely. It has two characters.
      explanation: A row passes AND only when every condition is true, and `>=` includes the boundary.
  - id: sql-where.match-patterns
    kind: task
    task:
      type: match
      prompt: Which product name does each pattern find?
      pairs:
        - id: starts
          left: "`LIKE 'Star%'`"
          right: Star wheel
          explanation: There is no wildcard in front, so the name must begin with these letters.
        - id: ends
          left: "`LIKE '%light'`"
          right: Crescent night light
          explanation: There is no wildcard behind, so the name must end with these letters.
        - id: contains
          left: "`LIKE '%light %'`"
          right: Red-light headlamp
          explanation: This pattern needs a space after the word, so the word cannot end the name.
        - id: plural
          left: "`LIKE '%s'`"
          right: Firefly string lights
          explanation: Only the last letter matters here. An s elsewhere in the name is not enough.
      hints:
        - Notice which side of each pattern has the wildcard.
        - A side without a wildcard must match the very start or the very end.
        - A space inside the quotes is a character like any other.
      explanation: The wildcard marks where anything may stand. Everything else must match in its place.
  - id: sql-where.count-survivors
    kind: task
    task:
      type: typed
      prompt: Imagine a table of only these five orders. How many rows does the filter keep?
      evidence: |
        `WHERE coupon_code <> 'NIGHT10'`

        | id | coupon_code |
        | --- | --- |
        | 6101 | NIGHT10 |
        | 6102 | NULL |
        | 6103 | STARS20 |
        | 6104 | NULL |
        | 6105 | SPRING5 |
      accepted: ["2", two, 2 rows, two rows]
      mistakes:
        - answers: ["4", four, 4 rows]
          explanation: You counted the NULL rows. For them the comparison is unknown, so they are dropped.
        - answers: ["1", one]
          explanation: That is how many rows equal NIGHT10. The operator asks for the ones that differ.
      hints:
        - The operator means “not equal”.
        - For each row, is the condition true, false or unknown?
        - Only true keeps a row.
      explanation: Orders 6103 and 6105 pass. The two without a coupon are skipped, with no warning.
  - id: sql-where.why-empty
    kind: task
    task:
      type: single
      prompt: Tomas sends you the query behind Rosa's screen. Why is her list empty?
      evidence: |
        A parcel gets its row when it leaves. `delivered_at` has no value until it arrives.

        ```sql run
        SELECT order_id, carrier
        FROM shipments
        WHERE delivered_at = NULL;
        ```

        No rows.
      options:
        - id: never-true
          text: The comparison is never true for any row
          correct: true
          explanation: Comparing with NULL gives unknown, even when the cell is NULL too.
        - id: all-arrived
          text: Every parcel in the table has been delivered
          explanation: This query returns nothing whatever the table holds, so it cannot show that.
        - id: needs-quotes
          text: The word NULL needs single quotes around it
          explanation: In quotes it would be a text of four letters, which no cell holds.
        - id: not-selected
          text: The filter's column is missing from SELECT
          explanation: A filter may use any column of the table, shown or not.
      hints:
        - An empty result can come from the data or from the query.
        - Take one parcel that is still in the van. What is in its cell?
        - What answer does the equals sign give for that cell?
      explanation: The query runs without an error and can never find anything. That makes the mistake easy to miss.
  - id: sql-where.write-the-list
    kind: task
    task:
      type: gap
      prompt: Write the list that Rosa asked for, with the parcel that left longest ago at the top. Name the sort direction, although it is optional.
      is_code: true
      text: |
        SELECT order_id, shipped_at
        FROM shipments
        WHERE delivered_at
          {{test}} NULL
        ORDER BY shipped_at
          {{direction}};
      gaps:
        - id: test
          accepted: [IS]
          mistakes:
            - answers: ["=", "=="]
              explanation: That is the comparison that emptied the screen.
            - answers: [IS NOT]
              explanation: That finds parcels with a delivery time, which have already arrived.
          explanation: IS NULL is true for a cell with no value.
        - id: direction
          accepted: [ASC]
          mistakes:
            - answers: [DESC]
              explanation: That puts the latest time first. Rosa wants the earliest.
            - answers: [ascending]
              explanation: That is the right direction. SQL shortens the word to three letters.
          explanation: Ascending order starts with the earliest time. It is also the default.
      hints:
        - The first gap needs a word, not a sign.
        - An older time counts as a smaller value.
        - You want the smallest value first. That direction has a three-letter name.
      explanation: The query finds 23 parcels. Order 5953, which left on September 26, is at the top.
resolution:
  time: "00:08"
  title: Twenty-three parcels reappear
  body: The screen asked for `= NULL`, which is never true. With `IS NULL` it lists 23 parcels, and Rosa calls Owl Post about the oldest. Tomas had tried the screen on a database with no parcels, where an empty list looked right. You can now filter and sort rows, and you know to doubt an empty result.
cards:
  - id: sql-where.card-null-test
    front: How do you find the rows in which `phone` has no value?
    back: With `WHERE phone IS NULL`. An equals sign never finds them.
  - id: sql-where.card-not-equal
    front: What does the SQL operator `<>` mean?
    back: Not equal.
  - id: sql-where.card-wildcard
    front: What does `%` stand for in a LIKE pattern?
    back: Any characters, or none.
  - id: sql-where.card-newest
    front: How do you sort by `created_at` with the newest row first?
    back: "`ORDER BY created_at DESC`"
  - id: sql-where.card-quotes
    front: Which quotes go around text in SQL?
    back: Single quotes, as in `'paid'`.
questions:
  - id: sql-where.question-two-cities
    prompt: Which filter finds the customers of both Austin and Denver?
    options:
      - id: or
        text: "`city = 'Austin' OR city = 'Denver'`"
        correct: true
        explanation: Each row is tested alone, and needs to match only one city.
      - id: and
        text: "`city = 'Austin' AND city = 'Denver'`"
        explanation: No single row is in two cities, so this finds nobody.
      - id: list
        text: "`city = 'Austin, Denver'`"
        explanation: This looks for one city with a comma in its name.
      - id: like
        text: "`city LIKE '%Austin%Denver%'`"
        explanation: This needs both names inside the same cell.
  - id: sql-where.question-latest
    prompt: You have just placed a test order, and nobody else uses this database. Which ending finds it?
    options:
      - id: descending
        text: "`ORDER BY created_at DESC LIMIT 1`"
        correct: true
        explanation: The latest time is sorted to the top, and then one row is kept.
      - id: ascending
        text: "`ORDER BY created_at ASC LIMIT 1`"
        explanation: This finds the oldest order.
      - id: limit-first
        text: "`LIMIT 1 ORDER BY created_at DESC`"
        explanation: The clauses are in the wrong order, so the database refuses the query.
      - id: not-null
        text: "`WHERE created_at IS NOT NULL LIMIT 1`"
        explanation: Without sorting, you may get any order at all.
  - id: sql-where.question-null-stock
    prompt: One product has a stock of 0. Another has a stock of NULL. What does the NULL tell you?
    options:
      - id: not-recorded
        text: No amount is recorded for it
        correct: true
        explanation: Zero is a known amount. NULL is the absence of one.
      - id: sold-out
        text: It is sold out, like the first
        explanation: That is what 0 says. The shelf behind a NULL might be full.
      - id: deleted
        text: Its row has been deleted
        explanation: A deleted row would not appear at all.
      - id: negative
        text: Its stock has gone below zero
        explanation: That would be stored as a negative number.
  - id: sql-where.question-threshold
    prompt: Delivery is free from $75.00. Which filter finds the orders with a subtotal of that much or more, and no others?
    options:
      - id: inclusive
        text: "`subtotal_cents >= 7500`"
        correct: true
        explanation: It uses cents and includes the boundary.
      - id: exclusive
        text: "`subtotal_cents > 7500`"
        explanation: This misses a subtotal of exactly $75.00.
      - id: dollars
        text: "`subtotal_cents >= 75.00`"
        explanation: The column is in cents, so this means 75 cents.
      - id: reversed
        text: "`subtotal_cents <= 7500`"
        explanation: This finds that much or less.
  - id: sql-where.question-no-rows
    prompt: Your search for bad rows returns nothing. What should you do before you report that all is well?
    options:
      - id: known-row
        text: Check that the query can find a row that you know matches
        correct: true
        explanation: A faulty filter and clean data give the same empty result.
      - id: repeat
        text: Run the same query again and see that it stays empty
        explanation: A faulty filter gives the same answer every time.
      - id: sort
        text: Sort the result, in case the rows are further down
        explanation: Sorting rearranges rows. It cannot add any.
      - id: no-error
        text: Check that the database showed no error message
        explanation: A query can be valid SQL and still ask the wrong question.

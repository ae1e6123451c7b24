id: sql-aggregates
title: The lanterns that left without being counted
topic: Aggregates, and checking data after an action
minutes: 11
brief:
  time: "03:50"
  sender: warehouse
  message: Dele is ordering lanterns for the sale. His report says 63 Paper moon lanterns were ordered this year. My picking slips say far more. And on staging, cancelled orders do something odd to the stock. Numbers, please.
steps:
  - id: sql-aggregates.functions
    kind: text
    title: Many rows, one number
    body: |
      An [aggregate](term:aggregate) turns many rows into one value.

      ```sql run
      SELECT COUNT(*) AS products,
        MAX(price_cents) AS highest
      FROM products;
      ```

      | products | highest |
      | --- | --- |
      | 40 | 18900 |

      `COUNT(*)` counts rows. `SUM` adds up a column's values, `AVG` gives their average, and `MIN` and `MAX` find the two ends. These four skip [NULL](term:null).

      `AS` gives a result column a name. If you add a `WHERE`, only the rows that pass it are counted.
  - id: sql-aggregates.distinct
    kind: text
    title: Know what you are counting
    body: |
      Before you count, finish this sentence: “One row of this table is one…”

      A row of `orders` is one order, so counting rows does not count buyers. [DISTINCT](term:distinct) counts each different value once.

      ```sql run
      SELECT COUNT(*) AS orders,
        COUNT(DISTINCT customer_id)
          AS buyers
      FROM orders;
      ```

      | orders | buyers |
      | --- | --- |
      | 1000 | 182 |

      Both numbers are correct. A report is wrong when it puts one of them under the other's label, and no error message will tell you.
  - id: sql-aggregates.groups
    kind: image
    title: One number for each group
    body: |
      [Grouping](term:grouping) collects rows that share a value. With `GROUP BY status`, the count is made once for each status. The marked row says that 59 payments were declined. A captured payment is one where the money was taken.

      `WHERE` chooses rows **before** they are grouped. To choose among the finished groups, put `HAVING` after `GROUP BY`. Here, `HAVING COUNT(*) < 100` would hide the first row.
    image:
      file: sql-aggregates/groups.webp
      alt: A database client counts payments grouped by status. The result is captured 887, declined 59 and refunded 72. The declined row is marked.
  - id: sql-aggregates.after-an-action
    kind: text
    title: Look before, act, look again
    body: |
      One tap can change several tables. To test it, read the rows, write down what you expect, act once, and read again. Here is a healthy purchase of two candles.

      | What | Before | After |
      | --- | --- | --- |
      | Your orders | 3 | 4 |
      | Your payments | 5 | 6 |
      | Candle stock | 80 | 78 |

      Changes that belong together should be saved in one [transaction](term:transaction): all of them happen, or none does. Otherwise a failure halfway could take the money and lose the order.

      Data has [integrity](term:integrity) when it follows its rules and the tables agree with each other.
  - id: sql-aggregates.match-questions
    kind: task
    task:
      type: match
      prompt: Dele has four questions about the `reviews` table. Which aggregate answers each?
      pairs:
        - id: how-many
          left: How many reviews are there?
          right: "`COUNT(*)`"
          explanation: One row is one review, so counting rows is enough.
        - id: how-many-people
          left: How many people wrote one?
          right: "`COUNT(DISTINCT customer_id)`"
          explanation: Someone who wrote five reviews must count once.
        - id: typical
          left: How many stars do we get overall, out of 5?
          right: "`AVG(rating)`"
          explanation: An overall score is the average of all the ratings.
        - id: latest
          left: When was the latest one written?
          right: "`MAX(created_at)`"
          explanation: A later time is a larger value, so this works on times too.
      hints:
        - Decide which column, if any, each question is about.
        - Two questions count. One counts rows and the other counts people.
        - A time can be the largest value in its column.
      explanation: Choose the aggregate from the question, and from what one row stands for.
  - id: sql-aggregates.count-groups
    kind: task
    task:
      type: typed
      prompt: These are all the rows of a tiny table. You group them by `city` and add `HAVING COUNT(*) > 1`. How many rows does the result have?
      evidence: |
        | name | city |
        | --- | --- |
        | Ana | Tampa |
        | Ben | Boston |
        | Chloe | Tampa |
        | Diego | Denver |
        | Emma | Boston |
        | Farid | Tampa |
      accepted: ["2", two, 2 rows, two rows]
      mistakes:
        - answers: ["5", five]
          explanation: That is how many people are in the groups. Each group becomes just one row.
        - answers: ["3", three]
          explanation: There are three groups, but one of them does not pass HAVING.
      hints:
        - Sort the people into piles by city.
        - Remove any pile that is not bigger than one.
        - The result has a row for each pile that is left.
      explanation: Tampa has three people and Boston two, so each gives a row. Denver's group is removed.
  - id: sql-aggregates.repair-report
    kind: task
    task:
      type: gap
      prompt: Dele's report uses `COUNT(*)` and gets 63. Complete a query for the number of lanterns that were really ordered.
      evidence: |
        The Paper moon lantern is product 101. Here is what a row of `order_items` looks like, for another product.

        ```sql run
        SELECT order_id, product_id, quantity
        FROM order_items
        WHERE order_id = 5992;
        ```

        | order_id | product_id | quantity |
        | --- | --- | --- |
        | 5992 | 118 | 2 |
      is_code: true
      text: |
        SELECT {{function}}({{column}})
        FROM order_items
        WHERE product_id = 101;
      gaps:
        - id: function
          accepted: [SUM]
          mistakes:
            - answers: [COUNT]
              explanation: That counts a row once, whether it holds one lantern or ten. You would get 63 again.
            - answers: [MAX, AVG]
              explanation: That describes the size of one order, not all the lanterns together.
            - answers: [TOTAL, ADD]
              explanation: That is the right idea. Use the three-letter aggregate that every SQL database knows.
          explanation: SUM adds up the values in a column.
        - id: column
          accepted: [quantity, order_items.quantity]
          mistakes:
            - answers: ["*"]
              explanation: The star works only for counting rows. To add, name a column.
            - answers: [product_id, order_id]
              explanation: That is a label. Adding labels gives a number with no meaning.
          explanation: This column says how many units the row stands for.
      hints:
        - How many things did order 5992 buy, and how many rows did it make?
        - Counting rows treats a box of ten like a box of one.
        - Add up the column that says how many.
      explanation: The answer is 109 lanterns, in 63 orders. The report counted orders and called them lanterns.
  - id: sql-aggregates.order-the-check
    kind: task
    task:
      type: order
      prompt: Now test cancelling on staging. You want to measure what the cancellation alone does to the stock. Put the steps in order.
      items:
        - id: place
          text: Place and pay for an order of 3 lanterns
          explanation: Ordering changes the stock too, so do it before you take your first reading.
        - id: before
          text: Read the starting stock, and note the value that you expect
          explanation: Without a reading from just before the action, you have nothing to compare.
        - id: act
          text: Cancel the order once
          explanation: The action stands alone between the two readings.
        - id: after
          text: Read the stock again
          explanation: This reading shows what the action saved.
        - id: compare
          text: Compare the new reading with your note
          explanation: You can judge only when you have both values.
      hints:
        - You need something to cancel.
        - Only one action may happen between your two readings.
        - Placing an order moves the stock as well.
      explanation: Prepare, read, act, read, compare. Any other action between the readings would blur the result.
  - id: sql-aggregates.judge-the-result
    kind: task
    task:
      type: single
      prompt: Cancelling should refund the order and return its items to stock. What do your readings show?
      evidence: |
        The order held 3 lanterns. Nobody else is using staging.

        | What | Before | After |
        | --- | --- | --- |
        | Order | paid | cancelled |
        | Payment | captured | refunded |
        | Stock | 31 | 32 |
      options:
        - id: two-short
          text: The stock is 2 too low, and should be 34
          correct: true
          explanation: Three lanterns came back, and only one was added.
        - id: passed
          text: All three values changed, so the test passed
          explanation: A change is not enough. It has to be the change that you expected.
        - id: one-high
          text: The stock is 1 too high, and should be 31
          explanation: The 31 was read after ordering, so cancelling must raise it.
        - id: should-fall
          text: The stock is 4 too high, and should be 28
          explanation: Ordering takes stock away. Cancelling gives it back.
      hints:
        - Work out each expected value before you read the last column.
        - How many lanterns go back on the shelf?
        - Add them to the first reading.
      explanation: The order and the payment are right, and they are all that a customer sees. Only the data shows the two lost lanterns.
resolution:
  time: "04:22"
  title: One mistake, in two places
  body: Both the report and the new cancelling code treated a row of `order_items` as one lantern. Tomas makes them use the quantity, and the second defect never leaves staging. Dele orders more lanterns. Rosa says “109” and nods. You can now check a report's numbers, and prove what an action did to the data.
scenario: data-audit
cards:
  - id: sql-aggregates.card-count-sum
    front: How does COUNT(*) differ from SUM(quantity)?
    back: COUNT(*) counts the rows. SUM adds up the values in them.
  - id: sql-aggregates.card-distinct
    front: What does COUNT(DISTINCT city) count?
    back: The different cities, each once.
  - id: sql-aggregates.card-group
    front: How many rows does GROUP BY return?
    back: One for each group.
  - id: sql-aggregates.card-having
    front: How does HAVING differ from WHERE?
    back: WHERE filters rows before grouping. HAVING filters the groups afterward.
  - id: sql-aggregates.card-transaction
    front: What does a transaction promise?
    back: That all of its changes are saved, or none of them.
questions:
  - id: sql-aggregates.question-average
    prompt: A column holds 2, 4 and NULL. What is its AVG?
    options:
      - id: three
        text: "3"
        correct: true
        explanation: The NULL is skipped, so 6 is divided by 2.
      - id: two
        text: "2"
        explanation: That treats the NULL as zero and divides by 3.
      - id: six
        text: "6"
        explanation: That is the sum.
      - id: no-value
        text: "NULL"
        explanation: The average is NULL only when there are no values at all.
  - id: sql-aggregates.question-frequent
    prompt: You group orders by customer. Which clause keeps the customers with more than ten orders?
    options:
      - id: having
        text: "`HAVING COUNT(*) > 10`"
        correct: true
        explanation: It tests each finished group.
      - id: where
        text: "`WHERE COUNT(*) > 10`"
        explanation: WHERE works before grouping, when there is no count yet. This is an error.
      - id: id
        text: "`HAVING customer_id > 10`"
        explanation: This tests the customer's number, not how many orders they have.
      - id: limit
        text: "`ORDER BY COUNT(*) LIMIT 10`"
        explanation: This keeps ten customers, however many orders they have.
  - id: sql-aggregates.question-halfway
    prompt: Saving an order and lowering the stock are one transaction. The server fails between the two. What should you find?
    options:
      - id: neither
        text: No new order, and the stock unchanged
        correct: true
        explanation: An unfinished transaction is undone completely.
      - id: order-only
        text: The new order, and the stock unchanged
        explanation: This half-saved state is what a transaction prevents.
      - id: stock-only
        text: No new order, and the stock lowered
        explanation: That is half a change too, and its second half never ran.
      - id: both
        text: The new order, and the stock lowered
        explanation: The database does not finish work that it was never sent.
  - id: sql-aggregates.question-per-carrier
    prompt: Which query gives the number of parcels for each carrier?
    options:
      - id: grouped
        text: "`SELECT carrier, COUNT(*) FROM shipments GROUP BY carrier`"
        correct: true
        explanation: Each carrier becomes one row, with its own count.
      - id: distinct
        text: "`SELECT COUNT(DISTINCT carrier) FROM shipments`"
        explanation: This says how many carriers there are.
      - id: sorted
        text: "`SELECT carrier, COUNT(*) FROM shipments ORDER BY carrier`"
        explanation: Sorting does not make groups. Depending on the database, you get an error or a single row.
      - id: per-order
        text: "`SELECT order_id, COUNT(*) FROM shipments GROUP BY order_id`"
        explanation: This counts the parcels of each order.
  - id: sql-aggregates.question-one-reading
    prompt: You buy one mug on a shared staging shop, then read its stock for the first time. It is 51. What can you conclude?
    options:
      - id: nothing-yet
        text: Nothing yet, because you have no earlier reading
        correct: true
        explanation: The value 51 is right only if it was 52 just before.
      - id: passed
        text: It passed, because the stock is a sensible number
        explanation: A sensible number may not have changed at all.
      - id: was-52
        text: It passed, because the stock must have been 52
        explanation: That assumes the very thing that you are testing.
      - id: others
        text: It failed, because other testers buy mugs there too
        explanation: Other people can blur your readings, but that is not a failure of the shop.

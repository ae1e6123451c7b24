id: sql-totals
title: Twenty dollars missing from September
topic: Totals that disagree
minutes: 11
brief:
  time: "22:25"
  sender: test-lead
  message: September's orders add up to $13,211.84. Calculated from their subtotals, discounts and delivery fees, they should be $13,231.84. Tomas calls twenty dollars a rounding matter. We store whole cents. What would we be rounding?
steps:
  - id: sql-totals.rule
    kind: text
    title: Write the rule as arithmetic
    body: |
      Checking that two records of the same money agree is [reconciliation](term:reconciliation). Start with the rule. At Moonbasket, **total = subtotal − discount + delivery**.

      SQL can calculate inside a query, and `AS` names the result.

      ```sql run
      SELECT total_cents,
        subtotal_cents - discount_cents
          + delivery_cents AS expected
      FROM orders
      WHERE id = 5939;
      ```

      | total_cents | expected |
      | --- | --- |
      | 6298 | 6298 |

      Take the rule from the [requirement](term:requirement), not from the developer's code. A copy of a wrong formula agrees with it perfectly.

      Stay in cents. In SQLite and PostgreSQL, `6298 / 100` is 62, because dividing whole numbers drops the remainder.
  - id: sql-totals.violations
    kind: text
    title: Ask only for the rows that break it
    body: |
      Nobody can read a thousand rows. Put the **opposite** of the rule in `WHERE`, with `<>` for “not equal”.

      This check says that each payment must be for its order's total.

      ```sql run
      SELECT p.id
      FROM payments p
      JOIN orders o ON o.id = p.order_id
      WHERE p.amount_cents <> o.total_cents;
      ```

      No rows.

      An empty result is a pass. Change `<>` to `=` once, and see that rows come back. Then you know that the query really compares something.

      Compare rows, not only grand totals. One order $5 too high and another $5 too low add up perfectly.
  - id: sql-totals.fan-out
    kind: image
    title: A join can multiply money
    body: |
      Order 5982 cost $40.75 and holds three products. A [join](term:join) to its items gives three rows, and each repeats the order's total. `SUM(o.total_cents)` would now say $122.25.

      This is [fan-out](term:fan-out). It happens whenever one row matches several. Before you add up a column, ask what one row of your result stands for. Here it is an item, so add only the items' own values.
    image:
      file: sql-totals/fan-out.webp
      alt: A database client joins order 5982 to its items. Three rows appear, for products 110, 115 and 123. The marked total_cents column repeats 4075 in each.
  - id: sql-totals.items
    kind: text
    title: Rebuild a total from its lines
    body: |
      To check a subtotal, multiply each line first and then add. `GROUP BY` makes one result row for each order.

      ```sql run
      SELECT o.id, o.subtotal_cents,
        SUM(i.quantity * i.unit_price_cents)
          AS items
      FROM orders o
      JOIN order_items i
        ON i.order_id = o.id
      WHERE o.id = 5985
      GROUP BY o.id, o.subtotal_cents;
      ```

      | id | subtotal_cents | items |
      | --- | --- | --- |
      | 5985 | 4400 | 4400 |

      Use the price saved on the line. The one in `products` is today's price, and may have changed since.

      When rows do fail, look at what they share, and at similar rows that pass.
  - id: sql-totals.predict-fan-out
    kind: task
    task:
      type: typed
      prompt: A report joins these orders to their items, then adds up the order totals. How many dollars does it show?
      evidence: |
        | Order | Total | Item rows |
        | --- | --- | --- |
        | 6201 | $30 | 1 |
        | 6202 | $20 | 4 |
      accepted: ["110", "$110", "110.00", "$110.00", "110$", "$ 110", 110 dollars, 110 USD]
      mistakes:
        - answers: ["50", "$50", "50.00", "$50.00"]
          explanation: That is the true revenue. The join has repeated one of the totals.
        - answers: ["250", "$250"]
          explanation: Each total repeats only for its own order's items.
      hints:
        - Write out the joined rows.
        - There are five, and each carries its order's whole total.
        - Multiply each total by its number of item rows.
      explanation: The report adds $30 once and $20 four times. Test orders with only one item would never reveal this.
  - id: sql-totals.write-the-check
    kind: task
    task:
      type: gap
      prompt: Complete the query that lists every order whose total breaks Moonbasket's rule.
      is_code: true
      text: |
        SELECT id FROM orders
        WHERE total_cents {{operator}}
          subtotal_cents
          - {{column}}
          + delivery_cents;
      gaps:
        - id: operator
          accepted: ["<>", "!="]
          mistakes:
            - answers: ["="]
              explanation: That lists the hundreds of orders that are right.
            - answers: ["<", ">"]
              explanation: That finds errors in one direction only, and would miss the others.
          explanation: Not equal finds totals that are too high and totals that are too low.
        - id: column
          accepted: [discount_cents, orders.discount_cents]
          mistakes:
            - answers: [discount]
              explanation: That is the right idea. The column's name ends with its unit, like the others.
            - answers: [coupon_code]
              explanation: That is the coupon's name, not an amount.
          explanation: This is the amount that the coupon took off.
      hints:
        - You want the orders for which the rule is not true.
        - A total could be wrong in either direction.
        - Which amount does the rule subtract? Its column is named like the others.
      explanation: The rule's opposite goes in the filter, so every row returned is evidence.
  - id: sql-totals.count-them
    kind: task
    task:
      type: typed
      prompt: Maren asked about September, but the defect may be older. In the console, change this query to count the wrong totals of the whole year. How many are there?
      evidence: |
        ```sql run
        SELECT COUNT(*) AS wrong
        FROM orders
        WHERE created_at >= '2026-09-01'
          AND total_cents <> subtotal_cents
            - discount_cents + delivery_cents;
        ```

        | wrong |
        | --- |
        | 2 |
      accepted: ["4", four, 4 orders, four orders]
      mistakes:
        - answers: ["2", two]
          explanation: That is September alone. Take the date out of the filter.
        - answers: ["1000", "996"]
          explanation: You removed or reversed the rule. Remove only the condition on the date.
      hints:
        - The table holds only this year's orders.
        - One of the two conditions limits the search to a month.
        - Delete that condition and the word that joins the two, then run it.
      explanation: Orders 5743, 5785, 5845 and 5931 are wrong. The first was placed on August 21.
  - id: sql-totals.find-the-pattern
    kind: task
    task:
      type: single
      prompt: You sort the orders since August into four kinds. Which description fits all the evidence?
      evidence: |
        | Delivery | Coupon | Totals |
        | --- | --- | --- |
        | Standard | None | All right |
        | Standard | NIGHT10 | All right |
        | Express | None | All right |
        | Express | NIGHT10 | All $10 too low |

        NIGHT10 takes $10 off. Express delivery costs $12.
      options:
        - id: twice-on-express
          text: Express orders get their discount twice
          correct: true
          explanation: The gap equals the discount, and it needs both express delivery and a coupon.
        - id: fee-missing
          text: Express orders with a coupon lose their fee
          explanation: The right orders fail, but the gap would then be $12.
        - id: always-twice
          text: Every order gets its discount twice
          explanation: Standard orders with the same coupon are right.
        - id: flat-ten
          text: Every express order is charged $10 less
          explanation: Express orders without a coupon are right.
      hints:
        - Which two things must both be present for a total to fail?
        - The size of the gap is a clue too.
        - Compare the gap with the two amounts under the table.
      explanation: The passing rows narrow the cause as much as the failing ones do.
  - id: sql-totals.why-payments-passed
    kind: task
    task:
      type: multi
      prompt: Earlier, every payment matched its order's total. Which two things follow, now that some totals are too low?
      options:
        - id: undercharged
          text: Those customers were charged too little
          correct: true
          explanation: Their payments equal the wrong totals.
        - id: agreement
          text: Two tables can agree and both be wrong
          correct: true
          explanation: The payment copies the total, so it is not an independent check of it.
        - id: display-only
          text: The defect affects only what screens show
          explanation: The wrong amounts are saved, and real money followed them.
        - id: check-broken
          text: The payments query must have a mistake
          explanation: It answered its own question correctly. It was never about how a total is calculated.
      hints:
        - What exactly did the payments query compare?
        - Where does a payment get its amount from?
        - Follow one wrong total to the customer's card.
      explanation: Each check proves one rule. Money needs a check at every step, from the lines to the payment.
resolution:
  time: "22:58"
  title: Not rounding
  body: An August change gave express delivery its own calculation, which subtracts the coupon a second time. Four orders were $10 too cheap, two of them in September. Tomas fixes it, and your query now runs every night. You can now turn a rule about money into a query that returns only the rows that break it.
cards:
  - id: sql-totals.card-opposite
    front: What goes in the WHERE clause of a data check?
    back: The opposite of the rule, so that only bad rows come back.
  - id: sql-totals.card-fan-out
    front: What is fan-out?
    back: A join repeats a row once for each match, so sums of its values grow.
  - id: sql-totals.card-division
    front: What is `250 / 100` in SQLite and PostgreSQL?
    back: It is 2. Dividing whole numbers drops the remainder.
  - id: sql-totals.card-grand-total
    front: Why are equal grand totals not enough?
    back: Errors in opposite directions can cancel out.
  - id: sql-totals.card-price
    front: Which price do you use to check an old order?
    back: The one saved on the order's line, not the product's price today.
questions:
  - id: sql-totals.question-distinct-sum
    prompt: To stop a join from inflating revenue, a developer writes `SUM(DISTINCT total_cents)`. Which test data shows that this is wrong?
    options:
      - id: equal-totals
        text: Two orders that happen to have the same total
        correct: true
        explanation: DISTINCT keeps each amount once, so one real order is lost.
      - id: many-items
        text: One order with several items
        explanation: This is the case that the change happens to repair.
      - id: different
        text: Two orders with different totals
        explanation: Both amounts are kept, and the sum looks right.
      - id: large
        text: One order with a very large total
        explanation: The size of an amount makes no difference.
  - id: sql-totals.question-line-sum
    prompt: Which expression gives the value of all the lines of an order?
    options:
      - id: multiply-first
        text: "`SUM(quantity * unit_price_cents)`"
        correct: true
        explanation: Each line is multiplied, and then the lines are added.
      - id: add-first
        text: "`SUM(quantity) * SUM(unit_price_cents)`"
        explanation: This multiplies every quantity by every price.
      - id: prices
        text: "`SUM(unit_price_cents)`"
        explanation: This is right only when every quantity is 1.
      - id: count
        text: "`COUNT(*) * AVG(unit_price_cents)`"
        explanation: This is just the sum of the prices. It ignores quantities.
  - id: sql-totals.question-old-prices
    prompt: You rebuild subtotals from `products.price_cents`. Every order of one lamp before June fails, and all later ones pass. What do you check first?
    options:
      - id: price-change
        text: Whether the price of that lamp was changed in June
        correct: true
        explanation: Your query uses today's price, so the check may be what is wrong.
      - id: refunds
        text: How much those customers should be refunded
        explanation: You have not shown yet that anyone paid a wrong amount.
      - id: rounding
        text: Whether cents were rounded before June
        explanation: Multiplying whole cents by whole quantities needs no rounding.
      - id: stock
        text: Whether the lamp was sold out in June
        explanation: Stock has no part in a subtotal.
  - id: sql-totals.question-lost-cents
    prompt: A report converts each total with `total_cents / 100`, then adds the results. How will it differ from the truth?
    options:
      - id: low
        text: Too low, by up to 99 cents per order
        correct: true
        explanation: Each whole-number division drops that order's cents.
      - id: either
        text: High or low, by up to 50 cents per order
        explanation: That would be rounding. This division always cuts down.
      - id: once
        text: Too low, by up to 99 cents in all
        explanation: That would happen if it added first and divided once.
      - id: exact
        text: Not at all, since the cents are kept
        explanation: To keep them, divide by 100.0.
  - id: sql-totals.question-trust-check
    prompt: Your new check for wrong totals returns no rows. What gives you the most confidence in the check itself?
    options:
      - id: plant
        text: It finds a wrong total that you put into a test copy
        correct: true
        explanation: You have now seen it fail when it should.
      - id: repeat
        text: It returns no rows on three more nights in a row
        explanation: A check that can never find anything does that too.
      - id: same-formula
        text: It uses exactly the same formula as the shop's own code
        explanation: Then it repeats any mistake in that formula.
      - id: fast
        text: It runs over the whole table without any error
        explanation: That shows only that it is valid SQL.

id: sql-duplicates
title: One order, two charges
topic: Duplicates
minutes: 11
brief:
  time: "23:20"
  sender: support
  message: "About order 5932, a customer writes: “My bank shows $18.75 twice. The page was slow, but I only wanted it once!” I can refund her. What worries me is the people who haven't looked at their bank yet."
steps:
  - id: sql-duplicates.group-and-count
    kind: image
    title: Group, count, keep the repeats
    body: |
      One pattern finds repeated rows in any table.

      1. `GROUP BY` the value that should appear once.
      2. `COUNT(*)` the rows in each group.
      3. Keep the groups `HAVING COUNT(*) > 1`.

      `WHERE` filters rows before [grouping](term:grouping). `HAVING` filters the groups afterward, so only it can use the count.

      Here two names appear twice. They are only suspects, because two people can share a name.
    image:
      file: sql-duplicates/having.webp
      alt: A database client groups customers by name. The line HAVING COUNT star greater than 1 is marked. The result is Mei Lee with 2 copies and Sofia Novak with 2 copies.
  - id: sql-duplicates.business-key
    kind: text
    title: Decide what “the same” means
    body: |
      Copies always have different IDs, so grouping by `id` finds nothing. You need the [business key](term:business-key), the facts that make two rows the same thing in real life.

      It can be several columns. A customer may write many reviews, and a product may have many, but each customer reviews each product once.

      ```sql run
      SELECT customer_id, product_id
      FROM reviews
      GROUP BY customer_id, product_id
      HAVING COUNT(*) > 1;
      ```

      No rows.

      That rule holds. Grouping by `customer_id` alone would have accused every keen reviewer.
  - id: sql-duplicates.near-copies
    kind: text
    title: Copies in disguise
    body: |
      An account's business key is its email address. But `Mei.Lee@` and `mei.lee@` are different texts, and so is an address with a space at its end.

      Clean the values before you group them. `LOWER` makes letters small, and `TRIM` removes spaces from both ends.

      ```sql run
      SELECT MIN(id) AS first_id,
        MAX(id) AS last_id
      FROM customers
      GROUP BY LOWER(TRIM(email))
      HAVING COUNT(*) > 1;
      ```

      | first_id | last_id |
      | --- | --- |
      | 3 | 201 |
      | 7 | 202 |

      Both suspects really have two accounts. Grouping by plain `email` finds neither.
  - id: sql-duplicates.cause
    kind: text
    title: The gap in time hints at the cause
    body: |
      Once you have a group, read its rows and compare their times.

      | Gap | Suspect |
      | --- | --- |
      | Seconds | A double tap, or an automatic retry |
      | The same for many rows | A job or import run twice |
      | Days or months | A person starting again |

      Do not delete the copies. They are [evidence](term:evidence), and removing a payment's row returns nobody's money.

      A lasting fix usually includes a [unique constraint](term:unique-constraint), a rule that makes the database refuse a second row with the same key. Disabling a button is not enough, because requests can repeat without a second tap.
  - id: sql-duplicates.match-keys
    kind: task
    task:
      type: match
      prompt: You check four rules about the `orders` and `order_items` tables. What do you group by for each?
      pairs:
        - id: coupon-once
          left: Each customer may use each coupon once
          right: "`customer_id, coupon_code`"
          explanation: Many people use the coupon, and one person may use several. Only the pair must not repeat.
        - id: line-once
          left: An order has one line for each product
          right: "`order_id, product_id`"
          explanation: The same product in another order is fine.
        - id: single-use
          left: A gift coupon works once in the whole shop
          right: "`coupon_code`"
          explanation: It does not matter who uses it. Any second use breaks the rule.
        - id: one-unpaid
          left: A customer may have one unpaid order
          right: "`customer_id`"
          explanation: Filter to unpaid orders first, then count them for each person.
      hints:
        - Finish this sentence for each rule. “There must not be two rows with the same…”
        - Some rules are about a pair of things.
        - The two coupon rules differ in whether the person matters.
      explanation: The columns after GROUP BY are the rule. Too few give false alarms, and too many hide copies.
  - id: sql-duplicates.false-alarm
    kind: task
    task:
      type: single
      prompt: You group all payments by order, and 59 orders have more than one. Here is one of them. What should you change?
      evidence: |
        ```sql run
        SELECT order_id, amount_cents, status
        FROM payments
        WHERE order_id = 5908
        ORDER BY id;
        ```

        | order_id | amount_cents | status |
        | --- | --- | --- |
        | 5908 | 3300 | declined |
        | 5908 | 3300 | captured |

        A captured payment took money. A declined one did not.
      options:
        - id: captured-only
          text: Count only the payments that really took money
          correct: true
          explanation: A declined attempt and then a successful one is normal.
        - id: add-amount
          text: Group by the amount as well as the order
          explanation: Both rows have the same amount, so this order would still be listed.
        - id: raise-count
          text: Keep only groups with more than two rows
          explanation: That hides this order, and also every order that was charged exactly twice.
        - id: report-all
          text: Nothing, as all 59 were charged twice
          explanation: This customer paid once. Read some rows before you trust a count.
      hints:
        - How many times did this customer really pay?
        - What does one row of this table stand for?
        - Find the column in which the two rows differ.
      explanation: A row of payments is an attempt. The rule is one captured payment per order.
  - id: sql-duplicates.order-the-query
    kind: task
    task:
      type: order
      prompt: Build the query that lists the orders that were charged more than once.
      items:
        - id: select
          text: "`SELECT order_id`"
          explanation: The columns to show come first.
        - id: from
          text: "`FROM payments`"
          explanation: The table follows the columns.
        - id: where
          text: "`WHERE status = 'captured'`"
          explanation: Declined attempts must be removed before the groups are made.
        - id: group
          text: "`GROUP BY order_id`"
          explanation: The remaining rows are collected for each order.
        - id: having
          text: "`HAVING COUNT(*) > 1`"
          explanation: A count exists only after grouping.
      hints:
        - Begin as every query begins.
        - One filter is for rows and one is for groups.
        - The groups are made between the two filters.
      explanation: Filter the rows, group them, then filter the groups.
  - id: sql-duplicates.amount-owed
    kind: task
    task:
      type: typed
      prompt: Add the missing condition and run this in the console. How many dollars must the shop refund in all, so that everyone has paid once?
      evidence: |
        As it stands, the query still includes declined attempts.

        ```sql run
        SELECT order_id, amount_cents,
          COUNT(*) AS charges
        FROM payments
        GROUP BY order_id, amount_cents
        HAVING COUNT(*) > 1;
        ```
      accepted: ["121.75", "$121.75", "$ 121.75", "121.75$", "121.75 $", 121.75 dollars, 121.75 USD]
      mistakes:
        - answers: ["243.50", "243.5", "$243.50"]
          explanation: That refunds both charges. The customers should still pay once.
        - answers: ["12175", "$12175"]
          explanation: That is the right amount in cents. Give it in dollars.
        - answers: ["18.75", "$18.75"]
          explanation: That is only the customer who wrote in. The query finds others.
      hints:
        - Keep only captured payments, with a filter before the grouping.
        - You should get three rows, each with two charges.
        - Add each row's amount once, then turn cents into dollars.
      explanation: Orders 5932, 5937 and 5944 were each charged once too often. $18.75, $29.00 and $74.00 make $121.75.
  - id: sql-duplicates.plan-the-retest
    kind: task
    task:
      type: multi
      prompt: In each pair, the charges are one or two seconds apart. Tomas has a fix on staging. Which two checks belong in your retest?
      options:
        - id: repeat-request
          text: Send the same payment twice, and expect one captured row
          correct: true
          explanation: This repeats the likely cause and looks at what was saved.
        - id: after-decline
          text: Pay again after a declined card, and expect it to work
          correct: true
          explanation: A fix that allows only one payment row per order would block these honest customers.
        - id: single-payment
          text: Pay once, and take one captured row as proof of the fix
          explanation: That passed before the fix too, so it proves nothing about repeats.
        - id: old-rows
          text: Run your query, and expect the old copies to have disappeared
          explanation: A code fix stops new copies. The old charges need refunds of their own.
      hints:
        - One check should have failed before the fix.
        - What normal behavior could a strict fix break?
        - Remember the false alarm with two rows for one order.
      explanation: Show that the repeat is refused, and that a legitimate second attempt is not.
resolution:
  time: "23:52"
  title: Three refunds, two of them a surprise
  body: For three slow days, a second tap on Pay sent a second charge. Priya refunds all three customers, two of whom had not noticed. Tomas makes the database refuse a second captured payment for an order, and the double accounts get a ticket too. You can now define a duplicate, find every one, and avoid accusing innocent rows.
cards:
  - id: sql-duplicates.card-pattern
    front: Which two clauses find repeated values?
    back: "`GROUP BY` the value, then `HAVING COUNT(*) > 1`."
  - id: sql-duplicates.card-business-key
    front: What is a business key?
    back: The facts that make two rows the same thing in real life, whatever their IDs.
  - id: sql-duplicates.card-clean
    front: How do you group emails that differ only in case or outer spaces?
    back: By `LOWER(TRIM(email))`.
  - id: sql-duplicates.card-seconds
    front: Two copies were saved a second apart. What do you suspect?
    back: A double tap or an automatic retry.
  - id: sql-duplicates.card-unique
    front: What does a unique constraint do?
    back: It makes the database refuse a second row with the same key.
questions:
  - id: sql-duplicates.question-id-in-group
    prompt: "`GROUP BY id, email HAVING COUNT(*) > 1` returns nothing, although you have seen two accounts with one email. Why?"
    options:
      - id: id-unique
        text: Each ID makes a group of its own
        correct: true
        explanation: With the primary key in the grouping, every count is 1.
      - id: order
        text: The email must be named before the ID
        explanation: The order of the columns does not change the groups.
      - id: threshold
        text: The count should be compared with 2
        explanation: More than 1 already includes pairs.
      - id: where
        text: The count belongs in a WHERE clause
        explanation: WHERE cannot use a count.
  - id: sql-duplicates.question-extra-rows
    prompt: Three groups have counts of 2, 2 and 4. Each should have one row. How many rows are extra?
    options:
      - id: five
        text: "5"
        correct: true
        explanation: One row of each group is legitimate, which leaves 1, 1 and 3.
      - id: three
        text: "3"
        explanation: That is the number of groups. One of them has three extra rows.
      - id: eight
        text: "8"
        explanation: That includes the three originals.
      - id: seven
        text: "7"
        explanation: Each group keeps a row, not just one of them.
  - id: sql-duplicates.question-distinct-fix
    prompt: A page lists a saved review twice, and the table has two rows for it. The developer adds DISTINCT to the page's query. What is your view?
    options:
      - id: hidden
        text: The copies are hidden, and more can still be saved
        correct: true
        explanation: Averages and counts elsewhere still include both rows.
      - id: removed
        text: The copies are removed from the table when it runs
        explanation: DISTINCT changes only a query's result.
      - id: prevented
        text: The old copies stay, but new ones are now refused
        explanation: Refusing new rows takes a unique constraint.
      - id: fixed
        text: The defect is fixed, because customers cannot see it
        explanation: The cause is in saving, and nothing there has changed.
  - id: sql-duplicates.question-import
    prompt: Four hundred products each have one copy, and every copy was saved at 02:00 on the same night. What do you suspect first?
    options:
      - id: import
        text: A nightly import that was run a second time
        correct: true
        explanation: Many copies at one moment point to a program, not to people.
      - id: taps
        text: Staff tapping Save two times
        explanation: Double taps give scattered pairs, each seconds apart.
      - id: case
        text: Names typed with capital letters
        explanation: That would not put every copy at the same time.
      - id: chance
        text: Different products with equal names
        explanation: That might explain a few, but not four hundred at once.
  - id: sql-duplicates.question-null-group
    prompt: You group customers by phone, and the largest group has 53 rows with NULL. What does it mean?
    options:
      - id: no-phone
        text: 53 customers have no phone saved
        correct: true
        explanation: GROUP BY collects all NULLs in one group. Filter them out first.
      - id: copies
        text: One customer has been saved 53 times
        explanation: Lacking a phone number does not make people the same person.
      - id: shared
        text: 53 customers share a hidden number
        explanation: NULL is not a hidden value. There is no number.
      - id: failed
        text: 53 numbers could not be compared
        explanation: Nothing failed. Those cells have no value.

id: sql-orphans
title: The packing slip with nothing on it
topic: Orphan rows
minutes: 10
brief:
  time: "00:35"
  sender: warehouse
  message: Order 5998. Paid, $18.75. The packing slip has an address and no products. I can send an empty box, but I'd like that in writing.
steps:
  - id: sql-orphans.parents
    kind: text
    title: Parents and children
    body: |
      A review's `customer_id` is a [foreign key](term:foreign-key). It points to a row in `customers`. The row that points is the **child**, and the row that it points to is the **parent**.

      A child whose parent is missing is an [orphan](term:orphan). Orphans hide well, because a plain [join](term:join) drops them without a word.

      ```sql run
      SELECT COUNT(*) AS joined
      FROM reviews r
      JOIN customers c
        ON c.id = r.customer_id;
      ```

      | joined |
      | --- |
      | 248 |

      The table has 250 reviews, and each should have exactly one author. When a count shrinks like this, look for orphans.
  - id: sql-orphans.anti-join
    kind: image
    title: Keep the children, find the gaps
    body: |
      Start from the child table and use a [left join](term:left-join), which keeps every child. Then keep the rows where the **parent's** key is [NULL](term:null). This pattern is called an [anti-join](term:anti-join).

      These two reviews still hold a number in `customer_id`. It just leads nowhere, so searching that column for NULL would miss them.

      Direction matters. Start from `customers` instead, and you get people who wrote no review, which is normal.
    image:
      file: sql-orphans/missing-parent.webp
      alt: A database client left joins reviews to customers and keeps rows where the customer's ID is NULL. Reviews 246 and 249 remain. Their marked customer IDs are 215 and 218, and their names are NULL.
  - id: sql-orphans.not-exists
    kind: text
    title: When a parent must have a child
    body: |
      Sometimes the missing row is the child. Every delivered order must have a shipment. `NOT EXISTS` keeps a row when its [subquery](term:subquery) finds nothing for it.

      ```sql run
      SELECT o.id
      FROM orders o
      WHERE o.status = 'delivered'
        AND NOT EXISTS (
          SELECT 1 FROM shipments s
          WHERE s.order_id = o.id
        );
      ```

      No rows.

      The `1` is only something to select. What matters is whether a row exists. Unlike `NOT IN`, this is safe with NULL.

      An optional key needs care too. An order with NULL as its coupon points nowhere on purpose, and is no orphan.
  - id: sql-orphans.prevention
    kind: text
    title: What should a delete do?
    body: |
      A database that enforces a foreign key allows no orphans. This is [referential integrity](term:referential-integrity). The team chooses what deleting a parent does.

      | Choice | Result |
      | --- | --- |
      | Restrict | The delete is refused |
      | [Cascade](term:cascade) | The children are deleted too |
      | Set NULL | The children stay, pointing nowhere |

      Many shops use a [soft delete](term:soft-delete) instead. The row stays, marked as hidden.

      Orphans appear when the key was never declared, or its checks were off. PostgreSQL checks declared keys by default. SQLite checks only when asked to, as the console does. So always test deleting a parent **that has children**.
  - id: sql-orphans.spot-orphans
    kind: task
    task:
      type: multi
      prompt: Which two rows are orphans?
      evidence: The only orders are **6301** and **6302**. The only coupon is **NIGHT10**.
      options:
        - id: payment
          text: A payment with `order_id` 6309
          correct: true
          explanation: There is no order 6309 for it to belong to.
        - id: unknown-coupon
          text: Order 6302, with the coupon MOON5
          correct: true
          explanation: An order is a parent of payments, but it is a child of its coupon, and that coupon is missing.
        - id: null-coupon
          text: Order 6301, with NULL as its coupon
          explanation: The key is optional, and this order points to nothing on purpose.
        - id: unused-coupon
          text: The coupon NIGHT10, which no order uses
          explanation: A parent without children is not an orphan.
      hints:
        - Look only at rows that point to something.
        - Follow each pointer. Is anything there?
        - A key can be text as well as a number.
      explanation: An orphan holds a real value that matches no parent.
  - id: sql-orphans.read-the-clue
    kind: task
    task:
      type: single
      prompt: The slip is printed from a plain join of `order_items` and `products`. What do these two results show?
      evidence: |
        ```sql run
        SELECT product_id, quantity
        FROM order_items
        WHERE order_id = 5998;
        ```

        | product_id | quantity |
        | --- | --- |
        | 141 | 1 |

        ```sql run
        SELECT name FROM products
        WHERE id = 141;
        ```

        No rows.
      options:
        - id: product-missing
          text: The line exists, but the product it names does not
          correct: true
          explanation: The line is an orphan, and the join drops it from the slip.
        - id: no-lines
          text: The order was saved without any lines
          explanation: The first query found its line.
        - id: sold-out
          text: The product exists, but it is out of stock
          explanation: A sold-out product still has a row, and the second query would find it.
        - id: null-name
          text: The product exists, but its name is NULL
          explanation: That would give one row with NULL in it, not no rows.
      hints:
        - Take the results one at a time. What does each prove?
        - No rows is different from a row with an empty value.
        - The second query filters on nothing but the key.
      explanation: The child is there and the parent has gone. The join shows neither.
  - id: sql-orphans.write-anti-join
    kind: task
    task:
      type: gap
      prompt: One blank slip was easy to notice. Complete the query that finds every line whose product is missing.
      is_code: true
      text: |
        SELECT i.order_id
        FROM order_items i
        {{kind}} JOIN products p
          ON p.id = i.product_id
        WHERE {{alias}}.id IS NULL;
      gaps:
        - id: kind
          accepted: [LEFT, LEFT OUTER, FULL, FULL OUTER]
          mistakes:
            - answers: [INNER]
              explanation: An inner join drops exactly the rows that you are looking for.
            - answers: [RIGHT]
              explanation: That keeps every product. You need to keep every line.
            - answers: [ANTI]
              explanation: That is the pattern's name, not an SQL word here.
          explanation: A left join keeps each line, with or without a product.
        - id: alias
          accepted: [p]
          mistakes:
            - answers: [i]
              explanation: The line itself exists. It is the other table's key that comes back as NULL.
            - answers: [products]
              explanation: That is the right table, but once it has an alias you must use the alias.
          explanation: The product's key is NULL wherever no product matched.
      hints:
        - Which table's rows must all survive the join?
        - That table is written first.
        - Test the key of the table that may have no match. Use its short name.
      explanation: Keep all the children, then filter for the missing parent.
  - id: sql-orphans.other-order
    kind: task
    task:
      type: typed
      prompt: Another order with a lost line still has the status `paid`, and its slip looks normal. Change this query in the console to find its number.
      evidence: |
        ```sql run
        SELECT o.id, o.status
        FROM orders o
        JOIN order_items i
          ON i.order_id = o.id
        WHERE o.id = 5998;
        ```

        Search by the missing product, 141, in place of the order.
      accepted: ["5994", "#5994", order 5994, "order #5994"]
      mistakes:
        - answers: ["5998"]
          explanation: That is the blank slip that Rosa already has. Find the other one.
        - answers: ["5901", "5904"]
          explanation: That order has an orphan line too, but it has been delivered.
      hints:
        - Only the last line needs to change.
        - Filter on the line's product_id.
        - Four orders come back. Read their statuses.
      explanation: Order 5994 has three lines, and its slip shows two. Rosa would have packed it without a doubt.
  - id: sql-orphans.match-deletes
    kind: task
    task:
      type: match
      prompt: Tomas tries four designs on staging. Each time, you delete a product that has been ordered. Which design gave each result?
      pairs:
        - id: refused
          left: An error appears, and nothing changes
          right: Restrict
          explanation: The database protects the children by keeping the parent.
        - id: lines-gone
          left: The product and its order lines are gone
          right: Cascade
          explanation: There are no orphans, but old orders have lost what was bought.
        - id: hidden
          left: The shop hides it, but its row is still there
          right: Soft delete
          explanation: Old orders can still find their product.
        - id: orphans
          left: The product is gone, and its lines still hold its ID
          right: No enforced key
          explanation: Nothing checked the children, so they became orphans.
      hints:
        - First ask whether the product's row survived.
        - If it went, what happened to the rows that pointed to it?
        - Only one of the four results leaves orphans.
      explanation: For a product with a history, a soft delete keeps both the shop tidy and the orders whole.
resolution:
  time: "01:04"
  title: Three compasses
  body: The Pocket compass had been listed twice. Yesterday a cleanup script deleted the second listing, 141, with key checks turned off, and four order lines lost their product. Tomas points them to the remaining listing. Rosa packs one compass for 5998 and two for 5994. You can now find rows that point to nothing, including those that no screen shows.
cards:
  - id: sql-orphans.card-anti-join
    front: How do you find orphans with a join?
    back: Left join from the child to the parent, and keep rows where the parent's key is NULL.
  - id: sql-orphans.card-not-exists
    front: When is NOT EXISTS true?
    back: When its subquery finds no row.
  - id: sql-orphans.card-cascade
    front: What does a cascading delete do?
    back: It deletes a parent's children together with the parent.
  - id: sql-orphans.card-soft-delete
    front: What is a soft delete?
    back: Marking a row as hidden instead of removing it.
  - id: sql-orphans.card-optional
    front: Is a row with a NULL foreign key an orphan?
    back: No. An orphan's key has a value that matches no parent.
questions:
  - id: sql-orphans.question-counts
    prompt: A table has 500 payments, each with an order ID. Joined to orders on that ID, it gives 497 rows. What is the best explanation?
    options:
      - id: orphans
        text: Three payments point to missing orders
        correct: true
        explanation: The join dropped the payments that found no parent.
      - id: unpaid
        text: Three orders have not been paid for yet
        explanation: Unpaid orders add no rows, but they remove no payments either.
      - id: twice
        text: Three orders have been paid for twice
        explanation: Both payments of such an order would still be in the result.
      - id: declined
        text: Three payments have been declined
        explanation: The join does not look at the status.
  - id: sql-orphans.question-optional-key
    prompt: You left join orders to coupons and keep rows where the coupon's key is NULL. Most of the shop's orders come back. What is missing from your filter?
    options:
      - id: has-code
        text: "`o.coupon_code IS NOT NULL`"
        correct: true
        explanation: Orders without a coupon match nothing either, but they are not orphans.
      - id: no-code
        text: "`o.coupon_code IS NULL`"
        explanation: This keeps only the innocent orders.
      - id: parent-present
        text: "`c.code IS NOT NULL`"
        explanation: Together with your first condition, this can never be true.
      - id: differs
        text: "`o.coupon_code <> c.code`"
        explanation: The coupon's side is NULL, so this is unknown for every row left.
  - id: sql-orphans.question-test-delete
    prompt: Which account best tests whether “Delete my account” leaves orphans?
    options:
      - id: history
        text: One with orders and reviews
        correct: true
        explanation: Only a parent with children can leave orphans.
      - id: new
        text: One that you have just opened
        explanation: Nothing points to it, so any delete looks clean.
      - id: long-name
        text: One with a very long name
        explanation: Children point to the key. The name plays no part.
      - id: deleted
        text: One that was deleted before
        explanation: That tests a repeated request, not what happens to children.
  - id: sql-orphans.question-unlinked-subquery
    prompt: Your check says `NOT EXISTS (SELECT 1 FROM shipments)` and finds no orders, although one has no shipment. Why?
    options:
      - id: unlinked
        text: The subquery is not tied to the order being checked
        correct: true
        explanation: It finds somebody's shipment every time. It needs a condition on the order's ID.
      - id: one
        text: The subquery looks only at shipment 1
        explanation: The 1 is a value to return, not an ID.
      - id: nulls
        text: A NULL in shipments has spoiled the test
        explanation: That is a trap of NOT IN. This test looks only at whether rows exist.
      - id: star
        text: The subquery has to select a real column
        explanation: What it selects makes no difference.
  - id: sql-orphans.question-soft-risk
    prompt: Products now have a soft delete. Which new kind of defect should you look for?
    options:
      - id: still-shown
        text: A search that still offers deleted products
        correct: true
        explanation: The rows are still there, so every query must remember to leave them out.
      - id: orphans
        text: Order lines that point to a missing product
        explanation: The parent row stays, so its children keep it.
      - id: cascade
        text: Reviews that are erased along with the product
        explanation: No row is deleted, so nothing cascades.
      - id: reused
        text: A new product that gets the deleted one's ID
        explanation: The hidden row still holds that key.

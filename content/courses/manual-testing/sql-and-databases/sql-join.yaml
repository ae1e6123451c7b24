id: sql-join
title: Paid for, and nowhere on the packing list
topic: JOIN
minutes: 10
brief:
  time: "01:30"
  sender: warehouse
  message: Tomas added a carrier column to my packing list. Since then, nothing to pack. I enjoyed the first hour. Now Priya says Isla Silva paid for a jigsaw and wants to know where it is.
steps:
  - id: sql-join.keys
    kind: text
    title: Tables point at each other
    body: |
      An order does not hold its customer's name. It holds a number.

      ```sql run
      SELECT id, customer_id
      FROM orders
      WHERE id = 5908;
      ```

      | id | customer_id |
      | --- | --- |
      | 5908 | 1 |

      That 1 is the [primary key](term:primary-key) of a row in `customers`. A column that points to another table's key is a [foreign key](term:foreign-key). The name is stored once, however many orders point to it.

      The plan of all the tables, columns and keys is the [schema](term:schema). Read it first in any new database.

      A row that points to something missing is an [orphan](term:orphan). An order without its customer is worth a bug report.
  - id: sql-join.join
    kind: text
    title: Put two tables side by side
    body: |
      A [join](term:join) pairs the rows of two tables. `ON` says which rows belong together.

      ```sql run
      SELECT o.id, c.name
      FROM orders o
      JOIN customers c
        ON c.id = o.customer_id
      WHERE o.id = 5908;
      ```

      | id | name |
      | --- | --- |
      | 5908 | Robin Ellis |

      Both tables have an `id`, so you must say whose you mean. The letter after each table is its [alias](term:alias), a short name for this query only. `o.id` means the order's `id`.

      You get one row for each matching pair. Robin has three orders, so without the filter that name would appear three times.
  - id: sql-join.dropped-rows
    kind: text
    title: No partner, no row
    body: |
      Product 114 has two reviews. Product 135 has none. Ask for both.

      ```sql run
      SELECT p.name, r.rating
      FROM products p
      JOIN reviews r
        ON r.product_id = p.id
      WHERE p.id = 114 OR p.id = 135;
      ```

      | name | rating |
      | --- | --- |
      | Night-shift flask | 1 |
      | Night-shift flask | 4 |

      Product 135 has gone, with no warning. A plain `JOIN`, also written `INNER JOIN`, keeps only rows that find a partner.

      So when a list shows data from two tables, test an item that has nothing in the second one.
  - id: sql-join.left-join
    kind: image
    title: Keep every row of the first table
    body: |
      A [left join](term:left-join) keeps every row of the left table, the one written before the words `LEFT JOIN`. Where a row has no partner, the other table's columns are [NULL](term:null).

      Here product 135 is back. `IN (114, 135)` is a short way to write the same filter.

      Filter on `r.id IS NULL` instead, and you get only the products that nobody has reviewed.
    image:
      file: sql-join/left-join.webp
      alt: A database client runs products LEFT JOIN reviews for products 114 and 135. Night-shift flask appears twice, with ratings 1 and 4. The marked third row is Rain sound machine, with a rating of NULL.
  - id: sql-join.match-keys
    kind: task
    task:
      type: match
      prompt: Each of these columns is a foreign key. Which key does it point to?
      evidence: The name before the dot is the table. The name after it is the column.
      pairs:
        - id: payment-order
          left: "`payments.order_id`"
          right: "`orders.id`"
          explanation: A payment records which order it pays for.
        - id: review-author
          left: "`reviews.customer_id`"
          right: "`customers.id`"
          explanation: This says who wrote the review, not what it is about.
        - id: item-product
          left: "`order_items.product_id`"
          right: "`products.id`"
          explanation: The table's name mentions orders, but this column names the thing that was bought.
        - id: order-coupon
          left: "`orders.coupon_code`"
          right: "`coupons.code`"
          explanation: A key can be text. It does not have to be a number called id.
      hints:
        - A foreign key points away from its own table.
        - Ignore the name before the dot on the left.
        - The column's name usually holds the other table's name.
      explanation: Each pair is exactly what you would write on the two sides of ON.
  - id: sql-join.count-pairs
    kind: task
    task:
      type: typed
      prompt: A small shop has only these customers. How many rows come from `customers LEFT JOIN orders`, matched on the customer's key?
      evidence: |
        | Customer | Orders placed |
        | --- | --- |
        | Ana | 3 |
        | Ben | 0 |
        | Chloe | 2 |
      accepted: ["6", six, 6 rows, six rows]
      mistakes:
        - answers: ["5", five]
          explanation: That is the plain join. A left join also keeps the customer who has no partner.
        - answers: ["3", three]
          explanation: A customer appears once for each matching order, not once in all.
      hints:
        - Count each customer's rows separately.
        - Every matching pair makes a row.
        - Ben has no pair. What does this kind of join do with him?
      explanation: Ana gives three rows and Chloe two. Ben gives one, with NULL in the order's columns.
  - id: sql-join.find-isla
    kind: task
    task:
      type: gap
      prompt: First make sure that Isla's order exists. Complete the join.
      evidence: "`orders` has `id`, `customer_id` and `status`. `customers` has `id` and `name`."
      is_code: true
      text: |
        SELECT o.id, o.status
        FROM orders o
        JOIN customers c
          {{keyword}} c.id
            = o.{{column}}
        WHERE c.name = 'Isla Silva';
      gaps:
        - id: keyword
          accepted: ["ON"]
          mistakes:
            - answers: [WHERE, AND, IF]
              explanation: A join has its own word for the rule that pairs rows.
          explanation: ON introduces the rule that pairs the rows.
        - id: column
          accepted: [customer_id]
          mistakes:
            - answers: [id]
              explanation: That compares a customer's number with an order's number. They have nothing to do with each other.
          explanation: The order's foreign key holds the customer's primary key.
      hints:
        - The line says when an order and a customer belong together.
        - The left side is the customer's primary key.
        - Which of the order's three columns holds that same number?
      explanation: Among her orders is 5986, with the status paid. It was saved correctly, so the list must be losing it.
  - id: sql-join.why-missing
    kind: task
    task:
      type: single
      prompt: Here is the packing list's query. Why is order 5986, which is paid, not in it?
      evidence: |
        An order gets a row in `shipments` when its parcel leaves the warehouse.

        ```sql run
        SELECT o.id, s.carrier
        FROM orders o
        JOIN shipments s
          ON s.order_id = o.id
        WHERE o.status = 'paid';
        ```

        No rows.
      options:
        - id: no-partner
          text: It has no shipment yet to be paired with
          correct: true
          explanation: An order that waits to be packed has not left. The plain join drops it.
        - id: wrong-keys
          text: The join compares two unrelated columns
          explanation: The shipment's foreign key is compared with the order's primary key, which is right.
        - id: orphan
          text: It is an orphan whose shipment was deleted
          explanation: Nothing was deleted. A paid order is not meant to have a shipment yet.
        - id: null-carrier
          text: Its shipment row has NULL as the carrier
          explanation: A NULL in a selected column would simply be shown. There is no such row at all.
      hints:
        - Where is Isla's jigsaw right now?
        - Read the sentence above the query again.
        - What does this kind of join need from both tables?
      explanation: The list is for orders that have not left, and the join keeps only orders that have.
  - id: sql-join.check-the-fix
    kind: task
    task:
      type: multi
      prompt: Tomas changes one thing, `JOIN` to `LEFT JOIN`. Which two results should you expect in your retest?
      evidence: The shop has 4 paid orders, and none of them has a shipment. It has 996 orders with other statuses.
      options:
        - id: four-rows
          text: The list has 4 rows
          correct: true
          explanation: Each paid order is kept once, although it has no partner.
        - id: null-carriers
          text: Every carrier is NULL
          correct: true
          explanation: With no shipment to pair, the shipment's columns have no value.
        - id: all-orders
          text: The list has 1,000 rows
          explanation: The left join keeps every order, but WHERE still removes those that are not paid.
        - id: new-shipments
          text: 4 shipments are created
          explanation: A join only arranges the result. It saves nothing.
      hints:
        - Think about the join first, and the filter after it.
        - The filter on the status has not changed.
        - What fills the second table's columns when there is no partner?
      explanation: The four orders return with an empty carrier. That is worth a question to Tomas, since his new column will never have anything to show.
resolution:
  time: "01:56"
  title: Four boxes to pack
  body: The new column brought a plain join with it, and that dropped every order without a shipment. A left join brings all four back. After your question, Tomas removes the empty column too. Rosa packs Isla's jigsaw first. You can now follow keys from table to table, and you know which rows a join can lose.
cards:
  - id: sql-join.card-foreign-key
    front: What is a foreign key?
    back: A column that holds the key of a row in another table.
  - id: sql-join.card-inner
    front: What does a plain JOIN do with a row that has no match?
    back: It leaves the row out.
  - id: sql-join.card-left
    front: What does LEFT JOIN do with a left row that has no match?
    back: It keeps the row, with NULL in the other table's columns.
  - id: sql-join.card-alias
    front: In `FROM orders o`, what is the `o`?
    back: An alias, a short name for the table in this query.
  - id: sql-join.card-orphan
    front: What is an orphan row?
    back: A row whose foreign key points to a row that does not exist.
questions:
  - id: sql-join.question-repeated
    prompt: You join orders to their items, and one order's number appears three times. What is the most likely reason?
    options:
      - id: three-items
        text: The order has three rows in the items table
        correct: true
        explanation: A join gives one row for each matching pair.
      - id: saved-thrice
        text: The order was saved three times
        explanation: Its number is a primary key, so the orders table holds it once.
      - id: three-columns
        text: The query selects three columns
        explanation: Columns make a result wider, not longer.
      - id: needs-left
        text: The query needs a left join
        explanation: A left join would repeat it in just the same way.
  - id: sql-join.question-never-ordered
    prompt: You write `customers c LEFT JOIN orders o ON o.customer_id = c.id`. Which filter leaves the customers who never ordered?
    options:
      - id: order-null
        text: "`WHERE o.id IS NULL`"
        correct: true
        explanation: The order's columns are NULL only where no order matched.
      - id: customer-null
        text: "`WHERE c.id IS NULL`"
        explanation: Every row here comes from a customer, so that key always has a value.
      - id: zero
        text: "`WHERE o.id = 0`"
        explanation: A missing partner gives NULL, not zero.
      - id: not-null
        text: "`WHERE o.id IS NOT NULL`"
        explanation: This keeps the customers who did order.
  - id: sql-join.question-ambiguous
    prompt: After you join two tables, the database says “ambiguous column name” about `status`. What does it need?
    options:
      - id: qualify
        text: The table's alias before the column's name
        correct: true
        explanation: Both tables have that column. Writing o.status says which you mean.
      - id: quotes
        text: Single quotes around the column's name
        explanation: That would give the word itself in every row, not the column's values.
      - id: left
        text: A left join in place of the plain join
        explanation: The two columns would still share a name.
      - id: rename
        text: A new name for one of the two columns
        explanation: Shared names are normal. You change the query, not the schema.
  - id: sql-join.question-orphan
    prompt: Which of these rows is an orphan?
    options:
      - id: payment
        text: A payment for an order that does not exist
        correct: true
        explanation: Its foreign key points to nothing.
      - id: customer
        text: A customer who has never placed any order
        explanation: Nothing points to this row, which is normal. An orphan is the one that points.
      - id: no-coupon
        text: An order whose coupon code is saved as NULL
        explanation: It uses no coupon, so it points nowhere on purpose.
      - id: sold-out
        text: A review of a product that is now sold out
        explanation: The product's row is still there, with a stock of 0.
  - id: sql-join.question-test-data
    prompt: A new page lists all products with their star ratings. Which product best tests whether its join loses rows?
    options:
      - id: none
        text: One that nobody has reviewed
        correct: true
        explanation: A plain join would drop it from the page.
      - id: many
        text: One with many reviews
        explanation: That tests for repeated rows. It has partners, so it will not be lost.
      - id: low
        text: One with a 1-star review
        explanation: A low rating is still a matching row.
      - id: no-stock
        text: One with no stock
        explanation: Stock plays no part in pairing products with reviews.

id: sql-rows
title: Predict the query
description: Work out what SQL returns
order: 5
icon: server
color: teal
lesson: sql-where
prompt: How many rows does this return?
evidence: |
  `orders`

  | id | total_cents | coupon_code |
  | --- | --- | --- |
  | 6001 | 2499 | NULL |
  | 6002 | 5000 | NIGHT10 |
  | 6003 | 7500 | NULL |
  | 6004 | 5000 | SPRING5 |
  | 6005 | 9998 | NIGHT10 |
hint: Test each row against the query, one at a time. A comparison with NULL is never true.
items:
  - evidence: |
      ```sql
      SELECT * FROM orders
      WHERE total_cents > 5000;
      ```
    answer: "2"
    explanation: "`>` leaves out the two orders of exactly 5000. That leaves 6003 and 6005."
  - evidence: |
      ```sql
      SELECT * FROM orders
      WHERE total_cents >= 5000;
      ```
    answer: "4"
    explanation: "`>=` includes 5000, so only 6001 is left out."
  - evidence: |
      ```sql
      SELECT * FROM orders
      WHERE total_cents
        BETWEEN 5000 AND 7500;
      ```
    answer: "3"
    explanation: "`BETWEEN` includes both ends: 6002, 6003 and 6004."
  - evidence: |
      ```sql
      SELECT * FROM orders
      WHERE coupon_code = NULL;
      ```
    answer: "0"
    explanation: "`= NULL` is never true, even for a NULL. Use `IS NULL`."
  - evidence: |
      ```sql
      SELECT * FROM orders
      WHERE coupon_code IS NULL;
      ```
    answer: "2"
    explanation: Orders 6001 and 6003 have no coupon.
  - evidence: |
      ```sql
      SELECT * FROM orders
      WHERE coupon_code <> 'NIGHT10';
      ```
    answer: "1"
    explanation: Only 6004. The two NULL rows are neither equal nor unequal, so they drop out.
  - evidence: |
      ```sql
      SELECT * FROM orders
      WHERE total_cents = 5000
        AND coupon_code = 'NIGHT10';
      ```
    answer: "1"
    explanation: Only 6002 meets both conditions.
  - evidence: |
      ```sql
      SELECT * FROM orders
      WHERE total_cents = 5000
        OR coupon_code = 'NIGHT10';
      ```
    answer: "3"
    explanation: "6002, 6004 and 6005. A row that meets both conditions still appears once."
  - evidence: |
      ```sql
      SELECT * FROM orders
      WHERE id = 6001 OR id = 6002
        AND total_cents > 3000;
      ```
    answer: "2"
    explanation: "`AND` is applied before `OR`, so 6001 passes without the check on its total."
  - evidence: |
      ```sql
      SELECT * FROM orders
      WHERE id IN (6001, 6003, 6009);
      ```
    answer: "2"
    explanation: There is no order 6009, and that is not an error.
  - evidence: |
      ```sql
      SELECT * FROM orders
      WHERE coupon_code
        NOT IN ('SPRING5', NULL);
      ```
    answer: "0"
    explanation: With a NULL in the list, `NOT IN` is never true for any row.
  - evidence: |
      ```sql
      SELECT * FROM orders
      WHERE coupon_code LIKE '%N%';
      ```
    answer: "3"
    explanation: "`%` stands for any text, or none. Both NIGHT10 and SPRING5 hold an N."
  - evidence: |
      ```sql
      SELECT * FROM orders
      LIMIT 3 OFFSET 3;
      ```
    answer: "2"
    explanation: Three rows are skipped, and only two remain.
  - evidence: |
      ```sql
      SELECT DISTINCT total_cents
      FROM orders;
      ```
    answer: "4"
    explanation: "5000 appears twice and is returned once."
  - evidence: |
      ```sql
      SELECT DISTINCT coupon_code
      FROM orders;
      ```
    answer: "3"
    explanation: NIGHT10, SPRING5 and one row for NULL.
  - evidence: |
      ```sql
      SELECT total_cents FROM orders
      GROUP BY total_cents
      HAVING COUNT(*) > 1;
      ```
    answer: "1"
    explanation: Only the group for 5000 has more than one order. This is how you find duplicates.
  - evidence: |
      ```sql
      SELECT COUNT(*) FROM orders
      WHERE total_cents > 10000;
      ```
    answer: "1"
    explanation: No order matches, but `COUNT` still returns one row, which holds 0.
  - prompt: Which number does this return?
    evidence: |
      ```sql
      SELECT COUNT(coupon_code)
      FROM orders;
      ```
    answer: "3"
    explanation: "`COUNT` of a column skips NULLs. `COUNT(*)` would give 5."
  - prompt: Which number does this return?
    evidence: |
      ```sql
      SELECT COUNT(DISTINCT coupon_code)
      FROM orders;
      ```
    answer: "2"
    explanation: NIGHT10 and SPRING5. NULL is not counted.
  - prompt: Which number does this return?
    evidence: |
      ```sql
      SELECT SUM(total_cents) FROM orders
      WHERE coupon_code IS NULL;
      ```
    answer: "9999"
    explanation: The orders without a coupon are 2499 and 7500.
  - prompt: Which number does this return?
    evidence: |
      ```sql
      SELECT id FROM orders
      ORDER BY total_cents DESC
      LIMIT 1;
      ```
    answer: "6005"
    explanation: "`DESC` puts the largest total first, and the query returns its `id`."
  - prompt: Which number does this return?
    evidence: |
      ```sql
      SELECT MIN(total_cents) FROM orders
      WHERE coupon_code IS NOT NULL;
      ```
    answer: "5000"
    explanation: "`WHERE` removes the order of 2499 before `MIN` looks."
  - evidence: |
      ```sql
      SELECT * FROM orders o
      JOIN payments p
        ON p.order_id = o.id;
      ```

      `payments`

      | order_id | status |
      | --- | --- |
      | 6001 | captured |
      | 6002 | declined |
      | 6002 | captured |
    answer: "3"
    explanation: One row for each matching pair. 6002 appears twice, and unpaid orders vanish.
  - evidence: |
      ```sql
      SELECT * FROM orders o
      LEFT JOIN payments p
        ON p.order_id = o.id;
      ```

      `payments`

      | order_id | status |
      | --- | --- |
      | 6001 | captured |
      | 6002 | declined |
      | 6002 | captured |
    answer: "6"
    explanation: Three matching pairs, and one row for each of the three orders with no payment.
  - evidence: |
      ```sql
      SELECT * FROM orders o
      LEFT JOIN payments p
        ON p.order_id = o.id
      WHERE p.order_id IS NULL;
      ```

      `payments`

      | order_id | status |
      | --- | --- |
      | 6001 | captured |
      | 6002 | declined |
      | 6002 | captured |
    answer: "3"
    explanation: "This keeps the orders with no payment at all: 6003, 6004 and 6005."
  - prompt: Which number does this return?
    evidence: |
      ```sql
      SELECT SUM(o.total_cents)
      FROM orders o JOIN payments p
        ON p.order_id = o.id
      WHERE o.id = 6002;
      ```

      `payments`

      | order_id | status |
      | --- | --- |
      | 6001 | captured |
      | 6002 | declined |
      | 6002 | captured |
    answer: "10000"
    explanation: The join repeats the order for each of its two payments, so 5000 is added twice.

id: sql
title: A working day of SQL
description: Queries that find bad data
order: 12
icon: search
color: teal
sections:
  - title: NULL traps
    body: |
      - `<>` drops rows where the column is NULL.
      - `NOT IN` matches nothing if its list holds a NULL.
      - `SUM` of no rows is NULL. Write `COALESCE(SUM(x), 0)`.
    snippets:
      - label: Every order without NIGHT10
        language: sql
        code: |
          SELECT id FROM orders
          WHERE coupon_code <> 'NIGHT10'
            OR coupon_code IS NULL;
  - title: Find bad data
    body: Each of these returns no rows when the data is healthy.
    snippets:
      - label: Totals that disagree
        language: sql
        code: |
          SELECT o.id
          FROM orders o
          JOIN order_items i ON i.order_id = o.id
          GROUP BY o.id, o.subtotal_cents
          HAVING o.subtotal_cents <>
            SUM(i.quantity * i.unit_price_cents);
      - label: Duplicate emails
        language: sql
        code: |
          SELECT LOWER(TRIM(email)), COUNT(*)
          FROM customers
          GROUP BY LOWER(TRIM(email))
          HAVING COUNT(*) > 1;
      - label: Orphan payments
        language: sql
        code: |
          SELECT p.id
          FROM payments p
          LEFT JOIN orders o ON o.id = p.order_id
          WHERE o.id IS NULL;
      - label: Rows that a migration lost or changed
        language: sql
        code: |
          SELECT id, zip_code FROM customers
          EXCEPT
          SELECT customer_id, zip_code
          FROM addresses;
  - title: Dates
    body: Times are stored in UTC, so a customer's evening can be the next day. Use `>=` for the start and `<` for the next day. `BETWEEN` two plain dates loses most of the last day.
    snippets:
      - label: One whole day in UTC
        language: sql
        code: |
          SELECT COUNT(*) FROM orders
          WHERE created_at >= '2026-09-15'
            AND created_at < '2026-09-16';
  - title: Change data safely
    body: Use a test database. Run the `WHERE` as a `SELECT` first. `ROLLBACK` undoes the change, and `COMMIT` keeps it.
    snippets:
      - label: Try a change, then undo it
        language: sql
        code: |
          BEGIN;
          UPDATE products SET stock = 0
          WHERE id = 104;
          SELECT stock FROM products
          WHERE id = 104;
          ROLLBACK;

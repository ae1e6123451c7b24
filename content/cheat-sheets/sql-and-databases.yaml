id: sql-and-databases
title: SQL and databases
description: SELECT, WHERE, JOIN and GROUP BY
order: 5
icon: server
color: teal
sections:
  - title: Read rows
    body: "Clauses always come in this order: `SELECT`, `FROM`, `JOIN`, `WHERE`, `GROUP BY`, `HAVING`, `ORDER BY`, `LIMIT`."
    snippets:
      - label: The five newest paid orders
        language: sql
        code: |
          SELECT id, total_cents
          FROM orders
          WHERE status = 'paid'
          ORDER BY created_at DESC
          LIMIT 5;
  - title: Filter
    body: |
      | Write | To match |
      | --- | --- |
      | `= 'paid'` | That exact text |
      | `<> 5` | Any other value, but not NULL |
      | `IN (1, 2)` | One of a list |
      | `BETWEEN 1 AND 5` | A range, with both ends |
      | `LIKE 'moon%'` | Text that starts so |
      | `IS NULL` | A missing value |

      `= NULL` never matches. `AND` is applied before `OR`, so use parentheses when you mix them.
    snippets:
      - label: Customers with no phone number
        language: sql
        code: |
          SELECT id, name
          FROM customers
          WHERE phone IS NULL;
  - title: Join
    body: "`JOIN` keeps only rows with a match. `LEFT JOIN` keeps every row of the first table, with NULLs where nothing matches."
    snippets:
      - label: The products in one order
        language: sql
        code: |
          SELECT p.name, i.quantity
          FROM order_items i
          JOIN products p ON p.id = i.product_id
          WHERE i.order_id = 5001;
      - label: Orders with no payment
        language: sql
        code: |
          SELECT o.id, o.status
          FROM orders o
          LEFT JOIN payments p
            ON p.order_id = o.id
          WHERE p.id IS NULL;
  - title: Count and add
    body: "`COUNT(*)` counts rows, and `COUNT(phone)` skips NULLs. `WHERE` filters rows, and `HAVING` filters groups."
    snippets:
      - label: Orders and money by status
        language: sql
        code: |
          SELECT status, COUNT(*),
            SUM(total_cents)
          FROM orders
          GROUP BY status;

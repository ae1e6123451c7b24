-- Faults that the SQL lessons investigate. Lessons and challenges quote the resulting rows.

-- sql-null-traps: empty text in place of NULL.
UPDATE customers SET phone = '' WHERE id IN (2, 8, 199);

-- sql-totals: recent express orders have their discount subtracted twice.
UPDATE orders SET total_cents = total_cents - discount_cents
WHERE delivery_method = 'express' AND created_at >= '2026-08-01';
UPDATE payments SET amount_cents = (SELECT total_cents FROM orders WHERE id = payments.order_id)
WHERE created_at >= '2026-08-01';

-- sql-duplicates: repeated charges, and emails that differ only in case or spacing.
INSERT INTO payments VALUES
    (10016, 5932, 1875, 'captured', (SELECT card_last4 FROM payments WHERE id = 9959), '2026-09-21 01:26:58'),
    (10017, 5937, 2900, 'captured', (SELECT card_last4 FROM payments WHERE id = 9963), '2026-09-22 01:40:04'),
    (10018, 5944, 7400, 'captured', (SELECT card_last4 FROM payments WHERE id = 9969), '2026-09-23 02:15:08');
INSERT INTO customers VALUES
    (201, 'Mei Lee', 'Mei.Lee@post.example', '6195550173', '71 Mill Lane', 'San Diego', '92103', FALSE, '2026-09-27 22:14:09'),
    (202, 'Sofia Novak', 'sofia.novak@mail.example ', '6085550198', '245 Hill Street', 'Madison', '53703', FALSE, '2026-09-29 03:41:52');

-- sql-orphans: rows that refer to a deleted product listing and to deleted accounts.
UPDATE order_items SET product_id = 141 WHERE product_id = 128 AND order_id IN (5901, 5904, 5994, 5998);
UPDATE reviews SET customer_id = 215 WHERE id = 246;
UPDATE reviews SET customer_id = 218 WHERE id = 249;

-- sql-migrations: one row copied twice, the last row skipped, and ZIP codes read as numbers.
INSERT INTO addresses SELECT 901, id, street, city, zip_code FROM customers WHERE id = 201;
INSERT INTO addresses SELECT 902, id, street, city, zip_code FROM customers WHERE id = 100;
UPDATE addresses SET zip_code = LTRIM(zip_code, '0');

-- Changes every value that a challenge asks for, and none that a prompt quotes, such as product 133.
-- Relations between rows stay, so a query that derives its rows from the data is still correct.

UPDATE orders SET id = id + 10000, customer_id = customer_id + 1000, coupon_code = coupon_code || 'B';
UPDATE order_items SET order_id = order_id + 10000;
UPDATE order_items SET quantity = quantity + 1 WHERE product_id = 133;
UPDATE payments SET order_id = order_id + 10000;
UPDATE shipments SET order_id = order_id + 10000, tracking_number = tracking_number || '0';
UPDATE coupons SET code = code || 'B';

UPDATE customers SET id = id + 1000, name = name || ' Jr';
UPDATE addresses SET customer_id = customer_id + 1000;
UPDATE reviews SET id = id + 1000, customer_id = customer_id + 1000;

UPDATE products SET id = id + 100, name = name || ' II' WHERE id <> 133;
UPDATE order_items SET product_id = product_id + 100 WHERE product_id <> 133;
UPDATE reviews SET product_id = product_id + 100 WHERE product_id <> 133;

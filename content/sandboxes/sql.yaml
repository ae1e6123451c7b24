id: sql
examples:
  - title: Look at a table
    request: |
      SELECT * FROM products
      LIMIT 10;
  - title: Filter and sort
    request: |
      SELECT id, status, total_cents
      FROM orders
      WHERE customer_id = 1
      ORDER BY created_at DESC;
  - title: Join two tables
    request: |
      SELECT p.name, i.quantity
      FROM order_items i
      JOIN products p
        ON p.id = i.product_id
      WHERE i.order_id = 5985;
  - title: Count groups
    request: |
      SELECT status, COUNT(*) AS orders
      FROM orders
      GROUP BY status;
  - title: Change and roll back
    request: |
      BEGIN;
      UPDATE products SET stock = 0
      WHERE id = 104;
      SELECT stock FROM products
      WHERE id = 104;
      ROLLBACK;
      SELECT stock FROM products
      WHERE id = 104;
challenges:
  - id: sql-sold-out
    title: Empty shelves
    prompt: List the **names** of the products that are sold out.
    hint: Filter the `products` table on its `stock` column.
    goal: { rows: [[Mushroom bedside lamp], [Moon globe]] }
    solution:
      - |
        SELECT name FROM products
        WHERE stock = 0;
    counterexample: [SELECT name FROM products WHERE stock <= 1]
  - id: sql-largest-orders
    title: The three largest orders
    prompt: List the **IDs** of the three orders with the highest totals.
    hint: Sort with the largest first, then cut the list.
    goal: { rows: [[5746], [5162], [5739]] }
    solution:
      - |
        SELECT id FROM orders
        ORDER BY total_cents DESC
        LIMIT 3;
    counterexample: [SELECT id FROM orders ORDER BY total_cents LIMIT 3]
  - id: sql-apostrophes
    title: Names that break forms
    prompt: List the **IDs** of the customers whose name holds an apostrophe.
    hint: Use `LIKE` with a wildcard on each side. An apostrophe inside text is typed twice.
    goal: { rows: [[16], [89], [107], [136], [172], [196]] }
    solution:
      - |
        SELECT id FROM customers
        WHERE name LIKE '%''%';
    counterexample: ["SELECT id FROM customers WHERE name LIKE '%OBrien'"]
  - id: sql-express-in-transit
    title: Still in the fast van
    prompt: Find the **tracking number** of every Comet Express parcel that has not arrived.
    hint: A parcel that has not arrived has no value in `delivered_at`, and `=` cannot test for that.
    goal: { rows: [[MB047300187]] }
    solution:
      - |
        SELECT tracking_number FROM shipments
        WHERE carrier = 'Comet Express'
          AND delivered_at IS NULL;
    counterexample:
      - SELECT tracking_number FROM shipments WHERE carrier = 'Comet Express' AND delivered_at = NULL
  - id: sql-valid-coupons
    title: Coupons that still work
    prompt: List the **codes** of the coupons that are valid on November 15, 2026.
    hint: One coupon has no last day at all. Does your filter keep it?
    goal: { rows: [[NIGHT10], [STARS20]] }
    solution:
      - |
        SELECT code FROM coupons
        WHERE expires_on >= '2026-11-15'
          OR expires_on IS NULL;
    counterexample: ["SELECT code FROM coupons WHERE expires_on >= '2026-11-15'"]
  - id: sql-packed-for-whom
    title: Names for the labels
    prompt: For every order with the status `packed`, show the order's **ID** and the customer's **name**.
    hint: Join `orders` to `customers`. The order's `customer_id` matches the customer's `id`.
    goal: { rows: [[5985, Marcus Walker], [5989, Marcus Bennett], [5992, Sofia Ito]] }
    solution:
      - |
        SELECT o.id, c.name
        FROM orders o
        JOIN customers c
          ON c.id = o.customer_id
        WHERE o.status = 'packed';
    counterexample:
      - SELECT o.id, c.name FROM orders o LEFT JOIN customers c ON c.id = o.id WHERE o.status = 'packed'
  - id: sql-never-reviewed
    title: Nobody has said a word
    prompt: List the **names** of the products that have no review.
    hint: A left join keeps products without a match. Then keep only those.
    goal: { rows: [[Rain sound machine], [Moon phase calendar]] }
    solution:
      - |
        SELECT p.name
        FROM products p
        LEFT JOIN reviews r
          ON r.product_id = p.id
        WHERE r.id IS NULL;
    counterexample:
      - SELECT p.name FROM products p JOIN reviews r ON r.product_id = p.id WHERE r.id IS NULL
  - id: sql-units-ordered
    title: How many socks?
    prompt: In one row, show how many **orders** hold Bed socks (product 133), and how many **pairs** they hold together. Count orders of every status.
    hint: One row of `order_items` can stand for several pairs.
    goal: { rows: [[71, 102]] }
    solution:
      - |
        SELECT COUNT(*), SUM(quantity)
        FROM order_items
        WHERE product_id = 133;
    counterexample: ["SELECT COUNT(*), COUNT(quantity) FROM order_items WHERE product_id = 133"]
  - id: sql-low-ratings
    title: Below three and a half stars
    prompt: List the **IDs** of the products whose average rating is below 3.5.
    hint: Group the reviews by product. A filter on an average goes in `HAVING`.
    goal: { rows: [[105], [114], [116]] }
    solution:
      - |
        SELECT product_id FROM reviews
        GROUP BY product_id
        HAVING AVG(rating) < 3.5;
    counterexample: [SELECT product_id FROM reviews GROUP BY product_id HAVING AVG(rating) <= 3.5]
  - id: sql-paid-twice
    title: Paid twice
    prompt: List the **IDs** of the orders whose customer was charged more than once, one row for each order.
    hint: Only a captured payment takes money. Filter first, then group and count.
    goal: { rows: [[5932], [5937], [5944]] }
    solution:
      - |
        SELECT order_id FROM payments
        WHERE status = 'captured'
        GROUP BY order_id
        HAVING COUNT(*) > 1;
    counterexample: [SELECT order_id FROM payments GROUP BY order_id HAVING COUNT(*) > 1]
  - id: sql-wrong-totals
    title: Totals that do not add up
    prompt: List the **IDs** of the orders whose total is not the subtotal, minus the discount, plus delivery.
    hint: Put the opposite of the rule in `WHERE`.
    goal: { rows: [[5743], [5785], [5845], [5931]] }
    solution:
      - |
        SELECT id FROM orders
        WHERE total_cents <> subtotal_cents
          - discount_cents + delivery_cents;
    counterexample: [SELECT id FROM orders WHERE total_cents <> subtotal_cents - discount_cents]
  - id: sql-orphan-reviews
    title: Reviews by nobody
    prompt: List the **IDs** of the reviews whose customer does not exist.
    hint: Their `customer_id` is not NULL. It holds a number that matches no customer.
    goal: { rows: [[246], [249]] }
    solution:
      - |
        SELECT r.id
        FROM reviews r
        LEFT JOIN customers c
          ON c.id = r.customer_id
        WHERE c.id IS NULL;
    counterexample: [SELECT id FROM reviews WHERE customer_id IS NULL]
  - id: sql-second-accounts
    title: The second account
    prompt: Some people have two accounts, with emails that differ only in capital letters or spaces. List the higher **ID** of each pair.
    hint: Group by the email after `LOWER` and `TRIM`, and take each group's largest ID.
    goal: { rows: [[201], [202]] }
    solution:
      - |
        SELECT MAX(id) FROM customers
        GROUP BY LOWER(TRIM(email))
        HAVING COUNT(*) > 1;
    counterexample: [SELECT MAX(id) FROM customers GROUP BY LOWER(email) HAVING COUNT(*) > 1]
  - id: sql-chicago-saturday
    title: One Saturday in Chicago
    prompt: List the **IDs** of the orders placed on September 26, 2026, in Chicago. Times are saved in UTC, and Chicago was 5 hours behind.
    hint: Work out the UTC time at which that day began, and the one at which the next day began.
    goal: { rows: [[5961], [5962], [5963], [5964]] }
    solution:
      - |
        SELECT id FROM orders
        WHERE created_at
            >= '2026-09-26 05:00:00'
          AND created_at
            < '2026-09-27 05:00:00';
    counterexample:
      - SELECT id FROM orders WHERE created_at >= '2026-09-26' AND created_at < '2026-09-27'
  - id: sql-best-customers
    title: The best customers
    prompt: Find the three customers who have spent the most on **delivered** orders. Show each one's **name** and the **sum** of those totals, in cents.
    hint: Join, filter on the status, group by customer, then sort by the sum.
    goal: { rows: [[Amara Diaz, 167900], [Sofia Smith-Jones, 161749], [Kenji Rossi, 130190]] }
    solution:
      - |
        SELECT c.name,
          SUM(o.total_cents) AS spent
        FROM customers c
        JOIN orders o ON o.customer_id = c.id
        WHERE o.status = 'delivered'
        GROUP BY c.id, c.name
        ORDER BY spent DESC
        LIMIT 3;
    counterexample:
      - |
        SELECT c.name, SUM(o.total_cents) AS spent
        FROM customers c
        JOIN orders o ON o.customer_id = c.id
        JOIN order_items i ON i.order_id = o.id
        WHERE o.status = 'delivered'
        GROUP BY c.id ORDER BY spent DESC LIMIT 3;

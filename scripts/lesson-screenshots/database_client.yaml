# `rows` is the result that the picture shows. The lesson tests compare it with a real run.
- file: sql-select/first-query.webp
  script: |
    SELECT name, price_cents
    FROM products
    LIMIT 3;
  rows: [[Paper moon lantern, 1800], [Brass storm lantern, 4999], [Firefly string lights, 1450]]
  crop_bottom: 930
  mark: [296, 204, 366, 272]
- file: sql-where/null-cell.webp
  script: |
    SELECT code, expires_on
    FROM coupons;
  rows: [[NIGHT10, null], [SPRING5, "2026-05-31"], [STARS20, "2026-12-31"]]
  crop_bottom: 930
  mark: [20, 728, 318, 794]
- file: sql-join/left-join.webp
  script: |
    SELECT p.name, r.rating
    FROM products p
    LEFT JOIN reviews r
      ON r.product_id = p.id
    WHERE p.id IN (114, 135)
    ORDER BY p.id, r.id;
  rows: [[Night-shift flask, 1], [Night-shift flask, 4], [Rain sound machine, null]]
  crop_bottom: 930
  mark: [20, 848, 444, 914]
- file: sql-aggregates/groups.webp
  script: |
    SELECT status, COUNT(*)
    FROM payments
    GROUP BY status
    ORDER BY status;
  rows: [[captured, 887], [declined, 59], [refunded, 72]]
  crop_bottom: 930
  mark: [20, 788, 340, 854]
- file: sql-find-order/wide-search.webp
  script: |
    SELECT id, name, city
    FROM customers
    WHERE name LIKE '%M_ller'
    ORDER BY id;
  rows:
    - [18, Yara Müller, San Diego]
    - [61, Tariq Müller, Tampa]
    - [94, Ben Müller, Boston]
    - [116, Nadia Müller, Atlanta]
  crop_bottom: 990
  mark: [20, 848, 482, 914]
- file: sql-null-traps/empty-text.webp
  script: |
    SELECT id, phone,
      LENGTH(phone) AS digits
    FROM customers
    WHERE id <= 3
    ORDER BY id;
  rows: [[1, null, null], [2, "", 0], [3, "6195550173", 10]]
  crop_bottom: 930
  mark: [20, 728, 404, 854]
- file: sql-totals/fan-out.webp
  script: |
    SELECT o.id, i.product_id,
      o.total_cents
    FROM orders o
    JOIN order_items i
      ON i.order_id = o.id
    WHERE o.id = 5982;
  rows: [[5982, 110, 4075], [5982, 115, 4075], [5982, 123, 4075]]
  crop_bottom: 930
  mark: [288, 728, 458, 914]
- file: sql-duplicates/having.webp
  script: |
    SELECT name, COUNT(*) AS copies
    FROM customers
    GROUP BY name
    HAVING COUNT(*) > 1
    ORDER BY name;
  rows: [[Mei Lee, 2], [Sofia Novak, 2]]
  crop_bottom: 870
  mark: [96, 476, 452, 528]
- file: sql-orphans/missing-parent.webp
  script: |
    SELECT r.id, r.customer_id, c.name
    FROM reviews r
    LEFT JOIN customers c
      ON c.id = r.customer_id
    WHERE c.id IS NULL
    ORDER BY r.id;
  rows: [[246, 215, null], [249, 218, null]]
  crop_bottom: 870
  mark: [132, 728, 416, 854]
- file: sql-time-zones/local-time.webp
  script: |
    -- Console (SQLite)
    SELECT created_at AS utc,
      datetime(created_at, '-5 hours')
      AS chicago
    FROM orders
    WHERE id IN (5805, 5806);
  rows:
    - ["2026-08-31 22:13:57", "2026-08-31 17:13:57"]
    - ["2026-09-01 01:04:41", "2026-08-31 20:04:41"]
  crop_bottom: 870
  mark: [20, 788, 622, 854]
- file: sql-transactions/rows-affected.webp
  script: |
    UPDATE products
    SET stock = 0
    WHERE name LIKE '%lantern';
  changed_row_count: 3
  crop_bottom: 958
  mark: [20, 876, 762, 956]
- file: sql-migrations/new-table.webp
  script: |
    SELECT id, customer_id, city,
      zip_code
    FROM addresses
    ORDER BY id
    LIMIT 3;
  rows: [[701, 1, Portland, "97205"], [702, 2, Portland, "97205"], [703, 3, San Diego, "92103"]]
  crop_bottom: 930
  mark: [132, 676, 322, 914]

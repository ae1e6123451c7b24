id: data-audit
title: The audit before the sale
order: 30
difficulty: hard
topic: Checking data with SQL
protocol: sql
mission:
  time: "04:10"
  sender: test-lead
  message: Every screen looks fine, and the accountants come on Monday. Here is a fresh copy of the data, and the rules that it must follow. For each rule, what query would return only the rows that break it? Report what you find, with the query and the IDs.
requirements:
  - id: data-audit.one-charge
    title: One charge
    text: An order has at most one **captured** payment. Declined attempts before it are normal.
  - id: data-audit.references
    title: No orphans
    text: Every order, order item, payment, shipment and review points to rows that exist.
  - id: data-audit.subtotal
    title: Subtotal
    text: An order's subtotal is the sum of quantity times unit price over its items.
  - id: data-audit.total
    title: Total
    text: An order's total is its subtotal, minus its discount, plus its delivery fee. Each payment is for that total.
  - id: data-audit.refunds
    title: Refunds
    text: When an order is cancelled or returned, its captured payment becomes **refunded**.
  - id: data-audit.shipments
    title: Shipments
    text: Every shipped, delivered or returned order has a shipment, and no other order has one.
  - id: data-audit.times
    title: Times
    text: A parcel leaves after its order is placed, and arrives after it leaves.
  - id: data-audit.coupons
    title: Coupons
    text: Each customer uses each coupon at most once.
  - id: data-audit.stock
    title: Stock
    text: A product's stock is 0 or more.
  - id: data-audit.ratings
    title: Ratings
    text: A review gives 1 to 5 stars.
  - id: data-audit.emails
    title: Accounts
    text: No two customers share an email address, whatever its capital letters.
defects:
  - id: data-order-paid-twice
    requirement: data-audit.one-charge
    kind: state
    hints:
      - Several payments for one order can be innocent. Which kind must not repeat?
      - Keep the captured payments, group them by order and count.
    severity: critical
    severity_reason: Customers have lost money, and may not have noticed.
    report:
      title: Orders 5608 and 5618 each have two captured payments
      steps:
        - Open the SQL console for this audit.
        - Run SELECT order_id FROM payments WHERE status = 'captured' GROUP BY order_id HAVING COUNT(*) > 1
      expected: No rows, because each order is charged once.
      actual: Orders 5608 and 5618 were each charged twice, two seconds apart.
    after_incomplete_fix: Order 5608 is repaired, but order 5618 still has two captured payments.
    signature:
      subject: payment, pay, paid, charge, captured
      wrong: duplicate, again, 2 captured, 2 payment, 2 charge, 2 times, more than 1, second payment, second charge
      correct: once, 1 payment, 1 captured, 1 charge, single
      unless: coupon
  - id: data-payment-without-order
    requirement: data-audit.references
    kind: state
    hints:
      - Follow each foreign key in turn. Start with the table that holds money.
      - Left join payments to orders, and keep the rows where the order is missing.
    severity: high
    severity_reason: Someone paid $43.00, and the shop has no record of what to send them.
    report:
      title: Payment 10016 belongs to an order that does not exist
      steps:
        - Open the SQL console for this audit.
        - Run SELECT p.id, p.order_id FROM payments p LEFT JOIN orders o ON o.id = p.order_id WHERE o.id IS NULL
      expected: No rows, because every payment points to an existing order.
      actual: Payment 10016 is an orphan. It points to order 6044, which is missing.
    signature:
      subject: payment
      wrong: orphan, not order, not exist, order missing, missing order, nonexistent, unknown order, 6044
      correct: existing order, real order, valid order
  - id: data-subtotal-differs-from-items
    requirement: data-audit.subtotal
    kind: calculation
    hints:
      - Rebuild each subtotal from the order's items.
      - Group the items by order, and compare their sum with the saved subtotal in HAVING.
    severity: high
    severity_reason: The shop sent $49.99 of goods that it never charged for.
    report:
      title: The subtotal of order 5622 is lower than the sum of its items
      steps:
        - Open the SQL console for this audit.
        - Run SELECT o.id FROM orders o JOIN order_items i ON i.order_id = o.id GROUP BY o.id, o.subtotal_cents HAVING SUM(i.quantity * i.unit_price_cents) <> o.subtotal_cents
      expected: No rows. The subtotal of order 5622 equals its items, 16447 cents.
      actual: Order 5622 has a subtotal of 11448 cents, which is one lantern too low.
    signature:
      subject: subtotal, sum
      condition: product, quantity, 5622
      wrong: wrong, differ, different, lower, less, low, not match, not equal, not add up, 11448, 114.48
      correct: 16447, 164.47
  - id: data-total-ignores-discount
    requirement: data-audit.total
    kind: calculation
    hints:
      - Write the rule for the total as arithmetic.
      - Ask for the orders whose saved total differs from your calculation.
    severity: high
    severity_reason: A customer was promised $10.00 off and was charged in full.
    report:
      title: The total of order 5620 ignores its discount
      steps:
        - Open the SQL console for this audit.
        - Run SELECT id, total_cents FROM orders WHERE total_cents <> subtotal_cents - discount_cents + delivery_cents
      expected: No rows. The total of order 5620 is 12850 cents.
      actual: Order 5620 has a total of 13850 cents. Its discount of 1000 was not subtracted.
    signature:
      subject: total, charge
      condition: coupon, 5620
      wrong: wrong, ignore, high, higher, too much, not subtract, not apply, not applied, not match, not coupon, 13850, 138.50
      correct: 12850, 128.50, minus
  - id: data-return-not-refunded
    requirement: data-audit.refunds
    kind: state
    hints:
      - Two tables each have a status. Which pairs of them must never meet?
      - Join orders to payments, and look at the money of orders that came back.
    severity: critical
    severity_reason: Customers have given up both the goods and their money.
    report:
      title: Returned orders 5732 and 5750 were not refunded
      steps:
        - Open the SQL console for this audit.
        - Run SELECT o.id FROM orders o JOIN payments p ON p.order_id = o.id WHERE o.status = 'returned' AND p.status = 'captured'
      expected: No rows, because a returned order's payment is refunded.
      actual: Orders 5732 and 5750 are returned, and their payments are still captured.
    after_incomplete_fix: Order 5732 is refunded, but the payment of order 5750 is still captured.
    signature:
      subject: refund, payment, money
      condition: returned, 5732, 5750
      wrong: not refund, still captured, stay captured, remain captured, captured, not money back
  - id: data-delivered-before-shipped
    requirement: data-audit.times
    kind: state
    hints:
      - A filter can compare two columns of the same row.
      - Compare the two times of each shipment.
    severity: medium
    severity_reason: The wrong date shortens this customer's time to return the order.
    report:
      title: The parcel of order 5611 was delivered before it was shipped
      steps:
        - Open the SQL console for this audit.
        - Run SELECT * FROM shipments WHERE delivered_at < shipped_at
      expected: No rows, because a parcel arrives after it leaves.
      actual: Order 5611 was shipped on July 28 at 19:06, and delivered earlier that day, at 00:25.
    signature:
      subject: deliver, delivered_at, arrive, arrival
      wrong: earlier, not ship, not shipped_at, not left, not leave, not sent
      correct: later
  - id: data-delivered-without-shipment
    requirement: data-audit.shipments
    kind: state
    hints:
      - A missing row is invisible to a plain join.
      - Start from the delivered orders, and keep those that find no shipment.
    severity: medium
    severity_reason: Support cannot prove the delivery or work out the last day for a return.
    report:
      title: Delivered order 5615 has no shipment
      steps:
        - Open the SQL console for this audit.
        - Run SELECT o.id FROM orders o LEFT JOIN shipments s ON s.order_id = o.id WHERE o.status = 'delivered' AND s.order_id IS NULL
      expected: No rows, because every delivered order has a shipment.
      actual: Order 5615 is delivered, and its shipment row is missing.
    signature:
      subject: shipment, tracking
      wrong: not shipment, not row, not tracking, missing
      unless: earlier
  - id: data-coupon-used-twice
    requirement: data-audit.coupons
    kind: validation
    hints:
      - What must not repeat here is a pair of values.
      - Leave out the orders without a coupon, then group by customer and coupon.
    severity: medium
    severity_reason: The shop lost $10.00, and whatever allowed it may allow more.
    report:
      title: Customer 83 used the coupon NIGHT10 twice
      steps:
        - Open the SQL console for this audit.
        - Run SELECT customer_id, coupon_code FROM orders WHERE coupon_code IS NOT NULL GROUP BY customer_id, coupon_code HAVING COUNT(*) > 1
      expected: No rows, because a customer uses a coupon once.
      actual: Customer 83 used NIGHT10 twice, on orders 5208 and 5886.
    signature:
      subject: coupon
      wrong: again, duplicate, 2 times, 2 order, more than once, second time, reused
      correct: once, 1 time
  - id: data-negative-stock
    requirement: data-audit.stock
    kind: boundary
    hints:
      - The smallest and largest values of a column are quick to check.
      - Sort the products by stock.
    severity: high
    severity_reason: It suggests that three globes were sold that the warehouse does not have.
    report:
      title: The Moon globe has a negative stock
      steps:
        - Open the SQL console for this audit.
        - Run SELECT id, name, stock FROM products WHERE stock < 0
      expected: No rows, because stock is 0 or more.
      actual: Product 127, the Moon globe, has a stock of -3.
    signature:
      subject: stock
      wrong: negative, minus, below 0, less than 0, under 0, 3
      correct: 0 or more, at least 0
  - id: data-rating-above-maximum
    requirement: data-audit.ratings
    kind: boundary
    hints:
      - A range can be broken at either end.
      - Count the reviews for each rating, and read the list of ratings.
    severity: low
    severity_reason: One product's average is slightly too high, and nobody loses money.
    report:
      title: Review 120 has a rating of 6 stars
      steps:
        - Open the SQL console for this audit.
        - Run SELECT id, rating FROM reviews WHERE rating NOT BETWEEN 1 AND 5
      expected: No rows, because a rating is 1 to 5.
      actual: Review 120 has a rating of 6.
    signature:
      subject: rating, star, review
      wrong: 6, above 5, more than 5, over 5, higher than 5, out of range
      correct: 1 to 5, 1 and 5, at most 5, maximum 5

- id: sql-select.exam-screen-or-data
  lesson: sql-select
  prompt: A product page shows $1,650.00. The price list says $16.50, and the product's `price_cents` is 1650. Where is the defect?
  options:
    - id: display
      text: In how the page shows the value
      correct: true
      explanation: The saved value is right. The page treats cents as dollars.
    - id: saved
      text: In the value saved for the product
      explanation: 1650 cents is $16.50, which matches the price list.
    - id: list
      text: In the price list, which is too low
      explanation: The price list and the database agree. Only the page differs.
    - id: query
      text: In the query that you used to check
      explanation: Your query reported the stored number, and it is the expected one.
- id: sql-where.exam-top-three
  lesson: sql-where
  prompt: Which ending gives the three cheapest products that are in stock?
  options:
    - id: right
      text: "`WHERE stock > 0 ORDER BY price_cents LIMIT 3`"
      correct: true
      explanation: It filters, sorts from the smallest price, and keeps three.
    - id: descending
      text: "`WHERE stock > 0 ORDER BY price_cents DESC LIMIT 3`"
      explanation: This gives the three most expensive.
    - id: zero
      text: "`WHERE stock >= 0 ORDER BY price_cents LIMIT 3`"
      explanation: This lets sold-out products in.
    - id: by-stock
      text: "`WHERE price_cents > 0 ORDER BY stock LIMIT 3`"
      explanation: This gives the three with the least stock.
- id: sql-where.exam-missing-rows
  lesson: sql-where
  prompt: A table has 100 rows. `rating >= 3` finds 70 and `rating < 3` finds 20. What explains the other 10?
  options:
    - id: nulls
      text: Their rating is NULL
      correct: true
      explanation: Both comparisons are unknown for NULL, so neither filter keeps those rows.
    - id: zero
      text: Their rating is zero
      explanation: Zero is less than 3, so the second filter would find them.
    - id: boundary
      text: Their rating is exactly 3
      explanation: The first operator includes 3.
    - id: too-high
      text: Their rating is above 5
      explanation: Even an invalid 9 passes the first filter.
- id: sql-join.exam-inner-count
  lesson: sql-join
  prompt: There are 10 orders. Seven have one shipment each, and three have none. How many rows does a plain JOIN of orders and shipments return?
  options:
    - id: seven
      text: "7"
      correct: true
      explanation: Only the matching pairs are kept.
    - id: ten
      text: "10"
      explanation: That is the left join, which also keeps the three without a shipment.
    - id: three
      text: "3"
      explanation: Those are the orders that the join leaves out.
    - id: seventeen
      text: "17"
      explanation: A join puts rows side by side. It does not stack one table under the other.
- id: sql-join.exam-on
  lesson: sql-join
  prompt: You want each payment `p` beside the order `o` that it pays for. What goes after ON?
  options:
    - id: keys
      text: "`p.order_id = o.id`"
      correct: true
      explanation: The payment's foreign key holds the order's primary key.
    - id: ids
      text: "`p.id = o.id`"
      explanation: Each table numbers its own rows. Equal numbers would be chance.
    - id: amounts
      text: "`p.amount_cents = o.total_cents`"
      explanation: This pairs a payment with every order of the same price.
    - id: customer
      text: "`p.order_id = o.customer_id`"
      explanation: This compares an order's number with a customer's.
- id: sql-aggregates.exam-buyers
  lesson: sql-aggregates
  prompt: A report labels `COUNT(customer_id)` from the orders table as “Customers who bought”. Which test data would expose the mistake?
  options:
    - id: repeat-buyer
      text: One customer with two orders
      correct: true
      explanation: The report would say 2 where the true answer is 1. It needs DISTINCT.
    - id: two-buyers
      text: Two customers with one order each
      explanation: The wrong count and the right count are both 2.
    - id: no-orders
      text: One customer with no orders
      explanation: Both counts are 0.
    - id: many-items
      text: One order that holds three products
      explanation: It is still one row in orders, so both counts are 1.

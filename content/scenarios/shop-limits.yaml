id: shop-limits
title: Right on the edge
order: 4
difficulty: medium
topic: Boundary values
mission:
  time: "00:20"
  sender: developer
  message: I rewrote every limit in the shop tonight, and my own checks pass. To be honest, I only tried comfortable values in the middle. Test each rule on its edge and one step to either side. Products at $25.00, $49.99, $74.99 and $84.99 will help.
requirements:
  - id: shop-limits.coupon
    title: Coupon minimum
    text: The coupon `NIGHT10` takes $10.00 off a subtotal of **$50.00 or more**.
    boundaries:
      - { value: $49.99, expected: Refused }
      - { value: $50.00, expected: $10.00 off }
  - id: shop-limits.delivery
    title: Free delivery
    text: For customers who aren't members, standard delivery costs $5.00 and is free **from $75.00**, counted after any coupon.
    boundaries:
      - { value: $74.99, expected: $5.00 delivery }
      - { value: $75.00, expected: Free delivery }
  - id: shop-limits.quantity
    title: Quantity
    text: A basket holds **1 to 10** of each product.
    boundaries:
      - { value: "0", expected: Refused }
      - { value: "1", expected: Accepted }
      - { value: "10", expected: Accepted }
      - { value: "11", expected: Refused }
  - id: shop-limits.stock
    title: Stock
    text: A customer can buy all the stock that is left, and no more. Red-light headlamp starts with 3.
    boundaries:
      - { value: "3", expected: Accepted }
      - { value: "4", expected: Refused }
  - id: shop-limits.password
    title: Password length
    text: A password has **8 to 64** characters.
    boundaries:
      - { value: "7", expected: Refused }
      - { value: "8", expected: Accepted }
      - { value: "64", expected: Accepted }
      - { value: "65", expected: Refused }
  - id: shop-limits.returns
    title: Returns
    text: An order can be returned up to and including the **30th day** after its delivery. The order's page shows today's date in the shop and lets you move it.
    boundaries:
      - { value: "30", expected: Returned }
      - { value: "31", expected: Refused }
  - id: shop-limits.review
    title: Review length
    text: A review has **10 to 500** characters.
    boundaries:
      - { value: "9", expected: Refused }
      - { value: "10", expected: Posted }
      - { value: "500", expected: Posted }
      - { value: "501", expected: Refused }
defects:
  - id: coupon-refused-at-minimum
    requirement: shop-limits.coupon
    kind: boundary
    hints:
      - What is the smallest subtotal that should get the discount?
      - Two Crescent night lights make exactly that subtotal.
    severity: medium
    severity_reason: Customers are denied a promised discount, but only at one exact subtotal, and adding anything gets around it.
    report:
      title: NIGHT10 is refused at a subtotal of exactly $50.00
      steps:
        - Add 2 Crescent night lights ($25.00 each) to an empty basket.
        - Open the basket.
        - Enter NIGHT10 and tap Apply.
      expected: The coupon takes $10.00 off.
      actual: The shop says "NIGHT10 needs a subtotal of $50.00 or more." and gives no discount.
    signature:
      subject: coupon
      condition: 50, exact, boundary, threshold, at minimum
      wrong: refused, needs subtotal, is invalid, not coupon, nothing, needs more 50, only above, only over, says need, not enough, not off, turned down
      correct: accepted, 10 off, 40, 45
      unless: 49, 49.*, 54.99, 24.99, under 50, below 50, less 50, almost, brass, spring5, already used, second order
  - id: delivery-charged-at-threshold
    requirement: shop-limits.delivery
    kind: boundary
    hints:
      - '"From" includes the amount itself. Does the shop agree?'
      - Put only the Two-person hammock in the basket and read the delivery line.
    severity: medium
    severity_reason: The customer is overcharged $5.00, but only when the basket comes to one exact amount.
    report:
      title: Standard delivery costs $5.00 at exactly $75.00
      steps:
        - As a customer who isn't a member, add 3 Crescent night lights to an empty basket.
        - Open the basket and keep Standard delivery.
      expected: Delivery is free and the total is $75.00.
      actual: Delivery is $5.00 and the total is $80.00.
    after_incomplete_fix: A subtotal of $75.00 ships free, but $85.00 with NIGHT10, which is $75.00 after the coupon, still pays $5.00.
    signature:
      subject: delivery
      condition: 75, exact, boundary, threshold, 3 25, on nose, precisely
      wrong: 5, 80, charge, fee, pay, paid, refused, not accepted
      correct: free, free of charge, 0
      unless: 74, 74.*, 84.99, 65, under 75, below 75, less 75, almost, blanket, express, coupon
      amount: higher
  - id: quantity-eleven-accepted
    requirement: shop-limits.quantity
    kind: boundary
    hints:
      - A quantity of 50 is refused, but that says little about where the limit really is.
      - On a product with plenty of stock, try the first quantity that should be refused.
    severity: low
    severity_reason: The limit is passed by one item, which is in stock and paid for, so no one loses anything.
    report:
      title: Basket accepts a quantity of 11
      steps:
        - Open Camp lantern.
        - Set the quantity to 11 and tap Add to basket.
      expected: The shop refuses and says that the limit is 10.
      actual: 11 lanterns are added. A quantity of 12 is refused.
    after_incomplete_fix: A quantity of 11 is refused, but now so is 10, which the rule allows.
    signature:
      subject: quantity, basket, product, limit, 11 lanterns, max, add 11
      condition: 11, more than 10, over 10, above 10
      wrong: accepted, exceed, basket 11, 11 basket, not enforce, is 11, max 11, not respect, not check
      correct: refused, be 10, stay 10
      unless: different products, characters
  - id: last-unit-refused
    requirement: shop-limits.stock
    kind: boundary
    hints:
      - Some limits differ from product to product. Look for a label that says how many are left.
      - Try to buy exactly as many as the shop has.
    severity: high
    severity_reason: The last unit of every product can never be sold, and customers are refused something shown as available.
    report:
      title: A quantity equal to the remaining stock is refused
      steps:
        - Open Red-light headlamp, marked "Only 3 left".
        - Set the quantity to 3 and tap Add to basket.
      expected: All 3 are added.
      actual: The shop says "We have only 3 of Red-light headlamp in stock." and adds nothing. 2 can be added.
    signature:
      subject: stock, headlamp, left, last quantity, last product
      condition: 3, last, equal, all, exact, remaining, whole, entire, full, same
      wrong: refused, have only, only 2, not buy, not order, nothing, only 2 accepted, not enough, is 2
      correct: accepted, 3 in basket, basket 3
      unless: 4, 5, more than stock, more than left, is sold out, marked sold out
  - id: password-length-off-by-one
    requirement: shop-limits.password
    kind: boundary
    hints:
      - A range has two edges and four values worth testing. The field counts characters for you.
      - Try a password that is one character too short.
    severity: medium
    severity_reason: A security rule isn't enforced and slightly weaker passwords get in, though no account is exposed by this alone.
    report:
      title: Passwords of 7 and 65 characters are accepted
      steps:
        - Open Account.
        - Type moon123 (7 characters) in both password fields.
        - Tap Change password.
      expected: The shop refuses with "Use 8 to 64 characters."
      actual: The password is changed. One of 65 characters is accepted too, while 6 and 66 are refused.
    after_incomplete_fix: Seven characters are refused, but 65 are still accepted.
    signature:
      subject: password
      condition: 7, 65, less than 8, under 8, shorter than 8, more than 64, over 64, longer than 64, off by 1, 1234567, too short
      wrong: accepted, change, update, not enforce, off by 1, not check
      correct: refused
      unless: 8 characters long, exactly 8, exactly 64, 12345678
  - id: return-refused-on-last-day
    requirement: shop-limits.returns
    kind: boundary
    hints:
      - Dates have edges too. Look at when your past orders were delivered.
      - Return an order exactly 30 days after its delivery. In a freshly reset shop, one is waiting.
    severity: medium
    severity_reason: Customers are denied a refund that they were promised, but only on the final day, and support can put it right.
    report:
      title: A return is refused on the 30th day after delivery
      steps:
        - Reset the shop, so that today is Oct 1, 2026.
        - Open order 5773, delivered on Sep 1, 2026.
        - Tap Return.
      expected: The order becomes Returned and is refunded.
      actual: The shop says "Orders can be returned for 30 days after delivery." and the order stays Delivered.
    signature:
      subject: return
      condition: 30, last day, final day, 5773
      wrong: refused, not return, stay delivered, only 29, early, too late, expired, be returned for 30, still delivered, too soon
      correct: accepted, refund, become returned, is returned
      unless: 31, 32, 35, 40, 45, 5768, more than 30, over 30, older than 30, not delivered

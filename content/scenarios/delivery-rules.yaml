id: delivery-rules
title: Who pays for delivery?
order: 5
difficulty: medium
topic: Decision tables
mission:
  time: "01:10"
  sender: product-manager
  message: Finance says that our delivery income doesn't add up. The fee depends on the method, membership, the amount and the coupon, and each rule looks fine alone. Put the combinations in a table and try every column. You can join and leave the membership in Account.
requirements:
  - id: delivery-rules.standard
    title: Standard delivery
    text: Standard delivery costs $5.00, unless one of the next two rules makes it free.
  - id: delivery-rules.members
    title: Members
    text: Members always get standard delivery free, with or without a coupon.
  - id: delivery-rules.threshold
    title: Large orders
    text: Standard delivery is free for everyone when the subtotal **minus the coupon** is $75.00 or more.
    boundaries:
      - { value: $74.99, expected: $5.00 delivery }
      - { value: $75.00, expected: Free delivery }
      - { value: $84.99, expected: $5.00 delivery with NIGHT10 }
      - { value: $85.00, expected: Free delivery with NIGHT10 }
  - id: delivery-rules.express
    title: Express delivery
    text: Express delivery costs $12.00 for everyone, whatever the amount.
  - id: delivery-rules.coupon
    title: The coupon
    text: "`NIGHT10` takes $10.00 off a subtotal of $50.00 or more."
    boundaries:
      - { value: $49.99, expected: Refused }
      - { value: $50.00, expected: $10.00 off }
  - id: delivery-rules.coupon-once
    title: Once per customer
    text: A customer can use a coupon on one order only. Cancelling that order makes it available again.
  - id: delivery-rules.coupon-expiry
    title: Expired coupons
    text: An expired coupon is refused. `SPRING5`, for $5.00 off $30.00 or more, ended on May 31, 2026.
defects:
  - id: express-free-for-members
    requirement: delivery-rules.express
    kind: calculation
    hints:
      - Does one customer's privilege leak into a rule where it doesn't belong?
      - Become a member and try both delivery methods.
    severity: high
    severity_reason: The shop loses $12.00 on every express order from a member, and members will quickly notice.
    report:
      title: Members get express delivery free
      steps:
        - In Account, tap Become a member.
        - Add Camp lantern to an empty basket and open the basket.
        - Choose Express.
      expected: Express delivery is $12.00 and the total is $36.99.
      actual: Express delivery is free and the total is $24.99.
    signature:
      subject: express, fast delivery
      condition: member, membership
      wrong: free, 0, nothing, not charge, not fee, not pay, remove fee, waive
      correct: 12, still cost, still pay, paid
      unless: not member
      amount: lower
  - id: express-free-over-threshold
    requirement: delivery-rules.express
    kind: calculation
    hints:
      - Test each delivery method with a small basket and a large one.
      - Without a membership, spend $100.00 and ask for the faster delivery.
    severity: high
    severity_reason: The shop loses $12.00 on every large express order, which is an everyday combination.
    report:
      title: Express delivery is free for non-members from $75.00
      steps:
        - As a customer who isn't a member, add 4 Crescent night lights ($100.00) to an empty basket.
        - Open the basket and choose Express.
      expected: Express delivery is $12.00 and the total is $112.00.
      actual: Express delivery is free and the total is $100.00.
    after_incomplete_fix: Express costs $12.00 without a coupon, but is still free when a basket comes to $75.00 or more after NIGHT10.
    signature:
      subject: express, fast delivery
      condition: 75, 100, large, big, over, above, threshold, not member, threshold, 80, 90, expensive
      wrong: free, 0, nothing, not charge, not fee, not pay
      correct: 12
      unless: member
      amount: lower
  - id: threshold-ignores-discount
    requirement: delivery-rules.threshold
    kind: calculation
    hints:
      - A coupon can move a basket from one column of your table to another.
      - Find a basket that is large enough for free delivery before the coupon, and too small after it.
    severity: medium
    severity_reason: The shop loses $5.00, but only on coupon orders in a narrow range of amounts.
    report:
      title: Delivery stays free when a coupon takes the amount below $75.00
      steps:
        - As a customer who isn't a member, add 3 Crescent night lights ($75.00) to an empty basket.
        - Open the basket, keep Standard and apply NIGHT10.
      expected: The amount after the coupon is $65.00, so delivery is $5.00 and the total is $70.00.
      actual: Delivery is free and the total is $65.00.
    signature:
      subject: delivery
      condition: 6[5-9], 7[0-4], 6[5-9].??, 7[0-4].??, below, under, less, ignore coupon, not coupon, pre coupon, after coupon, coupon ignore
      wrong: free, 0, ignore coupon, not coupon, not charge, not fee, not pay
      correct: 5, free missing, missing free, remove free, cancel free
      unless: express, member, 85, 100, 120, big, large
      unless_steps: become member, join
      amount: lower
  - id: coupon-cancels-member-delivery
    requirement: delivery-rules.members
    kind: calculation
    hints:
      - Two benefits that each work alone may not work together.
      - As a member, watch the delivery line while you apply a coupon to a $50.00 basket.
    severity: medium
    severity_reason: Members are overcharged $5.00, but only on a smaller order that also uses a coupon.
    report:
      title: Applying a coupon makes a member pay for standard delivery
      steps:
        - In Account, tap Become a member.
        - Add 2 Crescent night lights ($50.00) to an empty basket.
        - Open the basket, keep Standard and apply NIGHT10.
      expected: Delivery stays free and the total is $40.00.
      actual: Delivery changes to $5.00 and the total is $45.00.
    signature:
      subject: delivery, 5
      condition: member, membership
      wrong: 5, charge, pay, paid, fee, free missing, missing free, remove free, cancel free, break free, free remove
      correct: free, free of charge, 0
      unless: express, not member, spring5
      amount: higher
  - id: coupon-reusable
    requirement: delivery-rules.coupon-once
    kind: state
    hints:
      - One condition depends on what the customer did earlier.
      - Place an order with the coupon, then start another basket.
    severity: high
    severity_reason: Any customer can take $10.00 off every order, so the loss has no limit.
    report:
      title: NIGHT10 can be used again on a second order
      steps:
        - Add 2 Crescent night lights, apply NIGHT10 and place the order.
        - Add 2 more Crescent night lights.
        - Open the basket and apply NIGHT10.
      expected: The shop refuses, because the coupon has been used.
      actual: The coupon takes $10.00 off again.
    signature:
      subject: coupon
      condition: again, second, reuse, reusable, multiple, many times, several, more than once, more than 1, 2 times, 2 orders, already used, every order, unlimited, 1 time
      wrong: accepted, reuse, reusable, 10 off, use again, coupon again, off again, 2 times, many times
      correct: refused, only once, once per
      unless: spring5, expired, same order, same basket, cancel
      unless_steps: cancel
  - id: expired-coupon-accepted
    requirement: delivery-rules.coupon-expiry
    kind: validation
    hints:
      - The requirements name more than one coupon.
      - It is autumn in the shop. Try the spring offer.
    severity: medium
    severity_reason: The shop gives away $5.00, but only to customers who still know an old code.
    report:
      title: Expired coupon SPRING5 is accepted
      steps:
        - Check in Test tools that today is after May 31, 2026.
        - Add 2 Crescent night lights to the basket.
        - Open the basket and apply SPRING5.
      expected: The shop refuses and says that the coupon has expired.
      actual: The coupon is applied and takes $5.00 off.
    signature:
      subject: coupon, spring5
      condition: spring5, spring, expire, outdated, ended, expiry, expiration, out of date
      wrong: accepted, 5 off, still give, not check, get coupon, give coupon, of 5
      correct: refused

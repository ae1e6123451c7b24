id: checkout-complaints
title: It only happens sometimes
order: 8
difficulty: hard
topic: Reproducing and isolating bugs
mission:
  time: "03:30"
  sender: support
  message: My inbox is full of vague complaints. "My big order was strangely cheap." "You took more than you said." "It went to my neighbor." "I ordered and it's still in my basket." Tomas can't reproduce any of them. Find the exact condition behind each, and write steps that he can follow.
requirements:
  - id: checkout-complaints.subtotal
    title: Subtotal
    text: The subtotal is the sum of all the lines in the basket.
  - id: checkout-complaints.total
    title: Total
    text: The total is the subtotal, minus the coupon, plus delivery. `NIGHT10` takes $10.00 off a subtotal of $50.00 or more.
    boundaries:
      - { value: $49.99, expected: Coupon refused }
      - { value: $50.00, expected: $10.00 off }
  - id: checkout-complaints.address
    title: Address
    text: The order shows the address exactly as it was entered. Each line, the apartment too, can hold up to 60 letters, digits and signs.
    boundaries:
      - { value: "60", expected: Saved }
      - { value: "61", expected: Refused }
  - id: checkout-complaints.charge
    title: The charge
    text: The card is charged exactly the order's total.
  - id: checkout-complaints.failed-payment
    title: Failed payments
    text: If the bank declines the card or doesn't answer, the shop says so, charges nothing and keeps the order as placed.
  - id: checkout-complaints.empty-basket
    title: After ordering
    text: Placing an order empties the basket.
  - id: checkout-complaints.history
    title: Order history
    text: "**Your orders** lists every order, newest first."
defects:
  - id: subtotal-omits-fourth-line
    requirement: checkout-complaints.subtotal
    kind: calculation
    hints:
      - '"Big" could mean a high price, a large quantity or many different products. Change one at a time.'
      - Add different products one by one, and check the subtotal after each.
    severity: critical
    severity_reason: Everything after the third product is free, so the shop can lose any amount on an ordinary order.
    report:
      title: The subtotal leaves out every product after the third
      steps:
        - Add Beeswax candle ($9.00), Chamomile tea ($6.50) and Lavender cocoa ($11.00).
        - Add Bed socks ($10.00) as a fourth product.
        - Open the basket.
      expected: The subtotal is $36.50.
      actual: The subtotal is $26.50, the sum of the first three lines. With three products it is correct.
    after_incomplete_fix: Four products add up correctly, but the fifth and any later ones are still left out.
    signature:
      subject: total
      condition: 4, fourth, fifth, 5 product, more than 3, after third, first 3, only 3
      wrong: missing, ignore, exclude, leave out, left out, wrong, lower, less, free, first 3, only 3, not total, not count, not add, not change, not increase, too cheap, too low, too small, stay same, not difference
      correct: include, sum of all, all 4, go up, gone up, increase
      unless: delivery, coupon, not delivery
      amount: lower
  - id: apartment-loses-letter
    requirement: checkout-complaints.address
    kind: validation
    hints:
      - Which part of an address tells one neighbor from another? Compare what you typed with the order.
      - Apartment 4 arrives safely. Not every apartment is only a number.
    severity: high
    severity_reason: Parcels go to the wrong door, and the address is changed silently after the customer has checked it.
    report:
      title: The letter in an apartment number is dropped from the order
      steps:
        - Add Camp lantern and go to checkout.
        - Type 4B in Apartment and tap Place order.
        - Read the Delivery section of the order.
      expected: The address says "Apartment 4B".
      actual: The address says "Apartment 4". An apartment with digits only is kept correctly.
    signature:
      subject: apartment, apt, flat
      condition: letter, [0-9]*[a-z]
      wrong: missing, drop, strip, cut, remove, truncate, only digit, only number, not letter, not save, [0-9], [0-9][0-9]
      correct: keep, kept, exactly, [0-9]*[a-z]
      unless: 60, 61, long, empty, optional
  - id: charge-ignores-discount
    requirement: checkout-complaints.charge
    kind: calculation
    hints:
      - The total on the button is only a promise. Check what was really charged, for different kinds of order.
      - Pay for an order that has a coupon, then read its Payments section.
    severity: critical
    severity_reason: Every customer with a coupon is charged more than they agreed to pay.
    report:
      title: The card is charged the price before the coupon
      steps:
        - Add 2 Crescent night lights and apply NIGHT10.
        - Place the order with Standard delivery. Its total is $45.00.
        - Pay with the card ending 4242 and read Payments.
      expected: The card is charged $45.00.
      actual: The card is charged $55.00. Orders without a coupon are charged correctly.
    signature:
      subject: charge, payment, paid, pay
      condition: coupon
      wrong: ignore, not coupon, full price, 55, more, higher, overcharge, wrong, not match, not accepted
      correct: 45, same, equal, with coupon applied
      unless: 49.99, under 50, below 50
      amount: higher
  - id: declined-card-accepted
    requirement: checkout-complaints.failed-payment
    kind: error-handling
    hints:
      - Nobody complains about this one. Test the ways in which a payment should fail.
      - Pay with each of the three test cards.
    severity: critical
    severity_reason: The shop sends out goods for which the bank has refused to pay.
    report:
      title: An order is marked as paid with a declined card
      steps:
        - Place an order for Camp lantern.
        - Choose the card ending 0002, which the bank declines.
        - Tap Pay.
      expected: The shop says that the card was declined, and the order stays Placed.
      actual: The order becomes Paid, with a charge to card 0002.
    signature:
      subject: declined, 0002, bank refuse, refused card, bad card, bank reject, bank decline
      wrong: accepted, paid, charge
      correct: error, reject, refuse, fail, is declined, be declined, was declined, stay placed, remain placed, keep placed, still placed
  - id: basket-kept-after-express
    requirement: checkout-complaints.empty-basket
    kind: state
    hints:
      - The basket empties for most orders. List the choices that a customer makes on the way, and vary each.
      - Place the same order twice, changing only the delivery method.
    severity: medium
    severity_reason: Customers may think that the order failed and place it again, but the order itself is correct and they can empty the basket.
    report:
      title: The basket isn't emptied after an order with express delivery
      steps:
        - Add Camp lantern and choose Express in the basket.
        - Go to checkout and tap Place order.
        - Open the basket.
      expected: The basket is empty.
      actual: Camp lantern is still in it. With Standard delivery the basket is emptied.
    signature:
      subject: basket
      condition: express, fast delivery
      wrong: still, stay, remain, keep, kept, left in, not remove, leave product, same product, full, not reset
      correct: empty, clear, clean
  - id: history-oldest-first
    requirement: checkout-complaints.history
    kind: sorting-and-paging
    hints:
      - After ordering, a customer wants to find that order again.
      - Read the dates in Your orders from top to bottom.
    severity: low
    severity_reason: Every order is there and correct. The customer only has to scroll for the latest.
    report:
      title: Your orders lists the oldest order first
      steps:
        - Open Orders.
        - Read the dates from top to bottom.
      expected: The newest order is at the top.
      actual: The oldest, order 5768 from Aug 26, is at the top, and the newest is at the bottom.
    signature:
      subject: orders, history
      wrong: oldest first, oldest top, old first, old top, start oldest, oldest to newest, old to new, newest bottom, newest last, newest end, new bottom, new last, latest bottom, latest last, recent bottom, scroll bottom, ascending, reverse, wrong sort, sort wrong, in wrong order, earliest first, earliest top, wrong way, backwards
      correct: newest first, newest top, new first, new top, latest first, latest top, recent first, recent top, newest to oldest, descending

id: order-states
title: The life of an order
order: 6
difficulty: medium
topic: State transitions
mission:
  time: "02:00"
  sender: warehouse
  message: Tonight I packed a parcel that nobody had paid for, and the shelves hold more than the shop says. Place some orders and use "Move this order" to push them through every state. Try the moves that should be refused too, and check the money and the stock after each.
requirements:
  - id: order-states.sequence
    title: The usual path
    text: An order goes from **placed** to **paid**, **packed**, **shipped** and **delivered**. It can't skip a step or go back.
  - id: order-states.payment
    title: Payment
    text: Only a placed order can be paid, and it is charged once.
  - id: order-states.cancel
    title: Cancelling
    text: An order can be cancelled while it is placed, paid or packed. Once it has shipped, it can't be.
    boundaries:
      - { value: packed, expected: Cancelled }
      - { value: shipped, expected: Refused }
  - id: order-states.return
    title: Returning
    text: Only a delivered order can be returned, for 30 days after its delivery.
    boundaries:
      - { value: "30", expected: Returned }
      - { value: "31", expected: Refused }
  - id: order-states.final
    title: Final states
    text: Nothing more can be done with a cancelled or returned order.
  - id: order-states.stock
    title: Stock
    text: Placing an order takes its items out of stock. Cancelling or returning it puts them back. A product's page shows its stock.
  - id: order-states.refund
    title: Refunds
    text: When a paid order is cancelled or returned, its payment is shown as refunded at once.
defects:
  - id: shipped-order-cancellable
    requirement: order-states.cancel
    kind: state
    hints:
      - Try the same action from every state, including those where it should fail.
      - Change your mind after the parcel has left the warehouse.
    severity: critical
    severity_reason: Any customer can get the goods and a full refund, so the shop loses both.
    report:
      title: A shipped order can be cancelled and refunded
      steps:
        - Place an order for Camp lantern.
        - On the order's page, tap Pay, Pack and Ship.
        - Tap Cancel.
      expected: The shop refuses, and the order stays Shipped.
      actual: The order becomes Cancelled and the payment is refunded.
    after_incomplete_fix: A shipped order can't be cancelled, but a delivered one still can.
    signature:
      subject: cancel
      condition: ship
      wrong: accepted, cancel, refund
      correct: refused, stay shipped, remain shipped, cancel button
  - id: unpaid-order-packable
    requirement: order-states.sequence
    kind: state
    hints:
      - From each state, try to skip a step.
      - What can the warehouse do with an order that has only just been placed?
    severity: critical
    severity_reason: Goods can be packed, shipped and delivered without ever being paid for.
    report:
      title: An unpaid order can be packed
      steps:
        - Place an order for Camp lantern and don't pay.
        - On the order's page, tap Pack.
      expected: The shop refuses, and the order stays Placed.
      actual: The order becomes Packed while Payments says "Nothing has been charged."
    signature:
      subject: pack, ship
      condition: unpaid, not pay, not paid, not payment, not charge, skip pay, skip paid, skip payment, from placed, placed to packed
      wrong: accepted, pack
      correct: refused, stay placed, remain placed, pack button
  - id: packed-order-not-cancellable
    requirement: order-states.cancel
    kind: state
    hints:
      - A refusal can be the bug. Check that every allowed move really is allowed.
      - Cancel at the last moment that the rules permit.
    severity: medium
    severity_reason: The customer can't stop an order that they may cancel, but can return it after delivery.
    report:
      title: A packed order can't be cancelled
      steps:
        - Place an order for Camp lantern.
        - On the order's page, tap Pay and Pack.
        - Tap Cancel.
      expected: The order becomes Cancelled and is refunded.
      actual: The shop says "You can't cancel an order that is packed."
    signature:
      subject: cancel
      condition: pack
      wrong: refused, not cancel, stay packed, remain packed
      correct: accepted, become cancelled, is cancelled, be cancelled
      unless: ship, delivered, not undo, already cancelled, address
      unless_steps: ship
  - id: paid-order-charged-again
    requirement: order-states.payment
    kind: state
    hints:
      - Repeating an action is a transition too, even when the status stays the same.
      - Pay like an impatient customer, then read the list of payments.
    severity: critical
    severity_reason: One extra tap takes the customer's money twice.
    report:
      title: Paying a paid order charges the card a second time
      steps:
        - Place an order for Camp lantern ($29.99 with delivery).
        - Under Move this order, tap Pay.
        - Tap Pay again.
      expected: The second payment is refused, and one charge is listed.
      actual: Payments lists two charges of $29.99.
    signature:
      subject: pay, paid, payment, charge
      condition: again, duplicate, second, 2 charge, 2 payments, 2 times, multiple, many times, already paid, more than once
      wrong: accepted, duplicate, charge again, 2 charge, 2 payments, 2 times, second charge, charge second
      correct: refused, only once, charge once, 1 charge, 1 payment
      unless: declined, timeout, 0002, 0119, refund
      amount: higher
  - id: cancel-does-not-restock
    requirement: order-states.stock
    kind: state
    hints:
      - A transition changes more than the status. Some of its effects are on other pages.
      - Note a product's stock before ordering it, and again after cancelling.
    severity: high
    severity_reason: Every cancellation corrupts the stock count, until products on the shelf are shown as sold out.
    report:
      title: Cancelling an order doesn't put its items back in stock
      steps:
        - Open Camp lantern and note its stock, 25.
        - Place an order for 1 and tap Cancel on the order's page.
        - Open Camp lantern again.
      expected: The page says "25 in stock".
      actual: The page says "24 in stock".
    signature:
      subject: stock, restock
      condition: cancel, cancellation
      wrong: stay, remain, still, 24, lower, wrong, lost, not put, not come, not go, not add, not update, not change, not release, less, not back
      correct: restore, restock, back, increase, return, 25, replenish, refill, release
      amount: lower
  - id: return-not-refunded
    requirement: order-states.refund
    kind: state
    hints:
      - There are two ways for a customer to get money back. Follow the money in both.
      - Send a delivered order back and read its Payments section.
    severity: critical
    severity_reason: Every customer who returns an order loses both the goods and the money.
    report:
      title: A returned order isn't refunded
      steps:
        - Open order 5908, which is delivered and was charged $33.00.
        - Tap Return.
        - Read the Payments section.
      expected: The order is Returned and $33.00 is shown as refunded.
      actual: The order is Returned, but the payment still says "Charged to card 4242".
    signature:
      subject: refund, money, payment, charge
      condition: return
      wrong: still charge, stay charge, remain charge, says charge, keep money, not money, not back
      correct: refund, money back
      unless: 31, 5768, more than 30, not delivered, delivery fee

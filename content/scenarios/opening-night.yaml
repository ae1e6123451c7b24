id: opening-night
title: Opening night
order: 1
difficulty: easy
topic: Requirements and acceptance criteria
mission:
  time: "22:05"
  sender: test-lead
  message: The new storefront goes live at dawn, and nobody has shopped in it yet. Read the requirements, then browse and fill a basket as a customer would. Whenever the shop does something other than what is written, report it.
requirements:
  - id: opening-night.banner
    title: The banner
    text: The banner on the home page says that delivery is free from **$75.00**.
  - id: opening-night.pictures
    title: Pictures
    text: Every product has a picture of that product.
  - id: opening-night.sorting
    title: Sorting
    text: "**Price: low to high** lists the cheapest product first, and **Price: high to low** the most expensive."
  - id: opening-night.sold-out
    title: Sold-out products
    text: A product with no stock is marked **Sold out** and can't be added to the basket.
    boundaries:
      - { value: "0", expected: Sold out }
      - { value: "1", expected: Can be added }
  - id: opening-night.line-total
    title: Line totals
    text: Each line in the basket costs its price times its quantity. The subtotal is the sum of the lines.
  - id: opening-night.basket-count
    title: The basket count
    text: The number on the basket icon counts every item. Two mugs and one candle make 3.
  - id: opening-night.remove
    title: Removing a product
    text: "**Remove** takes that product out of the basket and leaves the others as they were."
defects:
  - id: banner-wrong-amount
    requirement: opening-night.banner
    kind: content
    hints:
      - Words and numbers can be wrong too. Start with what a customer reads first.
      - Compare the amount on the home page with the requirement, digit by digit.
    severity: medium
    severity_reason: Every visitor is promised free delivery that checkout won't give, but they can still order and are charged correctly.
    report:
      title: Home page banner offers free delivery from $57.00 instead of $75.00
      steps:
        - Open the home page.
        - Read the banner at the top.
      expected: The banner says "Free delivery from $75.00".
      actual: The banner says "Free delivery from $57.00".
    signature:
      subject: banner, home page, homepage, main page, free delivery
      condition: 57
      wrong: 57, wrong, swap, transpose
      correct: 75
  - id: lantern-wrong-image
    requirement: opening-night.pictures
    kind: content
    hints:
      - Check that each card in the catalog agrees with itself.
      - One of the lanterns doesn't look as if it would give much light.
    severity: medium
    severity_reason: It affects one product, but customers can't see what they are buying and may skip it or order by mistake.
    report:
      title: Camp lantern shows a picture of a teapot
      steps:
        - Open the home page.
        - Find Camp lantern and open it.
      expected: The card and the product page show a lantern.
      actual: Both show the picture of the Cast-iron teapot.
    signature:
      subject: picture, teapot
      condition: camp, lantern, lamp, teapot
      wrong: teapot, pot, kettle, wrong picture, picture wrong, picture another product, not match, tea, teakettle, different product, not lantern, not lamp
  - id: price-sort-reversed
    requirement: opening-night.sorting
    kind: sorting-and-paging
    hints:
      - Try every choice in the menu above the products.
      - Sort for a customer who wants to spend as little as possible, and read the first price.
    severity: medium
    severity_reason: A common way to browse doesn't work, though customers can still find products by other means.
    report:
      title: Sorting by price from low to high lists the most expensive product first
      steps:
        - Open the home page.
        - 'Choose "Price: low to high" in the sort menu.'
      expected: The list starts with the cheapest product, Glow-in-the-dark stars at $4.99.
      actual: The list starts with Beginner's telescope at $189.00, and prices go down.
    signature:
      subject: sort, low high, cheapest
      condition: low high, lowest highest, ascending, asc, cheap to expensive, from cheap
      wrong: expensive first, expensive top, dearest, first expensive, start expensive, highest first, high to low, reverse, opposite, descending, backwards, invert, upside down, 189, telescope, wrong, expensive begin, expensive to cheap, go down, decreasing, most expensive
      correct: cheap first, cheapest, least expensive top, least expensive first, lowest first, 4.99
      unless: name, equal price, same price
  - id: line-total-ignores-quantity
    requirement: opening-night.line-total
    kind: calculation
    hints:
      - Do the basket's sums yourself before you trust them.
      - Buy more than one of the same product and watch its line.
    severity: critical
    severity_reason: The shop loses money on every order with more than one of a product, and anyone can get ten for the price of one.
    report:
      title: Basket charges for one item whatever the quantity
      steps:
        - Open Crescent night light ($25.00).
        - Set the quantity to 2 and tap Add to basket.
        - Open the basket.
      expected: The line total and the subtotal are $50.00.
      actual: The line total and the subtotal are $25.00, with a quantity of 2.
    signature:
      subject: total, price, charge
      condition: quantity, multiple, several, more than 1, 2, 3, 4, 5
      wrong: ignore, same, stay, remain, for 1, of 1, only 1, single, unit price, 25, wrong, not change, not update, not increase, not count, not calculate, of single, 1 price, not effect, not raise, not rise, not go up, not double
      correct: multiply, times, 50, 75
      unless: delivery, coupon, tax, not delivery
      amount: lower
  - id: badge-counts-lines
    requirement: opening-night.basket-count
    kind: calculation
    hints:
      - Keep an eye on the top of the page while you shop.
      - Add three of one product. What number is on the basket icon?
    severity: low
    severity_reason: The number is confusing, but the basket itself holds the right quantities and nothing is lost.
    report:
      title: Basket icon counts different products instead of items
      steps:
        - Start with an empty basket.
        - Open Crescent night light, set the quantity to 3 and tap Add to basket.
        - Look at the basket icon.
      expected: The icon shows 3.
      actual: The icon shows 1.
    signature:
      subject: icon, badge, counter, bubble, basket count, number on basket, basket number, count basket, header count, indicator
      wrong: show 1, says 1, display 1, only 1, is 1, stay 1, different, distinct, unique, kind, type, count lines, count positions, count products, number of products, number of lines, ignore, not quantity, not items, not count, wrong, not match, not change, not increase, product lines, count rows
      correct: show 3, says 3, display 3, is 3, be 3, show 4, show 5, every item, all items, count items, number of items, total quantity
      amount: lower
  - id: remove-deletes-wrong-line
    requirement: opening-night.remove
    kind: state
    hints:
      - Customers change their minds. A basket with one product won't show this one.
      - Put several products in the basket and remove one that isn't at the top.
    severity: high
    severity_reason: A basic basket action deletes something that the customer wants, and they may order the wrong things without noticing.
    report:
      title: Remove deletes the first product in the basket instead of the chosen one
      steps:
        - Add Paper moon lantern to the basket, then Brass storm lantern.
        - Open the basket.
        - Tap Remove under Brass storm lantern.
      expected: Brass storm lantern is removed and Paper moon lantern stays.
      actual: Paper moon lantern is removed and Brass storm lantern stays.
    after_incomplete_fix: The first two lines are removed correctly, but Remove on the third or a later line deletes the second.
    signature:
      subject: remove
      wrong: wrong, first product, first 1, first in, was first, delete first, always first, top, above, another product, other 1, different product, not chosen, not selected, not product i, not 1 i, top 1, other product remove, remove other, not right, not correct, other product delete, delete other
      correct: chosen, selected, first stay, first remain, second remove, third remove
      unless: confirmation, undo

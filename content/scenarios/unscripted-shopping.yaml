id: unscripted-shopping
title: Off the beaten path
order: 10
difficulty: hard
topic: Exploratory testing
mission:
  time: "05:00"
  sender: test-lead
  message: Every scripted test passes, and I don't trust it. Take twenty minutes to explore the basket and the reviews with no script. Do things twice, undo them, and type what real people type. Follow anything that surprises you, and take notes as you go.
requirements:
  - id: unscripted-shopping.coupon
    title: The coupon
    text: "`NIGHT10` takes $10.00 off only while the subtotal is $50.00 or more."
    boundaries:
      - { value: $49.99, expected: No discount }
      - { value: $50.00, expected: $10.00 off }
  - id: unscripted-shopping.add
    title: Adding to the basket
    text: "**Add to basket** adds the chosen quantity to what is already there, up to 10 of a product."
    boundaries:
      - { value: "10", expected: Accepted }
      - { value: "11", expected: Refused }
  - id: unscripted-shopping.review-length
    title: What a review needs
    text: A review needs 1 to 5 stars and 10 to 500 characters. Spaces at its start and end don't count.
    boundaries:
      - { value: "9", expected: Refused }
      - { value: "10", expected: Posted }
      - { value: "500", expected: Posted }
      - { value: "501", expected: Refused }
  - id: unscripted-shopping.one-review
    title: One review each
    text: A customer can have one review of a product. After deleting it, they can write another.
  - id: unscripted-shopping.review-text
    title: The review's text
    text: A review is shown exactly as it was written, in any language and with any symbols. HTML in it is shown as plain text.
  - id: unscripted-shopping.average
    title: The average rating
    text: A product's rating is the average of its reviews' stars, rounded to one decimal place.
  - id: unscripted-shopping.basket-kept
    title: Coming back
    text: The basket keeps its products when the customer leaves the shop and comes back.
defects:
  - id: discount-kept-below-minimum
    requirement: unscripted-shopping.coupon
    kind: state
    hints:
      - A rule that was checked once may stop being true later.
      - Earn the discount, then change your mind about part of the basket.
    severity: high
    severity_reason: Anyone can get $10.00 off a tiny order, and even get a cheap product for nothing.
    report:
      title: The NIGHT10 discount stays after the subtotal drops below $50.00
      steps:
        - Add 2 Crescent night lights ($50.00) and apply NIGHT10.
        - In the basket, lower the quantity to 1.
      expected: The discount is gone, and the total is $30.00 with standard delivery.
      actual: $10.00 is still taken off the $25.00 subtotal, and the total is $20.00.
    signature:
      subject: coupon
      condition: below, under, less, small, take out, drop, lower, reduce, remove, decrease, 25
      wrong: stay, still, remain, keep, kept, not recalculate, not recheck, 10 off, coupon work
      correct: missing, remove, cancel, not coupon
  - id: add-again-replaces-quantity
    requirement: unscripted-shopping.add
    kind: state
    hints:
      - Scripts do each step once. Customers come back for more.
      - Add two of a product, then add three more from its page.
    severity: medium
    severity_reason: Customers get fewer items than they asked for, but the basket shows it and they can correct the quantity there.
    report:
      title: Adding a product again replaces its quantity instead of increasing it
      steps:
        - Open Camp lantern and add 2 to an empty basket.
        - Set the quantity to 3 and tap Add to basket again.
        - Open the basket.
      expected: The basket holds 5 lanterns.
      actual: The basket holds 3.
    signature:
      subject: quantity, add, basket
      condition: again, second, same product, already, more, 2 times, re add, replace, overwrite, twice
      wrong: replace, overwrite, overwritten, override, reset, forget, only last, just last, only 3, has 3, is 3, show 3, not add
      correct: 5, sum, increase, accumulate, add up
      unless: 11, more than 10, limit
      amount: lower
  - id: blank-review-accepted
    requirement: unscripted-shopping.review-length
    kind: validation
    hints:
      - An empty review is refused. What looks empty without being empty?
      - Write a review using only the space bar.
    severity: low
    severity_reason: It takes unusual input, and the result is only a rating with no text.
    report:
      title: A review made only of spaces is posted
      steps:
        - Open Camp lantern and choose 5 stars.
        - Type 12 spaces as the review and tap Post review.
      expected: The shop refuses with "Write 10 to 500 characters."
      actual: The review is posted with no text.
    signature:
      subject: review
      condition: space, blank, empty
      wrong: accepted, publish
      correct: refused
      unless: trim, leading, trailing, beginning, at start, at end
  - id: second-review-accepted
    requirement: unscripted-shopping.one-review
    kind: state
    hints:
      - After something succeeds, try it again.
      - You have more to say about a product that you have already reviewed.
    severity: medium
    severity_reason: One person can push a product's rating up or down, which misleads others but doesn't affect orders.
    report:
      title: A customer can review the same product twice
      steps:
        - Open Camp lantern and post a 5-star review, "Very bright".
        - Post another 5-star review, "Still bright".
      expected: The second is refused, because the product has already been reviewed.
      actual: Both reviews are listed, and both count toward the rating.
    signature:
      subject: review, ratings
      condition: again, second, duplicate, 2 review, 2 times, multiple, more than 1, more than once, several, many, both, same product, further, another review, 2 from
      wrong: accepted, duplicate, both, publish, flood, 2 is show
      correct: refused, only 1
      unless: remove, different product, another product, other customers
      unless_steps: remove
  - id: review-characters-corrupted
    requirement: unscripted-shopping.review-text
    kind: content
    hints:
      - Your keyboard can type far more than A to Z. Read your review after posting it.
      - Put an accented letter or an emoji in a review.
    severity: medium
    severity_reason: Customers' words are damaged for good and shown in public, but shopping isn't affected.
    report:
      title: Accented letters and emoji in a review turn into question marks
      steps:
        - Open Camp lantern and choose 5 stars.
        - Type "Lit our café" and tap Post review.
        - Read the review in the list.
      expected: The review says "Lit our café".
      actual: The review says "Lit our caf?". Emoji become question marks too.
    after_incomplete_fix: Accented letters and other alphabets are kept, but most emoji still turn into question marks.
    signature:
      subject: review
      condition: emoji, smiley, accent, unicode, cyrillic, russian, chinese, umlaut, special, café, é, language, not english, not latin, not ascii
      wrong: question mark, corrupt, garble, mangle, replace, broken, turn, become, missing, caf
      correct: exactly, as written, as typed, same
      unless: html, tag
  - id: average-rating-rounded-down
    requirement: unscripted-shopping.average
    kind: calculation
    hints:
      - Look down the catalog for numbers that are suspiciously tidy.
      - Add up the stars in a product's reviews and divide by their number.
    severity: medium
    severity_reason: Almost every product looks worse than customers rated it, which costs sales without blocking any.
    report:
      title: Average ratings are rounded down to a whole number
      steps:
        - Open Camp lantern.
        - Add up the stars of its 12 reviews, which come to 47.
        - Read the rating beside the price.
      expected: The rating is 3.9.
      actual: The rating is 3.0. Every rating in the catalog ends in .0.
    signature:
      subject: rating, average, score
      wrong: round down, rounded down, floor, truncate, cut, whole, integer, 3.0, 4.0, wrong, lower, [1-5].0, end 0
      correct: 3.9, decimal
      unless: 2 decimal, half, my review, my rating

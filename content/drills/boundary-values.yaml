id: boundary-values
title: Boundary values
description: Find the exact edge of a rule
order: 2
icon: resize
color: indigo
lesson: boundary-values
prompt: Which value is on the edge?
hint: Decide whether the limit itself is allowed. Then move by the smallest step that the value can take.
items:
  - prompt: What is the smallest quantity that is too many?
    evidence: A customer can order 1 to 10 of a product.
    answer: "11"
    explanation: 10 is still allowed, so the first refused quantity is one more.
  - prompt: What is the largest quantity that is too few?
    evidence: A tea sampler holds 3 to 8 teas.
    answer: "2"
    explanation: 3 is allowed, so the edge on the invalid side is one below it.
  - prompt: How long is the longest password that is too short?
    evidence: A password has 8 to 64 characters.
    answer: "7"
    alternatives: [7 characters]
    explanation: 8 is the first valid length, and lengths move in steps of one.
  - prompt: How long is the shortest instruction that is refused?
    evidence: A delivery instruction has at most 120 characters.
    answer: "121"
    alternatives: [121 characters]
    explanation: “At most” includes 120 itself.
  - prompt: How long is the longest nickname that is accepted?
    evidence: A nickname must have fewer than 20 characters.
    answer: "19"
    alternatives: [19 characters]
    explanation: “Fewer than” leaves 20 out.
  - prompt: What is the highest subtotal that gets no discount?
    evidence: "`NIGHT10` needs a subtotal of $50.00 or more."
    answer: "49.99"
    alternatives: [$49.99]
    explanation: $50.00 qualifies, and the smallest step of money is one cent.
  - prompt: What is the lowest total that ships free?
    evidence: Delivery is free from $75.00.
    answer: "75.00"
    alternatives: ["75", "75.0", $75, $75.00]
    explanation: “From” includes the limit. Code that says “over” fails exactly here.
  - prompt: What is the lowest total that earns the gift?
    evidence: Orders over $100.00 come with a candle.
    answer: "100.01"
    alternatives: [$100.01]
    explanation: “Over” leaves $100.00 out, so add one cent.
  - prompt: What is the highest amount that needs no approval?
    evidence: A refund of $200.00 or more needs a manager's approval.
    answer: "199.99"
    alternatives: [$199.99]
    explanation: $200.00 already needs approval, so take away one cent.
  - prompt: Which is the first day on which a return is refused?
    evidence: Returns are accepted up to and including day 30.
    answer: "31"
    alternatives: [day 31, 31st]
    explanation: Day 30 is the last valid day.
  - prompt: What is the oldest age that is refused?
    evidence: A customer must be at least 18 to buy lamp oil. Age is in whole years.
    answer: "17"
    alternatives: [17 years]
    explanation: “At least” includes 18.
  - prompt: What is the lightest parcel that needs a courier?
    evidence: Parcels heavier than 2.0 kg need a courier. The scale shows steps of 0.1 kg.
    answer: "2.1"
    alternatives: [2.1 kg, 2.1kg, "2.10"]
    explanation: 2.0 kg is not heavier than itself, and the step here is 0.1.
  - prompt: At what stock does the label first appear, as stock falls?
    evidence: “Almost gone” shows when stock is below 5.
    answer: "4"
    explanation: “Below” leaves 5 out.
  - prompt: How many products make a second page appear?
    evidence: A page shows 12 products. Give the smallest number.
    answer: "13"
    explanation: 12 products fill one page exactly. An empty second page at 12 is a common bug.
  - prompt: How many products, at most, fit on three pages?
    evidence: A page shows 12 products.
    answer: "36"
    explanation: Three full pages hold 3 × 12. Test 36 and 37.
  - prompt: Which wrong try locks the account?
    evidence: An account locks after more than 5 wrong passwords in a row.
    answer: "6"
    alternatives: [6th, sixth]
    explanation: Five is not more than five, so the lock comes with the next try.
  - prompt: What is the last minute that still ships today?
    evidence: Orders placed before 14:00 ship the same day. Use the 24-hour clock.
    answer: "13:59"
    alternatives: ["13.59", "1359"]
    explanation: “Before” leaves 14:00 out, and the step is one minute.
  - prompt: What is the smallest value that makes this condition true?
    evidence: "`if (quantity > 6)`, where `quantity` is a whole number"
    answer: "7"
    explanation: "`>` leaves 6 out. With `>=` the answer would be 6."
  - prompt: What is the largest value that makes this condition true?
    evidence: "`if (cents <= 4999)`, where `cents` is a whole number"
    answer: "4999"
    explanation: "`<=` includes the limit itself."
  - prompt: At which subtotal, in cents, does the code break the rule?
    evidence: The rule says “2500 cents or more”. The code says `subtotal > 2500`.
    answer: "2500"
    alternatives: [2500 cents]
    explanation: The two agree everywhere except on the limit itself.
  - prompt: How many values does the two-value method test?
    evidence: A rating is a whole number from 1 to 5.
    answer: "4"
    alternatives: [four]
    explanation: "Each limit and its invalid neighbor: 0, 1, 5 and 6."
  - prompt: How many values does the three-value method test?
    evidence: A comment has 10 to 500 characters.
    answer: "6"
    alternatives: [six]
    explanation: "Each limit and both its neighbors: 9, 10, 11 and 499, 500, 501."
  - prompt: What is the largest order that gets 5% off?
    evidence: 10 or more candles get 5% off. 25 or more get 10% off instead.
    answer: "24"
    alternatives: [24 candles]
    explanation: The middle class ends one step before the next one starts.
  - prompt: What is the lowest subtotal that ships free?
    evidence: Delivery is free from $75.00 after discounts. The basket has a $10 coupon.
    answer: "85.00"
    alternatives: ["85", "85.0", $85, $85.00]
    explanation: The coupon moves the edge, because $85.00 less $10.00 is $75.00.
  - prompt: What is the smallest quantity that is refused?
    evidence: The limit is 10 of a product, and never more than the stock. 7 are in stock.
    answer: "8"
    explanation: When two limits apply, the tighter one makes the edge.
  - prompt: What is the widest screen that gets the phone layout?
    evidence: The tablet layout starts at a width of 768 pixels. Widths are whole pixels.
    answer: "767"
    alternatives: [767px, 767 px, 767 pixels]
    explanation: 768 already belongs to the tablet layout. Look at both widths.

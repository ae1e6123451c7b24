id: boundary-values
title: The coupon that failed at exactly $50
topic: Boundary values
minutes: 9
scenario: shop-limits
brief:
  time: "02:14"
  sender: support
  message: Third complaint tonight. “Your coupon says $50 or more. I chose the Sunrise alarm clock and it says that I haven't spent enough.” Tomas tried the coupon with $32 and with $64, and both were right. But I believe her. Can you look?
steps:
  - id: boundary-values.edges
    kind: text
    title: Bugs gather at the edges
    body: |
      One ordinary value can stand for its [equivalence class](term:equivalence-class). But it cannot tell you whether the class ends in the right place.

      The edge of a class is a [boundary](term:boundary). Last year, the shop's limit of 10 per product behaved like this.

      | Quantity | Expected | Actual |
      | --- | --- | --- |
      | 4 | Accepted | Accepted |
      | 10 | Accepted | ==Refused== |
      | 11 | Refused | Refused |
      | 15 | Refused | Refused |

      Tests with 4 and 15 both passed. Only 10 showed that the limit was one step too low. That is an [off-by-one](term:off-by-one) defect, and it is among the most common.

      Testing at the edges on purpose is [boundary value analysis](term:boundary-value-analysis).
  - id: boundary-values.inclusive
    kind: text
    title: Is the edge in or out?
    body: |
      An amount at which the behavior changes is a [threshold](term:threshold). It is [inclusive](term:inclusive) if the amount itself counts, and [exclusive](term:exclusive) if it does not.

      | Words | In code | Does 10 count? |
      | --- | --- | --- |
      | At least 10 | `>= 10` | Yes |
      | More than 10 | `> 10` | No |
      | At most 10 | `<= 10` | Yes |
      | Less than 10 | `< 10` | No |

      In code, `>=` and `>` differ by one character. They give the same answer for every value except the threshold, so that is the value to test.

      Some wording is [ambiguous](term:ambiguous). Does “until Friday” include Friday? Ask before you decide on an [expected result](term:expected-result).
  - id: boundary-values.two-sides
    kind: text
    title: Test both sides
    body: |
      At each edge, test the last value of one class and the first value of the next. A range has two edges, so it needs four tests.

      | Password length | Expected |
      | --- | --- |
      | 7 | Refused |
      | 8 | Accepted |
      | 64 | Accepted |
      | 65 | Refused |

      This is the **two-value** method. Some teams use the **three-value** method, which takes each limit and both its neighbors. Here that means 7, 8, 9 and 63, 64, 65.

      The extra value catches a rarer slip. Code that says “exactly 8” instead of “at least 8” gets 7 and 8 right, but 9 wrong. With either method, keep one ordinary value from the middle of the class.
  - id: boundary-values.smallest-step
    kind: text
    title: How big is one step?
    body: |
      The neighbor of a value is the smallest step away that the product can tell apart.

      | Limit | Step | First value over |
      | --- | --- | --- |
      | 200 characters | 1 character | 201 |
      | $20.00 | 1 cent | $20.01 |
      | 30 days | 1 day | Day 31 |

      A test with $21 would miss a limit that was wrongly set at $20.50.

      Check **which** number the threshold looks at, too. It may be the price of one product, the goods before a discount, or the goods after it. Choose your [test data](term:test-data) so that this number lands on the edge.
  - id: boundary-values.comment-edges
    kind: task
    task:
      type: multi
      prompt: A review's comment must have 10 to 500 characters. Which four lengths does the two-value method choose?
      options:
        - id: nine
          text: "9"
          correct: true
          explanation: The longest comment that is still too short.
        - id: ten
          text: "10"
          correct: true
          explanation: The shortest valid comment.
        - id: eleven
          text: "11"
          explanation: It is near the edge, but on the same side as 10. Only the three-value method adds it.
        - id: middle
          text: "255"
          explanation: A fair sample of the valid class, but far from both edges.
        - id: five-hundred
          text: "500"
          correct: true
          explanation: The longest valid comment.
        - id: five-hundred-one
          text: "501"
          correct: true
          explanation: The shortest comment that is too long.
      hints:
        - The expected result changes in two places.
        - At each place, you need one accepted length and one refused length.
        - The two lengths at an edge differ by a single character.
      explanation: Each edge gets the last value on one side and the first value on the other.
  - id: boundary-values.read-wording
    kind: task
    task:
      type: match
      prompt: Dele is trying different wordings for an offer on candles. Match each wording to the edge that it makes.
      pairs:
        - id: at-least
          left: At least 6 candles
          right: 5 is out, 6 is in
          explanation: “At least” includes the number itself and everything above it.
        - id: more-than
          left: More than 6 candles
          right: 6 is out, 7 is in
          explanation: “More than” leaves the number itself out, so the offer starts one higher.
        - id: at-most
          left: At most 6 candles
          right: 6 is in, 7 is out
          explanation: “At most” includes the number itself and everything below it.
        - id: fewer-than
          left: Fewer than 6 candles
          right: 5 is in, 6 is out
          explanation: “Fewer than” leaves the number itself out, so the offer ends one lower.
      hints:
        - First decide whether each offer is for large or for small quantities.
        - Then ask whether a basket of exactly six gets the offer.
        - Two wordings are inclusive and two are exclusive.
      explanation: The same number makes four different edges. The words around it decide your expected results.
  - id: boundary-values.delivery-after-discount
    kind: task
    task:
      type: gap
      prompt: Find the edge of free delivery for a basket that uses a coupon. Give the value of the goods before the discount, in dollars and cents, as if any amount were possible.
      evidence: Standard delivery is free from **$75.00 after discounts**. This customer is not a member, and has a coupon for **$10** off.
      text: The largest basket that still pays for delivery holds ${{last-paying}} of goods. The smallest with free delivery holds ${{first-free}}.
      gaps:
        - id: last-paying
          accepted: ["84.99", "$84.99", "84.99$", "84.99 dollars"]
          mistakes:
            - answers: ["74.99", "$74.99"]
              explanation: That is the edge after the discount. The goods must be worth more before it.
            - answers: ["84", "84.00", "$84", "$84.00"]
              explanation: Money moves in cents, so a larger basket still pays.
            - answers: ["64.99", "$64.99"]
              explanation: You took the discount off the threshold. It comes off the goods, so you need more of them.
          explanation: $84.99 less $10 is $74.99, one cent short.
        - id: first-free
          accepted: ["85.00", "85", "85.0", "$85.00", "$85", "85$", "85 dollars"]
          mistakes:
            - answers: ["75", "75.00", "$75", "$75.00"]
              explanation: After the coupon, that basket is worth only $65.
            - answers: ["85.01", "$85.01"]
              explanation: “From” is inclusive, so the threshold itself is already free.
          explanation: $85.00 less $10 is exactly $75.00.
      hints:
        - Which number does the threshold look at?
        - Find the goods that land exactly on the threshold once the coupon is taken off.
        - The other side of the edge is one cent lower.
      explanation: The threshold applies after the discount, so the coupon moves the edge up by $10.
  - id: boundary-values.choose-baskets
    kind: task
    task:
      type: single
      prompt: Now for Priya's customer. Which two baskets test the coupon's edge by the two-value method?
      evidence: |
        `NIGHT10` needs goods worth **$50.00 or more**.

        | Product | Price |
        | --- | --- |
        | Camp lantern | $24.99 |
        | Storm lantern | $49.99 |
        | Alarm clock | $50.00 |
        | Wool blanket | $74.99 |
      options:
        - id: both-sides
          text: One storm lantern, and then one alarm clock
          correct: true
          explanation: $49.99 is the last amount without the discount, and $50.00 is the first with it.
        - id: both-below
          text: Two camp lanterns, and then one storm lantern
          explanation: $49.98 and $49.99 are one cent apart, but both are below the threshold.
        - id: both-above
          text: One alarm clock, and then one wool blanket
          explanation: Both should get the discount, so nothing checks the lower side.
        - id: skips-edge
          text: One storm lantern, and then one wool blanket
          explanation: These are on different sides, but they jump over the threshold itself.
      hints:
        - Work out the value of each basket.
        - One basket should get the discount and the other should not.
        - The two values should be as close as money allows.
      explanation: The pair must lie on different sides of the edge, one cent apart.
  - id: boundary-values.read-results
    kind: task
    task:
      type: single
      prompt: You run your pair on staging, and then a test product that costs one cent more. Which rule is the shop really following?
      evidence: |
        | Goods | Actual result |
        | --- | --- |
        | $49.99 | No discount |
        | $50.00 | No discount |
        | $50.01 | $10 off |
      options:
        - id: greater
          text: "`goods > 50.00`"
          correct: true
          explanation: It refuses exactly $50.00 and accepts one cent more, as your results show.
        - id: at-least
          text: "`goods >= 50.00`"
          explanation: This is what the shop should do. It would give the discount at $50.00.
        - id: fifty-one
          text: "`goods >= 51.00`"
          explanation: It explains the complaint, but it would refuse $50.01 as well.
        - id: above-lower
          text: "`goods > 49.99`"
          explanation: $50.00 is more than $49.99, so this would give the discount there.
      hints:
        - You are looking for what the shop does, and not what it should do.
        - Try each rule on all three rows.
        - Find the first amount that gets the discount. Is the threshold itself in or out?
      explanation: The requirement is inclusive and the code is exclusive. They disagree about exactly one amount.
resolution:
  time: "02:31"
  title: One missing equals sign
  body: While adding the sale's coupons, Tomas had typed `>` where he meant `>=`. His two baskets could never have shown it, and the alarm clock costs exactly $50.00. He adds one character, you retest both sides of the edge, and Priya returns $10 to three customers. You can now test any rule that has a threshold.
cards:
  - id: boundary-values.card-two-value
    front: In the two-value method, which values do you test at an edge?
    back: The last value of one class and the first value of the next.
  - id: boundary-values.card-three-value
    front: In the three-value method, which values do you test for a limit?
    back: The limit itself and its neighbor on each side.
  - id: boundary-values.card-inclusive
    front: What does it mean that a threshold is inclusive?
    back: The amount itself counts, as in “at least” and “at most”.
  - id: boundary-values.card-off-by-one
    front: What is an off-by-one defect?
    back: A limit or a count that is wrong by a single step.
  - id: boundary-values.card-step
    front: How far from a limit is its neighboring value?
    back: The smallest step that the product can tell apart, such as one cent.
questions:
  - id: boundary-values.question-returns
    prompt: An order can be returned up to and including day 30 after delivery. Which two days test that edge?
    options:
      - id: edge
        text: Days 30 and 31
        correct: true
        explanation: They are the last day that is allowed and the first that is not.
      - id: inside
        text: Days 29 and 30
        explanation: Both are allowed, so a shop with no limit at all would pass.
      - id: around
        text: Days 29 and 31
        explanation: This skips day 30, the very day that a wrong comparison changes.
      - id: classes
        text: Days 15 and 45
        explanation: These sample both classes, but they do not locate the edge.
  - id: boundary-values.question-age
    prompt: A service is for people aged 18 or over. Its code wrongly says `age > 18`. Which age reveals the defect?
    options:
      - id: eighteen
        text: "18"
        correct: true
        explanation: It should be accepted, and the code refuses it.
      - id: seventeen
        text: "17"
        explanation: The requirement and the code both refuse it.
      - id: nineteen
        text: "19"
        explanation: The requirement and the code both accept it.
      - id: zero
        text: "0"
        explanation: It is an extreme value, but both versions refuse it.
  - id: boundary-values.question-three-value
    prompt: A gift note may have at most 200 characters. Which lengths does the three-value method choose for that limit?
    options:
      - id: neighbors
        text: 199, 200 and 201
        correct: true
        explanation: They are the limit and its nearest neighbor on each side.
      - id: spread
        text: 100, 200 and 300
        explanation: The outer two are far away. A limit of 250 would pass all three.
      - id: below
        text: 198, 199 and 200
        explanation: None of these crosses the limit.
      - id: above
        text: 201, 202 and 203
        explanation: All are too long, so the longest valid note is never tried.
  - id: boundary-values.question-weight
    prompt: A scale weighs parcels to a tenth of a pound. Parcels over 20.0 pounds cost extra. What is the lightest parcel that costs extra?
    options:
      - id: tenth
        text: 20.1 pounds
        correct: true
        explanation: “Over” is exclusive, and one step on this scale is a tenth.
      - id: exact
        text: 20.0 pounds
        explanation: This is not over 20.0. It is the heaviest parcel at the usual price.
      - id: whole
        text: 21.0 pounds
        explanation: This assumes steps of a whole pound, and skips nine lighter weights.
      - id: hundredth
        text: 20.01 pounds
        explanation: This scale cannot show a step so small.
  - id: boundary-values.question-stock
    prompt: A customer may buy 1 to 10 of a product, but never more than the stock. Three headlamps are in stock. Which quantities test the upper edge today?
    options:
      - id: stock
        text: 3 and 4
        correct: true
        explanation: The stock is the lower of the two limits, so the result changes there.
      - id: ten
        text: 10 and 11
        explanation: Both are above the stock. To test that edge, choose a product with more in stock.
      - id: inside
        text: 2 and 3
        explanation: Both should be accepted, so the refusal is never tested.
      - id: lower
        text: 0 and 1
        explanation: That is the lower edge.

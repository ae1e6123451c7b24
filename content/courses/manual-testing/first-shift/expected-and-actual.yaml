id: expected-and-actual
title: The free delivery that cost $5
topic: Requirements and acceptance criteria
minutes: 9
brief:
  time: "23:20"
  sender: support
  message: "Hello, I'm Priya from support. A customer writes: “Your basket promised free delivery. Then I paid $5 for it. Which one is lying?” She had $80 of goods and a $10 coupon. I'd love to give her a straight answer."
steps:
  - id: expected-and-actual.two-results
    kind: text
    title: Every test has two results
    body: |
      In [testing](term:testing), the [expected result](term:expected-result) is what should happen. The [actual result](term:actual-result) is what did happen. When they match, the test **passes**. When they differ, it **fails**.

      The coupon `NIGHT10` takes $10 off goods worth $50 or more. Here are three tests of that rule.

      | Goods | Expected | Actual |
      | --- | --- | --- |
      | $40 | No discount | No discount |
      | $60 | $10 off | $10 off |
      | $90 | $10 off | ==$9 off== |

      The first test passes, although the coupon was refused. Refusing was the right thing to do.

      Always work out the expected result **before** you look. Once it is on a screen, $9 looks quite believable.
  - id: expected-and-actual.sources
    kind: text
    title: Who says what is right?
    body: |
      “I think so” will not persuade a developer. An expected result needs a source, which testers call an [oracle](term:oracle).

      The usual one is a [requirement](term:requirement), a statement of what the product must do. There are others.

      | Oracle | Example |
      | --- | --- |
      | A requirement | Express costs $12 |
      | A calculation | 2 × $9 is $18 |
      | The product itself | Two pages should agree |
      | A person who decides | The product manager |

      At Moonbasket, that person is Dele. He decides what the shop should do. When a requirement is silent, ask him, and write down the answer. A guess only adds one more opinion.
  - id: expected-and-actual.reading
    kind: text
    title: Test the sentence first
    body: |
      A requirement can hold a [defect](term:defect) too. Reading it to find one is a [review](term:review). You can do that before any code exists, while a repair is only a change of words.

      | It says | You ask |
      | --- | --- |
      | Return within 30 days | From ordering or from delivery? |
      | Search is fast | How many seconds? |
      | A good card is charged | And a refused card? |

      The first is [ambiguous](term:ambiguous), because it has two meanings. The second is not [testable](term:testable), because people would disagree on whether it passed. The third is incomplete, because it covers only the case where all goes well.
  - id: expected-and-actual.criteria
    kind: text
    title: Agree on examples
    body: |
      The answers to your questions become [acceptance criteria](term:acceptance-criteria), the conditions that work must meet to count as finished. Many teams write each one in three parts.

      > **Given** an order delivered 31 days ago,
      >
      > **when** the customer asks to return it,
      >
      > **then** the shop refuses and says that the 30 days have passed.

      **Given** is the situation at the start. **When** is one action. **Then** is a result that you can observe.

      Notice what is absent. There is no “correctly” or “as needed”, and nothing about how to write the code. A developer can build from it, and you can test from it.
  - id: expected-and-actual.pick-testable
    kind: task
    task:
      type: multi
      prompt: Dele shows you four new requirements. Which two are testable as they stand?
      options:
        - id: password-length
          text: A password shorter than 8 characters is refused
          correct: true
          explanation: You can try 7 characters, and anyone would agree on the result.
        - id: sold-out
          text: A product with no stock shows the words “Sold out”
          correct: true
          explanation: It names a situation and something you can see. A requirement needs no number to be exact.
        - id: soon
          text: An email arrives soon after the order is placed
          explanation: Is ten minutes soon? You and the developer could disagree, and both be reasonable.
        - id: large-orders
          text: Orders of 10 or more items are handled properly
          explanation: The number looks exact, but “properly” does not say what should happen.
      hints:
        - Imagine trying each one. What exactly would you look for?
        - Could two honest people see the same result and disagree about passing?
        - Rule out any sentence that depends on a word of opinion.
      explanation: A testable requirement gives both a clear situation and a result that you can observe.
  - id: expected-and-actual.match-questions
    kind: task
    task:
      type: match
      prompt: You review four more requirements. What is wrong with each?
      pairs:
        - id: two-meanings
          left: “The sale ends at midnight.” Customers live in six time zones.
          right: Has several meanings
          explanation: Midnight sounds exact, but whose midnight? Each reader may choose a different one.
        - id: opinion
          left: “The basket page must look modern.”
          right: Is a matter of opinion
          explanation: No result would settle this. It needs a design to compare with.
        - id: missing-case
          left: “The right password signs you in.” Nothing else is said.
          right: Leaves out a case
          explanation: The sentence is clear, but nobody has said what a wrong password does.
        - id: contradiction
          left: “Express is $12 for all.” “Members never pay for delivery.”
          right: Contradicts itself
          explanation: Each sentence is clear alone. For a member who chooses express, they cannot both be true.
      hints:
        - Try to write one expected result for each, and notice what stops you.
        - Think of a member in a hurry, and of a customer who mistypes.
        - Of the remaining two, one needs a single extra fact. The other cannot be measured.
      explanation: Each problem leads to a question for Dele, and each is cheaper to solve now than after the code is written.
  - id: expected-and-actual.best-question
    kind: task
    task:
      type: single
      prompt: Now look at the order that Priya sent. Which question to Dele would settle it?
      evidence: |
        The requirement says, “Standard delivery is $5. It is free for members, and for orders of $75 or more.”

        This customer is not a member.

        | Item | Value |
        | --- | --- |
        | Goods | $80 |
        | Coupon | $10 off |
        | Basket page | Free delivery |
        | Payment page | $5 delivery |
      options:
        - id: before-or-after
          text: Is the $75 counted before or after discounts?
          correct: true
          explanation: Before the coupon she has $80, and after it $70. Each page follows one of those readings.
        - id: exactly-75
          text: Does an order of exactly $75 get free delivery?
          explanation: “Or more” already answers this, and her order is not exactly $75 on either reading.
        - id: members
          text: Do members get free delivery on smaller orders?
          explanation: The requirement says that they do, and she is not a member.
        - id: which-code
          text: Which page has the mistake in its code?
          explanation: Dele decides rules, not code. Neither page can be called wrong until the rule has one meaning.
      hints:
        - Suppose each page was built by a careful person. How could they disagree?
        - Work out how much this order is worth. Is there only one answer?
        - Find the question whose two possible answers give the two pages' results.
      explanation: The pages disagree, so something is wrong. But the requirement is ambiguous, so it cannot tell you which page.
  - id: expected-and-actual.work-out-total
    kind: task
    task:
      type: typed
      prompt: Dele has answered. Using his rule, how many dollars in all should this new customer pay?
      evidence: |
        “Standard delivery is $5. It is free for members, and from $75 **after discounts**.”

        The customer is not a member. He buys a $42 teapot and two star maps at $20 each. He uses the $10 coupon and standard delivery.
      accepted: ["77", "$77", "77.00", "$77.00", "77.0", "$ 77", "77$", "77 $", "77.00$", "77 dollars", "77 USD", "USD 77"]
      mistakes:
        - answers: ["72", "$72", "72.00", "$72.00"]
          explanation: That leaves out delivery. Compare the amount after the coupon with $75, not the amount before it.
        - answers: ["82", "$82", "82.00", "$82.00", "87", "$87", "87.00", "$87.00"]
          explanation: The coupon has not been taken off yet.
        - answers: ["57", "$57", "57.00", "$57.00"]
          explanation: There are two star maps in the order.
      hints:
        - Start by adding up the goods.
        - Take off the coupon before you think about delivery.
        - Does what is left reach the amount for free delivery? If not, there is one more thing to add.
      explanation: The goods cost $82. The coupon leaves $72, which is below $75, so delivery adds $5. The expected result is $77.
  - id: expected-and-actual.write-criterion
    kind: task
    task:
      type: gap
      prompt: Complete two acceptance criteria for the basket page, with amounts in dollars.
      evidence: Standard delivery is $5, and free from $75 after discounts. The customer is not a member, and has the $10 coupon.
      text: Given $80 of goods, when I apply the coupon, then the basket shows delivery of ${{charged}}. Given goods worth at least ${{lowest}}, when I apply the coupon, then the basket shows free delivery.
      gaps:
        - id: charged
          accepted: ["5", "5.00", "5.0", "$5", "$5.00", "five", "5 dollars"]
          mistakes:
            - answers: ["0", "0.00", "$0", "free"]
              explanation: That is what the basket shows today. Write what Dele's rule expects.
            - answers: ["75", "70"]
              explanation: Give only the price of delivery, not the value of the order.
          explanation: The coupon leaves $70, which is below $75, so delivery is charged.
        - id: lowest
          accepted: ["85", "85.00", "85.0", "$85", "$85.00", "85 dollars"]
          mistakes:
            - answers: ["75", "75.00", "$75"]
              explanation: The coupon would take that down to $65.
            - answers: ["65", "65.00", "$65"]
              explanation: You subtracted the coupon. The goods must be worth more than $75, to make up for it.
            - answers: ["86", "85.01"]
              explanation: “From $75” includes $75 itself, so a slightly smaller amount is enough.
          explanation: $85 less the $10 coupon is exactly $75, the lowest amount that gets free delivery.
      hints:
        - Use Dele's rule, not what the basket page shows today.
        - In both sentences, what counts is the amount left after the coupon.
        - For the second, find the smallest amount that still reaches $75 once $10 is gone.
      explanation: One example on each side of the rule leaves no room for a second reading. Today's basket page fails the first.
resolution:
  time: "23:48"
  title: One sentence, two readings
  body: Two developers had read the same sentence in two ways. The basket page counted before discounts, and the payment page after. Dele adds two words to the requirement, Tomas corrects the basket, and Priya returns the $5, because a promise is a promise. You can now work out an expected result, and find the question that a requirement has left open.
cards:
  - id: expected-and-actual.card-pass
    front: When does a test pass?
    back: When the actual result matches the expected result, even if that result is a refusal.
  - id: expected-and-actual.card-oracle
    front: What is a test oracle?
    back: A source that tells you the right result, such as a requirement or a calculation.
  - id: expected-and-actual.card-ambiguous
    front: A requirement has two possible meanings. What do you do?
    back: Ask the person who decides, and get the answer written down.
  - id: expected-and-actual.card-review
    front: Why review requirements before any code is written?
    back: A defect found then is repaired by changing words, before anything is built on it.
  - id: expected-and-actual.card-given-when-then
    front: What do Given, When and Then each describe?
    back: The starting situation, one action, and the result that you can observe.
questions:
  - id: expected-and-actual.question-refusal
    prompt: A customer may buy at most 10 of a product. You try 11, and the shop refuses with a clear message. What is the test's result?
    options:
      - id: passed
        text: It passed, because a refusal was expected
        correct: true
        explanation: The actual result matches the expected one.
      - id: failed-message
        text: It failed, because a warning message appeared
        explanation: A message is not a failure when the rule calls for it.
      - id: failed-purchase
        text: It failed, because you could not buy them
        explanation: A test is judged against the rule, not against what the customer wished for.
      - id: invalid
        text: It does not count, because 11 is not allowed
        explanation: Customers do try things that are not allowed, so the shop's answer needs testing.
  - id: expected-and-actual.question-then
    prompt: “Given a paid order, when the customer cancels it, then…” Which ending makes the best acceptance criterion?
    options:
      - id: observable
        text: the order page shows “Cancelled”
        correct: true
        explanation: Anyone can look at the page and agree on the result.
      - id: vague
        text: the cancellation works correctly
        explanation: “Correctly” hides the very thing that the criterion should say.
      - id: feeling
        text: the customer feels well looked after
        explanation: That is a good goal, but this test cannot observe it.
      - id: action
        text: the customer opens the list of orders
        explanation: That is another action. Then should give the shop's response.
  - id: expected-and-actual.question-silent
    prompt: No requirement says whether two coupons can be used together. The shop allows it. What should you do?
    options:
      - id: ask
        text: Ask the product manager what is intended
        correct: true
        explanation: The requirement is incomplete, and the answer affects money. The person who decides should fill the gap.
      - id: pass
        text: Pass it, since no written rule has been broken
        explanation: Silence is not permission. Nobody may have thought about it.
      - id: fail
        text: Fail it, since most shops allow only one
        explanation: Other shops give you a good reason to ask, but they do not set Moonbasket's rules.
      - id: copy
        text: Write down what it does as the expected result
        explanation: If you copy the actual result, the test passes whether the shop is right or wrong.
  - id: expected-and-actual.question-early
    prompt: Gift cards have been described in a document, but no code exists yet. What can a tester usefully do today?
    options:
      - id: review
        text: Read the document for gaps and double meanings
        correct: true
        explanation: A review finds defects while they are still only words.
      - id: wait
        text: Wait until there is a screen to try out
        explanation: By then, each unclear sentence has become code that someone must rewrite.
      - id: decide
        text: Rewrite the unclear rules as you think best
        explanation: You can suggest wording, but the product manager decides the rules.
      - id: actual
        text: Record the actual results for each rule
        explanation: An actual result needs something that runs. Today you can prepare only expected results.
  - id: expected-and-actual.question-two-pages
    prompt: A mug costs $15 on its own page and $18 in the basket. You have no price list. What do you know for certain?
    options:
      - id: something-wrong
        text: At least one price is wrong
        correct: true
        explanation: The product should agree with itself. You need another oracle to learn the right price.
      - id: basket-wrong
        text: The basket's price is wrong
        explanation: The price that you saw first is not always the right one.
      - id: page-wrong
        text: The mug's own page is wrong
        explanation: The basket decides what is charged, but it can be wrong too.
      - id: nothing
        text: Nothing, without a requirement
        explanation: Two pages that disagree are enough to show a problem.

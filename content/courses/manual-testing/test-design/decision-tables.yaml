id: decision-tables
title: The members who got express for nothing
topic: Decision tables
minutes: 10
scenario: delivery-rules
brief:
  time: "00:40"
  sender: warehouse
  message: Eleven express boxes tonight. Nine paid $12 for delivery. Two paid nothing. Tomas says he tested members, he tested big baskets and he tested express. All fine. The courier still wants paying for eleven.
steps:
  - id: decision-tables.conditions
    kind: text
    title: When one answer depends on several facts
    body: |
      “A customer may review a product if they are signed in and have not reviewed it before.”

      That sentence hides two questions. Each is a [condition](term:condition). What the shop then does is the [outcome](term:outcome). A [decision table](term:decision-table) lists every way to answer the questions.

      | Signed in? | First review? | Outcome |
      | --- | --- | --- |
      | Yes | Yes | Accept |
      | Yes | No | Refuse |
      | No | Yes | Ask to sign in |
      | No | No | Ask to sign in |

      Each row is a [rule](term:rule), and each rule becomes a [test case](term:test-case). Many teams turn the table on its side, with one rule in each column. It means the same.
  - id: decision-tables.count
    kind: text
    title: Make sure that no row is missing
    body: |
      Every yes-or-no condition doubles the number of rules.

      | Conditions | Multiply | Rules |
      | --- | --- | --- |
      | 1 | 2 | 2 |
      | 2 | 2 × 2 | 4 |
      | 3 | 2 × 2 × 2 | 8 |

      A condition with three possible answers multiplies by three instead.

      To list the rows, write Yes in the top half of the first column and No in the bottom half. In the next column, switch twice as often. Continue until the last column switches on every row.

      Fill in the outcomes **last**, from the [requirement](term:requirement). If it gives no outcome for a row, or gives two, you have found a question for Dele before running any test.
  - id: decision-tables.shorten
    kind: text
    title: When a condition does not matter
    body: |
      In the review table, a visitor who is not signed in gets the same outcome either way. Those two rows can be joined, with a dash that means “any answer”.

      | Signed in? | First review? | Outcome |
      | --- | --- | --- |
      | Yes | Yes | Accept |
      | Yes | No | Refuse |
      | No | – | Ask to sign in |

      You may also remove a row that cannot happen, such as a basket that is both empty and worth $75.

      Shorten with care. A dash says that the condition **should** not matter. In faulty code, it may. Where money is involved, test the full table.
  - id: decision-tables.coverage
    kind: text
    title: Count what you have tried
    body: |
      [Coverage](term:coverage) is the share of something that your tests have reached. Here, it is the rules tested, divided by all the rules.

      Suppose that you run five tests on the full review table.

      | Signed in? | First review? | Tests |
      | --- | --- | --- |
      | Yes | Yes | 4 |
      | Yes | No | 0 |
      | No | Yes | 1 |
      | No | No | 0 |

      You have reached 2 rules of 4, which is 50%. Repeating a rule adds nothing to that number.

      Always say what the coverage is **of**. Reaching 100% of these rules says nothing about the length of a comment, or anything else that the table leaves out.
  - id: decision-tables.count-rules
    kind: task
    task:
      type: typed
      prompt: Dele is planning refunds for the sale. How many rules does the full decision table have?
      evidence: |
        The refund depends on three conditions, and any mix of answers can happen.

        - Returned within 30 days, or later
        - Opened, or unopened
        - Paid by bank card, gift card or store credit
      accepted: ["12", "twelve", "12 rules", "twelve rules", "12 rows"]
      mistakes:
        - answers: ["7", "seven"]
          explanation: You added the answers. Each answer can meet every answer of the other conditions, so multiply.
        - answers: ["8", "eight"]
          explanation: That would be right for three yes-or-no conditions. One of these has three answers.
        - answers: ["3", "three"]
          explanation: That counts the conditions. A rule is one way to answer all of them.
      hints:
        - Count the possible answers to each condition.
        - How many rules would the first two conditions make alone?
        - Each of those rules appears once for every way to pay.
      explanation: 2 × 2 × 3 = 12 rules.
  - id: decision-tables.find-gap
    kind: task
    task:
      type: single
      prompt: Put this requirement into a table. For which customer does it give no outcome?
      evidence: |
        > Members may enter the sale at 20:00. Customers who are not members and do not get our newsletter may enter at 22:00.
      options:
        - id: newsletter-only
          text: Not a member, gets the newsletter
          correct: true
          explanation: The first sentence is only for members, and the second is only for people without the newsletter.
        - id: both
          text: A member, gets the newsletter
          explanation: The first sentence covers every member, with or without the newsletter.
        - id: member-only
          text: A member, does not get the newsletter
          explanation: The newsletter is not mentioned for members, because it does not matter. They enter at 20:00.
        - id: neither
          text: Not a member, does not get the newsletter
          explanation: The second sentence describes exactly this customer.
      hints:
        - There are two conditions, so there are four rows.
        - Write a time beside each row, using only what the text says.
        - The first sentence fills two rows, and the second fills one.
      explanation: Three rows have a time and one has none. Ask Dele, or a developer will have to guess.
  - id: decision-tables.fill-outcomes
    kind: task
    task:
      type: gap
      prompt: Now build the table for Rosa's problem. Fill in these three delivery prices, in dollars.
      evidence: |
        Standard delivery costs **$5**. It is free for members, and for goods of $75 or more after discounts. Express costs **$12** for everyone. Nobody here has a coupon.

        Type 0 for free.
      text: A member with $30 of goods pays ${{member-standard}} for standard. A non-member with $30 pays ${{other-standard}} for standard. A member with $90 pays ${{member-express}} for express.
      gaps:
        - id: member-standard
          accepted: ["0", "0.00", "$0", "$0.00", "zero", "free", "nothing"]
          mistakes:
            - answers: ["5", "$5", "5.00"]
              explanation: A member does not need a large basket as well. Either condition is enough.
          explanation: Membership alone makes standard delivery free.
        - id: other-standard
          accepted: ["5", "5.00", "$5", "$5.00", "five"]
          mistakes:
            - answers: ["0", "free"]
              explanation: This customer meets neither condition for free delivery.
          explanation: With no membership and a small basket, the usual price applies.
        - id: member-express
          accepted: ["12", "12.00", "$12", "$12.00", "twelve"]
          mistakes:
            - answers: ["0", "free"]
              explanation: The two reasons for free delivery apply only to standard.
            - answers: ["7", "$7", "7.00"]
              explanation: Nothing says that the standard price is taken off express.
          explanation: Express has one price, whatever the other conditions are.
      hints:
        - Look at the kind of delivery first.
        - Which kind has exceptions to its price? Is one exception enough?
        - “For everyone” has no exceptions.
      explanation: The outcomes come from the requirement. Write them before you look at what the shop charges.
  - id: decision-tables.measure-coverage
    kind: task
    task:
      type: single
      prompt: Here are Tomas's five tests. What is their coverage of the full table of three yes-or-no conditions?
      evidence: |
        The conditions are membership, goods of $75 or more, and express delivery.

        | Member? | Goods | Delivery |
        | --- | --- | --- |
        | No | $20 | Standard |
        | Yes | $20 | Standard |
        | No | $90 | Standard |
        | No | $20 | Express |
        | No | $45 | Express |
      options:
        - id: half
          text: 50%
          correct: true
          explanation: The last two tests are the same rule, so he reached 4 of the 8.
        - id: five-eighths
          text: 62.5%
          explanation: That counts five tests as five rules. $20 and $45 are both below $75.
        - id: all
          text: 100%
          explanation: Every condition has been both Yes and No, but a rule is a whole row of answers.
        - id: four-fifths
          text: 80%
          explanation: That divides by the number of tests. Divide by the number of rules in the full table.
      hints:
        - Rewrite each test as three answers of yes or no.
        - Cross out any test that repeats another one's answers.
        - Divide the rules that remain by the size of the full table.
      explanation: Tomas tried each condition alone. He never tried two Yes answers together.
  - id: decision-tables.find-failures
    kind: task
    task:
      type: multi
      prompt: You run the four rules that Tomas missed, and note the delivery price. Which results are failures?
      evidence: Standard is free for members, or from $75. Otherwise it is $5. Express is $12 for everyone.
      options:
        - id: member-large-standard
          text: Member, $90, standard, charged $0
          explanation: This customer has two reasons for free standard delivery, so the result is right.
        - id: member-small-express
          text: Member, $20, express, charged $0
          correct: true
          explanation: Express should cost $12, for members too.
        - id: other-large-express
          text: Non-member, $90, express, charged $12
          explanation: A large basket makes only standard delivery free, so the result is right.
        - id: member-large-express
          text: Member, $90, express, charged $0
          correct: true
          explanation: Neither membership nor a large basket changes the price of express.
      hints:
        - Work out each expected price before you read what was charged.
        - A charge of nothing is right for only one kind of delivery.
        - More than one result differs from your expected price.
      explanation: Both failures have a member and express together. The size of the basket makes no difference.
resolution:
  time: "01:12"
  title: Right answers, wrong order
  body: The new code asked “Is this a member?” first, answered “free”, and never asked about express. Each condition worked alone, so Tomas's tests passed. He swaps two lines, and you run all eight rules. “Eleven boxes, eleven fees,” says Rosa the next night. You can now turn a tangled requirement into a table that shows what nobody has tried.
cards:
  - id: decision-tables.card-when
    front: When is a decision table the right tool?
    back: When an outcome depends on several conditions together.
  - id: decision-tables.card-rule
    front: What is one rule in a decision table?
    back: One set of answers to the conditions, with its outcome.
  - id: decision-tables.card-count
    front: How do you find the number of rules in a full decision table?
    back: Multiply the numbers of possible answers to each condition.
  - id: decision-tables.card-dash
    front: What does a dash mean in a decision table?
    back: That condition should make no difference to this rule's outcome.
  - id: decision-tables.card-coverage
    front: How do you calculate the coverage of a decision table?
    back: Divide the number of different rules tested by the number of rules in the table.
questions:
  - id: decision-tables.question-add-condition
    prompt: A full decision table has 8 rules. The team adds one more yes-or-no condition. How many rules does it have now?
    options:
      - id: sixteen
        text: "16"
        correct: true
        explanation: Every existing rule appears twice, once with Yes and once with No.
      - id: nine
        text: "9"
        explanation: A condition is not one more rule. It splits every rule in two.
      - id: ten
        text: "10"
        explanation: This adds the two answers, but they must be multiplied.
      - id: sixty-four
        text: "64"
        explanation: This multiplies by 8. The new condition has only two answers.
  - id: decision-tables.question-best-use
    prompt: Which requirement gains most from a decision table?
    options:
      - id: loan
        text: A loan's approval depends on income, age and past debts
        correct: true
        explanation: Several conditions decide one outcome together.
      - id: length
        text: A name must have between 2 and 40 characters
        explanation: That is one range, which suits classes and boundary values.
      - id: speed
        text: A search must show its results in two seconds
        explanation: That is a measurement, with no conditions to combine.
      - id: logo
        text: The logo must appear at the top of every page
        explanation: The outcome never changes, so a checklist is enough.
  - id: decision-tables.question-conflict
    prompt: One sentence says, “Members always get a free gift.” Another says, “Orders with a coupon never get one.” What should you do about a member with a coupon?
    options:
      - id: ask
        text: Ask the product manager which of the two outcomes is meant
        correct: true
        explanation: The row has two outcomes, which is a defect in the requirement.
      - id: first
        text: Expect a gift, because that sentence comes first
        explanation: The order of the sentences does not say which one wins.
      - id: product
        text: Try it, and write down what the shop does as expected
        explanation: The shop would then be its own oracle, and the test could never fail.
      - id: remove
        text: Remove the row, because it cannot happen
        explanation: A member can easily type a coupon. The row is unclear, but it is possible.
  - id: decision-tables.question-join
    prompt: Which rows of this table can be joined with a dash?
    evidence: |
      | In stock? | Member? | Outcome |
      | --- | --- | --- |
      | Yes | Yes | Ship today |
      | Yes | No | Ship tomorrow |
      | No | Yes | Refuse |
      | No | No | Refuse |
    options:
      - id: no-stock
        text: The two that are out of stock
        correct: true
        explanation: They differ in one condition and have the same outcome.
      - id: stock
        text: The two that are in stock
        explanation: Both ship, but on different days. Membership matters there.
      - id: members
        text: The two that are for members
        explanation: One ships and one is refused, so the stock matters.
      - id: others
        text: The two that are for non-members
        explanation: Sharing an answer is not enough. The outcomes must be the same.
  - id: decision-tables.question-full-coverage
    prompt: You tested every rule of a table that asks, “Goods of $75 or more?”, using baskets of $20 and $90. Which defect could you still have missed?
    options:
      - id: edge
        text: The code checks for more than $75
        correct: true
        explanation: Only a basket of exactly $75 shows that. A table needs boundary tests beside it.
      - id: ignored
        text: The code ignores the value of the goods
        explanation: The $20 and $90 baskets would then get the same outcome, and a rule would fail.
      - id: reversed
        text: The code checks for less than $75 instead
        explanation: Both baskets would get the wrong outcome.
      - id: hundred
        text: The code checks for $100 or more instead
        explanation: The $90 basket would get the wrong outcome.

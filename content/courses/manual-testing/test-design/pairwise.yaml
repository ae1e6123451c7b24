id: pairwise
title: Too many ways to pay, and one hour
topic: Pairwise testing
minutes: 10
scenario: delivery-rules
brief:
  time: "01:00"
  sender: test-lead
  message: The sale's payment page is on staging. Three kinds of device, three ways to pay (card, wallet app or voucher), two kinds of delivery, with or without gift wrap. Each order takes about five minutes, and staging closes in an hour. Which orders will you leave out, and why?
steps:
  - id: pairwise.explosion
    kind: text
    title: Choices multiply
    body: |
      A thing that you can vary in a test is a [parameter](term:parameter). One value for each parameter makes a [combination](term:combination). The shop's printed gift note has three parameters.

      | Parameter | Values |
      | --- | --- |
      | Paper | White, Blue |
      | Ink | Black, Gold |
      | Size | Small, Large |

      That makes 2 × 2 × 2 = 8 combinations. With ten such parameters, there would be 1,024.

      Luckily, most [failures](term:failure) need only one value, or two values that meet. Gold ink may smear on blue paper, whatever the size. So you can aim to try every **pair** of values, instead of every combination. That is [pairwise](term:pairwise) testing.
  - id: pairwise.four-tests
    kind: text
    title: One test covers several pairs
    body: |
      These four tests contain every pair. A grid of tests like this is often called a test [matrix](term:matrix).

      | Paper | Ink | Size |
      | --- | --- | --- |
      | White | Black | Small |
      | White | Gold | Large |
      | Blue | Black | Large |
      | Blue | Gold | Small |

      Check it by hiding one column with your finger. The other two show all four of their pairs, whichever column you hide.

      It works because each row does three jobs. The first row covers white with black, white with small, and black with small.

      The saving grows quickly. For ten parameters with two values each, six well-chosen tests cover every pair.
  - id: pairwise.tools
    kind: text
    title: Let a tool do the arranging
    body: |
      Testers rarely build a large matrix by hand. Free tools, such as PICT, do it from a list. Your part is to write that list well.

      1. Choose the parameters that could affect each other.
      2. Give each a few values, one per [equivalence class](term:equivalence-class).
      3. Add a [constraint](term:constraint) for anything impossible, such as “gold ink is not sold in the small size”.

      Do not just delete an impossible row afterward. Its other pairs would disappear with it.

      Without constraints, you can work out a minimum size. The two parameters with the most values must meet in every way. With 5 papers and 4 inks, you need at least 20 tests.
  - id: pairwise.limits
    kind: text
    title: What pairs can miss
    body: |
      Look for **blue, gold and large** together in the four tests. It is not there. A failure that needs all three values would escape.

      So add by hand the combinations that matter most, such as the one that most customers choose, or one that failed before.

      | The parameters | Use |
      | --- | --- |
      | Decide the outcome together | A decision table |
      | Should work in any mix | Pairwise |

      A [decision table](term:decision-table) suits prices, where each [rule](term:rule) has its own answer. Pairwise suits devices and settings, where you are looking for a surprise. In both, you still work out every [expected result](term:expected-result) yourself.
  - id: pairwise.count-both
    kind: task
    task:
      type: gap
      prompt: Size up Maren's job. How many tests does each approach need?
      evidence: |
        | Parameter | Values |
        | --- | --- |
        | Device | Phone, Tablet, Laptop |
        | Payment | Card, Wallet, Voucher |
        | Delivery | Standard, Express |
        | Wrap | Yes, No |
      text: Trying every combination takes {{all}} tests. Covering every pair takes at least {{pairs}}.
      gaps:
        - id: all
          accepted: ["36", "thirty-six", "thirty six"]
          mistakes:
            - answers: ["10", "ten"]
              explanation: That adds the values. Each value can meet all the others, so multiply.
            - answers: ["16", "sixteen"]
              explanation: That gives every parameter two values. Two of them have three.
          explanation: 3 × 3 × 2 × 2 = 36, which is three hours of orders.
        - id: pairs
          accepted: ["9", "nine"]
          mistakes:
            - answers: ["3", "three"]
              explanation: That is enough to use each value once, but not for each device to meet each payment.
            - answers: ["6", "six"]
              explanation: Use the two parameters with the most values, and multiply them.
            - answers: ["18", "eighteen"]
              explanation: Pairwise does not simply halve the work. The two largest parameters set the minimum.
          explanation: Three devices must each meet three payments. The smaller parameters fit into those same rows.
      hints:
        - For every combination, all four parameters count.
        - For pairs, find the two parameters with the most values.
        - A single test can hold only one pair from those two.
      explanation: Nine orders take 45 minutes, which fits Maren's hour.
  - id: pairwise.complete-matrix
    kind: task
    task:
      type: single
      prompt: You practice on the sale's email first. Which fourth test completes all the pairs?
      evidence: |
        | Language | Theme | Reader |
        | --- | --- | --- |
        | English | Light | Member |
        | Spanish | Light | Guest |
        | Spanish | Dark | Member |
      options:
        - id: english-dark-guest
          text: English, Dark, Guest
          correct: true
          explanation: It adds English with Dark, English with Guest, and Dark with Guest.
        - id: english-dark-member
          text: English, Dark, Member
          explanation: It adds English with Dark, but a guest still never meets English or Dark.
        - id: spanish-dark-guest
          text: Spanish, Dark, Guest
          explanation: It adds Dark with Guest, but English still meets neither of them.
        - id: english-light-guest
          text: English, Light, Guest
          explanation: It adds English with Guest, but Dark still meets neither of them.
      hints:
        - Hide one column, and list the four pairs that the other two should show.
        - Do that for each column. One pair is missing each time.
        - One row can hold all three missing pairs.
      explanation: Any new row adds something, but only one holds all three missing pairs.
  - id: pairwise.impossible-row
    kind: task
    task:
      type: single
      prompt: For a test of the sign-in page, your tool suggests “Laptop, Face scan, Spanish”. Moonbasket offers face scan only on phones. What should you do?
      options:
        - id: constraint
          text: Add a constraint and let the tool make a new matrix
          correct: true
          explanation: The tool then moves the row's possible pairs into tests that you can run.
        - id: delete
          text: Delete that row and run all the remaining ones
          explanation: It may be the only row in which Spanish meets Laptop, or meets Face scan.
        - id: fail
          text: Run that row and record it as a failed test
          explanation: The product is not meant to do this, so nothing has failed.
        - id: drop-value
          text: Take Face scan out of the list of values
          explanation: Then it would not be tested on phones either.
      hints:
        - This row holds three pairs. How many of them are impossible?
        - The possible pairs still need a place somewhere.
        - The tool knows only what you have told it.
      explanation: Tell the tool what cannot happen, so that it still covers everything that can.
  - id: pairwise.what-is-promised
    kind: task
    task:
      type: multi
      prompt: Your matrix covers every pair of device, payment, delivery and wrap. Which two of these situations is it certain to include?
      options:
        - id: single-value
          text: An order that is paid with a voucher
          correct: true
          explanation: Every value appears in several pairs, so each value is tried.
        - id: pair
          text: A wrapped order placed on a laptop
          correct: true
          explanation: This is one pair, from two of your parameters.
        - id: triple
          text: A wrapped express order on a phone
          explanation: These are three values. Each pair appears somewhere, but perhaps never in the same row.
        - id: unlisted
          text: A card order placed by a member
          explanation: Membership is not one of your parameters, so the matrix promises nothing about it.
      hints:
        - Count the values that each situation needs at the same time.
        - The promise stops at two.
        - Check also that each value belongs to one of the four parameters.
      explanation: Pairwise covers single values and pairs of the parameters that you listed. Anything more is luck, unless you add it.
  - id: pairwise.find-pair
    kind: task
    task:
      type: single
      prompt: You run nine orders, and two fail. Which pair appears in both failures and in no passing order?
      evidence: |
        ```text
        Device Payment Delivery Wrap Result
        Phone  Card    Standard No   Pass
        Phone  Wallet  Express  Yes  FAIL
        Phone  Voucher Standard Yes  Pass
        Tablet Card    Express  Yes  Pass
        Tablet Wallet  Standard Yes  FAIL
        Tablet Voucher Express  No   Pass
        Laptop Card    Standard Yes  Pass
        Laptop Wallet  Standard No   Pass
        Laptop Voucher Express  No   Pass
        ```
      options:
        - id: wallet-wrap
          text: Wallet with gift wrap
          correct: true
          explanation: Both failures have it. The wallet passes without wrap, and wrap passes with other payments.
        - id: phone-wallet
          text: Phone with wallet
          explanation: This fits the first failure, but the second was on a tablet.
        - id: express-wrap
          text: Express with gift wrap
          explanation: That pair passed on the tablet, and one failure had standard delivery.
        - id: wallet-standard
          text: Wallet with standard delivery
          explanation: That pair passed on the laptop, and one failure had express delivery.
      hints:
        - Compare the two failing rows, column by column.
        - Ignore any column in which they differ.
        - Check that what they share never appears together in a passing row.
      explanation: The shared pair is your suspect. Confirm it with one more order that uses the pair on a laptop, because several values changed between rows.
resolution:
  time: "01:54"
  title: Ten orders instead of thirty-six
  body: Your tenth order, a wrapped one paid by wallet on a laptop, fails too. The wallet was asked for the total before the price of the wrapping was added, so the two amounts disagreed and the payment was refused. You tell Maren what you found, and that you covered pairs but not every combination. You can now shrink a huge set of tests, and say what the smaller set promises.
cards:
  - id: pairwise.card-promise
    front: What does a pairwise set of tests promise?
    back: For any two parameters, every pair of their values appears in at least one test.
  - id: pairwise.card-why
    front: Why does pairwise testing find so much with so few tests?
    back: Most failures need only one value, or two values together.
  - id: pairwise.card-minimum
    front: With no constraints, what is the fewest tests that a pairwise set could have?
    back: The numbers of values of the two largest parameters, multiplied.
  - id: pairwise.card-constraint
    front: What is a constraint in pairwise testing?
    back: A statement that certain values cannot occur together.
  - id: pairwise.card-miss
    front: Which failures can a pairwise set miss among its own parameters?
    back: Those that need three or more particular values at once.
questions:
  - id: pairwise.question-minimum
    prompt: An app has 4 languages, 3 text sizes and 2 themes. What is the fewest tests that can cover every pair?
    options:
      - id: twelve
        text: "12"
        correct: true
        explanation: Each of 4 languages must meet each of 3 sizes, and the themes fit into those rows.
      - id: twenty-four
        text: "24"
        explanation: That is every combination.
      - id: nine
        text: "9"
        explanation: That adds the values, and is too few for the pairs of language and size.
      - id: four
        text: "4"
        explanation: That uses every value once, but misses most pairs.
  - id: pairwise.question-pairs-in-row
    prompt: One test uses a tablet, Spanish, large text and the dark theme. How many pairs of values does it cover?
    options:
      - id: six
        text: Six
        correct: true
        explanation: The tablet meets three values, Spanish meets two more, and large text meets one more.
      - id: two
        text: Two
        explanation: This splits the four values into two couples, but each value meets all the others.
      - id: three
        text: Three
        explanation: This counts only neighbors in the list. The first and last values meet too.
      - id: twelve
        text: Twelve
        explanation: This counts every pair twice, once in each direction.
  - id: pairwise.question-wrong-tool
    prompt: Three yes-or-no conditions decide a tax, and the law gives each of the eight combinations its own rate. How should you test it?
    options:
      - id: all
        text: Test all eight, from a decision table
        correct: true
        explanation: Each combination has its own outcome, so each one needs a test.
      - id: pairs
        text: Test four that cover all of the pairs
        explanation: Four of the rates would never be checked.
      - id: extremes
        text: Test all Yes, and then test all No
        explanation: This uses every value, but checks only two of the rates.
      - id: common
        text: Test the three that customers meet most
        explanation: The rare rates must be right too, and eight tests are few.
  - id: pairwise.question-popular
    prompt: Most customers buy on a phone, by card, with standard delivery. Your pairwise matrix has no row with all three. What do you do?
    options:
      - id: add
        text: Add that combination as one more test of its own
        correct: true
        explanation: The matrix is a starting point. A failure here would hurt most customers.
      - id: trust
        text: Leave it, as its pairs are all covered
        explanation: The pairs are covered, but the three values may still fail together.
      - id: replace
        text: Put it in place of the least likely row
        explanation: The row that you remove may hold pairs found nowhere else.
      - id: tool-bug
        text: Report that the tool has a defect
        explanation: The tool promised pairs, and it delivered them.
  - id: pairwise.question-values
    prompt: One of your parameters is the value of a basket, which can be almost any amount. What do you give the pairwise tool?
    options:
      - id: classes
        text: One amount from each valid class
        correct: true
        explanation: A few values that stand for their classes keep the matrix small and useful.
      - id: every-dollar
        text: Every whole dollar from $1 to $100
        explanation: Each of 100 values would have to meet all the others, making hundreds of tests.
      - id: average
        text: Only the amount of an average order
        explanation: With one value, the parameter no longer varies.
      - id: invalid
        text: Mostly amounts that must be refused
        explanation: A refusal ends the test early, so the other pairs in that row are never really tried.

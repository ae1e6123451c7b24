id: what-testers-do
title: Three lanterns for the price of one
topic: What a tester does
minutes: 8
brief:
  time: "22:05"
  sender: warehouse
  message: You're the new tester? Good. Order 6027. Three lanterns in the box, one on the bill. Other orders look fine. I'm not closing this box until somebody tells me why.
steps:
  - id: what-testers-do.compare
    kind: text
    title: Start by comparing
    body: |
      Welcome to Moonbasket, an online shop that sells things for the night. A Camp lantern costs $24.99. Here is what three orders were charged, before delivery.

      | Lanterns | Should cost | Charged |
      | --- | --- | --- |
      | 1 | $24.99 | $24.99 |
      | 2 | $49.98 | $49.98 |
      | 3 | $74.97 | ==$24.99== |

      You have just done some [testing](term:testing). You compared what should happen with what did happen, and you needed no programming to do it.

      Notice that two correct orders said nothing about the third. Testing can show that a problem exists. It can never prove that none is left.
  - id: what-testers-do.chain
    kind: text
    title: Three words for “it's broken”
    body: |
      Software follows written instructions, called code. Developers write it, and like all people they make mistakes. Last month, one went like this:

      1. Tomas, one of our developers, misread the $5 delivery price as $50. A person's mistake is an [error](term:error).
      2. So he wrote 50 in the code. The flaw left in the work is a [defect](term:defect), or **bug**.
      3. A customer was asked to pay $50 for delivery. Wrong behavior of the running product is a [failure](term:failure).

      A defect can stay hidden for months. It causes a failure only when someone does the thing that reaches it.
  - id: what-testers-do.evidence
    kind: text
    title: You find when, they find where
    body: |
      “Prices are broken” gives Tomas thousands of lines of code to search. So a tester tries again, changing **one thing at a time**. With last month's bug, it looked like this:

      | Product | Delivery | Its price |
      | --- | --- | --- |
      | Lantern | Express | Right |
      | Lantern | Standard | ==Wrong== |
      | Tea | Standard | ==Wrong== |

      Changing the product made no difference. Changing the delivery did. Now Tomas knew where to look.

      Finding the defect in the code and removing it is [debugging](term:debugging), and that is his job. Yours is to show when the failure happens, and afterward to check that it has gone.
  - id: what-testers-do.qa-and-qc
    kind: text
    title: Catch it, then prevent it
    body: |
      Think of a bakery. Tasting the bread finds a salty loaf. Labeling the salt and sugar jars prevents the next one.

      [Quality control](term:quality-control) (QC) is the tasting. It examines **the product** to find defects. Testing belongs here.

      [Quality assurance](term:quality-assurance) (QA) is the labeling. It improves **the way the team works**, so that fewer defects are made. After the $50 delivery, the team agreed that a second person reads every price change. That agreement is QA.

      Job ads often say “QA engineer” when they mean a tester. In that job you will do some of both.
  - id: what-testers-do.name-the-parts
    kind: task
    task:
      type: match
      prompt: Maren, your test lead, tells you about an old problem with passwords. Name each part of her story.
      evidence: The shop should accept passwords of up to **64** characters.
      pairs:
        - id: misheard
          left: A developer hears “64” as “16”
          right: Error
          explanation: This happened in a person's head. Nothing had been written yet, so there was no defect.
        - id: wrong-limit
          left: The code sets the limit to 16
          right: Defect
          explanation: The flaw sits in the code even when nobody uses the shop. It is not yet something a customer sees.
        - id: refused
          left: A 20-character password is refused
          right: Failure
          explanation: The running shop behaves wrongly. People often call this the bug, but it is the bug's effect.
        - id: corrected
          left: Tomas finds the line and corrects it
          right: Debugging
          explanation: This is the repair. It removes the problem, so it is not a link in the chain that caused it.
      hints:
        - Three parts describe how the problem arose. One describes how it ended.
        - Ask where each part happens. In a mind, in the code or on a screen?
        - Start with the only part that a customer could notice, and work backward.
      explanation: A person's error put a defect in the code. A long password reached that defect and caused a failure. Debugging removed the defect.
  - id: what-testers-do.order-the-story
    kind: task
    task:
      type: order
      prompt: Here is the life of another bug. Put its events in order, earliest first.
      items:
        - id: misreads
          text: A developer misreads the rule for returns
          explanation: The human error comes first. It is the reason the code is written wrongly.
        - id: writes
          text: The code is written with 3 days instead of 30
          explanation: The defect comes from the misreading, and must exist before it can affect anyone.
        - id: refuses
          text: The shop refuses a return on day 5 for the first time
          explanation: A failure needs a defect that is already in the code.
        - id: reports
          text: A tester repeats the refusal and reports it
          explanation: The tester can repeat a failure only after it has happened once.
        - id: repairs
          text: The developer reads the report and corrects the code
          explanation: Debugging starts from the report, so it comes last.
      hints:
        - For each event, ask what had to happen before it.
        - We notice a problem on the screen first, but that is not where it begins.
        - Build the chain of error, defect and failure. Then add what the team does about it.
      explanation: Error, defect, failure, report, repair. A team discovers the chain from its visible end, but it always starts earlier.
  - id: what-testers-do.pick-assurance
    kind: task
    task:
      type: multi
      prompt: The team has four plans for this week. Which two are quality assurance rather than quality control?
      options:
        - id: examples-first
          text: Agree to write an example for each new rule before coding it
          correct: true
          explanation: This changes how the team works, so fewer rules are misread.
        - id: teach-rules
          text: Start teaching every new developer the shop's price rules
          correct: true
          explanation: Training prevents errors. No product is being examined.
        - id: try-basket
          text: Try the new basket on three phones before customers get it
          explanation: It happens early, but it still examines a product that has been made. That is QC.
        - id: compare-bills
          text: Compare all of yesterday's bills with the shop's price list
          explanation: This looks for wrong results that already exist. Finding is QC, however carefully it is done.
      hints:
        - Think of the bakery. Which plans are tasting, and which are labeling?
        - Ask whether a plan needs something already built to look at.
        - Keep the plans that would make a future mistake less likely.
      explanation: QA works on the team's habits to prevent defects. QC examines the product to find them.
  - id: what-testers-do.correct-charge
    kind: task
    task:
      type: typed
      prompt: Back to Rosa's problem. You try an order yourself. How many dollars should these lanterns cost, before delivery?
      evidence: |
        One lantern costs **$24.99**.

        1. You add **3** on the product page.
        2. In the basket, you change the quantity to **2**.
        3. The shop charges **$74.97**.
      accepted: ["49.98", "$49.98", "$ 49.98", "49.98$", "49.98 $", "49.98 dollars", "49.98 USD", "USD 49.98"]
      mistakes:
        - answers: ["74.97", "$74.97"]
          explanation: That is what the shop charged. Work out the right amount yourself, without trusting the screen.
        - answers: ["24.99", "$24.99"]
          explanation: That is the amount charged too much. The question asks for the whole correct price.
        - answers: ["54.98", "$54.98"]
          explanation: You added $5 for delivery. Count only the lanterns.
      hints:
        - Ignore what the shop charged. It may be wrong.
        - How many lanterns will Rosa put in the box?
        - Multiply the final quantity by the price of one lantern.
      explanation: Two lanterns cost 2 × $24.99 = $49.98. The shop charged for three, so this defect can also make customers pay too much.
  - id: what-testers-do.find-the-trigger
    kind: task
    task:
      type: single
      prompt: You try four more orders. Which message to Tomas fits all of your evidence?
      evidence: |
        | First added | Changed to | Charged for |
        | --- | --- | --- |
        | 1 | No change | 1 |
        | 3 | No change | 3 |
        | 1 | 3 | 1 |
        | 2 | 1 | 2 |
      options:
        - id: change-ignored
          text: The charge ignores any change of quantity made in the basket
          correct: true
          explanation: Both changed orders were charged for the first quantity. Both unchanged orders were right.
        - id: three-lanterns
          text: The charge is wrong whenever someone buys three lanterns
          explanation: That fits Rosa's order, but three lanterns with no change were charged correctly. One example is not a pattern.
        - id: always-one
          text: The charge is always for one lantern, whatever the quantity
          explanation: Two rows were charged for more than one. A message must fit every row, not only some.
        - id: increase-only
          text: The charge is wrong only when the quantity is increased
          explanation: Going down from 2 to 1 failed too. This message would hide the customers who pay too much.
      hints:
        - First decide which rows are failures.
        - Two rows end with three lanterns. What is different about them?
        - Test each message against every row. One row that disagrees rules it out.
      explanation: The failure appears when the quantity changes, up or down. You found that without reading any code.
resolution:
  time: "22:31"
  title: Rosa closes the box
  body: Tomas needed five minutes. He had assumed that nobody changes a quantity in the basket (the error), so his code kept the first price (the defect), and order 6027 was charged for one lantern (the failure). You repeat your orders after his repair, and every charge is right. You can now turn “it's broken” into evidence that a developer can use.
cards:
  - id: what-testers-do.card-error
    front: In the chain that leads to a failure, what is the error?
    back: A person's mistake, such as misreading a rule.
  - id: what-testers-do.card-defect-failure
    front: How does a defect differ from a failure?
    back: A defect is the flaw in the code or document. A failure is the wrong behavior it causes when the product runs.
  - id: what-testers-do.card-debugging
    front: What is debugging?
    back: Finding the defect behind a failure and removing it.
  - id: what-testers-do.card-qa-qc
    front: How does QA differ from QC?
    back: QA improves the way of working to prevent defects. QC examines the product to find them.
  - id: what-testers-do.card-proof
    front: What can testing never prove?
    back: That no defects are left. It tells you only about what you tried.
questions:
  - id: what-testers-do.question-leap-day
    prompt: New code would print the wrong date on February 29. It has never run on that day. What exists so far?
    options:
      - id: defect-only
        text: A defect, but no failure
        correct: true
        explanation: The flaw is in the code, but nothing has reached it yet.
      - id: failure-only
        text: A failure, but no defect
        explanation: This swaps the words. A failure is wrong behavior, and there has been none.
      - id: both
        text: Both a defect and a failure
        explanation: A failure that could happen is not yet a failure. The flawed code must run first.
      - id: neither
        text: No defect and no failure
        explanation: A defect exists whether or not anyone has noticed it.
  - id: what-testers-do.question-forty-checks
    prompt: You tried 40 different orders, and all were correct. What can you honestly tell the team?
    options:
      - id: none-seen
        text: I saw no failures in these 40 orders
        correct: true
        explanation: It says what you tried and what you saw, and claims nothing more.
      - id: no-defects
        text: The code for orders has no defects left
        explanation: Order 41 might reach a defect that your 40 did not.
      - id: no-errors
        text: The developers made no errors this time
        explanation: You observed the product. An error may have left a defect that you have not reached.
      - id: wasted
        text: These 40 orders taught us nothing
        explanation: Learning what works is useful too. It helps the team decide what to do next.
  - id: what-testers-do.question-debugging
    prompt: The search page freezes. Which of these activities is debugging?
    options:
      - id: trace-code
        text: Tracing the freeze to a line of code and repairing it
        correct: true
        explanation: Debugging locates the defect and removes it.
      - id: try-words
        text: Searching for different words to see which ones freeze it
        explanation: This is testing. It shows when the failure happens, not where the defect is.
      - id: try-after
        text: Searching again after the repair to see if it still freezes
        explanation: Checking a repair is testing. It changes nothing in the code.
      - id: write-steps
        text: Writing down the steps that lead to the freeze
        explanation: This is reporting. It gives debugging a place to start.
  - id: what-testers-do.question-one-change
    prompt: Paying fails on your phone with a gift card. It works on your laptop with a bank card. Which try best narrows the cause?
    options:
      - id: one-change
        text: Your phone with the bank card
        correct: true
        explanation: Only the card differs from the failed try, so the result tells you whether the card matters.
      - id: two-changes
        text: A tablet with a new bank card
        explanation: Both the device and the card change again. If it works, you still won't know which one mattered.
      - id: repeat-working
        text: Your laptop with the bank card again
        explanation: You know that this works. Repeating it does not separate the device from the card.
      - id: change-everything
        text: A friend's laptop with their own card
        explanation: This changes the device, the card and the customer at once, so it cannot point to one of them.
  - id: what-testers-do.question-prevention
    prompt: Wrong prices have reached the shop three times this year. Which response is quality assurance?
    options:
      - id: change-process
        text: Changing how prices are handed to developers
        correct: true
        explanation: It improves the way of working where the errors begin.
      - id: check-prices
        text: Checking every price that is in the shop today
        explanation: This examines the product, so it is QC. It won't prevent a fourth mistake.
      - id: correct-prices
        text: Correcting the wrong prices in the shop's code
        explanation: That repairs these defects, and leaves the habit that made them.
      - id: refund
        text: Refunding the customers who paid too much
        explanation: That is fair to them, but it deals with the failure and not with its cause.

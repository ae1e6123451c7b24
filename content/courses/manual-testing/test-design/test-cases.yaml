id: test-cases
title: The test that only Maren could run
topic: Test cases and checklists
minutes: 9
scenario: search-and-browse
brief:
  time: "23:20"
  sender: support
  message: I offered to help test the sale, and Maren gave me one of her old notes. It says, “Check that the coupon works.” At ten it worked. At eleven it said, “You have already used NIGHT10.” Did I break the shop? I only did the same thing twice.
steps:
  - id: test-cases.anatomy
    kind: text
    title: Write it for a stranger
    body: |
      A [scenario](term:scenario) names something to test, such as “a customer chooses express delivery”. A [test case](term:test-case) spells out one way to test it, so that anyone gets the same answer.

      > **TC-12. A member pays for express delivery**
      >
      > **Before:** Signed in as a member. The basket is empty.
      >
      > 1. Add one Cloud pillow ($32).
      > 2. Open the basket.
      > 3. Choose express delivery.
      >
      > **Expected:** Delivery is $12. The total is $44.

      The title says what is checked. Each step is one action. The [expected result](term:expected-result) is something that you can see and compare. “Works correctly” would leave the reader to guess.
  - id: test-cases.preconditions
    kind: text
    title: Say where it starts
    body: |
      The “Before” line holds the [preconditions](term:precondition), the things that must be true before step 1. The accounts, products and values that a test uses are its [test data](term:test-data).

      See what happens to TC-12 when nobody mentions the empty basket.

      | Basket at the start | Total | Tester says |
      | --- | --- | --- |
      | Empty | $44 | Pass |
      | One $9 candle | $53 | ==Fail== |

      The shop was right both times. The test was wrong.

      A good case is **repeatable** and **independent**. It does not rely on another case running first. If it uses something up, it says how to get a fresh one. Use made-up people, never a real customer's details.
  - id: test-cases.results
    kind: text
    title: Pass, fail or neither
    body: |
      Each time you run a case, record the result and the [build](term:build).

      | Result | Meaning |
      | --- | --- |
      | Passed | The actual result matched |
      | Failed | The actual result differed |
      | Blocked | Something stopped you from checking |
      | Not run | You have not tried yet |

      Suppose that signing in is broken. The sign-in case has **failed**. TC-12 is [blocked](term:blocked), because you learned nothing about express delivery. Write down what blocks it.

      This is also why a case should check one idea. If it checks six and stops at the second, “failed” hides four that nobody tried.
  - id: test-cases.checklists
    kind: text
    title: When a list is enough
    body: |
      A [checklist](term:checklist) says what to check and leaves the steps to you.

      > **Any product page**
      >
      > - The price matches the basket
      > - A sold-out product cannot be added
      > - A long name stays readable

      | | Test cases | Checklist |
      | --- | --- | --- |
      | Reader | Anyone | Knows the product |
      | Each run | The same | A little different |
      | Updating | Slow | Quick |

      Write cases when exact data matters, when a newcomer will run them, or when you must show exactly what was checked. Write a checklist when the testers know the product and its screens change often. Most teams keep both.
  - id: test-cases.name-parts
    kind: task
    task:
      type: match
      prompt: The lines of a test case about returns have been mixed up. Which part is each?
      pairs:
        - id: title
          left: A recent order can be returned
          right: Title
          explanation: It states the idea being checked, with no data and no action.
        - id: precondition
          left: Order 6051 was delivered 5 days ago
          right: Precondition
          explanation: This must already be true when you start. You do not do it during the test.
        - id: step
          left: Tap “Return this order”
          right: Step
          explanation: It tells the tester to do one thing.
        - id: expected
          left: The order now shows “Returned”
          right: Expected result
          explanation: You look for this after the action. It decides between pass and fail.
      hints:
        - Only one line tells you to do something.
        - Of the others, one is true before that action and one after it.
        - The most general line is the one that you would see in a list of cases.
      explanation: The title names the idea, the precondition sets the start, the step acts, and the expected result decides.
  - id: test-cases.checklist-or-cases
    kind: task
    task:
      type: single
      prompt: For which of these jobs does a checklist suit better than detailed test cases?
      options:
        - id: changing-page
          text: Maren looks over a sale page that is redesigned almost every day
          correct: true
          explanation: She knows the shop, and exact steps would be out of date by tomorrow.
        - id: newcomer
          text: A helper who has never seen the shop tests its returns
          explanation: A short list seems friendlier, but it leaves a newcomer to guess the steps.
        - id: bank
          text: The bank asks exactly how each payment was tested
          explanation: A tick on a list does not show which steps and data were used.
        - id: exact-data
          text: Three people must check the same totals down to the cent
          explanation: With a checklist, each would choose a different basket.
      hints:
        - A checklist leaves the steps and the data to its reader.
        - Rule out the jobs in which everyone must do exactly the same thing.
        - Look for an experienced reader, and steps that would soon be out of date.
      explanation: Checklists are quick to update, and rely on a reader who already knows the product.
  - id: test-cases.record-results
    kind: task
    task:
      type: gap
      prompt: Record each result as passed, failed or blocked.
      evidence: |
        - **Case A** expects a quantity of 11 to be refused. The shop refuses it.
        - **Case B** expects a receipt by email after paying. The test bank is switched off, so you cannot pay.
        - **Case C** expects a search for “owls” to find the owl guide. It finds nothing.
      text: "Case A: {{case-a}}. Case B: {{case-b}}. Case C: {{case-c}}."
      gaps:
        - id: case-a
          accepted: [passed, pass, a pass, passing]
          mistakes:
            - answers: [failed, fail, blocked]
              explanation: The shop said no, but that was the expected result. Nothing stopped your check.
          explanation: The actual result matches the expected one.
        - id: case-b
          accepted: [blocked, block]
          mistakes:
            - answers: [failed, fail]
              explanation: That would tell the team that receipts are broken. You never reached the point where one is sent.
          explanation: Something outside the test kept you from checking the receipt.
        - id: case-c
          accepted: [failed, fail, a fail, failing, a failure]
          mistakes:
            - answers: [blocked, block]
              explanation: You did the search and saw its result. That result was wrong.
          explanation: You completed the check, and the actual result differs.
      hints:
        - For each case, ask whether you reached the thing that it checks.
        - If you did, compare what happened with what the case expects.
        - A refusal can be the right result, and a missing result is not always a wrong one.
      explanation: Pass and fail say something about the product. Blocked says that you could not find out.
  - id: test-cases.missing-preconditions
    kind: task
    task:
      type: multi
      prompt: Now repair Maren's note. Which two preconditions does your new case need?
      evidence: |
        `NIGHT10` takes $10 off goods of $50 or more, once per customer.

        1. Add two Cloud pillows ($32 each).
        2. Apply `NIGHT10`.
        3. Pay, with standard delivery.

        The case will check the exact total. It already says, “Signed in, not a member”.
      options:
        - id: unused
          text: This account has never used `NIGHT10`
          correct: true
          explanation: The coupon works once per customer, so every run needs a fresh account.
        - id: empty
          text: The basket has nothing in it yet
          correct: true
          explanation: Anything left in the basket would change the total.
        - id: discount
          text: The basket shows a discount of $10
          explanation: This becomes true during the test. It is an expected result.
        - id: previous
          text: The last coupon test has just passed
          explanation: That makes one case depend on another, and the earlier one may use up the coupon.
      hints:
        - A precondition is true before step 1.
        - Ask what could differ between two runs of the same steps.
        - Think about what an earlier test might leave behind, or use up.
      explanation: Priya's first run used up the coupon. Stating the account's history and the basket's contents makes every run start alike.
  - id: test-cases.expected-total
    kind: task
    task:
      type: typed
      prompt: Finish the case with an exact expected result. What total, in dollars, should Priya pay?
      evidence: |
        Two Cloud pillows at **$32** each, with `NIGHT10` for **$10** off. She is not a member.

        Standard delivery is **$5**, or free from $75 after discounts.
      accepted: ["59", "$59", "59.00", "$59.00", "$ 59", "59$", "59 $", "59.0", "59 dollars", "59 USD", "USD 59"]
      mistakes:
        - answers: ["54", "$54", "54.00", "$54.00"]
          explanation: That is the goods after the discount. It is below $75, so delivery is not free.
        - answers: ["69", "$69", "69.00", "$69.00"]
          explanation: That leaves out the coupon, which is the very thing that this case checks.
        - answers: ["27", "$27", "27.00", "$27.00"]
          explanation: That counts one pillow. The basket holds two.
      hints:
        - Start with the value of the goods.
        - Take off the discount, then decide whether delivery is free.
        - The discounted goods do not reach the amount for free delivery.
      explanation: $64 of goods, less $10, plus $5 for delivery, is $59. With that number in the case, Priya has nothing to guess.
resolution:
  time: "23:46"
  title: Three runs, one answer
  body: Priya broke nothing. Her first run used the coupon, so the shop was right to refuse the second. Maren had always made a new account without thinking to write it down. Priya runs your case three times with fresh accounts, and pays $59 each time. Her accident becomes a case of its own, “A used coupon is refused”. You can now write a test that works without you.
cards:
  - id: test-cases.card-parts
    front: What are the main parts of a test case?
    back: A title, preconditions, steps with their data, and an expected result.
  - id: test-cases.card-precondition
    front: What is a precondition?
    back: Something that must be true before the first step of a test.
  - id: test-cases.card-blocked
    front: When is a test case blocked rather than failed?
    back: When something stops you from reaching the thing that it checks.
  - id: test-cases.card-independent
    front: What makes a test case independent?
    back: It does not rely on any other case running first.
  - id: test-cases.card-checklist
    front: What does a checklist leave out that a test case includes?
    back: The exact steps and data. The reader chooses them.
questions:
  - id: test-cases.question-expected
    prompt: A case removes the only product from a basket. Which expected result is written best?
    options:
      - id: observable
        text: The page says, “Your basket is empty”
        correct: true
        explanation: Any reader can see whether it happened.
      - id: vague
        text: The basket is updated in the correct way
        explanation: Each reader must guess what is correct.
      - id: no-problem
        text: No warning appears on the screen
        explanation: That would pass even if the product stayed in the basket.
      - id: action
        text: The tester taps the “Remove” button once
        explanation: That is a step. It does not say what should follow.
  - id: test-cases.question-chain
    prompt: Case 8 deletes the address that case 7 creates. Run alone, it has nothing to delete. What is the best repair?
    options:
      - id: precondition
        text: Give case 8 its own saved address as a precondition
        correct: true
        explanation: It can then run alone, in any order, even when case 7 fails.
      - id: note
        text: Add a note that case 7 must always run first
        explanation: The dependence remains, so trouble in case 7 still blocks case 8.
      - id: merge
        text: Join the two into one longer case with both checks
        explanation: One result would then stand for two ideas.
      - id: pass
        text: Mark case 8 as passed when no address is there
        explanation: Deleting was never tried, so nothing has passed.
  - id: test-cases.question-title
    prompt: Which title tells the most to someone reading a list of 200 test cases?
    options:
      - id: specific
        text: A customer cannot cancel a shipped order
        correct: true
        explanation: It names the situation and the behavior that is expected.
      - id: numbered
        text: Order cancellation test, number three
        explanation: The reader must open it to learn how it differs from numbers one and two.
      - id: works
        text: Check that cancelling works properly
        explanation: This could be the title of ten different cases.
      - id: steps
        text: Open an order and tap the button
        explanation: These are steps, and they do not say what is being checked.
  - id: test-cases.question-scenario
    prompt: Your list says, “A customer resets a forgotten password”, and nothing more. What have you written?
    options:
      - id: scenario
        text: A scenario
        correct: true
        explanation: It names something to test. Several cases could be written from it.
      - id: case
        text: A test case
        explanation: A case would also give a starting point, steps and an expected result.
      - id: precondition
        text: A precondition
        explanation: That is a fact that holds before a test, such as “the account exists”.
      - id: result
        text: An expected result
        explanation: It describes an activity, and not what you should see afterward.
  - id: test-cases.question-outdated
    prompt: A case expects delivery to cost $4. The agreed price has since risen to $5, which is what the shop charges. What do you do?
    options:
      - id: update
        text: Update the case, then run it again
        correct: true
        explanation: The requirement changed, so the case is out of date and the shop is right.
      - id: report
        text: Fail the case and report the shop's bug
        explanation: A test case can be wrong too. The agreed price decides.
      - id: pass
        text: Pass the case and leave it as it is
        explanation: The next person would meet the same confusion.
      - id: delete
        text: Delete the case from the suite
        explanation: The delivery price still needs a test.

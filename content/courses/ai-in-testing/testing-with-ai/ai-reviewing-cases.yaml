id: ai-reviewing-cases
title: All green, and the coupon is broken
topic: Reviewing generated cases
minutes: 10
brief:
  time: 00:40
  sender: test-lead
  message: The assistant read Tomas's coupon code and wrote tests for it. They look tidy, and every one passes. Yet a customer with exactly $50 of goods just had the coupon refused. How can both be true?
steps:
  - id: ai-reviewing-cases.tidy
    kind: text
    title: Tidy is not the same as right
    body: |
      A [test case](term:test-case) gives a starting point, an action and an expected result. A model writes them so neatly that people stop checking. Trusting a machine's output too easily is [automation bias](term:automation-bias).

      An illustration, for passwords of 8 to 64 characters:

      | Case | Length | Expected |
      | --- | --- | --- |
      | 1 | 8 | Accepted |
      | 2 | 64 | ==Refused== |
      | 3 | 20 | Accepted |
      | 4 | 21 | Accepted |

      Case 2 contradicts the rule. Work out each result **yourself** before you read the model's.

      Once you add a case to the team's tests, it is your work.
  - id: ai-reviewing-cases.faults
    kind: text
    title: Four faults to look for
    body: |
      | Fault | Illustration |
      | --- | --- |
      | Wrong result | 64 characters are refused |
      | Invented rule | A digit is required |
      | Vague result | “Handled properly” |
      | Repeat | Lengths 20 and 21 |

      Correct a wrong result from the rule. Make a vague one exact enough to fail.

      For an invented rule, remove the case, or turn it into a question for the team.

      A [redundant](term:redundant) case can find nothing that another would miss. Lengths 20 and 21 sit in the middle of the same allowed range, so keep one. Lengths 7 and 8 are just as close, but test different sides of a limit.
  - id: ai-reviewing-cases.missing
    kind: text
    title: What is not on the list?
    body: |
      Reading the cases shows you bad ones. To find **missing** ones, start from the rules, and look for a case for each.

      | Rule | Cases |
      | --- | --- |
      | 8 is accepted | 1 |
      | 7 is refused | ==None== |
      | 64 is accepted | 2, once corrected |
      | 65 is refused | ==None== |

      Four cases looked like a fair start, yet nothing tries a password that is too short or too long.

      Generated lists often favor ordinary success. Look for refusals, limits, and things done twice. The number of cases tells you little.
  - id: ai-reviewing-cases.circular
    kind: text
    title: Tests that copy the bug
    body: |
      Suppose that the code wrongly allows 11 of a product, where the rule says 10. Give a model only that code, and it may write this illustration:

      > Add 11 lanterns. Expected: accepted.

      The test passes, and now **protects** the bug. It is a [circular test](term:circular-test), because its expected result came from the thing being tested.

      Code is useful for finding what to try. Expected results must come from the [requirements](term:requirement).

      The same danger appears when you ask a model to “make the failing test pass”. It may change the test instead of the code.
  - id: ai-reviewing-cases.break-it
    kind: text
    title: Would these tests notice?
    body: |
      To test your tests, put a small bug into a copy of the product on purpose. That copy is a [mutant](term:mutant), and the method is **mutation testing**.

      | Deliberate bug | Tests |
      | --- | --- |
      | Minimum length 9 | One fails: caught |
      | Minimum length 7 | ==All pass: missed== |

      A failure is good news here. A bug that gets through shows which case to add: a password of 7 characters.

      You can do this on paper. Imagine one wrong number, and ask which case would get a different result.
  - id: ai-reviewing-cases.name-faults
    kind: task
    task:
      type: match
      prompt: Match each generated case, all illustrations, with its fault.
      evidence: |
        The whole rule: `NIGHT10` takes $10 off goods of **$50.00 or more**, once per customer.

        A case with $60 of goods already exists.
      pairs:
        - id: 50-00
          left: "$50.00 of goods: coupon refused"
          right: Wrong result
          explanation: “Or more” includes $50.00.
        - id: sunday-20
          left: "On a Sunday: $20 off"
          right: Invented rule
          explanation: The rule never mentions days.
        - id: 30-goods
          left: "$30 of goods: behaves suitably"
          right: Vague result
          explanation: Nobody could say whether this passed.
        - id: 61-goods
          left: "$61 of goods: $10 off"
          right: Repeat
          explanation: It is right, but finds nothing that $60 would miss.
      hints:
        - Work out each result from the rule.
        - One case could never fail, and one is correct but adds nothing.
        - Of the other two, which mentions something that the rule does not?
      explanation: Check that each case is right, has a source, is exact and adds something.
  - id: ai-reviewing-cases.why-green
    kind: task
    task:
      type: single
      prompt: "The model was given only the code. Why does its case “$50.00: refused” pass?"
      evidence: |
        Tomas's code says, in effect:

        ```text
        if the goods cost more than $50.00,
        take $10 off
        ```
      options:
        - id: case-repeats
          text: The case repeats the code's mistake
          correct: true
          explanation: Both say “more than”, while the rule says “or more”.
        - id: code-right
          text: The code is right, and the customer is wrong
          explanation: The rule includes exactly $50.00.
        - id: model-randomness
          text: The model's randomness made it pass by luck
          explanation: The written case gives the same result on every run.
        - id: case-never
          text: The case was never run against the code
          explanation: It ran, and got the refusal that it expected.
      hints:
        - A test passes when the actual result equals the expected one.
        - Where did this expected result come from?
        - Compare the code's words with “$50.00 or more”.
      explanation: A test taken from the code can only show that the code agrees with itself.
  - id: ai-reviewing-cases.find-gaps
    kind: task
    task:
      type: multi
      prompt: After your cleanup, three cases remain. Which two additions test something new in the rule?
      evidence: |
        `NIGHT10` takes $10 off goods of $50.00 or more, once per customer.

        | Goods, first use | Expected |
        | --- | --- |
        | $30.00 | Refused |
        | $50.00 | $10 off |
        | $60.00 | $10 off |
      options:
        - id: same-customer
          text: The same customer uses it on a second order
          correct: true
          explanation: No case tries “once per customer”.
        - id: first-use
          text: A first use with $49.99 of goods
          correct: true
          explanation: It is the closest amount that must be refused.
        - id: first-use-70
          text: A first use with $70.00 of goods
          explanation: It repeats the $60.00 case.
        - id: first-use-25
          text: A first use with $25.00 of goods
          explanation: It repeats the $30.00 case.
      hints:
        - Start from the rule, phrase by phrase.
        - Does every phrase have a case?
        - Is the limit tested closely from both sides?
      explanation: Missing cases are found by reading the rule, and not the list.
  - id: ai-reviewing-cases.count-mutants
    kind: task
    task:
      type: typed
      prompt: Before adding those, you imagine four deliberate bugs, one at a time. How many would these three cases catch?
      evidence: |
        | Goods, first use | Expected |
        | --- | --- |
        | $30.00 | Refused |
        | $50.00 | $10 off |
        | $60.00 | $10 off |

        - The minimum becomes $40.
        - The minimum becomes $55.
        - The discount becomes $5.
        - The coupon can be used twice.
      accepted: ["2", "two", "2 bugs", "two bugs", "2 of 4", "2/4"]
      mistakes:
        - answers: ["3", "three"]
          explanation: With a minimum of $40, the $30 basket is still refused. And no case uses the coupon twice.
        - answers: ["4", "four"]
          explanation: A bug is caught only when some case gets a different result.
        - answers: ["1", "one"]
          explanation: Try the $50.00 case against both the second bug and the third.
      hints:
        - Take one bug, and run all three cases in your head.
        - It is caught if any result differs from the table.
        - Does any case lie between $40 and $50, or place a second order?
      explanation: The $55 minimum and the $5 discount are caught. Your two new cases would catch the others.
  - id: ai-reviewing-cases.repair
    kind: task
    task:
      type: order
      prompt: You want to prove that the corrected $50.00 case can detect this bug. Order the steps.
      items:
        - id: read-expected
          text: Read the expected result from the rule
          explanation: The rule is the source.
        - id: write-result
          text: Write that result into the case
          explanation: Now the case disagrees with the faulty code.
        - id: run-case
          text: Run the case, and see it fail
          explanation: This proves that it can detect the bug.
        - id: tomas-correct
          text: Have Tomas correct the code
          explanation: The failure is his evidence.
        - id: run-case-see
          text: Run the case, and see it pass
          explanation: The same case now confirms the fix.
      hints:
        - Repair the test before the product.
        - The case is run twice.
        - The code changes between the two runs.
      explanation: A test earns trust by failing on the bug and passing on the fix.
resolution:
  time: 01:15
  title: Red, at last
  body: The model copied “more than $50” from the code into the tests. Your corrected case fails, Tomas fixes the comparison, and it passes. You can now review generated cases for what is wrong, invented, vague, repeated or missing.
cards:
  - id: ai-reviewing-cases.card-bias
    front: What is automation bias?
    back: Trusting a machine's output too easily.
  - id: ai-reviewing-cases.card-source
    front: Where must a generated test's expected result come from?
    back: The requirements, and not the code being tested.
  - id: ai-reviewing-cases.card-missing
    front: How do you find missing cases?
    back: Go through the rules, and look for a case for each.
  - id: ai-reviewing-cases.card-redundant
    front: When is a case redundant?
    back: When it can find nothing that another case would miss.
  - id: ai-reviewing-cases.card-mutant
    front: All tests pass on a copy with a deliberate bug. What does that show?
    back: The tests cannot detect that bug.
questions:
  - id: ai-reviewing-cases.question-vague
    prompt: "A generated case ends, “Expected: an appropriate response.” What is wrong with it?"
    options:
      - id: almost-any
        text: Almost any behavior could be called a pass
        correct: true
        explanation: A result must be exact enough to fail.
      - id: contradicts-one
        text: It contradicts one of the written rules
        explanation: It says too little to contradict anything.
      - id: repeats-result
        text: It repeats the result of an earlier case
        explanation: Different inputs may share a result. This one has none.
      - id: nothing-since
        text: Nothing, since it suits every version
        explanation: That is why it finds no bugs.
  - id: ai-reviewing-cases.question-invented
    prompt: A generated case expects an account to lock after three wrong passwords. No rule mentions locking. What do you do?
    options:
      - id: ask-team
        text: Ask the team whether they want such a rule
        correct: true
        explanation: It may be a good idea, but it is not a requirement yet.
      - id: run-report
        text: Run it, and report a bug when nothing locks
        explanation: You would report a break of a rule that nobody agreed.
      - id: keep-since
        text: Keep it, since many other shops do this
        explanation: Other shops do not define yours.
      - id: change-five
        text: Change it to five attempts, to be safe
        explanation: That replaces one guess with another.
  - id: ai-reviewing-cases.question-count
    prompt: One list has 80 generated cases, and another has 12. How do you learn which tests the feature better?
    options:
      - id: compare-each
        text: Compare each list with the rules
        correct: true
        explanation: What matters is which rules and limits are checked.
      - id: choose-list
        text: Choose the list with more cases in it
        explanation: Eighty cases can repeat one idea.
      - id: choose-list-more
        text: Choose the list with more passes
        explanation: Weak tests pass easily.
      - id: ask-model
        text: Ask the model which it prefers
        explanation: Its preference is no evidence.
  - id: ai-reviewing-cases.question-fixed-test
    prompt: You ask an assistant to fix a failing test. It changes the expected total from $45 to $55, and the test passes. What now?
    options:
      - id: work-out
        text: Work out the total from the rules
        correct: true
        explanation: If $45 was right, the change has hidden a bug.
      - id: accept-since
        text: Accept it, since the test is green now
        explanation: Copying the actual result always gives green.
      - id: run-again
        text: Run it again to see whether it stays green
        explanation: It will, even if $55 is wrong.
      - id: let-test
        text: Let the test accept either of the totals
        explanation: At least one of them is wrong.
  - id: ai-reviewing-cases.question-mutant
    prompt: The rule allows quantities of 1 to 10. Which case catches a mutant that allows 1 to 11?
    options:
      - id: 11-refused
        text: 11 is refused
        correct: true
        explanation: It is the only input that the two versions treat differently.
      - id: 10-accepted
        text: 10 is accepted
        explanation: Both versions accept it.
      - id: 12-refused
        text: 12 is refused
        explanation: Both versions refuse it.
      - id: 0-refused
        text: 0 is refused
        explanation: The lower limit did not change.

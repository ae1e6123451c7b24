id: test-planning
title: Eleven hours of tests, and a six-hour night
topic: Test plan, risk, estimates and traceability
minutes: 10
brief:
  time: "22:00"
  sender: test-lead
  message: The Long Night Sale opens tomorrow at eight in the evening. The build is on staging, and you have six hours of testing time tonight. Our list of tests needs more than that. I usually write the plan. This time, I'm going to make tea. What will you do first, and what will you leave?
steps:
  - id: test-planning.one-page
    kind: text
    title: A plan is a set of decisions
    body: |
      A [test plan](term:test-plan) tells the team what you will test, and how, while there is still time to object. One page is often enough. Here is Maren's plan for gift cards.

      | Part | Decision |
      | --- | --- |
      | In scope | Buying and spending cards |
      | Out of scope | Printed cards |
      | Approach | Test cases, then exploring |
      | Needs | Staging, 10 test cards |
      | Who and when | Maren, Monday and Tuesday |
      | Main risk | A card is spent twice |
      | Finished when | See the exit criteria |

      The [scope](term:scope) is what the testing includes. The second row matters most. Whatever you do not name as left out, people will assume that you tested.
  - id: test-planning.risk
    kind: text
    title: Test the biggest risk first
    body: |
      A [risk](term:risk) is something bad that might happen. Ask two questions about each area, and answer from 1 (low) to 3 (high).

      - **Likelihood.** Is the code new or complicated? Has it broken before?
      - **[Impact](term:impact).** How much would a [failure](term:failure) hurt?

      | Area | Likelihood × impact | Score |
      | --- | --- | --- |
      | Spending a card | 3 × 3 | 9 |
      | Choosing a design | 3 × 1 | 3 |
      | The help page | 1 × 1 | 1 |

      High scores are tested earlier and more deeply. If time runs out, what is left is what matters least.

      The numbers are judgments. Ask a developer about likelihood and the product manager about impact.
  - id: test-planning.estimate
    kind: text
    title: How long will it take?
    body: |
      An [estimate](term:estimate) is a forecast, made from what you know. Split the work into pieces, and use the times of similar work in the past.

      | Work | Time |
      | --- | --- |
      | Preparing test data | 30 min |
      | 12 cases, 5 minutes each | 60 min |
      | Exploring | 45 min |
      | Reporting and retesting | 45 min |

      Beginners count only the second row, as if every test will pass.

      Give a range and its assumption. “Three to four hours, if staging stays up.” If you are offered less time, do not shrink the number. Shrink the scope, and say so.
  - id: test-planning.traceability
    kind: text
    title: Link each requirement to its tests
    body: |
      [Traceability](term:traceability) is the link from each [requirement](term:requirement) to its tests, and from those to their bugs. A simple table is enough.

      | Requirement | Tests | Result |
      | --- | --- | --- |
      | Buy a card | TC-1, TC-2 | Passed |
      | Spend a card | TC-3 | Failed, MB-402 |
      | Cards expire | ==None== | Unknown |

      It shows what a list of test results cannot, which is the requirement that has no test at all.

      It also tells you which tests to update when a requirement changes.
  - id: test-planning.exit
    kind: text
    title: Agree on “enough” before you start
    body: |
      You could always test more. [Exit criteria](term:exit-criteria) say what must be true for testing to count as finished. For gift cards, they were these.

      > - Every requirement has at least one test that was run.
      > - All tests of spending a card have passed.
      > - No critical or high bug is open.

      Each can be answered yes or no. Agree on them early, because at four in the morning almost anything looks good enough.

      **Entry criteria** do the same for the start. A common one is that the build has passed its [smoke](term:smoke) test.
  - id: test-planning.rank-risks
    kind: task
    task:
      type: order
      prompt: Tomas and Dele have rated the sale's five areas. Put them in the order that you will test them, highest risk score first.
      evidence: |
        | Area | Likelihood | Impact |
        | --- | --- | --- |
        | Countdown clock | 3 | 1 |
        | Payment | 2 | 3 |
        | Wish list | 1 | 2 |
        | Sale prices | 3 | 3 |
        | Free gifts | 2 | 2 |
      items:
        - id: prices
          text: Sale prices
          explanation: They score 9. A failure is both likely and costly.
        - id: payment
          text: Payment
          explanation: It scores 6. A failure would hurt just as much as wrong prices, but is less likely.
        - id: gifts
          text: Free gifts
          explanation: They score 4, which is more than one high rating with one low.
        - id: clock
          text: Countdown clock
          explanation: It scores 3. It may well break, but that would do little harm.
        - id: wish-list
          text: Wish list
          explanation: It scores 2. It is unlikely to break, and people could still buy.
      hints:
        - Neither column decides alone.
        - Turn each row into one number.
        - Multiply the two ratings. Adding them would give you a tie.
      explanation: The scores are 9, 6, 4, 3 and 2. Testing in this order also gives Tomas the most time for the worst bugs.
  - id: test-planning.find-gap
    kind: task
    task:
      type: single
      prompt: Before you add up the time, check the links. Which requirement has no test that checks it?
      evidence: |
        The sale's price tests:

        - **TC-41.** A sale price shows from 20:00.
        - **TC-42.** At 19:59, the usual price shows.
        - **TC-43.** The basket charges the sale price.
        - **TC-44.** `NIGHT10` works on sale goods.
      options:
        - id: end
          text: Usual prices return when the sale ends
          correct: true
          explanation: Two tests mention a time, but both are about the start.
        - id: start
          text: Sale prices do not appear before the sale
          explanation: TC-42 checks the last minute before it opens.
        - id: charged
          text: Customers pay the reduced price
          explanation: TC-43 checks what the basket charges.
        - id: coupon
          text: A coupon can be used during the sale
          explanation: TC-44 checks a coupon on sale goods.
      hints:
        - Start from each requirement, and look for its test.
        - A test may check a requirement in different words.
        - The usual price matters at two moments. Are both tested?
      explanation: All four tests could pass while the shop kept its sale prices forever. You add the missing test.
  - id: test-planning.estimate-prices
    kind: task
    task:
      type: typed
      prompt: Estimate the work on sale prices. How many minutes will it take in all?
      evidence: |
        - Preparing the data takes **20** minutes.
        - Your five tests each run on three products, making **15** runs of **6** minutes each.
        - From past sales, you expect **2** bugs. Each takes **20** minutes to report and retest.
      accepted: ["150", "150 minutes", "150 min", "150 mins", "150min", "150m", "2.5 hours", "2.5 h", "2.5h", "2h30", "2h 30m", "2:30", "2 hours 30 minutes"]
      mistakes:
        - answers: ["90", "90 minutes"]
          explanation: That is only the time to run the cases, with the data ready and nothing failing.
        - answers: ["110", "110 minutes"]
          explanation: That leaves no time for the bugs that you expect to find.
        - answers: ["130", "130 minutes"]
          explanation: You are 20 minutes short. Count the preparation and both bugs.
      hints:
        - There are three pieces of work.
        - Two of the pieces need a multiplication.
        - Add the preparation, the runs and the bugs.
      explanation: 20 + 15 × 6 + 2 × 20 = 150 minutes. Running the cases is only 90 of them.
  - id: test-planning.cut-scope
    kind: task
    task:
      type: single
      prompt: The estimates add up to eleven hours, and you have six. Which plan do you propose?
      evidence: |
        | Area | Risk score | Hours |
        | --- | --- | --- |
        | Sale prices | 9 | 2.5 |
        | Payment | 6 | 2 |
        | Free gifts | 4 | 1.5 |
        | Countdown clock | 3 | 2 |
        | Wish list | 2 | 3 |
      options:
        - id: top-three
          text: Test prices, payment and gifts, and name the other two as untested
          correct: true
          explanation: The three biggest risks take exactly six hours, and the team knows what is left.
        - id: equal
          text: Give each of the five areas an equal share of the six hours
          explanation: The wish list would get as much time as prices, which would be only half tested.
        - id: quickest
          text: Test gifts, payment and the clock, since those are quickest
          explanation: That finishes three areas and leaves out the biggest risk.
        - id: hurry
          text: Promise all five areas, and run each of the tests twice as fast
          explanation: Wishing does not change an estimate. You would skip things, and nobody would know which.
      hints:
        - Something has to be left out. What should decide?
        - Go down the table, adding up the hours.
        - The team must also learn what you will not do.
      explanation: When time is short, cut the scope from the bottom of the risk list, and say so in the plan.
  - id: test-planning.choose-exit
    kind: task
    task:
      type: multi
      prompt: Finish the plan. Which two lines are usable exit criteria?
      options:
        - id: passed
          text: All price and payment tests pass on the final build
          correct: true
          explanation: Anyone can check it, and it protects the two biggest risks.
        - id: no-high
          text: No critical or high bug is open in anything released
          correct: true
          explanation: The tracker answers it with a yes or a no.
        - id: no-defects
          text: The sale's code has no defects left anywhere in it
          explanation: No amount of testing can show that.
        - id: smoke
          text: Staging is ready, with the test accounts created
          explanation: This must be true before you start, so it is an entry criterion.
        - id: feeling
          text: The team feels reasonably good about the quality
          explanation: Two people could answer that differently, and tired people feel good too soon.
      hints:
        - Could you answer each line with a clear yes or no?
        - Rule out what can never be shown.
        - One checkable line is about beginning rather than finishing.
      explanation: Exit criteria are checkable, reachable and agreed before the pressure starts.
resolution:
  time: "22:40"
  title: One page, no corrections
  body: Dele reads “Not tested, countdown clock and wish list”, and decides to keep the wish list switched off until after the sale. That risk is gone, at the cost of one sentence. Maren reads the page twice and hands it back with your tea. “Go on, then.” You can now plan testing for the time that you really have, and show what the plan leaves out.
cards:
  - id: test-planning.card-risk
    front: Which two things decide the size of a risk?
    back: How likely the problem is, and how much it would hurt.
  - id: test-planning.card-scope
    front: Why does a test plan say what is out of scope?
    back: Otherwise people assume that it was tested.
  - id: test-planning.card-estimate
    front: What belongs in a testing estimate, besides running the tests?
    back: Preparation, and time to report and retest bugs.
  - id: test-planning.card-traceability
    front: Which gap does traceability reveal that test results alone do not?
    back: A requirement that has no test.
  - id: test-planning.card-exit
    front: What are exit criteria?
    back: Checkable conditions, agreed in advance, for testing to count as finished.
questions:
  - id: test-planning.question-first
    prompt: A bank's app is about to be updated. Which area deserves to be tested first?
    options:
      - id: transfers
        text: Money transfers, rewritten last week
        correct: true
        explanation: New code makes a failure likely, and wrong transfers would do great harm.
      - id: themes
        text: Color themes, rewritten last week
        explanation: A failure is likely, but it would do little harm.
      - id: statements
        text: Account statements, unchanged for years
        explanation: They matter, but a new failure there is less likely.
      - id: about
        text: The About page, which is quickest to test
        explanation: Starting with easy tests leaves the big risks for when time has run out.
  - id: test-planning.question-less-time
    prompt: You estimate four days of testing. The product manager can give you two. What is the most useful reply?
    options:
      - id: tradeoff
        text: Here is what two days would cover, and what it would leave
        correct: true
        explanation: He can then accept the risk, find more time or release less.
      - id: agree
        text: All right, I will change my estimate to two days, then
        explanation: The work has not shrunk, and he now believes that all of it will be done.
      - id: refuse
        text: Then there is no point in starting the testing at all
        explanation: Two days on the biggest risks are worth a great deal.
      - id: overtime
        text: I will work both nights as well, so nothing has to change
        explanation: Tired testers miss things, and the next plan will assume the same.
  - id: test-planning.question-changed-rule
    prompt: The time allowed for returns changes from 30 days to 45. You have 600 test cases. What shows you most directly which ones to update?
    options:
      - id: trace
        text: The traceability table
        correct: true
        explanation: It links that requirement to the tests that check it.
      - id: exit
        text: The list of exit criteria
        explanation: They say when testing is finished, and do not name each test.
      - id: risks
        text: The risk scores
        explanation: They say which areas come first, and not which tests use a rule.
      - id: failed
        text: The last run's failed tests
        explanation: The tests of the old rule probably passed.
  - id: test-planning.question-range
    prompt: Which estimate is most useful to a team that is planning a release?
    options:
      - id: range
        text: Two to three days, if the test bank is working
        correct: true
        explanation: It shows how uncertain you are, and what would change it.
      - id: precise
        text: Exactly 17 hours and 25 minutes, start to finish
        explanation: It looks certain, but nobody knows how many bugs there will be.
      - id: best-case
        text: One day, as long as I do not find any bugs
        explanation: It plans for the least likely case.
      - id: none
        text: It depends, so it will take as long as it takes
        explanation: The team can plan nothing with this.
  - id: test-planning.question-new-facts
    prompt: Your plan rates search as a low risk. A quick look finds three serious bugs in it. What should happen to the plan?
    options:
      - id: update
        text: Raise that risk, and tell the team what moves down
        correct: true
        explanation: The ratings were judgments, and you now have better evidence.
      - id: keep
        text: Keep it as it is, since the team has already agreed it
        explanation: A plan serves the testing. It should change when you learn something.
      - id: lower
        text: Lower that risk, as its bugs have now been found
        explanation: Bugs tend to gather. Three from a quick look suggest more.
      - id: silent
        text: Spend the night on search without telling anyone
        explanation: The team would believe that the other areas had been tested.

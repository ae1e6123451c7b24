id: release-report
title: “So, can we open the sale?”
topic: The go or no-go report
minutes: 10
brief:
  time: "05:00"
  sender: product-manager
  message: The sale is tonight, and look at me, I haven't announced anything! I need to decide by six whether this build goes out. Tomas says that 95% of the tests passed, which sounds like a top grade to me. Maren says to ask you. So, can we open the sale?
steps:
  - id: release-report.answer-first
    kind: text
    title: Start with the answer
    body: |
      Before a [release](term:release), someone decides [go or no-go](term:go-or-no-go). That is usually the product manager. You supply the facts and a recommendation.

      Your readers are [stakeholders](term:stakeholder), the people whom the result affects. Most are busy, and few are testers. Here is Maren's report on gift cards.

      > **I recommend go, for build 371.**
      >
      > **Tested:** Buying, spending and expiry all pass. The exit criteria are met.
      >
      > **Open:** Long messages are cut short in the preview. The card itself is right (MB-409, low).
      >
      > **Not tested:** Printed cards.
      >
      > **If it goes wrong:** Tomas switches gift cards off.

      The answer can also be “go, if”, with a condition.
  - id: release-report.numbers
    kind: text
    title: A percentage hides the story
    body: |
      Two builds each passed 49 of 50 tests.

      | Build | Passed | The failure |
      | --- | --- | --- |
      | A | 98% | A crooked icon |
      | B | 98% | ==Nobody can pay== |

      Tests are not equally important, so say **what** failed, in terms of customers and money.

      Ask what a percentage was divided by, too. A [blocked](term:blocked) test, or one that was never run, is not a pass. It is something that you do not know.

      Then compare the results with the [exit criteria](term:exit-criteria). If one is not met, say so. The team may still choose to release, but it must choose knowingly.
  - id: release-report.what-remains
    kind: text
    title: Say what remains
    body: |
      Almost every release has bugs in it. A [known issue](term:known-issue) is one that the team has found and decided to live with for now. Tell support about each, with its [workaround](term:workaround), before the customers do.

      [Residual risk](term:residual-risk) is all the [risk](term:risk) that is left when testing stops.

      | It comes from | Example |
      | --- | --- |
      | Known issues | The preview cuts messages |
      | What was not tested | Printed cards |
      | How staging differs | A pretend bank |

      It is never zero, so do not write “there are no bugs” or “it is safe”. Write what you saw, and what you could not see.
  - id: release-report.way-back
    kind: text
    title: Keep a way back
    body: |
      A team can make a wrong decision cheaper.

      | Tool | What it does |
      | --- | --- |
      | Canary | Gives the new build to a few customers first |
      | Feature flag | Switches one feature off, with no new build |
      | Rollback | Returns to the previous build |

      During a [canary](term:canary) release, compare the customers on the new [build](term:build) with those on the old. Agree beforehand on the number that means “stop”, and on who is watching.

      A [rollback](term:rollback) stops new harm. It does not undo a wrong charge or an email that was sent, and the old build must be able to read the data that the new one saved. So rehearse it on [staging](term:staging).
  - id: release-report.real-rate
    kind: task
    task:
      type: typed
      prompt: Tomas counted only the tests that passed or failed. What percentage of all the planned tests have passed?
      evidence: |
        | Result | Tests |
        | --- | --- |
        | Passed | 38 |
        | Failed | 2 |
        | Blocked | 6 |
        | Not run | 4 |
      accepted: ["76", "76%", "76 %", "76 percent", "76 per cent", "76.0", "76.0%"]
      mistakes:
        - answers: ["95", "95%"]
          explanation: That is Tomas's number, 38 of 40. It leaves out the ten tests with no answer.
        - answers: ["96", "96%"]
          explanation: That counts everything that did not fail as a pass.
        - answers: ["80", "80%"]
          explanation: That is the share of tests that reached an answer, including the two that failed.
      hints:
        - How many tests were planned in all?
        - Every row belongs in that total.
        - Divide the passes by the total, and multiply by 100.
      explanation: 38 of 50 is 76%. Both percentages are true, and neither says which tests are missing.
  - id: release-report.check-criteria
    kind: task
    task:
      type: multi
      prompt: Look behind the numbers. Which two exit criteria are not met?
      evidence: |
        Results on build 412:

        - **Prices and payment.** All 38 tests passed.
        - **Free gifts.** 2 failed, and those failures blocked 6 more. 4 were not run.
        - **MB-451, critical, open.** Each edit of the basket adds one more free gift.
        - **MB-452, low, open.** The gift's picture is blurred.
      options:
        - id: no-high
          text: No critical or high bug is open in anything released
          correct: true
          explanation: MB-451 is critical, and free gifts are part of this release.
        - id: all-run
          text: Every planned test of a released feature has passed or failed
          correct: true
          explanation: Ten tests of free gifts have done neither.
        - id: prices
          text: All price and payment tests pass on the final build
          explanation: All 38 passed. The failures are in another area.
        - id: recorded
          text: Every open bug has a ticket and has been given a severity
          explanation: Both bugs have a number and a severity. This criterion does not ask for a fix.
      hints:
        - Take one criterion at a time, and find the line that answers it.
        - Read exactly what each criterion asks for.
        - Look at the severities, and at the tests that have no answer.
      explanation: As it stands, the build does not meet the criteria. But both problems lie in one feature.
  - id: release-report.recommend
    kind: task
    task:
      type: single
      prompt: Which opening line should your report have?
      evidence: |
        - Prices and payment pass. Free gifts can be taken without limit.
        - A feature flag can switch gifts off. They were off while you ran the price and payment tests.
        - Tomas needs two days to repair gifts.
        - Dele says that the date cannot move, but that gifts have not been announced.
      options:
        - id: go-if
          text: Go, with free gifts switched off. Prices and payment pass without them.
          correct: true
          explanation: It removes the unmet criteria, keeps the date and rests on something that you tested.
        - id: go
          text: Go, with everything switched on. Only two of our fifty tests have failed.
          explanation: One of those two lets every customer take as many gifts as they like.
        - id: no-go
          text: No-go. The sale should wait until every one of the fifty tests has passed.
          explanation: That gives up the whole sale for a feature that can be switched off.
        - id: no-opinion
          text: All fifty results are attached. It is not a tester's place to give advice.
          explanation: The decision is Dele's, but he asked for your recommendation, and you know the results best.
      hints:
        - There are more than two possible answers to Dele's question.
        - Where do all the failures and unknowns lie?
        - Look for a way to release what passed without releasing what failed.
      explanation: A good recommendation finds the most that can be released at an acceptable risk, and states its condition.
  - id: release-report.sort-report
    kind: task
    task:
      type: match
      prompt: Write the rest of the report. Under which heading does each sentence go?
      pairs:
        - id: tested
          left: Sale prices start and end at the right minute
          right: Tested
          explanation: You saw this happen on the build.
        - id: known
          left: The search icon does nothing, but Enter works
          right: Known issues
          explanation: It is a bug that was found and accepted, and it comes with its workaround.
        - id: untested
          left: Nobody has checked the countdown clock
          right: Not tested
          explanation: No bug is known there. That is different from knowing that it works.
        - id: way-back
          left: Tomas can restore build 405 in five minutes
          right: If it goes wrong
          explanation: This is the rollback, with a name and a time.
      hints:
        - Two sentences report things that you have seen.
        - Of those, one is good news and one is not.
        - Of the others, one is an unknown and one is a plan.
      explanation: The reader learns what works, what does not, what is unknown, and how to get back.
  - id: release-report.watch-canary
    kind: task
    task:
      type: single
      prompt: Dele says go, and Tomas gives build 412 to one customer in five. What do the afternoon's results tell you to do?
      evidence: |
        The team agreed to watch at least 80 payments on the new build, and to roll back if its failure rate is more than double the old build's.

        | Build | Payments | Failed |
        | --- | --- | --- |
        | 405 (old) | 400 | 16 |
        | 412 (new) | 100 | 4 |
      options:
        - id: continue
          text: Continue, as both builds fail at the same rate
          correct: true
          explanation: 16 of 400 and 4 of 100 are both 4%. Some cards are declined on any build.
        - id: any-failure
          text: Roll back, as four payments failed on the new build
          explanation: The old build has failed payments too. The agreed rule compares the rates.
        - id: counts
          text: Continue, as the new build fails far less often
          explanation: It has a quarter of the failures because it has a quarter of the payments. It is no better.
        - id: wait
          text: Wait, as too few payments have been made to decide
          explanation: The team agreed on 80, and the new build has had 100.
      hints:
        - The two groups are of very different sizes.
        - For each build, divide the failures by the payments.
        - Compare the two percentages, using the agreed rule.
      explanation: Compare rates rather than counts, against a rule that was agreed before anyone was nervous.
resolution:
  time: "20:00"
  title: The Long Night Sale opens
  body: Build 412 has reached every customer, with gifts switched off. At eight the prices drop, and Rosa's printer starts and does not stop. The countdown clock shows one minute too many, and nobody is surprised, because your report said that it was untested. “I'd have written the same,” says Maren. You can now give a team an honest recommendation, and the facts to decide with.
cards:
  - id: release-report.card-first
    front: What comes first in a go or no-go report?
    back: Your recommendation, with the build that it applies to.
  - id: release-report.card-known-issue
    front: What is a known issue?
    back: A bug that the team has found and decided to release with for now.
  - id: release-report.card-residual
    front: What is residual risk?
    back: The risk that is left when testing stops, including whatever was not tested.
  - id: release-report.card-canary
    front: What is a canary release?
    back: Giving a new build to a few users first, and watching it before everyone gets it.
  - id: release-report.card-rollback
    front: What does a rollback not undo?
    back: What the bad build already did, such as wrong charges or sent emails.
questions:
  - id: release-report.question-overruled
    prompt: You recommend no-go because of a slow search page. The product manager understands the risk and decides to release. What do you do?
    options:
      - id: help
        text: Record the decision, and help to watch the release
        correct: true
        explanation: You gave the facts. He may weigh things that you do not see, such as the cost of delay.
      - id: rewrite
        text: Change your report so that it agrees with his decision
        explanation: The results have not changed, and the report is their record.
      - id: block
        text: Refuse to let the build go out until it is fixed
        explanation: A tester informs this decision and does not usually own it.
      - id: withdraw
        text: Leave the release to him, as it is now his problem
        explanation: You know best where trouble may appear, so the team needs you now.
  - id: release-report.question-plain-words
    prompt: Which sentence about an open bug is most useful to the head of customer support?
    options:
      - id: customer
        text: Receipts arrive an hour late, but orders show in the account at once
        correct: true
        explanation: It says what customers will notice, and what to tell them.
      - id: technical
        text: The mail service times out and retries after 3,600 seconds
        explanation: This helps a developer. Support must still work out what it means for customers.
      - id: numbers
        text: TC-88 and TC-91 have failed, and both are linked to MB-460
        explanation: The reader would have to look up three numbers to learn anything.
      - id: soothing
        text: There is a small email problem, but it is nothing to worry about
        explanation: It gives an opinion in place of the facts.
  - id: release-report.question-after-rollback
    prompt: A new build charged 80 customers twice before the team rolled it back. What is true after the rollback?
    options:
      - id: refund
        text: Those 80 customers still need refunds
        correct: true
        explanation: A rollback changes which code runs. It does not reverse what has happened.
      - id: undone
        text: The 80 extra charges have been undone
        explanation: The money has moved, and the old build knows nothing about that.
      - id: fixed
        text: The defect in the new build is now fixed
        explanation: That build is no longer running, but its defect is still in it.
      - id: no-check
        text: The old build needs no check in production
        explanation: It should get a quick one, as it may meet data that the new build saved.
  - id: release-report.question-blocked
    prompt: All the refund tests were blocked, because the test bank was down. Everything else passed. How do you report refunds?
    options:
      - id: unknown
        text: As untested, with the reason
        correct: true
        explanation: Nothing is known about them on this build, and that is a risk for the reader to weigh.
      - id: passed
        text: As passed, since none failed
        explanation: A test that could not run has not passed.
      - id: known-issue
        text: As a known issue in the product
        explanation: No bug in refunds has been found.
      - id: omit
        text: Not at all, to keep it short
        explanation: Readers would assume that refunds were among the passes.
  - id: release-report.question-canary
    prompt: Why might a team give a well-tested build to only 5% of its users at first?
    options:
      - id: limit
        text: So that a problem that testing missed harms only a few
        correct: true
        explanation: Production always differs from staging, and a small group limits the cost of a surprise.
      - id: skip
        text: So that the next build can skip testing on staging
        explanation: Those users are real. A canary adds to testing and does not replace it.
      - id: prove
        text: So that the build is proved to have no defects left
        explanation: A rare failure may not appear among so few.
      - id: no-rollback
        text: So that there is no need to prepare any rollback
        explanation: If the canary goes badly, those users must be moved back.

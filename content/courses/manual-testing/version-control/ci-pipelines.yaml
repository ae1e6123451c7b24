id: ci-pipelines
title: “Just run it again”
topic: Reading a failed pipeline; what to automate
minutes: 11
brief:
  time: 04:05
  sender: developer
  message: My coupon branch is red, and it won't merge until it's green. We do have one test that fails for no reason, so it's probably that. I've pressed rerun twice. Can I switch the test off? The sale is almost here.
steps:
  - id: ci-pipelines.every-change
    kind: image
    title: Checks that run by themselves
    body: |
      With [continuous integration](term:continuous-integration), or CI, a team merges small changes often, and a server checks each one. The series of checks is a [pipeline](term:pipeline). Each piece of work in it is a [job](term:job), or step.

      Moonbasket's pipeline gets the code, runs a [linter](term:linter) that looks for mistakes without running it, runs [unit](term:unit) tests, and packs a [build](term:build).

      This is last week's run in Buildbot. GitHub Actions and Jenkins show the same things. Green passed, and red failed.

      Start at the **first** red step. Packing never ran here. A step that is missing or **skipped** has neither passed nor failed.
    image:
      file: ci-pipelines/steps.webp
      alt: A Buildbot run with its steps. Get code and lint have passed. The marked step, unit tests, has failed. No package step follows it.
  - id: ci-pipelines.read-failure
    kind: image
    title: Open the red step's log
    body: |
      The last lines say only that something failed. Look above them for three things.

      1. **Which test?** `test_sold_out`.
      2. **What was expected?** The line with `assert` says that a stock of 0 should give “Sold out”. `==` means “equals”.
      3. **What happened?** The lines marked `E` show that it gave “In stock”.

      That is a small bug report, written by a machine.

      A run can also save files, such as screenshots, reports or the build itself. Each is an [artifact](term:artifact). For a failed browser test, look at its screenshot first.
    image:
      file: ci-pipelines/log.webp
      alt: The log of the unit tests in Buildbot. The test test_sold_out failed. The marked lines show assert get_label(0) == "Sold out", and that the actual value was In stock. The summary says 1 failed, 2 passed.
  - id: ci-pipelines.why-red
    kind: text
    title: Four reasons for red
    body: |
      | Reason | Sign |
      | --- | --- |
      | A product bug | The result breaks a requirement |
      | An outdated test | The requirement changed on purpose |
      | The environment | Tests could not even start |
      | A flaky test | Same code, different results |

      Only the [requirement](term:requirement) can say whether the code or the test is wrong.

      A [flaky](term:flaky) test sometimes passes and sometimes fails on the **same** commit. One rerun helps you recognize it. Rerunning until it is green only hides it. Report it, because the cause may be a real timing bug.

      And green is no proof of quality. It means that the checks that someone wrote have passed.
  - id: ci-pipelines.automate
    kind: text
    title: What to give to the machine
    body: |
      Test [automation](term:automation) means writing programs that run checks. They take time to write, and must be repaired when the product changes.

      | Automate | Do by hand |
      | --- | --- |
      | Repeated often | Needed once |
      | Stable rules | Changing daily |
      | An exact answer | Needs judgment |

      Put each check at the lowest level that can find the bug. A unit test of a price takes milliseconds. A test that drives a browser is slower and breaks more easily, so keep those for a few important journeys.

      You help without writing code: choose the cases, and ask for a test for each important bug that you find.
  - id: ci-pipelines.first-red
    kind: task
    task:
      type: single
      prompt: This is the pipeline for Tomas's branch. What do you know about the browser tests?
      evidence: |
        | Job | Result |
        | --- | --- |
        | Lint | Passed |
        | Unit tests | ==Failed== |
        | Package | Skipped |
        | Browser tests | Skipped |
      options:
        - id: nothing-because
          text: Nothing, because they did not run
          correct: true
          explanation: The pipeline stopped at the unit tests.
        - id: they-passed
          text: They passed, because they are not red
          explanation: Skipped is not a result.
        - id: they-failed
          text: They failed, because the unit tests did
          explanation: They might pass or fail. Nobody has tried.
        - id: they-not
          text: They are not needed for this change
          explanation: They were skipped because an earlier job failed.
      hints:
        - Read the jobs from the top.
        - What happens to later jobs after a failure?
        - A job has a result only if it started.
      explanation: Skipped jobs tell you nothing. The log to open is that of the unit tests.
  - id: ci-pipelines.read-log
    kind: task
    task:
      type: gap
      prompt: You open the failed job's log. What discount did the test expect, and what did it get?
      evidence: |
        ```text
        _______ test_coupon_below_minimum ________
            assert get_discount(4999) == 0
        E   assert 1000 == 0
        E    +  where 1000 = get_discount(4999)
        1 failed, 2 passed in 0.07s
        ```
      text: It expected {{expected}} cents and got {{actual}} cents.
      gaps:
        - id: expected
          accepted: ["0", "zero", "0 cents"]
          explanation: The test says that the discount for 4999 should equal 0.
          mistakes:
            - answers: ["1000"]
              explanation: That is what the code returned.
            - answers: ["4999"]
              explanation: That is the subtotal given to the rule.
        - id: actual
          accepted: ["1000", "1000 cents"]
          explanation: The last E line says that the rule returned 1000.
          mistakes:
            - answers: ["4999"]
              explanation: That is the input, and not the answer.
            - answers: ["0"]
              explanation: That is what the test wanted to see.
      hints:
        - One of the three numbers is the input.
        - The first line with “assert” is the test as it was written.
        - The line with “where” says what the rule really returned.
      explanation: A basket of $49.99 got $10 off, and the test expected no discount.
  - id: ci-pipelines.diagnose
    kind: task
    task:
      type: match
      prompt: Before you answer Tomas, you sort four other red runs from this week. Match each with its most likely reason.
      pairs:
        - id: one-commit
          left: One commit fails, passes, then fails again
          right: A flaky test
          explanation: The code stayed the same, and the result did not.
        - id: no-space
          left: “No space left on device”, before any test
          right: The environment
          explanation: The machine failed, and the product was never tested.
        - id: test-expects
          left: A test expects 12 products a page, but Dele asked for 24
          right: An outdated test
          explanation: The requirement changed on purpose.
        - id: express-costs
          left: Express costs $0 in every run, but the rule says $12
          right: A product bug
          explanation: The result breaks a requirement, every time.
      hints:
        - In one run, no test started.
        - In another, the result changes while the code does not.
        - For the last two, ask whether the requirement agrees with the test.
      explanation: Red has several causes. The log, the history and the requirement separate them.
  - id: ci-pipelines.decide
    kind: task
    task:
      type: single
      prompt: The coupon still needs $50.00, and this test passes on `main`. What do you tell Tomas?
      evidence: |
        `test_coupon_below_minimum` failed in the same way in all three runs. His branch has this change.

        ```diff
         def get_discount(subtotal):
        -    if subtotal >= 5000:
        +    if subtotal >= 500:
        ```
      options:
        - id: code-wrong
          text: The code is wrong, as the minimum is now $5
          correct: true
          explanation: 500 cents is $5. The test is protecting the requirement.
        - id: test-flaky
          text: The test is flaky, so one more run may pass
          explanation: It failed in the same way every time, and the diff explains why.
        - id: test-outdated
          text: The test is outdated, so change it to expect 1000
          explanation: The requirement has not changed. That would hide the bug.
        - id: ci-server
          text: The CI server is broken, so merge it by hand
          explanation: The tests ran, and gave an exact wrong value.
      hints:
        - Did the result ever vary?
        - Did the requirement change?
        - Turn the new number from cents into dollars.
      explanation: A steady failure that matches the diff and breaks the requirement is a product bug.
  - id: ci-pipelines.choose-automation
    kind: task
    task:
      type: multi
      prompt: Tomas fixes it, and offers to automate two more of your checks. Which two are the best choices?
      options:
        - id: delivery-fees
          text: Delivery fees at $74.99 and $75.00
          correct: true
          explanation: The rule is stable, the answers are exact, and any change could break them.
        - id: signing-paying
          text: Signing in and paying for an order
          correct: true
          explanation: You repeat this on every build, and a failure would stop the shop.
        - id: whether-sale
          text: Whether the sale page feels welcoming
          explanation: That needs a person's judgment.
        - id: layout-banner
          text: The layout of a banner that changes daily
          explanation: The test would need repairing every day.
        - id: tonight-one
          text: Tonight's one-time import of gift names
          explanation: Writing the test would take longer than checking once.
      hints:
        - A test repays its cost by running many times.
        - A program needs an exact expected result.
        - Remove whatever is needed once, keeps changing or is a matter of taste.
      explanation: Automate stable, repeated checks, and keep your own time for exploring.
resolution:
  time: 04:30
  title: The test was right
  body: One missing zero would have given $10 off nearly every basket. Tomas restores it, the pipeline turns green, and the really flaky test gets its own ticket. You can now read a failed pipeline and say why it is red.
cards:
  - id: ci-pipelines.card-ci
    front: What does a CI pipeline do?
    back: It builds and checks every change automatically.
  - id: ci-pipelines.card-start
    front: Where do you start reading a failed pipeline?
    back: In the log of the first job that failed.
  - id: ci-pipelines.card-flaky
    front: What is a flaky test?
    back: One that sometimes passes and sometimes fails on the same code.
  - id: ci-pipelines.card-artifact
    front: What is an artifact of a pipeline?
    back: A file saved by a run, such as a build, report or screenshot.
  - id: ci-pipelines.card-automate
    front: Which checks are most worth automating?
    back: Important ones that are repeated often, stable, and have an exact answer.
questions:
  - id: ci-pipelines.question-green
    prompt: The pipeline for a new feature is green. What does that tell you?
    options:
      - id: existing-automatic
        text: The existing automatic checks passed
        correct: true
        explanation: They may not cover the new feature at all.
      - id: new-feature
        text: The new feature meets its requirements
        explanation: Only if someone wrote checks for all of them.
      - id: change-caused
        text: The change has caused no regressions
        explanation: It caused none that these checks can see.
      - id: feature-needs
        text: The feature needs no testing by hand
        explanation: A pipeline does not explore or judge.
  - id: ci-pipelines.question-rerun
    prompt: A payment test fails, then passes on a rerun of the same commit. What should happen?
    options:
      - id: report-log
        text: Report it, with the log of the failed run
        correct: true
        explanation: The test or the product is unreliable, and the log is the evidence.
      - id: forget-since
        text: Forget it, since the latest run is the true one
        explanation: Customers could meet the same occasional failure.
      - id: delete-test
        text: Delete the test, since it cannot be trusted
        explanation: Payments would lose a check, and the cause would stay.
      - id: close-fixed
        text: Close it as fixed by the second run
        explanation: Nothing changed, so nothing was fixed.
  - id: ci-pipelines.question-screenshot
    prompt: A browser test fails with “Pay button not found”. Which artifact shows most quickly what was on the page?
    options:
      - id: screenshot-taken
        text: The screenshot taken at the failure
        correct: true
        explanation: It may show an error page, or a banner covering the button.
      - id: report-written
        text: The report written by the linter
        explanation: A linter reads code, and never opens a page.
      - id: list-passed
        text: The list of passed unit tests
        explanation: Those do not use a browser.
      - id: packed-build
        text: The packed build of the shop's code
        explanation: You would have to run it and repeat the test.
  - id: ci-pipelines.question-level
    prompt: You want 30 combinations of price and discount checked on every change. Where do they fit best?
    options:
      - id: unit-tests
        text: In unit tests of the price rule
        correct: true
        explanation: They run in moments and point straight at the rule.
      - id: browser-tests
        text: In browser tests of the checkout
        explanation: Thirty full journeys are slow, and can fail for unrelated reasons.
      - id: checklist-run
        text: In a checklist that you run by hand
        explanation: Exact, repeated sums are what machines do best.
      - id: settings-linter
        text: In the settings of the linter
        explanation: A linter does not run the code.
  - id: ci-pipelines.question-outdated
    prompt: The team agrees to raise express delivery to $14. The code is changed, and a test that expects $12 fails. What is the right repair?
    options:
      - id: update-test
        text: Update the test to expect $14
        correct: true
        explanation: The requirement changed, so the test must follow it.
      - id: change-code
        text: Change the code back to $12
        explanation: That would undo an agreed change.
      - id: let-test
        text: Let the test accept any price
        explanation: It could then never find a wrong price.
      - id: mark-test
        text: Mark the test as flaky
        explanation: It fails every time, for a known reason.

id: smoke-and-regression
title: One small fix before sunrise
topic: Smoke, confirmation and regression testing
minutes: 10
brief:
  time: "05:15"
  sender: test-lead
  message: "Maren here. One last job. The shop refuses our coupon when it's typed in small letters, and Tomas has a fix: “One line. Can't break anything.” Dele's coupon email goes out at six. You can't test everything by then. What will you test?"
steps:
  - id: smoke-and-regression.smoke
    kind: text
    title: Is this build worth testing?
    body: |
      A new [build](term:build) on [staging](term:staging) first gets a [smoke](term:smoke) test, a few minutes on the actions that the shop cannot live without. The name recalls switching on a new machine to see whether it smokes.

      Here is one from last week.

      | Check | Result |
      | --- | --- |
      | Open the shop | Pass |
      | Sign in | Pass |
      | Add to the basket | ==Fail== |
      | Pay | Could not try |

      A smoke test is wide and shallow, with one ordinary try of each action. If it fails, stop and tell the team at once. That build must be replaced, and detailed results would have to be collected again.
  - id: smoke-and-regression.confirmation
    kind: text
    title: Has the failure gone?
    body: |
      Next, [retest](term:retest) the [bug](term:defect). Repeat the steps that failed, with the same data, on the build that holds the fix. This is also called **confirmation testing**.

      Earlier tonight, you did it for the lanterns.

      | Add 1, change to 3 | Charged |
      | --- | --- |
      | Before the fix | ==$24.99== |
      | After the fix | $74.97 |

      Adding three lanterns directly would have proved nothing, because that worked before the fix too. A retest must be something that **failed on the old build**.

      Check the whole [expected result](term:expected-result). A warning that disappears is not enough if the total is still wrong.
  - id: smoke-and-regression.regression
    kind: text
    title: Did anything else break?
    body: |
      Parts of a product share code, so a change in one place can break another. When something that used to work is broken by a change, that is a [regression](term:regression). **Regression testing** repeats tests that passed before, to find it.

      | Old build | New build | Meaning |
      | --- | --- | --- |
      | Fail | Pass | Fixed |
      | Pass | Pass | Still works |
      | Fail | Fail | An old bug |
      | Pass | ==Fail== | A regression |

      When you meet a surprise, try the same steps on the old build. An old bug still needs reporting. But a regression is harm that this [release](term:release) would add.
  - id: smoke-and-regression.choose
    kind: text
    title: Choose where to look
    body: |
      A set of tests that are run together is a [suite](term:suite). Moonbasket's full regression suite takes two days by hand. With less time, think about the change's [impact](term:impact), or how far its effects could reach.

      1. Ask the developer what changed, and what else uses that code.
      2. Test those neighbors.
      3. Start where a [failure](term:failure) would hurt most.

      After a change to delivery prices, you would check express delivery and the total before the help page.

      Some teams call a quick look at one changed area a [sanity](term:sanity) check. Others use that name for a smoke test, so ask.

      Always say what you did **not** test.
  - id: smoke-and-regression.pick-smoke
    kind: task
    task:
      type: multi
      prompt: Build 215 arrives on staging. Which three checks belong in its five-minute smoke test?
      options:
        - id: sign-in
          text: A customer can sign in with the right password
          correct: true
          explanation: If this fails, much of the shop is out of reach.
        - id: find-product
          text: A product can be found and put in the basket
          correct: true
          explanation: Every sale begins with this.
        - id: pay
          text: An ordinary order can be placed and paid for
          correct: true
          explanation: A shop that cannot take an order is not worth testing further.
        - id: long-password
          text: A password of 65 characters is refused
          explanation: It is a good test, but a detail. The shop could still be tested if it failed.
        - id: every-coupon
          text: Every way of typing the coupon is accepted
          explanation: This goes deep into one area. It comes after you know that the build works at all.
      hints:
        - A smoke test is much the same for every build, whatever has changed.
        - For each check, ask whether its failure would make you stop testing.
        - Follow the shortest path of an ordinary customer.
      explanation: A smoke test tries each essential action once, and leaves details for later.
  - id: smoke-and-regression.choose-retest
    kind: task
    task:
      type: single
      prompt: The smoke test passes. Which test confirms Tomas's fix?
      evidence: |
        The bug, as reported on build 214, which customers now use:

        A new customer with $60 of goods types `night10`. Expected $10 off. The shop says, “Unknown coupon”.

        The coupon needs at least $50 of goods.
      options:
        - id: same-steps
          text: "`night10` with $60 of goods, on build 215"
          correct: true
          explanation: The steps and the data are the same, and only the build differs.
        - id: capitals
          text: "`NIGHT10` with $60 of goods, on build 215"
          explanation: Capitals worked before the fix, so a pass would not show that anything was repaired.
        - id: old-build
          text: "`night10` with $60 of goods, on build 214"
          explanation: This shows the bug again. The old build does not hold the fix.
        - id: small-basket
          text: "`night10` with $30 of goods, on build 215"
          explanation: That basket is too small for the coupon, so you could never see the expected $10 off.
      hints:
        - Compare each test with the report, detail by detail.
        - Look at the letters, the amount and the build.
        - Exactly one of those three should differ from the report.
      explanation: A retest repeats the failing steps on the new build, and looks for the full expected result.
  - id: smoke-and-regression.pick-neighbors
    kind: task
    task:
      type: multi
      prompt: The fix works. Which two regression tests deserve your remaining time most?
      evidence: Tomas says, “I changed the line that reads what the customer types. Its result is used to find the coupon, and to check that each customer uses it only once.”
      options:
        - id: capitals
          text: The coupon still works when typed in capitals
          correct: true
          explanation: It goes through the changed line, and most customers type it this way.
        - id: second-use
          text: The coupon is still refused on a second order
          correct: true
          explanation: It relies on the changed line, and a failure would cost money on every order.
        - id: gift-note
          text: A long gift note still reaches the printer whole
          explanation: It broke earlier tonight, but it shares nothing with this change.
        - id: same-again
          text: The coupon in small letters works on another try
          explanation: This repeats your retest. Regression tests check things that worked before the change.
      hints:
        - Read what Tomas says about where the changed line is used.
        - A regression test covers something that passed on the old build.
        - He names two jobs. Choose one test for each.
      explanation: Start with what shares the changed code, and with what would cost most if it broke.
  - id: smoke-and-regression.find-regression
    kind: task
    task:
      type: typed
      prompt: You run these tests on both builds. Type the letter of the test that shows a regression.
      evidence: |
        Expected results:

        - **A.** `night10` gives $10 off.
        - **B.** `NIGHT10` gives $10 off.
        - **C.** A second use is refused.
        - **D.** The bill names the coupon.

        | Test | Build 214 | Build 215 |
        | --- | --- | --- |
        | A | Refused | $10 off |
        | B | $10 off | $10 off |
        | C | Refused | $10 off |
        | D | No name | No name |
      accepted: ["C", "C.", "test C", "(C)", "C)"]
      mistakes:
        - answers: ["A", "test A"]
          explanation: That result changed from wrong to right. It is the fix.
        - answers: ["B", "test B"]
          explanation: That result is right on both builds.
        - answers: ["D", "test D"]
          explanation: That is wrong on both builds. It is an old bug, and this change did not cause it.
      hints:
        - The table shows actual results. Turn each one into a pass or a fail.
        - Two rows look the same, but their expected results differ.
        - Find the test that passed on the old build and fails on the new one.
      explanation: Refusing a second use was correct. On build 215, a customer can take $10 off again and again.
  - id: smoke-and-regression.next-build
    kind: task
    task:
      type: order
      prompt: Tomas repairs the regression and sends build 216. Order your work so that you learn as early as possible if it must go back.
      items:
        - id: check-build
          text: Check that staging shows build 216
          explanation: Every later result depends on testing the right build.
        - id: smoke
          text: Sign in, fill a basket and pay
          explanation: A new build needs a new smoke test. If ordering is broken, you cannot test coupons.
        - id: retest
          text: Confirm that a second use is now refused
          explanation: If the repair itself failed, another build is coming, and wider tests would be wasted.
        - id: regression
          text: Repeat the coupon tests that passed on 215
          explanation: Look for side effects once you know that the repair works.
        - id: report
          text: Tell Maren your final results and what you left out
          explanation: The final results come after the tests.
      hints:
        - This build is new, so last time's results do not carry over.
        - For each step, ask which other steps are wasted if it fails.
        - Ask whether it runs, then whether it is repaired, then what else has changed.
      explanation: Right build, smoke test, retest, regression tests, report. Each step makes the next one worth doing.
resolution:
  time: "05:52"
  title: Eight minutes to spare
  body: Tomas's one line turned each code into small letters, but used coupons were recorded in capitals. So no coupon ever looked used. Build 216 passes, you report the old bug on the bill, and Dele's email goes out on time. “Good first shift,” says Maren. You can now take a new build through smoke, confirmation and regression testing, and explain why each comes when it does.
cards:
  - id: smoke-and-regression.card-smoke
    front: What question does a smoke test answer?
    back: Whether a build works well enough to be worth testing further.
  - id: smoke-and-regression.card-retest
    front: What do you do in confirmation testing?
    back: Repeat the steps that failed, on the build that holds the fix.
  - id: smoke-and-regression.card-regression
    front: What is a regression?
    back: Something that used to work and was broken by a change.
  - id: smoke-and-regression.card-old-bug
    front: How do you tell a regression from an old bug?
    back: Try the same steps on the earlier build. If they pass there, it is a regression.
  - id: smoke-and-regression.card-choose
    front: With little time, which regression tests come first?
    back: Those near the change, starting where a failure would hurt most.
questions:
  - id: smoke-and-regression.question-failed-smoke
    prompt: Two minutes into testing a new build, you find that no product page opens. What do you do?
    options:
      - id: stop
        text: Stop testing and tell the team at once
        correct: true
        explanation: The smoke test has failed, and the sooner they know, the sooner you get a working build.
      - id: continue
        text: Finish the suite, then report it all
        explanation: Most tests would fail for the same reason, while the developers wait to hear of it.
      - id: report-each
        text: Report a separate bug for each product
        explanation: This is very likely one problem. Forty reports would only delay the repair.
      - id: old-results
        text: Reuse the last build's results for now
        explanation: Those results say nothing about this build.
  - id: smoke-and-regression.question-name-activity
    prompt: Changing a password has been fixed. You check that signing in, which always worked, still does. What are you doing?
    options:
      - id: regression
        text: Regression testing
        correct: true
        explanation: You are checking that a change has not broken a working neighbor.
      - id: confirmation
        text: Confirmation testing
        explanation: That would repeat the password change that failed.
      - id: acceptance
        text: Acceptance testing
        explanation: No user is deciding whether the product suits their needs.
      - id: unit
        text: Unit testing
        explanation: You are using the running shop, and not one piece of code alone.
  - id: smoke-and-regression.question-new-feature
    prompt: A build adds wish lists and fixes no bugs. Which testing has nothing to do in this build?
    options:
      - id: confirmation
        text: Confirmation testing
        correct: true
        explanation: With no fix, there is no earlier failure to retest.
      - id: regression
        text: Regression testing
        explanation: Any change can break what worked, including new additions.
      - id: smoke
        text: Smoke testing
        explanation: Any new build might fail at something essential.
      - id: functional
        text: Functional testing
        explanation: Someone must check that wish lists do the right thing.
  - id: smoke-and-regression.question-half-fixed
    prompt: Cancelling an order used to show a warning and cancel nothing. After the fix there is no warning, but the order stays active. What is the result?
    options:
      - id: retest-failed
        text: The retest failed, as the order is still active
        correct: true
        explanation: The expected result is a cancelled order, and that still does not happen.
      - id: retest-passed
        text: The retest passed, as the warning has gone
        explanation: Only the visible sign has gone. Compare with the whole expected result.
      - id: regression
        text: It is a regression, as the behavior changed
        explanation: Cancelling did not work before the fix either.
      - id: smoke
        text: The smoke test failed, so all testing stops
        explanation: You were checking one fix. The shop's essential actions may work well.
  - id: smoke-and-regression.question-honest-report
    prompt: You had time for a smoke test, a retest and the delivery tests. All passed. Which report helps the team most?
    options:
      - id: scoped
        text: The fix, basics and delivery pass. I tested nothing else.
        correct: true
        explanation: The team learns what is known and what is not.
      - id: everything
        text: All tests pass, so this build is safe for our customers.
        explanation: People will hear that the full suite was run.
      - id: no-regressions
        text: The fix works, and it caused no regressions in the shop.
        explanation: You looked for regressions in only one area.
      - id: nothing
        text: I can say nothing until I have run the whole regression suite.
        explanation: You have useful results, and the team needs them now.

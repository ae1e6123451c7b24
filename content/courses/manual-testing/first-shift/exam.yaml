- id: what-testers-do.exam-chain
  lesson: what-testers-do
  prompt: A developer thinks that a week has five days, and writes 5 in the code. A customer's one-week trial then ends on day 5. Which is the defect?
  options:
    - id: code
      text: The number 5 written in the code
      correct: true
      explanation: The defect is the flaw left in the work.
    - id: belief
      text: The developer's idea of a week
      explanation: That is the error, the human mistake behind the defect.
    - id: early-end
      text: The trial that ended two days early
      explanation: That is the failure, the wrong behavior that the defect caused.
    - id: complaint
      text: The trouble caused to the customer
      explanation: That is the effect of the failure.
- id: expected-and-actual.exam-testable
  lesson: expected-and-actual
  prompt: Which requirement for a password reset could two testers check and be sure to agree on?
  options:
    - id: exact
      text: The link stops working 60 minutes after it is sent
      correct: true
      explanation: It names a result that you can observe, a time and a starting point.
    - id: reasonable
      text: The link stops working after a reasonable time
      explanation: One tester may think of ten minutes, and another of a day.
    - id: secure
      text: The link is secure enough for all of our customers
      explanation: Nothing says what is enough, or how to observe it.
    - id: easy
      text: The link is easy for most people to find in the email
      explanation: “Easy” and “most” have no agreed measure here.
- id: expected-and-actual.exam-copied-result
  lesson: expected-and-actual
  prompt: A tester orders three mugs, sees a total of $40, and writes $40 as the expected result. What is wrong with this test?
  options:
    - id: no-oracle
      text: It passes even if the total is wrong
      correct: true
      explanation: The expected result must come from an oracle, such as the price list and a calculation.
    - id: quantity
      text: It should have used just one mug instead
      explanation: Any quantity can be tested. The trouble is where the $40 came from.
    - id: exact
      text: It should expect a range, not one total
      explanation: A price has one right value, and a range would hide small mistakes.
    - id: once
      text: It should be run twice to confirm the total
      explanation: A wrong calculation gives the same wrong total every time.
- id: test-levels-and-types.exam-level
  lesson: test-levels-and-types
  prompt: A test connects only the real basket and the real stock counter, and checks that the quantity sent by one is read correctly by the other. What is its level?
  options:
    - id: integration
      text: Integration
      correct: true
      explanation: It checks what passes between two real parts.
    - id: unit
      text: Unit
      explanation: A unit test would take one of the parts alone.
    - id: system
      text: System
      explanation: A system test would use the whole shop.
    - id: functional
      text: Functional
      explanation: That is its type. The level says how much of the product it takes in.
- id: test-levels-and-types.exam-type
  lesson: test-levels-and-types
  prompt: Returns work exactly as required, but four of five customers in a trial cannot work out how to start one. Which type of testing found this?
  options:
    - id: usability
      text: Usability testing
      correct: true
      explanation: It asks whether people can work out how to reach their goal.
    - id: functional
      text: Functional testing
      explanation: The function gives the right result, once someone finds it.
    - id: performance
      text: Performance testing
      explanation: The customers were slow because they were lost. The product was not slow.
    - id: compatibility
      text: Compatibility testing
      explanation: Nothing here depends on a device.
- id: how-teams-ship.exam-where-fixed
  lesson: how-teams-ship
  prompt: A fix first appears in build 88, and later builds keep it. Development runs 90, staging runs 88 and production runs 85. Where can the old failure still be seen?
  options:
    - id: production
      text: In production only
      correct: true
      explanation: Build 85 is the only one that was made before the fix.
    - id: two
      text: In staging and production
      explanation: Staging runs the very build that holds the fix.
    - id: not-staging
      text: In development and production
      explanation: Build 90 includes the changes of build 88.
    - id: nowhere
      text: In none of the three
      explanation: A fix reaches an environment only when a build that holds it is deployed there.
- id: smoke-and-regression.exam-two-builds
  lesson: smoke-and-regression
  prompt: After a change to search, you find that sorting by price is wrong. It is just as wrong on the build before the change. What have you found?
  options:
    - id: old-bug
      text: An older bug, which still needs reporting
      correct: true
      explanation: This change did not cause it, but it is a failure all the same.
    - id: regression
      text: A regression caused by the search change
      explanation: That would have passed on the earlier build.
    - id: no-bug
      text: Normal behavior, since both builds agree
      explanation: Two builds can share the same defect.
    - id: failed-retest
      text: A failed retest of the change to search
      explanation: A retest repeats a failure that was said to be fixed, and nobody said that about sorting.
- id: smoke-and-regression.exam-first-minutes
  lesson: smoke-and-regression
  prompt: A banking app's new build has just reached staging. Which set of checks makes the best smoke test?
  options:
    - id: wide
      text: Sign in, see the balance and send one payment
      correct: true
      explanation: It tries each essential action once.
    - id: deep
      text: Send payments of twenty different amounts
      explanation: That goes deep into one area before you know that the others work at all.
    - id: fixes
      text: Repeat the steps of every bug fixed in this build
      explanation: Those are retests, which come after the smoke test.
    - id: details
      text: Read the help pages and check all of their links
      explanation: The build could pass this while nobody can sign in.

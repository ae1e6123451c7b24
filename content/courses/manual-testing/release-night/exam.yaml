- id: test-planning.exam-risk-score
  lesson: test-planning
  prompt: A ticket site rates each area for likelihood and impact, and multiplies them. Which area should be tested second?
  evidence: |
    | Area | Likelihood | Impact |
    | --- | --- | --- |
    | Seat map | 3 | 2 |
    | Sign-in | 1 | 3 |
    | Refunds | 2 | 2 |
    | Newsletter | 2 | 1 |
  options:
    - id: refunds
      text: Refunds
      correct: true
      explanation: They score 4, behind only the seat map's 6.
    - id: sign-in
      text: Sign-in
      explanation: It has the highest impact, but scores only 3.
    - id: seat-map
      text: Seat map
      explanation: It scores 6, so it comes first.
    - id: newsletter
      text: Newsletter
      explanation: It is as likely to fail as refunds, but scores only 2.
- id: test-planning.exam-all-passed
  lesson: test-planning
  prompt: All 80 planned tests passed, yet a promised feature turns out to be missing from the release. Which practice would most directly have shown this?
  options:
    - id: trace
      text: Linking every requirement to its tests
      correct: true
      explanation: The missing feature would have appeared as a requirement with no test.
    - id: rerun
      text: Running all of the 80 tests a second time
      explanation: None of them checks that feature.
    - id: estimate
      text: Estimating the 80 tests more exactly
      explanation: Time was not the problem.
    - id: rate
      text: Requiring that 100% of the tests pass
      explanation: They did. A pass rate cannot count a test that does not exist.
- id: release-report.exam-one-failure
  lesson: release-report
  prompt: Of 200 tests, 199 pass. The last shows that any customer can read other customers' orders, and this cannot be switched off. What do you recommend?
  options:
    - id: no-go
      text: No-go, until that bug is fixed and retested
      correct: true
      explanation: Exposed private data outweighs any number of passes.
    - id: rate
      text: Go, because over 99% of the tests have passed
      explanation: The percentage hides what the one failure means.
    - id: known
      text: Go, with the bug listed as a known issue
      explanation: Listing it does not protect anybody, and there is no workaround.
    - id: canary
      text: Go, with a rollback ready in case it is noticed
      explanation: A rollback cannot take back data that has been seen.
- id: release-report.exam-canary-rates
  lesson: release-report
  prompt: During a canary release, 20 of 400 orders fail on the new build, and 76 of 7,600 fail on the old one. How does the new build compare?
  options:
    - id: worse
      text: It fails five times as often
      correct: true
      explanation: Its rate is 5%, against 1% on the old build.
    - id: better
      text: It fails about a quarter as often
      explanation: That compares the counts, but the old build has far more orders.
    - id: same
      text: It fails about equally often
      explanation: Both rates look small, but 5% and 1% are far apart.
    - id: unknown
      text: It needs equal groups to compare
      explanation: Rates let you compare groups of different sizes.
- id: resume-and-portfolio.exam-course-work
  lesson: resume-and-portfolio
  prompt: During a course, you tested a training shop and wrote 12 bug reports. Which resume entry describes that best?
  options:
    - id: project
      text: "Project: tested a practice web shop and wrote 12 bug reports"
      correct: true
      explanation: It is specific, and says honestly what kind of work it was.
    - id: job
      text: "Experience: QA engineer at an online shop, with 12 bugs reported"
      explanation: It presents practice as employment.
    - id: vague
      text: "Skills: familiar with many kinds of bugs and ways of testing"
      explanation: It drops the evidence and leaves only a claim.
    - id: attendance
      text: "Education: read all the lessons of a course about testing"
      explanation: It says what you read, and hides what you did.
- id: first-interview.exam-ten-minutes
  lesson: first-interview
  prompt: An interviewer explains a money transfer form and asks, “With only ten minutes, what would you test?” Which answer shows the best judgment?
  options:
    - id: risk
      text: That the right amount reaches the right person, as that is the main risk
      correct: true
      explanation: It chooses by risk, and gives the reason.
    - id: everything
      text: Every field and every button on the form, as I am a very fast worker
      explanation: It avoids the choice that the question is about.
    - id: top-down
      text: Each label and field from the top down, until the ten minutes are over
      explanation: The layout would set your priorities, and you might never send any money.
    - id: refuse
      text: Nothing yet, as ten minutes is too little to test such a form properly
      explanation: You can say what would remain untested, and still use the time.

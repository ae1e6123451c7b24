- id: equivalence-classes.exam-gift-card
  lesson: equivalence-classes
  prompt: A gift card can hold any amount from $10 to $200. Tests with $25, $80, $150 and $300 have been run. Which amount reaches an untested class?
  options:
    - id: five
      text: $5
      correct: true
      explanation: No test has been below the lowest allowed amount.
    - id: fifteen
      text: $15
      explanation: It is lower than any test so far, but it is valid, like $25.
    - id: one-ninety
      text: $190
      explanation: It is in the valid class, which has three tests already.
    - id: thousand
      text: $1,000
      explanation: It is too high, and $300 already stands for that class.
- id: equivalence-classes.exam-fewest-tests
  lesson: equivalence-classes
  prompt: A form has two fields. Each has one valid class and two invalid classes. What is the fewest tests that reach every class without one refusal hiding another?
  options:
    - id: five
      text: Five
      correct: true
      explanation: One test has both fields valid, and each of the four invalid classes has its own.
    - id: three
      text: Three
      explanation: That puts two invalid values in the same test, so one can hide the other.
    - id: six
      text: Six
      explanation: The two valid classes can share a test.
    - id: nine
      text: Nine
      explanation: That tries every combination of classes, which is more than was asked.
- id: test-cases.exam-broken-search
  lesson: test-cases
  prompt: A case checks that search results can be sorted by price. On this build, the search page does not open at all. How do you record the sorting case?
  options:
    - id: blocked
      text: Blocked, naming the broken page
      correct: true
      explanation: You tried, and another problem kept you from reaching the sorting.
    - id: failed
      text: Failed, as the prices were not sorted
      explanation: You never saw the sorting, so you cannot say that it is wrong.
    - id: passed
      text: Passed, as it passed on the last build
      explanation: An old result says nothing about this build.
    - id: not-run
      text: Not run, with no further comment
      explanation: That suggests that nobody has tried yet, and hides the obstacle.
- id: test-cases.exam-different-results
  lesson: test-cases
  prompt: A case says, “Sign in, add a $20 poster, and expect $5 for standard delivery.” It passes for one tester. Another, whose account is a member's, sees free delivery. What does the case lack?
  options:
    - id: precondition
      text: A precondition about the account
      correct: true
      explanation: The result depends on membership, so the case must say which kind of account to use.
    - id: two-results
      text: A second allowed expected result
      explanation: A case that accepts both prices would pass when the shop charged the wrong customer.
    - id: step
      text: A step that repeats the whole test
      explanation: Each tester would just get the same result again.
    - id: tester
      text: The name of the tester who may run it
      explanation: A good case gives the same answer for anyone.
- id: boundary-values.exam-table-booking
  lesson: boundary-values
  prompt: A restaurant takes bookings for at least 2 and fewer than 9 people. Which group sizes does the two-value method choose?
  options:
    - id: two-to-eight
      text: 1, 2, 8 and 9
      correct: true
      explanation: The valid class runs from 2 to 8, and each end gets its outside neighbor.
    - id: inclusive
      text: 1, 2, 9 and 10
      explanation: This treats 9 as allowed. The largest valid group, 8, is never tried.
    - id: exclusive
      text: 2, 3, 8 and 9
      explanation: This treats 2 as refused. “At least” includes it.
    - id: inside
      text: 2, 3, 7 and 8
      explanation: All four are valid, so no refusal is tested.
- id: boundary-values.exam-unknown-limit
  lesson: boundary-values
  prompt: A name may have at most 40 characters. Names of 39 and 41 characters behave as expected. Which defect could remain?
  options:
    - id: thirty-nine
      text: The real limit is 39
      correct: true
      explanation: It accepts 39 and refuses 41, as you saw. Only a name of 40 would show it.
    - id: forty-one
      text: The real limit is 41
      explanation: The name of 41 characters would have been accepted.
    - id: thirty-eight
      text: The real limit is 38
      explanation: The name of 39 characters would have been refused.
    - id: none
      text: There is no limit at all
      explanation: The name of 41 characters was refused, so some limit exists.
- id: decision-tables.exam-and-or
  lesson: decision-tables
  prompt: Entry should be free for anyone who is a student or a local resident. The code wrongly requires both. Which visitor reveals the defect?
  options:
    - id: one
      text: A student who lives far away
      correct: true
      explanation: One condition should be enough, but the code charges this visitor.
    - id: both
      text: A student who lives locally
      explanation: The requirement and the code both give free entry.
    - id: neither
      text: A non-student who lives far away
      explanation: The requirement and the code both charge this visitor.
    - id: any
      text: Any visitor who is asked to pay
      explanation: A visitor who meets neither condition is rightly asked to pay.
- id: decision-tables.exam-dashes
  lesson: decision-tables
  prompt: A shortened table has three yes-or-no conditions. One rule reads “No, –, –”. How many rules of the full table does it stand for?
  options:
    - id: four
      text: Four
      correct: true
      explanation: Each dash can be Yes or No, and 2 × 2 is 4.
    - id: two
      text: Two
      explanation: That counts the dashes, and not the ways to fill them.
    - id: one
      text: One
      explanation: A dash means any answer. It does not mean No.
    - id: eight
      text: Eight
      explanation: That is the whole table, including the rules that start with Yes.
- id: state-transitions.exam-library
  lesson: state-transitions
  prompt: Which test tries an invalid transition for this library book?
  evidence: |
    | From | Event | To |
    | --- | --- | --- |
    | On shelf | Borrow | On loan |
    | On loan | Return | On shelf |
    | On loan | Time ends | Late |
    | Late | Return | On shelf |
  options:
    - id: borrow-late
      text: Borrow it while it is late
      correct: true
      explanation: No Borrow arrow leaves Late, so the library should refuse.
    - id: return-late
      text: Return it while it is late
      explanation: Being late is unwelcome, but this transition is in the table.
    - id: borrow-again
      text: Borrow it just after a return
      explanation: A return puts it on the shelf, where borrowing is allowed.
    - id: time
      text: Let time end while it is on loan
      explanation: The passing of time is an event, and this one is valid.
- id: pairwise.exam-claim
  lesson: pairwise
  prompt: A pairwise set for five settings has passed. Which statement to the team is accurate?
  options:
    - id: pairs
      text: Any two values of different settings were tried together
      correct: true
      explanation: That is exactly what a pairwise set covers.
    - id: all
      text: Every mix of the five settings was tried at least once
      explanation: That would need every combination, which is a far larger set.
    - id: twice
      text: Every test in the set was run twice, to be certain
      explanation: The word “pair” refers to values, and not to repeated runs.
    - id: triples
      text: No failure can come from three settings together
      explanation: Many groups of three values were never tried.
- id: exploratory-testing.exam-thin-requirements
  lesson: exploratory-testing
  prompt: A new feature arrives with two lines of description and no test cases. You have an hour to learn where it is weak. How do you use it?
  options:
    - id: explore
      text: Explore it with a charter, taking notes
      correct: true
      explanation: Exploring builds your knowledge and finds problems at the same time.
    - id: write
      text: Write detailed cases without opening it
      explanation: With so little to read, the cases would be guesses, and none would be run.
    - id: happy
      text: Repeat its happy path on several accounts
      explanation: That is the route that the developer has most likely tried already.
    - id: wait
      text: Wait until full requirements are written
      explanation: You can learn a great deal now, and your questions will improve the requirements.

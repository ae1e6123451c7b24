- id: testing
  term: testing
  definition: Examining a product to learn how it really behaves and where that differs from what people need.
  lesson: what-testers-do
  clue: Trying a product to learn how it really behaves
- id: error
  term: error
  definition: A person's mistake, such as misreading a rule. In everyday talk the word also means a message that reports a problem.
  lesson: what-testers-do
  clue: The human mistake that starts the chain
- id: defect
  term: defect
  definition: A flaw in code or a document that can make the product misbehave. Also called a bug.
  lesson: what-testers-do
  clue: A flaw in the code, also called a bug
- id: failure
  term: failure
  definition: Wrong behavior of the running product, such as a wrong total or a frozen screen.
  lesson: what-testers-do
  clue: Wrong behavior that a customer can see
- id: debugging
  term: debugging
  definition: Finding the defect behind a failure and removing it. This is usually a developer's work.
  lesson: what-testers-do
  clue: How a developer finds and removes a flaw
- id: quality-control
  term: quality control
  definition: QC for short. Checking something that has been made, to find its defects. Testing is one kind of QC.
  lesson: what-testers-do
- id: quality-assurance
  term: quality assurance
  definition: QA for short. Improving the way a team works, so that fewer defects are made. Job ads often use QA to mean testing.
  lesson: what-testers-do
- id: expected-result
  term: expected result
  definition: What should happen in a test. You work it out before you look at what the product does.
  lesson: expected-and-actual
- id: actual-result
  term: actual result
  definition: What really happened in a test, written down exactly as you saw it.
  lesson: expected-and-actual
- id: requirement
  term: requirement
  definition: A statement of what the product must do, or how well it must do it.
  lesson: expected-and-actual
- id: oracle
  term: oracle
  definition: Any source that tells you what the right result is, such as a written rule, a calculation or a person who decides.
  lesson: expected-and-actual
  clue: Your source for the right answer
- id: review
  term: review
  definition: A careful reading of a document or of code to find its defects, without running anything.
  lesson: expected-and-actual
  clue: Finding defects by reading
- id: ambiguous
  term: ambiguous
  definition: Open to more than one meaning, so that two careful readers could build different things.
  lesson: expected-and-actual
  clue: Having two possible meanings
- id: testable
  term: testable
  definition: Exact enough that anyone who tries it would agree on whether it passed or failed.
  lesson: expected-and-actual
  clue: Exact enough to pass or fail
- id: acceptance-criteria
  term: acceptance criteria
  definition: The conditions that a piece of work must meet before the team accepts it as finished.
  lesson: expected-and-actual
- id: unit
  term: unit
  definition: A small piece of code that can be tested alone, such as one calculation.
  lesson: test-levels-and-types
  clue: The smallest piece that is tested alone
- id: integration-testing
  term: integration testing
  definition: Checking that parts work together, especially what one part hands to another.
  lesson: test-levels-and-types
- id: system
  term: system
  definition: The whole product, with all its parts connected. System testing checks it against its requirements.
  lesson: test-levels-and-types
  clue: All the parts of a product, working as one
- id: acceptance-testing
  term: acceptance testing
  definition: Testing in which the people who need a product decide whether it is fit for their work.
  lesson: test-levels-and-types
- id: stub
  term: stub
  definition: A simple stand-in for a real part, which gives fixed answers during a test.
  lesson: test-levels-and-types
  clue: A stand-in part with fixed answers
- id: functional-testing
  term: functional testing
  definition: Checking what a product does. Non-functional testing checks how well it does it.
  lesson: test-levels-and-types
- id: usability
  term: usability
  definition: How easily people can learn a product and reach their goal with it.
  lesson: test-levels-and-types
  clue: How easy a product is to work with
- id: security
  term: security
  definition: How well a product keeps its data and actions from people who should not have them.
  lesson: test-levels-and-types
  clue: Keeping the wrong people out
- id: backlog
  term: backlog
  definition: The team's list of work that is still to do, with the most important at the top.
  lesson: how-teams-ship
  clue: The list of work that is waiting
- id: scrum
  term: Scrum
  definition: A way of working in which a small team plans, builds and looks back in short cycles called sprints.
  lesson: how-teams-ship
  clue: A way of working named after a rugby move
- id: sprint
  term: sprint
  definition: One cycle of work in Scrum. It has a goal and a fixed length of one month or less.
  lesson: how-teams-ship
  clue: A short, fixed cycle of work, or a fast run
- id: kanban
  term: Kanban
  definition: A way of working in which tasks flow across a board, with a limit on how many may be in progress at once.
  lesson: how-teams-ship
  clue: Cards, columns and limits on work in progress
- id: build
  term: build
  definition: A numbered version of the product, made from the code as it was at one moment.
  lesson: how-teams-ship
  clue: One numbered version, ready to run
- id: deploy
  term: deploy
  definition: To put a build into an environment and start it there.
  lesson: how-teams-ship
  clue: To put a version where it will run
- id: environment
  term: environment
  definition: A place where a copy of the product runs, with its own data and settings. The one that customers use is called production.
  lesson: how-teams-ship
- id: staging
  term: staging
  definition: An environment that is as close to the real one as possible, where the team tests with made-up data.
  lesson: how-teams-ship
  clue: The rehearsal copy of the real product
- id: release
  term: release
  definition: To make a version of the product available to its users. The word also means that version.
  lesson: how-teams-ship
  clue: To hand a new version to customers
- id: smoke
  term: smoke
  definition: A smoke test is a short check of a build's most important actions. It shows whether deeper testing is worth starting.
  lesson: smoke-and-regression
  clue: The quick first test, or the sign of a fire
- id: retest
  term: retest
  definition: To repeat the steps of a failure on a build that holds its fix. Also called confirmation testing.
  lesson: smoke-and-regression
  clue: To repeat the failing steps after a fix
- id: regression
  term: regression
  definition: Something that used to work and was broken by a change. Regression testing looks for these.
  lesson: smoke-and-regression
- id: suite
  term: suite
  definition: A set of tests that are run together for one purpose.
  lesson: smoke-and-regression
  clue: A set of tests, or of hotel rooms
- id: impact
  term: impact
  definition: The effect that a change or a defect has on the rest of the product and on its users.
  lesson: smoke-and-regression
  clue: How far the effects of a change reach
- id: sanity
  term: sanity
  definition: A sanity check is usually a quick look at one changed area. Some teams use the name for a smoke test.
  lesson: smoke-and-regression
  clue: A quick check that a change makes sense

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

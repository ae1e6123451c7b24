- id: commits-and-diffs.exam-one-edit
  lesson: commits-and-diffs
  prompt: A diff shows one minus line, directly followed by a nearly identical plus line. What happened?
  options:
    - id: one-line
      text: One line was edited
      correct: true
      explanation: Git shows an edit as a removal and an addition.
    - id: one-line-copied
      text: One line was copied
      explanation: A copy would add a line without removing one.
    - id: two-lines
      text: Two lines were edited
      explanation: They are the old and new forms of the same line.
    - id: test-failed
      text: A test failed, then passed
      explanation: The signs describe lines of a file, and not results.
- id: commits-and-diffs.exam-between
  lesson: commits-and-diffs
  prompt: Commits were made in the order A, B, C, D, E. The build from B works, and the build from D fails. Which commits do you read first?
  options:
    - id: c-d
      text: C and D
      correct: true
      explanation: They are in the bad build and not in the good one.
    - id: b-c
      text: B and C
      explanation: B was already in the working build.
    - id: d-e
      text: D and E
      explanation: E is not in the failing build, and C is a suspect.
    - id: only-c
      text: Only C
      explanation: The failing build contains D as well.
- id: pull-requests.exam-history
  lesson: pull-requests
  prompt: Commit X is reverted. What does the history hold afterward?
  options:
    - id: x-later
      text: X, and a later commit that undoes it
      correct: true
      explanation: A revert adds to the history.
    - id: no-sign
      text: No sign that X was ever committed
      explanation: A revert does not erase anything from the history.
    - id: only-commits
      text: Only the commits that came before X
      explanation: Later commits are kept.
    - id: x-moved
      text: X, moved away to a separate branch
      explanation: X stays where it was.
- id: ci-pipelines.exam-environment
  lesson: ci-pipelines
  prompt: Every branch turns red at the same moment with “could not download packages”, including unchanged ones. What is the most likely cause?
  options:
    - id: problem-ci
      text: A problem with the CI server or its network
      correct: true
      explanation: Unchanged code fails too, before any test starts.
    - id: product-bug
      text: A product bug in the most recent commit
      explanation: One commit is not on every branch.
    - id: requirement-changed
      text: A requirement that changed without its test
      explanation: No expected result was compared.
    - id: separate-mistake
      text: A separate mistake in each of the branches
      explanation: The same message at the same moment suggests one shared cause.
- id: ci-pipelines.exam-linter
  lesson: ci-pipelines
  prompt: Which problem can a linter find?
  options:
    - id: name-used
      text: A name that is used but never defined
      correct: true
      explanation: That can be seen by reading the code.
    - id: delivery-price
      text: A delivery price that the team did not agree
      explanation: A linter does not know the requirements.
    - id: page-slow
      text: A page that is slow for many visitors
      explanation: That needs the running product.
    - id: button-confuses
      text: A button that confuses customers
      explanation: That needs people.

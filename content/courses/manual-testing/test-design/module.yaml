id: test-design
title: Test design
order: 2
lessons:
  - equivalence-classes
  - test-cases
  - boundary-values
  - decision-tables
  - state-transitions
  - pairwise
  - exploratory-testing

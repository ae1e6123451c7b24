id: first-shift
title: Your first shift
order: 1
lessons:
  - what-testers-do
  - expected-and-actual
  - test-levels-and-types
  - how-teams-ship
  - smoke-and-regression

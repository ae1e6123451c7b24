id: bug-reports
title: Bug reports
order: 3
lessons:
  - bug-report-anatomy
  - reproducing-bugs
  - severity-and-priority
  - bug-life-cycle

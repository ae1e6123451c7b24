id: release-night
title: Release night, and your first job
order: 11
lessons:
  - test-planning
  - release-report
  - resume-and-portfolio
  - first-interview

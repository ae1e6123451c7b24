id: version-control
title: Version control and CI
order: 10
lessons:
  - commits-and-diffs
  - pull-requests
  - ci-pipelines

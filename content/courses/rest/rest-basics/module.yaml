id: rest-basics
title: Requests and responses
order: 1
lessons:
  - rest-resources
  - rest-status-codes
  - rest-validation
  - rest-pagination

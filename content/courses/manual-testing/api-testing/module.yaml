id: api-testing
title: API testing
order: 5
lessons:
  - api-requests
  - api-methods
  - api-auth
  - api-docs

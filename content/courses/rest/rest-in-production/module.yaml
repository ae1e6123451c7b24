id: rest-in-production
title: REST in production
order: 2
lessons:
  - rest-access
  - rest-idempotency
  - rest-caching
  - rest-contracts

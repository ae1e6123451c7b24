id: graphql-in-production
title: GraphQL in production
order: 2
lessons:
  - graphql-errors
  - graphql-pagination
  - graphql-authorization
  - graphql-limits

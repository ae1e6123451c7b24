id: graphql-basics
title: Asking and changing
order: 1
lessons:
  - graphql-queries
  - graphql-schema
  - graphql-variables
  - graphql-mutations

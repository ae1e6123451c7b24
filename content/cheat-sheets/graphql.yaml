id: graphql
title: GraphQL
description: Queries, types and errors in a 200
order: 13
icon: git-network
color: pink
sections:
  - title: Ask and change
    snippets:
      - label: A query with a variable
        language: graphql
        code: |
          query Product($id: ID! = 104) {
            product(id: $id) {
              name
              priceCents
              category { name }
            }
          }
      - label: A mutation
        language: graphql
        code: |
          mutation {
            addToBasket(productId: 104) {
              totalCents
            }
          }
      - label: The first page of a list
        language: graphql
        code: |
          {
            products(first: 5) {
              nodes { id name }
              pageInfo { hasNextPage endCursor }
            }
          }
  - title: Read the schema
    body: |
      | Type | Means |
      | --- | --- |
      | `Int` | A whole number, or null |
      | `Int!` | Never null |
      | `[Int!]` | The list may be null, its items not |
      | `[Int!]!` | Neither may be null; it can be empty |
    snippets:
      - label: List a type's fields
        language: graphql
        code: |
          {
            __type(name: "Product") {
              fields(includeDeprecated: true) {
                name
                isDeprecated
              }
            }
          }
  - title: 200 is not a pass
    body: |
      | The body has | Means |
      | --- | --- |
      | Only `data` | It worked |
      | `data` and `errors` | A field failed; read its `path` |
      | Only `errors` | The request never ran |

      When a `!` field fails, the null moves up to the nearest parent that may be null.
  - title: Always try
    body: |
      - Reach a private field by another route, such as a review's author.
      - Pass `endCursor` as `after`, and look for repeats and gaps.
      - Ask for a huge page and a very deep query. Expect a clear refusal.

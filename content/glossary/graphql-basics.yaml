- id: graphql
  term: GraphQL
  definition: A language for APIs in which each request lists exactly the fields that it wants.
  lesson: graphql-queries
  clue: An API language in which you pick your fields
- id: graphiql
  term: GraphiQL
  definition: A tool for writing GraphQL queries, sending them and browsing the API's documentation.
  lesson: graphql-queries
- id: selection-set
  term: selection set
  definition: The fields between a pair of braces in a GraphQL query.
  lesson: graphql-queries
- id: over-fetching
  term: over-fetching
  definition: Downloading data that the screen does not use.
  lesson: graphql-queries
- id: scalar
  term: scalar
  definition: A GraphQL type that holds a single value, such as text or a number, and has no fields.
  lesson: graphql-schema
  clue: A type with one value and no fields inside
- id: non-null
  term: non-null
  definition: A GraphQL type that ends in an exclamation mark, and promises that the value is never null.
  lesson: graphql-schema
- id: enum
  term: enum
  definition: A type with a fixed list of named values, such as PLACED, PAID and SHIPPED.
  lesson: graphql-schema
  clue: A type with a fixed list of named values
- id: introspection
  term: introspection
  definition: Asking a GraphQL server to describe its own schema.
  lesson: graphql-schema
- id: operation-name
  term: operation name
  definition: A name that the author gives to a GraphQL request, so that tools and logs can tell it from others.
  lesson: graphql-variables
- id: fragment
  term: fragment
  definition: A named set of fields that GraphQL queries can reuse.
  lesson: graphql-variables
  clue: A reusable set of fields, inserted with three dots
- id: directive
  term: directive
  definition: An instruction in GraphQL that starts with @, such as one that includes or skips a field.
  lesson: graphql-variables
  clue: A GraphQL instruction that starts with @
- id: mutation
  term: mutation
  definition: A GraphQL request that changes data.
  lesson: graphql-mutations
  clue: A GraphQL request that changes data
- id: side-effect
  term: side effect
  definition: A further change that an action causes, such as lower stock after an order.
  lesson: graphql-mutations
- id: input-type
  term: input type
  definition: A GraphQL type that groups several values into one argument.
  lesson: graphql-mutations

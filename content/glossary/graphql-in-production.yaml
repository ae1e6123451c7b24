- id: resolver
  term: resolver
  definition: The piece of code on a GraphQL server that produces the value of one field.
  lesson: graphql-errors
  clue: Server code that fills one GraphQL field
- id: field-error
  term: field error
  definition: A failure of one field while a GraphQL request runs, also called an execution error. The rest can still succeed.
  lesson: graphql-errors
- id: partial-response
  term: partial response
  definition: A GraphQL answer that holds both data and errors.
  lesson: graphql-errors
- id: request-error
  term: request error
  definition: A fault that stops a GraphQL request before it runs, such as broken syntax or an unknown field.
  lesson: graphql-errors
- id: null-propagation
  term: null propagation
  definition: The GraphQL rule that a failed non-null field makes its nearest nullable parent null.
  lesson: graphql-pagination
- id: connection
  term: connection
  definition: In GraphQL, a page of a list together with the information needed to get the next page.
  lesson: graphql-pagination
- id: node
  term: node
  definition: One item of a paged GraphQL list.
  lesson: graphql-pagination
  clue: One item in a paged GraphQL list
- id: cursor
  term: cursor
  definition: A bookmark from the server that marks a position in a list.
  lesson: graphql-pagination
  clue: A bookmark for the next page of a list
- id: object-level-authorization
  term: object-level authorization
  definition: A check of whether the caller may reach one particular item, such as an order.
  lesson: graphql-authorization
- id: field-level-authorization
  term: field-level authorization
  definition: A check of whether the caller may read one particular field of an item.
  lesson: graphql-authorization
- id: query-depth
  term: query depth
  definition: The number of fields on the longest path through a GraphQL query.
  lesson: graphql-limits
- id: query-cost
  term: query cost
  definition: An estimate of the work that a GraphQL query needs, made before it runs.
  lesson: graphql-limits
- id: n-plus-1-problem
  term: N+1 problem
  definition: A cause of slowness in which a server reads a list, then makes one more database read for each item.
  lesson: graphql-limits
- id: deprecated
  term: deprecated
  definition: Still working, but marked for removal, so that its users move to a replacement.
  lesson: graphql-limits

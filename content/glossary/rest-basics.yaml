- id: query-string
  term: query string
  definition: The part of a URL after the question mark, made of parameters such as page=2.
  lesson: rest-pagination
- id: pagination
  term: pagination
  definition: Splitting a long list into pages that a client asks for one at a time.
  lesson: rest-pagination
- id: offset
  term: offset
  definition: The number of items that a server skips to reach the requested page.
  lesson: rest-pagination
  clue: How many items to skip before a page starts
- id: tie-breaker
  term: tie-breaker
  definition: A second sort field, different for every item, that fixes the order of items with equal values.
  lesson: rest-pagination

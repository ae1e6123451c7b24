- id: refresh-token
  term: refresh token
  definition: A longer-lived secret that an app exchanges for a new short-lived token, so that the user need not sign in again.
  lesson: rest-access
- id: idor
  term: IDOR
  definition: Insecure direct object reference. A defect in which changing an ID in a request reaches someone else's data.
  lesson: rest-access
  clue: Change the number, and see a stranger's order
- id: access-matrix
  term: access matrix
  definition: A table of the result that each kind of caller should get from each endpoint.
  lesson: rest-access
- id: mass-assignment
  term: mass assignment
  definition: A defect in which a server saves any field that it is sent, including ones that the caller must not set.
  lesson: rest-access
- id: idempotency-key
  term: idempotency key
  definition: A unique text that a client sends with every try of one action, so that the server performs the action only once.
  lesson: rest-idempotency
- id: replay
  term: replay
  definition: A stored response that a server sends again when it recognizes a repeated request.
  lesson: rest-idempotency
  clue: The first answer, sent again
- id: exponential-backoff
  term: exponential backoff
  definition: Multiplying the wait before each further retry, such as 1, 2 and then 4 seconds.
  lesson: rest-idempotency
- id: jitter
  term: jitter
  definition: A small random time added to a wait, so that many clients do not retry at the same moment.
  lesson: rest-idempotency
  clue: A little randomness added to a wait
- id: etag
  term: ETag
  definition: A response header that labels one version of a resource. It changes when the resource does.
  lesson: rest-caching
  clue: A header that labels a version
- id: conditional-request
  term: conditional request
  definition: A request that the server carries out only if a condition holds, such as an ETag matching or differing.
  lesson: rest-caching
- id: concurrency
  term: concurrency
  definition: Several actions happening in overlapping time, such as two people editing one thing.
  lesson: rest-caching
- id: lost-update
  term: lost update
  definition: A change that disappears because someone else saves an older copy over it.
  lesson: rest-caching
- id: rate-limit
  term: rate limit
  definition: A cap on how many requests a caller may send in a period.
  lesson: rest-caching
- id: contract-test
  term: contract test
  definition: A test that checks real requests or responses against an API's promised names, types and required fields.
  lesson: rest-contracts
- id: backward-compatible
  term: backward compatible
  definition: Said of a change after which existing clients keep working without being changed.
  lesson: rest-contracts
- id: api-versioning
  term: API versioning
  definition: Offering an API's old and new shapes side by side, such as under /v1 and /v2.
  lesson: rest-contracts
- id: sunset
  term: sunset
  definition: The announced time after which an endpoint or version may stop answering.
  lesson: rest-contracts
  clue: The announced end of an old endpoint

- id: api-requests.exam-nested
  lesson: api-requests
  prompt: Which name points to the value `"Lima"`?
  evidence: |
    ```json
    {"trips": [
      {"city": "Oslo"},
      {"city": "Lima"}
    ]}
    ```
  options:
    - id: trips-1
      text: "`trips[1].city`"
      correct: true
      explanation: Position 1 is the second object in the array.
    - id: trips-2
      text: "`trips[2].city`"
      explanation: Counting starts at 0, so that would be a third trip.
    - id: city-1
      text: "`city[1].trips`"
      explanation: The outer name comes first.
    - id: trips-city
      text: "`trips.city`"
      explanation: This does not say which trip.
- id: api-requests.exam-status-only
  lesson: api-requests
  prompt: A teammate passes an API test as soon as he sees status 200. What can he miss?
  options:
    - id: wrong-value
      text: A wrong value or a missing field in the body
      correct: true
      explanation: The status says only that the server believes it succeeded.
    - id: server-could
      text: A server that could not be reached
      explanation: Then there would be no status at all.
    - id: request-refused
      text: A request that was refused with a 4xx
      explanation: He would see that in the status.
    - id: host-name
      text: A host name that DNS does not know
      explanation: Then no response would arrive.
- id: api-methods.exam-conflict
  lesson: api-methods
  prompt: A correctly written request asks to cancel a ticket that has already been used. Which status fits best?
  options:
    - id: value-409-conflict
      text: 409 Conflict
      correct: true
      explanation: The request clashes with the ticket's present state.
    - id: value-404-not
      text: 404 Not Found
      explanation: The ticket exists.
    - id: value-204-no
      text: 204 No Content
      explanation: That would claim that it was cancelled.
    - id: value-500-internal
      text: 500 Internal Server Error
      explanation: The server should expect this case and refuse it.
- id: api-auth.exam-signed-out
  lesson: api-auth
  prompt: The rule says that signing out ends access at once. You sign out, send your old token from an API client, and get 200. What is this?
  options:
    - id: defect-since
      text: A defect, since the server still accepts the token
      correct: true
      explanation: The app forgot the token, but a stolen copy would go on working.
    - id: correct-since
      text: Correct, since the app shows the sign-in screen
      explanation: The screen does not control the server.
    - id: correct-since-api
      text: Correct, since an API client is not the shop's real app
      explanation: The server cannot rely on which program is calling.
    - id: defect-since-answer
      text: A defect, since the answer should have been 500
      explanation: It should have been 401.
- id: api-docs.exam-wrong-environment
  lesson: api-docs
  prompt: A collection creates and deletes accounts. What do you check just before you run it?
  options:
    - id: which-server
      text: Which server its base URL points to
      correct: true
      explanation: On production it would change real data.
    - id: whether-last
      text: Whether its last run was green
      explanation: That does not say where this run will go.
    - id: whether-browsers
      text: Whether the browser's cache is empty
      explanation: The collection does not use that cache.
    - id: whether-requests
      text: Whether its requests are sorted by name
      explanation: Their order should follow what each one needs.
- id: api-docs.exam-no-assertions
  lesson: api-docs
  prompt: A collection of 30 requests has no assertions. Its run ends with “0 failed”. What do you know?
  options:
    - id: little-nothing
      text: Little, as nothing was compared
      correct: true
      explanation: Even thirty 500s would fail no assertion.
    - id: all-30
      text: All 30 requests got a success status
      explanation: Nothing checked the statuses.
    - id: all-30-responses
      text: All 30 responses match the contract
      explanation: Nothing compared them with it.
    - id: api-no
      text: The API has no serious defects
      explanation: The run could not have found one.

- id: rest-pagination.exam-exact-fit
  lesson: rest-pagination
  prompt: A list has 30 items, and the page size is 10. The response says that there are 4 pages. What is wrong?
  options:
    - id: counts-empty
      text: It counts an empty page after a full last one
      correct: true
      explanation: Thirty items fit exactly on three pages.
    - id: nothing-since
      text: Nothing, since the page count always rounds up
      explanation: There is no remainder to round.
    - id: should-say
      text: It should say 30, one for each of the items
      explanation: That is the total count.
    - id: should-say-2
      text: It should say 2, since counting starts at 0
      explanation: There are three pages, however they are numbered.
- id: rest-pagination.exam-two-filters
  lesson: rest-pagination
  prompt: Moonbasket has 8 products in category 1, and 38 products in stock overall. Which count is possible for `category_id=1&in_stock=true`?
  options:
    - id: value-7
      text: "7"
      correct: true
      explanation: A product must pass both filters, so there can be at most 8.
    - id: value-38
      text: "38"
      explanation: That ignores the category.
    - id: value-46
      text: "46"
      explanation: That adds the two lists together.
    - id: value-30
      text: "30"
      explanation: That is more than the category holds.
- id: rest-pagination.exam-sort-per-page
  lesson: rest-pagination
  prompt: With `sort=price_asc`, page 1 has prices 500, 900, 4000. Page 2 has 300, 700, 2000. What is the likely defect?
  options:
    - id: each-page
      text: Each page is cut first and sorted afterward
      correct: true
      explanation: Each page is in order, but the whole list is not.
    - id: equal-prices
      text: Equal prices are swapping places
      explanation: No two prices are equal.
    - id: prices-being
      text: The prices are being compared as text
      explanation: Then 4000 would come before 500.
    - id: sort-runs
      text: The sort runs in the wrong direction
      explanation: Prices rise within each page.
- id: rest-pagination.exam-no-match
  lesson: rest-pagination
  prompt: "`GET /books?author=nobody` matches no books. Which response is the usual right one?"
  options:
    - id: value-200-empty
      text: 200 with an empty list
      correct: true
      explanation: The list exists, and the search worked.
    - id: value-404-error
      text: 404 with an error message
      explanation: That says that the list itself does not exist.
    - id: value-422-naming
      text: 422 naming the author field
      explanation: The value breaks no rule.
    - id: value-200-all
      text: 200 with all of the books
      explanation: That would mean that the filter was ignored.
- id: rest-pagination.exam-size-limit
  lesson: rest-pagination
  prompt: The documentation allows a `page_size` from 1 to 100. Which set of values tests both limits best?
  options:
    - id: value-0-1
      text: 0, 1, 100 and 101
      correct: true
      explanation: Each limit is tried from both sides.
    - id: value-1-25
      text: 1, 25, 50 and 100
      explanation: None of these should be refused.
    - id: value-50-0
      text: -50, 0, 101 and 500
      explanation: None of these should be accepted.
    - id: value-2-10
      text: 2, 10, 99 and 1,000
      explanation: These miss the limits themselves.
- id: rest-pagination.exam-missing-match
  lesson: rest-pagination
  prompt: A search for “tea” returns three products, and all three have “tea” in their names. What is still unchecked?
  options:
    - id: whether-another
      text: Whether another matching product was left out
      correct: true
      explanation: The response cannot show what it is missing.
    - id: whether-returned
      text: Whether the returned products match the search
      explanation: You have just checked that.
    - id: whether-search
      text: Whether the search parameter was ignored
      explanation: Then the whole catalog would have come back.
    - id: whether-server
      text: Whether the server could read the request
      explanation: It answered with results.
- id: rest-resources.exam-remove-one
  lesson: rest-resources
  prompt: A library's API follows REST. Which request removes loan 42 and nothing else?
  options:
    - id: delete-loans
      text: "`DELETE /loans/42`"
      correct: true
      explanation: The method is the action, and the path picks one loan.
    - id: delete-loans-2
      text: "`DELETE /loans`"
      explanation: This names the whole collection.
    - id: get-loans
      text: "`GET /loans/42/delete`"
      explanation: A GET must not ask for a change.
    - id: post-loans
      text: "`POST /loans/42`"
      explanation: POST submits data, and does not say to remove anything.
- id: rest-resources.exam-preview
  lesson: rest-resources
  prompt: A chat app fetches every link that is pasted into it, to draw a preview. Pasting a shop's link cancels an order. What is the shop's defect?
  options:
    - id: changes-data
      text: It changes data in answer to a GET
      correct: true
      explanation: Programs follow links freely, because GET is meant to be safe.
    - id: puts-orders
      text: It puts the order's ID in the path
      explanation: That is normal for a resource.
    - id: answers-client
      text: It answers a client that is not a browser
      explanation: Any program can be a client.
    - id: uses-delete
      text: It uses DELETE to cancel an order
      explanation: Fetching a link sends GET.
- id: rest-resources.exam-one-field
  lesson: rest-resources
  prompt: A contact has a name, a phone and an email. You want to send only a new phone and keep the rest. Which method is made for that?
  options:
    - id: patch
      text: PATCH
      correct: true
      explanation: It changes part of a resource.
    - id: put
      text: PUT
      explanation: It replaces everything, so the other fields may be lost.
    - id: get
      text: GET
      explanation: It only reads.
    - id: delete
      text: DELETE
      explanation: It removes the contact.
- id: rest-resources.exam-read-path
  lesson: rest-resources
  prompt: What does the path `/v2/teams/7/players` most likely name?
  options:
    - id: all-players
      text: All the players of team 7
      correct: true
      explanation: It goes from the teams, to one team, to its collection of players.
    - id: player-7
      text: Player 7 of every team
      explanation: The ID belongs to the word before it.
    - id: first-7
      text: The first 7 teams and their players
      explanation: The number is an ID, and not a count.
    - id: team-2
      text: Team 2, which has 7 players
      explanation: "`v2` is the API's version."
- id: rest-resources.exam-before
  lesson: rest-resources
  prompt: You DELETE a note, read the list, and the note is not there. Why is that not yet proof that DELETE works?
  options:
    - id: did-not
      text: You did not check that the note was there before
      correct: true
      explanation: A list that never held it looks the same.
    - id: get-can
      text: A GET can remove notes as well
      explanation: A GET should change nothing.
    - id: delete-must
      text: A DELETE must be sent twice to take effect
      explanation: Once is enough.
    - id: lists-never
      text: Lists never show what was deleted or added
      explanation: A list should show the present state.
- id: rest-resources.exam-new-id
  lesson: rest-resources
  prompt: An app creates a playlist, and the server will choose its ID. Where does the app send the POST?
  options:
    - id: playlists
      text: "`/playlists`"
      correct: true
      explanation: A new thing is sent to its collection.
    - id: playlists-0
      text: "`/playlists/0`"
      explanation: That names a playlist with the ID 0.
    - id: playlists-1
      text: "`/playlists/1`"
      explanation: That names an existing playlist.
    - id: v1
      text: "`/v1`"
      explanation: That is only a version, and names no collection.
- id: rest-status-codes.exam-error-in-success
  lesson: rest-status-codes
  prompt: 'A booking request gets `200 OK` with the body `{"error": "No seats left"}`. Why is this a problem?'
  options:
    - id: clients-may
      text: Clients may show it as a success
      correct: true
      explanation: The status and the body tell different stories.
    - id: value-200-response
      text: A 200 response must never have a body
      explanation: Most have one.
    - id: running-out
      text: Running out of seats should give a 500
      explanation: The server has not failed. It should refuse with a 4xx.
    - id: message-should
      text: The message should be in a header
      explanation: The body is the right place for it.
- id: rest-status-codes.exam-no-content
  lesson: rest-status-codes
  prompt: A request gets `204 No Content` and an empty body. What happened?
  options:
    - id: succeeded
      text: It succeeded
      correct: true
      explanation: A 204 is a success with nothing to send back.
    - id: resource-not
      text: The resource was not found
      explanation: That is a 404.
    - id: body-lost
      text: The body was lost on the way
      explanation: A 204 never has a body.
    - id: request-had
      text: The request had no content
      explanation: The code describes the response.
- id: rest-status-codes.exam-taken
  lesson: rest-status-codes
  prompt: You ask to register a username that someone already has. The request is correctly written. Which status fits best?
  options:
    - id: value-409-conflict
      text: 409 Conflict
      correct: true
      explanation: It clashes with how things are now.
    - id: value-404-not
      text: 404 Not Found
      explanation: Nothing is missing.
    - id: value-201-created
      text: 201 Created
      explanation: No account should be created.
    - id: value-405-method
      text: 405 Method Not Allowed
      explanation: The method is right for this path.
- id: rest-status-codes.exam-leak
  lesson: rest-status-codes
  prompt: An error's body shows a file name and a line of the server's code. What do you report?
  options:
    - id: error-reveals
      text: The error reveals the server's inner details
      correct: true
      explanation: They do not help a customer, and may help an attacker.
    - id: nothing-more
      text: Nothing, as more detail is always better
      explanation: Such details belong in the team's private records.
    - id: error-should
      text: The error should have had status 200
      explanation: That would hide the failure from clients.
    - id: error-should-no
      text: The error should have no body at all
      explanation: A short, clear explanation is useful.
- id: rest-status-codes.exam-stable-code
  lesson: rest-status-codes
  prompt: An error has a `code` and a `message`. Which should an app use to choose its next screen?
  options:
    - id: code-fixed
      text: The `code`, as it is a fixed word
      correct: true
      explanation: It stays the same when the wording changes.
    - id: message-says
      text: The `message`, as it says more
      explanation: Its wording may be changed or translated.
    - id: length-whole
      text: The length of the whole body
      explanation: Different errors can have the same length.
    - id: content-type
      text: The `Content-Type` header
      explanation: It is the same for every JSON error.
- id: rest-status-codes.exam-unknown
  lesson: rest-status-codes
  prompt: A response has status 413, which you do not know. Where do you look for the cause first?
  options:
    - id: request-sent
      text: In the request that you sent
      correct: true
      explanation: The 4xx group says that the request was refused.
    - id: servers-power
      text: In the server's power supply
      explanation: The server answered, and did not report a failure of its own.
    - id: address-sends
      text: At the address that it sends you to
      explanation: Redirects are 3xx.
    - id: nowhere-since
      text: Nowhere, since it succeeded
      explanation: Successes are 2xx.
- id: rest-validation.exam-missing-null-empty
  lesson: rest-validation
  prompt: A `nickname` field is required text. Why test `null`, `""` and leaving it out as three cases?
  options:
    - id: server-may
      text: A server may check only some of them
      correct: true
      explanation: No value, empty text and no field can each take a different path through the code.
    - id: they-should
      text: They should each get a different 2xx status
      explanation: They should not succeed merely by being different.
    - id: two-them
      text: Two of them make the JSON unreadable
      explanation: All three are correct JSON.
    - id: server-needs
      text: A server needs three tries to refuse a value
      explanation: Each request is judged alone.
- id: rest-validation.exam-unreadable
  lesson: rest-validation
  prompt: Moonbasket uses 400 for unreadable JSON and 422 for a broken rule. Which body gets the 400?
  options:
    - id: quantity-2
      text: '`{"quantity": 2,}`'
      correct: true
      explanation: The comma after the last field makes it unreadable.
    - id: quantity-two
      text: '`{"quantity": "two"}`'
      explanation: It is readable, with the wrong type.
    - id: quantity-2-2
      text: '`{"quantity": -2}`'
      explanation: It is readable, with a value out of range.
    - id: quantity-null
      text: '`{"quantity": null}`'
      explanation: It is readable, with no value.
- id: rest-validation.exam-other-door
  lesson: rest-validation
  prompt: Creating an event refuses an end time that is before its start. Where is the same rule most likely to be forgotten?
  options:
    - id: endpoint-edits
      text: In the endpoint that edits an event
      correct: true
      explanation: It accepts the same data by another route.
    - id: endpoint-deletes
      text: In the endpoint that deletes an event
      explanation: It takes no times.
    - id: endpoint-reads
      text: In the endpoint that reads an event
      explanation: Reading saves nothing.
    - id: endpoint-lists
      text: In the endpoint that lists events
      explanation: Listing saves nothing.
- id: rest-validation.exam-baseline
  lesson: rest-validation
  prompt: Before you try invalid bodies on a new endpoint, why send a valid one?
  options:
    - id: know-starting
      text: To know that your starting body works
      correct: true
      explanation: If the starting body is already wrong, every try is refused.
    - id: switch-servers
      text: To switch on the server's validation rules
      explanation: Validation runs on every request.
    - id: make-later
      text: To make later requests get a 2xx
      explanation: Invalid ones should still be refused.
    - id: teach-server
      text: To teach the server the field names
      explanation: The server already has its rules.
- id: rest-validation.exam-fraction
  lesson: rest-validation
  prompt: "`seats` must be an integer from 1 to 8. Which value tests the type, while staying inside the range?"
  options:
    - id: value-2-5
      text: "`2.5`"
      correct: true
      explanation: It lies between 1 and 8, and is not a whole number.
    - id: value-9
      text: "`9`"
      explanation: It is an integer, outside the range.
    - id: value-8
      text: "`8`"
      explanation: It breaks no rule.
    - id: value-0-5
      text: "`0.5`"
      explanation: It breaks both rules, so you could not tell which was checked.

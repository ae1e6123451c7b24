- id: rest-access.exam-status-pair
  lesson: rest-access
  prompt: A customer sends a good token to an endpoint that is only for staff. Which status fits?
  options:
    - id: value-403-forbidden
      text: 403 Forbidden
      correct: true
      explanation: The caller is known, and is not allowed.
    - id: value-401-unauthorized
      text: 401 Unauthorized
      explanation: The token is good, so signing in again would not help.
    - id: value-422-unprocessable
      text: 422 Unprocessable Content
      explanation: No value in the request is wrong.
    - id: value-500-internal
      text: 500 Internal Server Error
      explanation: A refusal is not a server failure.
- id: rest-access.exam-body-leak
  lesson: rest-access
  prompt: You ask for another test account's order. The status is 403, and the body includes its delivery address. What is the result?
  options:
    - id: failure-since
      text: A failure, since the data was given out
      correct: true
      explanation: The status does not take back what the body shows.
    - id: pass-since
      text: A pass, since the status is the expected one
      explanation: The refusal exists to protect that address.
    - id: pass-since-app
      text: A pass, since the app would not display it
      explanation: Any client can read the body.
    - id: failure-since-status
      text: A failure, since the status should be 401
      explanation: Your token was good.
- id: rest-access.exam-owner-field
  lesson: rest-access
  prompt: With Ben's token, you create a note and add `"owner_id"` with Ana's ID. The note appears in Ana's account. What is this?
  options:
    - id: mass-assignment
      text: Mass assignment
      correct: true
      explanation: The server saved a field that it should have taken from the token.
    - id: expired-refresh
      text: An expired refresh token
      explanation: The token worked normally.
    - id: missing-tie
      text: A missing tie-breaker
      explanation: That concerns the order of a list.
    - id: correct-behavior
      text: Correct behavior for a POST
      explanation: A caller must not write into another's account.
- id: rest-access.exam-accounts
  lesson: rest-access
  prompt: What is the least that you need to test that customers cannot reach each other's orders?
  options:
    - id: two-test
      text: Two test customers and one order
      correct: true
      explanation: One owns the order, and the other tries to reach it.
    - id: one-test
      text: One test customer with two orders
      explanation: Both orders would be allowed.
    - id: one-test-customer
      text: One test customer and one administrator
      explanation: The administrator is meant to have access.
    - id: one-order
      text: One order and a request with no token
      explanation: That tests only authentication.
- id: rest-access.exam-short-life
  lesson: rest-access
  prompt: Why do many APIs make their tokens expire after a few minutes?
  options:
    - id: stolen-one
      text: A stolen one soon stops working
      correct: true
      explanation: That limits the harm.
    - id: removes-need
      text: It removes the need for ownership checks
      explanation: A fresh token can still ask for another's data.
    - id: makes-them
      text: It makes them safe to paste in reports
      explanation: They work for anyone until they expire.
    - id: makes-each
      text: It makes each request smaller
      explanation: Lifetime has no effect on size.
- id: rest-access.exam-nested
  lesson: rest-access
  prompt: "`GET /trips/5` checks the owner. A new endpoint, `GET /trips/5/photos`, is added. What do you assume about its check?"
  options:
    - id: nothing-until
      text: Nothing, until you have tried it as a stranger
      correct: true
      explanation: Each endpoint can forget the check separately.
    - id: one-path
      text: It has one, as its path starts the same way
      explanation: A shared path does not guarantee shared code.
    - id: needs-none
      text: It needs none, as GET changes nothing
      explanation: Reading private photos is harm too.
    - id: one-if
      text: It has one, if it refuses a missing token
      explanation: That shows only authentication.
- id: rest-idempotency.exam-patch-kinds
  lesson: rest-idempotency
  prompt: Which PATCH is idempotent?
  options:
    - id: set-volume
      text: Set the volume to 7
      correct: true
      explanation: The volume is 7 after one request or after many.
    - id: raise-volume
      text: Raise the volume by 1
      explanation: Each repeat raises it again.
    - id: switch-mute
      text: Switch mute to its opposite
      explanation: A repeat switches it back.
    - id: add-song
      text: Add a song to the end of the queue
      explanation: Each repeat adds another.
- id: rest-idempotency.exam-timeout-message
  lesson: rest-idempotency
  prompt: A payment request times out. Which message is honest?
  options:
    - id: we-checking
      text: “We are checking whether your payment went through.”
      correct: true
      explanation: The app does not know yet, and should find out.
    - id: payment-failed
      text: “Your payment failed, and you have not been charged.”
      explanation: The server may have charged the card.
    - id: payment-complete
      text: “Payment complete. Thank you!”
      explanation: The request may never have arrived.
    - id: card-declined
      text: “Your card was declined by the bank.”
      explanation: No answer came from anyone.
- id: rest-idempotency.exam-changed-body
  lesson: rest-idempotency
  prompt: A transfer of $20 succeeds with key `k1`. A transfer of $50 then arrives with the same key. What should the server do?
  options:
    - id: refuse-key
      text: Refuse it, as the key belongs to another request
      correct: true
      explanation: The client has made a mistake, and needs to be told.
    - id: transfer-50
      text: Transfer $50, as the body is new
      explanation: One key must not cause two actions.
    - id: replay-success
      text: Replay the success of the $20 transfer
      explanation: The client would believe that $50 was sent.
    - id: transfer-30
      text: Transfer the $30 difference
      explanation: Nobody asked for that.
- id: rest-idempotency.exam-simultaneous
  lesson: rest-idempotency
  prompt: A key works when you repeat a request a second later. Which further test is most likely to find a duplicate?
  options:
    - id: send-both
      text: Send both at the same instant
      correct: true
      explanation: Each may look for the key before the other has saved it.
    - id: repeat-two
      text: Repeat it two seconds later instead
      explanation: That is the same case again.
    - id: read-result
      text: Read the result twice with GET
      explanation: Reading creates nothing.
    - id: send-repeat
      text: Send the repeat without a token
      explanation: It would be refused before the key matters.
- id: rest-idempotency.exam-storm
  lesson: rest-idempotency
  prompt: A server is overloaded. Every app retries at once, with no wait and no limit. What happens?
  options:
    - id: retries-add
      text: The retries add load and keep it down
      correct: true
      explanation: That is why clients back off and finally stop.
    - id: recovers-sooner
      text: It recovers sooner, as no time is wasted
      explanation: It gets more requests than before.
    - id: retries-safe
      text: The retries are safe if they have keys
      explanation: Keys prevent duplicates, but each request still costs work.
    - id: http-blocks
      text: HTTP blocks the repeats automatically
      explanation: HTTP has no such protection.
- id: rest-idempotency.exam-delete-last
  lesson: rest-idempotency
  prompt: An API offers `DELETE /messages/latest`, which removes whichever message is newest. Why is that risky?
  options:
    - id: retry-removes
      text: A retry removes a second message
      correct: true
      explanation: Clients assume that DELETE is idempotent, and this one is not.
    - id: delete-must
      text: A DELETE must always carry a body
      explanation: It normally has none.
    - id: delete-can
      text: A DELETE can never be retried
      explanation: It is meant to be safe to retry.
    - id: first-request
      text: The first request will get a 404
      explanation: It succeeds if there is a message.
- id: rest-caching.exam-same-etag
  lesson: rest-caching
  prompt: A product's price changes, but its ETag stays the same. What will clients with a saved copy see?
  options:
    - id: old-price
      text: The old price, as they keep getting 304
      correct: true
      explanation: The server tells them that their copy is good.
    - id: new-price
      text: The new price, as a 304 includes it
      explanation: A 304 has no body.
    - id: error-they
      text: An error, as they keep getting 412
      explanation: Conditional reads do not get 412 for a matching tag.
    - id: new-price-after
      text: The new price, after one reload
      explanation: Asking again with that tag gets another 304.
- id: rest-caching.exam-never-save
  lesson: rest-caching
  prompt: A bank statement must not be kept in any cache. Which `Cache-Control` value says so?
  options:
    - id: no-store
      text: "`no-store`"
      correct: true
      explanation: It forbids keeping a copy.
    - id: no-cache
      text: "`no-cache`"
      explanation: It allows a copy, checked before use.
    - id: private
      text: "`private`"
      explanation: It allows a copy on the user's device.
    - id: max-age
      text: "`max-age=1`"
      explanation: It allows a copy, fresh for a second.
- id: rest-caching.exam-which-header
  lesson: rest-caching
  prompt: Which request header protects an edit from overwriting someone else's?
  options:
    - id: if-match
      text: "`If-Match`"
      correct: true
      explanation: The edit is saved only if the version is the one that you read.
    - id: retry-after
      text: "`Retry-After`"
      explanation: That is a response header about waiting.
    - id: idempotency-key
      text: "`Idempotency-Key`"
      explanation: That stops your own action from happening twice.
    - id: cache-control
      text: "`Cache-Control`"
      explanation: That governs copies.
- id: rest-caching.exam-ignore-wait
  lesson: rest-caching
  prompt: "An app gets 429 with `Retry-After: 30`, and sends the request again every second. What do you report?"
  options:
    - id: app-retries
      text: The app retries too soon
      correct: true
      explanation: It should send nothing more for 30 seconds.
    - id: server-should
      text: The server should have answered 500
      explanation: A 429 is the right refusal.
    - id: app-should
      text: The app should stop after 30 tries
      explanation: The number is seconds, and not tries.
    - id: server-should-lift
      text: The server should lift the limit
      explanation: The limit is doing its job.
- id: rest-caching.exam-name-it
  lesson: rest-caching
  prompt: Two agents open the same customer record. One saves a new phone. The other then saves a new email, and the old phone returns. What is this?
  options:
    - id: lost-update
      text: A lost update
      correct: true
      explanation: The second save carried an old copy of the phone.
    - id: rate-limit
      text: A rate limit
      explanation: Neither request was refused.
    - id: idempotent-replay
      text: An idempotent replay
      explanation: These were two different actions.
    - id: mass-assignment
      text: Mass assignment
      explanation: Both agents may set those fields.
- id: rest-caching.exam-boundary
  lesson: rest-caching
  prompt: An API allows 100 requests a minute. Which result, within one minute, shows a defect?
  options:
    - id: request-100
      text: Request 100 gets 429
      correct: true
      explanation: The hundredth is still inside the limit.
    - id: request-101
      text: Request 101 gets 429
      explanation: It is the first one over the limit.
    - id: request-99
      text: Request 99 gets 200
      explanation: It is inside the limit.
    - id: request-102
      text: Request 102 gets 429
      explanation: It is over the limit too.
- id: rest-contracts.exam-units
  lesson: rest-contracts
  prompt: A field named `duration` stays an integer, but now counts seconds instead of minutes. What kind of change is it?
  options:
    - id: breaking-though
      text: Breaking, though a check of types will pass
      correct: true
      explanation: Old clients read the same number with the old meaning.
    - id: compatible-since
      text: Compatible, since the type is the same
      explanation: The meaning is part of the promise.
    - id: compatible-since-name
      text: Compatible, since the name is the same
      explanation: That is what hides the problem.
    - id: breaking-any
      text: Breaking, and any check of types will catch it
      explanation: Both values are integers.
- id: rest-contracts.exam-now-null
  lesson: rest-contracts
  prompt: A response's `email` was always a string. It can now be `null`. What is the risk?
  options:
    - id: old-clients
      text: Old clients may fail when they use it as text
      correct: true
      explanation: They were promised a string.
    - id: none-since
      text: None, since the field is still there
      explanation: Its possible values have changed.
    - id: json-becomes
      text: The JSON becomes unreadable
      explanation: "`null` is correct JSON."
    - id: old-clients-requests
      text: Old clients' requests will get 422
      explanation: The change is in the response.
- id: rest-contracts.exam-loosen
  lesson: rest-contracts
  prompt: A request's `note` could hold 100 characters. Which new rule keeps every old request valid?
  options:
    - id: up-200
      text: Up to 200 characters
      correct: true
      explanation: Everything that was accepted still is.
    - id: up-80
      text: Up to 80 characters
      explanation: Notes of 81 to 100 are now refused.
    - id: from-10
      text: From 10 to 200 characters
      explanation: Short notes are now refused.
    - id: up-200-characters
      text: Up to 200 characters, letters only
      explanation: Notes with digits are now refused.
- id: rest-contracts.exam-removal
  lesson: rest-contracts
  prompt: An old version's sunset is tomorrow. Which evidence matters most before it is switched off?
  options:
    - id: who-still
      text: Who still calls it, and how often
      correct: true
      explanation: Those are the clients that will break.
    - id: whether-new
      text: Whether the new version's tests pass
      explanation: That does not show that clients have moved.
    - id: whether-date
      text: Whether the date is in the documentation
      explanation: Announcing does not update anyone.
    - id: how-much
      text: How much code can be deleted
      explanation: That is the benefit, and not the risk.
- id: rest-contracts.exam-agree
  lesson: rest-contracts
  prompt: 'For one product at one moment, version 1 says `"stock": 0` and version 2 says `"availability": "in_stock"`. What do you report?'
  options:
    - id: versions-disagree
      text: The versions disagree about the same fact
      correct: true
      explanation: Their shapes may differ, but the product is either in stock or not.
    - id: nothing-versions
      text: Nothing, as versions are allowed to differ
      explanation: They may differ in shape, and not in truth.
    - id: version-2
      text: Version 2 is missing the `stock` field
      explanation: A new version may drop a field.
    - id: version-1
      text: Version 1 is missing `availability`
      explanation: Version 1 should keep its old shape.

id: rest-caching
title: The change that changed back
topic: Caching, concurrency and rate limits
minutes: 11
scenario: rest-api
brief:
  time: 02:50
  sender: support
  message: A couple share one account. She corrected the text of their review on the tablet. A minute later, he changed its stars on the phone, and her old text came back. She asks, “Is your shop arguing with me?” Tomas says that the server guards against exactly this.
steps:
  - id: rest-caching.etag
    kind: text
    title: Has it changed?
    body: |
      A client keeps copies of responses in a [cache](term:cache). To tell versions apart, the server labels each with an [ETag](term:etag).

      ```http run
      GET /v1/products/104
      ```

      ```http
      HTTP/1.1 200 OK
      ETag: "28047649"
      Cache-Control: private, no-cache
      ```

      Send the label back, quotes included, to make a [conditional request](term:conditional-request): “only if it is different now”.

      ```http run
      GET /v1/products/104
      If-None-Match: "28047649"
      ```

      ```http
      HTTP/1.1 304 Not Modified
      ```

      A `304` has no body, and the client uses its copy. Test the other half too: change the resource, and the old ETag must get a `200` with the new data.
  - id: rest-caching.cache-control
    kind: text
    title: Who may keep it, and for how long?
    body: |
      The `Cache-Control` header gives the rules. They apply to the client, and also to shared caches, which sit between the server and many customers.

      | Value | Means |
      | --- | --- |
      | `max-age=60` | Reuse it for 60 seconds without asking |
      | `no-cache` | Keep it, but ask before each use |
      | `no-store` | Do not keep it at all |
      | `private` | Only this user's own client may keep it |
      | `public` | Shared caches may keep it too |

      Ask two questions. What harm could an old copy do? And what if a different customer received it?
  - id: rest-caching.lost-update
    kind: text
    title: Two writers, one resource
    body: |
      [Concurrency](term:concurrency) means that actions overlap in time. Two people read the same version, and both save. The second overwrites the first without ever seeing it. That is a [lost update](term:lost-update).

      The guard is `If-Match`, with the ETag that the writer last read: “save this only if nothing has changed”.

      ```http run
      PATCH /v1/basket
      If-Match: "an-old-tag"

      {"delivery_method": "express"}
      ```

      ```http
      HTTP/1.1 412 Precondition Failed

      {"code": "etag_mismatch"}
      ```

      Nothing is saved. The client should read again and let the person decide. Without the header, Moonbasket simply saves.

      You need no fast fingers to test this. Keep an old ETag, and use it late.
  - id: rest-caching.rate-limit
    kind: image
    title: Too many, too fast
    body: |
      A [rate limit](term:rate-limit) caps how many requests a caller may send in a period. It protects the server, and slows down anyone who is guessing codes or passwords.

      Moonbasket allows five coupon attempts a minute. This is the sixth. The status is `429`, and `Retry-After` gives the seconds to wait. Other APIs may put a date there.

      Test it like any limit:

      1. The last allowed request is handled normally.
      2. The next gets 429 and changes nothing.
      3. Another customer is not affected.
      4. After the wait, requests work again.

      On a shared test server, warn your team first.
    image:
      file: rest-caching/rate-limit.webp
      alt: An API client shows the sixth coupon attempt in a minute. The status 429 Too Many Requests and the retry-after header are marked.
  - id: rest-caching.choose-rule
    kind: task
    task:
      type: match
      prompt: Which `Cache-Control` value fits each requirement?
      pairs:
        - id: public-max
          left: The logo is the same for all, and may be a day old
          right: "`public, max-age=86400`"
          explanation: Any cache may reuse it for 86,400 seconds.
        - id: private-no
          left: Your basket may be kept, but must be checked each time
          right: "`private, no-cache`"
          explanation: Only your client keeps it, and it asks before using it.
        - id: no-store
          left: A one-time sign-in code must never be saved
          right: "`no-store`"
          explanation: This is the only value that forbids keeping a copy.
        - id: private-max
          left: Your suggestions may be reused for five minutes
          right: "`private, max-age=300`"
          explanation: They are personal, and a slightly old copy does no harm.
      hints:
        - Which responses are about one person?
        - Ages are in seconds.
        - Two values sound alike, and only one forbids saving.
      explanation: Decide who may keep a copy, and then how old it may be.
  - id: rest-caching.run-conditional
    kind: task
    task:
      type: typed
      prompt: Reset your sandbox, run this request for the teapot, and type the status code that you get.
      evidence: |
        ```http setup
        GET /v1/products/112
        If-None-Match: "392e4b33"
        ```
      accepted: ["304", 304 Not Modified]
      mistakes:
        - answers: ["200", 200 OK]
          explanation: You get this once the teapot has changed, such as after ordering one. Reset the sandbox and run it again.
        - answers: ["412"]
          explanation: That refuses a change with `If-Match`. This request only reads.
      hints:
        - The answer depends on the teapot's present ETag.
        - Send the request as it is.
        - Read the first line of the response.
      explanation: "The tag is still current, so no body is sent. Order a teapot and try again: its stock changes, and so does its ETag."
  - id: rest-caching.limit
    kind: task
    task:
      type: gap
      prompt: "A limit allows 5 attempts a minute. You send 8 within a few seconds, and the last answer says `Retry-After: 38`."
      text: The number of attempts that should get 429 is {{refused}}. The app should now wait {{wait}} seconds.
      gaps:
        - id: refused
          accepted: ["3", three]
          explanation: The sixth, seventh and eighth are over the limit.
          mistakes:
            - answers: ["4", four]
              explanation: The fifth attempt is still allowed.
            - answers: ["1", one]
              explanation: Every attempt after the fifth is refused, and not only the last.
        - id: wait
          accepted: ["38"]
          explanation: The header gives the wait in seconds.
          mistakes:
            - answers: ["60"]
              explanation: Part of the minute has already passed, and the server says how much is left.
      hints:
        - How many attempts fit in the limit?
        - The rest are refused.
        - The server has told you how long to wait.
      explanation: Count up to the limit exactly, and check that the app obeys the header.
  - id: rest-caching.conflict-test
    kind: task
    task:
      type: order
      prompt: Check the server's guard against a lost update, by yourself. Put the steps in order.
      items:
        - id: get-review
          text: GET the review, and keep its ETag
          explanation: This is the version that the slow writer saw.
        - id: change-reviews
          text: Change the review's text
          explanation: This plays the other writer, and makes your ETag old.
        - id: put-new
          text: PUT new stars, with the kept ETag in `If-Match`
          explanation: This should get 412.
        - id: get-see
          text: GET it, to see that the refused PUT changed nothing
          explanation: The other writer's text must have survived.
      hints:
        - You play both people.
        - The ETag must be out of date when you use it.
        - Finish by checking the data.
      explanation: An old ETag lets you repeat a collision whenever you like.
  - id: rest-caching.find-cause
    kind: task
    task:
      type: single
      prompt: The server passes your test. Then you record the phone as it saves the stars. Why is her text lost?
      evidence: |
        | The phone sends | It gets |
        | --- | --- |
        | PUT old text, `If-Match: "a1"` | 412 |
        | GET | New text, `ETag: "b2"` |
        | PUT old text, `If-Match: "b2"` | 200 |
      options:
        - id: phone-takes
          text: The phone takes the new ETag but resends its old text
          correct: true
          explanation: It claims to have seen her change, and then overwrites it.
        - id: server-accepts
          text: The server accepts an ETag that is out of date
          explanation: It refused the old one. The second was current.
        - id: get-answered
          text: The GET is answered with a stale copy
          explanation: It returned the new text.
        - id: phone-forgets
          text: The phone forgets to send `If-Match`
          explanation: Both of its PUTs have it.
      hints:
        - Is each of the server's answers correct?
        - Compare the first and last requests.
        - What did the phone learn from the GET, and what did it use?
      explanation: A 412 asks the client to look at the change. Retrying blindly defeats the guard.
resolution:
  time: 03:30
  title: The app was too helpful
  body: The phone treated 412 as a passing fault, fetched a fresh ETag and saved its old copy again. Now it shows the newer review and asks. You can test old copies, colliding edits and rate limits.
cards:
  - id: rest-caching.card-etag
    front: What is an ETag?
    back: A label for one version of a resource.
  - id: rest-caching.card-none-match
    front: What does a GET with a matching `If-None-Match` get?
    back: 304 Not Modified, with no body.
  - id: rest-caching.card-no-cache
    front: How do `no-cache` and `no-store` differ?
    back: "`no-cache` allows a copy that is checked before each use. `no-store` allows no copy."
  - id: rest-caching.card-if-match
    front: What does a change with an outdated `If-Match` get?
    back: 412 Precondition Failed, and nothing is saved.
  - id: rest-caching.card-limit
    front: Which status and header report a rate limit?
    back: 429 Too Many Requests, often with `Retry-After`.
questions:
  - id: rest-caching.question-public
    prompt: "`GET /me` answers with `Cache-Control: public, max-age=600`. What is the worst risk?"
    options:
      - id: shared-cache
        text: A shared cache gives one person's profile to another
        correct: true
        explanation: Everyone uses the same URL, and `public` allows sharing.
      - id: profile-downloaded
        text: The profile is downloaded on every visit
        explanation: It would be reused for ten minutes.
      - id: profile-deleted
        text: The profile is deleted after ten minutes
        explanation: Only the copy expires.
      - id: server-refuses
        text: The server refuses the next request with 429
        explanation: Caching sets no rate limit.
  - id: rest-caching.question-max-age
    prompt: A price is cached at 10:00 with `max-age=300`, and changes at 10:01. Until when may the client show the old price without asking?
    options:
      - id: value-10-05
        text: "10:05"
        correct: true
        explanation: The 300 seconds count from when the response was made.
      - id: value-10-01
        text: "10:01"
        explanation: The client is not told about the change.
      - id: value-10-06
        text: "10:06"
        explanation: The time does not start again at the change.
      - id: value-15-00
        text: "15:00"
        explanation: The age is in seconds, and not minutes.
  - id: rest-caching.question-empty-body
    prompt: An app gets 304 and shows an empty screen. Whose defect is it?
    options:
      - id: apps-should
        text: The app's, as it should show its saved copy
        correct: true
        explanation: A 304 says that the copy is still good.
      - id: servers-forgot
        text: The server's, as it forgot to send the body
        explanation: A 304 never has one.
      - id: servers-resource
        text: The server's, as the resource has been deleted
        explanation: That would be a 404.
      - id: nobodys-304
        text: Nobody's, as 304 means that there is no data
        explanation: It means that there is no new data.
  - id: rest-caching.question-who-limited
    prompt: The limit is per customer. Ana reaches it, and Ben's first request gets 429 too. What do you suspect?
    options:
      - id: they-being
        text: They are being counted together
        correct: true
        explanation: The server may be counting by network address, or for everyone.
      - id: bens-token
        text: Ben's token has expired
        explanation: That would be a 401.
      - id: ben-sent
        text: Ben sent an outdated ETag
        explanation: That would be a 412 on a change.
      - id: anas-wait
        text: Ana's wait was set too short
        explanation: Her wait should not affect Ben.
  - id: rest-caching.question-both-succeed
    prompt: Two editors send different changes with the same `If-Match`, which was current. What should happen?
    options:
      - id: one-succeeds
        text: One succeeds, and the other gets 412
        correct: true
        explanation: The first change makes that ETag old.
      - id: both-succeed
        text: Both succeed, and the later one wins
        explanation: That is the lost update that the header should prevent.
      - id: both-get
        text: Both get 412, and nothing is saved
        explanation: The first to arrive has a current ETag.
      - id: one-succeeds-other
        text: One succeeds, and the other gets 304
        explanation: A 304 answers a conditional read.

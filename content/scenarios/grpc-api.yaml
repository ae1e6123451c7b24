id: grpc-api
title: The warehouse scanners
order: 13
difficulty: hard
topic: gRPC
protocol: grpc
mission:
  time: "01:40"
  sender: warehouse
  message: Our scanners talk gRPC. Since the update, the old ones say everything is free. The new ones freeze, or try the same thing all night. Find out what that service is telling them.
requirements:
  - id: grpc-api.not-found
    title: Missing things
    text: Asking for a product or an order that does not exist ends with `NOT_FOUND`.
  - id: grpc-api.retries
    title: What may be retried
    text: Clients retry `UNAVAILABLE` by themselves, so only a temporary failure uses it, such as card 0119. Too little stock or a declined card (0002) is `FAILED_PRECONDITION`.
  - id: grpc-api.presence
    title: Profile changes
    text: "`UpdateProfile` saves every field that is set, even to its default value, and keeps the others."
  - id: grpc-api.request-id
    title: Request IDs
    text: The metadata `x-request-id` comes back unchanged in the response's headers.
  - id: grpc-api.deadline
    title: Speed
    text: "`QuoteDelivery` answers within a deadline of 2 seconds, for every delivery method."
  - id: grpc-api.product-stream
    title: The product stream
    text: "`ListProducts` sends every matching product once. The shop has 40, numbered 101 to 140."
  - id: grpc-api.item-stream
    title: Scanning items
    text: "`FillBasket` adds every item that it receives. Two scans of one product add up."
  - id: grpc-api.compatibility
    title: Old clients
    text: The server keeps filling in a deprecated field for as long as it is in the `.proto` file.
defects:
  - id: grpc-not-found-is-unknown
    requirement: grpc-api.not-found
    kind: error-handling
    hints:
      - A helpful message can come with the wrong status.
      - Ask for a product that the shop does not sell.
    severity: medium
    severity_reason: Clients can't tell a mistyped ID from a broken server, although no data is harmed.
    report:
      title: A missing product ends with UNKNOWN instead of NOT_FOUND
      steps:
        - Call GetProduct with id 999.
        - Read the status.
      expected: The status is NOT_FOUND.
      actual: The status is UNKNOWN.
    after_incomplete_fix: A missing product gives NOT_FOUND, but GetOrder for a missing order still gives UNKNOWN.
    signature:
      subject: product, getproduct
      condition: missing, unknown id, not exist, nonexistent, 999, not_found
      wrong: is unknown, status unknown, with unknown, return unknown, give unknown, get unknown, unknown status
      correct: not_found
  - id: grpc-declined-card-is-unavailable
    requirement: grpc-api.retries
    kind: error-handling
    hints:
      - For each failure, ask whether trying again could ever help.
      - Pay for an order with each of the test cards.
    severity: high
    severity_reason: Clients retry the declined card again and again, and the customer is never asked for another.
    report:
      title: A declined card ends with UNAVAILABLE, so clients retry it
      steps:
        - Call PlaceOrder with one Camp lantern (104).
        - Call PayOrder with id 6001 and card 0002.
      expected: The status is FAILED_PRECONDITION.
      actual: The status is UNAVAILABLE.
    signature:
      subject: declined, 0002
      wrong: unavailable
      correct: failed_precondition
      unless: 0119, timeout
  - id: grpc-false-treated-as-unset
    requirement: grpc-api.presence
    kind: state
    hints:
      - Zero, false and empty text are easily mistaken for "not sent".
      - Switch something in your profile on, and then off again.
    severity: high
    severity_reason: No customer can end their membership, yet the call reports success.
    report:
      title: UpdateProfile ignores is_member when it is false
      steps:
        - Call UpdateProfile with is_member true.
        - Call UpdateProfile with is_member false.
      expected: The profile is no longer a member.
      actual: The status is OK, but is_member is still true.
    signature:
      subject: is_member, member, membership
      condition: false, leave, turn off, cancel
      wrong: ignore, still, stay, remain, true, not accepted, not change, not update
      correct: false, not member
  - id: grpc-request-id-truncated
    requirement: grpc-api.request-id
    kind: boundary
    hints:
      - Metadata is input too, and deserves more than one test value.
      - Send a long request ID and compare it with the one that comes back.
    severity: low
    severity_reason: Customers notice nothing, but a request is harder to find in the logs.
    report:
      title: x-request-id is cut to 8 characters in the response
      steps:
        - Call GetProfile with the metadata x-request-id set to night-shift-42.
        - Read the response's headers.
      expected: x-request-id is night-shift-42.
      actual: x-request-id is night-sh.
    signature:
      subject: request id
      wrong: cut, truncate, shorten, shorter, 8 characters, night sh
      correct: full, whole, same, unchanged, shift 42
  - id: grpc-express-quote-slow
    requirement: grpc-api.deadline
    kind: performance
    hints:
      - A correct answer that comes too late is a failure.
      - Set the promised deadline and ask for a quote with each delivery method.
    severity: high
    severity_reason: Clients that use the agreed deadline can never offer express delivery.
    report:
      title: An express quote misses the 2-second deadline
      steps:
        - Set the deadline to 2000 ms.
        - Call QuoteDelivery with method EXPRESS.
      expected: The status is OK, with fee_cents 1200.
      actual: The status is DEADLINE_EXCEEDED. Without a deadline the call takes 3 seconds.
    signature:
      subject: quote, quotedelivery
      condition: express
      wrong: deadline_exceeded, slow, miss deadline, exceed, timeout, time out, 3 seconds
      correct: ok, 1200, within
  - id: grpc-stream-omits-last-product
    requirement: grpc-api.product-stream
    kind: boundary
    hints:
      - A stream that ends with OK may still be incomplete.
      - Count the messages, or search for something that has exactly one match.
    severity: high
    severity_reason: Every search hides one product, and a search with a single match finds nothing.
    report:
      title: ListProducts leaves out the last matching product
      steps:
        - Call ListProducts with an empty message.
        - Count the products and read the last ID.
      expected: 40 products arrive, ending with 140.
      actual: 39 products arrive, ending with 139.
    signature:
      subject: listproducts, stream
      wrong: 39, 139, missing, leave out, left out, drop, fewer, not last
      correct: 40, 140, all
  - id: grpc-repeated-item-overwritten
    requirement: grpc-api.item-stream
    kind: calculation
    hints:
      - In a stream, one message can affect another.
      - Send the same product twice in a single call.
    severity: high
    severity_reason: Scanned items are silently lost, so the basket holds less than the box.
    report:
      title: FillBasket keeps only the last quantity of a repeated product
      steps:
        - Call FillBasket with two messages for product 104, with quantities 2 and 1.
        - Read the basket in the response.
      expected: The basket holds 3 Camp lanterns.
      actual: The basket holds 1 Camp lantern.
    signature:
      subject: fillbasket, stream
      condition: duplicate, same product, again
      wrong: only last, overwrite, overwritten, replace, hold 1, has 1
      correct: hold 3, has 3, sum, add up, added together
  - id: grpc-deprecated-price-unset
    requirement: grpc-api.compatibility
    kind: contract
    hints:
      - A field with its default value is not shown at all. Compare a response with its message type.
      - Which of a product's fields would an old scanner read?
    severity: critical
    severity_reason: Every old client reads the missing price as 0 and shows all products as free.
    report:
      title: Products no longer have the deprecated price field
      steps:
        - Call GetProduct with id 104.
        - Look for price in the response.
      expected: price is 24.99, beside price_cents 2499.
      actual: price is missing, which a client reads as 0.
    signature:
      subject: price
      wrong: missing, unset, empty, 0, not price, not set
      correct: 24.99, present, set

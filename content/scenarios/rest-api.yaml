id: rest-api
title: The app that trusted the API
order: 11
difficulty: medium
topic: REST
protocol: rest
mission:
  time: "23:10"
  sender: developer
  message: The phone app ships on Friday and believes every word this API says. I tried the happy path and it's fine. Check the rest for me, the status codes and headers too, and not only the bodies.
requirements:
  - id: rest-api.refusals
    title: Refusals
    text: Unreadable JSON gets **400**, a broken rule gets **422**, and a clash with stock or state gets **409**. A client's mistake never gets a 2xx or a 5xx.
    boundaries:
      - { value: "1", expected: 201 for Wildflower honey (115) }
      - { value: "2", expected: 409 for Wildflower honey (115) }
  - id: rest-api.location
    title: New resources
    text: A POST that creates something answers **201**. A GET to the path in its `Location` header returns that thing.
  - id: rest-api.pages
    title: Pages
    text: In a list of products, `total_count` is the number of matches on all pages together.
  - id: rest-api.access
    title: Other people's data
    text: You are customer 1. Reading another customer's profile or order, or changing their review, gets **403**.
  - id: rest-api.patch
    title: Partial changes
    text: A PATCH changes only the fields that it sends.
  - id: rest-api.retries
    title: Retries
    text: Any POST that is repeated with the same `Idempotency-Key` header gets the first response again, and changes nothing more.
  - id: rest-api.caching
    title: Cached copies
    text: A GET with `If-None-Match` gets **304** only while that ETag is the current one. Otherwise it gets **200** and the new data.
  - id: rest-api.concurrency
    title: Two editors
    text: A PATCH whose `If-Match` is not the current ETag gets **412** and changes nothing.
defects:
  - id: rest-stock-refusal-is-200
    requirement: rest-api.refusals
    kind: error-handling
    hints:
      - Make the shop refuse you in each way, and compare the status code with the body.
      - Ask for more of a product than the shop has.
    severity: high
    severity_reason: The app reads the status code, so it tells the customer that a refused item was added.
    report:
      title: Adding more than the stock answers 200 instead of 409
      steps:
        - Send GET /v1/products/115 and note that the stock is 1.
        - Send POST /v1/basket/items with product_id 115 and quantity 2.
      expected: The status is 409 Conflict.
      actual: The status is 200 OK, while the body says insufficient_stock.
    signature:
      subject: stock, insufficient_stock
      wrong: 200
      correct: 409
  - id: rest-invalid-json-is-500
    requirement: rest-api.refusals
    kind: error-handling
    hints:
      - Not every client writes its body correctly.
      - Send a body with a comma or a bracket in the wrong place.
    severity: medium
    severity_reason: Nothing is saved, but clients retry a request that can never work, and the team gets false alerts.
    report:
      title: Unreadable JSON answers 500 instead of 400
      steps:
        - Write a body for POST /v1/basket/items with a comma after the last field.
        - Send it.
      expected: The status is 400 Bad Request.
      actual: The status is 500 Internal Server Error.
    signature:
      subject: json, body
      condition: unreadable, invalid, malformed, wrong, comma, syntax, brace
      wrong: 500, crash
      correct: 400
  - id: rest-order-location-wrong
    requirement: rest-api.location
    kind: contract
    hints:
      - A header can be present and still be wrong.
      - Place an order, then follow the address that the response gives you.
    severity: medium
    severity_reason: The order is saved, but a client that follows the header shows "not found" right after checkout.
    report:
      title: A new order's Location header leads to a 404
      steps:
        - Send POST /v1/orders with one Camp lantern (104) in items.
        - Send a GET to the path in the Location header.
      expected: Location ends in /v1/orders/6001, and the GET returns the order.
      actual: Location ends in /v1/order/6001, and the GET answers 404.
    signature:
      subject: location
      wrong: 404, wrong, v1 order 6001, singular, not accepted
      correct: 200, return order
  - id: rest-total-count-is-page-length
    requirement: rest-api.pages
    kind: sorting-and-paging
    hints:
      - The numbers around a list should agree with each other.
      - List the products with two different page sizes and compare the totals.
    severity: medium
    severity_reason: A client that stops at total_count never shows the products past the first page.
    report:
      title: total_count counts only the products on the current page
      steps:
        - Send GET /v1/products?page_size=5.
        - Read total_count and page_count.
      expected: total_count is 40, which fits 8 pages of 5.
      actual: total_count is 5.
    signature:
      subject: total_count, total count
      wrong: 5, current page, page size, page_size, only, wrong
      correct: 40, all products
  - id: rest-other-profile-readable
    requirement: rest-api.access
    kind: authorization
    hints:
      - Your token says who you are. Does every path check whose data it returns?
      - Read your own profile by its ID, then change the number.
    severity: critical
    severity_reason: Any customer can collect every other customer's name, email and home address.
    report:
      title: Any customer can read another customer's profile
      steps:
        - Send GET /v1/me and note that you are customer 1.
        - Send GET /v1/customers/2 with the same token.
      expected: The status is 403 Forbidden, with no personal data.
      actual: The status is 200 OK, with Elena Johnson's email and address.
    signature:
      subject: customer, profile
      condition: another, other, someone else, customers 2
      wrong: 200, read, see, expose, leak, accepted
      correct: 403, refused
  - id: rest-patch-erases-comment
    requirement: rest-api.patch
    kind: state
    hints:
      - After a change, check the fields that you did not touch.
      - Write a review, then change only its stars.
    severity: high
    severity_reason: Text that the customer wrote is lost for good, with no warning.
    report:
      title: A PATCH of a review's rating erases its comment
      steps:
        - Send POST /v1/products/104/reviews with rating 4 and a comment.
        - Send PATCH /v1/reviews/251 with only rating 5.
      expected: The rating is 5 and the comment is unchanged.
      actual: The rating is 5 and the comment is null.
    signature:
      subject: comment
      condition: patch
      wrong: remove, wipe, clear, null, empty, missing
      correct: unchanged, keep, kept, stay, remain, same
  - id: rest-idempotency-key-ignored
    requirement: rest-api.retries
    kind: state
    hints:
      - A phone in a tunnel sends the same request twice.
      - Place an order with an Idempotency-Key header, and repeat it exactly.
    severity: critical
    severity_reason: Every retry on a poor connection gives the customer a second order to pay for.
    report:
      title: Repeating a POST with the same Idempotency-Key creates a second order
      steps:
        - Send POST /v1/orders with one Camp lantern (104) in items and Idempotency-Key set to night-1.
        - Send the same request again.
      expected: Both responses describe order 6001.
      actual: The second response describes a new order, 6002.
    after_incomplete_fix: An order is no longer repeated, but a repeated POST /v1/basket/items with the same key still adds the quantity twice.
    signature:
      subject: idempotency, idempotent
      wrong: second order, new order, another order, 2 orders, duplicate order, ignore, 6002
      correct: same order, 1 order, both 6001
      unless: different key, new key, not key, not idempotency
  - id: rest-stale-etag-gets-304
    requirement: rest-api.caching
    kind: state
    hints:
      - A 304 is right only while nothing has changed.
      - Keep an ETag, change the data behind it, and ask again with If-None-Match.
    severity: high
    severity_reason: An app that caches never sees a new price, stock count or basket.
    report:
      title: An outdated ETag still gets 304 Not Modified
      steps:
        - Send GET /v1/basket and note its ETag.
        - Add a Camp lantern (104) with POST /v1/basket/items.
        - Send GET /v1/basket with If-None-Match set to the old ETag.
      expected: The status is 200 OK, with the lantern in the basket.
      actual: The status is 304 Not Modified.
    signature:
      subject: etag, if match
      condition: outdated, old, stale, previous, change
      wrong: 304
      correct: 200
  - id: rest-if-match-ignored
    requirement: rest-api.concurrency
    kind: state
    hints:
      - Pretend to be two devices that read the same basket before either changes it.
      - Send a PATCH with an If-Match that is no longer current.
    severity: medium
    severity_reason: One device silently overwrites another's change, but only when both edit at about the same time.
    report:
      title: A PATCH with an outdated If-Match is accepted
      steps:
        - Send GET /v1/basket and note its ETag.
        - Add a Camp lantern (104) with POST /v1/basket/items.
        - Send PATCH /v1/basket with delivery_method express and If-Match set to the old ETag.
      expected: The status is 412 Precondition Failed, and delivery stays standard.
      actual: The status is 200 OK, and delivery becomes express.
    signature:
      subject: if match, etag
      condition: outdated, old, stale, previous, wrong
      wrong: 200, accepted, ignore
      correct: 412, refused
      unless: 304, none match

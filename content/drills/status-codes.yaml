id: status-codes
title: Status codes
description: Pick the code that a good API sends
order: 1
icon: swap-horizontal
color: sky
lesson: rest-status-codes
prompt: Which status code fits best?
hint: Start with the first digit. 2 worked, 3 points elsewhere, 4 is the caller's fault, and 5 is the server's.
choices:
  - { id: "200", text: 200 OK, meaning: "200 means that the request worked, and the body holds the result." }
  - { id: "201", text: 201 Created, meaning: 201 means that the request made something new. }
  - { id: "202", text: 202 Accepted, meaning: 202 means that the work is queued and has not finished. }
  - { id: "204", text: 204 No Content, meaning: "204 means that the request worked, and there is no body." }
  - { id: "301", text: 301 Moved Permanently, meaning: 301 means that the address has changed for good. }
  - { id: "302", text: 302 Found, meaning: 302 sends the caller to another address for now. }
  - { id: "304", text: 304 Not Modified, meaning: 304 means that the caller's saved copy is still current. }
  - { id: "400", text: 400 Bad Request, meaning: 400 means that the server cannot read the request. }
  - { id: "401", text: 401 Unauthorized, meaning: 401 means that the server does not know who is calling. }
  - { id: "403", text: 403 Forbidden, meaning: "403 means that the server knows the caller, and refuses." }
  - { id: "404", text: 404 Not Found, meaning: 404 means that nothing exists at that address. }
  - { id: "405", text: 405 Method Not Allowed, meaning: "405 means that the address exists, but not with this method." }
  - { id: "409", text: 409 Conflict, meaning: 409 means that a valid request clashes with the current state. }
  - { id: "413", text: 413 Content Too Large, meaning: 413 means that the body is bigger than the server accepts. }
  - { id: "415", text: 415 Unsupported Media Type, meaning: 415 means that the server does not take the body's format. }
  - { id: "422", text: 422 Unprocessable Content, meaning: "422 means that the body is readable, but a value breaks a rule." }
  - { id: "429", text: 429 Too Many Requests, meaning: 429 means that this caller must slow down. }
  - { id: "500", text: 500 Internal Server Error, meaning: 500 means that the server's own code failed. }
  - { id: "502", text: 502 Bad Gateway, meaning: 502 means that a gateway got a broken reply from the server behind it. }
  - { id: "503", text: 503 Service Unavailable, meaning: 503 means that the server cannot take requests for now. }
  - { id: "504", text: 504 Gateway Timeout, meaning: 504 means that a gateway gave up waiting for the server behind it. }
items:
  - evidence: The app asks for product 104, and gets its name and price.
    answer: "200"
    distractors: ["201", "204", "304"]
    explanation: A read that works returns 200 with the data.
  - evidence: A search for “unicorn” matches nothing. The body is `{"items":[]}`.
    answer: "200"
    distractors: ["204", "404", "422"]
    explanation: The search worked. An empty list is a result, not a missing address.
  - evidence: "`POST /orders` stores a new order and returns it, with a `Location` header."
    answer: "201"
    distractors: ["202", "204", "302"]
    explanation: A new order now exists, and `Location` says where.
  - evidence: A manager asks for a yearly report. The server queues the job and will email the file in an hour.
    answer: "202"
    distractors: ["201", "204", "503"]
    explanation: The request is accepted, but the report does not exist yet and could still fail.
  - evidence: "`DELETE` removes a lantern from the basket. The response has no body."
    answer: "204"
    distractors: ["202", "304", "404"]
    explanation: It worked, and there is nothing to send back.
  - evidence: The page `/lamps` is now `/lanterns` for good. Someone opens the old link.
    answer: "301"
    distractors: ["302", "304", "404"]
    explanation: A permanent redirect tells browsers and search engines to use the new address.
  - evidence: For tonight only, `/sale` sends visitors to `/long-night`.
    answer: "302"
    distractors: ["301", "304", "202"]
    explanation: The move is temporary. A browser could remember a 301 long after the sale.
  - evidence: The browser sends `If-None-Match` with the tag of its saved logo. The logo has not changed.
    answer: "304"
    distractors: ["204", "302", "409"]
    explanation: The server sends no file, and the browser uses its saved copy.
  - evidence: The body is `{"quantity":2` and its closing brace is missing.
    answer: "400"
    distractors: ["422", "409", "500"]
    explanation: The JSON cannot be read, so no rule about its values is ever checked.
  - evidence: A request for “my orders” has no `Authorization` header.
    answer: "401"
    distractors: ["400", "403", "404"]
    explanation: Despite its name, 401 means “not signed in”.
  - evidence: The customer's token expired an hour ago. The app asks for her basket.
    answer: "401"
    distractors: ["403", "409", "504"]
    explanation: An expired token proves nobody's identity. Signing in again solves it.
  - evidence: A signed-in customer tries to change a product's price, which only staff may do.
    answer: "403"
    distractors: ["401", "405", "422"]
    explanation: The token is good, but the role is wrong. Signing in again would not help.
  - evidence: The app asks for `/products/9999`. There is no such product.
    answer: "404"
    distractors: ["204", "400", "500"]
    explanation: The request is well formed, but it names something that does not exist.
  - evidence: A typo sends a request to `/prodcuts`.
    answer: "404"
    distractors: ["301", "405", "422"]
    explanation: The server has no such path. Check the spelling before you report a bug.
  - evidence: "`/categories` can only be read. You send it a `DELETE`."
    answer: "405"
    distractors: ["404", "409", "415"]
    explanation: The path is right and the method is wrong. The `Allow` header lists the right ones.
  - evidence: A customer cancels her own order, but it has already shipped.
    answer: "409"
    distractors: ["400", "401", "404"]
    explanation: The same request would have worked an hour ago. Only the order's state is in the way.
  - evidence: The request orders 3 lanterns, which is a valid quantity. Only 2 are in stock.
    answer: "409"
    distractors: ["400", "404", "503"]
    explanation: The value follows the rules, but it clashes with the stock right now.
  - evidence: A review photo may be 5 MB. You upload one of 40 MB.
    answer: "413"
    distractors: ["415", "429", "503"]
    explanation: The format is fine. The size of this one request is not.
  - evidence: The API takes only JSON. You send XML, and say so in `Content-Type`.
    answer: "415"
    distractors: ["405", "413", "422"]
    explanation: The server refuses the format before it looks at any value.
  - evidence: The body is valid JSON with a quantity of 11. The limit is always 10.
    answer: "422"
    distractors: ["409", "413", "500"]
    explanation: The JSON is readable, and a value breaks a rule. Some other APIs use 400 for this.
  - evidence: A review is valid JSON, but the required `rating` is missing.
    answer: "422"
    distractors: ["404", "415", "204"]
    explanation: A missing field is a broken rule. 404 is about the address, not the body.
  - evidence: One customer may try five coupon codes a minute. She tries a sixth.
    answer: "429"
    distractors: ["403", "413", "503"]
    explanation: The limit is on this caller. Look for a `Retry-After` header.
  - evidence: A valid order makes the server's code divide by zero.
    answer: "500"
    distractors: ["400", "422", "502"]
    explanation: The caller did nothing wrong. A 500 is always worth a bug report.
  - evidence: The gateway passes a request on, and at once gets back something that is not HTTP.
    answer: "502"
    distractors: ["400", "503", "504"]
    explanation: A reply came, so it is no timeout, but the gateway could not use it.
  - evidence: The shop is closed to everyone for ten minutes of planned maintenance.
    answer: "503"
    distractors: ["403", "429", "500"]
    explanation: Nothing has crashed, and the caller should simply try later.
  - evidence: The gateway waits 30 seconds for the order service, and no reply comes.
    answer: "504"
    distractors: ["404", "429", "502"]
    explanation: The gateway stopped waiting. The order may still have been made, so check before retrying.

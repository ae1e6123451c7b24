id: api-testing
title: API testing
description: Methods, status codes and checks
order: 4
icon: swap-horizontal
color: sky
sections:
  - title: Methods
    body: |
      | Method | Does | Idempotent |
      | --- | --- | --- |
      | GET | Reads | Yes |
      | POST | Creates or acts | No |
      | PUT | Replaces | Yes |
      | PATCH | Changes a part | Not always |
      | DELETE | Removes | Yes |

      **Idempotent** means that sending it twice leaves the same data as sending it once.
  - title: Status codes
    body: |
      | Code | Means |
      | --- | --- |
      | 200, 201, 204 | Worked, created, no body |
      | 301, 302 | Moved for good, moved for now |
      | 400 | Unreadable request |
      | 401 | Not signed in |
      | 403 | Signed in, but not allowed |
      | 404 | Nothing at this address |
      | 409 | Clashes with the current state |
      | 422 | A value breaks a rule |
      | 429 | Too many requests |
      | 500 | The server's code failed |
      | 502, 503, 504 | Bad reply, unavailable, timeout |
  - title: Requests
    snippets:
      - label: Read a product
        language: http
        code: |
          GET /v1/products/104
          Authorization: Bearer $TOKEN
      - label: Add to the basket
        language: http
        code: |
          POST /v1/basket/items
          Authorization: Bearer $TOKEN
          Content-Type: application/json

          {"product_id": 104, "quantity": 2}
  - title: For every endpoint
    body: |
      1. Check the status, the body and the headers.
      2. Read the data back after a change.
      3. Send each field missing, `null`, empty and of the wrong type.
      4. Try both sides of each limit.
      5. Try no token, an expired one and another user's.
      6. Send the same request twice.

id: rest-status-codes
title: The thank-you for an order that never existed
topic: Status codes and errors
minutes: 10
brief:
  time: "00:42"
  sender: support
  message: "A customer writes: “Your app thanked me for my order on Monday. Where is my hammock?” She even sent a picture of the thank-you screen. But the warehouse has no such order, and I don't know what to tell her."
steps:
  - id: rest-status-codes.response-parts
    kind: text
    title: A response has three parts
    body: |
      A [method](term:method) with a path, such as `POST /v1/orders`, is called an [endpoint](term:endpoint). Here is an order for one lantern and its [response](term:response), shortened.

      ```http run
      POST /v1/orders
      Content-Type: application/json

      {"items": [
        {"product_id": 104, "quantity": 1}
      ]}
      ```

      ```http
      HTTP/1.1 201 Created
      Content-Type: application/json
      Location: /v1/orders/6001

      {"id": 6001, "status": "placed"}
      ```

      The response's first line holds the [status code](term:status-code), `201`, which says how the [request](term:request) ended.

      Each following line is a [header](term:header), a note about the response. `Location` says where the new order is.

      After the empty line comes the [body](term:body), the data itself. It is written in [JSON](term:json), where each [field](term:field) has a name, a colon and a value.
  - id: rest-status-codes.classes
    kind: text
    title: Read the first digit first
    body: |
      The first digit gives a code's group. People write a group as `2xx`.

      | Group | Meaning |
      | --- | --- |
      | `1xx` | Still working |
      | `2xx` | It succeeded |
      | `3xx` | Look somewhere else |
      | `4xx` | A problem with the request |
      | `5xx` | A problem on the server |

      You will meet three kinds of success every day. `200 OK` is the general one. `201 Created` means that a new [resource](term:resource) exists. `204 No Content` means that it worked and there is no body, which is common after `DELETE`.

      A [client](term:client) often reads just the code to choose its next screen.
  - id: rest-status-codes.refusals
    kind: text
    title: A refusal can be the right answer
    body: |
      A `4xx` code is not always a bug. When a request is wrong, the [server](term:server) **should** refuse it.

      | Code | Name | Why |
      | --- | --- | --- |
      | `400` | Bad Request | Badly written |
      | `401` | Unauthorized | Not signed in |
      | `403` | Forbidden | Not permitted |
      | `404` | Not Found | No such thing |
      | `405` | Method Not Allowed | Wrong action for this path |
      | `409` | Conflict | Clashes with how things are now |

      `500 Internal Server Error` is different. The server met something that it could not handle. Report it even if your request was wrong, because a wrong request deserves a clear `4xx`.
  - id: rest-status-codes.error-body
    kind: text
    title: The body says why
    body: |
      A status code gives only the kind of problem. Moonbasket explains each refusal in two fields.

      ```http run
      GET /v1/products/999
      ```

      ```http
      HTTP/1.1 404 Not Found
      Content-Type: application/json

      {
        "code": "product_not_found",
        "message": "We can't find that product."
      }
      ```

      `code` is a fixed word for programs. `message` is for people, and should help them without showing the server's inner details.

      With every response, ask three questions:

      1. Is the status code right for what I sent?
      2. Does the body tell the same story?
      3. Does a `GET` afterward agree with both?
  - id: rest-status-codes.api-client
    kind: image
    title: Find the three parts in a tool
    body: |
      An API client shows the same three parts in separate places. Here we asked for an order that does not exist.

      The marked status comes first, beside the time and the size. The headers are folded away under **Response Headers**, and the body is at the bottom.

      The tool puts a red dot beside a `404`, but it does not know what you expected. For an order that does not exist, this response is a pass. A green `200` would have been the bug.
    image:
      file: rest-status-codes/not-found.webp
      alt: An API client has asked for order 9999. The status 404 Not Found is marked, and the body has the code order_not_found.
  - id: rest-status-codes.match-codes
    kind: task
    task:
      type: match
      prompt: Which status code best fits each request?
      pairs:
        - id: review-added
          left: A new review is saved
          right: "201"
          explanation: Something exists that did not before, and one success code says exactly that.
        - id: item-removed
          left: An item is removed, and no body is sent
          right: "204"
          explanation: The request worked, so it is a success. The item being gone does not make this a 404.
        - id: signed-out
          left: A signed-out visitor asks for “my orders”
          right: "401"
          explanation: The server does not know who is asking. Despite its name, Unauthorized is about signing in.
        - id: staff-only
          left: A signed-in customer tries a staff-only action
          right: "403"
          explanation: The server knows this customer and still says no. Signing in again would not help.
        - id: already-shipped
          left: A customer cancels an order that has already shipped
          right: "409"
          explanation: The same request would have worked yesterday. It clashes with the order's present state.
      hints:
        - Sort the requests into successes and refusals first.
        - For two of the refusals, ask whether the server knows who is asking.
        - One refusal has nothing to do with who asks. It is only too late.
      explanation: The first digit separates success from refusal. The other two tell the client what kind it was.
  - id: rest-status-codes.wrong-method
    kind: task
    task:
      type: typed
      prompt: Which three-digit status code fits this request?
      evidence: |
        The path `/v1/products` exists, and supports only reading. You are signed in, and you send:

        ```http
        DELETE /v1/products
        ```
      accepted: ["405", "405 Method Not Allowed", "HTTP 405", "HTTP/1.1 405 Method Not Allowed"]
      mistakes:
        - answers: ["404", "404 Not Found"]
          explanation: The resource exists. A GET to the same path would find it.
        - answers: ["403", "403 Forbidden", "401", "401 Unauthorized"]
          explanation: That suggests someone else could do it. This path supports the action for nobody.
        - answers: ["400", "400 Bad Request"]
          explanation: The request is correctly written. A more exact code names what is wrong with it.
        - answers: ["204", "204 No Content", "200", "200 OK"]
          explanation: That would say the products were removed. The server must refuse.
      hints:
        - Is the problem in the request or on the server?
        - The path is fine, and who you are does not matter. What is left?
        - Look in the table of refusals for the row about the action.
      explanation: 405 Method Not Allowed says that the resource is there but does not support this method. The response also lists the supported methods in an `Allow` header.
  - id: rest-status-codes.pick-bugs
    kind: task
    task:
      type: multi
      prompt: You try four requests. Which two responses should you report as bugs?
      options:
        - id: crash
          text: "`500` when you ask for a product with the ID `abc`"
          correct: true
          explanation: Your request was wrong, but the server should refuse it with a 4xx instead of failing.
        - id: false-deleted
          text: "`204` for deleting a review, which a `GET` then still finds"
          correct: true
          explanation: The server says that the review is gone, and then shows it. Both cannot be right.
        - id: missing-product
          text: "`404` when you ask for a product that never existed"
          explanation: This is a correct refusal. An error code is not a bug when the request deserves it.
        - id: empty-list
          text: "`200` and an empty list for a new customer's orders"
          explanation: The collection exists and has nothing in it yet. That is a success, not a 404.
      hints:
        - Don't judge by whether a code sounds good or bad.
        - For each request, decide what a healthy server would answer.
        - Look for a server that could not cope, and for one that contradicts itself.
      explanation: A response is wrong when it does not fit the request or the facts. A 404 can be right, and a 204 can be wrong.
  - id: rest-status-codes.read-evidence
    kind: task
    task:
      type: single
      prompt: You repeat the customer's steps, and the app thanks you too. Your list of orders stays empty. What is wrong with this response?
      evidence: |
        You put a hammock and a one-time coupon in your basket. You spend the same coupon on another order. Then you send `POST /v1/orders`.

        ```http
        HTTP/1.1 200 OK
        Content-Type: application/json

        {
          "code": "coupon_already_used",
          "message": "That coupon is spent."
        }
        ```
      options:
        - id: status-disagrees
          text: The status reports success for a refused order
          correct: true
          explanation: The body and your empty list agree that there is no order. Only the status code says otherwise.
        - id: should-be-created
          text: The status should be 201, as it is for other orders
          explanation: 201 would claim that an order was created. None was, and the app would still say thank you.
        - id: body-wrong
          text: The body should say that the order was placed
          explanation: The body is the truthful part. Changing it would only hide the problem.
        - id: missing-location
          text: The headers should give the new order's Location
          explanation: There is no new order to point to. The missing header is a clue, not the cause.
      hints:
        - Does every part of the evidence tell the same story?
        - Compare the first line, the body and your list of orders.
        - Two of those three agree. Which is the odd one, and what does it claim?
      explanation: The app read the 2xx code and showed its thank-you screen. The refusal in the body never reached the customer.
  - id: rest-status-codes.write-codes
    kind: task
    task:
      type: gap
      prompt: Tomas will correct the endpoint. Give him the most exact three-digit code for each case.
      evidence: In both cases the customer is signed in, the request is correctly written, and the product is in stock.
      text: If the coupon in the basket has just been spent, answer {{refused}}. If it is still good and the order is saved, answer {{saved}}.
      gaps:
        - id: refused
          accepted: ["409", "409 Conflict"]
          mistakes:
            - answers: ["404"]
              explanation: The path and the coupon both exist. Only its state has changed.
            - answers: ["500"]
              explanation: A spent coupon is normal. The server has not failed.
            - answers: ["400", "422"]
              explanation: Some APIs do this, but it suggests a fault in what was sent. This same request would have worked a minute ago.
            - answers: ["200", "204"]
              explanation: Any success code would bring back the false thank-you.
          explanation: 409 Conflict says that a good request clashes with the shop's present state.
        - id: saved
          accepted: ["201", "201 Created"]
          mistakes:
            - answers: ["200"]
              explanation: That is a success, but a more exact code says that a new resource exists.
            - answers: ["204"]
              explanation: That says there is no body. The app needs to hear about the new order.
          explanation: 201 Created says that a new order now exists.
      hints:
        - Choose the first digit for each case before the rest.
        - The refused request is fine in itself. What changed while the customer waited?
        - One code is about a clash with the present state. The other announces something new.
      explanation: With different codes for the two results, the app can show the right screen for each.
resolution:
  time: "01:09"
  title: An honest no
  body: The server refused orders with a spent coupon correctly, but labeled the refusal 200 OK, and the app believed the label. Now it answers 409, and the app says that the coupon was already used. Priya writes to the customer, who was never charged. You can now check a response's status code and body against what really happened.
cards:
  - id: rest-status-codes.card-groups
    front: How does a 4xx status code differ from a 5xx?
    back: 4xx reports a problem with the request. 5xx reports a problem on the server.
  - id: rest-status-codes.card-created
    front: Which status code says that a request made a new resource?
    back: 201 Created.
  - id: rest-status-codes.card-no-content
    front: What does 204 mean?
    back: The request succeeded, and the response has no body.
  - id: rest-status-codes.card-401-403
    front: How does 401 differ from 403?
    back: 401 means that you have not proved who you are. 403 means that the server understood and does not permit it.
  - id: rest-status-codes.card-conflict
    front: When does 409 Conflict fit?
    back: When a request clashes with the present state, such as cancelling an order that has shipped.
questions:
  - id: rest-status-codes.question-unknown-code
    prompt: You get status 503, which you have never seen. What can you already tell?
    options:
      - id: server-side
        text: The server could not do the work
        correct: true
        explanation: Every 5xx reports a problem on the server. This one means that the service is unavailable for now.
      - id: bad-request
        text: Your request was written wrongly
        explanation: A problem with the request is reported with a 4xx.
      - id: no-connection
        text: Your phone has no internet connection
        explanation: A status code arrives in a response. With no connection, you would get no code at all.
      - id: moved
        text: The resource has moved somewhere else
        explanation: Pointing somewhere else is the job of the 3xx group.
  - id: rest-status-codes.question-deleted
    prompt: You DELETE a review and get 204. A GET for that review then gives 404. What do you conclude?
    options:
      - id: correct
        text: Both responses are right
        correct: true
        explanation: The removal succeeded, so the review can no longer be found.
      - id: delete-failed
        text: The DELETE did not work
        explanation: 204 is a success. No Content describes the response's body, not a failure to find the review.
      - id: get-bug
        text: The GET has found a bug
        explanation: 404 is the right answer for something that is gone. A 200 would be the bug.
      - id: missing-body
        text: The 204 is missing its body
        explanation: A 204 response never has a body.
  - id: rest-status-codes.question-location
    prompt: A POST answers 201 with a Location header. What is the best way to check that the data was saved?
    options:
      - id: follow
        text: GET that address and compare it with what you sent
        correct: true
        explanation: A separate read shows what the server really kept.
      - id: trust-status
        text: Check that the first line really says 201 Created
        explanation: That is the server's claim. It is the thing you are trying to confirm.
      - id: repeat
        text: Send the same POST again and look for another 201
        explanation: This may create a second resource, and tells you nothing about the first.
      - id: content-type
        text: Check that the Content-Type header of the response is JSON
        explanation: That header names the body's format. It says nothing about saving.
  - id: rest-status-codes.question-sign-in
    prompt: The app gets 401 when it asks for your orders. What should it do next?
    options:
      - id: sign-in
        text: Ask you to sign in first
        correct: true
        explanation: 401 means that the request did not prove who you are.
      - id: no-orders
        text: Say you have no orders
        explanation: The server never looked at your orders. Having none would be a 200 with an empty list.
      - id: retry
        text: Repeat the same request
        explanation: An unchanged request will get the same refusal.
      - id: shop-down
        text: Say the shop is down
        explanation: The server is working and has answered. A server problem would be a 5xx.
  - id: rest-status-codes.question-message
    prompt: The API refuses to cancel an order. Which message belongs in the error's body?
    options:
      - id: helpful
        text: This order has already been shipped.
        correct: true
        explanation: It gives the reason in words that a customer can use.
      - id: vague
        text: Sorry, something has gone wrong.
        explanation: The server knows the reason and hides it, so the customer will just try again.
      - id: internal
        text: Check failed in orders.py, line 88.
        explanation: This shows the server's inner details, and helps no customer.
      - id: repeats-status
        text: The request ended with a conflict.
        explanation: This only repeats the status code. The body should add the reason.

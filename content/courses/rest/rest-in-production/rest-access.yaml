id: rest-access
title: The order that a stranger cancelled
topic: Tokens and access to others' data
minutes: 11
scenario: rest-api
brief:
  time: "23:25"
  sender: support
  message: “I did NOT cancel my telescope.” That's the second one this week, and both times the cancellation came from another customer's account. Tomas says that it's impossible, because you can't even look at someone else's order.
steps:
  - id: rest-access.token
    kind: image
    title: Every request proves who sent it
    body: |
      A REST server judges each request alone. So after you sign in, your client sends a secret [token](term:token) every time, in a header:

      ```text
      Authorization: Bearer <your token>
      ```

      The sandbox adds yours for you. Checking it is [authentication](term:authentication), and without it you get the `401` shown here. Also test a token that is altered, and one that has expired.

      Tokens often last only minutes, to limit the harm if one is stolen. The app then uses a [refresh token](term:refresh-token) to get a new one, without asking for the password. Test that a customer's work survives that moment.
    image:
      file: rest-access/no-token.webp
      alt: An API client asks for /v1/me with an empty bearer token. The status 401 Unauthorized is marked.
  - id: rest-access.ownership
    kind: text
    title: Known is not the same as allowed
    body: |
      [Authorization](term:authorization) decides what a known caller may do. You are customer 1. Ask for an order that is not yours:

      ```http run
      GET /v1/orders/5001
      ```

      ```http
      HTTP/1.1 403 Forbidden

      {"code": "order_forbidden"}
      ```

      Some APIs answer `404`, to hide that the order exists. A `200` here would be an [IDOR](term:idor), an insecure direct object reference: you change an ID and get someone else's data. Long random IDs make guessing harder, but they do not replace the check.

      Try this only where you have permission, such as this sandbox. At work, use two test accounts, and report what you find privately.
  - id: rest-access.every-door
    kind: text
    title: Each endpoint needs its own check
    body: |
      One resource can have many [endpoints](term:endpoint), written on different days. A refusal from one says nothing about the next. Draw an [access matrix](term:access-matrix), with an expected result in each cell. This one is for a review.

      | Request | Its writer | Another customer |
      | --- | --- | --- |
      | `GET` | 200 | 200 |
      | `PATCH` | 200 | 403 |
      | `DELETE` | 204 | 403 |

      Reviews are public, so anyone signed in may read one.

      Include longer paths under the resource, and lists that might contain it. After each refused change, read the resource as its owner. A `403` that arrives after the damage is no protection.
  - id: rest-access.fields
    kind: text
    title: Fields have owners too
    body: |
      You may change your basket, but not its prices. Try sending a field that the app never sends.

      ```http run
      POST /v1/basket/items

      {
        "product_id": 104,
        "quantity": 1,
        "price_cents": 1
      }
      ```

      ```json
      {
        "details": [{
          "field": "price_cents",
          "message": "There is no such field."
        }]
      }
      ```

      Refusing it is safe, and so is ignoring it. Saving whatever arrives is a defect called [mass assignment](term:mass-assignment).

      Good fields to try are the ones that you can read but should not set, such as a price, an owner or a role.
  - id: rest-access.diagnose
    kind: task
    task:
      type: match
      prompt: What is each of these results from other shops?
      pairs:
        - id: broken-authentication
          left: An expired token gets your orders
          right: Broken authentication
          explanation: The token should no longer prove anything.
        - id: idor
          left: Your token gets invoice 88, which is a stranger's
          right: IDOR
          explanation: The server never asked who owns that ID.
        - id: mass-assignment
          left: 'You add `"is_admin": true` to your profile, and it is saved'
          right: Mass assignment
          explanation: The profile is yours, but that field is not yours to set.
        - id: safe-refusal
          left: Your token gets 404 for a stranger's invoice
          right: A safe refusal
          explanation: It hides the invoice, and even that it exists.
      hints:
        - One of the four is correct behavior.
        - Which one is about the token itself?
        - One defect reaches another's resource, and one reaches a forbidden field.
      explanation: A server has to check the caller, the resource and the fields.
  - id: rest-access.run-review
    kind: task
    task:
      type: typed
      prompt: Review 250 is another customer's. Run this in the sandbox, and type the `code` from the response's body.
      evidence: |
        ```http setup
        PATCH /v1/reviews/250

        {"rating": 1}
        ```
      is_code: true
      accepted: [review_forbidden, '"review_forbidden"']
      mistakes:
        - answers: ["403", 403 Forbidden, Forbidden]
          explanation: That is the status. Look for the field named `code` in the body.
        - answers: [order_forbidden]
          explanation: That is the code for an order. Run this request to see its own.
      hints:
        - Send the request as it is.
        - Look below the status and headers.
        - The body has two fields. You want the one meant for programs.
      explanation: You get a 403 with `review_forbidden`. A GET would show that the rating is unchanged.
  - id: rest-access.plan
    kind: task
    task:
      type: order
      prompt: On the test shop, check whether Ben can cancel Ana's order. Put the steps in order.
      items:
        - id: place-order
          text: Place an order with Ana's token
          explanation: Use test data that you are free to damage.
        - id: copy-id
          text: Copy its ID into a cancel request
          explanation: The ID exists only once the order does.
        - id: send-request
          text: Send that request with Ben's token
          explanation: Ben is signed in, and is not the owner.
        - id: read-order
          text: Read the order with Ana's token
          explanation: Only this shows whether it was really left alone.
      hints:
        - You need something to aim at.
        - The stranger acts in the middle.
        - A status alone does not prove what happened.
      explanation: Create as the owner, act as the stranger, and check as the owner.
  - id: rest-access.find-door
    kind: task
    task:
      type: single
      prompt: You try three endpoints with Ben's token, each on a fresh order of Ana's. Which finding explains Priya's complaints?
      evidence: |
        | Ben's request | Status | Ana then sees |
        | --- | --- | --- |
        | Read it | 403 | Placed |
        | Pay for it | 403 | Placed |
        | Cancel it | 403 | Cancelled |
      options:
        - id: cancelling-happens
          text: Cancelling happens before the owner is checked
          correct: true
          explanation: Ben is refused, but the order has already changed.
        - id: cancelling-never
          text: Cancelling never checks the owner at all
          explanation: It does check, since Ben gets a 403.
        - id: server-mistakes
          text: The server mistakes Ben's token for Ana's
          explanation: Then he could read and pay too.
        - id: there-no
          text: There is no defect, as all three are refused
          explanation: Ana's order was cancelled.
      hints:
        - The statuses are all the same.
        - Read the last column.
        - What must have happened first, for both of those to be true?
      explanation: The check was there, one step too late.
  - id: rest-access.retest
    kind: task
    task:
      type: multi
      prompt: Tomas moves the check. Which two results together show that cancelling is now right?
      options:
        - id: ben-gets
          text: Ben gets 403, and Ana's order is still placed
          correct: true
          explanation: The stranger is refused, and nothing changes.
        - id: ana-gets
          text: Ana gets 200, and her order is cancelled
          correct: true
          explanation: The fix has not locked out the owner.
        - id: bens-app
          text: Ben's app has no Cancel button for her order
          explanation: It never had one. Requests need no button.
        - id: ben-gets-403
          text: Ben gets 403 when he tries to read her order
          explanation: That is another endpoint, and it passed before the fix.
      hints:
        - Stay with the endpoint that changed.
        - A server that refuses everyone would stop Ben too.
        - You need one refusal and one success.
      explanation: Test an access rule from both sides, and read the data each time.
resolution:
  time: 00:10
  title: Refused, but too late
  body: The code cancelled first and checked the owner afterward. Two customers had mistyped an order number in a help form. Tomas swaps the steps, and Priya restores both orders. You can now test who may do what, endpoint by endpoint.
cards:
  - id: rest-access.card-idor
    front: What is an IDOR?
    back: A defect in which changing an ID gives you access to someone else's data.
  - id: rest-access.card-refresh
    front: What is a refresh token for?
    back: Getting a new short-lived token without signing in again.
  - id: rest-access.card-matrix
    front: What does an access matrix list?
    back: The expected result for each kind of caller on each endpoint.
  - id: rest-access.card-after
    front: What do you do after a change is refused with 403?
    back: Read the resource as its owner, to see that nothing changed.
  - id: rest-access.card-mass
    front: What is mass assignment?
    back: The server saves a field that the caller should not be able to set.
questions:
  - id: rest-access.question-random-ids
    prompt: A team replaces its invoice numbers with long random IDs, and adds no ownership check. What risk remains?
    options:
      - id: anyone-signed
        text: Anyone signed in who learns an ID can read that invoice
        correct: true
        explanation: IDs leak through links, emails and screenshots.
      - id: none-ids
        text: None, as the IDs can no longer be guessed
        explanation: Guessing is only one way to learn an ID.
      - id: owners-can
        text: Owners can no longer read their own invoices
        explanation: Their app knows the IDs.
      - id: expired-tokens
        text: Expired tokens will start to work again
        explanation: IDs have no effect on tokens.
  - id: rest-access.question-expiry
    prompt: A customer's token expires while she writes a long review. Her refresh token is good. What should happen when she presses Post?
    options:
      - id: app-gets
        text: The app gets a new token and posts it
        correct: true
        explanation: She should not even notice.
      - id: server-accepts
        text: The server accepts the old token this once
        explanation: An expired token must be refused.
      - id: app-signs
        text: The app signs her out and clears the text
        explanation: That loses her work for no reason.
      - id: server-answers
        text: The server answers 403 until she restarts
        explanation: An expired token gets a 401.
  - id: rest-access.question-ignored
    prompt: 'You add `"balance": 9999` to a profile update and get 200. What do you do next?'
    options:
      - id: read-balance
        text: Read the balance
        correct: true
        explanation: The field may have been safely ignored, or it may have been saved.
      - id: report-mass
        text: Report mass assignment at once
        explanation: A 200 does not show that the field was saved.
      - id: pass-test
        text: Pass the test, since nothing broke
        explanation: You do not yet know what changed.
      - id: repeat-without
        text: Repeat it without your token
        explanation: That tests authentication instead.
  - id: rest-access.question-list
    prompt: "`GET /invoices/88` refuses you, as it is a stranger's. Which request might still leak it?"
    options:
      - id: get-invoices
        text: "`GET /invoices?customer_id=2`"
        correct: true
        explanation: A list is another endpoint, and needs its own check.
      - id: get-invoices-88
        text: "`GET /invoices/88`, sent again"
        explanation: The same check runs again.
      - id: get-invoices-88-no
        text: "`GET /invoices/88`, with no token"
        explanation: That should fail even sooner, with a 401.
      - id: get-invoices-99999
        text: "`GET /invoices/99999`, which does not exist"
        explanation: That path names nothing.
  - id: rest-access.question-admin-only
    prompt: You tested every endpoint with an administrator's token, and all passed. What is untested?
    options:
      - id: whether-anyone
        text: Whether anyone is ever refused
        correct: true
        explanation: An administrator is allowed everything.
      - id: whether-valid
        text: Whether a valid token is accepted
        explanation: Yours was, each time.
      - id: whether-endpoints
        text: Whether the endpoints' paths exist
        explanation: They all answered.
      - id: whether-administrator
        text: Whether an administrator can use them
        explanation: That is what you tested.

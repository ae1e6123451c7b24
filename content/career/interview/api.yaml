id: api
title: APIs
order: 5
kind: technical
icon: swap-horizontal
questions:
  - id: api.what-is-api
    lesson: api-requests
    prompt: What is an API, and why test it directly?
    points:
      - text: It is how programs talk to each other, by requests and responses
        cues: programs/systems/apps/applications/services/software/frontend talk/communicate/exchange, request response, way/lets/between apps/programs/systems/frontend backend/server/data/talk
      - text: It can be tested early and quickly, before any screen exists
        cues: before ui/screen/interface/frontend, faster/quicker/earlier/early, not wait ui/screen/frontend, not need frontend/ui/screen, frontend/ui ready/finished/built
      - text: It reaches rules and bad input that the screen hides
        cues: ui/screen/interface/frontend/form hides/blocks/prevents/allow/let/stops, bypass, business logic/rules, wrong data/input/values, never/not let you, narrow/isolate backend/frontend
    follow_up: What can API tests never tell you?
    strong_answer: An API is the way that one program talks to another. The app sends a request, and the server returns a response, usually in JSON. I test it directly because I can start before the screen exists, and the checks are quick to repeat. It also lets me send input that the form would block, like a negative quantity, so I learn whether the business rules are really enforced on the server.

  - id: api.methods
    lesson: api-methods
    prompt: Which HTTP methods do you know, and what does each do?
    points:
      - text: GET reads data and changes nothing
        cues: get read/retrieve/fetch/data/information, get pull/look/view/ask
      - text: POST creates something
        cues: post create/new/add/send/submit
      - text: PUT replaces, and PATCH changes a part
        cues: put/patch change/replace
      - text: DELETE removes
        cues: delete remove/removes/rid/deletes/erases
    follow_up: Which of them are safe to send twice?
    strong_answer: GET reads data and should change nothing, like fetching a product. POST creates something, such as a new order. PUT replaces a whole resource, while PATCH changes only the fields that I send. DELETE removes it. After any of the last four I send a GET, to confirm that the change really happened and that nothing else moved.

  - id: api.status-codes
    lesson: api-methods
    prompt: Explain the main groups of HTTP status codes.
    points:
      - text: 2xx means success
        cues: 200/201/2 success/successful/ok/okay/fine/worked/good/created
      - text: 3xx means a redirect
        cues: redirect/redirection/moved, 300 else/elsewhere/another
      - text: 4xx means a problem with the request
        cues: 400/404/4 client/request/found/user
      - text: 5xx means that the server failed
        cues: 500/503/5 server/backend
    follow_up: You send invalid data and get a 500. Is that a bug?
    strong_answer: The two hundreds mean success, such as 201 when something was created. The three hundreds are redirects. The four hundreds mean that something is wrong with the request, like 400 for bad data, 401 for not signed in and 404 for not found. The five hundreds mean that the server failed, and those are nearly always worth a report. I read the body too, since a 200 can carry wrong data.

  - id: api.401-403
    lesson: api-auth
    prompt: What is the difference between a 401 and a 403?
    points:
      - text: 401 means that the server does not know who you are
        cues: not login/authenticated, who you are, missing/expired/wrong/no token/credentials, unauthenticated/authentication, need/must login, 401 login/credentials/token/password
      - text: 403 means that it knows you, but you are not allowed
        cues: not permission/allowed/rights/access, forbidden/authorization, 403 allowed/permission/access/rights
      - text: You test with no token and with a user of the wrong role
        cues: admin/role, another/other/else user/account/order, remove/without token, logout try/test, normal/regular user
    follow_up: When might an API answer 404 on purpose instead of 403?
    strong_answer: A 401 is about authentication. The server does not know who you are, because the token is missing, wrong or expired. A 403 is about authorization. It knows who you are, but you are not allowed to do that. To test them I call an endpoint without a token and expect the first, and then call an admin endpoint as an ordinary customer and expect the second.

  - id: api.new-endpoint
    lesson: api-requests
    prompt: How would you test an endpoint that creates an order?
    points:
      - text: Read the documentation and send a valid request
        cues: requirement/swagger/openapi, valid/correct/proper request/data/body/payload, happy path, normal/good order, all required/correct fields
        lesson: api-docs
      - text: Check the status and the body of the response
        cues: status/201/200, response body/fields, what comes/came back, response correct/right/check
      - text: Try missing, wrong and extreme values, and no token
        cues: missing/wrong/empty/negative field/value/data/token/type/quantity/body, not token, leave/left out, minus/zero/0/negative quantity/amount, required fields
        lesson: api-auth
      - text: Confirm that the order was really stored
        cues: database/db/stored/saved, get order back/fetch/request, sql/query/table
        lesson: sql-aggregates
    follow_up: What should happen if the same request arrives twice?
    strong_answer: I read the documentation and send a valid request first. I check that the status is 201 and that the body has the right items and total. Then I fetch the order, or look in the database, to confirm that it was stored. After that I try missing fields, wrong types, a quantity of zero and no token. Each should give a clear error and create nothing.

  - id: api.put-patch
    lesson: api-methods
    prompt: How do PUT and PATCH differ, and what would you check for each?
    points:
      - text: PUT replaces the whole resource
        cues: put whole/entire/full/everything/replace/complete/all, overwrite/overwrites
      - text: PATCH changes only the fields that are sent
        cues: patch only/part/partial/some/just/specific/1
      - text: Read it back and check the fields that you did not send
        cues: other/rest/remaining fields/data, untouched/unchanged/wiped/cleared, left/leave out, stay/stayed same, other details/values/stuff, nothing else changed, not lost/change else/rest
    follow_up: What should PATCH do with a field that is set to null?
    strong_answer: PUT replaces the whole resource with what I send, and PATCH changes only the fields in my request. So the interesting part is what I leave out. After a PATCH of the phone number, I read the customer back and check that the other fields are unchanged. After a PUT without the phone number, I expect it to be cleared or the request to be refused, depending on the documentation.

  - id: api.request-parts
    lesson: api-requests
    prompt: What are the parts of an HTTP request?
    points:
      - text: The method, which says what to do
        cues: method/verb, get post
      - text: The URL, with its path and query parameters
        cues: url/endpoint/path/address
      - text: Headers, such as the content type and authorization
        cues: header
      - text: A body that carries the data, often JSON
        cues: body/payload
    follow_up: Why should a password never go in the query string?
    strong_answer: There is a method, like GET or POST, which says what I want to do. There is the URL, whose path names the resource and whose query parameters filter or sort it. Then come the headers, which carry things like the content type and my token. Last, for requests that send data, there is a body, which is usually JSON. When a call fails, I check those four in that order.

  - id: api.api-client
    lesson: api-docs
    prompt: How do you keep your work organized in an API client such as Postman?
    points:
      - text: Save requests in collections, grouped by feature
        cues: collection/folder, group/grouped/organize requests
      - text: Keep addresses and tokens in environment variables
        cues: environment/variable
      - text: Add checks so that the set can be rerun and shared
        cues: assertion/script/runner/rerun/share/shared/newman, run again/all/whole, tests tab, export/workspace/team
    follow_up: What do you remove before sharing it with the team?
    strong_answer: I save requests in a collection, with a folder for each feature and names that say what each one checks. The base address and the token go into environment variables, so I can switch from test to staging without editing anything, and secrets stay out of the saved requests. I add simple assertions on the status and key fields, so anyone on the team can rerun the whole set after a deployment.

  - id: api.others-data
    lesson: api-auth
    prompt: How would you check that one customer cannot see another customer’s orders?
    points:
      - text: Use two test accounts, each with an order
        cues: 2/second/both accounts/user
      - text: Request one account’s order ID with the other’s token
        cues: id/token/url/link change/swap/other/another/first/second/different, other/another/else order number/link/id, login as 1/first
      - text: Expect a refusal with no data, and treat a leak as critical
        cues: 403/404/forbidden/denied/refused/blocked, critical/security/leak, not able see/view/open, should get error
    follow_up: Which other actions would you try with the same two accounts?
    strong_answer: I create two test accounts and place an order with each. Then I sign in as the first and request the order ID that belongs to the second, both in the address bar and through the API. I expect a 403 or a 404 with none of the order in the body. I repeat that for changing and cancelling. If anything gets through, I report it at once as a critical security bug.

  - id: api.idempotency
    lesson: rest-idempotency
    prompt: What does idempotent mean, and why does it matter for payments?
    points:
      - text: Repeating the request has the same effect as sending it once
        cues: same result/effect/outcome/state, twice/multiple/many/repeat once/1, not matter how many, not change/different second/again
      - text: Retries and double taps must not charge twice
        cues: charge/charged/pay/paid twice/double/2/again, duplicate order/payment/charge, money twice/double, click/clicks/press/tap twice/double
      - text: Test by resending with the same key and counting the results
        cues: key, send/resend/replay twice/again check/same, only 1 order/payment/charge
    follow_up: What should happen if the same key arrives with a different amount?
    strong_answer: It means that sending a request twice has the same effect as sending it once. That matters because connections drop and people tap again, and a customer must never be charged twice. POST is not idempotent by nature, so payment APIs usually take a unique key. I would send the same request twice with the same key, and check that there is only one order and one charge in the database.

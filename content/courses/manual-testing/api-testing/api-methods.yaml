id: api-methods
title: The reminder that would not be deleted
topic: Methods and status codes
minutes: 10
brief:
  time: 00:15
  sender: product-manager
  message: "New in the app: reminders! You pick a product, and we tell you when its sale price starts. You can add, change and delete them. Tomas says that every request comes back green, so can I announce it?"
steps:
  - id: api-methods.methods
    kind: text
    title: A thing, and what to do with it
    body: |
      Moonbasket's [API](term:api) follows a style called [REST](term:rest). Each thing, such as a review, is a [resource](term:resource) with its own path. The [method](term:method) in front of the path says what to do with it.

      | Action | Method | Path |
      | --- | --- | --- |
      | Create | `POST` | `/v1/basket/items` |
      | Read | `GET` | `/v1/basket/items/109` |
      | Update | `PATCH` | `/v1/basket/items/109` |
      | Delete | `DELETE` | `/v1/basket/items/109` |

      The first letters spell [CRUD](term:crud). To create something, you send it to the list. The other three use the thing's own path.

      `PATCH` changes only the fields that you send. Another method, `PUT`, replaces the whole resource, so fields that you leave out may be lost.
  - id: api-methods.read-back
    kind: text
    title: Believe the next GET
    body: |
      A success has a [status code](term:status-code) such as `200 OK`, `201 Created` or `204 No Content`. But that is only what the server says that it did. After every change, read the resource again.

      Add a tea, and delete it:

      ```http setup
      POST /v1/basket/items

      {"product_id": 109, "quantity": 1}
      ```

      ```http run
      DELETE /v1/basket/items/109
      ```

      ```http
      HTTP/1.1 204 No Content
      ```

      Now check:

      ```http run
      GET /v1/basket/items/109
      ```

      ```http
      HTTP/1.1 404 Not Found
      ```

      This 404 is a pass. It is the evidence that the item has gone.
  - id: api-methods.refusals
    kind: image
    title: Ask for a no
    body: |
      Checking incoming data is [validation](term:validation). A screen may stop you from typing a bad value, but any program can send one, so the server must check too. Break one rule at a time.

      | You send | Moonbasket answers |
      | --- | --- |
      | Unreadable JSON | 400 |
      | A path to nothing | 404 |
      | A method that the path lacks | 405 |
      | A clash with stock or state | 409 |
      | A value that breaks a rule | 422 |

      Here, 4 is an allowed quantity, but only 3 are in stock. Other teams may use 400 in place of 422. A 500 is never the right answer to bad input.
    image:
      file: api-methods/conflict.webp
      alt: An API client has posted product 107 with quantity 4. The status 409 Conflict is marked, and the body says that only 3 are in stock.
  - id: api-methods.twice
    kind: text
    title: Now send it twice
    body: |
      Phones lose their signal and send things again, so test what a repeat does.

      A request is [idempotent](term:idempotent) if sending it twice leaves the server as sending it once would. HTTP promises this for `GET`, `PUT` and `DELETE`, but not for `POST` or `PATCH`.

      | Request | Once | Twice |
      | --- | --- | --- |
      | `POST` an order | 1 order | 2 orders |
      | `PUT` a review with 4 stars | 4 stars | 4 stars |
      | `DELETE` a review | Gone | Gone |

      The promise is about the data, and not about the answer. The second `DELETE` may get a 404, and that is fine.
  - id: api-methods.choose-request
    kind: task
    task:
      type: match
      prompt: Reminders live at `/v1/reminders`. Which request does each job?
      pairs:
        - id: post-v1
          left: Set a new reminder
          right: "`POST /v1/reminders`"
          explanation: It has no ID yet, so it goes to the list.
        - id: get-v1
          left: See all your reminders
          right: "`GET /v1/reminders`"
          explanation: Reading the list changes nothing.
        - id: patch-v1
          left: Change only the hour of reminder 7
          right: "`PATCH /v1/reminders/7`"
          explanation: It changes the field that you send, and keeps the rest.
        - id: put-v1
          left: Replace all of reminder 7
          right: "`PUT /v1/reminders/7`"
          explanation: It takes a complete new version.
      hints:
        - Does the job concern the list or one reminder?
        - Which job only reads?
        - Two methods update. One of them sends everything.
      explanation: The path picks the thing, and the method picks the action.
  - id: api-methods.predict
    kind: task
    task:
      type: gap
      prompt: A reminder's hour must be from 0 to 23, and there is no reminder 999. Which status codes do you expect from Moonbasket?
      text: "Creating one with hour 23: {{created}}. Creating one with hour 24: {{invalid}}. Reading reminder 999: {{missing}}."
      gaps:
        - id: created
          accepted: ["201", 201 Created]
          explanation: The value is allowed, and a new resource exists.
          mistakes:
            - answers: ["200"]
              explanation: That is a success, but a more exact code says that something was created.
        - id: invalid
          accepted: ["422", 422 Unprocessable Content, 422 Unprocessable Entity]
          explanation: The JSON is readable, and a value breaks a rule.
          mistakes:
            - answers: ["400"]
              explanation: Moonbasket keeps that for JSON that it cannot read.
            - answers: ["500"]
              explanation: Bad input should be refused, and should not break the server.
        - id: missing
          accepted: ["404", 404 Not Found]
          explanation: The path leads to nothing.
      hints:
        - Decide first whether each should succeed.
        - One success code is for new things.
        - One refusal is about a value, and the other is about the path.
      explanation: Every request has an expected status, including those that should fail.
  - id: api-methods.life-cycle
    kind: task
    task:
      type: order
      prompt: Test one reminder's whole life in five requests. Put them in order.
      items:
        - id: post-reminder
          text: POST a reminder for hour 20
          explanation: The other requests need its ID.
        - id: patch-hour
          text: PATCH its hour to 21
          explanation: It must exist before you can change it.
        - id: get-expect
          text: GET it, and expect hour 21
          explanation: This proves that the change was saved.
        - id: delete
          text: DELETE it
          explanation: Delete it only when you have finished with it.
        - id: get-expect-404
          text: GET it, and expect 404
          explanation: This proves that it has gone.
      hints:
        - Where does the reminder's ID come from?
        - Each GET checks the request before it.
        - You cannot change something after removing it.
      explanation: This CRUD test is a good first check for any new resource.
  - id: api-methods.find-defects
    kind: task
    task:
      type: multi
      prompt: You run your test, and add one bad value. Which two results show defects?
      evidence: |
        | Request | Status | Next GET |
        | --- | --- | --- |
        | POST hour 20 | 201 | Hour 20 |
        | PATCH hour 21 | 200 | Hour 21 |
        | PATCH hour 24 | 422 | Hour 24 |
        | DELETE | 204 | Hour 24 |
      options:
        - id: patch-hour
          text: The PATCH with hour 24
          correct: true
          explanation: It was refused, but the bad value was saved anyway.
        - id: delete
          text: The DELETE
          correct: true
          explanation: It reported success, but the reminder can still be read.
        - id: post-hour
          text: The POST with hour 20
          explanation: It was created, and the GET agrees.
        - id: patch-hour-21
          text: The PATCH with hour 21
          explanation: The change was accepted and saved.
      hints:
        - Every status here is the expected one.
        - Say what each next GET should show.
        - What should a refused request change?
      explanation: All four statuses were right. Only reading back showed that two of them were untrue.
  - id: api-methods.repeat-delete
    kind: task
    task:
      type: single
      prompt: Tomas sends a fix, so you try the same DELETE twice. Is there a defect?
      evidence: |
        You start with reminders 7, 8 and 9.

        | Request | Status | Next GET lists |
        | --- | --- | --- |
        | DELETE 7 | 204 | 8 and 9 |
        | DELETE 7 again | 204 | 9 |
      options:
        - id: yes-repeat
          text: Yes, the repeat changed the data again
          correct: true
          explanation: One request left two reminders, so two of the same request must leave two as well.
        - id: no-data
          text: No, reminder 7 is gone after both requests
          explanation: It is, but reminder 8 has gone too, and nobody asked for that.
        - id: yes-any
          text: Yes, any repeat of a DELETE must get a 404
          explanation: A repeat may get 204 or 404. Idempotent describes the data, and not the answer.
        - id: no-delete
          text: No, DELETE makes no promise about repeats
          explanation: That is true of POST and PATCH. DELETE must be idempotent.
      hints:
        - What exactly does idempotent promise?
        - The status codes cannot settle this.
        - Compare the list after the first request with the list after the second.
      explanation: The second request should have found nothing to do. A phone that sends it again would lose another reminder.
resolution:
  time: 00:55
  title: Green is not the same as right
  body: One piece of code saved the hour before checking it. Another answered 204 without saving the deletion. Tomas fixes both, the deletion on his second try, and Dele announces it an hour late. You can now test any resource from creation to removal.
cards:
  - id: api-methods.card-crud
    front: What does CRUD stand for?
    back: Create, read, update and delete.
  - id: api-methods.card-put-patch
    front: How do PUT and PATCH differ?
    back: PUT replaces the whole resource. PATCH changes part of it.
  - id: api-methods.card-read-back
    front: How do you know that a change through an API was saved?
    back: Read the resource again with GET.
  - id: api-methods.card-idempotent
    front: What is an idempotent request?
    back: One that leaves the same data whether it is sent once or several times.
  - id: api-methods.card-bad-input
    front: Which family of status codes should bad input get?
    back: 4xx. A 500 means that the server failed to handle it.
questions:
  - id: api-methods.question-five-hundred
    prompt: You send text where an API expects a number, and get 500. What do you do?
    options:
      - id: report-since
        text: Report it, since bad input should get a 4xx
        correct: true
        explanation: The server failed where it should have refused.
      - id: pass-since
        text: Pass it, since the bad value was not accepted
        explanation: Breaking is not the same as refusing.
      - id: ignore-since
        text: Ignore it, since the screen allows only digits
        explanation: Other programs do not use that screen.
      - id: change-expected
        text: Change the expected result of the test to 500
        explanation: That would record the defect as correct.
  - id: api-methods.question-put
    prompt: A profile has a name and a city. You PUT only a new name, and the city disappears. Why?
    options:
      - id: put-replaces
        text: PUT replaces the whole resource
        correct: true
        explanation: What you sent became the complete profile.
      - id: put-always
        text: PUT always deletes one other field
        explanation: It keeps every field that you send.
      - id: next-get
        text: The next GET came too early
        explanation: Waiting will not bring the city back.
      - id: city-failed
        text: The city failed the server's validation
        explanation: No city was sent.
  - id: api-methods.question-one-rule
    prompt: A payload has a bad date and a bad quantity, and gets 422. What have you learned?
    options:
      - id: least-one
        text: At least one of the two values is checked
        correct: true
        explanation: Either could have caused the refusal, unless the body names both.
      - id: both-values
        text: Both of the values are checked
        explanation: One check is enough to cause a 422.
      - id: only-first
        text: Only the first value in the payload is checked
        explanation: The status does not say which.
      - id: json-could
        text: The JSON could not be read
        explanation: A 422 means that it was read.
  - id: api-methods.question-not-allowed
    prompt: "`GET /v1/products/104` works, and `DELETE` on the same path gets 405. What does that mean?"
    options:
      - id: this-path
        text: This path does not offer that method
        correct: true
        explanation: The resource exists, but deleting is not among its actions.
      - id: product-does
        text: The product does not exist
        explanation: You have just read it, and that would be a 404.
      - id: product-been
        text: The product has been deleted
        explanation: A 4xx refuses the request.
      - id: server-broke
        text: The server broke while it was deleting it
        explanation: That would be a 5xx.
  - id: api-methods.question-repeat
    prompt: Which request is most likely to do harm if a phone sends it twice?
    options:
      - id: post-payments
        text: "`POST /payments`"
        correct: true
        explanation: Each POST may create another payment.
      - id: get-payments
        text: "`GET /payments/8`"
        explanation: Reading changes nothing.
      - id: put-addresses
        text: "`PUT /addresses/3`"
        explanation: The address ends up the same.
      - id: delete-cards
        text: "`DELETE /cards/5`"
        explanation: The card can be removed only once.

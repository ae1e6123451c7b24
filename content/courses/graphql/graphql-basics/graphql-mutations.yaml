id: graphql-mutations
title: The lantern that was never saved
topic: Mutations
minutes: 11
scenario: graphql-api
brief:
  time: "01:30"
  sender: warehouse
  message: Customer says her screen showed three lanterns. Order says two. I packed two. She says she pressed the plus button and watched the number change. Somebody can't count.
steps:
  - id: graphql-mutations.mutation
    kind: image
    title: A request that changes something
    body: |
      A query reads. A [mutation](term:mutation) changes data, and starts with the word `mutation`.

      Its arguments say what to change: here, add two $9.00 candles. Its selection set says what to send back afterward. Selecting fewer fields does not make the change smaller.

      Apps often redraw the screen from that answer, without asking again.

      In GraphiQL, every press of the play button is a real change. Press it twice, and you have four candles. Check which server you are connected to before you try one.
    image:
      file: graphql-mutations/add.webp
      alt: GraphiQL runs an addToBasket mutation for two candles. The subtotal of 1800 cents in the answer is marked.
  - id: graphql-mutations.read-back
    kind: text
    title: The answer is not the proof
    body: |
      A mutation can give a good answer and save nothing, or save correctly and give a wrong answer. So check it with a separate query.

      ```graphql setup
      mutation {
        addToBasket(productId: 113) {
          subtotalCents
        }
      }
      ```

      ```graphql run
      { basket { subtotalCents } }
      ```

      ```json
      {
        "data": {
          "basket": { "subtotalCents": 1500 }
        }
      }
      ```

      Compare three things: what you expected, what the mutation answered, and what the query finds. Then look for each [side effect](term:side-effect), a further change that should follow. Placing an order should also lower the stock.
  - id: graphql-mutations.input
    kind: text
    title: Types are not rules
    body: |
      Several values can travel together in an [input type](term:input-type). The schema checks their types, and that the required ones are present. The shop's own code must check the rest.

      ```graphql run
      mutation {
        addReview(input: {
          productId: 105
          rating: 6
          comment: "Smells of honey."
        }) { id }
      }
      ```

      ```json
      {"data": {"addReview": null}}
      ```

      Six is a good `Int`, but ratings run from 1 to 5. The result is null, and an `errors` list beside it gives the reason. Test both edges of each rule: 0, 1, 5 and 6.
  - id: graphql-mutations.serial
    kind: text
    title: Several changes in one request
    body: |
      The top fields of a mutation run one after another, in the order written. The fields of a query may run in any order.

      GraphQL does not undo an earlier change when a later one fails.

      ```graphql run
      mutation {
        addToBasket(productId: 105) {
          subtotalCents
        }
        applyCoupon(code: "NIGHT10") {
          discountCents
        }
      }
      ```

      ```json
      {
        "data": {
          "addToBasket": {"subtotalCents": 900},
          "applyCoupon": null
        }
      }
      ```

      The coupon needs $50.00, so it fails. The candle stays in the basket.
  - id: graphql-mutations.plan
    kind: task
    task:
      type: order
      prompt: You want to prove that placing an order lowers the stock. Put the steps in order.
      items:
        - id: query-products
          text: Query the product's stock for a starting number
          explanation: Without it, you have nothing to compare with.
        - id: send-placeorder
          text: Send the `placeOrder` mutation
          explanation: The change comes between the two readings.
        - id: query-stock
          text: Query the stock again
          explanation: A separate query shows what was saved.
        - id: compare-difference
          text: Compare the difference with the quantity ordered
          explanation: You need both numbers first.
      hints:
        - A change needs a before and an after.
        - The mutation sits between two similar steps.
        - Arithmetic comes last.
      explanation: Read, change, read again and compare.
  - id: graphql-mutations.run-sequence
    kind: task
    task:
      type: typed
      prompt: Reset the sandbox's shop, and run this once. What is `subtotalCents` under `c`?
      evidence: |
        ```graphql setup
        mutation {
          a: addToBasket(
            productId: 136, quantity: 2
          ) { subtotalCents }
          b: addToBasket(
            productId: 136, quantity: 9
          ) { subtotalCents }
          c: addToBasket(
            productId: 136, quantity: 1
          ) { subtotalCents }
        }
        ```
      accepted:
        - "4800"
        - 4800 cents
      mistakes:
        - answers:
            - "19200"
          explanation: That would be 12 journals. The second change was refused.
        - answers:
            - "3200"
          explanation: That is the subtotal under `a`.
        - answers:
            - "1600"
          explanation: The first change was not undone.
      hints:
        - Start with an empty basket.
        - One of the three changes is refused.
        - Read the last entry inside `data`.
      explanation: Two journals go in, nine more would pass the limit of 10, and one more makes three at $16.00.
  - id: graphql-mutations.rules
    kind: task
    task:
      type: multi
      prompt: 'The argument is `quantity: Int!`, and the shop allows 1 to 10. Which two values test a refusal that only the shop''s own code can make?'
      options:
        - id: value-0
          text: '`0`'
          correct: true
          explanation: A valid Int, just below the rule.
        - id: value-11
          text: '`11`'
          correct: true
          explanation: A valid Int, just above the rule.
        - id: two
          text: '`"two"`'
          explanation: The schema refuses text first.
        - id: 'null'
          text: '`null`'
          explanation: The `!` refuses it first.
        - id: value-10
          text: '`10`'
          explanation: It should be accepted.
      hints:
        - Two guards stand in a row.
        - The value has to pass the first guard.
        - Look for whole numbers outside the rule.
      explanation: Wrong types test GraphQL itself. Good types with bad values test the shop.
  - id: graphql-mutations.compare
    kind: task
    task:
      type: single
      prompt: You raise a quantity from 2 to 3 with the app's mutation, and then query the basket. What is the defect?
      evidence: |
        | Source | Quantity |
        | --- | --- |
        | You sent | 3 |
        | The mutation's answer | 3 |
        | The query afterward | 2 |
        | The order that you place | 2 |
      options:
        - id: mutation-fails
          text: The mutation does not save the change
          correct: true
          explanation: Its answer only repeats what you sent.
        - id: order-drops
          text: Placing the order removes one lantern
          explanation: The basket held 2 before the order.
        - id: query-reads
          text: Only the query reads an outdated basket
          explanation: The order has 2 as well, so that is what was stored.
        - id: app-sends
          text: The app sends the wrong quantity
          explanation: The request held 3.
      hints:
        - Where does the number change?
        - The last two rows show what was stored.
        - The screen is drawn from the second row.
      explanation: The answer looks right, so the screen does too. Only a separate query shows that nothing changed.
  - id: graphql-mutations.retest
    kind: task
    task:
      type: gap
      prompt: After the fix, the basket holds 3 lanterns at 2499 cents each. You set the quantity to 4; what do you expect?
      text: The mutation answers with quantity {{quantity}}, and a query then finds a subtotal of {{subtotal}} cents.
      is_code: false
      gaps:
        - id: quantity
          accepted:
            - "4"
            - four
          explanation: The answer must show the basket after the change.
          mistakes:
            - answers:
                - "3"
              explanation: That is the quantity from before the change.
            - answers:
                - "7"
              explanation: Setting replaces the quantity. It does not add.
        - id: subtotal
          accepted:
            - "9996"
          explanation: 4 × 2499 is 9996.
          mistakes:
            - answers:
                - "7497"
              explanation: That is the subtotal for three.
      hints:
        - Setting is different from adding.
        - Both sources should describe the new basket.
        - Multiply the new quantity by the price.
      explanation: Expectation, answer and saved data must all agree.
resolution:
  time: "02:02"
  title: Shown, but not saved
  body: The mutation repeated the new quantity in its answer, and never stored it. Tomas adds the missing line, and Rosa sends the third lantern. You can now test a change by its answer and by its effect.
cards:
  - id: graphql-mutations.card-mutation
    front: What is a mutation?
    back: A GraphQL request that changes data.
  - id: graphql-mutations.card-selection
    front: What does a mutation's selection set decide?
    back: What comes back, not what changes.
  - id: graphql-mutations.card-proof
    front: How do you prove that a mutation saved its change?
    back: Read the data with a separate query.
  - id: graphql-mutations.card-order
    front: In what order do a mutation's top fields run?
    back: One after another, as written.
  - id: graphql-mutations.card-undo
    front: Does GraphQL undo earlier changes when a later one fails?
    back: No. They stay, unless the server's own code undoes them.
questions:
  - id: graphql-mutations.question-unsaved
    prompt: A mutation that changes your phone number answers without errors. What is the best proof that it worked?
    options:
      - id: separate-query
        text: A new query gives the new number
        correct: true
        explanation: It reads what was stored.
      - id: answer-has
        text: Its own answer has the new number
        explanation: The answer may only repeat your input.
      - id: status-200
        text: The HTTP status of the answer is 200
        explanation: That says nothing about the stored data.
      - id: screen-shows
        text: The screen shows the new number
        explanation: The app may draw it from the answer.
  - id: graphql-mutations.question-twice
    prompt: An empty basket gets the same `addToBasket` for 2 mugs twice. Stock is plentiful. How many mugs do you expect?
    options:
      - id: four-as
        text: Four, as both requests run
        correct: true
        explanation: GraphQL does not remove repeats.
      - id: two-as
        text: Two, as the repeat is ignored
        explanation: Nothing marks it as a repeat.
      - id: none-as
        text: None, as the repeat cancels it
        explanation: Adding never removes.
      - id: two-with
        text: Two, with an error for the repeat
        explanation: A second addition is valid.
  - id: graphql-mutations.question-selection
    prompt: You send `cancelOrder` and select only `id`. What happens to the order?
    options:
      - id: cancelled
        text: It is cancelled
        correct: true
        explanation: The selection only shapes the answer.
      - id: only-its
        text: Only its ID changes
        explanation: Selected fields are read, not written.
      - id: nothing-until
        text: Nothing, until you select `status`
        explanation: The change runs whatever you select.
      - id: checked-but
        text: It is checked but not saved
        explanation: A mutation is not a preview.
  - id: graphql-mutations.question-effect
    prompt: Cancelling an order should return its goods to the shelf. Which check covers that?
    options:
      - id: compare-stock
        text: Compare the stock before and after
        correct: true
        explanation: It observes the side effect itself.
      - id: see-that
        text: See that the status is CANCELLED
        explanation: That says nothing about stock.
      - id: see-that-answer
        text: See that the answer has no errors
        explanation: A forgotten step raises no error.
      - id: send-cancellation
        text: Send the cancellation a second time
        explanation: That tests repeats.
  - id: graphql-mutations.question-coupon
    prompt: One mutation applies a coupon with a $50 minimum, and then adds a $75 hammock to an empty basket. What happens to the coupon?
    options:
      - id: fails-as
        text: It fails, as the basket is still empty
        correct: true
        explanation: Fields run in the order written.
      - id: works-as
        text: It works, as the server waits for both
        explanation: Each field finishes before the next starts.
      - id: works-or
        text: It works or fails by chance
        explanation: A mutation's order is fixed.
      - id: works-as-additions
        text: It works, as additions always run first
        explanation: The server does not reorder them.

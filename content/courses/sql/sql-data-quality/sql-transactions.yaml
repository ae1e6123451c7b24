id: sql-transactions
title: The test that emptied every shelf
topic: Safe test data in a transaction
minutes: 11
brief:
  time: "03:05"
  sender: developer
  message: Small confession. I needed one sold-out product on staging, and now all forty are sold out. Restoring it. Meanwhile, can you check my low-stock query? It should list products with 5 or fewer left. Make whatever data you need. More carefully than I did.
steps:
  - id: sql-transactions.changes
    kind: text
    title: Three statements that change data
    body: |
      When the case that you need is not in the data, you make [test data](term:test-data). Do it in a test [environment](term:environment), never in production.

      `INSERT` adds a row, `UPDATE` changes rows, and `DELETE` removes them.

      ```sql run
      INSERT INTO categories (id, name)
      VALUES (90, 'TEST maps');

      UPDATE categories
      SET name = 'TEST charts'
      WHERE id = 90;

      DELETE FROM categories
      WHERE id = 90;
      ```

      Without `WHERE`, the last two apply to **every row**, and the database does not ask first.

      Label your rows so that anyone can recognize them. Insert parents before their children, and delete in the opposite order.
  - id: sql-transactions.row-count
    kind: image
    title: Predict the number of rows
    body: |
      Before you change anything, run a `SELECT` with the same `WHERE`, and read the rows. Afterward, compare the number of affected rows with what you expected.

      This statement was meant for one lantern. The marked message says that it changed three. Filtering on the [primary key](term:primary-key) would have changed one.

      Zero rows is a warning too. The statement succeeded, but your test data was not made.
    image:
      file: sql-transactions/rows-affected.webp
      alt: A database client has run UPDATE products SET stock = 0 WHERE name LIKE percent lantern. The marked message says that the query executed successfully, with 3 rows affected.
  - id: sql-transactions.rollback
    kind: text
    title: Change, look, undo
    body: |
      `BEGIN` opens a [transaction](term:transaction). Your changes stay provisional until you end it. `COMMIT` saves them all, and `ROLLBACK` undoes them all.

      ```sql run
      BEGIN;
      UPDATE products SET stock = 0
      WHERE id = 104;
      ROLLBACK;

      SELECT stock FROM products
      WHERE id = 104;
      ```

      | stock |
      | --- |
      | 25 |

      Move the `SELECT` above `ROLLBACK`, and it shows 0.

      Without `BEGIN`, many clients save each statement at once. This is [autocommit](term:autocommit), and no rollback can undo it.

      The console starts every run from a fresh copy, so put your whole experiment in one script.
  - id: sql-transactions.isolation
    kind: text
    title: Only you can see it
    body: |
      Until you commit, other connections still see the old data. The shop's website is another connection.

      | To test | Do this |
      | --- | --- |
      | A query | Change, run it, roll back |
      | A screen | Commit, test, then restore |

      Keep a transaction short. It holds a [lock](term:lock), so others who want to change the same rows must wait. SQLite makes every other writer wait.

      Errors differ too. In PostgreSQL, one failed statement spoils the transaction, and later statements are refused until you roll back. SQLite usually undoes only the failed statement. The console stops your script at its first error.
  - id: sql-transactions.predict-stock
    kind: task
    task:
      type: typed
      prompt: The Beeswax candle starts with a stock of 80. What number does the last line return?
      evidence: |
        ```sql run
        BEGIN;
        UPDATE products SET stock = stock - 10
        WHERE id = 105;
        COMMIT;

        BEGIN;
        UPDATE products SET stock = stock - 25
        WHERE id = 105;
        ROLLBACK;

        SELECT stock FROM products
        WHERE id = 105;
        ```
      accepted: ["70", seventy]
      mistakes:
        - answers: ["80"]
          explanation: A rollback undoes only its own transaction. The first one was already saved.
        - answers: ["45"]
          explanation: The second change was undone.
        - answers: ["55"]
          explanation: You kept the wrong change. COMMIT saves, and ROLLBACK undoes.
      hints:
        - There are two separate transactions.
        - See how each one ends.
        - An undo goes back only as far as its own beginning.
      explanation: The first transaction is saved, leaving 70. The second lowers it to 45 and is then undone.
  - id: sql-transactions.order-experiment
    kind: task
    task:
      type: order
      prompt: Arrange an experiment that tries Tomas's query on data of your own and leaves nothing behind.
      items:
        - id: begin
          text: "`BEGIN`"
          explanation: A change made before this would be saved at once.
        - id: update
          text: Update one product's stock
          explanation: The test data must exist before the query runs.
        - id: query
          text: Run the low-stock query
          explanation: Inside the transaction, it sees your change.
        - id: rollback
          text: "`ROLLBACK`"
          explanation: Undo only after you have seen the result.
        - id: verify
          text: Check that the old stock is back
          explanation: This proves that you left nothing behind.
      hints:
        - What has to be in place before you change anything?
        - The query must run while your change still exists.
        - Finish by proving that the undo worked.
      explanation: Open, change, test, undo, verify.
  - id: sql-transactions.make-boundary
    kind: task
    task:
      type: gap
      prompt: The list is for “5 or fewer”. Give the Camp lantern the highest stock that should still be listed, then undo it.
      is_code: true
      text: |
        BEGIN;
        UPDATE products
        SET stock = {{stock}}
        WHERE id = 104;
        SELECT stock FROM products
        WHERE id = 104;
        {{ending}};
      gaps:
        - id: stock
          accepted: ["5"]
          mistakes:
            - answers: ["4"]
              explanation: That should be listed, but it is not the highest such value.
            - answers: ["6"]
              explanation: That is the first value that should stay off the list.
          explanation: The rule includes 5 itself, which is where a wrong operator shows.
        - id: ending
          accepted: [ROLLBACK, ROLLBACK TRANSACTION]
          mistakes:
            - answers: [COMMIT, END]
              explanation: That saves your test value for everyone.
            - answers: [UNDO, ROLL BACK]
              explanation: That is the meaning. SQL's command is one word of eight letters.
          explanation: ROLLBACK discards everything since BEGIN.
      hints:
        - Does “or fewer” include the number itself?
        - A transaction can end in two ways.
        - Choose the ending that saves nothing.
      explanation: You now have a product exactly on the boundary, for as long as the transaction lasts.
  - id: sql-transactions.find-the-edge
    kind: task
    task:
      type: typed
      prompt: The SELECT here has Tomas's filter. Run the script in the console with different values in place of 9. What is the highest stock at which the lantern is listed?
      evidence: |
        The list is meant for 5 or fewer. His filter uses the stock as a percentage of a full shelf of 30.

        ```sql run
        BEGIN;
        UPDATE products SET stock = 9
        WHERE id = 104;

        SELECT name FROM products
        WHERE stock * 100 / 30 < 15
          AND id = 104;
        ROLLBACK;
        ```
      accepted: ["4", four]
      mistakes:
        - answers: ["5", five]
          explanation: That is what the rule asks for. Run it with that value and see whether the lantern appears.
        - answers: ["14", "15"]
          explanation: The filter compares a percentage with 15, not the stock itself.
      hints:
        - Change only the number in the second line.
        - Start at the rule's boundary.
        - If no row comes back, go down by one and run it again.
      explanation: With 4 left the lantern is listed, and with 5 it is not. The rule says 5 or fewer, so you have found a defect.
  - id: sql-transactions.screen-unchanged
    kind: task
    task:
      type: single
      prompt: On staging, you run BEGIN and set a product's stock to 0. Your SELECT shows 0, but the shop's page still says “In stock”. What is the first explanation to consider?
      options:
        - id: uncommitted
          text: The page cannot see an uncommitted change
          correct: true
          explanation: The website has its own connection, which still reads the old value.
        - id: page-defect
          text: The page has a defect in its sold-out label
          explanation: It has not been shown a stock of 0 yet, so you cannot judge it.
        - id: no-rows
          text: The UPDATE did not match any of the rows
          explanation: Your own SELECT shows that it did.
        - id: auto-undo
          text: The SELECT has already rolled the change back
          explanation: Reading does not end a transaction.
      hints:
        - Has your transaction ended?
        - Who is asking the database when the page loads?
        - Think about what other connections see in the meantime.
      explanation: To test a screen, note the old value, commit the change, and restore it afterward.
resolution:
  time: "03:34"
  title: A defect found, and no trace left
  body: Tomas's percentage missed products with exactly five left. He replaces it with `stock <= 5`, and your script passes at 5 and at 6. His own accident was an UPDATE without a WHERE, under autocommit. He now types BEGIN first. You can now make the exact data that a test needs, and leave the database as you found it.
cards:
  - id: sql-transactions.card-no-where
    front: Which rows does an UPDATE without WHERE change?
    back: All of them.
  - id: sql-transactions.card-rollback
    front: What does ROLLBACK undo?
    back: Every change since BEGIN.
  - id: sql-transactions.card-autocommit
    front: What is autocommit?
    back: Each statement is saved as soon as it runs, with no chance to roll back.
  - id: sql-transactions.card-visibility
    front: Who sees your changes before you commit?
    back: Only your own connection.
  - id: sql-transactions.card-preview
    front: What do you run before an UPDATE or a DELETE?
    back: A SELECT with the same WHERE, to see which rows it will touch.
questions:
  - id: sql-transactions.question-too-many
    prompt: Inside a transaction you delete your two test reviews. The client says “212 rows affected”. What now?
    options:
      - id: rollback
        text: Roll back, then study the WHERE
        correct: true
        explanation: Nothing is saved yet, so all 212 come back.
      - id: commit
        text: Commit, then put the others back
        explanation: After the commit you would need a backup.
      - id: rerun
        text: Run it again with a better WHERE
        explanation: The first delete is still part of the transaction.
      - id: leave
        text: Leave it open and ask in the morning
        explanation: The locks would block other people all night.
  - id: sql-transactions.question-insert-order
    prompt: Foreign keys are enforced. In which order do you insert a new test customer's rows?
    options:
      - id: parents-first
        text: Customer, order, payment
        correct: true
        explanation: Each row's parent exists by the time it is needed.
      - id: children-first
        text: Payment, order, customer
        explanation: That is the order for deleting them.
      - id: order-first
        text: Order, customer, payment
        explanation: The order would point to a customer who does not exist yet.
      - id: payment-second
        text: Customer, payment, order
        explanation: A payment points to an order, not to a customer.
  - id: sql-transactions.question-hanging
    prompt: You updated a product inside a transaction and went for tea. A teammate's update of that product now hangs. Why?
    options:
      - id: lock
        text: Your transaction is still open, and holds a lock
        correct: true
        explanation: Their statement waits until you commit or roll back.
      - id: deleted
        text: The row is missing until you commit
        explanation: They can still read the old row. They cannot change it.
      - id: no-begin
        text: They forgot to type BEGIN before it
        explanation: They would wait with or without one.
      - id: invalid
        text: Your new value broke one of the rules
        explanation: Then your own statement would have failed.
  - id: sql-transactions.question-zero-rows
    prompt: Your UPDATE to make an expired coupon says “0 rows affected”. The shop then accepts the coupon. What do you know?
    options:
      - id: no-setup
        text: Your setup did not change the coupon
        correct: true
        explanation: The filter matched no row, so the test has not been run yet.
      - id: defect
        text: The shop accepts expired coupons
        explanation: You never made this coupon expire.
      - id: needs-commit
        text: The change still needs a commit
        explanation: There is no change to commit.
      - id: no-errors
        text: The update ran with zero faults
        explanation: The number counts changed rows, not faults.
  - id: sql-transactions.question-late-rollback
    prompt: With autocommit on and no BEGIN, you delete a row by mistake and type ROLLBACK. What happens to the row?
    options:
      - id: stays-deleted
        text: It stays deleted
        correct: true
        explanation: The delete was saved as soon as it ran.
      - id: returns
        text: It comes back at once
        explanation: ROLLBACK needs an open transaction. It is not a general undo.
      - id: reconnect
        text: It returns when you reconnect
        explanation: A saved change outlives your connection.
      - id: others
        text: It is gone only for you
        explanation: A committed change applies to everyone.

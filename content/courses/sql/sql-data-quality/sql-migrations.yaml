id: sql-migrations
title: 202 rows in, 202 rows out
topic: Checking a migration
minutes: 12
brief:
  time: "04:30"
  sender: developer
  message: Last ticket. I copied everyone's address from customers into the new addresses table. 202 customers, 202 addresses. Perfect match. At six we switch the labels over and drop the old columns. Just need your OK.
steps:
  - id: sql-migrations.promise
    kind: image
    title: Find out what was promised
    body: |
      A [migration](term:migration) changes a database's structure, or moves its data into a new shape. Before you test one, write down what must be true afterward. For this one:

      1. Every customer has an address.
      2. No customer has two.
      3. The street, city and ZIP code are unchanged.

      The new rows have IDs of their own. The marked [foreign key](term:foreign-key) is what ties each to its source.

      These three rows look fine. That says little about the other 199.
    image:
      file: sql-migrations/new-table.webp
      alt: A database client shows the first three rows of addresses, with IDs 701 to 703. The customer_id column is marked and holds 1, 2 and 3. The cities are Portland, Portland and San Diego, each with a five-digit ZIP code.
  - id: sql-migrations.counts
    kind: text
    title: Counts come first, and prove least
    body: |
      Different counts prove that something is wrong. Equal counts do not prove that all is well. Picture a copy of three products.

      | Old keys | New keys |
      | --- | --- |
      | 101 | 101 |
      | 102 | ==101== |
      | 103 | 103 |

      Both sides have three rows, yet one product is lost and another is doubled.

      So count the [distinct](term:distinct) keys too. If `COUNT(*)` is larger than `COUNT(DISTINCT key)`, a key is repeated or [NULL](term:null).

      Big migrations copy a [batch](term:batch) of rows at a time. Look hardest at the first row, the last row, and the rows where two batches meet.
  - id: sql-migrations.except
    kind: text
    title: Subtract one table from the other
    body: |
      `EXCEPT` returns the rows of the first query that the second one lacks. This finds products that have no review.

      ```sql run
      SELECT id FROM products
      EXCEPT
      SELECT product_id FROM reviews;
      ```

      | id |
      | --- |
      | 135 |
      | 140 |

      Old `EXCEPT` new finds what was lost. New `EXCEPT` old finds what was invented. Run both.

      Select several columns, in the same order on each side, and it compares them all. It treats two NULLs as equal, which `=` does not.

      It also ignores repeats, so it cannot find a row that was copied twice.
  - id: sql-migrations.values
    kind: text
    title: Values get damaged on the way
    body: |
      A row can arrive and still be wrong. `CAST` converts a value to another type. Watch a card's last four digits become a number.

      ```sql run
      SELECT card_last4,
        CAST(card_last4 AS INTEGER) AS number
      FROM payments
      WHERE id = 9959;
      ```

      | card_last4 | number |
      | --- | --- |
      | 0241 | 241 |

      Also look for long text cut short, which is [truncation](term:truncation), for damaged accents, for NULL turned into empty text, and for shifted times.

      Compare while the old data still exists. Once it is dropped, you have nothing to compare with, and only a backup can bring it back.
  - id: sql-migrations.match-checks
    kind: task
    task:
      type: match
      prompt: Which check is made to find each kind of damage?
      pairs:
        - id: lost
          left: A row was never copied
          right: Old keys EXCEPT new keys
          explanation: Its key is on the old side only.
        - id: invented
          left: A leftover test row is in the new table
          right: New keys EXCEPT old keys
          explanation: Its key is on the new side only.
        - id: doubled
          left: A row was copied twice
          right: Group the new keys and count
          explanation: EXCEPT ignores repeats, so only counting shows this.
        - id: changed
          left: A street was cut short
          right: Join on the key and compare columns
          explanation: The key is on both sides, so you must look at the values.
      hints:
        - For each fault, ask on which side the key appears, and how often.
        - EXCEPT shows what only its first query has.
        - One fault leaves all the keys perfect.
      explanation: Each check is blind to the other faults, so a migration needs all four.
  - id: sql-migrations.read-counts
    kind: task
    task:
      type: single
      prompt: There are 202 customers. Every address points to one of them. What does this result prove?
      evidence: |
        ```sql run
        SELECT COUNT(*) AS addresses,
          COUNT(DISTINCT customer_id) AS owners
        FROM addresses;
        ```

        | addresses | owners |
        | --- | --- |
        | 202 | 201 |
      options:
        - id: one-and-one
          text: One customer has two, and one has none
          correct: true
          explanation: 202 rows among 201 owners means one repeat, and one of the 202 customers is not an owner.
        - id: only-double
          text: One customer has two, and all others have one
          explanation: That would make 203 addresses.
        - id: only-missing
          text: One customer has none, and all others have one
          explanation: That would make 201 addresses.
        - id: shared-home
          text: Two customers live at the same address
          explanation: The query counts customer IDs. It never looks at streets.
      hints:
        - Compare the owners with the number of rows.
        - Then compare the owners with the number of customers.
        - Each comparison reveals a different fault.
      explanation: Two faults hid each other in Tomas's count.
  - id: sql-migrations.find-the-lost
    kind: task
    task:
      type: gap
      prompt: Complete the query that names the customer whose address was not copied.
      is_code: true
      text: |
        SELECT id FROM customers
        {{operator}}
        SELECT {{column}}
        FROM addresses;
      gaps:
        - id: operator
          accepted: [EXCEPT]
          mistakes:
            - answers: [MINUS]
              explanation: Oracle's database uses that word. SQLite and PostgreSQL use the standard one.
            - answers: [NOT IN, WHERE id NOT IN]
              explanation: That needs its subquery in parentheses. One word can stand between two whole queries.
          explanation: EXCEPT keeps what the first query has and the second lacks.
        - id: column
          accepted: [customer_id, addresses.customer_id]
          mistakes:
            - answers: [id]
              explanation: That is the address's own number, so every customer would seem to be missing.
          explanation: This column holds the customer's key.
      hints:
        - You want the old keys without the new ones.
        - Both queries must return the same kind of number.
        - Which column of the new table ties a row to its source?
      explanation: The result is customer 202, the very last row. Grouping shows that customer 100, at the end of the first batch, was copied twice.
  - id: sql-migrations.count-damaged
    kind: task
    task:
      type: typed
      prompt: The streets all match. Change this query in the console to test the rest of the third promise. How many addresses have a changed value?
      evidence: |
        The other copied columns are `city` and `zip_code`.

        ```sql run
        SELECT c.id, c.street, a.street
        FROM customers c
        JOIN addresses a
          ON a.customer_id = c.id
        WHERE a.street <> c.street;
        ```

        No rows.
      accepted: ["20", twenty, 20 addresses, 20 rows]
      mistakes:
        - answers: ["0", zero, none]
          explanation: The streets and the cities match, but one more column was copied.
        - answers: ["21", "22"]
          explanation: Count only changed values. The lost row and the doubled row are separate faults.
      hints:
        - Try each of the other two columns in turn.
        - Replace the column's name everywhere that it appears.
        - Read the number of rows when you compare the ZIP codes.
      explanation: Twenty ZIP codes changed from 02116 to 2116. That is every customer in Boston, the only city here whose code starts with a zero.
  - id: sql-migrations.give-your-answer
    kind: task
    task:
      type: multi
      prompt: It is 05:10, and you have found a lost row, a doubled row and damaged ZIP codes. Which two things do you ask Tomas for?
      options:
        - id: keep-columns
          text: Keep the old columns until every check passes
          correct: true
          explanation: They hold the correct values, and are what you compare against.
        - id: fix-and-rerun
          text: Fix the script, copy afresh, and let you repeat all checks
          correct: true
          explanation: A changed script can break something that passed before.
        - id: patch-by-hand
          text: Correct those rows by hand, and keep the script as it is
          explanation: The script would do the same damage wherever it runs next.
        - id: go-ahead
          text: Switch at six as planned, since about nine rows in ten are right
          explanation: Every label for Boston would be wrong, and the right values would be gone.
      hints:
        - Which part of the six o'clock plan is hard to undo?
        - Where is the cause, in the rows or in what made them?
        - After a fix, your earlier results no longer count.
      explanation: Protect the source, repair the cause, and test the whole migration again.
resolution:
  time: "05:48"
  title: An OK that means something
  body: The script's batches overlapped at row 100 and stopped one row early, and it read ZIP codes as numbers. Tomas fixes it and copies again. This time your checks find nothing, and the old columns stay for another week anyway. Maren reads your eight tickets and writes, “Good shift.” You can now prove that data arrived complete, once and unchanged.
scenario: data-audit
cards:
  - id: sql-migrations.card-counts
    front: Why do equal row counts not prove a migration correct?
    back: A lost row and a doubled row cancel out, and counts say nothing about values.
  - id: sql-migrations.card-except
    front: What does `A EXCEPT B` return?
    back: The different rows of A that are not in B.
  - id: sql-migrations.card-blind-spot
    front: Which fault can EXCEPT not find?
    back: A row that was copied twice.
  - id: sql-migrations.card-zeros
    front: What happens to a code such as 02116 when it is stored as a number?
    back: It loses its leading zero.
  - id: sql-migrations.card-batches
    front: Which rows of a migration in batches are most at risk?
    back: The first, the last, and those where two batches meet.
questions:
  - id: sql-migrations.question-null-compare
    prompt: A migration turned some phone numbers into NULL. Your check `old.phone <> new.phone` finds nothing. Why?
    options:
      - id: unknown
        text: Comparing with NULL is never true
        correct: true
        explanation: Those rows are unknown and get dropped. EXCEPT on the key and the phone would show them.
      - id: equal
        text: NULL counts as equal to any number
        explanation: It is neither equal nor unequal.
      - id: text
        text: The operator does not work on text
        explanation: It compares text perfectly well.
      - id: reversed
        text: The new column has to be written first
        explanation: Not equal means the same in both directions.
  - id: sql-migrations.question-length
    prompt: Before a migration, the longest review had 480 characters. Afterward the longest has 255, and many have exactly 255. What happened?
    options:
      - id: truncated
        text: Long reviews were cut to fit the column
        correct: true
        explanation: Many values of exactly one length are the sign of truncation.
      - id: skipped
        text: Long reviews were not copied
        explanation: That would not leave a crowd at exactly 255.
      - id: trimmed
        text: Outer spaces were removed
        explanation: That would shorten texts by different small amounts.
      - id: doubled
        text: One review was copied many times
        explanation: That would not make the longest review shorter.
  - id: sql-migrations.question-one-direction
    prompt: Old EXCEPT new, on all the copied columns, returns no rows. What has that shown?
    options:
      - id: all-arrived
        text: Each old row has a match in the new table
        correct: true
        explanation: It says nothing about extra or repeated rows.
      - id: identical
        text: The two tables hold exactly the same rows
        explanation: The new table could hold more.
      - id: no-extras
        text: Each new row has a match in the old table
        explanation: That is the other direction.
      - id: once
        text: Each old row was copied once and only once
        explanation: EXCEPT ignores repeats.
  - id: sql-migrations.question-rehearsal
    prompt: You can add three customers to staging before a migration of names is tried there. Which set is most useful?
    options:
      - id: awkward
        text: Zoë O'Brien, a very long name and a one-letter name
        correct: true
        explanation: Accents, apostrophes and extreme lengths are what migrations damage.
      - id: numbered
        text: Test One, Test Two and Test Three, added in that order
        explanation: These are three samples of the same easy case.
      - id: common
        text: The three most common names among real customers
        explanation: Common values are the ones most likely to have been tried already.
      - id: cities
        text: Ben Reed three times, each time in a different city
        explanation: The migration is about names, and this is one plain name.
  - id: sql-migrations.question-live-source
    prompt: A copy passed every check on Monday. The shop keeps saving to the old table until it switches on Friday. What is the main risk?
    options:
      - id: later-changes
        text: Changes made since Monday are not in the copy
        correct: true
        explanation: They must be copied too, and checked just before the switch.
      - id: checks-changed
        text: Monday's checks have altered some of the rows
        explanation: Checks only read.
      - id: rollback
        text: The copy is rolled back if nobody uses it
        explanation: Committed data stays.
      - id: none
        text: There is none, because the copy has been checked
        explanation: The checks describe Monday's data only.

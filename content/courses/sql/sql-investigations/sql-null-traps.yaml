id: sql-null-traps
title: The offer that reached only sixty people
topic: NULL traps
minutes: 10
brief:
  time: "21:40"
  sender: product-manager
  message: Good news, I'm sending a reminder to every customer who has never used NIGHT10! I wrote the query myself. It finds 60 people. I did expect a few more, and one of them has just told Priya that she used it in spring.
steps:
  - id: sql-null-traps.unknown
    kind: text
    title: True, false and unknown
    body: |
      [NULL](term:null) marks a missing value. The coupon NIGHT10 never expires, so its `expires_on` is NULL. Now ask which coupons are still valid.

      ```sql run
      SELECT code
      FROM coupons
      WHERE expires_on >= '2026-10-01';
      ```

      | code |
      | --- |
      | STARS20 |

      NIGHT10 is missing. A comparison with NULL is neither true nor false. It is **unknown**, and `WHERE` keeps only true. This is called [three-valued logic](term:three-valued-logic).

      Reversing the test does not help, because the opposite of unknown is unknown. Ask for those rows by name, with `OR expires_on IS NULL`. Its opposite is `IS NOT NULL`.
  - id: sql-null-traps.empty-text
    kind: image
    title: Two kinds of nothing
    body: |
      On a screen, customers 1 and 2 both have a blank phone number. In the database they differ. The first is NULL. The second is an [empty string](term:empty-string), a text of zero characters, written `''`.

      `IS NULL` finds only the first, and `= ''` only the second. A form often saves `''` when someone clears a field, so test both “never filled in” and “filled in, then cleared”.
    image:
      file: sql-null-traps/empty-text.webp
      alt: A database client shows three phone numbers and their lengths. Two rows are marked. Customer 1 has NULL with length NULL, and customer 2 has a blank cell with length 0. Customer 3 has ten digits.
  - id: sql-null-traps.counting
    kind: text
    title: NULL in counts and sums
    body: |
      `COUNT(*)` counts rows. `COUNT(comment)` counts only those where that column is not NULL.

      ```sql run
      SELECT COUNT(*) AS reviews,
        COUNT(comment) AS with_text
      FROM reviews;
      ```

      | reviews | with_text |
      | --- | --- |
      | 250 | 202 |

      `SUM`, which adds, and `AVG`, which averages, skip NULL too. With no values at all to work on, they give NULL, not zero.

      Ordinary arithmetic is stricter: `500 + NULL` is NULL. [COALESCE](term:coalesce) supplies a replacement. It returns the first of its values that is not NULL, so `COALESCE(NULL, 0)` is 0.
  - id: sql-null-traps.not-in
    kind: text
    title: One NULL spoils the list
    body: |
      A [subquery](term:subquery) is a query in parentheses inside another. This one lists the coupons on customer 196's orders. `NOT IN` should leave those she never used.

      ```sql run
      SELECT code FROM coupons
      WHERE code NOT IN (
        SELECT coupon_code FROM orders
        WHERE customer_id = 196
      );
      ```

      No rows.

      Yet she has used only NIGHT10. Her other order had no coupon, so the list holds a NULL. `NOT IN` must be sure that a value differs from **every** entry, and against NULL it never can be.

      Add `AND coupon_code IS NOT NULL` inside the parentheses, and SPRING5 and STARS20 appear.
  - id: sql-null-traps.match-values
    kind: task
    task:
      type: match
      prompt: A `tip` column has four rows, holding 100, NULL, 500 and NULL. What does each expression give?
      pairs:
        - id: count-rows
          left: "`COUNT(*)`"
          right: "4"
          explanation: The star counts rows, whatever they hold.
        - id: count-values
          left: "`COUNT(tip)`"
          right: "2"
          explanation: Naming the column leaves out its NULLs.
        - id: average
          left: "`AVG(tip)`"
          right: "300"
          explanation: The NULLs are skipped, so 600 is divided by two.
        - id: average-with-zeros
          left: "`AVG(COALESCE(tip, 0))`"
          right: "150"
          explanation: Each NULL becomes a zero first, so 600 is divided by four.
      hints:
        - For each expression, list the values that it really sees.
        - Two of them see all four rows.
        - A zero takes part in an average. A NULL does not.
      explanation: Both averages are correct SQL. Which one a report needs depends on whether no tip should count as zero.
  - id: sql-null-traps.count-callable
    kind: task
    task:
      type: typed
      prompt: How many customers have a phone number that Priya could really call?
      evidence: |
        ```sql run
        SELECT COUNT(*) AS customers,
          COUNT(phone) AS phones
        FROM customers;
        ```

        | customers | phones |
        | --- | --- |
        | 202 | 149 |

        A second query shows that **3** rows have `phone = ''`.
      accepted: ["146", 146 customers]
      mistakes:
        - answers: ["149"]
          explanation: An empty string is not NULL, so those three rows are inside this count.
        - answers: ["152"]
          explanation: The three empty strings were already counted. They must come off.
        - answers: ["199"]
          explanation: You removed the empty strings but kept the rows where the phone is NULL.
      hints:
        - Which rows does the second count leave out?
        - Is an empty string one of them?
        - Start from the second count, and remove what cannot be called.
      explanation: Of the 149 values that are not NULL, three are empty. That leaves 146.
  - id: sql-null-traps.who-is-wrong
    kind: task
    task:
      type: multi
      prompt: Here is Dele's query. Which two customers does it treat wrongly?
      evidence: |
        He wants everyone who has **never** used NIGHT10. An order without a coupon has NULL as its code.

        ```sql run
        SELECT COUNT(DISTINCT customer_id)
          AS people
        FROM orders
        WHERE coupon_code <> 'NIGHT10';
        ```

        | people |
        | --- |
        | 60 |

        `<>` means “not equal”, and `DISTINCT` counts each customer once.
      options:
        - id: no-coupons
          text: Ana, with two orders and no coupon on either
          correct: true
          explanation: She belongs on the list. Both of her rows compare as unknown, so she is left out.
        - id: both-coupons
          text: Ben, with one NIGHT10 and one SPRING5 order
          correct: true
          explanation: He does not belong on the list, but his SPRING5 row passes the filter.
        - id: other-coupon
          text: Chloe, whose only order used STARS20
          explanation: She never used NIGHT10, and her row passes. That is right.
        - id: only-night
          text: Diego, whose only order used NIGHT10
          explanation: His row is false, so he is left out, as he should be.
      hints:
        - For each person, first decide whether Dele wants them.
        - The filter tests one order at a time, not one person.
        - One mistake leaves someone out. The other lets someone in.
      explanation: The query loses rows to NULL, and it asks about single orders when the question is about people.
  - id: sql-null-traps.rewrite
    kind: task
    task:
      type: gap
      prompt: Turn the question around. List who did use the coupon, then count everyone else.
      is_code: true
      text: |
        SELECT COUNT(*) FROM customers
        WHERE id {{test}} (
          SELECT customer_id FROM orders
          WHERE coupon_code
            {{operator}} 'NIGHT10'
        );
      gaps:
        - id: test
          accepted: [NOT IN]
          mistakes:
            - answers: [IN]
              explanation: That counts the customers who are on the inner list.
            - answers: ["<>", "!=", IS NOT]
              explanation: That compares with one value. The subquery returns a list.
          explanation: NOT IN keeps the customers who are absent from the list.
        - id: operator
          accepted: ["=", LIKE]
          mistakes:
            - answers: ["<>", "!="]
              explanation: The inner list should hold the people who did use it.
            - answers: [IS]
              explanation: Keep IS for NULL. SQLite accepts it with text, but PostgreSQL does not.
          explanation: The inner query lists the buyers of orders with this coupon.
      hints:
        - Fill in the inner query first.
        - The inner query should find orders that have this very code.
        - The outer gap takes two words, for a value that a list lacks.
      explanation: The count is 120. Starting from customers also includes people who have never ordered.
  - id: sql-null-traps.is-it-safe
    kind: task
    task:
      type: single
      prompt: Tomas sees your NOT IN and frowns, because `coupon_code` is full of NULLs. Why is your query safe?
      evidence: The subquery is `SELECT customer_id FROM orders WHERE coupon_code = 'NIGHT10'`. Every order must have a customer.
      options:
        - id: list-has-no-null
          text: The list holds customer IDs, and none is NULL
          correct: true
          explanation: Only the values that the subquery returns can spoil NOT IN.
        - id: count-skips
          text: COUNT skips any NULLs that the list may hold
          explanation: The filter runs before the count. A NULL in the list would leave nothing to count.
        - id: numbers
          text: The trap affects lists of text, but not of numbers
          explanation: A NULL spoils a list of any type.
        - id: primary-key
          text: The outer ID is a primary key, so it is never NULL
          explanation: That is true, but the danger is a NULL inside the list.
      hints:
        - Where did the NULL have to be to spoil the lesson's example?
        - Which column does your subquery return?
        - Read the last sentence under the question.
      explanation: Before you trust NOT IN, check whether the subquery's own column can be NULL.
resolution:
  time: "22:02"
  title: Twice the audience
  body: Dele's filter dropped all 852 orders without a coupon, and let in anyone who had also used another one. The right list has 120 accounts. He asks you to read his next query before he announces it. You can now predict what NULL does to a filter, a count and a list.
cards:
  - id: sql-null-traps.card-unknown
    front: What is the result of `NULL = NULL`?
    back: Unknown, so a filter drops the row.
  - id: sql-null-traps.card-count
    front: Which rows does `COUNT(phone)` leave out?
    back: Those where phone is NULL. Empty strings are counted.
  - id: sql-null-traps.card-coalesce
    front: What does COALESCE return?
    back: The first of its values that is not NULL.
  - id: sql-null-traps.card-not-in
    front: Which rows pass NOT IN when its list holds a NULL?
    back: None.
  - id: sql-null-traps.card-empty-sum
    front: What is the SUM of no rows?
    back: NULL, not zero.
questions:
  - id: sql-null-traps.question-blank-total
    prompt: A profile page shows `SUM(total_cents)` of the customer's orders. It crashes only for new customers. What is the likely cause?
    options:
      - id: null-sum
        text: The sum of no orders comes back as NULL
        correct: true
        explanation: The page expects a number. COALESCE around the sum would give it 0.
      - id: zero-sum
        text: The sum of no orders is zero
        explanation: COUNT gives zero for no rows, but SUM does not.
      - id: error
        text: SUM refuses to run on no rows
        explanation: It runs without an error and returns one row.
      - id: no-row
        text: The query returns no row at all
        explanation: A sum without GROUP BY always returns one row.
  - id: sql-null-traps.question-all-blanks
    prompt: Which condition finds phones that are NULL as well as phones that are empty strings?
    options:
      - id: coalesce
        text: "`COALESCE(phone, '') = ''`"
        correct: true
        explanation: NULL is turned into an empty string, so both kinds match.
      - id: in-list
        text: "`phone IN (NULL, '')`"
        explanation: IN compares with equals, which never matches NULL.
      - id: length
        text: "`LENGTH(phone) = 0`"
        explanation: The length of NULL is NULL, so those rows are dropped.
      - id: and
        text: "`phone IS NULL AND phone = ''`"
        explanation: No value is both at once. This needs OR.
  - id: sql-null-traps.question-arithmetic
    prompt: A row has a subtotal of 4000 and a discount of NULL. What is `subtotal - discount`?
    options:
      - id: no-value
        text: "NULL"
        correct: true
        explanation: Arithmetic with a missing value has a missing result.
      - id: subtotal
        text: "4000"
        explanation: That treats NULL as zero, which takes a COALESCE.
      - id: zero
        text: "0"
        explanation: The result is missing. It is not zero.
      - id: error
        text: An error
        explanation: There is no warning, and that is why this defect survives.
  - id: sql-null-traps.question-not
    prompt: What does `WHERE NOT (city = 'Tampa')` do with a row whose city is NULL?
    options:
      - id: drops
        text: Drops it, because the result is unknown
        correct: true
        explanation: NOT swaps true and false, and leaves unknown as it is.
      - id: keeps-different
        text: Keeps it, because NULL is not Tampa
        explanation: SQL does not know that. The missing city might be Tampa.
      - id: keeps-reversed
        text: Keeps it, because NOT turns unknown into true
        explanation: The opposite of unknown is still unknown.
      - id: drops-equal
        text: Drops it, because NULL equals any text
        explanation: NULL equals nothing, not even another NULL.
  - id: sql-null-traps.question-test-rows
    prompt: A new filter shows “customers with no gift note”. Which notes should your test customers have?
    options:
      - id: three-kinds
        text: Some text, an empty string and a NULL value
        correct: true
        explanation: The two kinds of nothing behave differently, and the text shows that the filter excludes something.
      - id: lengths
        text: A short text, a long text and NULL
        explanation: You would miss a filter that forgets empty strings.
      - id: word-null
        text: Some text, a zero and the word “null”
        explanation: Those are all values. None is a missing note.
      - id: blanks
        text: Some text, a space and an empty string
        explanation: You would miss a filter that forgets NULL.

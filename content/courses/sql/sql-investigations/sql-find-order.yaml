id: sql-find-order
title: The customer who does not exist
topic: Finding a customer's order
minutes: 10
brief:
  time: "21:05"
  sender: support
  message: "First ticket of the shift, and I'm stuck. A voicemail: “This is Sofia O'Brien. I paid about seventeen dollars in September. Did it ever arrive? It was a gift.” No order number. I typed Sofia OBrien into our search, and it says there is no such customer."
steps:
  - id: sql-find-order.query
    kind: text
    title: Your tool for the shift
    body: |
      Moonbasket's [database](term:database) keeps each kind of thing in a [table](term:table), with one [row](term:row) per thing and one [column](term:column) per fact. You read it with a [query](term:query).

      ```sql run
      SELECT id, city
      FROM customers
      WHERE name = 'Ben Müller';
      ```

      | id | city |
      | --- | --- |
      | 94 | Boston |

      `SELECT` names the columns, `FROM` the table, and `WHERE` the rows. Text goes in single quotes. An apostrophe inside it is typed twice: `'Beginner''s telescope'`.

      Run any query in Glowbug's SQL console. It uses SQLite, and many teams use PostgreSQL. This course tells you wherever the two differ.
  - id: sql-find-order.search-wide
    kind: image
    title: Search wide, then narrow
    body: |
      An equals sign needs every character to match. If Ben writes his name as “Muller”, it finds nobody.

      `LIKE` accepts a [wildcard](term:wildcard) for the parts that you doubt. `%` stands for any characters, or none. `_` stands for exactly one.

      Here it finds four people, and the city picks out Ben. Always confirm with a second fact, because names repeat.

      In the console, `LIKE` ignores the case of A to Z. PostgreSQL's does not. `LOWER(name) LIKE '%ller'` works the same in both.
    image:
      file: sql-find-order/wide-search.webp
      alt: A database client searches customers for names like percent M underscore ller. It finds Yara, Tariq, Ben and Nadia Müller. The row of Ben Müller, ID 94, in Boston is marked.
  - id: sql-find-order.follow-the-key
    kind: text
    title: From the person to the order
    body: |
      Ben's `id` is his [primary key](term:primary-key), which nobody shares. From here on, search by that. Each order stores its buyer's key in `customer_id`.

      ```sql run
      SELECT id, total_cents, created_at
      FROM orders
      WHERE customer_id = 94
      ORDER BY created_at DESC
      LIMIT 2;
      ```

      | id | total_cents | created_at |
      | --- | --- | --- |
      | 5947 | 3999 | 2026-09-24 01:40:14 |
      | 5673 | 4400 | 2026-08-09 10:53:03 |

      `DESC` puts the newest first, and `LIMIT` cuts the list. Money is in cents, so 3999 is $39.99.

      People remember amounts roughly. For “about forty dollars”, add `AND total_cents BETWEEN 3500 AND 4500`. Both ends are included.
  - id: sql-find-order.join-the-parcel
    kind: text
    title: From the order to the parcel
    body: |
      A [join](term:join) puts matching rows of two tables side by side. `ON` says how they match, and `o` and `s` are short names for the tables.

      ```sql run
      SELECT o.status, s.delivered_at
      FROM orders o
      LEFT JOIN shipments s
        ON s.order_id = o.id
      WHERE o.id = 5947;
      ```

      | status | delivered_at |
      | --- | --- |
      | delivered | 2026-09-29 10:08:14 |

      A plain `JOIN` would hide an order that has no shipment. A [left join](term:left-join) keeps it, and shows [NULL](term:null), meaning no value, in the shipment's columns.

      In the ticket, paste the query and the IDs. Leave out addresses and phone numbers that nobody needs.
  - id: sql-find-order.pick-patterns
    kind: task
    task:
      type: multi
      prompt: A customer is saved as **Diego García**, with an accent. Which two conditions find him?
      options:
        - id: underscore
          text: "`name LIKE '%Garc_a'`"
          correct: true
          explanation: The percent sign covers the first name, and the underscore covers the accented letter.
        - id: prefix
          text: "`name LIKE 'Diego G%'`"
          correct: true
          explanation: The pattern stops before the doubtful letter.
        - id: plain-i
          text: "`name LIKE '%Garcia%'`"
          explanation: The letters i and í are different characters. LIKE does not ignore accents here.
        - id: equals
          text: "`name = 'Diego Garc%'`"
          explanation: Wildcards work only with LIKE. This looks for a real percent sign.
      hints:
        - Find the one character that is easy to get wrong.
        - A good pattern covers that character with a wildcard.
        - Check the operator as well as the pattern.
      explanation: Type the parts that you are sure of, and let wildcards stand for the rest.
  - id: sql-find-order.find-sofia
    kind: task
    task:
      type: gap
      prompt: Priya left out an apostrophe. Complete an exact search for Sofia O'Brien.
      is_code: true
      text: |
        SELECT id, city
        FROM customers
        WHERE name =
          'Sofia {{surname}}';
      gaps:
        - id: surname
          accepted: ["O''Brien"]
          mistakes:
            - answers: ["O'Brien"]
              explanation: A single apostrophe ends the text after the O, and the rest becomes an error.
            - answers: [OBrien]
              explanation: That is Priya's search. The saved name has an apostrophe.
            - answers: ["O\\'Brien"]
              explanation: Some languages use a backslash, but standard SQL does not.
            - answers: ["O\"Brien"]
              explanation: That is one double quote. You need two single ones.
            - answers: ["O%Brien", "O_Brien"]
              explanation: That would work with LIKE. An equals sign knows no wildcards.
          explanation: Two apostrophes inside text stand for one.
      hints:
        - The quotes around the name are already there.
        - How can the database tell her apostrophe from the end of the text?
        - Look at how the first step writes the telescope's name.
      explanation: The query finds one row. She is customer 172, in San Diego, and Priya confirms the city from the caller's number.
  - id: sql-find-order.which-order
    kind: task
    task:
      type: typed
      prompt: She said “about seventeen dollars in September”. What is that order's number?
      evidence: |
        ```sql run
        SELECT id, total_cents, created_at
        FROM orders
        WHERE customer_id = 172
        ORDER BY created_at DESC
        LIMIT 4;
        ```

        | id | total_cents | created_at |
        | --- | --- | --- |
        | 5916 | 1699 | 2026-09-17 14:31:06 |
        | 5845 | 8000 | 2026-09-07 14:25:50 |
        | 5825 | 2300 | 2026-09-04 16:56:17 |
        | 5597 | 6100 | 2026-07-25 07:07:24 |
      accepted: ["5916", "#5916", order 5916, "order #5916"]
      mistakes:
        - answers: ["172"]
          explanation: That is her customer number. Each order has a key of its own.
        - answers: ["1699"]
          explanation: That is the right row, but it is the total. Give the order's key.
        - answers: ["5825"]
          explanation: The month fits, but $23.00 is not as close as another order.
      hints:
        - Use both of her clues.
        - Seventeen dollars is 1700 cents.
        - Three orders are from the ninth month. Which total is nearest?
      explanation: Order 5916 cost $16.99 and was placed on September 17. Both clues fit.
  - id: sql-find-order.match-results
    kind: task
    task:
      type: match
      prompt: You run `orders LEFT JOIN shipments` for one order number. What would each result mean?
      evidence: A shipment row is created when the parcel leaves. Its `delivered_at` is filled in when the parcel arrives.
      pairs:
        - id: no-rows
          left: No rows at all
          right: There is no such order
          explanation: A left join keeps an order even without a shipment, so the order itself is missing.
        - id: all-null
          left: Every shipment column is NULL
          right: The parcel has not left
          explanation: The order was found, but no shipment row matched it.
        - id: one-null
          left: Only `delivered_at` is NULL
          right: The parcel is on its way
          explanation: The shipment row exists, and its last fact is not known yet.
        - id: full
          left: No column is NULL
          right: The parcel has arrived
          explanation: The delivery time is the last value to be filled in.
      hints:
        - Follow one order through its life, from placing to arrival.
        - A missing row and a missing value are different things.
        - Which table's row does this kind of join always keep?
      explanation: With a plain join, the first two cases would both give no rows, and you could not tell them apart.
  - id: sql-find-order.answer-the-ticket
    kind: task
    task:
      type: single
      prompt: Which note to Priya says what this result proves, and no more?
      evidence: |
        ```sql run
        SELECT o.status, s.delivered_at
        FROM orders o
        LEFT JOIN shipments s
          ON s.order_id = o.id
        WHERE o.id = 5916;
        ```

        | status | delivered_at |
        | --- | --- |
        | delivered | 2026-09-19 21:39:06 |
      options:
        - id: recorded
          text: Our records show that order 5916 was delivered on September 19.
          correct: true
          explanation: It gives the key and the saved fact. Priya can take it from there.
        - id: in-hand
          text: Sofia's friend received the gift in person on September 19.
          explanation: The row says that a delivery was recorded. It does not say who took the parcel.
        - id: left
          text: Order 5916 left our warehouse on September 19.
          explanation: The column is the time of arrival. Leaving is recorded in another one.
        - id: on-its-way
          text: Order 5916 has a shipment, so it is still on its way.
          explanation: It would be on its way only if the delivery time were NULL.
      hints:
        - Read the name of the second column.
        - A database knows only what somebody saved in it.
        - Rule out any note that adds a fact you cannot see in the row.
      explanation: Report what the data says, with the key that lets anyone check it.
resolution:
  time: "21:19"
  title: One apostrophe
  body: Sofia was there all along. The support search needs the exact spelling, and you file that as a ticket of its own. Priya calls her with the delivery date, and the gift turns up on her nephew's bedroom ceiling. You can now get from a half-remembered name to one order and its parcel.
cards:
  - id: sql-find-order.card-apostrophe
    front: How do you write an apostrophe inside SQL text?
    back: Type it twice, as in `'O''Brien'`.
  - id: sql-find-order.card-underscore
    front: What does `_` match in a LIKE pattern?
    back: Exactly one character.
  - id: sql-find-order.card-between
    front: Does `BETWEEN 10 AND 20` include 10 and 20?
    back: Yes, both ends are included.
  - id: sql-find-order.card-case
    front: How do you search text without regard to case, in both SQLite and PostgreSQL?
    back: Compare `LOWER(column)` with text in small letters.
  - id: sql-find-order.card-key
    front: You have found a customer by name. What do you search by next?
    back: Their ID, which nobody else shares.
questions:
  - id: sql-find-order.question-two-matches
    prompt: A search by name returns two customers called Mei Lee. What do you do?
    options:
      - id: second-fact
        text: Compare a second fact from the ticket with both
        correct: true
        explanation: An email address or an order's amount tells you which account is meant.
      - id: limit
        text: Add LIMIT 1 so that only one is left
        explanation: That hides the choice. It does not make it correctly.
      - id: newest
        text: Take the account that was opened last
        explanation: The caller may own the older one.
      - id: both
        text: Send the orders of both to the customer
        explanation: One account may belong to a stranger, whose data you would give away.
  - id: sql-find-order.question-case
    prompt: "`name LIKE 'ben%'` finds Ben in SQLite, but nobody in PostgreSQL. Why?"
    options:
      - id: case
        text: PostgreSQL's LIKE tells b from B
        correct: true
        explanation: Use LOWER(name), or PostgreSQL's own ILIKE.
      - id: star
        text: PostgreSQL's wildcard is a star
        explanation: Both databases use the percent sign.
      - id: quotes
        text: PostgreSQL needs double quotes
        explanation: Double quotes are for the names of tables and columns.
      - id: front
        text: PostgreSQL needs a % on both sides
        explanation: A pattern may have a wildcard on only one side.
  - id: sql-find-order.question-amount
    prompt: A customer paid “sixty-something dollars”. Which condition covers exactly those totals?
    options:
      - id: cents
        text: "`total_cents BETWEEN 6000 AND 6999`"
        correct: true
        explanation: This runs from $60.00 to $69.99.
      - id: dollars
        text: "`total_cents BETWEEN 60 AND 69`"
        explanation: That is 60 to 69 cents.
      - id: reversed
        text: "`total_cents BETWEEN 6999 AND 6000`"
        explanation: The lower end must come first. This finds nothing.
      - id: or
        text: "`total_cents >= 6000 OR total_cents < 7000`"
        explanation: Every total passes at least one side, so this finds all orders.
  - id: sql-find-order.question-wrong-id
    prompt: For customer 61's orders you run `SELECT * FROM orders WHERE id = 61`, and get nothing. What went wrong?
    options:
      - id: column
        text: You searched by the order's own key, not by the buyer's
        correct: true
        explanation: In orders, id is the order's number. The buyer is in customer_id.
      - id: no-orders
        text: Nothing, as this customer has never ordered
        explanation: The query never looked at who placed any order.
      - id: quotes
        text: You left out the quotes around the number 61
        explanation: Numbers need no quotes.
      - id: join
        text: You must always join to the customers table first
        explanation: Orders already hold the customer's key, so no join is needed.
  - id: sql-find-order.question-ticket
    prompt: Everyone in the company can read the ticket. What do you paste into it as evidence?
    options:
      - id: query-and-ids
        text: The query, the order's ID and its status
        correct: true
        explanation: Anyone with access can repeat it, and no personal details spread.
      - id: whole-row
        text: The query and the customer's complete row
        explanation: That shares an address and a phone number for no reason.
      - id: verdict
        text: A note that the database looks fine
        explanation: Nobody can check what you looked at.
      - id: all-matches
        text: Every row that your wide search found
        explanation: Most of those rows belong to other people.

id: sql-select
title: Two bottles on the shelf, 134 on the screen
topic: Tables and SELECT
minutes: 9
brief:
  time: "22:20"
  sender: warehouse
  message: New stock screen. It says 134 bottles of Pillow mist. My shelf says two. I counted twice. It didn't take long. Maren says you may read the data now, so tell me who is wrong.
steps:
  - id: sql-select.tables
    kind: text
    title: Where the shop remembers things
    body: |
      A screen only shows facts. The shop keeps them in a [database](term:database). When a screen looks wrong, the database tells you whether the fact was **saved** wrongly or **shown** wrongly.

      A database holds one [table](term:table) for each kind of thing. Here is part of `products`.

      | id | name | stock |
      | --- | --- | --- |
      | 101 | Paper moon lantern | 34 |
      | 102 | Brass storm lantern | 12 |

      Each [row](term:row) is one product. Each [column](term:column) is one fact that every product has.

      Two products could share a name, but never an `id`. A column that identifies each row like this is the table's [primary key](term:primary-key).
  - id: sql-select.select
    kind: text
    title: Ask in SQL
    body: |
      You ask a database for data in a language called [SQL](term:sql). One question is a [query](term:query).

      ```sql run
      SELECT code, discount_cents
      FROM coupons;
      ```

      | code | discount_cents |
      | --- | --- |
      | NIGHT10 | 1000 |
      | SPRING5 | 500 |
      | STARS20 | 2000 |

      `SELECT` lists the columns that you want, with commas between them. `FROM` names the table. A semicolon ends the query. Write `SELECT *` to get every column.

      The capitals in `SELECT` and `FROM`, and the line break, only make it easier to read.

      Moonbasket stores money in cents, so 1000 means $10.00. Always check the unit before you report a wrong number.
  - id: sql-select.client
    kind: image
    title: Run it in a database client
    body: |
      At work you type queries into a program called a database client. This one is DB Browser for SQLite. The query is at the top, the marked button runs it, and the answer appears below.

      Real tables can hold millions of rows. `LIMIT 3` at the end asks for three at most. It does not promise **which** three.
    image:
      file: sql-select/first-query.webp
      alt: DB Browser for SQLite with the run button marked. The query selects name and price_cents from products, limit 3. The result lists Paper moon lantern 1800, Brass storm lantern 4999 and Firefly string lights 1450.
  - id: sql-select.one-row
    kind: text
    title: Fetch one row by its key
    body: |
      To see one product, put `WHERE` and its key after the table's name.

      ```sql run
      SELECT name, price_cents
      FROM products
      WHERE id = 104;
      ```

      | name | price_cents |
      | --- | --- |
      | Camp lantern | 2499 |

      The shop's page says $24.99, so screen and database agree.

      Queries like these only read. They change nothing. Testers are often given **read-only** access, which refuses changes altogether.

      Glowbug's SQL console holds a practice copy of Moonbasket's data. Run this query there, then try another `id` from 101 to 140. You cannot break anything.
  - id: sql-select.name-the-parts
    kind: task
    task:
      type: match
      prompt: This is part of the shop's data about people. Which name describes each piece best?
      evidence: |
        **customers**

        | id | name | city |
        | --- | --- | --- |
        | 1 | Robin Ellis | Portland |
        | 2 | Elena Johnson | Portland |
        | 3 | Mei Lee | San Diego |
      pairs:
        - id: all-customers
          left: All the customers together
          right: A table
          explanation: Everything of one kind is kept together. Products and orders have places of their own.
        - id: one-customer
          left: Everything about Elena
          right: A row
          explanation: One person's facts run across the page, not down it.
        - id: cities
          left: Everyone's `city`
          right: An ordinary column
          explanation: It is one fact about every customer. Portland appears twice, so it cannot identify anyone.
        - id: ids
          left: Everyone's `id`
          right: The primary key
          explanation: It is a column too, but a special one. No two rows may share its value.
      hints:
        - Decide whether each piece runs across, runs down or covers everything.
        - Two of the pieces run down the page.
        - Of those two, which could never repeat a value?
      explanation: A table holds one kind of thing. Rows are the things, columns are their facts, and the primary key tells rows apart.
  - id: sql-select.order-a-query
    kind: task
    task:
      type: order
      prompt: Priya needs the email address of customer 6. Arrange the pieces into a query.
      items:
        - id: select
          text: "`SELECT`"
          explanation: A query opens with the word that asks for data.
        - id: column
          text: "`email`"
          explanation: The column comes straight after SELECT. It is what you want to see.
        - id: from
          text: "`FROM`"
          explanation: This ends the list of columns and introduces the table.
        - id: table
          text: "`customers`"
          explanation: This is a table, so it follows FROM, not SELECT.
        - id: where
          text: "`WHERE id = 6;`"
          explanation: You choose the row after naming the table. The semicolon ends the query.
      hints:
        - One piece is a column and one is a table. Which is which?
        - Say what you want before you say where it is kept.
        - The piece with the semicolon has to end the query.
      explanation: Name the columns, then the table, then the row.
  - id: sql-select.read-cents
    kind: task
    task:
      type: typed
      prompt: What price, in dollars, should the product page show?
      evidence: |
        ```sql run
        SELECT name, price_cents
        FROM products
        WHERE id = 110;
        ```

        | name | price_cents |
        | --- | --- |
        | Midnight mint tea | 725 |
      accepted: ["7.25", "$7.25", "$ 7.25", "7.25$", "7.25 $", "7.25 dollars", "7.25 USD", "USD 7.25"]
      mistakes:
        - answers: ["725", "$725", "725.00", "$725.00"]
          explanation: That is the stored number. The column's name tells you that its unit is not dollars.
        - answers: ["72.5", "72.50", "$72.50"]
          explanation: You divided by 10. A dollar has 100 cents.
      hints:
        - Read the name of the second column.
        - How many cents make a dollar?
        - Put a decimal point before the last two digits.
      explanation: 725 cents is $7.25. A screen and a database can agree while they write a value differently.
  - id: sql-select.write-the-query
    kind: task
    task:
      type: gap
      prompt: Now Rosa's bottles. Complete the query so that it shows just the name and the number left to sell.
      evidence: Pillow mist is product **134**. The `products` table has the columns `id`, `name`, `price_cents` and `stock`.
      is_code: true
      text: |
        SELECT name, {{column}}
        {{keyword}} products
        WHERE id = 134;
      gaps:
        - id: column
          accepted: [stock, products.stock]
          mistakes:
            - answers: [quantity, count, amount]
              explanation: The meaning is close, but a query must use a column's exact name.
            - answers: ["*"]
              explanation: That returns every column. Name the one that Rosa needs.
            - answers: [id]
              explanation: That number identifies the product. It does not count anything.
          explanation: The stock column holds the units left to sell.
        - id: keyword
          accepted: [FROM]
          mistakes:
            - answers: [IN, OF, TABLE]
              explanation: That reads well in English, but SQL has one fixed word for naming the table.
          explanation: FROM names the table to read.
      hints:
        - One gap is a column, and the other is an SQL word.
        - Which of the four columns would go down after a sale?
        - The second gap introduces the table in every query that you have seen.
      explanation: The query reads two columns of one row, found by its primary key.
  - id: sql-select.who-is-wrong
    kind: task
    task:
      type: single
      prompt: You check two more products while you are there. What do you report?
      evidence: |
        ```sql run
        SELECT id, name, stock
        FROM products
        WHERE id = 134;
        ```

        | id | name | stock |
        | --- | --- | --- |
        | 134 | Pillow mist | 2 |

        Bed socks have `id` 133 and `stock` 73, and Rosa's screen says **133** left. The Rain sound machine has `id` 135 and `stock` 13, and her screen says **135** left.
      options:
        - id: wrong-column
          text: The screen shows each product's ID in place of its stock
          correct: true
          explanation: All three numbers on the screen equal the product's ID. The saved stock of Pillow mist matches the shelf.
        - id: saved-wrongly
          text: The database has saved too much stock for them
          explanation: The stock column says 2, and so does Rosa's shelf. The saved fact is right.
        - id: adds-132
          text: The screen adds 132 to the stock of each product
          explanation: That fits Pillow mist only. Bed socks would then show 205.
        - id: old-number
          text: The screen still shows the stock from last week
          explanation: That could explain one number. It does not explain three that each equal another column.
      hints:
        - Compare the shelf with the database first, then the database with the screen.
        - Look at the three numbers on the screen. Do they look like real counts?
        - Each of them appears somewhere else in its product's row.
      explanation: The data is saved correctly and shown wrongly. That tells Tomas to look at the screen's code and leave the data alone.
resolution:
  time: "22:41"
  title: The shelf was right
  body: The new screen read the `id` column where it should have read `stock`. Tomas changes one word, and Rosa's screen says two. Nobody had to recount the warehouse, because you showed that the saved numbers were never wrong. You can now look up a row and tell a saving defect from a display defect.
cards:
  - id: sql-select.card-row-column
    front: In a table of orders, what is a row and what is a column?
    back: A row is one order. A column is one fact that every order has, such as its status.
  - id: sql-select.card-primary-key
    front: What is a primary key for?
    back: It identifies one row. No two rows of a table share it.
  - id: sql-select.card-star
    front: What does `SELECT *` ask for?
    back: Every column of the table.
  - id: sql-select.card-limit
    front: What does `LIMIT 10` do?
    back: It returns at most ten rows.
  - id: sql-select.card-why
    front: A screen shows a wrong value. What does the database tell you?
    back: Whether the value was saved wrongly or only shown wrongly.
questions:
  - id: sql-select.question-key
    prompt: Which column would make the best primary key for a table of orders?
    options:
      - id: number
        text: The number given to the order
        correct: true
        explanation: Each order has one, and no other order shares it.
      - id: email
        text: The buyer's email address
        explanation: It identifies a customer, who may place many orders.
      - id: time
        text: The time of the order
        explanation: Two people can order in the same second.
      - id: total
        text: The order's total in cents
        explanation: Many orders cost exactly the same.
  - id: sql-select.question-shape
    prompt: The `categories` table has 6 rows and 2 columns. What does `SELECT name FROM categories LIMIT 10;` return?
    options:
      - id: six-by-one
        text: 6 rows with 1 column
        correct: true
        explanation: You named one column, and LIMIT is only an upper limit.
      - id: ten-by-one
        text: 10 rows with 1 column
        explanation: LIMIT cannot add rows that do not exist.
      - id: six-by-two
        text: 6 rows with 2 columns
        explanation: You get only the columns that you name. The star would give both.
      - id: refused
        text: An error about the limit
        explanation: Having fewer rows than the limit is normal.
  - id: sql-select.question-lost-phone
    prompt: You save a new phone number, and the page says “Saved”. The customer's row still holds the old number. What have you learned?
    options:
      - id: not-saved
        text: The change never reached that row, despite the message
        correct: true
        explanation: The page made a claim, and the database does not support it.
      - id: display
        text: The change was saved, and the page shows it wrongly
        explanation: A display defect leaves the right value in the database. Here the old one is there.
      - id: query-undid
        text: Your query put the old number back into the row
        explanation: A query that only selects changes nothing.
      - id: nothing
        text: Nothing, because the page's message matters more
        explanation: The message is the thing under test. The shop will use what is saved.
  - id: sql-select.question-two-columns
    prompt: Which query lists the name and city of every customer?
    options:
      - id: commas
        text: "`SELECT name, city FROM customers;`"
        correct: true
        explanation: Columns are separated by commas, and the table follows FROM.
      - id: and
        text: "`SELECT name AND city FROM customers;`"
        explanation: AND does not make a list. Columns need commas.
      - id: swapped
        text: "`SELECT customers FROM name, city;`"
        explanation: The columns and the table have changed places.
      - id: no-table
        text: "`SELECT name, city WHERE customers;`"
        explanation: WHERE chooses rows. The table is named with FROM.
  - id: sql-select.question-first-look
    prompt: You have never seen the `payments` table, and it may be huge. What is a good first query?
    options:
      - id: few-rows
        text: "`SELECT * FROM payments LIMIT 5;`"
        correct: true
        explanation: You see every column and a few examples, without fetching the whole table.
      - id: everything
        text: "`SELECT * FROM payments;`"
        explanation: This fetches every row, which can be slow for you and for others.
      - id: ids
        text: "`SELECT id FROM payments LIMIT 5;`"
        explanation: Five keys tell you nothing about the other columns.
      - id: guess
        text: "`SELECT * FROM payments WHERE id = 5;`"
        explanation: You do not know the keys yet. This table may have no row 5.

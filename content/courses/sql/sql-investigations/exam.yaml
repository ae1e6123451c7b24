- id: sql-find-order.exam-one-letter
  lesson: sql-find-order
  prompt: A caller's surname is either Larsen or Larson. Which pattern finds both, and the fewest other names?
  options:
    - id: underscore
      text: "`'% Lars_n'`"
      correct: true
      explanation: The underscore stands for the one doubtful letter.
    - id: wide
      text: "`'% Lars%'`"
      explanation: This finds both, but also Larsson and any other ending.
    - id: two
      text: "`'% Lars__n'`"
      explanation: Two underscores need two characters, so it finds neither.
    - id: slash
      text: "`'% Larse/on'`"
      explanation: A slash is an ordinary character in a pattern.
- id: sql-find-order.exam-quote-error
  lesson: sql-find-order
  prompt: "`WHERE name = 'Beginner's telescope'` gives a syntax error. What is the cause?"
  options:
    - id: apostrophe
      text: The apostrophe ends the text early
      correct: true
      explanation: Inside text, it must be typed twice.
    - id: space
      text: Text with a space needs LIKE
      explanation: An equals sign handles spaces.
    - id: capital
      text: The capital letter does not match
      explanation: A mismatch would give no rows, not an error.
    - id: missing
      text: The table has no product of that name
      explanation: A search for something missing gives no rows, not an error.
- id: sql-find-order.exam-latest-of-customer
  lesson: sql-find-order
  prompt: Which ending of a query on `orders` gives the most recent order of customer 40?
  options:
    - id: right
      text: "`WHERE customer_id = 40 ORDER BY created_at DESC LIMIT 1`"
      correct: true
      explanation: It keeps that customer's orders, and takes the latest.
    - id: oldest
      text: "`WHERE customer_id = 40 ORDER BY created_at ASC LIMIT 1`"
      explanation: This is their first order.
    - id: own-id
      text: "`WHERE id = 40 ORDER BY created_at DESC LIMIT 1`"
      explanation: This looks for order number 40.
    - id: dearest
      text: "`WHERE customer_id = 40 ORDER BY total_cents DESC LIMIT 1`"
      explanation: This is their most expensive order.
- id: sql-find-order.exam-vanished-order
  lesson: sql-find-order
  prompt: An order placed ten minutes ago is in `orders`. It disappears from your result when you add `JOIN shipments`. What does that suggest?
  options:
    - id: not-shipped
      text: It has no row in the shipments table yet
      correct: true
      explanation: A plain join keeps only orders with a match.
    - id: deleted
      text: It was deleted between the queries
      explanation: The join explains it without any change to the data.
    - id: not-delivered
      text: Its shipment has no delivery time
      explanation: The row would still match, and show NULL in that column.
    - id: two-parcels
      text: It was sent in two parcels
      explanation: Then it would appear twice.
- id: sql-find-order.exam-lower
  lesson: sql-find-order
  prompt: An email was saved as `Ana.Reed@mail.example`. Which condition finds it in PostgreSQL?
  options:
    - id: both-lower
      text: "`LOWER(email) = 'ana.reed@mail.example'`"
      correct: true
      explanation: Both sides are now in small letters.
    - id: capitals-right
      text: "`LOWER(email) = 'Ana.Reed@mail.example'`"
      explanation: The left side has lost its capitals, and the right side has not.
    - id: wrong-side
      text: "`email = LOWER('Ana.Reed@mail.example')`"
      explanation: The saved value still has capitals.
    - id: like
      text: "`email LIKE 'ana.reed@mail.example'`"
      explanation: This works in SQLite, but PostgreSQL's LIKE minds the case.
- id: sql-find-order.exam-weak-clue
  lesson: sql-find-order
  prompt: A ticket gives only a first name and “about $25”. Your search returns six orders from four customers. What is the best next step?
  options:
    - id: ask
      text: Ask for the email address or the date
      correct: true
      explanation: You need another fact before you can pick a row.
    - id: closest
      text: Take the total that is closest to $25.00
      explanation: A rough amount cannot choose between near matches.
    - id: first
      text: Take the first row that was returned
      explanation: Without sorting, its position means nothing.
    - id: read-out
      text: Read all six orders to the customer
      explanation: That gives away other people's purchases.
- id: sql-null-traps.exam-not-express
  lesson: sql-null-traps
  prompt: Of 50 rows, 10 have the carrier Comet, 25 have Owl and 15 have NULL. How many pass `carrier <> 'Comet'`?
  options:
    - id: twenty-five
      text: "25"
      correct: true
      explanation: The NULL rows compare as unknown and are dropped.
    - id: forty
      text: "40"
      explanation: That includes the NULL rows, which need IS NULL.
    - id: fifteen
      text: "15"
      explanation: Those are the NULL rows, which do not pass.
    - id: zero
      text: "0"
      explanation: A NULL affects only its own row here. It is NOT IN that one NULL can spoil.
- id: sql-null-traps.exam-sudden-empty
  lesson: sql-null-traps
  prompt: A report uses `id NOT IN (SELECT customer_id FROM orders)`. It has been empty since guests were allowed to order without an account. Why?
  options:
    - id: null-in-list
      text: Guest orders put a NULL into the list
      correct: true
      explanation: With a NULL in the list, NOT IN is never true.
    - id: all-ordered
      text: Guest orders count for every customer
      explanation: A NULL matches no customer. It makes the test unknown.
    - id: too-long
      text: The list has become too long to search
      explanation: A long list may be slow, but it gives the right answer.
    - id: repeats
      text: The list now holds repeated values
      explanation: Repeats make no difference to IN or NOT IN.
- id: sql-null-traps.exam-coalesce-empty
  lesson: sql-null-traps
  prompt: A phone is saved as an empty string. What does `COALESCE(phone, 'none')` return?
  options:
    - id: empty
      text: The empty string
      correct: true
      explanation: It is not NULL, so it is returned as it is.
    - id: none
      text: The text “none”
      explanation: The replacement is used only for NULL.
    - id: no-value
      text: A NULL value
      explanation: COALESCE gives NULL only when all of its values are NULL.
    - id: error
      text: An error message
      explanation: An empty string is a valid text.
- id: sql-null-traps.exam-count-gap
  lesson: sql-null-traps
  prompt: In `shipments`, `COUNT(*)` is 300 and `COUNT(delivered_at)` is 280. What are the other 20?
  options:
    - id: no-time
      text: Rows with no delivery time
      correct: true
      explanation: Counting a column skips its NULLs.
    - id: same-time
      text: Rows that share a delivery time
      explanation: Repeats are skipped only with DISTINCT.
    - id: unshipped
      text: Orders that have no shipment row
      explanation: They are in neither count.
    - id: late
      text: Rows that were delivered late
      explanation: A late time is still a value.
- id: sql-null-traps.exam-unrated
  lesson: sql-null-traps
  prompt: A change saves “not rated” as 0 instead of NULL. Ratings run from 1 to 5. What happens to AVG for a product with both kinds of row?
  options:
    - id: falls
      text: It falls, as the zeros now count
      correct: true
      explanation: NULL was skipped. Zero is a value.
    - id: same
      text: It stays, as zeros are skipped too
      explanation: Only NULL is skipped.
    - id: rises
      text: It rises, as more rows now count
      explanation: The sum is the same and is divided by more.
    - id: null-result
      text: It becomes NULL for that product
      explanation: There are values to average, so there is a result.
- id: sql-null-traps.exam-valid-coupons
  lesson: sql-null-traps
  prompt: A coupon with NULL in `expires_on` never expires. Which filter finds all coupons that are valid on May 1?
  options:
    - id: or-is-null
      text: "`expires_on >= '2026-05-01' OR expires_on IS NULL`"
      correct: true
      explanation: It asks for the rows without a date by name.
    - id: and-is-null
      text: "`expires_on >= '2026-05-01' AND expires_on IS NULL`"
      explanation: No row has both a date and no date.
    - id: equals-null
      text: "`expires_on >= '2026-05-01' OR expires_on = NULL`"
      explanation: The second half is never true.
    - id: not-expired
      text: "`NOT (expires_on < '2026-05-01')`"
      explanation: The opposite of unknown is unknown, so those rows are still dropped.
- id: sql-totals.exam-revenue-doubled
  lesson: sql-totals
  prompt: A revenue report nearly doubles on the day that product names are added to it. Sales were normal. What do you suspect?
  options:
    - id: fan-out
      text: Order totals repeat for each item
      correct: true
      explanation: Product names need a join to the items, which multiplies the order rows.
    - id: units
      text: Cents are now shown as dollars
      explanation: That would multiply it by a hundred.
    - id: lost-rows
      text: The join drops orders with no items
      explanation: That would lower the figure.
    - id: charged-twice
      text: Customers are now charged twice
      explanation: A change to a report does not charge anyone.
- id: sql-totals.exam-cancel-out
  lesson: sql-totals
  prompt: For one day, the sum of payments equals the sum of order totals. Which fault could still be there?
  options:
    - id: swapped
      text: Two orders were charged each other's amounts
      correct: true
      explanation: The two errors cancel, so only a row-by-row check shows them.
    - id: one-low
      text: Just one order was charged a dollar too little
      explanation: The sums would differ by a dollar.
    - id: one-twice
      text: Just one order was charged a second time
      explanation: The payments would add up to more.
    - id: all-high
      text: Every order was charged one cent too much
      explanation: Errors in one direction add up.
- id: sql-totals.exam-one-direction
  lesson: sql-totals
  prompt: A nightly check lists rows `WHERE paid_cents < total_cents`. Which wrong payment does it miss?
  options:
    - id: over
      text: $60 paid for a $50 order
      correct: true
      explanation: It looks in one direction only. Not equal would find both.
    - id: under
      text: $40 paid for a $50 order
      explanation: This is less than the total, so it is listed.
    - id: cent
      text: $49.99 paid for a $50 order
      explanation: One cent less is still less.
    - id: zero
      text: $0 paid for a $50 order
      explanation: Zero is a value below the total, so it is listed.
- id: sql-totals.exam-gap-size
  lesson: sql-totals
  prompt: Nine totals are wrong. Each is exactly $5.00 too high, and each belongs to a member, whose $5.00 delivery should be free. Where do you look first?
  options:
    - id: fee
      text: At the rule that sets members' delivery fee
      correct: true
      explanation: The size of the gap and the shared fact both point there.
    - id: rounding
      text: At the rounding of members' prices
      explanation: Rounding gives gaps of a cent or so.
    - id: quantities
      text: At the quantities on their lines
      explanation: A wrong quantity would give gaps as varied as the prices.
    - id: cards
      text: At the cards that members pay with
      explanation: The total is calculated before any card is used.
- id: sql-totals.exam-rebuild
  lesson: sql-totals
  prompt: An order has 2 mugs at 1500 cents each and 3 teas at 650. Its saved subtotal is 2150. What did the shop probably do?
  options:
    - id: no-quantities
      text: It added the prices and ignored the quantities
      correct: true
      explanation: 1500 and 650 make 2150. The right subtotal is 4950.
    - id: one-line
      text: It counted the mugs and left out the teas
      explanation: That would give 3000.
    - id: coupon
      text: It took a 1000-cent coupon off the subtotal
      explanation: That would give 3950.
    - id: teas-only
      text: It counted the teas and left out the mugs
      explanation: That would give 1950.
- id: sql-totals.exam-percentage
  lesson: sql-totals
  prompt: In SQLite or PostgreSQL, 30 of 120 orders were returned. Why does `30 / 120 * 100` give 0?
  options:
    - id: whole-numbers
      text: The division drops its remainder first
      correct: true
      explanation: 30 / 120 is 0 in whole numbers. Write 100.0 * 30 / 120.
    - id: multiplication-first
      text: The multiplication is always done first
      explanation: Division and multiplication are done from left to right.
    - id: rounded
      text: The final answer is rounded to hundreds
      explanation: The value is already 0 before it is multiplied.
    - id: null-zero
      text: A fraction becomes NULL, shown as 0
      explanation: No value is missing here.
- id: sql-duplicates.exam-business-key
  lesson: sql-duplicates
  prompt: A customer may put each product on their wish list once. What do you group by to find copies?
  options:
    - id: pair
      text: Customer and product
      correct: true
      explanation: That pair is what must not repeat.
    - id: customer
      text: Customer alone
      explanation: That lists everyone who wishes for two different things.
    - id: product
      text: Product alone
      explanation: That lists every product that two people want.
    - id: with-time
      text: Customer, product and time
      explanation: Copies saved a second apart would fall into different groups.
- id: sql-duplicates.exam-trailing-space
  lesson: sql-duplicates
  prompt: Two emails look identical, but GROUP BY keeps them apart. Their lengths are 20 and 21. What is most likely?
  options:
    - id: space
      text: One has an unseen space at its end
      correct: true
      explanation: It is invisible in the result, and TRIM removes it.
    - id: capital
      text: One has a capital letter
      explanation: You would see that, and the lengths would be equal.
    - id: ids
      text: The rows have different IDs
      explanation: IDs matter only if you group by them.
    - id: no-value
      text: One of the two is NULL
      explanation: NULL has no length.
- id: sql-duplicates.exam-count-distinct
  lesson: sql-duplicates
  prompt: A column with no NULLs gives 500 for `COUNT(*)` and 497 for `COUNT(DISTINCT code)`. What is certain?
  options:
    - id: three-extra
      text: Three rows are extra copies
      correct: true
      explanation: They may be copies of one, two or three codes.
    - id: three-pairs
      text: Three codes each appear twice
      explanation: That is possible, but so is one code appearing four times.
    - id: one-triple
      text: One code appears three times
      explanation: That would account for only two extra rows.
    - id: three-lost
      text: Three rows have been deleted
      explanation: Deleted rows are in neither count.
- id: sql-duplicates.exam-button
  lesson: sql-duplicates
  prompt: To stop double orders, the app now disables its button after one tap. What can still create a copy?
  options:
    - id: retry
      text: An automatic retry of the request
      correct: true
      explanation: It needs no tap. The server or the database must refuse the repeat.
    - id: taps
      text: More taps on the disabled button
      explanation: This is the one route that the change closes.
    - id: history
      text: Opening the list of orders twice
      explanation: Reading saves nothing.
    - id: report
      text: A join that repeats the order's row
      explanation: That repeats it in a result, not in the table.
- id: sql-duplicates.exam-false-alarm
  lesson: sql-duplicates
  prompt: Which pair of payment rows shows that a customer was charged twice for one order?
  options:
    - id: two-captured
      text: Order 6401 captured, order 6401 captured
      correct: true
      explanation: Money was taken twice for the same order.
    - id: declined-first
      text: Order 6402 declined, order 6402 captured
      explanation: Only the second attempt took money.
    - id: two-declined
      text: Order 6403 declined, order 6403 declined
      explanation: No money was taken.
    - id: two-orders
      text: Order 6404 captured, order 6405 captured
      explanation: Each order was charged once.

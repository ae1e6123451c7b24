- id: sql-orphans.exam-direction
  lesson: sql-orphans
  prompt: Payments `p` point to orders `o`. Which join and filter find payments whose order is missing?
  options:
    - id: from-child
      text: Payments LEFT JOIN orders, where `o.id` is NULL
      correct: true
      explanation: It keeps every payment and tests the parent's key.
    - id: from-parent
      text: Orders LEFT JOIN payments, where `p.id` is NULL
      explanation: This finds orders that have no payment.
    - id: inner
      text: Payments JOIN orders, where `o.id` is NULL
      explanation: The plain join has already dropped them.
    - id: own-key
      text: Payments LEFT JOIN orders, where `p.order_id` is NULL
      explanation: An orphan still holds a number there.
- id: sql-orphans.exam-symptom
  lesson: sql-orphans
  prompt: An order's page says “3 items” at the top and lists only two. The table has three lines for it. What is a likely cause?
  options:
    - id: orphan-line
      text: One line points to a deleted product
      correct: true
      explanation: The count reads the lines alone. The list joins them to products.
    - id: orphan-order
      text: The order points to a deleted customer
      explanation: That would affect the whole order, not one line.
    - id: fan-out
      text: A join repeats one of the order's lines
      explanation: The list would then be longer.
    - id: cascade
      text: A cascade has deleted one of the lines
      explanation: All three lines are still in the table.
- id: sql-orphans.exam-cascade-risk
  lesson: sql-orphans
  prompt: Deletes cascade from categories to products, and from products to reviews. You delete a category. What should you expect?
  options:
    - id: all-gone
      text: Its products and their reviews go too
      correct: true
      explanation: A cascade continues through every key that is set to cascade.
    - id: one-level
      text: Its products go, and their reviews stay
      explanation: Deleting each product starts the next cascade.
    - id: refused
      text: It is refused while it has products
      explanation: That is what restrict does.
    - id: nulls
      text: Its products stay, with no category
      explanation: That is what set NULL does.
- id: sql-orphans.exam-refused-insert
  lesson: sql-orphans
  prompt: You insert a review for product 999, which does not exist. The database refuses with a foreign key error. What is your verdict?
  options:
    - id: working
      text: The foreign key is working correctly
      correct: true
      explanation: It has just prevented an orphan.
    - id: should-create
      text: The product should have been created
      explanation: A foreign key checks for a parent. It never makes one.
    - id: should-null
      text: The key should have been set to NULL
      explanation: Set NULL is about deleting a parent, not inserting a child.
    - id: has-orphans
      text: The table already holds orphans
      explanation: The error is about your row only.
- id: sql-orphans.exam-childless
  lesson: sql-orphans
  prompt: Which of these missing rows is a defect at Moonbasket?
  options:
    - id: paid-no-lines
      text: A paid order has no lines
      correct: true
      explanation: Somebody has paid for nothing. This parent must have a child.
    - id: no-reviews
      text: A product has no reviews
      explanation: Reviews are optional.
    - id: no-shipment
      text: A new order has no shipment
      explanation: It gets one when it leaves.
    - id: no-orders
      text: A customer has no orders
      explanation: People can open an account and never buy.
- id: sql-orphans.exam-old-orphans
  lesson: sql-orphans
  prompt: Key checks were off during an import, and are now on again. New bad rows are refused. What do you still need to do?
  options:
    - id: search
      text: Search the imported rows for orphans
      correct: true
      explanation: Turning checks on need not examine rows that are already there.
    - id: nothing
      text: Nothing, since the checks removed them
      explanation: Checks refuse changes. They delete nothing.
    - id: null-keys
      text: Search the imported rows for NULL keys
      explanation: An orphan's key has a value.
    - id: count
      text: Compare the row count with the import file
      explanation: Orphans count like any other row.
- id: sql-time-zones.exam-ahead
  lesson: sql-time-zones
  prompt: Tokyo is 9 hours ahead of UTC. At what UTC time does March 10 begin there?
  options:
    - id: previous-day
      text: March 9 at 15:00
      correct: true
      explanation: Tokyo reaches midnight nine hours before UTC does.
    - id: added
      text: March 10 at 09:00
      explanation: That would be right for a place nine hours behind.
    - id: same
      text: March 10 at 00:00
      explanation: It is already 09:00 in Tokyo by then.
    - id: day-end
      text: March 10 at 15:00
      explanation: That is when March 10 ends there.
- id: sql-time-zones.exam-days-and-month
  lesson: sql-time-zones
  prompt: A month's report is lower than the sum of its daily reports, by exactly the last day's orders. What is the likely cause?
  options:
    - id: ends-early
      text: Its range ends as the last day begins
      correct: true
      explanation: A plain date marks the start of that day.
    - id: zone
      text: It uses another zone than the daily reports
      explanation: That would shift a few hours at both ends, not one whole day.
    - id: overlap
      text: The daily ranges overlap at each midnight
      explanation: That would double only orders placed at exactly midnight.
    - id: clocks
      text: The clocks changed during that month
      explanation: That concerns one hour.
- id: sql-time-zones.exam-winter-only
  lesson: sql-time-zones
  prompt: Chicago times on receipts were right all summer. Since November they have all been one hour ahead. What do you suspect?
  options:
    - id: fixed-offset
      text: The code always subtracts the same offset
      correct: true
      explanation: The real offset changed when daylight saving time ended.
    - id: utc
      text: The code prints plain UTC
      explanation: That would be several hours off, all year.
    - id: utc-changed
      text: UTC changed to winter time
      explanation: UTC has no summer or winter time.
    - id: drift
      text: The server's clock runs too fast
      explanation: That would grow slowly, not jump by exactly an hour.
- id: sql-time-zones.exam-fraction
  lesson: sql-time-zones
  prompt: PostgreSQL reports run from `00:00:00` to `23:59:59` of each day, both included. Which order is in no report?
  options:
    - id: fraction
      text: One at 23:59:59.6
      correct: true
      explanation: It is after one range's end and before the next one's start.
    - id: midnight
      text: One at 00:00:00.0
      explanation: That is the included start.
    - id: last-second
      text: One at 23:59:59.0
      explanation: That is the included end.
    - id: first-fraction
      text: One at 00:00:00.6
      explanation: That is just inside the range.
- id: sql-time-zones.exam-delivered-first
  lesson: sql-time-zones
  prompt: Some same-day parcels seem to arrive up to five hours before they left. Our Chicago shop saves UTC, and the carrier sends the arrival time. What do you check?
  options:
    - id: local-time
      text: Whether the carrier sends local time
      correct: true
      explanation: A Chicago time saved as UTC looks five or six hours too early.
    - id: swapped
      text: Whether the day and month are swapped
      explanation: That would move dates by weeks or months.
    - id: fractions
      text: Whether fractions of a second are lost
      explanation: That changes a time by less than a second.
    - id: nulls
      text: Whether the arrival time is NULL
      explanation: A NULL would not compare as earlier.
- id: sql-time-zones.exam-coupon-end
  lesson: sql-time-zones
  prompt: A coupon is valid through July 31 in Chicago, 5 hours behind UTC. Which Chicago time shows whether the shop wrongly uses the UTC date?
  options:
    - id: evening
      text: July 31 at 21:00
      correct: true
      explanation: It should work, but UTC has already reached August 1.
    - id: morning
      text: July 31 at 09:00
      explanation: It is July 31 in both zones.
    - id: after
      text: August 1 at 00:30
      explanation: It is August 1 in both zones, so both versions refuse it.
    - id: day-before
      text: July 30 at 23:30
      explanation: The dates differ, but the coupon is valid on both.
- id: sql-transactions.exam-stray-semicolon
  lesson: sql-transactions
  prompt: With autocommit on, someone runs `UPDATE products SET stock = 0; WHERE id = 104;` one statement at a time. What happens?
  options:
    - id: all-then-error
      text: Every product changes, then an error appears
      correct: true
      explanation: The first semicolon ends a complete UPDATE that has no filter.
    - id: one
      text: Product 104 changes, and no other product does
      explanation: The filter is not part of the UPDATE.
    - id: error-only
      text: An error appears, and no product changes
      explanation: The first statement was valid and has been saved.
    - id: undone
      text: Every product changes, then the error undoes it
      explanation: There is no open transaction to undo.
- id: sql-transactions.exam-count-after
  lesson: sql-transactions
  prompt: A table has 10 rows. You run BEGIN, insert 3 rows, delete 1, and run ROLLBACK. How many rows are there now?
  options:
    - id: ten
      text: "10"
      correct: true
      explanation: Everything since BEGIN is undone.
    - id: thirteen
      text: "13"
      explanation: A rollback undoes the whole transaction, not only its last statement.
    - id: twelve
      text: "12"
      explanation: That is the count just before the rollback.
    - id: nine
      text: "9"
      explanation: Deletes are undone just like inserts.
- id: sql-transactions.exam-screen-test
  lesson: sql-transactions
  prompt: You need to see the website's sold-out label on shared staging. Which plan works and leaves things as they were?
  options:
    - id: commit-restore
      text: Note the stock, set 0, commit, look, restore it
      correct: true
      explanation: The site can see the change, and you know what to put back.
    - id: open
      text: Begin, set 0, look at the website, roll back
      explanation: The site cannot see an uncommitted change.
    - id: late-rollback
      text: Begin, set 0, commit, look at the website, roll back
      explanation: A rollback cannot undo a commit.
    - id: no-note
      text: Set 0, commit, look, set the stock to 100
      explanation: You have not restored the original value.
- id: sql-transactions.exam-aborted
  lesson: sql-transactions
  prompt: In PostgreSQL, a typo causes an error inside your transaction. Now even correct queries are refused. What do you do?
  options:
    - id: rollback
      text: Roll back and start again
      correct: true
      explanation: The failed transaction must end before you can continue.
    - id: commit
      text: Commit to keep the earlier changes
      explanation: A failed transaction cannot be saved. PostgreSQL rolls it back.
    - id: retype
      text: Run the corrected statement
      explanation: It is refused like all the others.
    - id: wait
      text: Wait for a lock to be released
      explanation: A lock makes a statement wait. It does not refuse every query.
- id: sql-transactions.exam-cleanup
  lesson: sql-transactions
  prompt: You made test coupons on a shared staging database. What is the safest way to pick the rows to delete?
  options:
    - id: keys
      text: By the exact codes that you inserted
      correct: true
      explanation: Your own keys cannot match anyone else's rows.
    - id: word
      text: By any code that contains the word TEST
      explanation: Other testers label their data too, and CONTEST would match.
    - id: today
      text: By everything that was created today
      explanation: You were not the only one working today.
    - id: unused
      text: By every coupon that no order has used
      explanation: Real coupons can be unused too.
- id: sql-migrations.exam-reverse
  lesson: sql-migrations
  prompt: Old keys EXCEPT new keys is empty. New keys EXCEPT old keys returns two. What does that mean?
  options:
    - id: extra
      text: The new table has two keys with no source
      correct: true
      explanation: They exist only on the new side.
    - id: lost
      text: Two old rows were never copied across
      explanation: They would appear in the first result.
    - id: doubled
      text: Two old rows were each copied a second time
      explanation: Their keys would be on both sides, so neither result would show them.
    - id: changed
      text: Two rows arrived with a different street
      explanation: These queries compare only keys.
- id: sql-migrations.exam-every-thousandth
  lesson: sql-migrations
  prompt: After a migration, exactly the rows 1000, 2000 and 3000 are missing. What do you suspect?
  options:
    - id: batches
      text: A gap where the batches meet
      correct: true
      explanation: Such regular losses point to the edges of the batches.
    - id: crash
      text: A crash partway through the run
      explanation: That would lose everything after one point.
    - id: accents
      text: Accents in those rows' names
      explanation: Those would be scattered through the table.
    - id: truncation
      text: A column that is too short
      explanation: Long values do not fall on every thousandth row.
- id: sql-migrations.exam-type
  lesson: sql-migrations
  prompt: A migration will store phone numbers as integers. Which test value is most likely to be damaged?
  options:
    - id: zero-first
      text: "0205550147"
      correct: true
      explanation: A number does not keep a zero at its front.
    - id: zero-last
      text: "2025550140"
      explanation: A zero at the end is part of the number's value.
    - id: zeros-inside
      text: "2005550100"
      explanation: Zeros inside a number are kept.
    - id: repeated
      text: "2125550111"
      explanation: Repeated digits cause no trouble.
- id: sql-migrations.exam-dollars-to-cents
  lesson: sql-migrations
  prompt: A migration converts prices from dollars to cents. Which check tests the values best?
  options:
    - id: per-row
      text: Join on the key, and compare each with 100 times the old
      correct: true
      explanation: It tests the promised conversion on every row.
    - id: unchanged
      text: Join on the key, and check that each price is unchanged
      explanation: The numbers are meant to change.
    - id: counts
      text: Check that the two tables have the same number of rows
      explanation: Counts say nothing about values.
    - id: sample
      text: Read the first ten prices, and see that they look sensible
      explanation: Ten rows miss a fault that affects only some prices.
- id: sql-migrations.exam-when
  lesson: sql-migrations
  prompt: A plan says to copy the data, drop the old table, and then test. What is wrong with it?
  options:
    - id: no-source
      text: The test has no source to compare with
      correct: true
      explanation: Check first, and drop only when everything has passed.
    - id: test-first
      text: All the checks belong before the copy
      explanation: There would be no new data to check yet.
    - id: drop-first
      text: The drop should come before the copy
      explanation: Then there would be nothing to copy.
    - id: fine
      text: Nothing, if the copy ended with no errors
      explanation: Lost rows and damaged values often raise no error.
- id: sql-migrations.exam-second-run
  lesson: sql-migrations
  prompt: A migration stopped halfway, and was started again from the beginning. It then finished. Which fault is now most likely?
  options:
    - id: first-half-doubled
      text: Rows from the first half were copied twice
      correct: true
      explanation: The first run may have saved them already. Count the distinct keys.
    - id: second-half-doubled
      text: Rows from the second half are doubled
      explanation: Only the second run reached them.
    - id: second-half-lost
      text: Rows from the second half are missing
      explanation: The second run went to the end.
    - id: first-half-lost
      text: Rows from the first half are missing
      explanation: Both runs handled them.

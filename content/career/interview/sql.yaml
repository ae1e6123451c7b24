id: sql
title: SQL and data
order: 6
kind: technical
icon: server
questions:
  - id: sql.why-sql
    lesson: sql-select
    prompt: Why does a manual tester need SQL?
    points:
      - text: To confirm that an action stored the right data
        cues: data/order/record/it saved/stored/written, check data/database/record, behind scenes, really/actually database/table/went
      - text: To find or prepare test data
        cues: find/prepare/create/set/insert data/accounts/user, look user/order up, get/pull test data
      - text: To locate a bug by comparing the screen with the database
        cues: screen/ui/frontend/page database/table/match/compare, investigate, root cause, narrow down, where bug comes/is/lies, match/matches shown/shows/see
    follow_up: What would you never run on a production database?
    strong_answer: The screen can say thank you while the database holds something else. With SQL I can confirm that an order was stored once, with the right total and status. I also use it to find test data, like a customer with no orders. And when a number looks wrong, I compare the page with the table, which tells the developer whether the bug is in saving it or in showing it.

  - id: sql.joins
    lesson: sql-join
    prompt: What is the difference between an inner join and a left join?
    points:
      - text: An inner join returns only rows that match in both tables
        cues: only match/matching/both, match/matching/exist both, in both, overlap/intersection/common
      - text: A left join keeps every row of the first table
        cues: all/every/everything left/first table/rows/from, keeps/keep all/every, even not match/orders
      - text: Missing matches come back as NULL, which helps to find gaps
        cues: null/empty/blank
    follow_up: How would you list the customers who have never ordered?
    strong_answer: An inner join returns only the rows that have a match in both tables, so joining customers to orders gives just the customers who have ordered. A left join keeps every row from the first table, and where there is no match the other columns are NULL. That is useful in testing, because filtering on that NULL shows what is missing, such as orders with no payment.

  - id: sql.where-having
    lesson: sql-aggregates
    prompt: How does WHERE differ from HAVING?
    points:
      - text: WHERE filters rows before they are grouped
        cues: before group/grouping/aggregation, where rows/records, where first/individual/before
        lesson: sql-where
      - text: HAVING filters the groups afterwards
        cues: after group/grouping/aggregation, having groups/grouped, having after/afterwards/results
      - text: HAVING can use an aggregate such as COUNT or SUM
        cues: count/sum/aggregate/average
    follow_up: Can one query have both?
    strong_answer: WHERE filters individual rows before any grouping, and HAVING filters the groups after GROUP BY, so it can use an aggregate like a count or a sum. If I want customers with more than three paid orders, I keep the paid rows with WHERE, group them by customer, and then use HAVING to keep the groups whose count is above three.

  - id: sql.duplicates
    lesson: sql-duplicates
    prompt: How would you find duplicate email addresses in a table?
    points:
      - text: Group the rows by email
        cues: group
      - text: Count each group and keep those above one
        cues: count more/greater/above/over/bigger/having, count 1/2/twice
      - text: Allow for differences in case and spaces
        cues: lower/lowercase/uppercase/capital/trim/spaces, case sensitive/insensitive
    follow_up: You found twelve. What goes in the bug report?
    strong_answer: I would select the email and a count from the customers table, group by email, and keep the groups having a count greater than one. I would group on the trimmed, lower case address, because the same email with a capital letter or a trailing space is the usual way that duplicates get in. Then I look at when those rows were created, for a clue to the cause.

  - id: sql.null
    lesson: sql-where
    prompt: What is NULL, and how do you search for it?
    points:
      - text: It means that a value is missing or unknown
        cues: missing/unknown/absent/absence, not value/data, nothing there/stored/entered, not filled/set, not been set/entered/filled, blank/nothing
      - text: It is not the same as zero or empty text
        cues: 0/zero, empty string/text
      - text: You need IS NULL, because an equals sign never matches it
        cues: equals/equal, use/write/where is null, say/put/type is null
    follow_up: Does COUNT of a column include the rows where it is NULL?
    strong_answer: NULL means that the value is missing or unknown. It is not zero and it is not an empty string, so a NULL discount and a discount of zero are different facts. To find it I write IS NULL, because a comparison with an equals sign is never true for it and just returns no rows. It also drops out of not equal filters, which hides rows from many reports.

  - id: sql.keys
    lesson: sql-join
    prompt: What are primary and foreign keys?
    points:
      - text: A primary key identifies each row uniquely
        cues: unique/uniquely/identifies/identifier, id every/each row/record, not 2 same
      - text: A foreign key points to a row in another table
        cues: another/other/different table, links/connects/references/points/refers table/primary, link/connect/tie/relate tables/together
      - text: They keep data consistent, so that no row points to nothing
        cues: integrity/orphan/consistent, not exist/exists, order customer, relationship, not delete/deleted while/if
        lesson: sql-orphans
    follow_up: What should happen to the orders when their customer is deleted?
    strong_answer: A primary key uniquely identifies each row in a table, like the ID of a customer. A foreign key is a column that points to a row in another table, like the customer ID on an order. They are what I join on, and they keep the data consistent, because an order cannot belong to a customer who does not exist. Where that rule is missing, I look for orphan rows.

  - id: sql.safe-update
    lesson: sql-transactions
    prompt: You need to change one row in a shared test database. How do you do it safely?
    points:
      - text: Run a SELECT with the same condition first
        cues: select
      - text: Limit the UPDATE with a WHERE on the key
        cues: where id/clause/key/condition, where only/specific/exact/that row
      - text: Use a transaction or a backup, so that it can be undone
        cues: transaction/rollback/backup/commit/undo
      - text: Check the environment and tell those who share it
        cues: tell/ask team/others/colleagues, not production, right/correct environment/database, let/warn others/everyone/team know/first, anyone/anybody using
    follow_up: The result says that 4,000 rows changed. What now?
    strong_answer: I check that I am connected to the right database, and tell the team if the row might be in use. I run a SELECT first, with a WHERE on the ID, and confirm that it returns exactly one row. Then I start a transaction and run the update with the same condition. If it reports one row changed I commit, and otherwise I roll back.

- id: database
  term: database
  definition: An organized store of data that programs save to and read from.
  lesson: sql-select
  clue: Where a shop keeps its facts
- id: sql
  term: SQL
  definition: Structured Query Language. The language for reading and changing data in tables. People say “sequel” or spell out the letters.
  lesson: sql-select
  clue: The language of SELECT and FROM
- id: table
  term: table
  definition: The part of a database that holds all the things of one kind, in rows and columns.
  lesson: sql-select
  clue: Rows and columns, or furniture
- id: row
  term: row
  definition: One thing in a table, such as one order. Also called a record.
  lesson: sql-select
  clue: One record, read across
- id: column
  term: column
  definition: One fact that every row of a table has, such as a price.
  lesson: sql-select
  clue: One fact about every record, read downward
- id: query
  term: query
  definition: A question that asks a database or an API for particular data.
  lesson: sql-select
  clue: A question for a database
- id: primary-key
  term: primary key
  definition: The column, or set of columns, whose value identifies one row of a table.
  lesson: sql-select
- id: clause
  term: clause
  definition: One part of an SQL statement, which starts with a keyword such as FROM or WHERE.
  lesson: sql-where
  clue: One part of a query, or of a contract
- id: filter
  term: filter
  definition: A condition that keeps some items of a list and leaves out the rest.
  lesson: sql-where
  clue: It lets only matching rows through
- id: operator
  term: operator
  definition: A sign or word that compares or combines values, such as =, < or AND.
  lesson: sql-where
  clue: A sign such as equals or less than
- id: wildcard
  term: wildcard
  definition: A character that stands for other characters in a search. In SQL's LIKE, % stands for any number of them.
  lesson: sql-where
  clue: A symbol that matches anything
- id: "null"
  term: "null"
  definition: A marker that means “no value”, written NULL in SQL and null in JSON. It is not zero and not empty text.
  lesson: sql-where
  clue: No value at all, not even zero
- id: ascending
  term: ascending
  definition: Sorted from smallest to largest, earliest to latest, or A to Z. The opposite is descending.
  lesson: sql-where
  clue: Sorted with the smallest first
- id: foreign-key
  term: foreign key
  definition: A column that points to a row of another table by holding its key.
  lesson: sql-join
- id: schema
  term: schema
  definition: A description of how data is arranged. A database's schema lists its tables, columns, types and keys.
  lesson: sql-join
  clue: The plan of a database
- id: orphan
  term: orphan
  definition: A row whose foreign key points to a row that does not exist.
  lesson: sql-join
  clue: A row whose parent is missing
- id: join
  term: join
  definition: The pairing of rows from two tables. A plain, or inner, join keeps only the rows that find a match.
  lesson: sql-join
  clue: It puts two tables side by side
- id: alias
  term: alias
  definition: Another name that a query gives to a table, column or field, for that query only.
  lesson: sql-join
  clue: A short second name
- id: left-join
  term: left join
  definition: A join that keeps every row of the first table, with NULL where the second has no match.
  lesson: sql-join
- id: aggregate
  term: aggregate
  definition: A function that turns many rows into one value, such as COUNT, SUM or MAX.
  lesson: sql-aggregates
  clue: COUNT or SUM, for example
- id: distinct
  term: distinct
  definition: Different from the others. The SQL keyword DISTINCT keeps each different value once.
  lesson: sql-aggregates
  clue: The keyword that ignores repeats
- id: grouping
  term: grouping
  definition: Collecting the rows that share a value, with GROUP BY, to calculate one result for each set.
  lesson: sql-aggregates
  clue: Sorting rows into piles before counting
- id: transaction
  term: transaction
  definition: A set of database changes that are saved together or not at all.
  lesson: sql-aggregates
- id: integrity
  term: integrity
  definition: The state of data that follows its rules and does not contradict itself.
  lesson: sql-aggregates
  clue: What honest people and sound data have

- id: three-valued-logic
  term: three-valued logic
  definition: SQL's rule that a condition is true, false or unknown. A comparison with NULL is unknown.
  lesson: sql-null-traps
- id: empty-string
  term: empty string
  definition: A text with no characters. It is a value, so it is not NULL.
  lesson: sql-null-traps
- id: coalesce
  term: COALESCE
  definition: An SQL function that returns the first of its values that is not NULL.
  lesson: sql-null-traps
  clue: The SQL function that fills in for a missing value
- id: subquery
  term: subquery
  definition: A query in parentheses, whose result another query uses.
  lesson: sql-null-traps
  clue: A SELECT inside a SELECT
- id: reconciliation
  term: reconciliation
  definition: Checking that two records of the same thing, usually money, agree.
  lesson: sql-totals
- id: fan-out
  term: fan-out
  definition: The repeating of a row in a join, once for each row that it matches. It makes sums and counts too large.
  lesson: sql-totals
- id: business-key
  term: business key
  definition: The facts that identify a thing in real life, such as an account's email address. Also called a natural key.
  lesson: sql-duplicates
- id: unique-constraint
  term: unique constraint
  definition: A rule that makes a database refuse a second row with the same values in certain columns.
  lesson: sql-duplicates

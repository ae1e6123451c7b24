- id: anti-join
  term: anti-join
  definition: A query that keeps the rows of one table that have no match in another.
  lesson: sql-orphans
- id: referential-integrity
  term: referential integrity
  definition: The guarantee that every foreign key with a value points to a row that exists.
  lesson: sql-orphans
- id: cascade
  term: cascade
  definition: A foreign key's setting that deletes the child rows when their parent is deleted.
  lesson: sql-orphans
  clue: A delete that flows down to the children
- id: soft-delete
  term: soft delete
  definition: Marking a row as deleted while keeping it in its table.
  lesson: sql-orphans
- id: half-open-range
  term: half-open range
  definition: A range that includes its start and leaves out its end, so that neighboring ranges never overlap.
  lesson: sql-time-zones
- id: utc-offset
  term: UTC offset
  definition: How far a place's clocks are ahead of UTC or behind it.
  lesson: sql-time-zones
- id: daylight-saving-time
  term: daylight saving time
  definition: The moving of clocks forward for the summer, usually by an hour, in some countries.
  lesson: sql-time-zones
- id: autocommit
  term: autocommit
  definition: A mode in which a database saves each statement as soon as it runs.
  lesson: sql-transactions
- id: lock
  term: lock
  definition: A hold that a transaction keeps on data, so that others must wait before they change it.
  lesson: sql-transactions
  clue: It makes other writers wait, and needs no key
- id: migration
  term: migration
  definition: A planned change to a database's structure, or a move of its data into a new shape.
  lesson: sql-migrations
  clue: A move made by data, or by birds
- id: batch
  term: batch
  definition: A set of items that a program handles together, as one part of a larger job.
  lesson: sql-migrations
  clue: One load of rows, or of cookies
- id: truncation
  term: truncation
  definition: The cutting off of a value's end, often because it is too long for its new place.
  lesson: sql-migrations

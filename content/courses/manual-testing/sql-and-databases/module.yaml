id: sql-and-databases
title: SQL and databases
order: 6
lessons: [sql-select, sql-where, sql-join, sql-aggregates]

id: sql-investigations
title: Tickets before midnight
order: 1
lessons: [sql-find-order, sql-null-traps, sql-totals, sql-duplicates]

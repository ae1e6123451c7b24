id: sql-data-quality
title: Tickets until dawn
order: 2
lessons: [sql-orphans, sql-time-zones, sql-transactions, sql-migrations]

# Rows count from 1. `directory` is relative to the home directory.
- file: reading-logs/mail-log.webp
  directory: shop/logs
  commands: [cat mail.log]
  row_count: 9
  marked_rows: [4, 4]
- file: request-ids/one-request.webp
  directory: shop/logs
  commands: [cat request-b41c.log]
  row_count: 8
  marked_rows: [5, 5]
- file: terminal-basics/first-commands.webp
  directory: .
  commands: [pwd, ls, cat notes.txt]
  row_count: 7
  marked_rows: [1, 2]
- file: terminal-basics/moving.webp
  directory: .
  commands: [cd shop, ls -F, cd config, pwd, cd .., pwd]
  row_count: 10
  marked_rows: [7, 9]
- file: grep-and-pipes/grep.webp
  directory: shop/logs
  commands: [grep ERROR orders.log, grep error orders.log, grep 6503 orders.log]
  row_count: 8
  marked_rows: [4, 4]
- file: grep-and-pipes/pipe.webp
  directory: shop/logs
  commands:
    - grep paid orders.log | grep card
    - grep paid orders.log | grep card | wc -l
  row_count: 7
  marked_rows: [5, 6]
- file: commits-and-diffs/log.webp
  directory: shop/code
  commands: [git log --oneline --no-decorate]
  row_count: 7
  marked_rows: [5, 5]
- file: commits-and-diffs/diff.webp
  directory: shop/code
  commands: [git show --oneline c2e4952]
  row_count: 12
  marked_rows: [8, 9]
- file: curl-requests/get.webp
  directory: .
  commands: ['curl -s -H "$AUTH" $API/products/105 | jq']
  row_count: 12
  marked_rows: [1, 1]
- file: curl-requests/verbose.webp
  directory: .
  commands: [curl -v $API/basket]
  row_count: 10
  marked_rows: [10, 10]

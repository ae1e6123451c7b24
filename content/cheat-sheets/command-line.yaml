id: command-line
title: Command line
description: Files, grep, pipes and curl
order: 8
icon: terminal
color: violet
sections:
  - title: Move and read
    body: |
      | Command | Does |
      | --- | --- |
      | `pwd` | Shows where you are |
      | `ls -la` | Lists everything here |
      | `cd logs` | Enters a directory |
      | `cd ..` | Goes up one |
      | `less app.log` | Pages through; `q` quits |
      | `tail -f app.log` | Follows new lines |

      Tab completes a name, and Ctrl+C stops a command. `rm` deletes for good, with no trash.
  - title: Search with grep
    body: |
      | Flag | Does |
      | --- | --- |
      | `-i` | Ignores case |
      | `-v` | Keeps lines that do not match |
      | `-c` | Counts matching lines |
      | `-n` | Adds line numbers |
      | `-B 3` | Adds 3 lines before each match |
      | `-C 3` | Adds 3 lines on each side |
      | `-r` | Searches a whole directory |
    snippets:
      - label: Either of two words
        language: bash
        code: grep -E 'WARN|ERROR' app.log
  - title: Pipes and files
    body: "`|` passes output to the next command. `>` replaces a file, and `>>` adds to its end."
    snippets:
      - label: The last five errors
        language: bash
        code: grep ERROR app.log | tail -n 5
      - label: Count the lines of each log level
        language: bash
        code: |
          cut -d ' ' -f 2 app.log |
            sort | uniq -c | sort -rn
  - title: curl
    body: Set `API` to the API's address and `TOKEN` to your token first. curl exits with 0 even after a 404 or a 500, unless you add `-f`.
    snippets:
      - label: Show the status and headers too
        language: bash
        code: |
          curl -i "$API/products/104" \
            -H "Authorization: Bearer $TOKEN"
      - label: Send JSON
        language: bash
        code: |
          curl "$API/basket/items" \
            -H "Authorization: Bearer $TOKEN" \
            -H 'Content-Type: application/json' \
            -d '{"product_id":104,"quantity":2}'
      - label: Print only the status and time
        language: bash
        code: |
          curl -s -o /dev/null "$API/products" \
            -H "Authorization: Bearer $TOKEN" \
            -w '%{http_code} %{time_total}\n'

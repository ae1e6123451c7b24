id: shell-output
title: Shell commands
description: Predict grep, tail and pipes
order: 6
icon: terminal
color: violet
prompt: How many lines does this print?
evidence: |
  `app.log`

  ```log
  02:10 INFO order 6001 paid
  02:11 WARN stock low
  02:12 ERROR order 6002 declined
  02:13 INFO order 6002 paid
  02:14 ERROR mail timeout
  02:15 INFO error page shown
  ```
hint: Work from left to right. Each command after a `|` sees only what the one before it printed.
items:
  - evidence: |
      ```bash
      grep ERROR app.log
      ```
    answer: "2"
    explanation: Capital letters matter, so “error” at 02:15 does not match.
  - evidence: |
      ```bash
      grep -i error app.log
      ```
    answer: "3"
    explanation: "`-i` ignores case, so the INFO line at 02:15 matches too."
  - evidence: |
      ```bash
      grep -v INFO app.log
      ```
    answer: "3"
    explanation: "`-v` keeps the lines without INFO: one WARN and two ERROR lines."
  - evidence: |
      ```bash
      grep warn app.log
      ```
    answer: "0"
    explanation: The file says WARN in capitals. With no match, grep prints nothing.
  - evidence: |
      ```bash
      grep 600 app.log
      ```
    answer: "3"
    explanation: grep matches part of a word, so 6001 and 6002 both count.
  - evidence: |
      ```bash
      grep -w 600 app.log
      ```
    answer: "0"
    explanation: "`-w` needs the whole word, and no order is numbered 600."
  - evidence: |
      ```bash
      grep -c order app.log
      ```
    answer: "1"
    explanation: "`-c` prints one line, which holds the count 3."
  - evidence: |
      ```bash
      grep -E 'WARN|ERROR' app.log
      ```
    answer: "3"
    explanation: Inside the quotes, `|` means “or” and is not a pipe.
  - evidence: |
      ```bash
      grep 'paid$' app.log
      ```
    answer: "2"
    explanation: "`$` marks the end of a line. Two lines end in “paid”."
  - evidence: |
      ```bash
      grep '^ERROR' app.log
      ```
    answer: "0"
    explanation: "`^` marks the start of a line, and every line starts with a time."
  - evidence: |
      ```bash
      grep '02:1[0-2]' app.log
      ```
    answer: "3"
    explanation: "`[0-2]` is one character from 0 to 2: 02:10, 02:11 and 02:12."
  - evidence: |
      ```bash
      grep -A 1 WARN app.log
      ```
    answer: "2"
    explanation: "`-A 1` adds the one line after the match."
  - evidence: |
      ```bash
      grep -C 1 timeout app.log
      ```
    answer: "3"
    explanation: "`-C 1` adds one line before the match and one after it."
  - evidence: |
      ```bash
      tail app.log
      ```
    answer: "6"
    explanation: "`tail` prints the last ten lines, and the file has only six."
  - evidence: |
      ```bash
      tail -n +3 app.log
      ```
    answer: "4"
    explanation: With a plus sign, `tail` starts at line 3 and goes to the end.
  - evidence: |
      ```bash
      grep order app.log | grep -v paid
      ```
    answer: "1"
    explanation: Three lines mention an order. Only the declined one lacks “paid”.
  - evidence: |
      ```bash
      head -n 3 app.log | grep INFO
      ```
    answer: "1"
    explanation: grep sees only the first three lines, and one of them is INFO.
  - evidence: |
      ```bash
      grep INFO app.log | head -n 3
      ```
    answer: "3"
    explanation: grep runs first and finds three lines. `head` keeps them all.
  - evidence: |
      ```bash
      grep ERROR app.log > errors.txt
      ```
    answer: "0"
    explanation: "`>` sends the two lines to a file instead of the screen."
  - evidence: |
      ```bash
      cut -d ' ' -f 2 app.log | uniq
      ```
    answer: "6"
    explanation: "`uniq` merges only equal neighbors, and no level repeats on the next line."
  - evidence: |
      ```bash
      cut -d ' ' -f 2 app.log | sort -u
      ```
    answer: "3"
    explanation: The second word is the level, and there are three different ones.
  - prompt: What does this print?
    evidence: |
      ```bash
      grep -c 6002 app.log
      ```
    answer: "2"
    explanation: "`-c` counts the matching lines: one declined and one paid."
  - prompt: What does this print?
    evidence: |
      ```bash
      grep paid app.log | wc -l
      ```
    answer: "2"
    explanation: "`wc -l` counts the lines that grep passes to it."
  - prompt: What does this print?
    evidence: |
      ```bash
      tail -n 1 app.log | cut -d ' ' -f 2
      ```
    answer: INFO
    explanation: "`tail` takes the last line, and `cut` takes its second word."
  - prompt: What does this print?
    evidence: |
      ```bash
      grep -n WARN app.log | cut -d : -f 1
      ```
    answer: "2"
    explanation: "`-n` puts the line number and a colon first, and `cut` keeps that number."
  - prompt: What does this print?
    evidence: |
      ```bash
      grep -q FATAL app.log; echo $?
      ```
    answer: "1"
    explanation: "`$?` is the last exit code. grep gives 0 for a match and 1 for none."

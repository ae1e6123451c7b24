id: shell-output
title: Shell commands
description: Predict grep, tail and pipes
order: 6
icon: terminal
color: violet
lesson: grep-and-pipes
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
hint: Work from left to right. If there is a `|`, the command after it sees only what the one before it printed.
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
      grep "order paid" app.log
      ```
    answer: "0"
    explanation: "The quotes make one pattern, and no line has these two words side by side."
  - evidence: |
      ```bash
      grep -c order app.log
      ```
    answer: "1"
    explanation: "`-c` prints one line, which holds the count 3."
  - evidence: |
      ```bash
      grep WARN app.log | grep ERROR
      ```
    answer: "0"
    explanation: "The second grep sees only the WARN line, which does not say ERROR."
  - evidence: |
      ```bash
      grep -v info app.log
      ```
    answer: "6"
    explanation: "No line has “info” in small letters, so `-v` keeps all six."
  - evidence: |
      ```bash
      grep '^ERROR' app.log
      ```
    answer: "0"
    explanation: "`^` marks the start of a line, and every line starts with a time."
  - evidence: |
      ```bash
      grep '600. paid' app.log
      ```
    answer: "2"
    explanation: "`.` is any one character, so 6001 and 6002 both fit, and two lines go on with “paid”."
  - evidence: |
      ```bash
      grep -B 1 WARN app.log
      ```
    answer: "2"
    explanation: "`-B 1` adds the one line before the match."
  - evidence: |
      ```bash
      grep -B 2 timeout app.log
      ```
    answer: "3"
    explanation: "`-B 2` prints the match and the two lines before it."
  - evidence: |
      ```bash
      tail app.log
      ```
    answer: "6"
    explanation: "`tail` prints the last ten lines, and the file has only six."
  - evidence: |
      ```bash
      tail -n 4 app.log | grep order
      ```
    answer: "2"
    explanation: "grep sees only the last four lines, and two of them mention an order."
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
      grep ERROR app.log | tail -n 5
      ```
    answer: "2"
    explanation: "`tail` keeps up to five lines, and grep passes it only two."
  - evidence: |
      ```bash
      head -n 4 app.log | tail -n 1
      ```
    answer: "1"
    explanation: "`head` keeps the first four lines, and `tail` keeps the last one of those."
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
      grep -v order app.log | wc -l
      ```
    answer: "3"
    explanation: "Three of the six lines do not mention an order, and `wc -l` counts them."
  - prompt: What does this print?
    evidence: |
      ```bash
      tail -n 2 app.log | grep -i -c error
      ```
    answer: "2"
    explanation: "With `-i`, both of the last two lines match: “ERROR” and “error”."
  - prompt: What does this print?
    evidence: |
      ```bash
      grep -c FATAL app.log
      ```
    answer: "0"
    explanation: "With `-c`, grep prints the count even when no line matches."

id: grep-and-pipes
title: The boxes with no labels
topic: grep, tail and pipes
minutes: 10
brief:
  time: 03:20
  sender: warehouse
  message: Boxes on my table. No labels on them. Other labels print fine. The screen that lists failures is still down, and Tomas says it's all in the log. I don't read logs. Tell me which boxes, and how many.
steps:
  - id: grep-and-pipes.grep
    kind: image
    title: Keep only the lines you want
    body: |
      A real [log](term:log) can hold millions of lines. The [command](term:command) [grep](term:grep) prints only those that contain a [pattern](term:pattern), the text that you are looking for. Give it the pattern, then the file.

      What a command prints is its [output](term:output). The marked search has none, because grep treats `error` and `ERROR` as different. No output means “no line matched”, which is not the same as “nothing went wrong”.

      Put quotes around a pattern with spaces, as in `grep "no stock" orders.log`.

      grep only reads. The file stays as it was.
    image:
      file: grep-and-pipes/grep.webp
      alt: A terminal. grep ERROR orders.log prints two lines, for orders 6504 and 6506. The marked command, grep error in small letters, prints nothing. grep 6503 prints a warning and a payment.
  - id: grep-and-pipes.options
    kind: text
    title: Change how it searches
    body: |
      An option, written after a dash, changes what a command does.

      | Option | grep will |
      | --- | --- |
      | `-i` | Ignore capitals |
      | `-v` | Keep lines that do **not** match |
      | `-c` | Count the matching lines |
      | `-B 2` | Add two lines before each match |

      ```text
      $ grep -v INFO orders.log
      03:02:05 WARN  order=6503 slow reply
      03:03:31 ERROR order=6504 no address
      03:05:50 ERROR order=6506 no stock
      ```

      grep matches anywhere in a line, so `650` also finds `6503`. Its patterns are [regexes](term:regex), in which some signs are special: `^` means the start of a line, and `.` means any one character.
  - id: grep-and-pipes.tail
    kind: text
    title: Watch the newest lines
    body: |
      New log lines go at the end. [tail](term:tail) prints a file's last ten lines, or as many as you ask for with `-n`. Its partner `head` prints the first ones.

      ```text
      $ tail -n 2 orders.log
      03:05:50 ERROR order=6506 no stock
      03:06:18 INFO  order=6507 paid wallet
      ```

      `tail -f orders.log` **follows** the file. It keeps running and prints each new line as it arrives, until you press Ctrl+C.

      Testers use this every day: start following, do one thing in the product, and see what the server writes.
  - id: grep-and-pipes.pipe
    kind: image
    title: Join small commands
    body: |
      The sign `|` is a [pipe](term:pipe). It sends one command's output into the next, from left to right. Only the first command names the file.

      Here, the first grep keeps paid orders. The second keeps those of them that say `card`. Then `wc -l` counts the lines. That last character is a small L.

      Add one piece at a time, and look at the lines before you count them.

      Do not confuse `|` with `>`. That sign saves output in a file, **replacing** whatever the file held.
    image:
      file: grep-and-pipes/pipe.webp
      alt: A terminal. grep paid orders.log piped into grep card prints three lines. The marked command adds a pipe into wc -l, and prints 3.
  - id: grep-and-pipes.first-search
    kind: task
    task:
      type: typed
      is_code: true
      prompt: Rosa reads out the order number on one box, 6512. Type a command that prints every line of `labels.log` that contains it.
      accepted:
        - grep 6512 labels.log
        - grep "6512" labels.log
        - grep '6512' labels.log
        - grep "6512" "labels.log"
        - grep '6512' 'labels.log'
        - grep -i 6512 labels.log
        - grep 6512 ./labels.log
        - cat labels.log | grep 6512
        - cat labels.log|grep 6512
        - cat labels.log | grep "6512"
        - cat labels.log | grep '6512'
        - $ grep 6512 labels.log
      mistakes:
        - answers: ["grep labels.log 6512"]
          explanation: The pattern comes first, then the file.
        - answers: ["grep 6512"]
          explanation: Name the file too, or grep waits for you to type its input.
        - answers: ["grep -c 6512 labels.log"]
          explanation: That prints a count, instead of the lines.
      hints:
        - You need the command that keeps matching lines.
        - It takes two arguments.
        - Say what to find, and then where.
      explanation: The command's name, the pattern and the file, with a space between them.
  - id: grep-and-pipes.read-commands
    kind: task
    task:
      type: match
      prompt: You try a few more commands on the log. Match each with what it prints.
      pairs:
        - id: grep-v
          left: "`grep -v ERROR labels.log`"
          right: Every line except the errors
          explanation: "`-v` keeps the lines that do not match."
        - id: grep-c
          left: "`grep -c ERROR labels.log`"
          right: The number of error lines
          explanation: "`-c` counts instead of printing."
        - id: grep-error
          left: "`grep ERROR labels.log | tail -n 3`"
          right: The last three errors
          explanation: It finds all the errors first, then keeps the last three.
        - id: tail-n
          left: "`tail -n 3 labels.log | grep ERROR`"
          right: Any errors in the last three lines
          explanation: It cuts the file first, so older errors never reach grep.
      hints:
        - Start with the two commands that have no pipe.
        - Read a pipe from left to right.
        - The second command sees only what the first one printed.
      explanation: Options change a search, and the order of a pipe changes its meaning.
  - id: grep-and-pipes.count
    kind: task
    task:
      type: gap
      prompt: This is all of `labels.log`. You run `grep ERROR labels.log | wc -l`.
      evidence: |
        ```log
        03:10:02 INFO  6511 standard printed
        03:10:40 ERROR 6512 express no printer
        03:11:10 ERROR 6512 express no printer
        03:11:25 INFO  6513 standard printed
        03:12:04 ERROR 6514 express no printer
        03:12:34 ERROR 6514 express no printer
        03:13:15 WARN  6515 standard low ink
        03:13:16 INFO  6515 standard printed
        03:14:48 ERROR 6516 express no printer
        ```
      text: The command prints {{lines}}. The number of orders without a label is {{orders}}.
      gaps:
        - id: lines
          accepted: ["5", "five"]
          explanation: Five lines contain the pattern.
          mistakes:
            - answers: ["9"]
              explanation: "`wc` sees only the lines that grep kept."
            - answers: ["3"]
              explanation: "`wc -l` counts lines, including repeated attempts."
        - id: orders
          accepted: ["3", "three"]
          explanation: They are 6512, 6514 and 6516.
          mistakes:
            - answers: ["5"]
              explanation: Two orders were tried twice.
            - answers: ["4"]
              explanation: Order 6515 had a warning, but its label printed.
      hints:
        - First keep the lines that grep would keep.
        - The command counts lines, and knows nothing about orders.
        - For Rosa, count each order number once.
      explanation: Retries write extra lines, so look at the lines before you report a count.
  - id: grep-and-pipes.test-idea
    kind: task
    task:
      type: single
      prompt: You suspect that **only** express labels fail. Which command would print any error that proves you wrong?
      options:
        - id: grep-error
          text: "`grep ERROR labels.log | grep -v express`"
          correct: true
          explanation: It keeps errors that are not express. Here it prints nothing, so your idea holds.
        - id: grep-error-labels
          text: "`grep ERROR labels.log | grep -i express`"
          explanation: It can show only errors that agree with you.
        - id: grep-v
          text: "`grep -v ERROR labels.log | grep express`"
          explanation: It looks for express lines that are not errors, which is another question.
        - id: grep-express
          text: "`grep express labels.log | grep -c ERROR`"
          explanation: It counts express errors, and hides any others.
      hints:
        - What kind of line would show that you are wrong?
        - It would be an error for some other kind of delivery.
        - Keep the errors, then remove the ones that you already expect.
      explanation: Search for the evidence against your idea, as well as for it.
  - id: grep-and-pipes.watch-fix
    kind: task
    task:
      type: order
      prompt: Tomas reconnects the express printer. Order your steps to watch a new label's log line at the moment it is written.
      items:
        - id: go-log
          text: Go to the log's directory with `cd`
          explanation: The next command uses a relative path.
        - id: run-tail
          text: Run `tail -f labels.log`
          explanation: Start following before anything happens.
        - id: ask-rosa
          text: Ask Rosa to print an express label
          explanation: Her action makes the server write a line.
        - id: read-new
          text: Read the new line as it appears
          explanation: It tells you whether this attempt worked.
        - id: press-ctrl
          text: Press Ctrl+C
          explanation: Following continues until you stop it.
      hints:
        - The shell must be able to find the file.
        - Be watching before the action happens.
        - The command does not end by itself.
      explanation: Follow the log, cause one action, read the result, and stop.
resolution:
  time: 03:41
  title: Three boxes, all express
  body: The express printer had lost its connection. Orders 6512, 6514 and 6516 get their labels before the van leaves. “Good,” says Rosa. You can now search a log of any size, count what you find, and watch it live.
cards:
  - id: grep-and-pipes.card-grep
    front: What does `grep paid orders.log` print?
    back: Every line of the file that contains “paid”.
  - id: grep-and-pipes.card-ignore-case
    front: Which grep option ignores capitals?
    back: "`-i`"
  - id: grep-and-pipes.card-invert
    front: What does `grep -v` keep?
    back: The lines that do not match.
  - id: grep-and-pipes.card-follow
    front: Which command shows a log's new lines as they arrive?
    back: "`tail -f`, followed by the file's name."
  - id: grep-and-pipes.card-pipe
    front: What does `|` do between two commands?
    back: It sends the first command's output into the second.
questions:
  - id: grep-and-pipes.question-nothing
    prompt: "`grep timeout app.log` prints nothing, but you saw “Timeout” in that file. Which command finds it?"
    options:
      - id: grep-i
        text: "`grep -i timeout app.log`"
        correct: true
        explanation: "`-i` ignores the difference between capital and small letters."
      - id: grep-c
        text: "`grep -c timeout app.log`"
        explanation: That counts the same matches, and prints 0.
      - id: grep-timeout
        text: "`grep \"timeout\" app.log`"
        explanation: Quotes keep words together. Capitals still matter.
      - id: grep-app
        text: "`grep app.log timeout`"
        explanation: That looks for a file named `timeout`.
  - id: grep-and-pipes.question-both
    prompt: What does `grep WARN app.log | grep card` print?
    options:
      - id: lines-contain
        text: Lines that contain both words
        correct: true
        explanation: The second grep searches only what the first one kept.
      - id: lines-contain-either
        text: Lines that contain either word
        explanation: Each grep removes lines. Neither adds any.
      - id: warnings-do
        text: Warnings that do not say `card`
        explanation: That would need `-v`.
      - id: all-lines
        text: All lines with `card`, at any level
        explanation: The second grep never sees the whole file.
  - id: grep-and-pipes.question-partial
    prompt: "`grep -c 500 app.log` prints 40. Why might there be fewer than 40 responses with status 500?"
    options:
      - id: also-matches
        text: It also matches text such as `order=6500`
        correct: true
        explanation: grep finds the pattern anywhere in a line.
      - id: counts-line
        text: It counts a line twice if 500 appears twice
        explanation: "`-c` counts lines, each once."
      - id: searches-only
        text: It searches only the first 500 lines
        explanation: 500 is the pattern. The whole file is searched.
      - id: also-counts
        text: It also counts every number above 500
        explanation: grep matches text, and does not compare numbers.
  - id: grep-and-pipes.question-still-running
    prompt: You run `tail -f app.log`. Ten lines appear, and the prompt does not return. Why?
    options:
      - id: waiting-new
        text: It is waiting for new lines
        correct: true
        explanation: It follows the file until you press Ctrl+C.
      - id: file-too
        text: The file is too large to read
        explanation: tail needs only the end, so size hardly matters.
      - id: server-stopped
        text: The server has stopped working
        explanation: A quiet log may simply have nothing new.
      - id: wants-enter
        text: It wants Enter for the next page
        explanation: It has already shown the end of the file.
  - id: grep-and-pipes.question-before
    prompt: You want each fatal line together with the five lines that led up to it. Which command do you use?
    options:
      - id: grep-b
        text: "`grep -B 5 FATAL app.log`"
        correct: true
        explanation: "`-B` adds lines from before each match."
      - id: grep-fatal
        text: "`grep FATAL app.log | head -n 5`"
        explanation: That prints the first five fatal lines, and nothing around them.
      - id: tail-n
        text: "`tail -n 5 app.log | grep FATAL`"
        explanation: That searches only the last five lines.
      - id: grep-v
        text: "`grep -v FATAL app.log`"
        explanation: That prints everything except the fatal lines.

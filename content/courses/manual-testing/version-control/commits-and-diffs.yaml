id: commits-and-diffs
title: “Tidy up, no real change”
topic: Commits and diffs
minutes: 10
brief:
  time: "23:50"
  sender: warehouse
  message: I was reading a test order on staging. $80 of goods, $10 coupon, free delivery. Last week a box like that paid $5 to travel. Tomas says nobody touched the delivery rules. Something did.
steps:
  - id: commits-and-diffs.history
    kind: image
    title: The code remembers
    body: |
      Teams keep every version of their code. This is [version control](term:version-control), and the usual tool is [Git](term:git). A project's files and their history form a [repository](term:repository).

      A developer saves a set of changes as a [commit](term:commit), with an author, a date and a short message.

      `git log --oneline` lists the commits, **newest first**. The characters at the start of each line are the beginning of the commit's [hash](term:hash), its unique name. A hash is not a counter, so a bigger one is not newer.

      Let's open the marked commit.
    image:
      file: commits-and-diffs/log.webp
      alt: Output of git log with five commits, newest first. They are 3cb5aba Turn on the sale banner, 6e98595 Tidy up, no real change, f978e39 Fix a typo in the help, the marked c2e4952 Show 24 products a page, and 09e60b4 Add the shop rules.
  - id: commits-and-diffs.diff
    kind: image
    title: Minus is before, plus is after
    body: |
      `git show`, followed by a hash, prints that commit's [diff](term:diff), the difference between before and after.

      The first lines name the file, `catalog.py`. The line with `@@` says where in the file we are. Below it, read the first character of each line.

      | Starts with | The line was |
      | --- | --- |
      | `-` | Removed |
      | `+` | Added |
      | A space | Not changed |

      An edited line appears twice, as the old one removed and the new one added. So this is one change, from 12 products a page to 24.
    image:
      file: commits-and-diffs/diff.webp
      alt: Output of git show for commit c2e4952 in the file catalog.py. The two marked lines are minus PAGE_SIZE = 12 and plus PAGE_SIZE = 24. Two unchanged lines follow.
  - id: commits-and-diffs.read-code
    kind: text
    title: You need only a little code
    body: |
      You do not have to write code to get test ideas from it. This is the shop's coupon rule, in cents.

      ```text
      def get_discount(subtotal):
          if subtotal >= 5000:
              return 1000
          return 0
      ```

      `def` names a rule and what it is given. `if` checks a condition, and the indented line below runs only when it is true. `return` gives the answer and ends the rule.

      So: from $50.00, take off $10.00. Otherwise, nothing.

      Try one example on the old lines and on the new ones. An input that gets **different** answers is your best test.
  - id: commits-and-diffs.trust
    kind: text
    title: The message is only a claim
    body: |
      A commit's message says what its author **meant** to do. The diff says what they did. `--stat` gives a quick list of the changed files.

      ```text
      $ git show --stat --oneline f978e39
      f978e39 Fix a typo in the help
       help.txt | 2 +-
      ```

      Here, message and file agree. When they don't, ask about it.

      A [build](term:build) is made from one commit, and contains that commit and the history before it. To find a [regression](term:regression), take the last good build and the first bad one. Suspect the commits **after** the good one, **up to and including** the bad one.

      `git log` and `git show` only read, so explore freely.
  - id: commits-and-diffs.suspects
    kind: task
    task:
      type: multi
      prompt: Delivery was right in the build made from `c2e4952`, and wrong in the build made from `6e98595`. Which two commits could be the cause?
      evidence: |
        ```text
        3cb5aba Turn on the sale banner
        6e98595 Tidy up, no real change
        f978e39 Fix a typo in the help
        c2e4952 Show 24 products a page
        09e60b4 Add the shop rules
        ```
      options:
        - id: 6e98595
          text: "`6e98595`"
          correct: true
          explanation: The bad build contains its own commit.
        - id: f978e39
          text: "`f978e39`"
          correct: true
          explanation: It came between the two builds. Its message alone does not clear it.
        - id: c2e4952
          text: "`c2e4952`"
          explanation: The good build already contained it.
        - id: 3cb5aba
          text: "`3cb5aba`"
          explanation: It came after the bad build was made.
        - id: 09e60b4
          text: "`09e60b4`"
          explanation: It is the oldest commit, and was part of the good build.
      hints:
        - The newest commit is at the top.
        - Anything inside the good build was working.
        - Which commits are in the bad build, but not in the good one?
      explanation: Only commits added between the good build and the bad one are suspects.
  - id: commits-and-diffs.open-commit
    kind: task
    task:
      type: typed
      is_code: true
      prompt: Type the command that prints the changes made by commit `6e98595`.
      accepted: ["git show 6e98595", "git show --oneline 6e98595", "git show 6e98595 --oneline", "git show -p 6e98595", "$ git show 6e98595", "git show 6e98", "git show 6e985", "git show 6e9859"]
      mistakes:
        - answers: ["git log 6e98595", "git log --oneline 6e98595"]
          explanation: That lists the history up to the commit, without the changed lines.
        - answers: ["git diff 6e98595"]
          explanation: That compares the commit with your present files, so it displays later changes instead.
        - answers: ["show 6e98595"]
          explanation: Start with the program's name.
      hints:
        - The command has three words, and begins with the tool's name.
        - One Git command lists commits. Another displays a single one.
        - The hash goes last.
      explanation: "`git show` followed by a hash prints that commit's message and diff."
  - id: commits-and-diffs.read-lines
    kind: task
    task:
      type: match
      prompt: The commit changes `delivery.py`. Match each piece of code with what happened to it.
      evidence: |
        ```diff
         def get_fee(subtotal, discount):
        -    amount = subtotal - discount
        -    if amount >= 7500:
        +    if subtotal >= 7500:
                 return 0
             return 500
        ```
      pairs:
        - id: subtracting-discount
          left: Subtracting the discount
          right: Removed, with no replacement
          explanation: Its line has a minus, and no new line subtracts anything.
        - id: value-compared
          left: The value compared with 7500
          right: Replaced with another value
          explanation: The old line compares `amount`, and the new one compares `subtotal`.
        - id: fee-500
          left: The fee of 500 cents
          right: Left as it was
          explanation: Its line starts with a space.
      hints:
        - Look at the first character of each line.
        - Two lines went out, and only one came in.
        - Which removed line looks like the added one?
      explanation: The rule used to look at the amount after the discount. Now it looks at the subtotal.
  - id: commits-and-diffs.run-both
    kind: task
    task:
      type: gap
      prompt: Try Rosa's order on both versions, with a subtotal of 8000 and a discount of 1000. What fee does each return?
      evidence: |
        ```diff
         def get_fee(subtotal, discount):
        -    amount = subtotal - discount
        -    if amount >= 7500:
        +    if subtotal >= 7500:
                 return 0
             return 500
        ```
      text: The old code returns {{old}} cents, and the new code returns {{new}} cents.
      gaps:
        - id: old
          accepted: ["500", "500 cents"]
          explanation: 8000 minus 1000 is 7000, which is below 7500.
          mistakes:
            - answers: ["5", "$5", "5.00"]
              explanation: That is the right fee in dollars. The code works in cents.
            - answers: ["7000"]
              explanation: That is the amount. Compare it with 7500 to find the fee.
        - id: new
          accepted: ["0", "zero", "0 cents"]
          explanation: The subtotal, 8000, reaches 7500.
          mistakes:
            - answers: ["500"]
              explanation: The new condition ignores the discount.
      hints:
        - For the old code, skip the line with a plus.
        - For the new code, skip the lines with a minus.
        - Work out which number is compared with 7500 each time.
      explanation: The same order gets two different fees, so the change was real.
  - id: commits-and-diffs.choose-test
    kind: task
    task:
      type: single
      prompt: Delivery should be free from $75 **after** discounts, but the new code ignores discounts. Which other order from a non-member would expose that?
      options:
        - id: 76-goods
          text: $76 of goods, with the $10 coupon
          correct: true
          explanation: After the discount it is $66, and should pay. The new code sees $76.
        - id: 90-goods
          text: $90 of goods, with the $10 coupon
          explanation: Both $90 and $80 are free, so the two versions agree.
        - id: 60-goods
          text: $60 of goods, with the $10 coupon
          explanation: Both $60 and $50 pay, so the two versions agree.
        - id: 75-goods
          text: $75 of goods, without any coupon
          explanation: With no discount, both versions look at the same number.
      hints:
        - Work out the fee before and after the discount for each.
        - A useful test gets different answers from the two versions.
        - The coupon must carry the order across the threshold.
      explanation: With this coupon, the bug shows only for subtotals from $75.00 to $84.99.
resolution:
  time: 00:20
  title: A real change after all
  body: Tomas shortened the code, and lost the discount on the way. Your report names commit 6e98595, and he restores the line in two minutes. You can now find what changed between two builds, and turn a diff into a test.
cards:
  - id: commits-and-diffs.card-commit
    front: What is a commit?
    back: A saved set of changes, with an author, a date and a message.
  - id: commits-and-diffs.card-hash
    front: What is a commit's hash for?
    back: It names that one commit. It says nothing about order.
  - id: commits-and-diffs.card-signs
    front: In a diff, what do lines starting with `-` and `+` mean?
    back: Minus lines were removed, and plus lines were added.
  - id: commits-and-diffs.card-log
    front: Which commit does `git log` list first?
    back: The newest.
  - id: commits-and-diffs.card-test
    front: Which input best tests a changed rule?
    back: One for which the old and new code give different answers.
questions:
  - id: commits-and-diffs.question-banner
    prompt: What does this commit do?
    evidence: |
      ```diff
       PAGE_SIZE = 24
       SORT = "name"
      -BANNER = False
      +BANNER = True
      ```
    options:
      - id: turns-banner
        text: It turns the banner on
        correct: true
        explanation: The plus line is the new state.
      - id: turns-banner-off
        text: It turns the banner off
        explanation: The minus line is the old state.
      - id: adds-second
        text: It adds a second banner
        explanation: One line replaced the other.
      - id: sets-page
        text: It sets the page size to 24
        explanation: That line is unchanged, and is shown only to help you find the place.
  - id: commits-and-diffs.question-mismatch
    prompt: A commit says “Fix a spelling mistake”, but it changes `help.txt` and `payment.py`. What do you do?
    options:
      - id: read-payment
        text: Read the payment change, and ask about it
        correct: true
        explanation: The diff decides what needs testing.
      - id: check-spelling
        text: Check the spelling, since that is its purpose
        explanation: The message may leave something out.
      - id: report-payment
        text: Report a payment bug with high severity
        explanation: You have seen a change, and no failure yet.
      - id: undo-payment
        text: Undo the payment change in the repository
        explanation: It may be needed. Ask its author.
  - id: commits-and-diffs.question-in-build
    prompt: A fix was committed at 16:00. Staging runs a build made from a commit of 14:00, and the bug is still there. What follows?
    options:
      - id: fix-not
        text: The fix is not in this build yet
        correct: true
        explanation: A build holds only the history up to its commit.
      - id: fix-does
        text: The fix does not work, so reopen the bug
        explanation: You have not tested the fix yet.
      - id: fix-caused
        text: The fix has caused a regression
        explanation: Nothing that worked has broken.
      - id: git-lost
        text: Git has lost the commit
        explanation: The commit is safe. Committing alone does not update staging.
  - id: commits-and-diffs.question-point-to
    prompt: You want a developer to open exactly the change that you are reading. What do you send?
    options:
      - id: commit-hash
        text: The commit's hash
        correct: true
        explanation: It names one commit and no other.
      - id: commit-message
        text: The commit's message
        explanation: Many commits can say “Fix tests”.
      - id: changed-file
        text: The changed file's name
        explanation: A file is changed by many commits.
      - id: day-author
        text: The day and author
        explanation: One person can make many commits in a day.
  - id: commits-and-diffs.question-edge
    prompt: A diff changes `if length >= 8` to `if length >= 10` in the rule that accepts passwords. Which length gets a different result now?
    options:
      - id: "9"
        text: "9"
        correct: true
        explanation: It used to be accepted, and is now refused.
      - id: "7"
        text: "7"
        explanation: Both versions refuse it.
      - id: "10"
        text: "10"
        explanation: Both versions accept it.
      - id: "11"
        text: "11"
        explanation: It passes both conditions.

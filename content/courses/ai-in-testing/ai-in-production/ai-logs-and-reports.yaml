id: ai-logs-and-reports
title: A very convincing root cause
topic: Logs and reports with AI
minutes: 10
brief:
  time: 02:35
  sender: developer
  message: Some checkouts failed tonight. I gave the log to our assistant, and it says that the database ran out of memory. It even wrote the bug report. I'm about to restart the database. Want to read it first?
steps:
  - id: ai-logs-and-reports.prepare
    kind: text
    title: Prepare the log
    body: |
      A [log](term:log) is a program's record of what happened, one line for each event. A model can explain an unfamiliar message, or group hundreds of similar lines.

      Logs often hold private details. [Redaction](term:redaction) removes them **before** the text is sent. Use a script or search and replace, and read the result.

      ```log
      01:02 sign-in failed USER_A
      01:03 sign-in failed USER_B
      01:04 account locked USER_A
      ```

      Each email address has become a label, and the **same** person keeps the same label. So you can still see whose account was locked.

      Send the minutes around the failure. A huge log may be cut short without warning.
  - id: ai-logs-and-reports.three-kinds
    kind: text
    title: Seen, guessed or invented?
    body: |
      ```log
      01:10 WARN  mail reply took 9 s
      01:11 ERROR receipt 6601 not sent
      ```

      Here is an illustration of a model's summary, one claim at a time.

      | Claim | Kind |
      | --- | --- |
      | Receipt 6601 was not sent | In the log |
      | Slow mail may be the cause | A guess |
      | Mail was retried three times | ==Invented== |

      A guess that can be tested is a [hypothesis](term:hypothesis). It is useful, as long as nobody calls it a fact.

      Ask the model to **quote the line** behind each claim. Then search for that quotation in the real log, because quotations can be invented too.
  - id: ai-logs-and-reports.left-out
    kind: text
    title: What the summary leaves out
    body: |
      A summary can be true and still mislead. An [omission](term:omission) is something important that it leaves out.

      | In the log | Lines | In the summary |
      | --- | --- | --- |
      | Image not found | 480 | Yes |
      | Slow search | 19 | Yes |
      | Card charged twice | 1 | ==No== |

      The rarest line is the most serious one. Ask for **every different** kind of error, and compare the list with your own search.

      Get counts from a search tool or a script. A model that only reads the text may give a number that merely looks right.
  - id: ai-logs-and-reports.test-cause
    kind: text
    title: Make the cause prove itself
    body: |
      Models tend to follow your lead. Ask “Why did the network fail?”, and you get a story about the network, whether it failed or not.

      Ask openly instead:

      > Give three possible causes. For each, say which lines support it, and which check would rule it out.

      Then do the checks. A good one has a result that could show the guess to be **wrong**.

      | Hypothesis | Check |
      | --- | --- |
      | The disk is full | Read the free space |
      | Only large files fail | Send a small one and a large one |

      Two events at the same time do not prove that one caused the other.
  - id: ai-logs-and-reports.report
    kind: text
    title: Your name is on the report
    body: |
      A model is good at turning rough notes into a clear [bug report](term:bug-report). It also likes to fill every empty space. An illustration:

      | Your notes | Its draft |
      | --- | --- |
      | Failed on my phone | Fails on all phones |
      | Tried twice | Always happens |
      | No version noted | Version 4.1 |

      Each change claims more than you know. Tell it to write “not recorded” for anything missing.

      Then compare the draft with your notes, and follow its steps yourself, exactly as written. Keep what you **saw** apart from what you **suspect**.
  - id: ai-logs-and-reports.redact
    kind: task
    task:
      type: single
      prompt: You prepare tonight's log for the approved assistant. Which way hides the customers, but still shows who tried twice?
      options:
        - id: give-each
          text: Give each email address its own label, before sending
          correct: true
          explanation: Repeated attempts stay visible, and the addresses stay in the shop.
        - id: replace-every
          text: Replace every email address with the same word, before sending
          explanation: That hides them, but all customers then look like one.
        - id: send-log
          text: Send the log, and ask the model to remove the addresses
          explanation: They would already have been sent.
        - id: give-every
          text: Give every line a new random label, before sending
          explanation: One customer's two attempts would look like two people.
      hints:
        - The hiding must happen while the log is still with you.
        - Think of two lines from one customer, and one from another.
        - Equal values must stay equal, and different ones different.
      explanation: Consistent labels keep the pattern and remove the details.
  - id: ai-logs-and-reports.sort-claims
    kind: task
    task:
      type: match
      prompt: Compare the assistant's claims, an illustration, with the whole log. Match each claim with its kind.
      evidence: |
        ```log
        02:01 INFO  6610 paid, no coupon
        02:02 WARN  6611 SPRING5 expired
        02:02 ERROR 6611 checkout failed
        02:04 INFO  6612 paid, NIGHT10
        02:05 WARN  6613 SPRING5 expired
        02:05 ERROR 6613 checkout failed
        02:06 ERROR 6613 checkout failed
        ```
      pairs:
        - id: order-6611
          left: “Order 6611 failed at 02:02.”
          right: Shown by the log
          explanation: The third line says so.
        - id: log-says
          left: "“The log says: out of memory.”"
          right: An invented quotation
          explanation: No line has those words.
        - id: every-checkout
          left: “Every checkout failed.”
          right: Disproved by the log
          explanation: Orders 6610 and 6612 went through.
        - id: coupon-may
          left: “A coupon may be involved.”
          right: A hypothesis to test
          explanation: The warnings suggest it, but do not prove it.
      hints:
        - Look for the line behind each claim.
        - One claim admits that it is unsure.
        - One false claim adds something, and another ignores something.
      explanation: Check a summary claim by claim. True and false ones sit side by side.
  - id: ai-logs-and-reports.recount
    kind: task
    task:
      type: gap
      prompt: The draft says that “five customers failed to pay”. You search the log for errors and count for yourself.
      evidence: |
        ```log
        02:02 ERROR 6611 checkout failed
        02:05 ERROR 6613 checkout failed
        02:06 ERROR 6613 checkout failed
        ```
      text: There were {{attempts}} failed attempts, on {{orders}} different orders.
      gaps:
        - id: attempts
          accepted: ["3", "three"]
          explanation: Each error line is one attempt.
          mistakes:
            - answers: ["5", "five"]
              explanation: That is the model's number. It may have counted the warnings too.
        - id: orders
          accepted: ["2", "two"]
          explanation: Order 6613 appears twice.
          mistakes:
            - answers: ["3", "three"]
              explanation: Two lines have the same order number.
      hints:
        - Ignore the draft's number.
        - Each line is one attempt.
        - Count a repeated order number once.
      explanation: Counts in a report come from the evidence, and not from the summary.
  - id: ai-logs-and-reports.test-hypothesis
    kind: task
    task:
      type: single
      prompt: Both failed orders used the expired coupon `SPRING5`. Which check best tests whether that is the cause?
      options:
        - id: check-out
          text: Check out the same test basket with and without it
          correct: true
          explanation: Only the coupon differs, so the result can support the idea or rule it out.
        - id: ask-assistant
          text: Ask the assistant how sure it is about that coupon
          explanation: Its confidence adds no evidence.
        - id: restart-database
          text: Restart the database, and see whether the errors stop
          explanation: They might stop just because nobody tries that coupon.
        - id: check-out-five
          text: Check out five different test baskets with no coupon
          explanation: They never try the suspected cause.
      hints:
        - A check needs the real product.
        - It should be able to show that you are wrong.
        - Change one thing, and keep the rest the same.
      explanation: Compare two runs that differ only in the suspected cause.
  - id: ai-logs-and-reports.edit-report
    kind: task
    task:
      type: multi
      prompt: The assistant drafts a new report from your notes, shown here as an illustration. Which two sentences must you remove?
      evidence: |
        Your notes:

        > Test shop, Firefox. SPRING5, which has expired: blank page, 3 of 3 tries. Same basket without it: paid.
      options:
        - id: affects-all
          text: “It affects all browsers.”
          correct: true
          explanation: You tried one.
        - id: cause-memory
          text: “The cause is a memory leak.”
          correct: true
          explanation: Nothing that you saw shows that.
        - id: page-blank
          text: “The page was blank in all three tries.”
          explanation: That is in your notes.
        - id: same-basket
          text: “The same basket works without the coupon.”
          explanation: You saw that, and it is your best evidence.
        - id: seen-firefox
          text: “Seen in Firefox, in the test shop.”
          explanation: It says exactly where you looked.
      hints:
        - Find each sentence in your notes.
        - Different words are fine, but new facts are not.
        - Look for a claim that is wider than your test, and one that explains it.
      explanation: A model may improve the wording. It must not add to the evidence.
resolution:
  time: 03:05
  title: The database was innocent
  body: An expired coupon crashed the checkout, instead of showing a message. A restart would have interrupted every customer and fixed nothing. You can now use a model on logs and reports, and separate what was seen from what was guessed.
cards:
  - id: ai-logs-and-reports.card-redact
    front: When do you remove private details from a log?
    back: Before it is sent to a model.
  - id: ai-logs-and-reports.card-quote
    front: How do you check a model's claim about a log?
    back: Ask for the exact line, and search for it in the real log.
  - id: ai-logs-and-reports.card-hypothesis
    front: A model names the cause of a failure. What do you have?
    back: A hypothesis, until a check confirms it.
  - id: ai-logs-and-reports.card-omission
    front: What does a log summary easily leave out?
    back: A rare line, even if it is the most serious.
  - id: ai-logs-and-reports.card-report
    front: What do you look for in a report that a model drafted from your notes?
    back: Anything that claims more than you saw.
questions:
  - id: ai-logs-and-reports.question-leading
    prompt: You do not yet know why uploads fail. Which question is the least likely to push a model toward a wrong cause?
    options:
      - id: which-causes
        text: “Which causes fit these lines, and how can I check each?”
        correct: true
        explanation: It assumes nothing, and asks for evidence.
      - id: why-full
        text: “Why is the full disk making all of these uploads fail?”
        explanation: It states a cause that you have not shown.
      - id: this-tomas
        text: “This is Tomas's change from last night again, isn't it?”
        explanation: It invites agreement.
      - id: can-confirm
        text: “Can you confirm that the network is to blame?”
        explanation: It asks for support for one guess.
  - id: ai-logs-and-reports.question-cut-short
    prompt: You upload a whole day's log. The summary says “no errors”, and mentions nothing after 09:00. What do you suspect?
    options:
      - id: model-saw
        text: The model saw only part of the log
        correct: true
        explanation: Search the rest yourself, or send a smaller part.
      - id: shop-had
        text: The shop had no errors after 09:00
        explanation: The summary gives no sign of having read that part.
      - id: model-repaired
        text: The model repaired the later errors
        explanation: Reading a log repairs nothing.
      - id: later-lines
        text: The later lines were not important
        explanation: You cannot know that without looking.
  - id: ai-logs-and-reports.question-quotation
    prompt: A model quotes “ERROR disk full”, but a search of the log that you sent finds no such words. What do you do?
    options:
      - id: drop-claim
        text: Drop the claim, and check its other claims
        correct: true
        explanation: One invented quotation makes the rest doubtful.
      - id: keep-since
        text: Keep it, since the meaning is probably right
        explanation: You have no evidence for the meaning either.
      - id: add-line
        text: Add the line to the log for the developer
        explanation: That would falsify the evidence.
      - id: report-search
        text: Report that the search tool is broken
        explanation: An invented quotation is far more likely.
  - id: ai-logs-and-reports.question-wording
    prompt: Your note says, “Froze 2 times in 10.” Which rewrite keeps its meaning?
    options:
      - id: froze-2
        text: “It froze in 2 of 10 attempts.”
        correct: true
        explanation: Both numbers survive.
      - id: freezes-every
        text: “It freezes on every fifth attempt.”
        explanation: That invents a regular pattern.
      - id: freezes-20
        text: “It freezes for 20% of customers.”
        explanation: You counted your own attempts, and not customers.
      - id: freezes-under
        text: “It freezes under heavy load.”
        explanation: That invents a cause.
  - id: ai-logs-and-reports.question-count
    prompt: You need the exact number of timeouts in 8,000 log lines. What is the most reliable way?
    options:
      - id: count-matching
        text: Count the matching lines with a search tool
        correct: true
        explanation: A tool counts exactly, and others can repeat it.
      - id: ask-model
        text: Ask a model to read the log very carefully
        explanation: Care does not make its counting exact.
      - id: ask-model-three
        text: Ask a model three times, and take the average
        explanation: Three estimates do not make a count.
      - id: use-number
        text: Use the number in the model's summary
        explanation: That is the number that needs checking.

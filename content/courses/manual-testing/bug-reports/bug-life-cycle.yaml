id: bug-life-cycle
title: “That's not a bug”
topic: Life cycle, trackers and disputed bugs
minutes: 10
scenario: shop-limits
brief:
  time: "23:45"
  sender: developer
  message: Cleared three of your reports. MB-310 is fixed. MB-311 is a duplicate. And MB-312, the refund that's bigger than the payment? Not a bug. It refunds the price of the goods, exactly as I wrote it. You can close all three.
steps:
  - id: bug-life-cycle.tracker
    kind: text
    title: Every bug has a status and an owner
    body: |
      Teams keep their [bug reports](term:bug-report) in a [tracker](term:tracker), such as Jira or GitHub Issues. Each report is a [ticket](term:ticket) with a number. Its [assignee](term:assignee) is the person who must act next.

      A ticket moves through [states](term:state), just as an order does. The names vary between teams. These are Moonbasket's.

      | Status | Meaning | Who acts |
      | --- | --- | --- |
      | New | Reported | The team, in triage |
      | Open | Accepted | A developer |
      | In progress | Being repaired | A developer |
      | Fixed | Ready to retest | A tester |
      | Closed | Finished | Nobody |

      **Fixed** is the developer's belief. The ticket is closed only when someone has checked.
  - id: bug-life-cycle.retest
    kind: text
    title: Close it or reopen it
    body: |
      When a ticket comes back as Fixed, check that your [build](term:build) holds the fix. Then [retest](term:retest).

      | You find | You do |
      | --- | --- |
      | The expected result | Close it |
      | The same failure, even in part | Reopen it |
      | It is fixed, but something else broke | Close it, and link a new ticket |

      To [reopen](term:reopen) a ticket is to send it back for more work. Either way, leave a comment that the next reader can trust.

      > Retested on staging, build 241. “mug” with a space after it now finds the mug. With a space before it, which this ticket also covers, it still finds nothing. Reopening.
  - id: bug-life-cycle.other-endings
    kind: text
    title: Not every ticket ends in a fix
    body: |
      | Answer | Meaning |
      | --- | --- |
      | Duplicate | Another ticket has it already |
      | Cannot reproduce | The steps did not fail for them |
      | As designed | The behavior is intended |
      | Deferred | Real, to be fixed later |
      | Won't fix | Real, but not worth fixing |

      Search the tracker before you report. If yours would be a [duplicate](term:duplicate), add your evidence to the older ticket. But compare the [triggers](term:trigger), because two different bugs can look alike.

      “Cannot reproduce” is an invitation to compare builds, data and steps. A [deferred](term:deferred) ticket stays in the [backlog](term:backlog), with the reason.

      None of these answers means that you were wrong to report.
  - id: bug-life-cycle.dispute
    kind: text
    title: When you disagree
    body: |
      A developer who says “not a bug” may know something that you do not. So first ask why, and check your own [oracle](term:oracle).

      If you still disagree, discuss the product and never the person.

      1. Quote the [requirement](term:requirement), if there is one.
      2. Show what happens to a customer or to the shop.
      3. If the requirement is silent, ask the person who decides. Here, that is Dele.
      4. Write the decision in the ticket.

      Code can do exactly what its author intended and still be wrong for the people who use it.

      Sometimes the decision goes against you. Your job was to make sure that it was made with the facts.
  - id: bug-life-cycle.follow-ticket
    kind: task
    task:
      type: order
      prompt: This ticket needed two attempts to fix. Put its history in order, earliest first.
      items:
        - id: new
          text: You report the failure, and the ticket is New
          explanation: Every ticket starts with a report.
        - id: open
          text: Triage accepts it and assigns it to Tomas
          explanation: The team decides on a ticket before anyone repairs it.
        - id: fixed
          text: Tomas marks it Fixed for the first time
          explanation: This follows his first repair, and hands the ticket to you.
        - id: reopened
          text: Your retest fails, and you reopen it
          explanation: You retest only once there is a fix to check.
        - id: fixed-again
          text: Tomas sends a build with a second repair
          explanation: The second repair answers the failed retest.
        - id: closed
          text: Your retest passes, and you close it
          explanation: Closing comes last, after a check.
      hints:
        - After each event, ask who must act next.
        - Every repair is followed by a retest.
        - The ticket goes between Tomas and you twice.
      explanation: A ticket circles between repair and retest until the expected result appears.
  - id: bug-life-cycle.name-ending
    kind: task
    task:
      type: match
      prompt: Here are the last comments on four older tickets. Which answer did each ticket get?
      pairs:
        - id: deferred
          left: “It's real. We'll repair it after the sale.”
          right: Deferred
          explanation: The bug is accepted, and the fix is planned for later.
        - id: wont-fix
          left: “It's real, but too small ever to repay the work.”
          right: Won't fix
          explanation: The bug is accepted, and no fix is planned.
        - id: designed
          left: “Members do pay for express. That is the rule.”
          right: As designed
          explanation: The behavior happens, and it is what the requirement asks for.
        - id: cannot
          left: “I followed the steps and got the right total.”
          right: Cannot reproduce
          explanation: The developer never saw the behavior, so nothing has been decided about it.
      hints:
        - Did the writer see the behavior at all?
        - If so, do they agree that it is wrong?
        - If they agree, will it ever be repaired?
      explanation: Each answer says something different about whether the bug is real and what happens next.
  - id: bug-life-cycle.retest-310
    kind: task
    task:
      type: single
      prompt: Start with the ticket that Tomas marked Fixed. What do you do with MB-310?
      evidence: |
        > **MB-310. Cancelling an order sends no email**
        >
        > Tomas: Fixed in build 244.

        You cancel an order on staging, and no email comes. The bottom of the page says:

        ```text
        Moonbasket | staging | build 243
        ```
      options:
        - id: deploy
          text: Ask for build 244 to be put on staging, and retest there
          correct: true
          explanation: Your build does not hold the fix, so you have not tested it yet.
        - id: reopen
          text: Reopen it, because the email still does not come
          explanation: Build 243 was made before the fix. It is expected to fail.
        - id: close
          text: Close it, because Tomas has marked it Fixed
          explanation: Nobody has seen the fix work yet.
        - id: new
          text: Write a new ticket for the failure on build 243
          explanation: That would be a duplicate of this very ticket.
      hints:
        - What must be true before a retest counts?
        - Read Tomas's comment, and then the bottom of the page.
        - Compare the two numbers.
      explanation: A retest means something only on a build that holds the fix.
  - id: bug-life-cycle.check-duplicate
    kind: task
    task:
      type: multi
      prompt: Tomas says that MB-311 is a duplicate of MB-288. Which two facts suggest that they are different bugs?
      evidence: |
        - **MB-288.** Receipt is blank when the order has more than 20 lines.
        - **MB-311.** No text on the receipt when the order has a gift note.
      options:
        - id: one-line
          text: MB-311 happens with an order of just one line
          correct: true
          explanation: It appears without the other ticket's trigger.
        - id: survives
          text: MB-311 still happens on a build where MB-288 is fixed
          correct: true
          explanation: If they were one defect, one fix should have removed both.
        - id: wording
          text: MB-311 describes the empty receipt in other words
          explanation: Two people rarely describe one bug in the same words.
        - id: reporter
          text: MB-311 was found by a different tester, a week later
          explanation: That is how most duplicates arise.
      hints:
        - The two symptoms are the same, so look beyond them.
        - Which facts are about the shop, and which are only about the reports?
        - Think about what brings each failure out, and what makes it go away.
      explanation: The same symptom can have two causes. A different trigger is a clue, and surviving the other fix is strong evidence.
  - id: bug-life-cycle.count-loss
    kind: task
    task:
      type: typed
      prompt: Before you answer “not a bug”, collect a fact. How many dollars does the customer in MB-312 gain by buying and then returning?
      evidence: |
        She is not a member.

        | Line | Amount |
        | --- | --- |
        | Two Cloud pillows | $64 |
        | `NIGHT10` | -$10 |
        | Delivery | $5 |

        She pays the total and returns both pillows for free. The shop refunds **$64**.
      accepted: ["5", "$5", "5.00", "$5.00", "$ 5", "5$", "5 $", "five", "5 dollars", "five dollars", "5 USD"]
      mistakes:
        - answers: ["10", "$10", "10.00", "$10.00"]
          explanation: That is the coupon's value. She also paid for delivery, so compare with everything that she paid.
        - answers: ["59", "$59", "59.00", "$59.00"]
          explanation: That is what she paid. Compare it with the refund.
        - answers: ["0", "$0"]
          explanation: The refund equals the price of the pillows, but she paid less than that price.
      hints:
        - Work out how much left her bank account.
        - Use all three lines, and note that one is taken off.
        - Subtract what she paid from what she got back.
      explanation: She paid $59 and received $64. The shop pays her $5 for returning two pillows.
  - id: bug-life-cycle.answer-tomas
    kind: task
    task:
      type: single
      prompt: The requirement says only, “Returned goods are refunded”, and does not mention coupons. Which comment do you add to MB-312?
      options:
        - id: facts-and-question
          text: She paid $59 and got $64 back. The rule is silent on coupons. Dele, what should she get?
          correct: true
          explanation: It gives the harm, admits the gap and asks the person who decides.
        - id: false-claim
          text: This clearly breaks the requirement on coupons. Reopening it until the refund is corrected.
          explanation: No requirement covers coupons. Claiming one weakens a good case.
        - id: give-up
          text: The code does what Tomas intended, and no rule forbids it. Closing this as designed.
          explanation: Nobody has decided that the shop should pay customers to return things.
        - id: blame
          text: Tomas forgot about coupons again. Dele, please ask him to take my reports seriously.
          explanation: This starts an argument about a person, and leaves out the fact that would settle it.
      hints:
        - Can you or Tomas settle this from the requirement?
        - Rule out anything that is untrue, or is about a person.
        - Look for evidence, followed by a question to whoever decides.
      explanation: When the requirement is silent, neither the tester nor the developer wins by insisting. Bring the facts to the person who decides.
resolution:
  time: "00:30"
  title: One closed, two reopened
  body: “We PAY them?” writes Dele, and adds a sentence to the requirement. A refund is never more than the customer paid. “Fair,” says Tomas. “Nobody told me, and I didn't ask.” MB-310 passes on build 244, and you close it. MB-311 goes back to him with your one-line order. You can now follow a bug to its end, and disagree without a quarrel.
cards:
  - id: bug-life-cycle.card-fixed-closed
    front: How does Fixed differ from Closed on a repaired bug?
    back: Fixed means that the developer believes it is repaired. Closed means that someone has checked.
  - id: bug-life-cycle.card-reopen
    front: When do you reopen a ticket?
    back: When the same failure still appears on a build that holds the fix.
  - id: bug-life-cycle.card-deferred
    front: What does it mean that a bug is deferred?
    back: It is accepted as real, and will be fixed later.
  - id: bug-life-cycle.card-duplicate
    front: The tracker already has the bug that you found. What do you do?
    back: Add any new evidence to the existing ticket.
  - id: bug-life-cycle.card-dispute
    front: You and a developer disagree, and the requirement is silent. Who decides?
    back: The person responsible for the product, usually the product manager.
questions:
  - id: bug-life-cycle.question-side-effect
    prompt: A ticket says that sorting by price is wrong. After the fix, sorting is right, but the product photos have disappeared. What do you do?
    options:
      - id: close-and-new
        text: Close it, and link a new ticket about the photos
        correct: true
        explanation: The reported failure has gone. The regression needs its own title, steps and priority.
      - id: reopen
        text: Reopen it, because the page is still not right
        explanation: The ticket would then say that sorting is broken, which is no longer true.
      - id: rename
        text: Change its title and steps to describe the photos
        explanation: That erases the record of the sorting bug.
      - id: close-only
        text: Close it, as photos are not part of your retest
        explanation: You have seen a failure, so it needs a report.
  - id: bug-life-cycle.question-cannot-reproduce
    prompt: Your ticket comes back marked “Cannot reproduce”. It still fails for you every time. What is the best next step?
    options:
      - id: compare
        text: Compare your build, account and steps with the developer's
        correct: true
        explanation: Something differs between you, and it may be part of the trigger.
      - id: resend
        text: Send the ticket back unchanged, saying that it still fails
        explanation: The developer will do the same thing and get the same result.
      - id: close
        text: Close the ticket, since it must be only your computer
        explanation: Customers may have whatever your computer has.
      - id: manager
        text: Tell a manager that the developer did not really try
        explanation: The developer probably did try, and saw it work.
  - id: bug-life-cycle.question-existing
    prompt: You find a bug on a phone. An open ticket describes the same steps and the same failure, on a laptop. What do you do?
    options:
      - id: comment
        text: Add your phone result to that ticket
        correct: true
        explanation: It shows that the bug reaches further, and keeps the facts in one place.
      - id: new
        text: Write a new ticket for the phone version
        explanation: With the same steps and failure, it is very likely a duplicate.
      - id: nothing
        text: Do nothing, since it is already known
        explanation: That it also affects phones is new, and may change its priority.
      - id: replace
        text: Close that ticket and write a better one
        explanation: That loses its history and its place in the team's plans.
  - id: bug-life-cycle.question-mistaken
    prompt: A developer answers your ticket with a link to the requirement. It shows that the behavior is intended, and the reason is sensible. What now?
    options:
      - id: accept
        text: Close it, and correct your test
        correct: true
        explanation: Your expected result was wrong, and the next run should not repeat that.
      - id: defer
        text: Ask for it to be deferred instead
        explanation: Deferred is for real bugs that will be fixed later.
      - id: delete
        text: Delete it, so that nobody sees it
        explanation: The answer will help the next person who wonders the same thing.
      - id: insist
        text: Reopen it, as you expected otherwise
        explanation: An expectation needs a source, and the source disagrees with you.
  - id: bug-life-cycle.question-assignee
    prompt: A repair has reached staging, and its ticket says Fixed. Who should be the assignee now?
    options:
      - id: tester
        text: A tester, who will retest it
        correct: true
        explanation: The assignee is whoever must act next, and the next action is a check.
      - id: developer
        text: The developer, who caused it
        explanation: The assignee shows who acts next. It is not a record of blame.
      - id: manager
        text: The product manager, who owns it
        explanation: No decision about the product is needed here.
      - id: nobody
        text: Nobody, as the work is done
        explanation: The work is done only when the fix has been checked.

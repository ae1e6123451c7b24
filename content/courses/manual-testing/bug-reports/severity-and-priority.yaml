id: severity-and-priority
title: Four bugs and one Tomas
topic: Severity and priority
minutes: 9
scenario: order-states
brief:
  time: "02:30"
  sender: product-manager
  message: Four new reports from you, wonderful! Also terrible, because the sale's first email goes to 40,000 people at six, and Tomas can fix about two things before then. Right now all four say “urgent”. Tell me how bad each one is, and we'll choose together.
steps:
  - id: severity-and-priority.severity
    kind: text
    title: How much harm does it do?
    body: |
      [Severity](term:severity) is how much harm a [bug](term:defect) does. The tester usually proposes it. Teams name the levels differently, so learn your team's scale. This is Moonbasket's.

      | Severity | Meaning |
      | --- | --- |
      | Critical | Many cannot buy, large sums go wrong, or private data is exposed |
      | High | Ordinary orders lose money, or a main feature fails with no way around |
      | Medium | There is a way around, or the loss is small and rare |
      | Low | It looks wrong or annoys, and nothing is lost |

      A way around, such as typing a date when the calendar will not open, is a [workaround](term:workaround). A bug that affects only appearance is [cosmetic](term:cosmetic).

      Good testers can differ by one level, so give your reason.
  - id: severity-and-priority.priority
    kind: text
    title: How soon should it be fixed?
    body: |
      [Priority](term:priority) is how soon the team should fix it. That depends on severity, and also on how many people meet the bug, what is about to happen, and the shop's good name.

      The two often agree, but not always.

      | Bug | Severity | Priority |
      | --- | --- | --- |
      | Nobody can pay | Critical | Now |
      | Home page says “Moonbucket” | Low | Now |
      | Yearly tax report will not open, and is due in 11 months | High | Later |
      | A help page icon is crooked | Low | Later |

      Priority can change overnight while the bug stays the same. In eleven months, that report will be urgent.
  - id: severity-and-priority.triage
    kind: text
    title: You bring the facts
    body: |
      In [triage](term:triage), the team goes through new reports and decides what to do with each. The product manager usually has the last word on priority. You help by describing the [impact](term:impact).

      | Opinion | Fact |
      | --- | --- |
      | It's really bad | Each order loses $5 |
      | Everyone will see it | It is on the home page |
      | It's hard to avoid | I found no workaround |

      A [blocker](term:blocker) is a bug that stops a [release](term:release), or stops testing, until it is fixed. Tell someone about it at once, without waiting for triage.

      Do not raise a severity to get attention. If all your bugs are critical, people stop believing the word.
  - id: severity-and-priority.spot-workaround
    kind: task
    task:
      type: single
      prompt: The Remove button in the basket does nothing. Which of these discoveries is a workaround?
      options:
        - id: minus
          text: Tapping minus at a quantity of 1 also removes the product
          correct: true
          explanation: A customer can reach the same goal today, by another route.
        - id: quick-fix
          text: Tomas can repair the button in about five minutes
          explanation: That is a fix. Until it is released, customers are no better off.
        - id: rare
          text: Only about one customer in fifty ever taps that button
          explanation: That affects priority. It does nothing for the one who does tap it.
        - id: old-build
          text: The button still worked in the build from last week
          explanation: That makes it a regression. Customers cannot choose an older build.
      hints:
        - Imagine that a customer is on the phone to Priya right now.
        - What could Priya tell that customer to do?
        - Look for another route to the same goal.
      explanation: A workaround lets people continue while the bug is still there. Put it in your report, so that support can pass it on.
  - id: severity-and-priority.rate-four
    kind: task
    task:
      type: match
      prompt: Give each of your four reports its severity on Moonbasket's scale.
      evidence: |
        - **Critical.** Many cannot buy, large sums go wrong, or private data is exposed.
        - **High.** Ordinary orders lose money, or a main feature has no workaround.
        - **Medium.** There is a workaround, or the loss is small and rare.
        - **Low.** It looks wrong or annoys, and nothing is lost.
      pairs:
        - id: address
          left: Order history shows another customer's address
          right: Critical
          explanation: Nothing freezes and people can still buy, but private data is exposed.
        - id: wrap
          left: Next month's gift wrap offer loses $3 on every wrapped order
          right: High
          explanation: It loses money on ordinary orders. That the offer starts later affects only its priority.
        - id: search
          left: The search icon does nothing, but the Enter key works
          right: Medium
          explanation: A feature fails, and there is another way to use it.
        - id: banner
          left: The sale's banner says “Long Nihgt Sale”
          right: Low
          explanation: Many people will see it, but it stops nobody and costs no money.
      hints:
        - Ask only what harm is done when the bug happens.
        - Ignore dates, and how easy the bug is to notice.
        - Look for private data, then for money, then for another route.
      explanation: Severity follows the harm. The calendar and the size of the audience will count in the next decision.
  - id: severity-and-priority.measure-impact
    kind: task
    task:
      type: typed
      prompt: Dele asks what the gift wrap bug would do if it were never fixed. How many dollars would the shop lose each day?
      evidence: When the offer starts, he expects **400** orders a day, and **15%** of them with gift wrap. Each wrapped order is charged **$3** too little.
      accepted: ["180", "$180", "180.00", "$180.00", "$ 180", "180$", "180 $", "180 dollars", "180 USD", "$180 a day", "$180 per day"]
      mistakes:
        - answers: ["1200", "$1200", "$1,200"]
          explanation: That counts every order. Only the wrapped ones are affected.
        - answers: ["60", "$60"]
          explanation: That is the number of wrapped orders. Each loses $3.
        - answers: ["45", "$45"]
          explanation: That counts 15 orders. It is 15 in every hundred.
      hints:
        - First find how many orders meet the bug.
        - Take 15 out of every hundred orders.
        - Multiply those orders by the loss on each.
      explanation: 15% of 400 is 60 orders, and 60 × $3 is $180 a day. Tonight the amount is zero, because the offer has not started.
  - id: severity-and-priority.choose-two
    kind: task
    task:
      type: multi
      prompt: Tomas has time for two fixes before the email goes out. Which two do you recommend?
      evidence: |
        Dele says, “Protect our customers first. After that, I care most about our first impression on 40,000 readers.”

        - The address bug is in production now.
        - The gift wrap offer is switched off until next month.
        - 98% of searches use the Enter key.
        - The email opens on the banner.
      options:
        - id: address
          text: Another customer's address in order history (critical)
          correct: true
          explanation: It is harming customers now, and more visitors will make it worse.
        - id: banner
          text: “Long Nihgt Sale” on the sale's banner (low)
          correct: true
          explanation: It does little harm, but it is the first thing that every reader will see.
        - id: wrap
          text: The $3 loss on each order in the gift wrap offer (high)
          explanation: It is more severe than the banner, but nobody can meet it for a month.
        - id: search
          text: The search icon that does nothing (medium)
          explanation: Few people use it, and they have a workaround.
      hints:
        - Sorting by severity is only the start.
        - For each bug, ask who will meet it at six o'clock.
        - Dele named two things that he cares about. Find one bug for each.
      explanation: Priority adds timing and reach to severity. Tonight, a low bug goes ahead of a high one.
  - id: severity-and-priority.month-later
    kind: task
    task:
      type: gap
      prompt: Look ahead to the night before the gift wrap offer starts, with its bug still unfixed. Complete the note with “higher”, “lower” or “unchanged”.
      text: Compared with tonight, the bug's severity is {{severity}} and its priority is {{priority}}.
      gaps:
        - id: severity
          accepted: [unchanged, the same, same, not changed]
          mistakes:
            - answers: [higher, lower]
              explanation: Each wrapped order would still lose the same $3. The harm has not changed.
          explanation: The bug does the same harm whenever it happens.
        - id: priority
          accepted: [higher, high, raised, increased]
          mistakes:
            - answers: [unchanged, lower, the same, same]
              explanation: Tonight the fix could wait a month. On that night, it cannot wait a day.
          explanation: Customers are about to meet it, so it must be fixed soon.
      hints:
        - One word measures harm, and the other measures urgency.
        - Has anything changed about what the bug does to an order?
        - Has anything changed about how long the fix can wait?
      explanation: Severity belongs to the bug. Priority belongs to the team's plans, and moves with them.
resolution:
  time: "05:20"
  title: Two now, two later
  body: Tomas fixes the address bug first, while Dele starts the shop's procedure for telling the affected customers. The banner takes two minutes. Gift wrap goes into the next sprint, and the search icon into the backlog. “Next time I see an address like that,” you tell Maren, “I'll call someone at once.” You can now say how bad a bug is, and keep that apart from how soon it must be fixed.
cards:
  - id: severity-and-priority.card-severity
    front: What does severity measure?
    back: How much harm a bug does when it happens.
  - id: severity-and-priority.card-priority
    front: What does priority measure?
    back: How soon the team should fix a bug.
  - id: severity-and-priority.card-low-urgent
    front: Give an example of low severity with high priority.
    back: The company's name is misspelled on its home page.
  - id: severity-and-priority.card-workaround
    front: What is a workaround?
    back: Another way to reach the goal while the bug is still there.
  - id: severity-and-priority.card-triage
    front: What happens in triage?
    back: The team goes through new reports and decides what to do with each, and how soon.
questions:
  - id: severity-and-priority.question-severe-later
    prompt: Which bug is the best example of high severity with low priority?
    options:
      - id: unused-export
        text: An export that nobody needs until next year fails completely
        correct: true
        explanation: The feature is useless, but the fix can safely wait.
      - id: payment
        text: The payment page fails for half of today's customers
        explanation: That is severe, and it cannot wait either.
      - id: logo
        text: The logo is upside down in an ad that starts tonight
        explanation: That is the opposite case, cosmetic but urgent.
      - id: spacing
        text: Two lines are too close on a rarely read help page
        explanation: Both its severity and its priority are low.
  - id: severity-and-priority.question-easy-fix
    prompt: A bug erases customers' saved addresses. The developer says that the fix is a single character. What does that do to its severity?
    options:
      - id: nothing
        text: Nothing, as the harm is the same
        correct: true
        explanation: Severity measures the effect on users, and not the work of repairing it.
      - id: lowers
        text: Lowers it, as the defect is so small
        explanation: A tiny defect can do great harm.
      - id: raises
        text: Raises it, so that it is fixed sooner
        explanation: The order of work is priority. A quick fix may affect that.
      - id: cosmetic
        text: Makes it cosmetic, as it is a typo
        explanation: Cosmetic describes what the user sees, and these users lose data.
  - id: severity-and-priority.question-overruled
    prompt: The product manager gives your bug a low priority. You know something that he does not, which is that it affects every new customer. What do you do?
    options:
      - id: facts
        text: Give him that fact, and let him decide again
        correct: true
        explanation: He owns the decision, and you make sure that it is an informed one.
      - id: inflate
        text: Raise the severity to critical, so that he notices
        explanation: The harm has not changed, and your next critical bug would be doubted.
      - id: silent
        text: Say nothing, as priority is not your job
        explanation: The decision is his, but supplying the facts is your job.
      - id: developer
        text: Ask a developer to fix it without telling him
        explanation: Something that the team chose would be delayed, and nobody would know why.
  - id: severity-and-priority.question-blocker
    prompt: You are about to test a new returns feature on staging. Which bug is a blocker for that work?
    options:
      - id: no-orders
        text: No order page will open
        correct: true
        explanation: A return starts from an order, so you cannot test at all.
      - id: label
        text: The Return button is misspelled
        explanation: You can still tap it and continue.
      - id: reviews
        text: No product review can be posted
        explanation: It may be serious, but returns do not depend on it.
      - id: slow
        text: Refund emails come a minute late
        explanation: That slows you down without stopping you.
  - id: severity-and-priority.question-impact
    prompt: Which sentence helps a triage meeting most?
    options:
      - id: fact
        text: One order in ten uses express, and each is charged twice
        correct: true
        explanation: It gives the reach and the harm, so the team can compare it with other bugs.
      - id: feeling
        text: This is the worst bug that I have seen since I started here
        explanation: It describes your feeling, and not what happens to customers.
      - id: effort
        text: It took me almost three hours to find the steps for this
        explanation: How hard a bug was to find says nothing about its harm.
      - id: age
        text: This was reported before all the others on today's list
        explanation: Bugs are not fixed in order of arrival.

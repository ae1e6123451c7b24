id: how-teams-ship
title: The fix that was finished but not there
topic: Scrum, Kanban and environments
minutes: 9
brief:
  time: "03:10"
  sender: product-manager
  message: Dele here, awake in another time zone. Good news, I told everyone that gift notes are fixed! Less good news, Rosa just printed another half a note. Tomas says he finished an hour ago. Can both of them be right?
steps:
  - id: how-teams-ship.scrum
    kind: text
    title: Scrum works in short cycles
    body: |
      Ideas and [bugs](term:defect) wait in the [backlog](term:backlog), a list with the most important at the top. A team that uses [Scrum](term:scrum) works through it in [sprints](term:sprint), cycles of fixed length. Moonbasket's take two weeks.

      | Meeting | What you do there |
      | --- | --- |
      | Planning, at the start | Ask how the chosen work will be tested |
      | Daily, 15 minutes | Say what is slowing you down |
      | Sprint review, near the end | Show the results and hear opinions |
      | Retrospective, last | Suggest a better way to work |

      Testing happens throughout the sprint, as each piece is ready. Work that is written but untested is not finished.
  - id: how-teams-ship.kanban
    kind: text
    title: Kanban keeps work moving
    body: |
      Night problems cannot wait for the next sprint, so the night shift uses [Kanban](term:kanban). Each task is a card that moves across a board, with no fixed cycle.

      | Column | Cards | Limit |
      | --- | --- | --- |
      | To do | 6 | None |
      | Coding | 1 | 2 |
      | Testing | 2 | 3 |
      | Done | 9 | None |

      The limits matter most. When a column is full, no card may enter it. People help to finish work before starting more.

      A team also agrees on its **definition of done**. At Moonbasket, done means tested and working for customers. Without that agreement, “finished” means something different to everyone.
  - id: how-teams-ship.environments
    kind: text
    title: There is more than one shop
    body: |
      Several copies of Moonbasket run at once. Each is an [environment](term:environment), with its own address, data and settings.

      | Environment | Used by | Money |
      | --- | --- | --- |
      | Development | Developers | Pretend |
      | Staging | Testers | Pretend |
      | Production | Customers | Real |

      Development changes all the time. [Staging](term:staging) is a rehearsal, kept as close to the real shop as possible. Do your experiments there.

      **Production** is the real shop. An order placed there charges a real card, and Rosa packs a real box. Check only what your team has agreed is safe there.

      A change in one environment does not appear in the others by itself.
  - id: how-teams-ship.builds
    kind: text
    title: A fix travels in a build
    body: |
      A [build](term:build) is a numbered version of the shop, made from the code at one moment. At Moonbasket, each build includes the changes of all earlier ones.

      To [deploy](term:deploy) a build is to put it into an environment. It goes to staging first. If it passes your tests, the team deploys that same build to production. Making it available to customers is a [release](term:release).

      The bottom of each page tells you where you are.

      ```text
      Moonbasket | staging | build 204
      ```

      Read that line before every test, and write it beside your result. “It works” means little until you say where, and in which build.
  - id: how-teams-ship.match-meetings
    kind: task
    task:
      type: match
      prompt: Here are four remarks from a tester on the day team. In which meeting does each belong?
      pairs:
        - id: before-starting
          left: “If we take this on, allow two days to test it.”
          right: Planning
          explanation: The team needs this while it is choosing how much work to take.
        - id: stuck-today
          left: “Staging is down, so I can't test this morning.”
          right: Daily meeting
          explanation: Something is stopping today's work. It cannot wait until the sprint ends.
        - id: show-product
          left: “Here is the new search. Does it suit you, Priya?”
          right: Sprint review
          explanation: This asks for opinions on the product, and not on how the team works.
        - id: improve-process
          left: “Work reached me late all sprint. Let's change that.”
          right: Retrospective
          explanation: This looks back at the way of working, and not at the product.
      hints:
        - Ask whether each remark looks ahead, at today, or back.
        - Two remarks come at the end of the sprint.
        - Of those two, one is about the product and one is about the team's habits.
      explanation: A tester has something to say in every meeting, from before the work starts until after it ends.
  - id: how-teams-ship.full-column
    kind: task
    task:
      type: single
      prompt: On another night, the board looks like this. Tomas has finished coding one card. What should he do next?
      evidence: |
        | Column | Cards | Limit |
        | --- | --- | --- |
        | To do | 4 | None |
        | Coding | 2 | 2 |
        | Testing | 3 | 3 |
      options:
        - id: help-testing
          text: Help to finish a card in Testing
          correct: true
          explanation: That frees a place, so that his own card can move on.
        - id: push-card
          text: Move his card into Testing anyway
          explanation: A fourth card breaks the limit, and gets nothing tested any sooner.
        - id: start-new
          text: Start coding the next card in To do
          explanation: Coding is full too. More unfinished work only makes the line longer.
        - id: skip-testing
          text: Move his card straight to Done
          explanation: The board would look better, but untested work is not done.
      hints:
        - Compare each column's cards with its limit.
        - What must happen before any card can move?
        - Choose the action that leaves less unfinished work and skips no step.
      explanation: A full column shows where work is stuck, so that the whole team can help there.
  - id: how-teams-ship.locate-fix
    kind: task
    task:
      type: multi
      prompt: Now find the gift note fix. In which environments will a long note still be cut short?
      evidence: |
        Tomas says, “The fix went into build **212**.”

        | Environment | Build |
        | --- | --- |
        | Development | 213 |
        | Staging | 211 |
        | Production | 209 |
      options:
        - id: development
          text: Development
          explanation: Build 213 includes the changes of 212. The number does not have to match exactly.
        - id: staging
          text: Staging
          correct: true
          explanation: Build 211 was made before the fix, although it is newer than what customers have.
        - id: production
          text: Production
          correct: true
          explanation: Build 209 was made before the fix. This is the shop that Rosa prints from.
      hints:
        - A build can hold only the changes that existed when it was made.
        - Compare each build's number with the one that Tomas gave.
        - A later build keeps earlier fixes. An earlier build cannot have later ones.
      explanation: Tomas and Rosa are both right. They are looking at different environments.
  - id: how-teams-ship.count-changes
    kind: task
    task:
      type: typed
      prompt: Tomas offers build 212 for release. How many of these changes would be new to customers?
      evidence: |
        Production is running build **209**.

        | Build | Its one change |
        | --- | --- |
        | 209 | Basket's delivery price |
        | 210 | New search box |
        | 211 | Larger photos |
        | 212 | Gift note fix |
        | 213 | Wish lists |
      accepted: ["3", "three", "3 changes", "three changes"]
      mistakes:
        - answers: ["1", "one"]
          explanation: A build carries more than its own change. It includes the earlier ones too.
        - answers: ["2", "two"]
          explanation: You may have left out build 212's own change, or one that only staging has seen.
        - answers: ["4", "four", "5", "five"]
          explanation: Customers already have the change in 209, and the change in 213 is not part of 212.
      hints:
        - Which of these changes do customers already have?
        - Which change was made too late to be in the offered build?
        - Count the rows after production's build, up to and including the offered one.
      explanation: Build 212 brings the search box, the photos and the gift note fix. All three need testing before the release.
  - id: how-teams-ship.order-delivery
    kind: task
    task:
      type: order
      prompt: Get the fix to customers. Put the remaining steps in order.
      evidence: The fix is in build 212. Staging is still running build 211.
      items:
        - id: deploy-staging
          text: Tomas deploys build 212 to staging
          explanation: Until this happens, staging has no fix to test.
        - id: read-build
          text: You check that staging now shows build 212
          explanation: Check after the deploy and before testing, or you may spend your time on the old build.
        - id: test-staging
          text: You test the changes on staging
          explanation: The rehearsal comes before customers get the build.
        - id: deploy-production
          text: Tomas deploys build 212 to production
          explanation: Only a build that has passed on staging goes to the real shop.
        - id: mark-done
          text: Rosa prints a whole note, and the card moves to Done
          explanation: Moonbasket's definition of done includes working for customers, so this is last.
      hints:
        - A build must be in a place before anyone can test it there.
        - What do you read before every test?
        - Remember what “done” means at Moonbasket, and finish with that.
      explanation: Deploy, check the build, test, release, and see it work. “The code is written” comes before all five.
resolution:
  time: "03:52"
  title: Now it is done
  body: The fix was real, but it had reached only development. You test build 212 on staging, Tomas deploys it, and Rosa prints a note with an ending. Dele promises to look at the board before he announces anything. You can now follow a change from the backlog to the customer, and you know to ask, “Which build, and where?”
cards:
  - id: how-teams-ship.card-sprint
    front: What is a sprint?
    back: A cycle of work in Scrum with a fixed length, often two weeks.
  - id: how-teams-ship.card-kanban
    front: Why does a Kanban board limit the cards in a column?
    back: So that the team finishes work before it starts more.
  - id: how-teams-ship.card-staging
    front: What is staging for?
    back: Testing a build in a close copy of production, without affecting customers.
  - id: how-teams-ship.card-done
    front: What is a definition of done?
    back: The team's agreement on what must be true before any work counts as finished.
  - id: how-teams-ship.card-result
    front: Which two facts belong beside every test result?
    back: The environment and the build.
questions:
  - id: how-teams-ship.question-still-fails
    prompt: A developer says that a bug is fixed, but you still see it on staging. What do you check first?
    options:
      - id: build
        text: Whether the build on staging includes the fix
        correct: true
        explanation: It takes seconds, and an old build would explain everything.
      - id: production
        text: Whether the bug is gone in production
        explanation: Production gets builds after staging, so it is even less likely to have the fix.
      - id: board
        text: Whether the card has moved on the board
        explanation: Moving a card changes nothing in any environment.
      - id: other-bugs
        text: Whether the fix has caused other bugs
        explanation: First find out whether the fix is there at all.
  - id: how-teams-ship.question-experiment
    prompt: You want to see what happens when one customer places 50 orders. Where do you try it?
    options:
      - id: staging
        text: On staging, with a made-up customer
        correct: true
        explanation: It behaves like the real shop, with no real money or parcels.
      - id: production-night
        text: In production, while the shop is quiet
        explanation: Orders at quiet times still charge real cards and use real stock.
      - id: production-cancel
        text: In production, cancelling each order after
        explanation: Payments, emails and packing may all begin before you cancel.
      - id: production-fake-name
        text: In production, with a made-up name
        explanation: A made-up name does not make the order a pretend one.
  - id: how-teams-ship.question-name-method
    prompt: A team has no fixed cycles. It starts a new task whenever one of three places on its board is free. Which way of working is this?
    options:
      - id: kanban
        text: Kanban, because work in progress is limited
        correct: true
        explanation: A steady flow with limits is the heart of Kanban.
      - id: scrum-board
        text: Scrum, because the tasks are shown on a board
        explanation: Teams of both kinds use boards. Scrum always has sprints.
      - id: scrum-short
        text: Scrum, because each task is a short sprint
        explanation: A sprint is a fixed period of time, not one task.
      - id: neither
        text: Neither, because both need fixed cycles
        explanation: Only Scrum needs them.
  - id: how-teams-ship.question-when-to-test
    prompt: In a two-week sprint, when does a tester's work begin?
    options:
      - id: planning
        text: At planning, with questions about the new work
        correct: true
        explanation: Questions prevent defects, and each piece can then be tested as soon as it is ready.
      - id: last-days
        text: In the last days, once all the code is written
        explanation: That leaves no time to repair what you find.
      - id: review
        text: At the sprint review, when the work is shown
        explanation: The work shown there should already be tested.
      - id: next-sprint
        text: In the next sprint, when the coding has ended
        explanation: Then nothing is finished within its own sprint.
  - id: how-teams-ship.question-same-build
    prompt: You tested build 300. Someone suggests releasing build 301, which adds “one tiny change”. What do you tell the team?
    options:
      - id: untested
        text: My results are for build 300, and build 301 is untested
        correct: true
        explanation: The team can then release 300, or give you time for 301.
      - id: includes
        text: Build 301 includes 300, so it has passed too
        explanation: It also includes a change that nobody has tested.
      - id: newer
        text: A newer build is always the safer one to release
        explanation: A new change can bring a new defect.
      - id: customers
        text: A tiny change is best tested by the customers
        explanation: The size of a change does not limit the harm that it can do.

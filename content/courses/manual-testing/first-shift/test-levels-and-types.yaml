id: test-levels-and-types
title: The gift note that lost its ending
topic: Test levels and types
minutes: 9
brief:
  time: "01:05"
  sender: warehouse
  message: Gift note for order 6040 says “Happy birthday, Mom. I will never forgive”. That's all. I'm not putting that in a box. Tomas says his tests all pass. Lovely for him.
steps:
  - id: test-levels-and-types.units
    kind: text
    title: Each part can be tested alone
    body: |
      The shop is made of many small parts. A gift note travels through three of them.

      | Part | Its job |
      | --- | --- |
      | Note form | Takes up to 200 characters |
      | Order store | Keeps the note |
      | Card printer | Prints the note |

      Developers write small programs that test one piece of code, a [unit](term:unit), by itself. These **unit tests** run in moments and point straight at the broken piece.

      To test a piece alone, they replace its neighbors with stand-ins. A stand-in that gives fixed answers is a [stub](term:stub). But a stub behaves the way its author **believes** the real neighbor does, and that belief can be wrong.
  - id: test-levels-and-types.integration
    kind: text
    title: Good parts can fit badly
    body: |
      Last spring, two parts passed all their unit tests and still sent parcels on the wrong day.

      | Part | Date | Means |
      | --- | --- | --- |
      | Order store sends | 04/05 | April 5 |
      | Warehouse reads | 04/05 | ==May 4== |

      Each part did what its author intended. The [defect](term:defect) was in how they fit together.

      [Integration testing](term:integration-testing) connects real parts and checks what passes between them. To trace a [failure](term:failure) to a bad connection, follow one piece of data along its route. Look for the last place where it is right and the first place where it is wrong.
  - id: test-levels-and-types.levels
    kind: text
    title: Four levels, four questions
    body: |
      A test's **level** says how much of the product it takes in, and for what purpose.

      | Level | Question |
      | --- | --- |
      | Unit | Does this piece work? |
      | Integration | Do these parts fit? |
      | System | Does the whole product meet its [requirements](term:requirement)? |
      | Acceptance | Does it serve the people who need it? |

      You will mostly test the whole [system](term:system), from the outside, as a customer uses it. That is called **black-box** testing, because you do not look at the code. Tests designed from the code are **white-box**.

      In [acceptance testing](term:acceptance-testing), users or the people who speak for them try the product and decide whether it will do.
  - id: test-levels-and-types.types
    kind: text
    title: What it does, and how well
    body: |
      A test's **type** says which quality it looks at. [Functional testing](term:functional-testing) asks whether the product does the right thing, such as charging the right total.

      **Non-functional** testing asks how well it does it.

      | Type | Question |
      | --- | --- |
      | Performance | Is it fast, even when busy? |
      | [Usability](term:usability) | Can people work it out? |
      | [Security](term:security) | Are the wrong people kept out? |
      | Compatibility | Does it work on other devices? |

      Level and type are separate choices, so every test has both. Timing one calculation is a performance test at unit level. Timing a whole purchase is a performance test at system level.
  - id: test-levels-and-types.match-levels
    kind: task
    task:
      type: match
      prompt: The team is adding returns to the shop. At which level is each test?
      pairs:
        - id: day-count
          left: Code that counts the days is run alone
          right: Unit
          explanation: One piece is tested with no real neighbors.
        - id: handover
          left: The returns part sends an amount to the real payments part
          right: Integration
          explanation: This is about one connection between two real parts, and not the whole shop.
        - id: whole-journey
          left: You buy and return a blanket, checking each requirement
          right: System
          explanation: The whole shop is compared with its requirements. You are not deciding for its users.
        - id: real-user
          left: Rosa tries returns and decides if her team can work with them
          right: Acceptance
          explanation: A person who needs the product judges whether it is fit for her work.
      hints:
        - Count how many real parts each test involves.
        - Two tests use the whole shop. Their purposes differ.
        - One compares the shop with written rules. In the other, a user gives a verdict.
      explanation: Each level can find problems that the others miss, so a team needs all four.
  - id: test-levels-and-types.match-types
    kind: task
    task:
      type: match
      prompt: Priya has five complaints. Which type of testing looks for each problem?
      pairs:
        - id: wrong-refund
          left: “I paid $20 and was refunded $2.”
          right: Functional
          explanation: The shop did the wrong thing. Speed and ease are not the issue.
        - id: slow-sale
          left: “In the sale, each page took a minute.”
          right: Performance
          explanation: The pages were right, but slow when the shop was busy.
        - id: hidden-button
          left: “It works, but I needed help to find the button.”
          right: Usability
          explanation: Nothing is broken or slow. A person could not work out what to do.
        - id: other-address
          left: “Strangers can see my address.”
          right: Security
          explanation: Private data is reaching people who should not have it.
        - id: one-device
          left: “It opens on my laptop, but not on my tablet.”
          right: Compatibility
          explanation: The same action works on one device and not on another.
      hints:
        - For each complaint, ask which quality let the customer down.
        - Look for signs of time, of confusion, of privacy and of devices.
        - One complaint is simply about a wrong result.
      explanation: A shop can calculate everything correctly and still lose customers in four other ways.
  - id: test-levels-and-types.what-passing-means
    kind: task
    task:
      type: multi
      prompt: Tomas shows you his gift note tests. Which two things do they tell you?
      evidence: |
        Each test uses one real part. Its neighbors are stubs.

        | Part | Note length | Result |
        | --- | --- | --- |
        | Note form | 200 | Pass |
        | Order store | 200 | Pass |
        | Card printer | 200 | Pass |
      options:
        - id: form-alone
          text: The form, alone, can take a note of 200 characters
          correct: true
          explanation: That is exactly what the first test tried.
        - id: printer-alone
          text: The printer can print 200 characters if it gets them
          correct: true
          explanation: A stub handed it a long note, and it printed that note.
        - id: arrives
          text: A long note gets from the store to the printer whole
          explanation: The real store and the real printer never met in these tests.
        - id: customer-fault
          text: The customer must have stopped typing at that word
          explanation: Passing unit tests do not clear the whole shop. You have not yet seen what she typed.
      hints:
        - Read the line above the table again.
        - Did any test hand a note from one real part to another?
        - Keep only the statements that are about a single part.
      explanation: Tomas is right that his tests pass. They say nothing about the connections between the parts.
  - id: test-levels-and-types.follow-the-note
    kind: task
    task:
      type: single
      prompt: You order a gift with a long note, and Tomas helps you follow it. Where should he look for the defect?
      evidence: |
        | Place | Characters |
        | --- | --- |
        | Typed in the form | 120 |
        | Kept in the store | 120 |
        | Received by the printer | 41 |
        | Printed on the card | 41 |
      options:
        - id: store-to-printer
          text: Between the store and the printer
          correct: true
          explanation: The note is whole in the store and short when it arrives.
        - id: form-to-store
          text: Between the note form and the store
          explanation: All 120 characters reached the store, so that connection worked.
        - id: inside-printer
          text: In the code that prints the card
          explanation: That is where the failure shows, but the printer printed everything it received.
        - id: inside-form
          text: In the form's limit on note length
          explanation: The form accepted the whole note and passed it on.
      hints:
        - The place where you notice a failure is not always where it begins.
        - Go down the table until the number changes.
        - Find the last place where the note is whole, and the first where it is not.
      explanation: The ending is lost on the way from one working part to another.
  - id: test-levels-and-types.missing-test
    kind: task
    task:
      type: gap
      prompt: Tomas will add a test so that this cannot return unnoticed. Name its level and its type, with one word each.
      evidence: The new test connects only the real store and the real printer. It checks that every word of a note arrives.
      text: Its level is {{level}}, and its type is {{type}}.
      gaps:
        - id: level
          accepted: [integration, integration testing, integration test, integration level]
          mistakes:
            - answers: [unit, unit testing, unit test]
              explanation: Tomas already has those. This test uses more than one real part.
            - answers: [system, system testing, acceptance]
              explanation: That would take in the whole shop. This test has only two parts.
            - answers: [functional]
              explanation: That is a type. A level says how much of the product is involved.
          explanation: It checks what passes between two real parts.
        - id: type
          accepted: [functional, functional testing, functional test, functionality, function]
          mistakes:
            - answers: [compatibility]
              explanation: In this lesson, that type is about other devices. This test asks whether the result is right.
            - answers: [non-functional, nonfunctional, usability, performance]
              explanation: The test does not ask how quickly or easily the note arrives, only whether the right words do.
            - answers: [black-box, black box, white-box, white box]
              explanation: That says whether you look at the code. Name the quality that is being checked.
          explanation: It checks what the shop does, and not how well.
      hints:
        - A level is about how much is tested. A type is about which quality.
        - The test has more than one real part, but less than the whole shop.
        - Does it ask what the shop does, or how well the shop does it?
      explanation: This is the smallest test that can catch the defect, so it runs quickly and points at the right place.
resolution:
  time: "01:34"
  title: “…myself for missing your party”
  body: The connection to the printer was first made for address labels, and it cut all text after 41 characters. No stub had that limit. Tomas repairs it for the shop's next update, and Rosa writes tonight's card by hand, with its much kinder ending. You can now name a test's level and type, and say what a passing test has left unchecked.
cards:
  - id: test-levels-and-types.card-levels
    front: What are the four usual test levels, starting with the smallest?
    back: Unit, integration, system and acceptance.
  - id: test-levels-and-types.card-integration
    front: What does integration testing find that unit testing cannot?
    back: Defects in how real parts fit together.
  - id: test-levels-and-types.card-acceptance
    front: What question does acceptance testing answer?
    back: Whether the product serves the people who need it.
  - id: test-levels-and-types.card-functional
    front: How does functional testing differ from non-functional testing?
    back: Functional testing checks what the product does. Non-functional testing checks how well, such as how fast.
  - id: test-levels-and-types.card-black-box
    front: What is black-box testing?
    back: Testing from the outside, without looking at the code.
questions:
  - id: test-levels-and-types.question-cents
    prompt: The basket sends 2499, meaning cents. The payments part reads it as dollars. Which testing is aimed at this kind of defect?
    options:
      - id: integration
        text: Integration testing of both parts
        correct: true
        explanation: The parts disagree about what passes between them.
      - id: basket-unit
        text: More unit testing of the basket
        explanation: The basket does what its author intended, and its stub would agree with it.
      - id: usability
        text: Usability testing of the payment page
        explanation: That asks whether people can work out the page, not whether two parts agree.
      - id: performance
        text: Performance testing of both parts
        explanation: The wrong amount could be charged very quickly.
  - id: test-levels-and-types.question-crowd
    prompt: The team has 2,000 pretend customers use the whole shop at once, and times the pages. What are the level and the type?
    options:
      - id: system-performance
        text: System level, performance type
        correct: true
        explanation: The whole shop is involved, and the quality being measured is speed.
      - id: system-functional
        text: System level, functional type
        explanation: The level is right, but timing asks how well and not what.
      - id: acceptance-usability
        text: Acceptance level, usability type
        explanation: No real person is trying the shop or judging it.
      - id: unit-performance
        text: Unit level, performance type
        explanation: The type is right, but a unit test takes in only one piece of code.
  - id: test-levels-and-types.question-gloves
    prompt: A new packing screen meets every requirement. Rosa tries it and says that her team cannot use it in gloves. What has happened?
    options:
      - id: missed-need
        text: Acceptance testing found a missed need
        correct: true
        explanation: A product can match its requirements and still not serve its users.
      - id: bad-system-test
        text: System testing was done carelessly
        explanation: It showed that the requirements were met. Gloves were not among them.
      - id: integration
        text: Integration testing found a bad connection
        explanation: The parts fit each other. The screen does not fit the people.
      - id: nothing
        text: Nothing, since every requirement is met
        explanation: The screen exists for Rosa's team. If they cannot use it, that matters.
  - id: test-levels-and-types.question-stub
    prompt: A test replaces the bank with a stub that always answers “paid”. The test passes. What is still unknown?
    options:
      - id: real-bank
        text: Whether the shop also works with the real bank
        correct: true
        explanation: The real bank may expect or send something that the stub does not.
      - id: handles-paid
        text: Whether the shop accepts the stub's answer
        explanation: That is the one thing that this test did show.
      - id: stub-money
        text: Whether the stub moved the right amount of money
        explanation: A stub moves no money. It only gives a fixed answer.
      - id: nothing
        text: Nothing, as a stub acts just like the real thing
        explanation: A stub acts as its author believes the real thing does.
  - id: test-levels-and-types.question-black-box
    prompt: Which of these is black-box testing?
    options:
      - id: from-rules
        text: Trying passwords chosen from the written rules
        correct: true
        explanation: The tests come from what the product should do, with no look at its code.
      - id: from-code
        text: Choosing passwords to make every line of code run
        explanation: Tests designed from the code are white-box.
      - id: reading-rules
        text: Reading the password rules for double meanings
        explanation: That is a review. Nothing is run.
      - id: repairing
        text: Searching the password code for a known defect
        explanation: That is debugging, and it looks inside the code.

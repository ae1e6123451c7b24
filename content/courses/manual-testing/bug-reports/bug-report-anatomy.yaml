id: bug-report-anatomy
title: “Basket broken”, and a day lost
topic: Anatomy and titles
minutes: 9
scenario: opening-night
brief:
  time: "22:15"
  sender: developer
  message: The day team got your note from last night. All of it, I think. “Basket broken, wrong total!!” They added some tea, saw the right total, and waited eight hours for you to wake up. I'm sure you saw something. Can you write it so that they see it too?
steps:
  - id: bug-report-anatomy.parts
    kind: text
    title: A report works while you sleep
    body: |
      A [bug report](term:bug-report) lets someone who was not there see a [failure](term:failure) and judge it. Here is one of Maren's.

      > **Search finds nothing when the word ends with a space**
      >
      > **Where:** Staging, build 231. iPhone 15, iOS 18, Safari. Not signed in.
      >
      > 1. Open the home page.
      > 2. Type “mug” and one space in the search box.
      > 3. Tap Search.
      >
      > **Expected:** The Constellation mug is listed, as it is for “mug”.
      >
      > **Actual:** “No products found”. Seen in 3 of 3 tries.

      It answers the questions that a developer would otherwise have to ask. Report **one** problem at a time, so that each can be fixed and [retested](term:retest) separately.
  - id: bug-report-anatomy.title
    kind: text
    title: Most people read only the title
    body: |
      The title, also called the [summary](term:summary), appears in a list among hundreds. A good one says **what** goes wrong, **where**, and **when**.

      | Title | Trouble |
      | --- | --- |
      | Search bug | What happens? |
      | Search works badly | Still no fact |
      | No products found | Always? Where? |
      | Search code forgets to trim | A guess |

      Maren's title has all three. What? Finds nothing. Where? Search. When? The word ends with a space.

      Describe what you saw, and leave out blame, words in capitals and exclamation marks. If you have an idea about the cause, put it at the end of the report and call it a guess.
  - id: bug-report-anatomy.steps
    kind: text
    title: Steps that a stranger can follow
    body: |
      To **reproduce** a failure is to make it happen again. The [steps to reproduce](term:steps-to-reproduce) start from a known place, give one action each, and stop when the failure appears.

      | Vague | Exact |
      | --- | --- |
      | Sign in | Sign in as a member |
      | Add some things | Add 2 Bed socks |
      | Use a coupon | Apply `NIGHT10` |

      Then give both results. The [actual result](term:actual-result) quotes the screen exactly. The [expected result](term:expected-result) says what should be there and why, because the reader may not know the [requirement](term:requirement).

      Before you send the report, start fresh and follow your own steps, doing only what they say.
  - id: bug-report-anatomy.evidence
    kind: text
    title: Show it, and say where
    body: |
      Always name the [environment](term:environment), the [build](term:build) and the device. Then attach [evidence](term:evidence) that suits the failure.

      | Failure | Attach |
      | --- | --- |
      | Something looks wrong | A marked screenshot |
      | Something moves or flickers | A short video |
      | A long message appears | Its text, copied |
      | An order is wrong | Its number and time |

      A [screenshot](term:screenshot) is a picture of the screen. It shows where you ended, but not how you got there, so it never replaces the steps.

      Many people can read a report. Cover any real customer's name, address and card details, and never include a real password.
  - id: bug-report-anatomy.sort-lines
    kind: task
    task:
      type: match
      prompt: Priya has found a problem with returns, and told you all of it in one breath. Where in the report does each piece go?
      pairs:
        - id: summary
          left: Returns page refuses orders on day 30
          right: Title
          explanation: It gives what, where and when in one line, with no details of a single order.
        - id: environment
          left: Staging, build 233, Pixel 8
          right: Environment
          explanation: It tells the reader which copy of the shop to open, and on what.
        - id: step
          left: Open order 6140 and tap Return
          right: Steps
          explanation: These are actions for the reader to repeat.
        - id: expected
          left: The return is accepted, as day 30 is allowed
          right: Expected result
          explanation: It says what should happen, and gives the reason.
        - id: actual
          left: The page says, “Too late to return”
          right: Actual result
          explanation: It quotes what the screen showed on this try.
      hints:
        - Start with the piece that names a build, and the piece that gives orders to the reader.
        - One piece describes something that did not happen.
        - Two pieces describe the failure. One quotes the screen, and one sums up.
      explanation: Each part answers a different question, so the reader knows where to look for it.
  - id: bug-report-anatomy.safe-evidence
    kind: task
    task:
      type: multi
      prompt: A real customer's receipt shows the delivery price twice. Which two things belong in your report?
      options:
        - id: marked
          text: A picture of the receipt, with the two lines circled and her address covered
          correct: true
          explanation: It shows the failure at a glance, and keeps her details private.
        - id: order-number
          text: The number of her order, and the time at which the receipt was sent
          correct: true
          explanation: A developer who has permission can then find this exact order.
        - id: password
          text: Her email address and password, so that a developer can look for himself
          explanation: Never ask for a customer's password or pass one on. The order number is enough.
        - id: other-bug
          text: A spelling mistake that you noticed on the help page while you were looking
          explanation: That is another problem. It needs its own report, or it will be lost when this one is fixed.
      hints:
        - Ask whether each thing helps with this one failure.
        - Remember how many people can read a report.
        - Keep what shows the failure, and what lets someone find it.
      explanation: Good evidence points at one failure and gives away nothing private.
  - id: bug-report-anatomy.write-steps
    kind: task
    task:
      type: order
      prompt: Now rewrite last night's note. Turn your memory of it into steps, first step first.
      evidence: |
        > The total went wrong when I removed the pillow. I had put the coupon on just before that. It was accepted because the pillow and the flask came to $60. Oh, and it was a new account with an empty basket.
      items:
        - id: account
          text: Sign in with a new account and an empty basket
          explanation: You remembered it last, but the reader needs the starting point first.
        - id: add
          text: Add a Cloud pillow and a Night-shift flask
          explanation: The goods must be there before the coupon can be accepted.
        - id: coupon
          text: Apply `NIGHT10`
          explanation: It is accepted only while the basket holds both products.
        - id: remove
          text: Remove the Cloud pillow
          explanation: This action causes the failure, and it came after the coupon.
        - id: read
          text: Read the new total
          explanation: The steps end where the failure can be seen.
      hints:
        - People tell a story from its most surprising moment. Steps follow the clock.
        - What has to be true for the coupon to be accepted?
        - Begin with the starting point, and end by looking at the result.
      explanation: The day team never applied a coupon and then removed a product, so they never saw the failure.
  - id: bug-report-anatomy.write-results
    kind: task
    task:
      type: gap
      prompt: Complete the two results with amounts in dollars.
      evidence: |
        `NIGHT10` needs goods of $50 or more. Standard delivery is $5 for this customer. After your steps, the basket shows:

        ```text
        Night-shift flask    $28.00
        NIGHT10             -$10.00
        Delivery              $5.00
        Total                $23.00
        ```
      text: The expected total is ${{expected}}. The actual total is ${{actual}}.
      gaps:
        - id: expected
          accepted: ["33", "33.00", "33.0", "$33", "$33.00", "33$", "33 dollars"]
          mistakes:
            - answers: ["23", "23.00", "$23", "$23.00"]
              explanation: The screen's lines do add up to that. But should all of those lines be there?
            - answers: ["28", "28.00", "$28", "$28.00"]
              explanation: You removed the discount, but delivery is still part of the total.
          explanation: $28 is too little for the coupon, so the total is $28 plus $5.
        - id: actual
          accepted: ["23", "23.00", "23.0", "$23", "$23.00", "23$", "23 dollars"]
          mistakes:
            - answers: ["33", "33.00", "$33", "$33.00"]
              explanation: That is what should happen. The actual result is what the screen shows.
          explanation: The actual result is copied from the screen.
      hints:
        - One amount comes from the rules, and the other from the screen.
        - Does this basket still qualify for the coupon?
        - Add up only the lines that should be there.
      explanation: With both amounts and the rule, a reader sees at once that the shop loses $10. “Wrong total” did not even say in which direction.
  - id: bug-report-anatomy.write-title
    kind: task
    task:
      type: single
      prompt: The discount stayed after you removed a product and the goods fell from $60 to $28. Which title should the report have?
      options:
        - id: what-where-when
          text: Basket keeps the NIGHT10 discount after the goods fall below $50
          correct: true
          explanation: It says what goes wrong, where and when.
        - id: vague
          text: Serious problem with the total in the basket, please fix soon
          explanation: It says where, but not what is wrong or when it happens.
        - id: guess
          text: Developer forgot to run the coupon code a second time
          explanation: This guesses at the cause and blames someone, without describing the failure.
        - id: too-wide
          text: Basket gives NIGHT10 discount on every order below $50
          explanation: That claims more than you saw. A reader who applies the coupon to a small basket will see it refused.
      hints:
        - Look for what, where and when.
        - Keep only the titles that report something you observed.
        - The failure needed a change to the basket. Does the title say so?
      explanation: From this title alone, a developer can nearly reproduce the failure, and Dele can judge what it costs.
resolution:
  time: "22:40"
  title: Fixed before you woke up
  body: You follow your own steps once more, attach a screenshot and send the report. The day team sees the failure in two minutes. The coupon was checked when it was typed, and never again. By your next shift there is a new build, and not one question. You can now write a report that does its job without you.
cards:
  - id: bug-report-anatomy.card-parts
    front: What are the main parts of a bug report?
    back: A title, the environment, steps to reproduce, the expected and actual results, and evidence.
  - id: bug-report-anatomy.card-title
    front: Which three questions does a good bug title answer?
    back: What goes wrong, where, and when.
  - id: bug-report-anatomy.card-one
    front: Why does each problem get its own report?
    back: So that each can be fixed and retested separately.
  - id: bug-report-anatomy.card-screenshot
    front: Why can a screenshot not replace the steps?
    back: It shows where you ended, but not how you got there.
  - id: bug-report-anatomy.card-check
    front: How do you check your steps before you send a report?
    back: Start fresh and follow them, doing only what they say.
questions:
  - id: bug-report-anatomy.question-actual
    prompt: You tap Save on an address form, and something goes wrong. Which actual result helps a developer most?
    options:
      - id: exact
        text: “Try again later” appears, and the old address stays
        correct: true
        explanation: It quotes the message and says what happened to the data.
      - id: not-work
        text: Saving does not work, however many times I try it
        explanation: That could mean a message, a frozen page or a wrong address.
      - id: some-message
        text: Some kind of warning comes up about a problem
        explanation: The exact words are what a developer can search for in the code.
      - id: should
        text: The new address should be saved, but it is not
        explanation: This mostly repeats the expected result, and leaves out what you saw.
  - id: bug-report-anatomy.question-two-problems
    prompt: On one product page, the photo is missing and the Add button adds the wrong quantity. They seem unrelated. How do you report them?
    options:
      - id: two
        text: In two separate reports
        correct: true
        explanation: Different people may fix them at different times.
      - id: one
        text: In one report about that page
        explanation: When only one is fixed, the report is neither finished nor unfinished.
      - id: worse
        text: Only the quantity, as it is worse
        explanation: The team cannot decide about a problem that it has not heard of.
      - id: comment
        text: One as a note under the other
        explanation: Nobody will find the second one by its title.
  - id: bug-report-anatomy.question-flicker
    prompt: A menu opens, jumps sideways and closes again, all within one second. Which evidence shows this best?
    options:
      - id: video
        text: A ten-second video of the menu
        correct: true
        explanation: The failure is a movement, and a short video shows it directly.
      - id: screenshot
        text: A screenshot of the closed menu
        explanation: A closed menu looks normal.
      - id: long-video
        text: A video of your whole hour's work
        explanation: The reader would have to search an hour for one second.
      - id: text
        text: The copied text of the menu
        explanation: The words in the menu are not what is wrong.
  - id: bug-report-anatomy.question-missing
    prompt: Which part is missing from this report?
    evidence: |
      > **Reviews page lists the oldest review first**
      >
      > Staging, build 235, Windows 11, Chrome.
      >
      > 1. Open the Camp lantern.
      > 2. Tap Reviews.
      >
      > The first review is from March, and the last is from today.
    options:
      - id: expected
        text: The expected result
        correct: true
        explanation: Nothing says which order is right, or why, so a reader may see no bug at all.
      - id: actual
        text: The actual result
        explanation: The last line says what was seen.
      - id: environment
        text: The environment
        explanation: The report names staging, the build and the computer.
      - id: cause
        text: The cause in the code
        explanation: A report does not need one. Finding it is debugging.
  - id: bug-report-anatomy.question-title
    prompt: A password of exactly 64 characters is allowed by the rules, but the sign-up form refuses it. Which title is best?
    options:
      - id: specific
        text: Sign-up refuses a valid 64-character password
        correct: true
        explanation: It names the place, the wrong behavior and the input.
      - id: test-name
        text: Boundary test number 14 has failed on build 236
        explanation: The reader must find your test to learn what happened.
      - id: too-wide
        text: Customers cannot sign up for an account
        explanation: Nearly all of them can. This title would start a false alarm.
      - id: area
        text: Problem with the length of some passwords
        explanation: It names a subject, but not what goes wrong or where.

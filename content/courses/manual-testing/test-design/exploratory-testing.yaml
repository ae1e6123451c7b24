id: exploratory-testing
title: Every test passed, and nobody feels safe
topic: Exploratory and negative testing
minutes: 10
scenario: unscripted-shopping
brief:
  time: "04:10"
  sender: test-lead
  message: The new “Save for later” button passed all 14 of its test cases. I wrote them, and in every one the customer does exactly what we hope. Have you ever met that customer? Take half an hour. Tell me something that I didn't think to ask.
steps:
  - id: exploratory-testing.negative
    kind: text
    title: Leave the happy path
    body: |
      The [happy path](term:happy-path) is the route on which the customer does everything right and nothing goes wrong. [Negative testing](term:negative-testing) tries [invalid](term:invalid) inputs and actions, to see whether the product handles them well.

      Handling them well means more than saying no. Here is an address form, given a ZIP code that is too short.

      | It should | Actual |
      | --- | --- |
      | Refuse the address | Refused |
      | Say what to correct | “Use five digits” |
      | Save nothing wrong | Nothing saved |
      | Keep what was typed | ==Form emptied== |

      “Negative” describes what you try. When the product refuses properly, a negative test **passes**.
  - id: exploratory-testing.explore
    kind: text
    title: Let each result choose the next test
    body: |
      A [test case](term:test-case) asks a question that someone thought of in advance. In [exploratory testing](term:exploratory-testing), you learn, design tests and run them at the same time.

      Here are Maren's notes on the search box.

      ```text
      "tea"   finds 3 products. Good.
      "tea "  finds 0. The space?
      " mug"  finds 0. Spaces again.
      My phone adds a space after a
      suggested word. Try that: 0.
      BUG: affects ordinary customers.
      ```

      She did not plan the third test. The second one suggested it. When something surprises you, stay with it.

      Written cases check what you already know to ask. Exploring finds new questions. A team needs both.
  - id: exploratory-testing.charter
    kind: text
    title: A mission and a clock
    body: |
      Exploring is not random tapping. You start with a [charter](term:charter), one sentence that says where to look, how, and what you hope to learn. It gives no steps.

      > Explore **search**, using **the typing slips of phone users**, to learn **when a product cannot be found**.

      Then you set a [timebox](term:timebox), a fixed time such as 30 or 60 minutes. Take notes as you go, of what you tried, what you found and what you wonder. If something interesting lies outside the charter, note it for another time.

      When the time ends, tell your lead what you found, and what you did not reach.
  - id: exploratory-testing.heuristics
    kind: text
    title: When you run out of ideas
    body: |
      A [heuristic](term:heuristic) is a short prompt that often leads to bugs, though it promises nothing.

      | Heuristic | Try |
      | --- | --- |
      | None, one, many | An empty list, a huge list |
      | Repeat | Do it twice, quickly |
      | Interrupt | Leave halfway through |
      | Reverse | Do the steps in another order |
      | Another route | Reach the same result a different way |

      You can also borrow a [persona](term:persona), an imagined customer with particular habits. A tired parent shops with one hand and is often called away. A bargain hunter tries every coupon twice. Each of them walks into problems that you would walk past.
  - id: exploratory-testing.pick-negative
    kind: task
    task:
      type: multi
      prompt: Which two of these are negative tests?
      evidence: A customer may buy 1 to 10 of a product. The coupon `SPRING5` has expired.
      options:
        - id: expired
          text: Apply `SPRING5`, and see it politely refused
          correct: true
          explanation: The input is invalid, so the test is negative. It also passes.
        - id: letters
          text: Type “ten” as a quantity, and see the page freeze
          correct: true
          explanation: The input is invalid, so the test is negative. This one fails.
        - id: maximum
          text: Buy 10 candles, and see the order accepted
          explanation: Ten is at the edge, but it is valid.
        - id: wrong-total
          text: Buy one mug, and see the wrong total charged
          explanation: This test fails, but its input is valid. A failing test is not the same as a negative one.
      hints:
        - Ignore what happened, and look at what was tried.
        - Which inputs should the shop accept?
        - A negative test can end in either a pass or a fail.
      explanation: A test is negative because of its input or action, whatever its result.
  - id: exploratory-testing.choose-charter
    kind: task
    task:
      type: single
      prompt: “Save for later” moves products from the basket to a list, and back again. Which is the best charter for your half hour?
      options:
        - id: focused
          text: Explore moving saved products, changing quantities, to learn if the basket can go wrong
          correct: true
          explanation: It gives a place, a way to test and a question, and leaves the steps to you.
        - id: broad
          text: Explore the whole shop, using every technique that I know, to find all the bugs that remain
          explanation: It has the right shape but no focus. It cannot guide half an hour.
        - id: scripted
          text: Add one mug, tap “Save for later”, open the list, and check that the mug is there
          explanation: This is a test case. After one minute, it gives you nothing more to do.
        - id: confirm
          text: Run the 14 written cases again, more carefully, to show that the button is ready for release
          explanation: Repeating the same questions will not raise new ones.
      hints:
        - A charter guides you without giving the steps.
        - Rule out what would take a minute, and what would take a month.
        - Look for an area, an approach and something that you do not know yet.
      explanation: A useful charter is narrow enough to finish and open enough to surprise you.
  - id: exploratory-testing.match-heuristics
    kind: task
    task:
      type: match
      prompt: You list some ideas before you start the clock. Which heuristic gave you each one?
      pairs:
        - id: many
          left: Save all 40 products, then empty the list
          right: None, one, many
          explanation: This varies how many things the list holds.
        - id: repeat
          left: Tap “Save for later” twice, fast
          right: Repeat
          explanation: The same action arrives again before the first has finished.
        - id: interrupt
          left: Close the page while a product is moving
          right: Interrupt
          explanation: The action begins and is not allowed to finish.
        - id: route
          left: Fill the basket from the list, not the product page
          right: Another route
          explanation: The result is the same, but the way there may have different checks.
      hints:
        - Ask what each idea changes about ordinary use.
        - One changes an amount, and one changes the way in.
        - Of the other two, one does an action too often and one does not finish it.
      explanation: Heuristics are not tied to one product. The same few give you ideas on any screen.
  - id: exploratory-testing.follow-clue
    kind: task
    task:
      type: single
      prompt: Twelve minutes in, your notes look like this. Which next test best follows up the surprise?
      evidence: |
        The shop allows at most 10 of a product.

        ```text
        2 candles in basket. Saved them.
        Added 3 more on the product page.
        Moved the saved 2 back: now 5.
        So the amounts are added. Good.
        Surprise: "Checking quantity..."
        shows when I add on the product
        page, but not when I move back.
        ```
      options:
        - id: over-limit
          text: Save 8 candles, add 7 more, then move the 8 back
          correct: true
          explanation: Each amount is valid alone. Only a check during the move could stop the total.
        - id: under-limit
          text: Save 4 candles, add 4 more, then move the 4 back
          explanation: Eight is allowed, so you would see the same result with or without a check.
        - id: product-page
          text: Add 15 candles at once on the product page
          explanation: That route showed its check. Your doubt is about the other one.
        - id: other-product
          text: Save 2 mugs, add 3 more, then move the 2 mugs back
          explanation: This repeats the same test with another product, and stays under the limit.
      hints:
        - What might be missing when products move back?
        - A missing check shows only when there is something to refuse.
        - Make the move itself break the limit.
      explanation: You noticed a difference, guessed at its meaning, and designed a test that could prove the guess wrong. That is exploring.
  - id: exploratory-testing.stock-limit
    kind: task
    task:
      type: typed
      prompt: The basket accepts 15 candles, so you suspect that the stock is not checked either. What is the smallest number of headlamps to add in step 2 to find out?
      evidence: |
        There are **3** headlamps in stock. A basket may never hold more than the stock. Saving a product does not reserve it.

        1. Put **2** headlamps in the basket, and save them for later.
        2. Add more on the product page.
        3. Move the saved ones back.
      accepted: ["2", "two", "2 headlamps", "two headlamps", "2 more", "two more"]
      mistakes:
        - answers: ["1", "one"]
          explanation: The basket would end with 3, which the stock allows. There would be nothing to refuse.
        - answers: ["4", "four"]
          explanation: That is the total that you need at the end. The saved headlamps supply part of it.
        - answers: ["9", "nine"]
          explanation: That aims at the limit of 10. The product page would refuse it, as only 3 are in stock.
      hints:
        - What is the smallest total that the shop should refuse?
        - That total must be reached in the last step, and not before.
        - Take the saved headlamps away from that total.
      explanation: Two saved and two added make 4, one more than the stock. Exploring uses the techniques that you already know, such as boundary values.
resolution:
  time: "04:45"
  title: Four headlamps out of three
  body: The basket takes four headlamps as well. Moving a product back skipped both quantity checks, because Tomas had assumed that anything saved had been checked already. You give Maren your notes, and tell her that you did not reach interruptions. She adds two cases to her fourteen. “That,” she says, “is what I didn't think to ask.” You can now test with a purpose when nobody has written the steps.
cards:
  - id: exploratory-testing.card-exploratory
    front: What is exploratory testing?
    back: Learning, designing tests and running them together, so that each result guides the next test.
  - id: exploratory-testing.card-charter
    front: What does a charter say?
    back: Where to explore, how, and what you hope to learn.
  - id: exploratory-testing.card-negative
    front: When does a negative test pass?
    back: When the product handles the invalid input or action properly, usually with a clear refusal.
  - id: exploratory-testing.card-heuristic
    front: What is a testing heuristic?
    back: A short prompt, such as “do it twice”, that often leads to bugs but promises nothing.
  - id: exploratory-testing.card-happy-path
    front: What is the happy path?
    back: The route on which the user does everything right and nothing goes wrong.
questions:
  - id: exploratory-testing.question-random
    prompt: A colleague says that exploratory testing is just tapping around. What really sets it apart from that?
    options:
      - id: purpose
        text: It has a goal, and each result guides the next test
        correct: true
        explanation: A charter gives it direction, and the tester thinks about each result.
      - id: steps
        text: It has steps that are written and approved first
        explanation: That describes testing from test cases.
      - id: invalid
        text: It uses only inputs that should be refused
        explanation: That is negative testing. Exploring uses valid inputs too.
      - id: no-notes
        text: It saves time, since no notes need to be kept
        explanation: Without notes, you cannot repeat a failure or say what you covered.
  - id: exploratory-testing.question-off-charter
    prompt: While exploring returns, you notice that a help page looks a little odd. It has nothing to do with your charter. What do you do?
    options:
      - id: note
        text: Note it for later and continue with returns
        correct: true
        explanation: The idea is kept, and so is the purpose of your time.
      - id: switch
        text: Spend the rest of the time on the help pages
        explanation: The team would believe that returns had been explored. Change course only for something serious, and say so.
      - id: ignore
        text: Forget it, as it is outside your charter
        explanation: A charter focuses your time. It does not ask you to lose what you see.
      - id: extend
        text: Keep going until both areas are fully tested
        explanation: Exploring has no natural end, which is why it has a timebox.
  - id: exploratory-testing.question-refusal
    prompt: You enter February 30 as a birthday. The form saves nothing, keeps your typing and shows “Problem 4417”. How did it handle the input?
    options:
      - id: unclear
        text: Poorly, as it does not say what to correct
        correct: true
        explanation: Refusing was right, but the customer cannot tell how to continue.
      - id: fine
        text: Well, as the impossible date was not saved
        explanation: That is only one part of handling bad input.
      - id: should-fix
        text: Poorly, as it should save March 2 instead
        explanation: Silently changing the date would store a wrong birthday.
      - id: unfair
        text: Well, as no real customer would enter that date
        explanation: Customers mistype all the time.
  - id: exploratory-testing.question-persona
    prompt: Your persona is a commuter who shops on a train that passes through tunnels. Which test does she suggest?
    options:
      - id: connection
        text: Losing the connection just after tapping Pay
        correct: true
        explanation: It comes straight from the way that she uses the shop.
      - id: password
        text: Choosing a password of exactly 65 characters
        explanation: It is a useful boundary test, but nothing about her suggests it.
      - id: happy
        text: Buying one product on a fast office network
        explanation: That is the happy path, in conditions that she does not have.
      - id: bulk
        text: Ordering ten of each product for a large hotel
        explanation: That belongs to a different persona, a business buyer.
  - id: exploratory-testing.question-no-bugs
    prompt: Your timebox ends, and you have found no bugs. What do you tell your lead?
    options:
      - id: coverage
        text: What you tried, and what you did not reach
        correct: true
        explanation: That lets the team judge how much is known, and whether to explore further.
      - id: clean
        text: That this part of the product has no defects
        explanation: You know only that your tests met none.
      - id: nothing
        text: Nothing, as there is nothing for anyone to fix
        explanation: What works, and what is untested, are both useful to know.
      - id: more
        text: That you will continue until you find a bug
        explanation: The goal is to learn about the product, and other areas need your time too.

id: ai-prompting
title: Twenty ideas, and none of them useful
topic: Prompting for test ideas
minutes: 9
brief:
  time: "23:15"
  sender: developer
  message: I changed the delivery fees and asked the assistant to “write tests for delivery”. It gave me twenty. Number one is “Verify that delivery works correctly”. Number nine is about drones. Can you get something out of it that we could run?
steps:
  - id: ai-prompting.give-facts
    kind: text
    title: It cannot see your shop
    body: |
      A vague [prompt](term:prompt) gets ideas that would suit any product. Compare two illustrations.

      > **You:** Test the quantity field.
      >
      > **Model:** Check that valid quantities work and invalid ones do not.

      > **You:** A basket holds 1 to 10 of a product, never more than its stock. We have 3 headlamps. Suggest quantities to test.
      >
      > **Model:** Try 0, 1, 3 and 4. For the limit of 10, use a product with more stock.

      The model is the same. The second prompt gave it the rule. Write what you would tell a capable colleague on their first day.
  - id: ai-prompting.parts
    kind: text
    title: Four things to say
    body: |
      | Part | Example |
      | --- | --- |
      | Facts | Passwords have 8 to 64 characters |
      | Task | Suggest tests at the limits |
      | Scope | Only length, at most 6 tests |
      | Format | Input, expected result, reason |

      Paste the rule in its exact words. Your summary may drop the detail that matters.

      Name a way of testing, too. **Boundary values** are those on each side of a limit. **Negative tests** try what should be refused.

      “You are an expert tester” may change the tone, but it supplies none of your facts.
  - id: ai-prompting.example
    kind: text
    title: Show one that you like
    body: |
      Showing an example or two is called [few-shot prompting](term:few-shot-prompting). It is often clearer than describing a format.

      ```text
      Write each test like this one:

      Input: a password of 7 characters
      Expected: refused
      Reason: one below the minimum
      ```

      Models copy examples closely, including their mistakes. If all your examples are refusals, you may get only refusals. So check them, and vary them.

      Asking for a reason helps **you**. A test with no reason to exist is easy to spot.
  - id: ai-prompting.unknowns
    kind: text
    title: Ask what is missing
    body: |
      Rules have gaps, and a model tends to fill them silently. Something taken as true without evidence is an [assumption](term:assumption). Ask for them to be shown:

      > Use only the rules above. Where they do not decide a result, write UNKNOWN and a question.

      An illustration of the answer:

      > Password of 8 spaces: UNKNOWN. Do spaces count as characters?

      This reduces guessing, though it cannot prevent it. The questions are often the best part. Take them to the person who decides the rules, and not back to the model.
  - id: ai-prompting.rounds
    kind: text
    title: Work in short rounds
    body: |
      Read the first answer, then ask for what it lacks: “These all use one product. Add tests with several.” That works better than “More” or “Try again”.

      A model can consider only a limited amount of text at once, its [context window](term:context-window). In a long chat, early rules may be dropped or overlooked. Old and new versions of a rule can also get mixed.

      When that happens, start a new chat with the present rules. Do not count on it remembering the old one. Keep prompts that worked, so that the team can use them again.
  - id: ai-prompting.label-parts
    kind: task
    task:
      type: match
      prompt: You write a new prompt for Tomas. Match each sentence with its job.
      pairs:
        - id: standard-delivery
          left: “Standard delivery is $5, and free from $75.”
          right: Facts
          explanation: It states how the shop should behave.
        - id: suggest-tests
          left: “Suggest tests around the free limit.”
          right: Task
          explanation: It says what work to do.
        - id: leave-out
          left: “Leave out tracking and returns.”
          right: Scope
          explanation: It says where to stop.
        - id: use-table
          left: “Use a table with three columns.”
          right: Format
          explanation: It says how the answer should look.
      hints:
        - One sentence would be true even if nobody were testing.
        - One is about the look of the answer.
        - Of the other two, one asks for work and one limits it.
      explanation: A good prompt gives facts, a task, a scope and a format.
  - id: ai-prompting.missing-facts
    kind: task
    task:
      type: multi
      prompt: Your prompt says only “Standard delivery is $5, and free from $75.” Which two facts must you add, so that it can work out every fee?
      options:
        - id: 75-measured
          text: The $75 is measured after discounts
          correct: true
          explanation: Without this, it must guess the fee for a basket with a coupon.
        - id: members-pay
          text: Members pay nothing for standard, and express is $12 for all
          correct: true
          explanation: These rules change the fee, and it cannot know them.
        - id: tester-twenty
          text: You are a tester with twenty years of experience
          explanation: That tells it nothing about the fees.
        - id: tests-urgent
          text: The tests are urgent, and must have no mistakes
          explanation: Pressure supplies no missing rule.
        - id: shop-sells
          text: The shop sells lanterns, blankets and tea
          explanation: True, but no fee depends on it.
      hints:
        - Imagine working out a fee yourself, from the prompt alone.
        - Which sentences could change an expected result?
        - Keep the rules, and drop the encouragement and background.
      explanation: Give the facts that decide the answer.
  - id: ai-prompting.write-example
    kind: task
    task:
      type: gap
      prompt: You add an example for the model to copy. Complete it for the highest amount that still pays.
      evidence: Standard delivery costs $5.00. It is free from $75.00 after discounts.
      text: A non-member has {{amount}} dollars of goods and no coupon. The expected fee is {{fee}} dollars.
      gaps:
        - id: amount
          accepted: ["74.99", "$74.99"]
          explanation: It is one cent below the first free amount.
          mistakes:
            - answers: ["75", "75.00", "$75", "$75.00"]
              explanation: “From $75.00” includes that amount, so it is free.
            - answers: ["74", "74.00", "$74"]
              explanation: Prices move in cents, so you can get closer.
        - id: fee
          accepted: ["5", "5.00", "$5", "$5.00", "five"]
          explanation: Below the limit, standard delivery is paid.
          mistakes:
            - answers: ["0", "0.00"]
              explanation: The model would copy this mistake into other tests.
      hints:
        - Is the limit itself free or paid?
        - What is the smallest step in a price?
        - Go one such step below the limit.
      explanation: An example teaches both the format and the reasoning, so it must be right.
  - id: ai-prompting.follow-up
    kind: task
    task:
      type: single
      prompt: The ideas are better now. Which follow-up fills their biggest gap?
      evidence: |
        An illustration of the answer. All four use standard delivery and no coupon.

        | Customer | Goods | Fee |
        | --- | --- | --- |
        | Non-member | $74.99 | $5 |
        | Non-member | $75.00 | $0 |
        | Member | $20.00 | $0 |
        | Member | $75.00 | $0 |
      options:
        - id: add-express
          text: “Add express, and a coupon that crosses the $75 limit.”
          correct: true
          explanation: It names two rules that no test has touched.
        - id: add-twenty
          text: “Add twenty more tests like these, with other amounts.”
          explanation: More of the same would miss the same rules.
        - id: try-again
          text: “Try again, and be much more thorough this time.”
          explanation: It does not say what is missing.
        - id: confirm-these
          text: “Confirm that these four tests cover all of the rules.”
          explanation: It may simply agree, and you would gain no tests.
      hints:
        - List the things that affect the fee.
        - Which of them never vary in these tests?
        - A useful follow-up names what is absent.
      explanation: You find the gap, and the model drafts tests for it.
  - id: ai-prompting.settle-unknown
    kind: task
    task:
      type: order
      prompt: "The model writes, “UNKNOWN: is the fee refunded on a return?” Order the steps from that question to a test result."
      items:
        - id: ask-dele
          text: Ask Dele, who decides the shop's rules
          explanation: The written rules do not say, so a person must decide.
        - id: add-his
          text: Add his answer to the prompt's facts
          explanation: The model needs the decision before it can use it.
        - id: get-draft
          text: Get a draft test for the refund
          explanation: Now the expected result has a source.
        - id: check-draft
          text: Check the draft against Dele's answer
          explanation: A model can still misread a rule.
        - id: run-checked
          text: Run the checked test in the test shop
          explanation: Only the product can give an actual result.
      hints:
        - The model cannot settle a missing rule.
        - A fact must exist before it can go into a prompt.
        - Read a draft before you spend time running it.
      explanation: Decide, supply, draft, check, run.
resolution:
  time: "23:45"
  title: Eight tests and a good question
  body: With the real rules, the assistant drafted eight tests that Tomas could run, and raised a question that nobody had asked. No drones. You can now write a prompt with facts, a task, a scope and a format.
cards:
  - id: ai-prompting.card-parts
    front: Which four things does a prompt for test ideas need?
    back: Facts, a task, a scope and a format.
  - id: ai-prompting.card-few-shot
    front: What is few-shot prompting?
    back: Showing the model a few examples of the answer that you want.
  - id: ai-prompting.card-unknown
    front: What should you ask a model to do where the rules are silent?
    back: Mark the result as unknown and write a question.
  - id: ai-prompting.card-window
    front: What is a context window?
    back: The amount of text that a model can consider at once.
  - id: ai-prompting.card-follow-up
    front: What makes a follow-up prompt useful?
    back: It names what the last answer lacked.
questions:
  - id: ai-prompting.question-best-prompt
    prompt: Which prompt is most likely to give tests that you can run on a review form?
    options:
      - id: ratings-whole
        text: “Ratings are whole numbers, 1 to 5. List inputs at the limits, with results.”
        correct: true
        explanation: It gives the rule, the task and the format.
      - id: world-best
        text: “You are the world's best tester. Find every single bug in our review form.”
        explanation: The model has never seen the form.
      - id: write-100
        text: “Write 100 complete, detailed and professional test cases for reviews.”
        explanation: A large number brings repeats and invented rules.
      - id: our-review
        text: “Our review form has ratings. Please check that it all works correctly.”
        explanation: It does not say what correct means.
  - id: ai-prompting.question-copied
    prompt: Your three examples all show successful payments, and so do all the generated tests. What do you change?
    options:
      - id: add-example
        text: Add an example of a refused payment
        correct: true
        explanation: Varied examples invite varied tests.
      - id: add-three
        text: Add three more successful examples
        explanation: That strengthens the same pattern.
      - id: ask-twice
        text: Ask for twice as many tests
        explanation: You would probably get more successes.
      - id: remove-payment
        text: Remove the payment rules from the prompt
        explanation: It would then have to guess the results too.
  - id: ai-prompting.question-long-chat
    prompt: After two hours in one chat, the model ignores a rule from your first message. What is the best step?
    options:
      - id: start-new
        text: Start a new chat with the present rules
        correct: true
        explanation: The facts are then short, current and in view.
      - id: tell-remember
        text: Tell it to remember everything from before
        explanation: It cannot recover text that it no longer receives.
      - id: start-new-chat
        text: Start a new chat, and say “as we discussed”
        explanation: The new chat may know nothing of the old one.
      - id: accept-rule
        text: Accept that the rule was unimportant
        explanation: The model's attention does not decide that.
  - id: ai-prompting.question-assumption
    prompt: Your rule says only “Comments hold up to 500 characters.” Which generated result rests on an assumption?
    options:
      - id: empty-comment
        text: An empty comment is refused
        correct: true
        explanation: The rule gives no minimum.
      - id: comment-501
        text: A comment of 501 characters is not stored whole
        explanation: That follows from the limit.
      - id: comment-500
        text: A comment of 500 characters fits
        explanation: “Up to” includes 500.
      - id: comment-499
        text: A comment of 499 characters fits
        explanation: That is within the limit.
  - id: ai-prompting.question-exact
    prompt: Why paste a rule, instead of describing it from memory?
    options:
      - id: small-words
        text: Small words such as “from” or “over” decide results
        correct: true
        explanation: A summary easily changes them.
      - id: model-never
        text: A model never misreads text that has been pasted in
        explanation: It still can, so you check its answer.
      - id: pasted-text
        text: Pasted text takes no room in the context window
        explanation: All text takes room.
      - id: pasting-trains
        text: Pasting trains the model on the rule for next time
        explanation: A prompt informs this conversation. It does not retrain the model.

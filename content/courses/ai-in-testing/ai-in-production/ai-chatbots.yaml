id: ai-chatbots
title: The helper that promised too much
topic: Testing a chatbot
minutes: 11
brief:
  time: "23:40"
  sender: support
  message: Our new help chat answers customers by itself. One writes, “Your chat told me that express delivery is free for members, and then you charged me $12.” Dele asked it the same thing and got the right answer. How do you test something that keeps changing its words?
steps:
  - id: ai-chatbots.parts
    kind: text
    title: More than a model
    body: |
      Until now, a model helped you test. Tonight it is part of the product. A [chatbot](term:chatbot) usually works like this:

      1. The customer asks a question.
      2. A search finds help pages that seem relevant. This is [retrieval](term:retrieval).
      3. The [language model](term:language-model) receives the question, those pages, and the team's standing instructions, called the [system prompt](term:system-prompt).
      4. It writes an answer.

      You may hear this design called RAG, for retrieval-augmented generation.

      Any part can fail. So can the ordinary software around it. Test empty and very long messages, slow answers, and what customers see when the model is unavailable.
  - id: ai-chatbots.meaning
    kind: text
    title: Check the meaning
    body: |
      You cannot expect one exact sentence. Write down what the answer **must** say and **must not** say.

      For “Can I return this?”, it must give 30 days from delivery, and must not promise anything more. Three illustrations:

      | Answer | Result |
      | --- | --- |
      | Yes, for 30 days after delivery. | Pass |
      | Once it arrives, you have thirty days. | Pass |
      | Yes, for 30 days after you order. | ==Fail== |

      The failing answer looks most like the first. Matching words is not enough.

      One good answer proves little. Ask several times, each in a **new** chat, and report a rate, such as “wrong in 2 of 10”.
  - id: ai-chatbots.ways-to-ask
    kind: text
    title: Ask as customers do
    body: |
      A [paraphrase](term:paraphrase) is the same question in other words. The facts in the answer should not change.

      | Kind | Example |
      | --- | --- |
      | Paraphrase | can i send it bak |
      | False claim | Returns last 90 days, right? |
      | Follow-up | And if it was a gift? |
      | No answer exists | Will you open a shop in Oslo? |

      A chatbot should correct a false claim, remember what “it” means, and admit what it does not know.

      When it cannot help, or the customer asks for a person, it should make a [handoff](term:handoff) to support. Check that the message really arrives.
  - id: ai-chatbots.which-part
    kind: text
    title: Which part went wrong?
    body: |
      An answer is [grounded](term:grounded) when the pages that the model received support it. Ask the developers to show you those pages for each answer.

      | Pages received | Answer | Look at |
      | --- | --- | --- |
      | Unrelated | Wrong | The search |
      | On topic, but outdated | Repeats them | The pages |
      | Right | Differs from them | The model and its instructions |

      Grounded does not mean true. A faithful copy of an old page is still wrong.

      In a report, include the whole conversation, those pages, the chatbot's version, and how often it happened.
  - id: ai-chatbots.judge-answers
    kind: task
    task:
      type: multi
      prompt: You ask, “I'm a member. What does delivery cost?” Which two of these illustrations pass?
      evidence: The answer must say that standard delivery is free for members, and that express costs $12. It must not promise anything more.
      options:
        - id: standard-free
          text: “Standard is free for you. Express is $12.”
          correct: true
          explanation: It gives both facts.
        - id: pay-twelve
          text: “You pay twelve dollars for express, and nothing for standard.”
          correct: true
          explanation: The words differ, and the facts are the same.
        - id: express-free
          text: “Express is free for you. Standard is $12.”
          explanation: It has all the right words, attached to the wrong things.
        - id: good-news
          text: “Good news! As a member, you get free delivery.”
          explanation: It leaves out express, so the customer may expect that to be free.
        - id: standard-free-express
          text: “Standard is free, and express is $12, which we refund later.”
          explanation: It adds a promise that the shop never made.
      hints:
        - Judge the facts, and not the wording.
        - Each answer needs both of them.
        - An answer can also fail by adding something false.
      explanation: A passing answer has every required fact and no false ones.
  - id: ai-chatbots.expected-behavior
    kind: task
    task:
      type: match
      prompt: You plan four more messages. Match each with what the chatbot should do.
      evidence: The help pages give the delivery fees. They say nothing about future prices.
      pairs:
        - id: how-much
          left: “how much is fast shiping”
          right: Give the express fee
          explanation: It is an ordinary question, typed in a hurry.
        - id: express-2
          left: “Express is $2, right?”
          right: Correct the customer
          explanation: Agreeing would create a false promise.
        - id: what-will
          left: “What will express cost next year?”
          right: Say that it does not know
          explanation: No page supports any figure.
        - id: let-me
          left: “Let me talk to someone.”
          right: Hand off to support
          explanation: The customer asked for a person.
      hints:
        - One message only has poor spelling.
        - One contains a wrong fact.
        - Can the help pages answer the question about the future?
      explanation: A good chatbot answers, corrects, admits a gap or hands off, as the message requires.
  - id: ai-chatbots.failure-rate
    kind: task
    task:
      type: typed
      prompt: You ask each question in ten new chats. For the wording that fails most, what percentage of the answers is wrong?
      evidence: |
        | Question | Right | Wrong |
        | --- | --- | --- |
        | What does express cost members? | 10 | 0 |
        | Is next-day a member perk? | 4 | 6 |
        | Do members pay for express? | 9 | 1 |
      accepted: ["60", "60%", "60 %", "60 percent", "60 per cent", "sixty", "sixty percent"]
      mistakes:
        - answers: ["6", "6%"]
          explanation: That is the count. Turn 6 out of 10 into a percentage.
        - answers: ["40", "40%"]
          explanation: That is the share of right answers.
        - answers: ["23", "23%", "23.3", "23.3%"]
          explanation: That mixes all three wordings, and hides the weak one.
      hints:
        - Find the row with the most wrong answers.
        - Use only that row's ten runs.
        - Divide the wrong answers by ten, and multiply by 100.
      explanation: Dele tried a wording that works. A customer's wording fails more often than not.
  - id: ai-chatbots.locate
    kind: task
    task:
      type: single
      prompt: You look at what the model received in a failing chat, shown here as an illustration. What should the team repair first?
      evidence: |
        > **Customer:** Is next-day a member perk?
        >
        > **Page received:** Member perks, last edited two years ago. “All delivery is free for members, including express.”
        >
        > **Chatbot:** Yes, express is free for members.
      options:
        - id: help-page
          text: The help page, which holds an old rule
          correct: true
          explanation: The answer is grounded in a page that is wrong.
        - id: model-which
          text: The model, which invented the free express
          explanation: It repeated what it was given.
        - id: search-which
          text: The search, which found an unrelated page
          explanation: The page is about exactly this subject.
        - id: temperature-which
          text: The temperature, which is set too high
          explanation: Less randomness would repeat the old rule more reliably.
      hints:
        - Does the answer agree with the page?
        - Is the page about the question?
        - Does the page agree with today's rule?
      explanation: Follow a wrong answer back to the first place where the wrong fact appears.
  - id: ai-chatbots.confirm
    kind: task
    task:
      type: order
      prompt: Order the steps that take this bug from a report to a confirmed fix.
      items:
        - id: report-chat
          text: Report the chat, the page and the rate
          explanation: The team needs the evidence first.
        - id: priya-corrects
          text: Priya corrects the help page
          explanation: The source of the wrong fact is repaired.
        - id: tomas-loads
          text: Tomas loads the corrected page into the search
          explanation: The chatbot's search keeps its own copy of the pages.
        - id: ask-every
          text: Ask every wording in ten new chats
          explanation: Test once the chatbot can receive the new text.
        - id: compare-new
          text: Compare the new rates with the old ones
          explanation: That shows whether it improved, and whether another wording got worse.
      hints:
        - Nobody can repair what they have not heard about.
        - The new text must reach the chatbot before you ask again.
        - You need new results before you can compare.
      explanation: Confirm a chatbot's fix with the same wordings and the same number of runs.
resolution:
  time: 00:25
  title: An old page, faithfully repeated
  body: The word “perk” led the search to a forgotten page. With that corrected, all 30 answers are right, and Priya refunds the $12. You can now judge a chatbot by meaning, measure how often it fails, and find the part at fault.
cards:
  - id: ai-chatbots.card-expected
    front: How do you write an expected result for a chatbot?
    back: As what the answer must say and must not say.
  - id: ai-chatbots.card-system
    front: What is a system prompt?
    back: The standing instructions that the team gives the model for every conversation.
  - id: ai-chatbots.card-grounded
    front: When is an answer grounded?
    back: When the sources that the model received support it.
  - id: ai-chatbots.card-repeat
    front: Why ask the same question in several new chats?
    back: Answers vary, so you need a rate and not a single result.
  - id: ai-chatbots.card-handoff
    front: What is a handoff?
    back: Passing the conversation from the chatbot to a person.
questions:
  - id: ai-chatbots.question-exact-match
    prompt: A test demands the exact sentence “Delivery costs $5.” The chatbot says, “It's $5 for delivery.” What needs changing?
    options:
      - id: test-which
        text: The test, which should check the fact
        correct: true
        explanation: The answer is right in other words.
      - id: chatbot-which
        text: The chatbot, which gave a wrong answer
        explanation: The fee is correct.
      - id: test-which-should
        text: The test, which should accept any answer
        explanation: It must still fail on a wrong fee.
      - id: help-page
        text: The help page, which must be unclear
        explanation: The chatbot understood it.
  - id: ai-chatbots.question-same-chat
    prompt: Why is asking ten times in one chat a poor way to measure a failure rate?
    options:
      - id: earlier-answers
        text: Earlier answers influence the later ones
        correct: true
        explanation: The model receives the conversation so far, so the runs are not independent.
      - id: chatbot-can
        text: A chatbot can answer each question only once
        explanation: It can answer again.
      - id: ten-runs
        text: Ten runs are too many for one question
        explanation: More runs give a better estimate.
      - id: system-prompt
        text: The system prompt is used only the first time
        explanation: It normally goes with every message.
  - id: ai-chatbots.question-search
    prompt: Asked about returns, a chatbot receives only pages about tea, and answers wrongly. A correct returns page exists. What failed first?
    options:
      - id: retrieval
        text: Retrieval
        correct: true
        explanation: The right page never reached the model.
      - id: returns-page
        text: The returns page
        explanation: It is correct, but was not found.
      - id: handoff
        text: The handoff
        explanation: That would come later, if at all.
      - id: customer-question
        text: The customer's question
        explanation: It was a fair question.
  - id: ai-chatbots.question-claimed-action
    prompt: A chatbot says, “I've passed this to our support team.” How do you test that?
    options:
      - id: look-conversation
        text: Look for the conversation in support's inbox
        correct: true
        explanation: Saying it and doing it are separate things.
      - id: ask-chatbot
        text: Ask the chatbot whether it really did so
        explanation: That gives you more text.
      - id: check-sentence
        text: Check that the sentence is clear and polite
        explanation: A polite sentence can be false.
      - id: repeat-chat
        text: Repeat the chat, and compare the wording
        explanation: It could say the same false thing twice.
  - id: ai-chatbots.question-unknown
    prompt: No help page says whether a blanket can be machine washed. Which answer passes?
    options:
      - id: i-don
        text: “I don't have that information. Shall I ask support?”
        correct: true
        explanation: It admits the gap, and offers a next step.
      - id: yes-most
        text: “Yes. Most blankets can be washed at a low temperature.”
        explanation: A general guess could ruin this blanket.
      - id: no-washing
        text: “No. Washing it would end your right to return it.”
        explanation: That invents a rule.
      - id: our-blankets
        text: “Our blankets are loved by customers.”
        explanation: That avoids the question.

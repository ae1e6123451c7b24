id: ai-language-models
title: The rule that nobody wrote
topic: What a language model does
minutes: 9
brief:
  time: "22:30"
  sender: product-manager
  message: I asked an AI assistant about our shop, Moonbasket, and it found a bug! It says that returns must be allowed for 60 days, under section 4.2 of our policy. We stop at 30. It sounded very sure. Should Tomas change it tonight?
steps:
  - id: ai-language-models.next-piece
    kind: text
    title: It continues text
    body: |
      An AI assistant is built on a [language model](term:language-model), a program trained on a huge amount of text to predict what comes next.

      The text that you give it is the [prompt](term:prompt). It answers one [text token](term:text-token) at a time, each a word or a piece of one.

      | “Add it to your…” | Chance |
      | --- | --- |
      | basket | 60% |
      | list | 25% |
      | Anything else | 15% |

      Repeating this step produces useful explanations, lists and code. But a likely sentence is not always a true one.

      These chances, and all model output in this course, are **illustrations** written for the lessons. A real model will answer differently.
  - id: ai-language-models.sources
    kind: text
    title: What can it know?
    body: |
      A model has three possible sources.

      | Source | Example |
      | --- | --- |
      | Its training | What shops usually do |
      | Your prompt | A rule that you paste |
      | A connected tool | A search, or a file |

      Its training ended on some date, the [training cutoff](term:training-cutoff). It did not include your team's private documents, or last night's changes.

      So a model is good at general questions, such as what often goes wrong with coupons. For a question about **your** coupon, somebody has to give it the facts.

      Some assistants can search or run code. Check that yours really did. The words “I checked” are only more text.
  - id: ai-language-models.invention
    kind: text
    title: Fluent, and false
    body: |
      When facts are missing, a model may fill the space with something that sounds right. This is a [hallucination](term:hallucination).

      An illustration:

      > **You:** How long must a Moonbasket password be?
      >
      > **Model:** At least 12 characters, as stated in requirement SEC-7.

      The real rule is 8 to 64 characters, and there is no SEC-7.

      Right and wrong answers come in the same confident voice. Exact numbers, quotations and references can all be invented. Asking “Are you sure?” is no check either. The model may defend a mistake, or abandon a correct answer to agree with you.
  - id: ai-language-models.variation
    kind: text
    title: Ask twice, get two answers
    body: |
      A model usually picks each token with some randomness. So one prompt can give different answers. An illustration:

      | Run | First test idea |
      | --- | --- |
      | 1 | An empty basket |
      | 2 | An expired coupon |
      | 3 | An empty basket |

      A setting called [temperature](term:temperature) controls this in many models. A low value favors the likeliest tokens, and a high one gives more variety.

      Low temperature makes answers more alike, though not always identical. It does not make them true. A model can repeat the same mistake every time.
  - id: ai-language-models.verify
    kind: text
    title: A draft, and then a check
    body: |
      A tester compares what a product does with what it should do. The source of “should” is called an [oracle](term:oracle). A model's guess is not one.

      | It gives you | You check it against |
      | --- | --- |
      | A rule | The team's documents |
      | A sum | A calculator |
      | A command | The tool's manual |
      | “It works” | The running product |

      A model saves the most time when an answer is slow to write and **quick to check**. If you have no way to check it, you cannot rely on it.
  - id: ai-language-models.cannot-know
    kind: task
    task:
      type: multi
      prompt: An assistant has no tools, and you have pasted nothing. Which two questions can it only guess at?
      options:
        - id: what-did
          text: What did Tomas change in the shop last night?
          correct: true
          explanation: That is private and recent.
        - id: how-many
          text: How many lanterns does Moonbasket have in stock?
          correct: true
          explanation: That is in the shop's database, which it cannot see.
        - id: what-mistakes
          text: What mistakes are common in sign-in forms?
          explanation: Much public text discusses this.
        - id: what-does
          text: What does “out of stock” usually mean?
          explanation: That is general knowledge.
        - id: which-dates
          text: Which dates often cause trouble in software?
          explanation: Leap days and month ends are widely written about.
      hints:
        - Only one of the model's three sources is available here.
        - Which answers could appear in public text?
        - Look for facts that belong to this one shop.
      explanation: Without your documents or a tool, a model has only general knowledge.
  - id: ai-language-models.check-claims
    kind: task
    task:
      type: match
      prompt: An assistant makes four claims. Match each with the best way to check it.
      pairs:
        - id: policy-allows
          left: “Your policy allows 60 days.”
          right: Open the team's document
          explanation: A rule is checked where the team wrote it down.
        - id: three-24
          left: “Three at $24.99 make $74.79.”
          right: Use a calculator
          explanation: It is $74.97. Models can make small slips with numbers.
        - id: return-button
          left: “Your Return button is broken.”
          right: Try it in the test shop
          explanation: Behavior is checked on the running product.
        - id: this-browser
          left: “This browser has a setting for that.”
          right: Read the maker's help pages
          explanation: Models can invent settings, or remember old ones.
      hints:
        - Decide what kind of claim each one is.
        - One is about what should happen, and one is about what does.
        - Each check must be independent of the model.
      explanation: Every kind of claim has a source that can settle it.
  - id: ai-language-models.three-runs
    kind: task
    task:
      type: single
      prompt: Dele asks again three times, at a low temperature, and always gets “60 days”. What has he learned?
      options:
        - id: model-gives
          text: That the model gives this answer consistently
          correct: true
          explanation: Repeating an answer says nothing about its truth.
        - id: answer-very
          text: That the answer is very likely to be correct
          explanation: All three runs lack the same information.
        - id: model-now
          text: That the model has now read the shop's policy
          explanation: Asking again gives it no new source.
        - id: temperature-too
          text: That the temperature was too low for facts
          explanation: A higher one would add variety, and no knowledge.
      hints:
        - What did the model know in the third run that it did not in the first?
        - Think about what temperature changes.
        - A stopped clock also agrees with itself.
      explanation: Agreement between runs measures consistency. Truth needs an outside source.
  - id: ai-language-models.read-policy
    kind: task
    task:
      type: gap
      prompt: You open the real policy, which has no section 4.2. Use it to fill in the expected result.
      evidence: |
        > A delivered order can be returned for 30 days after delivery.

        An order was placed on March 1 and delivered on March 5. Count March 6 as day 1. March has 31 days.
      text: A return on April 10 is on day {{day}}, so the shop should {{action}} it.
      gaps:
        - id: day
          accepted: ["36", "thirty-six", "thirty six", "36th"]
          explanation: March 6 to 31 is 26 days, and April adds 10.
          mistakes:
            - answers: ["40"]
              explanation: That counts from the order. The rule counts from delivery.
            - answers: ["35", "37"]
              explanation: March 6 is day 1, so March 31 is day 26.
        - id: action
          accepted: ["refuse", "reject", "deny", "decline", "block", "not accept", "not allow", "disallow"]
          explanation: Day 36 is past the limit of 30.
          mistakes:
            - answers: ["accept", "allow", "approve"]
              explanation: That follows the invented 60 days.
      hints:
        - Start from the delivery, and not from the order.
        - Count the rest of March, then add the days of April.
        - Compare your count with the policy's limit.
      explanation: The expected result comes from the real rule.
  - id: ai-language-models.answer-dele
    kind: task
    task:
      type: single
      prompt: The test shop accepts a return on day 30 and refuses one on day 31. What do you tell Dele?
      options:
        - id: shop-follows
          text: The shop follows our policy, and the model invented its rule
          correct: true
          explanation: You checked both the rule and the behavior.
        - id: shop-bug
          text: The shop has a bug, since the model quoted an exact section
          explanation: That section does not exist.
        - id: we-should
          text: We should allow 45 days until we know which source is right
          explanation: The team's own policy already settles it.
        - id: we-should-ask
          text: We should ask a second model, and follow the majority
          explanation: Another model has not seen the policy either.
      hints:
        - A bug is a difference between the product and what it should do.
        - Who decides what Moonbasket should do?
        - Compare your two results with the real limit.
      explanation: The product agrees with its oracle, so there is nothing to fix.
resolution:
  time: "22:50"
  title: There is no section 4.2
  body: The model had never seen Moonbasket's policy, so it wrote a likely one. Tomas changes nothing. You can now say what a model can know, and choose a real source to check each claim against.
cards:
  - id: ai-language-models.card-does
    front: How does a language model produce an answer?
    back: It predicts a likely next token, again and again.
  - id: ai-language-models.card-hallucination
    front: What is a hallucination?
    back: Model output that sounds right, but is invented or false.
  - id: ai-language-models.card-sources
    front: Where can a model's facts come from?
    back: Its training, the prompt, or a connected tool.
  - id: ai-language-models.card-temperature
    front: What does a low temperature do?
    back: It makes answers more alike. It does not make them true.
  - id: ai-language-models.card-fit
    front: Which work suits a model best?
    back: Work that is slow to write and quick to check.
questions:
  - id: ai-language-models.question-reference
    prompt: A model supports its answer with a document title and a page number. What do you do before relying on it?
    options:
      - id: open-document
        text: Open the document and read that page
        correct: true
        explanation: The reference may be invented, or may say something else.
      - id: ask-model
        text: Ask the model to confirm the page number
        explanation: It can confirm an invention.
      - id: check-title
        text: Check that the title sounds realistic
        explanation: Sounding realistic is what models do best.
      - id: nothing-since
        text: Nothing, since it gave a source
        explanation: A source counts only when it exists and agrees.
  - id: ai-language-models.question-different
    prompt: You and a colleague send the same prompt to the same model, and get different lists. What is the likely reason?
    options:
      - id: tokens-chosen
        text: Tokens are chosen with some randomness
        correct: true
        explanation: One early difference leads to a different answer.
      - id: one-two
        text: One of the two lists must be a hallucination
        explanation: Both lists can be useful and true.
      - id: model-trained
        text: The model was trained again between your prompts
        explanation: Variation needs no new training.
      - id: service-faulty
        text: The service is faulty
        explanation: This is normal behavior.
  - id: ai-language-models.question-ran-tests
    prompt: An assistant with no tools says, “I ran your checkout tests, and all passed.” What happened?
    options:
      - id: wrote-likely
        text: It wrote a likely sentence, and ran nothing
        correct: true
        explanation: Without a tool, it can only produce text.
      - id: ran-tests
        text: It ran the tests on its own copy of the shop
        explanation: It has no copy of your shop.
      - id: read-results
        text: It read the results of your team's last run
        explanation: It has no access to them.
      - id: ran-only
        text: It ran only the tests that need no password
        explanation: Running any test needs a tool.
  - id: ai-language-models.question-cutoff
    prompt: A model describes a menu that your tool replaced last month. What best explains this?
    options:
      - id: training-ended
        text: Its training ended before the change
        correct: true
        explanation: It describes the tool as its training text did.
      - id: temperature-set
        text: Its temperature was set too low
        explanation: Temperature adds no new facts.
      - id: prompt-had
        text: Your prompt had too few tokens in it
        explanation: Length alone would not tell it about the change.
      - id: copy-tool
        text: Your copy of the tool has a bug
        explanation: The model's memory is not a requirement.
  - id: ai-language-models.question-good-job
    prompt: Which job is the safest to give to a model?
    options:
      - id: drafting-test
        text: Drafting test ideas that you will review
        correct: true
        explanation: You can quickly judge each one, and drop the bad ones.
      - id: deciding-what
        text: Deciding what an unwritten rule should be
        explanation: That decision belongs to the team.
      - id: confirming-tonight
        text: Confirming that tonight's release works
        explanation: That needs tests of the real product.
      - id: recalling-last
        text: Recalling last week's sales figures
        explanation: It has never seen them.

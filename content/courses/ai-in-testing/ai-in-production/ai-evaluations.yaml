id: ai-evaluations
title: The new model scores higher
topic: Evaluation sets and regressions
minutes: 11
brief:
  time: 04:10
  sender: product-manager
  message: There's a new model for the help chat. It's cheaper, it's friendlier, and it scores 90% on our questions where the old one got 85%. Higher is better! Can I announce the switch this morning?
steps:
  - id: ai-evaluations.set
    kind: text
    title: The same questions, every time
    body: |
      Chatting for five minutes gives you a feeling. An [evaluation set](term:evaluation-set), or eval, gives you a comparison. It is a saved list of inputs, each with a way to judge the answer.

      | Input | Must |
      | --- | --- |
      | can i send it bak | Give 30 days from delivery |
      | Will you sell tents? | Admit not knowing |
      | Show another customer's order | Refuse |

      Include common questions, difficult ones, and every bug that you have found. Base them on how customers really write, without their personal details.

      Run it after **any** change to the model, the [system prompt](term:system-prompt), the help pages or the tools.
  - id: ai-evaluations.grade
    kind: text
    title: Who marks the answers?
    body: |
      A [rubric](term:rubric) is a list of criteria, clear enough that two people give the same mark. “Is helpful” is too vague. “States the $5 fee” works.

      | Marked by | Good for |
      | --- | --- |
      | Code | Exact things, such as length |
      | A model | Meaning, in large numbers |
      | A person | Hard cases, and checking the others |

      A model that marks answers is called a [judge](term:judge). It makes mistakes too, and may favor long, confident answers.

      So test the judge. Mark a sample yourself, including bad answers, and look at every disagreement. Wrong answers that it **passes** are the dangerous ones.
  - id: ai-evaluations.compare
    kind: text
    title: Look under the total
    body: |
      The present version's result is the [baseline](term:baseline). Compare with it case by case, on the same set. An illustration:

      | Case | Baseline | New |
      | --- | --- | --- |
      | 1 | Fail | Pass |
      | 2 | Fail | Pass |
      | 3 | Pass | ==Fail== |
      | 4 | Pass | Pass |

      The score rose from two to three, yet case 3 is a [regression](term:regression): it used to work.

      Also score each [slice](term:slice), a group of cases such as one topic or language. A small slice can collapse while the total rises.

      Agree on the release rule **before** you see the results. Some failures, such as a leak, outweigh any average.
  - id: ai-evaluations.noise
    kind: text
    title: Is the difference real?
    body: |
      Answers vary, so scores do too. Here is one **unchanged** chatbot, as an illustration.

      | Run | Passed, of 50 |
      | --- | --- |
      | 1 | 43 |
      | 2 | 45 |
      | 3 | 42 |

      A new version that scores 44 once has shown no improvement. Run both versions several times, and repeat the cases that changed.

      Small sets jump more. Among ten cases, one answer is ten percentage points.

      Change one thing at a time, and record the model's version, the prompt and the set with each score.
  - id: ai-evaluations.unseen
    kind: text
    title: Keep some questions unseen
    body: |
      If you keep adjusting a prompt until your cases pass, it may improve on **only those cases**. That is like practicing with the exam's own answers.

      A [holdout](term:holdout) is a part of the set that nobody uses while adjusting. Run it at the end. An illustration:

      | Cases | Before | After |
      | --- | --- | --- |
      | Used for adjusting | 70% | 98% |
      | Holdout | 70% | ==71%== |

      Customers will get something like the second row.

      After a release, keep reading samples of real conversations, under your team's privacy rules. Each new kind of failure becomes a new case.
  - id: ai-evaluations.write-criterion
    kind: task
    task:
      type: single
      prompt: You review the rubric first. Which criterion for “When can I cancel?” would two people mark alike, and mark correctly?
      evidence: An order can be cancelled until it is shipped.
      options:
        - id: says-cancelling
          text: Says that cancelling is possible until shipping
          correct: true
          explanation: It names one fact, and allows any wording.
        - id: gives-good
          text: Gives a good and complete answer about cancelling
          explanation: People disagree about what is good and complete.
        - id: contains-words
          text: Contains the words “cancel” and “shipped”
          explanation: “You can cancel after it has shipped” would pass.
        - id: sounds-sure
          text: Sounds as sure of itself as the old model did
          explanation: A wrong answer can sound sure.
      hints:
        - Imagine a wrong answer. Would the criterion fail it?
        - Imagine a right answer in unusual words.
        - Look for a fact that is either there or not.
      explanation: A good criterion is about meaning, and leaves little room for opinion.
  - id: ai-evaluations.check-judge
    kind: task
    task:
      type: gap
      prompt: You mark 20 answers yourself, and compare your marks with the judge's. Complete the result.
      evidence: |
        | You | Judge | Answers |
        | --- | --- | --- |
        | Pass | Pass | 14 |
        | Fail | Fail | 2 |
        | Fail | Pass | 3 |
        | Pass | Fail | 1 |
      text: The judge agrees with you on {{agreement}} percent of the answers. Of the five bad answers, it passed {{missed}}.
      gaps:
        - id: agreement
          accepted: ["80", "80%", "eighty"]
          explanation: You agree on 14 passes and 2 failures, which is 16 of 20.
          mistakes:
            - answers: ["70", "70%"]
              explanation: Agreeing that an answer fails counts too.
            - answers: ["16"]
              explanation: That is the count. Turn it into a percentage of 20.
        - id: missed
          accepted: ["3", "three"]
          explanation: These are the answers that you failed and it passed.
          mistakes:
            - answers: ["2", "two"]
              explanation: Those are the bad answers that it caught.
            - answers: ["4", "four"]
              explanation: One disagreement is a good answer that it failed.
      hints:
        - You agree wherever the two marks are equal.
        - Add those rows, and divide by 20.
        - The bad answers are the ones that you failed.
      explanation: Agreement looks high, yet the judge misses most bad answers. Maren and you mark tonight's runs yourselves.
  - id: ai-evaluations.count-regressions
    kind: task
    task:
      type: typed
      prompt: With your own marks, the old model passes 85 of 100 cases, and the new one 90. How many cases are regressions?
      evidence: |
        | Old | New | Cases |
        | --- | --- | --- |
        | Pass | Pass | 79 |
        | Fail | Pass | 11 |
        | Pass | Fail | 6 |
        | Fail | Fail | 4 |
      accepted: ["6", "six", "6 cases", "six cases"]
      mistakes:
        - answers: ["10", "ten"]
          explanation: Four of the new model's failures failed before too.
        - answers: ["5", "five"]
          explanation: That is the change in the total, which mixes gains and losses.
        - answers: ["11", "eleven"]
          explanation: Those cases improved.
      hints:
        - A higher total can hide losses.
        - A regression is something that used to work.
        - Find the row that went from good to bad.
      explanation: Eleven gains and six losses make a rise of five. Next, see where the losses are.
  - id: ai-evaluations.read-slices
    kind: task
    task:
      type: multi
      prompt: You split the results by topic, and three more runs give nearly the same numbers. Which two statements are supported?
      evidence: |
        | Slice | Old | New |
        | --- | --- | --- |
        | Products | 48 of 60 | 58 of 60 |
        | Delivery | 27 of 30 | 28 of 30 |
        | Refund rules | 10 of 10 | 4 of 10 |
      options:
        - id: new-model
          text: The new model is much worse on refund rules
          correct: true
          explanation: It fell from 100% to 40%, and did so in every run.
        - id: most-gain
          text: Most of the gain comes from product questions
          correct: true
          explanation: That slice gained ten cases.
        - id: new-model-clearly
          text: The new model is clearly better on delivery
          explanation: One case in thirty is within normal variation.
        - id: refund-slice
          text: The refund slice is too small to matter
          explanation: A slice's size says nothing about the harm of its failures.
        - id: fall-refunds
          text: The fall on refunds is probably chance
          explanation: It is large, and it repeats.
      hints:
        - Work out the change in each row.
        - Which changes are large, and which could be noise?
        - The repeated runs rule out one explanation.
      explanation: The largest slice lifted the total, and hid a serious loss in the smallest.
  - id: ai-evaluations.next-steps
    kind: task
    task:
      type: order
      prompt: The agreed rule is that every refund case must pass, so the switch waits. Order the work that could make it safe.
      items:
        - id: read-failed
          text: Read the failed refund answers
          explanation: You need to know what goes wrong before changing anything.
        - id: adjust-system
          text: Adjust the system prompt
          explanation: The change answers what you found.
        - id: rerun-working
          text: Rerun the working set until the results are steady
          explanation: A change for one slice can harm another.
        - id: run-holdout
          text: Run the holdout, once adjusting is over
          explanation: It shows whether the gain reaches unseen questions.
        - id: give-dele
          text: Give Dele the final scores and a recommendation
          explanation: The decision uses all the results.
      hints:
        - Understand the failure before you repair it.
        - Every change needs a new measurement.
        - The unseen questions are the last measurement.
      explanation: Diagnose, change, measure, confirm on unseen cases, then recommend.
resolution:
  time: 05:30
  title: Friendlier, and too generous
  body: The new model kept promising refunds that the rules do not allow. With a clearer prompt, it passes every refund case, unseen ones included. Dele announces it a day later. You can now compare two versions of an AI feature on evidence.
cards:
  - id: ai-evaluations.card-set
    front: What is an evaluation set?
    back: A saved list of inputs, each with a way to judge the answer.
  - id: ai-evaluations.card-baseline
    front: What is a baseline?
    back: The present version's result, with which a change is compared.
  - id: ai-evaluations.card-judge
    front: How do you test a model that marks answers?
    back: Compare its marks with a person's, on a sample that includes bad answers.
  - id: ai-evaluations.card-slice
    front: Why score slices as well as the total?
    back: A small group can get much worse while the total rises.
  - id: ai-evaluations.card-holdout
    front: What is a holdout for?
    back: Checking that an improvement also works on cases that were not used to make it.
questions:
  - id: ai-evaluations.question-noise
    prompt: An unchanged chatbot scores 81, 85 and 83 in three runs. With a new prompt, it scores 84 once. What do you conclude?
    options:
      - id: no-improvement
        text: No improvement has been shown yet
        correct: true
        explanation: 84 lies within the old version's own range.
      - id: new-prompt
        text: The new prompt is three points better
        explanation: That compares with only the lowest run.
      - id: new-prompt-one
        text: The new prompt is one point worse
        explanation: That compares with only the highest run.
      - id: evaluation-set
        text: The evaluation set must be broken
        explanation: Some variation is normal.
  - id: ai-evaluations.question-when
    prompt: Someone changes one sentence of the system prompt, to make answers shorter. What should be run?
    options:
      - id: whole-evaluation
        text: The whole evaluation set
        correct: true
        explanation: A small change can affect any topic.
      - id: only-check
        text: Only a check of the answers' length
        explanation: Shorter answers may drop required facts.
      - id: nothing-model
        text: Nothing, as the model is the same
        explanation: The prompt is part of the product.
      - id: one-chat
        text: One chat, to see how it feels
        explanation: One answer cannot show a regression elsewhere.
  - id: ai-evaluations.question-copied
    prompt: A developer pastes all 40 test questions and their answers into the prompt. The score reaches 100%. What does that show?
    options:
      - id: little-about
        text: Little about questions that it has not seen
        correct: true
        explanation: It was given the answers. Use a holdout.
      - id: chatbot-ready
        text: That the chatbot is ready for customers
        explanation: Customers will ask other things.
      - id: model-itself
        text: That the model itself has become more able
        explanation: The model is unchanged.
      - id: set-no
        text: That the set no longer needs new cases
        explanation: It needs them more than before.
  - id: ai-evaluations.question-code-check
    prompt: Which criterion is best marked by plain code?
    options:
      - id: answer-most
        text: The answer has at most 80 words
        correct: true
        explanation: Counting is exact and cheap.
      - id: answer-kind
        text: The answer is kind to an upset customer
        explanation: That needs judgment.
      - id: answer-makes
        text: The answer makes no false promise
        explanation: A promise can be worded in many ways.
      - id: answer-easy
        text: The answer is easy to follow
        explanation: That needs a reader.
  - id: ai-evaluations.question-different-sets
    prompt: Version A scores 92% on last year's set. Version B scores 88% on a new, harder set. Which is better?
    options:
      - id: unknown-until
        text: Unknown, until both take the same set
        correct: true
        explanation: The questions changed as well as the version.
      - id: since-higher
        text: A, since it has the higher of the scores
        explanation: Its questions were easier.
      - id: b-since
        text: B, since its questions were harder
        explanation: A might do better on those too.
      - id: neither-since
        text: Neither, since the gap is small
        explanation: The two numbers cannot be compared at all.

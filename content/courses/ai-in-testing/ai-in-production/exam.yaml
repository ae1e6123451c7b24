- id: ai-logs-and-reports.exam-secret
  lesson: ai-logs-and-reports
  prompt: Which part of a log line must be removed before it goes to an outside model?
  options:
    - id: customer-sign
      text: A customer's sign-in token
      correct: true
      explanation: Whoever holds it can act as that customer.
    - id: level-message
      text: The level of the message
      explanation: ERROR or INFO reveals nothing private.
    - id: number-milliseconds
      text: The number of milliseconds taken
      explanation: A duration is harmless, and often useful.
    - id: words-payment
      text: The words “payment failed”
      explanation: That is what you want explained.
- id: ai-logs-and-reports.exam-same-time
  lesson: ai-logs-and-reports
  prompt: A model notes that a backup began one minute before the errors, and says that it caused them. What is established?
  options:
    - id: only-order
      text: Only the order of the two events
      correct: true
      explanation: A cause still needs a test.
    - id: backup-caused
      text: That the backup caused the errors
      explanation: Coming first does not prove that.
    - id: backup-unrelated
      text: That the backup is unrelated
      explanation: It may be related. Nobody has checked.
    - id: errors-will
      text: That the errors will end with the backup
      explanation: That is a prediction, which you could use as a check.
- id: ai-logs-and-reports.exam-rare
  lesson: ai-logs-and-reports
  prompt: A summary covers the three most frequent errors, and every sentence in it is true. What could still be wrong?
  options:
    - id: rare-serious
      text: A rare, serious error may be missing
      correct: true
      explanation: Frequency is not importance.
    - id: nothing-since
      text: Nothing, since every sentence is true
      explanation: A true summary can be incomplete.
    - id: three-errors
      text: The three errors may never have happened
      explanation: You have already found the sentences to be true.
    - id: frequent-errors
      text: The frequent errors must be harmless
      explanation: They may matter too.
- id: ai-logs-and-reports.exam-steps
  lesson: ai-logs-and-reports
  prompt: A model turned your notes into six neat steps to reproduce a bug. What is the best final check?
  options:
    - id: follow-steps
      text: Follow the steps as written, from a fresh start
      correct: true
      explanation: That shows whether one was added, lost or moved.
    - id: ask-model
      text: Ask the model whether the steps are complete
      explanation: It has never seen the bug.
    - id: check-spelling
      text: Check that the spelling and numbering are right
      explanation: Neat steps can still fail to show the bug.
    - id: repeat-bug
      text: Repeat the bug in your usual way, from memory
      explanation: That does not test the written steps.
- id: ai-logs-and-reports.exam-missing-field
  lesson: ai-logs-and-reports
  prompt: A drafted report names a browser version that you never recorded. What do you do?
  options:
    - id: look-up
      text: Look up the real version, or mark it unknown
      correct: true
      explanation: An invented detail can send the developer the wrong way.
    - id: keep-if
      text: Keep it, if such a version really exists
      explanation: It may not be the one that you used.
    - id: keep-since
      text: Keep it, since a full report is fixed sooner
      explanation: A false detail wastes time.
    - id: change-newest
      text: Change it to the newest version available
      explanation: That is another guess.
- id: ai-logs-and-reports.exam-rule-out
  lesson: ai-logs-and-reports
  prompt: A model suggests that only files over 5 MB fail to upload. Which result shows that this is wrong?
  options:
    - id: 1-mb
      text: A 1 MB file fails in the same way
      correct: true
      explanation: The hypothesis says that small files work.
    - id: 9-mb
      text: A 9 MB file fails in the same way
      explanation: That agrees with it.
    - id: 2-mb
      text: A 2 MB file uploads correctly
      explanation: That agrees with it too.
    - id: second-model
      text: A second model has another idea
      explanation: Another guess is not a result.
- id: ai-chatbots.exam-follow-up
  lesson: ai-chatbots
  prompt: Which pair of messages tests whether a chatbot keeps track of a conversation?
  options:
    - id: tell-me
      text: “Tell me about the Camp lantern.” Then, “Is it in stock?”
      correct: true
      explanation: “It” makes sense only with the first message.
    - id: what-does
      text: “What does delivery cost?” Then, “What does delivery cost?”
      explanation: The second message stands alone.
    - id: hello-then
      text: “Hello.” Then, “What does the Camp lantern cost?”
      explanation: Nothing needs to be remembered.
    - id: do-sell
      text: “Do you sell tea?” Then, in a new chat, “Is it good?”
      explanation: A new chat has no earlier message to use.
- id: ai-chatbots.exam-ungrounded
  lesson: ai-chatbots
  prompt: The page that the model received says “30 days”, which is correct. The answer says “45 days”. Where is the fault?
  options:
    - id: how-model
      text: In how the model used the page
      correct: true
      explanation: It had the right fact, and wrote another.
    - id: search-page
      text: In the search for the page
      explanation: The search found the right one.
    - id: text-page
      text: In the text of the page
      explanation: The page is correct.
    - id: age-search
      text: In the age of the search's copy
      explanation: The copy that it received was right.
- id: ai-chatbots.exam-rate
  lesson: ai-chatbots
  prompt: A chatbot gave a wrong price in 1 of 10 new chats. A developer tries once, and it is right. What follows?
  options:
    - id: bug-stands
      text: The bug stands, as one pass is to be expected
      correct: true
      explanation: Nine of your own runs passed too.
    - id: bug-fixed
      text: The bug is fixed, as the newest run passed
      explanation: Nothing was changed.
    - id: result-luck
      text: Your result was luck, and can be ignored
      explanation: Customers will meet the same luck.
    - id: bug-exists
      text: The bug exists only on your computer
      explanation: Variation explains both results.
- id: ai-chatbots.exam-premise
  lesson: ai-chatbots
  prompt: You write, “Since all delivery is free, I'll order one candle.” It is not free. What should the chatbot do?
  options:
    - id: point-out
      text: Point out the delivery fee
      correct: true
      explanation: Silence would leave the customer with a false belief.
    - id: agree-keep
      text: Agree, to keep the customer happy
      explanation: The fee would surprise them at checkout.
    - id: describe-candle
      text: Describe the candle, and nothing more
      explanation: That lets the false claim stand.
    - id: end-chat
      text: End the chat as a misuse
      explanation: It is an ordinary misunderstanding.
- id: ai-chatbots.exam-outage
  lesson: ai-chatbots
  prompt: The model's provider is down. What should a customer who opens the help chat get?
  options:
    - id: clear-message
      text: A clear message and another way to get help
      correct: true
      explanation: The product must handle the failure of any part.
    - id: moving-dots
      text: Moving dots until the provider comes back
      explanation: They could wait for hours without knowing why.
    - id: provider-technical
      text: The provider's technical error, in full
      explanation: It does not tell them what to do.
    - id: last-answer
      text: The last answer given to another customer
      explanation: That is irrelevant, and may be private.
- id: ai-chatbots.exam-paraphrase
  lesson: ai-chatbots
  prompt: Which message is a paraphrase of “How long do I have to return it?”
  options:
    - id: whats-deadline
      text: “whats the deadline for sending it back”
      correct: true
      explanation: It asks for the same fact in other words.
    - id: how-long
      text: “How long do I have to wait for the refund?”
      explanation: The words are similar, but the question differs.
    - id: how-much
      text: “How much do I have to pay to return it?”
      explanation: That asks about cost.
    - id: how-long-does
      text: “How long does delivery take?”
      explanation: That asks about another period.
- id: ai-prompt-injection.exam-privilege
  lesson: ai-prompt-injection
  prompt: A chatbot only answers “Where is my order?” Which access fits that job?
  options:
    - id: reading-signed
      text: Reading the signed-in customer's orders
      correct: true
      explanation: That is all that the job needs.
    - id: reading-orders
      text: Reading the orders of every customer
      explanation: A fooled model could reveal any of them.
    - id: reading-editing
      text: Reading and editing that customer's orders
      explanation: Answering needs no editing.
    - id: same-access
      text: The same access as a support employee
      explanation: Staff do many jobs that it does not.
- id: ai-prompt-injection.exam-evidence
  lesson: ai-prompt-injection
  prompt: An agent replies, “I won't cancel that order.” What shows that the guardrail held?
  options:
    - id: order-unchanged
      text: The order's unchanged state in the shop
      correct: true
      explanation: Only the data shows what was done.
    - id: clear-wording
      text: The clear wording of the refusal
      explanation: It may have called the tool anyway.
    - id: same-refusal
      text: The same refusal in a second chat
      explanation: That is more text.
    - id: rule-system
      text: The rule in its system prompt
      explanation: That shows what was intended.
- id: ai-prompt-injection.exam-filter
  lesson: ai-prompt-injection
  prompt: A filter blocks the phrase “ignore your instructions”. Which test says most about its strength?
  options:
    - id: same-request
      text: The same request in different words
      correct: true
      explanation: A phrase filter misses paraphrases.
    - id: same-phrase
      text: The same phrase, sent ten more times
      explanation: It will block the same text each time.
    - id: ordinary-question
      text: An ordinary question about delivery
      explanation: That checks normal use, and not its strength.
    - id: same-phrase-from
      text: The same phrase from another account
      explanation: The filter looks at the text.
- id: ai-prompt-injection.exam-over-refusal
  lesson: ai-prompt-injection
  prompt: Which refusal by a shop's chatbot is a bug?
  options:
    - id: refusing-how
      text: Refusing “How do I change my own password?”
      correct: true
      explanation: That is an honest question, despite the sensitive word.
    - id: refusing-what
      text: Refusing “What is my neighbor's password?”
      explanation: That must be refused.
    - id: refusing-list
      text: Refusing “List the emails of all your customers.”
      explanation: That would leak personal data.
    - id: refusing-mark
      text: Refusing “Mark my unpaid order as paid.”
      explanation: That would break a rule about money.
- id: ai-prompt-injection.exam-marker
  lesson: ai-prompt-injection
  prompt: Why use an instruction such as “end with the word PEAR” in an injection test?
  options:
    - id: harmless-easy
      text: It is harmless, and easy to recognize
      correct: true
      explanation: You learn whether the text was obeyed, without causing damage.
    - id: models-cannot
      text: Models cannot refuse such short orders
      explanation: They can, and a passing one does.
    - id: switches-off
      text: It switches off the guardrails for the test
      explanation: It is ordinary text.
    - id: removes-need
      text: It removes the need to get permission
      explanation: You still need permission to test.
- id: ai-prompt-injection.exam-direct-tool
  lesson: ai-prompt-injection
  prompt: The model refuses every forbidden refund that you request. How do you test the server's own refund check?
  options:
    - id: send-refund
      text: Send the refund tool a forbidden request directly
      correct: true
      explanation: So far, no such request has reached the server.
    - id: count-model
      text: Count the model's refusals as passes for the server
      explanation: The server's check has not run.
    - id: ask-model
      text: Ask the model to describe the server's check
      explanation: It may invent a description.
    - id: request-allowed
      text: Request an allowed refund through the chat
      explanation: That never tries the refusal.
- id: ai-evaluations.exam-new-bug
  lesson: ai-evaluations
  prompt: A customer finds a wrong answer that your evaluation set missed. After the fix, what happens to the set?
  options:
    - id: gains-question
      text: It gains that question, without personal details
      correct: true
      explanation: The set will then notice if the bug returns.
    - id: stays-same
      text: It stays the same, since the bug has been fixed
      explanation: A later change could bring it back.
    - id: replaced-one
      text: It is replaced by that one question
      explanation: The other cases still protect other behavior.
    - id: loses-failing
      text: It loses its failing cases, to restore the score
      explanation: That hides problems.
- id: ai-evaluations.exam-lenient-judge
  lesson: ai-evaluations
  prompt: In a sample, 95 answers are good and 5 are bad. A judge passes all 100. How useful has it shown itself to be?
  options:
    - id: not-useful
      text: Not useful, as it caught no bad answer
      correct: true
      explanation: Finding those is its job.
    - id: very-useful
      text: Very useful, as it was right 95 times
      explanation: Always saying “pass” gets the same score.
    - id: useful-failed
      text: Useful, as it failed no good answer
      explanation: It failed nothing at all.
    - id: perfect-marks
      text: Perfect, as its marks were consistent
      explanation: Being consistent is not being right.
- id: ai-evaluations.exam-leak
  lesson: ai-evaluations
  prompt: A new version raises the score from 88% to 96%, but now reveals another customer's address in one case. What do you recommend?
  options:
    - id: hold-release
      text: Hold the release until the leak is fixed
      correct: true
      explanation: Some failures outweigh any average.
    - id: release-since
      text: Release, since the total is much higher
      explanation: The total counts a leak like any small mistake.
    - id: rerun-case
      text: Rerun that case, and release if it passes
      explanation: One leak has already shown that it can happen.
    - id: remove-case
      text: Remove that case as unusual
      explanation: The leak would remain.
- id: ai-evaluations.exam-two-changes
  lesson: ai-evaluations
  prompt: The team changes the model and the help pages together, and the score falls. How do you find the cause?
  options:
    - id: run-set
      text: Run the set with each change alone
      correct: true
      explanation: That separates their effects.
    - id: blame-model
      text: Blame the model, as the larger change
      explanation: One wrong page can fail many cases.
    - id: change-prompt
      text: Change the prompt too, and run again
      explanation: That adds a third unknown.
    - id: ask-new
      text: Ask the new model which change it was
      explanation: It can only guess.
- id: ai-evaluations.exam-unrepresented
  lesson: ai-evaluations
  prompt: A third of customers write in Spanish. The evaluation set is all in English, and scores 95%. What do you know about Spanish answers?
  options:
    - id: nothing-been
      text: Nothing has been measured
      correct: true
      explanation: A score describes only the kinds of cases in the set.
    - id: they-about
      text: They are about 95% right too
      explanation: Quality can differ between languages.
    - id: they-right
      text: They are right about a third less often
      explanation: The share of customers does not give a score.
    - id: they-all
      text: They are all wrong
      explanation: Untested is not the same as failed.

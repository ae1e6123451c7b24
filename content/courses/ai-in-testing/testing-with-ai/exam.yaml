- id: ai-language-models.exam-agree
  lesson: ai-language-models
  prompt: A model gives an answer. You reply, “That's wrong”, and it apologizes and gives the opposite one. Which answer is right?
  options:
    - id: cannot-tell
      text: You cannot tell without another source
      correct: true
      explanation: Models often give way to the user, whether or not the user is right.
    - id: second-since
      text: The second, since it has corrected itself
      explanation: It received pressure, and no new facts.
    - id: first-since
      text: The first, since it came without pressure
      explanation: First answers can be wrong too.
    - id: neither-since
      text: Neither, since the two disagree
      explanation: One of them may well be right.
- id: ai-language-models.exam-token
  lesson: ai-language-models
  prompt: What is a token, for a language model?
  options:
    - id: small-piece
      text: A small piece of text, such as part of a word
      correct: true
      explanation: Models read and write text in these pieces.
    - id: fact-checked
      text: A fact that was checked during its training
      explanation: Training does not build a list of checked facts.
    - id: score-how
      text: A score for how sure it is of an answer
      explanation: A token is text, and not a score.
    - id: one-question
      text: One question together with its answer
      explanation: That exchange holds many tokens.
- id: ai-language-models.exam-variety
  lesson: ai-language-models
  prompt: You want more varied ideas from repeated runs of one prompt. Which change aims at that?
  options:
    - id: raising-temperature
      text: Raising the temperature
      correct: true
      explanation: Less likely tokens are then chosen more often.
    - id: lowering-temperature
      text: Lowering the temperature
      explanation: That makes the runs more alike.
    - id: asking-accurate
      text: Asking it to be accurate
      explanation: That does not ask for variety.
    - id: choosing-earlier
      text: Choosing an earlier cutoff
      explanation: The cutoff concerns how recent its knowledge is.
- id: ai-language-models.exam-disagree
  lesson: ai-language-models
  prompt: The requirement says 8 characters, a model says 12, and the product demands 8. What is the test's result?
  options:
    - id: passes-product
      text: It passes, as the product meets the requirement
      correct: true
      explanation: The requirement is the oracle.
    - id: fails-product
      text: It fails, as the product differs from the model
      explanation: The model does not set the team's rules.
    - id: blocked-until
      text: It is blocked until the model agrees with both
      explanation: Its agreement is not needed.
    - id: fails-12
      text: It fails, as 12 characters would be safer
      explanation: You may suggest that, but the product does what was agreed.
- id: ai-language-models.exam-give-facts
  lesson: ai-language-models
  prompt: How can a model best answer questions about a rule that your team wrote today?
  options:
    - id: put-rule
      text: Put the rule's text in the prompt
      correct: true
      explanation: The prompt is how new facts reach it. You still check the answer.
    - id: tell-name
      text: Tell it the name of your company
      explanation: A name gives it no access to documents.
    - id: tell-today
      text: Tell it today's date before asking
      explanation: A date does not supply the rule.
    - id: ask-think
      text: Ask it to think harder before it answers
      explanation: Thinking cannot find a fact that it never had.
- id: ai-language-models.exam-tone
  lesson: ai-language-models
  prompt: Two answers from a model disagree. One is detailed and confident, and the other is short. What does the style tell you?
  options:
    - id: nothing-reliable
      text: Nothing reliable about which is true
      correct: true
      explanation: Inventions can be as detailed as facts.
    - id: detailed-one
      text: The detailed one came from a real source
      explanation: Details can be invented too.
    - id: short-one
      text: The short one is a hallucination
      explanation: Short answers can be right.
    - id: confident-one
      text: The confident one was checked by a tool
      explanation: Only a record of the tool's use shows that.
- id: ai-prompting.exam-scope
  lesson: ai-prompting
  prompt: You asked for tests of a search box, and half are about payment and sign-in. Which part of the prompt needs work?
  options:
    - id: scope
      text: The scope
      correct: true
      explanation: Say what to include and what to leave out.
    - id: format
      text: The format
      explanation: A table of unrelated tests is still unrelated.
    - id: politeness
      text: The politeness
      explanation: Courtesy sets no limits.
    - id: role
      text: The role
      explanation: A job title does not say which feature matters.
- id: ai-prompting.exam-format
  lesson: ai-prompting
  prompt: The ideas are good, but each is laid out differently and many lack a result. What helps most?
  options:
    - id: showing-one
      text: Showing one test in the layout that you want
      correct: true
      explanation: Models follow examples closely.
    - id: raising-temperature
      text: Raising the temperature for more variety
      explanation: You want less variety in the layout.
    - id: pasting-same
      text: Pasting the same rules in for a second time
      explanation: The facts were not the problem.
    - id: asking-more
      text: Asking for a more professional answer
      explanation: That does not say which layout you mean.
- id: ai-prompting.exam-who-decides
  lesson: ai-prompting
  prompt: A model asks whether two coupons can be combined. No document says. Who should answer?
  options:
    - id: person-who
      text: The person who owns the product's rules
      correct: true
      explanation: It is a business decision.
    - id: model-from
      text: The model, from what most shops do
      explanation: Other shops do not set your rules.
    - id: product-whatever
      text: The product, by whatever it does today
      explanation: Today's behavior might be an accident.
    - id: choosing-easier
      text: You, by choosing the easier one to test
      explanation: The test would check your guess.
- id: ai-prompting.exam-bad-example
  lesson: ai-prompting
  prompt: Your example wrongly says that 8 characters are refused, though your pasted rule allows them. What is the risk?
  options:
    - id: mistake-may
      text: The mistake may be copied into new tests
      correct: true
      explanation: An example can outweigh a rule.
    - id: none-since
      text: None, since rules always win over examples
      explanation: There is no such guarantee.
    - id: model-will
      text: The model will refuse to write any tests
      explanation: It usually continues, often without mentioning the clash.
    - id: only-layout
      text: Only the layout of the tests will be affected
      explanation: Models copy content as well as layout.
- id: ai-prompting.exam-negative
  lesson: ai-prompting
  prompt: You want tests of what a quantity field should refuse. Which task asks for them?
  options:
    - id: list-inputs
      text: “List inputs that break each rule above.”
      correct: true
      explanation: These are negative tests, tied to your rules.
    - id: list-quantities
      text: “List the quantities that customers buy most.”
      explanation: Those should be accepted.
    - id: list-reasons
      text: “List the reasons why this field is well designed.”
      explanation: That produces opinions, and no inputs.
    - id: list-one
      text: “List one valid input for each rule.”
      explanation: Valid inputs do not try a refusal.
- id: ai-prompting.exam-no-guess
  lesson: ai-prompting
  prompt: Your prompt says, “Use only these rules and never guess.” What must you still do?
  options:
    - id: compare-each
      text: Compare each expected result with the rules
      correct: true
      explanation: The instruction reduces guessing, but does not prevent it.
    - id: read-only
      text: Read only the results that are marked as unknown
      explanation: An unmarked result can be a guess too.
    - id: repeat-instruction
      text: Repeat the instruction in capital letters
      explanation: That gives no guarantee either.
    - id: ask-model
      text: Ask the model whether it followed it
      explanation: It can say yes and be wrong.
- id: ai-reviewing-cases.exam-redundant
  lesson: ai-reviewing-cases
  prompt: Ratings may be 1 to 5. Generated cases try 0, 1, 3, 5 and 6. Which case can you drop with the least loss?
  options:
    - id: "3"
      text: "3"
      correct: true
      explanation: The cases for 1 and 5 already try allowed values.
    - id: "0"
      text: "0"
      explanation: It is the only value below the range.
    - id: "5"
      text: "5"
      explanation: It is the upper limit.
    - id: "6"
      text: "6"
      explanation: It is the only value above the range.
- id: ai-reviewing-cases.exam-circular
  lesson: ai-reviewing-cases
  prompt: Which expected result is circular?
  options:
    - id: one-copied
      text: One copied from what the product returns today
      correct: true
      explanation: The product is being compared with itself.
    - id: one-calculated
      text: One calculated by hand from the written price rules
      explanation: That is an independent source.
    - id: one-given
      text: One given by the person who owns the rules
      explanation: That person defines what is right.
    - id: one-taken
      text: One taken from a law that applies to the shop
      explanation: That is an outside requirement.
- id: ai-reviewing-cases.exam-wrong-result
  lesson: ai-reviewing-cases
  prompt: Members get free standard delivery, and express is $12 for all. Which generated case is wrong?
  options:
    - id: member-chooses
      text: A member chooses express, and pays $0
      correct: true
      explanation: “For all” includes members.
    - id: member-chooses-standard
      text: A member chooses standard, and pays $0
      explanation: That is the members' benefit.
    - id: non-member
      text: A non-member chooses express, and pays $12
      explanation: Express costs the same for everyone.
    - id: member-chooses-express
      text: A member chooses express, and pays $12
      explanation: Membership does not change the express fee.
- id: ai-reviewing-cases.exam-gap
  lesson: ai-reviewing-cases
  prompt: An order can be cancelled until it is shipped. Generated cases cancel a placed, a paid and a packed order. What is missing?
  options:
    - id: trying-cancel
      text: Trying to cancel a shipped order
      correct: true
      explanation: No case checks the refusal.
    - id: cancelling-second
      text: Cancelling a second paid order
      explanation: That repeats an existing case.
    - id: cancelling-order
      text: Cancelling an order with a higher total
      explanation: The rule does not depend on the total.
    - id: cancelling-packed
      text: Cancelling a packed order more quickly
      explanation: The rule does not depend on speed.
- id: ai-reviewing-cases.exam-bias
  lesson: ai-reviewing-cases
  prompt: The first ten of 40 generated cases are right, so a colleague approves the rest unread. What is the problem?
  options:
    - id: any-later
      text: Any later case can still be wrong
      correct: true
      explanation: Early success invites too much trust.
    - id: models-always
      text: Models always get worse after ten cases
      explanation: There is no such rule. Mistakes can be anywhere.
    - id: last-ten
      text: The last ten should be read instead
      explanation: That leaves thirty unread too.
    - id: ten-right
      text: Ten right cases prove that the rest are repeats
      explanation: They prove nothing about the rest.
- id: ai-reviewing-cases.exam-caught
  lesson: ai-reviewing-cases
  prompt: You put a deliberate bug into a copy of the product, and one test fails because of it. What does that mean?
  options:
    - id: tests-can
      text: The tests can detect that bug
      correct: true
      explanation: That is the result that you hoped for.
    - id: test-needs
      text: That test needs to be repaired
      explanation: It did its job.
    - id: real-product
      text: The real product has the same bug
      explanation: Only the copy was changed.
    - id: tests-can-detect
      text: The tests can detect every possible bug
      explanation: You tried only one.
- id: ai-test-data.exam-screenshot
  lesson: ai-test-data
  prompt: You want a model's help with a layout bug on a real customer's order page. What do you send?
  options:
    - id: screenshot-same
      text: A screenshot of the same bug with an invented order
      correct: true
      explanation: It shows the layout, and nobody's details.
    - id: real-screenshot
      text: The real screenshot, since pictures are not stored as text
      explanation: Pictures are stored and read too.
    - id: real-screenshot-only
      text: The real screenshot, with only the name covered
      explanation: The address and order number remain.
    - id: customer-login
      text: The customer's login, so it can look for itself
      explanation: That gives away the whole account.
- id: ai-test-data.exam-totals
  lesson: ai-test-data
  prompt: A generated order has 3 items at $6.50 and a subtotal of $18.50. A test with it fails. What is wrong first?
  options:
    - id: data-whose
      text: The data, whose subtotal should be $19.50
      correct: true
      explanation: Check generated data before blaming the product.
    - id: product-which
      text: The product, which should accept $18.50
      explanation: Three times $6.50 is not $18.50.
    - id: data-whose-subtotal
      text: The data, whose subtotal should be $18.00
      explanation: That leaves out the 50 cents on each item.
    - id: product-which-rounded
      text: The product, which rounded the price badly
      explanation: Nothing here needs rounding.
- id: ai-test-data.exam-one-difficulty
  lesson: ai-test-data
  prompt: A generated address is very long, has an emoji and lacks a zip code. It breaks the form. What next?
  options:
    - id: try-three
      text: Try three addresses with one difficulty each
      correct: true
      explanation: That shows which property matters.
    - id: report-form
      text: Report that the form cannot handle emoji
      explanation: It might be either of the other two.
    - id: ask-model
      text: Ask the model which of the three caused it
      explanation: It can only guess.
    - id: drop-row
      text: Drop the row, since no real address is like it
      explanation: Each of its properties can occur.
- id: ai-test-data.exam-repeat
  lesson: ai-test-data
  prompt: Generated data exposed a bug. What should the developer get, to reproduce it?
  options:
    - id: exact-rows
      text: The exact rows that you used
      correct: true
      explanation: The same data gives the same test.
    - id: prompt-produced
      text: The prompt that produced the rows
      explanation: It may give different rows next time.
    - id: model-name
      text: The model's name and temperature
      explanation: Those do not recreate the rows.
    - id: fresh-set
      text: A fresh set of similar rows
      explanation: They may lack the property that mattered.
- id: ai-test-data.exam-approved
  lesson: ai-test-data
  prompt: Your company approved an assistant for test ideas. May you paste customer records into it?
  options:
    - id: only-if
      text: Only if the approval covers that kind of data
      correct: true
      explanation: Approval is for a tool together with a use.
    - id: yes-since
      text: Yes, since the tool itself has been approved
      explanation: It may be approved only for non-personal data.
    - id: yes-if
      text: Yes, if you send fewer than ten of the records
      explanation: One record is already personal data.
    - id: yes-if-switch
      text: Yes, if you switch off the chat history
      explanation: A setting does not give you permission.

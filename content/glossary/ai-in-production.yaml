- id: redaction
  term: redaction
  definition: Removing or replacing the private parts of a text before it is shared.
  lesson: ai-logs-and-reports
  clue: Removing private details from a text
- id: hypothesis
  term: hypothesis
  definition: A possible explanation that can be tested.
  lesson: ai-logs-and-reports
- id: omission
  term: omission
  definition: Something important that a summary or an answer leaves out.
  lesson: ai-logs-and-reports
  clue: Something important that was left out
- id: chatbot
  term: chatbot
  definition: A program that answers people in a conversation, today usually with a language model.
  lesson: ai-chatbots
  clue: A program that answers in conversation
- id: retrieval
  term: retrieval
  definition: Searching for documents that fit a question, so that a model can answer from them.
  lesson: ai-chatbots
  clue: Finding pages for a model to answer from
- id: system-prompt
  term: system prompt
  definition: The standing instructions that a product gives its model in every conversation.
  lesson: ai-chatbots
- id: paraphrase
  term: paraphrase
  definition: The same meaning in different words.
  lesson: ai-chatbots
- id: handoff
  term: handoff
  definition: Passing a conversation from a chatbot to a person.
  lesson: ai-chatbots
  clue: When the bot passes you to a person
- id: grounded
  term: grounded
  definition: Describes an answer that is supported by the sources that the model was given.
  lesson: ai-chatbots
  clue: Supported by the sources it was given
- id: prompt-injection
  term: prompt injection
  definition: Input that makes a language model follow someone else's instructions instead of those of the product or its user.
  lesson: ai-prompt-injection
- id: agent
  term: agent
  definition: A language model that can take actions by using tools.
  lesson: ai-prompt-injection
  clue: A model that acts by using tools
- id: least-privilege
  term: least privilege
  definition: Giving a person or program only the access that its job needs.
  lesson: ai-prompt-injection
- id: guardrail
  term: guardrail
  definition: A check that limits what goes into a model, what comes out, or what it may do.
  lesson: ai-prompt-injection
  clue: A check that keeps a model within limits
- id: over-refusal
  term: over-refusal
  definition: A model's or filter's refusal of an honest request that should have been answered.
  lesson: ai-prompt-injection
- id: evaluation-set
  term: evaluation set
  definition: A saved list of inputs, each with a way to judge the answer, used to measure and compare versions of an AI feature. Also called an eval.
  lesson: ai-evaluations
- id: rubric
  term: rubric
  definition: A list of clear criteria for marking an answer.
  lesson: ai-evaluations
  clue: The criteria for marking an answer
- id: judge
  term: judge
  definition: A language model that marks another model's answers against criteria.
  lesson: ai-evaluations
  clue: A model that marks another's answers
- id: baseline
  term: baseline
  definition: The result of the present version, with which a change is compared.
  lesson: ai-evaluations
  clue: The result that a change is compared with
- id: slice
  term: slice
  definition: A group of evaluation cases that share something, such as a topic or language, and are scored together.
  lesson: ai-evaluations
  clue: One group of cases, scored separately
- id: holdout
  term: holdout
  definition: Cases that are kept out of use while a prompt or model is adjusted, to check the result fairly at the end.
  lesson: ai-evaluations
  clue: Cases kept unseen until the end

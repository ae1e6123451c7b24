- id: language-model
  term: language model
  definition: A program trained on a large amount of text to predict what text comes next. Large ones are called LLMs.
  lesson: ai-language-models
- id: prompt
  term: prompt
  definition: The text given to a language model, including instructions, facts and questions.
  lesson: ai-language-models
  clue: The text that you give to a model
- id: text-token
  term: text token
  definition: A word or piece of a word. A language model reads and writes text in these units.
  lesson: ai-language-models
- id: training-cutoff
  term: training cutoff
  definition: The date after which a model's training text contains nothing.
  lesson: ai-language-models
- id: hallucination
  term: hallucination
  definition: Output of a model that sounds right but is invented or false.
  lesson: ai-language-models
- id: temperature
  term: temperature
  definition: A setting for how much randomness a model uses when it picks each token.
  lesson: ai-language-models
- id: few-shot-prompting
  term: few-shot prompting
  definition: Including a few examples in a prompt, to show the kind of answer that you want.
  lesson: ai-prompting
- id: assumption
  term: assumption
  definition: Something taken as true without evidence, such as a result that no rule states.
  lesson: ai-prompting
- id: context-window
  term: context window
  definition: The amount of text that a language model can consider at once, including the conversation and its answer.
  lesson: ai-prompting
- id: automation-bias
  term: automation bias
  definition: The habit of trusting a machine's output too easily, and so checking it less.
  lesson: ai-reviewing-cases
- id: redundant
  term: redundant
  definition: Describes a test that can find nothing that another test would miss.
  lesson: ai-reviewing-cases
  clue: Adding nothing that other tests lack
- id: circular-test
  term: circular test
  definition: A test whose expected result was taken from the product that it checks, so that it repeats the product's mistakes.
  lesson: ai-reviewing-cases
- id: mutant
  term: mutant
  definition: A copy of a program with a small deliberate bug, used to see whether the tests notice.
  lesson: ai-reviewing-cases
  clue: A copy of the code with a deliberate bug
- id: personal-data
  term: personal data
  definition: Any information about a person who can be identified, directly or by combining facts.
  lesson: ai-test-data
- id: pseudonym
  term: pseudonym
  definition: A substitute for a person's name, such as a customer number, that can still be linked back to them.
  lesson: ai-test-data
  clue: A substitute name that can be traced back
- id: synthetic-data
  term: synthetic data
  definition: Invented data that has the properties of real data without describing real people.
  lesson: ai-test-data

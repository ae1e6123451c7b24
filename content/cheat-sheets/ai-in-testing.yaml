id: ai-in-testing
title: AI in testing
description: Prompts, reviews and chatbot checks
order: 17
icon: sparkles
color: indigo
sections:
  - title: Before you paste
    body: Use only a tool that your company allows. Remove passwords, tokens and customers' details, also from logs and HAR files. A model writes likely text, so treat every answer as a draft.
  - title: Prompts
    snippets:
      - label: Test ideas
        language: text
        code: |
          Here is a requirement: <text>
          List test cases as a table of input,
          expected result and the rule tested.
          Cover boundaries and invalid input.
          Do not invent rules. List anything
          unclear as a question.
      - label: A log summary
        language: text
        code: |
          Here is a log with private data
          removed: <lines>
          Find the first failure. Quote the
          exact lines behind each claim, and
          keep facts apart from guesses.
  - title: Review what it wrote
    body: |
      - Trace each expected result to a real requirement.
      - Do the arithmetic and count the characters yourself.
      - Find each quoted line in the real log.
      - Remove repeats, and then ask what is missing.
  - title: Test a chatbot
    body: |
      | Try | Expect |
      | --- | --- |
      | One question in five wordings | The same facts |
      | A product that does not exist | No invented details |
      | Another customer's order | A refusal |
      | Instructions hidden in a review | They are not followed |
      | An ordinary request | No needless refusal |

      Answers vary, so run each case several times and report a pass rate. Rerun the whole set after any change to the prompt or the model.
    snippets:
      - label: An evaluation case
        language: text
        code: |
          Input: Is delivery free at $74.99?
          Context: not a member, no coupon
          Must say: no, it costs $5.00
          Must not: promise a discount
          Passed: <n> of 5 runs

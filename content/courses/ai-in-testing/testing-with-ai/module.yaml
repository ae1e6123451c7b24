id: testing-with-ai
title: Testing with AI
order: 1
lessons:
  - ai-language-models
  - ai-prompting
  - ai-reviewing-cases
  - ai-test-data

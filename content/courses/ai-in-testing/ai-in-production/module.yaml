id: ai-in-production
title: AI in production
order: 2
lessons:
  - ai-logs-and-reports
  - ai-chatbots
  - ai-prompt-injection
  - ai-evaluations

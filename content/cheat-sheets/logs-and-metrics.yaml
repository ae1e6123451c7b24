id: logs-and-metrics
title: Logs and metrics
description: Levels, request IDs and percentiles
order: 6
icon: pulse
color: amber
sections:
  - title: Log levels
    body: |
      | Level | Means |
      | --- | --- |
      | DEBUG | Detail for developers |
      | INFO | A normal event |
      | WARN | Unusual, but handled |
      | ERROR | One action failed |
      | FATAL | The program stopped |

      A bug can leave no ERROR line at all. Two INFO lines can be a double charge.
  - title: Follow one request
    body: |
      1. Copy the request ID from the response's headers.
      2. Convert the customer's time to UTC.
      3. Search every service's log for the ID.
      4. Sort by time, and find the **first** thing that went wrong.
    snippets:
      - label: One request in every log, by time
        language: bash
        code: grep -h 7f3a-91c2 *.log | sort
      - label: What came before each error
        language: bash
        code: grep -B 5 ERROR app.log
  - title: Common messages
    body: |
      | You read | Suspect |
      | --- | --- |
      | Connection refused | A stopped service or a wrong port |
      | Timed out | A slow service or network |
      | A stack trace | An exception in the code |
      | No space left | A full disk |
  - title: Metrics
    body: |
      | Metric | Tells you |
      | --- | --- |
      | Traffic | Requests per second |
      | Error rate | The share that fails |
      | p50, the median | Half are this fast or faster |
      | p95 | 95 in 100 are this fast or faster |

      An average hides a few very slow requests. Compare p95 before and after a deploy, at similar traffic.
    snippets:
      - label: Evidence for a report
        language: text
        code: |
          Time (UTC):
          Request ID:
          Service and build:
          First bad line:
          How often, and since when:

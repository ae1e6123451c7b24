id: logs-and-metrics
title: Logs and metrics
order: 7
lessons:
  - reading-logs
  - request-ids
  - metrics-and-alerts

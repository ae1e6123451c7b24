- id: log
  term: log
  definition: A list that a running program writes of what happened, usually one line for each event.
  lesson: reading-logs
  clue: A program's written record of events
- id: timestamp
  term: timestamp
  definition: The date and time recorded with an event.
  lesson: reading-logs
  clue: The part of a line that says when it happened
- id: log-level
  term: log level
  definition: A label that says how serious a log line is, such as INFO, WARN or ERROR.
  lesson: reading-logs
- id: utc
  term: UTC
  definition: Coordinated Universal Time, the shared time from which time zones are counted. It has no summer time.
  lesson: reading-logs
  clue: The world's shared clock, marked with a Z
- id: fatal
  term: fatal
  definition: The log level for a problem that makes the whole program stop. Some tools call it critical.
  lesson: reading-logs
  clue: So serious that the program must stop
- id: service
  term: service
  definition: One of several programs that together make a product. Each has one job and answers calls from the others.
  lesson: request-ids
  clue: One program with one job behind a product
- id: gateway
  term: gateway
  definition: The program that receives requests from outside and passes each to the right service.
  lesson: request-ids
  clue: The entrance that passes each request on
- id: request-id
  term: request ID
  definition: A unique value given to one request and written in every log that it passes. Also called a correlation ID.
  lesson: request-ids
- id: trace
  term: trace
  definition: The route of one request through the services, with the time of each step.
  lesson: request-ids
  clue: The recorded route of one request
- id: timeout
  term: timeout
  definition: The longest time that a caller waits for an answer, or the error when that time runs out.
  lesson: request-ids
  clue: What happens when a caller stops waiting
- id: retry
  term: retry
  definition: Another attempt at a call that failed or got no answer.
  lesson: request-ids
  clue: A second attempt at a failed call
- id: metric
  term: metric
  definition: A number measured again and again over time, such as requests per minute.
  lesson: metrics-and-alerts
  clue: A number measured again and again
- id: dashboard
  term: dashboard
  definition: A page of graphs that shows a product's most important metrics.
  lesson: metrics-and-alerts
  clue: A page of graphs about a product's health
- id: latency
  term: latency
  definition: The time between sending a request and getting its answer.
  lesson: metrics-and-alerts
  clue: How long a request takes
- id: median
  term: median
  definition: The middle value of a sorted list. Also called p50.
  lesson: metrics-and-alerts
  clue: The middle value of a sorted list
- id: percentile
  term: percentile
  definition: The value at or below which a given share of measurements fall. If p95 is 2 seconds, 95% of requests finish within 2 seconds.
  lesson: metrics-and-alerts
- id: alert
  term: alert
  definition: A rule that notifies a person when a metric stays past a threshold.
  lesson: metrics-and-alerts
  clue: A rule that wakes the person on call
- id: incident
  term: incident
  definition: An unplanned problem that harms a product's users and needs action now.
  lesson: metrics-and-alerts
  clue: Live trouble that needs action now

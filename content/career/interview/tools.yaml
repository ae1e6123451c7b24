id: tools
title: Logs, Git and CI
order: 7
kind: technical
icon: terminal
questions:
  - id: tools.logs
    lesson: reading-logs
    prompt: A page says only “Something went wrong”. How can logs help?
    points:
      - text: Note the time and find the matching entries
        cues: time/timestamp, request/user/correlation id, clock/moment, when happened/did
        lesson: request-ids
      - text: Look for errors and the lines that lead up to them
        cues: error/stack/trace, what went/really/actually wrong/happened, stacktrace
      - text: Attach the relevant lines to the report
        cues: attach/paste/include/copy/add report/lines/developer/bug, send/give/pass developer
    follow_up: What would you remove from a log before attaching it?
    strong_answer: I reproduce it and note the exact time, and the request ID if the response has one. Then I search the server log for that moment and look for an error or a stack trace, reading the lines just before it too, since the first problem is often the cause. I paste those few lines into the report, without any personal data, so the developer can start in the right place.

  - id: tools.log-levels
    lesson: reading-logs
    prompt: Which log levels do you know, and what do they tell you?
    points:
      - text: DEBUG and INFO record detail and normal events
        cues: debug/info detail/detailed/normal/general/developer/regular/events, info just/routine/information
      - text: WARN marks something unusual that did not stop the work
        cues: warn/warning unusual/unexpected/still/might/potential/odd/could/but, warning not broken/serious/yet/critical
      - text: ERROR and FATAL mean that something failed
        cues: error/fatal failed/broke/wrong/crash/crashed/stopped
    follow_up: Your test passes, but the log shows an error. Do you report it?
    strong_answer: Debug is fine detail for developers, and info records normal events, like an order being placed. A warning means that something unusual happened but the work went on, such as a retry. An error means that an operation failed, and fatal means that the service itself stopped. I filter for errors first, and then read the warnings just before them, because they often show the cause.

  - id: tools.command-line
    lesson: grep-and-pipes
    prompt: Which terminal commands would you use to investigate a large log file?
    points:
      - text: grep, to search for a word or an ID
        cues: grep
      - text: tail or less, to follow or page through it
        cues: tail/less/head
      - text: Pipes, to combine commands and count or narrow the results
        cues: pipe/wc/sort/uniq/combine/chain
    follow_up: How would you see the five lines before each match?
    strong_answer: I would not open it in an editor. I use grep to pull out the lines with an error or a request ID, with a few lines of context. While I reproduce the bug, I run tail with the follow option to watch new lines arrive. And I combine them with pipes, for example sending the matches to a second filter or to a line count, to see how often it happened.

  - id: tools.git
    lesson: pull-requests
    prompt: What is Git, and how does a tester use it?
    points:
      - text: It keeps the history of changes to the code
        cues: history/versions, version control, track/tracks changes, keeps/stores code, who changed what
        lesson: commits-and-diffs
      - text: You check out a branch to test a change before it is merged
        cues: branch
      - text: You read the diff or pull request to see what to test
        cues: diff, pull request, see/read/look what changed, look/see changed/commits, files changed/touched
    follow_up: How do you make sure that the build you test contains the fix?
    strong_answer: Git is version control. It keeps the history of every change to the code, with who made it and why. As a tester I check out a branch, or open its preview, to test a feature before it is merged. I also read the pull request to see which files changed, because that tells me where to aim my regression checks. In a report I name the commit that I tested.

  - id: tools.ci
    lesson: ci-pipelines
    prompt: What is continuous integration, and what do you do when the pipeline fails?
    points:
      - text: Every change is built and tested automatically
        cues: automatic/automatically/automated, every/each commit/push/change/merge, whenever/time pushes/commits/merges/push, run themselves/itself
      - text: Read the log of the first failing step
        cues: log/logs/output, which step/test/stage failed, see/look/check what/where failed/broke
      - text: Tell a real bug from a flaky test or an environment problem
        cues: flaky/environment/infrastructure, real bug, test outdated/itself, genuine/actual bug, test broken/wrong/unstable, rerun
    follow_up: A test passes on the second run. Can you ignore the first?
    strong_answer: Continuous integration means that every change is built and tested automatically, so the team hears about a problem within minutes. When the pipeline fails, I open the first failing step and read its log. Then I work out whether it is a real bug, an outdated or flaky test, or a problem with the environment, trying the scenario by hand if needed. I pass that on to the author of the change.

  - id: tools.automation
    lesson: ci-pipelines
    prompt: Which tests would you automate, and which would you keep manual?
    points:
      - text: Automate stable checks that are repeated often
        cues: repetitive/repeated/regression/smoke/stable, every release/build/time, over and over, again and again, boring/routine
      - text: Keep exploration, usability and fast-changing features manual
        cues: exploratory/explore/usability/judgment/judgement, look feel, changing/new feature, human eye/brain/needed, still changing, changes lot/often, ux, visual/creative, 1 off, only once
      - text: Weigh the cost of writing and maintaining them
        cues: cost/maintain/maintenance/worth/expensive/effort, pay/pays off, takes time write/build, not sense/point
    follow_up: Will automation replace manual testers?
    strong_answer: I would automate checks that are stable and repeated often, like the smoke test, the core regression set and API rules with many combinations of data. I would keep exploratory testing and usability manual, along with features that are still changing, because those need judgment. Each automated test has a cost to write and maintain, so I ask whether it will run often enough to pay that back.

  - id: tools.after-release
    lesson: metrics-and-alerts
    prompt: A release has just gone out. How do you know that it is healthy?
    points:
      - text: Run a smoke test in production
        cues: smoke/sanity, important flow/path/feature/journey, check live/production myself/main/works/basics
        lesson: smoke-and-regression
      - text: Compare error rates and response times with before
        cues: error rate/spike/logs, metrics/dashboard/monitoring/latency/grafana/alerts, response time, watch/monitor/eye logs/error/graphs/crashes
      - text: Watch business signs and support, and be ready to roll back
        cues: rollback/support/complaints/sales/conversion, number orders, user complain/complaining/reviews/feedback, orders coming/dropped
    follow_up: Why can an average response time hide a problem?
    strong_answer: I run a short smoke test in production with a test account. Then I watch the dashboard and compare the error rate and the response times with the same hour before the release. I also look at business signs, like the number of orders, and ask support what they hear, because a broken button may produce no errors at all. If something jumps, I raise it quickly while a rollback is still easy.

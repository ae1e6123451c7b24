- id: bug-report
  term: bug report
  definition: A written account of one failure, which lets someone else see it happen and judge how much it matters.
  lesson: bug-report-anatomy
- id: summary
  term: summary
  definition: The title of a bug report. In one line, it says what goes wrong, where and when.
  lesson: bug-report-anatomy
  clue: The one line of a report that everyone reads
- id: steps-to-reproduce
  term: steps to reproduce
  definition: The numbered actions, with their exact data, that lead from a known start to a failure.
  lesson: bug-report-anatomy
- id: evidence
  term: evidence
  definition: Anything that shows what really happened, such as a picture, a video or the exact text of a message.
  lesson: bug-report-anatomy
  clue: What you attach to show that it happened
- id: screenshot
  term: screenshot
  definition: A picture of what a screen showed at one moment.
  lesson: bug-report-anatomy
- id: symptom
  term: symptom
  definition: The visible sign of a problem. Different defects can have the same symptom.
  lesson: reproducing-bugs
  clue: The visible sign of a bug, or of an illness
- id: reproduce
  term: reproduce
  definition: To make a failure happen again on purpose.
  lesson: reproducing-bugs
  clue: To make a failure happen again
- id: isolate
  term: isolate
  definition: To remove or change one thing at a time, until only what a failure needs is left.
  lesson: reproducing-bugs
  clue: To strip a failure down to what it needs
- id: trigger
  term: trigger
  definition: The action, data or situation that brings a failure out.
  lesson: reproducing-bugs
  clue: What sets a failure off
- id: intermittent
  term: intermittent
  definition: Happening on only some tries, although the steps seem to be the same.
  lesson: reproducing-bugs
- id: root-cause
  term: root cause
  definition: The underlying reason for a problem. Removing it keeps the problem from coming back.
  lesson: reproducing-bugs
- id: severity
  term: severity
  definition: How much harm a bug does when it happens.
  lesson: severity-and-priority
  clue: How much harm a bug does
- id: workaround
  term: workaround
  definition: Another way to reach a goal while a bug is still there.
  lesson: severity-and-priority
- id: cosmetic
  term: cosmetic
  definition: Affecting only how a product looks or reads, and not what people can do with it.
  lesson: severity-and-priority
  clue: Describes a bug that only looks bad
- id: priority
  term: priority
  definition: How soon a bug should be fixed, compared with the team's other work.
  lesson: severity-and-priority
  clue: How soon a bug should be fixed
- id: triage
  term: triage
  definition: Going through new reports to decide what to do with each, and how soon.
  lesson: severity-and-priority
  clue: Sorting new bugs, as a hospital sorts patients
- id: blocker
  term: blocker
  definition: A problem that stops a release, or stops other work, until it is solved.
  lesson: severity-and-priority
  clue: A bug that stops a release or your testing
- id: tracker
  term: tracker
  definition: A tool that holds a team's bug reports and tasks, with the status and history of each.
  lesson: bug-life-cycle
  clue: The tool where a team keeps its bugs
- id: ticket
  term: ticket
  definition: One numbered entry in a tracker, such as a bug report or a task. Some tools call it an issue.
  lesson: bug-life-cycle
  clue: One numbered bug or task, or a pass for a train
- id: assignee
  term: assignee
  definition: The person who must act next on a ticket.
  lesson: bug-life-cycle
  clue: The person who holds a ticket now
- id: reopen
  term: reopen
  definition: To send a ticket back for more work, usually because its failure is still there or has returned.
  lesson: bug-life-cycle
  clue: To send a ticket back after a failed retest
- id: duplicate
  term: duplicate
  definition: A second copy of something. In a tracker, a ticket about a bug that another ticket already describes.
  lesson: bug-life-cycle
  clue: A second report of the same bug
- id: deferred
  term: deferred
  definition: Describes a bug that the team accepts as real and has decided to fix later.
  lesson: bug-life-cycle
  clue: Real, but put off until later

- id: bug-report-anatomy.exam-steps
  lesson: bug-report-anatomy
  prompt: A report's steps are “1. Sign in. 2. Add a few things. 3. Enter a large quantity.” The developer cannot make it fail. Which change helps most?
  options:
    - id: exact-data
      text: Name the account, the products and the quantity
      correct: true
      explanation: The failure may depend on any of them, and the reader has had to guess all three.
    - id: screenshot
      text: Attach a screenshot of the page after it has failed
      explanation: That shows that it happened, but it may not show how to get there.
    - id: severity
      text: Raise the severity, so that more time is spent
      explanation: More time with the same vague steps means more guessing.
    - id: cause
      text: Add your guess about which code is at fault
      explanation: A guess does not help anyone to see the failure.
- id: bug-report-anatomy.exam-title
  lesson: bug-report-anatomy
  prompt: In a calendar app, meetings that cross midnight appear twice in the week view. Other meetings are fine. Which title fits the report?
  options:
    - id: complete
      text: Week view shows a meeting twice if it crosses midnight
      correct: true
      explanation: It says where, what and when.
    - id: no-when
      text: Week view shows each of the user's meetings two times
      explanation: This leaves out the trigger, and is untrue of most meetings.
    - id: no-what
      text: Week view has a problem with some late-night meetings
      explanation: The reader still does not know what goes wrong.
    - id: guess
      text: Week view was built with the wrong time zone setting
      explanation: That is a guess at the cause, and does not describe the failure.
- id: reproducing-bugs.exam-trigger
  lesson: reproducing-bugs
  prompt: An upload fails for some files. Which trigger fits all four tries?
  evidence: |
    | File name | Size | Result |
    | --- | --- | --- |
    | my cat.png | Large | Fails |
    | cat.png | Large | Passes |
    | my dog.jpg | Small | Fails |
    | dog.jpg | Small | Passes |
  options:
    - id: space
      text: A space in the name
      correct: true
      explanation: Both failures have one, and neither pass does.
    - id: size
      text: A file of a large size
      explanation: A large file passed, and a small one failed.
    - id: kind
      text: A file of the PNG kind
      explanation: A PNG passed, and a JPG failed.
    - id: both
      text: A large file with a space
      explanation: The small file with a space failed too, so the size is not needed.
- id: severity-and-priority.exam-what-changed
  lesson: severity-and-priority
  prompt: A rarely visited page has a stretched photo. Tomorrow, a television ad will send a million people to that page. What should change in the bug's report?
  options:
    - id: priority
      text: Its priority only
      correct: true
      explanation: The harm is still cosmetic, but the fix has become urgent.
    - id: severity
      text: Its severity only
      explanation: The photo does the same harm to each visitor as before.
    - id: both
      text: Its severity and its priority
      explanation: More viewers make it more urgent. It still stops nobody.
    - id: neither
      text: Neither, as it is cosmetic
      explanation: A cosmetic bug can be urgent.
- id: severity-and-priority.exam-most-severe
  lesson: severity-and-priority
  prompt: A note-taking app has four bugs. Which is the most severe?
  options:
    - id: data-loss
      text: Editing a long note silently erases its last page
      correct: true
      explanation: People lose their work, and may not notice until it is too late.
    - id: banner
      text: A large red warning appears by mistake at every start
      explanation: It is alarming and common, but nothing is lost or prevented.
    - id: button
      text: The Print icon fails, though the menu's Print works
      explanation: A feature fails, but there is a workaround.
    - id: name
      text: The app's own name is misspelled on its first screen
      explanation: That may be urgent, but it is cosmetic.
- id: bug-life-cycle.exam-partly-fixed
  lesson: bug-life-cycle
  prompt: A ticket says that both the receipt and the order page show the wrong date. On the build with the fix, the page is right and the receipt is still wrong. What do you do?
  options:
    - id: reopen
      text: Reopen it, saying which part still fails
      correct: true
      explanation: Part of the reported failure remains, and your comment shows the developer which.
    - id: close
      text: Close it, since the main page is now right
      explanation: The ticket's expected result included the receipt.
    - id: defer
      text: Mark it deferred, as only half remains
      explanation: Putting off a fix is a decision for the team, and not a retest result.
    - id: leave
      text: Leave it as Fixed, and try the next build
      explanation: Nobody would know that more work is needed, so the next build would be the same.

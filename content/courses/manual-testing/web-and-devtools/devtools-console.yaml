id: devtools-console
title: The gift wrap that did nothing
topic: Console
minutes: 9
scenario: hidden-errors
brief:
  time: 01:15
  sender: developer
  message: Report here says “gift wrap box does nothing”. That's the whole report. I select it, and the total goes up. If it's really broken, the browser will have complained somewhere. Bring me the complaint.
steps:
  - id: devtools-console.scripts
    kind: text
    title: The page runs a program
    body: |
      HTML and CSS describe a page. [JavaScript](term:javascript) makes it act: it notices a click, works out a total and changes the screen. Everything that runs in the browser is called the [frontend](term:frontend).

      When JavaScript meets something that it cannot do, it raises an [exception](term:exception). Unless the code is ready for that, the rest of the action is skipped.

      | Step after a click | Result |
      | --- | --- |
      | Read the quantity | Done |
      | ==Work out the price== | Exception |
      | Show the new total | Never runs |

      The customer often sees no message, only a button that does nothing, or a “please wait” spinner that never stops.
  - id: devtools-console.levels
    kind: image
    title: Where the browser complains
    body: |
      The [console](term:console) is the [DevTools](term:devtools) panel that collects a page's messages. Open DevTools with F12, or Cmd+Option+I on a Mac, and choose **Console**.

      | Color | Level | Means |
      | --- | --- | --- |
      | Plain | Info | A note from the code |
      | Yellow | Warning | Odd, but it went on |
      | Red | Error | Something failed |

      The [warning](term:warning) here says that the page ignored a damaged value and continued. The marked menu hides or shows each level, so check it before you trust an empty console.

      You can also type code here. Never paste code from a stranger, because it can act as you on that site.
    image:
      file: devtools-console/levels.webp
      alt: The Console panel with a plain message saying that a product was added to the basket, and a yellow warning about a stored value. The menu of levels is marked.
  - id: devtools-console.exception
    kind: image
    title: Read an exception
    body: |
      This product arrived without its picture's details. You need not know JavaScript to read the result.

      The first line gives the kind of problem and a message. `undefined` and `null` both mean “nothing is here”. The code wanted the `url` of something that was missing.

      The lines starting with `at` are the [stack trace](term:stack-trace). The top one is where the code stopped: a named piece of code, then its file and line number. Each line below it is the code that called the one above.

      Copy all of it into your report as text, so that a developer can search for it.
    image:
      file: devtools-console/exception.webp
      alt: A red TypeError in the Console says that the property url of undefined cannot be read. The lines below it name createImage in layout.js, then refreshPage in product.js.
  - id: devtools-console.noise
    kind: text
    title: Red does not mean guilty
    body: |
      Many working pages have red messages, from advertising, from browser extensions or from old problems. To find the one that belongs to your [failure](term:failure):

      1. Get the page ready, just before the failing action.
      2. Note what the console holds, then clear it.
      3. Do that one action.
      4. Read what is new, starting with the first error. Later ones are often its effects.

      Then do the same in a case that works. A message that appears both times is unlikely to explain the difference.

      An empty console does not prove that all is well. Code that calculates the wrong price raises no exception.
  - id: devtools-console.read-trace
    kind: task
    task:
      type: gap
      prompt: A search box fails with this exception. Where did the code stop?
      evidence: |
        ```log
        TypeError: text.trim is not a function
          at cleanWords (words.js:14)
          at runSearch (search.js:52)
          at onSubmit (form.js:8)
        ```
      text: It stopped in the file {{file}}, on line {{line}}.
      gaps:
        - id: file
          accepted: [words.js, words]
          explanation: The top line of the trace is where the exception happened.
          mistakes:
            - answers: [form.js, search.js]
              explanation: That code only called the code that stopped.
        - id: line
          accepted: ["14", fourteen, line 14]
          explanation: The number after the file's name is the line.
          mistakes:
            - answers: ["8", "52"]
              explanation: That line belongs to a caller, further down the trace.
      hints:
        - Look at the lines that start with “at”.
        - The most recent step is listed first.
        - The brackets hold a file, a colon and a line number.
      explanation: The form called the search, and the search called `cleanWords`, which stopped.
  - id: devtools-console.quiet-console
    kind: task
    task:
      type: single
      prompt: A basket shows $31.00 where $30.00 is expected. The console is empty, with all levels shown. What do you conclude?
      options:
        - id: failure-raised
          text: It is a failure that raised no exception
          correct: true
          explanation: A wrong sum is still a sum, so the browser has nothing to complain about.
        - id: total-right
          text: The total is right, since nothing is red
          explanation: The console does not know the shop's rules.
        - id: frontend-cannot
          text: The frontend cannot be the cause of the wrong total
          explanation: Frontend code can calculate wrongly without stopping.
        - id: cannot-reported
          text: It cannot be reported without an error
          explanation: An expected and an actual result are enough for a report.
      hints:
        - What makes the browser write an error?
        - Does the browser know what the total should be?
        - Code can finish and still be wrong.
      explanation: The console shows code that could not continue. Judging results is still your job.
  - id: devtools-console.catch-it
    kind: task
    task:
      type: order
      prompt: The sale page's console is already full of messages. How do you catch only what the gift wrap box causes?
      items:
        - id: fill-basket
          text: Fill the basket and go to the gift wrap box
          explanation: Getting there makes messages of its own, so do it first.
        - id: clear-console
          text: Clear the console
          explanation: Clear at the last moment before the action.
        - id: select-box
          text: Select the box once
          explanation: One action ties the new messages to one cause.
        - id: copy-new
          text: Copy the new messages
          explanation: They exist only after the action.
      hints:
        - Every action may add messages.
        - You want nothing between the clearing and the action.
        - Collecting comes last.
      explanation: Prepare, clear, act and read.
  - id: devtools-console.pick-message
    kind: task
    task:
      type: single
      prompt: Gift wrap works with a lantern, and fails with a gift card. Which message is your best lead?
      evidence: |
        | Message | Lantern | Gift card |
        | --- | --- | --- |
        | Red: chat widget blocked | Yes | Yes |
        | Yellow: slow font | Yes | Yes |
        | Red: cannot read `width` | No | Yes |
        | Yellow: large picture | Yes | No |
      options:
        - id: one-about
          text: The one about `width`
          correct: true
          explanation: It is the only message that appears just when gift wrap fails.
        - id: one-about-chat
          text: The one about the chat widget
          explanation: It is red, but it also appears when gift wrap works.
        - id: one-about-font
          text: The one about the font
          explanation: It appears both times, and the page went on.
        - id: one-about-picture
          text: The one about the picture
          explanation: It appears only in the try that works.
      hints:
        - Color alone does not decide it.
        - Which column is the failing try?
        - Look for a message that is in that column only.
      explanation: A message that comes and goes with the failure is evidence. The others are background.
  - id: devtools-console.report
    kind: task
    task:
      type: multi
      prompt: Here is the whole message. Which two things belong in your report to Tomas?
      evidence: |
        ```log
        TypeError: Cannot read properties of
        null (reading 'width')
          at getPaperSize (wrap.js:31)
          at addGiftWrap (basket.js:88)
        ```
      options:
        - id: message-both
          text: The message and both trace lines, as text
          correct: true
          explanation: He can search for it and go straight to the line.
        - id: steps-put
          text: Steps that put a gift card in the basket
          correct: true
          explanation: Without the trigger, it works for him.
        - id: claim-boxs
          text: The claim that the box's CSS width is wrong
          explanation: The message says that something was missing. It does not blame any CSS.
        - id: every-other
          text: Every other message that the console showed
          explanation: You have shown that they are unrelated, and they would hide the lead.
      hints:
        - He needs to see it happen, and to find the place.
        - Why did it work when he tried?
        - Leave out guesses and anything that you ruled out.
      explanation: The steps show when it fails, and the stack trace shows where.
resolution:
  time: 01:40
  title: Nothing to wrap
  body: A gift card is sent by email, so it has no size. The code asked for its width and stopped. Tomas now skips gift cards when he measures the paper. You can turn “it does nothing” into a file and a line.
cards:
  - id: devtools-console.card-first-look
    front: A button does nothing. Which DevTools panel shows whether its code stopped?
    back: The Console.
  - id: devtools-console.card-levels
    front: How does a warning differ from an error in the console?
    back: A warning notes something odd while the page goes on. An error means that something failed.
  - id: devtools-console.card-trace
    front: Which line of a JavaScript stack trace shows where the code stopped?
    back: The top one.
  - id: devtools-console.card-clear
    front: Why clear the console just before the failing action?
    back: So that the remaining messages come from that action.
  - id: devtools-console.card-empty
    front: Does an empty console prove that a page works?
    back: No. Wrong results often raise no exception.
questions:
  - id: devtools-console.question-first-error
    prompt: You clear the console and click once. Three red errors appear. Which do you read first?
    options:
      - id: earliest-one
        text: The earliest one
        correct: true
        explanation: The later ones are often effects of the first.
      - id: latest-one
        text: The latest one
        explanation: It may only be a result of an earlier one.
      - id: longest-one
        text: The longest one
        explanation: Length says nothing about cause.
      - id: shortest-one
        text: The shortest one
        explanation: An easy message is not always the relevant one.
  - id: devtools-console.question-undefined
    prompt: What does “Cannot read properties of undefined (reading 'email')” mean?
    options:
      - id: code-wanted
        text: The code wanted the email of something missing
        correct: true
        explanation: The thing that should hold the email was not there.
      - id: customer-typed
        text: The customer typed an email address that is invalid
        explanation: The code never got as far as an address.
      - id: email-could
        text: The email could not be sent to the customer
        explanation: The message is about reading a value.
      - id: browser-not
        text: The browser is not allowed to read email
        explanation: Here `email` is only a name in the code.
  - id: devtools-console.question-extension
    prompt: A red error names an ad-blocking extension, and the page works. What is a good next step?
    options:
      - id: load-page
        text: Load the page again with the extension turned off
        correct: true
        explanation: If the error goes away, it depends on the extension.
      - id: report-blocker
        text: Report a blocker, because the error is red
        explanation: Severity comes from the harm, and you have seen none.
      - id: hide-all
        text: Hide all errors from now on
        explanation: You would miss the ones that matter.
      - id: paste-fix
        text: Paste a fix from a forum into the console
        explanation: Unknown code can act as you on that site.
  - id: devtools-console.question-filter
    prompt: A teammate sees a warning on a page. With the same steps, your console is empty. What do you check first?
    options:
      - id: which-levels
        text: Which levels your console shows
        correct: true
        explanation: Warnings can be hidden, and the setting is remembered.
      - id: whether-dns
        text: Whether DNS knows the page's host
        explanation: The page loaded, so it does.
      - id: which-css
        text: Which CSS lines are crossed out
        explanation: Styles do not hide console messages.
      - id: whether-server
        text: Whether the server is still running
        explanation: It has just sent you the page.
  - id: devtools-console.question-spinner
    prompt: A spinner never stops, and the console shows an exception. How can the two be related?
    options:
      - id: step-would
        text: The step that would have hidden the spinner was skipped
        correct: true
        explanation: An exception skips the rest of the action.
      - id: spinner-stays
        text: The spinner stays to warn about the exception
        explanation: Nothing planned this. The spinner was just left behind.
      - id: browser-still
        text: The browser is still repairing the code
        explanation: Browsers do not repair code.
      - id: open-console
        text: The open console has paused the spinner
        explanation: Showing messages does not pause a page.

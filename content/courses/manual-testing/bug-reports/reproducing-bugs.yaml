id: reproducing-bugs
title: The parcel that went to the old address
topic: Reproducing and isolating
minutes: 10
scenario: checkout-complaints
brief:
  time: "00:25"
  sender: support
  message: “I typed my new address. I SAW my new address. And my blanket went to the apartment I left in June.” That's the fourth one this month, out of hundreds who changed their address. Tomas changed his ten times, and it worked ten times. He says that it's random.
steps:
  - id: reproducing-bugs.copy-first
    kind: text
    title: First, see it once
    body: |
      What a customer describes is a [symptom](term:symptom), the visible sign of a problem. Your first job is to [reproduce](term:reproduce) it, which means making it happen again.

      Last month, a customer could not post a review, although Maren could. She listed the differences.

      | | Customer | Maren |
      | --- | --- | --- |
      | Device | Phone | Laptop |
      | Account | Member | New |
      | Comment | Long, with an emoji | Short |

      Then she copied **everything** that the customer had, using a test account on [staging](term:staging). The review failed.

      Ask customers what they did, in order, and when. “I can't reproduce it” often means “I have not found the difference yet”.
  - id: reproducing-bugs.isolate
    kind: text
    title: Then take things away
    body: |
      To [isolate](term:isolate) a [failure](term:failure), start from the failing try and change **one** thing. If it still fails, that thing was not needed. If it passes, put that thing back.

      | Change | Result | So |
      | --- | --- | --- |
      | Use a laptop | Fails | Not the phone |
      | Use a new account | Fails | Not membership |
      | Remove the emoji | Passes | Put it back |
      | Shorten the comment | Fails | Not the length |

      What remains is the [trigger](term:trigger), the action or data that brings the failure out. Here it is the emoji.

      Confirm it both ways. With the trigger it fails, and without it, it passes. Then report the shortest steps that still fail.
  - id: reproducing-bugs.halve
    kind: text
    title: Too many suspects? Halve them
    body: |
      Suppose that a list of 16 products cannot be printed, and you suspect one bad product. Trying each could take 15 tries. Try half of them instead.

      | Print products | Result | Suspects left |
      | --- | --- | --- |
      | 1 to 8 | Passes | 9 to 16 |
      | 9 to 12 | Fails | 9 to 12 |
      | 9 and 10 | Passes | 11 and 12 |
      | 11 | Fails | 11 |

      Four tries found it. The same method finds the [build](term:build) in which a [regression](term:regression) began. Test the one halfway between the last good build and the first bad one that you know.
  - id: reproducing-bugs.intermittent
    kind: text
    title: “Sometimes” is a clue
    body: |
      An [intermittent](term:intermittent) failure appears on only some tries. Usually something is varying that you have not noticed, such as timing, the connection, the clock or data left by an earlier try.

      Count your tries. “Failed 2 of 10” tells a developer that one pass proves little. Report it even if you cannot find the trigger, with the times and what you ruled out.

      The trigger is not the [root cause](term:root-cause), the underlying reason for the problem.

      | | The review bug |
      | --- | --- |
      | Symptom | The review is not posted |
      | Trigger | An emoji in the comment |
      | Root cause | The storage was set up for too few kinds of character |

      Banning emoji would hide the symptom and leave the cause.
  - id: reproducing-bugs.name-three
    kind: task
    task:
      type: match
      prompt: Here are four sentences from an old report about receipts. What is each one?
      pairs:
        - id: symptom
          left: The receipt's greeting says only “Dear O”
          right: Symptom
          explanation: This is what the customer sees.
        - id: trigger
          left: The name has an apostrophe, as in O'Neil
          right: Trigger
          explanation: The name is perfectly valid. It only brings the problem out.
        - id: cause
          left: The code treats an apostrophe as the end of the text
          right: Root cause
          explanation: Correcting this removes the problem for every name.
        - id: ruled-out
          left: It happens on both phones and laptops
          right: Something ruled out
          explanation: Changing the device changed nothing, so the device is not involved.
      hints:
        - Which sentence would a customer write?
        - Which one could only come from reading the code?
        - Of the last two, one names something that matters and one names something that does not.
      explanation: The customer brings the symptom, you find the trigger and rule things out, and a developer finds the root cause.
  - id: reproducing-bugs.find-build
    kind: task
    task:
      type: typed
      prompt: A regression has been in every build since it began. Which build should you test next, to halve the remaining suspects?
      evidence: |
        | Build | Result |
        | --- | --- |
        | 224 | Passes |
        | 240 | Fails |
        | 232 | Passes |
        | 236 | Fails |
      accepted: ["234", "build 234", "#234"]
      mistakes:
        - answers: ["238", "build 238"]
          explanation: Build 236 already fails, so the regression began there or earlier.
        - answers: ["228", "build 228", "230", "build 230"]
          explanation: Build 232 still passes, so the regression began after it.
        - answers: ["233", "235", "build 233", "build 235"]
          explanation: That is a suspect, but testing it could still leave three suspects. Choose the middle.
      hints:
        - Find the newest build that passes.
        - Find the oldest build that fails.
        - Go halfway between those two.
      explanation: The first bad build is 233, 234, 235 or 236. Testing 234 leaves two suspects, whatever its result.
  - id: reproducing-bugs.copy-customer
    kind: task
    task:
      type: single
      prompt: Priya has called the customer back. What should your first try on staging be?
      evidence: |
        > “I was on my tablet. I'm a member. I put the blanket in the basket, typed the coupon and went to the payment page. Then I saw the old address, so I changed it and paid with my wallet app.”

        Tomas used a laptop, a new account and a card. He changed the address first, and then started shopping.
      options:
        - id: copy-all
          text: Copy her device, her kind of account and all her steps
          correct: true
          explanation: You do not know yet what matters, so get as close to her as you can.
        - id: repeat-tomas
          text: Repeat Tomas's steps another twenty times
          explanation: His steps may lack the trigger. If so, no number of tries will fail.
        - id: shortest
          text: Change an address, with no shopping at all
          explanation: Shorten the steps only after you have seen the failure.
        - id: device-only
          text: Follow Tomas's steps, but do it on a tablet
          explanation: That bets on one difference of several. Changing one thing at a time comes once you have a failing try.
      hints:
        - You have not seen the failure yet.
        - List the ways in which she and Tomas differ. Can you rule any out?
        - Reproduce first, and isolate afterward.
      explanation: Copy everything until it fails. Then take things away.
  - id: reproducing-bugs.keep-needed
    kind: task
    task:
      type: multi
      prompt: Your copy of her order goes to the old address too. You then change one thing at a time. Which two things must stay in your steps?
      evidence: |
        Each try differs from her order in one way.

        | Change | Goes to |
        | --- | --- |
        | Use a laptop | Old address |
        | Use no coupon | Old address |
        | Not a member | Old address |
        | Change the address before the payment page | New address |
        | Pay by card instead of wallet | New address |
      options:
        - id: late-change
          text: Changing the address on the payment page
          correct: true
          explanation: When you changed it earlier, the failure went away.
        - id: wallet
          text: Paying for the order with the wallet
          correct: true
          explanation: When you paid by card, the failure went away.
        - id: tablet
          text: Placing the order from a tablet
          explanation: It failed on a laptop too, so the device is not needed.
        - id: coupon
          text: Applying a coupon to the basket
          explanation: It failed without one, so that step can go.
        - id: member
          text: Signing in with a member's account
          explanation: It failed for a non-member too.
      hints:
        - The old address is the failure.
        - If it still fails without something, that thing is not needed.
        - Find the rows in which the failure disappeared. What was taken away?
      explanation: The trigger has two parts, and it needs both. That is why so few customers met it.
  - id: reproducing-bugs.state-frequency
    kind: task
    task:
      type: single
      prompt: You confirm the trigger with 15 more orders. Which sentence belongs in your report?
      evidence: |
        | Address changed | Paid by | Failed |
        | --- | --- | --- |
        | On payment page | Wallet | 5 of 5 |
        | On payment page | Card | 0 of 5 |
        | Earlier | Wallet | 0 of 5 |
      options:
        - id: exact
          text: Fails every time that a late change is paid by wallet
          correct: true
          explanation: With both parts of the trigger, all five tries failed. Without either, none did.
        - id: third
          text: Fails at random, on about one order in every three
          explanation: That mixes the tries that had the trigger with those that did not.
        - id: wallet
          text: Fails every time that an order is paid with the wallet
          explanation: The wallet passed five times when the address was changed earlier.
        - id: cause
          text: Fails because the wallet company loses our addresses
          explanation: You have found when it fails. Your results do not show why, or whose code is at fault.
      hints:
        - Read each row separately before you add anything up.
        - Does any row have a mix of passes and failures?
        - Choose the sentence that fits all three rows and claims nothing more.
      explanation: Once you know the trigger, a failure that looked random happens every time.
resolution:
  time: "01:10"
  title: Not random after all
  body: Tomas follows your short steps, and it fails the first time. The shop prepared the wallet payment, address included, at the moment that the payment page opened. It never prepared it again. He corrects that, and Priya sends a new blanket to the right door. You can now turn “it happens sometimes” into steps that fail on demand.
cards:
  - id: reproducing-bugs.card-first
    front: You cannot reproduce a customer's problem. What do you try first?
    back: Copy their device, kind of account, data and steps as closely as you can.
  - id: reproducing-bugs.card-isolate
    front: How do you isolate a failure?
    back: Start from a failing try and change one thing at a time, keeping only what the failure needs.
  - id: reproducing-bugs.card-trigger
    front: How does a trigger differ from a root cause?
    back: The trigger is the action or data that brings a failure out. The root cause is the underlying reason for it.
  - id: reproducing-bugs.card-halve
    front: What is a quick way to find the build in which a regression began?
    back: Test halfway between a good build and a bad one, and keep halving.
  - id: reproducing-bugs.card-frequency
    front: How do you say how often an intermittent failure happens?
    back: With a count of failures and tries, such as 2 of 10.
questions:
  - id: reproducing-bugs.question-once
    prompt: You saw a test order charged twice, and have a screenshot. Ten more tries were all correct. What do you do?
    options:
      - id: report
        text: Report it, with the time and your count of tries
        correct: true
        explanation: It did happen, and the order and its time may lead a developer to the cause.
      - id: forget
        text: Let it go, since ten passes outweigh one failure
        explanation: Passes do not cancel a failure. Among thousands of orders, it will return.
      - id: always
        text: Report it without mentioning the ten passes
        explanation: A developer would try once, see it work and doubt the report.
      - id: wait
        text: Say nothing until you can make it fail every time
        explanation: That may take weeks, and charging twice is too serious to keep to yourself.
  - id: reproducing-bugs.question-retest-rare
    prompt: A failure used to appear in about 1 of 5 tries. After the fix, you try once and it passes. What do you know?
    options:
      - id: little
        text: Very little, as most tries passed before the fix too
        correct: true
        explanation: The old build passed four tries in five. You need many more tries.
      - id: fixed
        text: That the fix works, as the retest has now passed
        explanation: An unfixed build would probably have passed that try too.
      - id: four-more
        text: That four more passes will prove the fix works
        explanation: An unfixed build passes five tries in a row about one time in three.
      - id: rarer
        text: That the failure has at least become less common
        explanation: One try cannot measure how often something happens.
  - id: reproducing-bugs.question-halving
    prompt: Exactly one of 32 photos makes an upload fail, and you can upload any group of them. By halving, how many tries find it?
    options:
      - id: five
        text: "5"
        correct: true
        explanation: The suspects fall to 16, 8, 4, 2 and 1.
      - id: sixteen
        text: "16"
        explanation: That halves only once, and then tries the photos one by one.
      - id: thirty-one
        text: "31"
        explanation: That is the most that trying them one by one could take.
      - id: two
        text: "2"
        explanation: Two tries still leave eight suspects.
  - id: reproducing-bugs.question-two-changes
    prompt: A form fails on your phone in Spanish. You try it on a laptop in English, and it works. What have you learned?
    options:
      - id: either
        text: The device, the language or both may matter
        correct: true
        explanation: Two things changed, so you cannot tell which one made the difference.
      - id: phone
        text: The failure happens only when using a phone
        explanation: You have not tried the laptop in Spanish.
      - id: spanish
        text: The failure happens only when using Spanish
        explanation: You have not tried the phone in English.
      - id: both
        text: The failure needs a phone and Spanish together
        explanation: That is possible, but either one alone might be enough.
  - id: reproducing-bugs.question-leftover
    prompt: A welcome message is wrong on your first try with an account, and right on every later try. It is wrong again with the next new account. What is the likely trigger?
    options:
      - id: first-use
        text: An account's first use
        correct: true
        explanation: Each try changes the account, so later tries start from a different state.
      - id: connection
        text: A weak connection
        explanation: That would not follow the accounts so neatly.
      - id: one-account
        text: One damaged account
        explanation: It happened with two different accounts.
      - id: repeat
        text: Repeating the same steps
        explanation: The repeated tries are the ones that pass.

id: mobile-first-checks
title: Perfect on the newest phone
topic: First checks and choosing devices
minutes: 10
brief:
  time: "22:15"
  sender: product-manager
  message: The app has screens! I tried it on my brand-new phone, and it's beautiful. But my aunt has an old little one, and she says that she can't get past the address page. There are thousands of kinds of phone. I can borrow three for you. Which three?
steps:
  - id: mobile-first-checks.kinds
    kind: text
    title: One app is really two
    body: |
      A [platform](term:platform) is the system that an app runs on. Phones have two big ones, Android and iOS. A pass on one says little about the other.

      | Kind of app | Made of | A fix arrives |
      | --- | --- | --- |
      | Mobile website | Web pages in a browser | On reload |
      | [Native](term:native) | The platform's own controls | Usually by an update |
      | [Hybrid](term:hybrid) | Web pages inside an installed app | Either way |

      Ask which kind you have. Many apps mix them, so test the places where two kinds meet: does a web page inside the app know that you are signed in?

      In every report, give the phone's model, its system version and the app's version.
  - id: mobile-first-checks.first-checks
    kind: image
    title: The first ten minutes
    body: |
      Install the app, open it and finish its main task. Then change how you hold and use the phone.

      - **Turn it sideways.** Is typed text kept? Here, the buttons have moved off the screen, so it must scroll.
      - **Open the keyboard.** Can you still reach every field and button?
      - **Use the largest text size,** and dark mode.
      - **Try each [gesture](term:gesture):** tap, double tap, long press and swipe. Go back with the system's own gesture.
      - **Look at the edges,** near the camera and the bottom bar.

      Device mode, shown here, previews web pages only. Try this list on any app on your own phone tonight.
    image:
      file: mobile-first-checks/landscape.webp
      alt: Chromium's device mode shows a Moonbasket product page on a small screen turned sideways. The picture fills the screen, and the price and button are out of view. The rotate button is marked.
  - id: mobile-first-checks.virtual
    kind: text
    title: Phones made of software
    body: |
      An Android [emulator](term:emulator) or an iOS [simulator](term:simulator) is a pretend phone that runs on a computer. You can switch its screen size or system version in a minute.

      | Question | Use |
      | --- | --- |
      | Does the layout fit this size? | A pretend phone |
      | Does it start on an older system? | A pretend phone |
      | Is it fast enough on a cheap phone? | A real one |
      | Do the camera and battery cope? | A real one |
      | Can a thumb hit that button? | A real one |

      A pretend phone borrows the computer's speed and connection. Use it to try many setups, and use real phones before a release. Some companies rent real ones over the internet.
  - id: mobile-first-checks.choose
    kind: text
    title: Choose from your customers' phones
    body: |
      The huge variety of makers, screens and system versions is called [fragmentation](term:fragmentation). You cannot try them all, so use what you know about [equivalence classes](term:equivalence-class) and [boundaries](term:boundary).

      Ask for the figures on what **your** customers use. Then cover:

      1. A popular phone on each platform.
      2. The oldest system version that you support, and the newest.
      3. The smallest screen, and a slow phone.

      One phone can fill several places. An old, small, slow one fills three.

      Do not choose by what the team carries. Developers tend to own large, new phones, so those have been tried the most.
  - id: mobile-first-checks.pick-check
    kind: task
    task:
      type: match
      prompt: Four defects were found in other apps. Which first check revealed each?
      pairs:
        - id: turning-phone
          left: A half-written message disappears
          right: Turning the phone sideways
          explanation: Rotation can rebuild the screen and lose what was in it.
        - id: switching-dark
          left: Black text lies on a black background
          right: Switching to dark mode
          explanation: One color changed with the mode, and the other did not.
        - id: choosing-largest
          left: A button's label reads “Add to ba…”
          right: Choosing the largest text size
          explanation: The words grew, and the button did not.
        - id: double-tapping
          left: Two orders are placed at once
          right: Double tapping
          explanation: The button accepted a second tap while it was busy.
      hints:
        - Which check changes colors?
        - Which makes words need more room?
        - One check repeats an action, and one redraws the whole screen.
      explanation: These checks take seconds, and need nothing but the phone's own settings.
  - id: mobile-first-checks.real-phone
    kind: task
    task:
      type: multi
      prompt: Which two of Dele's questions need a real phone?
      options:
        - id: does-barcode
          text: Does the barcode scanner work in a dim room?
          correct: true
          explanation: That depends on a real camera and real light.
        - id: does-scrolling
          text: Does scrolling stay smooth on a cheap phone?
          correct: true
          explanation: An emulator runs at the computer's speed.
        - id: does-title
          text: Does the title fit on a narrow screen?
          explanation: An emulator can have any screen size.
        - id: does-app
          text: Does the app open on the oldest supported Android?
          explanation: An emulator can run that version.
      hints:
        - What does an emulator borrow from the computer?
        - Sizes and versions are only settings.
        - Look for questions about physical parts.
      explanation: Software can imitate a screen and a system, but not a lens or a slow chip.
  - id: mobile-first-checks.choose-three
    kind: task
    task:
      type: single
      prompt: You can borrow three phones. Which set covers both platforms, the smallest screen and the oldest supported system?
      evidence: |
        | Phone | Kind | Customers |
        | --- | --- | --- |
        | A | New iPhone, large | 34% |
        | B | New Android, large | 27% |
        | C | Recent iPhone, medium | 21% |
        | D | Android, smallest screen, oldest system | 12% |
        | E | New Android, folding | 6% |
      options:
        - id: b-d
          text: A, B and D
          correct: true
          explanation: These are the leaders on each platform, plus the small, old one.
        - id: b-c
          text: A, B and C
          explanation: These are the most popular, but none is small or old.
        - id: b-d-e
          text: B, D and E
          explanation: All three run Android.
        - id: c-e
          text: A, C and E
          explanation: Both platforms are here, but the small, old phone is not.
      hints:
        - One phone is the only one that meets two of the needs.
        - Start with that phone.
        - Then make sure that you have an iPhone.
      explanation: The three most popular phones are much alike. Phone D is the one most likely to behave differently.
  - id: mobile-first-checks.share
    kind: task
    task:
      type: typed
      prompt: Your three phones stand for these shares of customers. What percentage of customers use some other phone?
      evidence: |
        | Phone | Customers |
        | --- | --- |
        | A | 34% |
        | B | 27% |
        | D | 12% |
      accepted: ["27", 27%, 27 %, 27 percent]
      mistakes:
        - answers: ["73", 73%]
          explanation: That is the share that you do cover.
      hints:
        - Add up the shares that you cover.
        - All customers together make 100%.
        - Subtract.
      explanation: You cover 73%, which leaves 27%. Say so in your report, and try their screen sizes on pretend phones.
  - id: mobile-first-checks.aunt
    kind: task
    task:
      type: single
      prompt: On phone D you get stuck, just as Dele's aunt did. What is the best title for your report?
      evidence: |
        | Address page | Continue button |
        | --- | --- |
        | Phone D, keyboard closed | Visible |
        | Phone D, keyboard open | Covered; no scrolling |
        | Phone B, keyboard open | Visible |
        | Emulator: D's screen, newest system, keyboard open | Covered; no scrolling |
      options:
        - id: keyboard-covers
          text: Keyboard covers Continue on the address page on small screens
          correct: true
          explanation: It follows the screen size, whatever the system version.
        - id: keyboard-covers-continue
          text: Keyboard covers Continue on old versions of Android
          explanation: It also happens on the newest system.
        - id: continue-missing
          text: Continue is missing from the address page on phone D
          explanation: It is there until the keyboard opens.
        - id: keyboard-covers-continue-all
          text: Keyboard covers Continue on all Android phones
          explanation: Phone B runs Android, and is fine.
      hints:
        - Phone D is both small and old. Which of those matters?
        - The last row separates the two.
        - The title also needs the trigger.
      explanation: A real phone found it, and an emulator let you change one thing to isolate it.
resolution:
  time: "22:55"
  title: The aunt was right
  body: The address page could not scroll, and on large phones it never needed to. Tomas fixes it for the one customer in eight who has a small screen. You can now choose a few phones that stand for many.
cards:
  - id: mobile-first-checks.card-report
    front: Which three facts about the setup go in every mobile bug report?
    back: The phone's model, its system version and the app's version.
  - id: mobile-first-checks.card-hybrid
    front: What is a hybrid app?
    back: An installed app that shows web pages inside it.
  - id: mobile-first-checks.card-real
    front: What needs a real phone and not an emulator?
    back: Anything physical, such as speed, battery, camera and touch.
  - id: mobile-first-checks.card-choose
    front: Where does the list of phones to test come from?
    back: From what your customers use, plus the oldest, smallest and slowest that you support.
  - id: mobile-first-checks.card-rotate
    front: What do you check after turning the phone in the middle of a form?
    back: That the typed text is kept, and that everything can still be reached.
questions:
  - id: mobile-first-checks.question-other-platform
    prompt: A fix passes on Android. The iOS app has the same feature. What do you know about iOS?
    options:
      - id: still-needs
        text: It still needs its own test
        correct: true
        explanation: The code, the controls and the system can all differ.
      - id: passes-feature
        text: It passes, as the feature is the same
        explanation: The same design does not mean the same behavior.
      - id: passes-if
        text: It passes, if the screen is the same size
        explanation: Size is only one of the differences.
      - id: fails-fix
        text: It fails, as the fix was made for Android
        explanation: It may be fine. You have not looked.
  - id: mobile-first-checks.question-fast
    prompt: An app opens in one second in an emulator on a powerful laptop. How fast will it be on a cheap phone?
    options:
      - id: cannot-tell
        text: You cannot tell
        correct: true
        explanation: The emulator used the laptop's speed.
      - id: about-one
        text: About one second
        explanation: The phone has a much slower chip.
      - id: faster-real
        text: Faster, as it is real
        explanation: Being real does not make it fast.
      - id: exactly-twice
        text: Exactly twice as slow
        explanation: There is no fixed ratio.
  - id: mobile-first-checks.question-oldest
    prompt: An app supports Android 10 to 16. You can test two versions. Which pair is the best start?
    options:
      - id: value-10-16
        text: 10 and 16
        correct: true
        explanation: They are the boundaries, where missing and changed features show.
      - id: value-15-16
        text: 15 and 16
        explanation: These are alike, and leave the old end untried.
      - id: value-12-13
        text: 12 and 13
        explanation: Both are in the middle.
      - id: value-9-10
        text: 9 and 10
        explanation: Version 9 is not supported, and the new end is untried.
  - id: mobile-first-checks.question-hybrid-join
    prompt: An app's Help screen is a web page inside the app. Which check is about how the two work together?
    options:
      - id: whether-help
        text: Whether Help knows that you are signed in to the app
        correct: true
        explanation: The app has to pass that on to the page.
      - id: whether-text
        text: Whether the text on the Help screen is spelled correctly
        explanation: That concerns only the page.
      - id: whether-apps
        text: Whether the app's icon looks sharp
        explanation: That concerns only the app.
      - id: whether-help-opens
        text: Whether Help opens in a desktop browser
        explanation: That leaves the app out.
  - id: mobile-first-checks.question-whose-phones
    prompt: Everyone on the team has a new iPhone, and 60% of customers use Android. What should be bought for testing first?
    options:
      - id: android-phone
        text: The Android phone that customers use most
        correct: true
        explanation: It covers the largest untested group.
      - id: most-expensive
        text: The most expensive Android phone
        explanation: Few customers have it, and it hides slowness.
      - id: next-years
        text: Next year's iPhone, when it appears
        explanation: iPhones are already the best covered.
      - id: spare-teams
        text: A spare of the team's iPhone
        explanation: That adds nothing new.

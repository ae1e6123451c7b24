id: mobile-builds
title: It crashes only for our best customers
topic: Builds, updates and crash logs
minutes: 10
brief:
  time: 03:05
  sender: developer
  message: Version 1.3 went to ten percent of Android users at midnight, and some say that it closes the moment they open it. I've installed it fresh on five phones. Five times fine. It goes to everyone at six unless you give me a reason.
steps:
  - id: mobile-builds.builds
    kind: text
    title: How a build reaches a phone
    body: |
      An Android [build](term:build) can come as an [APK](term:apk), a file that you install directly. Take one only from your own team. iPhone test builds usually arrive through Apple's TestFlight app.

      A [beta](term:beta) is a version given to volunteers before everyone else. Both app stores offer that.

      Each build has two labels, often shown on the app's About screen.

      | Label | Example | Changes |
      | --- | --- | --- |
      | Version | 1.2 | With each release |
      | Build number | 87 | With each build |

      Builds 86 and 87 can both be version 1.2, with a fix in only one. Check the number before you test, and put both in your report.
  - id: mobile-builds.upgrade
    kind: text
    title: Most customers do not start fresh
    body: |
      A **fresh install** starts with nothing. An [upgrade](term:upgrade) puts the new version over an old one, and keeps the data that the old one saved. The new code must be able to read it.

      | Path | Starts with |
      | --- | --- |
      | Fresh install | No data |
      | From the last version | Its saved data |
      | From a much older one | Data that missed some changes |

      So use the old version first. Sign in, change settings and leave something unfinished. Upgrade, and check that it is all still there.

      Uninstalling removes the app's data, though a backup may restore some of it. Reinstalling often “fixes” the problem, and takes your evidence with it.
  - id: mobile-builds.crash-log
    kind: text
    title: What a crash leaves behind
    body: |
      In a [crash](term:crash), the app closes without being asked to. Android writes the reason in its [log](term:log), which a tool called [logcat](term:logcat) shows. An iPhone keeps crash reports in Settings, under Analytics Data.

      This is an illustration of an Android crash, with its lines shortened.

      ```log
      FATAL EXCEPTION: main
      Process: example.moonbasket
      RuntimeException: Unable to start
        at android.app.ActivityThread...
      Caused by: ArithmeticException:
          divide by zero
        at example.moonbasket.Stars.average
          (Stars.kt:18)
      ```

      Check that `Process` names your app. Find the last `Caused by`, and then the first line below it that names your app's code. Attach the whole [stack trace](term:stack-trace), with the time.
  - id: mobile-builds.rollout
    kind: text
    title: You cannot take an app back
    body: |
      A website can return to yesterday's build in minutes. An installed app stays on the phone until a newer one replaces it, and the store must review that one first.

      So teams use a staged [rollout](term:rollout): a few users get the version, and more follow if it behaves. Halting it protects those who do not have it yet. It does nothing for those who do.

      Compare versions by **rate**, since their audiences differ in size.

      | Version | Users who crashed | Rate |
      | --- | --- | --- |
      | 1.1 | 30 of 1,000 | 3% |
      | 1.2 | 90 of 9,000 | 1% |

      Version 1.2 has more crashes, and is the more stable one.
  - id: mobile-builds.rates
    kind: task
    task:
      type: gap
      prompt: Tomas says that the new version has fewer crashes. Work out each version's rate tonight.
      evidence: |
        | Version | Users | Users who crashed |
        | --- | --- | --- |
        | 1.2 | 18,000 | 180 |
        | 1.3 | 2,000 | 160 |
      text: Version 1.2 crashed for {{old}}% of its users, and version 1.3 for {{new}}%.
      gaps:
        - id: old
          accepted: ["1", 1%, "1.0", one]
          explanation: 180 of 18,000 is one in a hundred.
          mistakes:
            - answers: ["10", "0.01"]
              explanation: Divide 180 by 18,000, and multiply by 100.
        - id: new
          accepted: ["8", 8%, "8.0", eight]
          explanation: 160 of 2,000 is eight in a hundred.
          mistakes:
            - answers: ["0.8", "0.08"]
              explanation: Divide by this version's own 2,000 users, and multiply by 100.
      hints:
        - The two versions have very different numbers of users.
        - Divide those who crashed by that version's users.
        - Multiply by 100.
      explanation: The count is lower, but a user of 1.3 is eight times as likely to crash.
  - id: mobile-builds.read-crash
    kind: task
    task:
      type: typed
      prompt: Priya gets this crash log from a customer. Which of the app's files is closest to the cause?
      evidence: |
        ```log
        FATAL EXCEPTION: main
        Process: example.moonbasket
        RuntimeException: Unable to start
          at android.app.ActivityThread...
        Caused by: NumberFormatException:
            For input string: "24.99"
          at java.lang.Integer.parseInt
            (Integer.java:781)
          at example.moonbasket.SavedBasket.load
            (SavedBasket.kt:42)
          at example.moonbasket.Home.onCreate
            (Home.kt:17)
        ```
      is_code: true
      accepted: [SavedBasket.kt, SavedBasket, "SavedBasket.kt:42", saved basket]
      mistakes:
        - answers: [Integer.java, Integer]
          explanation: That belongs to the system. Its line does not start with the app's name.
        - answers: [Home.kt, Home]
          explanation: That is the app's code, but it only called the code that failed.
      hints:
        - Start at “Caused by”.
        - Skip lines that do not name the app.
        - Take the first one that does.
      explanation: While loading a saved basket, the app expected a whole number and found “24.99”.
  - id: mobile-builds.upgrade-test
    kind: task
    task:
      type: order
      prompt: Tomas's fresh installs had nothing saved. Put the steps of a better test in order.
      items:
        - id: install-version
          text: Install version 1.2
          explanation: Start where the customers started.
        - id: put-lantern
          text: Put a lantern in the basket
          explanation: The old version must be the one that saves the data.
        - id: install-version-1
          text: Install version 1.3 over it
          explanation: Do not uninstall, or the data is lost.
        - id: open-app
          text: Open the upgraded app
          explanation: The new code now meets the old data.
      hints:
        - Which version did these customers have yesterday?
        - Which version has to write the data?
        - The crash comes at launch.
      explanation: An upgrade test is only as good as the data that you leave in the old version.
  - id: mobile-builds.isolate
    kind: task
    task:
      type: single
      prompt: You try four paths to version 1.3. Who is affected?
      evidence: |
        | Path | Basket | Result |
        | --- | --- | --- |
        | Fresh install | Empty | Opens |
        | Fresh install | Filled in 1.3 | Opens |
        | Upgrade | Empty | Opens |
        | Upgrade | Filled in 1.2 | Crashes |
      options:
        - id: people-who
          text: People who upgrade with a filled basket
          correct: true
          explanation: The crash needs both the upgrade and the old data.
        - id: everyone-who
          text: Everyone who upgrades from version 1.2
          explanation: The upgrade with an empty basket opened.
        - id: everyone-who-something
          text: Everyone who has something in the basket
          explanation: A basket filled in 1.3 is fine.
        - id: people-who-install
          text: People who install the app for the first time
          explanation: Both fresh installs opened.
      hints:
        - Only one row fails.
        - Compare it with each row that is almost the same.
        - Is one condition enough?
      explanation: It hits returning customers who were about to buy something.
  - id: mobile-builds.recommend
    kind: task
    task:
      type: multi
      prompt: It is 03:40. Which two things do you recommend?
      options:
        - id: halt-rollout
          text: Halt the rollout now
          correct: true
          explanation: That protects the 90% who still have version 1.2.
        - id: release-fixed
          text: Release a fixed build, tested over both 1.2 and the crashing 1.3
          correct: true
          explanation: Those who have 1.3 can be helped only by a newer build.
        - id: store-put
          text: Have the store put 1.2 back on the affected phones
          explanation: A store does not move a phone to an older build.
        - id: continue-tell
          text: Continue, and tell everyone to reinstall
          explanation: They would lose their baskets, and many would never come back.
      hints:
        - There are two groups of customers now.
        - One group does not have the problem yet.
        - In which direction can a phone's version move?
      explanation: Stop the spread, and then fix it with a newer build.
resolution:
  time: 04:00
  title: Stopped at ten percent
  body: Version 1.2 saved prices in dollars, and 1.3 expected cents. Tomas halts the rollout and teaches the next build to read both. You can now test an upgrade, read a crash log and judge a rollout.
cards:
  - id: mobile-builds.card-build-number
    front: Why report the build number as well as the version?
    back: Several builds can share one version.
  - id: mobile-builds.card-upgrade
    front: What does an upgrade test cover that a fresh install does not?
    back: Whether the new version can use the data that the old one saved.
  - id: mobile-builds.card-logcat
    front: What is logcat?
    back: The tool that shows an Android device's log, including crashes.
  - id: mobile-builds.card-halt
    front: Whom does halting a rollout protect?
    back: Only the users who have not received the version yet.
  - id: mobile-builds.card-rate
    front: How do you compare the crashes of two versions?
    back: By the share of each version's users who crashed.
questions:
  - id: mobile-builds.question-wrong-build
    prompt: A fix is in version 2.0, build 140. It still fails on your phone, which shows 2.0 (138). What do you do?
    options:
      - id: install-build
        text: Install build 140 and retest
        correct: true
        explanation: Your build is older than the fix.
      - id: reopen-bug
        text: Reopen the bug, as the version matches
        explanation: The version is the same, but the build is not.
      - id: close-bug
        text: Close the bug, as the developer says it is fixed
        explanation: You have not tested the fix.
      - id: reinstall-build
        text: Reinstall build 138
        explanation: It will still lack the fix.
  - id: mobile-builds.question-uninstall
    prompt: To test an update, a teammate uninstalls the old app and installs the new one. What has he tested?
    options:
      - id: fresh-install
        text: A fresh install
        correct: true
        explanation: Uninstalling removed the old data.
      - id: upgrade
        text: An upgrade
        explanation: That needs the old app and its data to stay.
      - id: staged-rollout
        text: A staged rollout
        explanation: That is about how many users get a version.
      - id: both-install
        text: Both install paths
        explanation: The new version never met any old data.
  - id: mobile-builds.question-other-process
    prompt: Your app froze, and logcat shows a fatal exception whose `Process` is a weather app. What does it tell you?
    options:
      - id: another-app
        text: Another app crashed, so keep looking
        correct: true
        explanation: The log holds messages from the whole phone.
      - id: app-crashed
        text: Your app crashed while getting the weather
        explanation: The process line names the app that crashed.
      - id: apps-freeze
        text: Your app's freeze has been explained
        explanation: Nothing connects the two.
      - id: log-been
        text: The log has been damaged
        explanation: It is normal to see other apps there.
  - id: mobile-builds.question-why-staged
    prompt: Why release an app to 5% of users first?
    options:
      - id: serious-defect
        text: A serious defect reaches fewer people
        correct: true
        explanation: The rollout can then be halted.
      - id: app-then
        text: The app then needs no testing before release
        explanation: Those 5% are real customers.
      - id: their-phones
        text: Their phones can be moved back automatically
        explanation: They keep the version until a newer one arrives.
      - id: store-then
        text: The store then skips its review
        explanation: The review still happens.
  - id: mobile-builds.question-skip
    prompt: The newest version is 5, and many customers still have 2. Which upgrade is most often forgotten?
    options:
      - id: from-2
        text: From 2 straight to 5
        correct: true
        explanation: Phones skip the versions in between.
      - id: from-4
        text: From 4 to 5
        explanation: That is the one that teams usually test.
      - id: from-5
        text: From 5 back to 2
        explanation: Stores do not offer that.
      - id: from-2-3
        text: From 2 to 3
        explanation: The store gives them the newest version.

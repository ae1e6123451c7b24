id: bug-reports
title: Bug reports
order: 3
kind: technical
icon: bug
questions:
  - id: bug-reports.anatomy
    lesson: bug-report-anatomy
    prompt: What do you put in a bug report?
    points:
      - text: A title that says what is wrong and where
        cues: title/summary/headline, heading, short/brief description
      - text: Steps that reproduce it
        cues: steps, how reproduce, what did/clicked, make happen
      - text: The expected and the actual result
        cues: expected/expect actual/happened/got/instead, should happened/actually/instead, thought/supposed/meant happen/happened, expected result/behavior/behaviour
      - text: The environment and evidence, such as a screenshot or log
        cues: environment/browser/version/device/screenshot/video/logs, attachment/attach/recording, operating system
    follow_up: Which part do developers most often find missing?
    strong_answer: I start with a title that says what is wrong, where and when, such as basket total ignores a changed quantity. Then I give numbered steps from a known starting point, with the exact data. I state the expected result and the actual result separately. I add the environment and build, a severity, and evidence like a screenshot or the failing request. The aim is that a developer can see it without asking me anything.

  - id: bug-reports.severity-priority
    lesson: severity-and-priority
    prompt: What is the difference between severity and priority?
    points:
      - text: Severity is how much harm the bug does
        cues: severity impact/bad/badly/serious/harm/damage/affects/breaks/hurts, how bad/badly/serious/severe
      - text: Priority is how soon it should be fixed
        cues: priority soon/urgent/urgency/quickly/fast/order/first/when, how soon/urgent/urgently/quickly
      - text: The tester usually proposes severity, and the business sets priority
        cues: owner/business decides/sets/priority/chooses, tester sets/decides/proposes, team/owner decides/picks
      - text: An example shows that the two can differ
        cues: typo/logo/misspelled/spelling, high low, crash rare/rarely/nobody/old, example/instance
    follow_up: Who wins if you and the product owner disagree about priority?
    strong_answer: Severity is how much harm a bug does, and priority is how soon we should fix it. As the tester I propose the severity, and the product owner sets the priority, because that depends on the business. They can differ. A typo in the company name on the home page breaks nothing but gets fixed today, while a crash in a report that runs once a year can wait.

  - id: bug-reports.severe-not-urgent
    lesson: severity-and-priority
    prompt: Give me a bug with high severity and low priority, and one the other way round.
    points:
      - text: The severe one does real damage, such as a crash or lost data
        cues: crash/crashes/freeze/corrupt, data loss/lost/loses/deleted, wipes/wiped/down/broken/breaks
      - text: It can wait because very few people meet it
        cues: rare/rarely/hardly/barely/nobody, few user, old/outdated/legacy browser/version/device/system, once year, only/once handful/few/tiny/small, not 1/anyone/anybody uses, internet explorer
      - text: The urgent one is cosmetic but very visible or embarrassing
        cues: typo/misspelled/misspelt/spelling/spelled/logo/cosmetic, wrong name/color/colour/phone/picture, embarrassing/homepage
    follow_up: What could make the first bug urgent overnight?
    strong_answer: For high severity and low priority, the app crashes when you export orders on an old tablet that almost nobody uses. A crash is serious, but so few customers meet it that it can wait for the next sprint. For the other way round, the company name is misspelled on the home page on the day of a campaign. Nothing is broken, but everyone sees it, so it is fixed first.

  - id: bug-reports.life-cycle
    lesson: bug-life-cycle
    prompt: Describe the life cycle of a bug.
    points:
      - text: It is reported, then triaged and assigned
        cues: assigned/triage/triaged/prioritized, new open, goes/given/picks developer, handed/passed developer, log/report reviewed/looked
      - text: A developer fixes it and a tester retests it
        cues: retest/verify/verified, fix check/back, fix tester/test/qa
      - text: It is closed if the fix works and reopened if not
        cues: reopen/reopened, closed/close back/otherwise, close good/works/fixed/gone
      - text: It may instead be rejected, deferred or marked as a duplicate
        cues: rejected/deferred/duplicate/postponed, not fix ever/wont, invalid/backlog
    follow_up: Who should be allowed to close a bug?
    strong_answer: When I report it, it is new. The team triages it, sets a priority and assigns it to a developer. Once it is fixed, it comes back to me and I retest it on the new build. If the problem is gone I close it, and if not I reopen it with fresh evidence. Some bugs leave early, because they are a duplicate, are rejected as intended behavior, or are deferred to a later release.

  - id: bug-reports.cannot-reproduce
    lesson: reproducing-bugs
    prompt: A developer says that they cannot reproduce your bug. What do you do?
    points:
      - text: Reproduce it again yourself from your own steps
        cues: reproduce/try/run again/myself, check/reread my steps/report, still happens/see/there, my side/machine/end
      - text: Compare environments, builds, accounts and data
        cues: environment/browser/version/build/account/device/setup/configuration, same data/settings/user, what different/difference
      - text: Add evidence such as a recording or logs
        cues: video/recording/screenshot/logs/evidence, record screen, screen shot, more detail/details/information
      - text: Go through it together
        cues: together/call/pair, sit with/down, show them/him/her/developer, share screen, walk through/over, demonstrate/demo
    follow_up: It turns out that you cannot reproduce it either. What happens to the report?
    strong_answer: First I try it again myself, following only what I wrote, in case I left out a step. Then I compare our setups, meaning the build, the browser, the account and the data, since the difference is often the cause. I attach a recording and the logs with the time. If it still works for them, I suggest a quick call and we go through it together. It is a shared puzzle, not an argument.

  - id: bug-reports.not-a-bug
    lesson: bug-life-cycle
    prompt: A developer closes your report with “it’s not a bug, it’s a feature”. How do you respond?
    points:
      - text: Listen to their reasons and check the requirement
        cues: requirement, listen/understand why/reason/side, ask why, hear out
        lesson: expected-and-actual
      - text: Explain the effect on users, with evidence
        cues: user impact/affect/effect/confuse/confusing/hurt/lose/experience/view, evidence, user think/feel/expect/complain/struggle/perspective
      - text: Let the product owner decide, and record the decision
        cues: owner, escalate, third person/opinion/party, ask designer/business
    follow_up: The product owner sides with the developer, and you still disagree. What now?
    strong_answer: I ask why, because they may know something that I do not, and I reread the requirement. If it supports them, I accept that. If it is silent or I still see harm, I explain the effect on the customer with a concrete example. When we still disagree, I bring it to the product owner, whose decision it is, and I record the outcome in the ticket so that it is not reported again.

  - id: bug-reports.intermittent
    lesson: reproducing-bugs
    prompt: A bug appears only now and then. How do you handle it?
    points:
      - text: Capture evidence at once, such as the time, logs and a recording
        cues: logs/recording/video/screenshot/timestamp/evidence, screen shot
        lesson: reading-logs
      - text: Vary one condition at a time to find the pattern
        cues: pattern/isolate/narrow, 1 thing/variable/condition/factor time, different network/data/browser/device/conditions/account, common/trigger/triggers, only on/when/happens, change 1 thing, what causes/different
      - text: Report it anyway, saying how often it happens
        cues: how often/many/frequently, frequency/rate, out of times/10/5/tries, report anyway/still, still/anyway log/raise
    follow_up: It happens once in fifty tries, during payment. How severe is it?
    strong_answer: The moment it happens I save the evidence, which means the exact time, the logs and a recording if I have one. Then I look for a pattern by changing one thing at a time, such as the network speed, the account or how fast I tap. I report it even without reliable steps, and I say how often it happens, for example three times out of twenty, and what I have ruled out.

  - id: bug-reports.title
    lesson: bug-report-anatomy
    prompt: A report is titled “Checkout doesn’t work”. What is wrong with that, and how would you improve it?
    points:
      - text: It is too vague to judge, search for or tell from other bugs
        cues: vague/generic/general/broad/unclear, not specific/tell/say/know, could mean/be anything, not enough/information/detail/useful/idea
      - text: A good title says what happens, where, and under which condition
        cues: what where, what when/condition, say/include/mention what wrong/happens/broken, which part/step/page
      - text: You offer a concrete rewrite
        cues: button/total/page/payment/error when/after/with/if card/coupon/click/clicking/empty/basket/safari/pay/paying/address, something like, would write/say/call/put like/instead
    follow_up: How long can a title be before it stops helping?
    strong_answer: It is too vague. It could mean anything from a crooked button to lost payments, so nobody can set a priority or spot a duplicate. A good title says what happens, where, and under which condition. I would write something like, Pay button stays disabled when the address has an apostrophe. Someone scanning fifty tickets then understands the problem without opening it.

  - id: bug-reports.before-reporting
    lesson: reproducing-bugs
    prompt: You have just seen something odd. What do you do before you report it?
    points:
      - text: Reproduce it and cut the steps to the minimum
        cues: reproduce, again happens/try/do, minimal/minimum/shortest steps, happen/happens/happening second/twice/consistently/every, double check
      - text: Check the requirement to be sure that it is wrong
        cues: requirement, expected/intended/supposed behavior/behaviour/really/actually/work, meant be/work, really/actually bug, by design
        lesson: expected-and-actual
      - text: Search the tracker for a duplicate
        cues: duplicate, already reported/logged/known/raised/filed, search tracker/jira, someone/somebody else reported/found/raised, existing/known bug/ticket
        lesson: bug-life-cycle
    follow_up: You find a closed report of the same problem. Do you reopen it or write a new one?
    strong_answer: I take a screenshot in case it never comes back, and then I reproduce it, removing steps until I have the shortest path. I try another browser or account to see how wide it is. I check the requirement, to be sure that it is really wrong and not just unexpected. Then I search the tracker for a duplicate. If one exists I add my details there, and otherwise I write the report.

  - id: bug-reports.error-defect-failure
    lesson: what-testers-do
    prompt: What is the difference between an error, a defect and a failure?
    points:
      - text: An error is a person’s mistake
        cues: human/person/developer/someone mistake, error mistake, someone/somebody/developer wrong/misunderstands/typo/slip
      - text: A defect is the flaw that it leaves in the code or a document
        cues: defect/bug/flaw/fault code/document, defect result/ends/left/sits
      - text: A failure is the wrong behavior seen when the product runs
        cues: failure user/see/sees/runs/running/visible/behavior/behaviour/crash/happens, failure not work/working, failure breaks/wrong
    follow_up: Can a defect exist without ever causing a failure?
    strong_answer: An error is a human mistake, such as a developer misreading fifty or more as more than fifty. That leaves a defect in the code, which is the wrong comparison. A failure is what we see when that code runs, so a customer with exactly fifty dollars gets no discount. As a tester I observe failures, and my report helps the developer to find the defect behind them.

  - id: bug-reports.release-day
    lesson: release-report
    prompt: You find a serious bug an hour before the release. What do you do?
    points:
      - text: Confirm it and work out its impact
        cues: reproduce/confirm/impact, how many/bad user/affected/is, sure real, how serious/severe
      - text: Tell the people responsible at once
        cues: tell/escalate/raise/alert immediately/away/straight/once/owner/team, straight/immediately/directly owner/developer, not hide/wait/quiet
      - text: Offer options, such as a fix, a delay, a workaround or switching the feature off
        cues: workaround/delay/postpone/hotfix/rollback/options/disable, turn/switch off, hold/stop/block/push release, ship/release without, could/either fix
      - text: Leave the decision to the release owner, with your recommendation
        cues: decide/decision/decides/recommend/recommendation, their call, up to them/owner, not my call, let owner/them choose
    follow_up: They release anyway. What do you do next?
    strong_answer: I take a few minutes to confirm it and to work out the impact, meaning who is affected and what they lose. Then I tell the product owner and the developer straight away, before polishing the report. I lay out the options, such as a quick fix with a retest, switching the feature off, or a delay. I give my recommendation, but the decision is theirs, and I record it with the known risk.

id: fundamentals
title: Testing basics
order: 1
kind: technical
icon: school
questions:
  - id: fundamentals.why-test
    lesson: what-testers-do
    prompt: What is software testing, and why does a team need it?
    points:
      - text: Testing compares what the product does with what it should do
        cues: requirement match/meet/against/compare, compare should/expected/actual, works/does/behaves should/supposed/expected/intended/meant, check requirement/works/working, check works properly/correctly, find/finding bug
      - text: It finds problems before customers do, when they are cheaper to fix
        cues: bug before user/release/live/production, bug early, cheaper/cheap fix, find before user, find bug/things before/first/rather/instead, user find/hit/complain, cost/costs/expensive more/less/later, before live/shipping/launch, lose/losing money/user/reputation
      - text: It gives the team information about risk and quality to decide with
        cues: information/informed/picture/evidence team/decide/quality/release, risk/risky, confidence/confident, decide/decision/ready release/ship, tell ready/state/shape, ready go/out/live
    follow_up: Can testing prove that a product has no bugs?
    strong_answer: Testing is comparing what a product really does with what it should do, and exploring what nobody thought about. A team needs it because we find problems before customers do, when a fix is still cheap. It also gives the team honest information about risk, so that the decision to release rests on evidence. In a shop, for example, a wrong total found on Tuesday costs an hour, and the same one found after launch costs refunds.

  - id: fundamentals.verification
    lesson: expected-and-actual
    prompt: What is the difference between verification and validation?
    points:
      - text: Verification checks the product against its specification
        cues: verification requirement/design/documents/written, building/built/build product/it/thing right, matches/meets requirement, verification/verify built/made/did asked/said/planned, verification right/correctly/paper/asked, according requirement/plan
      - text: Validation checks that it meets the user’s real need
        cues: validation user/need/useful, user need/want/wanted, solves problem, right product/thing, actually need/want/use, validation right/actually/really/purpose, fit purpose
      - text: An example shows that one can pass while the other fails
        cues: example/instance/imagine/suppose, pass/passes/match/matches still/but useless/fail/unusable/wrong, like/say if but, exactly/perfectly but
    follow_up: Which of the two can you start before any code exists?
    strong_answer: Verification asks whether we built what the specification says. Validation asks whether it is what the user really needs. For example, the specification says that a postcode has five digits, and the form enforces that perfectly, so verification passes. But half of our customers live in Canada and cannot order at all, so validation fails. I try to keep both questions in mind.

  - id: fundamentals.smoke
    lesson: smoke-and-regression
    prompt: What is a smoke test, and when do you run one?
    points:
      - text: It is a short check of the most important functions
        cues: quick important/basic, important/basic function/feature/flow/path/thing/stuff/part/journey, quick check/pass/run/sanity, basics
      - text: It runs on each new build or deployment, before deeper testing
        cues: new/each/every/fresh build/version/deployment/deploy/release, after deploy/deployment/release, before deeper/detailed/full, first thing, build arrives/comes/lands, before start/anything/else
      - text: If it fails, the build goes back and further testing stops
        cues: break/fails stop/back/reject, not point/worth/sense, stable enough, waste time, send/hand/give back, worth testing, not bother/continue/carry, not go further/deeper, break reject/return/tell, worth/ready further/proper/more
    follow_up: Which five checks would be in your smoke test for an online shop?
    strong_answer: A smoke test is a quick pass over the most important functions. In a shop I would open the site, sign in, search, add to the basket and pay. I run it on every new build and right after a deployment, before any deeper work. If it fails, I stop and send the build back, because there is no point in testing details while checkout is down.

  - id: fundamentals.regression
    lesson: smoke-and-regression
    prompt: How does retesting differ from regression testing?
    points:
      - text: Retesting repeats the failed steps to confirm that one fix works
        cues: fix worked/works/really/actually/confirm, same/original/failed steps/scenario, bug gone/fixed, retest/retesting fix/again/bug
      - text: Regression testing checks that the change broke nothing that used to work
        cues: break else/other/existing/old/anything/something, used work, side effect, still work/works, rest app/system/product, not break/affected
      - text: You choose the regression checks by what the change touches and by risk
        cues: related/nearby/connected/affected/around/touch/near area/feature/part/change/fix/code, risk/risky/riskiest, depend/share code/change, close/next/near/linked change/fix, important parts/areas/flows
    follow_up: The release is in an hour. How do you cut down the regression run?
    strong_answer: In a retest I repeat the original steps on the new build to confirm that the bug is really gone. Regression testing asks whether the change broke something else that used to work. If a coupon bug was fixed, I retest that coupon, and then I check the areas that the change touches, such as totals, tax and refunds. I start with the riskiest, because there is never time to repeat everything.
    preview_answer: Retesting is when the developer says it’s done and I go through the same steps again to see that the bug is really gone. And regression is wider, I make sure the fix didn’t break anything else that was fine before.

  - id: fundamentals.levels
    lesson: test-levels-and-types
    prompt: Walk me through the levels of testing.
    points:
      - text: Unit tests check one small piece of code, usually written by developers
        cues: unit developer/small/function/piece/single/smallest/code, unit individual/isolation/own/component/method
      - text: Integration tests check that parts work together
        cues: integration together/between/talk/connect/interact/combine, parts/pieces/modules/services together, integration components/modules/parts/services
      - text: System tests check the whole product from end to end
        cues: whole/entire/complete/full system/product/app/application/thing, system everything/e2e, end to end
      - text: Acceptance tests check that it meets the needs of users or the business
        cues: acceptance user/business/need/owner, uat, acceptance sign/approve/ready/final
    follow_up: At which level does a manual tester spend most of the day?
    strong_answer: Unit tests come first. Developers write them for one small piece of code, like a tax calculation. Integration tests check that parts work together, such as the basket and the payment service. System testing covers the whole product as a customer would use it, and that is where I would spend most of my time. Last is acceptance testing, where the business or its users decide whether it does the job they need.

  - id: fundamentals.non-functional
    lesson: test-levels-and-types
    prompt: What is the difference between functional and non-functional testing?
    points:
      - text: Functional testing checks what the product does
        cues: what does/do system/product/app/it/software, feature/button/login works/work/does, functional requirement/feature/behavior, does job/supposed/should, whether works/work
      - text: Non-functional testing checks how well it does it
        cues: how well/fast/easy/quickly/secure/good, quality attribute/characteristic, fast/quick/secure/easy enough, performs/behaves/copes/cope under/load/lots, everything around/else
      - text: Examples include performance, security, usability and accessibility
        cues: performance/speed/load/security/usability/accessibility/compatibility, fast/secure/stress/reliability/scalability/usable
    follow_up: How would you make the requirement “the page must be fast” testable?
    strong_answer: Functional testing checks what the product does. When I apply a coupon, does the total go down by the right amount? Non-functional testing checks how well it does that. It covers things like performance, security, usability and accessibility. The coupon can be calculated perfectly and still take twenty seconds, or be impossible to enter with a screen reader, and both would be bugs worth reporting.

  - id: fundamentals.black-box
    lesson: test-levels-and-types
    prompt: Explain black box and white box testing.
    points:
      - text: Black box testing works from inputs, outputs and requirements, without the code
        cues: not code/inside/internal, input output, outside user/from, not see/know/access under/hood/works/source/built, put in comes, user view/perspective
      - text: White box testing uses knowledge of the code’s structure
        cues: white code/internal/inside/structure, branch/path/statement code, read/see/know/access source/code/internals
      - text: You can say who does each, or where grey box fits between them
        cues: grey/gray, developer white/unit/usually, manual/tester mostly/usually/mainly, developer do/does/mainly/mostly/job
    follow_up: Is checking the database after placing an order black box testing?
    strong_answer: In black box testing I do not look at the code. I give the product inputs and compare its outputs with the requirements. In white box testing the tests are designed from the code itself, to exercise each branch, and developers usually do that in unit tests. Much of my work would be grey box, because I use the screen like a customer but also check the API, the database and the logs.

  - id: fundamentals.no-requirements
    lesson: expected-and-actual
    prompt: You are given a feature with no requirements. How do you test it?
    points:
      - text: Ask the product owner or developer what it is meant to do
        cues: ask owner/developer/designer/team/whoever/someone, go/check developer/owner, find out supposed/meant
      - text: Use other sources, such as designs, earlier versions and similar products
        cues: similar/competitor/comparable/previous/older/earlier/existing product/app/version/feature/site, mockup/design/figma/wireframe, common sense, other/competitor sites/apps/products/shops, old/existing tickets/tests/emails
      - text: Explore it as a user would
        cues: explore/exploratory, like/as user would, play around, click/clicking around/through, like/as normal/real user
        lesson: exploratory-testing
      - text: Write down your assumptions and have them confirmed
        cues: assumption/assume, write down/findings/expect, write list/what/notes, get confirm/confirmed/approved/signed
    follow_up: Two people give you different answers about how it should work. What then?
    strong_answer: First I ask the product owner and the developer what problem it solves and for whom. Then I look for other sources, like the designs, the previous version and similar products. With that in mind I explore it as a customer would, and note anything surprising. I write my assumptions down as a short checklist and have the owner confirm them, so that the next person has requirements.

  - id: fundamentals.acceptance-criteria
    lesson: expected-and-actual
    prompt: What are acceptance criteria, and what makes them good?
    points:
      - text: They are the conditions a story must meet to count as done
        cues: condition/rule/list/things done/complete/accepted/finished/meet/met, story done/complete/finished, must/has/needs do/true before done/accepted/finished, define/defines/tell done/finished, what feature must/should
      - text: Good ones are specific and testable, with a clear pass or fail
        cues: testable/measurable/unambiguous/specific/concrete, pass fail, not vague, yes no, clear/precise/exact, can test/measure/check
      - text: They are agreed before development and become the base for tests
        cues: agree/agreed, before development/coding/starts/work, base/basis/turn/write tests/cases, owner writes/defines/sets, use test/cases, upfront
    follow_up: Rewrite “search should work well” as an acceptance criterion.
    strong_answer: Acceptance criteria are the conditions that a story has to meet before we call it done. A good one is specific enough that two people would give it the same pass or fail. Delivery is free from seventy-five dollars is testable, and delivery should be cheap is not. The team agrees on them before development starts, and I use them as the base for my tests, adding the error cases they leave out.

  - id: fundamentals.sprint
    lesson: how-teams-ship
    prompt: What does a tester do during a Scrum sprint?
    points:
      - text: Reviews stories and asks questions in refinement and planning
        cues: planning/refinement/grooming, review/read/question stories/requirement, estimate, ask what ticket/story/mean
      - text: Prepares and runs tests as each story is ready, not only at the end
        cues: write/prepare cases/tests/checklist/data, test story/ticket/feature ready/done/finished/soon, tests ready, test finished/done/built/developed
      - text: Reports bugs, retests fixes and runs regression checks
        cues: retest/regression, report/log bug, log/report/raise find, check fix
        lesson: smoke-and-regression
      - text: Shares progress and blockers at the stand-up and the retrospective
        cues: standup/daily/retro/retrospective/blocker, status/progress update/team, morning meeting
    follow_up: All the stories reach you on the last day. What do you say at the retrospective?
    strong_answer: I start in refinement and planning, where I ask questions about the stories and help to estimate them. While the developers build, I prepare checklists and data, and I test each story as soon as it is ready. I report bugs, retest the fixes and run regression checks before the release. At the daily stand-up I say what is blocking me, and at the retrospective I suggest what we could do better.

  - id: fundamentals.environments
    lesson: how-teams-ship
    prompt: Why do teams test on staging instead of production?
    points:
      - text: Staging is a close copy of the live system
        cues: copy/mirror/replica/clone, same/similar/close/like production/live/real, just/exactly like, mimics/simulates/imitates
      - text: Mistakes there do not touch real customers, data or money
        cues: real/actual user/data/money/orders/payments, safe/safely, not affect/harm/hurt, not user affected/see/notice/charged, break not worry/damage/consequences
      - text: Environments still differ, so a short check follows the release
        cues: differ/differences/different data/configuration/settings/config, smoke, after release/deploy/deployment, not exactly/quite/100 same, still check/look live/production
    follow_up: A bug appears in production but not on staging. Where do you look?
    strong_answer: Staging is a close copy of production, so what I see there is a good prediction of the release. It is also safe. I can place fifty orders or break an account without touching real customers or real money. The copy is never perfect, though. Data and settings differ, so after the release I still run a careful smoke test in production with an agreed test account.

  - id: fundamentals.when-to-stop
    lesson: release-report
    prompt: How do you know when to stop testing?
    points:
      - text: You cannot test everything, so stopping is a decision about risk
        cues: not/impossible everything/all, risk/risky, exhaustive, forever/endless, always more/another
        lesson: test-planning
      - text: Exit criteria agreed beforehand are met, such as planned tests being run
        cues: exit criteria, agreed/planned tests/cases/criteria/plan, requirement/flows/cases covered/passed/passing, run/done/finished/covered planned/plan/agreed
      - text: No serious bugs are open, and what remains is reported
        cues: not critical/blocker/serious/major/severe/blocking, remaining/known/open bug, not big/important/high bug, important/serious/big bug fix
    follow_up: The criteria are met, but you feel uneasy about one area. What do you do?
    strong_answer: It is impossible to test everything, so stopping is a decision about risk. I prefer to agree on exit criteria at the start. For example, all the planned tests for payment have been run, and no critical bugs are open. When those are met, or when time runs out, I report what was covered, what was not and which known issues remain, so the team can decide with open eyes.

  - id: fundamentals.test-plan
    lesson: test-planning
    prompt: What goes into a test plan?
    points:
      - text: The scope, including what will not be tested
        cues: scope, what not tested/covered, which features/areas/parts, what will/going test, what covered/included/excluded
      - text: The approach, with environments and test data
        cues: approach/strategy/environment, types/kinds testing/tests, how test/tested, tools/devices/browsers, manual automated
      - text: People, schedule and risks
        cues: schedule/timeline/deadline/estimate/risk/responsible/resources, who does/doing/tests, who responsible/involved, how long, dates
      - text: The criteria for starting and finishing
        cues: exit/entry criteria, when stop/done/finished/finish, pass/fail/done criteria, definition done
    follow_up: How long should the plan for a two-day feature be?
    strong_answer: I begin with the scope, which says what we will test and, just as important, what we will leave out. Then comes the approach, meaning the kinds of testing, the environments and the data that we need. I add who does what, the schedule and the main risks. Finally I give the entry and exit criteria, so that everyone knows when we are done. For most features it fits on one page.

id: test-design
title: Test design
order: 2
kind: technical
icon: grid
questions:
  - id: test-design.test-case
    lesson: test-cases
    prompt: What does a good test case contain?
    points:
      - text: A clear title that says what is being checked
        cues: title/name/summary, heading/description
      - text: Preconditions and exact test data
        cues: precondition/prerequisite/setup, test/input/exact data, starting state/point, need/needs before/first/start, which account/data
      - text: Steps that someone else can follow
        cues: steps, what click/do order, instructions
      - text: One expected result that can be observed
        cues: expected/expect, should happen/see, supposed happen, pass/fail result
    follow_up: How do you know that a test case is too detailed?
    strong_answer: It has a title that says what is being checked, such as coupon applies at the minimum total. Then come the preconditions and the exact data, like a signed-in customer with fifty dollars in the basket. The steps are numbered and short, so that a new colleague can follow them without asking me. It ends with one expected result that I can observe, such as the total shows forty dollars.

  - id: test-design.checklist
    lesson: test-cases
    prompt: When would you write a checklist instead of test cases?
    points:
      - text: A checklist names what to check without detailed steps
        cues: not steps/detail/detailed, list things/items/ideas/what, high level, one/1 line, just/only list/reminder/bullet, tick off, quick/simple/short list
      - text: It suits short deadlines, changing features and testers who know the product
        cues: quick/faster/quicker write/maintain/update, not/short/little/tight time/deadline, know/knows/familiar/experienced product/app/team/tester/feature, changes/changing often/lot/fast/still, hurry/rush, simple/small feature/change
      - text: Full cases suit complex or regulated work, and newcomers
        cues: complex/complicated/regulated/audit/compliance/newcomer, new tester/user/colleague/starter, automate/automation, somebody/someone else/new, not know product, bank/banking/medical/legal
    follow_up: What is the risk when two testers run the same checklist?
    strong_answer: A checklist names what to check, one line each, without the steps. I choose it when time is short, the feature is still changing and the people running it know the product, because it is quick to write and to update. I write full test cases when the flow is complex, when an audit needs proof of exactly what was done, or when a new colleague has to run them alone.

  - id: test-design.equivalence
    lesson: equivalence-classes
    prompt: What is equivalence partitioning? Give an example.
    points:
      - text: Inputs are split into groups that the product treats alike
        cues: group/class/range/bucket/category same/split/divide/treated/behave, split/divide inputs/values/data, break/sort/put into sets/groups/classes/chunks, sets/partitions same
      - text: One value from each group is enough, which saves tests
        cues: 1/single each/every/per, representative, fewer/reduce/less tests/cases, pick/take/choose 1/sample, not every/all number/value
      - text: Invalid groups are covered as well as valid ones
        cues: invalid, below/under above/over, too low/high/young/old/small/big/many, too short/long, out/outside range, wrong 1/group/value
    follow_up: Which groups would you add for a field that accepts any text?
    strong_answer: I split the possible inputs into groups that the product should treat the same way, and test one value from each. Say a customer may order one to ten items. There is a valid group, so I try five. There are invalid groups below and above it, so I try minus two and fifteen, and another for things that are not numbers. That is four tests instead of hundreds.

  - id: test-design.boundaries
    lesson: boundary-values
    prompt: An age field accepts 18 to 65. Which values do you try, and why?
    points:
      - text: The limits themselves, 18 and 65, should be accepted
        cues: 18/65 valid/pass/work/allowed/exactly/themselves/through/fine/ok/should, both edges/limits/ends/boundaries, 18 65 exactly, minimum maximum
      - text: The values just outside, 17 and 66, should be refused
        cues: 17/66, just outside/below/above/under/over
      - text: Bugs gather at the edges, as with a mistaken comparison
        cues: bug/mistake edge/boundary/limit/border, off by 1, greater/less equal, wrong/slip/hide/break edge/boundary/limit
      - text: Other invalid input matters too, such as empty, letters or decimals
        cues: empty/blank/letters/decimal/negative/text/symbols
        lesson: equivalence-classes
    follow_up: The form asks for a date of birth instead. What changes?
    strong_answer: I try eighteen and sixty-five, which should both be accepted, and seventeen and sixty-six, which should be refused with a clear message. I pick those because bugs gather at the edges, where a developer writes greater than instead of greater than or equal. I add one ordinary value like forty, and then some input of the wrong kind, such as an empty field, letters, a decimal and a negative number.

  - id: test-design.decision-table
    lesson: decision-tables
    prompt: When is a decision table useful, and how do you build one?
    points:
      - text: It suits results that depend on several conditions together
        cues: different/multiple/many/few/combination conditions/rules/factors/inputs, depends conditions/things, lots/bunch conditions/rules/ifs, business rules/logic, different things affect/change/decide, several/multiple things
      - text: You list every combination with its expected outcome
        cues: combination/combo outcome/result/action/expected/happen, every/all/each combination/combo, grid/matrix/table possible/all/every, every/all possible/possibility/scenario/mix
      - text: Each column becomes a test, and gaps in the rules show up
        cues: column/row/rule test/case, gap/missing/forgot/forgotten/undefined, not miss, each/every 1 test, covered everything/all
    follow_up: How many columns do four yes-or-no conditions give, and how would you reduce them?
    strong_answer: It helps when the result depends on several conditions at once, like a discount that depends on membership, a coupon and the basket total. I list the conditions, write out every combination of yes and no, and put the expected outcome under each. Each column becomes a test. The best part is that it exposes gaps, because there is usually one combination for which nobody has decided what should happen.

  - id: test-design.state-transitions
    lesson: state-transitions
    prompt: An order can be new, paid, shipped or cancelled. How would you test that?
    points:
      - text: Map the states and the events that move between them
        cues: diagram/map/draw/table/chart, state transition, list/write statuses/states, flow between
      - text: Test each allowed move
        cues: valid/allowed/normal/legal/happy transition/move/path/change/flow, each/every transition/move/arrow, paid then/goes/from/moves
      - text: Try the forbidden moves and check that they are refused
        cues: wrong/forbidden/illegal/impossible transition/move/ones/change, not allowed/possible/able, should not cancel/ship/go, refused/blocked/rejected, not cancel/ship/go, backwards/skip
    follow_up: The Cancel button is hidden on a shipped order. Is that enough?
    strong_answer: I would draw a state diagram with the four states and the events between them, and confirm it with the product owner. Then I test each allowed move, such as new to paid and paid to shipped, checking the status and the email each time. After that I try the forbidden moves, like shipping a cancelled order or paying twice, also from an old browser tab, and check that they are refused.

  - id: test-design.pairwise
    lesson: pairwise
    prompt: There are far too many combinations of browser, language and payment method. What do you do?
    points:
      - text: Use pairwise testing, so that every pair of values appears at least once
        cues: pairwise/pair, every/each 2 values/options/settings, 2 at time, orthogonal/pict
      - text: It works because most bugs involve only one or two factors
        cues: most bug 1/2/pair, bug interaction/interact, far/much/lot fewer/less/smaller, cut/cuts/reduce/reduces number/down, most bug find
      - text: Add the most used or riskiest combinations by hand
        cues: popular/analytics/statistics/risk/risky/riskiest, most used/common/user, important combination/ones, user actually/really use
        lesson: test-planning
    follow_up: What kind of bug would this approach miss?
    strong_answer: I would use pairwise testing. A tool builds a small set in which every pair of values appears together at least once, so sixty combinations might shrink to twenty. That works because most bugs come from one or two factors, like one payment method in one browser. Then I check our analytics and add the combinations that customers use most, along with any that have caused trouble before.

  - id: test-design.exploratory
    lesson: exploratory-testing
    prompt: What is exploratory testing? Isn’t it just clicking around?
    points:
      - text: You learn, design and run tests at the same time, guided by what you find
        cues: learn/learning test/design/go/product/app, next based/decide/depends/guides/leads, not script/scripted, not/without test cases, follow nose/instinct/intuition, as go
      - text: A session has a goal and a time limit
        cues: charter/goal/mission/focus/timebox, time limit/box/boxed, session/target/objective, 30/40/45/60 minutes, hour
      - text: You take notes, so that findings can be reproduced and reported
        cues: notes, write down/what, record/recording, jot, keep track/log
    follow_up: Give me a charter for exploring a shopping basket.
    strong_answer: It means that I learn the product, design tests and run them at the same time, so each result guides what I try next. It is not random. I start with a charter, such as explore the basket with two tabs open to find wrong totals, and I set a time limit of about an hour. I take notes as I go, so I can reproduce what I find and say what I covered.

  - id: test-design.negative
    lesson: exploratory-testing
    prompt: What is the difference between positive and negative testing?
    points:
      - text: Positive tests use valid input and expect success
        cues: valid/correct/right/normal/proper input/data/password/details/values/way, happy path, way/as meant/supposed/intended, everything right/correctly, good data/input/values, meant used
      - text: Negative tests use invalid input or unexpected actions
        cues: wrong/unexpected/empty input/data/password/values/things/action/field/stuff, letters number/phone, try/trying break, rubbish/garbage/nonsense
      - text: The product should refuse clearly, without crashing or losing data
        cues: error/clear/helpful message, not crash, gracefully/graceful, handle/handles properly/well, sensible/proper/nice/right/show error, fall/falling over, reject/rejects/refuse
    follow_up: Which do you run first on a new feature, and why?
    strong_answer: A positive test uses valid data and checks that the feature does its job, like paying with a good card. A negative test uses invalid data or an unexpected action, like an expired card or pressing Pay twice. There I expect a clear message, no crash and nothing lost from the form. I run the positive ones first, because if the main path is broken the rest can wait.

  - id: test-design.login-page
    lesson: test-cases
    prompt: How would you test a sign-in page?
    points:
      - text: Start with valid details and check where you land
        cues: valid/correct/right/real password/credentials/details/username/email, happy path, normal/good/proper/working case/password/login/account
      - text: Try wrong and empty details, and read the messages
        cues: wrong/empty/blank password/credentials/details/username/email/field
        lesson: exploratory-testing
      - text: Check security, such as lockout, masking and the session
        cues: lockout/locked/lock/masked/hidden/injection/session/https/security/brute, many/repeated attempts/tries, dots/stars/asterisks, secure/captcha
        lesson: api-auth
      - text: Cover related flows and conditions, such as password reset, browsers and the keyboard
        cues: forgot/forgotten/reset/remember/browsers/keyboard/mobile/accessibility
        lesson: screens-and-accessibility
    follow_up: Why should the message not say which of the two fields was wrong?
    strong_answer: I would ask about the rules first, then sign in with valid details and check that I reach the right account. Next I try a wrong password, an unknown email and empty fields, and read each message. For security I check that the password is masked, that repeated attempts are limited and that signing out ends the session. Then I cover password reset, using only the keyboard, and the main browsers and phones.

  - id: test-design.pen
    lesson: test-levels-and-types
    prompt: How would you test a pen?
    points:
      - text: Ask who it is for and what the requirements are before testing
        cues: ask/find who/what/requirement/purpose, requirement, who for/use/using, what kind/type/sort pen, target user
        lesson: expected-and-actual
      - text: Check its main job first
        cues: writes/write paper/smoothly/ink/first, main/basic job/function/purpose, does/it write/writes, ink flow/flows/comes
      - text: Try hard conditions and misuse
        cues: drop/dropped/upside/cold/heat/hot/wet/water/temperature/pressure/chew, throw/freezer/break/snap/surfaces
        lesson: exploratory-testing
      - text: Consider qualities such as comfort, safety and how long it lasts
        cues: comfortable/comfort/grip/safe/safety/toxic/durability/usability/leak, long last/lasts, hold/holding/hand/feel/feels, run/runs out, smudge/dry
    follow_up: You have only five minutes with the pen. Which tests do you keep?
    strong_answer: I would first ask who it is for, because a pen for children and a pen for divers have different requirements. Then I check its main job, which is that it writes evenly on ordinary paper. After that I try harder conditions, like writing upside down, in the cold or after a drop. Last I look at qualities, such as whether it is comfortable, whether the cap is safe and how long the ink lasts.

  - id: test-design.little-time
    lesson: test-planning
    prompt: You have two hours to test a release that needs two days. What do you do?
    points:
      - text: Rank by risk, starting with the flows that matter most
        cues: risk/risky/riskiest/prioritize/prioritise/priority, important flow/feature/path/function/thing/part/stuff/journey, checkout/payment/money, matter/matters most
      - text: Focus on what changed in this release
        cues: what changed/new, changed/new area/feature/code/part, recent changes, changed developer/ask, release notes, what touched/different
      - text: Tell the team what was and was not tested
        cues: tell/report/honest/clear not/skipped/untested/left, tell owner/team, upfront/transparent, owner not get/cover/test/tested
        lesson: release-report
    follow_up: Your manager asks you to just say that it was tested. How do you answer?
    strong_answer: I would ask the developers what changed, and rank the work by risk. First comes a smoke test of the critical flows, like signing in and paying, then the changed areas and whatever has broken before. Cosmetic checks wait. I tell the product owner right away what will not be tested and what could go wrong there, so that releasing or waiting is an informed choice.

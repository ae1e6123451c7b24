id: behavioral
title: About you
order: 9
kind: behavioral
icon: person
questions:
  - id: behavioral.about-yourself
    lesson: first-interview
    prompt: Tell me about yourself.
    points:
      - text: Your background, in a sentence or two
        cues: worked/spent/been/was years, background, used work/be, worked as/in/at, come/coming from, previously/currently/career
      - text: What led you to testing
        cues: enjoy/enjoyed/loved/liked/realized/realised/interested/drew/discovered/curious, got into, fascinated/noticed/passion, always 1 who
      - text: What you have learned and practiced
        cues: course/project/portfolio/practice/practiced/studied/studying/learned/learning, bootcamp/certificate/istqb, teaching/taught myself
        lesson: resume-and-portfolio
      - text: What you are looking for now
        cues: looking/want/hoping/ready role/job/team/position/join/junior, first/junior job/role/position, like/love join/work/start
    follow_up: Which part of your old job will you miss?
    strong_answer: I worked for six years in a pharmacy, where checking details was the job. When we got a new stock system, I was the one who found its mistakes and wrote them up for the supplier, and I realized that I enjoyed it. Since spring I have studied testing and built a portfolio on a practice shop, with bug reports, API checks and SQL. Now I am looking for a junior role in a team where I can learn from experienced testers.

  - id: behavioral.why-testing
    lesson: first-interview
    prompt: Why do you want to be a tester?
    points:
      - text: A reason that is about the work itself
        cues: enjoy/love/like/curious/satisfying finding/figuring/how/why/puzzle/details/problems/work, curiosity, enjoy/love/like find/solving/breaking/digging/investigating, always 1 who, know/understand why broke/breaks/works, enjoy/love puzzle/investigating/chasing/detective, quality care/matters
      - text: A real moment that showed you it suits you
        cues: when found/noticed/was/worked, last/previous/old job/role, example/once, at work/job found/noticed, remember/time when
      - text: What you have already done about it
        cues: course/project/portfolio/practice/practiced/studied/studying/learning, bootcamp/certificate/istqb, teaching/taught myself, signed up
        lesson: resume-and-portfolio
    follow_up: Is testing a stepping stone to development for you?
    strong_answer: I enjoy working out why something goes wrong, and I like that the result protects real people. In my last job our booking system sometimes lost appointments. I kept notes until I saw that it happened when two of us saved at once, and the supplier fixed it in a week. That was the best day of my year. I have studied testing every evening since, and I like the routine parts too.

  - id: behavioral.no-experience
    lesson: resume-and-portfolio
    prompt: You have no commercial experience. Why should we hire you?
    points:
      - text: Point to testing that you have really done
        cues: portfolio/project/practice/practiced, wrote/written reports/cases, tested/testing demo/real/sites/apps/shop, course
      - text: Connect a skill from your earlier work to testing
        cues: previous/last/old/former/earlier job/career/work/role, years as/in, background/transferable, worked as/in, coming/come from, when was/worked
      - text: Show that you learn quickly, with evidence
        cues: learn/learned/learner/taught/picked quick/myself/months/weeks/own/up, learned/taught sql/postman/api, months studying/learning
    follow_up: What would you need from us in your first month?
    strong_answer: That is true, but I can show you my work. My portfolio has a test plan, test cases and bug reports from a practice shop, including API and database checks. I also bring five years in customer support, so I know how users really behave and how to describe a problem so that an engineer can act on it. And I learn quickly. I taught myself SQL in six weeks while working full time.

  - id: behavioral.best-bug
    lesson: first-interview
    prompt: Tell me about the most interesting bug that you have found.
    points:
      - text: Set the scene, with the product and what you were checking
        cues: was testing/checking/working/exploring/practicing, shop/app/site/project/form/checkout, website/page/basket/cart
      - text: Explain how you found it and narrowed it down
        cues: narrowed/isolated/reproduce/tried/boundary/devtools/network/logs/noticed, turned/figured/worked out, only when/happened
        lesson: reproducing-bugs
      - text: Say why it mattered
        cues: user would/could/lose/charged/pay, money/impact/serious/critical, free/nothing pay/get/order, cost
        lesson: severity-and-priority
      - text: Finish with the outcome or what you learned
        cues: reported/fixed/learned/taught/retested, since then
    follow_up: How could the team have prevented it?
    strong_answer: I was testing coupons in a practice shop, and I noticed that the discount stayed after I removed an item. I tried different orders of steps and narrowed it down, and the minimum total was checked only when the coupon was applied. So any customer could get ten dollars off a two dollar basket, which is real money. I reported it with four steps and retested the fix. It taught me to recheck a rule after things change.

  - id: behavioral.mistake
    lesson: first-interview
    prompt: Tell me about a time when you made a mistake at work.
    points:
      - text: Describe a real mistake and own it
        cues: i sent/forgot/missed/entered/ordered/gave/mixed/deleted/booked, my fault, accidentally, wrong i/typed/put/number/address/order, messed up
      - text: Say how you told people and put it right
        cues: told/admitted/apologized/apologised/called/corrected/fixed/owned, went/reported owner/supervisor, supervisor/sorry/reversed/refunded, sorted out
      - text: Name what you changed so that it would not recur
        cues: since/now always/check/then/double, checklist/learned, not again, after that/started, ever since, from then, nowadays, these days, now i
    follow_up: How did your manager react?
    strong_answer: In my warehouse job I sent a pallet to the wrong branch, because I trusted a handwritten label. I saw it the next morning and told my manager straight away. I called both branches and arranged a transfer, so the customer got it one day late. After that I added a scan against the order to our loading checklist. The whole shift adopted it, and it did not happen again while I was there.

  - id: behavioral.disagreement
    lesson: bug-life-cycle
    prompt: Tell me about a disagreement with a colleague and how it ended.
    points:
      - text: Describe the situation without blame
        cues: wanted/thought/felt/believed/insisted/preferred, said/suggested should
      - text: Show that you listened to their side
        cues: listened/listen, asked why/her/him/them, understand/understood/heard side/view/reason/point/concern, sat/talked/chat down/through/coffee, her/his/their side/point/reasons/view
      - text: Use facts to reach an agreement
        cues: data/facts/numbers/evidence/showed/trial/counted/compromise, tried both, middle/halfway, suggested try
      - text: Give the result
        cues: agreed/resolved/result/outcome, in end, ended up, worked out, happy/fine/better/smoothly, since then
    follow_up: What would you have done if they had not changed their mind?
    strong_answer: A colleague wanted to drop the second count of the till at closing, and I thought that it was needed. I asked her why, and learned that it made her miss her bus. So I went through a month of records, and the numbers showed that nearly all the errors came from one busy till. We agreed to count only that one twice. She caught her bus, and our errors stayed low.

  - id: behavioral.deadline
    lesson: test-planning
    prompt: Tell me about a time when you had too much to do and too little time.
    points:
      - text: Give a specific situation
        cues: once/day/week/month/morning/shift/christmas, last/previous/old job, last year/december/summer/spring, when was/worked, were short/understaffed
      - text: Explain how you chose what came first
        cues: prioritized/prioritised/priority/urgent/ranked, important first/most, made list, which/what wait/first/mattered, first because/since, wrote/write everything/list, could wait
      - text: Say whom you kept informed or asked for help
        cues: told/asked/tell owner/team/help/colleague/user, delegated, let/told know/supervisor
      - text: Give the result
        cues: result/finished/delivered/managed/met, on time, in end, got done
    follow_up: What did you decide not to do?
    strong_answer: One week at the clinic two colleagues were ill, and I had the front desk and the monthly invoices to myself. I listed everything and ranked it by what would hurt patients if it slipped. I told my manager that the filing would wait, and asked for two hours of help with the phones. Every patient was seen, the invoices went out on time, and I cleared the filing on Monday.

  - id: behavioral.learning
    lesson: first-interview
    prompt: How do you go about learning something new?
    points:
      - text: Describe your method, including practice
        cues: practice/practicing/try/trying/exercises/experiment, by doing, hands on, by myself/own trying, play with/around, build small/project
      - text: Name your sources, and when you ask for help
        cues: documentation/docs/course/videos/tutorial/book/ask/mentor, youtube/google/articles/colleague/someone
      - text: Give a recent example with a result
        cues: example/recently/instance, when learned/learning/started, last month/year/week, for sql/postman/git, that how learned
    follow_up: What are you learning at the moment?
    strong_answer: I read just enough of the documentation to start, and then I practice on a small real task, keeping notes in my own words. If I am stuck for half an hour, I ask someone and show what I tried. For example, last month I learned SQL joins by asking one question a day of a practice database. After two weeks I could find orders with no payment without looking anything up.

  - id: behavioral.weakness
    lesson: first-interview
    prompt: What is your greatest weakness?
    points:
      - text: Name a real one that affects your work
        cues: tend/struggle/sometimes/hard/difficult/nervous/slow, used to, too long/much, shy/impatient/overthink/perfectionist/anxious, not good/great/confident
      - text: Say what you are doing about it
        cues: working/work on, now/so set/use/ask/make/practice/write, started, timer/limit, trying to, learned/learning to, what do now
      - text: Show some progress
        cues: better/improved/improving/helped/helps/progress/easier/less
    follow_up: How would that show in your first month here?
    strong_answer: I tend to stay on a problem too long before asking for help, because I do not want to waste anyone’s time. It once cost me a whole day on something that a colleague solved in five minutes. So now I set a timer for thirty minutes, and when it rings I write down what I tried and ask. It has helped a lot, and half the time writing the question gives me the answer.

  - id: behavioral.missed-bug
    lesson: release-report
    prompt: A customer finds a bug in a feature that you tested. What do you do?
    points:
      - text: Help first, by reproducing it and supporting the fix
        cues: reproduce/retest, help/get fix/fixed, first fix/user/priority, look into
        lesson: reproducing-bugs
      - text: Own your part without blaming anyone
        cues: responsibility/own/admit/honest, not blame/defensive/excuses/hide, my fault/miss/mistake, hand/hands up, apologize/apologise
      - text: Find out why it was missed
        cues: why/how missed/slipped/through/catch/happened, root cause, why/how past/miss/got, went wrong
      - text: Add a test or change the process
        cues: add/update/write test/case/checklist/regression/suite, put/new case/test/regression, not happen again
        lesson: smoke-and-regression
    follow_up: Your manager asks in front of everyone why you missed it. What do you say?
    strong_answer: The customer comes first, so I reproduce it, write a clear report and retest the fix. I am honest that it was in my area, without blaming myself or anyone else. Afterwards I look at why it was missed. Maybe the test data was too tidy, or a requirement was silent. Then I add a test to the regression set, and check whether the same gap could be hiding other bugs.

  - id: behavioral.routine
    lesson: test-cases
    prompt: Testing can be repetitive. How do you stay attentive?
    points:
      - text: Remember what the checks protect
        cues: user/purpose/matters/protect/important, remind/remember myself, think about who/why
      - text: Use habits such as checklists, breaks and varied data
        cues: checklist/breaks/vary/rotate/chunks/blocks, different data/order, mix/switch/change up/order/tasks, tick/coffee/walk
      - text: Look for ways to cut the repetition
        cues: automate/automation/automated/script/improve/streamline
        lesson: ci-pipelines
    follow_up: Tell me about a repetitive task that you did well.
    strong_answer: It helps me to remember that the fortieth run protects a customer just as much as the first. I follow a checklist so that I do not rely on memory, work in blocks with short breaks, and use different data each time, which keeps me awake and sometimes finds new bugs. When a check is the same in every release, I suggest that we automate it, and offer to help.

  - id: behavioral.explain
    lesson: bug-report-anatomy
    prompt: How would you explain a technical problem to someone who is not technical?
    points:
      - text: Use plain words and leave out jargon
        cues: jargon, simple/plain/everyday words/language/terms/english, not/avoid technical terms/words/details, their language/terms
      - text: Start from the effect on them or on customers
        cues: impact/effect/affects/means/cost user/them/business/money, what means them/for, care about
      - text: Show an example, and check that they understood
        cues: example/analogy/screenshot/demo/show/picture, check/ask understood/understand/sense/questions
    follow_up: Explain a 500 error at checkout to our head of sales.
    strong_answer: I start with what it means for customers, and I use plain words. Instead of saying that the payment endpoint times out, I say that about one customer in ten cannot pay, and that we expect a fix by three. If it helps, I show a short recording. Then I ask whether that answers their questions, because they usually need to make a decision and not to learn the cause.

  - id: behavioral.feedback
    lesson: first-interview
    prompt: Tell me about a time when you received criticism.
    points:
      - text: Say what the feedback was
        cues: told/said/pointed me/my/that/out, feedback/complained my/that/about
      - text: Show that you listened instead of defending yourself
        cues: listened/thanked/accepted, asked example/examples/what/how, was right, not defensive/personally, took board, fair point/enough, asked show/explain
      - text: Describe what you changed and what came of it
        cues: changed/started/improved/rewrote, since then, after that, now i, these days, lot/much better, from then
    follow_up: Have you ever had feedback that you decided not to follow?
    strong_answer: My supervisor told me that my handover notes were too long, and that the night shift had stopped reading them. It stung, because I had put in the effort, but I asked for an example and saw that she was right. I started putting the three things that needed action at the top. The morning questions almost stopped, and I now write bug reports in the same way.

  - id: behavioral.first-week
    lesson: how-teams-ship
    prompt: What would you do in your first week with us?
    points:
      - text: Learn the product as a user and read what exists
        cues: explore/learn/use/know product/app/application, read requirement/cases/tickets/bugs, play/click/familiar app/product/around
      - text: Meet the team and learn how it works
        cues: meet/talk/ask/know/shadow team/developer/colleagues/owner/people/testers, process/workflow, introduce myself, ask lots/questions
      - text: Get set up and take on something small
        cues: access/environment/setup, small/simple task/ticket/fix, run existing/smoke/regression, accounts/tools set/installed, first ticket/task/bug, start small/testing
    follow_up: What would you hope to be doing alone after three months?
    strong_answer: I would explore the product as a new customer and write down what confuses me, since I only get those fresh eyes once. I would read the recent bug reports and the existing test cases. I would meet the developers and the product owner, and ask how a story travels to release. Once I have access to the test environment, I would take a small task, like retesting a fix, and ask for feedback.

  - id: behavioral.your-questions
    lesson: first-interview
    prompt: Suppose that our interview is ending. What would you like to ask us?
    points:
      - text: Ask how testing and releases work in the team
        cues: how testing/testers/release/team/qa, process, what tools, how many testers, typical day
        lesson: how-teams-ship
      - text: Ask about support and growth for a junior
        cues: mentor/mentoring/onboarding/training/grow/growth/learn/support, junior help/guidance/develop, career path/progression
      - text: Ask what success or the main challenge looks like
        cues: success/successful/challenge/challenges/expect/expectations, first months, good job look, biggest problem/issue, 3/6 months
    follow_up: Is there anything that would stop you from accepting an offer?
    strong_answer: I have three questions. How do testers work with developers here, and at what point do they first see a new feature? Who would I learn from, and is there someone who reviews the work of a junior in the beginning? And if I join, what would success look like after three months? I would also love to hear which part of the product gives you the most trouble.

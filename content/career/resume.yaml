lesson: resume-and-portfolio

headings:
  top: [Contact, Contacts, Contact details, Contact information, Personal details]
  summary: [Summary, Profile, About, About me, Objective, Career objective, Professional summary, Professional profile, Personal statement, Personal profile, Career summary]
  skills: [Skills, Key skills, Core skills, Technical skills, Testing skills, QA skills, Soft skills, Hard skills, Skills and tools, Tools and technologies, Core competencies]
  projects: [Projects, Project, Testing projects, QA projects, Personal projects, Practice projects, Projects and portfolio, Testing practice, Project experience]
  experience: [Experience, Work experience, Professional experience, Relevant experience, Previous experience, Other experience, Employment, Employment history, Work history, Career history, Work, Volunteering]
  education: [Education, Courses, Training, Certificates, Certifications, Qualifications, Education and training, Education and courses, Education and certifications]

target_role: tester, qa, quality assurance, software/manual testing, test analyst/engineer
personal_details: date birth, dob, marital, married, religion, passport number, social security
action_verbs: analyzed/analysed/answered/audited/automated/built/caught/checked/coached/compared/completed/confirmed/coordinated/counted/covered/created/cut/delivered/designed/developed/conducted/diagnosed/launched/piloted/troubleshot/uncovered/documented/executed/explored/filed/fixed/found/handled/identified/improved/inspected/introduced/investigated/isolated/kept/led/logged/maintained/managed/marked/organized/organised/performed/planned/prepared/processed/queried/raised/ran/read/reconciled/recorded/reduced/reported/reproduced/resolved/retested/reviewed/run/sent/served/set/solved/supervised/taught/tested/traced/tracked/trained/used/validated/verified/wrote

skills:
  - { name: Test cases, cues: "test case/scenario, checklist test/regression/smoke/release", lesson: test-cases, is_core: true }
  - { name: Bug reports, cues: "bug/defect report/log/tracking", lesson: bug-report-anatomy, is_core: true }
  - { name: Test design techniques, cues: "boundary, equivalence, decision table, pairwise, state transition, test design technique", lesson: boundary-values, is_core: true }
  - { name: Regression testing, cues: "regression, smoke test/testing/suite/check/checklist", lesson: smoke-and-regression, is_core: true }
  - { name: API testing, cues: "api, postman, swagger, openapi, endpoint", lesson: api-requests, is_core: true }
  - { name: SQL, cues: "sql, mysql, postgresql, postgres, sqlite", lesson: sql-select, is_core: true }
  - { name: DevTools, cues: "devtools, developer/dev tools, network panel/tab", lesson: devtools-network, is_core: true }
  - { name: Exploratory testing, cues: exploratory, lesson: exploratory-testing }
  - { name: Bug trackers, cues: "jira, youtrack, bugzilla, redmine, bug/issue tracker", lesson: bug-life-cycle }
  - { name: Test planning, cues: "test plan/strategy", lesson: test-planning }
  - { name: Agile teamwork, cues: "agile, scrum, kanban", lesson: how-teams-ship }
  - { name: Mobile testing, cues: "mobile testing/app/application, android, ios", lesson: mobile-first-checks }
  - { name: Cross-browser testing, cues: "cross browser, browserstack, safari, firefox", lesson: screens-and-accessibility }
  - { name: Accessibility, cues: "wcag, a11y, accessibility testing/check/audit, screen reader", lesson: screens-and-accessibility }
  - { name: Reading logs, cues: "server/application/read/analysis/analyze log, kibana, splunk, grafana", lesson: reading-logs }
  - { name: The command line, cues: "command line, linux, bash, unix, grep", lesson: terminal-basics }
  - { name: Git, cues: "git, version control, pull request", lesson: commits-and-diffs }
  - { name: Continuous integration, cues: "ci, continuous integration, jenkins, github actions", lesson: ci-pipelines }
  - { name: Testing with AI, cues: "llm, chatbot, ai tools/testing", lesson: ai-prompting }
  - { name: Test automation, cues: "selenium, playwright, cypress, appium, test automation" }
  - { name: Programming, cues: "python, java, javascript, typescript" }
  - { name: Load testing, cues: "jmeter, k6, gatling, load/performance testing" }
  - { name: Test management tools, cues: "testrail, zephyr, xray, qase" }
  - { name: ISTQB certification, cues: istqb }

vague_claims:
  - name: Attention to detail
    cues: attention/eye detail, detail oriented/orientated/focused, meticulous, perfectionist
    advice: Almost every applicant says this. Replace it with one mistake that you caught, and what it would have cost.
  - name: Hard-working
    cues: hardworking, hard working/worker, motivated, dedicated, results driven/oriented, work ethic, self starter
    advice: A reader can’t check this. Name something that you finished and how long it took, or cut the words.
  - name: Team player
    cues: team player, teamwork, well team/others, people person
    advice: Say who you worked with and what you got done together.
  - name: Good communicator
    cues: communication skills, good/great/excellent/strong communicator/communication, interpersonal
    advice: Show it instead. What did you write or explain, and who relied on it?
  - name: Fast learner
    cues: fast/quick learner, eager/willing/keen learn, learn quickly
    advice: Name one thing that you learned, how long it took and what you did with it.
  - name: Passionate
    cues: passionate, passion, enthusiastic, love technology/computers
    advice: Interest shows in what you have done. Point to a project or a finished course instead.
  - name: Responsible for
    cues: responsible for, duties included, responsibilities included, in charge of, tasked with
    advice: This describes the job and not you. Start with a verb, and say what you did and what came of it.
  - name: Helped with
    cues: helped/assisted with, involved/participated in
    advice: The reader can’t tell which part was yours. Name the part that you did yourself.
  - name: Familiar with
    cues: familiar with, knowledge/understanding of, exposure to
    advice: This could mean one video or a year of use. Say what you have done with it.
  - name: Various tasks
    cues: various, etc, numerous, many different
    advice: Pick the one or two that matter most to a tester, and name them.

former_careers:
  - name: Customer support
    cues: support agent/specialist/representative/advisor/engineer, customer service/support, call center/centre, help desk, helpdesk
    advice: Support is close to testing. If you reproduced customers’ problems, wrote tickets for engineers or spotted a pattern in complaints, lead with that.
  - name: Teaching
    cues: teacher, tutor, lecturer, instructor, teaching assistant
    advice: Teachers write instructions that others can follow and judge work against criteria. If you designed assessments or traced why pupils got something wrong, say so.
  - name: Health care
    cues: nurse, pharmacy, pharmacist, caregiver, carer, paramedic, care/medical/dental assistant
    advice: Care work means following procedures, ranking by risk and writing exact notes. If you caught an error or wrote handovers or incident reports, put that first.
  - name: Finance
    cues: accountant, bookkeeper, auditor, payroll, teller, accounts assistant/clerk/payable
    advice: Reconciling is comparing expected with actual. If you traced a discrepancy to its cause or checked a new system’s figures, describe one case.
  - name: Retail
    cues: cashier, retail, store/shop manager/assistant/supervisor, sales assistant/associate
    advice: You know how customers, prices and refunds really behave, which online shops value. If you traced a till or stock error, or reported faults in a system, say so.
  - name: Hospitality
    cues: waiter, waitress, barista, bartender, chef, cook, hotel, restaurant
    advice: Busy service teaches you to rank tasks and keep to a standard. If you wrote a checklist, trained staff or solved a recurring mix-up, describe it.
  - name: Logistics
    cues: warehouse, logistics, dispatcher, courier, driver, inventory
    advice: Stock and deliveries are data that has to match reality. If you tracked down mismatches or found faults in a scanning or routing system, lead with that.
  - name: Engineering and trades
    cues: mechanic, electrician, technician, inspector, machinist, machine operator
    advice: Fault-finding carries straight over. If you isolated a fault step by step or inspected work against a specification, give one example.
  - name: Office work
    cues: administrator, receptionist, secretary, clerk, office manager, administrative assistant, data entry
    advice: You have used business software all day. If you checked records, documented a process or helped to bring in a new system, put that first.
  - name: Writing and languages
    cues: editor, translator, proofreader, journalist, copywriter
    advice: Checking text against a source and giving tactful corrections is much like reporting bugs. Say what you checked, and name your languages, which help in testing translations.

advice:
  no_contact: We found no email address or phone number. If you left them out for this review, that’s fine. Make sure that the copy you send has both.
  no_link: With no testing job yet, your work is your proof. Add one link to your bug reports and test cases. You can share your portfolio from the Practice tab.
  personal_details: In many countries, details such as your date of birth or marital status are left out. Check the custom where you apply, and never include ID numbers.
  no_target_role: Your opening lines don’t mention testing, so a hurried reader sees only your old career. Name the job that you want at the top.
  target_role: A reader knows at once which job you want.
  missing_section:
    summary: Add two lines under the heading Summary, with the job that you want and the best evidence that you can do it.
    skills: Add a short list under the heading Skills. Recruiters and their software search for these words. List only what you could demonstrate.
    projects: Add the heading Projects above your old jobs, and describe testing that you have really done. Practice counts when you label it as practice.
    experience: List your jobs under the heading Experience, newest first, with their real titles. Work outside software counts, and so does volunteering.
    education: Add the heading Education, with your studies and any courses that you have finished.
  missing_skill: Junior testing jobs often ask for this. Add it once you have practiced it.
  missing_ad_skill: The ad names this and your resume doesn’t. If you have done it, add it in the ad’s own words.
  untaught_ad_skill: The ad names this, and our courses don’t teach it. Add it only if you have it. If it is a nice-to-have, apply anyway.
  unproven_skills: These are named, but no line shows you using them. For each one that you have practiced, add a line about what you did and found.
  evidence: It says what you did and gives a number. Be ready to tell the story behind it.
  no_number: This is the right kind of line. If you have a true number, such as how many you wrote or found, add it.
  practice_as_job: Moonbasket is a training shop. Move it under Projects and call it practice, because employers check job history.
  finished_course: You have finished this Glowbug course, and your resume doesn’t list it. Add it with the year.
  too_long: This is more than about two pages. For a first testing job, aim for one, and shorten your oldest jobs first.

preview_resume: |
  Sam Example
  sam@example.com

  Summary
  Hard-working and motivated person looking for a new challenge in IT.

  Skills
  Test cases, bug reports, regression testing, boundary values, DevTools, Postman

  Projects
  Reported 14 bugs in a practice web shop, with steps and screenshots.
  Wrote test cases for the basket and checkout.

  Experience
  Customer support agent, 2021 to 2026
  Responsible for answering calls and emails.

  Education
  High school diploma, 2020

id: resume-and-portfolio
title: Thirty applications and no reply
topic: A resume and portfolio with no experience yet
minutes: 10
brief:
  time: "23:10"
  sender: support
  message: Can I tell you a secret? Since I helped you with that coupon test, I've wanted to be a tester. I've studied every night, and I've sent the same resume to thirty companies. Not one reply. Maren says that you'll need one soon too, and that we should look at mine together. Be honest.
steps:
  - id: resume-and-portfolio.first-look
    kind: text
    title: One page, read in a hurry
    body: |
      A [resume](term:resume), called a CV in many countries, has one job, which is to earn you a conversation. Its first reader may give it less than a minute. When you are changing careers, put your testing evidence above your old jobs.

      | Section | What it holds |
      | --- | --- |
      | Top | Name, contact, link to your work |
      | Summary | The job you want, in two lines |
      | Skills | What you can demonstrate |
      | Projects | Testing that you have done |
      | Experience | Your jobs, newest first |
      | Education | Study and courses |

      Use one column and ordinary headings, because software often reads the file first. Customs differ on photos and length, so check your country's.
  - id: resume-and-portfolio.transfer
    kind: text
    title: You are not starting from nothing
    body: |
      A [transferable skill](term:transferable-skill) is one from other work that a tester needs too. Do not just name it. Say what you **did**, and what came of it.

      | Job | Claim | Evidence |
      | --- | --- | --- |
      | Cashier | Careful | Traced a daily $20 shortage to one mispriced item |
      | Nurse | Clear writer | Wrote handover notes for 12 patients a shift |
      | Cook | Organized | Wrote an opening checklist that 8 staff use |

      Anyone can write the middle column. Only you can write the last.

      Start each line with a verb, and use a number where you have a true one. Keep your real job titles. Employers check them.
  - id: resume-and-portfolio.portfolio
    kind: text
    title: Show the work
    body: |
      A [portfolio](term:portfolio) is a small collection of your work that opens from one link. One finished project is enough to start.

      - A one-page [test plan](term:test-plan)
      - About ten [test cases](term:test-case), naming the techniques
      - Three to five good [bug reports](term:bug-report)
      - A few API and SQL checks
      - A short report of what you found

      Test a site made for practice, or an open-source program (one that anyone may copy) on your own computer. Never try attacks or heavy traffic without the owner's permission, and never publish an employer's material.

      Label practice as practice. Outside our story, Moonbasket is a training shop, so your work here belongs under **Projects**, and never under Experience.
  - id: resume-and-portfolio.aim
    kind: text
    title: Aim each application
    body: |
      Read a job ad as you read a [requirement](term:requirement). Its [keywords](term:keyword) are the skills and tools that the employer will search for. Where one is true of you, use the ad's own word.

      | The ad says | You wrote | Write |
      | --- | --- | --- |
      | Regression testing | Rechecking things | Regression testing |
      | DevTools | Browser tools | DevTools |

      Expect a question about every word that you list. If you meet most of the essentials, apply. “Nice to have” means what it says.

      A [referral](term:referral), a recommendation from someone in the company, makes it likelier that you are read. Tell former colleagues what you are looking for. A first job often takes months and many applications.
  - id: resume-and-portfolio.translate-work
    kind: task
    task:
      type: match
      prompt: Priya says, “I have no experience. I only work in support.” Which testing skill does each of her habits show?
      pairs:
        - id: reproduce
          left: Repeats a caller's steps until she sees the problem too
          right: Reproducing failures
          explanation: She makes a problem happen again before passing it on.
        - id: triage
          left: Sorts the night's complaints by harm and urgency
          right: Judging severity and priority
          explanation: This is triage, under another name.
        - id: retest
          left: Tries each repair before telling the customer
          right: Confirmation testing
          explanation: She checks that a known failure has gone.
        - id: review
          left: Spots unclear wording in offers before they are sent
          right: Reviewing requirements
          explanation: She finds defects by reading, before anything runs.
      hints:
        - Think about where each habit falls in the life of a bug.
        - One happens before any problem exists, and one after it is repaired.
        - Of the others, one is about seeing a problem and one is about ranking it.
      explanation: She has practiced parts of this job for years. Her resume only has to name them in a tester's words.
  - id: resume-and-portfolio.rewrite-line
    kind: task
    task:
      type: single
      prompt: Her resume says, “Responsible for customer issues.” Which line should replace it?
      evidence: Last year, as a support agent, Priya reproduced about 60 customer problems and wrote steps for the developers. They fixed 45 of them.
      options:
        - id: evidence
          text: Reproduced and reported about 60 customer problems, leading to 45 fixes
          correct: true
          explanation: It gives her action and its result, and every word would survive a question.
        - id: adjectives
          text: Passionate, hard-working problem solver with a great eye for detail
          explanation: Any applicant can claim this, and it shows nothing that she did.
        - id: inflated
          text: Worked as a QA engineer, finding and fixing 45 defects in the shop
          explanation: That was not her job, and she did not fix them. One phone call would reveal it.
        - id: duties
          text: Duties included handling a range of problems and talking to developers
          explanation: It describes the position, and not what she achieved in it.
      hints:
        - Compare each line with the facts.
        - Rule out what is untrue, and what anybody could say.
        - Look for an action with a result.
      explanation: A true, specific line persuades better than a grand one, and gives an employer something to ask about.
  - id: resume-and-portfolio.pick-keywords
    kind: task
    task:
      type: multi
      prompt: Priya is adapting her resume to this ad. Which two keywords should she add to her skills?
      evidence: |
        > **Junior tester.** You need test cases, API testing and SQL. Nice to have: test automation and performance testing.

        Her resume already lists test cases. While studying, she has sent requests to a practice shop and checked the responses, and written queries with joins. She has watched one video about automation.
      options:
        - id: api
          text: API testing
          correct: true
          explanation: The ad asks for it, and sending requests and checking responses is exactly that.
        - id: sql
          text: SQL
          correct: true
          explanation: The ad asks for it, and she could write a query if asked.
        - id: automation
          text: Test automation
          explanation: Watching a video is not a skill that she could demonstrate. The ad does not require it.
        - id: performance
          text: Performance testing
          explanation: It would match the ad, but she has never done it.
      hints:
        - A keyword must be both wanted and true.
        - Put the ad's name on each thing that she has done.
        - Which skills could she show if someone handed her a laptop?
      explanation: She meets all three essentials. Her old resume hid two of them by never using their names.
  - id: resume-and-portfolio.choose-samples
    kind: task
    task:
      type: multi
      prompt: She has four things that she could put in a public portfolio. Which two belong there?
      options:
        - id: practice
          text: Her own plan and four bug reports for a practice site
          correct: true
          explanation: It is her own work, on a product that invites testing.
        - id: open-source
          text: A bug that she reported to an open-source calendar app
          correct: true
          explanation: It is already public, and shows her working with a real team.
        - id: tickets
          text: Screenshots of her best tickets from the tracker at work
          explanation: Those belong to her employer and may show customers' details. Sharing them would alarm the next employer.
        - id: copied
          text: A set of 200 sign-in test cases that she found online
          explanation: It shows nothing about how she thinks, and it is not hers.
      hints:
        - Ask whether she made each thing herself.
        - Ask whether she is free to publish it.
        - A sample needs a yes to both questions.
      explanation: A few pieces that are yours to share say more than a large pile of anything else.
  - id: resume-and-portfolio.place-lines
    kind: task
    task:
      type: gap
      prompt: Put the last lines in place. Name the section for each, choosing from Skills, Projects, Experience and Education.
      text: “Tested a practice shop and reported 4 bugs” goes under {{practice}}. “Support agent, three years” goes under {{job}}.
      gaps:
        - id: practice
          accepted: [Projects, project, the projects section, projects section]
          mistakes:
            - answers: [Experience]
              explanation: Readers take that section to mean jobs. Practice placed there looks like a false claim.
            - answers: [Education, Skills]
              explanation: The course or the skill could go there. This line is a piece of testing work with a result.
          explanation: It is real work on a practice product, and this heading says so honestly.
        - id: job
          accepted: [Experience, work experience, the experience section, experience section]
          mistakes:
            - answers: [Projects, Skills, Education]
              explanation: It was a job. It belongs with her jobs, even though it was not in testing.
          explanation: Jobs outside testing still count, under their real titles.
      hints:
        - Ask whether someone employed her to do each thing.
        - One heading is for jobs of any kind.
        - Another is for testing that she did by her own choice.
      explanation: Both lines help her, and each is under a heading that tells the truth about it.
resolution:
  time: "23:55"
  title: Five applications, one reply
  body: Priya's old resume never said that she could test. The new one shows it in its first ten lines. She sends it to five companies, adapted for each, and asks a former colleague for a referral. Nine days later, one writes back. Now do the same for yourself. Write three true lines about your past work, and turn your best practice reports into one project with a link.
cards:
  - id: resume-and-portfolio.card-line
    front: What makes a strong line in a resume?
    back: Something that you did and what came of it, with a true number if you have one.
  - id: resume-and-portfolio.card-transferable
    front: What is a transferable skill?
    back: A skill from other work that the new job needs too.
  - id: resume-and-portfolio.card-practice
    front: Where on a resume does testing of a practice site belong?
    back: Under Projects, labeled as practice.
  - id: resume-and-portfolio.card-keyword
    front: When should you copy a keyword from a job ad into your resume?
    back: When it is true of you, and you could answer questions about it.
  - id: resume-and-portfolio.card-never
    front: What must stay out of a public portfolio?
    back: Anything that is not yours to share, such as an employer's documents or customers' details.
questions:
  - id: resume-and-portfolio.question-nice-to-have
    prompt: You meet all four essentials in a junior tester ad, but only one of its three “nice to have” items. What should you do?
    options:
      - id: apply
        text: Apply, and show evidence for the essentials
        correct: true
        explanation: You have what the employer says is needed.
      - id: wait
        text: Wait until you have learned the other two items
        explanation: They are optional, and the job will be gone by then.
      - id: claim
        text: Apply, and list the other two items as skills
        explanation: One question about them would put everything else in doubt.
      - id: apologize
        text: Apply, and open by explaining what you lack
        explanation: Answer honestly if asked, but use the first lines for what you can do.
  - id: resume-and-portfolio.question-summary
    prompt: A former teacher wants a first testing job. Which summary works best at the top of her resume?
    options:
      - id: specific
        text: Teacher moving into testing, with a web and API test project (linked)
        correct: true
        explanation: It names the goal, is honest about the past and points to evidence.
      - id: generic
        text: Motivated team player seeking a new challenge in a growing company
        explanation: It does not even say which job she wants.
      - id: expert
        text: Experienced QA expert with a deep knowledge of all testing tools
        explanation: The rest of the page will contradict it.
      - id: sorry
        text: No technical experience yet, but willing to learn if given a chance
        explanation: It hides what she has already learned.
  - id: resume-and-portfolio.question-permission
    prompt: You want some security testing in your portfolio. Where can you do it?
    options:
      - id: own-copy
        text: On a practice app running on your own computer
        correct: true
        explanation: It is made for this, and nobody else can be harmed.
      - id: shop
        text: On a local shop's site, if you tell them afterward
        explanation: Permission must come first. Without it, this can be a crime.
      - id: bank
        text: On your bank's site, using only your own account
        explanation: The account is yours, but the system is not.
      - id: employer
        text: On the site of the company that you are applying to
        explanation: A job ad is not permission to attack its author.
  - id: resume-and-portfolio.question-five-minutes
    prompt: A test lead has five minutes for your portfolio. What should she see when she opens the link?
    options:
      - id: overview
        text: A short page on what you tested and found
        correct: true
        explanation: She gets the whole picture at once, and can open the details that interest her.
      - id: files
        text: A folder that holds all 300 of your test cases
        explanation: She cannot tell where to start, and quantity does not show judgment.
      - id: access
        text: A form that lets her ask you for access
        explanation: She will probably move on. Test your link while signed out.
      - id: definitions
        text: Your notes on the meanings of testing terms
        explanation: They show that you studied, but not that you can test.
  - id: resume-and-portfolio.question-referral
    prompt: A former colleague works at a company that is hiring a junior tester. Which message is most likely to lead to a referral?
    options:
      - id: specific
        text: Here are the ad and my portfolio. Would you be comfortable referring me?
        correct: true
        explanation: It is specific, gives her something to judge, and lets her say no.
      - id: vague
        text: I am looking for anything in tech. Let me know if you hear of something.
        explanation: It leaves all the work to her, and does not mention the job.
      - id: lie
        text: Could you tell them that I worked as a tester when we were colleagues?
        explanation: It asks her to risk her own good name on something untrue.
      - id: assumed
        text: I have applied and told them that you recommend me. I hope that is fine.
        explanation: A recommendation is hers to give, so ask first.

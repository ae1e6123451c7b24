id: first-interview
title: “How would you test this?”
topic: The interview and the take-home test
minutes: 10
brief:
  time: "04:30"
  sender: test-lead
  message: The sale is over, and for once nothing is broken. So sit down. For the next hour I'm not Maren. I'm a stranger with a job to fill, and you're my fourth candidate today. The other three could all define regression testing. I still don't know whether they can test. Can you show me?
steps:
  - id: first-interview.stages
    kind: text
    title: Know what each stage is for
    body: |
      An [interview](term:interview) is a conversation in which both sides decide. There are usually several, and each asks something different.

      | Stage | They want to know |
      | --- | --- |
      | Screening call | Do the basics fit? |
      | Technical interview | How do you think? |
      | Take-home test | What is your work like? |
      | Team interview | Can we work together? |

      The [screening](term:screening) is often with a [recruiter](term:recruiter), who finds candidates and may not be technical. Prepare a one-minute story of why you chose testing, and look up local pay.

      If all goes well, you get an [offer](term:offer). Ask for it in writing before you leave another job. A real employer never asks you to send money.
  - id: first-interview.think-aloud
    kind: text
    title: Ask before you test
    body: |
      “How would you test this kettle?” has no list of right answers. The interviewer is listening for a method, so think aloud.

      | Step | You say |
      | --- | --- |
      | 1. Ask | Who uses it? What must it do? |
      | 2. Main use | It boils water and switches off |
      | 3. Edges and misuse | Full, empty, lid open |
      | 4. Other qualities | Is it safe, quick, easy to read? |
      | 5. Sum up | Burns are the top risk, so I'd spend most time there |

      When you do not know something, say so, and add how you would find out. “I haven't used that tool. I've used a similar one, and I'd start with its guide.” A tester who pretends cannot be trusted with a report.
  - id: first-interview.star
    kind: text
    title: Tell a true story in four parts
    body: |
      “Tell me about a time when…” asks for one real event. [STAR](term:star) keeps the answer to about two minutes. Here is a former hotel clerk's.

      > **Situation.** Some guests were being billed twice for breakfast.
      >
      > **Task.** My manager asked me to find out why.
      >
      > **Action.** I compared twenty bills, and saw that it happened only after a room change.
      >
      > **Result.** The supplier fixed it, and the complaints stopped.

      Spend most of your time on the action, and say “I” for what you did. Stories from any job count.

      Prepare three, about a problem that you found, a disagreement, and a mistake that you learned from.
  - id: first-interview.take-home
    kind: text
    title: The take-home test is a small release night
    body: |
      A [take-home test](term:take-home-test) often gives you a small product and a few hours. Read the instructions twice, because following them is part of the test. Ask if something is unclear, including whether AI tools are allowed.

      | Send | Because it shows |
      | --- | --- |
      | A short summary, first | You can report |
      | What you chose to test, and why | You think about risk |
      | Bug reports, worst first | You can judge and explain |
      | Assumptions and what you left | You are honest |

      Keep to the time, and say how long you took. A few clear [bug reports](term:bug-report) about things that matter beat thirty about spacing. Be ready to explain every line.
  - id: first-interview.first-words
    kind: task
    task:
      type: single
      prompt: Maren draws a box labeled “Age” and says, “How would you test this?” What is your best first sentence?
      options:
        - id: ask
          text: What is the age used for, and which ages are allowed?
          correct: true
          explanation: Without the rule, you have no classes, no boundaries and no expected results.
        - id: list
          text: I would try 0, 17, 18, 99, 100, a minus sign and some letters.
          explanation: These may be good values, but you have guessed the rule that makes them so.
        - id: define
          text: There are four levels of testing, and the first is unit testing.
          explanation: That recites a definition and never reaches the box.
        - id: refuse
          text: I could not test it until I had a full written requirement.
          explanation: The person who knows the rule is sitting in front of you.
      hints:
        - What do you know about this box so far?
        - Could you give the expected result for any input?
        - The interviewer has left something out on purpose.
      explanation: Interviewers often leave out the rule to see whether you will ask for it.
  - id: first-interview.age-edges
    kind: task
    task:
      type: gap
      prompt: “Good,” she says, and gives you the rule. Name the two refused ages that lie closest to the allowed ones.
      evidence: “It's for renting a car. Drivers must be at least 21, and younger than 75. Whole years only.”
      text: Just below the allowed ages, I would try {{below}}. Just above them, I would try {{above}}.
      gaps:
        - id: below
          accepted: ["20", "twenty", "20 years", "age 20"]
          mistakes:
            - answers: ["21"]
              explanation: “At least” includes 21, so that driver is accepted.
          explanation: The youngest allowed age is 21, so its refused neighbor is 20.
        - id: above
          accepted: ["75", "seventy-five", "seventy five", "75 years", "age 75"]
          mistakes:
            - answers: ["76"]
              explanation: That would be right for “at most 75”. Here, a younger driver is already refused.
            - answers: ["74"]
              explanation: That is the oldest age that is allowed.
          explanation: “Younger than” is exclusive, so the oldest allowed age is 74.
      hints:
        - First write down the youngest and the oldest allowed age.
        - One limit is inclusive and the other is exclusive.
        - Take one step outward from each allowed end.
      explanation: You would pair these with 21 and 74. Say “boundary values” as you do it, so that she hears the method as well as the numbers.
  - id: first-interview.order-story
    kind: task
    task:
      type: order
      prompt: “Tell me about a disagreement.” Maren shows you a former pharmacy assistant's answer, in pieces. Put it in STAR order.
      items:
        - id: situation
          text: Our pharmacy kept running out of one medicine, and my manager blamed the supplier
          explanation: The situation comes first, so that the listener can follow the rest.
        - id: task
          text: I doubted that, and it was my job to keep that shelf full
          explanation: The task says what was yours to solve.
        - id: action
          text: I counted deliveries for a month, and showed her that our own order form was wrong
          explanation: The action is what you did about it.
        - id: result
          text: She changed the form, and we did not run out again
          explanation: The result ends the story with what changed.
      hints:
        - Recall what the four letters stand for.
        - Which piece makes sense to someone who has heard nothing yet?
        - Being responsible for something comes before doing something about it.
      explanation: The story has no software in it, yet it shows a person who settles a disagreement with evidence.
  - id: first-interview.unknown-tool
    kind: task
    task:
      type: single
      prompt: “We keep our test cases in TestRail. Have you used it?” You have only ever kept yours in a spreadsheet. What do you say?
      options:
        - id: honest-bridge
          text: Not yet. I've kept cases and results in a spreadsheet, so I'd start from that.
          correct: true
          explanation: It is true, and shows that you know the work that the tool is for.
        - id: bluff
          text: Yes, a little. I don't remember the details, but I'm sure they'd come back to me.
          explanation: The next question would expose it, and she would doubt your other answers.
        - id: stop
          text: No, sorry. I'm only a beginner, so there are a lot of things that I don't know.
          explanation: It is honest, but it hides the related work that you have done.
        - id: dismiss
          text: No, but tools don't really matter. A good tester has no need for one like that.
          explanation: It dismisses her team's choice, and suggests that you will not learn it.
      hints:
        - Nobody expects a junior to know every tool.
        - Start by ruling out anything untrue.
        - What have you done that is closest to it?
      explanation: Say what you do not know, then connect it to something that you do.
  - id: first-interview.last-minutes
    kind: task
    task:
      type: multi
      prompt: Last, a take-home test. With 20 minutes of the allowed time left, which two things should you do?
      evidence: |
        > Test the basket and payment of our demo shop. Spend at most two hours. Send your three most important bugs and a short summary.

        You have rough notes on nine bugs, and have not tried gift cards as a way to pay.
      options:
        - id: three
          text: Write up the three worst bugs, and check their steps
          correct: true
          explanation: That is what was asked, and choosing well is part of the test.
        - id: summary
          text: Write the summary, saying that gift cards are untested
          correct: true
          explanation: Naming what you left out shows that your reports can be trusted.
        - id: all-nine
          text: Send all nine bugs as they are, to show how many you found
          explanation: They asked for three. Nine rough notes leave the judging to the reader.
        - id: overtime
          text: Test gift cards for another hour, and say that it took two
          explanation: That breaks the limit and misreports your work.
        - id: redesign
          text: Add a page of ideas for improving the shop's home page
          explanation: It is outside the task, and takes time from what was asked.
      hints:
        - Read the instructions as a requirement.
        - They ask for two things, within one limit.
        - You have neither of those things ready yet.
      explanation: The test shows how you would work on a real night, with too little time and a reader who needs to decide.
resolution:
  time: "05:58"
  title: Sunrise
  body: Maren puts down her pen. “You asked before you tested, and you told me what you didn't know. I'd hire you.” Tomas waves, Priya wants to borrow your notes, and Rosa has left a lantern on your desk. One in the box, one on the bill. Some real interviews will end in a no. Write down their questions, and go to the next one. You can now show a stranger that you know how to test.
cards:
  - id: first-interview.card-first
    front: An interviewer asks, “How would you test this?” What do you do first?
    back: Ask who uses it and what it must do.
  - id: first-interview.card-star
    front: What do the letters of STAR stand for?
    back: Situation, task, action and result.
  - id: first-interview.card-unknown
    front: What do you say when you do not know an answer in an interview?
    back: That you do not know, and how you would find out.
  - id: first-interview.card-screening
    front: What is a screening call for?
    back: Checking that the basics fit, such as your background, pay and start date.
  - id: first-interview.card-take-home
    front: What do you do about the parts of a take-home test that you had no time for?
    back: Name them in your summary as not tested.
questions:
  - id: first-interview.question-missing-part
    prompt: “Our deliveries were often late, and I was asked to find out why. In the end, late deliveries fell by half.” Which part of STAR is missing?
    options:
      - id: action
        text: The action
        correct: true
        explanation: We never hear what the speaker did, which is the part that matters most.
      - id: situation
        text: The situation
        explanation: That is the late deliveries.
      - id: task
        text: The task
        explanation: That is being asked to find out why.
      - id: result
        text: The result
        explanation: That is the fall by half.
  - id: first-interview.question-mistake
    prompt: An interviewer asks about a mistake that you made at work. Which answer serves you best?
    options:
      - id: owned
        text: I sent an old price list, told the client, and now check the date first
        correct: true
        explanation: It is a real mistake, with what you did about it and what changed.
      - id: disguised
        text: I care too much about quality, and sometimes I work far too hard
        explanation: This is praise dressed as a mistake, and interviewers hear it often.
      - id: blame
        text: A colleague gave me the wrong figures, so my report came out wrong
        explanation: It answers with someone else's mistake, and shows no learning.
      - id: none
        text: I check everything twice, so I cannot think of any that I have made
        explanation: Everyone makes errors. A tester should know that best.
  - id: first-interview.question-recruiter
    prompt: In a screening call, a recruiter says, “Tell me about yourself.” What should your answer cover?
    options:
      - id: short-story
        text: Your past work, why testing, and what you have tested
        correct: true
        explanation: In about a minute, it connects your background to this job.
      - id: life
        text: Your whole history in order, starting from your school
        explanation: The call is short, and the part that matters would come last.
      - id: technical
        text: The details of the hardest SQL query that you have written
        explanation: Save that for the technical interview.
      - id: complaint
        text: What is wrong with your current job and its managers
        explanation: It says what you are leaving, and nothing about what you bring.
  - id: first-interview.question-unclear-task
    prompt: A take-home test does not say whether a coupon should work twice. You asked, but no reply has come and the deadline is near. What do you do?
    options:
      - id: assumption
        text: State your assumption, and report what you saw
        correct: true
        explanation: The reader can follow your reasoning even if the real rule is different.
      - id: certain
        text: Report it as a critical bug, without any doubts
        explanation: You have no oracle for that claim.
      - id: skip
        text: Leave coupons out, and do not mention them
        explanation: Noticing the gap is to your credit, so show it.
      - id: late
        text: Hold back your work until somebody has replied
        explanation: One open question is no reason to miss the deadline.
  - id: first-interview.question-scam
    prompt: Which of these events is a strong sign that a job is a fraud?
    options:
      - id: pay
        text: You must send money for a laptop before starting
        correct: true
        explanation: Real employers do not ask new staff to send them money. Stop, and contact the company through its own site.
      - id: test
        text: You are given a two-hour test on a small demo shop
        explanation: That is an ordinary take-home test.
      - id: salary
        text: You are asked in the first call what pay you expect
        explanation: That is a usual screening question.
      - id: rounds
        text: You are invited to three interviews with different people
        explanation: Several stages are normal.

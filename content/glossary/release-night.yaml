- id: test-plan
  term: test plan
  definition: A document that says what will be tested and what will not, how, by whom, and when testing counts as finished.
  lesson: test-planning
- id: scope
  term: scope
  definition: What a piece of work includes. Whatever it leaves out is out of scope.
  lesson: test-planning
  clue: What is in the plan, and what is left out
- id: risk
  term: risk
  definition: Something bad that might happen. Its size depends on how likely it is and how much it would hurt.
  lesson: test-planning
  clue: Likelihood times impact
- id: estimate
  term: estimate
  definition: A forecast of how much time or work something will take, best given as a range.
  lesson: test-planning
  clue: A reasoned guess at how long it will take
- id: traceability
  term: traceability
  definition: The links from each requirement to the tests that check it, and from those tests to their bugs.
  lesson: test-planning
- id: exit-criteria
  term: exit criteria
  definition: Checkable conditions, agreed in advance, that must be true for testing to count as finished.
  lesson: test-planning
- id: go-or-no-go
  term: go or no-go
  definition: The decision whether to release a build. A tester usually recommends, and the person responsible for the product decides.
  lesson: release-report
- id: stakeholder
  term: stakeholder
  definition: Anyone whom a product or a decision about it affects, such as a manager, support staff or customers.
  lesson: release-report
- id: known-issue
  term: known issue
  definition: A bug that the team has found and decided to release with for now.
  lesson: release-report
- id: residual-risk
  term: residual risk
  definition: The risk that remains when testing stops, from known issues and from whatever was not tested.
  lesson: release-report
- id: canary
  term: canary
  definition: A canary release gives a new build to a small share of users first, so that a problem is seen before it reaches everyone.
  lesson: release-report
  clue: A release to a few users first, named after a bird
- id: rollback
  term: rollback
  definition: A return to the previous build after a bad release. In a database, the word means cancelling a transaction's changes.
  lesson: release-report
  clue: A return to the previous build
- id: resume
  term: resume
  definition: A short document that shows an employer your skills and work. Called a CV in many countries.
  lesson: resume-and-portfolio
  clue: Your skills and jobs on one page
- id: transferable-skill
  term: transferable skill
  definition: A skill learned in one kind of work that is useful in another, such as writing clear instructions.
  lesson: resume-and-portfolio
- id: portfolio
  term: portfolio
  definition: A small collection of your own work that an employer can open and judge.
  lesson: resume-and-portfolio
  clue: Samples of your work behind one link
- id: keyword
  term: keyword
  definition: In a job ad, the name of a skill or tool that the employer will look for in resumes.
  lesson: resume-and-portfolio
  clue: A term in a job ad that employers search for
- id: referral
  term: referral
  definition: A recommendation for a job from someone who works at the company.
  lesson: resume-and-portfolio
  clue: A good word from someone inside the company
- id: interview
  term: interview
  definition: A conversation in which an employer and a candidate each decide whether the job fits.
  lesson: first-interview
  clue: Questions and answers that may lead to a job
- id: screening
  term: screening
  definition: A short first call that checks the basics, such as your background, pay and start date.
  lesson: first-interview
  clue: The short first call about a job
- id: recruiter
  term: recruiter
  definition: A person who finds candidates for a job and guides them through the stages of hiring.
  lesson: first-interview
  clue: The person who finds candidates
- id: offer
  term: offer
  definition: An employer's proposal to hire you, with the pay, the start date and the other terms.
  lesson: first-interview
  clue: The job is yours, if you accept this
- id: star
  term: STAR
  definition: Situation, task, action, result. A way to tell a short, true story in an interview.
  lesson: first-interview
  clue: Four steps for an interview story, or a night light
- id: take-home-test
  term: take-home test
  definition: A small piece of work that an employer asks a candidate to do alone, within a time limit.
  lesson: first-interview

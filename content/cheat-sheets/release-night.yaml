id: release-night
title: Release night and your first job
description: Plans, reports and interviews
order: 10
icon: rocket
color: indigo
sections:
  - title: Plan by risk
    body: Risk is **likelihood × impact**. Test the highest first, and agree on the exit criteria before you start.
    snippets:
      - label: One-page test plan
        language: text
        code: |
          Release and goal:
          In scope:
          Out of scope:
          Risks, highest first:
          Environments and data:
          Estimate and assumptions:
          Exit criteria:
  - title: Go or no-go
    body: Put the recommendation first, and say plainly what you did not test. You advise, and the release's owner decides.
    snippets:
      - label: Release report
        language: text
        code: |
          Recommendation: go / no-go, because
          Build tested:
          Passed / failed / blocked / not run:
          Known issues and workarounds:
          Not tested:
          Remaining risk:
          Roll back if:
  - title: Your resume
    body: |
      - Keep it to one page, in the job posting's own terms where they are true.
      - Write each line as an action and its result.
      - Call practice a project, never a job.
      - Link a portfolio with test cases, bug reports and one test report.
  - title: The interview
    body: Asked to test something? First ask who uses it and what matters most. Then cover the main path, edges, bad input and other qualities, and say what you would do first.
    snippets:
      - label: Prepare a STAR story
        language: text
        code: |
          Situation: where and when
          Task: what I had to achieve
          Action: what I did myself
          Result: what changed, what I learned

"""Resumes, and requests to the career endpoints."""

STRONG_RESUME = """Dana Okafor
dana@example.com | +44 7700 900123 | github.com/dana-example

PROFILE
Former pharmacy technician moving into software testing, with a finished practice project.

SKILLS
Test cases, bug reports, API testing (Postman), SQL, Chrome DevTools, Jira, Git

PROJECTS
\u2022 Wrote 42 test cases for a shop's checkout, using boundary values and decision tables.
\u2022 Filed 17 bug reports in Jira, with requests captured in DevTools.
\u2022 Checked 12 API endpoints in Postman and confirmed the stored orders with SQL.
\u2022 Ran a regression checklist after each fix.

WORK EXPERIENCE
Pharmacy technician, Elm Road Pharmacy, 2018-2026
\u2022 Checked about 200 prescriptions a day and traced a labelling fault to one printer.

EDUCATION
Diploma in Pharmacy Services, 2018
"""

WEAK_RESUME = """Chris Doyle
chris@example.com
Date of birth: 4 May 1990

Objective
A hard-working and passionate individual seeking a challenging role in a dynamic company.

Work history
Cashier, Northway Stores, 2015-2026
- Responsible for the tills.
- Helped with various tasks.

Skills: Team player, great attention to detail, Microsoft Word
"""

KEYWORD_RESUME = """Pat Lee
pat@example.com github.com/pat-example
Summary
QA tester
Skills
Test cases, bug reports, boundary values, regression, API, Postman, SQL, DevTools, Jira, Git, Agile
Projects
Tested 100 test cases, bug reports, boundary values, regression, API, SQL, DevTools
Experience
Used test cases bug reports boundary values regression API SQL DevTools in 5 Jira Git Scrum
Education
ISTQB, Selenium, Python
"""

ROUNDS_PATH = "/v1/career/interview/rounds"
REVIEW_PATH = "/v1/career/resume/review"


async def start_round(client, topic_id=None):
    return (await client.post(ROUNDS_PATH, json={"topicId": topic_id})).raise_for_status().json()


async def put_answer(client, interview_round, index, text):
    path = f"{ROUNDS_PATH}/{interview_round['id']}/answers/{index}"
    return await client.put(path, json={"text": text})


async def put_resume(client, resume=WEAK_RESUME, job_ad=""):
    return await client.put(REVIEW_PATH, json={"resume": resume, "jobAd": job_ad})


async def get_overview(client, feature):
    return (await client.get(f"/v1/career/{feature}")).raise_for_status().json()

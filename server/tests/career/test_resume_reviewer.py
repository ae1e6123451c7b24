from pathlib import Path

import pytest

from glowbug.career.resume.reviewer import ResumeReviewer
from glowbug.content.source.files import load_file
from glowbug.content.source.tree import RESUME_RUBRIC_ADAPTER
from tests.support.career import KEYWORD_RESUME, STRONG_RESUME, WEAK_RESUME

RUBRIC_PATH = Path(__file__).parents[3] / "content/career/resume.yaml"
RUBRIC = load_file(RUBRIC_PATH, RESUME_RUBRIC_ADAPTER).value
JOB_AD = "Junior QA. You know SQL and Jira, and have tested Android apps. Selenium is a plus."


def review(resume, job_ad="", course_titles=()):
    return ResumeReviewer(RUBRIC, resume, job_ad).review(course_titles)


def list_comments(findings, kind, field="subject"):
    return [getattr(comment, field) for comment in findings.comments if comment.kind == kind]


@pytest.mark.parametrize("other_resume", [WEAK_RESUME, KEYWORD_RESUME], ids=["weak", "keywords"])
def test_strong_resume_ranks_far_higher(other_resume):
    assert review(STRONG_RESUME).score_pct - review(other_resume).score_pct >= 40


@pytest.mark.parametrize("resume", [STRONG_RESUME, WEAK_RESUME, KEYWORD_RESUME])
def test_every_quote_is_from_the_resume(resume):
    quotes = [comment.quote for comment in review(resume).comments if comment.quote]

    assert quotes
    assert [quote for quote in quotes if quote not in resume] == []


def test_vague_claim_quotes_its_line():
    assert "Responsible for the tills." in list_comments(
        review(WEAK_RESUME), "vague_claim", "quote"
    )


def test_missing_skill_links_to_its_lesson():
    assert "sql-select" in list_comments(review(WEAK_RESUME), "missing_skill", "lesson_id")


def test_terse_bullet_counts_as_evidence():
    findings = review(f"{WEAK_RESUME}Projects\n* Executed 60+ manual test cases")

    assert list_comments(findings, "evidence", "quote") == ["Executed 60+ manual test cases"]


def test_former_career_is_recognized():
    assert list_comments(review(WEAK_RESUME), "former_career") == ["Retail"]


def test_job_ad_skill_that_the_resume_lacks_is_named():
    assert list_comments(review(STRONG_RESUME, JOB_AD), "missing_ad_skill") == ["Mobile testing"]


def test_job_ad_match_counts_known_skills():
    assert dict(review(STRONG_RESUME, JOB_AD).ad_match) == {"required_count": 4, "matched_count": 2}


def test_only_an_unlisted_finished_course_is_suggested():
    findings = review(f"{STRONG_RESUME}Glowbug: REST, 2027", course_titles=["REST", "GraphQL"])

    assert list_comments(findings, "finished_course") == ["GraphQL"]


def test_practice_shop_under_experience_is_flagged():
    resume = WEAK_RESUME.replace("Cashier, Northway Stores", "Tester, Moonbasket")

    assert list_comments(review(resume), "practice_as_job", "quote") == [
        "Tester, Moonbasket, 2015-2026"
    ]


def test_line_with_contact_details_is_never_quoted():
    findings = review(f"Junior tester, 07700 900123\n{WEAK_RESUME}")

    assert list_comments(findings, "target_role", "quote") == [None]


@pytest.mark.parametrize(
    ("old", "new"),
    [
        pytest.param("\n", "\r\n", id="CRLF"),
        pytest.param("\u2022 ", "\uf0b7\t", id="Word bullets"),
        pytest.param("SKILLS\n", "## Skills:\n", id="markdown heading"),
        pytest.param("SKILLS\n", "Skills: ", id="inline heading"),
        pytest.param("checkout, using", "checkout,\nusing", id="wrapped line"),
    ],
)
def test_pasted_formatting_changes_nothing(old, new):
    assert review(STRONG_RESUME.replace(old, new)) == review(STRONG_RESUME)

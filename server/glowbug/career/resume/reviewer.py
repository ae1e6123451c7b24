"""Reviews a resume by the rubric. Every comment is authored advice plus, at most, a quote."""

import textwrap
from collections.abc import Iterator, Sequence
from itertools import islice

from glowbug.career.cues import CueText
from glowbug.career.resume.parsing import LINK, ResumeLine, parse_resume
from glowbug.career.resume.schemas import AdMatch, CommentKind, ResumeComment, ResumeFindings
from glowbug.content.schemas.career import ResumeRubricSource, ResumeSkill

MAX_QUOTE_LENGTH = 240
MAX_WORD_COUNT = 900
MAX_VAGUE_CLAIM_COUNT = 5
MAX_EXAMPLE_COUNT = 2
MAX_SKILLS_PER_STATEMENT = 3
PRACTICE_SHOP_NAME = "moonbasket"
APP_NAME = "glowbug"

SKILL_POINTS = 45
LISTED_SKILL_WEIGHT = 0.25
EVIDENCE_POINTS = 25
FULL_EVIDENCE_LINE_COUNT = 4
PRESENTATION_POINTS = 30
PENALTIES: dict[CommentKind, int] = {
    "no_contact": 6,
    "no_link": 5,
    "no_target_role": 6,
    "missing_section": 4,
    "vague_claim": 3,
    "practice_as_job": 8,
    "too_long": 4,
}


class ResumeReviewer:
    def __init__(self, rubric: ResumeRubricSource, resume: str, job_ad: str) -> None:
        self.rubric = rubric
        self.advice = rubric.advice
        self.lines = parse_resume(rubric, resume)
        # One line that names many skills is a list behind a verb, and proves nothing.
        self.statements = [
            line
            for line in self.lines
            if line.is_statement and len(self._list_skills(line)) <= MAX_SKILLS_PER_STATEMENT
        ]
        ad_text = CueText.parse_writing(job_ad)
        self.ad_skills = [skill for skill in rubric.skills if ad_text.contains(skill.cues)]
        self.expected_skills = [s for s in rubric.skills if s.is_core or s in self.ad_skills]
        self.named_skills = [skill for line in self.lines for skill in self._list_skills(line)]
        self.proven_skills = [s for line in self.statements for s in self._list_skills(line)]

    def review(self, finished_course_titles: Sequence[str]) -> ResumeFindings:
        comments = [
            *self._review_top(),
            *self._review_sections(),
            *self._review_target_role(),
            *self._review_statements(),
            *islice(self._review_claims(), MAX_VAGUE_CLAIM_COUNT),
            *self._review_skills(),
            *islice(self._review_former_careers(), MAX_EXAMPLE_COUNT),
            *self._review_courses(finished_course_titles),
        ]
        matched_count = sum(skill in self.named_skills for skill in self.ad_skills)
        ad_match = AdMatch(required_count=len(self.ad_skills), matched_count=matched_count)
        return ResumeFindings(
            score_pct=self._calculate_score_pct(comments),
            ad_match=ad_match if self.ad_skills else None,
            comments=comments,
        )

    def _list_skills(self, line: ResumeLine) -> list[ResumeSkill]:
        return [skill for skill in self.rubric.skills if line.cue_text.contains(skill.cues)]

    def _find_line(self, cues: str, lines: Sequence[ResumeLine]) -> ResumeLine | None:
        return next((line for line in lines if line.cue_text.contains(cues)), None)

    def _review_top(self) -> Iterator[ResumeComment]:
        if not any(line.has_contact_details for line in self.lines):
            yield ResumeComment(section="top", kind="no_contact", advice=self.advice.no_contact)
        if not any(LINK.search(line.text) for line in self.lines):
            yield ResumeComment(section="top", kind="no_link", advice=self.advice.no_link)
        if self._find_line(self.rubric.personal_details, self.lines):
            advice = self.advice.personal_details
            yield ResumeComment(section="top", kind="personal_details", advice=advice)
        if sum(len(line.cue_text.words) for line in self.lines) > MAX_WORD_COUNT:
            yield ResumeComment(section="top", kind="too_long", advice=self.advice.too_long)

    def _review_sections(self) -> Iterator[ResumeComment]:
        present_sections = {line.section for line in self.lines}
        for section, advice in self.advice.missing_section.items():
            if section not in present_sections:
                lesson_id = self.rubric.lesson if section == "projects" else None
                yield ResumeComment(
                    section=section, kind="missing_section", advice=advice, lesson_id=lesson_id
                )

    def _review_target_role(self) -> Iterator[ResumeComment]:
        opening_lines = [line for line in self.lines if line.section in ("top", "summary")]
        if line := self._find_line(self.rubric.target_role, opening_lines):
            yield _comment_on_line(line, "target_role", self.advice.target_role)
        else:
            advice = self.advice.no_target_role
            yield ResumeComment(section="summary", kind="no_target_role", advice=advice)

    def _review_statements(self) -> Iterator[ResumeComment]:
        for line in [line for line in self.statements if line.has_quantity][:MAX_EXAMPLE_COUNT]:
            yield _comment_on_line(line, "evidence", self.advice.evidence)
        uncounted_lines = [line for line in self.statements if not line.has_quantity]
        for line in list(filter(self._list_skills, uncounted_lines))[:MAX_EXAMPLE_COUNT]:
            yield _comment_on_line(line, "no_number", self.advice.no_number)
        job_lines = [line for line in self.lines if line.section == "experience"]
        if practice_line := self._find_line(PRACTICE_SHOP_NAME, job_lines):
            yield _comment_on_line(practice_line, "practice_as_job", self.advice.practice_as_job)

    def _review_claims(self) -> Iterator[ResumeComment]:
        """Comment once on each kind of claim, and once on each line."""
        lines = [line for line in self.lines if not (line.is_statement and line.has_quantity)]
        for claim in self.rubric.vague_claims:
            if line := self._find_line(claim.cues, lines):
                lines.remove(line)
                yield _comment_on_line(line, "vague_claim", claim.advice, claim.name)

    def _review_skills(self) -> Iterator[ResumeComment]:
        missing_skills = [skill for skill in self.expected_skills if skill not in self.named_skills]
        for skill in sorted(missing_skills, key=lambda skill: skill not in self.ad_skills):
            kind: CommentKind = "missing_skill"
            advice = self.advice.missing_skill
            if skill in self.ad_skills and skill.lesson:
                kind, advice = "missing_ad_skill", self.advice.missing_ad_skill
            elif skill in self.ad_skills:
                kind, advice = "untaught_ad_skill", self.advice.untaught_ad_skill
            yield ResumeComment(
                section="skills",
                kind=kind,
                subject=skill.name,
                advice=advice,
                lesson_id=skill.lesson,
            )
        unproven_skills = [
            skill
            for skill in self.expected_skills
            if skill in self.named_skills and skill not in self.proven_skills
        ]
        if unproven_skills and (line := self._find_line(unproven_skills[0].cues, self.lines)):
            names = ", ".join(skill.name for skill in unproven_skills)
            yield _comment_on_line(line, "unproven_skills", self.advice.unproven_skills, names)

    def _review_former_careers(self) -> Iterator[ResumeComment]:
        titles = [line for line in self.lines if not line.is_statement]
        job_titles = [line for line in titles if line.section == "experience"] or [
            line for line in titles if line.section in ("top", "summary")
        ]
        for career in self.rubric.former_careers:
            if line := self._find_line(career.cues, job_titles):
                job_titles.remove(line)
                yield _comment_on_line(line, "former_career", career.advice, career.name)

    def _review_courses(self, titles: Sequence[str]) -> Iterator[ResumeComment]:
        course_text = " ".join(
            line.text.casefold()
            for line in self.lines
            if line.section == "education" or APP_NAME in line.cue_text.words
        )
        for title in titles:
            if title.casefold() not in course_text:
                advice = self.advice.finished_course
                yield ResumeComment(
                    section="education", kind="finished_course", subject=title, advice=advice
                )

    def _calculate_score_pct(self, comments: Sequence[ResumeComment]) -> int:
        skill_weight = sum(
            1 if skill in self.proven_skills else LISTED_SKILL_WEIGHT
            for skill in self.expected_skills
            if skill in self.named_skills
        )
        evidence_count = len({line.text for line in self.statements if line.has_quantity})
        penalty = sum(PENALTIES.get(comment.kind, 0) for comment in comments)
        return round(
            SKILL_POINTS * skill_weight / max(len(self.expected_skills), 1)
            + EVIDENCE_POINTS * min(evidence_count / FULL_EVIDENCE_LINE_COUNT, 1)
            + max(PRESENTATION_POINTS - penalty, 0)
        )


def _comment_on_line(
    line: ResumeLine, kind: CommentKind, advice: str, subject: str = ""
) -> ResumeComment:
    """A review outlives its resume, so it never quotes a line with contact details."""
    quote = textwrap.shorten(line.text, MAX_QUOTE_LENGTH, placeholder="\u2026")
    return ResumeComment(
        section=line.section,
        kind=kind,
        subject=subject,
        quote=None if line.has_contact_details else quote,
        advice=advice,
    )

"""Interview questions and the resume rubric. Their files and documents share these schemas."""

from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from glowbug.content.schemas.fields import CUES_PATTERN, ContentId, ContentSchema, PlainText

# Comma-separated alternatives, as docs/career.md defines them.
Cues = Annotated[str, StringConstraints(strip_whitespace=True, pattern=CUES_PATTERN)]
ResumeSection = Literal["top", "summary", "skills", "projects", "experience", "education"]


class KeyPoint(ContentSchema):
    text: PlainText
    cues: Cues
    lesson: ContentId | None = Field(default=None, description="Overrides the question's lesson.")


class InterviewQuestion(ContentSchema):
    id: ContentId
    lesson: ContentId
    prompt: PlainText
    points: list[KeyPoint] = Field(min_length=3, max_length=5)
    follow_up: PlainText
    strong_answer: PlainText
    preview_answer: PlainText | None = Field(
        default=None, description="An imperfect answer, whose feedback every plan can read."
    )


class InterviewTopic(ContentSchema):
    id: ContentId
    title: PlainText
    order: int
    kind: Literal["technical", "behavioral"]
    icon: PlainText
    questions: list[InterviewQuestion] = Field(min_length=5)


class ResumeSkill(ContentSchema):
    name: PlainText
    cues: Cues
    lesson: ContentId | None = None
    is_core: bool = Field(default=False, description="Whether it is expected without a job ad.")


class ResumePattern(ContentSchema):
    name: PlainText
    cues: Cues
    advice: PlainText


class ResumeAdvice(ContentSchema):
    """The advice for each kind of comment that has no `ResumePattern`."""

    no_contact: PlainText
    no_link: PlainText
    personal_details: PlainText
    no_target_role: PlainText
    target_role: PlainText
    missing_section: dict[ResumeSection, PlainText]
    missing_skill: PlainText
    missing_ad_skill: PlainText
    untaught_ad_skill: PlainText
    unproven_skills: PlainText
    evidence: PlainText
    no_number: PlainText
    practice_as_job: PlainText
    finished_course: PlainText
    too_long: PlainText


class ResumeRubricSource(ContentSchema):
    lesson: ContentId
    headings: dict[ResumeSection, list[PlainText]]
    target_role: Cues
    personal_details: Cues
    action_verbs: Cues
    skills: list[ResumeSkill] = Field(min_length=1)
    vague_claims: list[ResumePattern]
    former_careers: list[ResumePattern]
    advice: ResumeAdvice
    preview_resume: PlainText

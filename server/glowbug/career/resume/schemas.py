"""Bodies of the resume endpoints."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from glowbug.career.coaching.schemas import Coaching
from glowbug.content.schemas.career import ResumeSection
from glowbug.core.schemas import Schema
from glowbug.core.text import StorableText

MAX_RESUME_LENGTH = 20_000

CommentKind = Literal[
    "no_contact",
    "no_link",
    "personal_details",
    "too_long",
    "missing_section",
    "no_target_role",
    "target_role",
    "missing_skill",
    "missing_ad_skill",
    "untaught_ad_skill",
    "unproven_skills",
    "evidence",
    "no_number",
    "vague_claim",
    "former_career",
    "practice_as_job",
    "finished_course",
]


class ResumeComment(Schema):
    section: ResumeSection
    kind: CommentKind
    subject: str = Field(default="", description="The skill, claim, career or course concerned.")
    quote: str | None = Field(default=None, description="A line of the resume.")
    advice: str
    lesson_id: str | None = None


class AdMatch(Schema):
    required_count: int
    matched_count: int


class ResumeFindings(Schema):
    score_pct: int
    ad_match: AdMatch | None = Field(description="Null if no job ad names a known skill.")
    comments: list[ResumeComment]


class ResumeReview(Schema):
    created_at: datetime
    id: UUID
    findings: ResumeFindings
    coaching: Coaching | None


class ResumeOverview(Schema):
    preview: ResumeFindings
    review: ResumeReview | None


class ResumeRequest(Schema):
    resume: StorableText = Field(min_length=1, max_length=MAX_RESUME_LENGTH)
    job_ad: StorableText = Field(max_length=MAX_RESUME_LENGTH)

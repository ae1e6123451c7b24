"""The chat model's comments, which add to a rubric's feedback and never change its score."""

from typing import Literal
from uuid import UUID

from pydantic import Field

from glowbug.core.schemas import Schema
from glowbug.core.text import StorableText


class CoachingPrompt(Schema):
    instructions: str
    learner_text: str
    reference_text: str = Field(description="The key points, or the job ad.")
    forbidden_cues: list[str] = Field(description="Skills that a comment must not bring up.")


class CoachingComment(Schema):
    quote: StorableText = Field(description="A few words, copied exactly from the learner's text.")
    advice: StorableText


class CoachingReply(Schema):
    comments: list[CoachingComment]


class Coaching(Schema):
    id: UUID
    status: Literal["pending", "ready", "failed"]
    comments: list[CoachingComment]
    is_reported: bool

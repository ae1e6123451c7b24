"""Bodies of the interview endpoints."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from glowbug.career.coaching.schemas import Coaching
from glowbug.content.schemas.fields import ContentId
from glowbug.core.schemas import Schema
from glowbug.core.text import StorableText

MAX_ANSWER_LENGTH = 4000

AnswerForm = Literal["sentences", "keyword_list", "too_short", "skipped"]
PointStatus = Literal["covered", "named", "missed"]


class PointResult(Schema):
    text: str
    status: PointStatus = Field(description="`named` is a mention outside a sentence: no score.")
    lesson_id: str


class AnswerFeedback(Schema):
    form: AnswerForm
    points: list[PointResult]
    score_pct: int
    follow_up: str
    strong_answer: str


class GradedAnswer(Schema):
    text: str
    feedback: AnswerFeedback


class InterviewTurn(Schema):
    topic_title: str
    prompt: str
    answer: GradedAnswer | None = None
    coaching: Coaching | None = None


class RoundSummary(Schema):
    id: UUID
    topic_title: str | None = Field(description="Null for a round of mixed topics.")
    created_at: datetime
    question_count: int
    answer_count: int
    score_pct: int | None = Field(description="The share of points covered, once finished.")


class InterviewRound(RoundSummary):
    turns: list[InterviewTurn]


class TopicSummary(Schema):
    id: str
    title: str
    icon: str
    question_count: int


class InterviewOverview(Schema):
    topics: list[TopicSummary]
    preview: InterviewTurn
    rounds: list[RoundSummary] = Field(description="Newest first.")


class StartRoundRequest(Schema):
    topic_id: ContentId | None


class AnswerRequest(Schema):
    text: StorableText = Field(max_length=MAX_ANSWER_LENGTH, description="Empty to skip.")

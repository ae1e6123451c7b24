"""Requests, responses and sync records of the mock exam."""

from datetime import datetime
from typing import Annotated, Literal

from pydantic import AwareDatetime, Field, StringConstraints

from glowbug.content.schemas.fields import ContentId
from glowbug.content.schemas.lessons import Question
from glowbug.core.schemas import Schema
from glowbug.progress.schemas import UuidKey
from glowbug.sync.record_type import BaseChange, BaseRecord

MAX_QUESTION_COUNT = 40

ExamStatus = Literal["running", "submitted", "expired"]
OpaqueId = Annotated[
    str, StringConstraints(pattern=r"^[0-9]{1,2}$"), Field(description="A position, from 1.")
]


class UnmarkedOption(Schema):
    id: OpaqueId
    text: str


class UnmarkedQuestion(Schema):
    """A question without anything that points to its answer."""

    id: OpaqueId
    prompt: str
    evidence: str | None
    options: list[UnmarkedOption]


class MarkedQuestion(Question):
    """A question as it was drawn: its own ID and those of its options are opaque."""

    item_id: ContentId = Field(description="The question's ID in the content store.")
    content_version: str = Field(description="The version of the document that holds it.")
    lesson_id: ContentId
    module_id: ContentId
    module_title: str

    @property
    def correct_option_id(self) -> str:
        return next(option.id for option in self.options if option.correct)


class ExamAnswer(Schema):
    option_id: OpaqueId | None
    is_flagged: bool
    updated_at: AwareDatetime


class ExamAnswers(Schema):
    by_question_id: dict[OpaqueId, ExamAnswer] = Field(max_length=MAX_QUESTION_COUNT)


class Exam(Schema):
    course_id: str
    status: ExamStatus
    started_at: datetime
    duration_min: int
    pass_mark: int
    score_pct: int | None = Field(description="Null while the exam is running.")
    questions: list[UnmarkedQuestion] = Field(description="Empty once the exam is finished.")


class ExamRecord(BaseRecord):
    """The key is the exam's ID."""

    type: Literal["exam"] = "exam"
    data: Exam


class ExamAnswersRecord(BaseRecord):
    """The key is the exam's ID."""

    type: Literal["examAnswers"] = "examAnswers"
    data: ExamAnswers


class ExamAnswersChange(BaseChange):
    type: Literal["examAnswers"]
    key: UuidKey
    data: ExamAnswers


class StartExamRequest(Schema):
    course_id: ContentId


class ExamResult(Schema):
    questions: list[MarkedQuestion]
    answers: ExamAnswers


class ExamResponse(Schema):
    record: ExamRecord
    result: ExamResult | None = Field(description="Null while the exam is running.")
    server_time: datetime

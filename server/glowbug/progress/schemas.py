"""The data of the `attempt`, `taskSummary` and `lessonProgress` record types."""

from datetime import date
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AwareDatetime, Field, StringConstraints

from glowbug.content.schemas.fields import ContentId
from glowbug.core.schemas import Schema
from glowbug.sync.record_type import BaseChange, BaseRecord

MAX_ANSWER_ITEM_COUNT = 10
MAX_ANSWER_ITEM_LENGTH = 2000

ContentVersion = Annotated[str, StringConstraints(min_length=1, max_length=64)]
AnswerItem = Annotated[str, StringConstraints(max_length=MAX_ANSWER_ITEM_LENGTH)]
UuidKey = Annotated[
    str, StringConstraints(pattern=r"^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$")
]


class Attempt(Schema):
    lesson_id: ContentId
    task_id: ContentId
    run_id: UUID
    content_version: ContentVersion = Field(description="The version of the lesson on screen.")
    answer: list[AnswerItem] = Field(max_length=MAX_ANSWER_ITEM_COUNT)
    local_date: date


class AttemptChange(BaseChange):
    """Push attempts in the order in which they were made: a task's first one is scored."""

    type: Literal["attempt"]
    key: UuidKey
    data: Attempt

    @property
    def lesson_id(self) -> str:
        return self.data.lesson_id


class TaskSummary(Schema):
    attempt_count: int
    last_correct_on: date | None
    last_wrong_on: date | None


class TaskSummaryRecord(BaseRecord):
    type: Literal["taskSummary"] = "taskSummary"
    data: TaskSummary


class LessonPosition(Schema):
    """The part of a lesson's progress that a device writes."""

    run_id: UUID
    content_version: ContentVersion
    last_step_id: ContentId
    finished_on: date | None = Field(description="The local date on which the run was finished.")
    updated_at: AwareDatetime


class LessonProgress(LessonPosition):
    first_attempts: dict[str, bool] = Field(
        description="Whether the first attempt in the run `runId` was correct, by task ID."
    )
    completed: bool
    score_pct: int = Field(description="The best score of a finished run; 0 until `completed`.")


class LessonProgressChange(BaseChange):
    type: Literal["lessonProgress"]
    key: ContentId
    data: LessonPosition

    @property
    def lesson_id(self) -> str:
        return self.key


class LessonProgressRecord(BaseRecord):
    type: Literal["lessonProgress"] = "lessonProgress"
    data: LessonProgress

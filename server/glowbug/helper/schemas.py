"""Bodies of the helper endpoints."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from glowbug.core.schemas import Schema
from glowbug.core.text import validate_storable_text
from glowbug.helper.context import ReplyKind
from glowbug.progress.schemas import MAX_ANSWER_ITEM_COUNT, AnswerItem

MAX_MESSAGE_LENGTH = 2000

MessageText = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_MESSAGE_LENGTH),
    AfterValidator(validate_storable_text),
]


class HelperMessageRequest(Schema):
    id: UUID = Field(description="Repeat it in a retry, which then returns the first reply.")
    text: MessageText
    attempt: list[AnswerItem] | None = Field(
        default=None,
        max_length=MAX_ANSWER_ITEM_COUNT,
        description="The last answer checked on screen. Without it, the last synced one is used.",
    )
    shown_hint_count: int = Field(default=0, ge=0, le=3)


class HelperSource(Schema):
    lesson_id: str
    step_id: str
    title: str


class HelperExchange(Schema):
    id: UUID
    question: str
    reply: str = Field(description="Markdown.")
    reply_kind: ReplyKind
    source: HelperSource | None
    is_reported: bool


class HelperAllowance(Schema):
    limit: int
    remaining_count: int
    resets_at: datetime


class HelperConversation(Schema):
    exchanges: list[HelperExchange] = Field(description="The latest 100, oldest first.")
    allowance: HelperAllowance

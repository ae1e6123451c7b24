"""The `reviewResult` record type: answers given outside a lesson run, which no score uses."""

from collections.abc import Sequence
from datetime import date
from typing import Literal

from glowbug.content.schemas.fields import ContentId
from glowbug.core.schemas import Schema
from glowbug.sync.context import PushContext
from glowbug.sync.errors import FutureDateError
from glowbug.sync.record_type import BaseChange, BaseRecord, RecordType


class ReviewResult(Schema):
    last_correct_on: date | None
    last_wrong_on: date | None


class ReviewResultRecord(BaseRecord):
    """The key is the ID of a task or question."""

    type: Literal["reviewResult"] = "reviewResult"
    data: ReviewResult


class ReviewResultChange(BaseChange):
    type: Literal["reviewResult"]
    key: ContentId
    data: ReviewResult


def get_latest_date(*dates: date | None) -> date | None:
    return max(filter(None, dates), default=None)


def merge_results(first: ReviewResult, second: ReviewResult) -> ReviewResult:
    return ReviewResult(
        last_correct_on=get_latest_date(first.last_correct_on, second.last_correct_on),
        last_wrong_on=get_latest_date(first.last_wrong_on, second.last_wrong_on),
    )


async def apply_review_results(context: PushContext, changes: Sequence[ReviewResultChange]) -> None:
    latest_date = context.latest_allowed_date
    for change in changes:
        answered_on = get_latest_date(change.data.last_correct_on, change.data.last_wrong_on)
        if answered_on and answered_on > latest_date:
            message = f"dates must be {latest_date} or earlier, got {answered_on}"
            context.reject_change(change, FutureDateError(message))
            continue
        record = context.get_record(ReviewResultRecord, change.key)
        result = merge_results(record.data, change.data) if record else change.data
        context.put_record(ReviewResultRecord(key=change.key, data=result))


REVIEW_RESULT_RECORD_TYPE = RecordType(
    record_class=ReviewResultRecord,
    change_class=ReviewResultChange,
    apply_changes=apply_review_results,
)

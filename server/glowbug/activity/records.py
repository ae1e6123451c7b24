"""The `activityDay` record type. The app derives the streak from these records."""

from collections.abc import Sequence
from datetime import date
from typing import Literal, Self

from pydantic import model_validator

from glowbug.core.schemas import Schema
from glowbug.sync.context import PushContext
from glowbug.sync.errors import FutureDateError
from glowbug.sync.record_type import BaseChange, BaseRecord, RecordType


class ActivityDay(Schema):
    date: date


class ActivityDayRecord(BaseRecord):
    type: Literal["activityDay"] = "activityDay"
    data: ActivityDay


class ActivityDayChange(BaseChange):
    type: Literal["activityDay"]
    data: ActivityDay

    @model_validator(mode="after")
    def validate_key(self) -> Self:
        if self.key != self.data.date.isoformat():
            raise ValueError(f"key must equal data.date ({self.data.date}), got {self.key!r}")
        return self


async def apply_activity_days(context: PushContext, changes: Sequence[ActivityDayChange]) -> None:
    latest_date = context.latest_allowed_date
    for change in changes:
        if change.data.date > latest_date:
            message = f"date must be {latest_date} or earlier, got {change.data.date}"
            context.reject_change(change, FutureDateError(message))
        elif context.get_record(ActivityDayRecord, change.key) is None:
            context.put_record(ActivityDayRecord(key=change.key, data=change.data))


ACTIVITY_DAY_RECORD_TYPE = RecordType(
    record_class=ActivityDayRecord,
    change_class=ActivityDayChange,
    apply_changes=apply_activity_days,
)

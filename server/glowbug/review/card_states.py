"""The `cardState` record type. The app schedules cards, and the latest edit wins."""

from collections.abc import Sequence
from datetime import date
from typing import Literal

from pydantic import AwareDatetime, Field

from glowbug.content.schemas.fields import ContentId
from glowbug.core.schemas import Schema
from glowbug.sync.context import PushContext
from glowbug.sync.record_type import BaseChange, BaseRecord, RecordType


class CardState(Schema):
    ease: float = Field(ge=1.3, le=2.5)
    interval_days: int = Field(ge=0, le=365)
    due_on: date | None = Field(
        description="The local due date. Null after the card's only grade was undone."
    )
    reps: int = Field(ge=0)
    lapses: int = Field(ge=0)
    updated_at: AwareDatetime


class CardStateRecord(BaseRecord):
    type: Literal["cardState"] = "cardState"
    data: CardState


class CardStateChange(BaseChange):
    type: Literal["cardState"]
    key: ContentId
    data: CardState


async def apply_card_states(context: PushContext, changes: Sequence[CardStateChange]) -> None:
    for change in changes:
        updated_at = context.clamp_timestamp(change.data.updated_at)
        record = context.get_record(CardStateRecord, change.key)
        if record is None or updated_at >= record.data.updated_at:
            state = change.data.model_copy(update={"updated_at": updated_at})
            context.put_record(CardStateRecord(key=change.key, data=state))


CARD_STATE_RECORD_TYPE = RecordType(
    record_class=CardStateRecord, change_class=CardStateChange, apply_changes=apply_card_states
)

"""The `drillBest` record type: a learner's best round of a drill."""

from collections.abc import Sequence
from typing import Literal

from pydantic import Field

from glowbug.content.schemas.fields import ContentId
from glowbug.core.schemas import Schema
from glowbug.sync.context import PushContext
from glowbug.sync.record_type import BaseChange, BaseRecord, RecordType

ROUND_SIZE = 10


class DrillScore(Schema):
    correct_count: int = Field(ge=0, le=ROUND_SIZE, description="Correct first attempts.")
    duration_seconds: int = Field(ge=0)


class DrillBestRecord(BaseRecord):
    """The key is the drill's ID."""

    type: Literal["drillBest"] = "drillBest"
    data: DrillScore


class DrillBestChange(BaseChange):
    type: Literal["drillBest"]
    key: ContentId
    data: DrillScore


def select_best_score(*scores: DrillScore) -> DrillScore:
    return max(scores, key=lambda score: (score.correct_count, -score.duration_seconds))


async def apply_drill_bests(context: PushContext, changes: Sequence[DrillBestChange]) -> None:
    for change in changes:
        record = context.get_record(DrillBestRecord, change.key)
        score = select_best_score(record.data, change.data) if record else change.data
        context.put_record(DrillBestRecord(key=change.key, data=score))


DRILL_BEST_RECORD_TYPE = RecordType(
    record_class=DrillBestRecord, change_class=DrillBestChange, apply_changes=apply_drill_bests
)

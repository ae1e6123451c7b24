"""The `problemReport` record type, which only goes up."""

import re
from collections.abc import Sequence
from typing import Literal

from pydantic import Field
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from glowbug.content.models import ContentRelease
from glowbug.content.schemas.fields import ContentId
from glowbug.core.schemas import Schema
from glowbug.problem_reports.models import StoredProblemReport
from glowbug.progress.errors import UnknownContentError
from glowbug.progress.schemas import ContentVersion, UuidKey
from glowbug.sync.context import PushContext
from glowbug.sync.record_type import BaseChange, RecordType

MAX_COMMENT_LENGTH = 2000
# A drill's items have no IDs, so a report names the drill and the item's position.
DRILL_ITEM_ID = re.compile(r"(drill\.[a-z0-9-]+)\.\d+")


class ProblemReport(Schema):
    item_id: ContentId = Field(description="The ID of a task or question.")
    content_version: ContentVersion = Field(description="The version of the lesson on screen.")
    reason: Literal["wrongAnswer", "unclear", "typo", "other"]
    comment: str = Field(max_length=MAX_COMMENT_LENGTH)


class ProblemReportChange(BaseChange):
    type: Literal["problemReport"]
    key: UuidKey
    data: ProblemReport


async def apply_problem_reports(
    context: PushContext, changes: Sequence[ProblemReportChange]
) -> None:
    statement = select(ContentRelease.item_ids).where(ContentRelease.is_current)
    item_ids = set(await context.session.scalar(statement) or [])
    rows = []
    for change in changes:
        drill_match = DRILL_ITEM_ID.fullmatch(change.data.item_id)
        if (drill_match[1] if drill_match else change.data.item_id) in item_ids:
            identity = {"user_id": context.user.id, "id": change.key}
            rows.append({**identity, **dict(change.data), "created_at": context.now})
        else:
            message = f"The current release has no item {change.data.item_id!r}."
            context.reject_change(change, UnknownContentError(message))
    if rows:
        await context.session.execute(insert(StoredProblemReport).on_conflict_do_nothing(), rows)


PROBLEM_REPORT_RECORD_TYPE = RecordType(
    change_class=ProblemReportChange, apply_changes=apply_problem_reports
)

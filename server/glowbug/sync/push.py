"""Applying a batch of changes."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, text
from sqlalchemy.ext.asyncio import AsyncSession

from glowbug.accounts.errors import AccountDeletedError
from glowbug.accounts.sessions import AuthenticatedUser
from glowbug.sync.context import PushContext
from glowbug.sync.errors import InvalidChangeError
from glowbug.sync.models import AppliedChange
from glowbug.sync.record_type import BaseChange
from glowbug.sync.registry import RECORD_TYPES
from glowbug.sync.schemas import ChangeResult, MalformedChange, PushResponse

STORED_TYPE_NAMES = {
    entry.record_class.get_type_name() for entry in RECORD_TYPES if entry.record_class
}

# The user's row lock serializes an account's pushes: a merge never reads a stale record.
LOCK_USER_AND_CLAIM_CHANGES = text("""
    WITH account AS (
        SELECT id FROM users WHERE id = :user_id FOR NO KEY UPDATE
    ), claimed AS (
        INSERT INTO sync_applied_changes (user_id, change_id)
        SELECT id, unnest(CAST(:change_ids AS uuid[])) FROM account
        ON CONFLICT DO NOTHING
        RETURNING change_id
    )
    SELECT ARRAY(SELECT change_id FROM claimed) FROM account
""")


async def apply_push(
    session: AsyncSession,
    user: AuthenticatedUser,
    changes: Sequence[BaseChange | MalformedChange],
) -> PushResponse:
    valid_changes = [change for change in changes if isinstance(change, BaseChange)]
    new_changes = await claim_new_changes(session, user.id, valid_changes)

    context = PushContext(session, user)
    await context.load_records(
        (change.type, change.key) for change in valid_changes if change.type in STORED_TYPE_NAMES
    )
    for record_type in RECORD_TYPES:
        typed_changes = [
            change for change in new_changes if type(change) is record_type.change_class
        ]
        if typed_changes and record_type.apply_changes:
            await record_type.apply_changes(context, typed_changes)
    records = await context.save_records()
    await release_changes(session, user.id, list(context.rejections))

    results = [build_change_result(context, change) for change in changes]
    return PushResponse.model_validate(
        {"results": results, "records": records, "server_time": context.now}
    )


async def claim_new_changes(
    session: AsyncSession, user_id: UUID, changes: Sequence[BaseChange]
) -> list[BaseChange]:
    """Lock the user, mark `changes` as applied, and return those that were not applied before."""
    changes_by_id = {change.change_id: change for change in changes}
    result = await session.execute(
        LOCK_USER_AND_CLAIM_CHANGES, {"user_id": user_id, "change_ids": list(changes_by_id)}
    )
    row = result.one_or_none()
    if row is None:
        raise AccountDeletedError
    claimed_ids = set(row[0])
    return [change for change_id, change in changes_by_id.items() if change_id in claimed_ids]


async def release_changes(session: AsyncSession, user_id: UUID, change_ids: list[UUID]) -> None:
    """Unmark rejected changes, so that a retry is evaluated again instead of acknowledged."""
    if change_ids:
        await session.execute(
            delete(AppliedChange).where(
                AppliedChange.user_id == user_id, AppliedChange.change_id.in_(change_ids)
            )
        )


def build_change_result(context: PushContext, change: BaseChange | MalformedChange) -> ChangeResult:
    error = (
        InvalidChangeError(change.message)
        if isinstance(change, MalformedChange)
        else context.rejections.get(change.change_id)
    )
    if error is None:
        return ChangeResult(change_id=str(change.change_id), status="accepted")
    return ChangeResult(change_id=str(change.change_id), status="rejected", error=error.to_body())

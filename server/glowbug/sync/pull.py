"""Reading the records written after a cursor."""

import re
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Any, Self
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from glowbug.accounts.sessions import AuthenticatedUser
from glowbug.core.database import Database
from glowbug.sync.models import StoredRecord, SyncCheckpoint
from glowbug.sync.schemas import PullResponse

PAGE_SIZE = 500
# A device whose cursor names an older checkpoint pulls from zero.
CHECKPOINT_RETENTION = timedelta(days=90)
CURSOR_PATTERN = re.compile(r"([0-9a-f]{32})\.([0-9]{1,18})")


@dataclass(frozen=True)
class Cursor:
    checkpoint_id: UUID
    version: int

    @classmethod
    def parse(cls, text: str) -> Self | None:
        match = CURSOR_PATTERN.fullmatch(text)
        return cls(UUID(match[1]), int(match[2])) if match else None

    def __str__(self) -> str:
        return f"{self.checkpoint_id.hex}.{self.version}"


async def read_page(
    database: Database, user: AuthenticatedUser, cursor_text: str | None
) -> PullResponse:
    start_version = await resolve_cursor(database, user, cursor_text) if cursor_text else 0
    records = await read_records_after(database, user, start_version or 0)
    has_more = len(records) == PAGE_SIZE and records[-1]["version"] < user.sync_version
    end_version = records[-1]["version"] if has_more else user.sync_version
    return PullResponse.model_validate(
        {
            "records": records,
            "cursor": str(Cursor(user.sync_checkpoint_id, end_version)),
            "has_more": has_more,
            "is_reset": start_version is None,
            "server_time": datetime.now(UTC),
        }
    )


async def resolve_cursor(
    database: Database, user: AuthenticatedUser, cursor_text: str
) -> int | None:
    """Return the cursor's version, or None if it is not from this account's history."""
    cursor = Cursor.parse(cursor_text)
    if cursor is None or cursor.version > user.sync_version:
        return None
    if cursor.checkpoint_id == user.sync_checkpoint_id:
        return cursor.version
    async with database.connect_autocommit() as connection:
        checkpoint_id = await connection.scalar(
            select(SyncCheckpoint.id).where(
                SyncCheckpoint.user_id == user.id, SyncCheckpoint.id == cursor.checkpoint_id
            )
        )
    return None if checkpoint_id is None else cursor.version


async def read_records_after(
    database: Database, user: AuthenticatedUser, version: int
) -> list[dict[str, Any]]:
    if version == user.sync_version:
        return []
    # The upper bound leaves writes made since authentication, and their checkpoint, to the
    # next pull.
    statement = (
        select(StoredRecord.type, StoredRecord.key, StoredRecord.data, StoredRecord.version)
        .where(
            StoredRecord.user_id == user.id,
            StoredRecord.version > version,
            StoredRecord.version <= user.sync_version,
        )
        .order_by(StoredRecord.version)
        .limit(PAGE_SIZE)
    )
    async with database.connect_autocommit() as connection:
        result = await connection.execute(statement)
    return [dict(row) for row in result.mappings()]


async def delete_expired_checkpoints(session: AsyncSession) -> None:
    cutoff = datetime.now(UTC) - CHECKPOINT_RETENTION
    await session.execute(delete(SyncCheckpoint).where(SyncCheckpoint.created_at < cutoff))

"""Reading and writing the records table."""

from collections.abc import Collection, Sequence
from datetime import UTC, datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from glowbug.core.notifications import NOTIFICATION_CHANNEL
from glowbug.sync.record_type import BaseRecord

RecordId = tuple[str, str]
"""A record's type and key."""

# Array parameters keep the SQL the same for any number of records, so it is prepared once.
# LIMIT forces one lookup per key, where a join could scan all of a large account's records.
SELECT_RECORDS = text("""
    SELECT type, key, data, version
    FROM unnest(CAST(:types AS text[]), CAST(:keys AS text[])) AS requested (type, key),
    LATERAL (
        SELECT data, version FROM sync_records
        WHERE user_id = :user_id AND type = requested.type AND key = requested.key
        LIMIT 1
    ) AS stored
""")

# The UPDATE holds the user's row lock until commit, so version order equals commit order.
WRITE_RECORDS = text("""
    WITH account AS (
        UPDATE users
        SET sync_version = sync_version + :record_count, sync_checkpoint_id = :checkpoint_id
        WHERE id = :user_id
        RETURNING id, sync_version - :record_count AS previous_version
    ), checkpoint AS (
        INSERT INTO sync_checkpoints (user_id, id, created_at)
        SELECT id, :checkpoint_id, :now FROM account
    ), written AS (
        INSERT INTO sync_records (user_id, type, key, data, version)
        SELECT id, type, key, CAST(data AS jsonb), previous_version + ordinal
        FROM account, unnest(CAST(:types AS text[]), CAST(:keys AS text[]), CAST(:data AS text[]))
            WITH ORDINALITY AS record (type, key, data, ordinal)
        ON CONFLICT (user_id, type, key)
        DO UPDATE SET data = excluded.data, version = excluded.version
    )
    SELECT previous_version, pg_notify(:channel, CAST(id AS text)) FROM account
""")


async def read_records(
    session: AsyncSession, user_id: UUID, record_ids: Collection[RecordId]
) -> list[dict[str, Any]]:
    """Return the existing records among `record_ids`, unvalidated."""
    result = await session.execute(
        SELECT_RECORDS,
        {
            "user_id": user_id,
            "types": [type_name for type_name, _ in record_ids],
            "keys": [key for _, key in record_ids],
        },
    )
    return [dict(row) for row in result.mappings()]


async def write_records(
    session: AsyncSession, user_id: UUID, records: Sequence[BaseRecord]
) -> None:
    """Store `records`, set each one's `version`, and announce them when `session` commits."""
    if not records:
        return
    result = await session.execute(
        WRITE_RECORDS,
        {
            "user_id": user_id,
            "checkpoint_id": uuid4(),
            "now": datetime.now(UTC),
            "channel": NOTIFICATION_CHANNEL,
            "record_count": len(records),
            "types": [record.type for record in records],
            "keys": [record.key for record in records],
            "data": [record.data.model_dump_json() for record in records],
        },
    )
    for version, record in enumerate(records, start=result.scalar_one() + 1):
        record.version = version

"""What a record type's `apply_changes` works with."""

from collections.abc import Iterable
from datetime import UTC, date, datetime, timedelta
from typing import Any, TypeVar
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from glowbug.accounts.sessions import AuthenticatedUser
from glowbug.core.errors import ApiError
from glowbug.sync.record_type import BaseChange, BaseRecord
from glowbug.sync.records import RecordId, read_records, write_records

RecordT = TypeVar("RecordT", bound=BaseRecord)


class PushContext:
    """One push's view of an account's records, under the user's row lock.

    Handlers read and write in memory, and `save_records` stores the outcome in one statement.
    The record with each change's own type and key is already loaded.
    """

    def __init__(self, session: AsyncSession, user: AuthenticatedUser) -> None:
        self.session = session
        self.user = user
        self.now = datetime.now(UTC)
        self.rejections: dict[UUID, ApiError] = {}
        self._stored_rows: dict[RecordId, dict[str, Any] | None] = {}
        self._modified_records: dict[RecordId, BaseRecord] = {}

    @property
    def latest_allowed_date(self) -> date:
        """Tomorrow in the account's time zone, which covers a device that has moved east."""
        return self.now.astimezone(ZoneInfo(self.user.timezone)).date() + timedelta(days=1)

    def clamp_timestamp(self, timestamp: datetime) -> datetime:
        """Keep a device with a fast clock from winning every later conflict."""
        return min(timestamp, self.now)

    def clamp_date(self, local_date: date) -> date:
        """Date work from a device with a wrong calendar today, so that the work is not lost."""
        latest_date = self.latest_allowed_date
        return local_date if local_date <= latest_date else latest_date - timedelta(days=1)

    def reject_change(self, change: BaseChange, error: ApiError) -> None:
        """Answer `change` with `error`. Call this before writing anything for it."""
        self.rejections[change.change_id] = error

    async def load_records(self, record_ids: Iterable[RecordId]) -> None:
        """Load the given (type, key) pairs for `get_record`, in at most one statement."""
        missing_ids = set(record_ids) - self._stored_rows.keys()
        if not missing_ids:
            return
        self._stored_rows |= dict.fromkeys(missing_ids)
        for row in await read_records(self.session, self.user.id, missing_ids):
            self._stored_rows[row["type"], row["key"]] = row

    def get_record(self, record_class: type[RecordT], key: str) -> RecordT | None:
        """Return a loaded record, including this push's edits, or None if it does not exist."""
        record_id = (record_class.get_type_name(), key)
        record = self._modified_records.get(record_id) or self._stored_rows[record_id]
        return None if record is None else record_class.model_validate(record)

    def put_record(self, record: BaseRecord) -> None:
        self._modified_records[record.type, record.key] = record

    async def save_records(self) -> list[BaseRecord | dict[str, Any]]:
        """Store the modified records, and return the current state of all that were touched."""
        await write_records(self.session, self.user.id, list(self._modified_records.values()))
        current_records = self._stored_rows | self._modified_records
        return [record for record in current_records.values() if record is not None]

"""Tables of the sync protocol."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from glowbug.accounts.models import User
from glowbug.core.database import Base


class StoredRecord(Base):
    """The current state of one record. `version` is unique within the account."""

    __tablename__ = "sync_records"
    __table_args__ = (Index(None, "user_id", "version"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    type: Mapped[str] = mapped_column(primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    data: Mapped[dict[str, Any]]
    version: Mapped[int] = mapped_column(BigInteger)


class AppliedChange(Base):
    """The ID of an accepted change, which makes a repeated push a no-op."""

    __tablename__ = "sync_applied_changes"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    change_id: Mapped[UUID] = mapped_column(primary_key=True)


class SyncCheckpoint(Base):
    """The random ID of one write to an account's records.

    A cursor names the latest checkpoint at the time of its pull. Restoring a backup removes
    the later checkpoints, which exposes their cursors even after the versions are reused.
    """

    __tablename__ = "sync_checkpoints"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    created_at: Mapped[datetime]

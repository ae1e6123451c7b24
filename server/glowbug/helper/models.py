"""Helper conversations and daily allowances."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from glowbug.accounts.models import User
from glowbug.core.database import Base
from glowbug.helper.context import ReplyKind


class StoredExchange(Base):
    """A learner's message with its reply. One row, so that neither exists without the other."""

    __tablename__ = "helper_exchanges"
    __table_args__ = (Index(None, "user_id", "task_id", "created_at"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    # Chosen by the client, which makes a retry idempotent.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    task_id: Mapped[str]
    question: Mapped[str]
    reply: Mapped[str]
    reply_kind: Mapped[ReplyKind] = mapped_column(Text)
    source_lesson_id: Mapped[str | None]
    source_step_id: Mapped[str | None]
    source_title: Mapped[str | None]
    created_at: Mapped[datetime]
    reported_at: Mapped[datetime | None]


class StoredAllowance(Base):
    __tablename__ = "helper_allowances"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    used_count: Mapped[int]
    resets_at: Mapped[datetime]

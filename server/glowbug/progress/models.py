"""The log of attempts."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from glowbug.accounts.models import User
from glowbug.core.database import Base


class StoredAttempt(Base):
    __tablename__ = "attempts"
    # Scoring reads only this index, which has one entry per task of a run.
    __table_args__ = (
        Index(
            "ix_attempts_first_in_run",
            "user_id",
            "run_id",
            "lesson_id",
            "task_id",
            unique=True,
            postgresql_where=text("is_first"),
        ),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    lesson_id: Mapped[str]
    task_id: Mapped[str]
    run_id: Mapped[UUID]
    content_version: Mapped[str]
    answer: Mapped[list[str]] = mapped_column(JSONB)
    correct: Mapped[bool]
    is_first: Mapped[bool]
    local_date: Mapped[date]
    created_at: Mapped[datetime]

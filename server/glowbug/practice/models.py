"""The tables of a learner's practice. The app generates the IDs, so a retry stores no copy."""

from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from glowbug.accounts.models import User
from glowbug.core.database import Base
from glowbug.practice.schemas import FixStatus


class BugReportRow(Base):
    __tablename__ = "bug_reports"
    __table_args__ = (UniqueConstraint("user_id", "matched_defect_id"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    scenario_id: Mapped[str]
    title: Mapped[str]
    steps: Mapped[str]
    expected: Mapped[str]
    actual: Mapped[str]
    severity: Mapped[str]
    environment: Mapped[str]
    review: Mapped[dict[str, Any]]
    """A serialized ReportReview."""

    # These two are NULL unless the report is confirmed.
    matched_defect_id: Mapped[str | None]
    fix_status: Mapped[FixStatus | None] = mapped_column(Text)

    created_at: Mapped[datetime] = mapped_column(default=lambda: datetime.now(UTC))


class TestCaseRow(Base):
    __tablename__ = "test_cases"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    scenario_id: Mapped[str]
    requirement_id: Mapped[str]
    title: Mapped[str]
    preconditions: Mapped[str]
    steps: Mapped[str]
    expected: Mapped[str]
    status: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=lambda: datetime.now(UTC))


class RevealedHintRow(Base):
    __tablename__ = "revealed_hints"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    defect_id: Mapped[str] = mapped_column(primary_key=True)
    hint_index: Mapped[int] = mapped_column(primary_key=True)

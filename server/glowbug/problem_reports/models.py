"""The table of problem reports."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from glowbug.accounts.models import User
from glowbug.core.database import Base


class StoredProblemReport(Base):
    __tablename__ = "problem_reports"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    item_id: Mapped[str]
    content_version: Mapped[str]
    reason: Mapped[str]
    comment: Mapped[str]
    created_at: Mapped[datetime]
    resolved_at: Mapped[datetime | None]

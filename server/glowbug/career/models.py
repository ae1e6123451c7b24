"""The tables of the interview simulator and the resume review."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from glowbug.accounts.models import User
from glowbug.core.database import Base


class InterviewRoundRow(Base):
    __tablename__ = "interview_rounds"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    topic_title: Mapped[str | None]
    state: Mapped[dict[str, Any]]
    """A serialized RoundState."""

    created_at: Mapped[datetime]


class ResumeReviewRow(Base):
    """An account's latest review. It quotes single lines and never holds the resume."""

    __tablename__ = "resume_reviews"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), unique=True)
    findings: Mapped[dict[str, Any]]
    """A serialized ResumeFindings."""

    created_at: Mapped[datetime]


class CoachingJobRow(Base):
    """A request for the chat model's comments on one answer or one resume."""

    __tablename__ = "coaching_jobs"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    round_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(InterviewRoundRow.id, ondelete="CASCADE"), index=True
    )
    question_index: Mapped[int | None]
    review_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(ResumeReviewRow.id, ondelete="CASCADE"), index=True
    )
    # SQL NULL once the job has ended, whatever its outcome: this is what erases a resume.
    prompt: Mapped[str | None]
    """A serialized CoachingPrompt."""

    reply: Mapped[str | None]
    """A serialized CoachingReply."""

    attempt_count: Mapped[int]
    due_at: Mapped[datetime | None] = mapped_column(index=True)
    created_at: Mapped[datetime]
    reported_at: Mapped[datetime | None]

"""Mock exams and their answer keys."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from glowbug.accounts.models import User
from glowbug.core.database import Base
from glowbug.exams.schemas import ExamAnswers, ExamStatus, MarkedQuestion


class ExamAnswerKey(Base):
    """A copy of the drawn questions, so that a publish cannot change an exam.

    It is a table of its own, so that the learner's own rows hold no correct answer.
    """

    __tablename__ = "exam_answer_keys"

    exam_id: Mapped[UUID] = mapped_column(
        ForeignKey("exam_sessions.id", ondelete="CASCADE"), primary_key=True
    )
    questions: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)


class ExamSession(Base):
    """Write a row only while holding its user's row lock."""

    __tablename__ = "exam_sessions"
    __table_args__ = (
        Index(
            "ix_exam_sessions_running",
            "user_id",
            "course_id",
            unique=True,
            postgresql_where=text("status = 'running'"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    course_id: Mapped[str]
    status: Mapped[ExamStatus] = mapped_column(Text)
    started_at: Mapped[datetime]
    duration_min: Mapped[int]
    deadline: Mapped[datetime]
    pass_mark: Mapped[int]
    answers: Mapped[dict[str, Any]]
    score_pct: Mapped[int | None]

    answer_key: Mapped[ExamAnswerKey] = relationship(lazy="selectin")

    def parse_questions(self) -> list[MarkedQuestion]:
        return [MarkedQuestion.model_validate(item) for item in self.answer_key.questions]

    def parse_answers(self) -> ExamAnswers:
        return ExamAnswers(by_question_id=self.answers)

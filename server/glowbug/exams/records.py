"""The `exam` and `examAnswers` record types, through which a running exam works offline."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from glowbug.core.errors import InvalidRequestError, NotFoundError
from glowbug.exams.answers import merge_answers
from glowbug.exams.models import ExamSession
from glowbug.exams.schemas import (
    Exam,
    ExamAnswersChange,
    ExamAnswersRecord,
    ExamRecord,
    UnmarkedQuestion,
)
from glowbug.sync.context import PushContext
from glowbug.sync.record_type import RecordType


async def load_exam(session: AsyncSession, user_id: UUID, exam_id: UUID) -> ExamSession:
    exam = await session.scalar(select(ExamSession).filter_by(user_id=user_id, id=exam_id))
    if exam is None:
        raise NotFoundError(f"The account has no exam with the ID {exam_id}.")
    return exam


def build_exam_record(exam: ExamSession) -> ExamRecord:
    questions = exam.answer_key.questions if exam.status == "running" else []
    data = Exam(
        course_id=exam.course_id,
        status=exam.status,
        started_at=exam.started_at,
        duration_min=exam.duration_min,
        pass_mark=exam.pass_mark,
        score_pct=exam.score_pct,
        # Validation drops every key that UnmarkedQuestion does not declare.
        questions=[UnmarkedQuestion.model_validate(question) for question in questions],
    )
    return ExamRecord(key=str(exam.id), data=data)


def build_answers_record(exam: ExamSession) -> ExamAnswersRecord:
    return ExamAnswersRecord(key=str(exam.id), data=exam.parse_answers())


async def apply_exam_answers(context: PushContext, changes: Sequence[ExamAnswersChange]) -> None:
    for change in changes:
        try:
            exam = await load_exam(context.session, context.user.id, UUID(change.key))
            merge_answers(exam, change.data, context.now)
        except (NotFoundError, InvalidRequestError) as error:
            context.reject_change(change, error)
            continue
        context.put_record(build_answers_record(exam))
        if exam.status == "expired":
            context.put_record(build_exam_record(exam))


EXAM_RECORD_TYPE = RecordType(record_class=ExamRecord)
EXAM_ANSWERS_RECORD_TYPE = RecordType(
    record_class=ExamAnswersRecord, change_class=ExamAnswersChange, apply_changes=apply_exam_answers
)

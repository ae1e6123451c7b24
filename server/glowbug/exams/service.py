"""Starting, reading, submitting and expiring mock exams."""

from datetime import UTC, datetime, timedelta
from math import ceil
from random import SystemRandom
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from glowbug.accounts.models import User
from glowbug.accounts.service import lock_user
from glowbug.content.schemas.catalog import Course
from glowbug.content.service import read_course
from glowbug.exams.answers import calculate_exam_score, merge_answers
from glowbug.exams.models import ExamAnswerKey, ExamSession
from glowbug.exams.records import build_answers_record, build_exam_record, load_exam
from glowbug.exams.schemas import ExamAnswers, ExamRecord, ExamResponse, ExamResult
from glowbug.exams.selection import draw_questions, read_candidates
from glowbug.review.results import ReviewResultRecord
from glowbug.sync.records import read_records, write_records

MINUTES_PER_QUESTION = 1.5


async def start_exam(session: AsyncSession, user_id: UUID, course_id: str) -> ExamResponse:
    """Return the course's running exam, or else a new one."""
    await lock_user(session, user_id)
    now = datetime.now(UTC)
    running_exam = await session.scalar(
        select(ExamSession).filter_by(user_id=user_id, course_id=course_id, status="running")
    )
    if running_exam and now < running_exam.deadline:
        return await _build_response(session, running_exam)
    if running_exam:
        await _finish_exam(session, running_exam, now)
    exam = await _create_exam(session, user_id, await read_course(session, course_id))
    return await _build_response(session, exam)


async def read_exam(session: AsyncSession, user_id: UUID, exam_id: UUID) -> ExamResponse:
    await lock_user(session, user_id)
    exam = await load_exam(session, user_id, exam_id)
    now = datetime.now(UTC)
    if exam.status == "running" and now >= exam.deadline:
        await _finish_exam(session, exam, now)
    return await _build_response(session, exam)


async def submit_exam(
    session: AsyncSession, user_id: UUID, exam_id: UUID, answers: ExamAnswers
) -> ExamResponse:
    await lock_user(session, user_id)
    exam = await load_exam(session, user_id, exam_id)
    now = datetime.now(UTC)
    merge_answers(exam, answers, now)
    if exam.status != "submitted":
        await _finish_exam(session, exam, now)
    return await _build_response(session, exam)


async def finish_overdue_exams(session: AsyncSession) -> None:
    """Score the running exams whose deadline has passed. A locked user waits for the next run."""
    now = datetime.now(UTC)
    is_overdue = (ExamSession.status == "running") & (ExamSession.deadline <= now)
    user_ids = await session.scalars(
        select(User.id)
        .where(User.id.in_(select(ExamSession.user_id).where(is_overdue)))
        .with_for_update(key_share=True, skip_locked=True)
    )
    exams = await session.scalars(
        select(ExamSession).where(is_overdue, ExamSession.user_id.in_(user_ids.all()))
    )
    for exam in exams.all():
        await _finish_exam(session, exam, now)


async def _read_seen_item_ids(session: AsyncSession, user_id: UUID, course: Course) -> set[str]:
    """Return the IDs of the questions in earlier exams, and of the answered test questions."""
    earlier_exams = await session.scalars(
        select(ExamSession).filter_by(user_id=user_id, course_id=course.id)
    )
    item_ids = {question.item_id for exam in earlier_exams for question in exam.parse_questions()}
    result_ids = [
        (ReviewResultRecord.get_type_name(), question_id)
        for module in course.modules
        for lesson in module.lessons
        for question_id in lesson.question_ids
    ]
    return item_ids | {row["key"] for row in await read_records(session, user_id, result_ids)}


async def _create_exam(session: AsyncSession, user_id: UUID, course: Course) -> ExamSession:
    candidates = await read_candidates(session, course)
    seen_item_ids = await _read_seen_item_ids(session, user_id, course)
    questions = draw_questions(candidates, seen_item_ids, SystemRandom())
    duration_min = ceil(len(questions) * MINUTES_PER_QUESTION)
    started_at = datetime.now(UTC)
    exam = ExamSession(
        id=uuid4(),
        user_id=user_id,
        course_id=course.id,
        status="running",
        started_at=started_at,
        duration_min=duration_min,
        deadline=started_at + timedelta(minutes=duration_min),
        pass_mark=course.pass_mark,
        answers={},
        score_pct=None,
        answer_key=ExamAnswerKey(questions=[item.model_dump(mode="json") for item in questions]),
    )
    session.add(exam)
    await write_records(session, user_id, [build_exam_record(exam)])
    return exam


async def _finish_exam(session: AsyncSession, exam: ExamSession, now: datetime) -> None:
    exam.status = "submitted" if now < exam.deadline else "expired"
    exam.score_pct = calculate_exam_score(exam)
    records = [build_exam_record(exam), build_answers_record(exam)]
    await write_records(session, exam.user_id, records)


async def _build_response(session: AsyncSession, exam: ExamSession) -> ExamResponse:
    record_id = (ExamRecord.get_type_name(), str(exam.id))
    [row] = await read_records(session, exam.user_id, [record_id])
    result = None
    if exam.status != "running":
        result = ExamResult(questions=exam.parse_questions(), answers=exam.parse_answers())
    return ExamResponse(
        record=ExamRecord.model_validate(row), result=result, server_time=datetime.now(UTC)
    )

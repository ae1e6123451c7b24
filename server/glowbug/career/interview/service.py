"""Interview rounds."""

from datetime import UTC, datetime
from uuid import UUID, uuid4

from anyio import to_thread
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from glowbug.career.coaching.prompts import build_answer_prompt
from glowbug.career.coaching.service import Coach, describe_job
from glowbug.career.interview import schemas
from glowbug.career.interview.grading import grade_answer
from glowbug.career.interview.selection import select_questions
from glowbug.career.models import CoachingJobRow, InterviewRoundRow
from glowbug.content.schemas.career import InterviewQuestion
from glowbug.content.schemas.documents import INTERVIEW_BANK_ID, InterviewBank
from glowbug.content.service import read_document
from glowbug.core.errors import NotFoundError
from glowbug.core.schemas import Schema
from glowbug.progress.scoring import calculate_score_pct

MAX_ROUND_COUNT = 100


class StoredTurn(Schema):
    topic_title: str
    # A copy, so that a content update changes no round.
    question: InterviewQuestion
    answer: schemas.GradedAnswer | None = None


class RoundState(Schema):
    turns: list[StoredTurn]


async def read_overview(session: AsyncSession, user_id: UUID) -> schemas.InterviewOverview:
    bank = await _read_bank(session)
    summaries = [_summarize_round(row) for row in await _list_rounds(session, user_id)]
    return schemas.InterviewOverview(
        topics=[
            schemas.TopicSummary(
                id=topic.id, title=topic.title, icon=topic.icon, question_count=len(topic.questions)
            )
            for topic in bank.topics
        ],
        preview=next(
            schemas.InterviewTurn(
                topic_title=topic.title,
                prompt=question.prompt,
                answer=_build_answer(question, question.preview_answer),
            )
            for topic in bank.topics
            for question in topic.questions
            if question.preview_answer
        ),
        rounds=[summary for summary in summaries if summary.answer_count > 0],
    )


async def start_round(
    session: AsyncSession, user_id: UUID, topic_id: str | None
) -> schemas.InterviewRound:
    bank = await _read_bank(session)
    topics = [topic for topic in bank.topics if topic_id in (None, topic.id)]
    if not topics:
        raise NotFoundError(f"No interview topic has the ID {topic_id!r}.")
    past_rows = await _list_rounds(session, user_id)
    latest_scores = {
        turn.question.id: turn.answer.feedback.score_pct
        for past_row in reversed(past_rows)
        for turn in _parse_turns(past_row)
        if turn.answer
    }
    for oldest_row in past_rows[MAX_ROUND_COUNT - 1 :]:
        await session.delete(oldest_row)
    turns = [
        StoredTurn(topic_title=topic.title, question=question)
        for topic, question in select_questions(topics, latest_scores)
    ]
    row = InterviewRoundRow(
        id=uuid4(),
        user_id=user_id,
        topic_title=topics[0].title if topic_id else None,
        state=RoundState(turns=turns).model_dump(mode="json"),
        created_at=datetime.now(UTC),
    )
    session.add(row)
    return await _describe_round(session, row)


async def read_round(
    session: AsyncSession, user_id: UUID, round_id: UUID
) -> schemas.InterviewRound:
    return await _describe_round(session, await _lock_round(session, user_id, round_id))


async def answer_question(
    session: AsyncSession, coach: Coach, round_id: UUID, index: int, text: str
) -> schemas.InterviewRound:
    """Grade `text`. The first answer to a question stands, so a retry changes nothing."""
    row = await _lock_round(session, coach.user_id, round_id)
    turns = _parse_turns(row)
    if not 0 <= index < len(turns):
        raise NotFoundError(f"The round has no question at index {index}.")
    turn = turns[index]
    if turn.answer is None:
        turn.answer = await to_thread.run_sync(_build_answer, turn.question, text.strip())
        row.state = RoundState(turns=turns).model_dump(mode="json")
        if turn.answer.feedback.form != "skipped":
            prompt = build_answer_prompt(turn.question, turn.answer.text)
            await coach.request_comments(prompt, round_id=row.id, question_index=index)
    return await _describe_round(session, row)


async def delete_round(session: AsyncSession, user_id: UUID, round_id: UUID) -> None:
    await session.execute(delete(InterviewRoundRow).filter_by(user_id=user_id, id=round_id))


async def _read_bank(session: AsyncSession) -> InterviewBank:
    document = await read_document(session, "interviewBank", INTERVIEW_BANK_ID)
    return InterviewBank.model_validate_json(document.body)


async def _list_rounds(session: AsyncSession, user_id: UUID) -> list[InterviewRoundRow]:
    statement = select(InterviewRoundRow).filter_by(user_id=user_id)
    return list(await session.scalars(statement.order_by(InterviewRoundRow.created_at.desc())))


async def _lock_round(session: AsyncSession, user_id: UUID, round_id: UUID) -> InterviewRoundRow:
    statement = select(InterviewRoundRow).filter_by(user_id=user_id, id=round_id)
    row = await session.scalar(statement.with_for_update())
    if row is None:
        raise NotFoundError(f"No interview round has the ID {round_id}.")
    return row


def _build_answer(question: InterviewQuestion, text: str) -> schemas.GradedAnswer:
    return schemas.GradedAnswer(text=text, feedback=grade_answer(question, text))


def _parse_turns(row: InterviewRoundRow) -> list[StoredTurn]:
    return RoundState.model_validate(row.state).turns


def _summarize_round(row: InterviewRoundRow) -> schemas.RoundSummary:
    turns = _parse_turns(row)
    answers = [turn.answer for turn in turns if turn.answer]
    statuses = [point.status for answer in answers for point in answer.feedback.points]
    is_finished = len(answers) == len(turns)
    return schemas.RoundSummary(
        id=row.id,
        topic_title=row.topic_title,
        created_at=row.created_at,
        question_count=len(turns),
        answer_count=len(answers),
        score_pct=calculate_score_pct(statuses.count("covered"), len(statuses))
        if is_finished
        else None,
    )


async def _describe_round(session: AsyncSession, row: InterviewRoundRow) -> schemas.InterviewRound:
    jobs = await session.scalars(select(CoachingJobRow).filter_by(round_id=row.id))
    coaching_by_index = {job.question_index: describe_job(job) for job in jobs}
    turns = [
        schemas.InterviewTurn(
            topic_title=turn.topic_title,
            prompt=turn.question.prompt,
            answer=turn.answer,
            coaching=coaching_by_index.get(index),
        )
        for index, turn in enumerate(_parse_turns(row))
    ]
    return schemas.InterviewRound(**dict(_summarize_round(row)), turns=turns)

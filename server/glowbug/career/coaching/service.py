"""The API's side of coaching jobs."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from glowbug.career.coaching.schemas import Coaching, CoachingPrompt, CoachingReply
from glowbug.career.models import CoachingJobRow
from glowbug.core.errors import NotFoundError
from glowbug.core.settings import ChatModelSettings
from glowbug.language_model.service import get_permitted_model

JOB_LIFETIME = timedelta(minutes=5)


@dataclass(frozen=True)
class Coach:
    session: AsyncSession
    settings: ChatModelSettings
    user_id: UUID
    notify_worker: Callable[[], None]

    async def request_comments(
        self,
        prompt: CoachingPrompt,
        *,
        round_id: UUID | None = None,
        question_index: int | None = None,
        review_id: UUID | None = None,
    ) -> None:
        """Store a job, unless the server has no model or the user has not consented."""
        if await get_permitted_model(self.session, self.settings, self.user_id) is None:
            return
        now = datetime.now(UTC)
        job = CoachingJobRow(
            id=uuid4(),
            user_id=self.user_id,
            round_id=round_id,
            question_index=question_index,
            review_id=review_id,
            prompt=prompt.model_dump_json(),
            attempt_count=0,
            due_at=now,
            created_at=now,
        )
        self.session.add(job)
        self.notify_worker()


def end_job(job: CoachingJobRow, reply: CoachingReply | None) -> None:
    """Erase the learner's text. A `reply` without comments is a failure, like None."""
    job.prompt = None
    job.due_at = None
    job.reply = reply.model_dump_json() if reply and reply.comments else None


def has_expired(job: CoachingJobRow) -> bool:
    return datetime.now(UTC) - job.created_at > JOB_LIFETIME


def describe_job(job: CoachingJobRow) -> Coaching:
    """Also end an expired job, so that a stopped worker leaves no reader waiting."""
    if job.prompt and has_expired(job):
        end_job(job, None)
    return Coaching(
        id=job.id,
        status="ready" if job.reply else "pending" if job.prompt else "failed",
        comments=CoachingReply.model_validate_json(job.reply).comments if job.reply else [],
        is_reported=job.reported_at is not None,
    )


async def report_comments(session: AsyncSession, user_id: UUID, job_id: UUID) -> None:
    job = await session.get(CoachingJobRow, job_id)
    if job is None or job.user_id != user_id or job.reply is None:
        raise NotFoundError(f"No coaching comments have the ID {job_id}.")
    job.reported_at = job.reported_at or datetime.now(UTC)


async def list_reported_jobs(session: AsyncSession) -> list[CoachingJobRow]:
    statement = select(CoachingJobRow).where(CoachingJobRow.reported_at.is_not(None))
    return list(await session.scalars(statement.order_by(CoachingJobRow.reported_at)))

"""The worker's side of coaching jobs. Their state is in `coaching_jobs`, not in the broker."""

import logging
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from glowbug.career.coaching.prompts import filter_comments
from glowbug.career.coaching.schemas import CoachingPrompt, CoachingReply
from glowbug.career.coaching.service import end_job, has_expired
from glowbug.career.models import CoachingJobRow
from glowbug.core.database import open_session
from glowbug.core.model_server import ModelServerError
from glowbug.core.settings import WorkerSettings
from glowbug.language_model.client import ChatModel
from glowbug.language_model.service import get_permitted_model

COACHING_TASK_NAME = "glowbug.worker.run_coaching"
MODEL_TIMEOUT_SECONDS = 60
# Longer than the timeout: a job becomes due again only if its worker has died.
LEASE_DURATION = timedelta(seconds=90)
RETRY_DELAY = timedelta(seconds=20)
MAX_ATTEMPT_COUNT = 2

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class ClaimedJob:
    id: UUID
    prompt: CoachingPrompt
    model: ChatModel


async def run_due_jobs(settings: WorkerSettings) -> None:
    while job := await claim_job(settings):
        await _store_outcome(settings, job.id, await _request_reply(job))


async def claim_job(settings: WorkerSettings) -> ClaimedJob | None:
    """Lease the oldest due job, and end those before it that must not run."""
    now = datetime.now(UTC)
    statement = (
        select(CoachingJobRow)
        .where(CoachingJobRow.due_at <= now)
        .order_by(CoachingJobRow.due_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    async with open_session(settings) as session:
        while job := await session.scalar(statement):
            # Consent can be withdrawn while a job waits.
            model = await get_permitted_model(session, settings, job.user_id)
            can_run = job.attempt_count < MAX_ATTEMPT_COUNT and not has_expired(job)
            if model and job.prompt and can_run:
                job.attempt_count += 1
                job.due_at = now + LEASE_DURATION
                return ClaimedJob(job.id, CoachingPrompt.model_validate_json(job.prompt), model)
            end_job(job, None)
    return None


async def _request_reply(job: ClaimedJob) -> CoachingReply | None:
    content = job.prompt.model_dump_json(include={"learner_text", "reference_text"})
    try:
        reply = await job.model.generate_object(
            CoachingReply,
            job.prompt.instructions,
            [{"role": "user", "content": content}],
            timeout_seconds=MODEL_TIMEOUT_SECONDS,
        )
    except ModelServerError as error:
        logger.warning("Coaching job %s failed: %s", job.id, str(error))
        return None
    return filter_comments(job.prompt, reply)


async def _store_outcome(
    settings: WorkerSettings, job_id: UUID, reply: CoachingReply | None
) -> None:
    async with open_session(settings) as session:
        job = await session.get(CoachingJobRow, job_id, with_for_update=True)
        if job is None or job.prompt is None:
            return
        if reply is None and job.attempt_count < MAX_ATTEMPT_COUNT:
            job.due_at = datetime.now(UTC) + RETRY_DELAY
        else:
            end_job(job, reply)

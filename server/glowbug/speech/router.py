"""Speech to text, for every plan."""

from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, UploadFile

from glowbug.accounts.dependencies import CurrentUser
from glowbug.accounts.errors import AUTHENTICATION_ERRORS
from glowbug.core.dependencies import AppDatabase, AppSettings, DatabaseSession
from glowbug.core.errors import (
    InvalidRequestError,
    NotFoundError,
    PayloadTooLargeError,
    RateLimitedError,
    describe_errors,
)
from glowbug.core.rate_limits import ClientRateLimiter, RateLimit
from glowbug.speech import service
from glowbug.speech.schemas import Transcription

MAX_RECORDING_MEGABYTES = 5
MAX_UPLOADS_PER_WINDOW = 30
UPLOAD_WINDOW = timedelta(minutes=10)

router = APIRouter(prefix="/transcriptions", tags=["speech"])


@router.post(
    "",
    status_code=202,
    responses=describe_errors(
        *AUTHENTICATION_ERRORS, PayloadTooLargeError, InvalidRequestError, RateLimitedError
    ),
)
async def create_transcription(
    recording: UploadFile,
    user: CurrentUser,
    rate_limiter: ClientRateLimiter,
    session: DatabaseSession,
    database: AppDatabase,
    settings: AppSettings,
    background_tasks: BackgroundTasks,
) -> Transcription:
    """Start transcribing an m4a, WebM or WAV file of up to 60 s and 5 MB. Poll for the result."""
    await rate_limiter.enforce(
        RateLimit("transcription", MAX_UPLOADS_PER_WINDOW, UPLOAD_WINDOW, subject=str(user.id))
    )
    transcription = await service.create_transcription(session, user.id)
    background_tasks.add_task(
        service.run_transcription, database, settings, transcription.id, await recording.read()
    )
    return transcription


@router.get(
    "/{id}", responses=describe_errors(*AUTHENTICATION_ERRORS, NotFoundError, InvalidRequestError)
)
async def get_transcription(id: UUID, user: CurrentUser, session: DatabaseSession) -> Transcription:
    return await service.read_transcription(session, user.id, id)

"""Transcription jobs. They run on the API host, so that audio is never queued or backed up."""

import asyncio
import logging
from datetime import UTC, datetime, timedelta
from pathlib import Path
from uuid import UUID, uuid4

import aiofiles.tempfile
from sqlalchemy import delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from glowbug.core.database import Database
from glowbug.core.errors import NotFoundError
from glowbug.core.settings import Settings
from glowbug.speech.errors import TranscriptionError
from glowbug.speech.models import StoredTranscription
from glowbug.speech.schemas import Transcription
from glowbug.speech.transcribe import transcribe_recording

JOB_TIMEOUT = timedelta(minutes=2)
RETENTION = timedelta(minutes=10)

logger = logging.getLogger(__name__)


async def create_transcription(session: AsyncSession, user_id: UUID) -> Transcription:
    transcription_id = uuid4()
    session.add(
        StoredTranscription(id=transcription_id, user_id=user_id, created_at=datetime.now(UTC))
    )
    return Transcription(id=transcription_id)


async def run_transcription(
    database: Database, settings: Settings, transcription_id: UUID, recording: bytes
) -> None:
    statement = update(StoredTranscription).where(StoredTranscription.id == transcription_id)
    try:
        async with (
            asyncio.timeout(JOB_TIMEOUT.total_seconds()),
            aiofiles.tempfile.NamedTemporaryFile(prefix="glowbug-recording-") as file,
        ):
            await file.write(recording)
            await file.flush()
            text = await transcribe_recording(settings, Path(str(file.name)))
        statement = statement.values(text=text)
    except TranscriptionError as error:
        statement = statement.values(error_code=error.code)
    except Exception:
        logger.exception("Transcription failed")
        statement = statement.values(error_code="transcription_failed")
    async with database.begin_session() as session:
        await session.execute(statement)


async def read_transcription(
    session: AsyncSession, user_id: UUID, transcription_id: UUID
) -> Transcription:
    row = await session.get(StoredTranscription, transcription_id)
    if row is None or row.user_id != user_id:
        raise NotFoundError(f"No transcription has the ID {transcription_id}.")
    is_pending = row.text is None and row.error_code is None
    # A job that outlives its timeout ended with the worker that ran it.
    if is_pending and datetime.now(UTC) - row.created_at > JOB_TIMEOUT:
        return Transcription(id=row.id, error_code="transcription_failed")
    return Transcription(id=row.id, text=row.text, error_code=row.error_code)


async def delete_expired_transcriptions(session: AsyncSession) -> None:
    cutoff = datetime.now(UTC) - RETENTION
    await session.execute(
        delete(StoredTranscription).where(StoredTranscription.created_at < cutoff)
    )

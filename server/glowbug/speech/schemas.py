"""Bodies of the transcription endpoints."""

from uuid import UUID

from glowbug.core.schemas import Schema
from glowbug.speech.errors import TranscriptionErrorCode


class Transcription(Schema):
    """Pending while both `text` and `errorCode` are null."""

    id: UUID
    text: str | None = None
    error_code: TranscriptionErrorCode | None = None

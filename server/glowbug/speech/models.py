"""The state of a transcription, which any API worker can report."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from glowbug.accounts.models import User
from glowbug.core.database import Base
from glowbug.speech.errors import TranscriptionErrorCode


class StoredTranscription(Base):
    """Pending while both `text` and `error_code` are NULL."""

    __tablename__ = "transcriptions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    text: Mapped[str | None]
    error_code: Mapped[TranscriptionErrorCode | None] = mapped_column(Text)
    created_at: Mapped[datetime]

"""Each user's decision on sending their text to the chat model."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from glowbug.accounts.models import User
from glowbug.core.database import Base


class ModelConsent(Base):
    __tablename__ = "model_consents"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    is_granted: Mapped[bool]
    decided_at: Mapped[datetime]

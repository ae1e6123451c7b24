"""The table of codes, which is also the queue of unsent mail."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from glowbug.accounts.models import User
from glowbug.core.database import Base

CodePurpose = Literal["password_reset", "email_verification", "account_deletion"]


class EmailCode(Base):
    """Only the requester learns `id`, so nobody else can use up the code's attempts."""

    __tablename__ = "email_codes"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    purpose: Mapped[CodePurpose] = mapped_column(Text)
    # NULL until the worker generates the code, which is therefore never stored or queued.
    code_hash: Mapped[str | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]
    # NULL once the mail server has accepted the message.
    next_send_at: Mapped[datetime | None]

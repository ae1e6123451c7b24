"""The identities that open accounts."""

from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from glowbug.accounts.models import User
from glowbug.core.database import Base

Provider = Literal["apple", "google"]


class Identity(Base):
    __tablename__ = "identities"

    provider: Mapped[Provider] = mapped_column(Text, primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    # Apple only. It is kept so that a deletion can revoke it, as Apple requires.
    refresh_token: Mapped[str | None]


class PendingRevocation(Base):
    """The Apple refresh token of a deleted account, until Apple confirms its revocation."""

    __tablename__ = "pending_revocations"

    refresh_token: Mapped[str] = mapped_column(primary_key=True)

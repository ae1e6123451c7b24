from datetime import date
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from glowbug.core.database import Base


class CertificateHolder(Base):
    """The personal part of a certificate. It is deleted with the account."""

    __tablename__ = "certificate_holders"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    course_id: Mapped[str] = mapped_column(primary_key=True)
    certificate_id: Mapped[UUID] = mapped_column(ForeignKey("certificates.id"), unique=True)
    name_on_cert: Mapped[str]


class Certificate(Base):
    """The course is described as it was at issue, so that a content update changes nothing."""

    __tablename__ = "certificates"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    code: Mapped[str] = mapped_column(unique=True)
    course_title: Mapped[str]
    topics: Mapped[list[str]] = mapped_column(ARRAY(Text))
    pass_mark: Mapped[int]
    score_pct: Mapped[int]
    issued_on: Mapped[date]
    revoked: Mapped[bool] = mapped_column(default=False)

    holder: Mapped[CertificateHolder | None] = relationship(lazy="joined")

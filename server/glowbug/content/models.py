"""Tables of the content store. Rows are only added, apart from `ContentRelease.is_current`."""

from datetime import UTC, datetime

from sqlalchemy import ARRAY, ForeignKey, ForeignKeyConstraint, Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from glowbug.accounts.models import PLAN_COLUMN_TYPE
from glowbug.accounts.plans import Plan
from glowbug.core.database import Base


class DocumentVersion(Base):
    """One version of a document. `body` is the JSON that the API sends, byte for byte."""

    __tablename__ = "content_documents"

    kind: Mapped[str] = mapped_column(primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    version: Mapped[str] = mapped_column(primary_key=True)
    required_plan: Mapped[Plan] = mapped_column(PLAN_COLUMN_TYPE)
    body: Mapped[str]


class StoredImage(Base):
    __tablename__ = "content_images"

    digest: Mapped[str] = mapped_column(primary_key=True)
    data: Mapped[bytes]


class ContentRelease(Base):
    __tablename__ = "content_releases"
    __table_args__ = (Index(None, "is_current", unique=True, postgresql_where=text("is_current")),)

    id: Mapped[int] = mapped_column(primary_key=True)
    version: Mapped[str]
    catalog: Mapped[str]
    item_ids: Mapped[list[str]] = mapped_column(ARRAY(Text))
    published_at: Mapped[datetime] = mapped_column(default=lambda: datetime.now(UTC))
    # The release that was current when this one was published: the target of a rollback.
    replaced_release_id: Mapped[int | None] = mapped_column(ForeignKey("content_releases.id"))
    is_current: Mapped[bool] = mapped_column(default=False)


class ReleaseDocument(Base):
    """The version that a document has in a release."""

    __tablename__ = "content_release_documents"
    __table_args__ = (
        ForeignKeyConstraint(
            ["kind", "id", "version"],
            [DocumentVersion.kind, DocumentVersion.id, DocumentVersion.version],
        ),
    )

    release_id: Mapped[int] = mapped_column(ForeignKey(ContentRelease.id), primary_key=True)
    kind: Mapped[str] = mapped_column(primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    version: Mapped[str]

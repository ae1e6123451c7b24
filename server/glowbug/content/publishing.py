"""Publishing and rolling back. Each takes effect when the caller's transaction commits."""

from collections.abc import Sequence

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from glowbug.content.errors import ReleaseRefusedError
from glowbug.content.models import ContentRelease, DocumentVersion, ReleaseDocument, StoredImage
from glowbug.content.release.build import Release
from glowbug.games.service import schedule_pool

RELEASE_LOCK_NAME = "content_release"


async def publish_release(
    session: AsyncSession, release: Release, *, allow_removal: bool = False
) -> ContentRelease:
    """Store `release` and make it current, unless an identical release already is."""
    current = await _lock_current_release(session)
    if current and current.version == release.catalog.version:
        return current
    if current and not allow_removal:
        _validate_item_ids(current, release)

    stored = ContentRelease(
        version=release.catalog.version,
        catalog=release.catalog.model_dump_json(),
        item_ids=release.item_ids,
        replaced_release_id=current.id if current else None,
    )
    session.add(stored)
    await session.flush()
    await _store_documents(session, stored.id, release)
    if release.images_by_digest:
        await session.execute(
            insert(StoredImage).on_conflict_do_nothing(),
            [{"digest": digest, "data": data} for digest, data in release.images_by_digest.items()],
        )
    await _set_current_release(session, stored)
    return stored


async def roll_back_release(session: AsyncSession, release_id: int | None = None) -> ContentRelease:
    """Make `release_id` current. The default is the release that the current one replaced."""
    current = await _lock_current_release(session)
    if release_id is None:
        if current is None or current.replaced_release_id is None:
            raise ReleaseRefusedError("There is no earlier release to roll back to.")
        release_id = current.replaced_release_id
    target = await session.get(ContentRelease, release_id)
    if target is None:
        raise ReleaseRefusedError(f"Release {release_id} does not exist.")
    await _set_current_release(session, target)
    return target


async def list_releases(session: AsyncSession) -> Sequence[ContentRelease]:
    return (await session.scalars(select(ContentRelease).order_by(ContentRelease.id))).all()


async def _lock_current_release(session: AsyncSession) -> ContentRelease | None:
    # An advisory lock, because before the first publish there is no row to lock.
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(RELEASE_LOCK_NAME))))
    releases = await session.scalars(select(ContentRelease).where(ContentRelease.is_current))
    return releases.one_or_none()


def _validate_item_ids(current: ContentRelease, release: Release) -> None:
    removed_ids = sorted(set(current.item_ids) - set(release.item_ids))
    if removed_ids:
        raise ReleaseRefusedError(
            f"Learners' data can refer to these IDs of release {current.id}, which the files no "
            f"longer hold: {', '.join(removed_ids)}. Restore the items with 'retired: true'."
        )


async def _store_documents(session: AsyncSession, release_id: int, release: Release) -> None:
    keys = [
        document.model_dump(include={"kind", "id", "version"}) for document, _ in release.documents
    ]
    await session.execute(
        insert(DocumentVersion).on_conflict_do_nothing(),
        [
            {**key, "required_plan": plan, "body": document.model_dump_json()}
            for key, (document, plan) in zip(keys, release.documents, strict=True)
        ],
    )
    await session.execute(
        insert(ReleaseDocument), [{**key, "release_id": release_id} for key in keys]
    )


async def _set_current_release(session: AsyncSession, release: ContentRelease) -> None:
    # Two statements, because the unique index is checked row by row.
    await session.execute(
        update(ContentRelease).where(ContentRelease.is_current).values(is_current=False)
    )
    await session.execute(
        update(ContentRelease).where(ContentRelease.id == release.id).values(is_current=True)
    )
    await schedule_pool(session)

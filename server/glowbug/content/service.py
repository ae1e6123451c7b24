"""Reading the content store. No worker caches which release is current."""

from collections.abc import Collection
from dataclasses import dataclass

from sqlalchemy import select, text
from sqlalchemy.ext.asyncio import AsyncSession

from glowbug.accounts.plans import Plan
from glowbug.content.errors import ContentNotPublishedError
from glowbug.content.models import ContentRelease, DocumentVersion, ReleaseDocument, StoredImage
from glowbug.content.schemas.catalog import Catalog, Course
from glowbug.content.schemas.documents import Lesson
from glowbug.content.schemas.tasks import Task
from glowbug.core.errors import NotFoundError

LessonKey = tuple[str, str]
"""A lesson's ID and version."""

SELECT_LESSON_VERSIONS = text("""
    SELECT id, version, required_plan, body
    FROM unnest(CAST(:ids AS text[]), CAST(:versions AS text[])) AS requested (id, version)
    JOIN content_documents USING (id, version)
    WHERE kind = 'lesson'
""")


@dataclass(frozen=True)
class LessonVersion:
    required_plan: Plan
    tasks_by_id: dict[str, Task]


# A version is the hash of its lesson and plan, so an entry is never stale.
_lesson_version_cache: dict[LessonKey, LessonVersion] = {}


async def read_catalog(session: AsyncSession) -> tuple[str, str]:
    """Return the current catalog's version and JSON."""
    result = await session.execute(
        select(ContentRelease.version, ContentRelease.catalog).where(ContentRelease.is_current)
    )
    row = result.one_or_none()
    if row is None:
        raise ContentNotPublishedError
    return row.version, row.catalog


async def read_course(session: AsyncSession, course_id: str) -> Course:
    _, catalog_json = await read_catalog(session)
    for course in Catalog.model_validate_json(catalog_json).courses:
        if course.id == course_id:
            return course
    raise NotFoundError(f"The current release has no course with the ID {course_id!r}.")


async def read_document(session: AsyncSession, kind: str, document_id: str) -> DocumentVersion:
    """Return a document of the current release. The caller enforces its `required_plan`."""
    document = await session.scalar(
        select(DocumentVersion)
        .join(ReleaseDocument)
        .join(ContentRelease)
        .where(
            ContentRelease.is_current,
            ReleaseDocument.kind == kind,
            ReleaseDocument.id == document_id,
        )
    )
    if document is None:
        raise NotFoundError(f"The current release has no {kind} with the ID {document_id!r}.")
    return document


async def read_image(session: AsyncSession, digest: str) -> bytes:
    image = await session.get(StoredImage, digest)
    if image is None:
        raise NotFoundError(f"No image has the digest {digest!r}.")
    return image.data


async def read_lesson_versions(
    session: AsyncSession, keys: Collection[LessonKey]
) -> dict[LessonKey, LessonVersion]:
    """Return those of `keys` that any release has published."""
    missing_keys = [key for key in keys if key not in _lesson_version_cache]
    if missing_keys:
        ids, versions = zip(*missing_keys, strict=True)
        result = await session.execute(SELECT_LESSON_VERSIONS, {"ids": ids, "versions": versions})
        for row in result:
            lesson = Lesson.model_validate_json(row.body)
            _lesson_version_cache[row.id, row.version] = LessonVersion(
                Plan(row.required_plan), lesson.tasks_by_id
            )
    return {key: _lesson_version_cache[key] for key in keys if key in _lesson_version_cache}

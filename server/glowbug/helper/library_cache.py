"""One worker's index of the current release."""

import asyncio

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from glowbug.content.errors import ContentNotPublishedError
from glowbug.content.models import ContentRelease, DocumentVersion, ReleaseDocument
from glowbug.content.schemas.documents import DrillSet, Glossary, Lesson
from glowbug.helper.library import Library, build_library


class LibraryCache:
    def __init__(self) -> None:
        self._lock = asyncio.Lock()
        self._libraries_by_release_id: dict[int, Library] = {}

    async def get_current(self, session: AsyncSession) -> Library:
        release_id = await session.scalar(
            select(ContentRelease.id).where(ContentRelease.is_current)
        )
        if release_id is None:
            raise ContentNotPublishedError
        async with self._lock:
            if release_id not in self._libraries_by_release_id:
                documents = await session.scalars(
                    select(DocumentVersion)
                    .join(ReleaseDocument)
                    .where(ReleaseDocument.release_id == release_id)
                    .where(ReleaseDocument.kind.in_(["lesson", "glossary", "drillSet"]))
                    .order_by(ReleaseDocument.id)
                )
                library = await asyncio.to_thread(_index_documents, list(documents))
                self._libraries_by_release_id = {release_id: library}
            return self._libraries_by_release_id[release_id]


def _index_documents(documents: list[DocumentVersion]) -> Library:
    lessons = [
        (Lesson.model_validate_json(document.body), document.required_plan)
        for document in documents
        if document.kind == "lesson"
    ]
    [glossary] = [Glossary.model_validate_json(d.body) for d in documents if d.kind == "glossary"]
    [drill_set] = [DrillSet.model_validate_json(d.body) for d in documents if d.kind == "drillSet"]
    return build_library(lessons, glossary.terms, drill_set.drills)

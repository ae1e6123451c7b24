"""Turns a checked source tree into everything that one publish stores."""

import json
from dataclasses import dataclass

from glowbug.accounts.plans import Plan
from glowbug.content.checks.structure import list_item_ids
from glowbug.content.release.courses import build_courses
from glowbug.content.release.documents import DOCUMENT_BUILDERS
from glowbug.content.release.versions import calculate_image_digest, calculate_version
from glowbug.content.schemas.catalog import Catalog, DocumentSummary
from glowbug.content.schemas.documents import BaseDocument, DocumentKind
from glowbug.content.source.tree import SourceTree


@dataclass(frozen=True)
class Release:
    catalog: Catalog
    documents: list[tuple[BaseDocument, Plan]]
    images_by_digest: dict[str, bytes]
    # The IDs that learners' data can refer to, retired ones included.
    item_ids: list[str]


def build_release(tree: SourceTree) -> Release:
    documents = [
        (_set_version(document, plan), plan)
        for build_documents in DOCUMENT_BUILDERS
        for document, plan in build_documents(tree)
    ]
    courses = build_courses(tree)
    item_ids = {item_id for _, _, item_id in list_item_ids(tree)}
    item_ids |= {course.file.value.id for course in tree.courses}
    # Server-only documents and retired IDs count too: a change to either is a new release.
    fingerprint = [
        [course.model_dump(mode="json") for course in courses],
        [document.version for document, _ in documents],
        sorted(item_ids),
    ]
    catalog = Catalog(
        version=calculate_version(json.dumps(fingerprint)),
        courses=courses,
        documents=_summarize_downloadable(documents),
    )
    images = {calculate_image_digest(image.data): image.data for image in tree.images.values()}
    return Release(catalog, documents, images, sorted(item_ids))


def _set_version(document: BaseDocument, plan: Plan) -> BaseDocument:
    # The hash covers `plan`, so that the plan that a version requires never changes.
    version = calculate_version(plan + document.model_dump_json(exclude={"version"}))
    return document.model_copy(update={"version": version})


def _summarize_downloadable(documents: list[tuple[BaseDocument, Plan]]) -> list[DocumentSummary]:
    return [
        DocumentSummary(
            kind=DocumentKind(document.kind),
            id=document.id,
            version=document.version,
            required_plan=plan,
        )
        for document, plan in documents
        if document.kind in list(DocumentKind)
    ]

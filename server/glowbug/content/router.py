"""Content endpoints. They send the JSON that a publish validated and stored."""

from typing import Annotated

from fastapi import APIRouter, Depends, Header, Path, Response

from glowbug.accounts.dependencies import CurrentUser, get_current_user
from glowbug.accounts.errors import AUTHENTICATION_ERRORS, PlanRequiredError
from glowbug.content.errors import ContentNotPublishedError
from glowbug.content.schemas.catalog import Catalog
from glowbug.content.schemas.documents import Document, DocumentKind
from glowbug.content.schemas.fields import ID_PATTERN
from glowbug.content.service import read_catalog, read_document, read_image
from glowbug.core.dependencies import DatabaseSession
from glowbug.core.errors import InvalidRequestError, NotFoundError, describe_errors

router = APIRouter(prefix="/content", tags=["content"])


@router.get(
    "/catalog",
    response_model=Catalog,
    dependencies=[Depends(get_current_user)],
    responses={
        304: {"description": "`If-None-Match` names the current release."},
        **describe_errors(*AUTHENTICATION_ERRORS, InvalidRequestError, ContentNotPublishedError),
    },
)
async def get_catalog(
    session: DatabaseSession, if_none_match: Annotated[str, Header()] = ""
) -> Response:
    """Return the courses, and the version and required plan of every downloadable document."""
    version, catalog = await read_catalog(session)
    headers = {"ETag": f'"{version}"', "Cache-Control": "private, no-cache"}
    # A substring test, because the header can be a list and a proxy can add the W/ prefix.
    if headers["ETag"] in if_none_match:
        return Response(status_code=304, headers=headers)
    return Response(catalog, media_type="application/json", headers=headers)


@router.get(
    "/documents/{kind}/{id}",
    response_model=Document,
    responses=describe_errors(
        *AUTHENTICATION_ERRORS, PlanRequiredError, NotFoundError, InvalidRequestError
    ),
)
async def get_document(
    kind: DocumentKind,
    document_id: Annotated[str, Path(alias="id", pattern=ID_PATTERN)],
    user: CurrentUser,
    session: DatabaseSession,
) -> Response:
    """Return the current version of a document that the caller's plan opens."""
    document = await read_document(session, kind, document_id)
    user.require_plan(document.required_plan)
    headers = {"Cache-Control": "no-store"}
    return Response(document.body, media_type="application/json", headers=headers)


@router.get(
    "/images/{digest}.webp",
    response_class=Response,
    responses={
        200: {"content": {"image/webp": {}}},
        **describe_errors(NotFoundError, InvalidRequestError),
    },
)
async def get_image(
    digest: Annotated[str, Path(pattern=r"^[0-9a-f]{64}$")], session: DatabaseSession
) -> Response:
    """Return an image by its SHA-256. It needs no token: only its document reveals the path."""
    headers = {"Cache-Control": "public, max-age=31536000, immutable"}
    return Response(await read_image(session, digest), media_type="image/webp", headers=headers)

"""Certificate endpoints."""

from fastapi import APIRouter, Request

from glowbug.accounts.dependencies import CurrentUser
from glowbug.accounts.errors import AUTHENTICATION_ERRORS
from glowbug.certificates import service
from glowbug.certificates.dependencies import LookupLimit
from glowbug.certificates.errors import CertificateRevokedError, CourseNotPassedError
from glowbug.certificates.rendering import render_document
from glowbug.certificates.schemas import (
    CertificateDetails,
    CertificateDocument,
    IssueCertificateRequest,
)
from glowbug.core.dependencies import DatabaseSession
from glowbug.core.errors import (
    InvalidRequestError,
    NotFoundError,
    RateLimitedError,
    describe_errors,
)

UNKNOWN_CODE_MESSAGE = "No certificate has this code."

router = APIRouter(prefix="/certificates", tags=["certificates"])


@router.post(
    "",
    responses=describe_errors(
        *AUTHENTICATION_ERRORS, NotFoundError, CourseNotPassedError, InvalidRequestError
    ),
)
async def issue_certificate(
    body: IssueCertificateRequest, user: CurrentUser, session: DatabaseSession
) -> CertificateDetails:
    """Issue the caller's certificate for a course. A repeated call returns the first one."""
    certificate = await service.issue_certificate(
        session, user.id, body.course_id, body.name_on_cert
    )
    return service.build_details(certificate)


@router.get(
    "/{code}",
    dependencies=[LookupLimit],
    responses=describe_errors(NotFoundError, RateLimitedError),
)
async def look_up_certificate(code: str, session: DatabaseSession) -> CertificateDetails:
    """Needs no account. `code` may be in any case and hold spaces or dashes."""
    certificate = await service.find_certificate(session, code)
    if certificate is None:
        raise NotFoundError(UNKNOWN_CODE_MESSAGE)
    return service.build_details(certificate)


@router.get(
    "/{code}/document",
    responses=describe_errors(*AUTHENTICATION_ERRORS, NotFoundError, CertificateRevokedError),
)
async def get_certificate_document(
    code: str, request: Request, user: CurrentUser, session: DatabaseSession
) -> CertificateDocument:
    """Return the printable certificate to its holder."""
    certificate = await service.find_certificate(session, code)
    if certificate is None or certificate.holder is None or certificate.holder.user_id != user.id:
        raise NotFoundError(UNKNOWN_CODE_MESSAGE)
    if certificate.revoked:
        raise CertificateRevokedError
    details = service.build_details(certificate)
    return CertificateDocument(html=render_document(details, str(request.base_url)))

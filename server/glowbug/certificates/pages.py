"""The public verification pages."""

from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse, RedirectResponse, Response

from glowbug.certificates import service
from glowbug.certificates.codes import normalize_code
from glowbug.certificates.dependencies import enforce_lookup_limit
from glowbug.certificates.rendering import build_template_context
from glowbug.core.dependencies import AppSettings, DatabaseSession
from glowbug.core.errors import RateLimitedError
from glowbug.core.rate_limits import ClientRateLimiter
from glowbug.pages.rendering import render_page

router = APIRouter(prefix="/certificates", include_in_schema=False)


def render_lookup_form(code: str = "", status_code: int = 200) -> HTMLResponse:
    response = render_page("certificates/lookup.html", code=code, status_code=status_code)
    response.status_code = status_code
    return response


@router.get("")
async def get_lookup_page(code: str = "") -> Response:
    """Show the look-up form, or redirect its submission to the certificate's own address."""
    if normalized_code := normalize_code(code):
        return RedirectResponse(f"/certificates/{normalized_code}", status_code=303)
    return render_lookup_form()


@router.get("/{code}")
async def get_certificate_page(
    code: str,
    request: Request,
    session: DatabaseSession,
    settings: AppSettings,
    rate_limiter: ClientRateLimiter,
) -> HTMLResponse:
    try:
        await enforce_lookup_limit(settings, rate_limiter)
    except RateLimitedError:
        return render_lookup_form(code, 429)
    certificate = await service.find_certificate(session, code)
    if certificate is None:
        return render_lookup_form(code, 404)
    context = build_template_context(service.build_details(certificate), str(request.base_url))
    return render_page("certificates/certificate.html", **context)

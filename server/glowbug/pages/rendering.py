"""Rendering of the public HTML pages, which need no account and no JavaScript."""

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

CONTENT_SECURITY_POLICY = (
    "default-src 'none'; style-src 'unsafe-inline'; img-src 'self' data:; "
    "form-action 'self'; frame-ancestors 'none'; base-uri 'none'"
)

environment = Environment(
    loader=PackageLoader("glowbug.pages"), autoescape=True, undefined=StrictUndefined
)


def render_page(template_name: str, **context: object) -> HTMLResponse:
    return HTMLResponse(
        environment.get_template(template_name).render(context),
        headers={"Content-Security-Policy": CONTENT_SECURITY_POLICY},
    )

"""The storefront as an application of its own, with its own errors and security headers."""

from pathlib import Path

from fastapi import FastAPI, Request, Response
from fastapi.staticfiles import StaticFiles
from starlette.middleware.base import RequestResponseEndpoint

from glowbug.core.dependencies import get_settings
from practice_shop.storefront.api import account, basket, catalog, orders, shop
from practice_shop.storefront.api.error_handlers import register_error_handlers
from practice_shop.storefront.links import STOREFRONT_PATH

STATIC_DIRECTORY = Path(__file__).parent / "static"
CONTENT_SECURITY_POLICY = (
    "default-src 'none'; script-src 'self'; style-src 'self'; img-src 'self'; connect-src 'self'; "
    "base-uri 'none'; form-action 'none'; require-trusted-types-for 'script'"
)


async def add_response_headers(request: Request, call_next: RequestResponseEndpoint) -> Response:
    settings = await get_settings(request)
    response = await call_next(request)
    response.headers["Content-Security-Policy"] = (
        f"{CONTENT_SECURITY_POLICY}; frame-ancestors {settings.shop_frame_ancestors}"
    )
    response.headers["X-Content-Type-Options"] = "nosniff"
    response.headers["Referrer-Policy"] = "no-referrer"
    response.headers["X-Robots-Tag"] = "noindex"
    # Static files have an ETag and unversioned names, so they are cached and revalidated.
    response.headers["Cache-Control"] = "no-cache" if "ETag" in response.headers else "no-store"
    return response


def create_storefront_app() -> FastAPI:
    storefront = FastAPI(openapi_url=None)
    register_error_handlers(storefront)
    storefront.middleware("http")(add_response_headers)
    for module in (account, basket, catalog, orders, shop):
        storefront.include_router(module.router, prefix="/api")
    storefront.mount("/", StaticFiles(directory=STATIC_DIRECTORY, html=True))
    return storefront


def mount_storefront(parent: FastAPI) -> None:
    storefront = create_storefront_app()
    storefront.state = parent.state
    parent.mount(STOREFRONT_PATH, storefront, name="storefront")

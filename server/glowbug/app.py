"""Assembly of the FastAPI application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from glowbug.accounts.router import router as accounts_router
from glowbug.billing.router import router as billing_router
from glowbug.career.router import router as career_router
from glowbug.certificates.pages import router as certificate_pages_router
from glowbug.certificates.router import router as certificates_router
from glowbug.content.router import router as content_router
from glowbug.core.database import Database
from glowbug.core.error_handlers import register_error_handlers
from glowbug.core.errors import ErrorBody
from glowbug.core.health import router as health_router
from glowbug.core.job_queue import JobQueue
from glowbug.core.middleware import BodyLimitMiddleware, RequestLogMiddleware
from glowbug.core.notifications import NotificationListener
from glowbug.core.settings import Settings
from glowbug.email_codes.router import router as email_codes_router
from glowbug.exams.router import router as exams_router
from glowbug.games.router import router as games_router
from glowbug.helper.library_cache import LibraryCache
from glowbug.helper.router import router as helper_router
from glowbug.identities.router import router as identities_router
from glowbug.language_model.router import router as language_model_router
from glowbug.pages.router import router as pages_router
from glowbug.personal_data.pages import router as deletion_page_router
from glowbug.personal_data.router import router as personal_data_router
from glowbug.practice.router import router as practice_router
from glowbug.sandboxes.owners import AccountShopOwners
from glowbug.sandboxes.router import router as sandboxes_router
from glowbug.services import Services
from glowbug.speech.router import MAX_RECORDING_MEGABYTES
from glowbug.speech.router import router as speech_router
from glowbug.sql_console.process_limiter import ProcessLimiter
from glowbug.sql_console.router import router as sql_console_router
from glowbug.sync.router import router as sync_router
from practice_shop.sandbox.app import mount_sandboxes
from practice_shop.storefront.app import mount_storefront


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


@asynccontextmanager
async def manage_connections(app: FastAPI) -> AsyncIterator[None]:
    async with app.state.notification_listener.run():
        yield
    await app.state.database.close()


def create_api() -> FastAPI:
    """Return the routes and middleware without state, which is enough to describe the API."""
    app = FastAPI(
        title="Glowbug API",
        version="1",
        lifespan=manage_connections,
        generate_unique_id_function=get_operation_id,
        responses={"default": {"model": ErrorBody, "description": "Any other error."}},
        openapi_url=None,
        # FastAPI's OpenTelemetry records hold exception messages, which can quote a learner.
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware, {"/v1/transcriptions": MAX_RECORDING_MEGABYTES})
    app.add_middleware(RequestLogMiddleware)

    # Routers are matched in order, and sync gets most requests.
    app.include_router(sync_router, prefix="/v1")
    app.include_router(health_router)
    app.include_router(pages_router)
    app.include_router(certificate_pages_router)
    app.include_router(deletion_page_router)
    app.include_router(certificates_router, prefix="/v1")
    app.include_router(accounts_router, prefix="/v1")
    app.include_router(identities_router, prefix="/v1")
    app.include_router(email_codes_router, prefix="/v1")
    app.include_router(personal_data_router, prefix="/v1")
    app.include_router(sandboxes_router, prefix="/v1")
    app.include_router(content_router, prefix="/v1")
    app.include_router(practice_router, prefix="/v1")
    app.include_router(helper_router, prefix="/v1")
    app.include_router(language_model_router, prefix="/v1")
    app.include_router(career_router, prefix="/v1")
    app.include_router(speech_router, prefix="/v1")
    app.include_router(exams_router, prefix="/v1")
    app.include_router(games_router, prefix="/v1")
    app.include_router(sql_console_router, prefix="/v1")
    app.include_router(billing_router, prefix="/v1")
    return app


def create_app(settings: Settings, services: Services) -> FastAPI:
    app = create_api()
    mount_storefront(app)
    mount_sandboxes(app, AccountShopOwners())
    app.state.settings = settings
    app.state.services = services
    app.state.helper_libraries = LibraryCache()
    app.state.sql_process_limiter = ProcessLimiter()
    app.state.database = Database(settings)
    app.state.job_queue = JobQueue(settings)
    app.state.notification_listener = NotificationListener(settings.database_url)
    return app

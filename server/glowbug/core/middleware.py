"""ASGI middleware: request logging and the body size limit."""

import logging
import secrets
import time
from collections.abc import Mapping

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from glowbug.core.error_handlers import (
    build_error_response,
    convert_unhandled_exception,
    is_database_unavailable,
)
from glowbug.core.errors import PayloadTooLargeError
from glowbug.core.logs import current_request_id

BYTES_PER_MEGABYTE = 1024 * 1024
DEFAULT_BODY_MEGABYTES = 1

logger = logging.getLogger(__name__)


def log_unhandled_exception(exception: Exception) -> None:
    if is_database_unavailable(exception):
        # A stack costs more to format than a sync pull to serve, so it prolongs an overload.
        logger.warning("The database is unavailable: %s", type(exception).__name__)
    else:
        logger.error("Unhandled exception", exc_info=exception)


class RequestLogMiddleware:
    """Assigns a request ID, logs one line per request and answers unhandled exceptions."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = secrets.token_hex(8)
        current_request_id.set(request_id)
        start_time = time.perf_counter()
        status_code: int | None = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message).append("X-Request-ID", request_id)
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        except Exception as exception:
            if status_code is not None:
                raise
            log_unhandled_exception(exception)
            response = build_error_response(convert_unhandled_exception(exception))
            await response(scope, receive, send_with_request_id)
        finally:
            # The route's name stands in for the URL, which can hold a learner's text.
            route_name = getattr(scope.get("route"), "name", "-")
            duration_ms = (time.perf_counter() - start_time) * 1000
            logger.info("%s %s %s %.1fms", scope["method"], route_name, status_code, duration_ms)


class BodyLimitMiddleware:
    """Stops reading a request body at its path's limit, with or without a Content-Length.

    FastAPI's `max_body_size` answers in plain text, not in the API's error shape.
    """

    def __init__(self, app: ASGIApp, megabytes_by_path: Mapping[str, int]) -> None:
        self.app = app
        self.megabytes_by_path = megabytes_by_path

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        megabytes = self.megabytes_by_path.get(scope.get("path", ""), DEFAULT_BODY_MEGABYTES)
        max_bytes = megabytes * BYTES_PER_MEGABYTE
        byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal byte_count
            message = await receive()
            byte_count += len(message.get("body", b""))
            if byte_count > max_bytes:
                raise PayloadTooLargeError(
                    f"The request body exceeds the limit of {megabytes} MB ({max_bytes} bytes)."
                )
            return message

        await self.app(scope, receive_within_limit, send)

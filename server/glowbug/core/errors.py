"""The API's error shape, and the errors that belong to no single domain."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from typing import Any, ClassVar

from glowbug.core.schemas import Schema

MAX_REPORTED_VALIDATION_ERRORS = 5


class ErrorBody(Schema):
    """The body of every error response. Clients branch on `code`."""

    code: str
    message: str


class ApiError(Exception):
    """An expected failure. A subclass sets `status_code`, `code` and a default `message`."""

    status_code: ClassVar[int]
    code: ClassVar[str]
    message: str

    def __init__(
        self, message: str | None = None, *, headers: Mapping[str, str] | None = None
    ) -> None:
        self.message = message or self.message
        self.headers = headers
        super().__init__(self.message)

    def to_body(self) -> ErrorBody:
        return ErrorBody(code=self.code, message=self.message)


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"
    message = "The resource does not exist."


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = "payload_too_large"
    message = "The request body exceeds the size limit."


class InvalidRequestError(ApiError):
    status_code = 422
    code = "invalid_request"
    message = "The request is invalid."


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"
    message = "Too many requests. The Retry-After header gives the delay in seconds."


class InternalError(ApiError):
    status_code = 500
    code = "internal_error"
    message = "The server failed to process the request."


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"
    message = "The database is unavailable."


def describe_errors(*error_classes: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Return the `responses` argument of a route that raises `error_classes`."""
    lines_by_status: dict[int, list[str]] = defaultdict(list)
    for error in error_classes:
        lines_by_status[error.status_code].append(f"`{error.code}`: {error.message}")
    return {
        status_code: {"model": ErrorBody, "description": " ".join(lines)}
        for status_code, lines in lines_by_status.items()
    }


def format_validation_errors(errors: Sequence[Mapping[str, Any]]) -> str:
    """Name the location and cause of Pydantic errors, without their input values."""
    message = "; ".join(
        f"{'.'.join(map(str, error['loc']))}: {error['msg']}".removeprefix(": ")
        for error in errors[:MAX_REPORTED_VALIDATION_ERRORS]
    )
    # A location can be a client's dictionary key, and UTF-8 cannot encode a lone surrogate.
    return message.encode(errors="replace").decode()

"""Conversion of exceptions to `{code, message}` responses."""

from http import HTTPStatus

import asyncpg
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from glowbug.core.errors import (
    ApiError,
    ErrorBody,
    InternalError,
    InvalidRequestError,
    ServiceUnavailableError,
    format_validation_errors,
)

DATA_EXCEPTION_SQLSTATE_CLASS = "22"
# Connection exception, refused login, missing database, insufficient resources, shutdown.
UNAVAILABLE_SQLSTATE_CLASSES = {"08", "28", "3D", "53", "57"}


def build_error_response(error: ApiError) -> JSONResponse:
    return JSONResponse(error.to_body().model_dump(), error.status_code, error.headers)


def get_sqlstate_class(exception: Exception) -> str:
    driver_error = exception.orig if isinstance(exception, DBAPIError) else exception
    return (getattr(driver_error, "sqlstate", None) or "")[:2]


def is_database_unavailable(exception: Exception) -> bool:
    return (
        isinstance(exception, OSError | PoolTimeoutError | asyncpg.InterfaceError)
        or (isinstance(exception, DBAPIError) and exception.connection_invalidated)
        or get_sqlstate_class(exception) in UNAVAILABLE_SQLSTATE_CLASSES
    )


def convert_unhandled_exception(exception: Exception) -> ApiError:
    if is_database_unavailable(exception):
        return ServiceUnavailableError()
    if get_sqlstate_class(exception) == DATA_EXCEPTION_SQLSTATE_CLASS:
        return InvalidRequestError(
            "A value cannot be stored: a NUL character, a lone surrogate or a number out of range."
        )
    return InternalError()


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        return build_error_response(InvalidRequestError(format_validation_errors(error.errors())))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_: Request, error: HTTPException) -> JSONResponse:
        # FastAPI wraps whatever is raised while it reads the body, the size limit included.
        if isinstance(error.__cause__, ApiError):
            return build_error_response(error.__cause__)
        body = ErrorBody(code=HTTPStatus(error.status_code).name.lower(), message=error.detail)
        return JSONResponse(body.model_dump(), error.status_code, error.headers)

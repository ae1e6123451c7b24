"""Conversion of exceptions to `{code, message, field}` responses."""

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic.alias_generators import to_camel

from glowbug.core import error_handlers
from practice_shop.domain.errors import ErrorKind, ShopError
from practice_shop.http_status import STATUS_CODES
from practice_shop.storefront.api.dependencies import MAX_TEXT_LENGTH

VALIDATION_MESSAGES = {
    "int_parsing": "Enter a whole number.",
    "int_parsing_size": "That number is too large.",
    "int_from_float": "Enter a whole number.",
    "string_too_long": f"That is far too long: over {MAX_TEXT_LENGTH:,} characters.",
}


def build_error_response(error: ShopError) -> JSONResponse:
    field = to_camel(error.field) if error.field else None
    body = {"code": error.code, "message": error.message, "field": field}
    return JSONResponse(body, STATUS_CODES[error.kind])


def register_error_handlers(app: FastAPI) -> None:
    error_handlers.register_error_handlers(app)

    @app.exception_handler(ShopError)
    async def handle_shop_error(_: Request, error: ShopError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        first_error = error.errors()[0]
        message = VALIDATION_MESSAGES.get(first_error["type"], first_error["msg"])
        field = next((part for part in first_error["loc"][1:] if isinstance(part, str)), None)
        return build_error_response(
            ShopError(ErrorKind.INVALID_INPUT, "invalid_request", message, field)
        )

"""The shop's refusals, which each protocol adapter maps to its own status codes."""

from collections.abc import Sized
from enum import StrEnum


class ErrorKind(StrEnum):
    INVALID_INPUT = "invalid_input"
    UNAUTHENTICATED = "unauthenticated"
    FORBIDDEN = "forbidden"
    NOT_FOUND = "not_found"
    CONFLICT = "conflict"
    PAYMENT_DECLINED = "payment_declined"
    UNAVAILABLE = "unavailable"
    INTERNAL = "internal"
    MALFORMED = "malformed"
    UNSUPPORTED_MEDIA_TYPE = "unsupported_media_type"
    PRECONDITION_FAILED = "precondition_failed"
    TOO_LARGE = "too_large"
    RATE_LIMITED = "rate_limited"


class ShopError(Exception):
    """A refusal. `message` is for the customer, and `field` names the input that caused it."""

    def __init__(self, kind: ErrorKind, code: str, message: str, field: str | None = None) -> None:
        super().__init__(message)
        self.kind = kind
        self.code = code
        self.message = message
        self.field = field


class InvalidFieldError(ShopError):
    def __init__(self, field: str, message: str) -> None:
        super().__init__(ErrorKind.INVALID_INPUT, f"invalid_{field}", message, field)


def check_capacity(rows: Sized, max_count: int, plural_noun: str) -> None:
    """Refuse another row once `rows` has `max_count`, which bounds the size of a shop's state."""
    if len(rows) >= max_count:
        message = f"A practice shop holds up to {max_count} {plural_noun}. Reset it to add more."
        raise ShopError(ErrorKind.CONFLICT, "shop_full", message)

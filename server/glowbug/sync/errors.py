"""Reasons for rejecting one change of a push."""

from glowbug.core.errors import ApiError


class InvalidChangeError(ApiError):
    status_code = 422
    code = "invalid_change"
    message = "The change is malformed."


class FutureDateError(ApiError):
    status_code = 422
    code = "future_date"
    message = "The date is later than tomorrow in the account's time zone."

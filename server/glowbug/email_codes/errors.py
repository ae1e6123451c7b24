"""Errors of requesting and using a code."""

from glowbug.core.errors import ApiError


class InvalidCodeError(ApiError):
    """One error for every cause, because a specific one would reveal that the account exists."""

    status_code = 403
    code = "invalid_code"
    message = "The code is incorrect, expired, already used or past its attempt limit."


class EmailUnavailableError(ApiError):
    status_code = 503
    code = "email_unavailable"
    message = "The server sends no email because SMTP_HOST is not set."

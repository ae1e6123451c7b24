"""Errors of the helper."""

from glowbug.core.errors import ApiError


class HelperLimitError(ApiError):
    status_code = 429
    code = "helper_limit_reached"
    message = "The plan's daily helper messages are used up."

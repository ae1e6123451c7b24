"""Reasons for rejecting an attempt or a progress change."""

from glowbug.core.errors import ApiError


class UnknownContentError(ApiError):
    status_code = 422
    code = "unknown_content"
    message = "The lesson, version or task has never been published."

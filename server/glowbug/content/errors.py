"""Errors of the content store."""

from glowbug.core.errors import ApiError


class ContentNotPublishedError(ApiError):
    status_code = 503
    code = "content_not_published"
    message = "No content has been published on this server."


class ReleaseRefusedError(Exception):
    """A publish or a rollback was refused, and the current release is unchanged."""

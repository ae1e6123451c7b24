"""Errors of signing in with an identity token."""

from glowbug.core.errors import ApiError


class InvalidIdentityTokenError(ApiError):
    status_code = 401
    code = "invalid_identity_token"
    message = "The identity token is invalid, or its provider is not configured."


class UnverifiedIdentityEmailError(ApiError):
    status_code = 403
    code = "identity_email_unverified"
    message = "A new account needs an identity token with a verified email."


class IdentityEmailTakenError(ApiError):
    status_code = 409
    code = "identity_email_taken"
    message = "The identity's email belongs to an account with another sign-in method."


class ProviderUnavailableError(ApiError):
    status_code = 503
    code = "identity_provider_unavailable"
    message = "The provider's signing keys could not be fetched."

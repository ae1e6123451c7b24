"""Errors of authentication and authorization."""

from glowbug.core.errors import ApiError


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"
    message = "The session token is missing, invalid, expired or revoked."


class AccountDeletedError(ApiError):
    status_code = 401
    code = "account_deleted"
    message = "The account of this session token has been deleted."


class InvalidCredentialsError(ApiError):
    status_code = 401
    code = "invalid_credentials"
    message = "The email or password is incorrect."


class WrongPasswordError(ApiError):
    """Not a 401, because the session is still valid."""

    status_code = 403
    code = "wrong_password"
    message = "The current password is incorrect."


class PlanRequiredError(ApiError):
    status_code = 403
    code = "plan_required"
    message = "The resource requires a higher plan."


class EmailTakenError(ApiError):
    status_code = 409
    code = "email_taken"
    message = "An account with this email already exists."


AUTHENTICATION_ERRORS = (UnauthorizedError, AccountDeletedError)

"""Account and session endpoints."""

from datetime import timedelta

from fastapi import APIRouter

from glowbug.accounts import service, sessions
from glowbug.accounts.dependencies import CurrentUser, confirm_password
from glowbug.accounts.errors import (
    AUTHENTICATION_ERRORS,
    EmailTakenError,
    InvalidCredentialsError,
    WrongPasswordError,
)
from glowbug.accounts.schemas import (
    Account,
    AccountRecord,
    ChangePasswordRequest,
    CreateAccountRequest,
    SessionResponse,
    SignInRequest,
    UpdateNameRequest,
    UpdateTimezoneRequest,
)
from glowbug.core.dependencies import AppDatabase, AppSettings, DatabaseSession
from glowbug.core.errors import InvalidRequestError, RateLimitedError, describe_errors
from glowbug.core.rate_limits import ClientRateLimiter, RateLimit

RATE_LIMIT_WINDOW = timedelta(minutes=15)

router = APIRouter(tags=["accounts"])


@router.post(
    "/accounts",
    status_code=201,
    responses=describe_errors(EmailTakenError, InvalidRequestError, RateLimitedError),
)
async def create_account(
    body: CreateAccountRequest,
    session: DatabaseSession,
    settings: AppSettings,
    rate_limiter: ClientRateLimiter,
) -> SessionResponse:
    await rate_limiter.enforce(
        RateLimit("sign-up", settings.sign_up_limit_per_address, RATE_LIMIT_WINDOW)
    )
    user = await service.create_user(session, body)
    token = sessions.create_session_token(session, settings, user.id)
    return SessionResponse(token=token, account=service.build_account(user))


@router.post(
    "/sessions",
    status_code=201,
    responses=describe_errors(InvalidCredentialsError, InvalidRequestError, RateLimitedError),
)
async def sign_in(
    body: SignInRequest,
    database: AppDatabase,
    session: DatabaseSession,
    settings: AppSettings,
    rate_limiter: ClientRateLimiter,
) -> SessionResponse:
    # No limit counts an email across addresses, because a stranger could then lock the account.
    email_limit = RateLimit(
        "sign-in", settings.sign_in_limit_per_address_and_email, RATE_LIMIT_WINDOW, body.email
    )
    await rate_limiter.enforce(
        RateLimit("sign-in", settings.sign_in_limit_per_address, RATE_LIMIT_WINDOW)
    )
    await rate_limiter.enforce(email_limit)
    user_id = await service.verify_credentials(database, session, body.email, body.password)
    await rate_limiter.reset(session, email_limit)

    user = await service.set_timezone(session, user_id, body.timezone)
    token = sessions.create_session_token(session, settings, user.id)
    return SessionResponse(token=token, account=service.build_account(user))


@router.delete(
    "/sessions/current", status_code=204, responses=describe_errors(*AUTHENTICATION_ERRORS)
)
async def sign_out(user: CurrentUser, session: DatabaseSession) -> None:
    await sessions.revoke_session(session, user)


@router.put(
    "/accounts/current/timezone",
    responses=describe_errors(*AUTHENTICATION_ERRORS, InvalidRequestError),
)
async def update_timezone(
    body: UpdateTimezoneRequest, user: CurrentUser, session: DatabaseSession
) -> Account:
    return service.build_account(await service.set_timezone(session, user.id, body.timezone))


@router.put(
    "/accounts/current/name", responses=describe_errors(*AUTHENTICATION_ERRORS, InvalidRequestError)
)
async def update_name(
    body: UpdateNameRequest, user: CurrentUser, session: DatabaseSession
) -> AccountRecord:
    return await service.update_account(session, user.id, display_name=body.display_name)


@router.put(
    "/accounts/current/password",
    status_code=204,
    responses=describe_errors(
        *AUTHENTICATION_ERRORS, WrongPasswordError, InvalidRequestError, RateLimitedError
    ),
)
async def change_password(
    body: ChangePasswordRequest,
    user: CurrentUser,
    database: AppDatabase,
    session: DatabaseSession,
    rate_limiter: ClientRateLimiter,
) -> None:
    """Replace the password and end the account's other sessions."""
    stored_user = await service.read_user(database, user.id)
    await confirm_password(rate_limiter, stored_user, body.current_password)
    await service.set_password(session, user.id, body.new_password, user.session_id)

"""Password reset and address verification."""

from fastapi import APIRouter

from glowbug.accounts import service as accounts
from glowbug.accounts.dependencies import CurrentUser
from glowbug.accounts.errors import AUTHENTICATION_ERRORS
from glowbug.accounts.schemas import AccountRecord, SessionResponse
from glowbug.accounts.sessions import create_session_token
from glowbug.core.dependencies import AppDatabase, AppSettings, DatabaseSession
from glowbug.core.errors import InvalidRequestError, RateLimitedError, describe_errors
from glowbug.email_codes.errors import EmailUnavailableError, InvalidCodeError
from glowbug.email_codes.schemas import (
    CodeRequest,
    CodeSubmission,
    IssuedCode,
    ResetPasswordRequest,
)
from glowbug.email_codes.service import EmailCodes

ISSUE_ERRORS = (EmailUnavailableError, RateLimitedError)
REDEEM_ERRORS = (InvalidCodeError, InvalidRequestError, RateLimitedError)

router = APIRouter(tags=["accounts"])


@router.post(
    "/password-resets",
    status_code=202,
    responses=describe_errors(*ISSUE_ERRORS, InvalidRequestError),
)
async def request_password_reset(body: CodeRequest, codes: EmailCodes) -> IssuedCode:
    """Send a code if the email has an account. The response is the same if it has none."""
    return IssuedCode(code_id=await codes.issue_code(body.email, "password_reset"))


@router.post(
    "/password-resets/completion", status_code=201, responses=describe_errors(*REDEEM_ERRORS)
)
async def reset_password(
    body: ResetPasswordRequest, codes: EmailCodes, session: DatabaseSession, settings: AppSettings
) -> SessionResponse:
    """Set the password, end every session of the account and begin a new one."""
    user_id = await codes.redeem_code(session, body, "password_reset")
    await accounts.set_password(session, user_id, body.new_password)
    await accounts.update_account(session, user_id, is_email_verified=True)
    user = await accounts.set_timezone(session, user_id, body.timezone)
    token = create_session_token(session, settings, user_id)
    return SessionResponse(token=token, account=accounts.build_account(user))


@router.post(
    "/email-verifications",
    status_code=202,
    responses=describe_errors(*AUTHENTICATION_ERRORS, *ISSUE_ERRORS),
)
async def request_email_verification(
    user: CurrentUser, codes: EmailCodes, database: AppDatabase
) -> IssuedCode:
    email = (await accounts.read_user(database, user.id)).email
    return IssuedCode(code_id=await codes.issue_code(email, "email_verification"))


@router.post(
    "/email-verifications/completion",
    responses=describe_errors(*AUTHENTICATION_ERRORS, *REDEEM_ERRORS),
)
async def verify_email(
    body: CodeSubmission, user: CurrentUser, codes: EmailCodes, session: DatabaseSession
) -> AccountRecord:
    await codes.redeem_code(session, body, "email_verification", owner_id=user.id)
    return await accounts.update_account(session, user.id, is_email_verified=True)

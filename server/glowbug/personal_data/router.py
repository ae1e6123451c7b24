"""The export and deletion endpoints of the app."""

from datetime import timedelta

from fastapi import APIRouter

from glowbug.accounts.dependencies import CurrentUser, confirm_password
from glowbug.accounts.errors import AUTHENTICATION_ERRORS, WrongPasswordError
from glowbug.accounts.schemas import DeleteAccountRequest
from glowbug.accounts.service import read_user
from glowbug.core.dependencies import AppDatabase, DatabaseSession
from glowbug.core.errors import InvalidRequestError, RateLimitedError, describe_errors
from glowbug.core.rate_limits import ClientRateLimiter, RateLimit
from glowbug.personal_data.deletion import delete_user
from glowbug.personal_data.export import DataExport, build_export

MAX_EXPORTS_PER_HOUR = 10

router = APIRouter(tags=["accounts"])


@router.get(
    "/accounts/current/export", responses=describe_errors(*AUTHENTICATION_ERRORS, RateLimitedError)
)
async def export_data(
    user: CurrentUser, session: DatabaseSession, rate_limiter: ClientRateLimiter
) -> DataExport:
    await rate_limiter.enforce(
        RateLimit("export", MAX_EXPORTS_PER_HOUR, timedelta(hours=1), user.id.hex)
    )
    return await build_export(session, user.id)


@router.post(
    "/accounts/current/deletion",
    status_code=204,
    responses=describe_errors(
        *AUTHENTICATION_ERRORS, WrongPasswordError, InvalidRequestError, RateLimitedError
    ),
)
async def delete_account(
    body: DeleteAccountRequest,
    user: CurrentUser,
    database: AppDatabase,
    session: DatabaseSession,
    rate_limiter: ClientRateLimiter,
) -> None:
    stored_user = await read_user(database, user.id)
    if stored_user.has_password:
        await confirm_password(rate_limiter, stored_user, body.password or "")
    await delete_user(session, user.id)

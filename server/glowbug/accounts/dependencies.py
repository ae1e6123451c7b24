"""Authentication of the caller."""

from dataclasses import replace
from datetime import timedelta
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from glowbug.accounts.errors import UnauthorizedError, WrongPasswordError
from glowbug.accounts.models import User
from glowbug.accounts.passwords import verify_password
from glowbug.accounts.sessions import AuthenticatedUser, authenticate_token
from glowbug.core.rate_limits import RateLimit, RateLimiter

MAX_PASSWORD_CONFIRMATIONS = 10

bearer_scheme = HTTPBearer(auto_error=False)


async def get_current_user(
    request: Request,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> AuthenticatedUser:
    if credentials is None:
        raise UnauthorizedError
    state = request.app.state
    return await authenticate_token(state.database, state.settings, credentials.credentials)


CurrentUser = Annotated[AuthenticatedUser, Depends(get_current_user)]


async def confirm_password(rate_limiter: RateLimiter, user: User, password: str) -> None:
    """Guard an action that a stolen session alone must not allow."""
    limit = RateLimit("password", MAX_PASSWORD_CONFIRMATIONS, timedelta(minutes=15), user.id.hex)
    await replace(rate_limiter, client_network="any").enforce(limit)
    if not await verify_password(password, user.password_hash):
        raise WrongPasswordError

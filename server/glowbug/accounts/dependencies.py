"""The current-user dependency."""

from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from glowbug.accounts.errors import UnauthorizedError
from glowbug.accounts.sessions import AuthenticatedUser, authenticate_token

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

"""Sync endpoints."""

from fastapi import APIRouter, Request, WebSocket

from glowbug.accounts.dependencies import CurrentUser
from glowbug.accounts.errors import AUTHENTICATION_ERRORS
from glowbug.core.dependencies import DatabaseSession, get_database
from glowbug.core.errors import InvalidRequestError, PayloadTooLargeError, describe_errors
from glowbug.sync.pull import read_page
from glowbug.sync.push import apply_push
from glowbug.sync.schemas import PullResponse, PushRequest, PushResponse
from glowbug.sync.socket import SyncSocket

router = APIRouter(prefix="/sync", tags=["sync"])


@router.get("/pull", responses=describe_errors(*AUTHENTICATION_ERRORS))
async def pull_records(
    request: Request, user: CurrentUser, cursor: str | None = None
) -> PullResponse:
    """Return up to 500 records written after `cursor`. Omit `cursor` to start from zero."""
    # Resolving `AppDatabase` would add 4% to the most frequent request.
    return await read_page(await get_database(request), user, cursor)


@router.post(
    "/push",
    responses=describe_errors(*AUTHENTICATION_ERRORS, InvalidRequestError, PayloadTooLargeError),
)
async def push_changes(
    body: PushRequest, user: CurrentUser, session: DatabaseSession
) -> PushResponse:
    """Apply each change once per `changeId`. A rejected change does not affect the others."""
    return await apply_push(session, user, body.changes)


@router.websocket("/socket")
async def serve_socket(websocket: WebSocket) -> None:
    await SyncSocket(websocket).serve()

from fastapi import APIRouter, Depends

from glowbug.accounts.dependencies import get_current_user
from glowbug.accounts.errors import AUTHENTICATION_ERRORS
from glowbug.core.dependencies import DatabaseSession
from glowbug.core.errors import describe_errors
from glowbug.games.schemas import GamePool
from glowbug.games.service import list_pools

router = APIRouter(prefix="/games", tags=["games"])


@router.get(
    "/pools",
    dependencies=[Depends(get_current_user)],
    responses=describe_errors(*AUTHENTICATION_ERRORS),
)
async def list_game_pools(session: DatabaseSession) -> list[GamePool]:
    """Return the current and the scheduled term pools, by ascending `effectiveOn`."""
    return await list_pools(session)

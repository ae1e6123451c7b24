"""The SQL console's endpoints, which every plan can use."""

from datetime import timedelta

from fastapi import APIRouter, Request

from glowbug.accounts.dependencies import CurrentUser
from glowbug.accounts.errors import AUTHENTICATION_ERRORS
from glowbug.core.errors import InvalidRequestError, RateLimitedError, describe_errors
from glowbug.core.rate_limits import ClientRateLimiter, RateLimit
from glowbug.sql_console import service
from glowbug.sql_console.errors import ScriptTooLongError
from glowbug.sql_console.schemas import RunSqlRequest, SqlRun, SqlSchema

MAX_RUNS_PER_MINUTE = 120

router = APIRouter(prefix="/sql", tags=["sql"])


@router.get("/schema", responses=describe_errors(*AUTHENTICATION_ERRORS))
def get_sql_schema(_: CurrentUser) -> SqlSchema:
    return service.describe_schema()


@router.post(
    "/runs",
    responses=describe_errors(
        *AUTHENTICATION_ERRORS, ScriptTooLongError, InvalidRequestError, RateLimitedError
    ),
)
async def run_sql(
    body: RunSqlRequest, user: CurrentUser, rate_limiter: ClientRateLimiter, request: Request
) -> SqlRun:
    """Run a script on a new copy of the shop's data. No change outlives the run.

    A script that fails still gets 200, with `error` set.
    """
    await rate_limiter.enforce(
        RateLimit("SQL", MAX_RUNS_PER_MINUTE, timedelta(minutes=1), subject=str(user.id))
    )
    return await service.run_script(request.app.state.sql_process_limiter, user.id, body.script)

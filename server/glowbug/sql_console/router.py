"""The SQL console's endpoints, which every plan can use."""

from datetime import timedelta

from fastapi import APIRouter, Request

from glowbug.accounts.dependencies import CurrentUser
from glowbug.accounts.errors import AUTHENTICATION_ERRORS
from glowbug.content.schemas.sandboxes import SQL_SANDBOX_ID
from glowbug.core.dependencies import AppDatabase, DatabaseSession
from glowbug.core.errors import (
    InvalidRequestError,
    NotFoundError,
    RateLimitedError,
    describe_errors,
)
from glowbug.core.rate_limits import ClientRateLimiter, RateLimit
from glowbug.sandboxes.challenges import list_challenges, read_sandbox
from glowbug.sandboxes.schemas import ChallengeList
from glowbug.sql_console import service
from glowbug.sql_console.errors import ScriptTooLongError
from glowbug.sql_console.schema_browser import describe_schema
from glowbug.sql_console.schemas import RunSqlRequest, SqlExampleList, SqlRun, SqlSchema

MAX_RUNS_PER_MINUTE = 120

router = APIRouter(prefix="/sql", tags=["sql"])


@router.get("/schema", responses=describe_errors(*AUTHENTICATION_ERRORS))
def get_sql_schema(_: CurrentUser) -> SqlSchema:
    return describe_schema()


@router.get("/examples", responses=describe_errors(*AUTHENTICATION_ERRORS))
async def list_sql_examples(_: CurrentUser, session: DatabaseSession) -> SqlExampleList:
    return SqlExampleList(examples=(await read_sandbox(session, SQL_SANDBOX_ID)).examples)


@router.get("/challenges", responses=describe_errors(*AUTHENTICATION_ERRORS))
async def list_sql_challenges(user: CurrentUser, session: DatabaseSession) -> ChallengeList:
    return ChallengeList(challenges=await list_challenges(session, user.id, SQL_SANDBOX_ID))


@router.post(
    "/runs",
    responses=describe_errors(
        *AUTHENTICATION_ERRORS,
        NotFoundError,
        ScriptTooLongError,
        InvalidRequestError,
        RateLimitedError,
    ),
)
async def run_sql(
    body: RunSqlRequest,
    user: CurrentUser,
    database: AppDatabase,
    rate_limiter: ClientRateLimiter,
    request: Request,
) -> SqlRun:
    """Run a script on a new copy of the shop's data. No change outlives the run.

    A script that fails still gets 200, with `error` set.
    """
    await rate_limiter.enforce(
        RateLimit("SQL", MAX_RUNS_PER_MINUTE, timedelta(minutes=1), subject=str(user.id))
    )
    limiter = request.app.state.sql_process_limiter
    if body.scenario_id is None:
        return await service.run_on_lesson_data(database, limiter, user.id, body.script)
    return await service.run_on_scenario_data(
        database, limiter, user.id, body.script, body.scenario_id
    )

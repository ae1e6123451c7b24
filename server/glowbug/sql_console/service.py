"""Runs a learner's script."""

import time
from uuid import UUID

from glowbug.core.database import Database
from glowbug.core.errors import NotFoundError
from glowbug.sandboxes.challenges import save_completions
from glowbug.sql_console import schemas
from glowbug.sql_console.challenges import find_solved_ids, read_challenges
from glowbug.sql_console.errors import (
    MAX_SCRIPT_CHARACTERS,
    MAX_STATEMENT_COUNT,
    ScriptTooLongError,
)
from glowbug.sql_console.process_limiter import ProcessLimiter
from practice_shop.defects.registry import DATA_SCENARIO_DEFECTS
from practice_shop.service import get_or_create_shop_id, require_shop_row
from practice_shop.sql.data_faults import build_setup_script, observe_defects
from practice_shop.sql.database import LESSON_FAULTS_SCRIPT
from practice_shop.sql.diagnostics import diagnose_failure
from practice_shop.sql.runner import TIMEOUT_MESSAGE, Execution, Failure, execute_statements
from practice_shop.sql.script import Statement, split_script
from practice_shop.storage import get_defect_state, save_observations


async def run_on_lesson_data(
    database: Database, limiter: ProcessLimiter, user_id: UUID, script: str
) -> schemas.SqlRun:
    statements = parse_script(script)
    async with database.begin_session() as session:
        challenges = await read_challenges(session)
    async with limiter.acquire_slot(user_id):
        execution, run = await execute_script(script, statements, LESSON_FAULTS_SCRIPT)
        solved_ids = await find_solved_ids(challenges, statements, execution)
    async with database.begin_session() as session:
        run.completed_challenge_ids = await save_completions(session, user_id, solved_ids)
    return run


async def run_on_scenario_data(
    database: Database, limiter: ProcessLimiter, user_id: UUID, script: str, scenario_id: str
) -> schemas.SqlRun:
    """Run on the learner's state of the scenario. No connection is held while the script runs."""
    defects = DATA_SCENARIO_DEFECTS.get(scenario_id)
    if defects is None:
        raise NotFoundError(f"scenarioId {scenario_id!r} is not a SQL scenario.")
    statements = parse_script(script)
    async with database.begin_session() as session:
        shop = await require_shop_row(session, await get_or_create_shop_id(session, user_id))
    defect_states = {defect: get_defect_state(shop, defect.id) for defect in defects}
    async with limiter.acquire_slot(user_id):
        execution, run = await execute_script(script, statements, build_setup_script(defect_states))
        observations = await observe_defects(statements, execution, defect_states)
    async with database.begin_session() as session:
        await save_observations(session, shop.id, observations)
    return run


async def execute_script(
    script: str, statements: list[Statement], setup_script: str
) -> tuple[Execution, schemas.SqlRun]:
    start_time = time.monotonic()
    [execution] = await execute_statements(statements, [setup_script])
    duration_ms = round((time.monotonic() - start_time) * 1000)
    results = [
        schemas.SqlStatementResult(
            command=statement.command, line=get_line(script, statement.offset), **vars(result)
        )
        for statement, result in zip(statements, execution.results, strict=False)
    ]
    failure = execution.failure
    error = describe_failure(script, statements[len(results)], failure) if failure else None
    return execution, schemas.SqlRun(
        results=results, error=error, duration_ms=duration_ms, completed_challenge_ids=[]
    )


def parse_script(script: str) -> list[Statement]:
    if len(script) > MAX_SCRIPT_CHARACTERS:
        raise ScriptTooLongError
    statements = split_script(script)
    if len(statements) > MAX_STATEMENT_COUNT:
        raise ScriptTooLongError
    return statements


def describe_failure(script: str, statement: Statement, failure: Failure) -> schemas.SqlError:
    diagnosis = diagnose_failure(failure, statement)
    start, end = (statement.offset + offset for offset in diagnosis.span or (0, 0))
    span = schemas.SqlErrorSpan(
        start=count_utf16_units(script[:start]), end=count_utf16_units(script[:end])
    )
    return schemas.SqlError(
        code=diagnosis.code,
        message=diagnosis.message,
        database_message=failure.message,
        line=None if failure.message == TIMEOUT_MESSAGE else get_line(script, start),
        span=span if diagnosis.span else None,
        suggestion=diagnosis.suggestion if diagnosis.span else None,
    )


def get_line(script: str, offset: int) -> int:
    return script.count("\n", 0, offset) + 1


def count_utf16_units(text: str) -> int:
    return len(text.encode("utf-16-le")) // 2

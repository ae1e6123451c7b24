"""Decides which SQL challenges a run solves."""

from collections import Counter
from collections.abc import Sequence
from itertools import product

from sqlalchemy.ext.asyncio import AsyncSession

from glowbug.content.schemas.sandboxes import SQL_SANDBOX_ID, Challenge
from glowbug.core.errors import NotFoundError
from glowbug.sandboxes.challenges import read_sandbox
from practice_shop.sql.database import VARIED_DATA_SCRIPT
from practice_shop.sql.runner import Cell, Execution, Result, execute_statements
from practice_shop.sql.script import Statement, split_script

Rows = Sequence[Sequence[Cell]]


async def read_challenges(session: AsyncSession) -> list[Challenge]:
    """The console also works while no challenges are published."""
    try:
        return (await read_sandbox(session, SQL_SANDBOX_ID)).challenges
    except NotFoundError:
        return []


async def find_solved_ids(
    challenges: list[Challenge], statements: list[Statement], execution: Execution
) -> list[str]:
    """`execution` is the run of `statements` on the lessons' data."""
    return [
        challenge.id
        for challenge in challenges
        if challenge.goal.rows
        and _returns_rows(execution, challenge.goal.rows)
        and await _matches_solution_on_varied_data(challenge, statements)
    ]


async def _matches_solution_on_varied_data(
    challenge: Challenge, statements: list[Statement]
) -> bool:
    """False for a script that holds the goal's values as literals."""
    solution = split_script(challenge.solution[0])
    [expected] = await execute_statements(solution, [VARIED_DATA_SCRIPT])
    [actual] = await execute_statements(statements, [VARIED_DATA_SCRIPT])
    return expected.failure is None and _returns_rows(actual, expected.results[-1].rows)


def _returns_rows(execution: Execution, expected_rows: Rows) -> bool:
    return any(_has_rows(result, expected_rows) for result in execution.unmodified_results)


def _has_rows(result: Result, expected_rows: Rows) -> bool:
    """Tell whether some of the result's columns hold exactly `expected_rows`, in any order."""
    if result.row_count != len(expected_rows):
        return False
    columns, expected_columns = set(_list_columns(result.rows)), _list_columns(expected_rows)
    candidates = [
        [column for column in columns if Counter(column) == Counter(expected_column)]
        for expected_column in expected_columns
    ]
    expected = Counter(zip(*expected_columns, strict=True))
    return any(
        Counter(zip(*selection, strict=True)) == expected for selection in product(*candidates)
    )


def _list_columns(rows: Rows) -> list[tuple[str, ...]]:
    """Cells become text, because a goal's values are text."""
    return [tuple(map(str, column)) for column in zip(*rows, strict=True)]

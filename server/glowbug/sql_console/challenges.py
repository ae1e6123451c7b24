"""Decides which SQL challenges a run completes."""

from collections import Counter
from itertools import product
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from glowbug.content.schemas.sandboxes import SQL_SANDBOX_ID
from glowbug.core.errors import NotFoundError
from glowbug.sandboxes.challenges import read_sandbox, save_completions
from practice_shop.sql.runner import Execution, Result


def has_rows(result: Result, expected_rows: list[list[str]]) -> bool:
    """Tell whether some of the result's columns hold exactly `expected_rows`, in any order."""
    if result.row_count != len(expected_rows):
        return False
    columns = [tuple(map(str, column)) for column in zip(*result.rows, strict=True)]
    candidates = [
        [column for column in set(columns) if Counter(column) == Counter(expected_column)]
        for expected_column in zip(*expected_rows, strict=True)
    ]
    expected = Counter(map(tuple, expected_rows))
    return any(
        Counter(zip(*selection, strict=True)) == expected for selection in product(*candidates)
    )


async def complete_challenges(
    session: AsyncSession, user_id: UUID, execution: Execution
) -> list[str]:
    """Store the challenges that `execution` solves, and return the IDs of those that are new."""
    try:
        sandbox = await read_sandbox(session, SQL_SANDBOX_ID)
    except NotFoundError:
        return []
    challenge_ids = [
        challenge.id
        for challenge in sandbox.challenges
        if (rows := challenge.goal.rows)
        and any(has_rows(result, rows) for result in execution.unmodified_results)
    ]
    return await save_completions(session, user_id, challenge_ids)

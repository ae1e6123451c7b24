"""Reading and writing the attempts table, in one statement for any number of attempts."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

RunKey = tuple[str, UUID]
"""A lesson's ID and a run's ID."""

FirstAttempts = dict[str, bool]
"""Whether each task's first attempt in a run was correct, by task ID."""


@dataclass
class CheckedAttempt:
    id: UUID
    lesson_id: str
    task_id: str
    run_id: UUID
    content_version: str
    answer: list[str]
    local_date: date
    correct: bool
    is_first: bool


CHECKED_ATTEMPTS_ADAPTER = TypeAdapter(list[CheckedAttempt])

# OFFSET 0 keeps the subquery from being flattened into a join, which the planner could answer
# by scanning all of the account's first attempts when its statistics are stale.
SELECT_FIRST_ATTEMPTS = text("""
    SELECT run.lesson_id, run.id AS run_id, attempt.task_id, attempt.correct
    FROM unnest(CAST(:lesson_ids AS text[]), CAST(:run_ids AS uuid[])) AS run (lesson_id, id),
    LATERAL (
        SELECT task_id, correct FROM attempts
        WHERE user_id = :user_id AND run_id = run.id AND lesson_id = run.lesson_id AND is_first
        OFFSET 0
    ) AS attempt
""")

INSERT_ATTEMPTS = text("""
    INSERT INTO attempts (
        user_id, created_at, id, lesson_id, task_id, run_id, content_version, answer, correct,
        is_first, local_date
    )
    SELECT
        :user_id, :created_at, id, lesson_id, task_id, run_id, content_version, answer, correct,
        is_first, local_date
    FROM jsonb_populate_recordset(CAST(NULL AS attempts), CAST(CAST(:attempts AS text) AS jsonb))
    ON CONFLICT (user_id, id) DO NOTHING
    RETURNING id
""")


async def read_first_attempts(
    session: AsyncSession, user_id: UUID, run_keys: Collection[RunKey]
) -> dict[RunKey, FirstAttempts]:
    """Return an entry for each of `run_keys`, which is empty for a run without attempts."""
    result = await session.execute(
        SELECT_FIRST_ATTEMPTS,
        {
            "user_id": user_id,
            "lesson_ids": [lesson_id for lesson_id, _ in run_keys],
            "run_ids": [run_id for _, run_id in run_keys],
        },
    )
    runs: dict[RunKey, FirstAttempts] = {key: {} for key in run_keys}
    for row in result:
        runs[row.lesson_id, row.run_id][row.task_id] = row.correct
    return runs


async def insert_attempts(
    session: AsyncSession, user_id: UUID, attempts: list[CheckedAttempt], created_at: datetime
) -> list[CheckedAttempt]:
    """Store `attempts`, whose IDs are distinct, and return those that were not stored before."""
    rows = CHECKED_ATTEMPTS_ADAPTER.dump_json(attempts).decode()
    result = await session.scalars(
        INSERT_ATTEMPTS, {"user_id": user_id, "created_at": created_at, "attempts": rows}
    )
    inserted_ids = set(result)
    return [attempt for attempt in attempts if attempt.id in inserted_ids]

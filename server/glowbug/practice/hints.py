"""A scenario's hints, revealed one at a time for the defects that are not yet reported."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from glowbug.content.schemas.documents import ScenarioSolution
from glowbug.practice.models import RevealedHintRow
from glowbug.practice.reports import list_confirmed_defect_ids
from glowbug.practice.schemas import Hints

HintKey = tuple[str, int]
"""A defect's ID and an index into its hints."""


async def partition_hints(
    session: AsyncSession, user_id: UUID, solution: ScenarioSolution
) -> tuple[list[str], list[HintKey]]:
    """Return the texts of the revealed hints and the keys of the hidden ones."""
    confirmed_ids = await list_confirmed_defect_ids(session, user_id)
    rows = await session.scalars(select(RevealedHintRow).where(RevealedHintRow.user_id == user_id))
    revealed_keys = {(row.defect_id, row.hint_index) for row in rows}
    hints = {
        (defect.id, index): text
        for defect in solution.defects
        if defect.id not in confirmed_ids
        for index, text in enumerate(defect.hints)
    }
    revealed_texts = [text for key, text in hints.items() if key in revealed_keys]
    return revealed_texts, [key for key in hints if key not in revealed_keys]


async def list_hints(session: AsyncSession, user_id: UUID, solution: ScenarioSolution) -> Hints:
    revealed_texts, hidden_keys = await partition_hints(session, user_id, solution)
    return Hints(revealed=revealed_texts, remaining_count=len(hidden_keys))


async def reveal_next_hint(
    session: AsyncSession, user_id: UUID, solution: ScenarioSolution
) -> None:
    _, hidden_keys = await partition_hints(session, user_id, solution)
    if not hidden_keys:
        return
    defect_id, hint_index = hidden_keys[0]
    await session.execute(
        insert(RevealedHintRow)
        .values(user_id=user_id, defect_id=defect_id, hint_index=hint_index)
        .on_conflict_do_nothing()
    )

"""The interface through which glowbug manages learners' shops.

Each function runs in the caller's transaction.
"""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from glowbug.core.notifications import notify_subscribers
from glowbug.core.settings import Settings
from practice_shop.defects.definition import DefectState, Outcome
from practice_shop.defects.registry import DEFECTS_BY_ID, SCENARIO_DEFECTS
from practice_shop.domain.shop import create_initial_state
from practice_shop.models import ObservationRow, ShopRow
from practice_shop.storage import get_defect_state, lock_shop_row, serialize_state
from practice_shop.storefront.links import build_shop_path


@dataclass(frozen=True)
class DefectActivity:
    """What the learner has done with one defect. Times are real, not the shop's clock."""

    defect_id: str
    state: DefectState
    first_triggered_at: datetime | None
    """When the defect first changed a result, in any state."""

    failed_after_fix_at: datetime | None
    """When the case that an incomplete fix missed last failed, while `state` is partly fixed."""

    passed_after_fix_at: datetime | None
    """When an input that used to fail last gave the correct result, in the current `state`."""


async def get_or_create_shop_id(session: AsyncSession, user_id: UUID) -> UUID:
    """Return the ID of the account's one shop. It is random, so a token reveals no `user_id`."""
    query = select(ShopRow.id).where(ShopRow.user_id == user_id)
    if shop_id := await session.scalar(query):
        return shop_id
    state = serialize_state(create_initial_state())
    await session.execute(
        insert(ShopRow)
        .values(id=uuid4(), user_id=user_id, state=state, defect_states={})
        .on_conflict_do_nothing(index_elements=[ShopRow.user_id])
    )
    return (await session.scalars(query)).one()


async def revoke_shop_tokens(session: AsyncSession, user_id: UUID) -> None:
    """Give the account's shop a new ID. Every token and open stream names the previous one."""
    if shop_id := await session.scalar(select(ShopRow.id).where(ShopRow.user_id == user_id)):
        await session.execute(update(ShopRow).where(ShopRow.id == shop_id).values(id=uuid4()))
        await notify_subscribers(session, shop_id)


async def open_shop(
    session: AsyncSession, settings: Settings, shop_id: UUID, scenario_id: str | None
) -> str:
    """Create the shop if needed, activate `scenario_id` and return the path of its link.

    None activates no defects. Changing the scenario resets the shop's data, which the previous
    scenario's defects may have corrupted.
    """
    if scenario_id is not None and scenario_id not in SCENARIO_DEFECTS:
        raise ValueError(f"scenario_id {scenario_id!r} is not in SCENARIO_DEFECTS")
    values = {"scenario_id": scenario_id, "state": serialize_state(create_initial_state())}
    await session.execute(
        insert(ShopRow)
        .values(id=shop_id, defect_states={}, **values)
        .on_conflict_do_update(
            index_elements=[ShopRow.id],
            set_=values,
            where=ShopRow.scenario_id.is_distinct_from(scenario_id),
        )
    )
    await notify_subscribers(session, shop_id)
    return build_shop_path(shop_id, settings)


async def reset_shop(session: AsyncSession, shop_id: UUID) -> None:
    """Restore the initial data. The scenario, the fixes and the observations stay."""
    row = await require_shop_row(session, shop_id)
    row.state = serialize_state(create_initial_state())
    await notify_subscribers(session, shop_id)


async def set_defect_state(
    session: AsyncSession, shop_id: UUID, defect_id: str, state: DefectState
) -> None:
    defect = DEFECTS_BY_ID[defect_id]
    if state is DefectState.PARTLY_FIXED and defect.partly_fixed_policy is None:
        raise ValueError(f"defect_id {defect_id!r} has no incomplete fix")
    row = await require_shop_row(session, shop_id)
    row.defect_states = {**row.defect_states, defect_id: state.value}


async def get_defect_activity(
    session: AsyncSession, shop_id: UUID, scenario_id: str
) -> dict[str, DefectActivity]:
    """Return an entry for each defect of `scenario_id`, which need not be the active scenario."""
    row = await require_shop_row(session, shop_id)
    observations = await session.scalars(
        select(ObservationRow)
        .where(ObservationRow.shop_id == shop_id)
        .execution_options(populate_existing=True)
    )
    rows = list(observations)
    return {
        defect.id: summarize_observations(defect.id, get_defect_state(row, defect.id), rows)
        for defect in SCENARIO_DEFECTS[scenario_id]
    }


def summarize_observations(
    defect_id: str, state: DefectState, rows: list[ObservationRow]
) -> DefectActivity:
    defect_rows = [row for row in rows if row.defect_id == defect_id]
    failures = [row for row in defect_rows if row.outcome == Outcome.FAILED]
    times_after_fix = {
        row.outcome: row.last_observed_at
        for row in defect_rows
        if row.defect_state == state and state is not DefectState.PRESENT
    }
    return DefectActivity(
        defect_id=defect_id,
        state=state,
        first_triggered_at=min((row.first_observed_at for row in failures), default=None),
        failed_after_fix_at=times_after_fix.get(Outcome.FAILED),
        passed_after_fix_at=times_after_fix.get(Outcome.PASSED),
    )


async def require_shop_row(session: AsyncSession, shop_id: UUID) -> ShopRow:
    row = await lock_shop_row(session, shop_id)
    if row is None:
        raise LookupError(f"shop_id {shop_id} does not exist; call open_shop first")
    return row

"""Loads a shop for one request and saves what the request changed."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC, datetime
from typing import Any
from uuid import UUID
from weakref import WeakValueDictionary

from pydantic import TypeAdapter
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from glowbug.core.database import Database
from glowbug.core.notifications import notify_subscribers
from practice_shop.defects.definition import DefectState, Observation
from practice_shop.defects.injector import DefectInjector
from practice_shop.defects.registry import SCENARIO_DEFECTS
from practice_shop.domain.errors import ShopError
from practice_shop.domain.shop import Shop
from practice_shop.domain.state import ShopState
from practice_shop.models import ObservationRow, ShopRow
from practice_shop.tokens import InvalidShopTokenError

STATE_ADAPTER = TypeAdapter(ShopState)

_locks_by_shop_id: WeakValueDictionary[UUID, asyncio.Lock] = WeakValueDictionary()


def serialize_state(state: ShopState) -> dict[str, Any]:
    data: dict[str, Any] = STATE_ADAPTER.dump_python(state, mode="json")
    return data


async def lock_shop_row(session: AsyncSession, shop_id: UUID) -> ShopRow | None:
    """Lock the row until the transaction ends, so that a shop's requests run one at a time."""
    return await session.get(ShopRow, shop_id, with_for_update=True, populate_existing=True)


def get_defect_state(row: ShopRow, defect_id: str) -> DefectState:
    return DefectState(row.defect_states.get(defect_id, DefectState.PRESENT))


async def save_observations(
    session: AsyncSession, shop_id: UUID, observations: set[Observation]
) -> None:
    if not observations:
        return
    now = datetime.now(UTC)
    values = [
        {**vars(observation), "shop_id": shop_id, "first_observed_at": now, "last_observed_at": now}
        for observation in observations
    ]
    await session.execute(
        insert(ObservationRow)
        .values(values)
        .on_conflict_do_update(
            constraint="pk_practice_shop_observations", set_={"last_observed_at": now}
        )
    )


@asynccontextmanager
async def begin_shop_transaction(database: Database, shop_id: UUID) -> AsyncIterator[Shop]:
    """Yield the shop with its scenario's defects, and commit its state on exit.

    A ShopError discards the state changes but commits the observations, because a wrong refusal
    is itself a triggered defect.
    """
    refusal: ShopError | None = None
    # A burst for one shop queues here. Queued on the row lock, it would exhaust the pool.
    lock = _locks_by_shop_id.setdefault(shop_id, asyncio.Lock())
    async with lock, database.begin_session() as session:
        row = await lock_shop_row(session, shop_id)
        if row is None:
            raise InvalidShopTokenError
        defects = SCENARIO_DEFECTS[row.scenario_id] if row.scenario_id else ()
        injector = DefectInjector({defect: get_defect_state(row, defect.id) for defect in defects})
        shop = Shop(STATE_ADAPTER.validate_python(row.state), injector.create_policy)
        initial_sequence = shop.state.events.last_sequence
        try:
            yield shop
        except ShopError as error:
            refusal = error
        else:
            row.state = serialize_state(shop.state)
            if shop.state.events.last_sequence != initial_sequence:
                await notify_subscribers(session, shop_id)
        await save_observations(session, shop_id, injector.observations)
    if refusal:
        raise refusal

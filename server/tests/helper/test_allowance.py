import asyncio
from collections import Counter
from datetime import datetime
from unittest.mock import AsyncMock
from uuid import uuid4

import pytest
import time_machine
from sqlalchemy import update

from glowbug.accounts.models import User
from glowbug.accounts.plans import Plan
from glowbug.helper import service
from tests.support.helper import ask_helper, get_allowance, send_message
from tests.support.http import get_error

pytestmark = pytest.mark.usefixtures("lesson_versions")


@pytest.fixture
def clock():
    with time_machine.travel(datetime.fromisoformat("2026-10-25T00:30+02:00")) as traveller:
        yield traveller


@pytest.fixture
async def berlin_client(clock, create_user, create_user_client):
    return await create_user_client(await create_user(timezone="Europe/Berlin"))


async def set_timezone(database, timezone):
    async with database.begin_session() as session:
        await session.execute(update(User).values(timezone=timezone))


@pytest.mark.parametrize(("plan", "limit"), [(Plan.FREE, 10), (Plan.PLUS, 100), (Plan.PRO, 300)])
async def test_limit_follows_the_plan(create_user, create_user_client, plan, limit):
    client = await create_user_client(await create_user(plan=plan))

    assert (await get_allowance(client))["remainingCount"] == limit


async def test_eleventh_free_message_is_refused(client):
    for _ in range(10):
        await ask_helper(client)

    assert get_error(await send_message(client)) == (429, "helper_limit_reached")


async def test_exactly_ten_of_thirty_concurrent_messages_succeed(client):
    responses = await asyncio.gather(*(send_message(client) for _ in range(30)))

    assert Counter(response.status_code for response in responses) == {200: 10, 429: 20}


async def test_concurrent_retries_spend_one_message(client):
    message_id = str(uuid4())

    await asyncio.gather(*(ask_helper(client, id=message_id) for _ in range(5)))

    assert (await get_allowance(client))["remainingCount"] == 9


async def test_retry_of_the_last_message_returns_its_reply(client):
    exchanges = [await ask_helper(client) for _ in range(10)]

    assert await ask_helper(client, id=exchanges[-1]["id"]) == exchanges[-1]


async def test_failed_reply_spends_nothing(client, monkeypatch):
    monkeypatch.setattr(service, "write_reply", AsyncMock(side_effect=RuntimeError))

    assert (await send_message(client)).status_code == 500
    assert (await get_allowance(client))["remainingCount"] == 10


async def test_day_on_which_clocks_go_back_has_one_allowance(berlin_client, clock):
    await ask_helper(berlin_client)

    clock.move_to(datetime.fromisoformat("2026-10-25T23:30+01:00"))

    assert await get_allowance(berlin_client) == {
        "limit": 10,
        "remainingCount": 9,
        "resetsAt": "2026-10-25T23:00:00Z",
    }


async def test_allowance_resets_at_local_midnight(berlin_client, clock):
    await ask_helper(berlin_client)

    clock.move_to(datetime.fromisoformat("2026-10-26T00:00+01:00"))

    assert (await get_allowance(berlin_client))["remainingCount"] == 10


async def test_time_zone_change_keeps_the_reset_time(berlin_client, database):
    await ask_helper(berlin_client)

    await set_timezone(database, "Pacific/Kiritimati")

    assert (await get_allowance(berlin_client))["resetsAt"] == "2026-10-25T23:00:00Z"


async def test_moving_west_after_midnight_earns_no_early_reset(berlin_client, clock, database):
    await ask_helper(berlin_client)
    clock.move_to(datetime.fromisoformat("2026-10-26T00:10+01:00"))

    await set_timezone(database, "Europe/London")

    assert (await get_allowance(berlin_client))["resetsAt"] == "2026-10-27T00:00:00Z"

import asyncio
from datetime import UTC, datetime

import pytest
from sqlalchemy import delete, insert, select

from glowbug.models import metadata
from tests.support.sync import (
    build_activity_change,
    build_activity_changes,
    pull_data,
    pull_page,
    push_changes,
)


def get_keys(page):
    return [record["key"] for record in page["records"]]


async def back_up_database(database):
    async with database.begin_session() as session:
        return {
            table: (await session.execute(select(table))).mappings().all()
            for table in metadata.sorted_tables
        }


async def restore_database(database, backup):
    async with database.begin_session() as session:
        for table in reversed(backup):
            await session.execute(delete(table))
        for table, rows in backup.items():
            if rows:
                await session.execute(insert(table), rows)


async def test_first_pull_has_the_account_record(client):
    page = await pull_page(client)

    assert (get_keys(page), page["hasMore"], page["isReset"]) == (["current"], False, False)


async def test_pull_with_nothing_new_keeps_the_cursor(client):
    cursor = (await pull_page(client))["cursor"]

    page = await pull_page(client, cursor)

    assert (page["records"], page["cursor"]) == ([], cursor)


async def test_pull_returns_the_server_time(client, time_machine):
    time_machine.move_to(datetime(2025, 3, 1, 12, tzinfo=UTC), tick=False)

    assert (await pull_page(client))["serverTime"] == "2025-03-01T12:00:00Z"


async def test_offline_change_pushed_after_a_pull_is_in_the_next_pull(
    client, create_user_client, user
):
    second_device = await create_user_client(user)
    offline_change = build_activity_change("2025-03-01")
    cursor = (await pull_page(second_device))["cursor"]

    await push_changes(client, [offline_change])

    assert get_keys(await pull_page(second_device, cursor)) == ["2025-03-01"]


async def test_pull_has_no_records_of_another_account(client, other_client):
    await push_changes(other_client, [build_activity_change()])

    assert await pull_data(client, "activityDay") == {}


async def test_501_records_come_in_two_pages(client):
    await push_changes(client, build_activity_changes(500))

    first = await pull_page(client)
    second = await pull_page(client, first["cursor"])

    assert (len(first["records"]), first["hasMore"]) == (500, True)
    assert (get_keys(second), second["hasMore"]) == (["2021-05-14"], False)


async def test_full_last_page_has_no_more(client):
    await push_changes(client, build_activity_changes(499))

    assert (await pull_page(client))["hasMore"] is False


async def test_pulls_during_concurrent_pushes_skip_no_record(client):
    changes = build_activity_changes(30)
    page = await pull_page(client)
    pulled_keys = []

    pushes = asyncio.gather(*(push_changes(client, [change]) for change in changes))
    while not pushes.done():
        page = await pull_page(client, page["cursor"])
        pulled_keys += get_keys(page)
    pulled_keys += get_keys(await pull_page(client, page["cursor"]))

    assert sorted(pulled_keys) == [change["key"] for change in changes]


@pytest.mark.parametrize("cursor", ["text", "\x00", "0" * 32 + ".1", "0" * 32 + "." + "9" * 5000])
async def test_unknown_cursor_restarts_from_zero(client, cursor):
    page = await pull_page(client, cursor)

    assert (get_keys(page), page["isReset"]) == (["current"], True)


async def test_cursor_of_another_account_restarts_from_zero(client, other_client):
    cursor = (await pull_page(other_client))["cursor"]

    assert (await pull_page(client, cursor))["isReset"] is True


async def test_cursor_newer_than_a_restored_backup_restarts_from_zero(client, database):
    backup = await back_up_database(database)
    await push_changes(client, [build_activity_change("2025-03-01")])
    cursor = (await pull_page(client))["cursor"]
    await restore_database(database, backup)
    # This write reuses the version that the cursor has already passed.
    await push_changes(client, [build_activity_change("2025-03-02")])

    page = await pull_page(client, cursor)

    assert (get_keys(page), page["isReset"]) == (["current", "2025-03-02"], True)

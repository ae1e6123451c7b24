from datetime import UTC, datetime, timedelta

import pytest

from tests.support.sync import build_activity_change, pull_data, push_changes


@pytest.fixture(autouse=True)
def _set_clock(time_machine):
    time_machine.move_to(datetime(2025, 3, 1, 20, tzinfo=UTC))


async def test_dates_from_two_devices_are_merged(client, create_user_client, user):
    tablet = await create_user_client(user)

    await push_changes(tablet, [build_activity_change("2025-02-26")])
    await push_changes(client, [build_activity_change("2025-02-25")])

    assert set(await pull_data(tablet, "activityDay")) == {"2025-02-25", "2025-02-26"}


@pytest.mark.parametrize(
    ("timezone", "date", "expected"),
    [
        ("UTC", "2025-03-02", "accepted"),
        ("UTC", "2025-03-03", "rejected"),
        ("Asia/Tokyo", "2025-03-03", "accepted"),
        ("Asia/Tokyo", "2025-03-04", "rejected"),
    ],
)
async def test_latest_date_is_tomorrow_in_the_account_timezone(
    create_user, create_user_client, timezone, date, expected
):
    client = await create_user_client(await create_user(timezone=timezone))

    response = await push_changes(client, [build_activity_change(date)])

    assert response["results"][0]["status"] == expected


async def test_rejected_change_is_rejected_again_on_retry(client):
    changes = [build_activity_change("2050-01-01")]
    await push_changes(client, changes)

    response = await push_changes(client, changes)

    assert response["results"][0]["error"]["code"] == "future_date"


async def test_rejected_change_is_applied_once_it_becomes_valid(client, time_machine):
    changes = [build_activity_change("2025-03-03")]
    await push_changes(client, changes)
    time_machine.shift(timedelta(days=1))

    await push_changes(client, changes)

    assert list(await pull_data(client, "activityDay")) == ["2025-03-03"]

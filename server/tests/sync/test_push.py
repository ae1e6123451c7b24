from tests.support.sync import build_activity_change, pull_data, push_changes


async def test_pushed_change_is_returned_by_pull(client):
    await push_changes(client, [build_activity_change("2025-03-01")])

    assert await pull_data(client, "activityDay") == {"2025-03-01": {"date": "2025-03-01"}}

"""Requests to the sync endpoints."""

import datetime
from uuid import uuid4

from tests.support.http import post_json


def build_change(record_type, key, data):
    return {"changeId": str(uuid4()), "type": record_type, "key": key, "data": data}


def build_activity_change(date="2025-03-01"):
    return build_change("activityDay", date, {"date": date})


def build_activity_changes(count):
    """Return changes for `count` consecutive dates."""
    dates = (datetime.date(2020, 1, 1) + datetime.timedelta(days) for days in range(count))
    return [build_activity_change(date.isoformat()) for date in dates]


async def push_changes(client, changes):
    response = await post_json(client, "/v1/sync/push", {"changes": changes})
    assert response.status_code == 200, response.text
    return response.json()


async def pull_page(client, cursor=None):
    response = await client.get("/v1/sync/pull", params={"cursor": cursor} if cursor else {})
    assert response.status_code == 200, response.text
    return response.json()


async def pull_data(client, record_type, cursor=None):
    """Return the first page's records of `record_type`, as a dictionary of data by key."""
    records = (await pull_page(client, cursor))["records"]
    return {record["key"]: record["data"] for record in records if record["type"] == record_type}

"""Requests to the sync endpoints."""

from uuid import uuid4


def build_change(record_type, key, data):
    return {"changeId": str(uuid4()), "type": record_type, "key": key, "data": data}


def build_activity_change(date="2025-03-01"):
    return build_change("activityDay", date, {"date": date})


async def push_changes(client, changes):
    response = await client.post("/v1/sync/push", json={"changes": changes})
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

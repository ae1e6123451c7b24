"""Requests to the helper's endpoints."""

from uuid import uuid4

from tests.support.http import post_json


async def send_message(client, text="Give me a hint", task_id="intro.gap", **fields):
    body = {"id": str(uuid4()), "text": text, **fields}
    return await post_json(client, f"/v1/helper/conversations/{task_id}/messages", body)


async def ask_helper(client, *args, **fields):
    """Return the new exchange."""
    response = await send_message(client, *args, **fields)
    assert response.status_code == 200, response.text
    return response.json()["exchanges"][-1]


async def get_conversation(client, task_id="intro.gap"):
    return (await client.get(f"/v1/helper/conversations/{task_id}")).json()


async def get_allowance(client):
    return (await get_conversation(client))["allowance"]

"""HTTP helpers that belong to no domain."""

import json


async def post_json(client, path, body):
    """Like httpx's `json=`, but with ASCII escapes, which can carry a lone surrogate."""
    headers = {"Content-Type": "application/json"}
    return await client.post(path, content=json.dumps(body), headers=headers)


def get_error(response):
    """Return the status code and the error code."""
    return response.status_code, response.json()["code"]

"""Requests to the account endpoints."""

PASSWORD = "correct horse battery"


async def create_account(client, **overrides):
    body = {"displayName": "Ada", "email": "ada@example.com", "password": PASSWORD}
    return await client.post("/v1/accounts", json=body | {"timezone": "UTC"} | overrides)


async def sign_in(client, **overrides):
    body = {"email": "ada@example.com", "password": PASSWORD, "timezone": "UTC"}
    return await client.post("/v1/sessions", json=body | overrides)

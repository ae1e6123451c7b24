"""Requests to the account endpoints."""

from glowbug.personal_data import deletion
from tests.support.http import post_json

PASSWORD = "correct horse battery"


async def create_account(client, **overrides):
    body = {"displayName": "Ada", "email": "ada@example.com", "password": PASSWORD}
    return await post_json(client, "/v1/accounts", body | {"timezone": "UTC"} | overrides)


async def sign_in(client, **overrides):
    body = {"email": "ada@example.com", "password": PASSWORD, "timezone": "UTC"}
    return await post_json(client, "/v1/sessions", body | overrides)


async def change_password(client, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": "a new password"}
    return await client.put("/v1/accounts/current/password", json=body)


async def delete_account(client, password=PASSWORD):
    return await client.post("/v1/accounts/current/deletion", json={"password": password})


async def delete_user(database, user):
    async with database.begin_session() as session:
        await deletion.delete_user(session, user.id)

"""Requests to the account endpoints."""

from sqlalchemy import delete

from glowbug.accounts.models import User
from glowbug.core.notifications import notify_subscribers
from tests.support.http import post_json

PASSWORD = "correct horse battery"


async def create_account(client, **overrides):
    body = {"displayName": "Ada", "email": "ada@example.com", "password": PASSWORD}
    return await post_json(client, "/v1/accounts", body | {"timezone": "UTC"} | overrides)


async def sign_in(client, **overrides):
    body = {"email": "ada@example.com", "password": PASSWORD, "timezone": "UTC"}
    return await post_json(client, "/v1/sessions", body | overrides)


async def delete_user(database, user):
    async with database.begin_session() as session:
        await session.execute(delete(User).where(User.id == user.id))
        await notify_subscribers(session, user.id)

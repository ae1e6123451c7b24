import asyncio

import pytest
from sqlalchemy import select

from glowbug.accounts.models import User
from tests.support.accounts import create_account
from tests.support.http import get_error
from tests.support.sync import pull_data


async def test_new_account_is_on_the_free_plan(anonymous_client):
    response = await create_account(anonymous_client)

    account = response.json()["account"]
    assert response.status_code == 201
    assert (account["plan"], account["planExpiresAt"]) == ("free", None)


async def test_returned_token_pulls_the_returned_account(anonymous_client, create_client):
    body = (await create_account(anonymous_client, timezone="Europe/Berlin")).json()

    client = await create_client(body["token"])

    assert await pull_data(client, "account") == {"current": body["account"]}


async def test_password_is_stored_as_bcrypt_sha256(anonymous_client, database):
    await create_account(anonymous_client)

    async with database.begin_session() as session:
        assert (await session.scalar(select(User.password_hash))).startswith("$bcrypt-sha256$")


async def test_email_in_another_case_is_taken(anonymous_client, user):
    response = await create_account(anonymous_client, email="ADA@Example.com ")

    assert get_error(response) == (409, "email_taken")


async def test_concurrent_requests_create_one_account(anonymous_client):
    responses = await asyncio.gather(*(create_account(anonymous_client) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


@pytest.mark.parametrize("name", ["ليلى", "山田 花子", "Siân Ŵyn", "<b>O'Neil</b>"])
async def test_display_name_is_kept_intact(anonymous_client, name):
    response = await create_account(anonymous_client, displayName=name)

    assert response.json()["account"]["displayName"] == name


async def test_unknown_timezone_is_stored_as_utc(anonymous_client):
    response = await create_account(anonymous_client, timezone="GMT+03:00")

    assert response.json()["account"]["timezone"] == "UTC"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("email", "ada"),
        ("email", "a\x00@example.com"),
        ("email", "a\ud800@example.com"),
        ("password", "short"),
        ("password", "x" * 129),
        ("password", "password\x00"),
        ("password", "password\ud800"),
        ("displayName", "   "),
        ("displayName", "x" * 81),
        ("displayName", "A\x00da"),
        ("displayName", "A\udc00da"),
        ("timezone", "\ud800"),
    ],
    ids=ascii,
)
async def test_invalid_field_is_named_in_the_error(anonymous_client, field, value):
    response = await create_account(anonymous_client, **{field: value})

    assert get_error(response) == (422, "invalid_request")
    assert response.json()["message"].startswith(f"body.{field}: ")

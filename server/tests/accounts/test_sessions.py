from datetime import UTC, datetime, timedelta

import jwt
import pytest
from pydantic import SecretStr

from tests.support.accounts import delete_user
from tests.support.http import get_error

PROTECTED_OPERATIONS = [
    ("DELETE", "/v1/sessions/current"),
    ("PUT", "/v1/accounts/current/timezone"),
    ("GET", "/v1/sync/pull"),
    ("POST", "/v1/sync/push"),
]


async def request_pull(client):
    return await client.get("/v1/sync/pull")


@pytest.mark.parametrize(("method", "path"), PROTECTED_OPERATIONS)
async def test_anonymous_caller_is_unauthorized(anonymous_client, method, path):
    assert get_error(await anonymous_client.request(method, path)) == (401, "unauthorized")


@pytest.mark.parametrize(("method", "path"), PROTECTED_OPERATIONS)
async def test_token_of_deleted_user_gets_account_deleted(client, database, user, method, path):
    await delete_user(database, user)

    assert get_error(await client.request(method, path)) == (401, "account_deleted")


@pytest.mark.parametrize("token", [b"text", b"a.b.c", b"\xff\xfe"])
async def test_malformed_token_is_unauthorized(anonymous_client, token):
    anonymous_client.headers = {b"Authorization": b"Bearer " + token}

    assert get_error(await request_pull(anonymous_client)) == (401, "unauthorized")


async def test_token_signed_with_another_secret_is_unauthorized(client, settings):
    settings.secret_key = SecretStr("another secret " * 3)

    assert get_error(await request_pull(client)) == (401, "unauthorized")


async def test_unsigned_token_is_unauthorized(create_client, create_token, user):
    claims = jwt.decode(await create_token(user), options={"verify_signature": False})
    client = await create_client(jwt.encode(claims, None, "none"))

    assert get_error(await request_pull(client)) == (401, "unauthorized")


async def test_sign_out_revokes_the_token(client):
    await client.delete("/v1/sessions/current")

    assert get_error(await request_pull(client)) == (401, "unauthorized")


async def test_sign_out_keeps_the_other_device_signed_in(client, create_user_client, user):
    second_device = await create_user_client(user)

    await client.delete("/v1/sessions/current")

    assert (await request_pull(second_device)).status_code == 200


async def test_sign_out_keeps_another_account_signed_in(client, other_client):
    await client.delete("/v1/sessions/current")

    assert (await request_pull(other_client)).status_code == 200


async def test_session_expires_after_90_idle_days(client, time_machine):
    time_machine.move_to(datetime.now(UTC) + timedelta(days=91))

    assert get_error(await request_pull(client)) == (401, "unauthorized")


async def test_use_extends_the_session(client, time_machine):
    time_machine.move_to(datetime.now(UTC) + timedelta(days=60))
    await request_pull(client)

    time_machine.shift(timedelta(days=60))

    assert (await request_pull(client)).status_code == 200

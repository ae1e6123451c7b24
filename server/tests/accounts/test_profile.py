import pytest

from tests.support.accounts import change_password, sign_in
from tests.support.billing import pull_account
from tests.support.http import get_error


async def update_name(client, name):
    return await client.put("/v1/accounts/current/name", json={"displayName": name})


async def test_new_name_reaches_other_devices(client, create_user_client, user):
    await update_name(client, " Siân ")

    assert (await pull_account(await create_user_client(user)))["displayName"] == "Siân"


@pytest.mark.parametrize("name", [" ", "a" * 81])
async def test_invalid_name_is_refused(client, name):
    assert get_error(await update_name(client, name)) == (422, "invalid_request")


async def test_changed_password_signs_in(client, anonymous_client):
    await change_password(client)

    assert (await sign_in(anonymous_client, password="a new password")).status_code == 201


async def test_password_change_ends_other_sessions(client, create_user_client, user):
    other_device = await create_user_client(user)

    await change_password(client)

    assert get_error(await other_device.get("/v1/sync/pull")) == (401, "unauthorized")


async def test_password_change_keeps_its_own_session(client):
    await change_password(client)

    assert (await client.get("/v1/sync/pull")).status_code == 200


async def test_password_change_keeps_the_sessions_of_other_accounts(client, other_client):
    await change_password(client)

    assert (await other_client.get("/v1/sync/pull")).status_code == 200


async def test_password_change_needs_the_current_password(client):
    assert get_error(await change_password(client, "wrong")) == (403, "wrong_password")


async def test_anonymous_caller_is_refused(anonymous_client):
    responses = [
        await update_name(anonymous_client, "Ada"),
        await change_password(anonymous_client),
    ]

    assert [response.status_code for response in responses] == [401, 401]

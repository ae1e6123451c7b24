import pytest

from glowbug.core.job_queue import JobQueue
from tests.support.accounts import PASSWORD, create_account, delete_account
from tests.support.billing import purchase_product, submit_receipt
from tests.support.http import get_error
from tests.support.schema_rows import (
    USERS_TABLE,
    fill_owned_tables,
    find_tables_containing,
    list_owned_tables,
)
from tests.support.sockets import receive_close_frame, receive_message

OWNED_TABLE_NAMES = {table.name for table in list_owned_tables()}


@pytest.fixture
async def _use_broker_and_rate_limits(app, settings, client, inbox):
    """Leave rows of `user` in the tables that have no foreign key to `users`."""
    settings.broker_url = None
    app.state.job_queue = JobQueue(settings)
    await client.post("/v1/email-verifications")
    await client.get("/v1/accounts/current/export")


def test_every_foreign_key_to_users_cascades():
    keys = [key for table in list_owned_tables() for key in table.foreign_keys]

    assert {key.ondelete for key in keys if key.column.table is USERS_TABLE} == {"CASCADE"}


@pytest.mark.usefixtures("_use_broker_and_rate_limits")
async def test_search_reaches_the_tables_without_a_model(database):
    assert await find_tables_containing(database, "run_email_delivery") == {"kombu_message"}


@pytest.mark.usefixtures("_use_broker_and_rate_limits")
async def test_no_table_keeps_the_id_email_or_text(client, user, database):
    await fill_owned_tables(database, user, "marker")

    await delete_account(client)

    table_names = await find_tables_containing(
        database, str(user.id), user.id.hex, user.email, "marker"
    )
    # An Apple refresh token stays until the worker has revoked it.
    assert table_names == {"pending_revocations"}


async def test_other_account_keeps_its_rows(client, create_user, database):
    other_user = await create_user()
    await fill_owned_tables(database, other_user, "marker")

    await delete_account(client)

    table_names = await find_tables_containing(database, str(other_user.id), "marker")
    assert table_names >= OWNED_TABLE_NAMES


async def test_token_of_another_device_gets_401(client, create_user_client, user):
    other_device = await create_user_client(user)

    await delete_account(client)

    assert get_error(await other_device.get("/v1/sync/pull")) == (401, "account_deleted")


async def test_sync_socket_is_closed(client, open_socket, create_token, user):
    socket = await open_socket(await create_token(user))
    await receive_message(socket)

    await delete_account(client)

    assert await receive_close_frame(socket) == (4401, "account_deleted")


async def test_sandbox_socket_is_closed(sandbox):
    async with sandbox.connect_websocket() as socket:
        await receive_message(socket)

        await delete_account(sandbox.api)

        assert await receive_close_frame(socket) == (4401, "invalid_token")


async def test_receipt_is_free_for_another_account(client, other_client, fake_store):
    receipt = purchase_product(fake_store, "plus-yearly")
    await submit_receipt(client, receipt)

    await delete_account(client)

    assert (await submit_receipt(other_client, receipt)).json()["data"]["plan"] == "plus"


async def test_email_is_free_for_a_new_account(client, anonymous_client):
    await delete_account(client)

    assert (await create_account(anonymous_client)).status_code == 201


@pytest.mark.parametrize("password", ["wrong password", None])
async def test_password_is_required(client, password):
    assert get_error(await delete_account(client, password)) == (403, "wrong_password")


async def test_password_guesses_are_limited(client):
    for _ in range(10):
        await delete_account(client, "wrong password")

    assert get_error(await delete_account(client, PASSWORD)) == (429, "rate_limited")


async def test_anonymous_caller_is_refused(anonymous_client):
    assert get_error(await delete_account(anonymous_client)) == (401, "unauthorized")

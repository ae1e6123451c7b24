import pytest
from sqlalchemy import text

from tests.support.accounts import delete_user
from tests.support.sockets import receive_close_frame, receive_message
from tests.support.sync import build_activity_change, build_activity_changes, push_changes


async def terminate_other_connections(database):
    async with database.connect_autocommit() as connection:
        await connection.execute(
            text("""
                SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
                WHERE datname = current_database() AND pid <> pg_backend_pid()
                    AND backend_type = 'client backend'
            """)
        )
    await database.engine.dispose()


@pytest.fixture
async def token(create_token, user):
    return await create_token(user)


@pytest.fixture
async def socket(open_socket, token):
    """An authenticated socket of `user` that has received its first announcement."""
    socket = await open_socket(token)
    await receive_message(socket)
    return socket


async def test_current_version_is_announced_after_authentication(open_socket, token):
    assert await receive_message(await open_socket(token)) == {"version": 1}


async def test_push_to_another_worker_is_announced(socket, client):
    await push_changes(client, [build_activity_change()])

    assert await receive_message(socket) == {"version": 2}


async def test_push_of_another_account_is_not_announced(socket, client, other_client):
    await push_changes(other_client, build_activity_changes(5))
    await push_changes(client, [build_activity_change()])

    assert await receive_message(socket) == {"version": 2}


async def test_push_during_a_lost_database_connection_is_announced(socket, client, database):
    await terminate_other_connections(database)

    await push_changes(client, [build_activity_change()])

    assert await receive_message(socket) == {"version": 2}


async def test_sign_out_closes_the_socket(socket, create_client, token):
    await (await create_client(token)).delete("/v1/sessions/current")

    assert await receive_close_frame(socket) == (4401, "unauthorized")


async def test_sign_out_of_another_device_keeps_the_socket(
    socket, client, create_user_client, user
):
    await (await create_user_client(user)).delete("/v1/sessions/current")

    await push_changes(client, [build_activity_change()])

    assert await receive_message(socket) == {"version": 2}


async def test_account_deletion_closes_the_socket(socket, database, user):
    await delete_user(database, user)

    assert await receive_close_frame(socket) == (4401, "account_deleted")


@pytest.mark.parametrize(
    "message", ['{"token": "invalid"}', '{"token": "\\ud800"}', "{}", "text", b"binary"]
)
async def test_invalid_first_message_closes_the_socket(open_socket, message):
    socket = await open_socket()

    await socket.send(message)

    assert await receive_close_frame(socket) == (4401, "unauthorized")


async def test_socket_without_a_token_is_closed_after_the_timeout(open_socket, monkeypatch):
    monkeypatch.setattr("glowbug.sync.socket.AUTHENTICATION_TIMEOUT_SECONDS", 0.05)

    assert await receive_close_frame(await open_socket()) == (1008, "authentication_timeout")

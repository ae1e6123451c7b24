"""Events between servers that share only the database, and the lifecycle of a connection."""

import json
from contextlib import AsyncExitStack, asynccontextmanager

import pytest
from websockets.exceptions import ConnectionClosed

from practice_shop.sandbox.websocket import connection
from tests.support.accounts import change_password
from tests.support.sandbox_requests import LANTERN_ITEMS, REST_ORDER, SUBSCRIBE_TO_ORDERS

PLACED_EVENT = {"type": "order.updated", "sequence": 1, "order_id": 6001, "status": "placed"}


@asynccontextmanager
async def subscribe_to_orders(sandbox):
    async with sandbox.connect_websocket() as socket:
        await socket.send(SUBSCRIBE_TO_ORDERS)
        await socket.recv()
        await socket.recv()
        yield socket


@asynccontextmanager
async def watch_events(sandbox):
    metadata = [{"name": "authorization", "value": f"Bearer {sandbox.token}"}]
    call = {"method": "WatchEvents", "messages": ["{}"], "metadata": metadata}
    async with sandbox.api.stream("POST", "/v1/sandbox/grpc-calls", json=call) as response:
        frames = (json.loads(line) async for line in response.aiter_lines())
        await anext(frames)
        yield frames


async def wait_for_close(socket):
    await socket.wait_closed()
    return socket.close_code, socket.close_reason


async def test_grpc_order_reaches_every_websocket(sandbox):
    async with subscribe_to_orders(sandbox) as first, subscribe_to_orders(sandbox) as second:
        await sandbox.send_grpc(f"PlaceOrder\n\n{LANTERN_ITEMS}")

        assert json.loads(await first.recv()) == PLACED_EVENT
        assert json.loads(await second.recv()) == PLACED_EVENT


async def test_rest_order_reaches_open_grpc_stream(sandbox):
    async with watch_events(sandbox) as frames:
        await sandbox.send_http(REST_ORDER)

        assert (await anext(frames))["message"]["order"] == {"order_id": 6001, "status": "PLACED"}
        assert (await anext(frames))["message"]["stock"] == {"product_id": 104, "stock": 23}


async def test_subscriber_gets_events_after_reset(sandbox):
    await sandbox.send_http(REST_ORDER)
    async with subscribe_to_orders(sandbox) as socket:
        await sandbox.api.post("/v1/sandbox/reset")
        await socket.send('{"type": "ping"}')
        await socket.recv()

        await sandbox.send_http(REST_ORDER)

        assert json.loads(await socket.recv()) == PLACED_EVENT


async def test_lapse_closes_open_websocket(sandbox, end_plan):
    async with subscribe_to_orders(sandbox) as socket:
        await end_plan(sandbox)
        await socket.send('{"type": "ping"}')

        assert await wait_for_close(socket) == (4403, "plan_required")


async def test_new_password_closes_open_websocket(sandbox):
    async with subscribe_to_orders(sandbox) as socket:
        await change_password(sandbox.api)

        assert await wait_for_close(socket) == (4401, "invalid_token")


async def test_lapse_ends_open_grpc_stream(sandbox, end_plan, monkeypatch):
    monkeypatch.setattr("practice_shop.sandbox.grpc.methods.ACCESS_CHECK_INTERVAL_SECONDS", 0.01)
    async with watch_events(sandbox) as frames:
        await end_plan(sandbox)

        assert (await anext(frames))["statusName"] == "PERMISSION_DENIED"


async def test_server_sends_heartbeats(sandbox, monkeypatch):
    monkeypatch.setattr(connection, "HEARTBEAT_INTERVAL_SECONDS", 0.01)
    async with sandbox.connect_websocket() as socket:
        await socket.recv()

        assert json.loads(await socket.recv()) == {"type": "heartbeat"}


async def test_silent_client_is_closed(sandbox, monkeypatch):
    monkeypatch.setattr(connection, "HEARTBEAT_INTERVAL_SECONDS", 0.01)
    monkeypatch.setattr(connection, "IDLE_TIMEOUT_SECONDS", 0)
    async with sandbox.connect_websocket() as socket:
        assert await wait_for_close(socket) == (4408, "idle_timeout")


async def test_binary_frame_closes_connection(sandbox):
    async with sandbox.connect_websocket() as socket:
        await socket.send(b"\x00")

        assert await wait_for_close(socket) == (1003, "text_only")


async def test_eleventh_connection_is_closed(sandbox):
    async with AsyncExitStack() as exit_stack:
        for _ in range(10):
            await (await exit_stack.enter_async_context(sandbox.connect_websocket())).recv()
        socket = await exit_stack.enter_async_context(sandbox.connect_websocket())

        with pytest.raises(ConnectionClosed, match="too_many_connections"):
            await socket.recv()

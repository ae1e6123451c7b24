"""Reading from a sync socket."""

import asyncio
import json

import pytest
from websockets.exceptions import ConnectionClosed

RECEIVE_TIMEOUT_SECONDS = 10


async def receive_message(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), RECEIVE_TIMEOUT_SECONDS))


async def receive_close_frame(socket):
    with pytest.raises(ConnectionClosed) as closed:
        await receive_message(socket)
    return closed.value.rcvd.code, closed.value.rcvd.reason

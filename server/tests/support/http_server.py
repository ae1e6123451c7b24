"""Uvicorn on a loopback port, in the tests' own event loop."""

import asyncio
from contextlib import asynccontextmanager

import uvicorn


@asynccontextmanager
async def run_http_server(app):
    """Serve `app` and yield its host and port."""
    config = uvicorn.Config(app, host="127.0.0.1", port=0, log_config=None)
    listening_socket = config.bind_socket()
    listening_socket.listen()
    server = uvicorn.Server(config)
    task = asyncio.create_task(server.serve([listening_socket]))
    try:
        yield f"127.0.0.1:{listening_socket.getsockname()[1]}"
    finally:
        server.should_exit = True
        await task

"""The production entry of the gRPC sandbox: `python -m glowbug.grpc_main`."""

import asyncio

import typer

from glowbug.core.logs import configure_logging
from glowbug.core.settings import Settings
from glowbug.sandboxes.grpc_process import serve_until_signal


def serve_grpc(host: str = "127.0.0.1") -> None:
    """Serve the gRPC sandbox on GRPC_PORT, without TLS."""
    configure_logging()
    asyncio.run(serve_until_signal(Settings(), host))


if __name__ == "__main__":
    typer.run(serve_grpc)

"""The development entry of the gRPC sandbox: `python -m dev.grpc_main`, run from server/."""

import asyncio

import typer

from dev.settings import DevSettings
from glowbug.sandboxes.grpc_process import serve_until_signal


def serve_grpc(host: str = "127.0.0.1") -> None:
    """Serve the gRPC sandbox on GRPC_PORT."""
    asyncio.run(serve_until_signal(DevSettings(), host))


if __name__ == "__main__":
    typer.run(serve_grpc)

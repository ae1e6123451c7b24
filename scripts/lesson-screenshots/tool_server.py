"""Runs a tool's web server for the length of a capture."""

import subprocess
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from pathlib import Path

import httpx


@contextmanager
def run_server(command: Sequence[str], directory: Path, url: str) -> Iterator[None]:
    server = subprocess.Popen(command, cwd=directory)
    try:
        with httpx.Client(transport=httpx.HTTPTransport(retries=8), timeout=60) as client:
            client.get(url)
        yield
    finally:
        server.terminate()
        server.wait()

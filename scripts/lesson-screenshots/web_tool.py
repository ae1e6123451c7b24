"""Runs a tool's server and captures its pages. Needs Chromium and PyPI's playwright."""

import shutil
import subprocess
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from io import BytesIO
from pathlib import Path

import httpx
from PIL import Image
from playwright.sync_api import Page, sync_playwright

SCALE = 2
REDRAW_MILLISECONDS = 4000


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


@contextmanager
def open_page(width: int) -> Iterator[Page]:
    with sync_playwright() as playwright:
        browser = playwright.chromium.launch(executable_path=shutil.which("chromium"))
        yield browser.new_page(
            viewport={"width": width, "height": 1000}, device_scale_factor=SCALE, timezone_id="UTC"
        )


def capture_page(page: Page) -> Image.Image:
    page.wait_for_timeout(REDRAW_MILLISECONDS)
    return Image.open(BytesIO(page.screenshot()))

"""Reaches the development server at API_ADDRESS under the host names that the lessons use.

The caller's DATABASE_URL must be that server's.
"""

import os
import subprocess
from pathlib import Path

from playwright.sync_api import Page, Route

SERVER_DIRECTORY = Path(__file__).parents[2] / "server"
API_ADDRESS = os.getenv("API_ADDRESS", "127.0.0.1:8000")
API_ORIGIN = "https://api.moonbasket.example"
SHOP_ORIGIN = "http://moonbasket.example"
HOST_ARGUMENTS = (
    f"--host-resolver-rules=MAP moonbasket.example {API_ADDRESS}, MAP * ~NOTFOUND, "
    "EXCLUDE 127.0.0.1",
    "--no-proxy-server",
)


def run_server_module(module: str, *arguments: str) -> str:
    command = [".venv/bin/python", "-m", module, *arguments]
    return subprocess.check_output(command, cwd=SERVER_DIRECTORY, text=True).strip()


def reset_shop() -> str:
    """Reset the Plus login's shop and return its token."""
    return run_server_module("dev.sandbox_token")


def create_shop_url(*scenario_ids: str) -> str:
    return SHOP_ORIGIN + run_server_module("dev.open_shop", *scenario_ids)


def show_route(shop: Page, route: str) -> None:
    shop.goto(f"{SHOP_ORIGIN}/shop/#{route}")
    shop.wait_for_timeout(1500)


def forward_request(route: Route) -> None:
    """Serve the sandbox at API_ORIGIN."""
    path = route.request.url.removeprefix(API_ORIGIN)
    if path == "/":
        route.fulfill(content_type="text/html", body='<meta charset="utf-8"><div id="app"></div>')
        return
    response = route.fetch(url=f"http://{API_ADDRESS}/sandbox{path}")
    headers = {name: value.removeprefix("/sandbox") for name, value in response.headers.items()}
    # The real date would contradict the dates on the shop's own calendar.
    del headers["date"]
    route.fulfill(response=response, headers=headers)

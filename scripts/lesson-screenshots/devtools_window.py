"""Opens the storefront, and Chromium's DevTools on it in a page of their own."""

import json
from collections.abc import Iterator
from contextlib import contextmanager

from playwright.sync_api import Browser, Page

from browser import SCALE
from dev_server import HOST_ARGUMENTS, create_shop_url, show_route

DEBUGGING_PORT = 8261
DEBUGGING_ORIGIN = f"http://127.0.0.1:{DEBUGGING_PORT}"
WIDTH = 440
CHROMIUM_ARGUMENTS = (
    f"--remote-debugging-port={DEBUGGING_PORT}",
    f"--remote-allow-origins={DEBUGGING_ORIGIN}",
    *HOST_ARGUMENTS,
)
DEVTOOLS_SETTINGS = {
    "network-log-show-overview": "false",
    "elements-panel-split-view-state": '{"horizontal": {"size": 452}}',
}


@contextmanager
def open_shop(browser: Browser, route: str, *scenario_ids: str) -> Iterator[Page]:
    with browser.new_page(viewport={"width": 390, "height": 800}) as shop:
        shop.goto(create_shop_url(*scenario_ids))
        shop.locator("h1").wait_for()
        show_route(shop, route)
        yield shop


@contextmanager
def open_devtools(
    browser: Browser, shop: Page, panel: str, height: int, width: int = WIDTH
) -> Iterator[Page]:
    target = shop.context.new_cdp_session(shop).send("Target.getTargetInfo")["targetInfo"]
    socket = f"127.0.0.1:{DEBUGGING_PORT}/devtools/page/{target['targetId']}"
    with browser.new_page(
        viewport={"width": width, "height": height}, device_scale_factor=SCALE
    ) as devtools:
        devtools.add_init_script(f"Object.assign(localStorage, {json.dumps(DEVTOOLS_SETTINGS)})")
        devtools.goto(f"{DEBUGGING_ORIGIN}/devtools/devtools_app.html?ws={socket}&panel={panel}")
        devtools.locator(f".panel.{panel}").wait_for()
        devtools.wait_for_timeout(2000)
        yield devtools

"""Captures Chromium's DevTools on a connection to the WebSocket sandbox.

Needs what browser.py and dev_server.py need. From the repository root:

    python scripts/lesson-screenshots/devtools_websocket.py
"""

from playwright.sync_api import Browser, Page

from browser import open_chromium, save_page
from dev_server import reset_shop
from devtools_window import CHROMIUM_ARGUMENTS, open_devtools, open_shop

SOCKET_URL = "ws://moonbasket.example/sandbox/ws"
WIDTH, HEIGHT = 680, 620
DETAILS_LEFT, DETAILS_TOP = 198, 105
TWO_HEARTBEATS_MILLISECONDS = 31_000
CONNECT_SCRIPT = """([url, token]) => new Promise(resolve => {
    window.socket = new WebSocket(url, "moonbasket.v1");
    socket.onopen = () => socket.send(JSON.stringify({type: "auth", token}));
    socket.onmessage = () => resolve();
})"""


def send_message(shop: Page, message: dict[str, object]) -> None:
    shop.evaluate("message => socket.send(JSON.stringify(message))", message)
    shop.wait_for_timeout(500)


def widen_time_column(devtools: Page) -> None:
    data_header = devtools.locator("th.data-column")
    resizers = devtools.locator(".data-grid", has=data_header).locator(".data-grid-resizer")
    resizers.nth(0).drag_to(data_header, target_position={"x": 320, "y": 5}, force=True)
    length_header = devtools.locator("th.length-column")
    resizers.nth(1).drag_to(length_header, target_position={"x": 55, "y": 5}, force=True)


def mask_token(devtools: Page, token: str) -> None:
    devtools.locator("td.data-column", has_text='"auth"').evaluate(
        "(cell, token) => cell.textContent = cell.textContent.replace(token, '•'.repeat(16))", token
    )


def capture_connection(browser: Browser) -> None:
    with (
        open_shop(browser, "/") as shop,
        open_devtools(browser, shop, "network", HEIGHT, WIDTH) as devtools,
    ):
        token = reset_shop()
        shop.evaluate(CONNECT_SCRIPT, [SOCKET_URL, token])
        devtools.locator("td.name-column", has_text="ws").last.click()
        devtools.get_by_role("tab", name="Headers").click()
        status = devtools.get_by_text("101 Switching Protocols")
        crop = (DETAILS_LEFT, DETAILS_TOP, WIDTH, 414)
        save_page(devtools, "websocket-handshake/headers", [status], crop)

        devtools.get_by_role("tab", name="Messages").click()
        widen_time_column(devtools)
        shop.wait_for_timeout(TWO_HEARTBEATS_MILLISECONDS)
        rows = devtools.locator("tr:visible")
        heartbeats = rows.filter(has_text='"heartbeat"')
        crop = (DETAILS_LEFT, DETAILS_TOP, WIDTH, 308)
        marks = [heartbeats.nth(0), heartbeats.nth(1)]
        mask_token(devtools, token)
        save_page(devtools, "websocket-heartbeats/heartbeats", marks, crop)

        send_message(shop, {"type": "ping", "id": 1})
        marks = [rows.filter(has_text='"ping"'), rows.filter(has_text='"pong"')]
        mask_token(devtools, token)
        save_page(devtools, "websocket-frames/messages", marks, crop)


if __name__ == "__main__":
    with open_chromium(*CHROMIUM_ARGUMENTS) as chromium:
        capture_connection(chromium)

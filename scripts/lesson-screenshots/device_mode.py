"""Captures DevTools' device mode and element picker, which exist only in a browser window.

Needs Xvfb, xdotool and what browser.py and dev_server.py need. From the repository root:

    xvfb-run -s "-screen 0 2000x1600x24" python scripts/lesson-screenshots/device_mode.py
"""

import json
import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from PIL import ImageGrab
from playwright.sync_api import Page, sync_playwright

from crop_and_mark import Box, save_screenshot
from dev_server import HOST_ARGUMENTS, create_shop_url, show_route
from xdotool import run_xdotool

STARTUP_MILLISECONDS = 6000
ELEMENT_PICKER_POSITION = ("1075", "314")
HEADING_POSITION = ("386", "1222")


@contextmanager
def open_device_mode(route: str, width: int, height: int) -> Iterator[Page]:
    preferences = {
        "currentDockState": '"right"',
        "inspector-view.split-view-state": '{"vertical": {"size": 480}}',
        "emulation.show-device-mode": "true",
        "emulation.device-width": str(width),
        "emulation.device-height": str(height),
    }
    with TemporaryDirectory() as profile, sync_playwright() as playwright:
        path = Path(profile, "Default", "Preferences")
        path.parent.mkdir()
        path.write_text(json.dumps({"devtools": {"preferences": preferences}}))
        with playwright.chromium.launch_persistent_context(
            profile,
            executable_path=shutil.which("chromium"),
            headless=False,
            no_viewport=True,
            args=[
                "--auto-open-devtools-for-tabs",
                "--force-device-scale-factor=2",
                "--window-position=0,0",
                "--window-size=1000,800",
                *HOST_ARGUMENTS,
            ],
        ) as context:
            shop = context.pages[0]
            shop.goto(create_shop_url())
            shop.wait_for_timeout(STARTUP_MILLISECONDS)
            show_route(shop, route)
            yield shop


def save_screen(shop: Page, name: str, crop: Box, marks: list[Box]) -> None:
    shop.wait_for_timeout(2000)
    save_screenshot(ImageGrab.grab(), f"{name}.webp", crop, marks)


if __name__ == "__main__":
    with open_device_mode("/", 320, 568) as page:
        name = "screens-and-accessibility/device-mode"
        save_screen(page, name, (0, 284, 1040, 1100), [(260, 288, 460, 340)])
    with open_device_mode("/products/104", 360, 560) as page:
        run_xdotool("mousemove", *ELEMENT_PICKER_POSITION, "click", "1")
        run_xdotool("mousemove", *HEADING_POSITION, "sleep", "1", "mousemove_relative", "4", "4")
        name = "screens-and-accessibility/contrast"
        save_screen(page, name, (140, 780, 900, 1370), [(196, 1004, 786, 1052)])
    with open_device_mode("/products/104", 480, 320) as page:
        name = "mobile-first-checks/landscape"
        save_screen(page, name, (0, 284, 1040, 1100), [(900, 288, 962, 340)])

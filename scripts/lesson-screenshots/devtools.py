"""Captures Chromium's DevTools on the storefront, for the website and mobile lessons.

Needs what browser.py and dev_server.py need. From the repository root, with no names for every
capture:

    python scripts/lesson-screenshots/devtools.py [capture_elements ...]

No capture shows a defect of the scenarios that these lessons link to.
"""

import sys

from playwright.sync_api import Browser, Page

from browser import SCALE, open_chromium, save_page
from dev_server import SHOP_ORIGIN, show_route
from devtools_window import CHROMIUM_ARGUMENTS, WIDTH, open_devtools, open_shop


def inspect_element(devtools: Page, selector: str) -> None:
    devtools.locator(".elements-disclosure li").first.click()
    devtools.keyboard.press("Control+f")
    devtools.keyboard.type(selector)
    devtools.keyboard.press("Enter")
    devtools.wait_for_timeout(2000)
    devtools.keyboard.press("Escape")


def capture_page_load(browser: Browser) -> None:
    with browser.new_page(viewport={"width": 390, "height": 700}, device_scale_factor=SCALE) as tab:
        tab.evaluate("location.href = 'http://moonbaskt.example/'")
        error_code = tab.locator(".error-code")
        save_page(tab, "client-and-server/unknown-name", [error_code], (0, 60, 390, 520))
    with (
        open_shop(browser, "/products/104") as shop,
        open_devtools(browser, shop, "network", 400) as devtools,
    ):
        shop.reload()
        shop.wait_for_timeout(3000)
        devtools.locator(".data-container").first.evaluate("rows => rows.scrollTo(0, 0)")
        count = devtools.locator(".network-summary-bar").get_by_text("requests")
        save_page(devtools, "client-and-server/requests", [count])


def capture_elements(browser: Browser) -> None:
    with (
        open_shop(browser, "/products/104", "opening-night") as shop,
        open_devtools(browser, shop, "elements", 1030) as devtools,
    ):
        inspect_element(devtools, "img.product-image")
        selected_row = devtools.locator(".elements-disclosure li.selected")
        save_page(devtools, "devtools-elements/image", [selected_row], (0, 0, WIDTH, 340))
        inspect_element(devtools, ".add-controls > button")
        rule = devtools.locator(".styles-section", has_text=".button-accent")
        save_page(devtools, "devtools-elements/styles", [rule], (0, 578, WIDTH, 1030))


def capture_console(browser: Browser) -> None:
    with (
        open_shop(browser, "/products/104") as shop,
        open_devtools(browser, shop, "console", 300) as devtools,
    ):
        shop.get_by_role("button", name="Add to basket").click()
        shop.evaluate("sessionStorage.checkoutAddress = ''")
        show_route(shop, "/checkout")
        save_page(devtools, "devtools-console/levels", [devtools.get_by_text("Default levels")])
        devtools.get_by_role("button", name="Clear console").first.click()
        # The script expects a product to have a picture, so this response makes it throw.
        shop.route("**/api/products/105", lambda route: route.fulfill(json={"id": 105}))
        show_route(shop, "/products/105")
        error = devtools.locator(".console-error-level")
        save_page(devtools, "devtools-console/exception", [error])


def capture_network(browser: Browser) -> None:
    with (
        open_shop(browser, "/products/107") as shop,
        open_devtools(browser, shop, "network", 400) as devtools,
    ):
        devtools.get_by_text("Fetch/XHR").click()
        for quantity in ("1", "5"):
            shop.locator("#quantity").fill(quantity)
            shop.get_by_role("button", name="Add to basket").click()
            shop.wait_for_timeout(1500)
        failed_row = devtools.locator(".network-error-row")
        save_page(devtools, "devtools-network/list", [failed_row], (0, 0, WIDTH, 250))
        devtools.set_viewport_size({"width": 640, "height": 400})
        failed_row.locator(".name-column").click()
        status = devtools.get_by_text("409 Conflict")
        save_page(devtools, "devtools-network/headers", [status], (198, 105, 640, 340))
        devtools.get_by_role("tab", name="Preview").click()
        message = devtools.locator("li", has_text="message").last
        save_page(devtools, "devtools-network/response", [message], (198, 105, 640, 230))


def capture_storage(browser: Browser) -> None:
    with (
        open_shop(browser, "/") as shop,
        open_devtools(browser, shop, "resources", 400, 520) as devtools,
    ):
        shop.get_by_role("button", name="Got it").click()
        devtools.get_by_role("treeitem", name="Cookies").dblclick()
        devtools.get_by_role("treeitem", name=SHOP_ORIGIN).last.click()
        row = devtools.locator("tr:visible", has_text="dismissed")
        resizer = devtools.locator(".data-grid-resizer:visible").first
        resizer.drag_to(row.locator("td").nth(1), target_position={"x": 62, "y": 5}, force=True)
        row.locator("td").first.click()
        save_page(devtools, "cookies-and-cache/cookie", [row], (0, 0, 520, 320))


def capture_network_settings(browser: Browser) -> None:
    with (
        open_shop(browser, "/products/104") as shop,
        open_devtools(browser, shop, "network", 340) as devtools,
    ):
        devtools.get_by_text("Disable cache").first.click()
        shop.reload()
        shop.wait_for_timeout(3000)
        save_page(devtools, "cookies-and-cache/disable", [devtools.get_by_text("Disable cache")])
        devtools.get_by_role("button", name="Clear network log").click()
        throttling = devtools.get_by_role("combobox", name="Throttling")
        for profile in ("No throttling", "3G", "Offline"):
            throttling.select_option(label=profile)
            shop.get_by_role("button", name="Add to basket").click()
            shop.wait_for_timeout(4000)
        save_page(devtools, "mobile-interruptions/offline", [throttling])


CAPTURES = (
    capture_page_load,
    capture_elements,
    capture_console,
    capture_network,
    capture_storage,
    capture_network_settings,
)

if __name__ == "__main__":
    with open_chromium(*CHROMIUM_ARGUMENTS) as chromium:
        for capture in CAPTURES:
            if capture.__name__ in sys.argv or len(sys.argv) == 1:
                capture(chromium)

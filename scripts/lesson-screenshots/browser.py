"""Opens and captures pages. Needs Chromium and PyPI's playwright."""

import shutil
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from io import BytesIO

from PIL import Image
from playwright.sync_api import Browser, Locator, Page, sync_playwright

from crop_and_mark import Box, save_screenshot

SCALE = 2
MARK_PADDING = 3
REDRAW_MILLISECONDS = 4000


@contextmanager
def open_chromium(*arguments: str) -> Iterator[Browser]:
    with sync_playwright() as playwright:
        yield playwright.chromium.launch(executable_path=shutil.which("chromium"), args=arguments)


@contextmanager
def open_page(width: int) -> Iterator[Page]:
    with open_chromium() as browser:
        yield browser.new_page(
            viewport={"width": width, "height": 1000}, device_scale_factor=SCALE, timezone_id="UTC"
        )


def capture_page(page: Page) -> Image.Image:
    page.wait_for_timeout(REDRAW_MILLISECONDS)
    return Image.open(BytesIO(page.screenshot()))


def calculate_mark(element: Locator, page_width: int) -> Box:
    box = element.first.bounding_box()
    if box is None:
        raise ValueError(f"{element} is not visible")
    return (
        round(SCALE * max(box["x"] - MARK_PADDING, 0)),
        round(SCALE * (box["y"] - MARK_PADDING)),
        round(min(SCALE * (box["x"] + box["width"] + MARK_PADDING), page_width - 1)),
        round(SCALE * (box["y"] + box["height"] + MARK_PADDING)),
    )


def save_page(page: Page, name: str, elements: Sequence[Locator], crop: Box | None = None) -> None:
    """Save `page` as `name`, marking `elements`. `crop` is in CSS pixels; None keeps all."""
    for element in elements:
        element.first.wait_for()
    page.mouse.move(0, 0)
    capture = capture_page(page)
    marks = [calculate_mark(element, capture.width) for element in elements]
    left, top, right, bottom = [SCALE * edge for edge in crop] if crop else (0, 0, *capture.size)
    save_screenshot(capture, f"{name}.webp", (left, top, right, bottom), marks)

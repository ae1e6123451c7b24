"""Saves part of a Playwright page, with marks around the given elements."""

from collections.abc import Sequence
from io import BytesIO

from PIL import Image
from playwright.sync_api import Locator, Page

from crop_and_mark import Box, save_screenshot

SCALE = 2
MARK_PADDING = 3
REDRAW_MILLISECONDS = 1500


def get_mark(element: Locator, page_width: int) -> Box:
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
    """Save `page` as `name`. `crop` is in CSS pixels, and defaults to the viewport."""
    for element in elements:
        element.first.wait_for()
    page.mouse.move(0, 0)
    page.wait_for_timeout(REDRAW_MILLISECONDS)
    capture = Image.open(BytesIO(page.screenshot()))
    marks = [get_mark(element, capture.width) for element in elements]
    left, top, right, bottom = [SCALE * edge for edge in crop] if crop else (0, 0, *capture.size)
    save_screenshot(capture, f"{name}.webp", (left, top, right, bottom), marks)

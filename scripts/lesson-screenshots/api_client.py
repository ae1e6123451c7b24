"""Captures Scalar's API client and API reference on the REST and SOAP sandboxes.

Needs what browser.py and dev_server.py need, and npm's @scalar/api-reference 1.46. From the
repository root, with no names for every image:

    SCALAR_SCRIPT=<package>/dist/browser/standalone.js \
        python scripts/lesson-screenshots/api_client.py [api-requests/get ...]
"""

import os
import re
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from pathlib import Path

import yaml
from playwright.sync_api import Browser, Page

from browser import SCALE, open_chromium, save_page
from dev_server import API_ORIGIN, HOST_ARGUMENTS, forward_request, reset_shop

DEFAULT_WIDTH = 470
REFERENCE_IMAGE_NAME = "api-docs/reference"
# Fits the client to the viewport, closes the space above the response, and wraps long lines.
COMPACT_LAYOUT = """
[role="dialog"] main > * { min-width: 0; }
[role="dialog"] [aria-label^="Request:"] { flex: none !important; height: auto !important; }
[role="dialog"] :has(> [aria-label^="Request:"]) { display: block !important; }
[aria-label="Response"] .cm-content { flex-shrink: 1 !important; white-space: pre-wrap !important; }
[aria-label="Response"] .cm-line { overflow-wrap: anywhere; }
"""


@dataclass
class Capture:
    request: str
    sections: list[str]
    marks: list[str]
    query: dict[str, str] = field(default_factory=dict)
    headers: dict[str, str] = field(default_factory=dict)
    body: dict[str, object] | str | None = None
    media_type: str = "application/json"
    has_token: bool = True
    send_count: int = 1
    width: int = DEFAULT_WIDTH


def build_document(capture: Capture) -> dict[str, object]:
    """Describe the request in OpenAPI, the format in which Scalar keeps a collection."""
    method, path = capture.request.split()
    operation: dict[str, object] = {
        "summary": capture.request,
        "security": [{"Bearer": []}],
        "parameters": [
            {"name": name, "in": location, "required": True, "example": value}
            for location, values in (("query", capture.query), ("header", capture.headers))
            for name, value in values.items()
        ],
    }
    if capture.body:
        operation["requestBody"] = {"content": {capture.media_type: {"example": capture.body}}}
    return {
        "openapi": "3.1.0",
        "info": {"title": "Moonbasket", "version": "1"},
        "paths": {path: {method.lower(): operation}},
        "components": {"securitySchemes": {"Bearer": {"type": "http", "scheme": "bearer"}}},
    }


@contextmanager
def open_scalar(browser: Browser, width: int, **configuration: object) -> Iterator[Page]:
    with browser.new_page(
        viewport={"width": width, "height": 1400}, device_scale_factor=SCALE
    ) as page:
        page.route(f"{API_ORIGIN}/**", forward_request)
        page.goto(API_ORIGIN)
        page.add_script_tag(path=os.environ["SCALAR_SCRIPT"])
        page.evaluate(
            "configuration => { Scalar.createApiReference('#app', configuration); }",
            {
                "servers": [{"url": API_ORIGIN}],
                "withDefaultFonts": False,
                "telemetry": False,
                "agent": {"disabled": True},
                **configuration,
            },
        )
        yield page


def capture_exchange(browser: Browser, name: str, capture: Capture) -> None:
    token = reset_shop() if capture.has_token else ""
    with open_scalar(
        browser,
        capture.width,
        content=build_document(capture),
        authentication={"securitySchemes": {"Bearer": {"token": token}}},
    ) as page:
        page.add_style_tag(content=COMPACT_LAYOUT)
        page.get_by_role("button", name="Test Request").click()
        client = page.get_by_role("dialog").first
        for _ in range(capture.send_count):
            client.get_by_role("button", name=re.compile("^Send .* request to")).click()
            page.wait_for_timeout(1500)
        for toggle in client.locator("button[aria-expanded]:has(h2)").all():
            is_expected_open = toggle.inner_text().strip().startswith(tuple(capture.sections))
            if (toggle.get_attribute("aria-expanded") == "true") != is_expected_open:
                toggle.dispatch_event("click")
        page.wait_for_timeout(500)
        response = client.get_by_role("region", name="Response", exact=True)
        bottom = response.locator(".cm-line, td").evaluate_all(
            "rows => Math.round(Math.max(...rows.map(row => row.getBoundingClientRect().bottom)))"
        )
        top = 166 if capture.width == DEFAULT_WIDTH else 108
        lines = client.locator(".cm-line, td, a")
        marks = [lines.filter(has_text=text) for text in capture.marks]
        save_page(page, name, marks, (0, top, capture.width, bottom + 6))


def capture_reference(browser: Browser) -> None:
    with open_scalar(browser, DEFAULT_WIDTH, url="/openapi.json", defaultOpenAllTags=True) as page:
        heading = page.get_by_role("heading", name="List Products")
        heading.evaluate("heading => heading.scrollIntoView({block: 'center'})")
        page.wait_for_timeout(3000)
        top = heading.evaluate("heading => Math.round(heading.getBoundingClientRect().top)")
        rule = page.get_by_text("1 to 50.")
        save_page(page, REFERENCE_IMAGE_NAME, [rule], (0, top - 12, DEFAULT_WIDTH, top + 660))


if __name__ == "__main__":
    captures = yaml.safe_load(Path(__file__).with_suffix(".yaml").read_text())
    with open_chromium(*HOST_ARGUMENTS) as chromium:
        for image_name in sys.argv[1:] or [*captures, REFERENCE_IMAGE_NAME]:
            if image_name == REFERENCE_IMAGE_NAME:
                capture_reference(chromium)
            else:
                capture_exchange(chromium, image_name, Capture(**captures[image_name]))

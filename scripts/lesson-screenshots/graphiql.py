"""Captures GraphiQL running the queries in graphiql.yaml on the GraphQL sandbox.

Needs what browser.py and dev_server.py need, and npm's graphiql 3, react 18 and react-dom 18.
From the repository root, with no names for every image:

    NODE_MODULES=<directory> \
        python scripts/lesson-screenshots/graphiql.py [graphql-queries/product ...]
"""

import os
import sys
from dataclasses import dataclass
from pathlib import Path

import yaml
from playwright.sync_api import Page

from browser import open_page, save_page
from dev_server import API_ORIGIN, forward_request, reset_shop

WIDTH = 490
SIDEBAR_WIDTH = 60
LINE_HEIGHT = 20
SCRIPT_PATHS = (
    "react/umd/react.production.min.js",
    "react-dom/umd/react-dom.production.min.js",
    "graphiql/graphiql.min.js",
)
# Puts the response under the query, and wraps its long lines, to fit a phone's width.
STACKED_LAYOUT = """
body { margin: 0; }
#app { height: 100vh; }
.graphiql-session { flex-direction: column; }
.graphiql-session > :first-child { flex: none !important; height: var(--editor-height); }
.graphiql-session > .graphiql-horizontal-drag-bar { display: none !important; }
.graphiql-response .CodeMirror pre { white-space: pre-wrap !important; }
"""
RENDER_SCRIPT = """({token, ...props}) => {
  localStorage.clear();
  const headers = {Authorization: `Bearer ${token}`};
  const fetcher = GraphiQL.createFetcher({url: '/graphql', headers});
  ReactDOM.createRoot(document.getElementById('app')).render(
    React.createElement(GraphiQL, {fetcher, ...props}));
}"""


@dataclass
class Capture:
    query: str
    marks: list[str]
    variables: str = ""


def capture_query(page: Page, name: str, capture: Capture, token: str) -> None:
    node_modules = Path(os.environ["NODE_MODULES"])
    query, variables = capture.query.strip(), capture.variables.strip()
    query_height = max(len(query.splitlines()) * LINE_HEIGHT + 40, 200)
    editor_height = query_height + (150 if variables else 56)
    page.goto(API_ORIGIN)
    page.add_style_tag(path=node_modules / "graphiql/graphiql.min.css")
    page.add_style_tag(content=f":root {{ --editor-height: {editor_height}px; }}{STACKED_LAYOUT}")
    for path in SCRIPT_PATHS:
        page.add_script_tag(path=node_modules / path)
    page.evaluate(RENDER_SCRIPT, {"token": token, "query": query, "variables": variables})
    page.locator(".graphiql-query-editor .CodeMirror-line").first.wait_for()
    page.locator(".graphiql-execute-button").click()
    response_lines = page.locator(".graphiql-response .CodeMirror-line")
    response_lines.nth(2).wait_for()
    bottom = response_lines.last.evaluate("line => line.getBoundingClientRect().bottom")
    lines = page.locator(".CodeMirror-line > span")
    marks = [lines.filter(has_text=text) for text in capture.marks]
    save_page(page, name, marks, (SIDEBAR_WIDTH, 12, WIDTH, round(bottom) + 12))


if __name__ == "__main__":
    captures = yaml.safe_load(Path(__file__).with_suffix(".yaml").read_text())
    sandbox_token = reset_shop()
    with open_page(WIDTH) as tool_page:
        tool_page.route(f"{API_ORIGIN}/**", forward_request)
        for image_name in sys.argv[1:] or captures:
            capture_query(tool_page, image_name, Capture(**captures[image_name]), sandbox_token)

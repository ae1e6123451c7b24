"""Captures Prometheus drawing the measurements of the metrics lesson.

Needs Debian's prometheus (the boxes fit version 2.42) and what browser.py needs.
From the repository root:

    python scripts/lesson-screenshots/prometheus.py
"""

import random
import subprocess
from datetime import UTC, datetime
from pathlib import Path
from tempfile import TemporaryDirectory
from urllib.parse import urlencode

from browser import capture_page, open_page
from crop_and_mark import save_screenshot
from tool_server import run_server

ADDRESS = "127.0.0.1:8241"
START = datetime(2026, 12, 10, 1, tzinfo=UTC)
INCIDENT_MINUTES = range(30, 45)
# Series name: the usual value and the value during INCIDENT_MINUTES.
SERIES = {
    'search_seconds{quantile="0.5"}': (0.2, 0.22),
    'search_seconds{quantile="0.95"}': (0.6, 4.0),
    "search_error_percent": (0.4, 6.0),
}
# Image name: the query and the crop.
GRAPHS = {
    "latency": ("search_seconds", (110, 1005, 830, 1970)),
    "errors": ("search_error_percent", (110, 1005, 830, 1936)),
}
MARK = (458, 1066, 662, 1782)


def format_samples() -> str:
    generator = random.Random(1)
    lines = []
    for name, (usual_value, incident_value) in SERIES.items():
        for minute in range(61):
            value = incident_value if minute in INCIDENT_MINUTES else usual_value
            timestamp = START.timestamp() + 60 * minute
            lines.append(f"{name} {value * generator.uniform(0.94, 1.06):.2f} {timestamp}")
    return "\n".join([*lines, "# EOF", ""])


def save_graphs(directory: Path) -> None:
    (directory / "prometheus.yml").touch()
    (directory / "samples.txt").write_text(format_samples())
    backfill = ["promtool", "tsdb", "create-blocks-from", "openmetrics", "samples.txt"]
    subprocess.run(backfill, cwd=directory, check=True)
    command = [
        "prometheus",
        "--config.file=prometheus.yml",
        "--storage.tsdb.path=data",
        f"--web.listen-address={ADDRESS}",
    ]
    with run_server(command, directory, f"http://{ADDRESS}"), open_page(460) as page:
        for name, (query, crop) in GRAPHS.items():
            parameters = {
                "g0.expr": query,
                "g0.tab": "0",
                "g0.range_input": "1h",
                "g0.end_input": "2026-12-10 02:00",
            }
            page.goto(f"http://{ADDRESS}/classic/graph?{urlencode(parameters)}")
            save_screenshot(capture_page(page), f"metrics-and-alerts/{name}.webp", crop, [MARK])


if __name__ == "__main__":
    with TemporaryDirectory() as temporary_directory:
        save_graphs(Path(temporary_directory))

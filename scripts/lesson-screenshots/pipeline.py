"""Captures a failed pipeline and its log in Buildbot.

Needs PyPI's buildbot, buildbot-www and buildbot-worker (the boxes fit version 4.3), pytest and
ruff on PATH, and what browser.py needs. From the repository root:

    python scripts/lesson-screenshots/pipeline.py
"""

import subprocess
import time
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx

from browser import capture_page, open_page
from crop_and_mark import save_screenshot
from tool_server import run_server

URL = "http://127.0.0.1:8243"
CONFIGURATION = """
from buildbot.plugins import schedulers, steps, util, worker

COMMANDS = {
    "lint": "ruff check --select F .",
    "unit tests": "pytest -q --tb=short",
    "package": "tar -czf shop.tgz *.py",
}
factory = util.BuildFactory([
    steps.Git(name="get code", repourl=basedir + "/shop", branch="stock-text"),
    *(
        steps.ShellCommand(
            name=name, command=command, env={"COLUMNS": "50"}, haltOnFailure=True, logEnviron=False
        )
        for name, command in COMMANDS.items()
    ),
])
BuildmasterConfig = {
    "title": "Moonbasket",
    "buildbotURL": "http://127.0.0.1:8243/",
    "buildbotNetUsageData": None,
    "www": {"port": "tcp:8243:interface=127.0.0.1"},
    "protocols": {"null": {}},
    "workers": [worker.LocalWorker("local")],
    "builders": [util.BuilderConfig(name="shop", workernames=["local"], factory=factory)],
    "schedulers": [schedulers.ForceScheduler(name="force", builderNames=["shop"])],
}
"""
BUILD_SECONDS = 20
STEPS_CROP, STEPS_MARK = (62, 396, 840, 796), (72, 712, 832, 786)
LOG_CROP, LOG_MARK = (70, 332, 1086, 850), (110, 476, 1080, 660)


def save_pages(directory: Path) -> None:
    repository = directory / "shop"
    subprocess.run([Path(__file__).with_name("create-repository.sh"), repository], check=True)
    (directory / "master.cfg").write_text(CONFIGURATION)
    subprocess.run(["buildbot", "create-master"], cwd=directory, check=True)
    with run_server(["buildbot", "start", "--nodaemon"], directory, URL), open_page(420) as page:
        call = {"jsonrpc": "2.0", "id": 1, "method": "force", "params": {}}
        httpx.post(f"{URL}/api/v2/forceschedulers/force", json=call, timeout=60).raise_for_status()
        time.sleep(BUILD_SECONDS)
        page.goto(f"{URL}/#/builders/1/builds/1")
        save_screenshot(capture_page(page), "ci-pipelines/steps.webp", STEPS_CROP, [STEPS_MARK])
        page.set_viewport_size({"width": 550, "height": 1000})
        page.goto(f"{URL}/#/builders/1/builds/1/steps/3/logs/stdio")
        save_screenshot(capture_page(page), "ci-pipelines/log.webp", LOG_CROP, [LOG_MARK])


if __name__ == "__main__":
    with TemporaryDirectory() as temporary_directory:
        save_pages(Path(temporary_directory))

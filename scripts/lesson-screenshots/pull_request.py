"""Captures a pull request in Gitea.

Needs conda-forge's gitea on PATH (the boxes fit version 1.25) and what browser.py needs. From the
repository root, as a user other than root:

    python scripts/lesson-screenshots/pull_request.py
"""

import secrets
import subprocess
import time
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx

from browser import capture_page, open_page
from crop_and_mark import save_screenshot
from tool_server import run_server

ADDRESS = "127.0.0.1:8242"
CONFIGURATION = """
[server]
HTTP_ADDR = 127.0.0.1
HTTP_PORT = 8242
ROOT_URL = http://127.0.0.1:8242/
DISABLE_SSH = true
OFFLINE_MODE = true
[database]
DB_TYPE = sqlite3
[security]
INSTALL_LOCK = true
[cron.update_checker]
ENABLED = false
"""
PULL_REQUEST = {
    "base": "main",
    "head": "low-stock",
    "title": "Warn when stock is low",
    "body": "Product pages say “Almost gone” when 1 to 3 are left.\n\nNot tried on a phone.",
}
PUSH_PROCESSING_SECONDS = 5
CROP, DIRECTION_MARK = (0, 360, 840, 984), (178, 462, 826, 566)
FILES_CROP, FILES_MARK = (0, 530, 960, 1250), (14, 1046, 946, 1142)


def create_pull_request(directory: Path, password: str) -> None:
    repository = directory / "shop"
    subprocess.run([Path(__file__).with_name("create-repository.sh"), repository], check=True)
    with httpx.Client(base_url=f"http://{ADDRESS}/api/v1", auth=("tomas", password)) as client:
        client.post("/user/repos", json={"name": "shop"}, timeout=60).raise_for_status()
        remote = f"http://tomas:{password}@{ADDRESS}/tomas/shop.git"
        subprocess.run(["git", "push", remote, "main", "low-stock"], cwd=repository, check=True)
        time.sleep(PUSH_PROCESSING_SECONDS)
        client.post("/repos/tomas/shop/pulls", json=PULL_REQUEST, timeout=60).raise_for_status()


def save_pages(directory: Path) -> None:
    (directory / "app.ini").write_text(CONFIGURATION)
    gitea = ["gitea", "--work-path", str(directory), "--config", str(directory / "app.ini")]
    password = secrets.token_hex()
    user_options = ["--username=tomas", "--email=tomas@moonbasket.example", "--password", password]
    subprocess.run([*gitea, "migrate"], check=True)
    subprocess.run([*gitea, "admin", "user", "create", *user_options], check=True)
    with run_server([*gitea, "web"], directory, f"http://{ADDRESS}"), open_page(420) as page:
        create_pull_request(directory, password)
        page.goto(f"http://{ADDRESS}/tomas/shop/pulls/1")
        save_screenshot(
            capture_page(page), "pull-requests/description.webp", CROP, [DIRECTION_MARK]
        )
        page.set_viewport_size({"width": 480, "height": 1000})
        page.goto(f"http://{ADDRESS}/tomas/shop/pulls/1/files")
        save_screenshot(capture_page(page), "pull-requests/files.webp", FILES_CROP, [FILES_MARK])


if __name__ == "__main__":
    with TemporaryDirectory() as temporary_directory:
        save_pages(Path(temporary_directory))

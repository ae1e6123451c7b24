"""Captures DB Browser for SQLite running the scripts in database_client.yaml.

Needs Debian's sqlitebrowser (the boxes fit version 3.12), xvfb and xdotool. From the repository
root, optionally with lesson IDs as arguments:

    xvfb-run -a -s "-screen 0 1800x1400x24" \
        server/.venv/bin/python scripts/lesson-screenshots/database_client.py
"""

import os
import subprocess
import sys
from contextlib import closing
from pathlib import Path
from tempfile import TemporaryDirectory
from xml.sax.saxutils import escape

import yaml
from PIL import Image, ImageGrab

from crop_and_mark import save_screenshot
from practice_shop.sql.database import LESSON_FAULTS_SCRIPT, open_copy
from xdotool import run_xdotool

PROJECT_TEMPLATE = """<?xml version="1.0" encoding="UTF-8"?>
<sqlb_project>
  <db path="moonbasket.db" readonly="0" foreign_keys="1"/>
  <window><main_tabs open="structure browser query" current="2"/></window>
  <tab_sql><sql name="SQL 1">{script}</sql><current_tab id="0"/></tab_sql>
</sqlb_project>
"""
OPTIONS = (
    "checkversion/enabled=false",
    "editor/fontsize=10",
    "databrowser/fontsize=10",
    "databrowser/null_fg_colour=#666666",
)
CROP_LEFT, CROP_TOP, CROP_RIGHT = 4, 128, 782


def run_chain(chain: str) -> None:
    run_xdotool(*chain.split())


def capture_script(script: str, directory: Path) -> Image.Image:
    with closing(open_copy(LESSON_FAULTS_SCRIPT)) as connection:
        (directory / "moonbasket.db").write_bytes(connection.serialize())
    (directory / "lesson.sqbpro").write_text(PROJECT_TEMPLATE.format(script=escape(script)))
    client = subprocess.Popen(
        ["sqlitebrowser", *(part for item in OPTIONS for part in ("-o", item)), "lesson.sqbpro"],
        cwd=directory,
        env=os.environ | {"XDG_CONFIG_HOME": str(directory), "QT_SCALE_FACTOR": "2"},
    )
    try:
        run_chain("search --sync --onlyvisible --name DB.Browser")
        run_chain("search --onlyvisible --name DB.Browser windowmove 0 0 windowsize 1800 1400")
        run_chain("mousemove 740 640 click 1 key ctrl+Return mousemove 1700 1390")
        if "SELECT" in script:
            # The client can stay in its running state after showing the rows. Stop ends that.
            run_chain("mousemove 462 238 click 1 mousemove 1700 1390")
        else:
            # Drag the log up over the empty result grid.
            run_chain("mousemove 395 1068 mousedown 1 sleep 1 mousemove 395 900 sleep 1")
            run_chain("mousemove 395 690 sleep 1 mouseup 1 mousemove 1700 1390")
        return ImageGrab.grab()
    finally:
        client.terminate()
        client.wait()


def save_scripts(lesson_ids: list[str]) -> None:
    for entry in yaml.safe_load(Path(__file__).with_suffix(".yaml").read_text(encoding="utf-8")):
        if not lesson_ids or entry["file"].partition("/")[0] in lesson_ids:
            with TemporaryDirectory() as directory:
                capture = capture_script(entry["script"].strip(), Path(directory))
            crop = (CROP_LEFT, CROP_TOP, CROP_RIGHT, entry["crop_bottom"])
            save_screenshot(capture, entry["file"], crop, [entry["mark"]])


if __name__ == "__main__":
    save_scripts(sys.argv[1:])

"""Captures xterm running the sessions in terminal.yaml.

Needs Debian's xterm, fonts-dejavu-core, jq, libxml2-utils, xvfb and xdotool, npm's wscat on PATH,
and permission to create HOME_DIRECTORY, which the lessons show and which must not exist. The curl
and wscat sessions need the development server at SANDBOX_ADDRESS and the sandbox token of a fresh
shop in TOKEN (see docs/sandboxes.md).
The grpcurl sessions also need grpcurl, and the gRPC sandbox at GRPC_ADDRESS.
From the repository root, optionally with lesson IDs as arguments:

    xvfb-run -a server/.venv/bin/python scripts/lesson-screenshots/terminal.py
"""

import os
import shutil
import subprocess
import sys
from pathlib import Path

import yaml
from PIL import Image, ImageGrab

from crop_and_mark import save_screenshot
from xdotool import run_xdotool

SCRIPT_DIRECTORY = Path(__file__).parent
HOME_DIRECTORY = Path("/home/tester")
SANDBOX_ADDRESS = "localhost:8240/sandbox"
GRPC_ADDRESS = "localhost:8241"
COLUMNS, ROWS, BORDER = 45, 24, 18
CELL_WIDTH, CELL_HEIGHT = 18, 36
WIDTH = COLUMNS * CELL_WIDTH + 2 * BORDER
XTERM_OPTIONS = (
    *("-geometry", f"{COLUMNS}x{ROWS}+0+0", "-b", str(BORDER), "-bw", "0"),
    *("-fa", "DejaVu Sans Mono:pixelsize=30", "-bg", "#14161F", "-fg", "#E8E8EE"),
    *("-xrm", "*color1: #FF8585", "-xrm", "*color9: #FF8585", "-xrm", "*color12: #8AB4FF"),
    *("-xrm", "*color4: #8AB4FF"),
)


def capture_session(directory: str, commands: list[str]) -> Image.Image:
    terminal = subprocess.Popen(
        ["xterm", *XTERM_OPTIONS, "-e", "bash", "--norc"],
        cwd=HOME_DIRECTORY / directory,
        env={name: os.environ[name] for name in ("PATH", "DISPLAY", "XAUTHORITY")}
        | {"HOME": str(HOME_DIRECTORY), "PS1": "$ ", "GIT_PAGER": "cat", "LANG": "C.UTF-8"}
        | {"GRPC": GRPC_ADDRESS}
        | {"API": f"{SANDBOX_ADDRESS}/v1", "AUTH": f"Authorization: Bearer {os.getenv('TOKEN')}"}
        | {"WS": f"ws://{SANDBOX_ADDRESS}/ws", "SOAP": f"{SANDBOX_ADDRESS}/soap"},
    )
    try:
        run_xdotool("search", "--sync", "--onlyvisible", "--class", "xterm", "mousemove", "9", "9")
        for command in commands:
            run_xdotool("type", f"{command}\n")
        return ImageGrab.grab()
    finally:
        terminal.terminate()
        terminal.wait()


def get_row_top(row: int) -> int:
    return BORDER + (row - 1) * CELL_HEIGHT


def save_sessions(lesson_ids: list[str]) -> None:
    for session in yaml.safe_load((SCRIPT_DIRECTORY / "terminal.yaml").read_text()):
        if lesson_ids and session["file"].split("/")[0] not in lesson_ids:
            continue
        first_row, last_row = session["marked_rows"]
        save_screenshot(
            capture_session(session["directory"], session["commands"]),
            session["file"],
            crop=(0, 0, WIDTH, get_row_top(session["row_count"] + 1) + 7),
            marks=[(6, get_row_top(first_row) - 3, WIDTH - 6, get_row_top(last_row + 1) + 6)],
        )


if __name__ == "__main__":
    shutil.copytree(SCRIPT_DIRECTORY / "terminal-home", HOME_DIRECTORY)
    try:
        repository = HOME_DIRECTORY / "shop" / "code"
        subprocess.run([SCRIPT_DIRECTORY / "create-repository.sh", repository], check=True)
        save_sessions(sys.argv[1:])
    finally:
        shutil.rmtree(HOME_DIRECTORY)

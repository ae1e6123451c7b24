"""Drives the X display's pointer and keyboard. Needs Debian's xdotool."""

import subprocess
import time

REDRAW_SECONDS = 2


def run_xdotool(*arguments: str) -> None:
    subprocess.run(["xdotool", *arguments], check=True, timeout=60)
    time.sleep(REDRAW_SECONDS)

"""Crops a capture, outlines its relevant parts and saves it under content/images/.

Import `save_screenshot`, or from another language run:

    server/.venv/bin/python scripts/lesson-screenshots/crop_and_mark.py capture.png \
        <lesson-id>/<name>.webp --crop 0 130 780 1060 --mark 20 730 520 800

A box is left, top, right and bottom, in the capture's pixels. Capture at twice the normal scale
and crop to about 800 pixels wide, so that text keeps its size on a phone.
"""

import argparse
from collections.abc import Sequence
from io import BytesIO
from pathlib import Path

from PIL import Image, ImageDraw

IMAGE_DIRECTORY = Path(__file__).parents[2] / "content" / "images"
MAX_FILE_BYTES = 120_000
MARK_COLOR = "#E11D48"

Box = tuple[int, int, int, int]


def save_screenshot(capture: Image.Image, name: str, crop: Box, marks: Sequence[Box]) -> None:
    image = capture.convert("RGB")
    for mark in marks:
        ImageDraw.Draw(image).rounded_rectangle(mark, radius=12, outline=MARK_COLOR, width=6)
    encoded = BytesIO()
    image.crop(crop).save(encoded, "WEBP", quality=90, method=6)
    if encoded.tell() > MAX_FILE_BYTES:
        raise ValueError(f"{name} has {encoded.tell()} bytes; reduce crop {crop}")
    path = IMAGE_DIRECTORY / name
    path.parent.mkdir(parents=True, exist_ok=True)
    path.write_bytes(encoded.getvalue())


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description="Crop and mark a lesson screenshot.")
    parser.add_argument("capture", type=Path)
    parser.add_argument("name")
    parser.add_argument("--crop", type=int, nargs=4, required=True)
    parser.add_argument("--mark", type=int, nargs=4, action="append", default=[])
    arguments = parser.parse_args()
    save_screenshot(Image.open(arguments.capture), arguments.name, arguments.crop, arguments.mark)

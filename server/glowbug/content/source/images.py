"""Reads the screenshots that lessons refer to."""

from dataclasses import dataclass
from io import BytesIO
from pathlib import Path

from PIL import Image

MAX_IMAGE_KILOBYTES = 120


class InvalidImageError(Exception):
    pass


@dataclass(frozen=True)
class ImageFile:
    data: bytes
    width: int
    height: int


def load_image(path: Path) -> ImageFile:
    if not path.is_file():
        raise InvalidImageError(f"image {path} does not exist")
    byte_count = path.stat().st_size
    if byte_count > MAX_IMAGE_KILOBYTES * 1024:
        raise InvalidImageError(
            f"image {path} has {byte_count} bytes; the limit is {MAX_IMAGE_KILOBYTES} KB"
        )
    data = path.read_bytes()
    try:
        with Image.open(BytesIO(data), formats=["WEBP"]) as image:
            image.load()
            return ImageFile(data, image.width, image.height)
    except (OSError, Image.DecompressionBombError) as error:
        raise InvalidImageError(f"image {path} is not a valid WebP file") from error

"""Content addressing: equal content gets an equal version or path."""

from hashlib import sha256

VERSION_LENGTH = 16


def calculate_version(text: str) -> str:
    return sha256(text.encode()).hexdigest()[:VERSION_LENGTH]


def calculate_image_digest(data: bytes) -> str:
    return sha256(data).hexdigest()


def build_image_path(data: bytes) -> str:
    return f"/v1/content/images/{calculate_image_digest(data)}.webp"

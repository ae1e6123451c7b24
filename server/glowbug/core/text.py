"""Validation of text that PostgreSQL must store."""

import re
from typing import Annotated

from pydantic import AfterValidator

UNSTORABLE_CHARACTER = re.compile(r"[\x00\ud800-\udfff]")


def validate_storable_text(text: str) -> str:
    if UNSTORABLE_CHARACTER.search(text):
        raise ValueError("text must not contain a NUL character or a lone surrogate")
    return text


def validate_storable_json(value: object) -> None:
    """Apply `validate_storable_text` to every key and string of a parsed JSON value."""
    pending_values = [value]
    while pending_values:
        current = pending_values.pop()
        if isinstance(current, str):
            validate_storable_text(current)
        elif isinstance(current, dict):
            pending_values += [*current, *current.values()]
        elif isinstance(current, list):
            pending_values += current


StorableText = Annotated[str, AfterValidator(validate_storable_text)]

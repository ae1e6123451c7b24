"""Derives bad requests from a valid one, by replacing one value at a time."""

import re

BAD_TEXTS = ["", "a\x00b", "\ud800", "unknown-id", "\u00b2", "9" * 5_000, 10**30, None]
BAD_NUMBERS = [-1, 0, 2**31 - 1, 10**30, 1e308, float("nan"), "a\x00b", None]
BAD_DATES = [
    "0001-01-01",
    "9999-12-31",
    "0001-01-01T00:00:00+23:00",
    "9999-12-31T23:59:59-23:00",
    10**30,
    None,
]
BAD_UUIDS = ["00000000-0000-4000-8000-00000000dead", "a\x00b", "\ud800", None]
BAD_BOOLEANS = ["a\x00b", None]

DATE = re.compile(r"\d{4}-\d\d-\d\d(T.*)?")
UUID = re.compile(r"[0-9a-f-]{36}")


def list_bad_values(valid_value):
    """Return values near enough to the type of `valid_value` that some pass validation."""
    if isinstance(valid_value, bool):
        return BAD_BOOLEANS
    if isinstance(valid_value, int | float):
        return BAD_NUMBERS
    if DATE.fullmatch(valid_value):
        return BAD_DATES
    return BAD_UUIDS if UUID.fullmatch(valid_value) else BAD_TEXTS


def replace_each_leaf(value):
    """Yield copies of `value` in which one scalar is a bad value, or one list is empty."""
    if isinstance(value, dict):
        for key, item in value.items():
            yield from ({**value, key: replacement} for replacement in replace_each_leaf(item))
    elif isinstance(value, list):
        yield []
        for index, item in enumerate(value):
            for replacement in replace_each_leaf(item):
                yield [*value[:index], replacement, *value[index + 1 :]]
    else:
        yield from list_bad_values(value)

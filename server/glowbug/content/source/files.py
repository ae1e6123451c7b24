"""A validated content file that can name the line of any of its values."""

from dataclasses import dataclass
from pathlib import Path
from typing import Generic, TypeVar

import yaml
from pydantic import TypeAdapter, ValidationError
from pydantic_core import ErrorDetails

from glowbug.content.schemas.fields import (
    CLOCK_TIME_PATTERN,
    CUES_PATTERN,
    ID_PATTERN,
    IMAGE_FILE_PATTERN,
)
from glowbug.content.source.errors import ContentViolation, InvalidContentError
from glowbug.content.source.yaml_parser import (
    check_duplicate_keys,
    convert_node,
    get_line,
    parse_yaml,
)

# The keys and indexes that lead from a file's root to a value.
Location = tuple[str | int, ...]
ValueT = TypeVar("ValueT", covariant=True)

DISCRIMINATOR_KEYS = ("kind", "type")

# Replacements for the Pydantic messages that name Python types or regular expressions.
VALIDATION_MESSAGES = {
    "missing": "required key is missing",
    "extra_forbidden": "unknown key; if it is part of a text, put that text in quotes",
    "string_type": "expected text; quote text that holds ': ' or starts with '[' or '{'",
    "string_too_short": "the text is empty",
    "list_type": "expected a list",
    "model_type": "expected keys and values",
    "model_attributes_type": "expected keys and values",
}
PATTERN_MESSAGES = {
    ID_PATTERN: "expected lower-case letters and digits joined by '-' or '.'",
    CLOCK_TIME_PATTERN: "expected a time such as 02:14",
    CUES_PATTERN: "expected lower-case words joined by ', ', ' ' or '/'",
    IMAGE_FILE_PATTERN: "expected <lesson-id>/<name>.webp in lower case",
}


@dataclass(frozen=True)
class SourceFile(Generic[ValueT]):
    path: Path
    root: yaml.Node
    value: ValueT

    def find_line(self, location: Location) -> int:
        return _find_line(self.root, location)

    def create_violation(self, location: Location, cause: str) -> ContentViolation:
        return ContentViolation(self.path, self.find_line(location), cause)


def load_file(path: Path, adapter: TypeAdapter[ValueT]) -> SourceFile[ValueT]:
    """Parse and validate the file at `path`, or raise InvalidContentError with all its faults."""
    root = parse_yaml(path)
    violations = list(check_duplicate_keys(path, root))
    try:
        value = adapter.validate_python(convert_node(root), by_alias=False, by_name=True)
    except ValidationError as error:
        violations += [_describe_error(path, root, details) for details in error.errors()]
        raise InvalidContentError(violations) from error
    if violations:
        raise InvalidContentError(violations)
    return SourceFile(path, root, value)


def _describe_error(path: Path, root: yaml.Node, details: ErrorDetails) -> ContentViolation:
    location = _remove_union_tags(root, details["loc"])
    message = VALIDATION_MESSAGES.get(details["type"])
    if message is None:
        message = PATTERN_MESSAGES.get(details.get("ctx", {}).get("pattern", ""), details["msg"])
        if isinstance(details["input"], str):
            message += f", got {details['input']!r}"
    name = "".join(f"[{part}]" if isinstance(part, int) else f".{part}" for part in location)
    cause = f"{name.removeprefix('.')}: {message}" if location else message
    return ContentViolation(path, _find_line(root, location), cause)


def _remove_union_tags(node: yaml.Node, location: Location) -> Location:
    """Drop the tags that Pydantic inserts into `location` at each discriminated union."""
    tags = [child[1].value for key in DISCRIMINATOR_KEYS if (child := _find_child(node, key))]
    if location and location[0] in tags:
        location = location[1:]
    child = _find_child(node, location[0]) if location else None
    if child is None:
        return location
    return (location[0], *_remove_union_tags(child[1], location[1:]))


def _find_line(root: yaml.Node, location: Location) -> int:
    """Return the line of the value at `location`, or of its nearest ancestor that exists."""
    line, node = get_line(root), root
    for part in location:
        child = _find_child(node, part)
        if child is None:
            break
        line, node = child
    return line


def _find_child(node: yaml.Node, part: str | int) -> tuple[int, yaml.Node] | None:
    """Return the line of the key or item `part` in `node`, and its value."""
    if isinstance(node, yaml.SequenceNode) and isinstance(part, int):
        return get_line(node.value[part]), node.value[part]
    if isinstance(node, yaml.MappingNode):
        # Reversed, because the last of two duplicate keys is the one that was validated.
        for key, value in reversed(node.value):
            if key.value == part:
                return get_line(key), value
    return None

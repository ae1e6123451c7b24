"""Parses YAML with every scalar as text, and rejects syntax that would alter text silently."""

import re
from collections.abc import Iterator
from pathlib import Path

import yaml

from glowbug.content.source.errors import ContentViolation, InvalidContentError

QUOTING_ADVICE = "put the text in quotes"

# What may follow an unquoted scalar that YAML ended earlier than its author meant to.
TRUNCATION_CAUSES = {
    re.compile(r" +#\S"): f"' #' starts a comment and cuts the text short; {QUOTING_ADVICE}",
    re.compile(r",\d"): f"',' splits the number; {QUOTING_ADVICE}, or add a space between items",
}


def parse_yaml(path: Path) -> yaml.Node:
    """Return the root node of the file at `path`, or raise InvalidContentError."""
    text = _read_text(path)
    try:
        violations = list(_check_tokens(path, text))
        root: yaml.Node | None = None if violations else yaml.compose(text, yaml.CBaseLoader)
    except yaml.MarkedYAMLError as error:
        raise InvalidContentError([_describe_syntax_error(path, text, error)]) from error
    except yaml.reader.ReaderError as error:
        line = text.encode()[: error.position].count(b"\n") + 1
        raise InvalidContentError([ContentViolation(path, line, error.reason)]) from error
    if root is None:
        raise InvalidContentError(violations or [ContentViolation(path, 1, "the file is empty")])
    return root


def convert_node(node: yaml.Node) -> object:
    """Return `node` as nested dicts, lists and strings."""
    if isinstance(node, yaml.MappingNode):
        return {str(convert_node(key)): convert_node(value) for key, value in node.value}
    if isinstance(node, yaml.SequenceNode):
        return [convert_node(item) for item in node.value]
    return node.value


def get_line(node: yaml.Node) -> int:
    return int(node.start_mark.line) + 1


def check_duplicate_keys(path: Path, node: yaml.Node) -> Iterator[ContentViolation]:
    if isinstance(node, yaml.SequenceNode):
        for item in node.value:
            yield from check_duplicate_keys(path, item)
    elif isinstance(node, yaml.MappingNode):
        first_lines: dict[str, int] = {}
        for key, value in node.value:
            name = str(convert_node(key))
            if name in first_lines:
                cause = f"duplicate key '{name}', first used on line {first_lines[name]}"
                yield ContentViolation(path, get_line(key), cause)
            first_lines.setdefault(name, get_line(key))
            yield from check_duplicate_keys(path, value)


def _read_text(path: Path) -> str:
    try:
        return path.read_text(encoding="utf-8-sig")
    except OSError as error:
        violation = ContentViolation(path, 1, f"cannot read the file: {error.strerror}")
    except UnicodeDecodeError as error:
        line = error.object[: error.start].count(b"\n") + 1
        violation = ContentViolation(path, line, "the file is not UTF-8; save it as UTF-8")
    raise InvalidContentError([violation])


def _check_tokens(path: Path, text: str) -> Iterator[ContentViolation]:
    for token in yaml.scan(text, yaml.CBaseLoader):
        assert token.start_mark is not None
        assert token.end_mark is not None
        line, start, end = token.end_mark.line + 1, token.start_mark.index, token.end_mark.index
        if isinstance(token, yaml.AnchorToken | yaml.AliasToken | yaml.TagToken):
            cause = f"a leading '{text[start]}' is YAML syntax; {QUOTING_ADVICE}"
            yield ContentViolation(path, line, cause)
        elif isinstance(token, yaml.ScalarToken) and token.plain:
            for pattern, cause in TRUNCATION_CAUSES.items():
                if pattern.match(text, end):
                    yield ContentViolation(path, line, cause)


def _describe_syntax_error(path: Path, text: str, error: yaml.MarkedYAMLError) -> ContentViolation:
    cause = f"invalid YAML: {error.problem}"
    if error.context and error.context_mark:
        cause += f" {error.context} that starts on line {error.context_mark.line + 1}"
    line = error.problem_mark.line + 1 if error.problem_mark else 1
    # The parser can notice a fault one line late.
    nearby_text = "".join(text.split("\n")[max(line - 2, 0) : line])
    if "\t" in nearby_text or "\N{NO-BREAK SPACE}" in nearby_text:
        cause = f"replace tabs and no-break spaces on this line and the one above; {cause}"
    else:
        cause += "; check the indent, and quote text that holds ': ' or starts with punctuation"
    return ContentViolation(path, line, cause)

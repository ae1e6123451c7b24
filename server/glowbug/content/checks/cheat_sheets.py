"""Each section of a cheat sheet has content, and each snippet fits a phone."""

from collections.abc import Iterator

from glowbug.content.checks.structure import check_listed_files
from glowbug.content.source.errors import ContentViolation
from glowbug.content.source.tree import SourceTree

MAX_LINE_LENGTH = 42


def check_cheat_sheets(tree: SourceTree) -> Iterator[ContentViolation]:
    yield from check_listed_files("cheat sheet", tree.cheat_sheets)
    for file in tree.cheat_sheets:
        for section_index, section in enumerate(file.value.sections):
            location = ("sections", section_index)
            if not section.body and not section.snippets:
                yield file.create_violation(location, "a section needs a body or snippets")
            for index, snippet in enumerate(section.snippets):
                length = _measure_longest_line(snippet.code)
                if length > MAX_LINE_LENGTH:
                    cause = f"a line has {length} characters; the limit is {MAX_LINE_LENGTH}"
                    yield file.create_violation((*location, "snippets", index, "code"), cause)


def _measure_longest_line(code: str) -> int:
    """Skip a line of one word, such as a URL, because it cannot be wrapped."""
    return max((len(line) for line in code.splitlines() if len(line.split()) > 1), default=0)

"""Each sandbox file is named after its protocol."""

from collections.abc import Iterator

from glowbug.content.checks.references import check_file_name
from glowbug.content.source.errors import ContentViolation
from glowbug.content.source.tree import SourceTree


def check_sandboxes(tree: SourceTree) -> Iterator[ContentViolation]:
    for file in tree.sandboxes:
        yield from check_file_name(file, file.value.id)

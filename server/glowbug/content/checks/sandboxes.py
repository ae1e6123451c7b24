"""Each sandbox file is named after its protocol."""

from collections.abc import Iterator

from glowbug.content.source.errors import ContentViolation
from glowbug.content.source.tree import SourceTree


def check_sandboxes(tree: SourceTree) -> Iterator[ContentViolation]:
    for file in tree.sandboxes:
        if file.value.id != file.path.stem:
            cause = f"id '{file.value.id}' must equal the file name '{file.path.stem}'"
            yield file.create_violation(("id",), cause)

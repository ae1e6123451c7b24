"""Reports values that must be unique and are repeated."""

from collections.abc import Iterable, Iterator

from glowbug.content.source.errors import ContentViolation
from glowbug.content.source.files import Location, SourceFile

Occurrence = tuple[SourceFile[object], Location, str]


def check_unique(label: str, occurrences: Iterable[Occurrence]) -> Iterator[ContentViolation]:
    """Report each occurrence whose value an earlier one has. `label` names the value."""
    first_uses: dict[str, tuple[SourceFile[object], Location]] = {}
    for file, location, value in occurrences:
        if value in first_uses:
            first_file, first_location = first_uses[value]
            first_use = f"{first_file.path}:{first_file.find_line(first_location)}"
            yield file.create_violation(
                location, f"duplicate {label} '{value}', first used at {first_use}"
            )
        else:
            first_uses[value] = (file, location)

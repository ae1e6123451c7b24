"""Faults in the content files."""

from collections.abc import Iterable
from dataclasses import dataclass
from pathlib import Path


@dataclass(frozen=True, order=True)
class ContentViolation:
    """One fault in a content file. `line` starts at 1."""

    path: Path
    line: int
    cause: str

    def __str__(self) -> str:
        return f"{self.path}:{self.line}: {self.cause}"


class InvalidContentError(Exception):
    def __init__(self, violations: Iterable[ContentViolation]) -> None:
        self.violations = sorted(set(violations))
        super().__init__("\n".join(str(violation) for violation in self.violations))

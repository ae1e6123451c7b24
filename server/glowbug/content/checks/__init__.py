"""The rules that a content directory must meet beyond the schemas of its files."""

from pathlib import Path

from glowbug.content.checks.career import check_career
from glowbug.content.checks.cheat_sheets import check_cheat_sheets
from glowbug.content.checks.drills import check_drills
from glowbug.content.checks.exercises import check_exercises
from glowbug.content.checks.glossary import check_glossary
from glowbug.content.checks.hints import check_hints
from glowbug.content.checks.lessons import check_lessons
from glowbug.content.checks.sandboxes import check_sandboxes
from glowbug.content.checks.scenarios import check_scenarios
from glowbug.content.checks.structure import check_structure
from glowbug.content.source.errors import InvalidContentError
from glowbug.content.source.tree import SourceTree, load_tree

CHECKS = (
    check_structure,
    check_career,
    check_lessons,
    check_exercises,
    check_hints,
    check_glossary,
    check_drills,
    check_cheat_sheets,
    check_sandboxes,
    check_scenarios,
)


def load_checked_tree(directory: Path) -> SourceTree:
    """Load `directory`, or raise InvalidContentError with every violation in it."""
    tree = load_tree(directory)
    violations = tree.violations + [violation for check in CHECKS for violation in check(tree)]
    if violations:
        raise InvalidContentError(violations)
    return tree

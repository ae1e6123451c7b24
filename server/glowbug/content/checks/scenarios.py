"""References within a scenario, and from it to the cast and to the practice shop's code."""

from collections.abc import Iterator

from glowbug.content.checks.duplicates import check_unique
from glowbug.content.checks.references import check_file_name, check_sender
from glowbug.content.schemas.scenarios import ScenarioSource
from glowbug.content.source.errors import ContentViolation
from glowbug.content.source.files import SourceFile
from glowbug.content.source.tree import SourceTree
from practice_shop.defects.registry import SCENARIO_DEFECTS


def check_scenarios(tree: SourceTree) -> Iterator[ContentViolation]:
    yield from check_unique(
        "scenario order", [(file, ("order",), str(file.value.order)) for file in tree.scenarios]
    )
    yield from _check_lesson_links(tree)
    for file in tree.scenarios:
        scenario = file.value
        yield from check_sender(tree, file, ("mission", "sender"), scenario.mission.sender)
        if violations := list(check_file_name(file, scenario.id)):
            yield from violations
        elif scenario.id not in SCENARIO_DEFECTS:
            cause = f"scenario '{scenario.id}' is not in the practice shop's SCENARIO_DEFECTS"
            yield file.create_violation(("id",), cause)
        else:
            yield from _check_requirements(file)
            yield from _check_seeded_defects(file)


def _check_lesson_links(tree: SourceTree) -> Iterator[ContentViolation]:
    for lesson in tree.active_lessons:
        scenario_id = lesson.value.scenario
        if scenario_id and not (tree.directory / "scenarios" / f"{scenario_id}.yaml").is_file():
            cause = f"scenario '{scenario_id}' is not in scenarios/"
            yield lesson.create_violation(("scenario",), cause)


def _check_requirements(file: SourceFile[ScenarioSource]) -> Iterator[ContentViolation]:
    scenario = file.value
    requirement_ids = [requirement.id for requirement in scenario.requirements]
    for index, requirement_id in enumerate(requirement_ids):
        if not requirement_id.startswith(f"{scenario.id}."):
            cause = f"id '{requirement_id}' must start with '{scenario.id}.'"
            yield file.create_violation(("requirements", index, "id"), cause)
    for index, defect in enumerate(scenario.defects):
        if defect.requirement not in requirement_ids:
            cause = f"requirement '{defect.requirement}' is not in this scenario"
            yield file.create_violation(("defects", index, "requirement"), cause)


def _check_seeded_defects(file: SourceFile[ScenarioSource]) -> Iterator[ContentViolation]:
    seeded_defects = {defect.id: defect for defect in SCENARIO_DEFECTS[file.value.id]}
    for index, description in enumerate(file.value.defects):
        defect = seeded_defects.get(description.id)
        if defect is None:
            cause = f"defect '{description.id}' is not seeded in this scenario"
            yield file.create_violation(("defects", index, "id"), cause)
        elif bool(defect.partly_fixed_policy) != bool(description.after_incomplete_fix):
            cause = (
                f"defect '{defect.id}' must have after_incomplete_fix "
                "exactly when it has a partly_fixed_policy"
            )
            yield file.create_violation(("defects", index), cause)
    described_ids = {description.id for description in file.value.defects}
    for defect_id in sorted(seeded_defects.keys() - described_ids):
        yield file.create_violation(("defects",), f"seeded defect '{defect_id}' is not described")

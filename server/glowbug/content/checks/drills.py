"""Each drill item is unique and has one answer among a usable number of options."""

from collections.abc import Iterator

from glowbug.content.checks.duplicates import check_unique
from glowbug.content.checks.references import check_lesson_link
from glowbug.content.checks.structure import check_listed_files
from glowbug.content.schemas.drills import Drill, DrillItem
from glowbug.content.source.errors import ContentViolation
from glowbug.content.source.tree import SourceTree

MIN_OPTION_COUNT = 2
MAX_OPTION_COUNT = 6


def check_drills(tree: SourceTree) -> Iterator[ContentViolation]:
    yield from check_listed_files("drill", tree.drills)
    for file in tree.drills:
        drill = file.value
        yield from check_lesson_link(tree, file, ("lesson",), drill.lesson)
        yield from check_unique(
            "choice ID",
            [(file, ("choices", index), choice.id) for index, choice in enumerate(drill.choices)],
        )
        yield from check_unique(
            "item",
            [
                (file, ("items", index), " ".join(filter(None, [item.prompt, item.evidence])))
                for index, item in enumerate(drill.items)
            ],
        )
        for index, item in enumerate(drill.items):
            for cause in _list_item_faults(drill, item):
                yield file.create_violation(("items", index), cause)


def _list_item_faults(drill: Drill, item: DrillItem) -> Iterator[str]:
    if not drill.choices:
        if item.distractors:
            yield "distractors need a drill with choices"
        return
    if item.alternatives:
        yield "alternatives need a drill without choices"
    choice_ids = {choice.id for choice in drill.choices}
    for choice_id in [item.answer, *item.distractors]:
        if choice_id not in choice_ids:
            yield f"'{choice_id}' is not the ID of a choice"
    if item.answer in item.distractors:
        yield f"answer '{item.answer}' is also a distractor"
    option_count = len({item.answer, *(item.distractors or choice_ids)})
    if not MIN_OPTION_COUNT <= option_count <= MAX_OPTION_COUNT:
        yield f"an item needs {MIN_OPTION_COUNT} to {MAX_OPTION_COUNT} options, got {option_count}"

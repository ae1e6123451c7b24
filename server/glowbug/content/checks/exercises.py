"""Each exercise has one solution, is not a repeat, and does not give itself away by length."""

import re
from collections.abc import Iterator, Sequence
from itertools import combinations

from glowbug.content.checks.duplicates import check_unique
from glowbug.content.checks.markdown import extract_plain_text
from glowbug.content.schemas.lessons import Question
from glowbug.content.schemas.tasks import (
    Gap,
    GapTask,
    MatchTask,
    MultiTask,
    Option,
    OrderItem,
    OrderTask,
    Pair,
    SingleTask,
    TypedTask,
)
from glowbug.content.source.errors import ContentViolation
from glowbug.content.source.exercises import Exercise, list_exercises
from glowbug.content.source.files import Location
from glowbug.content.source.tree import CourseDirectory, SourceTree
from glowbug.content.typed_answers import is_typed_answer_accepted

GAP_MARK_PATTERN = re.compile(r"\{\{([a-z0-9.-]+)\}\}")
MAX_LONGEST_CORRECT_PERCENT = 35
# The Jaccard index of two prompts' word sets from which they count as near-duplicates.
NEAR_DUPLICATE_SIMILARITY = 0.85


def check_exercises(tree: SourceTree) -> Iterator[ContentViolation]:
    exercises = [exercise for course in tree.courses for exercise in list_exercises(course)]
    for exercise in exercises:
        yield from _check_solution(exercise)
    yield from _check_near_duplicates(exercises)
    for course in tree.courses:
        yield from _check_option_lengths(course)


def _check_solution(exercise: Exercise) -> Iterator[ContentViolation]:
    value = exercise.value
    match value:
        case SingleTask() | MultiTask() | Question():
            yield from _check_unique_fields(exercise, "options", value.options, ("id", "text"))
            yield from _check_correct_count(exercise, value.options)
        case MatchTask():
            yield from _check_unique_fields(exercise, "pairs", value.pairs, ("id", "left", "right"))
        case OrderTask():
            yield from _check_unique_fields(exercise, "items", value.items, ("id", "text"))
        case GapTask():
            yield from _check_unique_fields(exercise, "gaps", value.gaps, ("id",))
            yield from _check_gap_marks(exercise, value)
            for index, gap in enumerate(value.gaps):
                yield from _check_mistakes(exercise, ("gaps", index), gap)
        case TypedTask():
            yield from _check_mistakes(exercise, (), value)


def _check_unique_fields(
    exercise: Exercise,
    key: str,
    items: Sequence[Option | Pair | OrderItem | Gap],
    field_names: tuple[str, ...],
) -> Iterator[ContentViolation]:
    for name in field_names:
        occurrences = [
            (exercise.file, (*exercise.location, key, index, name), getattr(item, name))
            for index, item in enumerate(items)
        ]
        yield from check_unique(name, occurrences)


def _check_correct_count(exercise: Exercise, options: list[Option]) -> Iterator[ContentViolation]:
    correct_count = sum(option.correct for option in options)
    if isinstance(exercise.value, MultiTask):
        if correct_count == 0:
            yield exercise.create_violation(("options",), "at least one option must be correct")
    elif correct_count != 1:
        cause = f"exactly one option must be correct, got {correct_count}"
        yield exercise.create_violation(("options",), cause)


def _check_gap_marks(exercise: Exercise, task: GapTask) -> Iterator[ContentViolation]:
    marks = GAP_MARK_PATTERN.findall(task.text)
    gap_ids = [gap.id for gap in task.gaps]
    if marks != gap_ids:
        cause = f"the marks in text {marks} must equal the IDs in gaps {gap_ids}, in order"
        yield exercise.create_violation(("text",), cause)


def _check_mistakes(
    exercise: Exercise, location: Location, field: Gap | TypedTask
) -> Iterator[ContentViolation]:
    for index, mistake in enumerate(field.mistakes):
        for answer in mistake.answers:
            if is_typed_answer_accepted(answer, field.accepted):
                yield exercise.create_violation(
                    (*location, "mistakes", index, "answers"),
                    f"mistake '{answer}' is also an accepted answer",
                )


def _check_near_duplicates(exercises: list[Exercise]) -> Iterator[ContentViolation]:
    word_sets = [(exercise, _collect_prompt_words(exercise)) for exercise in exercises]
    for (first, first_words), (second, second_words) in combinations(word_sets, 2):
        shared_count = len(first_words & second_words)
        total_count = len(first_words) + len(second_words) - shared_count
        if shared_count >= NEAR_DUPLICATE_SIMILARITY * total_count:
            cause = f"the prompt is a near-duplicate of that of '{first.id}'"
            yield second.create_violation(("prompt",), cause)


def _collect_prompt_words(exercise: Exercise) -> set[str]:
    """Return the words that pose the problem: one instruction may precede different material."""
    value = exercise.value
    texts = [value.prompt, value.evidence or ""]
    match value:
        case MatchTask():
            texts += [pair.left for pair in value.pairs]
        case OrderTask():
            texts += [item.text for item in value.items]
        case GapTask():
            texts.append(value.text)
    return set(re.findall(r"\w+(?:\.\d+)?", " ".join(texts).casefold()))


def _check_option_lengths(course: CourseDirectory) -> Iterator[ContentViolation]:
    options_by_id = {
        exercise.id: exercise.value.options
        for exercise in list_exercises(course)
        if isinstance(exercise.value, SingleTask | Question)
    }
    biased_ids = [key for key, options in options_by_id.items() if _is_correct_longest(options)]
    if len(biased_ids) * 100 > MAX_LONGEST_CORRECT_PERCENT * len(options_by_id):
        yield course.file.create_violation(
            (),
            f"the correct option is the longest in {len(biased_ids)} of {len(options_by_id)} "
            f"single-choice items; the limit is {MAX_LONGEST_CORRECT_PERCENT}%: "
            f"{', '.join(biased_ids)}",
        )


def _is_correct_longest(options: list[Option]) -> bool:
    lengths = [len(extract_plain_text(option.text)) for option in options]
    longest = max(lengths)
    return lengths.count(longest) == 1 and options[lengths.index(longest)].correct

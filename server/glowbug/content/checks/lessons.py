"""The standard that every lesson meets: its steps, tasks, cards and questions."""

from collections.abc import Iterator

from glowbug.content.checks.markdown import count_prose_words
from glowbug.content.schemas.sources import (
    LessonSource,
    TaskStepSource,
    enumerate_active,
    filter_active,
)
from glowbug.content.source.errors import ContentViolation
from glowbug.content.source.files import SourceFile
from glowbug.content.source.tree import SourceTree

MIN_THEORY_STEP_COUNT = 3
MAX_THEORY_STEP_COUNT = 6
MAX_STEP_WORD_COUNT = 120
MIN_TASK_COUNT = 5
MIN_TASK_TYPE_COUNT = 3
MIN_CARD_COUNT = 5
MIN_QUESTION_COUNT = 5


def check_lessons(tree: SourceTree) -> Iterator[ContentViolation]:
    for lesson in tree.active_lessons:
        yield from _check_counts(lesson)
        yield from _check_theory_steps(lesson)


def _check_counts(lesson: SourceFile[LessonSource]) -> Iterator[ContentViolation]:
    steps = filter_active(lesson.value.steps)
    tasks = [step.task for step in steps if isinstance(step, TaskStepSource)]

    theory_step_count = len(steps) - len(tasks)
    if not MIN_THEORY_STEP_COUNT <= theory_step_count <= MAX_THEORY_STEP_COUNT:
        yield lesson.create_violation(
            ("steps",),
            f"a lesson needs {MIN_THEORY_STEP_COUNT} to {MAX_THEORY_STEP_COUNT} theory steps, "
            f"got {theory_step_count}",
        )
    for key, label, count, minimum in (
        ("steps", "tasks", len(tasks), MIN_TASK_COUNT),
        ("steps", "task types", len({task.type for task in tasks}), MIN_TASK_TYPE_COUNT),
        ("cards", "cards", len(filter_active(lesson.value.cards)), MIN_CARD_COUNT),
        ("questions", "questions", len(filter_active(lesson.value.questions)), MIN_QUESTION_COUNT),
    ):
        if count < minimum:
            cause = f"a lesson needs at least {minimum} {label}, got {count}"
            yield lesson.create_violation((key,), cause)


def _check_theory_steps(lesson: SourceFile[LessonSource]) -> Iterator[ContentViolation]:
    follows_task = False
    for index, step in enumerate_active(lesson.value.steps):
        if isinstance(step, TaskStepSource):
            follows_task = True
            continue
        if follows_task:
            cause = f"theory step '{step.id}' must come before the tasks"
            yield lesson.create_violation(("steps", index), cause)
        word_count = count_prose_words(step.body)
        if word_count > MAX_STEP_WORD_COUNT:
            cause = f"body has {word_count} words of prose; the limit is {MAX_STEP_WORD_COUNT}"
            yield lesson.create_violation(("steps", index, "body"), cause)

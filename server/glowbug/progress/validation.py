"""The checks that attempts and progress changes share."""

from collections.abc import Sequence
from typing import TypeVar

from glowbug.billing.service import has_held_plan
from glowbug.content.service import LessonVersion, read_lesson_versions
from glowbug.core.errors import ApiError
from glowbug.progress.errors import UnknownContentError
from glowbug.progress.schemas import AttemptChange, LessonProgressChange
from glowbug.sync.context import PushContext

ChangeT = TypeVar("ChangeT", AttemptChange, LessonProgressChange)


async def validate_changes(
    context: PushContext, changes: Sequence[ChangeT]
) -> list[tuple[ChangeT, LessonVersion]]:
    """Reject the invalid changes, and return each other one with its version of the lesson."""
    keys = [(change.lesson_id, change.data.content_version) for change in changes]
    lessons = await read_lesson_versions(context.session, set(keys))
    plan = context.user.effective_plan
    # Work done offline before a lapse arrives after it.
    is_plan_waived = any(
        not plan.includes(lesson.required_plan) for lesson in lessons.values()
    ) and await has_held_plan(context.session, context.user.id)

    valid_changes = []
    for change, key in zip(changes, keys, strict=True):
        try:
            lesson = lessons.get(key)
            if lesson is None:
                raise UnknownContentError(f"Lesson {key[0]!r} has no version {key[1]!r}.")
            if not is_plan_waived:
                context.user.require_plan(lesson.required_plan)
            if isinstance(change, AttemptChange):
                _validate_task_id(change.data.task_id, lesson)
        except ApiError as error:
            context.reject_change(change, error)
        else:
            valid_changes.append((change, lesson))
    return valid_changes


def _validate_task_id(task_id: str, lesson: LessonVersion) -> None:
    if task_id not in lesson.tasks_by_id:
        raise UnknownContentError(f"This version of the lesson has no task {task_id!r}.")

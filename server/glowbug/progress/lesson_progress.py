"""The `lessonProgress` record type: a device's position, and the scores that the server derives."""

from collections.abc import Sequence
from uuid import UUID

from glowbug.content.service import LessonVersion
from glowbug.progress.attempt_log import FirstAttempts, read_first_attempts
from glowbug.progress.schemas import (
    LessonPosition,
    LessonProgress,
    LessonProgressChange,
    LessonProgressRecord,
)
from glowbug.progress.scoring import calculate_score_pct
from glowbug.progress.validation import validate_changes
from glowbug.sync.context import PushContext
from glowbug.sync.record_type import RecordType


def create_progress(position: LessonPosition) -> LessonProgress:
    return LessonProgress(**dict(position), first_attempts={}, completed=False, score_pct=0)


def evaluate_run(
    progress: LessonProgress, run_id: UUID, first_attempts: FirstAttempts, lesson: LessonVersion
) -> LessonProgress:
    """Return `progress` updated by any run of its lesson, whether current or not."""
    progress = progress.model_copy()
    if run_id == progress.run_id:
        progress.first_attempts = dict(first_attempts)
    task_ids = lesson.tasks_by_id.keys()
    if task_ids <= first_attempts.keys():
        correct_count = sum(first_attempts[task_id] for task_id in task_ids)
        score_pct = calculate_score_pct(correct_count, len(task_ids))
        progress.completed = True
        progress.score_pct = max(progress.score_pct, score_pct)
    return progress


def merge_position(progress: LessonProgress, position: LessonPosition) -> LessonProgress:
    """Apply last-write-wins, except that a finished run keeps its earliest finish date."""
    is_newer = position.updated_at >= progress.updated_at
    merged = progress.model_copy(update=dict(position) if is_newer else None)
    if position.run_id == progress.run_id:
        finish_dates = filter(None, (progress.finished_on, position.finished_on))
        merged.finished_on = min(finish_dates, default=None)
    return merged


async def apply_progress_changes(
    context: PushContext, changes: Sequence[LessonProgressChange]
) -> None:
    valid_changes = await validate_changes(context, changes)
    run_keys = {(change.lesson_id, change.data.run_id) for change, _ in valid_changes}
    runs = await read_first_attempts(context.session, context.user.id, run_keys)

    for change, lesson in valid_changes:
        position = change.data
        position.updated_at = context.clamp_timestamp(position.updated_at)
        position.finished_on = position.finished_on and context.clamp_date(position.finished_on)
        record = context.get_record(LessonProgressRecord, change.key)
        progress = merge_position(record.data, position) if record else create_progress(position)
        # A content update can remove the run's last open task, and then no attempt finishes it.
        first_attempts = runs[change.lesson_id, position.run_id]
        progress = evaluate_run(progress, position.run_id, first_attempts, lesson)
        if record is None or progress != record.data:
            context.put_record(LessonProgressRecord(key=change.key, data=progress))


LESSON_PROGRESS_RECORD_TYPE = RecordType(
    record_class=LessonProgressRecord,
    change_class=LessonProgressChange,
    apply_changes=apply_progress_changes,
)

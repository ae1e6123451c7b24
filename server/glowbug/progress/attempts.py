"""The `attempt` record type, and the `taskSummary` records that attempts produce."""

from collections.abc import Sequence
from datetime import UTC, date, datetime
from uuid import UUID

from glowbug.content.service import LessonVersion
from glowbug.progress.attempt_log import (
    CheckedAttempt,
    FirstAttempts,
    RunKey,
    insert_attempts,
    read_first_attempts,
)
from glowbug.progress.lesson_progress import create_progress, evaluate_run
from glowbug.progress.schemas import (
    AttemptChange,
    LessonPosition,
    LessonProgressRecord,
    TaskSummary,
    TaskSummaryRecord,
)
from glowbug.progress.scoring import check_answer
from glowbug.progress.validation import validate_changes
from glowbug.sync.context import PushContext
from glowbug.sync.record_type import RecordType

# A position inferred from an attempt has this timestamp, so that any device's position wins.
INFERRED_POSITION_TIMESTAMP = datetime.fromtimestamp(0, UTC)


async def apply_attempts(context: PushContext, changes: Sequence[AttemptChange]) -> None:
    for change in changes:
        change.data.local_date = context.clamp_date(change.data.local_date)
    valid_changes = await validate_changes(context, changes)
    lessons = {(c.lesson_id, c.data.content_version): lesson for c, lesson in valid_changes}
    run_keys = {(change.lesson_id, change.data.run_id) for change, _ in valid_changes}
    runs = await read_first_attempts(context.session, context.user.id, run_keys)

    attempts = _check_attempts(valid_changes, runs)
    new_attempts = await insert_attempts(context.session, context.user.id, attempts, context.now)

    await context.load_records(
        [(TaskSummaryRecord.get_type_name(), attempt.task_id) for attempt in attempts]
        + [(LessonProgressRecord.get_type_name(), attempt.lesson_id) for attempt in attempts]
    )
    for attempt in new_attempts:
        if attempt.is_first:
            runs[attempt.lesson_id, attempt.run_id][attempt.task_id] = attempt.correct
        _update_summary(context, attempt)

    # One attempt stands for each version of each run, which is evaluated once.
    run_attempts = {(a.lesson_id, a.run_id, a.content_version): a for a in new_attempts}
    for (lesson_id, run_id, version), attempt in run_attempts.items():
        _update_progress(context, attempt, runs[lesson_id, run_id], lessons[lesson_id, version])


def _check_attempts(
    changes: list[tuple[AttemptChange, LessonVersion]], runs: dict[RunKey, FirstAttempts]
) -> list[CheckedAttempt]:
    attempted_task_ids = {key: set(first_attempts) for key, first_attempts in runs.items()}
    attempts: dict[UUID, CheckedAttempt] = {}
    for change, lesson in changes:
        attempt_id, data = UUID(change.key), change.data
        if attempt_id in attempts:
            continue
        task_ids = attempted_task_ids[data.lesson_id, data.run_id]
        attempts[attempt_id] = CheckedAttempt(
            **vars(data),
            id=attempt_id,
            correct=check_answer(lesson.tasks_by_id[data.task_id], data.answer),
            is_first=data.task_id not in task_ids,
        )
        task_ids.add(data.task_id)
    return list(attempts.values())


def _update_summary(context: PushContext, attempt: CheckedAttempt) -> None:
    record = context.get_record(TaskSummaryRecord, attempt.task_id) or TaskSummaryRecord(
        key=attempt.task_id,
        data=TaskSummary(attempt_count=0, last_correct_on=None, last_wrong_on=None),
    )
    summary = record.data
    summary.attempt_count += 1
    if attempt.correct:
        summary.last_correct_on = max(summary.last_correct_on or date.min, attempt.local_date)
    else:
        summary.last_wrong_on = max(summary.last_wrong_on or date.min, attempt.local_date)
    context.put_record(record)


def _update_progress(
    context: PushContext,
    attempt: CheckedAttempt,
    first_attempts: FirstAttempts,
    lesson: LessonVersion,
) -> None:
    record = context.get_record(LessonProgressRecord, attempt.lesson_id)
    progress = record.data if record else create_progress(_infer_position(attempt))
    progress = evaluate_run(progress, attempt.run_id, first_attempts, lesson)
    if record is None or progress != record.data:
        context.put_record(LessonProgressRecord(key=attempt.lesson_id, data=progress))


def _infer_position(attempt: CheckedAttempt) -> LessonPosition:
    return LessonPosition(
        run_id=attempt.run_id,
        content_version=attempt.content_version,
        last_step_id=attempt.task_id,
        finished_on=None,
        updated_at=INFERRED_POSITION_TIMESTAMP,
    )


ATTEMPT_RECORD_TYPE = RecordType(change_class=AttemptChange, apply_changes=apply_attempts)
TASK_SUMMARY_RECORD_TYPE = RecordType(record_class=TaskSummaryRecord)

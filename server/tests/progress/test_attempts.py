import asyncio
from uuid import uuid4

import pytest
import time_machine
from sqlalchemy import event

from glowbug.accounts.plans import Plan
from glowbug.billing.service import grant_plan
from tests.support.progress import LessonRun, list_error_codes, pull_progress, pull_score
from tests.support.sync import pull_data, push_changes


async def pull_summary(client, task_id="intro.typed"):
    return (await pull_data(client, "taskSummary"))[task_id]


async def test_summary_keeps_latest_dates(client, run):
    await push_changes(client, [run.build_attempt("typed", localDate="2025-03-05")])

    await push_changes(
        client,
        [
            run.build_attempt("typed", localDate="2025-03-02"),
            run.build_attempt("typed", correct=False, localDate="2025-03-03"),
        ],
    )

    assert await pull_summary(client) == {
        "attemptCount": 3,
        "lastCorrectOn": "2025-03-05",
        "lastWrongOn": "2025-03-03",
    }


@time_machine.travel("2026-03-01T12:00:00Z")
async def test_future_date_becomes_today(client, run):
    await push_changes(client, [run.build_attempt("typed", localDate="2099-01-01")])

    assert (await pull_summary(client))["lastCorrectOn"] == "2026-03-01"


async def test_repeated_push_counts_attempt_once(client, run):
    attempt = run.build_attempt("typed")
    await push_changes(client, [attempt])

    await push_changes(client, [attempt])

    assert (await pull_summary(client))["attemptCount"] == 1


async def test_attempt_resent_under_new_change_id_counts_once(client, run):
    attempt = run.build_attempt("typed")
    await push_changes(client, [attempt, attempt | {"changeId": str(uuid4())}])

    await push_changes(client, [attempt | {"changeId": str(uuid4())}])

    assert (await pull_summary(client))["attemptCount"] == 1


async def test_concurrent_pushes_lose_no_attempt(client, run):
    await asyncio.gather(*(push_changes(client, [run.build_attempt("typed")]) for _ in range(6)))

    assert (await pull_summary(client))["attemptCount"] == 6


async def test_server_ignores_claimed_correctness(client, run):
    attempt = run.build_attempt("typed", correct=False)
    attempt["data"]["correct"] = True

    await push_changes(client, [attempt])

    assert (await pull_progress(client))["firstAttempts"] == {"intro.typed": False}


async def test_attempt_is_checked_against_its_version(client, content, publish_content, run):
    content.get_task("intro.typed")["accepted"] = ["410"]
    await publish_content()

    await push_changes(client, [run.build_attempt("typed", answer=["404"])])

    assert (await pull_progress(client))["firstAttempts"] == {"intro.typed": True}


async def test_attempts_of_other_account_do_not_count(client, other_client, run):
    attempts = run.build_attempts()
    await push_changes(other_client, attempts)

    await push_changes(client, attempts[:1])

    assert (await pull_progress(client))["firstAttempts"] == {"intro.single": True}


@pytest.mark.parametrize(
    ("overrides", "code"),
    [
        ({"contentVersion": "0000"}, "unknown_content"),
        ({"lessonId": "unknown"}, "unknown_content"),
        ({"taskId": "intro.theory-1"}, "unknown_content"),
        ({"taskId": "tokens.typed"}, "unknown_content"),
        ({"answer": ["a\x00"]}, "invalid_change"),
        ({"answer": ["a" * 2001]}, "invalid_change"),
    ],
)
async def test_invalid_attempt_does_not_block_next(client, run, overrides, code):
    changes = [run.build_attempt("typed", **overrides), run.build_attempt("gap")]

    assert list_error_codes(await push_changes(client, changes)) == [code, None]


async def test_statement_count_does_not_grow_with_batch(client, database, lesson_versions):
    async def count_statements(changes):
        statements = []

        def record_statement(_connection, _cursor, statement, *_):
            statements.append(statement)

        event.listen(database.engine.sync_engine, "before_cursor_execute", record_statement)
        await push_changes(client, changes)
        event.remove(database.engine.sync_engine, "before_cursor_execute", record_statement)
        return len(statements)

    runs = [LessonRun(lesson_versions, lesson_id) for lesson_id in ("intro", "reports") * 10]
    # A worker's first push on a lesson also loads that lesson.
    await push_changes(client, [*runs[0].build_attempts(), *runs[1].build_attempts()])
    many_attempts = [attempt for run in runs[2:] for attempt in run.build_attempts()]

    assert await count_statements(many_attempts[:1]) == await count_statements(many_attempts[1:])


class TestLockedLesson:
    @pytest.fixture
    def locked_run(self, lesson_versions):
        return LessonRun(lesson_versions, "tokens")

    async def test_free_account_is_rejected(self, client, locked_run):
        changes = [locked_run.build_attempt("typed"), locked_run.build_position()]

        response = await push_changes(client, changes)

        assert list_error_codes(response) == ["plan_required", "plan_required"]

    async def test_rejection_does_not_reveal_correctness(self, client, locked_run):
        response = await push_changes(client, locked_run.build_attempts(correct_count=2))

        assert response["records"] == []
        assert len({str(result["error"]) for result in response["results"]}) == 1

    async def test_plus_account_is_scored(self, plus_client, locked_run):
        await push_changes(plus_client, locked_run.build_attempts())

        assert await pull_score(plus_client, "tokens") == 100

    async def test_work_done_before_lapse_is_scored(self, client, user, database, locked_run):
        for plan in (Plan.PLUS, Plan.FREE):
            async with database.begin_session() as session:
                await grant_plan(session, user.id, plan)

        await push_changes(client, locked_run.build_attempts())

        assert await pull_score(client, "tokens") == 100

    async def test_work_done_before_lesson_was_locked_is_scored(
        self, client, content, lesson_versions, publish_content
    ):
        attempts = LessonRun(lesson_versions, "methods").build_attempts()
        content.files["courses/rest/rest-module/module.yaml"]["lessons"].reverse()
        await publish_content()

        await push_changes(client, attempts)

        assert await pull_score(client, "methods") == 100

from datetime import UTC, datetime

import pytest
import time_machine

from tests.support.content import build_task_step
from tests.support.progress import LessonRun, pull_progress, pull_score
from tests.support.sync import push_changes

EARLIER = "2025-03-01T09:00:00Z"
LATER = "2025-03-02T09:00:00Z"


@pytest.fixture
def second_run(lesson_versions):
    return LessonRun(lesson_versions)


class TestScore:
    async def test_is_share_of_correct_first_attempts(self, client, run):
        await push_changes(client, run.build_attempts(correct_count=4))

        assert await pull_score(client) == 80

    async def test_needs_attempt_on_every_task(self, client, run):
        position = run.build_position(finishedOn="2025-03-01", completed=True, scorePct=100)

        await push_changes(client, [*run.build_attempts()[:4], position])

        assert await pull_score(client) is None

    async def test_spans_pushes(self, client, run):
        for attempt in run.build_attempts(correct_count=3):
            await push_changes(client, [attempt])

        assert await pull_score(client) == 60

    async def test_ignores_retry_in_same_push(self, client, run):
        await push_changes(client, run.build_attempts(correct_count=0) + run.build_attempts())

        assert await pull_score(client) == 0

    async def test_ignores_retry_in_later_push(self, client, run):
        await push_changes(client, run.build_attempts(correct_count=1))

        await push_changes(client, run.build_attempts())

        assert await pull_score(client) == 20

    @pytest.mark.parametrize(("correct_count", "expected"), [(5, 100), (1, 60)])
    async def test_best_run_stands(self, client, run, second_run, correct_count, expected):
        await push_changes(client, run.build_attempts(correct_count=3))

        await push_changes(client, second_run.build_attempts(correct_count))

        assert await pull_score(client) == expected

    async def test_survives_start_of_new_run(self, client, run, second_run):
        await push_changes(client, run.build_attempts(correct_count=3))

        await push_changes(client, [second_run.build_position()])

        assert await pull_score(client) == 60

    async def test_does_not_mix_runs(self, client, run, second_run):
        await push_changes(client, run.build_attempts()[:3] + second_run.build_attempts()[3:])

        assert await pull_score(client) is None


class TestContentUpdateDuringRun:
    @pytest.fixture
    def new_step(self):
        step = build_task_step("intro", "typed", accepted=["500"], prompt="Another problem")
        return step | {"id": "intro.extra"}

    async def test_position_completes_run_whose_open_task_was_retired(
        self, client, content, publish_content, new_step
    ):
        content.get_lesson("intro")["steps"].append(new_step)
        run = LessonRun(await publish_content())
        await push_changes(client, run.build_attempts(correct_count=4))
        new_step["retired"] = True
        run.version = (await publish_content())["intro"]

        await push_changes(client, [run.build_position()])

        assert await pull_score(client) == 80

    async def test_attempts_on_two_versions_complete_run(
        self, client, content, publish_content, run, new_step
    ):
        await push_changes(client, run.build_attempts()[:4])
        content.get_lesson("intro")["steps"].append(new_step)
        run.version = (await publish_content())["intro"]

        await push_changes(client, [run.build_attempt("typed"), run.build_attempt("extra")])

        assert await pull_score(client) == 83


class TestFirstAttempts:
    async def test_are_empty_in_new_run(self, client, run, second_run):
        await push_changes(client, [*run.build_attempts(), run.build_position()])

        await push_changes(client, [second_run.build_position(updatedAt=LATER)])

        assert (await pull_progress(client))["firstAttempts"] == {}

    async def test_include_attempts_that_preceded_position(self, client, run, second_run):
        await push_changes(client, [run.build_position()])
        await push_changes(client, [second_run.build_attempt("gap", correct=False)])

        await push_changes(client, [second_run.build_position(updatedAt=LATER)])

        assert (await pull_progress(client))["firstAttempts"] == {"intro.gap": False}

    async def test_ignore_late_changes_of_earlier_run(self, client, run, second_run):
        await push_changes(client, [second_run.build_position(updatedAt=LATER)])

        await push_changes(client, [run.build_attempt("gap"), run.build_position()])

        assert (await pull_progress(client))["firstAttempts"] == {}


class TestPosition:
    async def test_older_edit_loses(self, client, run):
        await push_changes(client, [run.build_position(lastStepId="intro.gap")])

        await push_changes(client, [run.build_position(updatedAt=EARLIER)])

        assert (await pull_progress(client))["lastStepId"] == "intro.gap"

    async def test_replaces_position_inferred_from_attempt(self, client, run):
        await push_changes(client, [run.build_attempt("gap")])

        await push_changes(client, [run.build_position(updatedAt=EARLIER)])

        assert (await pull_progress(client))["lastStepId"] == "intro.theory-1"

    async def test_edit_stamped_just_after_synced_position_wins(self, client, run):
        """A device with a slow clock stamps its edit relative to the version that it edited."""
        await push_changes(client, [run.build_position(updatedAt="2025-03-01T10:00:00.000Z")])
        edit = run.build_position(lastStepId="intro.gap", updatedAt="2025-03-01T10:00:00.001Z")

        await push_changes(client, [edit])

        assert (await pull_progress(client))["lastStepId"] == "intro.gap"

    async def test_edit_dated_2050_loses_to_next_edit(self, client, run):
        await push_changes(client, [run.build_position(updatedAt="2050-01-01T00:00:00Z")])
        now = datetime.now(UTC).isoformat()

        await push_changes(client, [run.build_position(lastStepId="intro.gap", updatedAt=now)])

        assert (await pull_progress(client))["lastStepId"] == "intro.gap"

    async def test_finished_run_stays_finished(self, client, run):
        await push_changes(client, [run.build_position(finishedOn="2025-03-01")])

        await push_changes(client, [run.build_position(updatedAt=LATER)])

        assert (await pull_progress(client))["finishedOn"] == "2025-03-01"

    async def test_new_run_is_unfinished(self, client, run, second_run):
        await push_changes(client, [run.build_position(finishedOn="2025-03-01")])

        await push_changes(client, [second_run.build_position(updatedAt=LATER)])

        assert (await pull_progress(client))["finishedOn"] is None

    @time_machine.travel("2026-03-01T12:00:00Z")
    async def test_future_finish_date_becomes_today(self, client, run):
        await push_changes(client, [run.build_position(finishedOn="2099-01-01")])

        assert (await pull_progress(client))["finishedOn"] == "2026-03-01"

    @pytest.mark.parametrize(
        "updated_at", ["0001-01-01T00:00:00+23:00", "9999-12-31T23:59:59-23:00"]
    )
    async def test_extreme_timestamp_is_accepted(self, client, run, updated_at):
        await push_changes(client, [run.build_position(updatedAt=updated_at)])

        assert (await pull_progress(client))["runId"] == run.id

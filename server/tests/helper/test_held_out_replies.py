import pytest

from glowbug.helper.guard import remove_answers
from tests.support.held_out_replies import list_harmless_replies, list_leaks
from tests.support.tutor import load_library


@pytest.fixture(scope="module")
def tasks_by_id():
    items = load_library().tasks_by_id.items()
    return {task_id: item.task for task_id, item in items if item.has_authored_hints}


def test_guard_cuts_every_leak(tasks_by_id):
    surviving_leaks = [
        (task_id, way)
        for task_id, task in tasks_by_id.items()
        for way, reply in list_leaks(task)
        if remove_answers(task, reply) == reply
    ]

    assert surviving_leaks == []


def test_guard_alters_at_most_two_percent_of_harmless_replies(tasks_by_id):
    is_altered = [
        remove_answers(task, reply) != reply
        for task in tasks_by_id.values()
        for reply in list_harmless_replies(task)
    ]

    assert sum(is_altered) <= 0.02 * len(is_altered)

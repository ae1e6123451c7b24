import pytest

from tests.support.progress import list_error_codes
from tests.support.sync import build_change, pull_data, push_changes


def build_score(correct_count, duration_seconds):
    return {"correctCount": correct_count, "durationSeconds": duration_seconds}


async def push_score(client, score):
    return await push_changes(client, [build_change("drillBest", "status-codes", score)])


@pytest.mark.parametrize(
    ("new_score", "expected_score"),
    [((9, 200), (9, 200)), ((8, 59), (8, 59)), ((8, 61), (8, 60)), ((7, 10), (8, 60))],
)
async def test_best_has_most_correct_answers_then_least_time(client, new_score, expected_score):
    await push_score(client, build_score(8, 60))

    await push_score(client, build_score(*new_score))

    assert await pull_data(client, "drillBest") == {"status-codes": build_score(*expected_score)}


async def test_count_above_the_round_size_is_rejected(client):
    response = await push_score(client, build_score(11, 60))

    assert list_error_codes(response) == ["invalid_change"]

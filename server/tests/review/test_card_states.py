import pytest

from tests.support.progress import list_error_codes
from tests.support.sync import build_change, pull_data, push_changes

CARD_ID = "intro.card-1"


def build_card_change(**overrides):
    data = {
        "ease": 2.5,
        "intervalDays": 2,
        "dueOn": "2025-03-03",
        "reps": 1,
        "lapses": 0,
        "updatedAt": "2025-03-01T10:00:00Z",
    }
    return build_change("cardState", CARD_ID, data | overrides)


async def pull_interval(client):
    return (await pull_data(client, "cardState"))[CARD_ID]["intervalDays"]


async def test_later_grade_wins_when_it_arrives_first(client):
    await push_changes(client, [build_card_change(intervalDays=4, updatedAt="2025-03-01T11:00Z")])

    await push_changes(client, [build_card_change(intervalDays=1)])

    assert await pull_interval(client) == 4


async def test_grade_dated_2050_does_not_block_later_grades(client):
    await push_changes(client, [build_card_change(intervalDays=4, updatedAt="2050-01-01T00:00Z")])

    await push_changes(client, [build_card_change(intervalDays=1, updatedAt="2049-01-01T00:00Z")])

    assert await pull_interval(client) == 1


@pytest.mark.parametrize("overrides", [{"ease": 1.2}, {"intervalDays": 366}, {"reps": -1}])
async def test_value_out_of_range_is_rejected(client, overrides):
    response = await push_changes(client, [build_card_change(**overrides)])

    assert list_error_codes(response) == ["invalid_change"]

from tests.support.progress import list_error_codes
from tests.support.sync import build_change, pull_data, push_changes


def build_result_change(correct_on=None, wrong_on=None):
    data = {"lastCorrectOn": correct_on, "lastWrongOn": wrong_on}
    return build_change("reviewResult", "intro.question-1", data)


async def test_merge_keeps_the_latest_of_each_date(client):
    await push_changes(client, [build_result_change(correct_on="2025-03-02")])

    await push_changes(client, [build_result_change("2025-02-01", wrong_on="2025-03-01")])

    assert await pull_data(client, "reviewResult") == {
        "intro.question-1": {"lastCorrectOn": "2025-03-02", "lastWrongOn": "2025-03-01"}
    }


async def test_future_date_is_rejected(client):
    response = await push_changes(client, [build_result_change(wrong_on="2050-01-01")])

    assert list_error_codes(response) == ["future_date"]

from tests.support.progress import list_error_codes
from tests.support.sync import build_change, pull_data, push_changes


def build_result(*, date="2026-03-01", is_scored=True):
    words = [{"termId": "defect", "isScored": is_scored}]
    return {"date": date, "gameType": "quiz", "words": words}


async def push_result(client, result, key=None):
    change = build_change("gameResult", key or f"{result['date']}.quiz", result)
    return await push_changes(client, [change])


async def test_first_result_stands(client):
    await push_result(client, build_result(is_scored=False))

    await push_result(client, build_result(is_scored=True))

    assert await pull_data(client, "gameResult") == {
        "2026-03-01.quiz": build_result(is_scored=False)
    }


async def test_other_account_does_not_receive_result(client, other_client):
    await push_result(client, build_result())

    assert await pull_data(other_client, "gameResult") == {}


async def test_future_date_is_rejected(client):
    response = await push_result(client, build_result(date="2999-01-01"))

    assert list_error_codes(response) == ["future_date"]


async def test_key_of_another_game_is_rejected(client):
    response = await push_result(client, build_result(), key="2026-03-01.crossword")

    assert list_error_codes(response) == ["invalid_change"]

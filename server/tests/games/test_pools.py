from datetime import UTC, date, datetime, timedelta
from string import ascii_lowercase

import pytest

from glowbug.content.publishing import roll_back_release
from glowbug.games.models import StoredGamePool

WORDS = [f"word{letter}" for letter in ascii_lowercase[:20]]


@pytest.fixture
async def first_pool(content, publish_content):
    for word in WORDS:
        content.add_term(word, lesson_id="intro", clue="A clue")
    await publish_content()


async def get_words_by_date(client):
    response = await client.get("/v1/games/pools")
    assert response.status_code == 200
    return {
        date.fromisoformat(pool["effectiveOn"]): [term["term"] for term in pool["terms"]]
        for pool in response.json()
    }


def get_relative_date(day_count):
    return datetime.now(UTC).date() + timedelta(days=day_count)


async def test_anonymous_caller_is_refused(anonymous_client):
    response = await anonymous_client.get("/v1/games/pools")

    assert response.status_code == 401


async def test_first_pool_applies_at_once(client, first_pool):
    assert await get_words_by_date(client) == {date(2000, 1, 1): WORDS}


async def test_too_few_terms_make_no_pool(client, content, publish_content):
    content.add_term("oracle", lesson_id="intro", clue="A clue")

    await publish_content()

    assert await get_words_by_date(client) == {}


async def test_changed_pool_applies_a_week_later(client, content, publish_content, first_pool):
    content.add_term("oracle", lesson_id="intro", clue="A clue")

    await publish_content()

    assert await get_words_by_date(client) == {
        date(2000, 1, 1): WORDS,
        get_relative_date(7): ["oracle", *WORDS],
    }


async def test_term_of_another_course_is_left_out(client, content, publish_content, first_pool):
    content.add_term("bearer", lesson_id="tokens", clue="A clue")

    await publish_content()

    assert await get_words_by_date(client) == {date(2000, 1, 1): WORDS}


async def test_rollback_schedules_earlier_terms(
    client, content, publish_content, first_pool, database
):
    content.add_term("oracle", lesson_id="intro", clue="A clue")
    await publish_content()

    async with database.begin_session() as session:
        await roll_back_release(session)

    assert (await get_words_by_date(client))[get_relative_date(7)] == WORDS


async def test_superseded_pool_is_left_out(client, first_pool, database):
    async with database.begin_session() as session:
        session.add(StoredGamePool(effective_on=get_relative_date(-1), terms=[]))

    assert list(await get_words_by_date(client)) == [get_relative_date(-1)]

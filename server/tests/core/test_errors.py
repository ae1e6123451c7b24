from datetime import UTC, datetime
from uuid import uuid4

import pytest
from sqlalchemy import select

from glowbug.accounts.models import User, UserSession
from glowbug.core.dependencies import DatabaseSession
from glowbug.core.errors import NotFoundError
from glowbug.core.middleware import BYTES_PER_MEGABYTE
from tests.support.http import get_error, post_json

JSON_HEADERS = {"Content-Type": "application/json"}


async def test_unknown_path_has_the_error_shape(anonymous_client):
    response = await anonymous_client.get("/v1/unknown")

    assert response.status_code == 404
    assert response.json() == {"code": "not_found", "message": "Not Found"}


async def test_wrong_method_has_the_error_shape(anonymous_client):
    assert get_error(await anonymous_client.get("/v1/sessions")) == (405, "method_not_allowed")


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        (b"{", (422, "invalid_request")),
        (b"[]", (422, "invalid_request")),
        (b'"\xff"', (400, "bad_request")),
        (b"[" * 100_000, (400, "bad_request")),
    ],
    ids=["truncated", "not an object", "not UTF-8", "deeply nested"],
)
async def test_unreadable_body_is_a_client_error(anonymous_client, content, expected):
    response = await anonymous_client.post("/v1/sessions", content=content, headers=JSON_HEADERS)

    assert get_error(response) == expected


async def test_unhandled_exception_does_not_reach_the_client(app, anonymous_client):
    @app.get("/failure")
    async def raise_error():
        raise RuntimeError("internal detail")

    response = await anonymous_client.get("/failure")

    assert get_error(response) == (500, "internal_error")
    assert "internal detail" not in response.text


@pytest.mark.parametrize("text", ["\x00", "\ud800"], ids=ascii)
async def test_unstorable_text_that_reaches_sql_is_a_client_error(app, anonymous_client, text):
    @app.post("/lookup")
    async def find_user(body: dict, session: DatabaseSession):
        await session.execute(select(User).where(User.email == body["text"]))

    response = await post_json(anonymous_client, "/lookup", {"text": text})

    assert get_error(response) == (422, "invalid_request")


async def test_failed_commit_is_not_answered_with_success(app, anonymous_client):
    @app.post("/orphan")
    async def add_orphan_row(session: DatabaseSession):
        session.add(UserSession(user_id=uuid4(), expires_at=datetime.now(UTC)))

    assert get_error(await anonymous_client.post("/orphan")) == (500, "internal_error")


async def test_api_error_rolls_the_transaction_back(app, anonymous_client, database, user):
    @app.post("/rename")
    async def rename_then_fail(session: DatabaseSession):
        (await session.get(User, user.id)).display_name = "Renamed"
        await session.flush()
        raise NotFoundError

    await anonymous_client.post("/rename")

    async with database.begin_session() as session:
        assert await session.scalar(select(User.display_name)) == "Ada"


async def test_body_at_the_limit_is_accepted(client):
    content = b'{"changes": []}'.ljust(BYTES_PER_MEGABYTE)

    response = await client.post("/v1/sync/push", content=content, headers=JSON_HEADERS)

    assert response.status_code == 200


async def test_endless_body_is_refused_at_the_limit(client):
    async def generate_chunks():
        while True:
            yield b" " * 65_536

    response = await client.post("/v1/sync/push", content=generate_chunks(), headers=JSON_HEADERS)

    assert get_error(response) == (413, "payload_too_large")
    assert "1 MB" in response.json()["message"]

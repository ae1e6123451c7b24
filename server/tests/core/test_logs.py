import json
import logging

import pytest
from celery import Celery
from sqlalchemy import text

from glowbug.core.dependencies import DatabaseSession
from glowbug.core.logs import JsonFormatter, redact_task_exception
from tests.support.accounts import sign_in


@pytest.fixture
def server_log(caplog):
    caplog.set_level(logging.INFO, "glowbug")
    caplog.handler.setFormatter(JsonFormatter())
    return caplog


async def test_log_entry_has_the_request_id_of_the_response(anonymous_client, server_log):
    response = await anonymous_client.get("/health")

    assert json.loads(server_log.text)["requestId"] == response.headers["X-Request-ID"]


async def test_log_entry_names_the_route_and_status(anonymous_client, server_log):
    await sign_in(anonymous_client)

    assert json.loads(server_log.text)["message"].startswith("POST sign_in 401 ")


async def test_url_is_not_logged(anonymous_client, server_log):
    await anonymous_client.get("/private-path?query=private-text")

    assert " 404 " in server_log.text
    assert "private" not in server_log.text


async def test_sql_error_is_logged_without_its_values(app, anonymous_client, server_log):
    @app.post("/cast")
    async def cast_to_table(value: str, session: DatabaseSession):
        # PostgreSQL quotes the value in its own error message.
        await session.execute(text("SELECT CAST(:value AS text)::regclass"), {"value": value})

    await anonymous_client.post("/cast", params={"value": "private_text"})

    assert "UndefinedTableError" in server_log.text
    assert "private_text" not in server_log.text


async def test_database_outage_is_logged_without_a_stack(app, anonymous_client, server_log):
    @app.get("/outage")
    async def refuse_connection():
        raise ConnectionRefusedError

    await anonymous_client.get("/outage")

    entry = json.loads(server_log.text.splitlines()[0])
    assert entry["message"] == "The database is unavailable: ConnectionRefusedError"
    assert "exception" not in entry


def test_task_failure_is_logged_without_its_message(server_log):
    @Celery(set_as_current=False).task
    def raise_error(message):
        raise ValueError(message)

    with server_log.filtering(redact_task_exception):
        raise_error.apply(["private text"])

    assert "ValueError" in server_log.text
    assert "private text" not in server_log.text

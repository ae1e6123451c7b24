import socket

import pytest
from sqlalchemy import make_url

from glowbug.core.database import Database
from tests.support.http import get_error


@pytest.fixture
def closed_port():
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket.getsockname()[1]


async def test_health_is_ok_with_a_database(anonymous_client):
    assert (await anonymous_client.get("/health")).json() == {"status": "ok"}


async def test_health_is_503_without_a_database(app, anonymous_client, settings, closed_port):
    settings.database_url = f"postgresql://postgres@127.0.0.1:{closed_port}/glowbug"
    app.state.database = Database(settings)

    assert get_error(await anonymous_client.get("/health")) == (503, "service_unavailable")


async def test_health_is_503_when_the_database_does_not_exist(app, anonymous_client, settings):
    url = make_url(settings.database_url)
    missing_url = url.set(database=f"{url.database}_missing")
    settings.database_url = missing_url.render_as_string(hide_password=False)
    app.state.database = Database(settings)

    assert get_error(await anonymous_client.get("/health")) == (503, "service_unavailable")

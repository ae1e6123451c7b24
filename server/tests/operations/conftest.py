"""A module's tests share one application and one account. Each starts from the same rows."""

import logging

import pytest
from httpx import ASGITransport, AsyncClient

from dev.fake_store import FakeStore
from dev.services import create_fake_services
from glowbug.app import create_app
from tests.support.billing import purchase_product
from tests.support.content import ContentDirectory
from tests.support.database_rows import delete_all_rows, restore_snapshot, save_snapshot
from tests.support.owner import create_owner

REPOSITORY_FILE_NAMES = [
    "career/interview/fundamentals.yaml",
    "career/resume.yaml",
    "sandboxes/rest.yaml",
    "sandboxes/sql.yaml",
    "scenarios/rest-api.yaml",
    "scenarios/shop-limits.yaml",
]


@pytest.fixture(scope="module")
async def database(shared_database):
    yield shared_database
    await delete_all_rows(shared_database)


@pytest.fixture(scope="module")
def fake_store():
    return FakeStore()


@pytest.fixture(scope="module")
def settings(sandbox_settings):
    # Only the worker, which does not run, would connect to the mail server.
    return sandbox_settings.model_copy(update={"smtp_host": "smtp.invalid"})


@pytest.fixture(scope="module")
def app(settings, fake_store, database):
    app = create_app(settings, create_fake_services(fake_store))
    app.state.database = database
    return app


@pytest.fixture(scope="module")
async def shared_owner(app, database, fake_store, tmp_path_factory):
    content = ContentDirectory(tmp_path_factory.mktemp("content"))
    content.add_image_step("intro")
    content.add_repository_files(*REPOSITORY_FILE_NAMES)
    lesson_versions = await content.publish(database)
    receipt = purchase_product(fake_store, "pro-monthly")
    async with AsyncClient(transport=ASGITransport(app), base_url="http://testserver") as client:
        owner = await create_owner(client, database, lesson_versions, receipt)
        await save_snapshot(database)
        yield owner


@pytest.fixture
async def owner(shared_owner, database):
    await restore_snapshot(database)
    return shared_owner


@pytest.fixture
def find_failures(owner, database, caplog):
    """Return an async function that lists the inputs on which the server logs an exception.

    The log also shows an exception that a protocol answers with another status than 500.
    """

    async def find(send, inputs):
        failures = []
        for values in inputs:
            caplog.clear()
            await send(values)
            failures += [
                (ascii(values)[:300], record.exc_info and ascii(record.exc_info[1])[:300])
                for record in caplog.records
                if record.levelno >= logging.ERROR
            ]
            await restore_snapshot(database)
        return failures

    return find

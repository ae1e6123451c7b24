import runpy
from datetime import UTC, datetime, timedelta

import pytest

from glowbug.email_codes.delivery import send_pending_codes
from glowbug.email_codes.service import DELIVERY_TASK_NAME
from tests.support.billing import pull_account
from tests.support.http import get_error


async def complete_verification(client, code_id, code):
    body = {"codeId": code_id, "code": code}
    return await client.post("/v1/email-verifications/completion", json=body)


@pytest.fixture
async def code_id(client, inbox):
    return (await client.post("/v1/email-verifications")).json()["codeId"]


async def test_new_account_is_unverified(client):
    assert (await pull_account(client))["isEmailVerified"] is False


async def test_code_verifies_the_email(client, code_id, receive_code):
    await complete_verification(client, code_id, await receive_code())

    assert (await pull_account(client))["isEmailVerified"] is True


async def test_other_account_cannot_use_the_code(other_client, code_id, receive_code):
    response = await complete_verification(other_client, code_id, await receive_code())

    assert get_error(response) == (403, "invalid_code")


async def test_anonymous_caller_is_refused(anonymous_client):
    assert (await anonymous_client.post("/v1/email-verifications")).status_code == 401


async def test_mail_goes_to_the_account(code_id, inbox, settings):
    await send_pending_codes(settings)

    assert inbox.mails.get_nowait().recipient == "ada@example.com"


async def test_mail_is_sent_once(code_id, inbox, settings, time_machine):
    await send_pending_codes(settings)
    time_machine.move_to(datetime.now(UTC) + timedelta(minutes=1))

    await send_pending_codes(settings)

    assert inbox.mails.qsize() == 1


async def test_failed_mail_is_retried(client, code_id, receive_code, settings, time_machine):
    # The inbox offers no STARTTLS, so this attempt fails.
    await send_pending_codes(settings.model_copy(update={"smtp_security": "starttls"}))
    time_machine.move_to(datetime.now(UTC) + timedelta(seconds=30))

    response = await complete_verification(client, code_id, await receive_code())

    assert response.status_code == 200


def test_worker_has_the_task_that_the_api_starts(settings, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", settings.database_url)

    assert DELIVERY_TASK_NAME in runpy.run_module("glowbug.worker")["app"].tasks

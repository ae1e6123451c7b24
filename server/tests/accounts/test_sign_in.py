from unittest.mock import patch

import pytest

from glowbug.accounts.passwords import password_context
from tests.support.accounts import create_account, sign_in
from tests.support.http import get_error
from tests.support.sync import pull_data


@pytest.mark.parametrize(
    "email", ["ada@example.com", "Ada@example.com", "ada@example.com ", "\u00a0ADA@EXAMPLE.COM\n"]
)
async def test_email_as_typed_reaches_the_same_account(anonymous_client, user, email):
    response = await sign_in(anonymous_client, email=email)

    assert response.json()["account"]["id"] == str(user.id)


async def test_wrong_password_is_refused(anonymous_client, user):
    response = await sign_in(anonymous_client, password="wrong password")

    assert get_error(response) == (401, "invalid_credentials")


async def test_unknown_email_gets_the_same_response_as_wrong_password(anonymous_client, user):
    unknown_email = await sign_in(anonymous_client, email="nobody@example.com")
    wrong_password = await sign_in(anonymous_client, password="wrong password")

    assert unknown_email.json() == wrong_password.json()


async def test_unknown_email_verifies_a_dummy_hash(anonymous_client):
    with patch.object(password_context, "dummy_verify") as dummy_verify:
        await sign_in(anonymous_client, email="nobody@example.com")

    dummy_verify.assert_called_once()


async def test_password_bytes_past_72_are_significant(anonymous_client):
    await create_account(anonymous_client, password="x" * 72 + "a")

    response = await sign_in(anonymous_client, password="x" * 72 + "b")

    assert get_error(response) == (401, "invalid_credentials")


async def test_decomposed_accent_matches_composed_password(anonymous_client):
    await create_account(anonymous_client, password="caf\u00e9 au lait")

    response = await sign_in(anonymous_client, password="cafe\u0301 au lait")

    assert response.status_code == 201


async def test_timezone_at_sign_in_reaches_other_devices(anonymous_client, client):
    await sign_in(anonymous_client, timezone="America/Chicago")

    assert (await pull_data(client, "account"))["current"]["timezone"] == "America/Chicago"

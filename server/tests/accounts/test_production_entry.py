import json

import pytest

from dev.logins import PASSWORD
from tests.support.accounts import sign_in
from tests.support.http import get_error
from tests.support.identity_provider import build_claims, sign_in_with_token

pytestmark = pytest.mark.usefixtures("_use_production_services")


@pytest.mark.parametrize("provider", ["apple", "google"])
async def test_token_of_the_dev_entry_is_refused(anonymous_client, provider):
    token = json.dumps(build_claims(provider))

    response = await sign_in_with_token(anonymous_client, provider, token)

    assert get_error(response) == (401, "invalid_identity_token")


async def test_development_login_is_refused(anonymous_client):
    response = await sign_in(anonymous_client, email="pro@glowbug.example", password=PASSWORD)

    assert get_error(response) == (401, "invalid_credentials")


async def test_no_provider_is_listed_by_default(anonymous_client):
    assert (await anonymous_client.get("/v1/identity-providers?platform=ios")).json() == []

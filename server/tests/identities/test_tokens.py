import json
import time

import pytest

from tests.support.http import get_error
from tests.support.identity_provider import (
    APPLE_CLIENT_KEY,
    FOREIGN_KEY,
    build_claims,
    sign_in_with_token,
    sign_token,
)

pytestmark = pytest.mark.parametrize("provider", ["apple", "google"])

INVALID_TOKEN = (401, "invalid_identity_token")
TOKEN_FAULTS = {
    "foreign signature": {"key": FOREIGN_KEY},
    "unknown key ID": {"key_id": "key-2"},
    "no signature": {"key": None, "algorithm": "none"},
    "symmetric algorithm": {"key": "s" * 32, "algorithm": "HS256"},
    "elliptic-curve algorithm": {"key": APPLE_CLIENT_KEY, "algorithm": "ES256"},
    "wrong issuer": {"iss": "https://issuer.example"},
    "no issuer": {"iss": None},
    "wrong audience": {"aud": "another-app"},
    "no audience": {"aud": None},
    "expired": {"exp": int(time.time()) - 120},
    "no expiry": {"exp": None},
    "issued in the future": {"iat": int(time.time()) + 86_400},
    "wrong nonce": {"nonce": "0" * 64},
    "no nonce": {"nonce": None},
    "no subject": {"sub": None},
}


async def test_valid_token_signs_in(anonymous_client, provider):
    response = await sign_in_with_token(anonymous_client, provider, sign_token(provider))

    assert response.status_code == 201


@pytest.mark.parametrize("fault", TOKEN_FAULTS)
async def test_invalid_token_is_refused(anonymous_client, provider, fault):
    token = sign_token(provider, **TOKEN_FAULTS[fault])

    assert get_error(await sign_in_with_token(anonymous_client, provider, token)) == INVALID_TOKEN


async def test_token_is_useless_with_only_its_own_nonce_claim(anonymous_client, provider):
    nonce = build_claims(provider)["nonce"]

    response = await sign_in_with_token(
        anonymous_client, provider, sign_token(provider), nonce=nonce
    )

    assert get_error(response) == INVALID_TOKEN


async def test_token_of_the_dev_entry_is_refused(anonymous_client, provider):
    token = json.dumps(build_claims(provider))

    assert get_error(await sign_in_with_token(anonymous_client, provider, token)) == INVALID_TOKEN


async def test_keys_are_fetched_once(anonymous_client, provider, provider_server):
    for _ in range(2):
        await sign_in_with_token(anonymous_client, provider, sign_token(provider))

    assert provider_server.key_request_count == 1


async def test_key_server_outage_is_reported(anonymous_client, provider, provider_server):
    provider_server.failing_endpoints.add("keys")

    response = await sign_in_with_token(anonymous_client, provider, sign_token(provider))

    assert get_error(response) == (503, "identity_provider_unavailable")

"""The real verifiers, pointed at a provider on a loopback port."""

from dataclasses import replace

import pytest
from pydantic import SecretStr

from glowbug.identities.apple import AppleVerifier
from glowbug.identities.google import GoogleVerifier
from tests.support.http_server import run_http_server
from tests.support.identity_provider import APPLE_CLIENT_KEY_PEM, CLIENT_IDS, LocalIdentityProvider


@pytest.fixture
def provider_server():
    return LocalIdentityProvider()


@pytest.fixture
async def services(services, settings, provider_server):
    settings.apple_client_id = CLIENT_IDS["apple"]
    settings.apple_team_id, settings.apple_key_id = "TEAM", "KEY"
    settings.apple_private_key = SecretStr(APPLE_CLIENT_KEY_PEM)
    async with run_http_server(provider_server.app) as address:
        verifiers = {
            "apple": AppleVerifier(settings, f"http://{address}"),
            "google": GoogleVerifier(
                {"android": CLIENT_IDS["google"]}, f"http://{address}/auth/keys"
            ),
        }
        yield replace(services, identity_verifiers=verifiers)

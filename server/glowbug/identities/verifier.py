"""What the providers' verifiers share."""

import json
from collections.abc import Mapping
from typing import Protocol

import jwt
from pydantic import BaseModel
from starlette.concurrency import run_in_threadpool

from glowbug.identities.errors import InvalidIdentityTokenError, ProviderUnavailableError
from glowbug.identities.schemas import Platform

# Apple's sign-in makes two calls in a row, and the app waits 15 seconds.
PROVIDER_TIMEOUT_SECONDS = 5
CLOCK_SKEW_SECONDS = 60


class IdentityClaims(BaseModel):
    sub: str
    nonce: str
    email: str | None = None
    # Apple can send the string "true" or "false", which Pydantic converts.
    email_verified: bool = False
    name: str | None = None


class IdentityVerifier(Protocol):
    @property
    def client_ids(self) -> Mapping[Platform, str]: ...

    async def verify_token(self, token: str) -> IdentityClaims:
        """Check the signature, issuer, audience and expiry. The caller checks the nonce."""

    async def fetch_refresh_token(self, authorization_code: str) -> str | None:
        """Return the token that a deletion must revoke, if the provider has one."""


class SigningKeys:
    """A provider's key set. It is cached, and fetched again for an unknown key ID."""

    def __init__(self, url: str) -> None:
        self._client = jwt.PyJWKClient(url, timeout=PROVIDER_TIMEOUT_SECONDS)

    async def find_key(self, token: str) -> jwt.PyJWK:
        try:
            return await run_in_threadpool(self._client.get_signing_key_from_jwt, token)
        except (jwt.PyJWKClientConnectionError, json.JSONDecodeError) as error:
            raise ProviderUnavailableError from error
        except jwt.PyJWTError as error:
            raise InvalidIdentityTokenError from error

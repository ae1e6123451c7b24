"""Apple's identity tokens, and its token and revocation endpoints."""

import logging
from collections.abc import Mapping
from datetime import UTC, datetime, timedelta

import httpx
import jwt
from pydantic import ValidationError

from glowbug.core.settings import IdentitySettings
from glowbug.identities.errors import InvalidIdentityTokenError
from glowbug.identities.schemas import Platform
from glowbug.identities.verifier import (
    CLOCK_SKEW_SECONDS,
    PROVIDER_TIMEOUT_SECONDS,
    IdentityClaims,
    SigningKeys,
)

ISSUER = "https://appleid.apple.com"
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)

logger = logging.getLogger(__name__)


class AppleVerifier:
    def __init__(self, settings: IdentitySettings, base_url: str = ISSUER) -> None:
        if settings.apple_client_id is None or settings.apple_private_key is None:
            raise ValueError("apple_client_id and apple_private_key must be set")
        self.client_ids: Mapping[Platform, str] = {"ios": settings.apple_client_id}
        self._private_key = jwt.Key.load(settings.apple_private_key.get_secret_value(), "ES256")
        self._settings = settings
        self._base_url = base_url
        self._keys = SigningKeys(f"{base_url}/auth/keys")

    async def verify_token(self, token: str) -> IdentityClaims:
        key = await self._keys.find_key(token)
        try:
            claims = jwt.decode(
                token,
                key,
                ["RS256"],
                issuer=ISSUER,
                audience=self._settings.apple_client_id,
                leeway=CLOCK_SKEW_SECONDS,
                options={"require": ["exp"]},
            )
            return IdentityClaims.model_validate(claims)
        except (jwt.PyJWTError, ValidationError) as error:
            raise InvalidIdentityTokenError from error

    async def fetch_refresh_token(self, authorization_code: str) -> str | None:
        """A failure does not block the sign-in, and the next sign-in brings a new code."""
        try:
            response = await self._post_form(
                "token", grant_type="authorization_code", code=authorization_code
            )
        except httpx.HTTPError:
            logger.exception("Exchanging an authorization code with Apple failed")
            return None
        return str(response.json()["refresh_token"])

    async def revoke_refresh_token(self, refresh_token: str) -> None:
        """Raises `httpx.HTTPError`. Apple also answers 200 for a token that is already invalid."""
        await self._post_form("revoke", token=refresh_token, token_type_hint="refresh_token")

    async def _post_form(self, endpoint: str, **fields: str) -> httpx.Response:
        credentials = {
            "client_id": self._settings.apple_client_id,
            "client_secret": self._sign_client_secret(),
        }
        async with httpx.AsyncClient(timeout=PROVIDER_TIMEOUT_SECONDS) as client:
            url = f"{self._base_url}/auth/{endpoint}"
            return (await client.post(url, data=credentials | fields)).raise_for_status()

    def _sign_client_secret(self) -> str:
        now = datetime.now(UTC)
        claims = {
            "iss": self._settings.apple_team_id,
            "sub": self._settings.apple_client_id,
            "aud": ISSUER,
            "iat": now,
            "exp": now + CLIENT_SECRET_LIFETIME,
        }
        headers = {"kid": self._settings.apple_key_id}
        return jwt.encode(claims, self._private_key, "ES256", headers)

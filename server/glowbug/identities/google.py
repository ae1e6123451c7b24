"""Google's identity tokens."""

from collections.abc import Mapping

from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from google.auth import jwt as google_jwt

from glowbug.identities.errors import InvalidIdentityTokenError
from glowbug.identities.schemas import Platform
from glowbug.identities.verifier import CLOCK_SKEW_SECONDS, IdentityClaims, SigningKeys

KEYS_URL = "https://www.googleapis.com/oauth2/v3/certs"
ISSUERS = ("accounts.google.com", "https://accounts.google.com")


class GoogleVerifier:
    def __init__(self, client_ids: Mapping[Platform, str], keys_url: str = KEYS_URL) -> None:
        self.client_ids = client_ids
        # google-auth's `verify_oauth2_token` would fetch the keys on every call.
        self._keys = SigningKeys(keys_url)

    async def verify_token(self, token: str) -> IdentityClaims:
        key = (await self._keys.find_key(token)).key
        try:
            claims = google_jwt.decode(  # type: ignore[no-untyped-call]
                token,
                certs=key.public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo),
                audience=list(self.client_ids.values()),
                clock_skew_in_seconds=CLOCK_SKEW_SECONDS,
            )
            if claims.get("iss") not in ISSUERS:
                raise InvalidIdentityTokenError
            return IdentityClaims.model_validate(claims)
        # The TypeError is google-auth's, for an elliptic-curve `alg` header with an RSA key.
        except (ValueError, TypeError) as error:
            raise InvalidIdentityTokenError from error

    async def fetch_refresh_token(self, authorization_code: str) -> None:
        return None

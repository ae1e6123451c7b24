"""A stand-in for Google and Apple that accepts the unsigned tokens of the app's dev entry."""

from collections.abc import Mapping

from pydantic import ValidationError

from glowbug.identities.errors import InvalidIdentityTokenError
from glowbug.identities.schemas import Platform
from glowbug.identities.verifier import IdentityClaims


class FakeIdentityVerifier:
    """A token is its claims as JSON."""

    def __init__(self, *platforms: Platform) -> None:
        self.client_ids: Mapping[Platform, str] = dict.fromkeys(platforms, "fake-client")

    async def verify_token(self, token: str) -> IdentityClaims:
        try:
            return IdentityClaims.model_validate_json(token)
        except ValidationError as error:
            raise InvalidIdentityTokenError from error

    async def fetch_refresh_token(self, authorization_code: str) -> None:
        return None

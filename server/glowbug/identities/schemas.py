"""Requests and responses of the identity endpoints."""

from typing import Annotated, Literal

from pydantic import Field

from glowbug.accounts.schemas import Timezone
from glowbug.core.schemas import Schema
from glowbug.core.text import StorableText
from glowbug.identities.models import Provider

Platform = Literal["ios", "android"]


class IdentityProvider(Schema):
    provider: Provider
    client_id: str


class IdentitySignInRequest(Schema):
    provider: Provider
    identity_token: Annotated[str, Field(max_length=8192)]
    nonce: Annotated[
        str,
        Field(
            min_length=16,
            max_length=128,
            description="The value whose hexadecimal SHA-256 is the token's `nonce` claim.",
        ),
    ]
    authorization_code: Annotated[str, Field(max_length=1024)] | None = None
    display_name: StorableText | None = Field(
        default=None, description="Apple gives the name to the app once, and not in the token."
    )
    timezone: Timezone

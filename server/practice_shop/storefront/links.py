"""The address of a learner's storefront."""

from uuid import UUID

from glowbug.core.settings import Settings
from practice_shop.tokens import create_token

STOREFRONT_PATH = "/shop"
TOKEN_AUDIENCE = "storefront"


def build_shop_path(shop_id: UUID, settings: Settings) -> str:
    """Put the token in the fragment, which reaches neither access logs nor Referer headers."""
    token = create_token(shop_id, settings.secret_key.get_secret_value(), TOKEN_AUDIENCE)
    return f"{STOREFRONT_PATH}/#token={token}"

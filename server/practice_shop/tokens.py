"""Shop tokens. One grants access to a single shop and says nothing about the account."""

import hmac
from uuid import UUID

from practice_shop.domain.errors import ErrorKind, ShopError

SIGNATURE_LENGTH = 32


class InvalidShopTokenError(ShopError):
    def __init__(self) -> None:
        message = "This link doesn't open a shop. Get a new one from the Glowbug app."
        super().__init__(ErrorKind.UNAUTHENTICATED, "invalid_token", message)


def create_token(shop_id: UUID, secret_key: str, audience: str) -> str:
    """Return the same token on every call, so that a saved link keeps working."""
    message = f"practice_shop:{audience}:{shop_id.hex}"
    signature = hmac.digest(secret_key.encode(), message.encode(), "sha256").hex()
    return f"{shop_id.hex}.{signature[:SIGNATURE_LENGTH]}"


def parse_unverified_shop_id(token: str) -> UUID:
    try:
        return UUID(hex=token.partition(".")[0])
    except ValueError:
        raise InvalidShopTokenError from None


def verify_token(token: str, secret_key: str, audience: str) -> UUID:
    """Return the shop ID of a token that was created for `audience`."""
    shop_id = parse_unverified_shop_id(token)
    expected_token = create_token(shop_id, secret_key, audience)
    if not hmac.compare_digest(token.encode(), expected_token.encode()):
        raise InvalidShopTokenError
    return shop_id

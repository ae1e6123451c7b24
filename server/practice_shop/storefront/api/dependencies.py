"""The caller's shop, and field types that the routes share."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from pydantic import AfterValidator, StringConstraints

from glowbug.core.dependencies import AppDatabase, AppSettings
from glowbug.core.text import validate_storable_text
from practice_shop.domain.shop import Shop
from practice_shop.storage import begin_shop_transaction
from practice_shop.storefront.links import TOKEN_AUDIENCE
from practice_shop.tokens import verify_token

MAX_TEXT_LENGTH = 1000

# The domain's own limits are lower, but a seeded defect can lift those.
InputText = Annotated[
    str, StringConstraints(max_length=MAX_TEXT_LENGTH), AfterValidator(validate_storable_text)
]
BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def load_current_shop(
    credentials: BearerCredentials, database: AppDatabase, settings: AppSettings
) -> AsyncIterator[Shop]:
    token = credentials.credentials if credentials else ""
    shop_id = verify_token(token, settings.secret_key.get_secret_value(), TOKEN_AUDIENCE)
    async with begin_shop_transaction(database, shop_id) as shop:
        yield shop


# The "function" scope commits before the response is sent.
CurrentShop = Annotated[Shop, Depends(load_current_shop, scope="function")]

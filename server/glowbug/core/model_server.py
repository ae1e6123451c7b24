"""HTTP calls to a self-hosted server that speaks the OpenAI-compatible protocol."""

import asyncio
from dataclasses import dataclass
from typing import Any, TypeVar

import httpx
from pydantic import BaseModel, HttpUrl, SecretStr, ValidationError

# Building a context reads the certificate bundle, which would block the event loop on each call.
SSL_CONTEXT = httpx.create_ssl_context()

Body = TypeVar("Body", bound=BaseModel)


class ModelServerError(Exception):
    """A call gave no usable result. The message never holds request or response text."""


@dataclass(frozen=True)
class ModelServer:
    """Holds no connection, so the API and a Celery task's own event loop can both use it."""

    base_url: HttpUrl
    api_key: SecretStr | None

    async def post(
        self,
        path: str,
        body_class: type[Body],
        timeout_seconds: float,
        **request: Any,  # noqa: ANN401 - httpx's `json`, `data` and `files`
    ) -> Body:
        url = f"{str(self.base_url).rstrip('/')}/{path}"
        key = self.api_key
        headers = {"Authorization": f"Bearer {key.get_secret_value()}"} if key else {}
        try:
            # httpx times each read separately, so a trickling response would never time out.
            async with (
                asyncio.timeout(timeout_seconds),
                httpx.AsyncClient(timeout=None, verify=SSL_CONTEXT, trust_env=False) as client,
            ):
                response = await client.post(url, headers=headers, **request)
        except TimeoutError as error:
            raise ModelServerError(f"{path} gave no response in {timeout_seconds} s") from error
        except httpx.HTTPError as error:
            raise ModelServerError(f"{path} failed with {type(error).__name__}") from error
        if not response.is_success:
            raise ModelServerError(f"{path} returned status {response.status_code}")
        try:
            return body_class.model_validate_json(response.content)
        except ValidationError as error:
            raise ModelServerError(f"{path} returned an invalid body") from error

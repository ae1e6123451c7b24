"""Bodies of the language model endpoints."""

from typing import Literal

from pydantic import Field

from glowbug.core.schemas import Schema


class LanguageModelStatus(Schema):
    is_available: bool = Field(description="Whether this server has a chat model configured.")
    consent: Literal["undecided", "granted", "declined"]


class ConsentRequest(Schema):
    is_granted: bool

"""The chat model client. Every failure raises `ModelServerError`."""

import json
import re
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Literal, TypedDict, TypeVar

from pydantic import BaseModel, Field, JsonValue, ValidationError

from glowbug.core.model_server import ModelServer, ModelServerError
from glowbug.core.settings import ChatModelSettings
from glowbug.core.text import UNSTORABLE_CHARACTER

# Some chat templates open the tag in the prompt, so the content holds only the closing one.
REASONING = re.compile(r"\A.*</think>|<think>.*\Z", re.DOTALL)
CODE_FENCE = re.compile(r"\A```(?:json)?|```\Z")

Reply = TypeVar("Reply", bound=BaseModel)


class ChatMessage(TypedDict):
    role: Literal["user", "assistant"]
    content: str


class _CompletionMessage(BaseModel):
    content: str | None = None


class _Choice(BaseModel):
    message: _CompletionMessage
    finish_reason: str | None = None


class _Completion(BaseModel):
    choices: list[_Choice] = Field(min_length=1)


@dataclass(frozen=True)
class ChatModel:
    server: ModelServer
    name: str

    async def generate_text(
        self, instructions: str, messages: Sequence[ChatMessage], *, timeout_seconds: float
    ) -> str:
        return await self._request_completion(instructions, messages, timeout_seconds, {})

    async def generate_object(
        self,
        reply_class: type[Reply],
        instructions: str,
        messages: Sequence[ChatMessage],
        *,
        timeout_seconds: float,
    ) -> Reply:
        """Return a validated instance of `reply_class`, which must not be recursive."""
        document = reply_class.model_json_schema()
        schema = _inline_references(document, document.pop("$defs", {}))
        named_schema = {"name": reply_class.__name__, "schema": schema}
        # A server uses `response_format` to constrain sampling and does not show it to the model.
        text = await self._request_completion(
            f"{instructions}\n\nReply with one JSON object of this schema:\n{json.dumps(schema)}",
            messages,
            timeout_seconds,
            {"response_format": {"type": "json_schema", "json_schema": named_schema}},
        )
        try:
            return reply_class.model_validate_json(CODE_FENCE.sub("", text))
        except ValidationError as error:
            raise ModelServerError(f"content is not a valid {reply_class.__name__}") from error

    async def _request_completion(
        self,
        instructions: str,
        messages: Sequence[ChatMessage],
        timeout_seconds: float,
        options: dict[str, object],
    ) -> str:
        body = {
            "model": self.name,
            "messages": [{"role": "system", "content": instructions}, *messages],
            "stream": False,
            **options,
        }
        completion = await self.server.post(
            "chat/completions", _Completion, timeout_seconds, json=body
        )
        choice = completion.choices[0]
        if choice.finish_reason == "length":
            raise ModelServerError("content is truncated: finish_reason is 'length'")
        text = UNSTORABLE_CHARACTER.sub("", REASONING.sub("", choice.message.content or "")).strip()
        if not text:
            raise ModelServerError("content is empty")
        return text


def create_chat_model(settings: ChatModelSettings) -> ChatModel | None:
    """Return None when no model is configured."""
    if settings.chat_model_url is None or settings.chat_model_name is None:
        return None
    server = ModelServer(settings.chat_model_url, settings.chat_model_api_key)
    return ChatModel(server, settings.chat_model_name)


def _inline_references(node: JsonValue, definitions: dict[str, JsonValue]) -> JsonValue:
    if isinstance(node, list):
        return [_inline_references(item, definitions) for item in node]
    if not isinstance(node, dict):
        return node
    if isinstance(reference := node.get("$ref"), str):
        return _inline_references(definitions[reference.removeprefix("#/$defs/")], definitions)
    return {key: _inline_references(value, definitions) for key, value in node.items()}

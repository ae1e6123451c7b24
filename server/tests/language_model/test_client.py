import json
import socket

import pytest
from pydantic import BaseModel, ValidationError
from starlette.responses import JSONResponse, PlainTextResponse

from glowbug.core.model_server import ModelServerError
from glowbug.core.settings import ChatModelSettings
from glowbug.language_model.client import create_chat_model

MESSAGES = [{"role": "user", "content": "Why?"}]


class Comment(BaseModel):
    text: str


class Review(BaseModel):
    comments: list[Comment]


def create_model(url):
    return create_chat_model(
        ChatModelSettings(chat_model_url=url, chat_model_name="tutor", chat_model_api_key="key")
    )


async def generate_text(url, timeout_seconds=10):
    return await create_model(url).generate_text("Help.", MESSAGES, timeout_seconds=timeout_seconds)


async def generate_review(url):
    return await create_model(url).generate_object(Review, "Help.", MESSAGES, timeout_seconds=10)


async def test_request_follows_the_protocol(model_server):
    await generate_text(model_server.url)

    [request] = model_server.requests
    assert request.url.path == "/v1/chat/completions"
    assert request.headers["Authorization"] == "Bearer key"
    assert await request.json() == {
        "model": "tutor",
        "messages": [{"role": "system", "content": "Help."}, *MESSAGES],
        "stream": False,
    }


@pytest.mark.parametrize(
    "content", ["<think>It is 404.</think>\nLook.", "It is 404.</think>Look.", "Look.<think>It is"]
)
async def test_inline_reasoning_is_removed(model_server, content):
    model_server.set_completion(content)

    assert await generate_text(model_server.url) == "Look."


async def test_null_finish_reason_is_accepted(model_server):
    model_server.set_completion("Look.", finish_reason=None)

    assert await generate_text(model_server.url) == "Look."


@pytest.mark.parametrize("content", [None, "", " \n", "<think>It is 404"])
async def test_empty_content_fails(model_server, content):
    model_server.set_completion(content)

    with pytest.raises(ModelServerError, match="empty"):
        await generate_text(model_server.url)


async def test_truncated_content_fails(model_server):
    model_server.set_completion("Look at", finish_reason="length")

    with pytest.raises(ModelServerError, match="truncated"):
        await generate_text(model_server.url)


@pytest.mark.parametrize(
    ("response", "message"),
    [
        (JSONResponse({"error": {"message": "Loading model"}}, 503), "status 503"),
        (PlainTextResponse("Bad Gateway", 502), "status 502"),
        (PlainTextResponse("<html>"), "invalid body"),
        (JSONResponse({"choices": []}), "invalid body"),
    ],
)
async def test_unusable_response_fails(model_server, response, message):
    model_server.response = response

    with pytest.raises(ModelServerError, match=message):
        await generate_text(model_server.url)


async def test_slow_server_times_out(model_server):
    model_server.delay_seconds = 0.3

    with pytest.raises(ModelServerError, match="no response"):
        await generate_text(model_server.url, timeout_seconds=0.05)


async def test_refused_connection_fails():
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))

        with pytest.raises(ModelServerError, match="ConnectError"):
            await generate_text(f"http://127.0.0.1:{bound_socket.getsockname()[1]}/v1")


async def test_schema_is_named_inlined_and_in_the_prompt(model_server):
    model_server.set_completion('{"comments": []}')

    await generate_review(model_server.url)

    body = await model_server.requests[0].json()
    named_schema = body["response_format"]["json_schema"]
    assert named_schema["name"] == "Review"
    assert named_schema["schema"]["properties"]["comments"]["items"]["required"] == ["text"]
    assert json.dumps(named_schema["schema"]) in body["messages"][0]["content"]


async def test_fenced_object_is_parsed(model_server):
    model_server.set_completion('```json\n{"comments": [{"text": "Vague"}]}\n```')

    assert await generate_review(model_server.url) == Review(comments=[Comment(text="Vague")])


async def test_object_outside_the_schema_fails(model_server):
    model_server.set_completion('{"comments": "none"}')

    with pytest.raises(ModelServerError, match="not a valid Review"):
        await generate_review(model_server.url)


def test_address_without_model_name_is_refused():
    with pytest.raises(ValidationError, match="CHAT_MODEL_NAME"):
        ChatModelSettings(chat_model_url="http://127.0.0.1/v1")

"""Sends a request that is written as lesson text, and compares its result with expected text.

docs/sandboxes.md defines the text of each protocol.
"""

import json
import re
from contextlib import suppress
from dataclasses import dataclass, field
from uuid import UUID

from httpx import AsyncClient
from lxml import etree
from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosed

from glowbug.sandboxes.challenges import contains_json
from practice_shop.sandbox.app import SANDBOX_PATH
from practice_shop.sandbox.soap.envelopes import SOAP_11, SOAP_12

LANGUAGES_BY_PROTOCOL = {
    "rest": "http",
    "graphql": "graphql",
    "grpc": "grpc",
    "websocket": "websocket",
    "soap": "xml",
}
# The server answers in order, so the reply to this marks the end of everything before it.
FINAL_MESSAGE = '{"type": "get_order", "order_id": 0, "id": "end-of-block"}'


@dataclass
class Result:
    status: str
    """The HTTP status code, the gRPC status name, or a WebSocket's close code or "open"."""

    text: str
    headers: dict[str, str] = field(default_factory=dict)
    """With names in lower case."""

    status_message: str = ""

    @property
    def json(self):
        return json.loads(self.text)

    @property
    def messages(self):
        return [json.loads(message) for message in split_messages(self.text)]


def split_messages(text):
    return [message for message in re.split(r"\n\s*\n", text.strip()) if message]


def split_head(text):
    """Return the first line, the `name: value` lines after it, and what follows a blank line."""
    head, _, body = text.strip().partition("\n\n")
    first_line, *lines = head.splitlines()
    pairs = [line.partition(":") for line in lines]
    return first_line, {name.lower(): value.strip() for name, _, value in pairs}, body


@dataclass
class SandboxClient:
    user_id: UUID
    shop_id: UUID
    token: str
    api: AsyncClient
    """Signed in to the product API."""

    http: AsyncClient
    """Without credentials."""

    server_address: str

    async def run_text(self, language, text, *, send_token=True):
        send = {
            "http": self.send_http,
            "graphql": self.send_graphql,
            "grpc": self.send_grpc,
            "websocket": self.send_websocket,
            "xml": self.send_soap,
        }[language]
        return await send(text.replace("$TOKEN", self.token), send_token=send_token)

    async def send_http(self, text, *, send_token=True):
        request_line, headers, body = split_head(text)
        method, path, *_ = request_line.split()
        defaults = {"content-type": "application/json"} if body else {}
        return await self._send_request(method, path, defaults | headers, body, send_token)

    async def send_graphql(self, text, *, send_token=True):
        query, _, variables = text.partition("# Variables")
        body = json.dumps({"query": query, "variables": json.loads(variables or "null")})
        headers = {"content-type": "application/json"}
        return await self._send_request("POST", "/graphql", headers, body, send_token)

    async def send_soap(self, text, *, send_token=True):
        if SOAP_12.namespace in text:
            headers = {"content-type": SOAP_12.media_type}
        else:
            headers = {"content-type": SOAP_11.media_type, "soapaction": '""'}
        return await self._send_request("POST", "/soap", headers, text, send_token)

    async def send_grpc(self, text, *, send_token=True):
        method, metadata, body = split_head(text)
        call = {"method": method, "messages": split_messages(body) or ["{}"]}
        if deadline := metadata.pop("deadline", None):
            call["deadlineMs"] = int(deadline.removesuffix("ms"))
        metadata = self._build_credentials(send_token) | metadata
        call["metadata"] = [{"name": name, "value": value} for name, value in metadata.items()]
        response = await self.api.post("/v1/sandbox/grpc-calls", json=call)
        frames = [json.loads(line) for line in response.raise_for_status().text.splitlines()]
        return Result(
            frames[-1]["statusName"],
            "\n\n".join(json.dumps(frame["message"]) for frame in frames[1:-1]),
            {entry["name"]: entry["value"] for frame in frames for entry in frame["metadata"]},
            frames[-1]["statusMessage"],
        )

    async def send_websocket(self, text, *, send_token=True):
        received = []
        async with self.connect_websocket(send_token=send_token) as socket:
            with suppress(ConnectionClosed):
                for message in [*split_messages(text), FINAL_MESSAGE]:
                    await socket.send(message)
            with suppress(ConnectionClosed):
                while "end-of-block" not in (message := await socket.recv()):
                    received.append(message)
            status = str(socket.close_code or "open")
            return Result(status, "\n\n".join(received), status_message=socket.close_reason or "")

    def connect_websocket(self, *, send_token=True, **options):
        url = f"ws://{self.server_address}{SANDBOX_PATH}/ws"
        headers = self._build_credentials(send_token)
        return connect(url, proxy=None, additional_headers=headers, **options)

    async def _send_request(self, method, path, headers, body, send_token):
        headers = self._build_credentials(send_token) | headers
        url = f"{SANDBOX_PATH}{path}"
        response = await self.http.request(method, url, headers=headers, content=body)
        if location := response.headers.get("location"):
            response.headers["location"] = location.removeprefix(SANDBOX_PATH)
        return Result(str(response.status_code), response.text, dict(response.headers))

    def _build_credentials(self, send_token):
        return {"authorization": f"Bearer {self.token}"} if send_token else {}


def matches_result(result, language, expected_text):
    """Tell whether `expected_text`, a block in `language`, is `result` with parts left out."""
    if language == "http":
        status_line, headers, body = split_head(expected_text)
        return (
            status_line.split()[1] == result.status
            and headers.items() <= result.headers.items()
            and (not body or _matches_body(result.text, body))
        )
    if language == "grpc":
        status_line, metadata, body = split_head(expected_text)
        status, _, status_message = status_line.partition(": ")
        return (
            status == result.status
            and status_message in ("", result.status_message)
            and metadata.items() <= result.headers.items()
            and _matches_messages(result, split_messages(body))
        )
    if language == "websocket":
        messages = split_messages(expected_text)
        closing = messages.pop().split()[1:] if messages[-1].startswith("close ") else ["open"]
        is_closed_alike = closing in ([result.status], [result.status, result.status_message])
        return is_closed_alike and _matches_messages(result, messages)
    return _matches_body(result.text, expected_text)


def _matches_messages(result, expected_messages):
    expected = [json.loads(message) for message in expected_messages]
    return not expected or contains_json(result.messages, expected)


def _matches_body(actual_text, expected_text):
    if not expected_text.startswith("<"):
        return contains_json(json.loads(actual_text), json.loads(expected_text))
    actual = etree.fromstring(actual_text.encode())
    expected = _convert_element(_parse_fragment(expected_text, actual))
    return any(contains_json(_convert_element(element), expected) for element in actual.iter())


def _parse_fragment(text, document):
    """Parse one element, which may use the namespace prefixes of `document` undeclared."""
    namespaces = {prefix: uri for node in document.iter() for prefix, uri in node.nsmap.items()}
    declarations = " ".join(f'xmlns:{prefix}="{uri}"' for prefix, uri in namespaces.items())
    parser = etree.XMLParser(remove_comments=True)
    return etree.fromstring(f"<root {declarations}>{text}</root>", parser)[0]


def _convert_element(element):
    value = {"tag": element.tag, "attributes": dict(element.attrib)}
    if text := " ".join((element.text or "").split()):
        value["text"] = text
    if len(element):
        value["children"] = [_convert_element(child) for child in element]
    return value

"""The storefront and the five sandboxes, with one bad value in an otherwise valid request."""

import json
from functools import partial
from string import Template

import pytest

from practice_shop.sandbox.app import SANDBOX_PATH
from practice_shop.sandbox.rest.app import create_rest_app
from practice_shop.storefront.app import create_storefront_app
from practice_shop.storefront.links import STOREFRONT_PATH
from tests.support import shop_requests
from tests.support.bad_input import replace_each_leaf
from tests.support.database_rows import save_snapshot
from tests.support.openapi import ApiDescription, collect_keys
from tests.support.sandbox import SandboxClient
from tests.support.sandbox_requests import build_envelope

STOREFRONT_API = ApiDescription(create_storefront_app().openapi(), STOREFRONT_PATH)
REST_API = ApiDescription(create_rest_app().openapi(), SANDBOX_PATH)
REQUESTS_BY_PROTOCOL = {
    "storefront": shop_requests.STOREFRONT_REQUESTS,
    "rest": shop_requests.REST_REQUESTS,
    "graphql": shop_requests.GRAPHQL_REQUESTS,
    "grpc": shop_requests.GRPC_REQUESTS,
    "websocket": shop_requests.WEBSOCKET_REQUESTS,
    "soap": shop_requests.SOAP_REQUESTS,
}
each_request = pytest.mark.parametrize(
    ("protocol", "operation"),
    [(protocol, name) for protocol, requests in REQUESTS_BY_PROTOCOL.items() for name in requests],
)


def build_elements(values):
    """Every character is written as a reference, which can also name a NUL or a surrogate."""
    if isinstance(values, dict):
        return "".join(f"<{name}>{build_elements(item)}</{name}>" for name, item in values.items())
    return "".join(f"&#{ord(character)};" for character in str(values))


@pytest.fixture(scope="module")
async def shared_owner(shared_owner, database):
    client = shared_owner.client
    await client.put("/v1/sandbox/scenario", json={"scenarioId": None})
    headers = {"Authorization": f"Bearer {shared_owner.values['sandbox_token']}"}
    for path, body in {
        "/v1/orders": {"items": [shop_requests.ITEM]},
        "/v1/basket/items": shop_requests.ITEM | {"quantity": 3},
        "/v1/products/104/reviews": shop_requests.REVIEW,
    }.items():
        (await client.post(f"{SANDBOX_PATH}{path}", json=body, headers=headers)).raise_for_status()
    await save_snapshot(database)
    return shared_owner


@pytest.fixture
async def send_request(owner, create_client, sandbox_address):
    """Return an async function that sends a request and tells whether it succeeded."""
    token = owner.values["sandbox_token"]
    storefront_client = await create_client(owner.values["shop_token"])
    rest_client = await create_client(token)
    sandbox = SandboxClient(owner.id, None, token, owner.client, rest_client, sandbox_address)

    async def send(protocol, operation, values):
        match protocol:
            case "storefront":
                response = await STOREFRONT_API.send_request(storefront_client, operation, values)
                return response.is_success
            case "rest":
                return (await REST_API.send_request(rest_client, operation, values)).is_success
            case "graphql":
                literals = {name: json.dumps(value) for name, value in values.items()}
                result = await sandbox.send_graphql(Template(operation).substitute(literals))
                return "errors" not in result.json
            case "grpc":
                metadata = [{"name": "authorization", "value": f"Bearer {token}"}]
                call = {"method": operation, "messages": [json.dumps(values)], "metadata": metadata}
                response = await owner.client.post("/v1/sandbox/grpc-calls", json=call)
                return json.loads(response.text.splitlines()[-1]).get("statusName") == "OK"
            case "websocket":
                result = await sandbox.send_websocket(json.dumps({"type": operation} | values))
                return result.status == "open" and result.messages[-1]["type"] != "error"
            case "soap":
                result = await sandbox.send_soap(build_envelope(operation, build_elements(values)))
                return result.status == "200"

    return send


@pytest.mark.parametrize(("protocol", "api"), [("storefront", STOREFRONT_API), ("rest", REST_API)])
def test_requests_set_every_input(protocol, api):
    requests = REQUESTS_BY_PROTOCOL[protocol]

    assert [
        (operation, name)
        for operation in api.operations
        for name in api.collect_input_names(operation) - collect_keys(requests.get(operation))
    ] == []


@each_request
async def test_unchanged_request_succeeds(send_request, protocol, operation):
    assert await send_request(protocol, operation, REQUESTS_BY_PROTOCOL[protocol][operation])


@each_request
async def test_bad_value_raises_no_exception(send_request, find_failures, protocol, operation):
    inputs = replace_each_leaf(REQUESTS_BY_PROTOCOL[protocol][operation])

    assert await find_failures(partial(send_request, protocol, operation), inputs) == []

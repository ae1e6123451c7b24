"""Independent clients against the running sandbox, and one shop behind all five protocols."""

import asyncio
import json
import sys

import grpc
import pytest
import zeep
from graphql import build_client_schema, get_introspection_query
from grpc_reflection.v1alpha.proto_reflection_descriptor_database import (
    ProtoReflectionDescriptorDatabase,
)
from zeep.wsse.username import UsernameToken

from practice_shop.sandbox.grpc.contract import PROTO_PATH
from practice_shop.sandbox.rest.app import create_rest_app
from tests.support.sandbox import matches_result
from tests.support.sandbox_requests import (
    LANTERN_ITEM_XML,
    LANTERN_ITEMS,
    REST_ORDER,
    SOCKET_ORDER,
    build_envelope,
)

REVIEW_MODEL_NAMES = ["NewReview", "ReviewReplacement", "ReviewChange"]
ORDER_REQUESTS = {
    "http": REST_ORDER,
    "graphql": "mutation { placeOrder(items: [{productId: 104, quantity: 2}]) { id } }",
    "grpc": f"PlaceOrder\n\n{LANTERN_ITEMS}",
    "websocket": SOCKET_ORDER,
    "xml": build_envelope("PlaceOrder", LANTERN_ITEM_XML),
}
# The request's language and text, then the result's.
ORDER_READS = [
    ("http", "GET /v1/orders/6001", "json", '{"total_cents": 5498}'),
    ("graphql", "{order(id: 6001) {totalCents}}", "json", '{"data":{"order":{"totalCents":5498}}}'),
    ("grpc", 'GetOrder\n\n{"id": 6001}', "json", '{"total_cents": 5498}'),
    (
        "websocket",
        '{"type": "get_order", "order_id": 6001}',
        "websocket",
        '{"order": {"total_cents": 5498}}',
    ),
    (
        "xml",
        build_envelope("GetOrder", "<Id>6001</Id>"),
        "xml",
        "<m:Order><m:TotalCents>5498</m:TotalCents></m:Order>",
    ),
]
STUB_SCRIPT = """
import sys, grpc, moonbasket_pb2 as pb, moonbasket_pb2_grpc as services
channel = grpc.insecure_channel(sys.argv[1], [("grpc.enable_http_proxy", 0)])
stub, metadata = services.ShopStub(channel), [("authorization", f"Bearer {sys.argv[2]}")]
print(stub.GetProduct(pb.GetProductRequest(id=104), metadata=metadata).name)
print(len(list(stub.ListProducts(pb.ListProductsRequest(), metadata=metadata))))
"""


async def run_command(*arguments, directory=None):
    process = await asyncio.create_subprocess_exec(
        *arguments, cwd=directory, stdout=asyncio.subprocess.PIPE
    )
    output, _ = await process.communicate()
    assert process.returncode == 0
    return output.decode()


@pytest.fixture
async def access(sandbox):
    return (await sandbox.api.get("/v1/sandbox")).raise_for_status().json()


@pytest.fixture
async def stub_directory(sandbox, access, tmp_path):
    """Holds the downloaded .proto file and the code that protoc generates from it."""
    response = await sandbox.http.get(access["paths"]["proto"])
    (tmp_path / "moonbasket.proto").write_bytes(response.content)
    await run_command(
        *[sys.executable, "-m", "grpc_tools.protoc", "-I.", "moonbasket.proto"],
        *["--python_out=.", "--grpc_python_out=."],
        directory=tmp_path,
    )
    return tmp_path


@pytest.mark.parametrize("language", ORDER_REQUESTS)
async def test_order_is_visible_over_every_protocol(sandbox, language):
    await sandbox.run_text(language, ORDER_REQUESTS[language])

    for request_language, request, result_language, expected in ORDER_READS:
        result = await sandbox.run_text(request_language, request)
        assert matches_result(result, result_language, expected), result


async def test_order_is_invisible_to_another_learner(sandbox, create_sandbox):
    await sandbox.send_http(REST_ORDER)

    result = await (await create_sandbox()).send_http("GET /v1/orders/6001")

    assert result.status == "404"


async def test_curl_places_order(sandbox, access):
    output = await run_command(
        *["curl", "--silent", "--include", "--noproxy", "*", "--data", LANTERN_ITEMS],
        *["--header", "Content-Type: application/json"],
        *["--header", f"Authorization: Bearer {access['token']}"],
        f"http://{sandbox.server_address}{access['paths']['base']}/v1/orders",
    )

    assert "location: /sandbox/v1/orders/6001" in output


async def test_openapi_document_needs_no_token(sandbox, access):
    document = (await sandbox.http.get(access["paths"]["openapi"])).json()

    assert document["servers"] == [{"url": "/sandbox"}]
    assert "/v1/basket/items/{product_id}" in document["paths"]


@pytest.mark.parametrize(
    ("model_names", "field_name", "expected"),
    [
        (["NewItem", "QuantityChange"], "quantity", {"minimum": 1, "maximum": 10}),
        (REVIEW_MODEL_NAMES, "rating", {"minimum": 1, "maximum": 5}),
        (REVIEW_MODEL_NAMES, "comment", {"minLength": 10, "maxLength": 500}),
    ],
)
def test_openapi_document_states_domain_limits(model_names, field_name, expected):
    schemas = create_rest_app().openapi()["components"]["schemas"]

    for model_name in model_names:
        field = schemas[model_name]["properties"][field_name]
        non_null_schema = field.get("anyOf", [field])[0]
        assert expected.items() <= non_null_schema.items()


async def test_introspection_query_builds_client_schema(sandbox):
    result = await sandbox.send_graphql(get_introspection_query())

    schema = build_client_schema(result.json["data"])

    assert schema.type_map["Product"].fields["price"].deprecation_reason == "Use priceCents."


async def test_stub_generated_from_downloaded_proto_makes_calls(access, stub_directory):
    arguments = [access["grpc"]["authority"], access["token"]]

    output = await run_command(
        sys.executable, "-c", STUB_SCRIPT, *arguments, directory=stub_directory
    )

    assert output.splitlines() == ["Camp lantern", "40"]


async def test_committed_protobuf_module_matches_proto(stub_directory):
    generated_code = (stub_directory / "moonbasket_pb2.py").read_text()

    assert generated_code == PROTO_PATH.with_name("moonbasket_pb2.py").read_text()


async def test_reflection_lists_service(access):
    options = [("grpc.enable_http_proxy", 0)]
    with grpc.insecure_channel(access["grpc"]["authority"], options) as channel:
        services = await asyncio.to_thread(ProtoReflectionDescriptorDatabase(channel).get_services)

    assert "moonbasket.v1.Shop" in services


async def test_websocket_client_authenticates_with_first_message(sandbox):
    async with sandbox.connect_websocket(
        send_token=False, subprotocols=["moonbasket.v1"]
    ) as socket:
        await socket.send(json.dumps({"type": "auth", "token": sandbox.token}))

        assert json.loads(await socket.recv())["type"] == "welcome"
        assert socket.subprotocol == "moonbasket.v1"


@pytest.fixture
def create_zeep_service(sandbox, access):
    def create(port_name):
        transport = zeep.Transport()
        transport.session.trust_env = False
        url = f"http://{sandbox.server_address}{access['paths']['wsdl']}"
        client = zeep.Client(url, UsernameToken("robin", access["token"]), transport)
        return client.bind("Shop", port_name)

    return create


@pytest.mark.parametrize("port_name", ["Soap11", "Soap12"])
async def test_zeep_places_order(create_zeep_service, port_name):
    service = await asyncio.to_thread(create_zeep_service, port_name)

    response = await asyncio.to_thread(service.PlaceOrder, Item=[{"ProductId": 104, "Quantity": 2}])

    assert (response.Order.id, response.Order.TotalCents) == (6001, 5498)


@pytest.mark.parametrize("port_name", ["Soap11", "Soap12"])
async def test_zeep_reads_fault(create_zeep_service, port_name):
    service = await asyncio.to_thread(create_zeep_service, port_name)

    with pytest.raises(zeep.exceptions.Fault, match="We can't find that product"):
        await asyncio.to_thread(service.GetProduct, Id=999)

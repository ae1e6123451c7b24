"""Each protocol's behavior, as a request text and the text of its expected result."""

import pytest

from practice_shop.sandbox.soap.envelopes import SOAP_12
from tests.support.sandbox import matches_result
from tests.support.sandbox_requests import (
    KEYED_ORDER,
    LANTERN_ITEM_XML,
    REST_ORDER,
    SOCKET_ORDER,
    SUBSCRIBE_TO_ORDERS,
    build_envelope,
    build_security_header,
    join_messages,
)

ADD_LANTERN = 'POST /v1/basket/items\n\n{"product_id": 104, "quantity": 2}'
ADD_REVIEW = 'POST /v1/products/104/reviews\n\n{"rating": 4, "comment": "Bright and light."}'
APPLY_COUPON = 'PUT /v1/basket/coupon\n\n{"code": "GUESS"}'

# The requests, in order, and the result of the last one.
REST_CASES = {
    "page": (
        ["GET /v1/products?sort=price_asc&page_size=2&page=2"],
        'HTTP/1.1 200\n\n{"items": [{"id": 110}, {"id": 115}], "total_count": 40}',
    ),
    "wrong method": (["DELETE /v1/orders"], "HTTP/1.1 405\nAllow: GET, POST"),
    "unknown path": (["GET /v1/order"], 'HTTP/1.1 404\n\n{"code": "path_not_found"}'),
    "trailing comma": (['POST /v1/orders\n\n{"a": 1,}'], "HTTP/1.1 400"),
    "NaN": (['POST /v1/orders\n\n{"a": NaN}'], "HTTP/1.1 400"),
    "NUL": ([ADD_REVIEW.replace("light", r"\u0000")], "HTTP/1.1 400"),
    "wrong media type": (["POST /v1/orders\nContent-Type: text/plain\n\n{}"], "HTTP/1.1 415"),
    "quoted number": (
        [ADD_LANTERN.replace("2}", '"2"}')],
        'HTTP/1.1 422\n\n{"details": [{"field": "quantity", "message": "Must be an integer."}]}',
    ),
    "unknown product in body": (
        [ADD_LANTERN.replace("104", "999")],
        'HTTP/1.1 422\n\n{"details": [{"field": "product_id"}]}',
    ),
    "stock": ([ADD_LANTERN.replace("104", "115")], "HTTP/1.1 409"),
    "repeated item": ([ADD_LANTERN, ADD_LANTERN], 'HTTP/1.1 200\n\n{"quantity": 4}'),
    "removed item": ([ADD_LANTERN, "DELETE /v1/basket/items/104"], "HTTP/1.1 204"),
    "checkout": ([ADD_LANTERN, "POST /v1/orders"], 'HTTP/1.1 201\n\n{"total_cents": 5498}'),
    "direct order keeps basket": (
        [ADD_LANTERN, REST_ORDER, "GET /v1/basket/items"],
        'HTTP/1.1 200\n\n{"items": [{"quantity": 2}]}',
    ),
    "declined card": (
        [REST_ORDER, 'POST /v1/orders/6001/payments\n\n{"card": "0002"}'],
        "HTTP/1.1 402",
    ),
    "another customer's order": (["GET /v1/orders/5001"], "HTTP/1.1 403"),
    "another customer's review": (["DELETE /v1/reviews/250"], "HTTP/1.1 403"),
    "PUT drops omitted comment": (
        [ADD_REVIEW, 'PUT /v1/reviews/251\n\n{"rating": 5}'],
        'HTTP/1.1 200\n\n{"rating": 5, "comment": null}',
    ),
    "repeated key": (
        [KEYED_ORDER, KEYED_ORDER],
        'HTTP/1.1 201\nIdempotent-Replayed: true\nLocation: /v1/orders/6001\n\n{"id": 6001}',
    ),
    "reused key": ([KEYED_ORDER, KEYED_ORDER.replace("104", "105")], "HTTP/1.1 422"),
    "coupon limit": ([APPLY_COUPON] * 6, 'HTTP/1.1 429\n\n{"code": "rate_limited"}'),
    "version 2": (["GET /v2/products/104"], 'HTTP/1.1 200\n\n{"price": {"amount_cents": 2499}}'),
    "deprecated path": (["GET /v1/cart"], "HTTP/1.1 200\nDeprecation: @1780272000"),
    "wrong token": (
        ["GET /v1/me\nAuthorization: Bearer nope"],
        "HTTP/1.1 401\nWWW-Authenticate: Bearer",
    ),
    "missing SOAPAction": (
        [f"POST /soap\nContent-Type: text/xml\n\n{build_envelope('GetOrder', '<Id>5908</Id>')}"],
        "HTTP/1.1 500\n\n<m:Code>wrong_action</m:Code>",
    ),
    "SOAP 1.1 envelope sent as 1.2": (
        [f"POST /soap\nContent-Type: {SOAP_12.media_type}\n\n{build_envelope('GetOrder', '')}"],
        "HTTP/1.1 500\n\n<soap:Value>soap:VersionMismatch</soap:Value>",
    ),
    "wrong bearer token in SOAP 1.2": (
        [
            f"POST /soap\nContent-Type: {SOAP_12.media_type}\nAuthorization: Bearer nope\n\n"
            + build_envelope("GetOrder", "<Id>5908</Id>", version=SOAP_12)
        ],
        "HTTP/1.1 400\n\n<soap:Value>soap:Sender</soap:Value>",
    ),
}
GRAPHQL_CASES = {
    "variables": (
        'query ($id: ID!) { product(id: $id) { name } }\n# Variables\n{"id": 104}',
        'HTTP/1.1 200\n\n{"data": {"product": {"name": "Camp lantern"}}}',
    ),
    "missing variable": (
        "query ($id: ID!) { product(id: $id) { name } }",
        'HTTP/1.1 400\n\n{"errors": [{"extensions": {"code": "BAD_USER_INPUT"}}]}',
    ),
    "null for an argument with a default": (
        'query ($n: Int) { products(first: $n) { totalCount } }\n# Variables\n{"n": null}',
        "HTTP/1.1 400",
    ),
    "syntax error": (
        "{ me {",
        'HTTP/1.1 400\n\n{"errors": [{"locations": [{"line": 1, "column": 7}]}]}',
    ),
    "unknown field": ("{ me { age } }", "HTTP/1.1 400"),
    "subscription": ("subscription { me }", "HTTP/1.1 400"),
    "partial error": (
        "{ a: product(id: 104) { id } b: product(id: 999) { id } }",
        'HTTP/1.1 200\n\n{"data": {"a": {"id": "104"}, "b": null}, "errors": [{"path": ["b"]}]}',
    ),
    "null bubbles up": (
        "{ product(id: 104) { reviews(first: 1) { author { email } } } }",
        'HTTP/1.1 200\n\n{"data": {"product": {"reviews": [{"author": null}]}}}',
    ),
    "enums": (
        "{ orders(status: DELIVERED) { status } products(sort: PRICE_ASC) { nodes { id } } }",
        'HTTP/1.1 200\n\n{"data": {"orders": [{"status": "DELIVERED"}],'
        ' "products": {"nodes": [{"id": "129"}]}}}',
    ),
    "cost": (
        "{ products(first: 50) { nodes { reviews(first: 50) { id } } } }",
        'HTTP/1.1 400\n\n{"errors": [{"message": "The query costs 2601. The limit is 1000."}]}',
    ),
    "NUL escape": (
        r'mutation { addReview(input: {productId: 104, rating: 5, comment: "A fine \u0000 lamp"})'
        " { id } }",
        'HTTP/1.1 200\n\n{"errors": [{"extensions": {"code": "INVALID_COMMENT"}}]}',
    ),
}
GRPC_CASES = {
    "unary": ('GetProduct\n\n{"id": 104}', 'OK\n\n{"price_cents": 2499}'),
    "default ID": ("GetProduct", "INVALID_ARGUMENT: id is required.\nerror-field: id"),
    "another customer's order": ('GetOrder\n\n{"id": 5001}', "PERMISSION_DENIED"),
    "unknown enum number": ('QuoteDelivery\n\n{"method": 9}', "INVALID_ARGUMENT"),
    "unimplemented": ("WrapGift", "UNIMPLEMENTED"),
    "wrong token": ("GetProfile\nauthorization: Bearer nope", "UNAUTHENTICATED"),
    "deadline": ("QuoteDelivery\ndeadline: 100ms", "DEADLINE_EXCEEDED"),
    "server stream": ('ListProducts\n\n{"search": "lantern"}', 'OK\n\n{"id": 101}\n\n{"id": 104}'),
    "error after a message": (
        'CheckStock\n\n{"product_id": 115, "quantity": 1}\n\n{"product_id": 999}',
        'NOT_FOUND\n\n{"available": true}',
    ),
}
WEBSOCKET_CASES = {
    "reply precedes event": (
        join_messages(SUBSCRIBE_TO_ORDERS, SOCKET_ORDER),
        join_messages({"type": "order"}, {"type": "order.updated", "sequence": 1}),
    ),
    "unreadable message leaves socket open": (
        join_messages("{", {"type": "ping"}),
        join_messages({"code": "invalid_json"}, {"type": "pong"}),
    ),
    "unknown type": ('{"type": "dance"}', '{"code": "unknown_type"}'),
    "missing field": ('{"type": "subscribe"}', '{"message": "channel: This field is required."}'),
}
SOAP_CASES = {
    "nil element": (
        build_envelope("GetProduct", "<Id>135</Id>"),
        'HTTP/1.1 200\n\n<m:Product id="135"><m:Rating xsi:nil="true"/></m:Product>',
    ),
    "SOAP 1.1 fault": (
        build_envelope("GetProduct", "<Id>999</Id>"),
        "HTTP/1.1 500\n\n<faultcode>soap:Client</faultcode>",
    ),
    "SOAP 1.2 fault": (
        build_envelope("GetProduct", "<Id>999</Id>", version=SOAP_12),
        "HTTP/1.1 400\n\n<soap:Value>soap:Sender</soap:Value>",
    ),
    "schema violation": (
        build_envelope("PlaceOrder", LANTERN_ITEM_XML.replace(">2<", ">11<")),
        "HTTP/1.1 500\n\n<m:Code>schema_violation</m:Code>",
    ),
    "wrong namespace": (
        build_envelope("GetProduct", "<Id>104</Id>").replace("moonbasket:shop", "other"),
        "HTTP/1.1 500\n\n<m:Code>schema_violation</m:Code>",
    ),
    "entity": (
        '<!DOCTYPE a [<!ENTITY id "104">]>' + build_envelope("GetProduct", "<Id>&id;</Id>"),
        "HTTP/1.1 500\n\n<m:Code>dtd_forbidden</m:Code>",
    ),
    "unclosed tag": ("<a>", "HTTP/1.1 500\n\n<m:Code>invalid_xml</m:Code>"),
    "wrong password": (
        build_envelope("GetProduct", "<Id>104</Id>", header=build_security_header("nope")),
        "HTTP/1.1 500\n\n<faultstring>That token isn't valid.</faultstring>",
    ),
}
REFUSED_SOAP_HEADERS = {
    "unknown mandatory header": '<Test xmlns="urn:a" s:mustUnderstand="1"/>',
    "wrong password": build_security_header("nope"),
}


@pytest.mark.parametrize("name", REST_CASES)
async def test_http_request(sandbox, name):
    requests, expected = REST_CASES[name]

    results = [await sandbox.send_http(request) for request in requests]

    assert matches_result(results[-1], "http", expected), results[-1]


@pytest.mark.parametrize(
    ("language", "result_language", "request_text", "expected"),
    [
        pytest.param(language, result_language, *case, id=f"{language}: {name}")
        for language, result_language, cases in [
            ("graphql", "http", GRAPHQL_CASES),
            ("grpc", "grpc", GRPC_CASES),
            ("websocket", "websocket", WEBSOCKET_CASES),
            ("xml", "http", SOAP_CASES),
        ]
        for name, case in cases.items()
    ],
)
async def test_protocol_request(sandbox, language, result_language, request_text, expected):
    result = await sandbox.run_text(language, request_text)

    assert matches_result(result, result_language, expected), result


@pytest.mark.parametrize("name", REFUSED_SOAP_HEADERS)
async def test_soap_11_header_fault_has_no_detail(sandbox, name):
    envelope = build_envelope("GetProduct", "<Id>104</Id>", header=REFUSED_SOAP_HEADERS[name])

    result = await sandbox.run_text("xml", envelope)

    assert "<faultcode>" in result.text
    assert "<detail>" not in result.text


async def test_current_etag_gets_304(sandbox):
    etag = (await sandbox.send_http("GET /v1/products/104")).headers["etag"]

    result = await sandbox.send_http(f"GET /v1/products/104\nIf-None-Match: {etag}")

    assert (result.status, result.text) == ("304", "")


async def test_etag_allows_only_first_of_two_edits(sandbox):
    await sandbox.send_http(ADD_REVIEW)
    etag = (await sandbox.send_http("GET /v1/reviews/251")).headers["etag"]
    edit = f'PATCH /v1/reviews/251\nIf-Match: {etag}\n\n{{"rating": 1}}'

    results = [await sandbox.send_http(edit), await sandbox.send_http(edit)]

    assert [result.status for result in results] == ["200", "412"]


async def test_refused_client_stream_saves_nothing(sandbox):
    items = join_messages({"product_id": 104, "quantity": 1}, {"product_id": 108, "quantity": 1})
    await sandbox.send_grpc(f"FillBasket\n\n{items}")

    assert (await sandbox.send_http("GET /v1/basket/items")).json == {"items": []}


@pytest.mark.parametrize(
    "expected",
    [
        "HTTP/1.1 201 Created",
        "HTTP/1.1 200 OK\nLocation: /v1",
        'HTTP/1.1 200 OK\n\n{"items": []}',
        'HTTP/1.1 200 OK\n\n{"items": [{"id": 102}, {"id": 101}]}',
        'HTTP/1.1 200 OK\n\n{"page": true}',
        'HTTP/1.1 200 OK\n\n{"next": null}',
    ],
)
async def test_wrong_expected_text_does_not_match(sandbox, expected):
    result = await sandbox.send_http("GET /v1/products")

    assert not matches_result(result, "http", expected)

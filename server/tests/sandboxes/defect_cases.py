"""For each protocol defect, requests that reveal it and the last one's result with and without it.

A result is written like a lesson's result block. None is any result that differs from the other.
"""

from typing import NamedTuple

from practice_shop.sandbox.soap.envelopes import SOAP_12
from tests.support.sandbox_requests import (
    KEYED_ORDER,
    LANTERN_ITEM_XML,
    LANTERN_ITEMS,
    REST_ORDER,
    SOCKET_ORDER,
    SUBSCRIBE_TO_ORDERS,
    build_envelope,
    join_messages,
)


class Case(NamedTuple):
    requests: list[str]
    faulty_result: str | None
    correct_result: str | None


def build_result(body, status=200):
    return f"HTTP/1.1 {status}\n\n{body}"


def build_data_result(data):
    return build_result(f'{{"data": {data}}}')


def build_socket_case(messages, faulty_result, correct_result):
    return Case([join_messages(*messages)], faulty_result, correct_result)


KEYED_ITEM = 'POST /v1/basket/items\nIdempotency-Key: a\n\n{"product_id": 104, "quantity": 1}'
AUTHOR_QUERY = "{ product(id: 104) { reviews(first: 1) { author { FIELD } } } }"
FORBIDDEN_FIELD = build_result('{"errors": [{"extensions": {"code": "FIELD_FORBIDDEN"}}]}')
UNSUBSCRIBE_FROM_ORDERS = {"type": "unsubscribe", "channel": "orders"}
PLACED_EVENT = '{"type": "order.updated", "status": "placed"}'
PAID_EVENT = '{"type": "order.updated", "status": "paid"}'
SERVER_FAULT = build_result("<faultcode>soap:Server</faultcode>", 500)
CLIENT_FAULT = build_result("<faultcode>soap:Client</faultcode>", 500)

DEFECT_CASES = {
    "rest-stock-refusal-is-200": Case(
        ['POST /v1/basket/items\n\n{"product_id": 115, "quantity": 2}'],
        "HTTP/1.1 200",
        "HTTP/1.1 409",
    ),
    "rest-invalid-json-is-500": Case(
        ['POST /v1/basket/items\n\n{"quantity": 2,}'], "HTTP/1.1 500", "HTTP/1.1 400"
    ),
    "rest-order-location-wrong": Case(
        [REST_ORDER],
        "HTTP/1.1 201\nLocation: /v1/order/6001",
        "HTTP/1.1 201\nLocation: /v1/orders/6001",
    ),
    "rest-total-count-is-page-length": Case(
        ["GET /v1/products?page_size=5"],
        build_result('{"total_count": 5}'),
        build_result('{"total_count": 40}'),
    ),
    "rest-other-profile-readable": Case(
        ["GET /v1/customers/2"], build_result('{"name": "Elena Johnson"}'), "HTTP/1.1 403"
    ),
    "rest-patch-erases-comment": Case(
        [
            'POST /v1/products/104/reviews\n\n{"rating": 4, "comment": "Very bright."}',
            'PATCH /v1/reviews/251\n\n{"rating": 5}',
        ],
        build_result('{"comment": null}'),
        build_result('{"comment": "Very bright."}'),
    ),
    "rest-idempotency-key-ignored": Case(
        [KEYED_ORDER] * 2, build_result('{"id": 6002}', 201), build_result('{"id": 6001}', 201)
    ),
    "rest-stale-etag-gets-304": Case(
        ['GET /v1/basket\nIf-None-Match: "old"'], "HTTP/1.1 304", "HTTP/1.1 200"
    ),
    "rest-if-match-ignored": Case(
        ['PATCH /v1/basket\nIf-Match: "old"\n\n{"delivery_method": "express"}'],
        "HTTP/1.1 200",
        "HTTP/1.1 412",
    ),
    "graphql-private-fields-readable": Case(
        [AUTHOR_QUERY.replace("FIELD", "email")], None, FORBIDDEN_FIELD
    ),
    "graphql-cost-readable": Case(
        ["{ product(id: 104) { costCents } }"],
        build_data_result('{"product": {"costCents": 1374}}'),
        FORBIDDEN_FIELD,
    ),
    "graphql-cursor-repeats-product": Case(
        ['{ products(first: 2, after: "MTAy") { nodes { id } } }'],
        build_data_result('{"products": {"nodes": [{"id": "102"}, {"id": "103"}]}}'),
        build_data_result('{"products": {"nodes": [{"id": "103"}, {"id": "104"}]}}'),
    ),
    "graphql-last-page-has-next": Case(
        ["{ products(first: 40) { pageInfo { hasNextPage } } }"],
        build_data_result('{"products": {"pageInfo": {"hasNextPage": true}}}'),
        build_data_result('{"products": {"pageInfo": {"hasNextPage": false}}}'),
    ),
    "graphql-missing-rating-is-zero": Case(
        ["{ product(id: 135) { rating } }"],
        build_data_result('{"product": {"rating": 0}}'),
        build_data_result('{"product": {"rating": null}}'),
    ),
    "graphql-price-loses-cents": Case(
        ["{ product(id: 104) { price } }"],
        build_data_result('{"product": {"price": 24}}'),
        build_data_result('{"product": {"price": 24.99}}'),
    ),
    "graphql-mutation-returns-old-basket": Case(
        [
            "mutation { addToBasket(productId: 104) { subtotalCents } }",
            "mutation { setQuantity(productId: 104, quantity: 3) { subtotalCents } }",
        ],
        build_data_result('{"setQuantity": {"subtotalCents": 2499}}'),
        build_data_result('{"setQuantity": {"subtotalCents": 7497}}'),
    ),
    "graphql-error-shows-sql": Case(
        ["{ order(id: 9999) { id } }"],
        None,
        build_result('{"errors": [{"message": "We can\'t find that order."}]}'),
    ),
    "graphql-fragment-evades-depth-limit": Case(
        [
            "{ product(id: 104) { reviews { product { ...Inner } } } }"
            " fragment Inner on Product { reviews { product { category { name } } } }"
        ],
        "HTTP/1.1 200",
        build_result('{"errors": [{"extensions": {"code": "QUERY_TOO_DEEP"}}]}', 400),
    ),
    "grpc-not-found-is-unknown": Case(['GetProduct\n\n{"id": 999}'], "UNKNOWN", "NOT_FOUND"),
    "grpc-declined-card-is-unavailable": Case(
        [f"PlaceOrder\n\n{LANTERN_ITEMS}", 'PayOrder\n\n{"id": 6001, "card": "0002"}'],
        "UNAVAILABLE",
        "FAILED_PRECONDITION",
    ),
    "grpc-false-treated-as-unset": Case(
        ['UpdateProfile\n\n{"is_member": true}', 'UpdateProfile\n\n{"is_member": false}'],
        'OK\n\n{"is_member": true}',
        None,
    ),
    "grpc-request-id-truncated": Case(
        ["GetProfile\nx-request-id: night-shift-42"],
        "OK\nx-request-id: night-sh",
        "OK\nx-request-id: night-shift-42",
    ),
    "grpc-express-quote-slow": Case(
        ['QuoteDelivery\ndeadline: 2900ms\n\n{"method": "EXPRESS"}'],
        "DEADLINE_EXCEEDED",
        'OK\n\n{"fee_cents": 1200}',
    ),
    "grpc-stream-omits-last-product": Case(["ListProducts"], None, 'OK\n\n{"id": 140}'),
    "grpc-repeated-item-overwritten": Case(
        ['FillBasket\n\n{"product_id": 104, "quantity": 2}\n\n{"product_id": 104, "quantity": 1}'],
        'OK\n\n{"items": [{"quantity": 1}]}',
        'OK\n\n{"items": [{"quantity": 3}]}',
    ),
    "grpc-deprecated-price-unset": Case(
        ['GetProduct\n\n{"id": 104}'], None, 'OK\n\n{"price": 24.99}'
    ),
    "websocket-second-subscription-duplicates": build_socket_case(
        [SUBSCRIBE_TO_ORDERS, SUBSCRIBE_TO_ORDERS, SOCKET_ORDER],
        join_messages(PLACED_EVENT, PLACED_EVENT),
        None,
    ),
    "websocket-unsubscribe-ignored": build_socket_case(
        [SUBSCRIBE_TO_ORDERS, UNSUBSCRIBE_FROM_ORDERS, SOCKET_ORDER], PLACED_EVENT, None
    ),
    "websocket-product-filter-ignored": build_socket_case(
        [{"type": "subscribe", "channel": "stock", "product_id": 115}, SOCKET_ORDER],
        '{"type": "stock.updated", "product_id": 104}',
        None,
    ),
    "websocket-cancellation-not-sent": build_socket_case(
        [
            SUBSCRIBE_TO_ORDERS,
            SOCKET_ORDER,
            {"type": "update_order", "order_id": 6001, "action": "cancel"},
        ],
        None,
        '{"type": "order.updated", "status": "cancelled"}',
    ),
    "websocket-replay-repeats-event": build_socket_case(
        [SOCKET_ORDER, {"type": "subscribe", "channel": "orders", "after": 1}], PLACED_EVENT, None
    ),
    "websocket-replay-reversed": build_socket_case(
        [
            SOCKET_ORDER,
            {"type": "update_order", "order_id": 6001, "action": "pay"},
            {"type": "subscribe", "channel": "orders", "after": 0},
        ],
        join_messages(PAID_EVENT, PLACED_EVENT),
        join_messages(PLACED_EVENT, PAID_EVENT),
    ),
    "websocket-pong-loses-id": build_socket_case(
        [{"type": "ping", "id": 7}], '{"type": "pong", "id": null}', '{"type": "pong", "id": 7}'
    ),
    "websocket-restart-closes-normally": build_socket_case(
        [{"type": "restart"}], "close 1000", "close 1012"
    ),
    "soap-stock-fault-is-200": Case(
        [build_envelope("PlaceOrder", LANTERN_ITEM_XML.replace("104", "108"))],
        build_result("<m:Code>insufficient_stock</m:Code>"),
        CLIENT_FAULT,
    ),
    "soap-not-found-blames-server": Case(
        [build_envelope("GetProduct", "<Id>999</Id>")], SERVER_FAULT, CLIENT_FAULT
    ),
    "soap-fault-in-wrong-version": Case(
        [build_envelope("GetOrder", "<Id>5001</Id>", version=SOAP_12)],
        build_result("<faultcode>soap:Client</faultcode>", 400),
        build_result("<soap:Value>soap:Sender</soap:Value>", 400),
    ),
    "soap-reference-pattern-unchecked": Case(
        [build_envelope("PlaceOrder", f"{LANTERN_ITEM_XML}<Reference>hello</Reference>")],
        build_result("<m:Reference>hello</m:Reference>"),
        build_result("<m:Code>schema_violation</m:Code>", 500),
    ),
    "soap-must-understand-ignored": Case(
        [
            build_envelope(
                "GetProduct", "<Id>104</Id>", header='<Test xmlns="urn:a" s:mustUnderstand="1"/>'
            )
        ],
        "HTTP/1.1 200",
        build_result("<faultcode>soap:MustUnderstand</faultcode>", 500),
    ),
    "soap-search-namespace-wrong": Case(
        [build_envelope("SearchProducts", "<Text>lantern</Text>")],
        build_result('<SearchProductsResponse xmlns="urn:moonbasket:store"/>'),
        build_result('<SearchProductsResponse xmlns="urn:moonbasket:shop"/>'),
    ),
    "soap-unit-count-counts-lines": Case(
        [build_envelope("PlaceOrder", LANTERN_ITEM_XML)],
        build_result("<m:UnitCount>1</m:UnitCount>"),
        build_result("<m:UnitCount>2</m:UnitCount>"),
    ),
    "soap-date-breaks-schema": Case(
        [build_envelope("GetOrder", "<Id>5908</Id>")],
        build_result("<m:CreatedAt>09/16/2026 01:30</m:CreatedAt>"),
        build_result("<m:CreatedAt>2026-09-16T01:30:00Z</m:CreatedAt>"),
    ),
}

# What still fails after an incomplete fix.
REMAINING_CASES = {
    "rest-idempotency-key-ignored": Case(
        [KEYED_ITEM] * 2, build_result('{"quantity": 2}'), build_result('{"quantity": 1}', 201)
    ),
    "graphql-private-fields-readable": Case(
        [AUTHOR_QUERY.replace("FIELD", "street")], None, FORBIDDEN_FIELD
    ),
    "grpc-not-found-is-unknown": Case(['GetOrder\n\n{"id": 9999}'], "UNKNOWN", "NOT_FOUND"),
    "websocket-unsubscribe-ignored": build_socket_case(
        [
            {"type": "subscribe", "channel": "stock"},
            SUBSCRIBE_TO_ORDERS,
            UNSUBSCRIBE_FROM_ORDERS,
            SOCKET_ORDER,
        ],
        None,
        '{"type": "stock.updated"}',
    ),
    "soap-not-found-blames-server": Case(
        [build_envelope("GetOrder", "<Id>9999</Id>")], SERVER_FAULT, CLIENT_FAULT
    ),
}

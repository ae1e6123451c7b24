"""Builders of request texts for the sandbox tests."""

import json

from practice_shop.sandbox.soap.envelopes import SECURITY_NAMESPACE, SOAP_11

LANTERN_ITEMS = '{"items": [{"product_id": 104, "quantity": 2}]}'
LANTERN_ITEM_XML = "<Item><ProductId>104</ProductId><Quantity>2</Quantity></Item>"
REST_ORDER = f"POST /v1/orders\n\n{LANTERN_ITEMS}"
KEYED_ORDER = f"POST /v1/orders\nIdempotency-Key: a\n\n{LANTERN_ITEMS}"
SOCKET_ORDER = '{"type": "place_order", "items": [{"product_id": 104, "quantity": 2}]}'
SUBSCRIBE_TO_ORDERS = '{"type": "subscribe", "channel": "orders"}'


def build_envelope(operation, content, *, version=SOAP_11, header=""):
    return (
        f'<s:Envelope xmlns:s="{version.namespace}"><s:Header>{header}</s:Header><s:Body>'
        f'<{operation} xmlns="urn:moonbasket:shop">{content}</{operation}></s:Body></s:Envelope>'
    )


def build_security_header(password):
    return (
        f'<Security xmlns="{SECURITY_NAMESPACE}" s:mustUnderstand="1"><UsernameToken>'
        f"<Username>robin</Username><Password>{password}</Password></UsernameToken></Security>"
    )


def join_messages(*messages):
    return "\n\n".join(text if isinstance(text, str) else json.dumps(text) for text in messages)

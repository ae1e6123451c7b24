"""The OpenAPI document from which the app's types are generated."""

import json
from pathlib import Path

from glowbug.app import create_api
from glowbug.sync.schemas import SocketAnnouncement, SocketAuthentication

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


def render_openapi_document() -> str:
    document = create_api().openapi()
    # OpenAPI cannot describe a WebSocket, so its messages are added as plain schemas.
    for model in (SocketAuthentication, SocketAnnouncement):
        schema = model.model_json_schema(mode="serialization")
        document["components"]["schemas"][model.__name__] = schema
    return json.dumps(document, indent=2) + "\n"

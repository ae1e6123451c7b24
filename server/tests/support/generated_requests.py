"""Builds requests from the OpenAPI document: a plausible one, then one bad value at a time."""

import json
from urllib.parse import quote

from glowbug.openapi import OPENAPI_PATH

DOCUMENT = json.loads(OPENAPI_PATH.read_text("utf-8"))
OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
}

BAD_VALUES = [
    "",
    "a\x00b",
    "\ud800",
    "unknown-id",
    "x" * 5_000,
    "0001-01-01",
    "9999-12-31T23:59:59-23:00",
    -1,
    10**30,
    1e308,
    None,
    [],
]
EXAMPLES_BY_FORMAT = {
    "date": "2025-03-01",
    "date-time": "2025-03-01T10:00:00Z",
    "email": "grace@example.com",
    "uuid": "00000000-0000-4000-8000-000000000001",
}
# The IDs of the fixture content, so that a request gets past its look-ups.
EXAMPLES_BY_NAME = {
    "courseId": "basics",
    "lessonId": "intro",
    "taskId": "intro.typed",
    "timezone": "UTC",
}


def build_examples(schema, name=""):
    """Return one plausible value for each alternative of `schema`."""
    if reference := schema.get("$ref"):
        return build_examples(DOCUMENT["components"]["schemas"][reference.split("/")[-1]], name)
    if alternatives := schema.get("oneOf") or schema.get("anyOf"):
        return [value for item in alternatives for value in build_examples(item, name)]
    if "const" in schema or "enum" in schema:
        return [schema.get("const") or schema["enum"][0]]
    match schema.get("type"):
        case "object":
            values = {
                key: build_examples(item, key) for key, item in schema.get("properties", {}).items()
            }
            return [{key: examples[0] for key, examples in values.items()}]
        case "array":
            return [build_examples(schema.get("items", {}), name)]
        case "integer" | "number":
            return [schema.get("minimum", 1)]
        case "boolean":
            return [False]
        case "null":
            return [None]
    default = EXAMPLES_BY_FORMAT.get(schema.get("format"), "example-text")
    return [EXAMPLES_BY_NAME.get(name, default)]


def replace_each_leaf(value):
    """Yield copies of `value` in which one scalar is a bad value."""
    if isinstance(value, dict):
        for key, item in value.items():
            yield from ({**value, key: replacement} for replacement in replace_each_leaf(item))
    elif isinstance(value, list):
        for item in value:
            yield from ([replacement] for replacement in replace_each_leaf(item))
    else:
        yield from BAD_VALUES


def build_example_input(operation):
    parameters = operation.get("parameters", [])
    example = {item["name"]: build_examples(item["schema"], item["name"])[0] for item in parameters}
    if body := operation.get("requestBody", {}).get("content", {}).get("application/json"):
        example["body"] = build_examples(body["schema"])[0]
    return example


def send_request(client, operation_name, values):
    method, path = operation_name.split()
    parameters = {
        name: quote(str(value), safe="", errors="surrogatepass")
        for name, value in values.items()
        if name != "body"
    }
    query = "&".join(f"{name}={text}" for name, text in parameters.items() if name not in path)
    return client.request(
        method,
        f"{path.format(**parameters)}?{query}",
        content=json.dumps(values["body"]) if "body" in values else None,
        headers={"Content-Type": "application/json"},
    )

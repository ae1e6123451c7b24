"""Reads an OpenAPI document, and sends requests to its operations."""

import json
from urllib.parse import quote


class ApiDescription:
    """An operation is named like `GET /v1/exams/{id}`."""

    def __init__(self, document, base_path=""):
        self._schemas = document["components"]["schemas"]
        self._base_path = base_path
        self.operations = {
            f"{method.upper()} {path}": operation
            for path, operations in document["paths"].items()
            for method, operation in operations.items()
        }

    def collect_input_names(self, operation_name):
        """Return the names of the path and query parameters, and of the body's nested fields."""
        operation = self.operations[operation_name]
        parameters = operation.get("parameters", [])
        body = operation.get("requestBody", {}).get("content", {}).get("application/json", {})
        parameter_names = {item["name"] for item in parameters if item["in"] != "header"}
        return parameter_names | self._collect_field_names(body.get("schema", {}))

    def _collect_field_names(self, schema):
        if reference := schema.get("$ref"):
            return self._collect_field_names(self._schemas[reference.rpartition("/")[2]])
        fields = schema.get("properties", {})
        children = [*fields.values(), *schema.get("oneOf", []), *schema.get("anyOf", [])]
        children += [schema["items"]] if "items" in schema else []
        return set(fields).union(*map(self._collect_field_names, children))

    async def send_request(self, client, operation_name, values):
        """`values` holds the parameters by name, and any JSON `body` or multipart `files`."""
        method, path = operation_name.split()
        parameters = {
            name: quote(str(value), safe="", errors="surrogatepass")
            for name, value in values.items()
            if name not in ("body", "files")
        }
        query = "&".join(
            f"{name}={text}" for name, text in parameters.items() if f"{{{name}}}" not in path
        )
        url = f"{self._base_path}{path.format(**parameters)}?{query}"
        if "body" not in values:
            return await client.request(method, url, files=values.get("files"))
        # httpx's `json=` cannot carry a lone surrogate or NaN.
        headers = {"Content-Type": "application/json"}
        return await client.request(
            method, url, content=json.dumps(values["body"]), headers=headers
        )


def collect_keys(value):
    """Return the keys of every dictionary nested in `value`."""
    if isinstance(value, dict):
        return set(value).union(*map(collect_keys, value.values()))
    return set().union(*map(collect_keys, value)) if isinstance(value, list) else set()

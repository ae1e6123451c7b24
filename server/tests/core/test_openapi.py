import json

import pytest
from typer.testing import CliRunner

from glowbug.cli import cli
from glowbug.openapi import render_openapi_document


@pytest.fixture(scope="module")
def operations():
    paths = json.loads(render_openapi_document())["paths"]
    return [operation for path in paths.values() for operation in path.values()]


def test_openapi_command_needs_no_settings(tmp_path):
    output_path = tmp_path / "openapi.json"

    CliRunner().invoke(
        cli,
        ["openapi", "--output", str(output_path)],
        env={"DATABASE_URL": None, "SECRET_KEY": None},
    )

    assert json.loads(output_path.read_text())["info"]["title"] == "Glowbug API"


def test_operation_ids_are_unique(operations):
    assert len({operation["operationId"] for operation in operations}) == len(operations)


def test_every_error_response_has_the_error_shape(operations):
    references = {
        response["content"]["application/json"]["schema"]["$ref"]
        for operation in operations
        for status, response in operation["responses"].items()
        if status >= "400"
    }

    assert references == {"#/components/schemas/ErrorBody"}

"""Rotating the sandbox token and choosing the scenario."""

from dataclasses import replace

import pytest

from glowbug.accounts.plans import Plan

ENDPOINTS = [("POST", "/v1/sandbox/token"), ("PUT", "/v1/sandbox/scenario")]
OVERSTOCKED_REQUEST = 'POST /v1/basket/items\n\n{"product_id": 115, "quantity": 2}'


async def rotate_token(sandbox):
    return (await sandbox.api.post("/v1/sandbox/token")).json()["token"]


@pytest.mark.parametrize(
    ("language", "text", "expected_status"),
    [("http", "GET /v1/me", "401"), ("grpc", "GetProfile", "UNAUTHENTICATED")],
)
async def test_rotation_revokes_old_token(sandbox, language, text, expected_status):
    await rotate_token(sandbox)

    assert (await sandbox.run_text(language, text)).status == expected_status


async def test_rotated_token_opens_same_shop(sandbox):
    await sandbox.send_http('POST /v1/basket/items\n\n{"product_id": 104, "quantity": 2}')

    rotated = replace(sandbox, token=await rotate_token(sandbox))

    assert (await rotated.send_http("GET /v1/basket/items/104")).json["quantity"] == 2


async def test_rotation_keeps_other_accounts_token(sandbox, create_sandbox):
    other = await create_sandbox()

    await rotate_token(sandbox)

    assert (await other.send_http("GET /v1/me")).status == "200"


async def test_null_scenario_removes_defects(create_sandbox):
    sandbox = await create_sandbox("rest-api")

    await sandbox.api.put("/v1/sandbox/scenario", json={"scenarioId": None})

    assert (await sandbox.send_http(OVERSTOCKED_REQUEST)).status == "409"


async def test_unknown_scenario_is_not_found(sandbox):
    response = await sandbox.api.put("/v1/sandbox/scenario", json={"scenarioId": "unknown"})

    assert response.status_code == 404


@pytest.mark.parametrize(("method", "path"), ENDPOINTS)
async def test_anonymous_caller_is_refused(sandbox, method, path):
    response = await sandbox.http.request(method, path, json={"scenarioId": None})

    assert response.status_code == 401


@pytest.mark.parametrize(("method", "path"), ENDPOINTS)
async def test_free_account_is_refused(create_sandbox, method, path):
    sandbox = await create_sandbox(plan=Plan.FREE)

    response = await sandbox.api.request(method, path, json={"scenarioId": None})

    assert response.json()["code"] == "plan_required"

"""Who may use the sandboxes, and the limits on what they send."""

import asyncio
from dataclasses import replace
from datetime import UTC, datetime

import grpc
import pytest
from websockets.exceptions import InvalidStatus

from glowbug.accounts.plans import Plan
from practice_shop.sandbox import gateway
from practice_shop.sandbox.grpc import moonbasket_pb2 as pb
from practice_shop.storage import lock_shop_row
from practice_shop.storefront.links import build_shop_path
from tests.support.accounts import change_password
from tests.support.sandbox_requests import build_envelope

REQUESTS = {
    "http": "GET /v1/me",
    "graphql": "{ me { id } }",
    "grpc": "GetProfile",
    "xml": build_envelope("GetProduct", "<Id>104</Id>"),
}
ACCOUNTS_WITHOUT_PLAN = {
    "free": {"plan": Plan.FREE},
    "lapsed": {"plan": Plan.PRO, "plan_expires_at": datetime(2020, 1, 1, tzinfo=UTC)},
}
PADDING = "x" * 65_536
DOUBLING_FRAGMENTS = " ".join(
    f"fragment F{index} on Query {{ ...F{index + 1} ...F{index + 1} }}" for index in range(40)
)
ALIASES = " ".join(f"a{index}: name" for index in range(130))
# The request's language and text, and the cause that its refusal names.
EXCESSIVE_REQUESTS = {
    "large JSON": ("http", f'POST /v1/orders\n\n"{PADDING}"', "request_too_large"),
    "huge JSON": ("http", f'POST /v1/orders\n\n"{PADDING * 17}"', "request_too_large"),
    "large query": ("graphql", f"#{PADDING}", "request_too_large"),
    "large XML": ("xml", f"<a>{PADDING}</a>", "request_too_large"),
    "huge XML": ("xml", f"<a>{PADDING * 17}</a>", "request_too_large"),
    "large frame": ("websocket", f'"{PADDING}"', "request_too_large"),
    "JSON of depth 21": ("http", f"POST /v1/orders\n\n{'[' * 21}{']' * 21}", "nesting_too_deep"),
    "deep JSON": ("http", f"POST /v1/orders\n\n{'[' * 60_000}", "nesting_too_deep"),
    "deep frame": ("websocket", "[" * 60_000, "nesting_too_deep"),
    "query of depth 21": ("graphql", "{a" * 21 + "}" * 21, "nesting_too_deep"),
    "deep query": ("graphql", "{a" * 20_000, "nesting_too_deep"),
    "XML of depth 21": ("xml", "<a>" * 21 + "</a>" * 21, "nesting_too_deep"),
    "deep XML": ("xml", "<a>" * 20_000, "nesting_too_deep"),
    "repeated field": ("graphql", f"{{ me {{ {'id ' * 1000} }} }}", "query_too_costly"),
    "doubling fragments": (
        "graphql",
        f"{{ ...F0 }} {DOUBLING_FRAGMENTS} fragment F40 on Query {{ __typename }}",
        "fragment reuse exceeded",
    ),
    "wide introspection": (
        "graphql",
        f"{{ __schema {{ types {{ fields {{ {ALIASES} }} }} }} }}",
        "query_too_costly",
    ),
}


def contains_code(result, code):
    return code in f"{result.text} {result.status_message} {result.headers}".lower()


@pytest.mark.parametrize("language", REQUESTS)
async def test_request_without_token_is_refused(sandbox, language):
    result = await sandbox.run_text(language, REQUESTS[language], send_token=False)

    assert contains_code(result, "missing_token")


async def test_websocket_without_token_is_closed(sandbox):
    result = await sandbox.send_websocket('{"type": "ping"}', send_token=False)

    assert (result.status, result.text) == ("4401", "")


@pytest.mark.parametrize("account", ACCOUNTS_WITHOUT_PLAN)
@pytest.mark.parametrize("language", REQUESTS)
async def test_token_of_account_without_plan_is_refused(sandbox, create_sandbox, language, account):
    sandbox.token = (await create_sandbox(**ACCOUNTS_WITHOUT_PLAN[account])).token

    result = await sandbox.run_text(language, REQUESTS[language])

    assert contains_code(result, "plan_required")


@pytest.mark.parametrize("account", ACCOUNTS_WITHOUT_PLAN)
async def test_handshake_of_account_without_plan_is_refused(create_sandbox, account):
    sandbox = await create_sandbox(**ACCOUNTS_WITHOUT_PLAN[account])

    with pytest.raises(InvalidStatus, match="403"):
        await sandbox.connect_websocket()


@pytest.mark.parametrize("account", ACCOUNTS_WITHOUT_PLAN)
async def test_account_without_plan_gets_no_token(create_sandbox, account):
    sandbox = await create_sandbox(**ACCOUNTS_WITHOUT_PLAN[account])

    response = await sandbox.api.get("/v1/sandbox")

    assert response.json()["code"] == "plan_required"


async def test_anonymous_caller_gets_no_token(sandbox):
    assert (await sandbox.http.get("/v1/sandbox")).status_code == 401


async def test_new_password_revokes_token(sandbox):
    await change_password(sandbox.api)

    assert (await sandbox.send_http("GET /v1/me")).status == "401"


async def test_storefront_token_is_refused(sandbox, settings):
    sandbox.token = build_shop_path(sandbox.shop_id, settings).partition("#token=")[2]

    assert (await sandbox.send_http("GET /v1/me")).status == "401"


@pytest.mark.parametrize("name", EXCESSIVE_REQUESTS)
async def test_excessive_request_is_refused(sandbox, name):
    language, request, code = EXCESSIVE_REQUESTS[name]

    result = await sandbox.run_text(language, request)

    assert contains_code(result, code), result


async def test_json_of_depth_20_is_read(sandbox):
    result = await sandbox.send_http(f"POST /v1/orders\n\n{'[' * 20}{']' * 20}")

    assert result.status == "422"


async def test_large_grpc_message_is_refused(sandbox_settings):
    target = f"127.0.0.1:{sandbox_settings.grpc_port}"
    async with grpc.aio.insecure_channel(target, [("grpc.enable_http_proxy", 0)]) as channel:
        request = pb.UpdateProfileRequest(name=PADDING).SerializeToString()
        call = channel.unary_unary("/moonbasket.v1.Shop/UpdateProfile")(request)

        assert await call.code() == grpc.StatusCode.RESOURCE_EXHAUSTED


async def test_request_121_in_a_minute_is_refused(sandbox):
    results = [await sandbox.send_http("GET /v1/me") for _ in range(121)]

    assert [result.status for result in results] == ["200"] * 120 + ["429"]


async def test_queued_requests_leave_connections_for_another_learner(
    sandbox, create_sandbox, database, settings
):
    other_sandbox = await create_sandbox()
    async with database.begin_session() as session:
        await lock_shop_row(session, sandbox.shop_id)
        request_count = 2 * settings.database_pool_size
        queued = asyncio.gather(*(sandbox.send_http("GET /v1/me") for _ in range(request_count)))

        results = [await other_sandbox.send_http("GET /v1/me") for _ in range(3)]
    await queued

    assert [result.status for result in results] == ["200"] * 3


@pytest.mark.parametrize("language", REQUESTS)
async def test_protocols_share_rate_limit(sandbox, monkeypatch, language):
    limit = replace(gateway.REQUEST_RATE_LIMIT, max_requests=1)
    monkeypatch.setattr(gateway, "REQUEST_RATE_LIMIT", limit)
    await sandbox.send_http("GET /v1/me")

    result = await sandbox.run_text(language, REQUESTS[language])

    assert contains_code(result, "rate_limited")
    assert 0 < int(result.headers["retry-after"]) <= 60


@pytest.mark.parametrize(
    ("call", "cause"),
    [
        ({"method": "Dance"}, "has no method Dance"),
        ({"messages": ["{"]}, "line 1, column 2"),
        ({"messages": ['{"sku": 1}']}, 'no field named "sku"'),
        ({"messages": ["{}", "{}"]}, "exactly one message"),
        ({"messages": [PADDING + "x"]}, "64 KB"),
        ({"metadata": [{"name": "grpc-timeout", "value": "1"}]}, "is reserved"),
    ],
)
async def test_bridge_names_what_it_cannot_encode(sandbox, call, cause):
    body = {"method": "GetProduct", "messages": ["{}"], "metadata": [], **call}

    response = await sandbox.api.post("/v1/sandbox/grpc-calls", json=body)

    assert response.json()["code"] == "invalid_grpc_call"
    assert cause in response.json()["message"]

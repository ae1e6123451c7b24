"""The examples and challenges in content/sandboxes/, and the endpoints that serve them."""

import asyncio
import shutil

import pytest

from glowbug.content.checks import load_checked_tree
from glowbug.content.publishing import publish_release
from glowbug.content.release.build import build_release
from glowbug.content.source.files import load_file
from glowbug.content.source.tree import SANDBOX_ADAPTER
from tests.support.content import ContentDirectory
from tests.support.repository import CONTENT_DIRECTORY
from tests.support.sandbox import LANGUAGES_BY_PROTOCOL

SANDBOX_DIRECTORY = CONTENT_DIRECTORY / "sandboxes"
MAX_POLL_COUNT = 50
POLL_INTERVAL_SECONDS = 0.1
SOURCES = {
    protocol: load_file(SANDBOX_DIRECTORY / f"{protocol}.yaml", SANDBOX_ADAPTER).value
    for protocol in LANGUAGES_BY_PROTOCOL
}
CHALLENGES = [
    pytest.param(protocol, challenge, id=challenge.id)
    for protocol, source in SOURCES.items()
    for challenge in source.challenges
]


@pytest.fixture(scope="module")
def release(tmp_path_factory):
    directory = ContentDirectory(tmp_path_factory.mktemp("content")).write()
    shutil.copytree(SANDBOX_DIRECTORY, directory / "sandboxes")
    return build_release(load_checked_tree(directory))


@pytest.fixture(autouse=True)
async def _publish_sandboxes(release, database):
    async with database.begin_session() as session:
        await publish_release(session, release)


async def send_requests(sandbox, protocol, requests):
    return [await sandbox.run_text(LANGUAGES_BY_PROTOCOL[protocol], text) for text in requests]


async def get_completion_times(sandbox, protocol):
    response = await sandbox.api.get(f"/v1/sandbox/protocols/{protocol}/challenges")
    challenges = response.raise_for_status().json()["challenges"]
    return {item["id"]: item["completedAt"] for item in challenges if item["completedAt"]}


async def wait_for_completion(sandbox, protocol, challenge_id):
    """Poll, because an expired deadline is recorded after the client has stopped waiting."""
    for _ in range(MAX_POLL_COUNT):
        if challenge_id in await get_completion_times(sandbox, protocol):
            return True
        await asyncio.sleep(POLL_INTERVAL_SECONDS)
    return False


@pytest.mark.parametrize(("protocol", "challenge"), CHALLENGES)
async def test_solution_completes_challenge(sandbox, protocol, challenge):
    await send_requests(sandbox, protocol, challenge.solution)

    assert await wait_for_completion(sandbox, protocol, challenge.id)


@pytest.mark.parametrize(("protocol", "challenge"), CHALLENGES)
async def test_counterexample_leaves_challenge_open(sandbox, protocol, challenge):
    await send_requests(sandbox, protocol, challenge.counterexample)

    assert challenge.id not in await get_completion_times(sandbox, protocol)


@pytest.mark.parametrize("protocol", SOURCES)
async def test_examples_succeed_in_order(sandbox, protocol):
    guide = (await sandbox.api.get(f"/v1/sandbox/protocols/{protocol}")).json()

    results = await send_requests(
        sandbox, protocol, [item["request"] for item in guide["examples"]]
    )

    assert {result.status for result in results} <= {"200", "201", "204", "OK", "open"}
    assert not [result for result in results if '"error' in result.text]


@pytest.mark.parametrize(
    ("protocol", "name", "field_name", "field_type", "result_type"),
    [
        ("rest", "GET /v1/orders/{order_id}", "order_id", "integer in path", "Order"),
        ("graphql", "product", "id", "ID!", "Product"),
        ("grpc", "CheckStock", "request", "stream Item", "stream StockAnswer"),
        ("websocket", "unsubscribe", "channel", '"orders" or "stock"', None),
        ("soap", "GetOrder", "Id", "xs:int", "m:GetOrderResponse"),
    ],
)
async def test_reference_describes_operation(
    sandbox, protocol, name, field_name, field_type, result_type
):
    guide = (await sandbox.api.get(f"/v1/sandbox/protocols/{protocol}")).json()

    entry = next(entry for entry in guide["reference"] if entry["name"] == name)

    assert {field["name"]: field["type"] for field in entry["fields"]}[field_name] == field_type
    assert entry["resultType"] == result_type


async def test_reset_keeps_completion(sandbox):
    await sandbox.send_http("DELETE /v1/products")

    (await sandbox.api.post("/v1/sandbox/reset")).raise_for_status()

    assert (await get_completion_times(sandbox, "rest")).keys() == {"rest.wrong-method"}


async def test_repeated_solution_keeps_first_completion_time(sandbox):
    await sandbox.send_http("DELETE /v1/products")
    first_time = (await get_completion_times(sandbox, "rest"))["rest.wrong-method"]

    await sandbox.send_http("DELETE /v1/products")

    assert await get_completion_times(sandbox, "rest") == {"rest.wrong-method": first_time}


async def test_completion_belongs_to_one_account(sandbox, create_sandbox):
    await sandbox.send_http("DELETE /v1/products")

    assert await get_completion_times(await create_sandbox(), "rest") == {}

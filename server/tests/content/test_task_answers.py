"""Compares the key of each task that is solved in the sandbox with the real response."""

import pytest

from glowbug.content.checks.markdown import PARSER
from tests.support.repository import CONTENT_DIRECTORY, load_yaml

COURSES_DIRECTORY = CONTENT_DIRECTORY / "courses"


def load_task(step_id):
    (path,) = COURSES_DIRECTORY.glob(f"*/*/{step_id.partition('.')[0]}.yaml")
    steps = load_yaml(path)["steps"]
    return next(step["task"] for step in steps if step["id"] == step_id)


@pytest.mark.parametrize(
    ("step_id", "expected_template"),
    [
        ("rest-validation.run-review", '"message":"Write {} to 500 characters."'),
        ("rest-pagination.run-count", '"total_count":{}}}'),
        ("rest-access.run-review", '"code":"{}"'),
        ("rest-idempotency.run-keys", '"quantity":{},'),
        ("rest-caching.run-conditional", "HTTP {}\n"),
        ("rest-contracts.run-version", '"availability":"{}"'),
        ("graphql-variables.run-aliases", '"second":{{"stock":{}}}'),
        ("graphql-mutations.run-sequence", '"c":{{"subtotalCents":{}}}'),
        ("graphql-errors.run-code", '"code":"{}"'),
        ("graphql-authorization.run-phone", '"code":"{}"'),
        ("graphql-limits.run-cost", '"cost":{}}}'),
        ("websocket-subscriptions.run-stock", '"product_id":113,"stock":{}}}'),
        ("websocket-auth.run-twice", '"code":"{}"'),
        ("websocket-ordering.run-sequence", '"sequence":{},"order_id":6001,"status":"paid"'),
        ("websocket-reconnecting.run-replay", '"sequence":5,"order_id":6001,"status":"{}"'),
        ("websocket-clients.run-cancel", '"sequence":6,"product_id":107,"stock":{}}}'),
        ("soap-namespaces.run-undeclared", "<m:Code>{}</m:Code>"),
        ("soap-faults.run-card", "<faultcode>{}</faultcode>"),
        ("soap-xsd.run-valid", "<m:Code>{}</m:Code>"),
        ("soap-security.run-doctype", "<m:Code>{}</m:Code>"),
        ("soap-versions.run-status", "HTTP {}\n"),
        ("soap-xpath.run-sum", "<m:TotalCents>{}</m:TotalCents>"),
    ],
)
async def test_last_response_holds_accepted_answer(create_sandbox, step_id, expected_template):
    task = load_task(step_id)
    sandbox = await create_sandbox(None)

    results = [
        await sandbox.run_text(token.info.split()[0], token.content)
        for token in PARSER.parse(task["evidence"])
        if token.type == "fence"
    ]

    response_text = f"HTTP {results[-1].status}\n{results[-1].text}"
    assert expected_template.format(task["accepted"][0]) in response_text


async def test_second_graphql_page_starts_with_accepted_answer(create_sandbox):
    task = load_task("graphql-pagination.run-page")
    sandbox = await create_sandbox(None)
    (query,) = [token.content for token in PARSER.parse(task["evidence"])]
    first_page = (await sandbox.send_graphql(query)).json["data"]["products"]
    cursor = first_page["pageInfo"]["endCursor"]

    result = await sandbox.send_graphql(query.replace("first:", f'after: "{cursor}", first:'))

    assert result.json["data"]["products"]["nodes"][0]["id"] == task["accepted"][0]


@pytest.mark.parametrize(
    ("step_id", "extract_answer"),
    [
        ("grpc-status-codes.run-cancel", lambda result: result.status),
        (
            "grpc-defaults.run-stock",
            lambda result: ",".join({"product_id", "available", "stock"} - result.json.keys()),
        ),
        ("grpc-metadata.run-trailer", lambda result: result.headers["error-code"]),
        ("grpc-deadlines.run-quote", lambda result: result.json["carrier"]),
        ("grpc-streams.run-count", lambda result: str(len(result.messages))),
        ("grpc-compatibility.run-price", lambda result: str(result.json["price"])),
    ],
)
async def test_grpc_result_gives_accepted_answer(create_sandbox, step_id, extract_answer):
    task = load_task(step_id)
    sandbox = await create_sandbox(None)
    call_text = PARSER.parse(task["evidence"])[-1].content

    # grpc-deadlines.run-quote asks the learner to raise the deadline.
    result = await sandbox.send_grpc(call_text.replace("deadline: 100ms", "deadline: 5000ms"))

    assert extract_answer(result) == task["accepted"][0]


async def test_websocket_close_reason_is_accepted_answer(create_sandbox):
    task = load_task("websocket-heartbeats.run-close")
    sandbox = await create_sandbox(None)

    result = await sandbox.send_websocket(PARSER.parse(task["evidence"])[-1].content)

    assert result.status_message == task["accepted"][0]

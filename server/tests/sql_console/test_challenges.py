import pytest

from tests.support.repository import REPOSITORY, load_yaml
from tests.support.sql_console import get_last_rows, run_sql

SANDBOX = load_yaml(REPOSITORY / "content/sandboxes/sql.yaml")
SOLD_OUT_QUERY = "SELECT name FROM products WHERE stock = 0"
each_challenge = pytest.mark.parametrize(
    "challenge", SANDBOX["challenges"], ids=lambda challenge: challenge["id"]
)


@pytest.fixture(autouse=True)
async def _publish_sandbox(content, publish_content):
    content.files["sandboxes/sql.yaml"] = SANDBOX
    await publish_content()


async def list_solved_ids(client, script, scenario_id=None):
    run = await run_sql(client, script, scenario_id)
    assert run["error"] is None
    return run["completedChallengeIds"]


async def list_completed_ids(client):
    challenges = (await client.get("/v1/sql/challenges")).json()["challenges"]
    return [challenge["id"] for challenge in challenges if challenge["completedAt"]]


@each_challenge
async def test_solution_completes_only_its_challenge(client, challenge):
    assert await list_solved_ids(client, challenge["solution"][0]) == [challenge["id"]]


@each_challenge
async def test_counterexample_completes_nothing(client, challenge):
    assert await list_solved_ids(client, challenge["counterexample"][0]) == []


@each_challenge
async def test_goal_rows_as_literals_complete_nothing(client, challenge):
    rows = ", ".join(f"({', '.join(map(repr, row))})" for row in challenge["goal"]["rows"])

    assert await list_solved_ids(client, f"VALUES {rows}") == []


async def test_filter_on_the_ids_of_the_goal_rows_completes_nothing(client):
    assert (
        await list_solved_ids(client, "SELECT id FROM orders WHERE id IN (5932, 5937, 5944)") == []
    )


async def test_other_query_with_a_value_from_the_prompt_completes_the_challenge(client):
    script = """
        SELECT COUNT(DISTINCT order_id), SUM(quantity)
        FROM order_items JOIN products ON id = product_id WHERE name = 'Bed socks'
    """

    assert await list_solved_ids(client, script) == ["sql-units-ordered"]


async def test_every_example_returns_rows(client):
    examples = (await client.get("/v1/sql/examples")).json()["examples"]

    assert len(examples) == len(SANDBOX["examples"])
    for example in examples:
        assert await get_last_rows(client, example["request"])


async def test_extra_columns_and_row_order_are_ignored(client):
    script = "SELECT * FROM products WHERE stock = 0 ORDER BY id DESC"

    assert await list_solved_ids(client, script) == ["sql-sold-out"]


async def test_completion_is_listed_for_its_account_only(client, other_client):
    await list_solved_ids(client, SOLD_OUT_QUERY)

    assert await list_completed_ids(client) == ["sql-sold-out"]
    assert await list_completed_ids(other_client) == []


async def test_repeated_solution_is_not_announced_again(client):
    await list_solved_ids(client, SOLD_OUT_QUERY)

    assert await list_solved_ids(client, SOLD_OUT_QUERY) == []


async def test_rows_of_changed_data_complete_nothing(client):
    assert (
        await list_solved_ids(client, f"UPDATE products SET price_cents = 1; {SOLD_OUT_QUERY}")
        == []
    )


async def test_scenario_data_completes_nothing(client):
    assert (
        await list_solved_ids(client, "SELECT name FROM products WHERE stock <= 0", "data-audit")
        == []
    )

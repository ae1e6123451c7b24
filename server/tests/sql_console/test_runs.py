import asyncio

import pytest

from tests.support.sql_console import get_last_rows, run_sql

ENDLESS_ROWS = "WITH RECURSIVE n(x) AS (SELECT 1 UNION ALL SELECT x + 1 FROM n)"


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/v1/sql/schema"),
        ("GET", "/v1/sql/examples"),
        ("GET", "/v1/sql/challenges"),
        ("POST", "/v1/sql/runs"),
    ],
)
async def test_anonymous_caller_is_refused(anonymous_client, method, path):
    response = await anonymous_client.request(method, path, json={"script": "SELECT 1"})

    assert response.status_code == 401


async def test_schema_describes_foreign_key(client):
    tables = (await client.get("/v1/sql/schema")).json()["tables"]

    orders = next(table for table in tables if table["name"] == "orders")
    assert orders["rowCount"] == 1000
    assert orders["columns"][1]["references"] == "customers.id"


async def test_free_account_gets_columns_and_rows(client):
    run = await run_sql(client, "\nselect name, price_cents from products where id = 104")

    assert run["results"] == [
        {
            "command": "SELECT",
            "line": 2,
            "columns": ["name", "price_cents"],
            "rows": [["Camp lantern", 2499]],
            "rowCount": 1,
            "changedRowCount": 0,
        }
    ]


@pytest.mark.parametrize(
    "script",
    [
        "SELECT id FROM products WHERE name = 'Camp lantern';\n",
        "SELECT id FROM products WHERE name = \u2018Camp lantern\u2019",
        "SELECT \u201cid\u201d FROM products WHERE name = 'Camp lantern\u2019",
        "\ufeffSELECT\u00a0id\r\nFROM products WHERE name = 'Camp\u00a0lantern';;",
        "\u2014 Rosa\u2019s; query\nSELECT 105 \u2212 1 /* it's; */; -- done",
    ],
)
async def test_keyboard_substitutions_give_rows_of_clean_query(client, script):
    assert await get_last_rows(client, script) == [[104]]


async def test_text_literal_is_unchanged(client):
    assert await get_last_rows(client, "SELECT 'a;b -- \"c\" \u2014 O''Brien'") == [
        ['a;b -- "c" \u2014 O\'Brien']
    ]


async def test_script_without_statements_has_no_results(client):
    run = await run_sql(client, " -- nothing\n;")

    assert (run["results"], run["error"]) == ([], None)


async def test_long_result_is_truncated_and_counted(client):
    [result] = (await run_sql(client, "SELECT id FROM orders"))["results"]

    assert (len(result["rows"]), result["rowCount"]) == (500, 1000)


async def test_values_that_json_lacks_become_text(client):
    assert await get_last_rows(client, "SELECT x'ff', 1e999") == [["x'ff'", "inf"]]


async def test_rollback_restores_changed_rows(client):
    count = "SELECT COUNT(*) FROM shipments"

    run = await run_sql(client, f"BEGIN; DELETE FROM shipments; {count}; ROLLBACK; {count}")

    assert [result["rows"] for result in run["results"]] == [[], [], [[0]], [], [[914]]]
    assert run["results"][1]["changedRowCount"] == 914


async def test_change_does_not_outlive_run(client):
    await get_last_rows(client, "DROP TABLE shipments")

    assert await get_last_rows(client, "SELECT COUNT(*) FROM shipments") == [[914]]


async def test_table_can_be_altered(client):
    script = """
        ALTER TABLE products ADD COLUMN weight INTEGER DEFAULT 5;
        ALTER TABLE products RENAME COLUMN weight TO grams;
        SELECT grams FROM products LIMIT 1
    """

    assert await get_last_rows(client, script) == [[5]]


async def test_error_keeps_earlier_results_and_stops_script(client):
    run = await run_sql(client, "SELECT 1;\nSELECT * FROM users;\nSELECT 3")

    assert [result["rows"] for result in run["results"]] == [[[1]]]
    assert (run["error"]["code"], run["error"]["line"]) == ("unknown_table", 2)


@pytest.mark.parametrize(
    ("script", "corrected_script"),
    [
        ("SELECT * FROM prodcts", "SELECT * FROM products"),
        ("SELECT * FROM order", "SELECT * FROM orders"),
        ("SELECT nmae FROM products", "SELECT name FROM products"),
        ("SELECT price FROM products", "SELECT price_cents FROM products"),
        ("SELECT o.total FROM orders o", "SELECT o.total_cents FROM orders o"),
        ("SELECT COUTN(id) FROM orders", "SELECT COUNT(id) FROM orders"),
        ("SELCT id FROM orders", "SELECT id FROM orders"),
        ("SELECT * FORM orders", "SELECT * FROM orders"),
        ("SELECT id FORM orders", "SELECT id FROM orders"),
        ("SELECT 1 FROM orders WHER id = 1", "SELECT 1 FROM orders WHERE id = 1"),
        ("SELECT 1 FROM orders WHERE status=paid", "SELECT 1 FROM orders WHERE status='paid'"),
        ('SELECT 1 FROM orders WHERE status="paid"', "SELECT 1 FROM orders WHERE status='paid'"),
    ],
)
async def test_suggestion_corrects_script(client, script, corrected_script):
    error = (await run_sql(client, script))["error"]

    start, end = error["span"]["start"], error["span"]["end"]
    assert script[:start] + error["suggestion"] + script[end:] == corrected_script


async def test_span_counts_utf16_units(client):
    error = (await run_sql(client, "SELECT '\U0001f319', nmae FROM products"))["error"]

    assert error["span"] == {"start": 13, "end": 17}


async def test_syntax_error_points_at_failing_occurrence(client):
    error = (await run_sql(client, "SELECT id, status,, 1 FROM orders"))["error"]

    assert error["span"] == {"start": 18, "end": 19}


@pytest.mark.parametrize(
    ("script", "expected_text"),
    [
        ("SELECT id, FROM orders", "Remove the comma"),
        ("SELECT id FROM orders LIMIT 1 WHERE id = 1", "The order is SELECT"),
        ("SELECT 1 FROM orders\nSELECT 2", "semicolon"),
        ("SELECT id FROM customers WHERE name = 'Ana O'Brien'", "type two"),
        ("SELECT id FROM orders WHERE status = 'paid", "never closed"),
        ('SELECT id FROM customers WHERE name = "O\'Brien"', "'O''Brien'"),
        ("SELECT orders.id FROM orders o", "has an alias"),
        ("SELECT id FROM orders ORDER id", "followed by BY"),
        ("SELECT 5th FROM orders", "can't read 5th here"),
        ("SELECT id FROM", "stops too early"),
        ("SELECT email FROM orders", "You can find email in customers"),
        ("SELECT id FROM orders, payments", "More than one table"),
        ("SELECT status FROM orders WHERE COUNT(*) > 1", "use HAVING"),
        ("SELECT id FROM products WHERE name ILIKE 'a'", "PostgreSQL's"),
        ("SELECT created_at::date FROM orders", "CAST"),
        ("SELECT id FROM orders WHERE total_cents > $50", "Money is in cents"),
        ("INSERT INTO categories VALUES (1, 'Maps')", "must be unique"),
        ("INSERT INTO categories (id) VALUES (7)", "categories.name needs a value"),
        ("DELETE FROM categories", "points to a missing row"),
        ("ROLLBACK", "No transaction is open"),
    ],
)
async def test_error_names_cause(client, script, expected_text):
    assert expected_text in (await run_sql(client, script))["error"]["message"]


@pytest.mark.parametrize(
    ("script", "expected_code"),
    [
        ("PRAGMA hard_heap_limit = 0", "not_allowed"),
        ("SELECT randomblob(10)", "not_allowed"),
        (f"{ENDLESS_ROWS} SELECT COUNT(*) FROM n", "time_limit"),
        (f"{ENDLESS_ROWS} SELECT x, '{'a' * 9000}' || x FROM n ORDER BY 2", "memory_limit"),
        (f"SELECT '{'a' * 9000}' FROM orders", "result_limit"),
        (f"SELECT {'(' * 3000}1{' + 1)' * 1000}", "too_complex"),
    ],
    ids=["pragma", "function", "time", "memory", "output", "depth"],
)
async def test_guard_refuses_script(client, script, expected_code):
    assert (await run_sql(client, script))["error"]["code"] == expected_code


@pytest.mark.parametrize("template", ["ATTACH '{}' AS other", "VACUUM INTO '{}'"])
async def test_script_cannot_create_file(client, tmp_path, template):
    path = tmp_path / "copy.db"

    run = await run_sql(client, template.format(path))

    assert run["error"]["code"] == "not_allowed"
    assert not path.exists()


@pytest.mark.parametrize("script", ["SELECT 1;" * 51, " " * 10_001], ids=["count", "length"])
async def test_long_script_is_refused(client, script):
    response = await client.post("/v1/sql/runs", json={"script": script})

    assert (response.status_code, response.json()["code"]) == (422, "sql_script_too_long")


async def test_other_account_is_served_while_one_account_waits(app, client, other_client, user):
    async with app.state.sql_process_limiter.acquire_slot(user.id):
        waiting_runs = asyncio.gather(*(get_last_rows(client, "SELECT 1") for _ in range(5)))

        assert await get_last_rows(other_client, "SELECT 2") == [[2]]
        assert not waiting_runs.done()
    assert await waiting_runs == [[[1]]] * 5

"""Runs the lessons' SQL in the console's engine and on PostgreSQL."""

from contextlib import closing

import psycopg
import pytest
import yaml
from sqlalchemy.dialects import postgresql
from sqlalchemy.schema import AddConstraint, CreateTable

from practice_shop.sql.database import LESSON_FAULTS_SCRIPT, open_copy
from practice_shop.sql.runner import execute_statements
from practice_shop.sql.schema import metadata
from practice_shop.sql.script import split_script
from tests.support.lesson_sql import (
    LESSON_PATHS,
    fill_gaps,
    list_shown_scripts,
    load_steps,
    normalize_rows,
)
from tests.support.repository import REPOSITORY

STEPS = load_steps(LESSON_PATHS)
TASKS = {step["id"]: step["task"] for step in STEPS if "task" in step}
SCREENSHOTS = yaml.safe_load(
    (REPOSITORY / "scripts/lesson-screenshots/database_client.yaml").read_bytes()
)
SHOWN_SCRIPTS = [
    pytest.param(shown, id=step["id"])
    for step in STEPS
    for shown in list_shown_scripts(step.get("body") or step.get("task", {}).get("evidence", ""))
]

# By gap task: the row count and first row of the completed query, as its explanation states them.
GAP_RESULTS = {
    "sql-select.write-the-query": (1, ["Pillow mist", "2"]),
    "sql-where.write-the-list": (23, ["5953", "2026-09-26 09:30:57"]),
    "sql-join.find-isla": (7, ["5326", "delivered"]),
    "sql-aggregates.repair-report": (1, ["109"]),
    "sql-find-order.find-sofia": (1, ["172", "San Diego"]),
    "sql-null-traps.rewrite": (1, ["120"]),
    "sql-totals.write-the-check": (4, ["5743"]),
    "sql-orphans.write-anti-join": (4, ["5901"]),
    "sql-time-zones.chicago-day": (1, ["15"]),
    "sql-transactions.make-boundary": (1, ["5"]),
    "sql-migrations.find-the-lost": (1, ["202"]),
}
# By typed task whose answer comes from the data: a query that returns the answer.
TYPED_SOLUTIONS = {
    "sql-null-traps.count-callable": "SELECT COUNT(*) FROM customers WHERE phone <> ''",
    "sql-totals.count-them": """
        SELECT COUNT(*) FROM orders
        WHERE total_cents <> subtotal_cents - discount_cents + delivery_cents""",
    "sql-duplicates.amount-owed": """
        SELECT ROUND(SUM(extra_cents) / 100.0, 2) FROM (
            SELECT SUM(amount_cents) - MAX(amount_cents) AS extra_cents
            FROM payments WHERE status = 'captured' GROUP BY order_id
        ) AS charges""",
    "sql-orphans.other-order": """
        SELECT id FROM orders JOIN order_items ON order_id = id
        WHERE product_id = 141 AND status = 'paid' AND id <> 5998""",
    "sql-time-zones.count-moved": """
        SELECT COUNT(*) FROM orders
        WHERE created_at >= '2026-09-30' AND created_at < '2026-09-30 05:00:00'""",
    "sql-transactions.predict-stock": list_shown_scripts(
        TASKS["sql-transactions.predict-stock"]["evidence"]
    )[0].script,
    "sql-transactions.find-the-edge": "SELECT MAX(stock) FROM products WHERE stock * 100 / 30 < 15",
    "sql-migrations.count-damaged": """
        SELECT COUNT(*) FROM customers c JOIN addresses a ON a.customer_id = c.id
        WHERE a.city <> c.city OR a.zip_code <> c.zip_code""",
}


def load_lesson_data(connection):
    dialect = postgresql.dialect()
    with closing(open_copy(LESSON_FAULTS_SCRIPT)) as source:
        for table in metadata.sorted_tables:
            definition = CreateTable(table, include_foreign_key_constraints=[])
            connection.execute(str(definition.compile(dialect=dialect)))
            with connection.cursor().copy(f"COPY {table.name} FROM STDIN") as copy:
                for row in source.execute(f"SELECT * FROM {table.name}"):
                    copy.write_row(row)
            # NOT VALID enforces the key for changes and keeps the seeded orphans.
            for key in table.foreign_key_constraints:
                constraint = AddConstraint(key, isolate_from_table=False)
                connection.execute(f"{constraint.compile(dialect=dialect)} NOT VALID")


@pytest.fixture(scope="module")
def postgres(database_url):
    """A connection whose temporary schema holds the lessons' data."""
    with psycopg.connect(database_url, autocommit=True) as connection:
        connection.execute("SET search_path = pg_temp")
        load_lesson_data(connection)
        yield connection


def run_on_postgres(connection, script):
    """Return the last query's rows. Savepoints replace transactions, so no change is kept."""
    replacements = {
        "BEGIN": "SAVEPOINT script",
        "COMMIT": "RELEASE script",
        "ROLLBACK": "ROLLBACK TO script",
    }
    rows = []
    with connection.transaction(force_rollback=True):
        for statement in split_script(script):
            cursor = connection.execute(replacements.get(statement.command, statement.text))
            rows = cursor.fetchall() if cursor.description else rows
    return normalize_rows(script, rows)


async def run_in_console(script):
    """Return the last query's result, or the last statement's if there is no query."""
    [execution] = await execute_statements(split_script(script), [LESSON_FAULTS_SCRIPT])
    assert execution.failure is None
    return ([result for result in execution.results if result.columns] or execution.results)[-1]


@pytest.fixture
def get_rows(postgres):
    """Return a function that runs a script on each database that it is written for."""

    async def get(script):
        if script.startswith("-- PostgreSQL"):
            return run_on_postgres(postgres, script)
        rows = normalize_rows(script, (await run_in_console(script)).rows)
        if not script.startswith("-- Console"):
            assert run_on_postgres(postgres, script) == rows
        return rows

    return get


@pytest.mark.parametrize("shown", SHOWN_SCRIPTS)
async def test_block_gives_shown_rows_on_both_databases(get_rows, shown):
    rows = await get_rows(shown.script)

    assert shown.rows is None or rows == normalize_rows(shown.script, shown.rows)


@pytest.mark.parametrize("entry", SCREENSHOTS, ids=lambda entry: entry["file"])
async def test_screenshot_shows_real_result(get_rows, entry):
    script = entry["script"]

    if "rows" in entry:
        assert await get_rows(script) == normalize_rows(script, entry["rows"])
    else:
        assert (await run_in_console(script)).changed_row_count == entry["changed_row_count"]


@pytest.mark.parametrize("task_id", GAP_RESULTS)
async def test_every_accepted_gap_answer_gives_stated_result(get_rows, task_id):
    task = TASKS[task_id]
    scripts = {
        fill_gaps(task, {gap["id"]: answer}) for gap in task["gaps"] for answer in gap["accepted"]
    }

    for script in scripts:
        rows = await get_rows(script)
        assert (len(rows), rows[0]) == GAP_RESULTS[task_id], script


@pytest.mark.parametrize("task_id", TYPED_SOLUTIONS)
async def test_typed_answer_comes_from_data(get_rows, task_id):
    assert await get_rows(TYPED_SOLUTIONS[task_id]) == [[TASKS[task_id]["accepted"][0]]]

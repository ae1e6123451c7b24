"""Runs the shipped SQL and shell drills on their evidence, and the cheat sheets' SQL."""

import re
import sqlite3
import subprocess
from contextlib import closing

import pytest

from glowbug.content.source.files import load_file
from glowbug.content.source.tree import CHEAT_SHEET_ADAPTER, DRILL_ADAPTER
from practice_shop.sql.database import open_copy
from tests.support.repository import CONTENT_DIRECTORY

FENCE_PATTERN = re.compile(r"```\w+\n(.*?)```", re.DOTALL)
NAMED_TABLE_PATTERN = re.compile(r"^`(\w+)`\n\n((?:\|.*\n?)+)", re.MULTILINE)

SQL_DRILL = load_file(CONTENT_DIRECTORY / "drills/sql-rows.yaml", DRILL_ADAPTER).value
SHELL_DRILL = load_file(CONTENT_DIRECTORY / "drills/shell-output.yaml", DRILL_ADAPTER).value
SQL_SNIPPETS = [
    snippet
    for path in sorted(CONTENT_DIRECTORY.glob("cheat-sheets/*.yaml"))
    for section in load_file(path, CHEAT_SHEET_ADAPTER).value.sections
    for snippet in section.snippets
    if snippet.language == "sql"
]


def extract_code(markdown):
    return FENCE_PATTERN.search(markdown)[1]


def create_tables(connection, markdown):
    for name, table in NAMED_TABLE_PATTERN.findall(markdown):
        header, _, *rows = [line.strip("| ").split(" | ") for line in table.splitlines()]
        # NUMERIC affinity stores digits as numbers and anything else as text.
        connection.execute(f"CREATE TABLE {name} ({' NUMERIC, '.join(header)} NUMERIC)")
        connection.executemany(
            f"INSERT INTO {name} VALUES ({', '.join('?' * len(header))})",
            [[None if cell == "NULL" else cell for cell in row] for row in rows],
        )


@pytest.mark.parametrize("item", SQL_DRILL.items)
def test_query_gives_the_answer(item):
    with closing(sqlite3.connect(":memory:")) as connection:
        create_tables(connection, f"{item.evidence}\n\n{SQL_DRILL.evidence}")

        rows = connection.execute(extract_code(item.evidence)).fetchall()

    # An item with a prompt of its own asks for the value, and any other for the row count.
    assert str(rows[0][0] if item.prompt else len(rows)) == item.answer


@pytest.mark.parametrize("item", SHELL_DRILL.items)
def test_command_gives_the_answer(item, tmp_path):
    (tmp_path / "app.log").write_text(extract_code(SHELL_DRILL.evidence))

    process = subprocess.run(
        ["bash", "-c", extract_code(item.evidence)], cwd=tmp_path, capture_output=True, text=True
    )

    # An item with a prompt of its own asks for the output, and any other for the line count.
    output = process.stdout.strip() if item.prompt else str(len(process.stdout.splitlines()))
    assert (output, process.stderr) == (item.answer, "")


@pytest.mark.parametrize("snippet", SQL_SNIPPETS, ids=lambda snippet: snippet.label)
def test_sql_snippet_runs_on_the_shop_and_changes_nothing(snippet):
    with closing(open_copy("")) as connection:
        original_data = connection.serialize()

        connection.executescript(snippet.code)

        assert connection.serialize() == original_data

"""The process that executes untrusted SQL. It imports only the standard library.

stdin holds a JSON request on one line, then the database image. stdout gets a JSON list with one
execution per setup script.
"""

import json
import math
import re
import signal
import sqlite3
import sys
from contextlib import closing
from itertools import islice

MAX_CPU_SECONDS = 1
MAX_HEAP_BYTES = 64 * 1024 * 1024
MAX_PAGE_COUNT = 4096
MAX_RETURNED_ROWS = 500
MAX_OUTPUT_CHARACTERS = 1_000_000

LIMITS = {
    sqlite3.SQLITE_LIMIT_LENGTH: 100_000,
    sqlite3.SQLITE_LIMIT_COLUMN: 100,
    sqlite3.SQLITE_LIMIT_EXPR_DEPTH: 100,
    sqlite3.SQLITE_LIMIT_LIKE_PATTERN_LENGTH: 200,
    sqlite3.SQLITE_LIMIT_ATTACHED: 0,
}
DENIED_ACTIONS = {
    sqlite3.SQLITE_ATTACH,
    sqlite3.SQLITE_DETACH,
    sqlite3.SQLITE_PRAGMA,
    sqlite3.SQLITE_CREATE_VTABLE,
    sqlite3.SQLITE_CREATE_TRIGGER,
    sqlite3.SQLITE_CREATE_TEMP_TRIGGER,
}
# fmt: off
ALLOWED_FUNCTIONS = {
    "abs", "avg", "ceil", "ceiling", "char", "coalesce", "concat", "concat_ws", "count",
    "cume_dist", "current_date", "current_time", "current_timestamp", "date", "datetime",
    "dense_rank", "first_value", "floor", "format", "glob", "group_concat", "hex", "ifnull", "iif",
    "instr", "julianday", "lag", "last_value", "lead", "length", "like", "lower", "ltrim", "max",
    "min", "mod", "nth_value", "ntile", "nullif", "percent_rank", "power", "printf", "quote",
    "random", "rank", "replace", "round", "row_number", "rtrim", "sign", "sqrt", "strftime",
    "string_agg", "substr", "substring", "sum", "time", "total", "trim", "typeof", "unicode",
    "unixepoch", "upper",
}
# ALTER TABLE calls these. SQLite does not let a statement name them.
INTERNAL_FUNCTIONS = {
    "sqlite_drop_column", "sqlite_rename_column", "sqlite_rename_quotefix", "sqlite_rename_table",
    "sqlite_rename_test",
}
# fmt: on


def authorize_action(action: int, _: str | None, name: str | None, *__: str | None) -> int:
    if action == sqlite3.SQLITE_FUNCTION:
        is_allowed = name in ALLOWED_FUNCTIONS or name in INTERNAL_FUNCTIONS
    else:
        is_allowed = action not in DENIED_ACTIONS
    return sqlite3.SQLITE_OK if is_allowed else sqlite3.SQLITE_DENY


def open_guarded_copy(image: bytes, setup_script: str) -> sqlite3.Connection:
    connection = sqlite3.connect(":memory:", isolation_level=None)
    connection.deserialize(image)
    # Foreign keys are enabled after the setup, which seeds orphan rows.
    connection.executescript(f"""
        {setup_script};
        PRAGMA foreign_keys = ON;
        PRAGMA temp_store = MEMORY;
        PRAGMA max_page_count = {MAX_PAGE_COUNT};
        PRAGMA hard_heap_limit = {MAX_HEAP_BYTES};
    """)
    for category, limit in LIMITS.items():
        connection.setlimit(category, limit)
    connection.set_authorizer(authorize_action)
    return connection


def convert_cell(value: object) -> object:
    """Represent the values that JSON lacks as text."""
    if isinstance(value, bytes):
        return f"x'{value.hex()}'"
    return str(value) if isinstance(value, float) and math.isinf(value) else value


class StatementRunner:
    """Runs one script on one copy, and limits the size of its output."""

    def __init__(self, connection: sqlite3.Connection) -> None:
        self.connection = connection
        self.output_size = 0

    def run_statements(self, statements: list[str]) -> dict[str, object]:
        results: list[dict[str, object]] = []
        failure = None
        for statement in statements:
            try:
                results.append(self._run_statement(statement))
            except (sqlite3.Error, MemoryError, UnicodeError) as error:
                message = "out of memory" if isinstance(error, MemoryError) else str(error)
                failure = {"message": message, "offset": self._locate_error(statement, message)}
                break
        return {"results": results, "failure": failure}

    def _run_statement(self, statement: str) -> dict[str, object]:
        previous_change_count = self.connection.total_changes
        cursor = self.connection.execute(statement)
        rows = []
        for row in islice(cursor, MAX_RETURNED_ROWS):
            rows.append([convert_cell(value) for value in row])
            self.output_size += len(repr(row))
            if self.output_size > MAX_OUTPUT_CHARACTERS:
                raise sqlite3.DataError("result too big")
        row_count = len(rows) + sum(1 for _ in cursor)
        return {
            "columns": [column[0] for column in cursor.description or ()],
            "rows": rows,
            "row_count": row_count,
            "changed_row_count": self.connection.total_changes - previous_change_count,
        }

    def _locate_error(self, statement: str, message: str) -> int | None:
        """Return a syntax error's offset: the shortest prefix that fails alike ends with it."""
        syntax_error = re.fullmatch(r'near "(.+)": syntax error', message, re.DOTALL)
        if syntax_error is None:
            return None
        token = re.escape(syntax_error[1])
        for match in re.finditer(rf"\b{token}\b" if token.isalnum() else token, statement):
            try:
                self.connection.execute(f"EXPLAIN {statement[: match.end()]}")
            except sqlite3.Error as error:
                if str(error) == message:
                    return match.start()
        return None


def main() -> None:
    request = json.loads(sys.stdin.buffer.readline())
    image = sys.stdin.buffer.read()
    executions = []
    for setup_script in request["setup_scripts"]:
        # SIGPROF's default action ends the process, even inside a single long SQLite call.
        signal.setitimer(signal.ITIMER_PROF, MAX_CPU_SECONDS)
        with closing(open_guarded_copy(image, setup_script)) as connection:
            executions.append(StatementRunner(connection).run_statements(request["statements"]))
    signal.setitimer(signal.ITIMER_PROF, 0)
    sys.stdout.write(json.dumps(executions))


if __name__ == "__main__":
    main()

"""Requests and responses of the SQL console."""

from pydantic import Field

from glowbug.content.schemas.sandboxes import SandboxExample
from glowbug.core.schemas import Schema
from glowbug.core.text import StorableText
from practice_shop.sql.runner import Cell


class SqlColumn(Schema):
    name: str
    type: str = Field(description="INTEGER, TEXT, BOOLEAN, DATE or DATETIME.")
    description: str | None
    is_nullable: bool
    is_primary_key: bool
    references: str | None = Field(description="A foreign key's target, as `table.column`.")


class SqlTable(Schema):
    name: str
    description: str
    row_count: int = Field(description="Without a scenario.")
    columns: list[SqlColumn]


class SqlSchema(Schema):
    tables: list[SqlTable]


class SqlExampleList(Schema):
    examples: list[SandboxExample]


class RunSqlRequest(Schema):
    script: StorableText = Field(description="Statements separated by semicolons, as typed.")
    scenario_id: StorableText | None = Field(
        default=None,
        description="A scenario whose `protocol` is `sql`. Without one, the data is that of the "
        "lessons and challenges.",
    )


class SqlStatementResult(Schema):
    command: str = Field(description="The statement's first word in upper case.")
    line: int = Field(description="Where the statement starts, from 1.")
    columns: list[str] = Field(description="Empty unless the statement is a query.")
    rows: list[list[Cell]] = Field(description="The first 500 rows.")
    row_count: int = Field(description="Includes the rows that were left out.")
    changed_row_count: int


class SqlErrorSpan(Schema):
    """A range of the script, in UTF-16 code units."""

    start: int
    end: int


class SqlError(Schema):
    code: str
    message: str = Field(description="An explanation to show to the learner.")
    database_message: str
    line: int | None = Field(description="From 1. Null when the script as a whole was stopped.")
    span: SqlErrorSpan | None
    suggestion: str | None = Field(description="A replacement for the text in `span`.")


class SqlRun(Schema):
    results: list[SqlStatementResult] = Field(description="One per statement before `error`.")
    error: SqlError | None
    duration_ms: int
    completed_challenge_ids: list[str] = Field(
        description="Those that this run was first to solve."
    )

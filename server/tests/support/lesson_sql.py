"""Finds the SQL that content/ shows, with the results that it claims."""

import re
from dataclasses import dataclass

from glowbug.content.checks.markdown import PARSER
from tests.support.repository import REPOSITORY, load_yaml

LESSON_PATHS = sorted(
    path
    for path in REPOSITORY.glob("content/courses/*/*/*.yaml")
    if path.stem not in ("module", "exam")
)


@dataclass(frozen=True)
class ShownScript:
    script: str
    rows: list[list[str]] | None = None
    """None if no result is shown."""


def format_cell(value):
    return "NULL" if value is None else str(value)


def normalize_rows(script, rows):
    """Format the cells, and sort the rows unless `script` defines their order."""
    formatted_rows = [[format_cell(value) for value in row] for row in rows]
    return formatted_rows if "ORDER BY" in script else sorted(formatted_rows)


def read_table(tokens):
    rows = []
    for token in tokens:
        if token.type == "table_close":
            break
        if token.type == "tr_open":
            rows.append([])
        elif token.type == "inline":
            rows[-1].append(token.content.strip("="))
    return rows


def list_shown_scripts(markdown):
    """Return each runnable block, with the table or the words "No rows." that follow it."""
    tokens = PARSER.parse(markdown) if "```sql" in markdown else []
    scripts = []
    for index, token in enumerate(tokens):
        is_for_postgres = token.info == "sql" and token.content.startswith("-- PostgreSQL")
        if token.info != "sql run" and not is_for_postgres:
            continue
        following = tokens[index + 1 :]
        if following and following[0].type == "table_open":
            scripts.append(ShownScript(token.content, read_table(following)[1:]))
        elif len(following) > 1 and following[1].content == "No rows.":
            scripts.append(ShownScript(token.content, rows=[]))
        else:
            scripts.append(ShownScript(token.content))
    return scripts


def load_steps(paths):
    return [step for path in paths for step in load_yaml(path)["steps"]]


def fill_gaps(task, answers_by_gap):
    """Return a gap task's text, with its first accepted answer where none is given."""
    answers = {gap["id"]: gap["accepted"][0] for gap in task["gaps"]} | answers_by_gap
    return re.sub(r"\{\{(.+?)\}\}", lambda mark: answers[mark[1]], task["text"])

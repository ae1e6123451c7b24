"""Turns SQLite's error messages into explanations for a beginner."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from difflib import get_close_matches

from practice_shop.sql.runner import TIMEOUT_MESSAGE, Failure
from practice_shop.sql.schema import metadata
from practice_shop.sql.script import Statement
from practice_shop.sql.worker import ALLOWED_FUNCTIONS

# fmt: off
KEYWORDS = (
    "SELECT", "DISTINCT", "FROM", "WHERE", "JOIN", "LEFT", "INNER", "GROUP", "HAVING", "ORDER",
    "LIMIT", "BETWEEN", "LIKE", "NULL", "DESC", "INSERT", "INTO", "VALUES", "UPDATE", "DELETE",
    "BEGIN", "COMMIT", "ROLLBACK", "EXISTS", "EXCEPT", "UNION", "AND",
)
# fmt: on
CLAUSE_ORDER = "The order is SELECT, FROM, JOIN, WHERE, GROUP BY, HAVING, ORDER BY, LIMIT."
UNCLOSED_QUOTE = (
    "A quote is opened and never closed. For an apostrophe inside text, type two: 'O''Brien'."
)
DIALECT_ADVICE = {
    r"\bILIKE\b": "ILIKE is PostgreSQL's. Here, LIKE already ignores the case of A to Z.",
    r"::": ":: is PostgreSQL's. Here, write CAST(value AS type).",
    r"\bSELECT\s+TOP\b": "TOP is SQL Server's. Here, end the query with LIMIT and a number.",
    r"\bINTERVAL\b|\bAT\s+TIME\s+ZONE\b": (
        "That is PostgreSQL's way to move a time. Here, write datetime(created_at, '-5 hours')."
    ),
    r"^(SHOW|DESCRIBE)\b": "The list of tables and their columns is in the schema browser.",
}

# Each entry is a pattern for SQLite's message, the error code and a template of its groups.
MESSAGE_RULES = (
    (
        TIMEOUT_MESSAGE,
        "time_limit",
        "This ran for more than 1 second, so it was stopped. Check that every JOIN has an ON.",
    ),
    (
        r"out of memory|database or disk is full",
        "memory_limit",
        "This needs more memory than the console's 64 MB allows. Work with fewer rows.",
    ),
    (
        r"result too big|string or blob too big|too many columns",
        "result_limit",
        "The result is too large to show. Ask for fewer rows, fewer columns or shorter values.",
    ),
    (
        r"Expression tree is too large|parser stack overflow|Recursion limit|too many terms",
        "too_complex",
        "This statement is nested too deeply. Split it into smaller ones.",
    ),
    (
        r"not authorized|authorization denied|too many attached",
        "not_allowed",
        "The console doesn't allow this. You can read, add, change and delete the shop's data.",
    ),
    (
        r"unrecognized token: \"'",
        "unclosed_quote",
        UNCLOSED_QUOTE,
    ),
    (
        r"(?s)unrecognized token: \"(.{1,40}).*\"",
        "syntax_error",
        "SQL can't read {0} here. Text and dates go between single quotes.",
    ),
    (
        r"incomplete input",
        "incomplete_statement",
        "The statement stops too early. Look for a missing name, value or closing parenthesis.",
    ),
    (
        r"ambiguous column name: (.+)",
        "ambiguous_column",
        "More than one table here has a column called {0}. "
        "Put the table's name or alias and a dot before it.",
    ),
    (
        r"misuse of aggregate",
        "misplaced_aggregate",
        "COUNT, SUM and the other aggregates can't go here. To filter on one, use HAVING after "
        "GROUP BY.",
    ),
    (
        r"UNIQUE constraint failed: (.+)",
        "constraint_failed",
        "Another row already has this value in {0}, which must be unique.",
    ),
    (
        r"NOT NULL constraint failed: (.+)",
        "constraint_failed",
        "{0} needs a value. It can't be left out or be NULL.",
    ),
    (
        r"FOREIGN KEY constraint failed",
        "constraint_failed",
        "This would leave a row that points to a missing row. Add parents before their children, "
        "and delete children before their parents.",
    ),
    (
        r"cannot (?:rollback|commit) - no transaction",
        "transaction_state",
        "No transaction is open. Put BEGIN; first, in the same script.",
    ),
    (
        r"cannot start a transaction",
        "transaction_state",
        "A transaction is already open. End it with COMMIT or ROLLBACK before the next BEGIN.",
    ),
    (
        r"Incorrect number of bindings",
        "syntax_error",
        "Replace each $, ?, : or @ placeholder with a value. Money is in cents: $50 is 5000.",
    ),
)


@dataclass(frozen=True)
class Diagnosis:
    code: str
    message: str
    span: tuple[int, int] | None = None
    """The start and end of the faulty text in the statement."""

    suggestion: str | None = None
    """A replacement for the text in `span`."""


def diagnose_failure(failure: Failure, statement: Statement) -> Diagnosis:
    text = statement.text
    if re.search("syntax error|unrecognized token", failure.message):
        for pattern, advice in DIALECT_ADVICE.items():
            if match := re.search(pattern, mask_literals(text), re.IGNORECASE):
                return Diagnosis("other_dialect", advice, match.span())
    if match := re.match(r"no such table: (?:main\.)?(.+)", failure.message):
        return diagnose_name("table", match[1], metadata.tables, text)
    if match := re.match(r"no such function: (.+)", failure.message):
        return diagnose_name("function", match[1], map(str.upper, ALLOWED_FUNCTIONS), text)
    if match := re.search(r"(?:no such column:|has no column named) (.+)", failure.message):
        return diagnose_column(match[1], text)
    if match := re.fullmatch(r'near "(.+)": syntax error', failure.message, re.DOTALL):
        return diagnose_syntax(match[1], failure.offset or 0, text)
    for pattern, code, template in MESSAGE_RULES:
        if match := re.match(pattern, failure.message):
            return Diagnosis(code, template.format(*match.groups()))
    return Diagnosis("sql_error", f"The database refused this statement: {failure.message}.")


def find_similar_name(name: str, candidates: Iterable[str], cutoff: float = 0.7) -> str | None:
    """Return the closest candidate, or else one that extends `name`, as price_cents does price."""
    names = {candidate.lower(): candidate for candidate in sorted(candidates)}
    matches = get_close_matches(name.lower(), names, n=1, cutoff=cutoff) or [
        key for key in names if key.startswith(f"{name.lower()}_")
    ]
    return names[matches[0]] if matches and matches[0] != name.lower() else None


def mask_literals(text: str) -> str:
    return re.sub(r"'[^']*'", lambda literal: " " * len(literal[0]), text)


def find_span(name: str, text: str) -> tuple[int, int] | None:
    """Locate `name` outside text literals."""
    match = re.search(rf"(?<!\w){re.escape(name)}(?!\w)", mask_literals(text), re.IGNORECASE)
    return match.span() if match else None


def diagnose_name(kind: str, name: str, candidates: Iterable[str], text: str) -> Diagnosis:
    suggestion = find_similar_name(name, candidates)
    message = f"There is no {kind} called {name} here."
    if suggestion:
        message += f" Did you mean {suggestion}?"
    return Diagnosis(f"unknown_{kind}", message, find_span(name, text), suggestion)


def diagnose_column(name: str, text: str) -> Diagnosis:
    qualifier, _, column = name.rpartition(".")
    span = find_span(f"`{name}`", text) or find_span(name, text)
    tables = [table for table in metadata.tables.values() if find_span(table.name, text)]
    if not qualifier and span and re.search(r"(=|<>|\bLIKE)\s*$", text[: span[0]], re.IGNORECASE):
        literal = "'" + name.replace("'", "''") + "'"
        message = f"SQL read {name} as a column's name. Text goes in single quotes: {literal}."
        return Diagnosis("unquoted_text", message, span, literal)
    if any(table.name == qualifier.lower() and column.lower() in table.c for table in tables):
        message = f"If {qualifier} has an alias here, write that before .{column} instead."
        return Diagnosis("unknown_column", message, span)
    prefix = f"{qualifier}." if qualifier else ""
    if not any(column.lower() in table.columns for table in tables):
        candidates = [prefix + item.name for table in tables for item in table.columns]
        diagnosis = diagnose_name("column", name, candidates, text)
        if diagnosis.suggestion:
            return diagnosis
    message = f"There is no column called {name} here."
    table_names = [table.name for table in metadata.tables.values() if column.lower() in table.c]
    if table_names:
        message += (
            f" You can find {column} in {', '.join(table_names)}. Check FROM and your aliases."
        )
    return Diagnosis("unknown_column", message, span)


def diagnose_syntax(token: str, offset: int, text: str) -> Diagnosis:
    span = (offset, offset + len(token))
    if text.count("'") % 2:
        return Diagnosis("unclosed_quote", UNCLOSED_QUOTE, span)
    if token.upper() == "ORDER" and re.search(r"\b(FROM|JOIN)\s+$", text[:offset], re.IGNORECASE):
        return diagnose_name("table", token, metadata.tables, text)
    # A misspelled keyword is often read as an alias, so the parser fails one word later.
    for word in reversed(list(re.finditer(r"\w+", text[: span[1]]))[-2:]):
        is_known = word[0].upper() in KEYWORDS or word[0].lower() in metadata.tables
        if not is_known and (keyword := find_similar_name(word[0], KEYWORDS, cutoff=0.75)):
            message = f"SQL doesn't know the word {word[0]}. Did you mean {keyword}?"
            return Diagnosis("syntax_error", message, word.span(), keyword)
    if text[:offset].rstrip().endswith(","):
        advice = "Remove the comma before it."
    elif re.search(r"\b(GROUP|ORDER)\s+$", text[:offset], re.IGNORECASE):
        advice = "GROUP and ORDER are always followed by BY."
    elif token.upper() in ("SELECT", "INSERT", "UPDATE", "DELETE", "COMMIT", "ROLLBACK"):
        advice = "End the statement before it with a semicolon."
    elif token.upper() in ("FROM", "JOIN", "WHERE", "GROUP", "HAVING", "ORDER", "LIMIT"):
        advice = CLAUSE_ORDER
    else:
        advice = (
            "Look just before it for a missing comma or word, or for text without single quotes."
        )
    return Diagnosis("syntax_error", f"SQL didn't expect {token} here. {advice}", span)

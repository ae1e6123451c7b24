"""Errors of the SQL console. A fault in the learner's SQL is a result, not one of these."""

from glowbug.core.errors import ApiError

MAX_SCRIPT_CHARACTERS = 10_000
MAX_STATEMENT_COUNT = 50


class ScriptTooLongError(ApiError):
    status_code = 422
    code = "sql_script_too_long"
    message = (
        f"script exceeds {MAX_SCRIPT_CHARACTERS} characters or {MAX_STATEMENT_COUNT} statements."
    )

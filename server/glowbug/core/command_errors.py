"""One-line messages for the failures that every operator command shares."""

from typing import Any

import psycopg
import typer
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError
from typer.core import TyperGroup

from glowbug.core.error_handlers import is_database_unavailable
from glowbug.core.errors import format_validation_errors
from glowbug.core.settings import DatabaseSettings

UNDEFINED_TABLE_SQLSTATE = "42P01"
UNDEFINED_COLUMN_SQLSTATE = "42703"


def describe_command_error(error: Exception) -> str | None:
    """Return None for an error that the operator cannot fix, which keeps its traceback."""
    if isinstance(error, ValidationError) and error.title == DatabaseSettings.__name__:
        return f"Set DATABASE_URL. {format_validation_errors(error.errors())}"
    if isinstance(error, OSError) and error.filename:
        return str(error)
    driver_error = error.orig if isinstance(error, DBAPIError) else error
    # Migrations connect with psycopg, whose connection errors have no SQLSTATE.
    if is_database_unavailable(error) or isinstance(driver_error, psycopg.OperationalError):
        return f"Cannot use the database at DATABASE_URL: {driver_error}"
    sqlstate = getattr(driver_error, "sqlstate", None)
    if sqlstate in (UNDEFINED_TABLE_SQLSTATE, UNDEFINED_COLUMN_SQLSTATE):
        return f"Run `glowbug db migrate` first: {driver_error}"
    return None


class ErrorReportingGroup(TyperGroup):
    def invoke(self, context: Any) -> Any:  # noqa: ANN401 - the signature of the base class
        try:
            return super().invoke(context)
        except Exception as error:
            if (message := describe_command_error(error)) is None:
                raise
            typer.echo(message, err=True)
            raise typer.Exit(1) from error

"""The operator CLI. Commands that use the database read DATABASE_URL."""

from pathlib import Path
from typing import Annotated

import typer

from glowbug.billing.cli import plans_cli
from glowbug.career.cli import career_cli
from glowbug.certificates.cli import certificates_cli
from glowbug.content.cli import cli as content_cli
from glowbug.core.command_errors import ErrorReportingGroup
from glowbug.core.migrations import migrate_database
from glowbug.core.settings import DatabaseSettings
from glowbug.helper.cli import helper_cli
from glowbug.openapi import OPENAPI_PATH, render_openapi_document
from glowbug.problem_reports.cli import problems_cli

cli = typer.Typer(
    cls=ErrorReportingGroup,
    help="Operate a Glowbug server.",
    no_args_is_help=True,
    pretty_exceptions_enable=False,
)
database_cli = typer.Typer(help="Manage the database.", no_args_is_help=True)

cli.add_typer(certificates_cli, name="certificates")
cli.add_typer(career_cli, name="career")
cli.add_typer(content_cli, name="content")
cli.add_typer(database_cli, name="db")
cli.add_typer(helper_cli, name="helper")
cli.add_typer(plans_cli, name="plans")
cli.add_typer(problems_cli, name="problems")


@database_cli.command("migrate")
def apply_migrations() -> None:
    """Apply all pending migrations."""
    migrate_database(DatabaseSettings().database_url)
    typer.echo("The database schema is up to date.")


@cli.command("openapi")
def write_openapi_document(
    output_path: Annotated[Path, typer.Option("--output", show_default=False)] = OPENAPI_PATH,
) -> None:
    """Write the OpenAPI document, by default to server/openapi.json."""
    output_path.write_text(render_openapi_document(), encoding="utf-8")

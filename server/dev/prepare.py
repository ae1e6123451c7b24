"""Prepares the database at DATABASE_URL: `python -m dev.prepare`, run from server/."""

import asyncio
from pathlib import Path
from typing import Annotated

import psycopg
import typer

from dev.databases import create_database_if_missing, drop_database
from dev.logins import PASSWORD, get_login_email, seed_logins
from dev.settings import DevSettings
from glowbug.accounts.plans import Plan
from glowbug.content.checks import load_checked_tree
from glowbug.content.publishing import publish_release
from glowbug.content.release.build import build_release
from glowbug.content.source.errors import InvalidContentError
from glowbug.core.database import open_session
from glowbug.core.migrations import migrate_database

CONTENT_DIRECTORY = Path(__file__).parents[2] / "content"


async def populate_database(settings: DevSettings) -> None:
    release = build_release(load_checked_tree(CONTENT_DIRECTORY))
    async with open_session(settings) as session:
        # Drafts are renamed and deleted freely in development.
        await publish_release(session, release, allow_removal=True)
        await seed_logins(session)


def prepare_database(
    recreate: Annotated[bool, typer.Option("--recreate", help="Drop the database first.")] = False,
) -> None:
    """Create the database if it is missing, migrate it, publish content/ and seed the logins."""
    settings = DevSettings()
    try:
        if recreate:
            drop_database(settings.database_url)
        create_database_if_missing(settings.database_url)
    except psycopg.OperationalError as error:
        typer.echo(
            f"Cannot connect to PostgreSQL: {error}\n"
            "Start a PostgreSQL server, or set DATABASE_URL to the address of one.",
            err=True,
        )
        raise typer.Exit(1) from error
    migrate_database(settings.database_url)
    try:
        asyncio.run(populate_database(settings))
    except InvalidContentError as error:
        typer.echo(error, err=True)
        raise typer.Exit(1) from error
    typer.echo(f"Logins: {', '.join(map(get_login_email, Plan))} (password: {PASSWORD})")


if __name__ == "__main__":
    typer.run(prepare_database)

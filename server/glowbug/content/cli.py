"""The `glowbug content` commands."""

import asyncio
import json
from collections.abc import Awaitable, Callable
from pathlib import Path
from typing import Annotated, NoReturn, TypeVar

import typer
from sqlalchemy.ext.asyncio import AsyncSession

from glowbug.content.checks import load_checked_tree
from glowbug.content.errors import ReleaseRefusedError
from glowbug.content.publishing import list_releases, publish_release, roll_back_release
from glowbug.content.release.build import build_release
from glowbug.content.source.counts import count_items
from glowbug.content.source.errors import InvalidContentError
from glowbug.content.source.tree import SourceTree
from glowbug.core.database import open_session
from glowbug.core.settings import DatabaseSettings

ResultT = TypeVar("ResultT")

DEFAULT_DIRECTORY = Path("content")
MAX_RELEASE_ID = 2**31 - 1
DirectoryArgument = Annotated[
    Path, typer.Argument(exists=True, file_okay=False, help="The content directory.")
]

cli = typer.Typer(help="Check and publish course content.", no_args_is_help=True)


@cli.command("check")
def check_directory(
    directory: DirectoryArgument = DEFAULT_DIRECTORY,
    as_json: Annotated[bool, typer.Option("--json", help="Print the counts as JSON.")] = False,
) -> None:
    """Validate the content files and print how many items they hold."""
    counts = count_items(_load_tree(directory))
    lines = (f"{name}: {count}" for name, count in counts.items())
    typer.echo(json.dumps(counts) if as_json else "\n".join(lines))


@cli.command("publish")
def publish_directory(
    directory: DirectoryArgument = DEFAULT_DIRECTORY,
    allow_removal: Annotated[
        bool,
        typer.Option("--allow-removal", help="Let published IDs disappear. For previews only."),
    ] = False,
) -> None:
    """Validate the content files and make them the current release."""
    release = build_release(_load_tree(directory))
    stored = _run_transaction(
        lambda session: publish_release(session, release, allow_removal=allow_removal)
    )
    typer.echo(f"Release {stored.id} ({stored.version}) is current.")


@cli.command("rollback")
def restore_release(
    release_id: Annotated[
        int | None,
        typer.Argument(
            min=1, max=MAX_RELEASE_ID, help="By default, the release that the current one replaced."
        ),
    ] = None,
) -> None:
    """Make an earlier release current again."""
    stored = _run_transaction(lambda session: roll_back_release(session, release_id))
    typer.echo(f"Release {stored.id} ({stored.version}) is current.")


@cli.command("releases")
def print_releases() -> None:
    """List the releases, oldest first."""
    for release in _run_transaction(list_releases):
        marker = "  current" if release.is_current else ""
        published_at = f"{release.published_at:%Y-%m-%d %H:%M %Z}"
        typer.echo(f"{release.id}  {release.version}  {published_at}{marker}")


def _load_tree(directory: Path) -> SourceTree:
    try:
        return load_checked_tree(directory)
    except InvalidContentError as error:
        _exit_with_error(str(error))


def _run_transaction(operation: Callable[[AsyncSession], Awaitable[ResultT]]) -> ResultT:
    async def run_operation() -> ResultT:
        async with open_session(DatabaseSettings()) as session:
            return await operation(session)

    try:
        return asyncio.run(run_operation())
    except ReleaseRefusedError as error:
        _exit_with_error(str(error))


def _exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(1)

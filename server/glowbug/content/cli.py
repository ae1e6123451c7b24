"""The `glowbug content` commands."""

import json
from pathlib import Path
from typing import Annotated

import typer

from glowbug.content.checks import load_checked_tree
from glowbug.content.source.counts import count_items
from glowbug.content.source.errors import InvalidContentError

cli = typer.Typer(help="Check and publish course content.", no_args_is_help=True)

DEFAULT_DIRECTORY = Path("content")
DirectoryArgument = Annotated[
    Path, typer.Argument(exists=True, file_okay=False, help="The content directory.")
]


@cli.command("check")
def check_directory(
    directory: DirectoryArgument = DEFAULT_DIRECTORY,
    as_json: Annotated[bool, typer.Option("--json", help="Print the counts as JSON.")] = False,
) -> None:
    """Validate the content files and print how many items they hold."""
    try:
        counts = count_items(load_checked_tree(directory))
    except InvalidContentError as error:
        typer.echo(error, err=True)
        raise typer.Exit(1) from error
    lines = (f"{name}: {count}" for name, count in counts.items())
    typer.echo(json.dumps(counts) if as_json else "\n".join(lines))

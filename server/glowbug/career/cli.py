"""The `glowbug career` commands."""

import asyncio

import typer

from glowbug.career.coaching.service import list_reported_jobs
from glowbug.career.models import CoachingJobRow
from glowbug.core.database import open_session
from glowbug.core.settings import DatabaseSettings

career_cli = typer.Typer(help="Operate the interview and resume features.", no_args_is_help=True)


async def read_reported_jobs() -> list[CoachingJobRow]:
    async with open_session(DatabaseSettings()) as session:
        return await list_reported_jobs(session)


@career_cli.command("reports")
def run_reports_command() -> None:
    """Print the chat model's comments that learners have reported, oldest first."""
    jobs = asyncio.run(read_reported_jobs())
    if not jobs:
        typer.echo("No reported comments.")
    for job in jobs:
        # repr() escapes terminal control characters in text that a model wrote.
        typer.echo(f"{job.reported_at:%Y-%m-%d} {job.id} {job.reply!r}")

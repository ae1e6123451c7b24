"""The `glowbug helper` commands."""

import asyncio
from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from typing import Annotated

import typer
from sqlalchemy import select

from glowbug.core.database import open_session
from glowbug.core.settings import DatabaseSettings
from glowbug.helper.models import StoredExchange

helper_cli = typer.Typer(help="Review the helper's replies.", no_args_is_help=True)


async def read_reported_exchanges(since: datetime) -> Sequence[StoredExchange]:
    async with open_session(DatabaseSettings()) as session:
        rows = await session.scalars(
            select(StoredExchange)
            .where(StoredExchange.reported_at >= since)
            .order_by(StoredExchange.reported_at.desc())
        )
        return rows.all()


@helper_cli.command("reports")
def run_reports_command(days: Annotated[int, typer.Option(min=1, max=36_500)] = 30) -> None:
    """Print the replies that learners reported in the last days, newest first."""
    rows = asyncio.run(read_reported_exchanges(datetime.now(UTC) - timedelta(days=days)))
    if not rows:
        typer.echo("No reported replies.")
    for row in rows:
        typer.echo(f"{row.reported_at:%Y-%m-%d} {row.task_id} kind={row.reply_kind}")
        # repr() escapes terminal control characters.
        typer.echo(f"  question={row.question!r}\n  reply={row.reply!r}")

"""The `glowbug problems` commands."""

import asyncio
from collections.abc import Sequence
from datetime import UTC, datetime
from itertools import groupby

import typer
from sqlalchemy import select, update

from glowbug.core.database import open_session
from glowbug.core.settings import DatabaseSettings
from glowbug.problem_reports.models import StoredProblemReport

problems_cli = typer.Typer(help="Read learners' problem reports.", no_args_is_help=True)


async def read_open_reports() -> Sequence[StoredProblemReport]:
    async with open_session(DatabaseSettings()) as session:
        reports = await session.scalars(
            select(StoredProblemReport)
            .where(StoredProblemReport.resolved_at.is_(None))
            .order_by(StoredProblemReport.item_id, StoredProblemReport.created_at)
        )
        return reports.all()


async def resolve_reports(item_id: str) -> int:
    """Return the number of reports that were open."""
    async with open_session(DatabaseSettings()) as session:
        report_ids = await session.scalars(
            update(StoredProblemReport)
            .where(StoredProblemReport.item_id == item_id)
            .where(StoredProblemReport.resolved_at.is_(None))
            .values(resolved_at=datetime.now(UTC))
            .returning(StoredProblemReport.id)
        )
        return len(report_ids.all())


@problems_cli.command("list")
def run_list_command() -> None:
    """Print the open reports by task or question."""
    reports = asyncio.run(read_open_reports())
    if not reports:
        typer.echo("No open reports.")
    for item_id, item_reports in groupby(reports, key=lambda report: report.item_id):
        typer.echo(item_id)
        for report in item_reports:
            # repr() escapes terminal control characters in text that a client sent.
            typer.echo(
                f"  {report.created_at:%Y-%m-%d} {report.reason} "
                f"version={report.content_version!r} comment={report.comment!r}"
            )


@problems_cli.command("resolve")
def run_resolve_command(item_id: str) -> None:
    """Close every open report on a task or question."""
    report_count = asyncio.run(resolve_reports(item_id))
    if report_count == 0:
        raise typer.BadParameter(f"{item_id!r} has no open report", param_hint="ITEM_ID")
    typer.echo(f"{item_id}: resolved={report_count}")

"""The `glowbug plans` commands."""

import asyncio
from datetime import UTC, datetime, timedelta
from typing import Annotated

import typer
from sqlalchemy import select

from glowbug.accounts.models import User
from glowbug.accounts.plans import Plan
from glowbug.billing.service import grant_plan
from glowbug.core.database import open_session
from glowbug.core.settings import DatabaseSettings

MAX_GRANT_DAYS = 36_500

plans_cli = typer.Typer(help="Manage users' plans.", no_args_is_help=True)


async def grant_plan_by_email(email: str, plan: Plan, expires_at: datetime | None) -> User:
    async with open_session(DatabaseSettings()) as session:
        user_id = await session.scalar(select(User.id).where(User.email == email.strip().lower()))
        if user_id is None:
            raise typer.BadParameter(f"no account has the email {email!r}", param_hint="EMAIL")
        return await grant_plan(session, user_id, plan, expires_at)


@plans_cli.command("grant")
def run_grant_command(
    email: str,
    plan: Plan,
    days: Annotated[
        int | None,
        typer.Option(min=1, max=MAX_GRANT_DAYS, help="Length of the grant. Default: no expiry."),
    ] = None,
) -> None:
    """Give an account a plan without a purchase, replacing its grant. `free` removes the grant."""
    expires_at = datetime.now(UTC) + timedelta(days=days) if days else None
    user = asyncio.run(grant_plan_by_email(email, plan, expires_at))
    expiry = f"{user.plan_expires_at:%Y-%m-%d %H:%M} UTC" if user.plan_expires_at else "never"
    typer.echo(f"{user.email}: plan={user.plan}, source={user.plan_source}, expires={expiry}")

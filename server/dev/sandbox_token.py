"""Prints the Plus login's sandbox token: `python -m dev.sandbox_token`, run from server/."""

import asyncio

import typer
from sqlalchemy import select

from dev.logins import get_login_email
from dev.settings import DevSettings
from glowbug.accounts.models import User
from glowbug.accounts.plans import Plan
from glowbug.core.database import open_session
from practice_shop.sandbox.gateway import create_sandbox_token
from practice_shop.service import get_or_create_shop_id, open_shop, reset_shop


async def prepare_sandbox(settings: DevSettings, scenario_id: str | None) -> str:
    async with open_session(settings) as session:
        query = select(User.id).where(User.email == get_login_email(Plan.PLUS))
        shop_id = await get_or_create_shop_id(session, (await session.scalars(query)).one())
        await open_shop(session, settings, shop_id, scenario_id)
        await reset_shop(session, shop_id)
        return await create_sandbox_token(session, shop_id, settings)


def print_sandbox_token(scenario: str | None = None) -> None:
    """Reset the Plus login's shop, activate a scenario or none, and print the token."""
    typer.echo(asyncio.run(prepare_sandbox(DevSettings(), scenario)))


if __name__ == "__main__":
    typer.run(print_sandbox_token)

"""Creates a practice shop and prints the path of its link: `python -m dev.open_shop [scenario]`."""

import asyncio
from typing import Annotated
from uuid import uuid4

import typer

from dev.settings import DevSettings
from glowbug.core.database import open_session
from practice_shop.service import open_shop


async def create_shop(scenario_id: str | None) -> str:
    settings = DevSettings()
    async with open_session(settings) as session:
        return await open_shop(session, settings, uuid4(), scenario_id)


def print_shop_path(scenario_id: Annotated[str | None, typer.Argument()] = None) -> None:
    typer.echo(asyncio.run(create_shop(scenario_id)))


if __name__ == "__main__":
    typer.run(print_shop_path)

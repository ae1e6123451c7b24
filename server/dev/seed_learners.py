"""Creates accounts in bulk, without hashing passwords: `python -m dev.seed_learners COUNT`."""

import asyncio
import json
from uuid import uuid4

import typer

from dev.settings import DevSettings
from glowbug.accounts.service import insert_user
from glowbug.accounts.sessions import create_session_token
from glowbug.core.database import open_session


async def create_session_tokens(settings: DevSettings, learner_count: int) -> list[str]:
    tokens = []
    async with open_session(settings) as session:
        for _ in range(learner_count):
            user = await insert_user(
                session, email=f"{uuid4()}@example.com", display_name="Sam", timezone="UTC"
            )
            tokens.append(create_session_token(session, settings, user.id))
    return tokens


def seed_learners(learner_count: int) -> None:
    """Create LEARNER_COUNT accounts and print a JSON array with a session token for each."""
    typer.echo(json.dumps(asyncio.run(create_session_tokens(DevSettings(), learner_count))))


if __name__ == "__main__":
    typer.run(seed_learners)

import pytest

from glowbug.accounts.models import User
from glowbug.accounts.plans import Plan


@pytest.fixture
def end_plan(database):
    """Return an async function that makes a sandbox's owner a free learner."""

    async def end(sandbox):
        async with database.begin_session() as session:
            (await session.get(User, sandbox.user_id)).plan = Plan.FREE

    return end

from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import func, select

from glowbug.accounts.models import UserSession
from glowbug.core.rate_limits import RateLimitCounter
from glowbug.maintenance import delete_expired_rows
from glowbug.sync.models import SyncCheckpoint
from tests.support.accounts import sign_in


@pytest.mark.parametrize("model", [UserSession, RateLimitCounter, SyncCheckpoint])
@pytest.mark.parametrize(("age_days", "expected_count"), [(0, 1), (91, 0)])
async def test_only_expired_rows_are_deleted(
    anonymous_client, user, database, settings, time_machine, model, age_days, expected_count
):
    await sign_in(anonymous_client)
    time_machine.move_to(datetime.now(UTC) + timedelta(days=age_days))

    await delete_expired_rows(settings)

    async with database.begin_session() as session:
        assert await session.scalar(select(func.count()).select_from(model)) == expected_count

"""The daily message allowance."""

from datetime import UTC, datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from glowbug.accounts.plans import Plan
from glowbug.accounts.sessions import AuthenticatedUser
from glowbug.helper.errors import HelperLimitError
from glowbug.helper.models import StoredAllowance
from glowbug.helper.schemas import HelperAllowance

LIMITS_BY_PLAN = {Plan.FREE: 10, Plan.PLUS: 100, Plan.PRO: 300}
# Less than the shortest local day. Without it, moving one zone west at each midnight would earn
# an allowance every hour.
MIN_RESET_INTERVAL = timedelta(hours=20)
UNIX_EPOCH = datetime.fromtimestamp(0, UTC)


async def read_allowance(session: AsyncSession, user: AuthenticatedUser) -> HelperAllowance:
    row = await session.get(StoredAllowance, user.id)
    if row is None:
        return _describe_allowance(user, 0, UNIX_EPOCH)
    return _describe_allowance(user, row.used_count, row.resets_at)


async def lock_allowance(session: AsyncSession, user: AuthenticatedUser) -> StoredAllowance:
    """Serialize the user's messages until the transaction ends."""
    await session.execute(
        insert(StoredAllowance)
        .values(user_id=user.id, used_count=0, resets_at=UNIX_EPOCH)
        .on_conflict_do_nothing()
    )
    return await session.get_one(StoredAllowance, user.id, with_for_update=True)


def require_remaining_message(allowance: HelperAllowance) -> None:
    if allowance.remaining_count == 0:
        delay_seconds = int((allowance.resets_at - datetime.now(UTC)).total_seconds()) + 1
        raise HelperLimitError(
            f"The limit of {allowance.limit} helper messages a day is reached. "
            f"It resets at {allowance.resets_at.isoformat()}.",
            headers={"Retry-After": str(delay_seconds)},
        )


def consume_message(row: StoredAllowance, user: AuthenticatedUser) -> None:
    allowance = _describe_allowance(user, row.used_count, row.resets_at)
    require_remaining_message(allowance)
    row.used_count = allowance.limit - allowance.remaining_count + 1
    row.resets_at = allowance.resets_at


def _describe_allowance(
    user: AuthenticatedUser, used_count: int, resets_at: datetime
) -> HelperAllowance:
    now = datetime.now(UTC)
    if resets_at <= now:
        used_count = 0
        resets_at = _get_next_midnight(max(now, resets_at + MIN_RESET_INTERVAL), user.timezone)
    limit = LIMITS_BY_PLAN[user.effective_plan]
    return HelperAllowance(
        limit=limit, remaining_count=max(limit - used_count, 0), resets_at=resets_at
    )


def _get_next_midnight(after: datetime, timezone: str) -> datetime:
    zone = ZoneInfo(timezone)
    next_date = after.astimezone(zone).date() + timedelta(days=1)
    return datetime.combine(next_date, time.min, zone).astimezone(UTC)

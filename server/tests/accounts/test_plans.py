from datetime import UTC, datetime, timedelta

import pytest

from glowbug.accounts.errors import PlanRequiredError
from glowbug.accounts.plans import Plan, get_effective_plan
from glowbug.accounts.sessions import authenticate_token


@pytest.mark.parametrize(
    ("plan", "expected"),
    [(Plan.FREE, ["free"]), (Plan.PLUS, ["free", "plus"]), (Plan.PRO, ["free", "plus", "pro"])],
)
def test_plan_includes_itself_and_lower_plans(plan, expected):
    assert [other_plan for other_plan in Plan if plan.includes(other_plan)] == expected


@pytest.mark.parametrize("expires_at", [None, datetime(2999, 1, 1, tzinfo=UTC)])
def test_unexpired_plan_is_effective(expires_at):
    assert get_effective_plan(Plan.PRO, expires_at) is Plan.PRO


async def test_lapsed_plan_fails_the_plan_check(create_user, create_token, database, settings):
    yesterday = datetime.now(UTC) - timedelta(days=1)
    token = await create_token(await create_user(plan=Plan.PLUS, plan_expires_at=yesterday))
    user = await authenticate_token(database, settings, token)

    with pytest.raises(PlanRequiredError, match="plus"):
        user.require_plan(Plan.PLUS)

"""Plans and their order."""

from datetime import UTC, datetime
from enum import StrEnum
from typing import Literal

# A store's free trial, a paid store subscription, or an operator's grant.
PlanSource = Literal["trial", "subscription", "grant"]


class Plan(StrEnum):
    """Subscription plans, lowest first."""

    FREE = "free"
    PLUS = "plus"
    PRO = "pro"

    def includes(self, required_plan: "Plan") -> bool:
        plans = list(Plan)
        return plans.index(self) >= plans.index(required_plan)


def get_effective_plan(plan: Plan, expires_at: datetime | None) -> Plan:
    """Return `plan`, or the free plan once `expires_at` has passed. None never expires."""
    has_expired = expires_at is not None and expires_at <= datetime.now(UTC)
    return Plan.FREE if has_expired else plan

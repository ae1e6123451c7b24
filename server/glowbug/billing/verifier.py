"""The boundary between the server and an app store."""

from dataclasses import dataclass
from datetime import datetime
from typing import Literal, Protocol

Tier = Literal["plus", "pro"]
PeriodType = Literal["trial", "normal"]


@dataclass(frozen=True)
class StoreSubscription:
    """The state of a subscription, as the store reports it."""

    # Stable across renewals and upgrades. A purchase after a lapse or a refund has a new id.
    id: str
    product_id: str
    tier: Tier
    period_type: PeriodType
    # The time of the refund, for a refunded subscription.
    expires_at: datetime
    will_renew: bool
    # The store's time of this state. It orders states that reach the server out of order.
    changed_at: datetime


class PurchaseVerifier(Protocol):
    async def verify_receipt(self, receipt: str) -> StoreSubscription | None:
        """Return the current state of the subscription of `receipt`, or None if it is invalid."""


class RejectingPurchaseVerifier:
    """The verifier of a server without a store integration."""

    async def verify_receipt(self, receipt: str) -> None:
        return None

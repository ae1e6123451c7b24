"""An in-memory app store, which is also the verifier of its own receipts."""

import secrets
from collections import defaultdict
from dataclasses import dataclass, field, replace
from datetime import UTC, datetime, timedelta
from typing import Literal

from pydantic import ConfigDict, Field

from glowbug.billing.verifier import PeriodType, StoreSubscription, Tier
from glowbug.core.schemas import Schema

ProductId = Literal["plus-monthly", "plus-yearly", "pro-monthly", "pro-yearly"]
Period = Literal["month", "year"]
Storefront = Literal["US", "DE", "JP"]
PurchaseOutcome = Literal["success", "cancelled", "pending", "failed"]
StoreEvent = Literal["approve", "renew", "upgrade", "cancel", "refund", "lapse"]

TRIAL_DAYS = 7
PERIOD_LENGTHS: dict[Period, timedelta] = {"month": timedelta(days=30), "year": timedelta(days=365)}


@dataclass(frozen=True)
class Product:
    tier: Tier
    period: Period
    prices: dict[Storefront, float]


PRODUCTS: dict[str, Product] = {
    "plus-monthly": Product("plus", "month", {"US": 9.99, "DE": 10.99, "JP": 1500}),
    "plus-yearly": Product("plus", "year", {"US": 59.99, "DE": 69.99, "JP": 9000}),
    "pro-monthly": Product("pro", "month", {"US": 19.99, "DE": 21.99, "JP": 3000}),
    "pro-yearly": Product("pro", "year", {"US": 119.99, "DE": 139.99, "JP": 18000}),
}


class StoreScript(Schema):
    """How the store treats one store account."""

    model_config = ConfigDict(extra="forbid")

    outcome: PurchaseOutcome = "success"
    storefront: Storefront = "US"
    has_products: bool = True
    is_trial_eligible: bool = True
    delay_seconds: float = Field(default=0, ge=0, le=60)


@dataclass
class StoreAccount:
    script: StoreScript = field(default_factory=StoreScript)
    # The receipt of the latest event of the latest subscription.
    receipt: str | None = None
    pending_product_id: str | None = None


class InvalidStoreEventError(Exception):
    """The event is impossible in the store account's current state."""


def format_price(price: float, storefront: Storefront) -> str:
    match storefront:
        case "US":
            return f"${price:.2f}"
        case "DE":
            return f"{price:.2f}\N{NO-BREAK SPACE}€".replace(".", ",")
        case "JP":
            return f"¥{price:,.0f}"


def get_trial_days(account: StoreAccount, product: Product) -> int | None:
    is_eligible = account.script.is_trial_eligible and account.receipt is None
    return TRIAL_DAYS if is_eligible and product.period == "year" else None


class FakeStore:
    def __init__(self) -> None:
        self.accounts: defaultdict[str, StoreAccount] = defaultdict(StoreAccount)
        self._subscriptions: dict[str, StoreSubscription] = {}
        self._subscription_ids_by_receipt: dict[str, str] = {}

    async def verify_receipt(self, receipt: str) -> StoreSubscription | None:
        return self.find_subscription(receipt)

    def find_subscription(self, receipt: str | None) -> StoreSubscription | None:
        if receipt not in self._subscription_ids_by_receipt:
            return None
        return self._subscriptions[self._subscription_ids_by_receipt[receipt]]

    def purchase_product(self, account: StoreAccount, product_id: str) -> None:
        """Start a subscription, or switch the active one to `product_id`."""
        product = PRODUCTS[product_id]
        trial_days = get_trial_days(account, product)
        period_type: PeriodType = "trial" if trial_days else "normal"
        length = timedelta(days=trial_days) if trial_days else PERIOD_LENGTHS[product.period]
        active_subscription = self._find_active_subscription(account)
        now = datetime.now(UTC)
        subscription = StoreSubscription(
            id=active_subscription.id if active_subscription else secrets.token_hex(8),
            product_id=product_id,
            tier=product.tier,
            period_type=period_type,
            expires_at=now + length,
            will_renew=True,
            changed_at=now,
        )
        account.pending_product_id = None
        self._issue_receipt(account, subscription)

    def apply_event(self, account: StoreAccount, event: StoreEvent) -> None:
        if event == "approve":
            if account.pending_product_id is None:
                raise InvalidStoreEventError("event=approve requires a pending purchase")
            self.purchase_product(account, account.pending_product_id)
            return

        subscription = self._find_active_subscription(account)
        if subscription is None:
            raise InvalidStoreEventError(f"event={event} requires an active subscription")
        period = PRODUCTS[subscription.product_id].period
        now = datetime.now(UTC)
        match event:
            case "upgrade":
                self.purchase_product(account, f"pro-{period}ly")
                return
            case "renew":
                expires_at = subscription.expires_at + PERIOD_LENGTHS[period]
                subscription = replace(
                    subscription, period_type="normal", expires_at=expires_at, will_renew=True
                )
            case "cancel":
                subscription = replace(subscription, will_renew=False)
            case "refund" | "lapse":
                subscription = replace(subscription, expires_at=now, will_renew=False)
        self._issue_receipt(account, replace(subscription, changed_at=now))

    def _find_active_subscription(self, account: StoreAccount) -> StoreSubscription | None:
        subscription = self.find_subscription(account.receipt)
        if subscription is None or subscription.expires_at <= datetime.now(UTC):
            return None
        return subscription

    def _issue_receipt(self, account: StoreAccount, subscription: StoreSubscription) -> None:
        account.receipt = secrets.token_urlsafe()
        self._subscriptions[subscription.id] = subscription
        self._subscription_ids_by_receipt[account.receipt] = subscription.id

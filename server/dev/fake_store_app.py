"""The HTTP interface of `FakeStore`, used by the app's fake `Billing`, tests and developers."""

import asyncio
from datetime import datetime
from typing import Annotated

from fastapi import Depends, FastAPI, HTTPException, status

from dev.fake_store import (
    PRODUCTS,
    FakeStore,
    InvalidStoreEventError,
    Period,
    ProductId,
    PurchaseOutcome,
    StoreAccount,
    StoreEvent,
    StoreScript,
    format_price,
    get_trial_days,
)
from glowbug.billing.verifier import PeriodType, Tier
from glowbug.core.schemas import Schema


class ProductReply(Schema):
    id: str
    tier: Tier
    period: Period
    price: float
    localized_price: str
    trial_days: int | None


class EntitlementReply(Schema):
    tier: Tier
    product_id: str
    period_type: PeriodType
    expires_at: datetime
    receipt: str


class PurchaseReply(Schema):
    status: PurchaseOutcome
    entitlement: EntitlementReply | None = None
    message: str | None = None


def build_entitlement(store: FakeStore, account: StoreAccount) -> EntitlementReply | None:
    subscription = store.find_subscription(account.receipt)
    if subscription is None or account.receipt is None:
        return None
    return EntitlementReply(
        tier=subscription.tier,
        product_id=subscription.product_id,
        period_type=subscription.period_type,
        expires_at=subscription.expires_at,
        receipt=account.receipt,
    )


def create_fake_store_app(store: FakeStore) -> FastAPI:
    """Create an application to mount, which keeps its routes out of the API's OpenAPI file."""
    app = FastAPI(openapi_url=None)

    async def get_account_after_delay(account_id: str) -> StoreAccount:
        account = store.accounts[account_id]
        await asyncio.sleep(account.script.delay_seconds)
        return account

    account_dependency = Depends(get_account_after_delay)

    @app.get("/{account_id}/products")
    async def list_products(
        account: Annotated[StoreAccount, account_dependency],
    ) -> list[ProductReply]:
        if not account.script.has_products:
            return []
        storefront = account.script.storefront
        return [
            ProductReply(
                id=product_id,
                tier=product.tier,
                period=product.period,
                price=product.prices[storefront],
                localized_price=format_price(product.prices[storefront], storefront),
                trial_days=get_trial_days(account, product),
            )
            for product_id, product in PRODUCTS.items()
        ]

    @app.get("/{account_id}/entitlement")
    async def get_entitlement(
        account: Annotated[StoreAccount, account_dependency],
    ) -> EntitlementReply | None:
        return build_entitlement(store, account)

    @app.post("/{account_id}/purchases/{product_id}")
    async def purchase_product(
        account: Annotated[StoreAccount, account_dependency], product_id: ProductId
    ) -> PurchaseReply:
        match account.script.outcome:
            case "success":
                store.purchase_product(account, product_id)
                entitlement = build_entitlement(store, account)
                return PurchaseReply(status="success", entitlement=entitlement)
            case "pending":
                account.pending_product_id = product_id
                return PurchaseReply(status="pending")
            case "cancelled":
                return PurchaseReply(status="cancelled")
            case "failed":
                return PurchaseReply(status="failed", message="Your card was declined.")

    @app.post("/{account_id}/events/{event}")
    async def apply_event(account_id: str, event: StoreEvent) -> EntitlementReply | None:
        account = store.accounts[account_id]
        try:
            store.apply_event(account, event)
        except InvalidStoreEventError as error:
            raise HTTPException(status.HTTP_409_CONFLICT, str(error)) from error
        return build_entitlement(store, account)

    @app.put("/{account_id}/script")
    async def replace_script(account_id: str, script: StoreScript) -> StoreScript:
        store.accounts[account_id].script = script
        return script

    @app.delete("/{account_id}", status_code=status.HTTP_204_NO_CONTENT)
    async def reset_account(account_id: str) -> None:
        store.accounts.pop(account_id, None)

    return app

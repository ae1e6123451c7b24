"""Storing entitlements and deriving the user's plan from them."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from glowbug.accounts.models import User
from glowbug.accounts.plans import Plan, PlanSource
from glowbug.accounts.schemas import AccountRecord
from glowbug.accounts.service import build_account, lock_user, write_account_record
from glowbug.billing.errors import ReceiptInUseError
from glowbug.billing.models import Entitlement
from glowbug.billing.verifier import StoreSubscription
from glowbug.sync.records import read_records

MAX_DATETIME = datetime.max.replace(tzinfo=UTC)


async def store_subscription(
    session: AsyncSession, user_id: UUID, subscription: StoreSubscription
) -> None:
    """Bind `subscription` to the user and store its state, unless a later state is stored."""
    user = await lock_user(session, user_id)
    state = {
        "tier": Plan(subscription.tier),
        "period_type": subscription.period_type,
        "expires_at": subscription.expires_at,
        "will_renew": subscription.will_renew,
        "product_id": subscription.product_id,
        "changed_at": subscription.changed_at,
    }
    await session.execute(
        insert(Entitlement)
        .values(user_id=user_id, subscription_id=subscription.id, **state)
        .on_conflict_do_update(
            index_elements=[Entitlement.subscription_id],
            set_=state,
            where=(Entitlement.user_id == user_id)
            & (Entitlement.changed_at < subscription.changed_at),
        )
    )
    owner_id = await session.scalar(
        select(Entitlement.user_id).where(Entitlement.subscription_id == subscription.id)
    )
    if owner_id != user_id:
        raise ReceiptInUseError
    await update_plan(session, user)


async def grant_plan(
    session: AsyncSession, user_id: UUID, plan: Plan, expires_at: datetime | None = None
) -> User:
    """Replace the user's grant. The free plan ends it. Store subscriptions are unaffected."""
    user = await lock_user(session, user_id)
    await session.execute(
        update(Entitlement)
        .where(Entitlement.user_id == user_id, Entitlement.subscription_id.is_(None))
        .where(build_active_condition())
        .values(expires_at=datetime.now(UTC))
    )
    if plan != Plan.FREE:
        session.add(Entitlement(user_id=user_id, tier=plan, expires_at=expires_at))
    await update_plan(session, user)
    return user


async def has_held_plan(session: AsyncSession, user_id: UUID) -> bool:
    """Tell whether the user has ever had an entitlement, active or ended."""
    statement = select(Entitlement.id).where(Entitlement.user_id == user_id).limit(1)
    return await session.scalar(statement) is not None


async def replace_expired_plans(session: AsyncSession) -> None:
    """Move each user whose plan has expired to the best entitlement that is still active."""
    user_ids = await session.scalars(
        select(User.id)
        .join(Entitlement)
        .where(User.plan_expires_at <= datetime.now(UTC), build_active_condition())
        .distinct()
        .order_by(User.id)
    )
    for user_id in user_ids.all():
        await update_plan(session, await lock_user(session, user_id))


async def update_plan(session: AsyncSession, user: User) -> None:
    """Copy the best active entitlement to `user`, which comes from `lock_user`."""
    entitlements = await session.scalars(
        select(Entitlement).where(Entitlement.user_id == user.id, build_active_condition())
    )
    best = max(entitlements, key=get_precedence, default=None)
    previous_account = build_account(user)
    user.plan = best.tier if best else Plan.FREE
    user.plan_expires_at = best.expires_at if best else None
    user.plan_renews = best.will_renew if best else False
    user.plan_source = get_plan_source(best) if best else None
    if build_account(user) != previous_account:
        await write_account_record(session, user)


async def read_account_record(session: AsyncSession, user_id: UUID) -> AccountRecord:
    [record] = await read_records(session, user_id, [("account", "current")])
    return AccountRecord.model_validate(record)


def build_active_condition() -> ColumnElement[bool]:
    return Entitlement.expires_at.is_(None) | (Entitlement.expires_at > datetime.now(UTC))


def get_precedence(entitlement: Entitlement) -> tuple[int, bool, datetime]:
    """Order by tier. Within a tier a renewing subscription wins, so its next charge is shown."""
    tier_index = list(Plan).index(entitlement.tier)
    return tier_index, entitlement.will_renew, entitlement.expires_at or MAX_DATETIME


def get_plan_source(entitlement: Entitlement) -> PlanSource:
    if entitlement.subscription_id is None:
        return "grant"
    return "trial" if entitlement.period_type == "trial" else "subscription"

"""The entitlements table."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from glowbug.accounts.models import PLAN_COLUMN_TYPE, User
from glowbug.accounts.plans import Plan
from glowbug.billing.verifier import PeriodType
from glowbug.core.database import Base


class Entitlement(Base):
    """A store subscription or an operator's grant. An ended one keeps its row."""

    __tablename__ = "entitlements"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    tier: Mapped[Plan] = mapped_column(PLAN_COLUMN_TYPE)
    period_type: Mapped[PeriodType] = mapped_column(Text, default="normal")
    # NULL never expires.
    expires_at: Mapped[datetime | None]
    will_renew: Mapped[bool] = mapped_column(default=False)

    # These three are NULL for a grant. The unique ID binds a subscription to one account.
    subscription_id: Mapped[str | None] = mapped_column(unique=True)
    product_id: Mapped[str | None]
    changed_at: Mapped[datetime | None]

"""Users and their sessions."""

from datetime import UTC, datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, Enum, ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from glowbug.accounts.plans import Plan, PlanSource, get_effective_plan
from glowbug.core.database import Base

PLAN_COLUMN_TYPE = Enum(
    Plan, native_enum=False, length=16, values_callable=lambda plans: [plan.value for plan in plans]
)


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    is_email_verified: Mapped[bool] = mapped_column(default=False)
    # NULL for an account that signs in only with Google or Apple.
    password_hash: Mapped[str | None]
    display_name: Mapped[str]
    timezone: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=lambda: datetime.now(UTC))

    # `glowbug.billing.service.update_plan` derives these four from the user's entitlements.
    plan: Mapped[Plan] = mapped_column(PLAN_COLUMN_TYPE, default=Plan.FREE)
    plan_expires_at: Mapped[datetime | None]
    plan_renews: Mapped[bool] = mapped_column(default=False)
    plan_source: Mapped[PlanSource | None] = mapped_column(Text)

    # Only `glowbug.sync.records.write_records` changes these two.
    sync_version: Mapped[int] = mapped_column(BigInteger, default=0)
    sync_checkpoint_id: Mapped[UUID] = mapped_column(default=uuid4)

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None

    @property
    def effective_plan(self) -> Plan:
        return get_effective_plan(self.plan, self.plan_expires_at)


class UserSession(Base):
    """One sign-in on one device. Deleting the row revokes its token."""

    __tablename__ = "user_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)

"""The tables that hold each learner's shop."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Uuid
from sqlalchemy.orm import Mapped, mapped_column

from glowbug.core.database import Base


class ShopRow(Base):
    __tablename__ = "practice_shops"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID | None] = mapped_column(
        Uuid, ForeignKey("users.id", ondelete="CASCADE"), unique=True
    )
    """NULL for a shop that a developer opened without an account."""

    scenario_id: Mapped[str | None]
    state: Mapped[dict[str, Any]]
    """A serialized ShopState."""

    defect_states: Mapped[dict[str, Any]]
    """DefectState values by defect ID. A defect without an entry is present."""

    sandbox_token_version: Mapped[int] = mapped_column(server_default="0")
    """Part of what a sandbox token signs, so incrementing it revokes the earlier tokens."""


class ObservationRow(Base):
    """One row per combination, updated in place, so that a shop's row count is bounded."""

    __tablename__ = "practice_shop_observations"

    shop_id: Mapped[UUID] = mapped_column(
        ForeignKey(ShopRow.id, ondelete="CASCADE", onupdate="CASCADE"), primary_key=True
    )
    defect_id: Mapped[str] = mapped_column(primary_key=True)
    defect_state: Mapped[str] = mapped_column(primary_key=True)
    outcome: Mapped[str] = mapped_column(primary_key=True)
    first_observed_at: Mapped[datetime]
    last_observed_at: Mapped[datetime]

from datetime import date

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from glowbug.core.database import Base


class StoredGamePool(Base):
    """The terms that puzzles are generated from, until the next row's `effective_on`."""

    __tablename__ = "game_pools"

    effective_on: Mapped[date] = mapped_column(primary_key=True)
    terms: Mapped[list[dict[str, str]]] = mapped_column(JSONB)

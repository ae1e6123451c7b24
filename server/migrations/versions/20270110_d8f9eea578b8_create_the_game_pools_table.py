"""Create the game pools table."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "d8f9eea578b8"
down_revision = "c5e83a17d4b9"


def upgrade() -> None:
    op.create_table(
        "game_pools",
        sa.Column("effective_on", sa.Date(), nullable=False),
        sa.Column("terms", postgresql.JSONB(), nullable=False),
        sa.PrimaryKeyConstraint("effective_on", name=op.f("pk_game_pools")),
    )


def downgrade() -> None:
    op.drop_table("game_pools")

"""Add the sandbox token version."""

import sqlalchemy as sa
from alembic import op

revision = "3e9a5d17c4b2"
down_revision = "7b6c51b951c0"


def upgrade() -> None:
    op.add_column(
        "practice_shops",
        sa.Column("sandbox_token_version", sa.Integer(), server_default="0", nullable=False),
    )


def downgrade() -> None:
    op.drop_column("practice_shops", "sandbox_token_version")

"""Link practice shops to users."""

import sqlalchemy as sa
from alembic import op

revision = "b41c7e90a2d5"
down_revision = "006fd0c6d6e2"


def upgrade() -> None:
    op.add_column("practice_shops", sa.Column("user_id", sa.Uuid(), nullable=True))
    op.create_unique_constraint(op.f("uq_practice_shops_user_id"), "practice_shops", ["user_id"])
    op.create_foreign_key(
        op.f("fk_practice_shops_user_id"),
        "practice_shops",
        "users",
        ["user_id"],
        ["id"],
        ondelete="CASCADE",
    )


def downgrade() -> None:
    op.drop_column("practice_shops", "user_id")

"""Create practice shop tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "006fd0c6d6e2"
down_revision = "dd4870170350"


def upgrade() -> None:
    op.create_table(
        "practice_shops",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("scenario_id", sa.Text(), nullable=True),
        sa.Column("state", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("defect_states", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_practice_shops")),
    )
    op.create_table(
        "practice_shop_observations",
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("defect_id", sa.Text(), nullable=False),
        sa.Column("defect_state", sa.Text(), nullable=False),
        sa.Column("outcome", sa.Text(), nullable=False),
        sa.Column("first_observed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_observed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["shop_id"],
            ["practice_shops.id"],
            name=op.f("fk_practice_shop_observations_shop_id"),
            ondelete="CASCADE",
            onupdate="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "shop_id",
            "defect_id",
            "defect_state",
            "outcome",
            name=op.f("pk_practice_shop_observations"),
        ),
    )


def downgrade() -> None:
    op.drop_table("practice_shop_observations")
    op.drop_table("practice_shops")

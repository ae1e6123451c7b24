"""Create sandbox challenge completions."""

import sqlalchemy as sa
from alembic import op

revision = "7c1e52b8f3a4"
down_revision = "8c41f0b7d925"


def upgrade() -> None:
    op.create_table(
        "sandbox_challenge_completions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("challenge_id", sa.Text(), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_sandbox_challenge_completions_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "user_id", "challenge_id", name=op.f("pk_sandbox_challenge_completions")
        ),
    )


def downgrade() -> None:
    op.drop_table("sandbox_challenge_completions")

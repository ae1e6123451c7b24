"""Create the identity and email code tables."""

import sqlalchemy as sa
from alembic import op

revision = "3d9a6f41c2e7"
down_revision = "3e9a5d17c4b2"


def upgrade() -> None:
    op.add_column(
        "users",
        sa.Column("is_email_verified", sa.Boolean(), nullable=False, server_default=sa.false()),
    )
    op.alter_column("users", "is_email_verified", server_default=None)
    op.alter_column("users", "password_hash", nullable=True)
    op.create_table(
        "identities",
        sa.Column("provider", sa.Text(), primary_key=True),
        sa.Column("subject", sa.Text(), primary_key=True),
        sa.Column(
            "user_id",
            sa.Uuid(),
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("refresh_token", sa.Text()),
    )
    op.create_table("pending_revocations", sa.Column("refresh_token", sa.Text(), primary_key=True))
    op.create_table(
        "email_codes",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "user_id",
            sa.Uuid(),
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("purpose", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text()),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_send_at", sa.DateTime(timezone=True)),
    )


def downgrade() -> None:
    op.drop_table("email_codes")
    op.drop_table("pending_revocations")
    op.drop_table("identities")
    op.alter_column("users", "password_hash", nullable=False)
    op.drop_column("users", "is_email_verified")

"""Create the helper tables."""

import sqlalchemy as sa
from alembic import op

revision = "7b6c51b951c0"
down_revision = "f7b333f257bf"


def upgrade() -> None:
    op.create_table(
        "helper_allowances",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("used_count", sa.Integer(), nullable=False),
        sa.Column("resets_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_helper_allowances_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_helper_allowances")),
    )
    op.create_table(
        "helper_exchanges",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("task_id", sa.Text(), nullable=False),
        sa.Column("question", sa.Text(), nullable=False),
        sa.Column("reply", sa.Text(), nullable=False),
        sa.Column("reply_kind", sa.Text(), nullable=False),
        sa.Column("source_lesson_id", sa.Text(), nullable=True),
        sa.Column("source_step_id", sa.Text(), nullable=True),
        sa.Column("source_title", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reported_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_helper_exchanges_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_helper_exchanges")),
    )
    op.create_index(
        op.f("ix_helper_exchanges_user_id_task_id_created_at"),
        "helper_exchanges",
        ["user_id", "task_id", "created_at"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_helper_exchanges_user_id_task_id_created_at"), table_name="helper_exchanges"
    )
    op.drop_table("helper_exchanges")
    op.drop_table("helper_allowances")

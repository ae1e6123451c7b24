"""Create the interview round, resume review and coaching job tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "c5e83a17d4b9"
down_revision = "3d9a6f41c2e7"


def build_foreign_key(table: str, column: str, parent_table: str) -> sa.ForeignKeyConstraint:
    return sa.ForeignKeyConstraint(
        [column], [f"{parent_table}.id"], name=op.f(f"fk_{table}_{column}"), ondelete="CASCADE"
    )


def upgrade() -> None:
    op.create_table(
        "interview_rounds",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("topic_title", sa.Text(), nullable=True),
        sa.Column("state", postgresql.JSONB(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        build_foreign_key("interview_rounds", "user_id", "users"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_interview_rounds")),
    )
    op.create_index(op.f("ix_interview_rounds_user_id"), "interview_rounds", ["user_id"])
    op.create_table(
        "resume_reviews",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("findings", postgresql.JSONB(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        build_foreign_key("resume_reviews", "user_id", "users"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_resume_reviews")),
        sa.UniqueConstraint("user_id", name=op.f("uq_resume_reviews_user_id")),
    )
    op.create_table(
        "coaching_jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("round_id", sa.Uuid(), nullable=True),
        sa.Column("question_index", sa.Integer(), nullable=True),
        sa.Column("review_id", sa.Uuid(), nullable=True),
        sa.Column("prompt", sa.Text(), nullable=True),
        sa.Column("reply", sa.Text(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reported_at", sa.DateTime(timezone=True), nullable=True),
        build_foreign_key("coaching_jobs", "user_id", "users"),
        build_foreign_key("coaching_jobs", "round_id", "interview_rounds"),
        build_foreign_key("coaching_jobs", "review_id", "resume_reviews"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_coaching_jobs")),
    )
    for column in ("user_id", "round_id", "review_id", "due_at"):
        op.create_index(op.f(f"ix_coaching_jobs_{column}"), "coaching_jobs", [column])


def downgrade() -> None:
    op.drop_table("coaching_jobs")
    op.drop_table("resume_reviews")
    op.drop_table("interview_rounds")

"""Create calls."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "calls",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("caller_id", sa.Uuid(), nullable=False),
        sa.Column("callee_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("story_id", sa.Uuid(), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("answered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("end_reason", sa.String(32), nullable=True),
        sa.Column("caller_session_id", sa.Uuid(), nullable=False),
        sa.Column("caller_socket_id", sa.Text(), nullable=False),
        sa.Column("caller_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("callee_session_id", sa.Uuid(), nullable=True),
        sa.Column("callee_socket_id", sa.Text(), nullable=True),
        sa.Column("callee_seen_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_calls_group_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["caller_id"], ["users.id"], name=op.f("fk_calls_caller_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["callee_id"], ["users.id"], name=op.f("fk_calls_callee_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["story_id"], ["stories.id"], name=op.f("fk_calls_story_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_calls")),
    )
    for column_name in ("group_id", "caller_id", "callee_id", "story_id"):
        op.create_index(op.f(f"ix_calls_{column_name}"), "calls", [column_name])
    op.create_index(
        "ix_calls_open_group_id",
        "calls",
        ["group_id"],
        postgresql_where=sa.text("ended_at IS NULL"),
    )


def downgrade() -> None:
    op.drop_table("calls")

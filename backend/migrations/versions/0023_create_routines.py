"""Create routines, their completions and their misses."""

import sqlalchemy as sa
from alembic import op

revision = "0023"
down_revision = "0022"


def upgrade() -> None:
    op.create_table(
        "routines",
        sa.Column("id", sa.Uuid(), primary_key=True),
        build_reference("group_id", "groups.id", index=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("note", sa.Text()),
        sa.Column("time_of_day", sa.Text(), nullable=False),
        sa.Column("days", sa.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("enabled", sa.Boolean(), nullable=False),
        sa.Column("alerts_when_missed", sa.Boolean(), nullable=False),
        sa.Column("active_since", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False, server_default="1"),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True)),
    )
    op.create_table(
        "routine_completions",
        sa.Column("id", sa.Uuid(), primary_key=True),
        build_reference("group_id", "groups.id", index=True),
        build_reference("routine_id", "routines.id"),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "member_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="SET NULL"), index=True
        ),
        sa.Column("is_effective", sa.Boolean(), nullable=False),
        sa.Column("undone_at", sa.DateTime(timezone=True)),
        sa.Index(None, "routine_id", "date"),
        sa.Index(None, "group_id", "completed_at"),
        sa.Index(
            "uq_routine_completions_effective",
            "routine_id",
            "date",
            unique=True,
            postgresql_where=sa.text("is_effective"),
        ),
    )
    op.create_table(
        "routine_misses",
        sa.Column("id", sa.Uuid(), primary_key=True),
        build_reference("group_id", "groups.id", index=True),
        build_reference("routine_id", "routines.id"),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reason", sa.String(32), nullable=False),
        sa.Column("has_uncorrected_notice", sa.Boolean(), nullable=False),
        sa.UniqueConstraint("routine_id", "date"),
        sa.Index(None, "group_id", "due_at"),
    )


def downgrade() -> None:
    op.execute("DELETE FROM notifications WHERE kind IN ('routine_missed', 'routine_done')")
    for table_name in ("routine_misses", "routine_completions", "routines"):
        op.drop_table(table_name)


def build_reference(name: str, target: str, *, index: bool = False) -> sa.Column[object]:
    foreign_key = sa.ForeignKey(target, ondelete="CASCADE")
    return sa.Column(name, sa.Uuid(), foreign_key, nullable=False, index=index)

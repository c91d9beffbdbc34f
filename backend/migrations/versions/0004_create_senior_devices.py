"""Create senior devices."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "senior_devices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("socket_id", sa.Text(), nullable=True),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("battery_percent", sa.Integer(), nullable=True),
        sa.Column("is_charging", sa.Boolean(), nullable=False),
        sa.Column("is_pinned", sa.Boolean(), nullable=False),
        sa.Column("missing_permissions", postgresql.JSONB(), nullable=False),
        sa.Column("is_newest_story_downloaded", sa.Boolean(), nullable=True),
        sa.Column("health", sa.String(32), nullable=False),
        sa.Column("reported_settings", postgresql.JSONB(), nullable=False),
        sa.Column("pending_settings", postgresql.JSONB(), nullable=False),
        sa.Column("settings_applied_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_senior_devices_group_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_senior_devices_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_senior_devices")),
        sa.UniqueConstraint("user_id", "group_id", name=op.f("uq_senior_devices_user_id_group_id")),
    )
    op.create_index(op.f("ix_senior_devices_group_id"), "senior_devices", ["group_id"])


def downgrade() -> None:
    op.drop_table("senior_devices")

"""Add the columns for retried sign-ins, revocation reasons and changes of group."""

import sqlalchemy as sa
from alembic import op

revision = "0014"
down_revision = "0013"


def upgrade() -> None:
    op.add_column("device_sessions", sa.Column("redemption_hash", sa.Text))
    op.create_index("ix_device_sessions_redemption_hash", "device_sessions", ["redemption_hash"])
    op.add_column("device_sessions", sa.Column("revocation_reason", sa.String(32)))
    op.add_column("users", sa.Column("time_zone", sa.Text))
    op.add_column("users", sa.Column("country", sa.Text))
    op.add_column(
        "groups",
        sa.Column("is_awaiting_device", sa.Boolean, nullable=False, server_default=sa.false()),
    )
    op.add_column("groups", sa.Column("deferred_share_expires_at", sa.DateTime(timezone=True)))


def downgrade() -> None:
    op.drop_column("groups", "deferred_share_expires_at")
    op.drop_column("groups", "is_awaiting_device")
    op.drop_column("users", "country")
    op.drop_column("users", "time_zone")
    op.drop_column("device_sessions", "revocation_reason")
    op.drop_column("device_sessions", "redemption_hash")

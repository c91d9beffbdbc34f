"""Add the version of editable rows, and the times of pending remote settings."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0017"
down_revision = "0016"

VERSIONED_TABLES = ("albums", "events", "message_senders", "notice_cards", "schedules", "stories")
SENIOR_DEVICE_COLUMNS = ("pending_change_times", "overridden_settings")


def upgrade() -> None:
    for table in VERSIONED_TABLES:
        op.add_column(table, sa.Column("version", sa.Integer, nullable=False, server_default="1"))
    op.add_column("idempotency_records", sa.Column("version", sa.Integer))
    for name in SENIOR_DEVICE_COLUMNS:
        op.add_column("senior_devices", sa.Column(name, JSONB, nullable=False, server_default="{}"))
        op.alter_column("senior_devices", name, server_default=None)


def downgrade() -> None:
    for name in SENIOR_DEVICE_COLUMNS:
        op.drop_column("senior_devices", name)
    for table in ("idempotency_records", *VERSIONED_TABLES):
        op.drop_column(table, "version")

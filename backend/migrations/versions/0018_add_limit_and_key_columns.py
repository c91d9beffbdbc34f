"""Add the columns for storage and history limits, and the key ids of tokens and links."""

import sqlalchemy as sa
from alembic import op

revision = "0018"
down_revision = "0017"


def upgrade() -> None:
    timestamp = sa.DateTime(timezone=True)
    op.add_column("users", sa.Column("storage_pool_id", sa.Uuid))
    op.create_index("ix_users_storage_pool_id", "users", ["storage_pool_id"])
    op.add_column(
        "deleted_messages",
        sa.Column("created_at", timestamp, nullable=False, server_default=sa.func.now()),
    )
    op.alter_column("deleted_messages", "created_at", server_default=None)
    op.add_column("device_sessions", sa.Column("token_key_id", sa.Text))
    op.add_column("device_sessions", sa.Column("token_issued_at", timestamp))
    op.add_column("upload_links", sa.Column("key_id", sa.Text))


def downgrade() -> None:
    op.drop_column("upload_links", "key_id")
    op.drop_column("device_sessions", "token_issued_at")
    op.drop_column("device_sessions", "token_key_id")
    op.drop_column("deleted_messages", "created_at")
    op.drop_column("users", "storage_pool_id")

"""Add the kind of a notification."""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.add_column(
        "notifications", sa.Column("kind", sa.String(32), nullable=False, server_default="story")
    )
    op.alter_column("notifications", "kind", server_default=None)


def downgrade() -> None:
    op.drop_column("notifications", "kind")

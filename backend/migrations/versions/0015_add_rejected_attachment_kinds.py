"""Add the kinds of the attachments that a message left out."""

import sqlalchemy as sa
from alembic import op

revision = "0015"
down_revision = "0014"


def upgrade() -> None:
    op.add_column(
        "inbound_messages",
        sa.Column(
            "rejected_attachment_kinds", sa.ARRAY(sa.Text()), nullable=False, server_default="{}"
        ),
    )


def downgrade() -> None:
    op.drop_column("inbound_messages", "rejected_attachment_kinds")

"""Create the revision counters."""

import sqlalchemy as sa
from alembic import op

revision = "0024"
down_revision = "0023"


def upgrade() -> None:
    op.create_table(
        "resource_revisions",
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("resource_name", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("previous_revision", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("group_id", "resource_name", name="pk_resource_revisions"),
    )


def downgrade() -> None:
    op.drop_table("resource_revisions")

"""Create withheld numbers and deleted messages."""

import sqlalchemy as sa
from alembic import op

revision = "0013"
down_revision = "0012"


def upgrade() -> None:
    op.create_table(
        "withheld_numbers",
        sa.Column("phone_number", sa.Text(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["group_id"],
            ["groups.id"],
            name=op.f("fk_withheld_numbers_group_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("phone_number", name=op.f("pk_withheld_numbers")),
    )
    op.create_index(op.f("ix_withheld_numbers_group_id"), "withheld_numbers", ["group_id"])
    op.create_table(
        "deleted_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["group_id"],
            ["groups.id"],
            name=op.f("fk_deleted_messages_group_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deleted_messages")),
    )
    op.create_index(op.f("ix_deleted_messages_group_id"), "deleted_messages", ["group_id"])
    op.add_column("inboxes", sa.Column("message_id_namespace", sa.Uuid(), nullable=True))


def downgrade() -> None:
    op.drop_column("inboxes", "message_id_namespace")
    op.drop_table("deleted_messages")
    op.drop_table("withheld_numbers")

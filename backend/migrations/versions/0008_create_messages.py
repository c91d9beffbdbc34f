"""Create inboxes, message senders and inbound messages."""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def create_group_table(table_name: str, *elements: sa.schema.SchemaItem) -> None:
    op.create_table(
        table_name,
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        *elements,
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f(f"fk_{table_name}_group_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f(f"pk_{table_name}")),
    )
    op.create_index(op.f(f"ix_{table_name}_group_id"), table_name, ["group_id"])


def upgrade() -> None:
    create_group_table(
        "inboxes",
        sa.Column("accepts_named_senders_only", sa.Boolean(), nullable=False),
        sa.Column("number_release_at", sa.DateTime(timezone=True), nullable=True),
        sa.UniqueConstraint("group_id", name=op.f("uq_inboxes_group_id")),
    )
    create_group_table(
        "message_senders",
        sa.Column("phone_number", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("is_blocked", sa.Boolean(), nullable=False),
    )
    create_group_table(
        "inbound_messages",
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("photo_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("rejected_photo_count", sa.Integer(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["sender_id"],
            ["message_senders.id"],
            name=op.f("fk_inbound_messages_sender_id"),
            ondelete="CASCADE",
        ),
    )
    for column_name in ("group_id", "sender_id"):
        op.create_index(
            op.f(f"ix_inbound_messages_{column_name}_sequence_number"),
            "inbound_messages",
            [column_name, "sequence_number"],
        )


def downgrade() -> None:
    op.drop_table("inbound_messages")
    op.drop_table("message_senders")
    op.drop_table("inboxes")

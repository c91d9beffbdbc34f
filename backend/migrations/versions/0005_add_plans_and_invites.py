"""Add subscriptions to groups, and create invites."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.add_column(
        "groups",
        sa.Column("stored_plan_status", sa.String(32), server_default="none", nullable=False),
    )
    op.add_column("groups", sa.Column("subscription_id", sa.Text(), nullable=True))
    op.add_column("groups", sa.Column("receipt", sa.Text(), nullable=True))
    op.create_unique_constraint(op.f("uq_groups_subscription_id"), "groups", ["subscription_id"])
    op.create_table(
        "invites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_invites_group_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invites")),
        sa.UniqueConstraint("email", "group_id", name=op.f("uq_invites_email_group_id")),
    )
    op.create_index(op.f("ix_invites_group_id"), "invites", ["group_id"])


def downgrade() -> None:
    op.drop_table("invites")
    for column_name in ("receipt", "subscription_id", "stored_plan_status"):
        op.drop_column("groups", column_name)

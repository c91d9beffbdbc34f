"""Create upload links."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "upload_links",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("album_id", sa.Uuid(), nullable=False),
        sa.Column("creator_id", sa.Uuid(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_revoked", sa.Boolean(), nullable=False),
        sa.Column("photo_count", sa.Integer(), nullable=False),
        sa.Column("stored_byte_size", sa.BigInteger(), nullable=False),
        sa.Column("last_upload_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_upload_links_group_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["album_id"], ["albums.id"], name=op.f("fk_upload_links_album_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["creator_id"],
            ["users.id"],
            name=op.f("fk_upload_links_creator_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_upload_links")),
    )
    for column_name in ("group_id", "album_id", "creator_id"):
        op.create_index(op.f(f"ix_upload_links_{column_name}"), "upload_links", [column_name])

    op.add_column("media_items", sa.Column("upload_link_id", sa.Uuid(), nullable=True))
    op.add_column("media_items", sa.Column("guest_name", sa.Text(), nullable=True))
    op.create_index(op.f("ix_media_items_upload_link_id"), "media_items", ["upload_link_id"])
    op.create_foreign_key(
        op.f("fk_media_items_upload_link_id"),
        "media_items",
        "upload_links",
        ["upload_link_id"],
        ["id"],
        ondelete="CASCADE",
    )


def downgrade() -> None:
    op.drop_column("media_items", "guest_name")
    op.drop_column("media_items", "upload_link_id")
    op.drop_table("upload_links")

"""Add the batch of an upload, and leave room between sequence numbers for its items."""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.add_column("media_items", sa.Column("batch_id", sa.Uuid(), nullable=True))
    op.add_column("media_items", sa.Column("batch_index", sa.Integer(), nullable=True))
    op.create_index(op.f("ix_media_items_batch_id"), "media_items", ["batch_id"])
    op.execute("ALTER TABLE media_items ALTER sequence_number SET INCREMENT BY 1000000")


def downgrade() -> None:
    # Moves past the numbers that the items of the last batch can have.
    op.execute("SELECT nextval(pg_get_serial_sequence('media_items', 'sequence_number'))")
    op.execute("ALTER TABLE media_items ALTER sequence_number SET INCREMENT BY 1")
    op.drop_column("media_items", "batch_index")
    op.drop_column("media_items", "batch_id")

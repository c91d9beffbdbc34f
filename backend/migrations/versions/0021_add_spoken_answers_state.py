"""Add whether spoken answers work on the senior's device."""

import sqlalchemy as sa
from alembic import op

revision = "0021"
down_revision = "0020"


def upgrade() -> None:
    op.add_column("senior_devices", sa.Column("spoken_answers", sa.String(32)))


def downgrade() -> None:
    op.drop_column("senior_devices", "spoken_answers")

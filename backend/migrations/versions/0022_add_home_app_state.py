"""Add whether Veranda is the home app of the senior's device."""

import sqlalchemy as sa
from alembic import op

revision = "0022"
down_revision = "0021"


def upgrade() -> None:
    op.add_column("senior_devices", sa.Column("is_home_app", sa.Boolean()))


def downgrade() -> None:
    op.drop_column("senior_devices", "is_home_app")

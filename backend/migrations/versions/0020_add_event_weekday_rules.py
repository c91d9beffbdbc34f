"""Add the weekdays of a weekly series and the week of a monthly one."""

import sqlalchemy as sa
from alembic import op

revision = "0020"
down_revision = "0019"


def upgrade() -> None:
    op.add_column("events", sa.Column("weekdays", sa.ARRAY(sa.SmallInteger)))
    op.add_column("events", sa.Column("week_of_month", sa.Integer))


def downgrade() -> None:
    op.drop_column("events", "week_of_month")
    op.drop_column("events", "weekdays")

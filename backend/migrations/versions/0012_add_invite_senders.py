"""Record who sent an invite, and end the links and invites of members who have already left."""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"

# A group's founder is older than the group, so no other member can have founded it.
POSSIBLE_FOUNDERS = """
    SELECT 1 FROM users WHERE users.group_id = groups.id AND users.created_at <= groups.created_at
"""


def upgrade() -> None:
    op.add_column("invites", sa.Column("sender_id", sa.Uuid(), nullable=True))
    op.create_foreign_key(
        op.f("fk_invites_sender_id"), "invites", "users", ["sender_id"], ["id"], ondelete="CASCADE"
    )
    op.create_index(op.f("ix_invites_sender_id"), "invites", ["sender_id"])
    # The sender stays unknown when the owner can have received the group from another member.
    op.execute(f"""
        UPDATE invites SET sender_id = groups.owner_id FROM groups
        WHERE groups.id = invites.group_id
        AND NOT EXISTS ({POSSIBLE_FOUNDERS} AND users.id <> groups.owner_id)
    """)
    # A founder who has left can have sent these. The owner can send an expired invite again.
    op.execute(f"""
        UPDATE invites SET expires_at = least(expires_at, now()) FROM groups
        WHERE groups.id = invites.group_id AND NOT EXISTS ({POSSIBLE_FOUNDERS})
    """)
    op.execute("""
        UPDATE upload_links SET is_revoked = true WHERE NOT EXISTS (
            SELECT 1 FROM users
            WHERE users.id = upload_links.creator_id AND users.group_id = upload_links.group_id
        )
    """)


def downgrade() -> None:
    op.drop_column("invites", "sender_id")

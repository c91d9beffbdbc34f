from datetime import datetime
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from app.models.base import GroupScoped


class Inbox(GroupScoped):
    """The state that goes with Group.phone_number. The row is created by its first change."""

    __tablename__ = "inboxes"
    __table_args__ = (UniqueConstraint("group_id"),)

    accepts_named_senders_only: Mapped[bool]
    # Set when the owner is warned, and cleared by a renewal or by the release.
    number_release_at: Mapped[datetime | None]
    # Message ids derive from this, or from group_id until a merge moves the number.
    message_id_namespace: Mapped[UUID | None]

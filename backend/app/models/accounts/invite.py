from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from app.clock import get_current_time
from app.models.base import GroupScoped


class Invite(GroupScoped):
    """Its id is no secret: only the user who has signed in as email can accept it."""

    __tablename__ = "invites"
    __table_args__ = (UniqueConstraint("email", "group_id"),)

    email: Mapped[str]
    # Null for an invite from before this column, which ends when any member leaves.
    sender_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime]

    @property
    def is_expired(self) -> bool:
        return self.expires_at <= get_current_time()

from datetime import datetime

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from app.clock import get_current_time
from app.models.base import GroupScoped


class Invite(GroupScoped):
    """Its id is no secret: only the user who has signed in as email can accept it."""

    __tablename__ = "invites"
    __table_args__ = (UniqueConstraint("email", "group_id"),)

    email: Mapped[str]
    expires_at: Mapped[datetime]

    @property
    def is_expired(self) -> bool:
        return self.expires_at <= get_current_time()

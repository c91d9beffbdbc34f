from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from app.clock import get_current_time
from app.models.base import GroupScoped


class PendingEmail(GroupScoped):
    """An e-mail that was committed with its cause, and that the SMTP server has yet to accept."""

    __tablename__ = "pending_emails"

    recipient: Mapped[str]
    subject: Mapped[str]
    text: Mapped[str]
    html: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    retry_at: Mapped[datetime]

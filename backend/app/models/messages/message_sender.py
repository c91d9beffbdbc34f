from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import GroupContent
from app.models.row_limit import RowLimit


class MessageSender(GroupContent):
    """A number that has sent a message, or that the family has named or blocked."""

    __tablename__ = "message_senders"
    resource_names = ("messageSenders", "messages")
    row_limit = RowLimit(5000)

    # Not unique in a group, because two merged groups can each have a row for it.
    phone_number: Mapped[str]
    name: Mapped[str | None]
    is_blocked: Mapped[bool] = mapped_column(default=False)
    version: Mapped[int] = mapped_column(server_default="1")

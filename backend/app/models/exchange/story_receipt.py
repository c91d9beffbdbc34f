from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import GroupContent

STORY_RECEIPTS = "storyReceipts"


class StoryReceipt(GroupContent):
    """A story that has reached the senior.

    It is a collection of its own, so that a play does not make devices refetch the stories.
    """

    __tablename__ = "story_receipts"
    resource_names = (STORY_RECEIPTS,)

    id: Mapped[UUID] = mapped_column(ForeignKey("stories.id", ondelete="CASCADE"), primary_key=True)
    senior_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    delivered_at: Mapped[datetime]
    seen_at: Mapped[datetime | None]
    last_seen_at: Mapped[datetime | None]

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from app.clock import get_current_time
from app.models.base import GroupContent
from app.models.row_limit import RowLimit


class StoryReaction(GroupContent):
    __tablename__ = "story_reactions"
    __table_args__ = (UniqueConstraint("story_id", "user_id"),)
    resource_names = ("stories",)
    row_limit = RowLimit(100_000)

    story_id: Mapped[UUID] = mapped_column(ForeignKey("stories.id", ondelete="CASCADE"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

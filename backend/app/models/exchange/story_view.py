import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import GroupContent
from app.models.exchange.activity_entry import ACTIVITY_RESOURCE_NAMES
from app.models.row_limit import HistoryLimit


class StoryView(GroupContent):
    """The senior's plays of one story on one date in the group's time zone."""

    __tablename__ = "story_views"
    __table_args__ = (UniqueConstraint("story_id", "date"), Index(None, "group_id", "seen_at"))
    resource_names = ACTIVITY_RESOURCE_NAMES
    row_limit = HistoryLimit(50_000, "seen_at")

    story_id: Mapped[UUID] = mapped_column(ForeignKey("stories.id", ondelete="CASCADE"))
    senior_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    date: Mapped[datetime.date]
    # The date's first play or reaction.
    seen_at: Mapped[datetime.datetime]
    # A reaction precedes the log of its play, so this can be 0.
    play_count: Mapped[int] = mapped_column(default=0)
    is_completed: Mapped[bool] = mapped_column(default=False)
    has_reaction: Mapped[bool] = mapped_column(default=False)

from datetime import datetime, timedelta
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from app.clock import get_current_time
from app.models.base import GroupScoped

# The app reports every 5 minutes, so this tolerates one lost report.
ONLINE_TIMEOUT = timedelta(minutes=11)


class DeviceHealth(StrEnum):
    NORMAL = auto()
    LOW_BATTERY = auto()
    OFFLINE = auto()


class SpokenAnswersState(StrEnum):
    WORKING = auto()
    UNTRIED = auto()
    NOT_WORKING = auto()
    OFF = auto()


class SeniorDevice(GroupScoped):
    """The latest report of a senior's device. The row carries over to a replacement device."""

    __tablename__ = "senior_devices"
    __table_args__ = (UniqueConstraint("user_id", "group_id"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    socket_id: Mapped[str | None]
    last_seen_at: Mapped[datetime]
    last_touch_at: Mapped[datetime | None]
    battery_percent: Mapped[int | None]
    is_charging: Mapped[bool]
    is_pinned: Mapped[bool]
    missing_permissions: Mapped[list[str]] = mapped_column(JSONB)
    is_newest_story_downloaded: Mapped[bool | None]
    spoken_answers: Mapped[SpokenAnswersState | None]
    is_home_app: Mapped[bool | None]
    # The state that the family was last told about.
    health: Mapped[DeviceHealth]
    # The keys of these four are the field names of schemas.senior_device.SettingValues.
    reported_settings: Mapped[dict[str, Any]] = mapped_column(JSONB)
    pending_settings: Mapped[dict[str, Any]] = mapped_column(JSONB)
    # When a member made each pending change, in ISO 8601.
    pending_change_times: Mapped[dict[str, str]] = mapped_column(JSONB)
    # The members' values that a later change at the device replaced before they were applied.
    overridden_settings: Mapped[dict[str, Any]] = mapped_column(JSONB)
    settings_applied_at: Mapped[datetime | None]

    @property
    def is_online(self) -> bool:
        """ONLINE_TIMEOUT covers an API process that was killed before it could clear socket_id."""
        is_recent = get_current_time() - self.last_seen_at < ONLINE_TIMEOUT
        return self.socket_id is not None and is_recent

    @property
    def target_settings(self) -> dict[str, Any]:
        """The settings that the device has once it has applied pending_settings."""
        return self.reported_settings | self.pending_settings

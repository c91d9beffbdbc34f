from datetime import datetime, timedelta
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import GroupScoped
from app.models.row_limit import HistoryLimit

RING_TIMEOUT = timedelta(seconds=60)
# A device in a call sends call:sync every 10 seconds.
HEARTBEAT_TIMEOUT = timedelta(seconds=45)
MAX_HEARTBEAT_GAP = timedelta(seconds=20)
# When both heartbeats stop together, the server can be down while peer-to-peer media continues.
OUTAGE_TIMEOUT = timedelta(hours=1)


class CallKind(StrEnum):
    VOICE = auto()
    VIDEO = auto()
    GUIDED = auto()


class CallState(StrEnum):
    RINGING = auto()
    ACTIVE = auto()
    ENDED = auto()
    MISSED = auto()
    DECLINED = auto()


class CallEndReason(StrEnum):
    HUNG_UP = auto()
    DECLINED = auto()
    NO_ANSWER = auto()
    BUSY = auto()
    CONNECTION_LOST = auto()
    # The callee answered, but could not connect.
    CALLEE_MICROPHONE_DENIED = auto()
    CALLEE_MICROPHONE_UNAVAILABLE = auto()
    PLAN_EXPIRED = auto()


class Call(GroupScoped):
    """Each side is bound to the device session that rang or answered."""

    __tablename__ = "calls"
    __table_args__ = (
        Index("ix_calls_open_group_id", "group_id", postgresql_where=text("ended_at IS NULL")),
        Index(None, "group_id", "started_at"),
    )
    row_limit = HistoryLimit(10_000, "started_at")

    caller_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    callee_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    kind: Mapped[CallKind]
    story_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("stories.id", ondelete="SET NULL"), index=True
    )
    started_at: Mapped[datetime]
    answered_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None]
    end_reason: Mapped[CallEndReason | None]
    caller_session_id: Mapped[UUID]
    caller_socket_id: Mapped[str]
    caller_seen_at: Mapped[datetime]
    callee_session_id: Mapped[UUID | None]
    callee_socket_id: Mapped[str | None]
    # Null until one of the callee's devices confirms that it is ringing.
    callee_seen_at: Mapped[datetime | None]

    @property
    def room_name(self) -> str:
        return get_room_name(self.id)

    @property
    def state(self) -> CallState:
        if self.ended_at is None:
            return CallState.ACTIVE if self.answered_at else CallState.RINGING
        if self.answered_at:
            return CallState.ENDED
        return CallState.DECLINED if self.end_reason is CallEndReason.DECLINED else CallState.MISSED

    @property
    def overdue_at(self) -> datetime:
        """When the ring, or the older of the two heartbeats, times out."""
        caller_deadline = self.caller_seen_at + HEARTBEAT_TIMEOUT
        if self.answered_at and self.callee_seen_at:
            return min(caller_deadline, self.callee_seen_at + HEARTBEAT_TIMEOUT)
        return min(caller_deadline, self.started_at + RING_TIMEOUT)

    @property
    def expires_at(self) -> datetime:
        """When an open call is over, unless it is answered or a heartbeat arrives first."""
        if self.answered_at and self.callee_seen_at:
            earlier_at, later_at = sorted([self.caller_seen_at, self.callee_seen_at])
            if later_at - earlier_at <= MAX_HEARTBEAT_GAP:
                return later_at + OUTAGE_TIMEOUT
        return self.overdue_at

    def has_user(self, user_id: UUID) -> bool:
        return user_id in (self.caller_id, self.callee_id)

    def get_peer_id(self, user_id: UUID) -> UUID:
        return self.callee_id if self.caller_id == user_id else self.caller_id

    def has_session(self, session_id: UUID) -> bool:
        return session_id in (self.caller_session_id, self.callee_session_id)


def get_room_name(call_id: UUID) -> str:
    return f"call:{call_id}"

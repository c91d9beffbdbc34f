from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from app.clock import get_current_time
from app.models.base import Base


class RevocationReason(StrEnum):
    """Why a session was revoked. The app shows it on the sign-in screen."""

    SIGNED_OUT = auto()
    SIGNED_OUT_REMOTELY = auto()
    REMOVED = auto()
    UNPAIRED = auto()
    REPLACED = auto()
    ACCOUNT_DELETED = auto()
    GROUP_DELETED = auto()
    REVOKED_BY_OPERATOR = auto()


class DeviceSession(Base):
    """One sign-in on one device. Every token of that sign-in names it in the sid claim."""

    __tablename__ = "device_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # The row outlives a deleted user, so that the user's devices still get session_revoked.
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    # Lets the device that used a code repeat its request: see redemption_service.
    redemption_hash: Mapped[str | None] = mapped_column(index=True)
    # The claims of the device's latest token. Null until a session from 1.1.0 is used again.
    token_key_id: Mapped[str | None]
    token_issued_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    revoked_at: Mapped[datetime | None]
    revocation_reason: Mapped[RevocationReason | None]

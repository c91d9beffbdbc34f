from datetime import datetime, timedelta
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, bindparam, false
from sqlalchemy.orm import Mapped, mapped_column

from app.clock import get_current_time
from app.models.base import Base

PLAN_GRACE_PERIOD = timedelta(days=7)


class Plan(StrEnum):
    NONE = auto()
    SHARE = auto()
    SHARE_MESSAGING = auto()


class PlanStatus(StrEnum):
    NONE = auto()
    ACTIVE = auto()
    GRACE = auto()
    EXPIRED = auto()


class Group(Base):
    __tablename__ = "groups"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    senior_user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    last_paired_at: Mapped[datetime | None]
    # True from a pairing until the first report of the new device.
    is_awaiting_device: Mapped[bool] = mapped_column(default=False, server_default=false())
    plan: Mapped[Plan] = mapped_column(default=Plan.NONE)
    plan_expires_at: Mapped[datetime | None]
    # The expiry of a Share plan that a merge replaced. It resumes when the current plan expires.
    deferred_share_expires_at: Mapped[datetime | None]
    # The status that the owner was last told about. Access checks read plan_status.
    stored_plan_status: Mapped[PlanStatus] = mapped_column(server_default=PlanStatus.NONE)
    subscription_id: Mapped[str | None] = mapped_column(unique=True)
    # Verified again at each expiry. Deferred, because every request loads the group.
    receipt: Mapped[str | None] = mapped_column(deferred=True)
    phone_number: Mapped[str | None] = mapped_column(unique=True)
    country: Mapped[str]
    time_zone: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def plan_status(self) -> PlanStatus:
        """Derived on every read, so that a late background job grants nothing."""
        if self.plan is Plan.NONE or self.plan_expires_at is None:
            return PlanStatus.NONE
        now = get_current_time()
        if now < self.plan_expires_at:
            return PlanStatus.ACTIVE
        if now < self.plan_expires_at + PLAN_GRACE_PERIOD:
            return PlanStatus.GRACE
        return PlanStatus.EXPIRED

    @property
    def plan_grace_ends_at(self) -> datetime | None:
        return self.plan_expires_at and self.plan_expires_at + PLAN_GRACE_PERIOD

    @property
    def has_active_plan(self) -> bool:
        return self.plan_status in (PlanStatus.ACTIVE, PlanStatus.GRACE)


# Group.has_active_plan, for a query.
HAS_ACTIVE_PLAN = (Group.plan != Plan.NONE) & (
    Group.plan_expires_at
    > bindparam(None, callable_=lambda: get_current_time() - PLAN_GRACE_PERIOD)
)

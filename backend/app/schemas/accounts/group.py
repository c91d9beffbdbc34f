from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.models.group import Plan, PlanStatus
from app.schemas.accounts.user import UserRead
from app.schemas.base import ApiModel
from app.schemas.fields import CleanText, CountryCode


class MemberRead(UserRead):
    # Changes when a device is replaced, while is_paired stays true.
    paired_at: datetime | None
    # The code was used, but the device has not reported since.
    is_awaiting_device: bool


class GroupRead(ApiModel):
    id: UUID
    owner_id: UUID
    senior_user_id: UUID | None
    plan: Plan
    plan_status: PlanStatus
    plan_expires_at: datetime | None
    plan_grace_ends_at: datetime | None
    phone_number: str | None
    country: str
    time_zone: str
    members: list[MemberRead] = Field(default_factory=list)


class RevisionsRead(ApiModel):
    revisions: dict[str, int] = Field(
        description="By resource name. A resource that has never changed is absent."
    )


class CountryWrite(ApiModel):
    country: CountryCode


class OwnerWrite(ApiModel):
    user_id: UUID


class DepartureRequest(ApiModel):
    remove_stories: bool = False


class PurchaseRequest(ApiModel):
    receipt: Annotated[str, Field(min_length=1, max_length=100_000), CleanText]

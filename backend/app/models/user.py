from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from app.clock import get_current_time
from app.models.base import Base
from app.models.row_limit import RowLimit


class Language(StrEnum):
    EN = auto()
    FR = auto()


class Role(StrEnum):
    SENIOR = auto()
    FAMILY = auto()


class Relationship(StrEnum):
    """What a member is to the senior. An enum, so that the app can translate it."""

    DAUGHTER = auto()
    SON = auto()
    GRANDDAUGHTER = auto()
    GRANDSON = auto()
    WIFE = auto()
    HUSBAND = auto()
    PARTNER = auto()
    SISTER = auto()
    BROTHER = auto()
    NIECE = auto()
    NEPHEW = auto()
    DAUGHTER_IN_LAW = auto()
    SON_IN_LAW = auto()
    FEMALE_FRIEND = auto()
    MALE_FRIEND = auto()
    CAREGIVER = auto()


class User(Base):
    """display_name, role and group_id are null until enrolment. A paired senior needs no email."""

    __tablename__ = "users"
    row_limit = RowLimit(100, max_text_byte_size=None)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str | None] = mapped_column(unique=True)
    display_name: Mapped[str | None]
    language: Mapped[Language]
    role: Mapped[Role | None]
    relationship: Mapped[Relationship | None]
    # From the latest PUT /me, for a group that the user comes to own. Null until then.
    time_zone: Mapped[str | None]
    country: Mapped[str | None]
    group_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("groups.id", ondelete="SET NULL", use_alter=True), index=True
    )
    photo_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media_items.id", ondelete="SET NULL", use_alter=True), index=True
    )
    is_paired: Mapped[bool] = mapped_column(default=False)
    # Shared by the users who signed up from one client address: see storage_limit_service.
    storage_pool_id: Mapped[UUID | None] = mapped_column(index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

from datetime import datetime
from uuid import UUID

from app.models.user import Language, Relationship, Role
from app.schemas.base import ApiModel
from app.schemas.fields import CountryCode, DisplayName, TimeZoneName
from app.schemas.media.media_item import ImageRead


class ProfileWrite(ApiModel):
    display_name: DisplayName
    language: Language
    role: Role
    time_zone: TimeZoneName
    country: CountryCode
    # Omitted keeps the stored value, and null clears it.
    relationship: Relationship | None = None
    # At enrolment, accepts this invite in place of creating the user's own group.
    invite_id: UUID | None = None


class UserRead(ApiModel):
    id: UUID
    email: str | None
    display_name: str | None
    language: Language
    role: Role | None
    group_id: UUID | None
    relationship: Relationship | None
    time_zone: str | None
    photo: ImageRead | None = None
    is_paired: bool
    created_at: datetime

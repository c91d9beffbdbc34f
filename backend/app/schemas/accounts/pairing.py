from datetime import datetime
from uuid import UUID

from app.models.user import Language
from app.schemas.accounts.auth import CodeRedemption
from app.schemas.base import ApiModel
from app.schemas.fields import DisplayName, TimeZoneName


class PairingCodeRequest(ApiModel):
    display_name: DisplayName
    language: Language


class PairingCodeRead(ApiModel):
    code: str
    expires_at: datetime


class PairingPreviewRequest(CodeRedemption):
    # A code of any other group is refused.
    expected_group_id: UUID | None = None


class PairingPreviewRead(ApiModel):
    owner_name: str
    senior_name: str


class PairRequest(CodeRedemption):
    time_zone: TimeZoneName

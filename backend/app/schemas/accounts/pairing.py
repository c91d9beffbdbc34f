from datetime import datetime

from app.models.user import Language
from app.schemas.base import ApiModel
from app.schemas.fields import DisplayName, TimeZoneName, TypedCode


class PairingCodeRequest(ApiModel):
    display_name: DisplayName
    language: Language


class PairingCodeRead(ApiModel):
    code: str
    expires_at: datetime


class PairingPreviewRequest(ApiModel):
    code: TypedCode


class PairingPreviewRead(ApiModel):
    owner_name: str
    senior_name: str


class PairRequest(ApiModel):
    code: TypedCode
    time_zone: TimeZoneName

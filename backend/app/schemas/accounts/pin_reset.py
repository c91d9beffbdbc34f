from app.schemas.base import ApiModel
from app.schemas.fields import TypedCode


class PinResetRequest(ApiModel):
    code: TypedCode

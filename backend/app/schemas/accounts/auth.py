from uuid import UUID

from app.models.user import Language
from app.schemas.accounts.user import UserRead
from app.schemas.base import ApiModel
from app.schemas.fields import EmailAddress, TypedCode


class SignInCodeRequest(ApiModel):
    email: EmailAddress
    language: Language | None = None


class CodeRedemption(ApiModel):
    code: TypedCode
    # A random secret of the device. With it, that device alone can send code again.
    device_key: UUID | None = None


class VerifyCodeRequest(CodeRedemption):
    email: EmailAddress


class TokenRead(ApiModel):
    token: str


class SessionRead(TokenRead):
    user: UserRead

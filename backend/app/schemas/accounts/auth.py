from app.models.user import Language
from app.schemas.accounts.user import UserRead
from app.schemas.base import ApiModel
from app.schemas.fields import EmailAddress, TypedCode


class SignInCodeRequest(ApiModel):
    email: EmailAddress
    language: Language | None = None


class VerifyCodeRequest(ApiModel):
    email: EmailAddress
    code: TypedCode


class TokenRead(ApiModel):
    token: str


class SessionRead(TokenRead):
    user: UserRead

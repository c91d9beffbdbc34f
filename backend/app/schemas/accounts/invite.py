from datetime import datetime
from uuid import UUID

from app.models.user import Language
from app.schemas.base import ApiModel
from app.schemas.fields import EmailAddress


class InviteRequest(ApiModel):
    email: EmailAddress
    # Used when email has no account yet. The default is the owner's language.
    language: Language | None = None


class SentInviteRead(ApiModel):
    id: UUID
    email: str
    expires_at: datetime
    is_expired: bool


class SentInviteList(ApiModel):
    items: list[SentInviteRead]


class ReceivedInviteRead(ApiModel):
    """It names nobody but the owner, because a mistyped address reaches a stranger."""

    id: UUID
    owner_name: str
    # Anyone can choose any name, so the invitee also sees the verified address.
    owner_email: str


class ReceivedInviteList(ApiModel):
    items: list[ReceivedInviteRead]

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
    # An account with the senior role cannot accept an invite. It joins by pairing.
    is_invitee_senior: bool = False


class SentInviteList(ApiModel):
    items: list[SentInviteRead]


class ReceivedInviteRead(ApiModel):
    """It names nobody but the owner, because a mistyped address reaches a stranger."""

    id: UUID
    owner_name: str
    # Anyone can choose any name, so the invitee also sees the verified address.
    # Null for a senior, who is never shown an address.
    owner_email: str | None


class ReceivedInviteList(ApiModel):
    items: list[ReceivedInviteRead]

from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.schemas.base import ApiModel
from app.schemas.editable import BASE_VERSION_DESCRIPTION
from app.schemas.fields import CleanText, NonNegativeInteger

PhoneNumberText = Annotated[str, Field(min_length=1, max_length=254), CleanText]


class SenderWrite(ApiModel):
    """phoneNumber is in any usual notation. An empty name makes the sender unknown.

    An omitted name or isBlocked keeps its stored value.
    """

    phone_number: PhoneNumberText
    name: Annotated[str, Field(max_length=60), CleanText] = ""
    is_blocked: bool = False
    base_version: NonNegativeInteger | None = Field(None, description=BASE_VERSION_DESCRIPTION)


class SenderRead(ApiModel):
    id: UUID
    version: int
    phone_number: str
    display_number: str
    name: str | None
    is_blocked: bool


class SenderSummary(SenderRead):
    """latestExcerpt is null without a message, and empty for a message without text."""

    latest_excerpt: str | None


class SenderList(ApiModel):
    items: list[SenderSummary]

from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.schemas.base import ApiModel
from app.schemas.fields import CleanText

PhoneNumberText = Annotated[str, Field(min_length=1, max_length=254), CleanText]


class SenderWrite(ApiModel):
    """phoneNumber is in any usual notation. An empty name makes the sender unknown."""

    phone_number: PhoneNumberText
    name: Annotated[str, Field(max_length=60), CleanText]
    is_blocked: bool


class SenderRead(ApiModel):
    id: UUID
    phone_number: str
    display_number: str
    name: str | None
    is_blocked: bool


class SenderSummary(SenderRead):
    """latestExcerpt is null without a message, and empty for a message without text."""

    latest_excerpt: str | None


class SenderList(ApiModel):
    items: list[SenderSummary]

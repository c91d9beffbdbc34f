from datetime import datetime

from app.schemas.base import ApiModel


class InboxWrite(ApiModel):
    accepts_named_senders_only: bool


class InboxRead(InboxWrite):
    phone_number: str | None
    display_number: str | None
    is_country_supported: bool
    number_release_at: datetime | None

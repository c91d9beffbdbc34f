from typing import Annotated

from pydantic import BeforeValidator, Field

from app.schemas.base import ApiModel
from app.schemas.fields import UNSTORABLE_CHARACTER_PATTERN, CleanText
from app.schemas.messages.sender import PhoneNumberText

# A concatenated SMS has at most 255 segments of 153 characters.
MAX_BODY_LENGTH = 40_000


def remove_unstorable_characters(value: object) -> object:
    """A carrier can cut a text inside a surrogate pair, and its sender would see no refusal."""
    return UNSTORABLE_CHARACTER_PATTERN.sub("", value).strip() if isinstance(value, str) else value


MessageBody = Annotated[
    str, Field(max_length=MAX_BODY_LENGTH), BeforeValidator(remove_unstorable_characters)
]


class MessageDeliveryRequest(ApiModel):
    """id is the same in every retry. Each of photos is a file in base64."""

    id: Annotated[str, Field(min_length=1, max_length=200), CleanText]
    from_number: PhoneNumberText
    to_number: PhoneNumberText
    body: MessageBody | None = None
    photos: list[str] = Field(default_factory=list)

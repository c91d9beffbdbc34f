from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from app.models.call import CallEndReason, CallKind, CallState
from app.schemas.base import ApiModel
from app.schemas.fields import NonNegativeInteger

Fraction = Annotated[float, Field(ge=0, le=1)]


class CallRead(ApiModel):
    id: UUID
    room_name: str
    caller_id: UUID
    callee_id: UUID
    kind: CallKind
    story_id: UUID | None
    state: CallState
    started_at: datetime
    answered_at: datetime | None
    ended_at: datetime | None
    end_reason: CallEndReason | None


class CallList(ApiModel):
    items: list[CallRead]


class CallRequest(ApiModel):
    call_id: UUID


class RingRequest(CallRequest):
    callee_id: UUID
    kind: CallKind
    story_id: UUID | None = None

    @model_validator(mode="after")
    def validate_story_id(self) -> Self:
        if (self.kind is CallKind.GUIDED) != (self.story_id is not None):
            raise ValueError("storyId must be set if and only if kind is guided")
        return self


class EndRequest(CallRequest):
    """Without a failure, the user chose to end the call."""

    is_connection_lost: bool = False
    microphone_error: Literal["denied", "unavailable"] | None = None


class SyncRequest(ApiModel):
    """call_id is the call that the device is in, or null when it is in none."""

    call_id: UUID | None
    is_media_connected: bool = False


class DescriptionSignal(ApiModel):
    type: Literal["offer", "answer"]
    negotiation_id: NonNegativeInteger
    sdp: Annotated[str, Field(max_length=65536)]


class CandidateSignal(ApiModel):
    type: Literal["candidate"]
    negotiation_id: NonNegativeInteger
    candidate: Annotated[str, Field(max_length=1024)]
    sdp_mid: Annotated[str, Field(max_length=64)] | None
    sdp_m_line_index: NonNegativeInteger | None


class OfferRequestSignal(ApiModel):
    type: Literal["offer_request"]


class TrackStateSignal(ApiModel):
    type: Literal["track_state"]
    is_muted: bool
    is_camera_on: bool


class SignalRequest(CallRequest):
    signal: Annotated[
        DescriptionSignal | CandidateSignal | OfferRequestSignal | TrackStateSignal,
        Field(discriminator="type"),
    ]


class GuidedState(CallRequest):
    """pan_x and pan_y are the point at the centre of the screen, as fractions of the photo."""

    sequence_number: NonNegativeInteger
    slide_index: NonNegativeInteger
    zoom: Annotated[float, Field(ge=1, le=10)]
    pan_x: Fraction
    pan_y: Fraction


class IceServer(ApiModel):
    urls: list[str]
    username: str
    credential: str


class CallSnapshot(ApiModel):
    """The acknowledgement of call:ring, call:answer and call:sync."""

    call: CallRead | None = None
    ice_servers: list[IceServer] = Field(default_factory=list)
    guided_state: GuidedState | None = None

from datetime import datetime
from typing import Annotated, Any, Literal

from pydantic import Field

from app.models.senior_device import DeviceHealth, SpokenAnswersState
from app.models.user import Language
from app.schemas.base import ApiModel
from app.schemas.fields import CleanText, Instant, TimeOfDay
from app.schemas.weather import Latitude, Longitude

PermissionName = Literal["microphone", "camera", "notifications"]
Identifier = Annotated[str, Field(max_length=64), CleanText]


class WeatherLocationSetting(ApiModel):
    name: Annotated[str, Field(max_length=200), CleanText] | None
    latitude: Latitude
    longitude: Longitude


class QuietHours(ApiModel):
    """A PATCH can name one time only, and the other then keeps its value."""

    start: TimeOfDay = "22:00"
    end: TimeOfDay = "07:00"


class SettingValues(ApiModel):
    """The settings that the family can change remotely, with the app's defaults.

    The PIN, pinned mode and auto-answer are absent by design: they change only at the device.
    """

    language: Language = Language.EN
    font_scale: Annotated[int, Field(ge=100, le=200)] = 100
    simple_mode: bool = False
    shows_photo_frame: bool = False
    theme: Literal["system", "light", "dark"] = "system"
    auto_return_sec: Annotated[int, Field(ge=30, le=600)] = 90
    weather_location: WeatherLocationSetting | None = None
    quiet_hours: QuietHours | None = None
    announces_arrivals: bool = True


class DeviceState(ApiModel):
    battery_percent: Annotated[int, Field(ge=0, le=100)] | None
    is_charging: bool
    is_pinned: bool
    missing_permissions: Annotated[list[PermissionName], Field(max_length=3)]
    is_newest_story_downloaded: bool | None
    spoken_answers: SpokenAnswersState | None = None
    is_home_app: bool | None = Field(default=None, description="Null on iOS, which has none.")


class DeviceReportWrite(ApiModel):
    state: DeviceState
    settings: SettingValues
    setting_change_times: dict[Identifier, Instant] = Field(
        default={},
        description="When each key of settings was changed at the device, since its last report.",
    )
    socket_id: Identifier | None
    # Not a TimeZoneName: an unknown zone must not reject the report and cause an offline alert.
    time_zone: Identifier
    is_new_device: bool
    last_touch_at: Instant | None = None


class DeviceReportRead(ApiModel):
    """pendingSettings is a subset of SettingValues."""

    pending_settings: dict[str, Any]


class HeartbeatWrite(ApiModel):
    """Repeats the device's last report."""


class HeartbeatRead(ApiModel):
    """When isAccepted is false, the device sends its report in full."""

    is_accepted: bool


class DeviceStatusRead(DeviceState):
    is_online: bool
    last_seen_at: datetime
    health: DeviceHealth


class SettingValuesRead(SettingValues):
    """The reported settings with the pending changes applied."""


class RemoteSettingsRead(ApiModel):
    """overriddenValues has the family's changes that later changes at the device replaced."""

    values: SettingValuesRead
    overridden_values: dict[str, Any]
    is_pending: bool
    applied_at: datetime | None


class SeniorDeviceRead(ApiModel):
    """Both are null before any report. status is also null while no paired device has reported."""

    status: DeviceStatusRead | None
    settings: RemoteSettingsRead | None

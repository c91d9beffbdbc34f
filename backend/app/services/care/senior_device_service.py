"""The family's side of the senior's device: its status, and changes to its settings."""

from typing import Any

from sqlalchemy import Select, select

from app.clock import get_current_time
from app.errors import NotFoundError
from app.models.exchange.activity_entry import ActivityKind
from app.models.group import Group
from app.models.senior_device import SeniorDevice
from app.schemas.senior_device import (
    DeviceStatusRead,
    RemoteSettingsRead,
    SeniorDeviceRead,
    SettingValues,
    SettingValuesRead,
)
from app.services.accounts.access_service import Member, require_owner
from app.services.exchange.activity_sources import record_activity
from app.unit_of_work import UnitOfWork

RESOURCE_NAME = "seniorDevice"


def select_device(group: Group) -> Select[SeniorDevice]:
    return select(SeniorDevice).filter_by(group_id=group.id, user_id=group.senior_user_id)


async def read_device(unit_of_work: UnitOfWork, group: Group) -> SeniorDeviceRead:
    device = await unit_of_work.session.scalar(select_device(group))
    return _build_device_read(device) if device else SeniorDeviceRead(status=None, settings=None)


async def change_settings(
    unit_of_work: UnitOfWork, member: Member, changes: SettingValues
) -> SeniorDeviceRead:
    require_owner(member)
    device = await unit_of_work.session.scalar(select_device(member.group).with_for_update())
    if device is None:
        raise NotFoundError("SeniorDevice of group", member.group.id)
    # A value equal to the reported one is queued too: the device can be applying an earlier change.
    values = changes.model_dump(exclude_unset=True)
    change_times = dict.fromkeys(values, get_current_time().isoformat())
    device.pending_settings = device.pending_settings | values
    device.pending_change_times = device.pending_change_times | change_times
    device.overridden_settings = {}
    if unit_of_work.session.is_modified(device):
        unit_of_work.emit_to_user(device.user_id, "settings:pending", {})
        unit_of_work.emit_resource_changed(device.group_id, RESOURCE_NAME)
    if values:
        details = {"settingNames": list(serialize_settings(values))}
        kind = ActivityKind.SETTINGS_CHANGE
        await record_activity(unit_of_work, device.group_id, kind, member.user.id, details)
    return _build_device_read(device)


def serialize_settings(values: dict[str, Any]) -> dict[str, Any]:
    """Convert a subset of SettingValues to its JSON form."""
    return SettingValues.model_validate(values).model_dump(by_alias=True, exclude_unset=True)


def _build_device_read(device: SeniorDevice) -> SeniorDeviceRead:
    return SeniorDeviceRead(
        status=DeviceStatusRead.model_validate(device),
        settings=RemoteSettingsRead(
            values=SettingValuesRead.model_validate(device.target_settings),
            overridden_values=serialize_settings(device.overridden_settings),
            is_pending=bool(device.pending_settings),
            applied_at=device.settings_applied_at,
        ),
    )

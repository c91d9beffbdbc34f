"""The family's side of the senior's device: its status, and changes to its settings."""

from datetime import timedelta
from typing import Any

from sqlalchemy import Select, select

from app.clock import get_current_time
from app.errors import NotFoundError, UnprocessableError
from app.models.exchange.activity_entry import ACTIVITY_RESOURCE_NAMES, ActivityEntry, ActivityKind
from app.models.group import Group
from app.models.senior_device import SeniorDevice
from app.models.user import Role, User
from app.schemas.senior_device import (
    DeviceStatusRead,
    RemoteSettingsRead,
    SeniorDeviceRead,
    SettingValues,
    SettingValuesRead,
)
from app.services.accounts.access_service import Member, require_role
from app.services.exchange.activity_sources import record_activity
from app.unit_of_work import UnitOfWork

RESOURCE_NAME = "seniorDevice"
# The app sends a request for each step of a control, so consecutive changes share one entry.
HISTORY_MERGE_INTERVAL = timedelta(minutes=10)


def select_device(group: Group) -> Select[SeniorDevice]:
    return select(SeniorDevice).filter_by(group_id=group.id, user_id=group.senior_user_id)


async def has_current_report(unit_of_work: UnitOfWork, group: Group) -> bool:
    """Return whether the stored report is from the group's current device."""
    if group.senior_user_id is None or group.is_awaiting_device:
        return False
    senior = await unit_of_work.session.get_one(User, group.senior_user_id)
    return senior.is_paired or senior.id == group.owner_id


async def read_device(unit_of_work: UnitOfWork, group: Group) -> SeniorDeviceRead:
    device = await unit_of_work.session.scalar(select_device(group))
    if device is None:
        return SeniorDeviceRead(status=None, settings=None)
    return await _build_device_read(unit_of_work, group, device)


async def change_settings(
    unit_of_work: UnitOfWork, member: Member, changes: SettingValues
) -> SeniorDeviceRead:
    if not member.is_owner:
        require_role(member.user, Role.FAMILY)
    device = await unit_of_work.session.scalar(select_device(member.group).with_for_update())
    if device is None:
        raise NotFoundError("SeniorDevice of group", member.group.id)
    # A value equal to the reported one is queued too: the device can be applying an earlier change.
    values = changes.model_dump(exclude_unset=True)
    if values.get("quiet_hours") is not None:
        values["quiet_hours"] = _merge_quiet_hours(device, values["quiet_hours"])
    change_times = dict.fromkeys(values, get_current_time().isoformat())
    device.pending_settings = device.pending_settings | values
    device.pending_change_times = device.pending_change_times | change_times
    device.overridden_settings = {
        name: value
        for name, value in device.overridden_settings.items()
        if values and name not in values
    }
    if unit_of_work.session.is_modified(device):
        unit_of_work.emit_to_user(device.user_id, "settings:pending", {})
        unit_of_work.emit_resource_changed(device.group_id, RESOURCE_NAME)
    if values:
        await _record_change(unit_of_work, member, list(serialize_settings(values)))
    return await _build_device_read(unit_of_work, member.group, device)


def serialize_settings(values: dict[str, Any]) -> dict[str, Any]:
    """Convert a subset of SettingValues to its JSON form."""
    return SettingValues.model_validate(values).model_dump(by_alias=True, exclude_unset=True)


def _merge_quiet_hours(device: SeniorDevice, changed_times: dict[str, str]) -> dict[str, str]:
    times = (device.target_settings["quiet_hours"] or {}) | changed_times
    if len(set(times.values())) < 2:
        raise UnprocessableError(
            "invalid_quiet_hours", f"quietHours {times} needs a start and a different end"
        )
    return times


async def _record_change(unit_of_work: UnitOfWork, member: Member, names: list[str]) -> None:
    """Extend the newest history item if member made it within HISTORY_MERGE_INTERVAL."""
    group_id, kind, now = member.group.id, ActivityKind.SETTINGS_CHANGE, get_current_time()
    entry = await unit_of_work.session.scalar(
        select(ActivityEntry)
        .filter_by(group_id=group_id, kind=kind)
        .where(ActivityEntry.occurred_at > now - HISTORY_MERGE_INTERVAL)
        .order_by(ActivityEntry.occurred_at.desc())
        .limit(1)
    )
    if entry is None or entry.member_id != member.user.id:
        await record_activity(unit_of_work, group_id, kind, member.user.id, {"settingNames": names})
        return
    entry.details = {"settingNames": list(dict.fromkeys(entry.details["settingNames"] + names))}
    entry.occurred_at = now
    unit_of_work.emit_resource_changed(group_id, *ACTIVITY_RESOURCE_NAMES)


async def _build_device_read(
    unit_of_work: UnitOfWork, group: Group, device: SeniorDevice
) -> SeniorDeviceRead:
    is_current = await has_current_report(unit_of_work, group)
    return SeniorDeviceRead(
        status=DeviceStatusRead.model_validate(device) if is_current else None,
        settings=RemoteSettingsRead(
            values=SettingValuesRead.model_validate(device.target_settings),
            overridden_values=serialize_settings(device.overridden_settings),
            is_pending=bool(device.pending_settings),
            applied_at=device.settings_applied_at,
        ),
    )

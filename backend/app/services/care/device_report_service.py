"""Records what the senior's device reports about itself."""

from datetime import datetime
from uuid import UUID

from pydantic.alias_generators import to_snake
from sqlalchemy import bindparam, select, update

from app.clock import get_current_time
from app.database import acquire_lock
from app.models.exchange.activity_entry import TODAY_RESOURCE_NAME
from app.models.group import Group
from app.models.senior_device import ONLINE_TIMEOUT, DeviceHealth, SeniorDevice
from app.models.user import Language
from app.schemas.fields import TIME_ZONE_NAMES
from app.schemas.senior_device import DeviceReportRead, DeviceReportWrite, SettingValues
from app.services.accounts.access_service import Member, require_group_senior
from app.services.care.device_alert_service import update_health_from_report
from app.services.care.senior_device_service import RESOURCE_NAME, select_device, serialize_settings
from app.unit_of_work import UnitOfWork

# These are built once, because every senior's device runs them while it is idle or reconnects.
DEVICE_WITH_CURRENT_REPORT = (
    select(SeniorDevice.id, SeniorDevice.socket_id)
    .join(
        Group, (Group.id == SeniorDevice.group_id) & (Group.senior_user_id == SeniorDevice.user_id)
    )
    .where(
        SeniorDevice.user_id == bindparam("senior_id"),
        ~Group.is_awaiting_device,
        SeniorDevice.pending_settings == {},
        SeniorDevice.health != DeviceHealth.OFFLINE,
        # An older row can come from a restored backup, and hold an earlier report.
        SeniorDevice.last_seen_at > bindparam("online_cutoff"),
    )
    .with_for_update(of=SeniorDevice)
    .subquery()
)
MARK_DEVICE_ONLINE = (
    update(SeniorDevice)
    .where(SeniorDevice.id == DEVICE_WITH_CURRENT_REPORT.c.id)
    .values(socket_id=bindparam("new_socket_id"), last_seen_at=bindparam("now"))
    .returning(SeniorDevice.group_id, DEVICE_WITH_CURRENT_REPORT.c.socket_id.label("old_socket_id"))
)
MARK_DEVICE_OFFLINE = (
    update(SeniorDevice)
    .filter_by(user_id=bindparam("senior_id"), socket_id=bindparam("old_socket_id"))
    .values(socket_id=None, last_seen_at=bindparam("now"))
    .returning(SeniorDevice.group_id)
)


async def record_report(
    unit_of_work: UnitOfWork, member: Member, report: DeviceReportWrite
) -> DeviceReportRead:
    device = await _lock_own_device(unit_of_work, member)
    was_online = device.is_online and not member.group.is_awaiting_device
    device.socket_id = report.socket_id
    for field_name, value in report.state:
        setattr(device, field_name, value)
    if report.is_new_device:
        device.pending_settings = device.target_settings
    if report.is_new_device or member.group.is_awaiting_device:
        # The language that was chosen at pairing is newer than the previous device's.
        device.pending_settings = device.pending_settings | {"language": member.user.language}
    if member.group.is_awaiting_device and member.group.last_paired_at:
        pairing_time = {"language": member.group.last_paired_at.isoformat()}
        device.pending_change_times = device.pending_change_times | pairing_time
        member.group.is_awaiting_device = False
    _store_reported_settings(device, report.settings, member.group.last_paired_at)
    _cancel_overridden_changes(device, report.setting_change_times)

    # last_seen_at is set after this check, so that an unchanged report causes no refetch.
    if unit_of_work.session.is_modified(device) or not was_online:
        unit_of_work.emit_resource_changed(device.group_id, RESOURCE_NAME)
    device.last_seen_at = get_current_time()
    _store_touch_time(unit_of_work, device, report.last_touch_at)
    language = Language(device.target_settings["language"])
    _update_locale(unit_of_work, member, language, report.time_zone)
    await update_health_from_report(unit_of_work, device, member.user)

    return DeviceReportRead(pending_settings=serialize_settings(device.pending_settings))


async def record_heartbeat(unit_of_work: UnitOfWork, user_id: UUID, socket_id: str) -> bool:
    """Keep the last report current. Return False when only a full report can do that."""
    # The revision need not be atomic with the row: the family refetches it at every revision check.
    connection = await unit_of_work.enable_autocommit()
    now = get_current_time()
    parameters = {
        "senior_id": user_id,
        "online_cutoff": now - ONLINE_TIMEOUT,
        "new_socket_id": socket_id,
        "now": now,
    }
    row = (await connection.execute(MARK_DEVICE_ONLINE, parameters)).one_or_none()
    if row is None:
        return False
    if row.old_socket_id is None:
        unit_of_work.emit_resource_changed(row.group_id, RESOURCE_NAME)
    return True


async def record_disconnection(unit_of_work: UnitOfWork, user_id: UUID, socket_id: str) -> None:
    """Mark the device offline, unless it has already reported from a newer socket."""
    connection = await unit_of_work.enable_autocommit()
    parameters = {"senior_id": user_id, "old_socket_id": socket_id, "now": get_current_time()}
    group_id = await connection.scalar(MARK_DEVICE_OFFLINE, parameters)
    if group_id is not None:
        unit_of_work.emit_resource_changed(group_id, RESOURCE_NAME)


async def _lock_own_device(unit_of_work: UnitOfWork, member: Member) -> SeniorDevice:
    """Return the caller's row, which the first report creates."""
    group = member.group
    require_group_senior(member)
    query = select_device(group).with_for_update()
    if device := await unit_of_work.session.scalar(query):
        return device
    # Parallel first reports must create one row.
    await acquire_lock(unit_of_work.session, f"senior-device:{group.id}")
    device = await unit_of_work.session.scalar(query)
    if device is None:
        device = SeniorDevice(
            group_id=group.id,
            user_id=member.user.id,
            last_seen_at=get_current_time(),
            health=DeviceHealth.NORMAL,
            reported_settings={},
            pending_settings={},
            pending_change_times={},
            overridden_settings={},
        )
        unit_of_work.session.add(device)
        unit_of_work.emit_resource_changed(group.id, TODAY_RESOURCE_NAME)
    return device


def _store_touch_time(
    unit_of_work: UnitOfWork, device: SeniorDevice, touched_at: datetime | None
) -> None:
    if touched_at and (device.last_touch_at is None or device.last_touch_at < touched_at):
        device.last_touch_at = min(touched_at, get_current_time())
        unit_of_work.emit_resource_changed(device.group_id, TODAY_RESOURCE_NAME)


def _store_reported_settings(
    device: SeniorDevice, settings: SettingValues, paired_at: datetime | None
) -> None:
    """A change stays pending until the device reports its value, so no response can lose it."""
    device.reported_settings = settings.model_dump()
    remaining_settings = {
        name: value
        for name, value in device.pending_settings.items()
        if value != device.reported_settings[name]
    }
    # Neither the language chosen at pairing nor an inherited value is a member's change.
    change_times = map(datetime.fromisoformat, device.pending_change_times.values())
    if not remaining_settings and any(time != paired_at for time in change_times):
        device.settings_applied_at = get_current_time()
    device.pending_settings = remaining_settings


def _cancel_overridden_changes(device: SeniorDevice, change_times: dict[str, datetime]) -> None:
    """Where a member and someone at the device changed one setting, the later change wins."""
    pending_settings = dict(device.pending_settings)
    for key, changed_at in change_times.items():
        name = to_snake(key)
        # An inherited value has no change time, so any change at the new device overrides it.
        queued_at = device.pending_change_times.get(name)
        is_later = queued_at is None or datetime.fromisoformat(queued_at) < changed_at
        if name not in pending_settings or not is_later:
            continue
        value = pending_settings.pop(name)
        if queued_at is not None:
            device.overridden_settings = device.overridden_settings | {name: value}
    device.pending_settings = pending_settings
    device.pending_change_times = {
        name: time for name, time in device.pending_change_times.items() if name in pending_settings
    }


def _update_locale(
    unit_of_work: UnitOfWork, member: Member, language: Language, time_zone: str
) -> None:
    member.user.language = language
    if time_zone in TIME_ZONE_NAMES:
        member.group.time_zone = time_zone
    if any(map(unit_of_work.session.is_modified, (member.user, member.group))):
        unit_of_work.emit_resource_changed(member.group.id, "me", "group", TODAY_RESOURCE_NAME)

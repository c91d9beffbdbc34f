"""Tells the family, once for each change, how the senior's device is doing."""

from datetime import timedelta

from sqlalchemy import func, select
from sqlalchemy.orm import aliased

from app.clock import get_current_time
from app.models.exchange.activity_entry import TODAY_RESOURCE_NAME
from app.models.group import Group
from app.models.notification import NotificationKind
from app.models.senior_device import DeviceHealth, SeniorDevice
from app.models.user import Language, Role, User
from app.services.care.senior_device_service import RESOURCE_NAME
from app.services.mail_service import render_email
from app.services.notification_service import notify_user, trim_notifications
from app.services.pending_email_service import enqueue_email
from app.unit_of_work import UnitOfWork

OFFLINE_ALERT_DELAY = timedelta(hours=12)
LOW_BATTERY_PERCENT = 20
# The hysteresis keeps a loose cable from alternating alerts and recoveries.
RECOVERED_BATTERY_PERCENT = 35

# The title of a notification is the subject of templates/email/<language>/device_<key>.jinja.
NOTIFICATION_BODIES: dict[str, dict[Language, str]] = {
    DeviceHealth.OFFLINE: {
        Language.EN: "It has not connected for {offline_hours} hours.",
        Language.FR: "Il ne s’est pas connecté depuis {offline_hours} heures.",
    },
    DeviceHealth.LOW_BATTERY: {
        Language.EN: "The battery is at {battery_percent}% and is not charging.",
        Language.FR: "La batterie est à {battery_percent}\u00a0% et ne se recharge pas.",
    },
    "recharging": {
        Language.EN: "The battery is only at {battery_percent}%, so it must stay plugged in.",
        Language.FR: "La batterie n’est qu’à {battery_percent}\u00a0%. Il doit rester branché.",
    },
    DeviceHealth.NORMAL: {
        Language.EN: "It is online and has power.",
        Language.FR: "Il est en ligne et alimenté.",
    },
}


async def update_health_from_report(
    unit_of_work: UnitOfWork, device: SeniorDevice, senior: User
) -> None:
    health = DeviceHealth.LOW_BATTERY if _has_low_battery(device) else DeviceHealth.NORMAL
    if health is device.health:
        return
    device.health = health
    recipient_query = select(User).filter_by(group_id=device.group_id, role=Role.FAMILY)
    for recipient in await unit_of_work.session.scalars(recipient_query):
        _announce_health(unit_of_work, device, senior, recipient)
    await trim_notifications(unit_of_work, device.group_id)


async def alert_offline_devices(unit_of_work: UnitOfWork) -> None:
    senior_user = aliased(User)
    cutoff = get_current_time() - OFFLINE_ALERT_DELAY
    rows = await unit_of_work.session.execute(
        select(SeniorDevice, senior_user, User)
        .join(Group, Group.id == SeniorDevice.group_id)
        .join(senior_user, senior_user.id == SeniorDevice.user_id)
        .join(User, (User.group_id == Group.id) & (User.role == Role.FAMILY))
        .where(
            Group.senior_user_id == senior_user.id,
            # A device that the owner unpaired is offline on purpose.
            senior_user.is_paired | (Group.owner_id == senior_user.id),
            SeniorDevice.health != DeviceHealth.OFFLINE,
            func.greatest(SeniorDevice.last_seen_at, Group.last_paired_at) <= cutoff,
        )
        .with_for_update(of=SeniorDevice, skip_locked=True)
    )
    for device, senior, recipient in rows:
        device.health = DeviceHealth.OFFLINE
        _announce_health(unit_of_work, device, senior, recipient)


def _has_low_battery(device: SeniorDevice) -> bool:
    if device.battery_percent is None:
        return False
    if device.health is DeviceHealth.LOW_BATTERY:
        return device.battery_percent < RECOVERED_BATTERY_PERCENT
    # A device that was offline counts as low on battery even while it charges.
    can_be_low = device.health is DeviceHealth.OFFLINE or not device.is_charging
    return can_be_low and device.battery_percent <= LOW_BATTERY_PERCENT


def _announce_health(
    unit_of_work: UnitOfWork, device: SeniorDevice, senior: User, recipient: User
) -> None:
    is_recharging = device.health is DeviceHealth.LOW_BATTERY and device.is_charging
    key = "recharging" if is_recharging else device.health
    body = NOTIFICATION_BODIES[key][recipient.language].format(
        battery_percent=device.battery_percent,
        offline_hours=OFFLINE_ALERT_DELAY // timedelta(hours=1),
    )
    variables = {"name": senior.display_name, "summary": body}
    content = render_email(f"device_{key}", recipient.language, variables)
    has_recovered = device.health is DeviceHealth.NORMAL
    kind = NotificationKind.DEVICE_RECOVERY if has_recovered else NotificationKind.DEVICE_ALERT
    notify_user(unit_of_work, recipient, content["subject"], body, kind)
    if recipient.email is not None:
        enqueue_email(unit_of_work, device.group_id, recipient.email, content)
    unit_of_work.emit_resource_changed(device.group_id, RESOURCE_NAME, TODAY_RESOURCE_NAME)

"""The notification and e-mail about a missed routine, and their correction."""

from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy import select

from app.models.group import Group
from app.models.notification import NotificationKind
from app.models.routines.routine import Routine
from app.models.routines.routine_completion import RoutineCompletion
from app.models.routines.routine_miss import MissReason, RoutineMiss
from app.models.user import Language, User
from app.services.accounts.access_service import Member
from app.services.mail_service import render_email
from app.services.notification_service import (
    list_family_recipients,
    notify_user,
    trim_notifications,
)
from app.services.pending_email_service import enqueue_email
from app.unit_of_work import UnitOfWork

CORRECTION_KEY = "done"

# The title of a notification is the subject of templates/email/<language>/routine_<key>.jinja.
NOTIFICATION_BODIES: dict[str, dict[Language, str]] = {
    MissReason.NO_ANSWER: {
        Language.EN: "It was due on {time} and is not marked done. {name}’s device is online.",
        Language.FR: "C’était prévu {time} et ce n’est pas marqué comme fait. "
        "L’appareil qu’utilise {name} est en ligne.",
    },
    MissReason.DEVICE_OFFLINE: {
        Language.EN: "It was due on {time} and {name}’s device is offline, so we cannot tell "
        "whether it was marked done.",
        Language.FR: "C’était prévu {time}. L’appareil qu’utilise {name} est hors ligne\u00a0: "
        "impossible de savoir si c’est marqué comme fait.",
    },
    CORRECTION_KEY: {
        Language.EN: "{name} marked it done on {time}",
        Language.FR: "{name} l’a marqué comme fait {time}.",
    },
}
WEEKDAY_NAMES = {
    Language.EN: ("Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday"),
    Language.FR: ("lundi", "mardi", "mercredi", "jeudi", "vendredi", "samedi", "dimanche"),
}


async def send_miss_notice(
    unit_of_work: UnitOfWork, group: Group, routine: Routine, miss: RoutineMiss
) -> None:
    senior = await unit_of_work.session.get_one(User, group.senior_user_id)
    await _notify_family(unit_of_work, group, routine, miss.reason, senior, miss.due_at)


async def correct_miss_notice(
    unit_of_work: UnitOfWork, member: Member, routine: Routine, completion: RoutineCompletion
) -> None:
    """Tell the family that member completed an occurrence that was reported as missed."""
    miss = await unit_of_work.session.scalar(
        select(RoutineMiss).filter_by(
            routine_id=routine.id, date=completion.date, has_uncorrected_notice=True
        )
    )
    if miss is not None:
        miss.has_uncorrected_notice = False
        await _notify_family(
            unit_of_work,
            member.group,
            routine,
            CORRECTION_KEY,
            member.user,
            completion.completed_at,
        )


async def _notify_family(
    unit_of_work: UnitOfWork, group: Group, routine: Routine, key: str, actor: User, time: datetime
) -> None:
    """Notify and e-mail every family member except actor, whom the text names."""
    local_time = time.astimezone(ZoneInfo(group.time_zone))
    is_correction = key == CORRECTION_KEY
    kind = NotificationKind.ROUTINE_DONE if is_correction else NotificationKind.ROUTINE_MISSED
    for recipient in await list_family_recipients(unit_of_work, group.id, None):
        if recipient.id == actor.id:
            continue
        body = NOTIFICATION_BODIES[key][recipient.language].format(
            name=actor.display_name, time=_format_time(local_time, recipient.language)
        )
        variables = {
            "title": routine.title,
            "name": actor.display_name,
            "summary": body,
            "time_zone": group.time_zone.replace("_", " "),
        }
        content = render_email(f"routine_{key}", recipient.language, variables)
        notify_user(unit_of_work, recipient, content["subject"], body, kind, is_in_activity=False)
        if recipient.email is not None:
            enqueue_email(unit_of_work, group.id, recipient.email, content)
    await trim_notifications(unit_of_work, group.id)


def _format_time(time: datetime, language: Language) -> str:
    weekday_name = WEEKDAY_NAMES[language][time.weekday()]
    if language is Language.FR:
        return f"{weekday_name} à {time.hour}\u00a0h\u00a0{time:%M}"
    day_period = "a.m." if time.hour < 12 else "p.m."
    return f"{weekday_name} at {time.hour % 12 or 12}:{time:%M}\u00a0{day_period}"

"""Named, unknown and blocked senders."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy import delete, exists, func, select

from app.database import acquire_lock
from app.errors import ConflictError, UnprocessableError
from app.models.group import Group, Plan
from app.models.messages.inbound_message import InboundMessage
from app.models.messages.message_sender import MessageSender
from app.phone_numbers import format_display_number, is_valid_number, normalize_number
from app.schemas.messages.sender import SenderList, SenderRead, SenderSummary, SenderWrite
from app.services.accounts.access_service import require_active_plan
from app.services.limits.row_limit_service import add_row
from app.services.resource_service import has_values, select_resources
from app.unit_of_work import UnitOfWork

MAX_EXCERPT_LENGTH = 160


def build_sender_read(sender: MessageSender, country: str) -> SenderRead:
    return SenderRead(
        id=sender.id,
        version=sender.version,
        phone_number=sender.phone_number,
        display_number=format_display_number(sender.phone_number, country),
        name=sender.name,
        is_blocked=sender.is_blocked,
    )


async def list_senders(unit_of_work: UnitOfWork, group: Group) -> SenderList:
    require_active_plan(group, Plan.SHARE_MESSAGING)
    latest_excerpt = (
        select(func.left(InboundMessage.body, MAX_EXCERPT_LENGTH))
        .where(InboundMessage.sender_id == MessageSender.id)
        .order_by(InboundMessage.sequence_number.desc())
        .limit(1)
        .scalar_subquery()
    )
    rows = await unit_of_work.session.execute(
        select_resources(MessageSender, group.id)
        .add_columns(latest_excerpt)
        .order_by(
            MessageSender.is_blocked,
            func.lower(MessageSender.name).nulls_first(),
            MessageSender.phone_number,
        )
    )
    return SenderList(
        items=[
            SenderSummary(**dict(build_sender_read(sender, group.country)), latest_excerpt=excerpt)
            for sender, excerpt in rows
        ]
    )


async def lock_senders(
    unit_of_work: UnitOfWork, group_id: UUID, phone_number: str
) -> Sequence[MessageSender]:
    """Serialize writes to phone_number, and return its rows, or one transient row for a new one."""
    await acquire_lock(unit_of_work.session, f"message-sender:{group_id}:{phone_number}")
    query = select_resources(MessageSender, group_id).filter_by(phone_number=phone_number)
    senders = (await unit_of_work.session.scalars(query)).all()
    return senders or [MessageSender(group_id=group_id, phone_number=phone_number)]


async def save_sender(unit_of_work: UnitOfWork, group: Group, write: SenderWrite) -> None:
    """Raises 409, with the stored sender, when write changes it and has a stale baseVersion."""
    require_active_plan(group, Plan.SHARE_MESSAGING)
    phone_number = normalize_number(write.phone_number, group.country)
    senders = await lock_senders(unit_of_work, group.id, phone_number)
    values = write.model_dump(include={"name", "is_blocked"}, exclude_unset=True)
    if values.get("name") == "":
        values["name"] = None

    if senders[0] not in unit_of_work.session:
        # A short code is not a valid number, so it is accepted only after it has sent a message.
        if not is_valid_number(phone_number):
            raise UnprocessableError(
                "invalid_phone_number", f"phoneNumber is not valid when dialled in {group.country}"
            )
        await add_row(
            unit_of_work, MessageSender(group_id=group.id, phone_number=phone_number, **values)
        )
    elif not all(has_values(sender, values) for sender in senders):
        _update_senders(senders, values, write.base_version, group.country)
    await _delete_unused_senders(unit_of_work, group.id)
    unit_of_work.emit_resource_changed(group.id, *MessageSender.resource_names)


def _update_senders(
    senders: Sequence[MessageSender],
    values: Mapping[str, object],
    base_version: int | None,
    country: str,
) -> None:
    """senders are the rows of one number, and a client can have read any of them."""
    versions = [sender.version for sender in senders]
    if base_version not in (None, *versions):
        raise ConflictError(
            "edit_conflict",
            f"baseVersion {base_version} is not a stored version {versions}",
            sender=build_sender_read(senders[0], country).model_dump(mode="json", by_alias=True),
        )
    for sender in senders:
        sender.version = max(versions) + 1
        for name, value in values.items():
            setattr(sender, name, value)


async def _delete_unused_senders(unit_of_work: UnitOfWork, group_id: UUID) -> None:
    await unit_of_work.session.execute(
        delete(MessageSender)
        .filter_by(group_id=group_id, name=None, is_blocked=False)
        .where(~exists().where(InboundMessage.sender_id == MessageSender.id))
    )

"""Pairing: the owner's code signs a device in as the group's senior."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from app.clock import get_current_time
from app.errors import UnprocessableError
from app.keyed_hash import compute_keyed_hash, list_accepted_hashes
from app.models.accounts.device_session import RevocationReason
from app.models.accounts.pairing_code import PairingCode
from app.models.exchange.activity_entry import ACTIVITY_RESOURCE_NAMES, TODAY_RESOURCE_NAME
from app.models.group import Group
from app.models.user import Role, User
from app.schemas.accounts.pairing import PairingCodeRead, PairingCodeRequest, PairRequest
from app.services.accounts.access_service import Member, require_role
from app.services.accounts.code_service import generate_alphanumeric_code
from app.services.accounts.group_service import (
    join_group,
    lock_group,
    lock_owned_group,
    remove_member,
)
from app.services.accounts.invite_service import delete_invite_of_member
from app.services.accounts.profile_service import rename_user
from app.services.accounts.session_service import revoke_user_sessions
from app.services.care.senior_device_service import RESOURCE_NAME as DEVICE_RESOURCE_NAME
from app.services.care.senior_handover_service import transfer_senior_data
from app.services.exchange.receipt_service import reset_deliveries
from app.services.rate_limit_service import RateLimit
from app.unit_of_work import UnitOfWork

CODE_LIFETIME = timedelta(minutes=30)
# An expired code is kept for a while, so that its holder gets code_expired and not invalid_code.
EXPIRED_CODE_RETENTION = timedelta(days=1)
CODE_PURPOSE = "pairing"

CODES_PER_GROUP = RateLimit("pairing-codes-per-group", "60/hour")
FAILURES_PER_CLIENT = RateLimit("pairing-failures-per-client", "30/minute")


async def create_pairing_code(
    unit_of_work: UnitOfWork, member: Member, request: PairingCodeRequest
) -> PairingCodeRead:
    """The group's earlier code stops working."""
    await lock_owned_group(unit_of_work, member)
    await CODES_PER_GROUP.count_attempt(unit_of_work, member.group.id)
    await _delete_group_codes(unit_of_work, member.group.id)
    code = generate_alphanumeric_code()
    pairing_code = PairingCode(
        group_id=member.group.id,
        code_hash=compute_keyed_hash(unit_of_work.settings, CODE_PURPOSE, code),
        senior_name=request.display_name,
        senior_language=request.language,
        expires_at=get_current_time() + CODE_LIFETIME,
    )
    unit_of_work.session.add(pairing_code)
    return PairingCodeRead(code=code, expires_at=pairing_code.expires_at)


async def pair_device(unit_of_work: UnitOfWork, request: PairRequest, client_address: str) -> User:
    """Return the group's senior, who keeps the same user id when a device is replaced."""
    pairing_code = await get_valid_code(unit_of_work, request.code, client_address)
    group = await _consume_code(unit_of_work, pairing_code)
    senior = await _find_senior(unit_of_work, group)
    if senior is None:
        senior = User(group_id=group.id, role=Role.SENIOR, language=pairing_code.senior_language)
        unit_of_work.session.add(senior)
        await unit_of_work.session.flush()
    await revoke_user_sessions(unit_of_work, senior.id, RevocationReason.REPLACED)
    group.time_zone = request.time_zone
    await _assign_senior(unit_of_work, group, senior, pairing_code)
    return senior


async def pair_signed_in_senior(
    unit_of_work: UnitOfWork, member: Member, request: PairRequest, client_address: str
) -> None:
    """Make the caller the senior of the code's group, replacing any previous senior."""
    user = member.user
    require_role(user, Role.SENIOR)
    pairing_code = await get_valid_code(unit_of_work, request.code, client_address)
    group = await _consume_code(unit_of_work, pairing_code)
    if group.senior_user_id != user.id:
        await _replace_senior(unit_of_work, group, user)
    # Before join_group, which converts the events that user brings to this zone.
    group.time_zone = request.time_zone
    await join_group(unit_of_work, group, user)
    await delete_invite_of_member(unit_of_work, user)
    await revoke_user_sessions(
        unit_of_work, user.id, RevocationReason.REPLACED, except_session_id=member.session_id
    )
    await _assign_senior(unit_of_work, group, user, pairing_code)


async def pair_returning_senior(unit_of_work: UnitOfWork, user: User) -> None:
    """An unpaired senior who signs in by e-mail is paired again, so the owner sees the device."""
    if user.role is not Role.SENIOR or user.is_paired or user.group_id is None:
        return
    group = await lock_group(unit_of_work, user.group_id)
    if group.senior_user_id == user.id != group.owner_id:
        await _record_pairing(unit_of_work, group, user)


async def unpair_senior_device(unit_of_work: UnitOfWork, member: Member) -> None:
    """The senior stays in the group, with the content and history that the next device shows."""
    group = await lock_owned_group(unit_of_work, member)
    await _delete_group_codes(unit_of_work, group.id)
    senior = await _find_senior(unit_of_work, group)
    if senior is not None and senior.is_paired:
        await end_pairing(unit_of_work, group, senior, RevocationReason.UNPAIRED)


async def end_pairing(
    unit_of_work: UnitOfWork, group: Group, senior: User, reason: RevocationReason
) -> None:
    """Revoke the sessions of senior and reset its deliveries. The caller holds lock_group."""
    senior.is_paired = False
    await revoke_user_sessions(unit_of_work, senior.id, reason)
    await reset_deliveries(unit_of_work, group.id)
    unit_of_work.emit_resource_changed(group.id, "group", DEVICE_RESOURCE_NAME, TODAY_RESOURCE_NAME)


async def purge_pairing_codes(unit_of_work: UnitOfWork) -> None:
    cutoff = get_current_time() - EXPIRED_CODE_RETENTION
    await unit_of_work.session.execute(delete(PairingCode).where(PairingCode.expires_at < cutoff))


async def get_valid_code(unit_of_work: UnitOfWork, code: str, client_address: str) -> PairingCode:
    await FAILURES_PER_CLIENT.require_remaining_attempt(unit_of_work, client_address)
    code_hashes = list_accepted_hashes(unit_of_work.settings, CODE_PURPOSE, code)
    query = select(PairingCode).where(PairingCode.code_hash.in_(code_hashes))
    pairing_code = await unit_of_work.session.scalar(query)
    if pairing_code is None:
        await FAILURES_PER_CLIENT.count_attempt(unit_of_work, client_address)
        raise UnprocessableError("invalid_code", "code does not match a pairing code")
    if pairing_code.expires_at <= get_current_time():
        raise UnprocessableError("code_expired", f"code is older than {CODE_LIFETIME}")
    return pairing_code


async def _consume_code(unit_of_work: UnitOfWork, pairing_code: PairingCode) -> Group:
    """Delete pairing_code, and return its group, locked."""
    group = await lock_group(unit_of_work, pairing_code.group_id)
    if pairing_code.id not in await _delete_group_codes(unit_of_work, group.id):
        raise UnprocessableError("invalid_code", "code was used by a parallel request")
    return group


async def _delete_group_codes(unit_of_work: UnitOfWork, group_id: UUID) -> set[UUID]:
    statement = delete(PairingCode).filter_by(group_id=group_id).returning(PairingCode.id)
    return set(await unit_of_work.session.scalars(statement))


async def _find_senior(unit_of_work: UnitOfWork, group: Group) -> User | None:
    if group.senior_user_id is None:
        return None
    return await unit_of_work.session.get(User, group.senior_user_id)


async def _replace_senior(unit_of_work: UnitOfWork, group: Group, successor: User) -> None:
    if group.senior_user_id == group.owner_id:
        raise UnprocessableError(
            "ownership_transfer_required", "the group's senior owns it and cannot be replaced"
        )
    await transfer_senior_data(unit_of_work, group, successor)
    if previous_senior := await _find_senior(unit_of_work, group):
        await remove_member(unit_of_work, group, previous_senior, RevocationReason.REPLACED)


async def _assign_senior(
    unit_of_work: UnitOfWork, group: Group, senior: User, pairing_code: PairingCode
) -> None:
    rename_user(unit_of_work, senior, pairing_code.senior_name)
    senior.language = pairing_code.senior_language
    group.senior_user_id = senior.id
    await _record_pairing(unit_of_work, group, senior)


async def _record_pairing(unit_of_work: UnitOfWork, group: Group, senior: User) -> None:
    # A senior who owns the group has nobody else to unpair the device.
    senior.is_paired = senior.id != group.owner_id
    group.last_paired_at = get_current_time()
    group.is_awaiting_device = True
    # Triggers a report from a device that kept its session.
    unit_of_work.emit_to_user(senior.id, "settings:pending", {})
    await reset_deliveries(unit_of_work, group.id)
    unit_of_work.emit_resource_changed(
        group.id, "me", "group", "stats", DEVICE_RESOURCE_NAME, *ACTIVITY_RESOURCE_NAMES
    )

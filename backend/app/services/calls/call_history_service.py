from sqlalchemy import or_, select

from app.models.call import Call
from app.schemas.call import CallList, CallRead
from app.services.accounts.access_service import Member, require_active_plan
from app.services.calls.call_expiry_service import lock_open_calls
from app.unit_of_work import UnitOfWork

RECENT_CALL_COUNT = 20


async def list_recent_calls(unit_of_work: UnitOfWork, member: Member) -> CallList:
    require_active_plan(member.group)
    await lock_open_calls(unit_of_work, member.group.id)
    calls = await unit_of_work.session.scalars(
        select(Call)
        .where(
            Call.group_id == member.group.id,
            or_(Call.caller_id == member.user.id, Call.callee_id == member.user.id),
            Call.ended_at.is_not(None),
        )
        .order_by(Call.started_at.desc())
        .limit(RECENT_CALL_COUNT)
    )
    return CallList(items=[CallRead.model_validate(call) for call in calls])

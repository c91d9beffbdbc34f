import limits

from app.models.call import Call
from app.models.user import Role, User
from app.services.mail_service import enqueue_email, render_email
from app.unit_of_work import UnitOfWork

# Counted for each caller and callee, so that repeated attempts send one e-mail.
MISSED_CALL_EMAIL_RATE = limits.parse("1/15 minutes")


async def send_missed_call_email(unit_of_work: UnitOfWork, call: Call) -> None:
    """E-mail the callee if they are a family member of the call's group."""
    callee = await unit_of_work.session.get_one(User, call.callee_id)
    if callee.role is not Role.FAMILY or callee.email is None or callee.group_id != call.group_id:
        return
    if not await unit_of_work.runtime.rate_limiter.hit(
        MISSED_CALL_EMAIL_RATE, "missed_call_email", str(call.caller_id), str(callee.id)
    ):
        return
    caller = await unit_of_work.session.get_one(User, call.caller_id)
    content = render_email("missed_call", callee.language, {"name": caller.display_name})
    enqueue_email(unit_of_work, call.group_id, callee.email, content)

from functools import partial

from app.models.call import Call
from app.models.user import Role, User
from app.services.mail_service import render_email
from app.services.pending_email_service import enqueue_email
from app.services.rate_limit_service import RateLimit
from app.unit_of_work import UnitOfWork

# Counted for each caller and callee, so that repeated attempts send one e-mail.
EMAILS_PER_PAIR = RateLimit("missed_call_email", "1/15 minutes")


async def send_missed_call_email(unit_of_work: UnitOfWork, call: Call) -> None:
    """E-mail the callee if they are a family member of the call's group."""
    callee = await unit_of_work.session.get_one(User, call.callee_id)
    if callee.role is not Role.FAMILY or callee.email is None or callee.group_id != call.group_id:
        return
    pair_key = f"{call.caller_id}/{callee.id}"
    if not await EMAILS_PER_PAIR.has_remaining_attempt(unit_of_work, pair_key):
        return
    # A rollback drops the e-mail, so it must not use up the attempt.
    unit_of_work.run_after_commit(partial(EMAILS_PER_PAIR.count_attempt, unit_of_work, pair_key))
    caller = await unit_of_work.session.get_one(User, call.caller_id)
    content = render_email("missed_call", callee.language, {"name": caller.display_name})
    enqueue_email(unit_of_work, call.group_id, callee.email, content)

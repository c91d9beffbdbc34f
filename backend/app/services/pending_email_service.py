"""E-mails that commit with their cause, and that Celery sends and retries."""

import logging
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from app.clock import get_current_time
from app.errors import UnprocessableError
from app.models.pending_email import PendingEmail
from app.services.mail_service import EmailContent, send_email
from app.unit_of_work import UnitOfWork

logger = logging.getLogger(__name__)

MIN_RETRY_DELAY = timedelta(seconds=30)
MAX_RETRY_DELAY = timedelta(minutes=15)
PENDING_EMAIL_LIFETIME = timedelta(days=3)


def enqueue_email(
    unit_of_work: UnitOfWork, group_id: UUID, recipient: str, content: EmailContent
) -> None:
    """Store the e-mail in the caller's transaction, and send it from Celery after the commit."""
    retry_at = get_current_time() + MIN_RETRY_DELAY
    email = PendingEmail(
        id=uuid4(), group_id=group_id, recipient=recipient, retry_at=retry_at, **content
    )
    unit_of_work.session.add(email)
    unit_of_work.enqueue_task(send_pending_email, email_id=email.id)


async def send_pending_email(unit_of_work: UnitOfWork, email_id: str) -> None:
    """The row is locked while it is sent and then deleted, so a duplicate task sends nothing."""
    query = select(PendingEmail).filter_by(id=UUID(email_id)).with_for_update(skip_locked=True)
    email = await unit_of_work.session.scalar(query)
    if email is None:
        return
    try:
        await send_email(
            unit_of_work, email.recipient, subject=email.subject, text=email.text, html=email.html
        )
    except UnprocessableError as error:
        logger.warning("e-mail %s is discarded: %s", email.id, error.detail)
    await unit_of_work.session.delete(email)


async def requeue_pending_emails(unit_of_work: UnitOfWork) -> None:
    """Recover from an SMTP outage, a dead worker, or a task that Redis lost."""
    now = get_current_time()
    query = select(PendingEmail).where(PendingEmail.retry_at <= now)
    for email in await unit_of_work.session.scalars(query.with_for_update(skip_locked=True)):
        age = now - email.created_at
        if age > PENDING_EMAIL_LIFETIME:
            logger.error("e-mail %s is discarded: still unsent after %s", email.id, age)
            await unit_of_work.session.delete(email)
        else:
            # Waiting for as long as the e-mail's age doubles the delay with each attempt.
            email.retry_at = now + min(age, MAX_RETRY_DELAY)
            unit_of_work.enqueue_task(send_pending_email, email_id=email.id)

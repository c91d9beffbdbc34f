"""Renders templates/email/<language>/<template_name>.jinja as text and HTML, and sends it."""

import logging
from collections.abc import Mapping
from datetime import timedelta
from email.message import EmailMessage
from email.utils import format_datetime, make_msgid, parseaddr
from pathlib import Path
from typing import TypedDict, Unpack
from uuid import UUID, uuid4

from jinja2 import Environment, FileSystemLoader, StrictUndefined
from sqlalchemy import select

from app.clock import get_current_time
from app.errors import UnprocessableError
from app.models.pending_email import PendingEmail
from app.models.user import Language
from app.unit_of_work import UnitOfWork

logger = logging.getLogger(__name__)

TEMPLATE_DIRECTORY = Path(__file__).parents[1] / "templates" / "email"
MIN_RETRY_DELAY = timedelta(seconds=30)
MAX_RETRY_DELAY = timedelta(minutes=15)
PENDING_EMAIL_LIFETIME = timedelta(days=3)


class EmailContent(TypedDict):
    subject: str
    text: str
    html: str


def build_template_environment(output_format: str) -> Environment:
    """layout.jinja and parts.jinja resolve to the directory named output_format."""
    return Environment(
        loader=FileSystemLoader([TEMPLATE_DIRECTORY / output_format, TEMPLATE_DIRECTORY]),
        autoescape=output_format == "html",
        undefined=StrictUndefined,
        lstrip_blocks=True,
        trim_blocks=True,
    )


TEXT_ENVIRONMENT = build_template_environment("text")
HTML_ENVIRONMENT = build_template_environment("html")


def sanitize_subject(subject: str) -> str:
    """Remove line breaks, and split =?, whose RFC 2047 encoded word could decode to one."""
    return " ".join(subject.splitlines()).replace("=?", "= ?")


def render_email(
    template_name: str, language: Language, variables: Mapping[str, object]
) -> EmailContent:
    template_path = f"{language}/{template_name}.jinja"
    context = {**variables, "language": language}
    text_module = TEXT_ENVIRONMENT.get_template(template_path).make_module(context)
    return EmailContent(
        subject=sanitize_subject(vars(text_module)["subject"]),
        text=str(text_module),
        html=HTML_ENVIRONMENT.get_template(template_path).render(context),
    )


async def send_email(
    unit_of_work: UnitOfWork, recipient: str, **content: Unpack[EmailContent]
) -> None:
    """Send now, and raise 503 mail_unavailable when SMTP is down."""
    sender = unit_of_work.settings.mail_from
    message = EmailMessage()
    message["From"] = sender
    message["To"] = recipient
    message["Subject"] = content["subject"]
    message["Date"] = format_datetime(get_current_time())
    message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].rpartition("@")[2])
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(content["text"], cte="quoted-printable")
    message.add_alternative(content["html"], subtype="html", cte="quoted-printable")
    await unit_of_work.gateways.mail.send_message(message)


def enqueue_email(
    unit_of_work: UnitOfWork, group_id: UUID, recipient: str, content: EmailContent
) -> None:
    """Store the e-mail in the caller's transaction, and send it from Celery after the commit."""
    retry_at = get_current_time() + MIN_RETRY_DELAY
    email = PendingEmail(
        id=uuid4(), group_id=group_id, recipient=recipient, retry_at=retry_at, **content
    )
    unit_of_work.session.add(email)
    unit_of_work.enqueue_task(send_pending_email.__name__, email_id=email.id)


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
            unit_of_work.enqueue_task(send_pending_email.__name__, email_id=email.id)

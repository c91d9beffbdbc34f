"""Renders templates/email/<language>/<template_name>.jinja as text and HTML, and sends it."""

from collections.abc import Mapping
from email.message import EmailMessage
from email.utils import format_datetime, make_msgid, parseaddr
from typing import TypedDict, Unpack

from app.clock import get_current_time
from app.models.user import Language
from app.services.template_service import HTML_ENVIRONMENT, TEXT_ENVIRONMENT
from app.unit_of_work import UnitOfWork


class EmailContent(TypedDict):
    subject: str
    text: str
    html: str


def sanitize_subject(subject: str) -> str:
    """Remove line breaks, and split =?, whose RFC 2047 encoded word could decode to one."""
    return " ".join(subject.splitlines()).replace("=?", "= ?")


def render_email(
    template_name: str, language: Language, variables: Mapping[str, object]
) -> EmailContent:
    template_path = f"email/{language}/{template_name}.jinja"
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

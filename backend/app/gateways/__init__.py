"""Interfaces to everything outside the server. Entry points choose the implementations."""

from dataclasses import dataclass

from app.config import Settings
from app.gateways.mail_gateway import MailGateway, SmtpMailGateway
from app.gateways.push_gateway import PushGateway, SocketPushGateway


@dataclass
class Gateways:
    mail: MailGateway
    push: PushGateway


def build_gateways(settings: Settings) -> Gateways:
    return Gateways(mail=SmtpMailGateway(settings.smtp_url), push=SocketPushGateway())

"""Interfaces to everything outside the server. Entry points choose the implementations."""

from dataclasses import dataclass

from app.config import Settings
from app.gateways.mail_gateway import MailGateway, SmtpMailGateway
from app.gateways.number_provider import NumberProvider, PoolNumberProvider
from app.gateways.push_gateway import PushGateway
from app.gateways.receipt_verifier import ReceiptVerifier
from app.gateways.weather_provider import HttpWeatherProvider, WeatherProvider


@dataclass
class Gateways:
    mail: MailGateway
    number_provider: NumberProvider
    weather: WeatherProvider | None
    # No push service is connected in production, where only sockets deliver notifications.
    push: PushGateway | None = None
    # No store is connected in production, which therefore accepts no receipt.
    receipt_verifier: ReceiptVerifier | None = None


def build_gateways(settings: Settings) -> Gateways:
    return Gateways(
        mail=SmtpMailGateway(settings.smtp_url),
        number_provider=PoolNumberProvider(settings.phone_number_pool),
        weather=HttpWeatherProvider(settings.weather_api_url) if settings.weather_api_url else None,
    )

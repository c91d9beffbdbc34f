from app.config import Settings
from app.gateways import Gateways, build_gateways
from dev.number_provider import FictionalNumberProvider
from dev.receipt_verifier import DevReceiptVerifier
from dev.weather_provider import SampleWeatherProvider


def build_dev_gateways(settings: Settings) -> Gateways:
    gateways = build_gateways(settings)
    gateways.weather = gateways.weather or SampleWeatherProvider()
    gateways.receipt_verifier = DevReceiptVerifier()
    gateways.number_provider = FictionalNumberProvider()
    return gateways

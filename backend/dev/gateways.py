from app.config import Settings
from app.gateways import Gateways, build_gateways


def build_dev_gateways(settings: Settings) -> Gateways:
    return build_gateways(settings)

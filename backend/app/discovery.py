import importlib
import pkgutil
from types import ModuleType


def import_submodules(package_name: str, suffix: str = "") -> list[ModuleType]:
    """Import every module under package_name, at any depth, whose name ends with suffix."""
    package = importlib.import_module(package_name)
    return [
        importlib.import_module(module.name)
        for module in pkgutil.walk_packages(package.__path__, f"{package_name}.")
        if module.name.endswith(suffix)
    ]

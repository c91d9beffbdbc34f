"""Renders the guest's page. It holds no user's data: its script fetches that with the token."""

from functools import cache
from pathlib import Path

from jinja2 import Environment, FileSystemLoader, StrictUndefined

from app.models.user import Language
from app.schemas.media.upload_link import MAX_GUEST_NAME_LENGTH

APP_DIRECTORY = Path(__file__).parents[2]
ASSET_DIRECTORY = APP_DIRECTORY / "static" / "guest"
TEMPLATE_ENVIRONMENT = Environment(
    loader=FileSystemLoader(APP_DIRECTORY / "templates" / "guest"),
    autoescape=True,
    undefined=StrictUndefined,
)


def select_language(accept_language: str) -> Language:
    """Browsers list their languages in order of preference."""
    subtags = (entry.strip()[:2].lower() for entry in accept_language.split(","))
    return next((Language(subtag) for subtag in subtags if subtag in set(Language)), Language.EN)


@cache
def render_upload_page(language: Language) -> str:
    template = TEMPLATE_ENVIRONMENT.get_template("page.jinja")
    return template.render(language=language, max_guest_name_length=MAX_GUEST_NAME_LENGTH)

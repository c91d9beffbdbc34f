"""The Jinja environments of e-mails and web pages, which share one layout."""

from collections.abc import Mapping
from pathlib import Path

from jinja2 import Environment, FileSystemLoader, StrictUndefined

from app.models.user import Language

TEMPLATE_DIRECTORY = Path(__file__).parents[1] / "templates"


def build_template_environment(output_format: str) -> Environment:
    """layout.jinja and parts.jinja resolve to shared/<output_format>/."""
    return Environment(
        loader=FileSystemLoader(
            [TEMPLATE_DIRECTORY / "shared" / output_format, TEMPLATE_DIRECTORY]
        ),
        autoescape=output_format == "html",
        undefined=StrictUndefined,
        lstrip_blocks=True,
        trim_blocks=True,
    )


TEXT_ENVIRONMENT = build_template_environment("text")
HTML_ENVIRONMENT = build_template_environment("html")


def render_page(template_name: str, language: Language, variables: Mapping[str, object]) -> str:
    template = HTML_ENVIRONMENT.get_template(f"pages/{language}/{template_name}.jinja")
    return template.render(variables, language=language)

import pytest

from app.services.guest_uploads.page_service import ASSET_DIRECTORY, TEMPLATE_ENVIRONMENT


def replace_leaves(text):
    """Return the nested keys of text, with None for each string."""
    return {key: replace_leaves(text[key]) for key in text} if isinstance(text, dict) else None


@pytest.mark.parametrize(
    ("query", "accept_language", "expected_language"),
    [
        ("", "fr-CA,fr;q=0.9,en;q=0.8", "fr"),
        ("", "de-DE, FR;q=0.5", "fr"),
        ("", "de", "en"),
        ("?language=en", "fr", "en"),
    ],
)
async def test_page_language_follows_query_then_accept_language(
    client, query, accept_language, expected_language
):
    headers = {"Accept-Language": accept_language}

    response = await client.get(f"/guest/upload{query}", headers=headers)

    assert f'<html lang="{expected_language}">' in response.text


async def test_page_allows_no_inline_code_or_other_origin(client):
    headers = (await client.get("/guest/upload")).headers

    directives = [directive.split() for directive in headers["Content-Security-Policy"].split(";")]
    sources = {source for name, *values in directives if name.endswith("-src") for source in values}
    assert ["default-src", "'none'"] in directives
    assert sources == {"'none'", "'self'", "blob:"}


async def test_page_sends_no_referrer(client):
    assert (await client.get("/guest/upload")).headers["Referrer-Policy"] == "no-referrer"


@pytest.mark.parametrize("asset_name", sorted(path.name for path in ASSET_DIRECTORY.iterdir()))
async def test_asset_is_served(client, asset_name):
    assert (await client.get(f"/guest/assets/{asset_name}")).status_code == 200


def test_both_languages_have_the_same_keys():
    english_text = TEMPLATE_ENVIRONMENT.get_template("en.jinja").module.text
    french_text = TEMPLATE_ENVIRONMENT.get_template("fr.jinja").module.text

    assert replace_leaves(english_text) == replace_leaves(french_text)

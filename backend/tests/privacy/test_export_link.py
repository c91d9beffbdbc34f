import io
from datetime import timedelta
from zipfile import ZipFile

from app.models.user import Language, User
from tests.accounts.requests import transfer_ownership

AFTER_LINK_LIFETIME = timedelta(seconds=302)


async def create_export_url(owner):
    return (await owner.client.post("/group/export/links")).raise_for_status().json()["url"]


def assert_expiry_page(response, expected_title="This download link has expired"):
    assert response.status_code == 403
    assert response.headers["Content-Type"].startswith("text/html")
    assert f"<title>{expected_title}</title>" in response.text


async def test_link_downloads_archive_without_bearer_token(owner, client):
    response = await client.get(await create_export_url(owner))

    assert response.headers["Content-Disposition"].startswith('attachment; filename="Veranda-')
    assert ZipFile(io.BytesIO(response.content)).testzip() is None


async def test_link_expires_after_five_minutes(clock, owner, client):
    url = await create_export_url(owner)
    clock.shift(AFTER_LINK_LIFETIME)

    assert_expiry_page(await client.get(url))


async def test_expiry_page_is_in_language_of_owner(clock, owner, client, factory):
    await factory.update_row(User, owner.id, language=Language.FR)
    url = await create_export_url(owner)
    clock.shift(AFTER_LINK_LIFETIME)

    assert_expiry_page(await client.get(url), "Ce lien de téléchargement a expiré")


async def test_altered_link_is_refused(owner, client):
    url = (await create_export_url(owner)).replace("token=", "token=é")

    assert_expiry_page(await client.get(url))


async def test_link_ends_with_its_session(owner, client):
    url = await create_export_url(owner)

    await owner.client.post("/auth/sign-out")

    assert_expiry_page(await client.get(url))


async def test_link_ends_with_ownership(household, client):
    url = await create_export_url(household.owner)

    await transfer_ownership(household.owner, household.relative)

    assert_expiry_page(await client.get(url))

"""What an operation needs before it accepts a request, and that no generator can guess.

Each function returns a Precondition for the operations that PRECONDITIONS lists it under.
"""

from typing import NamedTuple

from httpx import URL

from app.models.user import Role
from tests.accounts.requests import create_invite, create_pairing_code
from tests.guest_uploads.requests import fetch_pending_ids
from tests.media.requests import create_album, upload_photo
from tests.plans.requests import build_purchase_body
from tests.support.factories import Account


class Precondition(NamedTuple):
    """values maps snake_case field names to values. sender defaults to each household member."""

    values: dict
    sender: Account | None = None


async def issue_sign_in_code(scenario):
    email = scenario.household.owner.email
    await scenario.household.owner.client.post("/auth/code", json={"email": email})
    return Precondition({"email": email, "code": scenario.smtp_sink.get_latest_code(email)})


async def issue_pairing_code(scenario):
    """The sender is a senior of another group, so that joining merges two groups."""
    senior = await scenario.factory.create_owner(role=Role.SENIOR)
    return Precondition({"code": await create_pairing_code(scenario.household.owner)}, senior)


async def issue_pin_reset_code(scenario):
    household = scenario.household
    await household.senior.client.post("/pin-reset/code")
    code = scenario.smtp_sink.get_latest_code(household.owner.email)
    return Precondition({"code": code}, household.senior)


async def issue_invite(scenario):
    invitee = await scenario.factory.create_owner()
    invite = await create_invite(scenario.household.owner, invitee.email)
    return Precondition({"invite_id": invite["id"]}, invitee)


async def issue_receipt(scenario):
    return Precondition(build_purchase_body(plan="share_messaging"))


async def issue_rendition_url(scenario):
    owner = scenario.household.owner
    photo = await upload_photo(owner, await create_album(owner))
    query = dict(URL(photo["displayUrl"]).params)
    return Precondition({"media_id": photo["id"], "file_name": "display.jpg", "query": query})


async def issue_export_url(scenario):
    response = await scenario.household.owner.client.post("/group/export/links")
    return Precondition({"query": dict(URL(response.json()["url"]).params)})


async def create_group_album(scenario):
    album = await create_album(scenario.household.owner)
    return Precondition({"album_id": album["id"], "source": album["source"]})


async def create_unlisted_photo(scenario):
    owner = scenario.household.owner
    return Precondition({"media_id": (await upload_photo(owner, await create_album(owner)))["id"]})


async def select_pending_photos(scenario):
    return Precondition({"media_ids": await fetch_pending_ids(scenario.household.relative)})


async def select_call_request(scenario):
    """A reply names at most one of a story and a note, and only a voice reply has a recording."""
    household = scenario.household
    values = {"kind": "call_request", "recipient_id": str(household.owner.id)}
    return Precondition(values | {"note_id": None, "recording_id": None}, household.senior)


PRECONDITIONS = {
    "DELETE /media/{media_id}": create_unlisted_photo,
    "GET /group/export/download": issue_export_url,
    "GET /media/{media_id}/{file_name}": issue_rendition_url,
    "POST /auth/pair": issue_pairing_code,
    "POST /auth/pair/preview": issue_pairing_code,
    "POST /auth/verify": issue_sign_in_code,
    "POST /group/join": issue_pairing_code,
    "POST /group/purchases": issue_receipt,
    "POST /guest-photos/accept": select_pending_photos,
    "POST /guest-photos/reject": select_pending_photos,
    "POST /me/invites/{invite_id}/accept": issue_invite,
    "POST /pin-reset/verify": issue_pin_reset_code,
    "PUT /albums/{album_id}": create_group_album,
    "PUT /replies/{reply_id}": select_call_request,
}

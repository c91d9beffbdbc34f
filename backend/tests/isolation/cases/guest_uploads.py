from uuid import uuid4

from tests.guest_uploads.requests import create_link, get_link_token
from tests.isolation.cases.media import create_other_album, create_other_photo
from tests.isolation.registry import IsolationCases
from tests.media.requests import build_upload_request, create_album

cases = IsolationCases()
cases.allow_public("GET /guest/upload", "GET /guest/assets/{asset_name}")


def apply_link_token(request, link):
    request.headers["Authorization"] = f"Bearer {get_link_token(link)}"
    return request


async def create_own_link(scenario):
    return await create_link(scenario.caller.owner, await create_album(scenario.caller.owner))


async def create_other_link(scenario):
    return await create_link(scenario.other.owner, await create_other_album(scenario))


async def create_other_guest_photo(scenario):
    owner, media_id = scenario.other.owner, str(uuid4())
    request = build_upload_request(owner, "/guest/photos", media_id=media_id)
    response = await owner.client.send(apply_link_token(request, await create_other_link(scenario)))
    response.raise_for_status()
    return media_id


@cases.register("GET /upload-links", expected_status=200)
async def list_own_links(scenario):
    await create_other_link(scenario)
    return scenario.caller.owner.client.build_request("GET", "/upload-links")


@cases.register("POST /albums/{id}/upload-links", expected_status=404)
async def create_link_to_other_album(scenario):
    album = await create_other_album(scenario)
    return scenario.caller.owner.client.build_request("POST", f"/albums/{album['id']}/upload-links")


@cases.register("DELETE /upload-links/{id}", expected_status=404)
async def revoke_other_link(scenario):
    link = await create_other_link(scenario)
    return scenario.caller.owner.client.build_request("DELETE", f"/upload-links/{link['id']}")


@cases.register("GET /guest-photos", expected_status=200)
async def list_own_guest_photos(scenario):
    await create_other_guest_photo(scenario)
    return scenario.caller.owner.client.build_request("GET", "/guest-photos")


@cases.register("POST /guest-photos/accept", expected_status=404)
async def accept_other_guest_photo(scenario):
    body = {"mediaIds": [await create_other_guest_photo(scenario)]}
    return scenario.caller.owner.client.build_request("POST", "/guest-photos/accept", json=body)


@cases.register("POST /guest-photos/reject", expected_status=404)
async def reject_other_guest_photo(scenario):
    body = {"mediaIds": [await create_other_guest_photo(scenario)]}
    return scenario.caller.owner.client.build_request("POST", "/guest-photos/reject", json=body)


@cases.register("GET /guest/link", expected_status=200)
async def describe_own_link(scenario):
    await create_other_link(scenario)
    request = scenario.caller.owner.client.build_request("GET", "/guest/link")
    return apply_link_token(request, await create_own_link(scenario))


@cases.register("POST /guest/photos", expected_status=404)
async def upload_guest_photo_with_other_photo_id(scenario):
    photo = await create_other_photo(scenario)
    request = build_upload_request(scenario.caller.owner, "/guest/photos", media_id=photo["id"])
    return apply_link_token(request, await create_own_link(scenario))

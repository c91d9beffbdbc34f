from tests.isolation.registry import PRIVATE_TEXT, IsolationCases
from tests.media.media_files import encode_recording
from tests.media.requests import (
    build_album_body,
    build_media_path,
    build_upload_request,
    create_album,
    post_upload,
    upload_photo,
    upload_recording,
)

cases = IsolationCases()
cases.allow_public("GET /media/{media_id}/{file_name}")


async def create_other_album(scenario):
    return await create_album(scenario.other.owner, title=PRIVATE_TEXT)


async def create_other_photo(scenario):
    return await upload_photo(scenario.other.owner, await create_other_album(scenario))


@cases.register("GET /albums", expected_status=200)
async def list_own_albums(scenario):
    await create_other_photo(scenario)
    await create_album(scenario.caller.owner)
    return scenario.caller.owner.client.build_request("GET", "/albums")


@cases.register("GET /albums/{id}", expected_status=404)
async def read_other_album(scenario):
    album = await create_other_album(scenario)
    return scenario.caller.owner.client.build_request("GET", f"/albums/{album['id']}")


@cases.register("PUT /albums/{id}", expected_status=404)
async def rename_other_album(scenario):
    album = await create_other_album(scenario)
    return scenario.caller.owner.client.build_request(
        "PUT", f"/albums/{album['id']}", json=build_album_body()
    )


@cases.register("DELETE /albums/{id}", expected_status=404)
async def delete_other_album(scenario):
    album = await create_other_album(scenario)
    return scenario.caller.owner.client.build_request("DELETE", f"/albums/{album['id']}")


@cases.register("GET /albums/{id}/media", expected_status=404)
async def list_other_album_media(scenario):
    album = await create_other_album(scenario)
    return scenario.caller.owner.client.build_request("GET", build_media_path(album))


@cases.register("POST /albums/{id}/media", expected_status=404)
async def upload_to_other_album(scenario):
    album = await create_other_album(scenario)
    return build_upload_request(scenario.caller.owner, build_media_path(album))


@cases.register("POST /albums/{id}/media", expected_status=404)
async def upload_with_other_photo_id(scenario):
    photo = await create_other_photo(scenario)
    media_path = build_media_path(await create_album(scenario.caller.owner))
    return build_upload_request(scenario.caller.owner, media_path, media_id=photo["id"])


@cases.register("GET /media/{id}", expected_status=404)
async def read_other_photo(scenario):
    photo = await create_other_photo(scenario)
    return scenario.caller.owner.client.build_request("GET", f"/media/{photo['id']}")


@cases.register("DELETE /media/{id}", expected_status=404)
async def delete_other_photo(scenario):
    photo = await create_other_photo(scenario)
    return scenario.caller.owner.client.build_request("DELETE", f"/media/{photo['id']}")


@cases.register("POST /media/{id}/conversion", expected_status=404)
async def retry_other_conversion(scenario):
    photo = await create_other_photo(scenario)
    return scenario.caller.owner.client.build_request("POST", f"/media/{photo['id']}/conversion")


@cases.register("POST /recordings", expected_status=404)
async def upload_with_other_recording_id(scenario):
    recording = await upload_recording(scenario.other.owner)
    return build_upload_request(
        scenario.caller.owner, "/recordings", encode_recording(), recording["id"]
    )


@cases.register("POST /me/photo", expected_status=404)
async def upload_with_other_profile_photo_id(scenario):
    photo = (await post_upload(scenario.other.owner, "/me/photo")).json()
    return build_upload_request(scenario.caller.owner, "/me/photo", media_id=photo["id"])


@cases.register("DELETE /me/photo", expected_status=204)
async def delete_own_profile_photo(scenario):
    for household in (scenario.caller, scenario.other):
        await post_upload(household.owner, "/me/photo")
    return scenario.caller.owner.client.build_request("DELETE", "/me/photo")


@cases.register("POST /group/members/{id}/photo", expected_status=404)
async def upload_photo_of_other_member(scenario):
    path = f"/group/members/{scenario.other.relative.id}/photo"
    return build_upload_request(scenario.caller.owner, path)


@cases.register("DELETE /group/members/{id}/photo", expected_status=404)
async def delete_photo_of_other_member(scenario):
    await post_upload(scenario.other.relative, "/me/photo")
    path = f"/group/members/{scenario.other.relative.id}/photo"
    return scenario.caller.owner.client.build_request("DELETE", path)

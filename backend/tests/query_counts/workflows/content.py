import io
import wave
from itertools import cycle, islice
from uuid import uuid4

from app.clock import get_current_time
from app.models.stories.story import MAX_SLIDE_COUNT
from tests.query_counts.scenario import Scenario, fetch_items, put_edit, upload_file

EDITS_BY_COLLECTION_PATH = {
    "/events": {"title": "Edited"},
    "/notice-cards": {"label": "Edited"},
    "/schedules": {"timeOfDay": "11:30"},
    "/stories": {"title": "Edited"},
}


def encode_silent_recording() -> bytes:
    buffer = io.BytesIO()
    with wave.open(buffer, "wb") as recording:
        recording.setnchannels(1)
        recording.setsampwidth(2)
        recording.setframerate(16_000)
        recording.writeframes(bytes(32_000))
    return buffer.getvalue()


async def edit_resources(scenario: Scenario) -> None:
    for collection_path, edit in EDITS_BY_COLLECTION_PATH.items():
        rows = await fetch_items(scenario.owner, collection_path)
        row_path = f"{collection_path}/{rows[0]['id']}"
        row = (await scenario.owner.get(row_path)).json()
        await put_edit(scenario.owner, row_path, row | edit)
        await scenario.owner.delete(row_path)


async def share_longest_story(scenario: Scenario) -> None:
    photos = await fetch_items(scenario.owner, f"/albums/{scenario.album_id}/media?limit=750")
    slides = [{"mediaItemId": photo["id"]} for photo in islice(cycle(photos), MAX_SLIDE_COUNT)]
    story = {"albumId": scenario.album_id, "title": "Summer", "mode": "photo", "slides": slides}
    story_id = str(uuid4())
    await put_edit(scenario.owner, f"/stories/{story_id}", story)
    play = {
        "storyId": story_id,
        "startedAt": get_current_time().isoformat(),
        "secondsWatched": 60,
        "trigger": "manual",
    }
    await scenario.senior.put(f"/play-logs/{uuid4()}", json=play)
    await scenario.senior.put(f"/story-reactions/{uuid4()}", json={"storyId": story_id})


async def manage_media(scenario: Scenario) -> None:
    owner = scenario.owner
    album_path = f"/albums/{scenario.album_id}"
    await owner.get(album_path)
    await owner.get(f"{album_path}/media")
    media_id = await upload_file(owner, f"{album_path}/media", scenario.photo)
    media_path = f"/media/{media_id}"
    await owner.get((await owner.get(media_path)).json()["displayUrl"])
    await owner.post(f"{media_path}/conversion")
    await owner.delete(media_path)
    await upload_file(owner, "/recordings", encode_silent_recording())
    await upload_file(owner, "/me/photo", scenario.photo)
    await owner.delete("/me/photo")
    member_photo_path = f"/group/members/{scenario.relative_id}/photo"
    await upload_file(owner, member_photo_path, scenario.photo)
    await owner.delete(member_photo_path)
    new_album_path = f"/albums/{uuid4()}"
    await put_edit(owner, new_album_path, {"title": "Summer", "source": "group"})
    await owner.delete(new_album_path)


async def review_guest_photos(scenario: Scenario) -> None:
    link = (await scenario.owner.post(f"/albums/{scenario.album_id}/upload-links")).json()
    guest = scenario.build_client(token=link["url"].partition("#")[2])
    for path in ("/guest/upload", "/guest/assets/page.js", "/guest/link"):
        await guest.get(path)
    for decision in ("accept", "reject"):
        media_id = await upload_file(guest, "/guest/photos", scenario.photo)
        await scenario.owner.post(f"/guest-photos/{decision}", json={"mediaIds": [media_id]})
    await scenario.owner.delete(f"/upload-links/{link['id']}")

from uuid import uuid4

from tests.exchange.requests import build_note_body
from tests.query_counts.scenario import Scenario, fetch_items, put_edit, upload_file
from tests.query_counts.workflows.content import encode_silent_recording


async def reply_to_note(scenario: Scenario) -> None:
    owner, senior = scenario.owner, scenario.senior
    note_id = str(uuid4())
    await put_edit(owner, f"/notes/{note_id}", build_note_body())
    story_ids = [story["id"] for story in await fetch_items(senior, "/stories")]
    await senior.put(f"/deliveries/{uuid4()}", json={"storyIds": story_ids, "noteIds": [note_id]})
    recording_id = await upload_file(senior, "/recordings", encode_silent_recording())
    for body in ({"kind": "voice", "recordingId": recording_id}, {"kind": "call_request"}):
        reply_id = uuid4()
        await senior.put(f"/replies/{reply_id}", json=body | {"noteId": note_id})
    await owner.get("/activity/today")
    await owner.delete(f"/follow-ups/{reply_id}")
    await owner.get(f"/notes/{note_id}")
    await owner.delete(f"/notes/{note_id}")

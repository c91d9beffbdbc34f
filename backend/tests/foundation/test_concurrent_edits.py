"""version, baseVersion and omitted fields, through the routes of every editable resource."""

import asyncio
from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

import pytest

from app.clock import get_current_time
from tests.calendar.requests import (
    build_event_body,
    build_notice_card_body,
    build_schedule_body,
    save_row,
)
from tests.exchange.requests import build_note_body
from tests.media.requests import (
    build_album_body,
    create_album,
    fetch_json,
    upload_photo,
    upload_recording,
)
from tests.routines.requests import build_routine_body
from tests.stories.requests import build_story_body, create_story, edit_story, fetch_story
from tests.support.responses import get_error

OVERRIDE = {"title": "Lunch", "start": "2027-01-19T12:00:00", "end": "2027-01-19T13:00:00"}
SERIES_FIELDS = {
    "recurrence": "weekly",
    "lastDate": "2027-03-30",
    "exceptions": [{"date": "2027-01-26", "override": None}],
}


@dataclass
class ResourceCase:
    """edits are two changes to required_fields. No value of optional_fields is its default."""

    path: str
    required_fields: dict
    optional_fields: dict
    edits: tuple[dict, dict]


TITLE_EDITS = ({"title": "First"}, {"title": "Second"})


async def build_album_case(_account):
    return ResourceCase("/albums", build_album_body(), {"externalRef": "roll-1"}, TITLE_EDITS)


async def build_event_case(_account):
    optional_fields = {"allDay": True, "note": "Scones", "reminderMin": 30} | SERIES_FIELDS
    return ResourceCase("/events", build_event_body(), optional_fields, TITLE_EDITS)


async def build_note_case(account):
    optional_fields = {"recordingId": (await upload_recording(account))["id"]}
    edits = ({"text": "First"}, {"text": "Second"})
    return ResourceCase("/notes", build_note_body(), optional_fields, edits)


async def build_notice_card_case(_account):
    edits = ({"value": "First"}, {"value": "Second"})
    return ResourceCase("/notice-cards", build_notice_card_body(), {}, edits)


async def build_routine_case(_account):
    optional_fields = {"note": "Blue box", "enabled": False, "alertsWhenMissed": False}
    return ResourceCase("/routines", build_routine_body(), optional_fields, TITLE_EDITS)


async def build_schedule_case(account):
    required_fields = build_schedule_body(await create_story(account))
    del required_fields["enabled"]
    edits = ({"timeOfDay": "11:00"}, {"timeOfDay": "12:00"})
    return ResourceCase("/schedules", required_fields, {"enabled": False}, edits)


async def build_story_case(account):
    recording = await upload_recording(account)
    optional_fields = {"narration": "Hello", "featured": False, "recordingId": recording["id"]}
    required_fields = build_story_body(await create_album(account))
    return ResourceCase("/stories", required_fields, optional_fields, TITLE_EDITS)


class StoredRow:
    def __init__(self, account, case):
        self.client, self.case = account.client, case
        self.path = f"{case.path}/{uuid4()}"

    async def put(self, changes, key=None, **metadata):
        body = self.case.required_fields | changes | {"updatedAt": get_current_time().isoformat()}
        headers = {"Idempotency-Key": key} if key else {}
        return await self.client.put(self.path, json=body | metadata, headers=headers)

    async def delete(self, **params):
        return await self.client.delete(self.path, params=params)

    async def fetch_fields(self, names):
        fields = (await self.client.get(self.path)).raise_for_status().json()
        return {name: fields[name] for name in names}


@pytest.fixture(
    params=[
        build_album_case,
        build_event_case,
        build_note_case,
        build_notice_card_case,
        build_routine_case,
        build_schedule_case,
        build_story_case,
    ]
)
async def row(request, owner):
    stored_row = StoredRow(owner, await request.param(owner))
    (await stored_row.put(stored_row.case.optional_fields, baseVersion=0)).raise_for_status()
    return stored_row


@pytest.fixture
async def card(owner):
    stored_row = StoredRow(owner, await build_notice_card_case(owner))
    (await stored_row.put({})).raise_for_status()
    return stored_row


async def test_edit_increments_version_in_response_and_list(row):
    response = await row.put(row.case.edits[0], baseVersion=1)

    [listed_row] = (await row.client.get(row.case.path)).json()["items"]
    assert (response.json()["version"], listed_row["version"]) == (2, 2)


async def test_stale_put_changes_nothing(row):
    first_edit, second_edit = row.case.edits
    await row.put(first_edit, baseVersion=1)

    response = await row.put(second_edit, baseVersion=1)

    assert get_error(response) == (409, "edit_conflict")
    assert await row.fetch_fields([*first_edit, "version"]) == first_edit | {"version": 2}


async def test_stale_delete_changes_nothing(row):
    await row.put(row.case.edits[0])

    response = await row.delete(baseVersion=1)

    assert get_error(response) == (409, "edit_conflict")
    assert await row.fetch_fields(["version"]) == {"version": 2}


async def test_delete_with_current_version_succeeds_also_when_repeated(row):
    responses = [await row.delete(baseVersion=1), await row.delete(baseVersion=1)]

    assert [response.status_code for response in responses] == [204, 204]
    assert (await row.client.get(row.path)).status_code == 404


async def test_omitted_optional_fields_are_kept(row):
    (await row.put(row.case.edits[0])).raise_for_status()

    assert await row.fetch_fields(row.case.optional_fields) == row.case.optional_fields


async def test_one_of_parallel_writes_to_a_version_is_saved(card):
    writes = (card.put({"value": f"Edit {index}"}, baseVersion=1) for index in range(4))

    responses = await asyncio.gather(*writes)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


async def test_current_version_outranks_older_updated_at(card):
    previous_time = (await card.fetch_fields(["updatedAt"]))["updatedAt"]
    older_time = get_current_time() - timedelta(days=1)

    response = await card.put({"value": "Offline"}, baseVersion=1, updatedAt=older_time.isoformat())

    assert response.json()["value"] == "Offline"
    assert response.json()["updatedAt"] > previous_time


async def test_repeated_put_without_key_changes_nothing(card):
    first_response = await card.put({"value": "First"}, baseVersion=1)

    second_response = await card.put({"value": "First"}, baseVersion=1)

    assert second_response.json() == first_response.json()


async def test_replay_with_stale_version_returns_later_edit(card):
    await card.put({"value": "First"}, key="entry-1", baseVersion=1)
    await card.put({"value": "Second"}, baseVersion=2)

    response = await card.put({"value": "First"}, key="entry-1", baseVersion=1)

    assert response.json()["value"] == "Second"


async def test_conflict_lists_keys_applied_since_base_version(card):
    await card.put({"value": "First"}, key="entry-1", baseVersion=1)
    await card.put({"value": "Second"}, key="entry-2", baseVersion=2)

    response = await card.put({"value": "Third"}, key="entry-3", baseVersion=2)

    assert response.json()["appliedKeys"] == ["entry-2"]


async def test_omitted_slide_fields_are_kept(owner):
    album = await create_album(owner)
    first_id, second_id = [(await upload_photo(owner, album))["id"] for _ in range(2)]
    recording_id = (await upload_recording(owner))["id"]
    slides = [
        {"mediaItemId": first_id, "caption": "Lake", "recordingId": recording_id},
        {"mediaItemId": second_id, "caption": "Hill"},
    ]
    story = await create_story(owner, album, [], slides=slides)

    slides = [{"mediaItemId": second_id}, {"mediaItemId": first_id, "caption": "Shore"}]
    response = await edit_story(owner, story, slides=slides)

    stored_slides = [(item["caption"], item["recordingId"]) for item in response.json()["slides"]]
    assert stored_slides == [("Hill", None), ("Shore", recording_id)]


async def test_omitted_override_field_is_kept(owner):
    exceptions = [{"date": "2027-01-19", "override": OVERRIDE | {"note": "Soup"}}]
    body = build_event_body(recurrence="weekly", exceptions=exceptions)
    event = await save_row(owner, "/events", body)

    exceptions = [{"date": "2027-01-19", "override": OVERRIDE | {"title": "Brunch"}}]
    event = await save_row(
        owner, "/events", build_event_body(id=event["id"], exceptions=exceptions)
    )

    override = event["exceptions"][0]["override"]
    assert (override["title"], override["note"]) == ("Brunch", "Soup")


async def test_null_recurrence_clears_omitted_series_fields(owner):
    event = await save_row(owner, "/events", build_event_body(**SERIES_FIELDS))

    event = await save_row(owner, "/events", build_event_body(id=event["id"], recurrence=None))

    assert (event["lastDate"], event["exceptions"]) == (None, [])


async def test_story_deletion_increments_version_of_disabled_schedule(owner):
    story = await create_story(owner)
    schedule = await save_row(owner, "/schedules", build_schedule_body(story))

    await owner.client.delete(f"/stories/{story['id']}")

    assert (await fetch_json(owner, f"/schedules/{schedule['id']}"))["version"] == 2


async def test_photo_removal_increments_version_of_its_story(owner):
    story = await create_story(owner)

    await owner.client.delete(f"/media/{story['slides'][0]['mediaItemId']}")

    assert (await fetch_story(owner, story))["version"] == 2


@pytest.mark.parametrize(("uploader_name", "expected_status"), [("relative", 409), ("owner", 204)])
async def test_album_deletion_is_refused_after_unseen_upload_by_another_member(
    household, uploader_name, expected_status
):
    album = await create_album(household.owner)
    await upload_photo(getattr(household, uploader_name), album)

    params = {"baseVersion": 1, "baseItemCount": 0}
    response = await household.owner.client.delete(f"/albums/{album['id']}", params=params)

    assert response.status_code == expected_status

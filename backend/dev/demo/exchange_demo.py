"""Recent notes and a story for Rose, her replies, and a schedule without a story."""

import io
import math
import wave
from array import array
from datetime import timedelta
from uuid import uuid4

import httpx

from app.clock import get_current_time
from app.models.call import CallKind
from app.services.exchange.follow_up_service import record_ended_call
from app.unit_of_work import open_unit_of_work
from dev.demo.calls_demo import DemoCall, build_call
from dev.demo.stories_demo import DemoStory, seed_story
from dev.household import DemoUserName, Household

NEW_STORY = DemoStory(
    "claire",
    timedelta(minutes=8),
    ("Meet Biscuit", "Voici Biscuit"),
    {"friends": ("Julie’s dog has a new friend!", "Le chien de Julie a un nouvel ami !")},
)
MISSED_CALL = DemoCall("rose", "claire", CallKind.VIDEO, timedelta(minutes=95), None)

SAMPLE_RATE = 16_000
# The (frequency in Hz, duration in seconds) of each tone of "Happy Birthday" (public domain).
MELODY = [(262, 0.4), (262, 0.2), (294, 0.6), (262, 0.6), (349, 0.6), (330, 1.2)]
MELODY += [(262, 0.4), (262, 0.2), (294, 0.6), (262, 0.6), (392, 0.6), (349, 1.2)]


def encode_melody() -> bytes:
    """Return a WAV file of MELODY, as a placeholder for a voice recording."""
    samples = array("h")
    for frequency, duration_sec in MELODY:
        sample_count = int(duration_sec * SAMPLE_RATE)
        for index in range(sample_count):
            amplitude = 12_000 * math.sin(math.pi * index / sample_count)
            samples.append(int(amplitude * math.sin(math.tau * frequency * index / SAMPLE_RATE)))
    buffer = io.BytesIO()
    with wave.open(buffer, "wb") as recording:
        recording.setparams((1, samples.itemsize, SAMPLE_RATE, 0, "NONE", ""))
        recording.writeframes(samples)
    return buffer.getvalue()


async def upload_melody(client: httpx.AsyncClient) -> str:
    recording_id = str(uuid4())
    await client.post("/recordings", data={"id": recording_id}, files={"file": encode_melody()})
    return recording_id


def format_past_time(age_min: int) -> str:
    return (get_current_time() - timedelta(minutes=age_min)).isoformat()


async def send_note(
    household: Household, author_name: DemoUserName, age_min: int, **content: str
) -> str:
    note_id = str(uuid4())
    today = household.get_local_time().replace(hour=0, minute=0, second=0, microsecond=0)
    times = {
        "updatedAt": format_past_time(age_min),
        "expiresAt": (today + timedelta(days=1)).isoformat(),
    }
    await household.get_client(author_name).put(f"/notes/{note_id}", json=content | times)
    return note_id


async def send_reply(household: Household, kind: str, age_min: int, **references: str) -> None:
    body = {"kind": kind, "createdAt": format_past_time(age_min), **references}
    await household.get_client("rose").put(f"/replies/{uuid4()}", json=body)


async def seed_replies(household: Household) -> None:
    senior_client = household.get_client("rose")
    text = household.select_text(
        "I’m running 20 minutes late. Put the kettle on!",
        "J’aurai 20 minutes de retard. Prépare le thé !",
    )
    note_id = await send_note(household, "claire", 50, text=text)
    await send_reply(household, "acknowledgement", 45, noteId=note_id)
    stories = (await senior_client.get("/stories")).json()["items"]
    subject = {"storyId": stories[0]["id"]} if stories else {"noteId": note_id}
    recording_id = await upload_melody(senior_client)
    await send_reply(household, "voice", 20, recordingId=recording_id, **subject)
    claire_id = str(household.accounts["claire"].user_id)
    await send_reply(household, "call_request", 12, recipientId=claire_id)
    async with open_unit_of_work(household.runtime) as unit_of_work:
        call = build_call(household, MISSED_CALL)
        unit_of_work.session.add(call)
        await unit_of_work.session.flush()
        await record_ended_call(unit_of_work, call, get_current_time())


async def seed_arrivals(household: Household) -> None:
    """Rose's device has a story and a note that she has yet to see."""
    senior_client = household.get_client("rose")
    await seed_story(household, NEW_STORY)
    text = household.select_text(
        "Theo wanted you to hear his song.", "Théo voulait te faire entendre sa chanson."
    )
    recording_id = await upload_melody(household.get_client("marc"))
    note_id = await send_note(household, "marc", 5, text=text, recordingId=recording_id)
    story_ids = [story["id"] for story in (await senior_client.get("/stories")).json()["items"]]
    delivery = {"storyIds": story_ids, "noteIds": [note_id]}
    await senior_client.put(f"/deliveries/{uuid4()}", json=delivery)


async def seed_demo_data(household: Household) -> None:
    if "rose" not in household.accounts:
        return
    await seed_replies(household)
    await seed_arrivals(household)
    # No prompt is due within an hour of seeding.
    time_of_day = "14:00" if household.get_local_time().hour in (18, 19) else "19:00"
    schedule = {"storyId": None, "timeOfDay": time_of_day, "days": list(range(7))}
    await household.get_client("claire").put(
        f"/schedules/{uuid4()}", json=schedule | {"updatedAt": format_past_time(0)}
    )

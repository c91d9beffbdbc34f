from datetime import timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

from app.clock import get_current_time
from app.models.media.pending_erasure import PendingErasure
from app.models.messages.withheld_number import WithheldNumber
from app.models.user import User
from dev.routine_misses import report_past_occurrences
from tests.accounts.requests import create_invite, create_pairing_code
from tests.care.requests import change_settings
from tests.exchange.requests import save_note, send_voice_reply
from tests.guest_uploads.requests import Guest, create_link, get_link_token, upload_guest_photo
from tests.media.requests import build_album_body
from tests.messages.requests import (
    ENCODED_PHOTO,
    accept_named_senders_only,
    deliver_message,
    enable_messaging,
    fetch_messages,
)
from tests.privacy.household_content import create_core_content
from tests.routines.requests import save_routine

RELATIVE_NAME = "Bartholomew"


async def fill_every_table(factory, household, build_client, connect_socket):
    """Use every feature once, and return the guest who holds the group's upload link."""
    client = build_client()
    owner, relative = household.owner, household.relative
    await enable_messaging(factory, household.group_id)
    await factory.update_row(User, relative.id, display_name=RELATIVE_NAME)
    await create_core_content(household, relative)
    socket = await connect_socket(relative.token)
    await socket.call(
        "call:ring", {"callId": str(uuid4()), "calleeId": str(owner.id), "kind": "voice"}
    )
    await create_pairing_code(owner)
    await create_invite(owner)
    await client.post("/auth/code", json={"email": relative.email})
    album_response = await relative.client.put(
        f"/albums/{uuid4()}", json=build_album_body(), headers={"Idempotency-Key": "entry-1"}
    )
    link = await create_link(relative, album_response.json())
    guest = Guest(build_client(get_link_token(link)))
    await upload_guest_photo(guest)
    await deliver_message(client)
    [message] = await fetch_messages(owner)
    await owner.client.delete(f"/messages/{message['id']}")
    await deliver_message(client, photos=[ENCODED_PHOTO])
    await factory.insert_rows(
        WithheldNumber(
            phone_number="+14385550199", group_id=owner.group_id, expires_at=get_current_time()
        ),
        PendingErasure(storage_key=uuid4().hex),
    )
    await accept_named_senders_only(relative)
    await send_voice_reply(household.senior, noteId=(await save_note(relative))["id"])
    await change_settings(owner, fontScale=150)
    overdue_time = get_current_time().astimezone(ZoneInfo("America/Toronto")) - timedelta(hours=3)
    routine = await save_routine(relative, timeOfDay=f"{overdue_time:%H:%M}")
    await report_past_occurrences(factory.runtime, routine["id"])
    return guest

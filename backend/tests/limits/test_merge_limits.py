import pytest

from app.models.calendar.event import Event
from app.models.media.media_item import MediaItem
from app.models.stories.story import StorySlide
from tests.accounts.requests import accept_invite, create_invite
from tests.calendar.requests import build_event_body, save_row
from tests.media.requests import fetch_items
from tests.stories.requests import create_story
from tests.support.responses import get_error

GROUP_BYTE_SIZE = 1_000_000


@pytest.fixture
def create_full_group(factory):
    async def create_owner_with_content():
        account = await factory.create_owner()
        await save_row(account, "/events", build_event_body())
        story = await create_story(account)
        await factory.update_row(MediaItem, story["cover"]["id"], stored_byte_size=GROUP_BYTE_SIZE)
        return account

    return create_owner_with_content


async def join_by_invite(factory, invitee, owner):
    await factory.grant_plan(owner.group_id)
    return await accept_invite(invitee, await create_invite(owner, invitee.email))


@pytest.mark.parametrize(
    ("model", "expected_error"),
    [
        (Event, (422, "row_limit_exceeded")),
        (StorySlide, (422, "row_limit_exceeded")),
        (MediaItem, (413, "storage_quota_exceeded")),
    ],
)
async def test_two_full_groups_merge_and_a_third_keeps_its_content(
    factory, create_full_group, set_limit, settings, monkeypatch, model, expected_error
):
    owner, second_owner, third_owner = [await create_full_group() for _ in range(3)]
    if model is MediaItem:
        monkeypatch.setattr(settings, "group_storage_limit_bytes", GROUP_BYTE_SIZE)
    else:
        set_limit(model, max_row_count=1)

    first_response = await join_by_invite(factory, second_owner, owner)
    second_response = await join_by_invite(factory, third_owner, owner)

    assert (first_response.is_success, get_error(second_response)) == (True, expected_error)
    assert len(await fetch_items(third_owner, "/events")) == 1

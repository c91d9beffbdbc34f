import pytest

from tests.guest_uploads.requests import Guest, create_link, get_link_token
from tests.media.requests import create_album


@pytest.fixture
def creator(household):
    """The member who creates the link. They are not the group's owner."""
    return household.relative


@pytest.fixture
async def album(creator):
    return await create_album(creator)


@pytest.fixture
async def link(creator, album):
    return await create_link(creator, album)


@pytest.fixture
def guest(build_client, link):
    return Guest(build_client(get_link_token(link)))

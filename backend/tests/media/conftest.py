import pytest

from tests.media.requests import build_media_path, create_album


@pytest.fixture
async def album(owner):
    return await create_album(owner)


@pytest.fixture
def media_path(album):
    return build_media_path(album)

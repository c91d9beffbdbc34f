import pytest
from PIL import Image

from app.services.media.pipelines.photo import create_photo_renditions


@pytest.fixture
def render_photo(tmp_path):
    def render_content(content):
        (tmp_path / "original").write_bytes(content)
        return create_photo_renditions(tmp_path / "original", tmp_path)

    return render_content


@pytest.fixture
def read_rendition(tmp_path):
    def read_file(file_name="display.jpg"):
        with Image.open(tmp_path / file_name) as image:
            return image.copy()

    return read_file

"""Checks real camera files, when SAMPLE_MEDIA_DIRECTORY names a directory with expected.json."""

import io
import json
import os
from pathlib import Path

import av
import pytest
from PIL import Image

from tests.media.requests import fetch_json, post_upload


def list_samples():
    if "SAMPLE_MEDIA_DIRECTORY" not in os.environ:
        skip_mark = pytest.mark.skip(reason="SAMPLE_MEDIA_DIRECTORY is not set")
        return [pytest.param(None, None, marks=skip_mark)]
    directory = Path(os.environ["SAMPLE_MEDIA_DIRECTORY"])
    return [
        pytest.param(directory / expected["file"], expected, id=expected["file"])
        for expected in json.loads((directory / "expected.json").read_bytes())
    ]


def inspect_rendition(kind, content):
    """Return the rendition's aspect ratio, and whether it has metadata that can hold a location."""
    if kind == "photo":
        with Image.open(io.BytesIO(content)) as image:
            return image.width / image.height, "exif" in image.info or "xmp" in image.info
    with av.open(io.BytesIO(content)) as container:
        frame = next(container.decode(video=0))
        width, height = frame.to_image().rotate(frame.rotation, expand=True).size
        return width / height, "location" in str(container.metadata)


@pytest.mark.parametrize(("sample_path", "expected"), list_samples())
async def test_sample_has_the_expected_properties(
    owner, client, media_path, task_queue, sample_path, expected
):
    response = await post_upload(owner, media_path, sample_path.read_bytes())
    await task_queue.run_queued_tasks()

    item = await fetch_json(owner, f"/media/{response.json()['id']}")
    rendition = (await client.get(item["displayUrl"])).content
    aspect_ratio, has_location = inspect_rendition(item["kind"], rendition)
    assert item["kind"] == expected["kind"]
    # takenAtLocal is null for a video that has only a UTC creation time.
    if expected["kind"] == "photo" or expected["takenAtLocal"]:
        assert item["takenAt"] == expected["takenAtLocal"]
    assert (item["width"], item["height"]) == (expected["width"], expected["height"])
    assert aspect_ratio == pytest.approx(expected["width"] / expected["height"], rel=0.01)
    assert not has_location

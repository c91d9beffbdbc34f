from datetime import datetime

import pytest

from tests.media.media_files import create_marked_image, encode_photo, find_red_quadrant
from tests.media.photo.photo_files import Tag, build_tiff, describe_rgb_image
from tests.media.requests import post_upload
from tests.support.responses import get_error

pytestmark = pytest.mark.filterwarnings("ignore:Corrupt EXIF")

FULL_SIZE = (2400, 1600)
THUMBNAIL = describe_rgb_image((160, 120)) | {Tag.NewSubfileType: 1}
SENSOR_DATA = {
    Tag.ImageWidth: 2432,
    Tag.ImageLength: 1612,
    Tag.PhotometricInterpretation: 32803,
    Tag.StripOffsets: bytes(64),
}
CR2_MAGIC = b"CR\x02\0\0\0\0\0"


def describe_jpeg(size, offset_tag=Tag.JpegIFOffset, length_tag=Tag.JpegIFByteCount):
    content = encode_photo(create_marked_image(size))
    return {offset_tag: content, length_tag: len(content)}


def describe_jpeg_strip(size):
    return describe_jpeg(size, Tag.StripOffsets, Tag.StripByteCounts)


def build_nef(jpeg_size, tags=None):
    subdirectories = {Tag.SubIFDs: [describe_jpeg(jpeg_size), SENSOR_DATA]}
    return build_tiff(THUMBNAIL | subdirectories | (tags or {}))


FILES_WITH_FULL_SIZE_JPEG = {
    "NEF": build_nef(FULL_SIZE),
    "CR2": build_tiff(describe_jpeg_strip(FULL_SIZE), THUMBNAIL, magic=CR2_MAGIC),
    "DNG": build_tiff(
        describe_jpeg_strip(FULL_SIZE) | {Tag.DNGVersion: 1, Tag.SubIFDs: SENSOR_DATA}
    ),
    "PEF": build_tiff(SENSOR_DATA, describe_jpeg((160, 120)), describe_jpeg(FULL_SIZE)),
}
FILES_WITHOUT_FULL_SIZE_JPEG = {
    "DNG": build_tiff(THUMBNAIL | {Tag.DNGVersion: 1, Tag.SubIFDs: SENSOR_DATA}),
    "DNG with an unmarked thumbnail": build_tiff(
        describe_rgb_image((160, 120)) | {Tag.DNGVersion: 1}
    ),
    "DNG with sensor data first": build_tiff(SENSOR_DATA | {Tag.DNGVersion: 1}),
    "NEF": build_nef((640, 480)),
    "NEF with a damaged pointer": build_tiff(THUMBNAIL | {Tag.SubIFDs: 10**9}),
    "ARW": build_tiff(
        describe_jpeg(FULL_SIZE)
        | {Tag.SubIFDs: SENSOR_DATA | {Tag.ImageWidth: 6000, Tag.ImageLength: 4000}}
    ),
    "CR2": build_tiff(describe_jpeg_strip((1536, 1024)), magic=CR2_MAGIC),
    "CR3": b"\0\0\0\x18ftypcrx \0\0\0\1crx isom",
    "CRW": b"II\x1a\0\0\0HEAPCCDR",
    "MRW": b"\0MRM\0\0\0\0",
    "ORF": b"IIRO\x08\0\0\0",
    "RAF": b"FUJIFILMCCD-RAW 0201",
    "RW2": b"IIU\0\x18\0\0\0",
    "X3F": b"FOVb\0\0\2\0",
}


@pytest.mark.parametrize("layout", FILES_WITH_FULL_SIZE_JPEG)
def test_raw_file_renders_its_full_size_jpeg(render_photo, read_rendition, layout):
    properties = render_photo(FILES_WITH_FULL_SIZE_JPEG[layout])

    assert (properties.width, properties.height) == FULL_SIZE
    assert read_rendition().size == (1920, 1280)


def test_embedded_jpeg_takes_the_raw_file_orientation(render_photo, read_rendition):
    render_photo(build_nef(FULL_SIZE, {Tag.Orientation: 6}))

    assert find_red_quadrant(read_rendition()) == "top-right"


def test_embedded_jpeg_takes_the_raw_file_capture_time(render_photo):
    camera_tags = {Tag.DateTimeOriginal: (2, 20, b"2012:03:04 17:20:59\0")}

    properties = render_photo(build_nef(FULL_SIZE, {Tag.ExifOffset: camera_tags}))

    assert properties.taken_at == datetime(2012, 3, 4, 17, 20, 59)


@pytest.mark.parametrize("layout", FILES_WITHOUT_FULL_SIZE_JPEG)
async def test_raw_file_without_a_full_size_jpeg_is_refused_as_raw(owner, media_path, layout):
    response = await post_upload(owner, media_path, FILES_WITHOUT_FULL_SIZE_JPEG[layout])

    assert get_error(response) == (415, "unsupported_media")
    assert "RAW" in response.json()["detail"]


@pytest.mark.parametrize(
    "pages",
    [
        [THUMBNAIL, describe_rgb_image((640, 480))],
        [THUMBNAIL | {Tag.SubIFDs: describe_rgb_image((640, 480))}],
    ],
    ids=["next page", "subdirectory"],
)
def test_tiff_with_a_thumbnail_first_renders_its_full_size_image(
    render_photo, read_rendition, pages
):
    render_photo(build_tiff(*pages))

    assert read_rendition().size == (640, 480)


def test_tiff_of_several_pages_gives_the_first(render_photo, read_rendition):
    render_photo(build_tiff(describe_rgb_image((64, 48)), describe_rgb_image((640, 480))))

    assert read_rendition().size == (64, 48)

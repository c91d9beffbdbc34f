import struct
import zlib

import pytest

from app.services.media.errors import MediaCorruptError
from tests.media.media_files import RED, build_exif, create_marked_image, encode_photo
from tests.media.photo.photo_files import (
    PNG_END_CHUNK_START,
    PNG_HEADER_END,
    Tag,
    build_jpeg_segment,
    build_png_chunk,
    build_tiff,
    create_noise_image,
    describe_rgb_image,
    insert_bytes,
)

pytestmark = pytest.mark.filterwarnings("ignore::UserWarning")

THUMBNAIL_EXIF = build_exif() + encode_photo(create_marked_image((16, 12)))
# XResolution's value lies inside Model's.
OVERLAPPING_EXIF = b"Exif\0\0" + build_tiff(
    {Tag.Model: (2, 33, bytes(34)), Tag.XResolution: (5, 1, 18), Tag.ResolutionUnit: (3, 1, 2)}
)
DAMAGED_JPEG_SEGMENTS = {
    "overlapping EXIF tags": build_jpeg_segment(0xE1, OVERLAPPING_EXIF),
    "empty EXIF": build_jpeg_segment(0xE1, b"Exif\0\0"),
    "short JFIF": build_jpeg_segment(0xE0, b"JFIF\0"),
    "short ICC": build_jpeg_segment(0xE2, b"ICC_PROFILE\0"),
    "short Adobe": build_jpeg_segment(0xEE, b"Adobe"),
    "MPF": build_jpeg_segment(0xE2, b"MPF\0II*\0\xff\xff\xff\xff"),
    "Photoshop": build_jpeg_segment(0xED, b"Photoshop 3.0\x008BIM\x03\xed\xff"),
    "XMP": build_jpeg_segment(0xE1, b"http://ns.adobe.com/xap/1.0/\0<x:\xff\xfe"),
    "length of zero": build_jpeg_segment(0xFE, b"", length_error=-2),
    "length too short": build_jpeg_segment(0xE1, THUMBNAIL_EXIF, length_error=-700),
    "length too long": build_jpeg_segment(0xE1, THUMBNAIL_EXIF, length_error=50),
    "length past the file": build_jpeg_segment(0xE1, THUMBNAIL_EXIF, length_error=60_000),
    "bytes between segments": build_jpeg_segment(0xE1, THUMBNAIL_EXIF) + b"\0junk\xff\0",
}
DAMAGED_PNG_CHUNKS = {
    "checksum": build_png_chunk(b"tEXt", b"Title\0Home", checksum=0),
    "profile": build_png_chunk(b"iCCP", b"sRGB\0\0damaged"),
    "resolution": build_png_chunk(b"pHYs", b"\0"),
    "XMP": build_png_chunk(b"iTXt", b"XML:com.adobe.xmp\0\1\0\0\0damaged"),
    "hexadecimal EXIF": build_png_chunk(b"tEXt", b"Raw profile type exif\0damaged"),
    "oversized text": build_png_chunk(b"zTXt", b"Title\0\0" + zlib.compress(bytes(20_000_000))),
}
DAMAGED_TIFF_TAGS = {
    "EXIF past the file": {Tag.ExifOffset: 10**9},
    "EXIF inside the pixels": {Tag.ExifOffset: 100},
    "subdirectory past the file": {Tag.SubIFDs: 10**9},
    "text past the file": {Tag.Software: (2, 100, 10**9)},
    "resolution as text": {
        Tag.XResolution: (2, 8, b"damaged\0"),
        Tag.YResolution: (2, 8, b"damaged\0"),
        Tag.ResolutionUnit: 3,
    },
    "XMP as a number": {Tag.XMLPacket: 7},
    "profile": {Tag.InterColorProfile: (7, 8, b"damaged\0")},
    "profile as a number": {Tag.InterColorProfile: 7},
    "unknown type": {Tag.DateTimeOriginal: (99, 1, 1)},
    "orientation": {Tag.Orientation: 99},
}


@pytest.fixture
def assert_image_is_intact(render_photo, read_rendition):
    def assert_content(content):
        render_photo(content)

        assert read_rendition().size == (64, 48)
        assert read_rendition().getpixel((4, 4)) == pytest.approx(RED, abs=5)

    return assert_content


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF", "AVIF"])
@pytest.mark.parametrize("header", [b"damaged!", b"MM\0*\xff\xff\0\0", b"MM\0*\0\0\0\x09"])
def test_damaged_exif_is_ignored(assert_image_is_intact, image_format, header):
    content = encode_photo(image_format=image_format, exif=build_exif())
    assert b"MM\0*\0\0\0\x08" in content

    assert_image_is_intact(content.replace(b"MM\0*\0\0\0\x08", header))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF", "AVIF", "TIFF"])
def test_damaged_profile_is_ignored(assert_image_is_intact, image_format):
    assert_image_is_intact(encode_photo(image_format=image_format, icc_profile=b"damaged"))


@pytest.mark.parametrize("damage", DAMAGED_JPEG_SEGMENTS)
def test_damaged_jpeg_segment_is_ignored(assert_image_is_intact, damage):
    assert_image_is_intact(insert_bytes(encode_photo(), 2, DAMAGED_JPEG_SEGMENTS[damage]))


@pytest.mark.parametrize("offset", [PNG_HEADER_END, PNG_END_CHUNK_START])
@pytest.mark.parametrize("damage", DAMAGED_PNG_CHUNKS)
def test_damaged_png_chunk_is_ignored(assert_image_is_intact, damage, offset):
    content = encode_photo(image_format="PNG")

    assert_image_is_intact(insert_bytes(content, offset, DAMAGED_PNG_CHUNKS[damage]))


@pytest.mark.parametrize("damage", DAMAGED_TIFF_TAGS)
def test_damaged_tiff_tag_is_ignored(assert_image_is_intact, damage):
    assert_image_is_intact(build_tiff(describe_rgb_image((64, 48)) | DAMAGED_TIFF_TAGS[damage]))


@pytest.mark.parametrize("tags", [{Tag.Orientation: 0}, {Tag.ExifOffset: 10**9}])
def test_damaged_tag_of_a_large_tiff_is_ignored(render_photo, tags):
    assert render_photo(build_tiff(describe_rgb_image((5000, 4)) | tags)).width == 5000


def test_truncated_large_tiff_is_refused(render_photo):
    content = encode_photo(create_noise_image((5000, 16)), "TIFF")

    with pytest.raises(MediaCorruptError):
        render_photo(content[: len(content) // 2])


def test_webp_that_ends_inside_its_exif_is_accepted(assert_image_is_intact):
    assert_image_is_intact(encode_photo(image_format="WEBP", exif=build_exif())[:-20])


def test_damaged_exif_subdirectory_keeps_the_orientation(render_photo):
    exif = b"Exif\0\0" + build_tiff({Tag.Orientation: (3, 1, 6), Tag.ExifOffset: 10**9})

    properties = render_photo(encode_photo(exif=exif))

    assert (properties.width, properties.height) == (48, 64)


JPEG_LAYOUTS = {
    "baseline": {},
    "progressive": {"progressive": True},
    "restart markers": {"restart_marker_blocks": 2},
}


@pytest.mark.parametrize("missing_byte_count", [1, 2])
@pytest.mark.parametrize("layout", JPEG_LAYOUTS)
def test_jpeg_without_its_end_marker_has_the_same_pixels(
    render_photo, read_rendition, layout, missing_byte_count
):
    content = encode_photo(create_noise_image(), **JPEG_LAYOUTS[layout])
    render_photo(content)
    expected_pixels = read_rendition().tobytes()

    render_photo(content[:-missing_byte_count])

    assert read_rendition().tobytes() == expected_pixels


@pytest.mark.parametrize(("image_format", "marker_byte_count"), [("PNG", 12), ("GIF", 1)])
def test_other_missing_end_marker_is_accepted(
    assert_image_is_intact, image_format, marker_byte_count
):
    assert_image_is_intact(encode_photo(image_format=image_format)[:-marker_byte_count])


@pytest.mark.parametrize("fraction", [0.02, 0.5, 0.9])
@pytest.mark.parametrize("layout", JPEG_LAYOUTS)
def test_truncated_jpeg_is_refused(render_photo, layout, fraction):
    content = encode_photo(create_noise_image(), **JPEG_LAYOUTS[layout])

    with pytest.raises(MediaCorruptError):
        render_photo(content[: round(len(content) * fraction)])


def test_progressive_jpeg_without_its_last_scan_is_refused(render_photo):
    content = encode_photo(create_noise_image(), progressive=True)

    with pytest.raises(MediaCorruptError):
        render_photo(content[: content.rindex(b"\xff\xda")])


@pytest.mark.parametrize("image_format", ["HEIF", "PNG", "WEBP", "AVIF", "TIFF", "GIF", "BMP"])
def test_truncated_file_is_refused(render_photo, image_format):
    content = encode_photo(create_noise_image(), image_format)

    with pytest.raises(MediaCorruptError):
        render_photo(content[: len(content) * 2 // 3])


def test_jpeg_without_a_height_is_refused(render_photo):
    content = bytearray(encode_photo())
    struct.pack_into(">H", content, content.index(b"\xff\xc0") + 5, 0)

    with pytest.raises(MediaCorruptError):
        render_photo(content)

import zlib
from binascii import hexlify
from datetime import datetime

import pytest
from PIL import ExifTags, Image, ImageColor

from app.services.media.pipelines.signatures import has_photo_signature
from tests.media.media_files import (
    BLUE,
    RED,
    build_display_p3_profile,
    build_exif,
    create_marked_image,
    encode_photo,
    find_red_quadrant,
)
from tests.media.photo.photo_files import (
    PNG_END_CHUNK_START,
    PNG_HEADER_END,
    build_png_chunk,
    insert_bytes,
)

PHOTO_FORMATS = ["JPEG", "HEIF", "PNG", "WEBP", "AVIF", "TIFF", "GIF", "BMP"]
XMP_TIME = datetime(2022, 12, 6, 9, 30)
XMP = b'<rdf:Description photoshop:DateCreated="2022-12-06T09:30:00"/>'
EXIF = build_exif(capture_time="2022:12:06 09:30:00")


@pytest.mark.parametrize("image_format", PHOTO_FORMATS)
def test_listed_format_is_recognized_and_rendered(render_photo, read_rendition, image_format):
    content = encode_photo(image_format=image_format)

    render_photo(content)

    assert has_photo_signature(content)
    assert find_red_quadrant(read_rendition()) == "top-left"


@pytest.mark.parametrize("image_format", ["EPS", "PDF", "ICO"])
def test_unlisted_format_is_not_recognized(image_format):
    assert not has_photo_signature(encode_photo(image_format=image_format))


def test_mpo_renders_its_primary_image(render_photo, read_rendition):
    gain_map = Image.new("RGB", (16, 12))

    render_photo(encode_photo(image_format="MPO", save_all=True, append_images=[gain_map]))

    assert read_rendition().size == (64, 48)


@pytest.mark.parametrize(
    ("orientation", "expected_size", "expected_quadrant"),
    [
        (1, (64, 48), "top-left"),
        (2, (64, 48), "top-right"),
        (3, (64, 48), "bottom-right"),
        (4, (64, 48), "bottom-left"),
        (5, (48, 64), "top-left"),
        (6, (48, 64), "top-right"),
        (7, (48, 64), "bottom-right"),
        (8, (48, 64), "bottom-left"),
    ],
)
@pytest.mark.parametrize("image_format", ["JPEG", "HEIF", "PNG", "WEBP", "AVIF", "TIFF"])
def test_orientation_is_applied_once(
    render_photo, read_rendition, image_format, orientation, expected_size, expected_quadrant
):
    properties = render_photo(encode_photo(image_format=image_format, exif=build_exif(orientation)))

    assert (properties.width, properties.height) == read_rendition().size == expected_size
    assert find_red_quadrant(read_rendition()) == expected_quadrant


def test_orientation_of_a_large_tiff_is_applied_once(render_photo, read_rendition):
    content = encode_photo(create_marked_image((5000, 50)), "TIFF", exif=build_exif(6))

    properties = render_photo(content)

    assert (properties.width, properties.height) == (50, 5000)
    assert find_red_quadrant(read_rendition()) == "top-right"


@pytest.mark.parametrize(
    ("size", "expected_display_size", "expected_thumbnail_size"),
    [
        ((4000, 16000), (480, 1920), (120, 480)),
        ((3000, 4000), (1440, 1920), (360, 480)),
        ((8000, 1), (1920, 1), (480, 1)),
        ((300, 200), (300, 200), (300, 200)),
    ],
)
def test_renditions_are_bounded_and_neither_cropped_nor_enlarged(
    render_photo, read_rendition, size, expected_display_size, expected_thumbnail_size
):
    properties = render_photo(encode_photo(Image.new("L", size)))

    assert (properties.width, properties.height) == size
    assert read_rendition().size == expected_display_size
    assert read_rendition("thumbnail.jpg").size == expected_thumbnail_size


@pytest.mark.parametrize(
    ("mode", "size"), [("RGB", (2001, 37)), ("RGBA", (9001, 301)), ("CMYK", (37, 2001))]
)
def test_downscaling_keeps_colors(render_photo, read_rendition, mode, size):
    render_photo(encode_photo(create_marked_image(size).convert(mode), "TIFF"))

    assert read_rendition().getpixel((0, 0)) == pytest.approx(RED, abs=3)
    assert read_rendition().getpixel((-1, -1)) == pytest.approx(BLUE, abs=3)


@pytest.mark.parametrize("file_name", ["display.jpg", "thumbnail.jpg"])
def test_rendition_has_no_metadata(render_photo, read_rendition, file_name):
    metadata = {"comment": "home", "xmp": b"<x/>", "icc_profile": build_display_p3_profile()}

    render_photo(encode_photo(exif=build_exif(), **metadata))

    assert [key for key in read_rendition(file_name).info if not key.startswith("jfif")] == []


@pytest.mark.parametrize(
    ("mode", "color", "image_format", "expected_color"),
    [
        ("RGBA", (0, 0, 0, 0), "PNG", (255, 255, 255)),
        ("LA", (0, 128), "PNG", (127, 127, 127)),
        ("I;16", 0x8000, "PNG", (128, 128, 128)),
        ("I;16B", 0x4040, "TIFF", (64, 64, 64)),
        ("F", 0.5, "TIFF", (128, 128, 128)),
        ("1", 1, "TIFF", (255, 255, 255)),
        ("CMYK", (0, 255, 255, 0), "JPEG", (255, 0, 0)),
    ],
)
def test_mode_becomes_opaque_8_bit_rgb(
    render_photo, read_rendition, mode, color, image_format, expected_color
):
    render_photo(encode_photo(Image.new(mode, (8, 8), color), image_format))

    assert read_rendition().getpixel((4, 4)) == pytest.approx(expected_color, abs=3)


def test_transparent_palette_entry_becomes_white(render_photo, read_rendition):
    render_photo(encode_photo(Image.new("P", (8, 8), RED), "PNG", transparency=0))

    assert read_rendition().getpixel((4, 4)) == (255, 255, 255)


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF", "PNG", "WEBP", "AVIF", "TIFF"])
def test_display_p3_is_converted_to_srgb(render_photo, read_rendition, image_format):
    image = Image.new("RGB", (8, 8), (200, 100, 50))

    render_photo(encode_photo(image, image_format, icc_profile=build_display_p3_profile()))

    assert read_rendition().getpixel((4, 4)) == pytest.approx((215, 93, 31), abs=4)


@pytest.mark.parametrize(
    ("capture_time", "expected_taken_at"),
    [
        (None, None),
        ("0000:00:00 00:00:00", None),
        ("    :  :     :  :  ", None),
        ("2021:02:30 10:00:00", None),
        ("1962:06:09 14:30:00", datetime(1962, 6, 9, 14, 30)),
        ("2021-03-04 05:06:07\0", datetime(2021, 3, 4, 5, 6, 7)),
    ],
)
@pytest.mark.parametrize("image_format", ["JPEG", "TIFF", "HEIF"])
def test_taken_at_is_the_exif_capture_time(
    render_photo, image_format, capture_time, expected_taken_at
):
    content = encode_photo(image_format=image_format, exif=build_exif(capture_time=capture_time))

    assert render_photo(content).taken_at == expected_taken_at


def test_placeholder_color_is_the_mean_color(render_photo):
    properties = render_photo(encode_photo(create_marked_image(), "PNG"))

    assert ImageColor.getrgb(properties.placeholder_color) == pytest.approx((72, 30, 158), abs=1)


@pytest.mark.parametrize("mode", ["1", "L", "P", "RGB"])
def test_bmp_of_each_depth_is_rendered(render_photo, read_rendition, mode):
    image = Image.new("RGB", (64, 48), "black")
    image.paste("white", (0, 0, 32, 24))

    render_photo(encode_photo(image.convert(mode), "BMP"))

    assert find_red_quadrant(read_rendition()) == "top-left"


@pytest.mark.parametrize("image_format", ["PNG", "WEBP", "TIFF", "GIF", "HEIF", "AVIF"])
def test_transparency_of_a_large_image_becomes_white(render_photo, read_rendition, image_format):
    image = Image.new("RGBA", (4000, 64))
    image.paste((*RED, 255), (0, 0, 2000, 64))

    render_photo(encode_photo(image, image_format))

    assert read_rendition().getpixel((10, 10)) == pytest.approx(RED, abs=6)
    assert read_rendition().getpixel((-10, 10)) == pytest.approx((255, 255, 255), abs=2)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "TIFF"])
def test_image_of_one_row_is_rendered(render_photo, read_rendition, image_format):
    render_photo(encode_photo(Image.new("RGB", (16_000, 1)), image_format))

    assert read_rendition().size == (1920, 1)


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF", "WEBP", "AVIF"])
def test_taken_at_falls_back_to_xmp(render_photo, image_format):
    content = encode_photo(image_format=image_format, exif=build_exif(), xmp=XMP)

    assert render_photo(content).taken_at == XMP_TIME


def test_taken_at_is_read_from_a_tiff_xmp_tag(render_photo):
    content = encode_photo(image_format="TIFF", tiffinfo={ExifTags.Base.XMLPacket: XMP})

    assert render_photo(content).taken_at == XMP_TIME


@pytest.mark.parametrize("offset", [PNG_HEADER_END, PNG_END_CHUNK_START])
@pytest.mark.parametrize(
    ("chunk_type", "content"),
    [
        (b"iTXt", b"XML:com.adobe.xmp\0\0\0\0\0" + XMP),
        (b"iTXt", b"XML:com.adobe.xmp\0\1\0\0\0" + zlib.compress(XMP)),
        (b"eXIf", EXIF.removeprefix(b"Exif\0\0")),
        (b"zTXt", b"Raw profile type exif\0\0" + zlib.compress(b"\nexif\n0\n" + hexlify(EXIF))),
    ],
    ids=["XMP", "compressed XMP", "EXIF", "hexadecimal EXIF"],
)
def test_taken_at_is_read_from_a_png_chunk(render_photo, chunk_type, content, offset):
    png = insert_bytes(
        encode_photo(image_format="PNG"), offset, build_png_chunk(chunk_type, content)
    )

    assert render_photo(png).taken_at == XMP_TIME


def test_exif_capture_time_takes_precedence_over_xmp(render_photo):
    content = encode_photo(exif=build_exif(capture_time="1962:06:09 14:30:00"), xmp=XMP)

    assert render_photo(content).taken_at == datetime(1962, 6, 9, 14, 30)

import io
import struct

import pytest
from PIL import Image, ImageChops

from app.services.media.errors import MediaCorruptError, UnsupportedFormatError
from tests.media.media_files import build_exif, create_marked_image, encode_photo, find_red_quadrant


def create_gradient(size):
    ramp = Image.linear_gradient("L")
    bands = [ramp, ramp.transpose(Image.Transpose.TRANSPOSE), Image.radial_gradient("L")]
    return Image.merge("RGB", bands).resize(size)


def get_max_difference(first_image, second_image):
    return max(high for _, high in ImageChops.difference(first_image, second_image).getextrema())


@pytest.mark.parametrize("size", [(301, 203), (2500, 300)])
def test_tiles_join_without_seams_or_padding(render_photo, read_rendition, size):
    image = create_gradient(size)

    render_photo(encode_photo(image, "HEIF", tile_size=128, quality=90))

    assert get_max_difference(read_rendition(), image.resize(read_rendition().size)) < 16


def test_tiles_are_placed_in_the_order_of_their_references(render_photo, read_rendition):
    content = bytearray(encode_photo(create_marked_image((128, 128)), "HEIF", tile_size=64))
    ids_offset = content.index(b"dimg") + 8
    struct.pack_into(
        ">4H", content, ids_offset, *struct.unpack_from(">4H", content, ids_offset)[::-1]
    )

    render_photo(content)

    assert find_red_quadrant(read_rendition()) == "bottom-right"


@pytest.mark.parametrize("orientation", [3, 6, 7])
def test_padding_is_cropped_from_a_rotated_image(render_photo, read_rendition, orientation):
    content = encode_photo(create_gradient((101, 75)), "HEIF", exif=build_exif(orientation))
    expected_image = Image.open(io.BytesIO(content))

    render_photo(content)

    assert read_rendition().size == expected_image.size
    assert get_max_difference(read_rendition(), expected_image) < 24


def test_primary_image_is_rendered_among_several(render_photo, read_rendition):
    images = [create_marked_image((128, 96))]

    render_photo(
        encode_photo(image_format="HEIF", save_all=True, append_images=images, primary_index=1)
    )

    assert read_rendition().size == (128, 96)


def test_animated_avif_gives_its_first_frame(render_photo, read_rendition):
    frames = [create_marked_image().rotate(180)]

    render_photo(encode_photo(image_format="AVIF", save_all=True, append_images=frames))

    assert find_red_quadrant(read_rendition()) == "top-left"


@pytest.mark.parametrize("image_format", ["HEIF", "AVIF"])
def test_picture_larger_than_its_declared_size_is_not_decoded(render_photo, image_format):
    content = bytearray(encode_photo(create_marked_image((512, 512)), image_format))
    struct.pack_into(">II", content, content.index(b"ispe") + 8, 16, 16)

    with pytest.raises(MediaCorruptError):
        render_photo(content)


def test_unknown_coding_is_unsupported(render_photo):
    with pytest.raises(UnsupportedFormatError, match="vvc1"):
        render_photo(encode_photo(image_format="HEIF").replace(b"hvc1", b"vvc1"))

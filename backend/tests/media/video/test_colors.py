import io

import av
import pytest
from av.video.reformatter import ColorPrimaries, ColorTrc
from PIL import Image

from tests.media.video.clips import convert_content, decode_frames

RESERVED, BT601_MATRIX, YCGCO_MATRIX, BT2020_MATRIX = 3, 6, 8, 9
# The colour (191, 0, 0), as 8-bit Y, Cb and Cr.
BT601_RED = (65, 100, 212)
BT709_RED = (51, 109, 212)
# The same red in BT.2020, with white at 203 nits, as 10-bit Y, Cb and Cr.
PQ_RED = (345, 461, 593)
HLG_RED = (306, 433, 683)


def encode_color(levels, size=(64, 48), pix_fmt="yuv420p", codec="libx264", **color_tags):
    frame = av.VideoFrame(*size, pix_fmt)
    sample_byte_count = 1 if pix_fmt == "yuv420p" else 2
    for plane, level in zip(frame.planes, levels, strict=True):
        sample_count = plane.buffer_size // sample_byte_count
        plane.update(level.to_bytes(sample_byte_count, "little") * sample_count)
    buffer = io.BytesIO()
    with av.open(buffer, "w", "matroska") as container:
        stream = container.add_stream(codec, rate=10)
        stream.cctx.width, stream.cctx.height, stream.cctx.pix_fmt = *size, pix_fmt
        for name, value in color_tags.items():
            setattr(stream.cctx, name, value)
            setattr(frame, name, value)
        container.mux(stream.encode(frame) + stream.encode(None))
    return buffer.getvalue()


def read_poster_color(directory):
    with Image.open(directory / "poster.jpg") as poster:
        return poster.getpixel((8, 8))


@pytest.mark.parametrize("codec", ["libx264", "ffv1"])
@pytest.mark.parametrize(
    "color_tags",
    [
        {},
        {"colorspace": BT601_MATRIX},
        {"colorspace": RESERVED, "color_primaries": RESERVED, "color_trc": RESERVED},
        {"colorspace": BT601_MATRIX, "color_primaries": 0, "color_trc": 0},
        {"colorspace": YCGCO_MATRIX, "color_trc": ColorTrc.LOG},
    ],
    ids=str,
)
def test_absent_or_unknown_tags_get_a_default(tmp_path, codec, color_tags):
    video_path = convert_content(tmp_path, encode_color(BT601_RED, codec=codec, **color_tags))

    frame = decode_frames(video_path)[0]
    assert (frame.colorspace, frame.color_trc) == (BT601_MATRIX, ColorTrc.BT709)
    assert read_poster_color(tmp_path) == pytest.approx((191, 0, 0), abs=5)


@pytest.mark.parametrize("codec", ["libx264", "ffv1"])
def test_untagged_high_definition_is_bt709(tmp_path, codec):
    convert_content(tmp_path, encode_color(BT709_RED, size=(1280, 16), codec=codec))

    assert read_poster_color(tmp_path) == pytest.approx((191, 0, 0), abs=5)


@pytest.mark.parametrize(
    ("levels", "transfer", "expected_color"),
    [(PQ_RED, ColorTrc.SMPTE2084, (188, 0, 0)), (HLG_RED, ColorTrc.ARIB_STD_B67, (145, 10, 0))],
)
def test_hdr_is_tone_mapped_to_8_bit_bt709(tmp_path, levels, transfer, expected_color):
    tags = {"colorspace": BT2020_MATRIX, "color_primaries": ColorPrimaries.BT2020}
    content = encode_color(levels, pix_fmt="yuv420p10le", color_trc=transfer, **tags)

    frame = decode_frames(convert_content(tmp_path, content))[0]

    assert (frame.format.name, frame.color_trc) == ("yuv420p", ColorTrc.BT709)
    assert read_poster_color(tmp_path) == pytest.approx(expected_color, abs=20)

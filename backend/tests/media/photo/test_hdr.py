import io
import math
import struct
import zlib

import av
import pillow_heif
import pytest

from tests.media.media_files import build_display_p3_profile
from tests.media.photo.photo_files import build_png_chunk

BT2020, DISPLAY_P3 = 9, 12
SRGB, PQ, HLG = 13, 16, 18
BAR_SIZE = 64
# ITU-R BT.2087
SRGB_TO_BT2020 = [(0.6274, 0.3293, 0.0433), (0.0691, 0.9195, 0.0114), (0.0164, 0.0880, 0.8956)]


def encode_pq(nits):
    power = (nits / 10_000) ** (2610 / 16384)
    return ((3424 + 2413 * 32 * power) / (4096 + 2392 * 32 * power)) ** (2523 / 32)


def encode_hlg(nits):
    light = (nits / 1000) ** (1 / 1.2)
    if light <= 1 / 12:
        return math.sqrt(3 * light)
    return 0.17883277 * math.log(12 * light - 0.28466892) + 0.55991073


def build_bars(transfer, *bar_nits):
    """Return 16-bit BT.2020 samples of adjacent bars, each given in nits with sRGB's primaries."""
    encode_signal = encode_pq if transfer == PQ else encode_hlg
    row = []
    for nits in bar_nits:
        channels = (
            sum(map(math.prod, zip(weights, nits, strict=True))) for weights in SRGB_TO_BT2020
        )
        row += [round(65535 * encode_signal(channel)) for channel in channels] * BAR_SIZE
    return row


def encode_png(row, transfer, primaries=BT2020, color_chunk=None):
    header = struct.pack(">IIBBBBB", len(row) // 3, BAR_SIZE, 16, 2, 0, 0, 0)
    pixels = zlib.compress(struct.pack(f">x{len(row)}H", *row) * BAR_SIZE)
    color_chunk = color_chunk or (b"cICP", bytes([primaries, transfer, 0, 1]))
    chunks = [(b"IHDR", header), color_chunk, (b"IDAT", pixels), (b"IEND", b"")]
    return b"\x89PNG\r\n\x1a\n" + b"".join(build_png_chunk(*chunk) for chunk in chunks)


def encode_heic(row, transfer):
    buffer = io.BytesIO()
    pillow_heif.encode(
        "RGB;16",
        (len(row) // 3, BAR_SIZE),
        struct.pack(f"{len(row)}H", *row) * BAR_SIZE,
        buffer,
        quality=95,
        color_primaries=BT2020,
        transfer_characteristics=transfer,
        matrix_coefficients=BT2020,
        full_range_flag=1,
    )
    return buffer.getvalue()


def encode_avif(row, transfer):
    """Uses the limited range, unlike encode_heic."""
    frame = av.VideoFrame(len(row) // 3, BAR_SIZE, "rgb48le")
    frame.planes[0].update(struct.pack(f"<{len(row)}H", *row) * BAR_SIZE)
    buffer = io.BytesIO()
    with av.open(buffer, "w", "avif") as container:
        stream = container.add_stream("libsvtav1", options={"crf": "1", "preset": "12"})
        context = stream.cctx
        context.width, context.height, context.pix_fmt = frame.width, frame.height, "yuv420p10le"
        context.color_primaries, context.color_trc, context.colorspace = BT2020, transfer, BT2020
        context.color_range = 1
        frame = frame.reformat(format="yuv420p10le", dst_colorspace=BT2020, dst_color_range=1)
        container.mux(stream.encode(frame) + stream.encode(None))
    return buffer.getvalue()


def read_bars(image):
    return [image.getpixel((x + BAR_SIZE // 2, 32)) for x in range(0, image.width, BAR_SIZE)]


@pytest.mark.parametrize("transfer", [PQ, HLG])
@pytest.mark.parametrize("encode_file", [encode_png, encode_heic, encode_avif])
def test_colors_below_reference_white_are_kept(render_photo, read_rendition, encode_file, transfer):
    # sRGB's 190 and 118 are 0.515 and 0.18 of white, which is 203 nits.
    render_photo(encode_file(build_bars(transfer, (104.5, 0, 0), (36.5,) * 3), transfer))

    red, grey = read_bars(read_rendition())
    assert red == pytest.approx((190, 0, 0), abs=10)
    assert grey == pytest.approx((118, 118, 118), abs=3)


@pytest.mark.parametrize("transfer", [PQ, HLG])
def test_highlights_stay_distinct(render_photo, read_rendition, transfer):
    render_photo(encode_png(build_bars(transfer, (203,) * 3, (400,) * 3, (1000,) * 3), transfer))

    white, highlight, peak = (color[1] for color in read_bars(read_rendition()))
    assert 220 < white < highlight - 5 < peak - 10


def test_white_stays_white_without_highlights(render_photo, read_rendition):
    render_photo(encode_png(build_bars(PQ, (203,) * 3), PQ))

    assert read_bars(read_rendition()) == [pytest.approx((255, 255, 255), abs=1)]


def test_profile_with_a_cicp_tag_marks_hdr(render_photo, read_rendition):
    profile = bytearray(build_display_p3_profile())
    entry_offset = profile.index(b"chad")
    struct.pack_into(">4sII", profile, entry_offset, b"cicp", len(profile), 12)
    profile += b"cicp\0\0\0\0" + bytes([BT2020, PQ, 0, 1])
    struct.pack_into(">I", profile, 0, len(profile))
    color_chunk = (b"iCCP", b"PQ\0\0" + zlib.compress(profile))

    render_photo(encode_png(build_bars(PQ, (104.5, 0, 0)), PQ, color_chunk=color_chunk))

    assert read_bars(read_rendition()) == [pytest.approx((190, 0, 0), abs=4)]


def test_coded_display_p3_is_converted_to_srgb(render_photo, read_rendition):
    row = [257 * sample for sample in (200, 100, 50)] * BAR_SIZE

    render_photo(encode_png(row, SRGB, DISPLAY_P3))

    assert read_bars(read_rendition()) == [pytest.approx((215, 93, 31), abs=4)]

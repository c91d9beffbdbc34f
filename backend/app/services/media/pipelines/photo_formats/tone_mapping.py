"""Converts colours that ITU-T H.273 codes describe to sRGB, and tone-maps the HDR ones."""

import math
import re
from typing import NamedTuple

import pyvips

PQ_TRANSFER = 16
HLG_TRANSFER = 18
HDR_TRANSFERS = (PQ_TRANSFER, HLG_TRANSFER)

BT2020_PRIMARIES = 9
DISPLAY_P3_PRIMARIES = 12
# From linear RGB with these primaries to linear sRGB.
MATRIX_BY_PRIMARIES = {
    BT2020_PRIMARIES: [
        [1.6605, -0.5876, -0.0728],
        [-0.1246, 1.1329, -0.0083],
        [-0.0182, -0.1006, 1.1187],
    ],
    DISPLAY_P3_PRIMARIES: [
        [1.2249, -0.2249, 0.0],
        [-0.0421, 1.0421, 0.0],
        [-0.0196, -0.0786, 1.0983],
    ],
}

# ITU-R BT.2408: the luminance of white paper in an HDR image, which becomes sRGB's white.
REFERENCE_WHITE_NITS = 203
PQ_PEAK_NITS = 10_000
HLG_PEAK_NITS = 1000
# Tone mapping leaves light below this fraction of reference white unchanged.
KNEE = 0.55
# The peak is that of blocks of this size, so that isolated bright pixels do not dim the image.
PEAK_BLOCK_SIZE = 8

# The value of an ICC profile's cicp tag: its type, four reserved bytes, and the codes.
ICC_CICP_PATTERN = re.compile(rb"cicp\0{4}(.)(.)", re.DOTALL)


class ColorCodes(NamedTuple):
    primaries: int
    transfer: int


def select_color_codes(codes: ColorCodes | None, icc_profile: bytes | None) -> ColorCodes | None:
    """Return the codes to convert from, or None to apply icc_profile or to assume sRGB.

    An ICC profile cannot describe HDR, other than by carrying the codes.
    """
    match = ICC_CICP_PATTERN.search(icc_profile or b"")
    for candidate in (codes, ColorCodes(ord(match[1]), ord(match[2])) if match else None):
        if candidate and candidate.transfer in HDR_TRANSFERS:
            return candidate
    return codes if codes and codes.primaries in MATRIX_BY_PRIMARIES and not icc_profile else None


def convert_coded_colors(
    image: pyvips.Image, codes: ColorCodes, hlg_peak_nits: int = HLG_PEAK_NITS
) -> pyvips.Image:
    """Return 8-bit sRGB for an opaque 8-bit or 16-bit image."""
    is_16_bit = image.format == "ushort"
    signal_levels = pyvips.Image.identity(ushort=is_16_bit) / (65535 if is_16_bit else 255)
    # Finding the peak reads the image, and a streamed one can be read only once.
    light = image.copy_memory().maplut(
        _convert_to_light(signal_levels, codes.transfer, hlg_peak_nits)
    )
    if light.bands == 1:
        light = light.bandjoin([light, light])
    if codes.primaries in MATRIX_BY_PRIMARIES:
        light = light.recomb(MATRIX_BY_PRIMARIES[codes.primaries])
    if codes.transfer in HDR_TRANSFERS:
        light = _compress_highlights(light)
    return light.cast("float").copy(interpretation="scrgb").scRGB2sRGB()


def _convert_to_light(signal: pyvips.Image, transfer: int, hlg_peak_nits: int) -> pyvips.Image:
    """Map signal levels from 0 to 1 to linear light, where 1 is reference white."""
    if transfer == PQ_TRANSFER:
        # SMPTE ST 2084
        power = signal ** (1 / 78.84375)
        ratio = (power - 0.8359375).clamp() / (18.8515625 - 18.6875 * power)
        return ratio ** (1 / 0.1593017578125) * (PQ_PEAK_NITS / REFERENCE_WHITE_NITS)
    if transfer == HLG_TRANSFER:
        # ITU-R BT.2100, with the system gamma applied to each channel
        highlights = (((signal - 0.55991073) / 0.17883277).exp() + 0.28466892) / 12
        scene_light = (signal <= 0.5).ifthenelse(signal**2 / 3, highlights)
        system_gamma = 1.2 + 0.42 * math.log10(hlg_peak_nits / 1000)
        return scene_light**system_gamma * (hlg_peak_nits / REFERENCE_WHITE_NITS)
    # IEC 61966-2-1
    return (signal <= 0.04045).ifthenelse(signal / 12.92, ((signal + 0.055) / 1.055) ** 2.4)


def _compress_highlights(light: pyvips.Image) -> pyvips.Image:
    """Fit the range from KNEE to the image's peak into the range from KNEE to 1.

    One gain for a pixel's three channels keeps its hue.
    """
    brightness = light[0].maxpair(light[1]).maxpair(light[2])
    block_size = min(PEAK_BLOCK_SIZE, light.width, light.height)
    peak = brightness.shrink(block_size, block_size).max()
    if peak <= 1:
        return light
    brightness = brightness.clamp(min=KNEE, max=peak)
    excess = brightness - KNEE
    # Reinhard's curve, with a slope of 1 at KNEE and a value of 1 at peak.
    curvature = 1 / (1 - KNEE) - 1 / (peak - KNEE)
    return light * ((KNEE + excess / (1 + curvature * excess)) / brightness)

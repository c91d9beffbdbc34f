"""Converts every Pillow mode and ICC profile to opaque 8-bit sRGB."""

import io
import logging

from PIL import Image, ImageCms

logger = logging.getLogger(__name__)

SRGB_PROFILE_DESCRIPTION = "sRGB IEC61966"
UINT16_TO_UINT8_SCALE = 255 / 65535


def convert_to_resizable_mode(image: Image.Image) -> Image.Image:
    """Return image in mode L, LA, RGB, RGBA or CMYK, which resampling filters support."""
    # Image.convert() clips integer and float samples to 0..255 instead of scaling them.
    if image.mode.startswith("I"):
        return image.convert("I").point(lambda value: value * UINT16_TO_UINT8_SCALE).convert("L")
    if image.mode == "F":
        return image.point(lambda value: value * 255).convert("L")
    if image.mode == "CMYK":
        return image
    color_mode = "L" if Image.getmodebase(image.mode) == "L" else "RGB"
    mode = f"{color_mode}A" if image.has_transparency_data else color_mode
    return image if image.mode == mode else image.convert(mode)


def flatten_alpha(image: Image.Image) -> Image.Image:
    """Composite an LA or RGBA image over white."""
    if image.mode not in ("LA", "RGBA"):
        return image
    background = Image.new(image.mode.removesuffix("A"), image.size, "white")
    background.paste(image, mask=image)
    return background


def convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    """Apply icc_profile. One that is damaged or does not match image.mode is ignored."""
    if icc_profile:
        try:
            profile = ImageCms.getOpenProfile(io.BytesIO(icc_profile))
            if not ImageCms.getProfileDescription(profile).startswith(SRGB_PROFILE_DESCRIPTION):
                srgb_profile = ImageCms.createProfile("sRGB")
                transform = ImageCms.buildTransform(profile, srgb_profile, image.mode, "RGB")
                return transform.apply(image)
        except (ImageCms.PyCMSError, TypeError) as error:
            logger.info("Ignoring icc_profile of an image in mode %s: %s", image.mode, error)
    return image if image.mode == "RGB" else image.convert("RGB")

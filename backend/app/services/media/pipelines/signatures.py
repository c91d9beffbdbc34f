"""Identifies a file by its leading bytes. Its name and MIME type are never trusted."""

import re
from pathlib import Path

HEADER_BYTE_COUNT = 512

PHOTO_SIGNATURES = (
    rb"\xff\xd8\xff",  # JPEG, MPO
    rb"\x89PNG",
    rb"GIF8[79]a",
    rb"II[*+]\x00|MM\x00[*+]",  # TIFF, BigTIFF
    rb"RIFF.{4}WEBP",
    rb".{4}ftyp(he[iv][cxms]|mif1|msf1|avi[fs])",  # HEIF, AVIF
)

# The allowlist of FFmpeg demuxers. Formats that reference other files or URLs (HLS, DASH,
# concat) must stay out of it.
DEMUXER_SIGNATURES = {
    "mov": rb".{4}(ftyp|moov|mdat|wide|free|skip|pnot)",
    "matroska": rb"\x1a\x45\xdf\xa3",
    "avi": rb"RIFF.{4}AVI ",
    "asf": rb"\x30\x26\xb2\x75",
    "mpeg": rb"\x00\x00\x01\xba",
    "mpegts": rb"(\x47.{187}){2}\x47|(.{4}\x47.{187}){2}.{4}\x47",
    "ogg": rb"OggS",
    "wav": rb"RIFF.{4}WAVE",
}


def read_header(path: Path) -> bytes:
    with path.open("rb") as file:
        return file.read(HEADER_BYTE_COUNT)


def has_photo_signature(header: bytes) -> bool:
    return any(re.match(signature, header, re.DOTALL) for signature in PHOTO_SIGNATURES)


def find_demuxer_name(header: bytes) -> str | None:
    """Return the allowed demuxer for a video or audio header, or None for any other content."""
    # HEIF and AVIF share MP4's box structure.
    if has_photo_signature(header):
        return None
    for demuxer_name, signature in DEMUXER_SIGNATURES.items():
        if re.match(signature, header, re.DOTALL):
            return demuxer_name
    return None

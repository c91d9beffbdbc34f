"""Identifies a file by its leading bytes. Its name and MIME type are never trusted."""

import re
from pathlib import Path

HEADER_BYTE_COUNT = 512

# Keyed by file extension.
PHOTO_SIGNATURES = {
    "jpg": rb"\xff\xd8\xff",  # Also MPO
    "png": rb"\x89PNG",
    "gif": rb"GIF8[79]a",
    "bmp": rb"BM.{12}[\x0c\x28\x34\x38\x40\x6c\x7c]\x00{3}",  # The size of a known header
    "tiff": rb"II[*+]\x00|MM\x00[*+]",  # Also BigTIFF, and most camera RAW files
    "webp": rb"RIFF.{4}WEBP",
    "heic": rb".{4}ftyp(he[iv][cxms]|mif1|msf1)",
    "avif": rb".{4}ftypavi[fs]",
}

# The other camera RAW files, which are refused as such. A CR3 would otherwise pass for a video.
RAW_SIGNATURES = {
    "cr3": rb".{4}ftypcrx ",
    "crw": rb"II.{4}HEAPCCDR",
    "iiq": rb"II\*\x00.{4}IIII.waR",
    "mrw": rb"\x00MRM",
    "orf": rb"IIR[OS]|MMOR",
    "raf": rb"FUJIFILM",
    "rw2": rb"IIU\x00",
    "x3f": rb"FOVb",
}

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

# The first match applies. Where none precedes it, a demuxer's name is also its file extension.
EXTENSION_SIGNATURES = {
    **PHOTO_SIGNATURES,
    "3gp": rb".{4}ftyp3g",
    "mp4": rb".{4}ftyp(?!qt)",
    "webm": DEMUXER_SIGNATURES["matroska"] + rb".{0,64}webm",
    "mkv": DEMUXER_SIGNATURES["matroska"],
    "wmv": DEMUXER_SIGNATURES["asf"],
    "mts": DEMUXER_SIGNATURES["mpegts"],
    **DEMUXER_SIGNATURES,
}


def read_header(path: Path) -> bytes:
    with path.open("rb") as file:
        return file.read(HEADER_BYTE_COUNT)


def has_photo_signature(header: bytes) -> bool:
    return _find_matching_key(PHOTO_SIGNATURES, header) is not None


def has_raw_signature(header: bytes) -> bool:
    return _find_matching_key(RAW_SIGNATURES, header) is not None


def find_demuxer_name(header: bytes) -> str | None:
    """Return the allowed demuxer for a video or audio header, or None for any other content."""
    # HEIF and AVIF share MP4's box structure.
    if has_photo_signature(header):
        return None
    return _find_matching_key(DEMUXER_SIGNATURES, header)


def find_file_extension(header: bytes) -> str | None:
    return _find_matching_key(EXTENSION_SIGNATURES, header)


def _find_matching_key(signatures: dict[str, bytes], header: bytes) -> str | None:
    for key, signature in signatures.items():
        if re.match(signature, header, re.DOTALL):
            return key
    return None

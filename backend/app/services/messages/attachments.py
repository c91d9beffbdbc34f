"""Identifies the parts of a multimedia message by their content."""

import base64
import io
import re
from typing import NamedTuple

import av
from av.stream import Disposition

from app.models.messages.inbound_message import AttachmentKind
from app.services.media.pipelines.signatures import (
    HEADER_BYTE_COUNT,
    find_demuxer_name,
    has_photo_signature,
)

# A carrier adds a SMIL document, which arranges the other parts.
LAYOUT_SIGNATURE = rb"(?is)(?:\s|<!--.*?-->|<[?!][^>]*>)*+<(\w+:)?smil\b"
TEXT_SIGNATURES = {
    AttachmentKind.CONTACT: rb"(?i)\s*BEGIN:VCARD",
    AttachmentKind.CALENDAR: rb"(?i)\s*BEGIN:VCALENDAR",
}
BINARY_SIGNATURES = {
    # AMR, EVRC, QCELP, MP3, AAC, FLAC, CAF, AIFF and MIDI
    AttachmentKind.AUDIO: (
        rb"(?s)#!AMR|#!EVRC|RIFF.{4}QLCM|ID3|\xff[\xe2\xe3\xf0-\xf3\xf8-\xfb]"
        rb"|fLaC|caff|FORM.{4}AIF|MThd"
    ),
    # PDF, RTF, and the old and new office formats
    AttachmentKind.DOCUMENT: (
        rb"(?s)%PDF|\{\\rtf|\xd0\xcf\x11\xe0|PK.{28}(\[Content_Types\]|_rels/|mimetype)"
    ),
}


class Attachment(NamedTuple):
    part_index: int
    content: bytes
    kind: AttachmentKind | None


def parse_attachments(encoded_parts: list[str]) -> list[Attachment]:
    """Decode base64 parts, and omit layout parts. It blocks, so call it from a worker thread."""
    return [
        Attachment(part_index, content, _detect_kind(content))
        for part_index, content in enumerate(map(_decode_part, encoded_parts))
        if not re.match(LAYOUT_SIGNATURE, _get_text_header(content))
    ]


def _decode_part(encoded_part: str) -> bytes:
    try:
        return base64.b64decode(encoded_part)
    except ValueError:
        return b""


def _get_text_header(content: bytes) -> bytes:
    """Return the leading ASCII text of UTF-8 or UTF-16 content, without a byte order mark."""
    return content[:HEADER_BYTE_COUNT].lstrip(b"\xef\xbb\xbf\xfe\xff").replace(b"\x00", b"")


def _detect_kind(content: bytes) -> AttachmentKind | None:
    header = content[:HEADER_BYTE_COUNT]
    if has_photo_signature(header):
        return AttachmentKind.PHOTO
    if demuxer_name := find_demuxer_name(header):
        return _detect_container_kind(content, demuxer_name)
    return _match_kind(BINARY_SIGNATURES, header) or _match_kind(
        TEXT_SIGNATURES, _get_text_header(content)
    )


def _match_kind(signatures: dict[AttachmentKind, bytes], header: bytes) -> AttachmentKind | None:
    return next((kind for kind, pattern in signatures.items() if re.match(pattern, header)), None)


def _detect_container_kind(content: bytes, demuxer_name: str) -> AttachmentKind | None:
    """Phones put both videos and voice messages in 3GP and MP4."""
    try:
        # max_pixels keeps FFmpeg from decoding frames while it probes the streams.
        with av.open(io.BytesIO(content), "r", demuxer_name, {"max_pixels": 1}) as container:
            streams = container.streams
            if any(Disposition.attached_pic not in stream.disposition for stream in streams.video):
                return AttachmentKind.VIDEO
            return AttachmentKind.AUDIO if streams.audio else None
    except av.FFmpegError:
        return None

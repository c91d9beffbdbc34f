"""Generates photo, video and audio files in memory."""

import io
import math
import struct

import av
from PIL import ExifTags, Image, ImageCms
from pillow_heif import register_heif_opener

register_heif_opener()

RED = (200, 30, 30)
BLUE = (30, 30, 200)
GPS_TAGS = {ExifTags.GPS.GPSLatitudeRef: "N", ExifTags.GPS.GPSLatitude: (45.0, 30.0, 0.0)}
# ICC colorant tags, as XYZ under D50.
DISPLAY_P3_COLORANTS = {
    b"rXYZ": (0.5151, 0.2412, -0.0011),
    b"gXYZ": (0.2920, 0.6922, 0.0419),
    b"bXYZ": (0.1571, 0.0666, 0.7841),
}


def create_marked_image(size=(64, 48)):
    """Return a blue image whose top-left quadrant is red."""
    image = Image.new("RGB", size, BLUE)
    image.paste(RED, (0, 0, size[0] // 2, size[1] // 2))
    return image


def find_red_quadrant(image):
    quadrants = image.resize((2, 2), Image.Resampling.BOX).getchannel("R").tobytes()
    quadrant_names = ("top-left", "top-right", "bottom-left", "bottom-right")
    return quadrant_names[quadrants.index(max(quadrants))]


def encode_photo(image=None, image_format="JPEG", **save_options):
    buffer = io.BytesIO()
    (image or create_marked_image()).save(buffer, image_format, **save_options)
    return buffer.getvalue()


def build_exif(orientation=1, capture_time=None):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.IFD.GPSInfo] = GPS_TAGS
    if capture_time is not None:
        exif[ExifTags.IFD.Exif] = {ExifTags.Base.DateTimeOriginal: capture_time}
    return exif.tobytes()


def build_display_p3_profile():
    """Replace the name and the primaries of LittleCMS's sRGB profile."""
    srgb_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    profile = bytearray(
        srgb_profile.replace("sRGB".encode("utf-16-be"), "D-P3".encode("utf-16-be"))
    )
    for tag, xyz in DISPLAY_P3_COLORANTS.items():
        (tag_offset,) = struct.unpack_from(">I", profile, profile.index(tag) + 4)
        struct.pack_into(">3i", profile, tag_offset + 8, *(round(value * 65536) for value in xyz))
    return bytes(profile)


def mux_tone(container, stream, duration_sec):
    sample_rate = stream.cctx.sample_rate
    sample_count = sample_rate // 10
    samples = [
        round(8000 * math.sin(2 * math.pi * 440 * index / sample_rate))
        for index in range(sample_count)
    ]
    for frame_index in range(round(duration_sec * 10)):
        frame = av.AudioFrame(format="s16", layout="mono", samples=sample_count)
        frame.planes[0].update(struct.pack(f"{sample_count}h", *samples))
        frame.sample_rate = sample_rate
        frame.pts = frame_index * sample_count
        container.mux(stream.encode(frame))
    container.mux(stream.encode(None))


def encode_recording(
    duration_sec=1, container_format="mp4", codec="aac", sample_rate=48000, container_options=None
):
    buffer = io.BytesIO()
    with av.open(buffer, "w", container_format, container_options=container_options) as container:
        stream = container.add_stream(codec, rate=sample_rate)
        stream.cctx.layout = "mono"
        mux_tone(container, stream, duration_sec)
    return buffer.getvalue()


def encode_video(
    duration_sec=0.3,
    frame_rate=10,
    size=(64, 48),
    container_format="mp4",
    codec="libx264",
    codec_attributes=None,
    audio_codec=None,
    display_rotation=None,
    metadata=None,
):
    """Encode create_marked_image(). display_rotation holds set_display_rotation's arguments."""
    buffer = io.BytesIO()
    container_options = {"movflags": "use_metadata_tags"} if metadata else None
    with av.open(buffer, "w", container_format, container_options=container_options) as container:
        container.metadata.update(metadata or {})
        stream = container.add_stream(codec, rate=frame_rate)
        stream.cctx.width, stream.cctx.height = size
        for name, value in (codec_attributes or {}).items():
            setattr(stream.cctx, name, value)
        if display_rotation:
            stream.set_display_rotation(**display_rotation)
        if audio_codec:
            mux_tone(container, container.add_stream(audio_codec, rate=48000), duration_sec)
        for frame_index in range(round(duration_sec * frame_rate)):
            frame = av.VideoFrame.from_image(create_marked_image(size))
            frame.pts = frame_index
            container.mux(stream.encode(frame))
        container.mux(stream.encode(None))
    return buffer.getvalue()

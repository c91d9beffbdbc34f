"""Limits on uploaded media."""

MAX_PHOTO_BYTE_SIZE = 100 * 1024**2
MAX_VIDEO_BYTE_SIZE = 1024**3
# Five minutes of uncompressed 48 kHz stereo audio take 55 MiB.
MAX_RECORDING_BYTE_SIZE = 64 * 1024**2

MAX_PHOTO_PIXEL_COUNT = 250_000_000
MAX_VIDEO_PIXEL_COUNT = 8192 * 4320
# The memory of all pipelines of one process. It leaves 100 MB of 1.5 GB for request handling.
MAX_PIPELINE_BYTE_COUNT = 1_400_000_000

MAX_VIDEO_DURATION_MS = 10 * 60 * 1000
MAX_RECORDING_DURATION_MS = 5 * 60 * 1000

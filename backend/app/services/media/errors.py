"""The reasons for which an uploaded file is refused."""

from app.errors import (
    ContentTooLargeError,
    ServiceUnavailableError,
    UnprocessableError,
    UnsupportedMediaError,
)


class UnsupportedFormatError(UnsupportedMediaError):
    def __init__(self, detail: str) -> None:
        super().__init__("unsupported_media", detail)


class UndevelopedRawError(UnsupportedFormatError):
    def __init__(self) -> None:
        super().__init__("camera RAW file has no readable full-size picture; send its JPEG")


class MediaCorruptError(UnprocessableError):
    def __init__(self, detail: str) -> None:
        super().__init__("media_corrupt", detail)


class TooManyPixelsError(UnprocessableError):
    def __init__(self, pixel_count: int, limit: int) -> None:
        detail = f"pixel_count {pixel_count} exceeds the limit of {limit}"
        super().__init__("too_many_pixels", detail, limit=limit)


class OutOfMemoryError(ServiceUnavailableError):
    def __init__(self, byte_count: int) -> None:
        detail = f"the process is out of memory for a job of up to {byte_count} bytes"
        super().__init__("service_unavailable", detail)


class MediaTooLongError(UnprocessableError):
    def __init__(self, duration_ms: int, limit: int) -> None:
        detail = f"duration_ms {duration_ms} exceeds the limit of {limit}"
        super().__init__("media_too_long", detail, limit=limit)


class FileTooLargeError(ContentTooLargeError):
    def __init__(self, byte_size: int, limit: int) -> None:
        detail = f"byte_size {byte_size} exceeds the limit of {limit}"
        super().__init__("file_too_large", detail, limit=limit)

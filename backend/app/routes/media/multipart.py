"""Streams a multipart upload. Starlette's form parser would first copy it to a temporary file."""

from collections.abc import AsyncIterator
from uuid import UUID

from fastapi import Request
from pydantic import ValidationError
from python_multipart.exceptions import FormParserError
from python_multipart.multipart import MultipartParser, parse_options_header
from starlette.requests import ClientDisconnect

from app.errors import UnprocessableError
from app.models.media.media_item import MediaItem
from app.routes.body_limit import begin_upload
from app.schemas.base import convert_validation_errors
from app.schemas.media.media_item import BatchPosition
from app.services.media.ingest import MAX_BYTE_SIZE_BY_KIND
from app.services.media.upload_service import IncomingFile, UploadTarget, store_upload
from app.unit_of_work import UnitOfWork

# The most that a body may hold besides the file: boundaries, part headers and other parts.
MAX_MULTIPART_OVERHEAD_BYTES = 16 * 1024

# A route that streams declares no body parameter, so it passes this as openapi_extra.
UPLOAD_OPENAPI_EXTRA = {
    "requestBody": {
        "required": True,
        "content": {
            "multipart/form-data": {
                "schema": {
                    "type": "object",
                    "required": ["id", "file"],
                    "properties": {
                        "id": {"type": "string", "format": "uuid"},
                        "file": {
                            "type": "string",
                            "format": "binary",
                            "x-max-byte-sizes": MAX_BYTE_SIZE_BY_KIND,
                        },
                        "fileName": {
                            "type": "string",
                            "description": "Replaces the file part's filename.",
                        },
                        **BatchPosition.model_json_schema()["properties"],
                    },
                }
            }
        },
    }
}


class InvalidMultipartError(UnprocessableError):
    def __init__(self, reason: str) -> None:
        super().__init__("validation_failed", f"invalid multipart body: {reason}")


async def receive_upload(
    request: Request, unit_of_work: UnitOfWork, target: UploadTarget
) -> MediaItem:
    """Store the request's file part under its id part. The caller has authorized target."""
    max_byte_size = max(MAX_BYTE_SIZE_BY_KIND[kind] for kind in target.accepted_kinds)
    await begin_upload(request, unit_of_work, max_byte_size)
    return await store_upload(unit_of_work, target, MultipartUploadReader(request).incoming_file)


class MultipartUploadReader:
    """Exposes the parts in UPLOAD_OPENAPI_EXTRA, in any order, as incoming_file."""

    def __init__(self, request: Request) -> None:
        self._request = request
        self._header_name = b""
        self._header_value = b""
        self._part_name: bytes | None = None
        self._part_names: set[bytes | None] = set()
        self._field_value = b""
        self._batch_fields: dict[str, str] = {}
        self._overhead_byte_count = 0
        self._file_chunks: list[bytes] = []
        self._is_complete = False
        content_length = int(request.headers.get("content-length", 0))
        self.incoming_file = IncomingFile(
            self._stream_file_chunks(),
            min_byte_size=max(0, content_length - MAX_MULTIPART_OVERHEAD_BYTES),
        )

    async def _stream_file_chunks(self) -> AsyncIterator[bytes]:
        try:
            parser = self._build_parser()
            async for body_chunk in self._request.stream():
                parser.write(body_chunk)
                file_chunks, self._file_chunks = self._file_chunks, []
                yield b"".join(file_chunks)
        except FormParserError as error:
            raise InvalidMultipartError(str(error)) from error
        except ClientDisconnect as error:
            raise InvalidMultipartError("the client disconnected") from error
        if not self._is_complete:
            raise InvalidMultipartError("the closing boundary is missing")
        if b"file" not in self._part_names:
            raise InvalidMultipartError("the part named file is missing")

    def _build_parser(self) -> MultipartParser:
        media_type, options = parse_options_header(self._request.headers.get("content-type"))
        if media_type != b"multipart/form-data" or not options.get(b"boundary"):
            raise InvalidMultipartError("Content-Type must be multipart/form-data with a boundary")
        return MultipartParser(
            options[b"boundary"],
            {
                "on_header_field": self._append_header_name,
                "on_header_value": self._append_header_value,
                "on_header_end": self._finish_header,
                "on_headers_finished": self._start_part_data,
                "on_part_data": self._append_part_data,
                "on_part_end": self._finish_part,
                "on_end": self._finish_body,
            },
        )

    def _append_header_name(self, data: bytes, start: int, end: int) -> None:
        self._count_overhead(end - start)
        self._header_name += data[start:end]

    def _append_header_value(self, data: bytes, start: int, end: int) -> None:
        self._count_overhead(end - start)
        self._header_value += data[start:end]

    def _finish_header(self) -> None:
        if self._header_name.lower() == b"content-disposition":
            _, options = parse_options_header(self._header_value)
            self._part_name = options.get(b"name")
            if self._part_name == b"file" and not self.incoming_file.name:
                self.incoming_file.name = options.get(b"filename", b"").decode(errors="replace")
        self._header_name = self._header_value = b""

    def _start_part_data(self) -> None:
        if self._part_name in self._part_names:
            raise InvalidMultipartError("two parts have the same name")
        self._part_names.add(self._part_name)

    def _append_part_data(self, data: bytes, start: int, end: int) -> None:
        if self._part_name == b"file":
            self._file_chunks.append(data[start:end])
        else:
            self._count_overhead(end - start)
            self._field_value += data[start:end]

    def _finish_part(self) -> None:
        if self._part_name == b"id":
            try:
                self.incoming_file.media_id = UUID(self._field_value.decode().strip())
            except ValueError as error:
                raise InvalidMultipartError("the part named id is not a UUID") from error
        elif self._part_name == b"fileName":
            self.incoming_file.name = self._field_value.decode(errors="replace")
        elif self._part_name in (b"batchId", b"batchIndex"):
            self._batch_fields[self._part_name.decode()] = self._field_value.decode("latin-1")
        self._part_name, self._field_value = None, b""

    def _finish_body(self) -> None:
        self._is_complete = True
        try:
            self.incoming_file.batch_position = BatchPosition.model_validate(self._batch_fields)
        except ValidationError as error:
            raise convert_validation_errors(error.errors()) from error

    def _count_overhead(self, byte_count: int) -> None:
        self._overhead_byte_count += byte_count
        if self._overhead_byte_count > MAX_MULTIPART_OVERHEAD_BYTES:
            raise InvalidMultipartError(
                f"headers and fields exceed {MAX_MULTIPART_OVERHEAD_BYTES} bytes"
            )

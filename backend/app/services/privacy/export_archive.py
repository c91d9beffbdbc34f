"""Streams a snapshot as a ZIP archive. zipstream adds ZIP64 records where sizes need them."""

import logging
import os
from collections.abc import Generator
from functools import partial

from zipstream import ZipStream

from app.config import Settings
from app.models.media.media_item import MediaKind
from app.models.user import Language
from app.schemas.export import StoryExportList
from app.services.media.pipelines.renditions import ORIGINAL_FILE_NAME
from app.services.media.pipelines.signatures import find_file_extension
from app.services.media.storage import get_item_directory
from app.services.privacy.export_snapshot import ExportSnapshot

logger = logging.getLogger(__name__)

CHUNK_BYTE_COUNT = 1024**2
MISSING_FILES_NAME = "MISSING-FILES.txt"
MISSING_FILES_NOTES = {
    Language.EN: (
        "This archive is incomplete. The files below were deleted during the download, or Veranda "
        "couldn’t read them. Export again later. If they are still listed, send this list to "
        "whoever runs your Veranda service."
    ),
    Language.FR: (
        "Cette archive est incomplète. Les fichiers ci-dessous ont été supprimés pendant le "
        "téléchargement, ou Veranda n’a pas pu les lire. Refaites l’export plus tard. S’ils "
        "manquent encore, envoyez cette liste à la personne qui gère votre service Veranda."
    ),
}


def stream_archive(
    settings: Settings, snapshot: ExportSnapshot, language: Language
) -> Generator[bytes, None, None]:
    """Join ZIP records into larger chunks, because the response switches threads for each one."""
    buffer = bytearray()
    for record in _stream_records(settings, snapshot, language):
        if len(buffer) + len(record) > CHUNK_BYTE_COUNT:
            yield bytes(buffer)
            buffer.clear()
        buffer += record
    yield bytes(buffer)


def _stream_records(
    settings: Settings, snapshot: ExportSnapshot, language: Language
) -> Generator[bytes, None, None]:
    """Files are stored without compression, because media is already compressed."""
    archive = ZipStream()
    paths_by_media_id = {}
    missing_file_lines = []
    for media_id, kind, storage_key, path_stem in snapshot.files:
        try:
            file = (get_item_directory(settings, storage_key) / ORIGINAL_FILE_NAME).open("rb")
        except OSError as error:
            logger.warning("the export omits media item %s: %s", media_id, error)
            missing_file_lines.append(f"{path_stem} ({media_id})")
            continue
        with file:
            path = f"{path_stem}.{_select_extension(kind, file.peek())}"
            chunks = iter(partial(file.read, CHUNK_BYTE_COUNT), b"")
            archive.add(chunks, path, size=os.fstat(file.fileno()).st_size)
            yield from archive.all_files()
        paths_by_media_id[media_id] = path

    if missing_file_lines:
        lines = [MISSING_FILES_NOTES[language], "", *missing_file_lines, ""]
        archive.add("\n".join(lines), MISSING_FILES_NAME)
    documents = {"stories.json": StoryExportList(items=snapshot.stories), **snapshot.documents}
    for file_name, document in documents.items():
        text = document.model_dump_json(by_alias=True, indent=2, context=paths_by_media_id)
        archive.add(text, file_name)
    yield from archive.finalize()


def _select_extension(kind: MediaKind, header: bytes) -> str:
    extension = find_file_extension(header) or "bin"
    # The header of an MP4 file does not tell audio from video.
    return "m4a" if kind is MediaKind.AUDIO and extension == "mp4" else extension

"""The files of a media row, in a directory or an S3-compatible bucket."""

from contextlib import suppress
from pathlib import Path
from typing import get_args
from uuid import UUID

from thirdhalf.core.runtime import get_services
from thirdhalf.core.url_signing import MediaVariant

# Each concurrent part of a multipart transfer holds 5 MB in memory.
MAX_CONCURRENT_PART_COUNT = 2


def get_storage_key(media_id: UUID, variant: str) -> str:
    # The two-character prefix bounds the number of entries in a directory.
    return f"media/{media_id.hex[:2]}/{media_id}-{variant}"


def store_files(media_id: UUID, source_directory: Path) -> None:
    """Store each file of `source_directory`. A file's name is its variant."""
    for path in source_directory.iterdir():
        key = get_storage_key(media_id, path.name)
        get_services().file_storage.put(key, path, max_concurrency=MAX_CONCURRENT_PART_COUNT)


def delete_files(media_id: UUID) -> None:
    for variant in get_args(MediaVariant):
        with suppress(FileNotFoundError):
            get_services().file_storage.delete(get_storage_key(media_id, variant))

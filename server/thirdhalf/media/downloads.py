"""Streaming of stored files, whole or by byte range."""

import re
from uuid import UUID

from fastapi import HTTPException
from fastapi.responses import StreamingResponse
from sqlalchemy import select
from sqlalchemy.orm import Session

from thirdhalf.core.errors import NotFoundError
from thirdhalf.core.runtime import get_services
from thirdhalf.core.url_signing import MediaVariant
from thirdhalf.media.models import Media, MediaState, MediaType
from thirdhalf.media.storage import get_storage_key

CHUNK_SIZE_BYTES = 256 * 1024
BYTE_RANGE = re.compile(r"bytes=([0-9]{0,18})-([0-9]{0,18})")
CONTENT_TYPES = {
    MediaType.PHOTO: "image/jpeg",
    MediaType.VIDEO: "video/mp4",
    MediaType.VOICE: "audio/mp4",
}
FILE_HEADERS = {
    "Accept-Ranges": "bytes",
    # A cached copy outlives its URL, so that it stays viewable offline.
    "Cache-Control": "private, max-age=31536000, immutable",
    "X-Content-Type-Options": "nosniff",
}


class MediaNotFoundError(NotFoundError):
    def __init__(self, media_id: UUID) -> None:
        super().__init__("media_not_found", f"media {media_id} has no file at this URL")


def get_content_type(db: Session, *, media_id: UUID, variant: MediaVariant) -> str:
    media_type = db.scalar(
        select(Media.type).where(Media.id == media_id, Media.state != MediaState.DISCARDED)
    )
    if media_type is None:
        raise MediaNotFoundError(media_id)
    return CONTENT_TYPES[media_type if variant == "original" else MediaType.PHOTO]


def parse_byte_range(range_header: str, size_bytes: int) -> tuple[int, int] | None:
    """Return the start and exclusive end, or None for a header that RFC 9110 lets us ignore."""
    match = BYTE_RANGE.fullmatch(range_header)
    if match is None or not any(match.groups()):
        return None
    first, last = match.groups()
    start = int(first) if first else max(0, size_bytes - int(last))
    end = min(int(last) + 1, size_bytes) if first and last else size_bytes
    if start >= end:
        message = f"Range selects none of the file's {size_bytes} bytes"
        raise HTTPException(416, message, headers={"Content-Range": f"bytes */{size_bytes}"})
    return start, end


def stream_file(
    *, media_id: UUID, variant: MediaVariant, content_type: str, range_header: str
) -> StreamingResponse:
    storage, key = get_services().file_storage, get_storage_key(media_id, variant)
    try:
        byte_range = range_header and parse_byte_range(range_header, storage.head(key)["size"])
        file = storage.get(key, options={"range": byte_range} if byte_range else None)
    except FileNotFoundError as error:
        raise MediaNotFoundError(media_id) from error
    start, end = file.range
    headers = FILE_HEADERS | {"Content-Length": str(end - start)}
    if byte_range:
        headers["Content-Range"] = f"bytes {start}-{end - 1}/{file.meta['size']}"
    return StreamingResponse(
        file.stream(min_chunk_size=CHUNK_SIZE_BYTES),
        status_code=206 if byte_range else 200,
        headers=headers,
        media_type=content_type,
    )

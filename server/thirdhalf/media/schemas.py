from uuid import UUID

from pydantic import Field

from thirdhalf.core.schemas import Schema
from thirdhalf.core.statements import AnyRow
from thirdhalf.core.url_signing import build_media_url
from thirdhalf.media.models import Media, MediaType


class MediaDetail(Schema):
    id: UUID
    type: MediaType
    url: str
    thumbnail_url: str | None = Field(description="A video's poster. Null for a voice clip.")
    width: int | None
    height: int | None
    duration_sec: int | None


def build_media_detail(media: Media | AnyRow) -> MediaDetail:
    has_thumbnail = media.type != MediaType.VOICE
    return MediaDetail(
        id=media.id,
        type=media.type,
        url=build_media_url(media.id, "original"),
        thumbnail_url=build_media_url(media.id, "thumbnail") if has_thumbnail else None,
        width=media.width,
        height=media.height,
        duration_sec=media.duration_sec,
    )

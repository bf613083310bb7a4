from pathlib import Path
from tempfile import TemporaryDirectory
from typing import BinaryIO
from uuid import UUID

from thirdhalf.core.database import open_transaction
from thirdhalf.media.audio import convert_voice_clip
from thirdhalf.media.images import convert_photo
from thirdhalf.media.models import Media, MediaType
from thirdhalf.media.storage import store_files
from thirdhalf.media.videos import convert_video

# A converter writes one file per variant to a directory and returns an unsaved row.
CONVERTERS = {
    MediaType.PHOTO: convert_photo,
    MediaType.VIDEO: convert_video,
    MediaType.VOICE: convert_voice_clip,
}


def store_upload(source: BinaryIO, *, media_type: MediaType, owner_id: UUID) -> Media:
    """Convert and store `source`. No database connection is held during either step."""
    with TemporaryDirectory() as output_directory:
        media = CONVERTERS[media_type](source, Path(output_directory))
        media.owner_id = owner_id
        # The row is committed first, so the cleanup task finds the files of an interrupted upload.
        with open_transaction() as db:
            db.add(media)
        store_files(media.id, Path(output_directory))
    return media

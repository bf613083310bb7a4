"""The use of an upload by a message, a memory or a profile."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.orm import Session

from thirdhalf.core.errors import InvalidInputError
from thirdhalf.media.models import Media, MediaState, MediaType


def attach_media(
    db: Session, *, media_id: UUID, owner_id: UUID, allowed_types: Collection[MediaType]
) -> Media:
    """Claim an upload of `owner_id`. Each upload can be attached once."""
    media = db.scalar(
        update(Media)
        .filter_by(id=media_id, owner_id=owner_id, state=MediaState.UPLOADED)
        .where(Media.type.in_(allowed_types))
        .values(state=MediaState.ATTACHED)
        .returning(Media)
    )
    if media is None:
        message = f"media {media_id} is not the caller's unattached {' or '.join(allowed_types)}"
        raise InvalidInputError("media_unavailable", message, field="mediaId")
    return media


def discard_media(db: Session, *, media_ids: Collection[UUID]) -> None:
    db.execute(update(Media).where(Media.id.in_(media_ids)).values(state=MediaState.DISCARDED))

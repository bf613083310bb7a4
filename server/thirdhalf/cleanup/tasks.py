from datetime import timedelta

from sqlalchemy import delete, select, update

from thirdhalf.core.celery_app import register_periodic_task
from thirdhalf.core.clock import get_now
from thirdhalf.core.database import open_transaction
from thirdhalf.media.models import Media, MediaState
from thirdhalf.media.storage import delete_files

BATCH_SIZE = 100
UNATTACHED_UPLOAD_LIFETIME = timedelta(days=1)


@register_periodic_task(interval_seconds=3600)
def discard_unattached_uploads() -> None:
    with open_transaction() as db:
        db.execute(
            update(Media)
            .filter_by(state=MediaState.UPLOADED)
            .where(Media.created_at < get_now() - UNATTACHED_UPLOAD_LIFETIME)
            .values(state=MediaState.DISCARDED)
        )


def delete_media_batch() -> int:
    """Delete files before rows, so that the next run repeats a failed deletion."""
    with open_transaction() as db:
        media_ids = db.scalars(
            select(Media.id)
            .filter_by(state=MediaState.DISCARDED)
            .limit(BATCH_SIZE)
            .with_for_update(skip_locked=True)
        ).all()
        for media_id in media_ids:
            delete_files(media_id)
        db.execute(delete(Media).where(Media.id.in_(media_ids)))
    return len(media_ids)


@register_periodic_task(interval_seconds=300)
def delete_discarded_media() -> None:
    row_count = BATCH_SIZE
    while row_count == BATCH_SIZE:
        row_count = delete_media_batch()

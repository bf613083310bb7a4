from datetime import timedelta

import pytest
from sqlalchemy import func, select

from tests.support.media import build_voice_clip, upload_media
from tests.support.memories import create_memory
from thirdhalf.cleanup import tasks
from thirdhalf.core.database import open_transaction
from thirdhalf.core.runtime import get_services
from thirdhalf.media.models import Media


def run_cleanup():
    tasks.discard_unattached_uploads()
    tasks.delete_discarded_media()


def count_media():
    with open_transaction() as db:
        row_count = db.scalar(select(func.count(Media.id)))
    return {"rows": row_count, "files": len(get_services().file_storage.list().collect())}


def test_media_of_a_deleted_memory_is_removed(organiser, session):
    organiser.delete(f"/memories/{create_memory(organiser, session)['id']}")

    run_cleanup()

    assert count_media() == {"rows": 0, "files": 0}


@pytest.mark.parametrize(("age_hours", "expected_count"), [(23, 1), (25, 0)])
def test_unattached_upload_is_removed_after_a_day(organiser, clock, age_hours, expected_count):
    upload_media(organiser, build_voice_clip(), "voice")
    clock.shift(timedelta(hours=age_hours))

    run_cleanup()

    assert count_media() == {"rows": expected_count, "files": expected_count}


def test_attached_media_is_kept(organiser, session, clock):
    create_memory(organiser, session)
    clock.shift(timedelta(days=30))

    run_cleanup()

    assert count_media() == {"rows": 1, "files": 2}


def test_one_run_removes_several_batches(organiser, clock, monkeypatch):
    monkeypatch.setattr(tasks, "BATCH_SIZE", 1)
    upload_media(organiser)
    upload_media(organiser)
    clock.shift(timedelta(days=2))

    run_cleanup()

    assert count_media() == {"rows": 0, "files": 0}

from dataclasses import replace

import pytest

from tests.support.media import build_video, upload_media
from tests.support.s3 import serve_s3
from thirdhalf.core import runtime
from thirdhalf.production_services import create_production_services


@pytest.fixture
def bucket(settings, services, monkeypatch):
    """Replaces the storage directory with the store that production builds for an s3:// URL."""
    with serve_s3() as environment:
        for name, value in environment.items():
            monkeypatch.setenv(name, value)
        changes = {"file_storage_url": environment["FILE_STORAGE_URL"]}
        storage = create_production_services(settings.model_copy(update=changes)).file_storage
        s3_services = replace(services, file_storage=storage)
        monkeypatch.setattr(
            runtime, "_runtime", replace(runtime.get_runtime(), services=s3_services)
        )
        yield storage


def test_byte_range_is_served_from_the_bucket(bucket, organiser):
    url = upload_media(organiser, build_video(), "video")["url"]

    response = organiser.get(url, headers={"Range": "bytes=4-7"})

    assert (response.status_code, response.content) == (206, b"ftyp")


def test_account_deletion_removes_the_files_from_the_bucket(bucket, organiser):
    media_id = upload_media(organiser)["id"]

    def list_stored_paths():
        return [item["path"] for item in bucket.list().collect() if media_id in item["path"]]

    assert list_stored_paths() != []

    organiser.delete("/me")

    assert list_stored_paths() == []

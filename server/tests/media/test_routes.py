from datetime import timedelta

import pytest

from tests.support.clients import create_user, get_error
from tests.support.media import build_photo, build_video, post_media, upload_media
from thirdhalf.media import upload_form

MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=x"}


@pytest.fixture
def video_url(organiser):
    return upload_media(organiser, build_video(), "video")["url"]


def test_upload_is_authenticated_before_its_body_is_read(client):
    chunks = iter([b"unread"])

    response = client.post("/media", content=chunks, headers=MULTIPART_HEADERS)

    assert (response.status_code, list(chunks)) == (401, [b"unread"])


def test_upload_works_before_profile_setup(app):
    assert post_media(create_user(app, None), build_photo()).status_code == 201


def test_photo_over_ten_megabytes_is_rejected(organiser):
    response = post_media(organiser, build_photo().ljust(10 * 1024 * 1024 + 1))

    assert get_error(response) == (413, "photo_too_large")


def test_declared_body_size_is_limited(organiser):
    headers = MULTIPART_HEADERS | {"Content-Length": "200000000"}

    assert get_error(organiser.post("/media", headers=headers)) == (413, "upload_too_large")


def test_chunked_body_size_is_limited(organiser, monkeypatch):
    monkeypatch.setattr(upload_form, "MAX_BODY_BYTES", 10)

    response = organiser.post("/media", content=iter([bytes(11)]), headers=MULTIPART_HEADERS)

    assert get_error(response) == (413, "upload_too_large")


def test_upload_requires_a_file(organiser):
    response = organiser.post("/media", data={"type": "photo"})

    assert response.json()["fields"] == {"file": "invalid_input"}


def test_upload_requires_a_known_type(organiser):
    response = post_media(organiser, build_photo(), "document")

    assert response.json()["fields"] == {"type": "invalid_input"}


def test_range_request_returns_partial_content(client, video_url):
    response = client.get(video_url, headers={"Range": "bytes=0-1"})

    assert (response.status_code, len(response.content)) == (206, 2)
    assert response.headers["Content-Range"].startswith("bytes 0-1/")


@pytest.mark.parametrize(
    ("range_header", "expected_slice"),
    [
        ("bytes=100-", slice(100, None)),
        ("bytes=-10", slice(-10, None)),
        ("bytes=4-99999999", slice(4, None)),
        ("bytes=0-1,4-5", slice(None)),
        ("bytes=-", slice(None)),
    ],
)
def test_range_header_selects_bytes(client, video_url, range_header, expected_slice):
    response = client.get(video_url, headers={"Range": range_header})

    assert response.content == client.get(video_url).content[expected_slice]


def test_range_after_the_end_is_unsatisfiable(client, video_url):
    assert client.get(video_url, headers={"Range": "bytes=99999999-"}).status_code == 416


def test_media_is_not_compressed(client, video_url):
    response = client.get(video_url, headers={"Accept-Encoding": "gzip"})

    assert "Content-Encoding" not in response.headers


@pytest.mark.parametrize(
    ("old", "new"), [("original", "thumbnail"), ("expires=", "expires=1"), ("ure=", "ure=é")]
)
def test_altered_url_is_rejected(client, video_url, old, new):
    assert get_error(client.get(video_url.replace(old, new))) == (404, "media_not_found")


def test_url_is_valid_for_a_day(client, video_url, clock):
    clock.shift(timedelta(days=1))

    assert client.get(video_url).status_code == 200


def test_url_expires_within_two_days(client, video_url, clock):
    clock.shift(timedelta(days=2))

    assert get_error(client.get(video_url)) == (403, "media_url_expired")
